package api_test

import (
	"net/http"
	"net/url"
	"testing"

	"sefer/internal/api"
	"sefer/internal/app/apptest"
	"sefer/internal/model"

	"github.com/google/uuid"
	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geojson"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// newSuggestionServer has a boundary for the zone of Addis Ababa only.
func newSuggestionServer(t *testing.T) *apptest.Server {
	server := apptest.NewServer(t)
	boundary := geojson.NewGeometry(orb.Bound{Min: orb.Point{38.6, 8.8}, Max: orb.Point{38.9, 9.1}}.ToPolygon())
	server.Insert(&model.AreaShape{AreaID: model.AddisAbabaZoneID, Boundary: boundary, Outline: boundary})
	return server
}

func newSuggestionBody() api.NewSuggestion {
	return api.NewSuggestion{ID: uuid.New(), Name: "ጎጆ", Category: api.CategoryCafe, Lat: 8.99, Lng: 38.79}
}

func createSuggestion(author *apptest.Client) api.Suggestion {
	return apptest.Decode[api.Suggestion](author.Post("/suggestions", newSuggestionBody()))
}

func TestSuggestedPlaceIsListedOnlyAfterApproval(t *testing.T) {
	t.Parallel()
	server := newSuggestionServer(t)
	suggestion := createSuggestion(server.NewMember())
	require.Zero(t, countSearchResults(server, "category=cafe"))

	server.NewModerator().Decide("suggestions", suggestion.ID, apptest.Approval).RequireSuccess()

	assert.Equal(t, 1, countSearchResults(server, "category=cafe"))
}

func TestApprovedSuggestionGetsOtherNameAndCity(t *testing.T) {
	t.Parallel()
	server := newSuggestionServer(t)
	suggestion := createSuggestion(server.NewMember())

	server.NewModerator().Decide("suggestions", suggestion.ID, apptest.Approval).RequireSuccess()

	actual := apptest.Reload[model.Place](server, suggestion.ID)
	assert.Equal(t, "Gojo", actual.NameEn)
	assert.Equal(t, model.AddisAbabaCityID, actual.CityID)
}

func TestSuggestionIsDecidedOnce(t *testing.T) {
	t.Parallel()
	server := newSuggestionServer(t)
	suggestion, moderator := createSuggestion(server.NewMember()), server.NewModerator()
	moderator.Decide("suggestions", suggestion.ID, apptest.Rejection).RequireSuccess()

	actual := moderator.Decide("suggestions", suggestion.ID, apptest.Approval).GetError().Code

	assert.Equal(t, "already_decided", actual)
}

func TestAuthorSeesReasonOfRejectedSuggestion(t *testing.T) {
	t.Parallel()
	server := newSuggestionServer(t)
	author := server.NewMember()
	server.NewModerator().Decide("suggestions", createSuggestion(author).ID, apptest.Rejection).RequireSuccess()

	actual := apptest.Decode[api.SuggestionPage](author.Get("/me/suggestions")).Items[0].Reason

	assert.Equal(t, new("The details could not be confirmed."), actual)
}

func TestSuggestionOutsideEthiopiaIsRefused(t *testing.T) {
	t.Parallel()
	body := newSuggestionBody()
	body.Lat, body.Lng = -1.29, 36.82

	actual := newSuggestionServer(t).NewMember().Post("/suggestions", body).GetError().Code

	assert.Equal(t, "outside_ethiopia", actual)
}

func TestSuggestionRetryReturnsSameSuggestion(t *testing.T) {
	t.Parallel()
	author, body := newSuggestionServer(t).NewMember(), newSuggestionBody()
	expected := apptest.Decode[api.Suggestion](author.Post("/suggestions", body))

	actual := apptest.Decode[api.Suggestion](author.Post("/suggestions", body))

	assert.Equal(t, expected, actual)
}

func TestSuggestionWithIDOfListedPlaceIsRefused(t *testing.T) {
	t.Parallel()
	server, body := newSuggestionServer(t), newSuggestionBody()
	body.ID = server.CreatePlace().ID

	assert.Equal(t, http.StatusConflict, server.NewMember().Post("/suggestions", body).Status)
}

func TestLikelyDuplicates(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	server.CreatePlace(func(place *model.Place) {
		place.NameEn, place.NameAm, place.Category = "Gondar Hotel", "ጎንደር ሆቴል", model.CategoryHotel
	})
	member := server.NewMember()
	for _, testCase := range []struct {
		description, name, category, lat string
		expectedCount                    int
	}{
		{"another spelling, 220 m away", "Gonder Pension", "hotel", "8.992", 1},
		{"the other script, 220 m away", "ጎንደር", "hotel", "8.992", 1},
		{"only a generic word in common, 220 m away", "Lucy Hotel", "hotel", "8.992", 0},
		{"the same category, 10 m away", "Lucy Hotel", "hotel", "8.9901", 1},
		{"the same name in another category", "Gondar Cafe", "cafe", "8.992", 1},
		{"one word in common in another category", "Gondar Lucy Cafe", "cafe", "8.992", 0},
		{"the same name, 2 km away", "Gondar Hotel", "hotel", "9.01", 0},
	} {
		query := url.Values{"name": {testCase.name}, "category": {testCase.category}, "lat": {testCase.lat}, "lng": {"38.79"}}

		actual := apptest.Decode[api.DuplicateList](member.Get("/suggestions/duplicates?" + query.Encode())).Places

		assert.Len(t, actual, testCase.expectedCount, testCase.description)
	}
}
