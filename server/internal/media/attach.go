package media

import (
	"sefer/internal/model"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// AttachToReview makes keys the photos of a review, in that order, and detaches its other photos.
// Each key must be attached to it already, or be an unattached upload of uploaderID.
func AttachToReview(tx *gorm.DB, uploaderID, reviewID uuid.UUID, keys []string) error {
	return attachPhotos(tx, uploaderID, "review_id", reviewID, keys)
}

// AttachToPlace is AttachToReview for the owner's photos of a place.
func AttachToPlace(tx *gorm.DB, uploaderID, placeID uuid.UUID, keys []string) error {
	return attachPhotos(tx, uploaderID, "place_id", placeID, keys)
}

// AttachToClaim is AttachToReview for the document of a claim.
func AttachToClaim(tx *gorm.DB, uploaderID, claimID uuid.UUID, key string) error {
	return attachPhotos(tx, uploaderID, "claim_id", claimID, []string{key})
}

// OrderPhotos is a GORM scope that sorts photos as they were attached.
func OrderPhotos(query *gorm.DB) *gorm.DB {
	return query.Order("sort_index")
}

func attachPhotos(tx *gorm.DB, uploaderID uuid.UUID, column string, targetID uuid.UUID, keys []string) error {
	for index, key := range keys {
		result := tx.Model(&model.Media{}).
			Where("key = ? AND NOT is_expired", key).
			Where(column+" = ? OR (uploader_id = ? AND "+unattachedCondition+")", targetID, uploaderID).
			Updates(map[string]any{column: targetID, "sort_index": index})
		if result.Error != nil {
			return result.Error
		}
		if result.RowsAffected == 0 {
			return newMissingPhotoError(index)
		}
	}
	dropped := tx.Model(&model.Media{}).Where(column+" = ?", targetID)
	if len(keys) > 0 {
		dropped = dropped.Where("key NOT IN ?", keys)
	}
	return dropped.Update(column, nil).Error
}
