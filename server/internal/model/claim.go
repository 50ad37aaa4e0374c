package model

import (
	"time"

	"github.com/google/uuid"
)

// ClaimStatus is the state of a Claim.
type ClaimStatus string

// The claim states.
const (
	ClaimSubmitted ClaimStatus = "submitted"
	ClaimApproved  ClaimStatus = "approved"
	ClaimRejected  ClaimStatus = "rejected"
)

// Claim is a request to own a listing.
type Claim struct {
	ID           uuid.UUID
	PlaceID      uuid.UUID
	Place        *Place
	UserID       uuid.UUID
	User         *User
	ClaimantRole string
	PhoneE164    string `gorm:"column:phone_e164"`
	Document     *Media
	Status       ClaimStatus
	Reason       Reason `gorm:"embedded;embeddedPrefix:reason_"`
	ReviewedAt   *time.Time
	CreatedAt    time.Time
}

// GetPageKey implements page.Keyed.
func (c Claim) GetPageKey() (time.Time, uuid.UUID) { return c.CreatedAt, c.ID }
