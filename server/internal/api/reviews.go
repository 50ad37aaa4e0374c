package api

import (
	"context"

	"sefer/internal/review"
)

// CreateReview implements POST /reviews.
func (h *Handler) CreateReview(ctx context.Context, request CreateReviewRequestObject) (CreateReviewResponseObject, error) {
	body := request.Body
	content := review.Content{Rating: body.Rating, Text: body.Text, PhotoKeys: getOrZero(body.PhotoKeys)}
	created, err := h.Reviews.Create(ctx, getViewer(ctx), body.ID, body.PlaceID, content)
	if err != nil {
		return nil, err
	}
	p, err := h.newPresenter(ctx)
	if err != nil {
		return nil, err
	}
	return CreateReview201JSONResponse(p.presentReview(created)), nil
}

// UpdateReview implements PUT /reviews/{id}.
func (h *Handler) UpdateReview(ctx context.Context, request UpdateReviewRequestObject) (UpdateReviewResponseObject, error) {
	body := request.Body
	content := review.Content{Rating: body.Rating, Text: body.Text, PhotoKeys: getOrZero(body.PhotoKeys)}
	updated, err := h.Reviews.Update(ctx, getViewer(ctx), request.ID, content)
	if err != nil {
		return nil, err
	}
	p, err := h.newPresenter(ctx)
	if err != nil {
		return nil, err
	}
	return UpdateReview200JSONResponse(p.presentReview(updated)), nil
}

// DeleteReview implements DELETE /reviews/{id}.
func (h *Handler) DeleteReview(ctx context.Context, request DeleteReviewRequestObject) (DeleteReviewResponseObject, error) {
	return DeleteReview204Response{}, h.Reviews.Delete(ctx, getViewer(ctx), request.ID)
}

// ListPlaceReviews implements GET /places/{id}/reviews.
func (h *Handler) ListPlaceReviews(ctx context.Context, request ListPlaceReviewsRequestObject) (ListPlaceReviewsResponseObject, error) {
	reviews, err := h.PlacePages.ListReviews(ctx, getViewer(ctx), request.ID, newPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	p, err := h.newPresenter(ctx)
	if err != nil {
		return nil, err
	}
	return ListPlaceReviews200JSONResponse(p.presentReviewPage(reviews)), nil
}
