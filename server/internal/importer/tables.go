package importer

import (
	"embed"
	"encoding/csv"
	"errors"
	"fmt"
	"strconv"
	"strings"

	"sefer/internal/importer/placename"
	"sefer/internal/model"

	"github.com/paulmach/orb"
)

// tableFiles holds the project's own tables. docs/data.md describes each.
//
//go:embed tables/*.csv
var tableFiles embed.FS

// mustReadTable returns the rows of an embedded table without its header.
func mustReadTable(fileName string) [][]string {
	content, err := tableFiles.ReadFile("tables/" + fileName)
	if err != nil {
		panic(err)
	}
	reader := csv.NewReader(strings.NewReader(string(content)))
	reader.Comment = '#'
	rows, err := reader.ReadAll()
	if err != nil {
		panic(fmt.Errorf("tables/%s: %w", fileName, err))
	}
	return rows[1:]
}

var namedAreasByPCode = readAreaNames()

func readAreaNames() map[string]model.Area {
	levels := map[string]model.AreaLevel{"region": model.LevelRegion, "zone": model.LevelZone, "subCity": model.LevelSubCity}
	areas := map[string]model.Area{}
	for _, row := range mustReadTable("area-names.csv") {
		areas[row[1]] = model.Area{ID: row[1], Level: levels[row[0]], NameEn: row[2], NameAm: row[3]}
	}
	return areas
}

// namedPosition is a row of a table with the columns id, nameEn, nameAm, lat, lng and aliases.
type namedPosition struct {
	id       string
	names    placename.Names
	position orb.Point
}

func mustReadNamedPositions(fileName string) []namedPosition {
	var rows []namedPosition
	for _, cells := range mustReadTable(fileName) {
		latitude, latitudeErr := strconv.ParseFloat(cells[3], 64)
		longitude, longitudeErr := strconv.ParseFloat(cells[4], 64)
		if err := errors.Join(latitudeErr, longitudeErr); err != nil {
			panic(fmt.Errorf("tables/%s: id %q: %w", fileName, cells[0], err))
		}
		aliases := strings.FieldsFunc(cells[5], func(character rune) bool { return character == ';' })
		rows = append(rows, namedPosition{cells[0], placename.Names{En: cells[1], Am: cells[2], Aliases: aliases}, orb.Point{longitude, latitude}})
	}
	return rows
}
