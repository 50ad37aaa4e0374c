package model

import (
	"time"

	"github.com/google/uuid"
)

// Media is an uploaded photo, attached to at most one review, place or claim.
type Media struct {
	Key        string `gorm:"primaryKey"`
	UploaderID uuid.UUID
	ReviewID   *uuid.UUID
	PlaceID    *uuid.UUID
	ClaimID    *uuid.UUID
	SortIndex  int
	IsExpired  bool
	CreatedAt  time.Time
}

// TableName implements GORM's Tabler.
func (Media) TableName() string { return "media" }
