// Package notification records the events that a user is told of, and their read state.
package notification

import (
	"context"
	"time"

	"sefer/internal/model"
	"sefer/internal/page"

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
	query := s.DB.WithContext(ctx).Preload("Place").Preload("Question").Where("user_id = ?", userID)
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
	return s.DB.WithContext(ctx).Model(&model.Notification{}).Where("user_id = ? AND read_at IS NULL", userID)
}
