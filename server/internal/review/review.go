// Package review holds the rules and queries of reviews, and keeps the rating of each place current.
package review

import (
	"context"
	"time"

	"sefer/internal/account"
	"sefer/internal/media"
	"sefer/internal/model"
	"sefer/internal/page"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Publisher pushes a new review to the live feed. It neither blocks nor fails.
type Publisher interface {
	PublishReview(ctx context.Context, published *model.Review)
}

// Service reads and writes reviews.
type Service struct {
	DB        *gorm.DB
	Now       func() time.Time
	Publisher Publisher
}

// PreloadDetails is a GORM scope that loads each review's place, author and ordered photos.
func PreloadDetails(query *gorm.DB) *gorm.DB {
	return preloadAuthorAndPhotos(query).Preload("Place")
}

func preloadAuthorAndPhotos(query *gorm.DB) *gorm.DB {
	return query.Preload("Author").Preload("Photos", media.OrderPhotos)
}

func findWithDetails(db *gorm.DB, id uuid.UUID) (*model.Review, error) {
	var found model.Review
	if err := db.Scopes(PreloadDetails).Take(&found, "id = ?", id).Error; err != nil {
		return nil, err
	}
	return &found, nil
}

// findOptional returns the review that query selects, or nil if there is none.
func findOptional(query *gorm.DB) (*model.Review, error) {
	var found model.Review
	result := query.Limit(1).Find(&found)
	if result.Error != nil || result.RowsAffected == 0 {
		return nil, result.Error
	}
	return &found, nil
}

// ListForPlace returns a page of a place's visible reviews, newest first, without those of authors that viewer blocked.
// With the status as a parameter, a reused plan expects one row, and sorts all reviews of the place.
func (s *Service) ListForPlace(
	ctx context.Context, viewer *model.User, placeID uuid.UUID, request page.Request,
) (page.Page[model.Review], error) {
	query := s.DB.WithContext(ctx).
		Scopes(preloadAuthorAndPhotos, account.ExcludeBlockedAuthors(viewer), MarkBlockedReplies(viewer)).
		Where("place_id = ? AND status = 'visible'", placeID)
	return page.Find[model.Review](query, page.NewestFirst, request)
}

// CountRatings returns the numbers of a place's visible reviews with 1 to 5 stars, in that order.
// The literal status lets a reused plan read only the index reviews_ratings.
func (s *Service) CountRatings(ctx context.Context, placeID uuid.UUID) ([]int, error) {
	var counts []int
	err := s.DB.WithContext(ctx).Raw(`
		SELECT count(rating) FROM generate_series(1, 5) AS stars
		LEFT JOIN reviews ON rating = stars AND place_id = ? AND status = 'visible'
		GROUP BY stars ORDER BY stars`, placeID).Scan(&counts).Error
	return counts, err
}

// FindOwn returns viewer's review of a place in any status, or nil if there is none or viewer is nil.
func (s *Service) FindOwn(ctx context.Context, viewer *model.User, placeID uuid.UUID) (*model.Review, error) {
	if viewer == nil {
		return nil, nil
	}
	// The fingerprint selects the unique index.
	return findOptional(s.DB.WithContext(ctx).Scopes(preloadAuthorAndPhotos, MarkBlockedReplies(viewer)).
		Where("place_id = ? AND author_fingerprint = ? AND author_id = ?", placeID, viewer.EmailFingerprint, viewer.ID))
}
