package model

import (
	"time"

	"sefer/internal/locale"

	"github.com/google/uuid"
)

// Role is a user's level of permission.
type Role string

// The roles.
const (
	RoleMember    Role = "member"
	RoleOwner     Role = "owner"
	RoleModerator Role = "moderator"
)

// User is an account. A deleted account keeps its row, without personal data, for its reviews.
type User struct {
	ID               uuid.UUID
	Email            *string
	EmailFingerprint string
	DisplayName      string
	Locale           locale.Language
	Role             Role
	RulesAcceptedAt  *time.Time
	SuspendedAt      *time.Time
	DeletedAt        *time.Time
	CreatedAt        time.Time
}

// IsModerator reports whether u is a moderator. A nil user is a visitor.
func (u *User) IsModerator() bool {
	return u != nil && u.Role == RoleModerator
}

// Session is one signed-in device. Deleting the row revokes its token.
type Session struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	ExpiresAt time.Time
	CreatedAt time.Time
}

// Block hides the content of BlockedUserID from UserID.
type Block struct {
	UserID        uuid.UUID `gorm:"primaryKey"`
	BlockedUserID uuid.UUID `gorm:"primaryKey"`
	CreatedAt     time.Time
}
