package search_test

import (
	"testing"

	"sefer/internal/database/databasetest"
	"sefer/internal/hours"
	"sefer/internal/model"
	"sefer/internal/search"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
)

// openAllFriday opens hotel on the day of startDate.
func openAllFriday(t *testing.T, db *gorm.DB, hotel model.Place) {
	hotel.Hours = hours.Week{{Day: 4, Open: 0, Close: 24 * 60}}
	require.NoError(t, db.Save(&hotel).Error)
	require.NoError(t, search.IndexPlaces(db, []model.Place{hotel}))
}

func readDirectoryVersion(t *testing.T, db *gorm.DB) (version int64) {
	require.NoError(t, db.Raw("SELECT version FROM directory_state").Scan(&version).Error)
	return version
}

func TestIndexPlacesKeepsDirectoryVersionWhenOnlyHoursChange(t *testing.T) {
	t.Parallel()
	db := databasetest.New(t)
	hotels := createHotels(t, db, 1)
	expected := readDirectoryVersion(t, db)

	openAllFriday(t, db, hotels[0])

	assert.Equal(t, expected, readDirectoryVersion(t, db))
}

func TestCachedPageFollowsHours(t *testing.T) {
	t.Parallel()
	db := databasetest.New(t)
	hotels, service := createHotels(t, db, 1), newService(db)
	request := newRequest("hotel", 0)
	request.OpenNow = true
	require.Empty(t, mustSearch(t, service, request).Places)

	openAllFriday(t, db, hotels[0])

	assert.Len(t, mustSearch(t, service, request).Places, 1)
}

func TestIndexAllPlacesRewritesOutdatedTerms(t *testing.T) {
	t.Parallel()
	db := databasetest.New(t)
	hotels := createHotels(t, db, 1)
	require.NoError(t, db.Exec("UPDATE search_entries SET names = 'outdated', terms = '{outdated}'").Error)

	require.NoError(t, search.IndexAllPlaces(db))

	assert.Len(t, mustSearch(t, newService(db), newRequest(hotels[0].NameEn, 0)).Places, 1)
}

func TestIndexAllPlacesKeepsDirectoryVersionOfCurrentIndex(t *testing.T) {
	t.Parallel()
	db := databasetest.New(t)
	createHotels(t, db, 1)
	expected := readDirectoryVersion(t, db)

	require.NoError(t, search.IndexAllPlaces(db))

	assert.Equal(t, expected, readDirectoryVersion(t, db))
}
