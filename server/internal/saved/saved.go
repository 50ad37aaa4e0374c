// Package saved keeps each user's list of saved places.
package saved

import (
	"context"
	"time"

	"sefer/internal/account"
	"sefer/internal/apperror"
	"sefer/internal/model"
	"sefer/internal/place"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// MaxPlaceCount is the number of places that one account can save.
const MaxPlaceCount = 500

// ErrListFull refuses a save past MaxPlaceCount.
var ErrListFull = apperror.New(apperror.Invalid, "saved_list_full",
	"You can save up to 500 places. Remove one first.", "እስከ 500 ቦታዎች ማስቀመጥ ይችላሉ። መጀመሪያ አንዱን ያስወግዱ።")

// Service reads and changes saved places.
type Service struct {
	DB  *gorm.DB
	Now func() time.Time
}

// List returns the saves of userID with their places, newest first.
func (s *Service) List(ctx context.Context, userID uuid.UUID) ([]model.SavedPlace, error) {
	var saves []model.SavedPlace
	err := s.DB.WithContext(ctx).Scopes(place.ExcludeRemoved).Preload("Place").
		Order("saved_at DESC").Find(&saves, "user_id = ?", userID).Error
	return saves, err
}

// Save adds placeID to the list of userID. Saving it again changes nothing.
func (s *Service) Save(ctx context.Context, userID, placeID uuid.UUID) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := place.Find(tx, placeID); err != nil {
			return err
		}
		if _, err := account.LockUser(tx, userID); err != nil {
			return err
		}
		var otherCount int64
		err := tx.Model(&model.SavedPlace{}).Scopes(place.ExcludeRemoved).
			Where("user_id = ? AND place_id <> ?", userID, placeID).Count(&otherCount).Error
		if err != nil {
			return err
		}
		if otherCount >= MaxPlaceCount {
			return ErrListFull
		}
		save := model.SavedPlace{UserID: userID, PlaceID: placeID, SavedAt: s.Now()}
		return tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&save).Error
	})
}

// Unsave removes placeID from the list of userID, if it is there.
func (s *Service) Unsave(ctx context.Context, userID, placeID uuid.UUID) error {
	return s.DB.WithContext(ctx).Delete(&model.SavedPlace{}, "user_id = ? AND place_id = ?", userID, placeID).Error
}
