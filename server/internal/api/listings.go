package api

import (
	"context"

	"sefer/internal/hours"
	"sefer/internal/model"
)

// UpdateListing implements PATCH /places/{id}/listing.
func (h *Handler) UpdateListing(ctx context.Context, request UpdateListingRequestObject) (UpdateListingResponseObject, error) {
	body := request.Body
	changes := newPlaceChanges(body.PlaceChanges)
	changes.Description, changes.PhotoKeys, changes.Status = body.Description, body.PhotoKeys, (*model.PlaceStatus)(body.Status)
	return UpdateListing204Response{}, h.Listings.Update(ctx, getViewer(ctx), request.ID, changes)
}

// CreateCorrection implements POST /corrections.
func (h *Handler) CreateCorrection(ctx context.Context, request CreateCorrectionRequestObject) (CreateCorrectionResponseObject, error) {
	body := request.Body
	return CreateCorrection204Response{}, h.Listings.SubmitCorrection(ctx, getViewer(ctx), model.Correction{
		ID: body.ID, PlaceID: body.PlaceID, Kind: model.CorrectionKind(body.Kind),
		Changes: newPlaceChanges(getOrZero(body.Changes)), Note: getOrZero(body.Note),
	})
}

// ListSubmittedCorrections implements GET /moderation/corrections.
func (h *Handler) ListSubmittedCorrections(ctx context.Context, request ListSubmittedCorrectionsRequestObject) (ListSubmittedCorrectionsResponseObject, error) {
	corrections, err := h.Listings.ListCorrectionQueue(ctx, newPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	p, err := h.newPresenter(ctx)
	if err != nil {
		return nil, err
	}
	return ListSubmittedCorrections200JSONResponse{Items: presentAll(corrections.Items, p.presentCorrection), NextCursor: omitZero(corrections.NextCursor)}, nil
}

// DecideCorrection implements POST /moderation/corrections/{id}/decision.
func (h *Handler) DecideCorrection(ctx context.Context, request DecideCorrectionRequestObject) (DecideCorrectionResponseObject, error) {
	return DecideCorrection204Response{}, h.Listings.DecideCorrection(ctx, request.ID, newDecision(ctx, *request.Body))
}

func newPlaceChanges(body PlaceChanges) model.PlaceChanges {
	return model.PlaceChanges{
		NameEn:   body.NameEn,
		NameAm:   body.NameAm,
		Category: (*model.Category)(body.Category),
		Position: (*model.Position)(body.Position),
		Phones:   body.Phones,
		Hours:    (*hours.Week)(body.Hours),
	}
}

func presentPlaceChanges(changes model.PlaceChanges) PlaceChanges {
	return PlaceChanges{
		NameEn:   changes.NameEn,
		NameAm:   changes.NameAm,
		Category: (*Category)(changes.Category),
		Position: (*PlacePosition)(changes.Position),
		Phones:   changes.Phones,
		Hours:    (*PlaceHours)(changes.Hours),
	}
}

func (p presenter) presentCorrection(correction *model.Correction) Correction {
	return Correction{
		ID:           correction.ID,
		Place:        p.presentPlace(correction.Place),
		ListedPhones: correction.Place.Phones,
		IsClaimed:    correction.Place.OwnerID != nil,
		Author:       presentAuthor(correction.Author),
		Kind:         CorrectionKind(correction.Kind),
		Changes:      presentPlaceChanges(correction.Changes),
		Note:         omitZero(correction.Note),
		CreatedAt:    correction.CreatedAt,
	}
}
