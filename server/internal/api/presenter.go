package api

import (
	"cmp"
	"context"

	"sefer/internal/area"
	"sefer/internal/locale"
	"sefer/internal/model"
	"sefer/internal/page"
)

// presenter converts models to the API's types for one request.
type presenter struct {
	areas    *area.Catalog
	viewer   *model.User
	language locale.Language
}

func (h *Handler) newPresenter(ctx context.Context) (presenter, error) {
	areas, err := h.Areas.LoadCatalog(ctx)
	return presenter{areas: areas, viewer: getViewer(ctx), language: getLanguage(ctx)}, err
}

// presentAll applies present to each item. The result is never nil, so it encodes as an array.
func presentAll[Model, View any](items []Model, present func(*Model) View) []View {
	views := make([]View, len(items))
	for index := range items {
		views[index] = present(&items[index])
	}
	return views
}

// presentOptional applies present to an association, which is nil unless the query preloaded it.
func presentOptional[Model, View any](item *Model, present func(*Model) View) *View {
	if item == nil {
		return nil
	}
	return new(present(item))
}

// omitZero returns nil for the zero value, which the JSON encoding then omits.
func omitZero[T comparable](value T) *T {
	var zero T
	if value == zero {
		return nil
	}
	return &value
}

func (p presenter) presentPlace(place *model.Place) PlaceSummary {
	summary := PlaceSummary{
		ID:          place.ID,
		NameEn:      place.NameEn,
		NameAm:      place.NameAm,
		Category:    Category(place.Category),
		ZoneID:      place.ZoneID,
		Lat:         place.Lat,
		Lng:         place.Lng,
		AvgRating:   place.AvgRating,
		ReviewCount: place.ReviewCount,
		CoverKey:    cmp.Or(place.OwnerCoverKey, place.ReviewCoverKey),
	}
	if place.Hours != nil {
		summary.Hours = new([]OpeningInterval(place.Hours))
	}
	if region := p.areas.GetOptional(place.RegionID); region != nil {
		summary.Region = &region.NameEn
	}
	if city := p.areas.Get(place.CityID); city != nil {
		summary.City, summary.CityAm = city.NameEn, city.NameAm
	}
	if subCity := p.areas.GetOptional(place.SubCityID); subCity != nil {
		summary.SubCity, summary.SubCityAm = &subCity.NameEn, &subCity.NameAm
	}
	return summary
}

func (p presenter) presentArea(source *model.Area) Area {
	view := Area{ID: source.ID, Level: AreaLevel(source.Level), NameEn: source.NameEn, NameAm: source.NameAm}
	if region := p.areas.GetOptional(source.RegionID); region != nil {
		view.RegionID, view.RegionEn, view.RegionAm = &region.ID, &region.NameEn, &region.NameAm
	}
	return view
}

func presentAuthor(user *model.User) *Author {
	if user == nil || user.DeletedAt != nil {
		return nil
	}
	return &Author{ID: user.ID, DisplayName: user.DisplayName}
}

func presentMediaKeys(photos []model.Media) []string {
	return presentAll(photos, func(photo *model.Media) string { return photo.Key })
}

func (p presenter) presentReview(review *model.Review) Review {
	view := Review{
		ID:           review.ID,
		PlaceID:      review.PlaceID,
		Place:        presentOptional(review.Place, p.presentPlace),
		Author:       presentAuthor(review.Author),
		Rating:       review.Rating,
		Text:         review.Text,
		Lang:         Language(review.Lang),
		PhotoKeys:    presentMediaKeys(review.Photos),
		Status:       ContentStatus(review.Status),
		StatusReason: omitZero(ReviewStatusReason(review.StatusReason)),
		EditedAt:     review.EditedAt,
		CreatedAt:    review.CreatedAt,
	}
	if review.StatusReason == model.ReasonModerator {
		view.ModeratorReason = p.presentReason(review.ModeratorReason)
	}
	if !review.IsReplyBlocked && (review.OwnerReplyStatus == model.StatusVisible || p.viewer.IsModerator()) {
		view.OwnerReply, view.OwnerRepliedAt = review.OwnerReply, review.OwnerRepliedAt
	}
	return view
}

func (p presenter) presentReviewPage(reviews page.Page[model.Review]) ReviewPage {
	return ReviewPage{Items: presentAll(reviews.Items, p.presentReview), NextCursor: omitZero(reviews.NextCursor)}
}

func (p presenter) presentQuestion(question *model.Question) Question {
	return Question{
		ID:          question.ID,
		PlaceID:     question.PlaceID,
		Place:       presentOptional(question.Place, p.presentPlace),
		Author:      presentAuthor(question.Author),
		Text:        question.Text,
		Lang:        Language(question.Lang),
		Status:      ContentStatus(question.Status),
		AnswerCount: question.AnswerCount,
		CreatedAt:   question.CreatedAt,
	}
}

func (p presenter) presentQuestionPage(questions page.Page[model.Question]) QuestionPage {
	return QuestionPage{Items: presentAll(questions.Items, p.presentQuestion), NextCursor: omitZero(questions.NextCursor)}
}
