package listing

import (
	"slices"

	"sefer/internal/area"
	"sefer/internal/media"
	"sefer/internal/model"
	"sefer/internal/search"

	"github.com/paulmach/orb"
	"gorm.io/gorm"
)

// applyChanges stores normalized changes on edited, whose lock tx must hold, and updates the search index.
func (s *Service) applyChanges(tx *gorm.DB, editor *model.User, edited *model.Place, changes model.PlaceChanges) error {
	setDetails(edited, changes)
	if changes.Position != nil {
		if err := setPosition(tx, edited, *changes.Position); err != nil {
			return err
		}
		markEdited(edited, model.FieldPosition)
	}
	if err := s.setNames(tx, editor, edited, changes); err != nil {
		return err
	}
	if changes.PhotoKeys != nil {
		if err := setPhotos(tx, editor, edited, *changes.PhotoKeys); err != nil {
			return err
		}
	}
	edited.UpdatedAt = s.Now()
	if err := tx.Model(edited).Select("*").UpdateColumns(edited).Error; err != nil {
		return err
	}
	return search.IndexPlaces(tx, []model.Place{*edited})
}

// markEdited protects field from later imports.
func markEdited(edited *model.Place, field string) {
	if !slices.Contains(edited.EditedFields, field) {
		edited.EditedFields = append(edited.EditedFields, field)
	}
}

func setDetails(edited *model.Place, changes model.PlaceChanges) {
	if changes.Description != nil {
		edited.Description = *changes.Description
	}
	if changes.Category != nil {
		edited.Category = *changes.Category
		markEdited(edited, model.FieldCategory)
	}
	if changes.Phones != nil {
		edited.Phones = *changes.Phones
		markEdited(edited, model.FieldPhones)
	}
	if changes.Hours != nil {
		// No intervals means unknown, which is stored as NULL.
		edited.Hours = nil
		if len(*changes.Hours) > 0 {
			edited.Hours = *changes.Hours
		}
		markEdited(edited, model.FieldHours)
	}
	if changes.Status != nil {
		edited.Status = *changes.Status
		markEdited(edited, model.FieldStatus)
	}
}

// setPosition moves moved and assigns its areas. The street and the landmark described the old position.
func setPosition(tx *gorm.DB, moved *model.Place, position model.Position) error {
	locator, err := area.LoadLocatorNear(tx.Statement.Context, tx, orb.Point{position.Lng, position.Lat})
	if err != nil {
		return err
	}
	moved.Lat, moved.Lng = position.Lat, position.Lng
	moved.StreetEn, moved.StreetAm, moved.LandmarkEn, moved.LandmarkAm = "", "", "", ""
	if !locator.Assign(moved) {
		return ErrOutsideEthiopia
	}
	return nil
}

func setPhotos(tx *gorm.DB, editor *model.User, edited *model.Place, keys []string) error {
	edited.OwnerCoverKey = nil
	if len(keys) > 0 {
		edited.OwnerCoverKey = &keys[0]
	}
	return media.AttachToPlace(tx, editor.ID, edited.ID, keys)
}
