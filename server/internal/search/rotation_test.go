package search_test

import (
	"cmp"
	"math"
	"slices"
	"testing"

	"sefer/internal/database/databasetest"
	"sefer/internal/model"
	"sefer/internal/page"
	"sefer/internal/search"

	"github.com/google/uuid"
	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
)

// The ids and dates are fixed, so the statistics are the same in every run.
func TestRotationIsFair(t *testing.T) {
	t.Parallel()
	const hotelCount, dayCount = 200, 1000
	// maxZScore is the two-sided 0.1% point of the normal distribution.
	const maxZScore = 3.29
	db := databasetest.New(t)
	hotels, service := createHotels(t, db, hotelCount), newService(db)
	exposures, repeatCount := map[uuid.UUID]float64{}, 0.0
	var previousIDs []uuid.UUID
	for day := range dayCount {
		ids := listIDs(mustSearch(t, service, newRequest("hotel", day)).Places)
		for _, id := range ids {
			exposures[id]++
			if slices.Contains(previousIDs, id) {
				repeatCount++
			}
		}
		previousIDs = ids
	}
	share := float64(page.DefaultLimit) / hotelCount
	mean, variance := dayCount*share, dayCount*share*(1-share)

	t.Run("first-page exposure is uniform", func(t *testing.T) {
		chiSquared := 0.0
		for _, hotel := range hotels {
			deviation := exposures[hotel.ID] - mean
			chiSquared += deviation * deviation / variance
		}
		assert.InDelta(t, hotelCount, chiSquared, maxZScore*math.Sqrt(2*hotelCount))
	})
	t.Run("a day is independent of the day before", func(t *testing.T) {
		expected := (dayCount - 1) * page.DefaultLimit * share
		assert.InDelta(t, expected, repeatCount, maxZScore*math.Sqrt(expected))
	})
	for name, compare := range map[string]func(a, b model.Place) int{
		"the Latin alphabet":    func(a, b model.Place) int { return cmp.Compare(a.NameEn, b.NameEn) },
		"the Ethiopic alphabet": func(a, b model.Place) int { return cmp.Compare(a.NameAm, b.NameAm) },
		"the rating":            func(a, b model.Place) int { return cmp.Compare(a.AvgRating, b.AvgRating) },
		"the id":                func(a, b model.Place) int { return slices.Compare(a.ID[:], b.ID[:]) },
	} {
		t.Run("exposure is uncorrelated with "+name, func(t *testing.T) {
			var covariance, rankSquares float64
			for index, hotel := range slices.SortedStableFunc(slices.Values(hotels), compare) {
				rank := float64(index) - float64(hotelCount-1)/2
				covariance += rank * (exposures[hotel.ID] - mean)
				rankSquares += rank * rank
			}
			assert.InDelta(t, 0, covariance/math.Sqrt(rankSquares*variance), maxZScore)
		})
	}
}

func TestRotationIsTheSameInEveryInstance(t *testing.T) {
	t.Parallel()
	db := databasetest.New(t)
	createHotels(t, db, 15)

	expected := mustSearch(t, newService(db), newRequest("hotel", 0))
	actual := mustSearch(t, newService(db), search.Request{Criteria: search.Criteria{Category: model.CategoryHotel}})

	assert.Equal(t, listIDs(expected.Places), listIDs(actual.Places))
}

func TestRotationReordersTheSamePlacesOnTheNextDay(t *testing.T) {
	t.Parallel()
	db := databasetest.New(t)
	createHotels(t, db, 15)

	today := listIDs(mustSearch(t, newService(db), newRequest("hotel", 0)).Places)
	tomorrow := listIDs(mustSearch(t, newService(db), newRequest("hotel", 1)).Places)

	assert.ElementsMatch(t, today, tomorrow)
	assert.NotEqual(t, today, tomorrow)
}

func TestPagingKeepsTheDateAndOriginOfTheFirstPage(t *testing.T) {
	t.Parallel()
	const hotelCount = 45
	db := databasetest.New(t)
	createHotels(t, db, hotelCount)
	service := newService(db)

	for _, text := range []string{"hotel", "lucy", "lucy hotel"} {
		for _, sort := range []search.Sort{search.SortRotation, search.SortRating, search.SortDistance} {
			request := newRequest(text, 0)
			request.Sort, request.Position, request.Page.Limit = sort, &orb.Point{37.4, 12.6}, 100
			expected := listIDs(mustSearch(t, service, request).Places)

			var actual []uuid.UUID
			for request.Page.Limit = 7; len(actual) == 0 || request.Page.Cursor != ""; {
				result := mustSearch(t, service, request)
				assert.Equal(t, hotelCount, result.TotalCount)
				actual = append(actual, listIDs(result.Places)...)
				request.Page.Cursor, request.Date, request.Position = result.NextCursor, request.Date.AddDate(0, 0, 1), &orb.Point{37.4, 13}
			}

			assert.Len(t, expected, hotelCount)
			assert.Equal(t, expected, actual, "%q by %s", text, sort)
		}
	}
}

func TestPagingSkipsNothingAfterAnEarlierPlaceIsDeleted(t *testing.T) {
	t.Parallel()
	db := databasetest.New(t)
	createHotels(t, db, 30)
	service, request := newService(db), newRequest("hotel", 0)
	first := mustSearch(t, service, request)
	request.Page.Cursor = first.NextCursor
	expected := listIDs(mustSearch(t, service, request).Places)

	assert.NoError(t, db.Delete(&model.Place{ID: first.Places[0].ID}).Error)

	assert.Equal(t, expected, listIDs(mustSearch(t, service, request).Places))
}

func TestNeedsFirstReviewHoldsFirstTwentyUnreviewedOfRotation(t *testing.T) {
	t.Parallel()
	db := databasetest.New(t)
	createHotels(t, db, 60)
	service, request := newService(db), newRequest("hotel", 0)
	request.Page.Limit = 100
	rotation := slices.Clone(mustSearch(t, service, request).Places)
	expected := listIDs(slices.DeleteFunc(rotation, func(place *model.Place) bool { return place.ReviewCount > 0 })[:20])

	for _, request.Sort = range []search.Sort{search.SortRotation, search.SortRating} {
		for _, request.Page.Limit = range []int{1, 20, 100} {
			actual := listIDs(mustSearch(t, service, request).NeedsFirstReview)
			assert.Equal(t, expected, actual, "sort %s, limit %d", request.Sort, request.Page.Limit)
		}
	}
}

func TestLaterPageHasOnlyResults(t *testing.T) {
	t.Parallel()
	db := databasetest.New(t)
	createHotels(t, db, 30)
	service, request := newService(db), newRequest("hotel", 0)
	request.Position = &orb.Point{37.4, 12.6}
	request.Page.Cursor = mustSearch(t, service, request).NextCursor

	actual := mustSearch(t, service, request)

	assert.Len(t, actual.Places, 10)
	assert.Empty(t, actual.NeedsFirstReview)
	assert.Empty(t, actual.Nearby)
}
