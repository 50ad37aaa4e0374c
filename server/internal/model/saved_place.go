package model

import (
	"time"

	"github.com/google/uuid"
)

// SavedPlace is a user's bookmark. The device keeps the snapshot.
type SavedPlace struct {
	UserID  uuid.UUID `gorm:"primaryKey"`
	PlaceID uuid.UUID `gorm:"primaryKey"`
	Place   *Place
	SavedAt time.Time
}
