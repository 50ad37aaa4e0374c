package model

import (
	"time"

	"github.com/google/uuid"
)

// GuideMessage is one question to the guide with its answer.
type GuideMessage struct {
	ID        uuid.UUID
	UserID    *uuid.UUID
	DeviceID  string
	Question  string
	Answer    string
	PlaceIDs  StringList `gorm:"column:place_ids"`
	Status    ContentStatus
	CreatedAt time.Time
	// Places are the rows of PlaceIDs that are still listed.
	Places []Place `gorm:"-"`
}
