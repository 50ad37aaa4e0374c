package importer

import (
	"embed"
	"encoding/csv"
	"fmt"
	"strings"

	"sefer/internal/model"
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
