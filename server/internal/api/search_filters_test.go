package api_test

import (
	"testing"
	"time"

	"sefer/internal/api"
	"sefer/internal/app/apptest"
	"sefer/internal/hours"
	"sefer/internal/model"
	"sefer/internal/search"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestSearchFilters(t *testing.T) {
	t.Parallel()
	server := newSearchServer(t)
	server.createNamed("Lucy One", model.CategoryHotel)
	server.createNamed("Lucy Two", model.CategoryCafe, func(moved *model.Place) { moved.SubCityID = new(apptest.KirkosID) })
	server.createNamed("Lucy Three", model.CategoryHotel, apptest.MoveToGondar)

	for parameters, expected := range map[string][]string{
		"":                                       {"Lucy One", "Lucy Two", "Lucy Three"},
		"&category=hotel":                        {"Lucy One", "Lucy Three"},
		"&region=" + apptest.AmharaID:            {"Lucy Three"},
		"&zoneId=" + apptest.CentralGondarZoneID: {"Lucy Three"},
		"&city=" + model.AddisAbabaCityID:        {"Lucy One", "Lucy Two"},
		"&city=Addis+Ababa&subCity=Bole":         {"Lucy One"},
		"&city=Gondar&subCity=Bole":              nil,
		"&city=Atlantis":                         nil,
	} {
		t.Run(parameters, func(t *testing.T) {
			assert.ElementsMatch(t, expected, server.searchNames("", parameters), "without text")
			assert.ElementsMatch(t, expected, server.searchNames("lucy", parameters), "with text")
		})
	}
}

func TestSearchResolvesCityNameToMostPopulous(t *testing.T) {
	t.Parallel()
	server := newSearchServer(t)
	server.Insert(&model.Area{ID: "a-village", Level: model.LevelCity, NameEn: "Gondar", NameAm: "ጎንደር", Population: 90})
	server.createNamed("In the village", model.CategoryHotel, func(moved *model.Place) { moved.CityID = "a-village" })
	server.createNamed("In the city", model.CategoryHotel, apptest.MoveToGondar)

	assert.Equal(t, []string{"In the city"}, server.searchNames("", "&city=Gondar"))
}

func TestSearchOmitsPlaceThatClosed(t *testing.T) {
	t.Parallel()
	server := newSearchServer(t)
	closed := server.createNamed("Lucy", model.CategoryHotel)
	require.Len(t, server.searchNames("hotel", ""), 1)
	require.NoError(t, server.DB.Model(closed).Update("status", model.PlaceClosed).Error)
	require.NoError(t, search.IndexPlaces(server.DB, []model.Place{*closed}))

	actual := server.search("hotel", "&lat=8.99&lng=38.79")

	assert.Empty(t, actual.Results)
	assert.Empty(t, actual.NeedsFirstReview)
	assert.Empty(t, actual.Nearby)
}

func TestSearchOpenNowUsesAddisAbabaTime(t *testing.T) {
	t.Parallel()
	server := newSearchServer(t)
	const sunday = 6
	for name, week := range map[string]hours.Week{
		"Lunch":     {{Day: sunday, Open: 11 * 60, Close: 13 * 60}},
		"Overnight": {{Day: sunday, Open: 18 * 60, Close: 26 * 60}},
		"Unknown":   nil,
	} {
		server.createNamed(name, model.CategoryCafe, func(place *model.Place) { place.Hours = week })
	}

	assert.Equal(t, []string{"Lunch"}, server.searchNames("", "&openNow=true"), "Sunday 12:00")
	server.AdvanceClock(time.Hour)
	assert.Empty(t, server.searchNames("", "&openNow=true"), "Sunday 13:00")
	server.AdvanceClock(12 * time.Hour)
	assert.Equal(t, []string{"Overnight"}, server.searchNames("", "&openNow=true"), "Monday 01:00")
}

// createHotelsNorthward stores hotels that lie 0.5, 2, 11 and 55 km north of 9.0, 38.8.
func (s searchServer) createHotelsNorthward() {
	for name, lat := range map[string]float64{"Lucy 1": 9.005, "Lucy 2": 9.02, "Lucy 3": 9.1, "Lucy 4": 9.5} {
		s.createNamed(name, model.CategoryHotel, func(moved *model.Place) { moved.Lat, moved.Lng = lat, 38.8 })
	}
}

func TestSearchListsNearbyByDistanceWithinRadius(t *testing.T) {
	t.Parallel()
	server := newSearchServer(t)
	server.createHotelsNorthward()
	server.createNamed("Other", model.CategoryBank)
	expected := []string{"Lucy 1", "Lucy 2", "Lucy 3"}

	for _, text := range []string{"hotel", "lucy"} {
		assert.Equal(t, expected, listPlaceNames(server.search(text, "&lat=9&lng=38.8").Nearby), text)
	}
}

func TestSearchHasNoNearbyAbroadOrWithoutPosition(t *testing.T) {
	t.Parallel()
	server := newSearchServer(t)
	server.createHotelsNorthward()

	for _, position := range []string{"&lat=38.9&lng=-77.03", "&lat=90&lng=180", "&lat=1e-300&lng=-180", ""} {
		assert.Empty(t, server.search("hotel", position).Nearby, position)
	}
}

func TestSearchSortsByDistance(t *testing.T) {
	t.Parallel()
	server := newSearchServer(t)
	server.createHotelsNorthward()

	actual := server.searchNames("hotel", "&sort=distance&lat=10&lng=38.8")

	assert.Equal(t, []string{"Lucy 4", "Lucy 3", "Lucy 2", "Lucy 1"}, actual)
}

func TestSearchSortsByRatingWeightedByReviewCount(t *testing.T) {
	t.Parallel()
	server := newSearchServer(t)
	expected := []api.PlaceSummary{
		{NameEn: "Many good", AvgRating: 4.7, ReviewCount: 50},
		{NameEn: "One perfect", AvgRating: 5, ReviewCount: 1},
		{NameEn: "Many poor", AvgRating: 2, ReviewCount: 30},
		{NameEn: "Unreviewed"},
	}
	for _, rated := range expected {
		server.createNamed(rated.NameEn, model.CategoryHotel, func(place *model.Place) {
			place.AvgRating, place.ReviewCount = rated.AvgRating, rated.ReviewCount
		})
	}

	assert.Equal(t, listPlaceNames(expected), server.searchNames("hotel", "&sort=rating"))
}

func TestSearchRefusesInvalidParameters(t *testing.T) {
	t.Parallel()
	visitor := apptest.NewServer(t).NewVisitor()

	for parameters, expected := range map[string]string{
		"sort=distance":       "position_required",
		"lat=9":               "position_required",
		"cursor=not-a-cursor": "invalid_cursor",
		"cursor=e30":          "invalid_cursor",
	} {
		assert.Equal(t, expected, visitor.Get("/places?"+parameters).GetError().Code, parameters)
	}
}
