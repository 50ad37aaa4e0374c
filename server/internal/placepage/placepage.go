// Package placepage gathers everything that the Place screen shows, so that the app needs one request.
package placepage

import (
	"context"

	"sefer/internal/media"
	"sefer/internal/model"
	"sefer/internal/page"
	"sefer/internal/place"
	"sefer/internal/question"
	"sefer/internal/review"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

const (
	topReviewCount   = 10
	topQuestionCount = 5
)

// Page is one place with its community content, as one viewer sees it.
type Page struct {
	Place        *model.Place
	OwnerPhotos  []model.Media
	RatingCounts []int
	Reviews      page.Page[model.Review]
	Questions    page.Page[model.Question]
	Nearby       []model.Place
	// OwnReview and HasSubmittedClaim are zero for a visitor.
	OwnReview         *model.Review
	HasSubmittedClaim bool
}

// Service loads pages.
type Service struct {
	DB        *gorm.DB
	Reviews   *review.Service
	Questions *question.Service
}

// Load returns the page of placeID. A nil viewer is a visitor.
func (s *Service) Load(ctx context.Context, viewer *model.User, placeID uuid.UUID) (*Page, error) {
	db := s.DB.WithContext(ctx)
	found, err := place.Find(db, placeID)
	if err != nil {
		return nil, err
	}
	loaded := &Page{Place: found}
	if err := db.Scopes(media.OrderPhotos).Find(&loaded.OwnerPhotos, "place_id = ?", placeID).Error; err != nil {
		return nil, err
	}
	if loaded.RatingCounts, err = s.Reviews.CountRatings(ctx, placeID); err != nil {
		return nil, err
	}
	if loaded.Reviews, err = s.Reviews.ListForPlace(ctx, viewer, placeID, page.Request{Limit: topReviewCount}); err != nil {
		return nil, err
	}
	if loaded.Questions, err = s.Questions.ListForPlace(ctx, viewer, placeID, page.Request{Limit: topQuestionCount}); err != nil {
		return nil, err
	}
	if loaded.Nearby, err = place.ListNearby(db, found); err != nil {
		return nil, err
	}
	if viewer == nil {
		return loaded, nil
	}
	if loaded.OwnReview, err = s.Reviews.FindOwn(ctx, viewer, placeID); err != nil {
		return nil, err
	}
	err = db.Raw("SELECT EXISTS (SELECT FROM claims WHERE place_id = ? AND user_id = ? AND status = ?)",
		placeID, viewer.ID, model.ClaimSubmitted).Scan(&loaded.HasSubmittedClaim).Error
	return loaded, err
}

// ListReviews returns any page of the reviews of placeID, or gorm.ErrRecordNotFound if the place is not served.
func (s *Service) ListReviews(
	ctx context.Context, viewer *model.User, placeID uuid.UUID, request page.Request,
) (page.Page[model.Review], error) {
	if _, err := place.Find(s.DB.WithContext(ctx), placeID); err != nil {
		return page.Page[model.Review]{}, err
	}
	return s.Reviews.ListForPlace(ctx, viewer, placeID, request)
}

// ListQuestions is ListReviews for the questions about placeID.
func (s *Service) ListQuestions(
	ctx context.Context, viewer *model.User, placeID uuid.UUID, request page.Request,
) (page.Page[model.Question], error) {
	if _, err := place.Find(s.DB.WithContext(ctx), placeID); err != nil {
		return page.Page[model.Question]{}, err
	}
	return s.Questions.ListForPlace(ctx, viewer, placeID, request)
}
