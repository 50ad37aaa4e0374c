package listing

import (
	"fmt"
	"sync"

	"sefer/internal/model"
	"sefer/internal/naming"

	"gorm.io/gorm"
)

// setNames stores the names in changes. A generated name is generated again from the new one.
func (s *Service) setNames(tx *gorm.DB, editor *model.User, edited *model.Place, changes model.PlaceChanges) error {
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
	return s.generateMissingName(tx, edited)
}

// generateMissingName derives the name whose origin is NameGenerated, if there is one, from the other name.
func (s *Service) generateMissingName(tx *gorm.DB, named *model.Place) error {
	if named.NameEnOrigin != model.NameGenerated && named.NameAmOrigin != model.NameGenerated {
		return nil
	}
	generator, err := s.generators.loadGenerator(tx)
	if err != nil {
		return err
	}
	if named.NameEnOrigin == model.NameGenerated {
		named.NameEn = generator.ToEnglish(named.NameAm)
		markEdited(named, model.FieldNameEn)
	} else {
		named.NameAm = generator.ForRegion(named.RegionID).ToAmharic(named.NameEn)
		markEdited(named, model.FieldNameAm)
	}
	return nil
}

// generatorCache keeps the Generator of the stored vocabulary, which only an import changes.
type generatorCache struct {
	mutex     sync.Mutex
	version   int64
	generator *naming.Generator
}

// loadGenerator returns the current Generator. It costs one small query unless the vocabulary changed.
func (c *generatorCache) loadGenerator(tx *gorm.DB) (*naming.Generator, error) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	var newer []struct {
		Version int64
		Content naming.Vocabulary `gorm:"serializer:json"`
	}
	if err := tx.Table("name_vocabulary").Where("version <> ?", c.version).Find(&newer).Error; err != nil {
		return nil, fmt.Errorf("load name vocabulary: %w", err)
	}
	if len(newer) > 0 {
		c.version, c.generator = newer[0].Version, newer[0].Content.BuildGenerator()
	}
	return c.generator, nil
}
