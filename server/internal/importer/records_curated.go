package importer

import (
	"sefer/internal/model"
)

// listCuratedLandmarks returns the famous landmarks of the project's own table.
func listCuratedLandmarks() []*record {
	var records []*record
	for _, row := range mustReadNamedPositions("landmarks.csv") {
		records = append(records, &record{
			source: model.SourceCurated, sourceID: row.id, category: model.CategoryLandmark, position: row.position, names: row.names,
		})
	}
	return records
}
