package importer

import (
	"cmp"
	"math"
	"slices"
	"strings"

	"sefer/internal/importer/placename"
	"sefer/internal/model"

	"github.com/paulmach/orb/geo"
)

// cellDegrees is the side of a cell of the spatial index. It exceeds every radius of same_place.go.
const cellDegrees = 0.03

// sourceOrder decides which duplicate remains. OpenStreetMap has the best positions.
var sourceOrder = []model.PlaceSource{model.SourceOSM, model.SourceRegistry, model.SourceCurated}

type cell struct {
	category    model.Category
	column, row int
}

type keyedRecord struct {
	*record
	keys []placename.Key
}

// samePlaceRule reports whether later, at distance metres, describes the same place as earlier.
type samePlaceRule func(earlier, later keyedRecord, distance float64) bool

// mergeDuplicates returns records without those that describe the same place as an earlier one,
// which receives what they add. The result does not depend on the order of records.
func mergeDuplicates(records []*record, report *Report) []*record {
	slices.SortFunc(records, func(a, b *record) int {
		return cmp.Or(
			slices.Index(sourceOrder, a.source)-slices.Index(sourceOrder, b.source),
			len(a.sourceID)-len(b.sourceID), strings.Compare(a.sourceID, b.sourceID))
	})
	var keyed []keyedRecord
	for _, current := range records {
		keyed = append(keyed, keyedRecord{current, listKeys(current)})
	}
	// Names pair first, so that a position never takes a hospital from the record that has its name.
	keyed = mergeMatches(mergeMatches(keyed, isSameByName), isSameByPosition)
	report.RejectionCounts[RejectedDuplicate] += len(records) - len(keyed)

	var distinct []*record
	for _, current := range keyed {
		distinct = append(distinct, current.record)
	}
	return distinct
}

// mergeMatches merges each of records into the nearest earlier one that isSamePlace accepts, and returns the others.
func mergeMatches(records []keyedRecord, isSamePlace samePlaceRule) []keyedRecord {
	var distinct []keyedRecord
	recordsByCell := map[cell][]keyedRecord{}
	for _, current := range records {
		if original := findOriginal(recordsByCell, current, isSamePlace); original != nil {
			original.merge(current.record)
			continue
		}
		ownCell := getCell(current.record)
		recordsByCell[ownCell] = append(recordsByCell[ownCell], current)
		distinct = append(distinct, current)
	}
	return distinct
}

// getCell gives the hospitality categories one cell, because they can be duplicates of each other.
func getCell(current *record) cell {
	category := current.category
	if isHospitality(category) {
		category = model.CategoryHotel
	}
	return cell{category, int(current.position.Lon() / cellDegrees), int(current.position.Lat() / cellDegrees)}
}

// listKeys ignores a source's aliases, which can name a brand, an owner or a former tenant.
func listKeys(current *record) []placename.Key {
	names := current.names
	if current.source != model.SourceCurated {
		names.Aliases = nil
	}
	var keys []placename.Key
	for _, name := range names.List() {
		keys = append(keys, placename.NewKey(name))
	}
	return keys
}

// findOriginal returns the nearest record in or around the cell of current that isSamePlace accepts.
func findOriginal(recordsByCell map[cell][]keyedRecord, current keyedRecord, isSamePlace samePlaceRule) *record {
	var nearest *record
	minDistance := math.Inf(1)
	center := getCell(current.record)
	for column := center.column - 1; column <= center.column+1; column++ {
		for row := center.row - 1; row <= center.row+1; row++ {
			for _, candidate := range recordsByCell[cell{center.category, column, row}] {
				distance := geo.Distance(candidate.position, current.position)
				if distance < minDistance && isSamePlace(candidate, current, distance) {
					nearest, minDistance = candidate.record, distance
				}
			}
		}
	}
	return nearest
}
