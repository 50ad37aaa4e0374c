// Package place reads and changes single directory entries.
package place

import (
	"sefer/internal/model"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// Find returns the active or closed place with id, or gorm.ErrRecordNotFound.
func Find(db *gorm.DB, id uuid.UUID) (*model.Place, error) {
	var found model.Place
	if err := db.Take(&found, "id = ? AND status <> ?", id, model.PlaceRemoved).Error; err != nil {
		return nil, err
	}
	return &found, nil
}

// Lock is Find with a row lock until tx ends. Every change to a place's reviews or ownership takes it first.
func Lock(tx *gorm.DB, id uuid.UUID) (*model.Place, error) {
	return Find(tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}), id)
}
