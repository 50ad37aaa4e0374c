package importer

import (
	"cmp"
	"slices"

	"sefer/internal/importer/source"
	"sefer/internal/model"

	"github.com/paulmach/orb"
)

const (
	// maxFacilitiesPerPosition allows a hospital and its pharmacy. More rows at one position have
	// the position of the office that registered them.
	maxFacilitiesPerPosition = 2
	// samePositionFactor compares positions at four decimals, about 11 m, because GPS readings at one spot vary.
	samePositionFactor = 1e4
)

func coarsenPosition(position orb.Point) orb.Point {
	return orb.Round(position, samePositionFactor).(orb.Point)
}

func convertFacilities(facilities []source.Facility, report *Report) []*record {
	countsByPosition := map[orb.Point]int{}
	for _, facility := range facilities {
		if facility.IsApproved {
			countsByPosition[coarsenPosition(facility.Position)]++
		}
	}
	var records []*record
	for _, facility := range facilities {
		converted, rejection := convertFacility(facility, countsByPosition[coarsenPosition(facility.Position)])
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
	converted.registryName = cmp.Or(converted.names.En, converted.names.Am)
	return converted, rejection
}
