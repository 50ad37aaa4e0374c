package review

import (
	"database/sql"

	"sefer/internal/model"
	"sefer/internal/search"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// RefreshPlace recomputes a place's review count, average rating and review cover from its visible
// reviews. Call it after place.Lock, in the transaction that changed them.
func RefreshPlace(tx *gorm.DB, placeID uuid.UUID) error {
	if err := search.IndexReviews(tx, placeID); err != nil {
		return err
	}
	// The literal status lets a reused plan read only the index reviews_ratings.
	return tx.Exec(`
		UPDATE places SET
			(review_count, avg_rating) = (
				SELECT count(*), coalesce(round(avg(rating), 1), 0)
				FROM reviews WHERE place_id = @place AND status = 'visible'),
			review_cover_key = (
				SELECT media.key FROM reviews JOIN media ON media.review_id = reviews.id
				WHERE reviews.place_id = @place AND reviews.status = 'visible'
				ORDER BY reviews.created_at DESC, reviews.id DESC, media.sort_index LIMIT 1)
		WHERE id = @place`, sql.Named("place", placeID)).Error
}

// SetStatus locks the place of a review, changes the review's status and refreshes the place.
// After committing a change to visible, call Service.Announce.
func SetStatus(tx *gorm.DB, reviewID uuid.UUID, status model.ContentStatus, reason model.StatusReason) error {
	locked, err := lockReview(tx, reviewID)
	if err != nil {
		return err
	}
	err = tx.Model(&model.Review{ID: reviewID}).Updates(map[string]any{"status": status, "status_reason": reason}).Error
	if err != nil {
		return err
	}
	if err := updateHold(tx, locked, status, reason); err != nil {
		return err
	}
	return RefreshPlace(tx, locked.PlaceID)
}

// SetModeratorReason stores the explanation that the author of a review sees while a moderator keeps it hidden.
func SetModeratorReason(tx *gorm.DB, reviewID uuid.UUID, reason model.Reason) error {
	return tx.Model(&model.Review{ID: reviewID}).
		Updates(map[string]any{"moderator_reason_code": reason.Code, "moderator_reason_note": reason.Note}).Error
}

// lockReview takes the lock of place.Lock, also on a removed place, and then reads the review.
func lockReview(tx *gorm.DB, id uuid.UUID) (*model.Review, error) {
	err := tx.Exec("SELECT FROM places WHERE id = (SELECT place_id FROM reviews WHERE id = ?) FOR NO KEY UPDATE", id).Error
	if err != nil {
		return nil, err
	}
	return findWithDetails(tx, id)
}
