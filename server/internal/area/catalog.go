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
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.catalog != nil && s.catalog.Version >= version {
		return s.catalog, nil
	}
	catalog := &Catalog{Version: version, byID: map[string]*model.Area{}}
	if err := s.DB.WithContext(ctx).Order("population DESC, id").Find(&catalog.Areas).Error; err != nil {
		return nil, fmt.Errorf("load areas: %w", err)
	}
	for index := range catalog.Areas {
		catalog.byID[catalog.Areas[index].ID] = &catalog.Areas[index]
	}
	s.catalog = catalog
	return catalog, nil
}

// IncrementVersion invalidates every cache of the directory, in all instances, when tx commits.
func IncrementVersion(tx *gorm.DB) error {
	return tx.Exec("UPDATE directory_state SET version = version + 1").Error
}
