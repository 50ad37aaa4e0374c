package api

import (
	"context"

	"sefer/internal/model"
)

// ListSavedPlaces implements GET /me/saved.
func (h *Handler) ListSavedPlaces(ctx context.Context, _ ListSavedPlacesRequestObject) (ListSavedPlacesResponseObject, error) {
	saves, err := h.SavedPlaces.List(ctx, getViewer(ctx).ID)
	if err != nil {
		return nil, err
	}
	p, err := h.newPresenter(ctx)
	if err != nil {
		return nil, err
	}
	return ListSavedPlaces200JSONResponse{SavedPlaces: presentAll(saves, p.presentSavedPlace)}, nil
}

// SavePlace implements PUT /me/saved/{id}.
func (h *Handler) SavePlace(ctx context.Context, request SavePlaceRequestObject) (SavePlaceResponseObject, error) {
	return SavePlace204Response{}, h.SavedPlaces.Save(ctx, getViewer(ctx).ID, request.ID)
}

// UnsavePlace implements DELETE /me/saved/{id}.
func (h *Handler) UnsavePlace(ctx context.Context, request UnsavePlaceRequestObject) (UnsavePlaceResponseObject, error) {
	return UnsavePlace204Response{}, h.SavedPlaces.Unsave(ctx, getViewer(ctx).ID, request.ID)
}

func (p presenter) presentSavedPlace(save *model.SavedPlace) SavedPlace {
	return SavedPlace{Place: p.presentPlace(save.Place), SavedAt: save.SavedAt}
}
