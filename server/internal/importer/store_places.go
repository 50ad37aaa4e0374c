package importer

import (
	"fmt"
	"reflect"
	"slices"

	"sefer/internal/model"
	"sefer/internal/search"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// A source that lacks more than both limits of its stored places is taken to be truncated.
const (
	maxMissingShare = 0.2
	maxMissingCount = 10
)

// hasUserContent is the SQL condition of a place that users wrote about, saved, claimed or edited.
const hasUserContent = `(owner_id IS NOT NULL OR edited_fields <> '[]'
	OR EXISTS (SELECT FROM reviews WHERE place_id = places.id)
	OR EXISTS (SELECT FROM questions WHERE place_id = places.id)
	OR EXISTS (SELECT FROM claims WHERE place_id = places.id)
	OR EXISTS (SELECT FROM saved_places WHERE place_id = places.id))`

// storePlaces compares without locks and then locks only the rows that differ, so that an import
// does not block users' writes to the others.
func storePlaces(tx *gorm.DB, directory Directory, options StoreOptions, changes *Changes) error {
	var stored []model.Place
	if err := tx.Order("id").Find(&stored, "source IN ?", directory.Sources).Error; err != nil {
		return err
	}
	storedByID := map[uuid.UUID]*model.Place{}
	for index := range stored {
		storedByID[stored[index].ID] = &stored[index]
	}

	var added []model.Place
	var changedIDs []uuid.UUID
	importedByID := map[uuid.UUID]*model.Place{}
	for index := range directory.Places {
		imported := &directory.Places[index]
		match := findStored(storedByID, append([]uuid.UUID{imported.ID}, directory.DuplicateIDs[imported.ID]...))
		if match == nil {
			created := *imported
			created.Status, created.CreatedAt, created.UpdatedAt = model.PlaceActive, options.Now, options.Now
			added = append(added, created)
			continue
		}
		importedByID[match.ID] = imported
		if !reflect.DeepEqual(*match, applyImport(*match, imported)) {
			changedIDs = append(changedIDs, match.ID)
		}
	}
	missingIDs, err := findMissingIDs(stored, importedByID, options)
	if err != nil {
		return err
	}

	if err := tx.CreateInBatches(added, batchSize).Error; err != nil {
		return err
	}
	updated, err := rewritePlaces(tx, changedIDs, "true", func(locked *model.Place) {
		*locked = applyImport(*locked, importedByID[locked.ID])
		locked.UpdatedAt = options.Now
	})
	if err != nil {
		return err
	}
	withdrawn, err := rewritePlaces(tx, missingIDs, "status = 'active' AND NOT "+hasUserContent, func(locked *model.Place) {
		locked.Status, locked.IsWithdrawn, locked.UpdatedAt = model.PlaceRemoved, true, options.Now
	})
	if err != nil {
		return err
	}
	changes.AddedCount, changes.UpdatedCount, changes.UnchangedCount = len(added), len(updated), len(importedByID)-len(updated)
	changes.WithdrawnCount, changes.RetainedCount = len(withdrawn), len(missingIDs)-len(withdrawn)

	return search.IndexPlaces(tx, slices.Concat(added, updated, withdrawn))
}

// findStored returns the stored place that has one of ids, preferring one that is not withdrawn.
// A place thus keeps its id, and its reviews, when a second source starts to list it.
func findStored(storedByID map[uuid.UUID]*model.Place, ids []uuid.UUID) *model.Place {
	var match *model.Place
	for _, id := range ids {
		if stored := storedByID[id]; stored != nil && (match == nil || match.IsWithdrawn && !stored.IsWithdrawn) {
			match = stored
		}
	}
	return match
}

// findMissingIDs returns the active stored places that the import lacks.
func findMissingIDs(stored []model.Place, importedByID map[uuid.UUID]*model.Place, options StoreOptions) ([]uuid.UUID, error) {
	var missingIDs []uuid.UUID
	activeCounts, missingCounts := map[model.PlaceSource]int{}, map[model.PlaceSource]int{}
	for index := range stored {
		place := &stored[index]
		if place.Status != model.PlaceActive {
			continue
		}
		activeCounts[place.Source]++
		if importedByID[place.ID] == nil {
			missingIDs = append(missingIDs, place.ID)
			missingCounts[place.Source]++
		}
	}
	for source, missingCount := range missingCounts {
		isMassRemoval := missingCount > maxMissingCount && float64(missingCount) > maxMissingShare*float64(activeCounts[source])
		if isMassRemoval && !options.AllowMassRemoval {
			return nil, fmt.Errorf(
				"source %q lacks %d of its %d listed places, so its file may be truncated; pass --allow-mass-removal if it is complete",
				source, missingCount, activeCounts[source])
		}
	}
	return missingIDs, nil
}

// rewritePlaces locks the places with ids, applies change to those that meet the SQL condition, and returns them.
func rewritePlaces(tx *gorm.DB, ids []uuid.UUID, condition string, change func(*model.Place)) ([]model.Place, error) {
	var rewritten []model.Place
	for batch := range slices.Chunk(ids, batchSize) {
		// The condition is a second statement, so that it sees what committed while the lock was awaited.
		if err := tx.Exec("SELECT FROM places WHERE id IN ? ORDER BY id FOR UPDATE", batch).Error; err != nil {
			return nil, err
		}
		var places []model.Place
		if err := tx.Where(condition).Find(&places, "id IN ?", batch).Error; err != nil {
			return nil, err
		}
		for index := range places {
			change(&places[index])
		}
		if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).CreateInBatches(places, batchSize).Error; err != nil {
			return nil, err
		}
		rewritten = append(rewritten, places...)
	}
	return rewritten, nil
}

// applyImport returns place with the values of imported in every field that no person has edited.
func applyImport(place model.Place, imported *model.Place) model.Place {
	isEdited := func(field string) bool { return slices.Contains(place.EditedFields, field) }
	isEnEdited := isEdited(model.FieldNameEn) || place.NameEnOrigin == model.NameFromOwner
	isAmEdited := isEdited(model.FieldNameAm) || place.NameAmOrigin == model.NameFromOwner
	if !isEnEdited && canReplaceName(place.NameEnOrigin, imported.NameEnOrigin, isAmEdited) {
		place.NameEn, place.NameEnOrigin = imported.NameEn, imported.NameEnOrigin
	}
	if !isAmEdited && canReplaceName(place.NameAmOrigin, imported.NameAmOrigin, isEnEdited) {
		place.NameAm, place.NameAmOrigin = imported.NameAm, imported.NameAmOrigin
	}
	if !isEdited(model.FieldCategory) {
		place.Category = imported.Category
	}
	if !isEdited(model.FieldPosition) {
		place.Lat, place.Lng = imported.Lat, imported.Lng
		place.RegionID, place.ZoneID, place.CityID = imported.RegionID, imported.ZoneID, imported.CityID
		place.SubCityID, place.NeighbourhoodID = imported.SubCityID, imported.NeighbourhoodID
		place.StreetEn, place.StreetAm = imported.StreetEn, imported.StreetAm
		place.LandmarkEn, place.LandmarkAm = imported.LandmarkEn, imported.LandmarkAm
	}
	if !isEdited(model.FieldPhones) {
		place.Phones = toStoredList(imported.Phones)
	}
	if !isEdited(model.FieldHours) {
		place.Hours = imported.Hours
	}
	if place.IsWithdrawn && !isEdited(model.FieldStatus) {
		place.Status, place.IsWithdrawn = model.PlaceActive, false
	}
	place.Source, place.SourceID, place.Aliases = imported.Source, imported.SourceID, toStoredList(imported.Aliases)
	return place
}

// canReplaceName reports whether a name of origin imported may replace an unedited one of origin stored.
// A name that was generated from the source's other name is obsolete once a person has edited that one.
func canReplaceName(stored, imported model.NameOrigin, isOtherNameEdited bool) bool {
	return imported == model.NameFromSource || stored == model.NameGenerated && !isOtherNameEdited
}
