package importer

import (
	"sefer/internal/hours"
	"sefer/internal/importer/placename"
	"sefer/internal/model"

	"github.com/google/uuid"
	"github.com/paulmach/orb"
)

// record is a place as one source describes it, with only the names that the source gives.
type record struct {
	source   model.PlaceSource
	sourceID string
	category model.Category
	position orb.Point
	names    placename.Names
	street   placename.Names
	landmark placename.Names
	phones   []string
	hours    hours.Week
	// duplicateIDs are the place ids of the records that were merged into this one.
	duplicateIDs []uuid.UUID
}

func (r *record) deriveID() uuid.UUID {
	return DerivePlaceID(r.source, r.sourceID)
}

// splitPlaceNames returns the names in values, or the reason why none is usable.
func splitPlaceNames(values ...string) (placename.Names, Rejection) {
	var trimmedValues []string
	for _, value := range values {
		trimmedValues = append(trimmedValues, placename.TrimRemark(value))
	}
	hasGenericName := false
	names := placename.Split(func(name string) bool {
		isGeneric := placename.IsGeneric(name)
		hasGenericName = hasGenericName || isGeneric
		return isGeneric
	}, trimmedValues...)
	switch {
	case names.En != "" || names.Am != "":
		return names, accepted
	case hasGenericName:
		return names, RejectedGenericName
	}
	return names, RejectedUnnamed
}
