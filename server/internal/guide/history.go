package guide

import (
	"context"
	"slices"
	"time"

	"sefer/internal/model"
)

// The schedule of RemoveExpired.
const (
	CleanupJobType  = "guide:cleanup"
	CleanupInterval = time.Hour
)

const (
	historyLength   = 20
	historyLifetime = 30 * 24 * time.Hour
)

// ListHistory returns the latest messages of asker with their places, oldest first.
func (s *Service) ListHistory(ctx context.Context, asker Asker) ([]model.GuideMessage, error) {
	db := s.DB.WithContext(ctx)
	query := db.Where("user_id IS NULL AND device_id = ?", asker.DeviceID)
	if asker.User != nil {
		query = db.Where("user_id = ?", asker.User.ID)
	}
	var messages []model.GuideMessage
	err := query.Order("created_at DESC").Limit(historyLength).Find(&messages, "status = ?", model.StatusVisible).Error
	if err != nil {
		return nil, err
	}
	slices.Reverse(messages)

	var placeIDs []string
	for _, message := range messages {
		placeIDs = append(placeIDs, message.PlaceIDs...)
	}
	var places []model.Place
	if err := db.Find(&places, "id IN ? AND status = ?", placeIDs, model.PlaceActive).Error; err != nil {
		return nil, err
	}
	placesByID := map[string]model.Place{}
	for _, place := range places {
		placesByID[place.ID.String()] = place
	}
	for index, message := range messages {
		for _, id := range message.PlaceIDs {
			if place, ok := placesByID[id]; ok {
				messages[index].Places = append(messages[index].Places, place)
			}
		}
	}
	return messages, nil
}

// RemoveExpired deletes the counters of past days and the messages that are over 30 days old.
func (s *Service) RemoveExpired(ctx context.Context) error {
	db := s.DB.WithContext(ctx)
	if err := db.Exec("DELETE FROM guide_usage WHERE day < ?", s.getToday()).Error; err != nil {
		return err
	}
	return db.Delete(&model.GuideMessage{}, "created_at < ?", s.Now().Add(-historyLifetime)).Error
}
