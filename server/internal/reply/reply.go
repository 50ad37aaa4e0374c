// Package reply handles owners' replies to reviews.
package reply

import (
	"context"
	"time"

	"sefer/internal/account"
	"sefer/internal/apperror"
	"sefer/internal/model"
	"sefer/internal/notification"
	"sefer/internal/page"
	"sefer/internal/place"
	"sefer/internal/posthold"
	"sefer/internal/review"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Service lists an owner's reviews and stores the replies.
type Service struct {
	DB  *gorm.DB
	Now func() time.Time
}

// OwnedPlace is a place with the number of its visible reviews that have no reply.
type OwnedPlace struct {
	model.Place
	UnansweredCount int
}

// ListOwnedPlaces returns the places of owner, by English name.
func (s *Service) ListOwnedPlaces(ctx context.Context, owner *model.User) ([]OwnedPlace, error) {
	db := s.DB.WithContext(ctx)
	unansweredCount := queryReviews(db, owner, false).Select("count(*)").Where("place_id = places.id")
	var owned []OwnedPlace
	err := db.Table("places").Select("places.*, (?) AS unanswered_count", unansweredCount).
		Where("owner_id = ? AND status <> ?", owner.ID, model.PlaceRemoved).
		Order("name_en, id").Find(&owned).Error
	return owned, err
}

// ListReviews returns the visible reviews of a place of owner that have a reply, or that have none.
func (s *Service) ListReviews(
	ctx context.Context, owner *model.User, placeID uuid.UUID, isAnswered bool, request page.Request,
) (page.Page[model.Review], error) {
	db := s.DB.WithContext(ctx)
	owned, err := place.Find(db, placeID)
	if err != nil {
		return page.Page[model.Review]{}, err
	}
	if !owned.IsOwnedBy(owner.ID) {
		return page.Page[model.Review]{}, apperror.ErrForbidden
	}
	query := queryReviews(db, owner, isAnswered).Scopes(review.PreloadDetails).Where("place_id = ?", placeID)
	return page.Find[model.Review](query, page.NewestFirst, request)
}

func queryReviews(db *gorm.DB, owner *model.User, isAnswered bool) *gorm.DB {
	return db.Model(&model.Review{}).Scopes(account.ExcludeBlockedAuthors(owner)).
		Where("reviews.status = ? AND (owner_reply IS NOT NULL) = ?", model.StatusVisible, isAnswered)
}

// Set writes or edits the reply to reviewID. Only a new reply notifies the reviewer,
// and a hidden reply stays hidden when it is edited.
func (s *Service) Set(ctx context.Context, owner *model.User, reviewID uuid.UUID, text string) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		answered, err := lockReview(tx, owner, reviewID)
		if err != nil {
			return err
		}
		if answered.Status != model.StatusVisible {
			return apperror.ErrNotFound
		}
		if err := posthold.CheckText(tx, owner, text); err != nil {
			return err
		}
		now, isNew := s.Now(), answered.OwnerReply == nil
		if err := tx.Model(answered).Updates(map[string]any{"owner_reply": text, "owner_replied_at": now}).Error; err != nil {
			return err
		}
		if !isNew {
			return nil
		}
		return notification.Create(tx, model.Notification{
			UserID: answered.AuthorID, Kind: model.NotificationOwnerReply, PlaceID: &answered.PlaceID, ReviewID: &reviewID, CreatedAt: now,
		})
	})
}

// Delete removes the reply to reviewID.
func (s *Service) Delete(ctx context.Context, owner *model.User, reviewID uuid.UUID) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := lockReview(tx, owner, reviewID); err != nil {
			return err
		}
		return deleteReplies(tx, []uuid.UUID{reviewID})
	})
}

// DeleteAllOfPlace removes every reply of placeID, whose lock tx must hold.
func DeleteAllOfPlace(tx *gorm.DB, placeID uuid.UUID) error {
	var reviewIDs []uuid.UUID
	err := tx.Model(&model.Review{}).Where("place_id = ? AND owner_reply IS NOT NULL", placeID).Pluck("id", &reviewIDs).Error
	if err != nil {
		return err
	}
	return deleteReplies(tx, reviewIDs)
}

// deleteReplies also deletes the replies' reports and notifications, which a later reply would otherwise inherit.
func deleteReplies(tx *gorm.DB, reviewIDs []uuid.UUID) error {
	err := tx.Delete(&model.ReportCase{}, "target_type = ? AND target_id IN ?", model.TargetOwnerReply, reviewIDs).Error
	if err != nil {
		return err
	}
	err = tx.Delete(&model.Notification{}, "kind = ? AND review_id IN ?", model.NotificationOwnerReply, reviewIDs).Error
	if err != nil {
		return err
	}
	return tx.Model(&model.Review{}).Where("id IN ?", reviewIDs).
		Updates(map[string]any{"owner_reply": nil, "owner_replied_at": nil, "owner_reply_status": model.StatusVisible}).Error
}

func lockReview(tx *gorm.DB, owner *model.User, reviewID uuid.UUID) (*model.Review, error) {
	var locked model.Review
	reviewed, err := place.LockWithRow(tx, &locked, reviewID)
	if err != nil {
		return nil, err
	}
	if !reviewed.IsOwnedBy(owner.ID) {
		return nil, apperror.ErrForbidden
	}
	return &locked, nil
}
