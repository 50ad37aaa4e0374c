package review

import (
	"sefer/internal/model"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

func newHold(held *model.Review) *model.ReviewHold {
	return &model.ReviewHold{PlaceID: held.PlaceID, AuthorFingerprint: held.AuthorFingerprint}
}

// updateHold starts a hold when reports or a moderator hide changed, and ends it when a moderator publishes it.
func updateHold(tx *gorm.DB, changed *model.Review, status model.ContentStatus, reason model.StatusReason) error {
	switch {
	case status == model.StatusVisible:
		return tx.Delete(newHold(changed)).Error
	case reason == model.ReasonReported || reason == model.ReasonModerator:
		return tx.Clauses(clause.OnConflict{DoNothing: true}).Create(newHold(changed)).Error
	default:
		return nil
	}
}

func hasHold(tx *gorm.DB, written *model.Review) (bool, error) {
	var holdCount int64
	err := tx.Model(&model.ReviewHold{}).Where(newHold(written)).Count(&holdCount).Error
	return holdCount > 0, err
}
