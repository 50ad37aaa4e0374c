package api

import (
	"context"

	"sefer/internal/model"
	"sefer/internal/reply"
)

// ListOwnedPlaces implements GET /me/places.
func (h *Handler) ListOwnedPlaces(ctx context.Context, _ ListOwnedPlacesRequestObject) (ListOwnedPlacesResponseObject, error) {
	owned, err := h.Replies.ListOwnedPlaces(ctx, getViewer(ctx))
	if err != nil {
		return nil, err
	}
	p, err := h.newPresenter(ctx)
	if err != nil {
		return nil, err
	}
	return ListOwnedPlaces200JSONResponse{Places: presentAll(owned, p.presentOwnedPlace)}, nil
}

// ListOwnedPlaceReviews implements GET /me/places/{id}/reviews.
func (h *Handler) ListOwnedPlaceReviews(ctx context.Context, request ListOwnedPlaceReviewsRequestObject) (ListOwnedPlaceReviewsResponseObject, error) {
	reviews, err := h.Replies.ListReviews(ctx, getViewer(ctx), request.ID, request.Params.Answered,
		newPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	p, err := h.newPresenter(ctx)
	if err != nil {
		return nil, err
	}
	return ListOwnedPlaceReviews200JSONResponse{Items: presentAll(reviews.Items, p.presentOwnerReview), NextCursor: omitZero(reviews.NextCursor)}, nil
}

// SetOwnerReply implements PUT /reviews/{id}/reply.
func (h *Handler) SetOwnerReply(ctx context.Context, request SetOwnerReplyRequestObject) (SetOwnerReplyResponseObject, error) {
	return SetOwnerReply204Response{}, h.Replies.Set(ctx, getViewer(ctx), request.ID, request.Body.Text)
}

// DeleteOwnerReply implements DELETE /reviews/{id}/reply.
func (h *Handler) DeleteOwnerReply(ctx context.Context, request DeleteOwnerReplyRequestObject) (DeleteOwnerReplyResponseObject, error) {
	return DeleteOwnerReply204Response{}, h.Replies.Delete(ctx, getViewer(ctx), request.ID)
}

func (p presenter) presentOwnedPlace(owned *reply.OwnedPlace) OwnedPlace {
	return OwnedPlace{Place: p.presentPlace(&owned.Place), UnansweredCount: owned.UnansweredCount}
}

func (p presenter) presentOwnerReview(source *model.Review) OwnerReview {
	view := OwnerReview{Review: p.presentReview(source), IsReplyHidden: source.OwnerReplyStatus == model.StatusHidden}
	view.OwnerReply, view.OwnerRepliedAt = source.OwnerReply, source.OwnerRepliedAt
	// The request names the place.
	view.Place = nil
	return view
}
