package moderation

import (
	"context"

	"sefer/internal/model"
	"sefer/internal/page"
	"sefer/internal/search"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// isRemoval is the SQL condition of a correction that has removed its place. The literals let a reused
// plan read the index corrections_removals.
const isRemoval = "status = 'approved' AND kind IN ('duplicate', 'private_home')"

// ListRemovals returns the corrections that have removed their place, newest first.
func (s *Service) ListRemovals(ctx context.Context, request page.Request) (page.Page[model.Correction], error) {
	query := s.DB.WithContext(ctx).Where(isRemoval).Preload("Place").Preload("Author")
	return page.Find[model.Correction](query, page.NewestFirst, request)
}

// RestorePlace reverses the removal by the correction with correctionID, which becomes rejected.
// It returns gorm.ErrRecordNotFound unless ListRemovals lists that correction.
func (s *Service) RestorePlace(ctx context.Context, moderator *model.User, correctionID uuid.UUID) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var removal model.Correction
		err := tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Where(isRemoval).Take(&removal, "id = ?", correctionID).Error
		if err != nil {
			return err
		}
		if err := tx.Model(&removal).Update("status", model.Rejected).Error; err != nil {
			return err
		}
		status := model.PlaceActive
		if removal.WasPlaceClosed {
			status = model.PlaceClosed
		}
		restored := model.Place{ID: removal.PlaceID}
		err = tx.Model(&restored).Clauses(clause.Returning{}).UpdateColumns(model.Place{Status: status, UpdatedAt: s.Now()}).Error
		if err != nil {
			return err
		}
		if err := search.IndexPlaces(tx, []model.Place{restored}); err != nil {
			return err
		}
		return s.Log.Record(tx, moderator, model.ModerationAction{
			Kind: model.ActionPlaceRestored, TargetID: restored.ID.String(), PlaceID: &restored.ID,
		})
	})
}
