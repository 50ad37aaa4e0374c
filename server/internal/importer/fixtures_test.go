package importer_test

import (
	"fmt"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"testing"

	"sefer/internal/importer"
	"sefer/internal/importer/source"
	"sefer/internal/model"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geojson"
	"github.com/stretchr/testify/require"
)

var (
	bolePosition = orb.Point{38.790123, 8.960123}
	// ruralPosition is in zone ET0420, far from every row of the project's tables.
	ruralPosition = orb.Point{39.500123, 9.200123}
)

// moveNorth returns the position about metres north of position.
func moveNorth(position orb.Point, metres float64) orb.Point {
	return orb.Point{position.Lon(), position.Lat() + metres/111_195}
}

// sources is the content of a data directory, besides fixed boundaries.
type sources struct {
	objects      []osmObject
	registryRows []string
}

func formatRegistryRow(id int, name, facilityType string, position orb.Point) string {
	return fmt.Sprintf("%d,%s,%f,%f,%s,Approved", id, name, position.Lat(), position.Lon(), facilityType)
}

func newNodeSources(tags string) sources {
	return sources{objects: []osmObject{{id: 1, tags: tags, position: bolePosition}}}
}

func newBoxRing(west, south, east, north float64) orb.Ring {
	return orb.Bound{Min: orb.Point{west, south}, Max: orb.Point{east, north}}.ToRing()
}

func encodeBoundaries(t *testing.T, shapesByPCode map[string]orb.Polygon) []byte {
	collection := geojson.NewFeatureCollection()
	for pCode, shape := range shapesByPCode {
		feature := geojson.NewFeature(shape)
		feature.Properties = geojson.Properties{"adm2_pcode": pCode[:6], "adm3_pcode": pCode, "adm2_name": "Selam"}
		collection.Append(feature)
	}
	encoded, err := collection.MarshalJSON()
	require.NoError(t, err)
	return encoded
}

// writeDataDirectory adds a village and a clinic, because a source without records is an error.
func writeDataDirectory(t *testing.T, content sources) string {
	addisAbaba := newBoxRing(38.6, 8.8, 38.9, 9.1)
	village := osmObject{id: 9000, tags: "place=village|name=Sample Village", position: ruralPosition}
	registryRows := []string{"Id,Name,Latitude,Longitude,Type,Status", formatRegistryRow(9000, "Selam Clinic", "Clinic", ruralPosition)}
	dataDirectory := t.TempDir()
	for fileName, encoded := range map[string][]byte{
		source.OSMFileName:      encodePBF(append([]osmObject{village}, content.objects...)),
		source.RegistryFileName: []byte(strings.Join(append(registryRows, content.registryRows...), "\n")),
		source.WoredasFileName:  encodeBoundaries(t, map[string]orb.Polygon{"ET140104": {addisAbaba}}),
		source.ZonesFileName: encodeBoundaries(t, map[string]orb.Polygon{
			"ET1401": {addisAbaba},
			"ET0420": {newBoxRing(38, 8.5, 40, 9.5), addisAbaba},
			"ET0499": {newBoxRing(38, 8, 40, 8.5)},
			"ET0502": {newBoxRing(42, 9, 43, 10)},
			"ET9901": {newBoxRing(37, 12, 38, 13)},
		}),
	} {
		require.NoError(t, os.WriteFile(filepath.Join(dataDirectory, fileName), encoded, 0o600))
	}
	return dataDirectory
}

func buildDirectory(t *testing.T, content sources) (importer.Directory, *importer.Report) {
	directory, report, err := importer.Build(t.Context(), writeDataDirectory(t, content))
	require.NoError(t, err)
	return directory, report
}

// buildPlaces returns the places of content, without those of the landmark table.
func buildPlaces(t *testing.T, content sources) []model.Place {
	directory, _ := buildDirectory(t, content)
	return slices.DeleteFunc(directory.Places, func(place model.Place) bool { return place.Source == model.SourceCurated })
}

func buildPlace(t *testing.T, content sources) model.Place {
	places := buildPlaces(t, content)
	require.Len(t, places, 1)
	return places[0]
}

func buildArea(t *testing.T, content sources, id string) model.Area {
	directory, _ := buildDirectory(t, content)
	index := slices.IndexFunc(directory.Areas, func(built model.Area) bool { return built.ID == id })
	require.GreaterOrEqual(t, index, 0, "area %s is missing", id)
	return directory.Areas[index]
}
