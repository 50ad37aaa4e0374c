package importer

import (
	"slices"

	"sefer/internal/importer/placename"
	"sefer/internal/model"
)

// matchRadii are the distances in metres within which two spellings of a name are one place.
// They are short where chains have branches close together.
var matchRadii = map[model.Category]float64{
	model.CategoryRestaurant: 120, model.CategoryCafe: 90, model.CategoryHotel: 300, model.CategoryHospital: 1000,
	model.CategoryPharmacy: 200, model.CategoryBank: 120, model.CategorySchool: 300, model.CategoryMarket: 200,
	model.CategoryFuel: 120, model.CategoryLandmark: 300,
}

// Distances are in metres.
const (
	// approximateRadius applies to the positions of the landmark table and of the registry's hospitals.
	approximateRadius = 3000
	// identicalNameRadius applies to a registry row that has exactly the name of a mapped place.
	identicalNameRadius = 500
	// otherCategoryRadius applies to a hotel, a restaurant and a cafe of exactly one name.
	otherCategoryRadius = 90
	// A name that only starts with the other matches within a share of the radius.
	extensionRadiusShare = 1.0 / 3
	maxExtensionRadius   = 150
	// hospitalCompoundRadius is the distance within which two hospitals with overlapping names are one.
	hospitalCompoundRadius = 250
	// hospitalBuildingRadius is the distance within which a mapped and a registered hospital are one, whatever their names.
	hospitalBuildingRadius = 100
)

func isSameByName(earlier, later keyedRecord, distance float64) bool {
	switch {
	case earlier.source == model.SourceCurated:
		return false
	case earlier.category != later.category:
		return distance <= otherCategoryRadius && haveSameWords(earlier.names.En, later.names.En)
	case earlier.registryName != "" && later.registryName != "":
		// Two registry rows are two licences: Amen and Amin can be neighbours.
		return distance <= getMatchRadius(later) && haveSameWords(earlier.registryName, later.registryName)
	case distance <= getMatchRadius(later):
		return haveSimilarNames(earlier, later, distance)
	default:
		return later.source == model.SourceRegistry && distance <= identicalNameRadius && haveSameWords(earlier.names.En, later.names.En)
	}
}

// isSameByPosition pairs hospitals, because mappers write a popular name, such as "Korea Hospital", and the registry the official one.
func isSameByPosition(earlier, later keyedRecord, distance float64) bool {
	return later.category == model.CategoryHospital && distance <= hospitalBuildingRadius &&
		earlier.registryName == "" && later.source == model.SourceRegistry
}

func getMatchRadius(later keyedRecord) float64 {
	if later.source == model.SourceCurated || later.source == model.SourceRegistry && later.category == model.CategoryHospital {
		return approximateRadius
	}
	return matchRadii[later.category]
}

func haveSameWords(name, otherName string) bool {
	return name != "" && slices.Equal(placename.ListWords(name), placename.ListWords(otherName))
}

func haveSimilarNames(earlier, later keyedRecord, distance float64) bool {
	canExtend := distance <= min(matchRadii[later.category]*extensionRadiusShare, maxExtensionRadius)
	canOverlap := later.category == model.CategoryHospital && distance <= hospitalCompoundRadius
	for _, key := range earlier.keys {
		for _, laterKey := range later.keys {
			isExtension := canExtend && (key.Extends(laterKey) || laterKey.Extends(key))
			if isExtension || key.Matches(laterKey) || canOverlap && key.Overlaps(laterKey) {
				return true
			}
		}
	}
	return false
}
