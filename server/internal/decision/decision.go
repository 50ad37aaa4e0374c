// Package decision holds what every moderator action shares: its reason and the action log.
package decision

import (
	"context"
	"time"

	"sefer/internal/apperror"
	"sefer/internal/model"
	"sefer/internal/page"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Errors of every queue.
var (
	ErrReasonRequired = apperror.NewFieldError("reason", "reason_required",
		"Choose or write a reason.", "ምክንያት ይምረጡ ወይም ይጻፉ።")
	ErrAlreadyDecided = apperror.New(apperror.Conflict, "already_decided",
		"This has already been decided.", "በዚህ ላይ አስቀድሞ ውሳኔ ተሰጥቷል።")
)

// Decision is a moderator's verdict on one item.
type Decision struct {
	Moderator  *model.User
	IsApproved bool
	Reason     model.Reason
}

// Validate refuses a rejection without a reason.
func (d Decision) Validate() error {
	if d.IsApproved {
		return nil
	}
	return RequireReason(d.Reason)
}

// RequireReason refuses an empty reason.
func RequireReason(reason model.Reason) error {
	if reason == (model.Reason{}) {
		return ErrReasonRequired
	}
	return nil
}

// Log is the record of moderators' actions.
type Log struct {
	DB  *gorm.DB
	Now func() time.Time
}

// Record stores action in tx, the transaction of the change that it describes. It sets the id and the time.
func (l *Log) Record(tx *gorm.DB, moderator *model.User, action model.ModerationAction) error {
	action.ID, action.ModeratorID, action.CreatedAt = uuid.New(), moderator.ID, l.Now()
	return tx.Create(&action).Error
}

// List returns the actions, newest first.
func (l *Log) List(ctx context.Context, request page.Request) (page.Page[model.ModerationAction], error) {
	query := l.DB.WithContext(ctx).Preload("Moderator").Preload("Place").Preload("User")
	return page.Find[model.ModerationAction](query, page.NewestFirst, request)
}
