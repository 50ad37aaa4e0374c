package listing

import (
	"context"

	"sefer/internal/apperror"
	"sefer/internal/decision"
	"sefer/internal/model"
	"sefer/internal/page"
	"sefer/internal/place"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// statusByCorrectionKind holds the kinds whose approval takes a place out of the lists.
var statusByCorrectionKind = map[model.CorrectionKind]model.PlaceStatus{
	model.CorrectionClosed:      model.PlaceClosed,
	model.CorrectionDuplicate:   model.PlaceRemoved,
	model.CorrectionPrivateHome: model.PlaceRemoved,
}

// SubmitCorrection queues a report on a place, of which it reads ID, PlaceID, Kind, Changes and Note.
// The place does not change until a moderator approves. A second call with the same ID is a retry.
func (s *Service) SubmitCorrection(ctx context.Context, author *model.User, correction model.Correction) error {
	db := s.DB.WithContext(ctx)
	if _, err := place.Find(db, correction.PlaceID); err != nil {
		return err
	}
	changes, err := getCorrectionChanges(db, correction)
	if err != nil {
		return err
	}
	correction.Changes, correction.AuthorID, correction.Status, correction.CreatedAt = changes, author.ID, model.Submitted, s.Now()
	if err := db.Clauses(clause.OnConflict{DoNothing: true}).Create(&correction).Error; err != nil {
		return err
	}
	var stored model.Correction
	if err := db.Take(&stored, "id = ?", correction.ID).Error; err != nil {
		return err
	}
	if stored.AuthorID != author.ID {
		return apperror.ErrIDConflict
	}
	return nil
}

// getCorrectionChanges returns the validated changes that approval of correction applies.
func getCorrectionChanges(db *gorm.DB, correction model.Correction) (model.PlaceChanges, error) {
	if status, ok := statusByCorrectionKind[correction.Kind]; ok {
		return model.PlaceChanges{Status: &status}, nil
	}
	changes := correction.Changes
	if changes == (model.PlaceChanges{}) && correction.Note == "" {
		return changes, ErrEmptyCorrection
	}
	if changes.Position != nil {
		if err := setPosition(db, &model.Place{}, *changes.Position); err != nil {
			return changes, err
		}
	}
	return normalizeChanges(changes)
}

// QueryCorrectionQueue selects the corrections that await a moderator.
func QueryCorrectionQueue(db *gorm.DB) *gorm.DB {
	return db.Model(&model.Correction{}).Scopes(place.ExcludeRemoved).Where("status = ?", model.Submitted)
}

// ListCorrectionQueue returns the corrections that await a moderator, oldest first.
func (s *Service) ListCorrectionQueue(ctx context.Context, request page.Request) (page.Page[model.Correction], error) {
	query := QueryCorrectionQueue(s.DB.WithContext(ctx)).Preload("Place").Preload("Author")
	return page.Find[model.Correction](query, page.OldestFirst, request)
}

// DecideCorrection applies or rejects the correction with id.
func (s *Service) DecideCorrection(ctx context.Context, id uuid.UUID, verdict decision.Decision) error {
	if err := verdict.Validate(); err != nil {
		return err
	}
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var decided model.Correction
		corrected, err := place.LockWithRow(tx, &decided, id)
		if err != nil {
			return err
		}
		if decided.Status != model.Submitted {
			return decision.ErrAlreadyDecided
		}
		wasPlaceClosed := corrected.Status == model.PlaceClosed
		status, kind := model.Rejected, model.ActionCorrectionRejected
		if verdict.IsApproved {
			status, kind = model.Approved, model.ActionCorrectionApproved
			if err := s.applyChanges(tx, verdict.Moderator, corrected, decided.Changes); err != nil {
				return err
			}
		}
		if err := tx.Model(&decided).Updates(model.Correction{Status: status, WasPlaceClosed: wasPlaceClosed}).Error; err != nil {
			return err
		}
		return s.Log.Record(tx, verdict.Moderator, model.ModerationAction{
			Kind: kind, TargetID: id.String(), PlaceID: &decided.PlaceID, UserID: &decided.AuthorID, Reason: verdict.Reason,
		})
	})
}
