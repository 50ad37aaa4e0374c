package importer

import (
	"cmp"
	"slices"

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
	// registryName is the name of the registry row that this record is, or that was merged into it.
	registryName string
	// duplicateIDs are the place ids of the records that were merged into this one.
	duplicateIDs []uuid.UUID
}

func (r *record) deriveID() uuid.UUID {
	return DerivePlaceID(r.source, r.sourceID)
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
	if duplicate.category == model.CategoryHotel {
		r.category = model.CategoryHotel
	}
	r.registryName = cmp.Or(r.registryName, duplicate.registryName)
	r.duplicateIDs = slices.Concat(r.duplicateIDs, []uuid.UUID{duplicate.deriveID()}, duplicate.duplicateIDs)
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
