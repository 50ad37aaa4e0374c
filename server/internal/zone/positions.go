package zone

import (
	"context"
	"iter"
	"unique"

	"sefer/internal/area"
	"sefer/internal/model"

	"github.com/google/uuid"
	"github.com/paulmach/orb"
)

// position is what a MarkerQuery reads of an active place.
type position struct {
	placeID   uuid.UUID
	point     orb.Point
	category  unique.Handle[model.Category]
	subCityID unique.Handle[string]
}

// zonePositions holds the positions in one zone at one directory version, ordered by place id.
type zonePositions struct {
	version   int64
	positions []position
}

// loadPositions returns the positions in a zone for the version of catalog. It queries only if the directory changed.
func (s *Service) loadPositions(ctx context.Context, catalog *area.Catalog, zoneID string) ([]position, error) {
	if catalog.Get(zoneID) == nil {
		return nil, nil
	}
	s.positionsMutex.Lock()
	defer s.positionsMutex.Unlock()
	if cached := s.positionsByZoneID[zoneID]; cached.version >= catalog.Version {
		return cached.positions, nil
	}
	positions, err := s.queryPositions(ctx, zoneID)
	if err != nil {
		return nil, err
	}
	if s.positionsByZoneID == nil {
		s.positionsByZoneID = map[string]zonePositions{}
	}
	s.positionsByZoneID[zoneID] = zonePositions{version: catalog.Version, positions: positions}
	return positions, nil
}

func (s *Service) queryPositions(ctx context.Context, zoneID string) ([]position, error) {
	rows, err := s.DB.WithContext(ctx).Table("search_entries").Select("place_id, lng, lat, category, coalesce(sub_city_id, '')").
		Where("zone_id = ?", zoneID).Order("place_id").Rows()
	if err != nil {
		return nil, err
	}
	defer rows.Close()
	var positions []position
	for rows.Next() {
		var found position
		var category model.Category
		var subCityID string
		if err := rows.Scan(&found.placeID, &found.point[0], &found.point[1], &category, &subCityID); err != nil {
			return nil, err
		}
		found.category, found.subCityID = unique.Make(category), unique.Make(subCityID)
		positions = append(positions, found)
	}
	return positions, rows.Err()
}

// selectPositions yields those of positions that match query.
func selectPositions(positions []position, query MarkerQuery) iter.Seq[position] {
	return func(yield func(position) bool) {
		for _, candidate := range positions {
			isMatch := query.Viewport.Contains(candidate.point) &&
				(query.Category == "" || query.Category == candidate.category.Value()) &&
				(query.SubCityID == "" || query.SubCityID == candidate.subCityID.Value())
			if isMatch && !yield(candidate) {
				return
			}
		}
	}
}
