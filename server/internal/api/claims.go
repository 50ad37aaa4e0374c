package api

import (
	"context"

	"sefer/internal/claim"
	"sefer/internal/model"
)

// CreateClaim implements POST /claims.
func (h *Handler) CreateClaim(ctx context.Context, request CreateClaimRequestObject) (CreateClaimResponseObject, error) {
	body := request.Body
	submitted, err := h.Claims.Submit(ctx, getViewer(ctx), claim.Input{
		PlaceID: body.PlaceID, Role: string(body.Role), Phone: body.Phone, DocumentKey: body.DocKey,
	})
	if err != nil {
		return nil, err
	}
	p, err := h.newPresenter(ctx)
	if err != nil {
		return nil, err
	}
	return CreateClaim201JSONResponse(p.presentClaim(submitted)), nil
}

// ListMyClaims implements GET /me/claims.
func (h *Handler) ListMyClaims(ctx context.Context, request ListMyClaimsRequestObject) (ListMyClaimsResponseObject, error) {
	claims, err := h.Claims.ListForUser(ctx, getViewer(ctx).ID, newPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	p, err := h.newPresenter(ctx)
	if err != nil {
		return nil, err
	}
	return ListMyClaims200JSONResponse{Items: presentAll(claims.Items, p.presentClaim), NextCursor: omitZero(claims.NextCursor)}, nil
}

// ListSubmittedClaims implements GET /moderation/claims.
func (h *Handler) ListSubmittedClaims(ctx context.Context, request ListSubmittedClaimsRequestObject) (ListSubmittedClaimsResponseObject, error) {
	claims, err := h.Claims.ListQueue(ctx, newPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	p, err := h.newPresenter(ctx)
	if err != nil {
		return nil, err
	}
	return ListSubmittedClaims200JSONResponse{Items: presentAll(claims.Items, p.presentClaim), NextCursor: omitZero(claims.NextCursor)}, nil
}

// DecideClaim implements POST /moderation/claims/{id}/decision.
func (h *Handler) DecideClaim(ctx context.Context, request DecideClaimRequestObject) (DecideClaimResponseObject, error) {
	return DecideClaim204Response{}, h.Claims.Decide(ctx, request.ID, newDecision(ctx, *request.Body))
}

// RevokeOwnership implements POST /moderation/places/{id}/revocation.
func (h *Handler) RevokeOwnership(ctx context.Context, request RevokeOwnershipRequestObject) (RevokeOwnershipResponseObject, error) {
	return RevokeOwnership204Response{}, h.Claims.Revoke(ctx, getViewer(ctx), request.ID, newReason(*request.Body))
}

func (p presenter) presentClaim(source *model.Claim) Claim {
	return Claim{
		ID:           source.ID,
		PlaceID:      source.PlaceID,
		Place:        p.presentPlace(source.Place),
		Claimant:     presentAuthor(source.User),
		Role:         ClaimantRole(source.ClaimantRole),
		PhoneE164:    source.PhoneE164,
		ListedPhones: source.Place.Phones,
		DocKey:       presentOptional(source.Document, func(document *model.Media) string { return document.Key }),
		Status:       SubmissionStatus(source.Status),
		Reason:       p.presentReason(source.Reason),
		ReviewedAt:   source.ReviewedAt,
		CreatedAt:    source.CreatedAt,
	}
}
