// Package area serves regions, zones, cities, sub-cities and neighbourhoods.
package area

import (
	"context"
	"fmt"
	"sync"

	"sefer/internal/model"

	"gorm.io/gorm"
)

// Catalog is every area at one directory version. It is immutable.
type Catalog struct {
	Version int64
	// Areas is ordered by descending population.
	Areas []model.Area
	byID  map[string]*model.Area
	// names holds the names and aliases of each area, parallel to Areas.
	names       [][]name
	byNameKey   map[string][]name
	byNameEn    map[levelAndName]*model.Area
	placeCounts map[string]int
}

// Get returns the area with id, or nil.
func (c *Catalog) Get(id string) *model.Area {
	return c.byID[id]
}

// GetOptional is Get for a nullable column.
func (c *Catalog) GetOptional(id *string) *model.Area {
	if id == nil {
		return nil
	}
	return c.byID[*id]
}

// GetPlaceCount returns the number of active places in the area with id.
func (c *Catalog) GetPlaceCount(id string) int {
	return c.placeCounts[id]
}

// Service keeps the Catalog of the current directory version in memory.
type Service struct {
	DB      *gorm.DB
	mutex   sync.Mutex
	catalog *Catalog
}

// LoadCatalog returns the current Catalog. It costs one query unless the directory changed.
func (s *Service) LoadCatalog(ctx context.Context) (*Catalog, error) {
	var version int64
	if err := s.DB.WithContext(ctx).Raw("SELECT version FROM directory_state").Row().Scan(&version); err != nil {
		return nil, fmt.Errorf("read directory version: %w", err)
	}
	return s.LoadCatalogAt(ctx, version)
}

// LoadCatalogAt is LoadCatalog for a caller that has already read the directory version.
func (s *Service) LoadCatalogAt(ctx context.Context, version int64) (*Catalog, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.catalog != nil && s.catalog.Version >= version {
		return s.catalog, nil
	}
	var areas []model.Area
	if err := s.DB.WithContext(ctx).Order("population DESC, id").Find(&areas).Error; err != nil {
		return nil, fmt.Errorf("load areas: %w", err)
	}
	placeCounts, err := countPlaces(s.DB.WithContext(ctx))
	if err != nil {
		return nil, fmt.Errorf("count places per area: %w", err)
	}
	s.catalog = NewCatalog(areas, placeCounts)
	s.catalog.Version = version
	return s.catalog, nil
}

// NewCatalog indexes areas, which are ordered by descending population. placeCounts is keyed by area id.
func NewCatalog(areas []model.Area, placeCounts map[string]int) *Catalog {
	catalog := &Catalog{Areas: areas, byID: map[string]*model.Area{}, placeCounts: placeCounts}
	for index := range areas {
		catalog.byID[areas[index].ID] = &areas[index]
	}
	catalog.indexNames()
	return catalog
}

func countPlaces(db *gorm.DB) (map[string]int, error) {
	var rows []struct {
		AreaID     string
		PlaceCount int
	}
	err := db.Raw(`
		SELECT area_id, sum(place_count) AS place_count
		FROM (
			SELECT ARRAY[region_id, zone_id, city_id, sub_city_id, neighbourhood_id] AS area_ids, count(*) AS place_count
			FROM search_entries GROUP BY region_id, zone_id, city_id, sub_city_id, neighbourhood_id
		) AS groups, unnest(area_ids) AS area_id
		WHERE area_id IS NOT NULL GROUP BY area_id`).Scan(&rows).Error
	placeCounts := make(map[string]int, len(rows))
	for _, row := range rows {
		placeCounts[row.AreaID] = row.PlaceCount
	}
	return placeCounts, err
}

// IncrementVersion invalidates every cache of the directory, in all instances, when tx commits.
func IncrementVersion(tx *gorm.DB) error {
	return tx.Exec("UPDATE directory_state SET version = version + 1").Error
}
