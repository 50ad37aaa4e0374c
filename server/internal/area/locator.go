package area

import (
	"math"
	"slices"
	"strings"

	"sefer/internal/model"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"
)

// Distances are in metres.
const (
	metresPerDegree = 111_195
	// borderTolerance admits border towns that the zone boundaries miss.
	borderTolerance = 1_000
	// subCityTolerance covers the gaps between the sub-cities and the boundary of their zone.
	subCityTolerance    = 5_000
	neighbourhoodRadius = 1_200
	// A settlement's radius is radiusPerRootInhabitant × √population: 6.3 km for 400,000 inhabitants.
	radiusPerRootInhabitant = 10
	// otherZonePenalty makes a settlement across a zone boundary count as farther away.
	otherZonePenalty = 3_000
)

// Locator finds the areas that contain a position. It is immutable.
type Locator struct {
	zones          []shapedArea
	subCities      []shapedArea
	cities         []model.Area
	neighbourhoods []model.Area
}

type shapedArea struct {
	model.Area
	boundary orb.MultiPolygon
	bound    orb.Bound
	edges    edgeIndex
}

// NewLocator returns a Locator of areas. boundaries maps the ids of zones and sub-cities to their shapes.
func NewLocator(areas []model.Area, boundaries map[string]orb.MultiPolygon) *Locator {
	locator := &Locator{}
	// The order breaks ties, so it must not depend on the caller.
	sorted := slices.SortedFunc(slices.Values(areas), func(a, b model.Area) int { return strings.Compare(a.ID, b.ID) })
	for _, area := range sorted {
		boundary, hasBoundary := boundaries[area.ID]
		switch {
		case area.Level == model.LevelZone && hasBoundary:
			locator.zones = append(locator.zones, shapedArea{area, boundary, boundary.Bound(), newEdgeIndex(boundary)})
		case area.Level == model.LevelSubCity && hasBoundary:
			locator.subCities = append(locator.subCities, shapedArea{area, boundary, boundary.Bound(), newEdgeIndex(boundary)})
		case area.Level == model.LevelCity && area.ID != model.AddisAbabaCityID:
			locator.cities = append(locator.cities, area)
		case area.Level == model.LevelNeighbourhood:
			locator.neighbourhoods = append(locator.neighbourhoods, area)
		}
	}
	return locator
}

// Assign sets the area ids of place from its position. If the position is outside Ethiopia,
// it returns false and leaves place unchanged.
func (l *Locator) Assign(place *model.Place) bool {
	position := orb.Point{place.Lng, place.Lat}
	zone := l.FindZone(position)
	if zone == nil {
		return false
	}
	cityID := model.AddisAbabaCityID
	var subCityID *string
	if zone.ID != model.AddisAbabaZoneID {
		cityID = l.findCityID(position, zone.ID)
	} else if subCity := findContaining(l.subCities, position, subCityTolerance); subCity != nil {
		subCityID = new(subCity.ID)
	}
	if cityID == "" {
		return false
	}
	place.RegionID, place.ZoneID, place.CityID, place.SubCityID = zone.RegionID, zone.ID, cityID, subCityID
	place.NeighbourhoodID = l.findNeighbourhoodID(position, cityID)
	return true
}

// FindZone returns the zone of position, or nil outside Ethiopia.
func (l *Locator) FindZone(position orb.Point) *model.Area {
	return findContaining(l.zones, position, borderTolerance)
}

// findContaining returns the area that contains position, or else the nearest within tolerance metres.
func findContaining(areas []shapedArea, position orb.Point, tolerance float64) *model.Area {
	for index := range areas {
		if areas[index].bound.Contains(position) && areas[index].edges.contains(position) {
			return &areas[index].Area
		}
	}
	var nearest *model.Area
	minDegrees := tolerance / metresPerDegree
	for index := range areas {
		if !areas[index].bound.Pad(minDegrees).Contains(position) {
			continue
		}
		if degrees := planar.DistanceFrom(areas[index].boundary, position); degrees < minDegrees {
			nearest, minDegrees = &areas[index].Area, degrees
		}
	}
	return nearest
}

// findCityID returns the settlement whose edge is nearest, so that a city absorbs its outskirts.
func (l *Locator) findCityID(position orb.Point, zoneID string) string {
	nearestID, minDistance := "", math.Inf(1)
	measureDistance := newDistanceFunc(position)
	for index := range l.cities {
		city := &l.cities[index]
		distance := measureDistance(city) - radiusPerRootInhabitant*math.Sqrt(float64(city.Population))
		if city.ZoneID == nil || *city.ZoneID != zoneID {
			distance += otherZonePenalty
		}
		if distance < minDistance {
			nearestID, minDistance = city.ID, distance
		}
	}
	return nearestID
}

func (l *Locator) findNeighbourhoodID(position orb.Point, cityID string) *string {
	var nearestID *string
	minDistance := float64(neighbourhoodRadius)
	measureDistance := newDistanceFunc(position)
	for index := range l.neighbourhoods {
		neighbourhood := &l.neighbourhoods[index]
		distance := measureDistance(neighbourhood)
		if distance < minDistance && neighbourhood.CityID != nil && *neighbourhood.CityID == cityID {
			nearestID, minDistance = new(neighbourhood.ID), distance
		}
	}
	return nearestID
}

// newDistanceFunc returns the equirectangular distance in metres from origin to an area's centre.
// It computes the cosine once, because an import measures 50 million distances.
func newDistanceFunc(origin orb.Point) func(*model.Area) float64 {
	longitudeScale := math.Cos(origin.Lat() * math.Pi / 180)
	return func(area *model.Area) float64 {
		east, north := (area.Lng-origin.Lon())*longitudeScale, area.Lat-origin.Lat()
		return math.Sqrt(east*east+north*north) * metresPerDegree
	}
}
