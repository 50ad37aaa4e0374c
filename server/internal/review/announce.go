package review

import (
	"context"

	"sefer/internal/model"
	"sefer/internal/notification"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Announce tells the place's owner and the live feed of a review that is visible for the first time.
// For any other review it does nothing.
func (s *Service) Announce(ctx context.Context, reviewID uuid.UUID) error {
	_, err := s.commitAndAnnounce(ctx, reviewID, func(*gorm.DB) error { return nil })
	return err
}

// commitAndAnnounce runs write in a transaction and returns the review with id. If that review is visible
// for the first time, the owner is notified in the same transaction, and the feed after the commit.
func (s *Service) commitAndAnnounce(ctx context.Context, id uuid.UUID, write func(*gorm.DB) error) (*model.Review, error) {
	var written *model.Review
	var isAnnounced bool
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if err := write(tx); err != nil {
			return err
		}
		if written, err = lockReview(tx, id); err != nil {
			return err
		}
		isAnnounced = written.IsAnnouncementDue && written.Status == model.StatusVisible
		if !isAnnounced {
			return nil
		}
		if err := tx.Model(&model.Review{ID: id}).Update("is_announcement_due", false).Error; err != nil {
			return err
		}
		return s.notifyOwner(tx, written)
	})
	if err != nil {
		return nil, err
	}
	if isAnnounced {
		s.Publisher.PublishReview(ctx, written)
	}
	return written, nil
}

func (s *Service) notifyOwner(tx *gorm.DB, announced *model.Review) error {
	if announced.Place.OwnerID == nil {
		return nil
	}
	return notification.Create(tx, model.Notification{
		UserID: *announced.Place.OwnerID, Kind: model.NotificationNewReview,
		PlaceID: &announced.PlaceID, ReviewID: &announced.ID, CreatedAt: s.Now(),
	})
}
