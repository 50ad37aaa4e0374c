package listing

import (
	"sefer/internal/model"
	"sefer/internal/naming"

	"gorm.io/gorm"
)

// setNames stores the names in changes. A generated name is generated again from the new one.
func setNames(tx *gorm.DB, editor *model.User, edited *model.Place, changes model.PlaceChanges) error {
	if changes.NameEn == nil && changes.NameAm == nil {
		return nil
	}
	origin := model.NameFromSource
	if edited.IsOwnedBy(editor.ID) {
		origin = model.NameFromOwner
	}
	if changes.NameEn != nil {
		edited.NameEn, edited.NameEnOrigin = *changes.NameEn, origin
		markEdited(edited, model.FieldNameEn)
	}
	if changes.NameAm != nil {
		edited.NameAm, edited.NameAmOrigin = *changes.NameAm, origin
		markEdited(edited, model.FieldNameAm)
	}
	return generateMissingName(tx, edited)
}

// generateMissingName derives the name whose origin is NameGenerated, if there is one, from the other name.
func generateMissingName(tx *gorm.DB, named *model.Place) error {
	if named.NameEnOrigin != model.NameGenerated && named.NameAmOrigin != model.NameGenerated {
		return nil
	}
	generator, err := loadGenerator(tx)
	if err != nil {
		return err
	}
	if named.NameEnOrigin == model.NameGenerated {
		named.NameEn = generator.ToEnglish(named.NameAm)
		markEdited(named, model.FieldNameEn)
	} else {
		named.NameAm = generator.ToAmharic(named.NameEn)
		markEdited(named, model.FieldNameAm)
	}
	return nil
}

// loadGenerator returns a Generator that knows the places whose two names people wrote.
func loadGenerator(tx *gorm.DB) (*naming.Generator, error) {
	var pairs []naming.Pair
	err := tx.Model(&model.Place{}).Select("name_en AS en, name_am AS am").
		Where("? NOT IN (name_en_origin, name_am_origin)", model.NameGenerated).
		Order("id").Scan(&pairs).Error
	return naming.NewGenerator(pairs), err
}
