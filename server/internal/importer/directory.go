// Package importer builds the directory from the publishers' files and stores it.
package importer

import (
	"maps"
	"math"
	"slices"

	"sefer/internal/area"
	"sefer/internal/model"
	"sefer/internal/naming"

	"github.com/google/uuid"
	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"
)

// Directory is the complete content of some sources.
type Directory struct {
	// Areas is empty if the stored areas stay as they are.
	Areas []model.Area
	// Boundaries maps the ids of zones and sub-cities to their shapes.
	Boundaries map[string]orb.MultiPolygon
	// Sources are the sources whose stored places Places replaces.
	Sources []model.PlaceSource
	Places  []model.Place
	// DuplicateIDs maps a place's id to the ids of the records that were merged into it.
	DuplicateIDs map[uuid.UUID][]uuid.UUID
	// Vocabulary is what the name generator learned. It is nil if the stored one stays as it is.
	Vocabulary *naming.Vocabulary
}

// placeNamespace must never change: every place id derives from it.
var placeNamespace = uuid.MustParse("5efe7000-8c1d-4b6e-9a53-0e7410b1a000")

// DerivePlaceID returns the id of the place that source publishes as sourceID.
func DerivePlaceID(source model.PlaceSource, sourceID string) uuid.UUID {
	return uuid.NewSHA1(placeNamespace, []byte(string(source)+":"+sourceID))
}

// The length of a P-code at each level. A P-code starts with the P-code of its parent.
const (
	regionPCodeLength = len("ET14")
	zonePCodeLength   = len("ET1401")
)

// BuildAdministrativeAreas returns the zones and sub-cities that boundaries holds by P-code, and
// their regions. An area that the name table lacks has no names, and a disputed zone has no region.
func BuildAdministrativeAreas(boundaries map[string]orb.MultiPolygon) []model.Area {
	var areas []model.Area
	regionShapes := map[string]orb.MultiPolygon{}
	for _, pCode := range slices.Sorted(maps.Keys(boundaries)) {
		built := newAdministrativeArea(pCode, model.LevelZone, boundaries[pCode])
		if regionID := pCode[:regionPCodeLength]; regionID != disputedRegionPCode {
			built.RegionID = &regionID
		}
		if len(pCode) > zonePCodeLength {
			built.Level, built.ZoneID, built.CityID = model.LevelSubCity, new(pCode[:zonePCodeLength]), new(model.AddisAbabaCityID)
		} else if built.RegionID != nil {
			regionShapes[*built.RegionID] = append(regionShapes[*built.RegionID], boundaries[pCode]...)
		}
		areas = append(areas, built)
	}
	for _, pCode := range slices.Sorted(maps.Keys(regionShapes)) {
		areas = append(areas, newAdministrativeArea(pCode, model.LevelRegion, regionShapes[pCode]))
	}
	return areas
}

const disputedRegionPCode = "ET99"

func newAdministrativeArea(pCode string, level model.AreaLevel, shape orb.MultiPolygon) model.Area {
	named := namedAreasByPCode[pCode]
	centroid, _ := planar.CentroidArea(shape)
	return model.Area{
		ID: pCode, Level: level, NameEn: named.NameEn, NameAm: named.NameAm,
		Lat: roundCoordinate(centroid.Lat()), Lng: roundCoordinate(centroid.Lon()),
	}
}

// AssignParents sets the region and zone of a city, and also the city of a neighbourhood.
// It returns false if child is outside Ethiopia.
func AssignParents(locator *area.Locator, child *model.Area) bool {
	zone := locator.FindZone(orb.Point{child.Lng, child.Lat})
	if zone == nil {
		return false
	}
	child.RegionID, child.ZoneID = zone.RegionID, new(zone.ID)
	if child.Level != model.LevelNeighbourhood {
		return true
	}
	centre := model.Place{Lat: child.Lat, Lng: child.Lng}
	isAssigned := locator.Assign(&centre)
	child.CityID = &centre.CityID
	return isAssigned
}

// coordinateFactor keeps six decimals, which is about 11 cm.
const coordinateFactor = 1e6

func roundCoordinate(degrees float64) float64 {
	return math.Round(degrees*coordinateFactor) / coordinateFactor
}

func roundPosition(position orb.Point) orb.Point {
	return orb.Point{roundCoordinate(position.Lon()), roundCoordinate(position.Lat())}
}
