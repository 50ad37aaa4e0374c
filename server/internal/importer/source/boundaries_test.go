package source_test

import (
	"fmt"
	"strings"
	"testing"

	"sefer/internal/importer/source"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const triangle = `{"type":"Polygon","coordinates":[[[38,9],[39,9],[39,10],[38,9]]]}`

func formatFeature(zonePCode, geometry string) string {
	return fmt.Sprintf(`{"properties":{"adm2_pcode":%q,"adm3_pcode":"%s01"},"geometry":%s}`, zonePCode, zonePCode, geometry)
}

func formatCollection(features ...string) string {
	return `{"type":"FeatureCollection","features":[` + strings.Join(features, ",") + `]}`
}

func TestReadSubCitiesSelectsWoredasOfAddisAbaba(t *testing.T) {
	content := formatCollection(formatFeature("ET0420", triangle), formatFeature("ET1401", triangle))

	actual, err := source.ReadSubCities(writeFile(t, "woredas.geojson", content))

	require.NoError(t, err)
	require.Len(t, actual, 1)
	assert.Equal(t, "ET140101", actual[0].PCode)
}

func TestReadZonesNamesFileFeatureAndCause(t *testing.T) {
	valid := formatFeature("ET0101", triangle)
	withGeometry := func(geometry string) string { return formatCollection(valid, formatFeature("ET0102", geometry)) }
	for expected, content := range map[string]string{
		"invalid GeoJSON":                             formatCollection(valid)[:40],
		"no feature has a P-code":                     formatCollection(),
		`feature 2: the P-code "ET0101" occurs twice`: formatCollection(valid, valid),
		`feature 1: the P-code "" does not match`:     formatCollection(formatFeature("", triangle)),
		"feature 2: ":                                 withGeometry("null"),
		"feature 2: geometry is not a Polygon":        withGeometry(`{"type":"Point","coordinates":[1,2]}`),
		"feature 2: polygon has an unclosed ring":     withGeometry(`{"type":"Polygon","coordinates":[[[38,9],[39,9],[39,10]]]}`),
		"feature 2: bounding box":                     withGeometry(`{"type":"Polygon","coordinates":[[[9,38],[9,39],[10,39],[9,38]]]}`),
	} {
		t.Run(expected, func(t *testing.T) {
			_, actual := source.ReadZones(writeFile(t, "zones.geojson", content))
			assert.ErrorContains(t, actual, "zones.geojson: "+expected)
		})
	}
}
