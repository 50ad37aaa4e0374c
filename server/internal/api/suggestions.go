package api

import (
	"context"

	"sefer/internal/model"
)

// CreateSuggestion implements POST /suggestions.
func (h *Handler) CreateSuggestion(ctx context.Context, request CreateSuggestionRequestObject) (CreateSuggestionResponseObject, error) {
	body := request.Body
	suggested, err := h.Listings.Suggest(ctx, getViewer(ctx), model.Suggestion{
		ID: body.ID, Name: body.Name, Category: model.Category(body.Category), Lat: body.Lat, Lng: body.Lng,
	})
	if err != nil {
		return nil, err
	}
	p, err := h.newPresenter(ctx)
	if err != nil {
		return nil, err
	}
	return CreateSuggestion201JSONResponse(p.presentSuggestion(suggested)), nil
}

// ListLikelyDuplicates implements GET /suggestions/duplicates.
func (h *Handler) ListLikelyDuplicates(ctx context.Context, request ListLikelyDuplicatesRequestObject) (ListLikelyDuplicatesResponseObject, error) {
	params := request.Params
	duplicates, err := h.Listings.FindLikelyDuplicates(ctx, model.Suggestion{
		Name: params.Name, Category: model.Category(params.Category), Lat: params.Lat, Lng: params.Lng,
	})
	if err != nil {
		return nil, err
	}
	p, err := h.newPresenter(ctx)
	if err != nil {
		return nil, err
	}
	return ListLikelyDuplicates200JSONResponse{Places: presentAll(duplicates, p.presentPlace)}, nil
}

// ListMySuggestions implements GET /me/suggestions.
func (h *Handler) ListMySuggestions(ctx context.Context, request ListMySuggestionsRequestObject) (ListMySuggestionsResponseObject, error) {
	suggestions, err := h.Listings.ListSuggestionsOfUser(ctx, getViewer(ctx).ID, newPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	p, err := h.newPresenter(ctx)
	if err != nil {
		return nil, err
	}
	return ListMySuggestions200JSONResponse{Items: presentAll(suggestions.Items, p.presentSuggestion), NextCursor: omitZero(suggestions.NextCursor)}, nil
}

// ListSubmittedSuggestions implements GET /moderation/suggestions.
func (h *Handler) ListSubmittedSuggestions(ctx context.Context, request ListSubmittedSuggestionsRequestObject) (ListSubmittedSuggestionsResponseObject, error) {
	suggestions, err := h.Listings.ListSuggestionQueue(ctx, newPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	p, err := h.newPresenter(ctx)
	if err != nil {
		return nil, err
	}
	return ListSubmittedSuggestions200JSONResponse{Items: presentAll(suggestions.Items, p.presentSuggestion), NextCursor: omitZero(suggestions.NextCursor)}, nil
}

// DecideSuggestion implements POST /moderation/suggestions/{id}/decision.
func (h *Handler) DecideSuggestion(ctx context.Context, request DecideSuggestionRequestObject) (DecideSuggestionResponseObject, error) {
	return DecideSuggestion204Response{}, h.Listings.DecideSuggestion(ctx, request.ID, newDecision(ctx, *request.Body))
}

func (p presenter) presentSuggestion(suggestion *model.Suggestion) Suggestion {
	view := Suggestion{
		ID:        suggestion.ID,
		Name:      suggestion.Name,
		Category:  Category(suggestion.Category),
		Lat:       suggestion.Lat,
		Lng:       suggestion.Lng,
		Author:    presentAuthor(suggestion.Author),
		Status:    SubmissionStatus(suggestion.Status),
		Reason:    p.presentReason(suggestion.Reason),
		CreatedAt: suggestion.CreatedAt,
	}
	if city := p.areas.Get(suggestion.CityID); city != nil {
		view.City, view.CityAm = city.NameEn, city.NameAm
	}
	return view
}
