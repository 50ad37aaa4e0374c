package place

import (
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// ExcludeRemoved is a GORM scope that drops the rows whose place_id names a removed place.
// It keeps a row whose place_id is NULL. The literal status lets a reused plan read the index places_removed.
func ExcludeRemoved(query *gorm.DB) *gorm.DB {
	return query.Where("NOT EXISTS (SELECT FROM places WHERE places.id = ? AND places.status = 'removed')",
		clause.Column{Table: clause.CurrentTable, Name: "place_id"})
}
