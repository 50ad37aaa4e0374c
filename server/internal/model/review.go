package model

import (
	"time"

	"sefer/internal/locale"

	"github.com/google/uuid"
)

// ContentStatus tells who can read a review, a question or an answer.
type ContentStatus string

// Only reviews can be pending.
const (
	StatusVisible ContentStatus = "visible"
	StatusHidden  ContentStatus = "hidden"
	StatusPending ContentStatus = "pending"
)

// StatusReason tells an author why a review is not visible.
type StatusReason string

// The status reasons.
const (
	ReasonPhoneNumber    StatusReason = "phone_number"
	ReasonLink           StatusReason = "link"
	ReasonReplacesHidden StatusReason = "replaces_hidden"
	ReasonReported       StatusReason = "reported"
	ReasonModerator      StatusReason = "moderator"
	ReasonOwnPlace       StatusReason = "own_place"
)

// Review is one user's rating of one place.
type Review struct {
	ID                uuid.UUID
	PlaceID           uuid.UUID
	Place             *Place
	AuthorID          uuid.UUID
	Author            *User
	AuthorFingerprint string
	Rating            int
	Text              string
	Lang              locale.Language
	Photos            []Media
	Status            ContentStatus
	StatusReason      StatusReason
	ModeratorReason   Reason `gorm:"embedded;embeddedPrefix:moderator_reason_"`
	IsAnnouncementDue bool
	OwnerReply        *string
	OwnerReplyStatus  ContentStatus `gorm:"default:visible"`
	OwnerRepliedAt    *time.Time
	EditedAt          *time.Time
	CreatedAt         time.Time
	// IsReplyBlocked is computed by the query that loads the review for a viewer.
	IsReplyBlocked bool `gorm:"->"`
}

// ReviewHold sends an address's next review of a place to a moderator, because its last one was hidden.
type ReviewHold struct {
	PlaceID           uuid.UUID `gorm:"primaryKey"`
	AuthorFingerprint string    `gorm:"primaryKey"`
}

// GetPageKey implements page.Keyed.
func (r Review) GetPageKey() (time.Time, uuid.UUID) { return r.CreatedAt, r.ID }
