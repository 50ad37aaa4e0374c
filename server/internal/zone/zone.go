// Package zone serves the map: the outlines and place counts of zones, and the markers inside one.
package zone

import (
	"context"
	"fmt"
	"sync"

	"sefer/internal/area"
	"sefer/internal/model"

	"github.com/paulmach/orb"
	"gorm.io/gorm"
)

// Zone is a zone, or a sub-city of Addis Ababa, as the map draws it.
type Zone struct {
	Area    *model.Area
	Outline orb.MultiPolygon
	// PlaceCounts has an entry for every category.
	PlaceCounts map[model.Category]int
}

// Snapshot is every Zone at one directory version, ordered by id. It is immutable.
type Snapshot struct {
	Zones     []Zone
	SubCities []Zone
	version   int64
}

// Service keeps the Snapshot and the positions of the current directory version in memory.
type Service struct {
	DB       *gorm.DB
	mutex    sync.Mutex
	snapshot *Snapshot

	positionsMutex    sync.Mutex
	positionsByZoneID map[string]zonePositions
}

// LoadSnapshot returns the Snapshot for the version of catalog. It queries only if the directory changed.
func (s *Service) LoadSnapshot(ctx context.Context, catalog *area.Catalog) (*Snapshot, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.snapshot != nil && s.snapshot.version >= catalog.Version {
		return s.snapshot, nil
	}
	var shapes []model.AreaShape
	if err := s.DB.WithContext(ctx).Select("area_id", "outline").Order("area_id").Find(&shapes).Error; err != nil {
		return nil, fmt.Errorf("load outlines: %w", err)
	}
	counts, err := s.countPlaces(ctx)
	if err != nil {
		return nil, fmt.Errorf("count places: %w", err)
	}

	snapshot := &Snapshot{version: catalog.Version}
	for _, shape := range shapes {
		outlined := catalog.Get(shape.AreaID)
		if outlined == nil {
			continue // An import committed after catalog was read; the next version has the area.
		}
		outline, isMultiPolygon := shape.Outline.Geometry().(orb.MultiPolygon)
		if !isMultiPolygon {
			return nil, fmt.Errorf("outline of area %s is a %s, expected a MultiPolygon", shape.AreaID, shape.Outline.Type)
		}
		zone := Zone{Area: outlined, Outline: outline, PlaceCounts: map[model.Category]int{}}
		for _, category := range model.Categories {
			zone.PlaceCounts[category] = counts[countKey{shape.AreaID, category}]
		}
		if outlined.Level == model.LevelSubCity {
			snapshot.SubCities = append(snapshot.SubCities, zone)
		} else {
			snapshot.Zones = append(snapshot.Zones, zone)
		}
	}
	s.snapshot = snapshot
	return snapshot, nil
}

type countKey struct {
	areaID   string
	category model.Category
}

// countPlaces counts the active places of each zone and of each sub-city.
func (s *Service) countPlaces(ctx context.Context) (map[countKey]int, error) {
	var groups []struct {
		ZoneID     string
		SubCityID  *string
		Category   model.Category
		PlaceCount int
	}
	err := s.DB.WithContext(ctx).Table("search_entries").
		Select("zone_id, sub_city_id, category, count(*) AS place_count").
		Group("zone_id, sub_city_id, category").Scan(&groups).Error
	counts := map[countKey]int{}
	for _, group := range groups {
		counts[countKey{group.ZoneID, group.Category}] += group.PlaceCount
		if group.SubCityID != nil {
			counts[countKey{*group.SubCityID, group.Category}] += group.PlaceCount
		}
	}
	return counts, err
}
