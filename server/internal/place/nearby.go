package place

import (
	"sefer/internal/model"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

const (
	nearbyCount = 8
	// nearbyRadiusDegrees is about 5 km.
	nearbyRadiusDegrees = 0.045
)

// ListNearby returns the active places closest to center, nearest first.
func ListNearby(db *gorm.DB, center *model.Place) ([]model.Place, error) {
	var nearby []model.Place
	err := db.
		Where("status = ? AND id <> ?", model.PlaceActive, center.ID).
		Where("point(lng, lat) <@ circle(point(?, ?), ?)", center.Lng, center.Lat, nearbyRadiusDegrees).
		Order(clause.OrderBy{Expression: gorm.Expr("point(lng, lat) <-> point(?, ?)", center.Lng, center.Lat)}).
		Limit(nearbyCount).
		Find(&nearby).Error
	return nearby, err
}
