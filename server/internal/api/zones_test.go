package api_test

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"sefer/internal/api"
	"sefer/internal/app/apptest"
	"sefer/internal/area"
	"sefer/internal/diaspora"
	"sefer/internal/model"

	"github.com/google/uuid"
	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geojson"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const addisMarkersPath = "/zones/ET1401/markers?west=38.7&south=8.9&east=38.9&north=9.1&spacing=0.01"

var outlineWithHole = orb.MultiPolygon{{
	{{38, 8}, {40, 8}, {40, 10}, {38, 8}},
	{{39.5, 8.5}, {39.6, 8.6}, {39.6, 8.5}, {39.5, 8.5}},
}}

func insertOutlines(t *testing.T, server *apptest.Server, areaIDs ...string) {
	geometry := geojson.NewGeometry(outlineWithHole)
	for _, id := range areaIDs {
		server.Insert(&model.AreaShape{AreaID: id, Boundary: geometry, Outline: geometry})
	}
	require.NoError(t, area.IncrementVersion(server.DB))
}

// newZoneServer has outlines for Central Gondar, Addis Ababa and Bole, which GET /zones lists in this order.
func newZoneServer(t *testing.T) *apptest.Server {
	server := apptest.NewServer(t)
	insertOutlines(t, server, apptest.CentralGondarZoneID, model.AddisAbabaZoneID, apptest.BoleID)
	return server
}

func getZones(server *apptest.Server) api.ZoneList {
	return apptest.Decode[api.ZoneList](server.NewVisitor().Get("/zones"))
}

func getMarkers(server *apptest.Server, path string) []api.MapMarker {
	return apptest.Decode[api.MapMarkerList](server.NewVisitor().Get(path)).Markers
}

func getMarkerIDs(server *apptest.Server, path string) []uuid.UUID {
	var ids []uuid.UUID
	for _, marker := range getMarkers(server, path) {
		ids = append(ids, marker.ID)
	}
	return ids
}

func setMarkerPosition(lat, lng float64) func(*model.Place) {
	return func(place *model.Place) { place.Lat, place.Lng = lat, lng }
}

func TestListZonesCountsActivePlacesByCategory(t *testing.T) {
	t.Parallel()
	server := newZoneServer(t)
	server.CreatePlace()
	server.CreatePlace(func(place *model.Place) { place.SubCityID = new(apptest.KirkosID) })
	server.CreatePlace(func(place *model.Place) { place.Category = model.CategoryBank })
	server.CreatePlace(func(place *model.Place) { place.Status = model.PlaceClosed })
	server.CreatePlace(apptest.MoveToGondar)

	actual := getZones(server).Zones[1].PlaceCounts

	expected := map[string]int{
		"restaurant": 2, "cafe": 0, "hotel": 0, "hospital": 0, "pharmacy": 0,
		"bank": 1, "school": 0, "market": 0, "fuel": 0, "landmark": 0,
	}
	assert.Equal(t, expected, actual)
}

func TestListZonesCountsSubCitySeparately(t *testing.T) {
	t.Parallel()
	server := newZoneServer(t)
	server.CreatePlace()
	server.CreatePlace(func(place *model.Place) { place.SubCityID = new(apptest.KirkosID) })

	expected, actual := 1, getZones(server).SubCities[0].PlaceCounts["restaurant"]
	assert.Equal(t, expected, actual)
}

func TestListZonesCountsPlaceAddedAfterEarlierRequest(t *testing.T) {
	t.Parallel()
	server := newZoneServer(t)
	getZones(server)

	server.CreatePlace(apptest.MoveToGondar)

	expected, actual := 1, getZones(server).Zones[0].PlaceCounts["restaurant"]
	assert.Equal(t, expected, actual)
}

func TestListZonesKeepsHoles(t *testing.T) {
	t.Parallel()

	expected, actual := outlineWithHole, getZones(newZoneServer(t)).Zones[0].Geometry.Coordinates
	assert.Equal(t, expected, actual)
}

func TestListZonesOmitsRegionOfDisputedZone(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	server.Insert(&model.Area{ID: "ET9901", Level: model.LevelZone, NameEn: "Sample District", NameAm: "ሳምፕል ወረዳ"})
	insertOutlines(t, server, "ET9901")

	assert.Nil(t, getZones(server).Zones[0].Region)
}

func TestListZonesAnswersNotModifiedToCurrentETag(t *testing.T) {
	t.Parallel()
	visitor := newZoneServer(t).NewVisitor()
	visitor.Header.Set("If-None-Match", visitor.Get("/zones").Header.Get("ETag"))

	expected, actual := http.StatusNotModified, visitor.Get("/zones").Status
	assert.Equal(t, expected, actual)
}

func TestListZonesCompressesOnlyForClientThatAcceptsGzip(t *testing.T) {
	t.Parallel()
	server := newZoneServer(t)
	for acceptEncoding, expected := range map[string]string{"br, gzip": "gzip", "identity": "", "gzip;q=0": ""} {
		request := httptest.NewRequest(http.MethodGet, "/zones", nil)
		request.Header.Set("Accept-Encoding", acceptEncoding)
		response := httptest.NewRecorder()

		server.Router.ServeHTTP(response, request)

		assert.Equal(t, expected, response.Header().Get("Content-Encoding"), acceptEncoding)
	}
}

func TestListZoneMarkersClustersPlacesWithinSpacing(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	server.CreatePlace(setMarkerPosition(9, 38.8))
	server.CreatePlace(setMarkerPosition(9.004, 38.802))

	actual := getMarkers(server, addisMarkersPath)

	require.Len(t, actual, 1)
	expected := api.MapBounds{West: 38.8, South: 9, East: 38.802, North: 9.004}
	assert.Equal(t, expected, actual[0].Bounds)
	assert.Empty(t, actual[0].Places)
}

func TestListZoneMarkersIncludesAPlaceAddedAfterTheFirstRequest(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	require.Empty(t, getMarkers(server, addisMarkersPath))

	server.CreatePlace()

	assert.Len(t, getMarkers(server, addisMarkersPath), 1)
}

func TestListZoneMarkersListsPlacesThatShareAPosition(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	expected := []uuid.UUID{server.CreatePlace().ID, server.CreatePlace().ID}

	var actual []uuid.UUID
	for _, place := range getMarkers(server, addisMarkersPath)[0].Places {
		actual = append(actual, place.ID)
	}

	assert.ElementsMatch(t, expected, actual)
}

func TestListZoneMarkersListsPlacesOfWideClusterAtHighestZoom(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	// In the order of their ids, each place joins the cluster and pulls its center further east.
	offsets := []float64{0, 0.00014, 0.00021, 0.00026, 0.0003, 0.00033, 0.00035, 0.00037, 0.00039, 0.00041}
	for index, offset := range offsets {
		server.CreatePlace(setMarkerPosition(9, 38.8+offset), func(place *model.Place) { place.ID = uuid.UUID{15: byte(index + 1)} })
	}

	markers := getMarkers(server, "/zones/ET1401/markers?west=38.799&south=8.999&east=38.801&north=9.001&spacing=0.00015")

	expected, actual := len(offsets), len(markers[0].Places)
	assert.Equal(t, expected, actual)
}

func TestListZoneMarkersOmitsPlacesThatDoNotMatch(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	expected := []uuid.UUID{server.CreatePlace().ID}
	elsewhere := setMarkerPosition(9.05, 38.75)
	server.CreatePlace(setMarkerPosition(9.2, 38.8))
	server.CreatePlace(apptest.MoveToGondar, elsewhere)
	server.CreatePlace(elsewhere, func(place *model.Place) { place.Status = model.PlaceClosed })
	server.CreatePlace(elsewhere, func(place *model.Place) { place.Category = model.CategoryBank })
	server.CreatePlace(elsewhere, func(place *model.Place) { place.SubCityID = new(apptest.KirkosID) })

	actual := getMarkerIDs(server, addisMarkersPath+"&category=restaurant&subCityId="+apptest.BoleID)

	assert.Equal(t, expected, actual)
}

func TestListZoneMarkersRejectsInvalidViewport(t *testing.T) {
	t.Parallel()
	visitor := apptest.NewServer(t).NewVisitor()
	for _, query := range []string{
		"west=39&south=8&east=38&north=9&spacing=0.1",
		"west=NaN&south=8&east=39&north=9&spacing=0.1",
		"west=38&south=8&east=39&north=9&spacing=NaN",
		"west=38&south=8&east=39&north=9&spacing=0",
	} {
		expected, actual := http.StatusUnprocessableEntity, visitor.Get("/zones/ET1401/markers?"+query).Status
		assert.Equal(t, expected, actual, query)
	}
}

func TestGetDiasporaServesTheEmbeddedTable(t *testing.T) {
	t.Parallel()

	expected, actual := diaspora.Table, apptest.NewServer(t).NewVisitor().Get("/diaspora").Body
	assert.JSONEq(t, string(expected), string(actual))
}
