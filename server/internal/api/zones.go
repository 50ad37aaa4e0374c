package api

import (
	"context"

	"sefer/internal/model"
	"sefer/internal/zone"

	"github.com/paulmach/orb"
)

// ListZones implements GET /zones.
func (h *Handler) ListZones(ctx context.Context, _ ListZonesRequestObject) (ListZonesResponseObject, error) {
	p, err := h.newPresenter(ctx)
	if err != nil {
		return nil, err
	}
	snapshot, err := h.Zones.LoadSnapshot(ctx, p.areas)
	if err != nil {
		return nil, err
	}
	encoded := h.zoneList.Load()
	if encoded == nil || encoded.snapshot != snapshot {
		list := ZoneList{Zones: presentAll(snapshot.Zones, p.presentZone), SubCities: presentAll(snapshot.SubCities, p.presentZone)}
		if encoded, err = encodeZoneList(snapshot, list); err != nil {
			return nil, err
		}
		h.zoneList.Store(encoded)
	}
	return zoneListResponse{list: encoded, acceptEncoding: getGinContext(ctx).GetHeader("Accept-Encoding")}, nil
}

// ListZoneMarkers implements GET /zones/{zoneId}/markers.
func (h *Handler) ListZoneMarkers(ctx context.Context, request ListZoneMarkersRequestObject) (ListZoneMarkersResponseObject, error) {
	p, err := h.newPresenter(ctx)
	if err != nil {
		return nil, err
	}
	params := request.Params
	markers, err := h.Zones.ListMarkers(ctx, p.areas, zone.MarkerQuery{
		ZoneID:    request.ZoneID,
		SubCityID: getOrZero(params.SubCityID),
		Category:  model.Category(getOrZero(params.Category)),
		Viewport:  orb.Bound{Min: orb.Point{params.West, params.South}, Max: orb.Point{params.East, params.North}},
		Spacing:   params.Spacing,
	})
	if err != nil {
		return nil, err
	}
	return ListZoneMarkers200JSONResponse{Markers: presentAll(markers, p.presentMarker)}, nil
}

func (p presenter) presentZone(source *zone.Zone) Zone {
	view := Zone{
		ID: source.Area.ID, NameEn: source.Area.NameEn, NameAm: source.Area.NameAm, IsSchematic: source.Area.IsSchematic,
		Geometry:    ZoneGeometry{Type: ZoneGeometryTypeMultiPolygon, Coordinates: source.Outline},
		PlaceCounts: map[string]int{},
	}
	if source.Area.Level == model.LevelSubCity {
		view.ZoneID = source.Area.ZoneID
	}
	if region := p.areas.GetOptional(source.Area.RegionID); region != nil {
		view.Region, view.RegionAm = &region.NameEn, &region.NameAm
	}
	for category, count := range source.PlaceCounts {
		view.PlaceCounts[string(category)] = count
	}
	return view
}

func (p presenter) presentMarker(marker *zone.Marker) MapMarker {
	bound := marker.Bound
	return MapMarker{
		ID: marker.ID, Lat: marker.Center.Lat(), Lng: marker.Center.Lon(), PlaceCount: marker.PlaceCount,
		Bounds: MapBounds{West: bound.Left(), South: bound.Bottom(), East: bound.Right(), North: bound.Top()},
		Places: presentAll(marker.Places, p.presentPlace),
	}
}
