package search_test

import (
	"fmt"
	"testing"
	"time"

	"sefer/internal/area"
	"sefer/internal/model"
	"sefer/internal/search"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
)

var startDate = time.Date(2027, time.January, 1, 0, 0, 0, 0, time.UTC)

func newService(db *gorm.DB) *search.Service {
	return search.NewService(db, &area.Service{DB: db}, func() time.Time { return startDate })
}

// createHotels stores count hotels. Every third has reviews, and the two scripts order them differently.
func createHotels(t *testing.T, db *gorm.DB, count int) []model.Place {
	require.NoError(t, db.Create([]model.Area{
		{ID: "zone", Level: model.LevelZone, NameEn: "Central", NameAm: "ማዕከላዊ"},
		{ID: "city", Level: model.LevelCity, NameEn: "Gondar", NameAm: "ጎንደር"},
	}).Error)
	hotels := make([]model.Place, count)
	for index := range hotels {
		hotels[index] = model.Place{
			ID: uuid.NewSHA1(uuid.Nil, fmt.Append(nil, index)), Source: model.SourceSample, SourceID: fmt.Sprint(index),
			NameEn: fmt.Sprintf("Lucy %03d", index), NameAm: fmt.Sprintf("ሉሲ %03d", index*37%count),
			NameEnOrigin: model.NameFromSource, NameAmOrigin: model.NameFromSource,
			Category: model.CategoryHotel, Status: model.PlaceActive, ZoneID: "zone", CityID: "city",
			Lat: 12.6 + float64(index%7)/100, Lng: 37.4,
		}
		if index%3 == 0 {
			hotels[index].ReviewCount, hotels[index].AvgRating = 1, float64(1+index%5)
		}
	}
	// Half of the names contain the category word, which must give them no advantage.
	for index := range count / 2 {
		hotels[index].NameEn += " Hotel"
	}
	require.NoError(t, db.Create(hotels).Error)
	require.NoError(t, search.IndexPlaces(db, hotels))
	return hotels
}

func newRequest(text string, dayOffset int) search.Request {
	return search.Request{Criteria: search.Criteria{Text: text}, Date: startDate.AddDate(0, 0, dayOffset)}
}

func mustSearch(t *testing.T, service *search.Service, request search.Request) search.Result {
	result, err := service.Search(t.Context(), request)
	require.NoError(t, err)
	return result
}

func listIDs(places []*model.Place) []uuid.UUID {
	var ids []uuid.UUID
	for _, place := range places {
		ids = append(ids, place.ID)
	}
	return ids
}
