package search_test

import (
	"crypto/rand"
	"errors"
	"net/url"
	"slices"
	"strings"
	"testing"

	"sefer/internal/database"
	"sefer/internal/database/databasetest"
	"sefer/internal/search"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
)

func TestCachedPageFollowsRenameByAnotherInstance(t *testing.T) {
	t.Parallel()
	db := databasetest.New(t)
	hotels, service := createHotels(t, db, 1), newService(db)
	require.Empty(t, mustSearch(t, service, newRequest("walia", 0)).Places)

	hotels[0].NameEn = "Walia"
	require.NoError(t, db.Save(&hotels[0]).Error)
	require.NoError(t, search.IndexPlaces(db, hotels))

	assert.Len(t, mustSearch(t, service, newRequest("walia", 0)).Places, 1)
}

func TestCachedPageFollowsCoverOnceCommitted(t *testing.T) {
	t.Parallel()
	db := databasetest.New(t)
	hotels, service := createHotels(t, db, 1), newService(db)
	getCoverKey := func() *string { return mustSearch(t, service, newRequest("hotel", 0)).Places[0].OwnerCoverKey }

	require.NoError(t, db.Transaction(func(tx *gorm.DB) error {
		err := tx.Model(&hotels[0]).Update("owner_cover_key", "cover.jpg").Error
		assert.Nil(t, getCoverKey(), "before the commit")
		return err
	}))

	assert.Equal(t, new("cover.jpg"), getCoverKey())
}

// newCLocaleDatabase returns a migrated database with LC_CTYPE=C, in which PostgreSQL sees no Ethiopic letter.
func newCLocaleDatabase(t *testing.T) *gorm.DB {
	address, err := url.Parse(databasetest.GetServerURL())
	require.NoError(t, err)
	server, err := database.Open(address.String())
	require.NoError(t, err)
	name := "sefer_test_c_" + strings.ToLower(rand.Text())
	require.NoError(t, server.Exec("CREATE DATABASE "+name+" TEMPLATE template0 ENCODING 'UTF8' LC_CTYPE 'C' LC_COLLATE 'C'").Error)
	address.Path = "/" + name
	db, err := database.Open(address.String())
	require.NoError(t, err)
	t.Cleanup(func() {
		require.NoError(t, errors.Join(database.Close(db), server.Exec("DROP DATABASE "+name+" WITH (FORCE)").Error, database.Close(server)))
	})
	require.NoError(t, database.Migrate(t.Context(), db))
	return db
}

func TestSearchInCLocaleFindsEthiopic(t *testing.T) {
	t.Parallel()
	db, reference := newCLocaleDatabase(t), databasetest.New(t)
	createHotels(t, db, 5)
	createHotels(t, reference, 5)

	for _, text := range []string{"ሆቴል", "ሉሲ", "ሉ", "ሉሲ በጎንደር"} {
		expected := mustSearch(t, newService(reference), newRequest(text, 0)).Places
		actual := mustSearch(t, newService(db), newRequest(text, 0)).Places
		assert.Len(t, actual, 5, text)
		assert.Equal(t, expected, actual, text)
	}
}

func TestDistancePagesAreOrderedAcrossTrialRadii(t *testing.T) {
	t.Parallel()
	db := databasetest.New(t)
	hotels, service := createHotels(t, db, 28), newService(db)
	var expected, actual []float64
	for _, hotel := range hotels {
		expected = append(expected, hotel.Lat)
	}
	slices.Sort(expected)
	request := newRequest("hotel", 0)
	request.Sort, request.Position, request.Page.Limit = search.SortDistance, &orb.Point{37.4, 12.6}, 3

	for hasMore := true; hasMore; hasMore = request.Page.Cursor != "" {
		result := mustSearch(t, service, request)
		for _, place := range result.Places {
			actual = append(actual, place.Lat)
		}
		request.Page.Cursor = result.NextCursor
	}

	assert.Equal(t, expected, actual)
}
