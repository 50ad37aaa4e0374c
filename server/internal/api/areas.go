package api

import (
	"context"

	"sefer/internal/area"
	"sefer/internal/model"
	"sefer/internal/page"
)

// ListAreas implements GET /areas.
func (h *Handler) ListAreas(ctx context.Context, request ListAreasRequestObject) (ListAreasResponseObject, error) {
	p, err := h.newPresenter(ctx)
	if err != nil {
		return nil, err
	}
	areas := p.areas.List(area.ListFilter{
		Level:  model.AreaLevel(request.Params.Level),
		Region: getOrZero(request.Params.Region),
		Text:   getOrZero(request.Params.Q),
		Limit:  getOrDefault(request.Params.Limit, page.DefaultLimit),
	})
	return ListAreas200JSONResponse{Areas: presentAll(areas, func(listed *model.Area) Area {
		view := p.presentArea(listed)
		view.PlaceCount = new(p.areas.GetPlaceCount(listed.ID))
		if listed.Level == model.LevelCity {
			view.Lat, view.Lng = &listed.Lat, &listed.Lng
		}
		return view
	})}, nil
}
