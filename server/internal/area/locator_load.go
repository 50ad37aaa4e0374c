package area

import (
	"context"
	"fmt"

	"sefer/internal/model"

	"github.com/paulmach/orb"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// nearbySettlementCount is the number of cities, and of neighbourhoods, among which LoadLocatorNear chooses.
// A farther city would have to win by its radius, which is under 10 km.
const nearbySettlementCount = 100

// LoadLocator returns a Locator of the stored areas. It decodes every boundary, so a request uses LoadLocatorNear.
func LoadLocator(ctx context.Context, db *gorm.DB) (*Locator, error) {
	db = db.WithContext(ctx)
	return loadLocator(db, db)
}

// LoadLocatorNear returns a Locator that is valid only at position. It reads only the areas around it.
func LoadLocatorNear(ctx context.Context, db *gorm.DB, position orb.Point) (*Locator, error) {
	db = db.WithContext(ctx)
	point := gorm.Expr("point(?, ?)", position.Lon(), position.Lat())
	isNearby := gorm.Expr("bounding_box <-> ? <= ?", point, float64(max(borderTolerance, subCityTolerance))/metresPerDegree)
	queryNearestIDs := func(level model.AreaLevel) *gorm.DB {
		return db.Model(&model.Area{}).Select("id").Where("level = ?", level).
			Order(clause.OrderBy{Expression: gorm.Expr("point(lng, lat) <-> ?", point)}).Limit(nearbySettlementCount)
	}
	areaQuery := db.Where("id IN ((SELECT area_id FROM area_shapes WHERE ?) UNION ALL (?) UNION ALL (?))",
		isNearby, queryNearestIDs(model.LevelCity), queryNearestIDs(model.LevelNeighbourhood))
	return loadLocator(areaQuery, db.Where(isNearby))
}

func loadLocator(areaQuery, shapeQuery *gorm.DB) (*Locator, error) {
	var areas []model.Area
	if err := areaQuery.Find(&areas).Error; err != nil {
		return nil, fmt.Errorf("load areas: %w", err)
	}
	// The coordinates alone decode several times faster than a geojson.Geometry.
	var shapes []struct {
		AreaID      string
		Coordinates orb.MultiPolygon `gorm:"serializer:json"`
	}
	if err := shapeQuery.Table("area_shapes").Select("area_id, list_polygons(boundary) AS coordinates").Find(&shapes).Error; err != nil {
		return nil, fmt.Errorf("load area boundaries: %w", err)
	}
	boundaries := map[string]orb.MultiPolygon{}
	for _, shape := range shapes {
		boundaries[shape.AreaID] = shape.Coordinates
	}
	return NewLocator(areas, boundaries), nil
}
