package model

import (
	"time"

	"github.com/google/uuid"
)

// ActionKind is what a moderator did.
type ActionKind string

// The action kinds. openapi.yaml repeats them as ModerationActionKind.
const (
	ActionClaimApproved      ActionKind = "claim_approved"
	ActionClaimRejected      ActionKind = "claim_rejected"
	ActionOwnershipRevoked   ActionKind = "ownership_revoked"
	ActionReviewApproved     ActionKind = "review_approved"
	ActionReviewRejected     ActionKind = "review_rejected"
	ActionContentHidden      ActionKind = "content_hidden"
	ActionContentRestored    ActionKind = "content_restored"
	ActionSuggestionApproved ActionKind = "suggestion_approved"
	ActionSuggestionRejected ActionKind = "suggestion_rejected"
	ActionCorrectionApproved ActionKind = "correction_approved"
	ActionCorrectionRejected ActionKind = "correction_rejected"
	ActionPlaceEdited        ActionKind = "place_edited"
	ActionPlaceClosed        ActionKind = "place_closed"
	ActionPlaceReopened      ActionKind = "place_reopened"
	ActionPlaceRestored      ActionKind = "place_restored"
	ActionUserSuspended      ActionKind = "user_suspended"
	ActionUserReinstated     ActionKind = "user_reinstated"
	ActionClipAdded          ActionKind = "clip_added"
	ActionClipRetitled       ActionKind = "clip_retitled"
	ActionClipRemoved        ActionKind = "clip_removed"
)

// ModerationAction is one entry of the action log.
type ModerationAction struct {
	ID          uuid.UUID
	ModeratorID uuid.UUID
	Moderator   *User
	Kind        ActionKind
	TargetID    string
	// Label names a target that is neither a place nor an account.
	Label   string
	PlaceID *uuid.UUID
	Place   *Place
	// UserID is the account that the action affects.
	UserID    *uuid.UUID
	User      *User
	Reason    Reason `gorm:"embedded;embeddedPrefix:reason_"`
	CreatedAt time.Time
}

// GetPageKey implements page.Keyed.
func (a ModerationAction) GetPageKey() (time.Time, uuid.UUID) { return a.CreatedAt, a.ID }
