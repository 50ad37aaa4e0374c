package area_test

import (
	"testing"

	"sefer/internal/area"
	"sefer/internal/model"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func newBoxRing(west, south, east, north float64) orb.Ring {
	return orb.Bound{Min: orb.Point{west, south}, Max: orb.Point{east, north}}.ToRing()
}

// testLocator has Addis Ababa as a hole in zone ET0420, and a disputed zone north of that.
var testLocator = area.NewLocator([]model.Area{
	{ID: "ET0420", Level: model.LevelZone, RegionID: new("ET04")},
	{ID: "ET1401", Level: model.LevelZone, RegionID: new("ET14")},
	{ID: "ET9901", Level: model.LevelZone},
	{ID: "ET140104", Level: model.LevelSubCity},
	{ID: model.AddisAbabaCityID, Level: model.LevelCity, ZoneID: new("ET1401"), Lat: 9.03, Lng: 38.75, Population: 3_860_000},
	{ID: "city", Level: model.LevelCity, ZoneID: new("ET0420"), Lat: 8.5, Lng: 39.2, Population: 400_000},
	{ID: "village", Level: model.LevelCity, ZoneID: new("ET0420"), Lat: 8.5, Lng: 39.26, Population: 500},
	{ID: "piassa", Level: model.LevelNeighbourhood, CityID: new(model.AddisAbabaCityID), Lat: 9.034, Lng: 38.752},
}, map[string]orb.MultiPolygon{
	"ET0420":   {{newBoxRing(38, 8, 40, 10), newBoxRing(38.6, 8.8, 38.9, 9.1)}},
	"ET1401":   {{newBoxRing(38.6, 8.8, 38.9, 9.1)}},
	"ET9901":   {{newBoxRing(38, 10, 40, 11)}},
	"ET140104": {{newBoxRing(38.76, 8.8, 38.9, 9.0)}},
})

func assignAreas(t *testing.T, lat, lng float64) model.Place {
	place := model.Place{Lat: lat, Lng: lng}
	require.True(t, testLocator.Assign(&place))
	return place
}

func TestAssignFindsAddisAbabaInsideHoleOfSurroundingZone(t *testing.T) {
	actual := assignAreas(t, 9.03, 38.74)
	assert.Equal(t, []string{"ET14", "ET1401", model.AddisAbabaCityID}, []string{*actual.RegionID, actual.ZoneID, actual.CityID})
}

func TestAssignFindsSubCity(t *testing.T) {
	assert.Equal(t, new("ET140104"), assignAreas(t, 8.99, 38.79).SubCityID)
}

func TestAssignKeepsAddisAbabaInsideItsZone(t *testing.T) {
	assert.Equal(t, "city", assignAreas(t, 9.0, 38.91).CityID)
}

func TestAssignGivesOutskirtsToCityDespiteNearerVillage(t *testing.T) {
	assert.Equal(t, "city", assignAreas(t, 8.5, 39.245).CityID)
}

func TestAssignGivesPositionBeyondOutskirtsToVillage(t *testing.T) {
	assert.Equal(t, "village", assignAreas(t, 8.5, 39.27).CityID)
}

func TestAssignFindsNearbyNeighbourhood(t *testing.T) {
	assert.Equal(t, new("piassa"), assignAreas(t, 9.036, 38.75).NeighbourhoodID)
}

func TestAssignIgnoresDistantNeighbourhood(t *testing.T) {
	assert.Nil(t, assignAreas(t, 9.06, 38.75).NeighbourhoodID)
}

func TestAssignLeavesRegionEmptyInDisputedZone(t *testing.T) {
	assert.Nil(t, assignAreas(t, 10.5, 39).RegionID)
}

func TestAssignAcceptsPositionJustOutsideBorder(t *testing.T) {
	assert.Equal(t, "ET0420", assignAreas(t, 7.995, 39).ZoneID)
}

func TestAssignRejectsPositionOutsideEthiopia(t *testing.T) {
	assert.False(t, testLocator.Assign(&model.Place{Lat: -1.29, Lng: 36.82}))
}
