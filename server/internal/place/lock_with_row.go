package place

import (
	"sefer/internal/model"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// LockWithRow locks the place of the row with id, then reads that row into row, which is a pointer
// to a model with a place_id. Reading after the lock means that row reflects every earlier holder.
func LockWithRow(tx *gorm.DB, row any, id uuid.UUID) (*model.Place, error) {
	var reference struct{ PlaceID uuid.UUID }
	if err := tx.Model(row).Take(&reference, "id = ?", id).Error; err != nil {
		return nil, err
	}
	locked, err := Lock(tx, reference.PlaceID)
	if err != nil {
		return nil, err
	}
	return locked, tx.Take(row, "id = ?", id).Error
}
