package importer

import (
	"fmt"
	"maps"
	"slices"
	"strings"

	"sefer/internal/model"
)

// Rejection is the reason why a source's record is not a place of the directory.
type Rejection string

// The rejection reasons.
const (
	accepted                Rejection = ""
	RejectedCampusPart      Rejection = "part of a campus"
	RejectedClosed          Rejection = "closed or unfinished"
	RejectedDuplicate       Rejection = "duplicate, merged"
	RejectedFacilityType    Rejection = "facility of another type"
	RejectedFalsePosition   Rejection = "false position"
	RejectedGenericName     Rejection = "name is only a category"
	RejectedNotApproved     Rejection = "facility not approved"
	RejectedNotHospital     Rejection = "not a hospital"
	RejectedNotLandmark     Rejection = "not a landmark"
	RejectedOutsideEthiopia Rejection = "outside Ethiopia"
	RejectedPrivateHome     Rejection = "private home"
	RejectedTerminal        Rejection = "ATM or card terminal"
	RejectedUnnamed         Rejection = "no name"
)

// Report counts what an import read and changed.
type Report struct {
	CategoryCounts  map[model.Category]int
	RejectionCounts map[Rejection]int
	Changes         Changes
}

func newReport() *Report {
	return &Report{CategoryCounts: map[model.Category]int{}, RejectionCounts: map[Rejection]int{}}
}

// String returns the report as a table for the terminal.
func (r *Report) String() string {
	var table strings.Builder
	addRow := func(label string, count int) { fmt.Fprintf(&table, "  %-32s%6d\n", label, count) }

	table.WriteString("Places\n")
	totalCount := 0
	for _, category := range model.Categories {
		addRow(string(category), r.CategoryCounts[category])
		totalCount += r.CategoryCounts[category]
	}
	addRow("total", totalCount)

	table.WriteString("Rejected records\n")
	for _, rejection := range slices.Sorted(maps.Keys(r.RejectionCounts)) {
		addRow(string(rejection), r.RejectionCounts[rejection])
	}

	table.WriteString("Changes\n")
	addRow("places added", r.Changes.AddedCount)
	addRow("places updated", r.Changes.UpdatedCount)
	addRow("places unchanged", r.Changes.UnchangedCount)
	addRow("left the source, withdrawn", r.Changes.WithdrawnCount)
	addRow("left the source, kept for users", r.Changes.RetainedCount)
	addRow("areas and shapes changed", r.Changes.ChangedAreaCount)
	return table.String()
}
