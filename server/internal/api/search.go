package api

import (
	"context"

	"sefer/internal/model"
	"sefer/internal/search"

	"github.com/paulmach/orb"
)

// SearchPlaces implements GET /places.
func (h *Handler) SearchPlaces(ctx context.Context, request SearchPlacesRequestObject) (SearchPlacesResponseObject, error) {
	searchRequest, err := newSearchRequest(request.Params)
	if err != nil {
		return nil, err
	}
	result, err := h.Search.Search(ctx, searchRequest)
	if err != nil {
		return nil, err
	}
	present := presenter{areas: result.Areas}
	presentPlace := func(place **model.Place) PlaceSummary { return present.presentPlace(*place) }
	return SearchPlaces200JSONResponse{
		Results:          presentAll(result.Places, presentPlace),
		NeedsFirstReview: presentAll(result.NeedsFirstReview, presentPlace),
		Nearby:           presentAll(result.Nearby, presentPlace),
		TotalCount:       result.TotalCount,
		NextCursor:       omitZero(result.NextCursor),
		IsApproximate:    omitZero(result.IsApproximate),
		Reading:          QueryReading{Category: omitZero(Category(result.Category)), Area: presentOptional(result.Area, present.presentArea)},
	}, nil
}

func newSearchRequest(parameters SearchPlacesParams) (search.Request, error) {
	request := search.Request{
		Criteria: search.Criteria{
			Text:         getOrZero(parameters.Q),
			Category:     model.Category(getOrZero(parameters.Category)),
			Region:       getOrZero(parameters.Region),
			Zone:         getOrZero(parameters.ZoneID),
			City:         getOrZero(parameters.City),
			SubCity:      getOrZero(parameters.SubCity),
			OpenNow:      getOrZero(parameters.OpenNow),
			SkipCategory: !getOrDefault(parameters.ReadCategory, true),
			SkipArea:     !getOrDefault(parameters.ReadArea, true),
		},
		Sort: search.Sort(getOrZero(parameters.Sort)),
		Date: getOrZero(parameters.Date).Time,
		Page: newPageRequest(parameters.Cursor, parameters.Limit),
	}
	if (parameters.Lat == nil) != (parameters.Lng == nil) {
		return search.Request{}, search.ErrPositionRequired
	}
	if parameters.Lat != nil {
		request.Position = &orb.Point{*parameters.Lng, *parameters.Lat}
	}
	return request, nil
}
