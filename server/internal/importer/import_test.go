package importer_test

import (
	"context"
	"fmt"
	"os"
	"path/filepath"
	"testing"

	"sefer/internal/area"
	"sefer/internal/database/databasetest"
	"sefer/internal/importer"
	"sefer/internal/importer/source"
	"sefer/internal/model"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
)

var (
	cafeSources        = newNodeSources("amenity=cafe|name=Selam Cafe|name:am=ሠላም ካፌ|phone=0911223344|opening_hours=24/7")
	renamedCafeSources = newNodeSources("amenity=cafe|name=Tana Cafe|phone=0911000000")
	cafeID             = importer.DerivePlaceID(model.SourceOSM, "node/1")
)

func runImport(t *testing.T, db *gorm.DB, content sources) {
	_, err := importer.Import(t.Context(), db, writeDataDirectory(t, content), importer.StoreOptions{})
	require.NoError(t, err)
}

// newImportedDatabase marks the test as parallel and returns a database that holds content.
func newImportedDatabase(t *testing.T, content sources) *gorm.DB {
	t.Parallel()
	db := databasetest.New(t)
	runImport(t, db, content)
	return db
}

func loadPlace(t *testing.T, db *gorm.DB, id uuid.UUID) model.Place {
	var place model.Place
	require.NoError(t, db.Take(&place, id).Error)
	return place
}

func updateCafe(t *testing.T, db *gorm.DB, assignments string) {
	require.NoError(t, db.Exec("UPDATE places SET "+assignments+" WHERE id = ?", cafeID).Error)
}

// dumpDirectory returns the directory version and every row that an import writes, with its row version.
func dumpDirectory(t *testing.T, db *gorm.DB) []string {
	var rows []string
	require.NoError(t, db.Raw(`
		SELECT version::text FROM directory_state UNION ALL SELECT xmin || places::text FROM places
		UNION ALL SELECT xmin || areas::text FROM areas UNION ALL SELECT xmin || area_id FROM area_shapes ORDER BY 1`).Scan(&rows).Error)
	return rows
}

func countSearchEntries(t *testing.T, db *gorm.DB) (count int64) {
	require.NoError(t, db.Table("search_entries").Where("place_id = ?", cafeID).Count(&count).Error)
	return count
}

func TestImportIndexesPlacesForSearch(t *testing.T) {
	assert.EqualValues(t, 1, countSearchEntries(t, newImportedDatabase(t, cafeSources)))
}

func TestImportStoresBoundariesForLocator(t *testing.T) {
	locator, err := area.LoadLocatorNear(t.Context(), newImportedDatabase(t, cafeSources), bolePosition)
	require.NoError(t, err)
	assert.Equal(t, model.AddisAbabaZoneID, locator.FindZone(bolePosition).ID)
}

func TestSecondImportWritesNothing(t *testing.T) {
	db := newImportedDatabase(t, cafeSources)
	expected := dumpDirectory(t, db)
	runImport(t, db, cafeSources)
	assert.Equal(t, expected, dumpDirectory(t, db))
}

func TestNewerImportUpdatesPlace(t *testing.T) {
	db := newImportedDatabase(t, cafeSources)
	runImport(t, db, renamedCafeSources)
	actual := loadPlace(t, db, cafeID)
	assert.Equal(t, []any{"Tana Cafe", model.StringList{"+251911000000"}, true}, []any{actual.NameEn, actual.Phones, actual.Hours == nil})
}

func TestNewerImportKeepsRatingAndDescription(t *testing.T) {
	db := newImportedDatabase(t, cafeSources)
	updateCafe(t, db, "review_count = 2, avg_rating = 4.5, description = 'Since 1990'")
	runImport(t, db, renamedCafeSources)
	actual := loadPlace(t, db, cafeID)
	assert.Equal(t, []any{2, 4.5, "Since 1990"}, []any{actual.ReviewCount, actual.AvgRating, actual.Description})
}

func TestNewerImportKeepsEditedFields(t *testing.T) {
	db := newImportedDatabase(t, cafeSources)
	updateCafe(t, db, `category = 'hotel', lat = 9.01, edited_fields = '["name_en", "name_am", "category", "position", "phones", "hours"]'`)
	expected := loadPlace(t, db, cafeID)
	runImport(t, db, renamedCafeSources)
	assert.Equal(t, expected, loadPlace(t, db, cafeID))
}

func TestNewerImportKeepsOwnerName(t *testing.T) {
	db := newImportedDatabase(t, cafeSources)
	updateCafe(t, db, "name_en = 'Abay Cafe', name_en_origin = 'owner'")
	runImport(t, db, renamedCafeSources)
	assert.Equal(t, "Abay Cafe", loadPlace(t, db, cafeID).NameEn)
}

func TestImportKeepsNameGeneratedFromEditedName(t *testing.T) {
	db := newImportedDatabase(t, renamedCafeSources)
	updateCafe(t, db, `name_en = 'Abay Cafe', name_am = 'ዓባይ ካፌ', edited_fields = '["name_en"]'`)
	runImport(t, db, renamedCafeSources)
	assert.Equal(t, "ዓባይ ካፌ", loadPlace(t, db, cafeID).NameAm)
}

func TestGeneratedNameDoesNotReplaceSourceName(t *testing.T) {
	db := newImportedDatabase(t, cafeSources)
	runImport(t, db, newNodeSources("amenity=cafe|name=Selam Cafe"))
	assert.Equal(t, "ሠላም ካፌ", loadPlace(t, db, cafeID).NameAm)
}

func TestImportDoesNotRestorePlaceThatModeratorClosedOrRemoved(t *testing.T) {
	for _, expected := range []model.PlaceStatus{model.PlaceClosed, model.PlaceRemoved} {
		t.Run(string(expected), func(t *testing.T) {
			db := newImportedDatabase(t, cafeSources)
			updateCafe(t, db, fmt.Sprintf("status = '%s'", expected))
			runImport(t, db, sources{})
			runImport(t, db, renamedCafeSources)
			assert.Equal(t, expected, loadPlace(t, db, cafeID).Status)
		})
	}
}

func TestImportWithdrawsPlaceThatLeftSource(t *testing.T) {
	db := newImportedDatabase(t, cafeSources)
	runImport(t, db, sources{})
	assert.Equal(t, []any{model.PlaceRemoved, int64(0)}, []any{loadPlace(t, db, cafeID).Status, countSearchEntries(t, db)})
}

func TestImportRestoresWithdrawnPlaceThatReturned(t *testing.T) {
	db := newImportedDatabase(t, cafeSources)
	runImport(t, db, sources{})
	runImport(t, db, cafeSources)
	assert.Equal(t, []any{model.PlaceActive, int64(1)}, []any{loadPlace(t, db, cafeID).Status, countSearchEntries(t, db)})
}

func TestPlaceKeepsIDWhenSecondSourceListsIt(t *testing.T) {
	content := sources{registryRows: []string{formatRegistryRow(1, "Selam Pharmacy", "Pharmacy", bolePosition)}}
	db := newImportedDatabase(t, content)
	content.objects = newNodeSources("amenity=pharmacy|name=Selam Pharmacy|phone=0911223344").objects

	runImport(t, db, content)

	actual := loadPlace(t, db, importer.DerivePlaceID(model.SourceRegistry, "1"))
	assert.Equal(t, []any{model.PlaceActive, model.StringList{"+251911223344"}}, []any{actual.Status, actual.Phones})
}

func TestImportLeavesCommunityPlaceUnchanged(t *testing.T) {
	db := newImportedDatabase(t, cafeSources)
	updateCafe(t, db, "source = 'community'")
	expected := loadPlace(t, db, cafeID)
	runImport(t, db, sources{})
	assert.Equal(t, expected, loadPlace(t, db, cafeID))
}

func newPharmacySources() sources {
	var content sources
	for id := 1; id <= 20; id++ {
		position := moveNorth(bolePosition, float64(100*id))
		content.registryRows = append(content.registryRows, formatRegistryRow(id, fmt.Sprint("Selam Pharmacy ", id), "Pharmacy", position))
	}
	return content
}

func TestImportRefusesTruncatedSourceAndRollsBack(t *testing.T) {
	db := newImportedDatabase(t, newPharmacySources())
	expected := dumpDirectory(t, db)
	withNewTown := newSettlementSources("place=town|name=Selamber", moveNorth(ruralPosition, 20_000))

	_, err := importer.Import(t.Context(), db, writeDataDirectory(t, withNewTown), importer.StoreOptions{})

	assert.ErrorContains(t, err, `source "registry" lacks 20 of its 20 listed places`)
	assert.Equal(t, expected, dumpDirectory(t, db))
}

func TestImportAcceptsMassRemovalWhenAllowed(t *testing.T) {
	db := newImportedDatabase(t, newPharmacySources())
	actual, err := importer.Import(t.Context(), db, writeDataDirectory(t, sources{}), importer.StoreOptions{AllowMassRemoval: true})
	require.NoError(t, err)
	assert.Equal(t, 20, actual.Changes.WithdrawnCount)
}

func TestImportOfTruncatedFileNamesItAndChangesNothing(t *testing.T) {
	for _, fileName := range source.FileNames {
		t.Run(fileName, func(t *testing.T) {
			db := newImportedDatabase(t, cafeSources)
			expected := dumpDirectory(t, db)
			dataDirectory := writeDataDirectory(t, renamedCafeSources)
			file, err := os.Stat(filepath.Join(dataDirectory, fileName))
			require.NoError(t, err)
			require.NoError(t, os.Truncate(filepath.Join(dataDirectory, fileName), file.Size()-5))

			_, err = importer.Import(t.Context(), db, dataDirectory, importer.StoreOptions{})

			assert.ErrorContains(t, err, fileName)
			assert.Equal(t, expected, dumpDirectory(t, db))
		})
	}
}

func TestInterruptedImportChangesNothing(t *testing.T) {
	db := newImportedDatabase(t, cafeSources)
	expected := dumpDirectory(t, db)
	ctx, cancel := context.WithCancel(t.Context())
	defer cancel()
	require.NoError(t, db.Callback().Create().After("gorm:create").Register("interrupt", func(tx *gorm.DB) {
		if tx.Statement.Table == "places" {
			cancel()
		}
	}))

	_, err := importer.Import(ctx, db, writeDataDirectory(t, renamedCafeSources), importer.StoreOptions{})

	assert.ErrorContains(t, err, "nothing was imported")
	assert.Equal(t, expected, dumpDirectory(t, db))
}
