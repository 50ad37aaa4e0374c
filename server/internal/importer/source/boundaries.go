package source

import (
	"encoding/json"
	"errors"
	"fmt"
	"os"
	"regexp"

	"sefer/internal/model"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geojson"
)

// Boundary is a zone or a sub-city of OCHA's administrative boundaries.
type Boundary struct {
	PCode      string
	Name       string
	RegionName string
	Shape      orb.MultiPolygon
}

type boundaryFeature struct {
	Properties struct {
		RegionName  string `json:"adm1_name"`
		ZoneName    string `json:"adm2_name"`
		ZonePCode   string `json:"adm2_pcode"`
		WoredaName  string `json:"adm3_name"`
		WoredaPCode string `json:"adm3_pcode"`
	} `json:"properties"`
	// Geometry is decoded only for the selected features: 11 of over 1,000 woredas.
	Geometry json.RawMessage `json:"geometry"`
}

var (
	zonePCodePattern    = regexp.MustCompile(`^ET\d{4}$`)
	subCityPCodePattern = regexp.MustCompile(`^` + model.AddisAbabaZoneID + `\d\d$`)
	// countryBound contains Ethiopia. A shape outside it has swapped or projected coordinates.
	countryBound = orb.Bound{Min: orb.Point{32, 3}, Max: orb.Point{49, 16}}
)

// ReadZones returns the zones of an admin level 2 GeoJSON file.
func ReadZones(path string) ([]Boundary, error) {
	return readBoundaries(path, zonePCodePattern, func(feature boundaryFeature) *Boundary {
		properties := feature.Properties
		return &Boundary{PCode: properties.ZonePCode, Name: properties.ZoneName, RegionName: properties.RegionName}
	})
}

// ReadSubCities returns the sub-cities of Addis Ababa from an admin level 3 GeoJSON file.
func ReadSubCities(path string) ([]Boundary, error) {
	return readBoundaries(path, subCityPCodePattern, func(feature boundaryFeature) *Boundary {
		properties := feature.Properties
		if properties.ZonePCode != model.AddisAbabaZoneID {
			return nil
		}
		return &Boundary{PCode: properties.WoredaPCode, Name: properties.WoredaName, RegionName: properties.RegionName}
	})
}

// readBoundaries returns the features for which describe returns a Boundary.
func readBoundaries(path string, pCodePattern *regexp.Regexp, describe func(boundaryFeature) *Boundary) ([]Boundary, error) {
	content, err := os.ReadFile(path)
	if err != nil {
		return nil, err
	}
	var collection struct {
		Features []boundaryFeature `json:"features"`
	}
	if err := json.Unmarshal(content, &collection); err != nil {
		return nil, fmt.Errorf("%s: invalid GeoJSON: %w", path, err)
	}
	var boundaries []Boundary
	isSeen := map[string]bool{}
	for index, feature := range collection.Features {
		boundary := describe(feature)
		if boundary == nil {
			continue
		}
		switch {
		case !pCodePattern.MatchString(boundary.PCode):
			err = fmt.Errorf("the P-code %q does not match %s", boundary.PCode, pCodePattern)
		case isSeen[boundary.PCode]:
			err = fmt.Errorf("the P-code %q occurs twice", boundary.PCode)
		default:
			boundary.Shape, err = decodeShape(feature.Geometry)
		}
		if err != nil {
			return nil, fmt.Errorf("%s: feature %d: %w", path, index+1, err)
		}
		isSeen[boundary.PCode] = true
		boundaries = append(boundaries, *boundary)
	}
	if len(boundaries) == 0 {
		return nil, fmt.Errorf("%s: no feature has a P-code that matches %s", path, pCodePattern)
	}
	return boundaries, nil
}

func decodeShape(encoded []byte) (orb.MultiPolygon, error) {
	geometry, err := geojson.UnmarshalGeometry(encoded)
	if err != nil {
		return nil, fmt.Errorf("invalid geometry: %w", err)
	}
	shape := toMultiPolygon(geometry.Geometry())
	if len(shape) == 0 {
		return nil, errors.New("geometry is not a Polygon or a MultiPolygon")
	}
	for _, polygon := range shape {
		if len(polygon) == 0 {
			return nil, errors.New("polygon has no ring")
		}
		for _, ring := range polygon {
			if !ring.Closed() {
				return nil, errors.New("polygon has an unclosed ring")
			}
		}
	}
	if bound := shape.Bound(); !countryBound.Contains(bound.Min) || !countryBound.Contains(bound.Max) {
		return nil, fmt.Errorf("bounding box %v is outside Ethiopia; expected WGS 84 longitude and latitude", bound)
	}
	return shape, nil
}

// toMultiPolygon returns a polygon or a multipolygon as a multipolygon, and nil for any other geometry.
func toMultiPolygon(geometry orb.Geometry) orb.MultiPolygon {
	switch shape := geometry.(type) {
	case orb.Polygon:
		return orb.MultiPolygon{shape}
	case orb.MultiPolygon:
		return shape
	default:
		return nil
	}
}
