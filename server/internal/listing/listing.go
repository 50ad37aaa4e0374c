// Package listing changes the directory on behalf of people: owners' and moderators' edits,
// members' corrections, and suggestions of missing places.
package listing

import (
	"context"
	"time"

	"sefer/internal/apperror"
	"sefer/internal/decision"
	"sefer/internal/model"
	"sefer/internal/place"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Service edits places, and stores and decides corrections and suggestions.
type Service struct {
	DB  *gorm.DB
	Now func() time.Time
	Log *decision.Log

	generators generatorCache
}

// Update applies the changes of editor, who must be the owner of placeID or a moderator.
func (s *Service) Update(ctx context.Context, editor *model.User, placeID uuid.UUID, changes model.PlaceChanges) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		edited, err := place.Lock(tx, placeID)
		if err != nil {
			return err
		}
		isOwnerEdit := edited.IsOwnedBy(editor.ID) && !needsModerator(changes)
		if !isOwnerEdit && !editor.IsModerator() {
			return apperror.ErrForbidden
		}
		changes, err := normalizeChanges(changes)
		if err != nil {
			return err
		}
		kind := getActionKind(edited, changes)
		if err := s.applyChanges(tx, editor, edited, changes); err != nil {
			return err
		}
		if isOwnerEdit {
			return nil
		}
		return s.Log.Record(tx, editor, model.ModerationAction{Kind: kind, TargetID: placeID.String(), PlaceID: &placeID})
	})
}

func needsModerator(changes model.PlaceChanges) bool {
	return changes.Category != nil || changes.Position != nil || changes.Status != nil
}

func getActionKind(current *model.Place, changes model.PlaceChanges) model.ActionKind {
	switch {
	case changes.Status == nil || *changes.Status == current.Status:
		return model.ActionPlaceEdited
	case *changes.Status == model.PlaceClosed:
		return model.ActionPlaceClosed
	default:
		return model.ActionPlaceReopened
	}
}
