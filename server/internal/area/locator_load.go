package area

import (
	"context"
	"fmt"

	"sefer/internal/model"

	"github.com/paulmach/orb"
	"gorm.io/gorm"
)

// outlineMarginDegrees exceeds both the error of a simplified outline and the Locator's tolerances.
const outlineMarginDegrees = 0.2

// LoadLocator returns a Locator of the stored areas. It decodes every boundary, so a request uses LoadLocatorNear.
func LoadLocator(ctx context.Context, db *gorm.DB) (*Locator, error) {
	return loadLocator(db.WithContext(ctx))
}

// LoadLocatorNear returns a Locator that is valid only at position. It decodes only the boundaries around it.
func LoadLocatorNear(ctx context.Context, db *gorm.DB, position orb.Point) (*Locator, error) {
	var shapes []model.AreaShape
	if err := db.WithContext(ctx).Select("area_id", "outline").Find(&shapes).Error; err != nil {
		return nil, fmt.Errorf("load area outlines: %w", err)
	}
	var nearbyIDs []string
	for _, shape := range shapes {
		if shape.Outline.Geometry().Bound().Pad(outlineMarginDegrees).Contains(position) {
			nearbyIDs = append(nearbyIDs, shape.AreaID)
		}
	}
	return loadLocator(db.WithContext(ctx), "area_id IN ?", nearbyIDs)
}

func loadLocator(db *gorm.DB, shapeConditions ...any) (*Locator, error) {
	var areas []model.Area
	if err := db.Find(&areas).Error; err != nil {
		return nil, fmt.Errorf("load areas: %w", err)
	}
	var shapes []model.AreaShape
	if err := db.Select("area_id", "boundary").Find(&shapes, shapeConditions...).Error; err != nil {
		return nil, fmt.Errorf("load area boundaries: %w", err)
	}
	boundaries := map[string]orb.MultiPolygon{}
	for _, shape := range shapes {
		boundaries[shape.AreaID] = ToMultiPolygon(shape.Boundary.Geometry())
	}
	return NewLocator(areas, boundaries), nil
}
