package api

import (
	"context"

	"sefer/internal/place"
	"sefer/internal/placepage"
)

// GetPlace implements GET /places/{id}.
func (h *Handler) GetPlace(ctx context.Context, request GetPlaceRequestObject) (GetPlaceResponseObject, error) {
	loaded, err := h.PlacePages.Load(ctx, getViewer(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	p, err := h.newPresenter(ctx)
	if err != nil {
		return nil, err
	}
	return GetPlace200JSONResponse(p.presentPlaceDetail(loaded)), nil
}

func (p presenter) presentPlaceDetail(loaded *placepage.Page) PlaceDetail {
	found := loaded.Place
	address := place.FormatAddress(found, p.areas)
	detail := PlaceDetail{
		PlaceSummary: p.presentPlace(found),
		NameEnOrigin: NameOrigin(found.NameEnOrigin),
		NameAmOrigin: NameOrigin(found.NameAmOrigin),
		RegionID:     found.RegionID,
		CityID:       found.CityID,
		SubCityID:    found.SubCityID,
		AddressEn:    address.En,
		AddressAm:    address.Am,
		Phones:       found.Phones,
		Description:  omitZero(found.Description),
		PhotoKeys:    presentMediaKeys(loaded.OwnerPhotos),
		Source:       PlaceSource(found.Source),
		Status:       PlaceStatus(found.Status),
		IsClaimed:    found.OwnerID != nil,
		RatingCounts: loaded.RatingCounts,
		Reviews:      p.presentReviewPage(loaded.Reviews),
		Questions:    p.presentQuestionPage(loaded.Questions),
		Nearby:       presentAll(loaded.Nearby, p.presentPlace),
		Viewer: PlaceViewer{
			IsOwner:           p.viewer != nil && found.IsOwnedBy(p.viewer.ID),
			HasSubmittedClaim: loaded.HasSubmittedClaim,
			Review:            presentOptional(loaded.OwnReview, p.presentReview),
		},
	}
	if region := p.areas.GetOptional(found.RegionID); region != nil {
		detail.RegionAm = &region.NameAm
	}
	return detail
}
