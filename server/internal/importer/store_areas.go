package importer

import (
	"maps"
	"reflect"
	"slices"

	"sefer/internal/model"
	"sefer/internal/outline"

	"github.com/paulmach/orb/geojson"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

func storeAreas(tx *gorm.DB, directory Directory, changes *Changes) error {
	if len(directory.Areas) == 0 {
		return nil
	}
	var stored []model.Area
	if err := tx.Find(&stored).Error; err != nil {
		return err
	}
	storedByID := map[string]model.Area{}
	for _, storedArea := range stored {
		storedByID[storedArea.ID] = storedArea
	}
	var changed []model.Area
	for _, imported := range directory.Areas {
		imported.Aliases = toStoredList(imported.Aliases)
		if !reflect.DeepEqual(imported, storedByID[imported.ID]) {
			changed = append(changed, imported)
		}
	}
	changes.ChangedAreaCount += len(changed)
	if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).CreateInBatches(changed, batchSize).Error; err != nil {
		return err
	}
	return storeShapes(tx, directory, changes)
}

func storeShapes(tx *gorm.DB, directory Directory, changes *Changes) error {
	outlines := outline.Simplify(directory.Boundaries)
	upsertIfChanged := clause.OnConflict{
		UpdateAll: true,
		Where: clause.Where{Exprs: []clause.Expression{
			gorm.Expr("(area_shapes.boundary, area_shapes.outline) <> (excluded.boundary, excluded.outline)"),
		}},
	}
	areaIDs := slices.Sorted(maps.Keys(directory.Boundaries))
	for _, areaID := range areaIDs {
		result := tx.Clauses(upsertIfChanged).Create(&model.AreaShape{
			AreaID:   areaID,
			Boundary: geojson.NewGeometry(directory.Boundaries[areaID]),
			Outline:  geojson.NewGeometry(outlines[areaID]),
		})
		if result.Error != nil {
			return result.Error
		}
		changes.ChangedAreaCount += int(result.RowsAffected)
	}
	result := tx.Delete(&model.AreaShape{}, "area_id NOT IN ?", areaIDs)
	changes.ChangedAreaCount += int(result.RowsAffected)
	return result.Error
}

// deleteMissingAreas deletes the areas that directory lacks, unless a place still refers to them.
func deleteMissingAreas(tx *gorm.DB, directory Directory, changes *Changes) error {
	if len(directory.Areas) == 0 {
		return nil
	}
	var areaIDs model.StringList
	for _, imported := range directory.Areas {
		areaIDs = append(areaIDs, imported.ID)
	}
	result := tx.Exec(`
		DELETE FROM areas WHERE id IN (
			SELECT id FROM areas
			EXCEPT SELECT jsonb_array_elements_text(?::jsonb)
			EXCEPT SELECT unnest(ARRAY[region_id, zone_id, city_id, sub_city_id, neighbourhood_id]) FROM places)`, areaIDs)
	changes.ChangedAreaCount += int(result.RowsAffected)
	return result.Error
}

// toStoredList returns list as the database returns it, where an empty list is not nil.
func toStoredList(list model.StringList) model.StringList {
	return append(model.StringList{}, list...)
}
