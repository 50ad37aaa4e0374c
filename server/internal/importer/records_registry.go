package importer

import (
	"slices"

	"sefer/internal/importer/source"
	"sefer/internal/model"

	"github.com/paulmach/orb"
)

// maxFacilitiesPerPosition allows a hospital and its pharmacy. More rows at one position were
// entered from an office desk.
const maxFacilitiesPerPosition = 2

func convertFacilities(facilities []source.Facility, report *Report) []*record {
	countsByPosition := map[orb.Point]int{}
	for _, facility := range facilities {
		if facility.IsApproved {
			countsByPosition[roundPosition(facility.Position)]++
		}
	}
	var records []*record
	for _, facility := range facilities {
		converted, rejection := convertFacility(facility, countsByPosition[roundPosition(facility.Position)])
		if rejection != accepted {
			report.RejectionCounts[rejection]++
			continue
		}
		records = append(records, converted)
	}
	return records
}

func convertFacility(facility source.Facility, countAtPosition int) (*record, Rejection) {
	converted := &record{source: model.SourceRegistry, sourceID: facility.ID, position: facility.Position}
	switch {
	case slices.Contains(facility.Types, "hospital"):
		converted.category = model.CategoryHospital
	case slices.Contains(facility.Types, "pharmacy"):
		converted.category = model.CategoryPharmacy
	default:
		return nil, RejectedFacilityType
	}
	if !facility.IsApproved {
		return nil, RejectedNotApproved
	}
	if countAtPosition > maxFacilitiesPerPosition {
		return nil, RejectedFalsePosition
	}
	var rejection Rejection
	converted.names, rejection = splitPlaceNames(facility.Name)
	return converted, rejection
}
