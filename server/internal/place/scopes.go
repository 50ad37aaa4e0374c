package place

import (
	"sefer/internal/model"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// ExcludeRemoved is a GORM scope that drops the rows whose place_id names a removed place.
// It keeps a row whose place_id is NULL.
func ExcludeRemoved(query *gorm.DB) *gorm.DB {
	return query.Where("NOT EXISTS (SELECT FROM places WHERE places.id = ? AND places.status = ?)",
		clause.Column{Table: clause.CurrentTable, Name: "place_id"}, model.PlaceRemoved)
}
