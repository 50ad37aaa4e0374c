package api_test

import (
	"net/http"
	"testing"

	"sefer/internal/api"
	"sefer/internal/app/apptest"
	"sefer/internal/model"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func fetchPlacePage(client *apptest.Client, id uuid.UUID) api.PlaceDetail {
	return apptest.Decode[api.PlaceDetail](client.Get("/places/" + id.String()))
}

func TestGetPlaceBuildsAddressFromLandmarkAndAreas(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	created := server.CreatePlace(func(p *model.Place) { p.LandmarkEn, p.LandmarkAm = "Edna Mall", "ኤድና ሞል" })

	actual := fetchPlacePage(server.NewVisitor(), created.ID)

	assert.Equal(t, "Near Edna Mall, Bole, Addis Ababa", actual.AddressEn)
	assert.Equal(t, "ኤድና ሞል አጠገብ፣ ቦሌ፣ አዲስ አበባ", actual.AddressAm)
}

func TestGetPlacePrefersStreetToLandmark(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	created := server.CreatePlace(apptest.MoveToGondar, func(p *model.Place) { p.StreetEn, p.LandmarkEn = "Fasil Road", "Piassa" })

	assert.Equal(t, "Fasil Road, Gondar", fetchPlacePage(server.NewVisitor(), created.ID).AddressEn)
}

func TestGetPlaceListsNearbyPlacesNearestFirst(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	center := server.CreatePlace()
	far := server.CreatePlace(func(p *model.Place) { p.Lat += 0.02 })
	near := server.CreatePlace(func(p *model.Place) { p.Lng += 0.001 })
	server.CreatePlace(apptest.MoveToGondar)

	actual := fetchPlacePage(server.NewVisitor(), center.ID).Nearby

	require.Len(t, actual, 2)
	assert.Equal(t, []uuid.UUID{near.ID, far.ID}, []uuid.UUID{actual[0].ID, actual[1].ID})
}

func TestGetPlaceHoldsTopTenReviews(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	created := server.CreatePlace()
	for range 11 {
		server.NewMember().CreateReview(created)
	}

	assert.Len(t, fetchPlacePage(server.NewVisitor(), created.ID).Reviews.Items, 10)
}

func TestGetPlaceTellsOwnerOfOwnership(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	created := server.CreatePlace()

	assert.True(t, fetchPlacePage(server.NewOwner(created), created.ID).Viewer.IsOwner)
}

func TestGetPlaceDoesNotServeRemovedPlace(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	removed := server.CreatePlace(func(p *model.Place) { p.Status = model.PlaceRemoved })

	assert.Equal(t, http.StatusNotFound, server.NewVisitor().Get("/places/"+removed.ID.String()).Status)
}
