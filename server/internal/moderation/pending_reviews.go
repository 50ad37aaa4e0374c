package moderation

import (
	"context"
	"time"

	"sefer/internal/decision"
	"sefer/internal/model"
	"sefer/internal/page"
	"sefer/internal/place"
	"sefer/internal/review"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

func queryPendingReviews(db *gorm.DB) *gorm.DB {
	return db.Model(&model.Review{}).Scopes(place.ExcludeRemoved).Where("status = ?", model.StatusPending)
}

// ListPendingReviews returns the reviews that await a moderator, oldest first.
func (s *Service) ListPendingReviews(ctx context.Context, request page.Request) (page.Page[model.Review], error) {
	query := queryPendingReviews(s.DB.WithContext(ctx)).Scopes(review.PreloadDetails)
	return page.Find[model.Review](query, page.OldestFirst, request)
}

// DecideReview publishes or hides the pending review with id. readEditedAt is its edit time as the
// moderator read it, or zero if it had none: a later edit is refused, since nobody has checked that text.
func (s *Service) DecideReview(ctx context.Context, id uuid.UUID, readEditedAt time.Time, verdict decision.Decision) error {
	if err := verdict.Validate(); err != nil {
		return err
	}
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var decided model.Review
		if _, err := place.LockWithRow(tx, &decided, id); err != nil {
			return err
		}
		if decided.Status != model.StatusPending {
			return decision.ErrAlreadyDecided
		}
		if decided.EditedAt != nil && !decided.EditedAt.Equal(readEditedAt) {
			return ErrReviewEdited
		}
		action := model.ModerationAction{TargetID: id.String(), PlaceID: &decided.PlaceID, UserID: &decided.AuthorID, Reason: verdict.Reason}
		var err error
		if verdict.IsApproved {
			action.Kind = model.ActionReviewApproved
			err = review.SetStatus(tx, id, model.StatusVisible, "")
		} else {
			action.Kind = model.ActionReviewRejected
			err = s.hideContent(tx, Target{Type: model.TargetReview, ID: id}, verdict.Reason)
		}
		if err != nil {
			return err
		}
		return s.Log.Record(tx, verdict.Moderator, action)
	})
	if err != nil {
		return err
	}
	return s.Reviews.Announce(ctx, id)
}
