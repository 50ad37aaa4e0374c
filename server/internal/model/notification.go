package model

import (
	"time"

	"github.com/google/uuid"
)

// NotificationKind is the event that a Notification reports.
type NotificationKind string

// The notification kinds.
const (
	NotificationAnswer        NotificationKind = "answer"
	NotificationOwnerReply    NotificationKind = "owner_reply"
	NotificationNewReview     NotificationKind = "new_review"
	NotificationClaimApproved NotificationKind = "claim_approved"
	NotificationClaimRejected NotificationKind = "claim_rejected"
	NotificationPlaceApproved NotificationKind = "place_approved"
	NotificationPlaceRejected NotificationKind = "place_rejected"
)

// Notification tells a user of an event. Insert it in the transaction of that event.
type Notification struct {
	ID         uuid.UUID
	UserID     uuid.UUID
	Kind       NotificationKind
	PlaceID    *uuid.UUID
	Place      *Place
	ReviewID   *uuid.UUID
	QuestionID *uuid.UUID
	Question   *Question
	AnswerID   *uuid.UUID
	ReadAt     *time.Time
	CreatedAt  time.Time
}

// GetPageKey implements page.Keyed.
func (n Notification) GetPageKey() (time.Time, uuid.UUID) { return n.CreatedAt, n.ID }
