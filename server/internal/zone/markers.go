package zone

import (
	"context"
	"fmt"

	"sefer/internal/area"
	"sefer/internal/model"

	"github.com/google/uuid"
	"github.com/paulmach/orb"
)

const (
	// MaxMarkerCount is the most markers in one viewport.
	MaxMarkerCount = 100
	// maxMarkersPerSide bounds the cost of clustering when the spacing is tiny for its viewport.
	maxMarkersPerSide = 40
	// inseparableExtent is about 45 m in degrees. The places of a smaller cluster would still
	// overlap at the map's highest zoom level.
	inseparableExtent = 0.0004
	// closestSpacing is just above the app's spacing at its highest zoom level, where no cluster opens further.
	closestSpacing = 0.00015
)

// MarkerQuery selects the active places of a zone inside a viewport.
type MarkerQuery struct {
	ZoneID string
	// SubCityID and Category are ignored when empty.
	SubCityID string
	Category  model.Category
	Viewport  orb.Bound
	// Spacing is the least distance between two markers, in degrees.
	Spacing float64
}

// Marker stands for one or more places.
type Marker struct {
	// ID is the id of one of the places.
	ID         uuid.UUID
	Center     orb.Point
	Bound      orb.Bound
	PlaceCount int
	// Places is empty if zooming in separates the places.
	Places []model.Place
}

// ListMarkers clusters the places that match query into at most MaxMarkerCount markers.
func (s *Service) ListMarkers(ctx context.Context, catalog *area.Catalog, query MarkerQuery) ([]Marker, error) {
	if query.Viewport.Left() >= query.Viewport.Right() || query.Viewport.Bottom() >= query.Viewport.Top() {
		return nil, ErrInvertedViewport
	}
	positions, err := s.loadPositions(ctx, catalog, query.ZoneID)
	if err != nil {
		return nil, fmt.Errorf("load positions: %w", err)
	}
	spacing := max(query.Spacing, getExtent(query.Viewport)/maxMarkersPerSide)
	clusters := reduceClusters(groupPositions(selectPositions(positions, query), spacing), spacing, MaxMarkerCount)

	markers := make([]Marker, len(clusters))
	markerByPlaceID := map[uuid.UUID]*Marker{}
	var listedIDs []uuid.UUID
	for index, found := range clusters {
		markers[index] = Marker{ID: found.placeIDs[0], Center: found.center, Bound: found.bound, PlaceCount: len(found.placeIDs)}
		if getExtent(found.bound) <= inseparableExtent || spacing <= closestSpacing {
			listedIDs = append(listedIDs, found.placeIDs...)
			for _, id := range found.placeIDs {
				markerByPlaceID[id] = &markers[index]
			}
		}
	}

	var listed []model.Place
	if err := s.DB.WithContext(ctx).Order("id").Find(&listed, "id IN ?", listedIDs).Error; err != nil {
		return nil, fmt.Errorf("load places of markers: %w", err)
	}
	for _, place := range listed {
		marker := markerByPlaceID[place.ID]
		marker.Places = append(marker.Places, place)
	}
	return markers, nil
}

func getExtent(bound orb.Bound) float64 {
	return max(bound.Right()-bound.Left(), bound.Top()-bound.Bottom())
}
