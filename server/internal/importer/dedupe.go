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

// matchRadii are the distances in metres within which two spellings of a name are one place.
// They are short where chains have branches close together.
var matchRadii = map[model.Category]float64{
	model.CategoryRestaurant: 120, model.CategoryCafe: 90, model.CategoryHotel: 300, model.CategoryHospital: 3000,
	model.CategoryPharmacy: 200, model.CategoryBank: 120, model.CategorySchool: 300, model.CategoryMarket: 200,
	model.CategoryFuel: 120, model.CategoryLandmark: 300,
}

const (
	// curatedRadius is wide because the positions of the landmark table are approximate.
	curatedRadius = 3000
	// A name that only starts with the other matches within a share of the radius.
	extensionRadiusShare = 1.0 / 3
	maxExtensionRadius   = 150
	// hospitalCompoundRadius is the distance within which two hospitals with overlapping names are one.
	hospitalCompoundRadius = 250
	// cellDegrees is the side of a cell of the spatial index. It exceeds every radius.
	cellDegrees = 0.03
)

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

// mergeDuplicates returns records without those that describe the same place as an earlier one,
// which receives what they add. The result does not depend on the order of records.
func mergeDuplicates(records []*record, report *Report) []*record {
	slices.SortFunc(records, func(a, b *record) int {
		return cmp.Or(
			slices.Index(sourceOrder, a.source)-slices.Index(sourceOrder, b.source),
			len(a.sourceID)-len(b.sourceID), strings.Compare(a.sourceID, b.sourceID))
	})
	var distinct []*record
	recordsByCell := map[cell][]keyedRecord{}
	for _, current := range records {
		keyed := keyedRecord{current, listKeys(current)}
		home := cell{current.category, int(current.position.Lon() / cellDegrees), int(current.position.Lat() / cellDegrees)}
		if original := findOriginal(recordsByCell, home, keyed); original != nil {
			original.merge(current)
			report.RejectionCounts[RejectedDuplicate]++
			continue
		}
		recordsByCell[home] = append(recordsByCell[home], keyed)
		distinct = append(distinct, current)
	}
	return distinct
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

// findOriginal returns the nearest record in or around home that describes the same place as current.
func findOriginal(recordsByCell map[cell][]keyedRecord, home cell, current keyedRecord) *record {
	var nearest *record
	minDistance := math.Inf(1)
	for column := home.column - 1; column <= home.column+1; column++ {
		for row := home.row - 1; row <= home.row+1; row++ {
			for _, candidate := range recordsByCell[cell{home.category, column, row}] {
				distance := geo.Distance(candidate.position, current.position)
				if distance < minDistance && isSamePlace(candidate, current, distance) {
					nearest, minDistance = candidate.record, distance
				}
			}
		}
	}
	return nearest
}

func isSamePlace(earlier, later keyedRecord, distance float64) bool {
	radius := matchRadii[later.category]
	extensionRadius := min(radius*extensionRadiusShare, maxExtensionRadius)
	if later.source == model.SourceCurated {
		radius = curatedRadius
	}
	if distance > radius || earlier.source == model.SourceCurated {
		return false
	}
	if earlier.source == model.SourceRegistry {
		// Two registry rows are two licences: Amen and Amin can be neighbours.
		return slices.Equal(placename.ListWords(earlier.names.En), placename.ListWords(later.names.En))
	}
	isInCompound := later.category == model.CategoryHospital && later.source != earlier.source && distance <= hospitalCompoundRadius
	for _, key := range earlier.keys {
		for _, laterKey := range later.keys {
			isExtension := distance <= extensionRadius && (key.Extends(laterKey) || laterKey.Extends(key))
			if isExtension || key.Matches(laterKey) || isInCompound && key.Overlaps(laterKey) {
				return true
			}
		}
	}
	return false
}

// merge adds to r what duplicate knows and r does not.
func (r *record) merge(duplicate *record) {
	names, otherNames := r.names, duplicate.names
	// The landmark table and the registry have the official names, and a bank's longer name has its branch.
	if duplicate.source != r.source || r.category == model.CategoryBank && len(otherNames.En) > len(names.En) {
		names, otherNames = otherNames, names
	}
	names.Add(&names.En, otherNames.En)
	names.Add(&names.Am, otherNames.Am)
	for _, alias := range otherNames.Aliases {
		names.AddAlias(alias)
	}
	r.names = names
	if len(r.street.List()) == 0 {
		r.street = duplicate.street
	}
	if len(r.landmark.List()) == 0 {
		r.landmark = duplicate.landmark
	}
	if r.hours == nil {
		r.hours = duplicate.hours
	}
	for _, number := range duplicate.phones {
		if !slices.Contains(r.phones, number) {
			r.phones = append(r.phones, number)
		}
	}
	r.duplicateIDs = append(r.duplicateIDs, duplicate.deriveID())
}
