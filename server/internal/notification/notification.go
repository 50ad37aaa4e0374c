// Package notification records the events that a user is told of, and their read state.
package notification

import (
	"context"
	"time"

	"sefer/internal/model"
	"sefer/internal/page"
	"sefer/internal/place"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Create inserts notification with a new id. Call it in the transaction of the event, with CreatedAt set.
func Create(tx *gorm.DB, notification model.Notification) error {
	notification.ID = uuid.New()
	return tx.Create(&notification).Error
}

// Service reads a user's notifications.
type Service struct {
	DB  *gorm.DB
	Now func() time.Time
}

// List returns one page of the notifications of userID, newest first, with their places and questions.
func (s *Service) List(ctx context.Context, userID uuid.UUID, request page.Request) (page.Page[model.Notification], error) {
	query := s.selectReadable(ctx, userID).Preload("Place").Preload("Question")
	return page.Find[model.Notification](query, page.NewestFirst, request)
}

// CountUnread returns the number of unread notifications of userID.
func (s *Service) CountUnread(ctx context.Context, userID uuid.UUID) (int, error) {
	var count int64
	err := s.selectUnread(ctx, userID).Count(&count).Error
	return int(count), err
}

// MarkRead marks the notification newestID of userID and all older ones as read.
// One that arrived after the client loaded its list stays unread.
func (s *Service) MarkRead(ctx context.Context, userID, newestID uuid.UUID) error {
	return s.selectUnread(ctx, userID).
		Where("created_at <= (SELECT created_at FROM notifications WHERE id = ? AND user_id = ?)", newestID, userID).
		Update("read_at", s.Now()).Error
}

func (s *Service) selectUnread(ctx context.Context, userID uuid.UUID) *gorm.DB {
	return s.selectReadable(ctx, userID).Where("read_at IS NULL")
}

// selectReadable leaves out the notifications of a removed place, and of a post that is hidden or whose author userID blocked.
func (s *Service) selectReadable(ctx context.Context, userID uuid.UUID) *gorm.DB {
	return s.DB.WithContext(ctx).Model(&model.Notification{}).Scopes(place.ExcludeRemoved).Where("user_id = ?", userID).Where(`
		NOT EXISTS (
			SELECT FROM (
				SELECT status, author_id FROM answers WHERE id = notifications.answer_id
				UNION ALL
				SELECT status, author_id FROM reviews WHERE id = notifications.review_id AND notifications.kind = ?
				UNION ALL
				SELECT owner_reply_status, owner_id FROM reviews JOIN places ON places.id = reviews.place_id
				WHERE reviews.id = notifications.review_id AND notifications.kind = ?
			) AS post
			WHERE status <> ? OR author_id IN (SELECT blocked_user_id FROM blocks WHERE blocks.user_id = notifications.user_id))`,
		model.NotificationNewReview, model.NotificationOwnerReply, model.StatusVisible)
}
