package area_test

import (
	"testing"

	"sefer/internal/area"
	"sefer/internal/database/databasetest"
	"sefer/internal/model"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geojson"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// loadLocatorNear stores a zone from 38° to 40° east with one city in its west, and loads the Locator of position.
func loadLocatorNear(t *testing.T, position orb.Point) *area.Locator {
	db := databasetest.New(t)
	boundary := geojson.NewGeometry(orb.MultiPolygon{{newBoxRing(38, 8, 40, 10)}})
	require.NoError(t, db.Create([]model.Area{
		{ID: "ET0420", Level: model.LevelZone},
		{ID: "city", Level: model.LevelCity, Lat: 9, Lng: 38.1},
	}).Error)
	require.NoError(t, db.Create(&model.AreaShape{AreaID: "ET0420", Boundary: boundary, Outline: boundary}).Error)
	locator, err := area.LoadLocatorNear(t.Context(), db, position)
	require.NoError(t, err)
	return locator
}

func TestLoadLocatorNearLoadsZoneWithinBorderTolerance(t *testing.T) {
	position := orb.Point{40.005, 9}
	assert.NotNil(t, loadLocatorNear(t, position).FindZone(position))
}

func TestLoadLocatorNearSkipsDistantZone(t *testing.T) {
	assert.Nil(t, loadLocatorNear(t, orb.Point{41, 9}).FindZone(orb.Point{39, 9}))
}

func TestLoadLocatorNearLoadsNearestCityAtAnyDistance(t *testing.T) {
	actual := model.Place{Lat: 9, Lng: 39.9}
	loadLocatorNear(t, orb.Point{actual.Lng, actual.Lat}).Assign(&actual)
	assert.Equal(t, "city", actual.CityID)
}
