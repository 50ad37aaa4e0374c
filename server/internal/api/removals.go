package api

import "context"

// ListRemovals implements GET /moderation/removals.
func (h *Handler) ListRemovals(ctx context.Context, request ListRemovalsRequestObject) (ListRemovalsResponseObject, error) {
	removals, err := h.Moderation.ListRemovals(ctx, newPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	p, err := h.newPresenter(ctx)
	if err != nil {
		return nil, err
	}
	return ListRemovals200JSONResponse{Items: presentAll(removals.Items, p.presentCorrection), NextCursor: omitZero(removals.NextCursor)}, nil
}

// RestorePlace implements DELETE /moderation/removals/{id}.
func (h *Handler) RestorePlace(ctx context.Context, request RestorePlaceRequestObject) (RestorePlaceResponseObject, error) {
	return RestorePlace204Response{}, h.Moderation.RestorePlace(ctx, getViewer(ctx), request.ID)
}
