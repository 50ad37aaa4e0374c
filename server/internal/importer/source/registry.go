package source

import (
	"errors"
	"fmt"
	"math"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"unicode/utf8"

	"github.com/paulmach/orb"
)

// Facility is one row of the Ministry of Health's Master Facility Registry.
type Facility struct {
	ID   string
	Name string
	// Types are in lower case, such as "pharmacy" or "health post".
	Types      []string
	IsApproved bool
	// Position is zero if the row has none.
	Position orb.Point
}

var (
	registryColumns  = []string{"Id", "Name", "Latitude", "Longitude", "Type", "Status"}
	registryStatuses = []string{"approved", "pending", "denied"}
	// facilityIDPattern accepts the zero decimals that a spreadsheet's number format adds.
	facilityIDPattern = regexp.MustCompile(`^0*([1-9]\d*)(?:[.,]0{1,2})?$`)
	degreesPattern    = regexp.MustCompile(`^[-+]?\d{1,3}([.,]\d+)?([eE]\+0?[01])?$`)
)

// ReadRegistry returns every row of the registry's CSV file, also after a spreadsheet re-saved it.
func ReadRegistry(path string) ([]Facility, error) {
	var facilities []Facility
	isSeen := map[string]bool{}
	err := readTable(path, registryColumns, func(row tableRow) error {
		facility, err := parseFacility(row)
		if err != nil {
			return err
		}
		if isSeen[facility.ID] {
			return fmt.Errorf("column Id: %s occurs twice", facility.ID)
		}
		isSeen[facility.ID] = true
		facilities = append(facilities, facility)
		return nil
	})
	switch {
	case err != nil:
		return nil, err
	case len(facilities) == 0:
		return nil, fmt.Errorf("%s: no rows below the header", path)
	case !slices.ContainsFunc(facilities, func(facility Facility) bool { return facility.Name != "" && facility.Types[0] != "" }):
		return nil, fmt.Errorf("%s: no row has a value in both Name and Type", path)
	case hasRoundedPositions(facilities):
		return nil, fmt.Errorf(
			"%s: no position has more than 4 decimals; save Latitude and Longitude with at least 6, or download the file again", path)
	}
	return facilities, nil
}

func parseFacility(row tableRow) (Facility, error) {
	id := facilityIDPattern.FindStringSubmatch(row["Id"])
	if id == nil {
		return Facility{}, fmt.Errorf("column Id: %q is not an integer; save it without a separator or an exponent", row["Id"])
	}
	if strings.ContainsRune(row["Name"], utf8.RuneError) {
		return Facility{}, fmt.Errorf("column Name: %q is not UTF-8; save the file as CSV UTF-8", row["Name"])
	}
	status := strings.ToLower(row["Status"])
	if !slices.Contains(registryStatuses, status) {
		return Facility{}, fmt.Errorf("column Status: %q is not one of %s", row["Status"], strings.Join(registryStatuses, ", "))
	}
	latitude, latitudeErr := parseDegrees(row, "Latitude")
	longitude, longitudeErr := parseDegrees(row, "Longitude")
	return Facility{
		ID: id[1], Name: row["Name"], Types: strings.Split(strings.ToLower(row["Type"]), ","),
		IsApproved: status == "approved", Position: orb.Point{longitude, latitude},
	}, errors.Join(latitudeErr, longitudeErr)
}

// parseDegrees accepts a decimal point or a decimal comma, and returns 0 for an empty cell.
func parseDegrees(row tableRow, columnName string) (float64, error) {
	cell := row[columnName]
	if cell == "" {
		return 0, nil
	}
	if !degreesPattern.MatchString(cell) {
		return 0, fmt.Errorf("column %s: %q is not in decimal degrees, such as 9.030512", columnName, cell)
	}
	return strconv.ParseFloat(strings.Replace(cell, ",", ".", 1), 64)
}

// hasRoundedPositions detects a spreadsheet that saved the displayed digits instead of the values.
func hasRoundedPositions(facilities []Facility) bool {
	const factor = 1e4
	isRounded := func(degrees float64) bool { return math.Round(degrees*factor)/factor == degrees }
	return !slices.ContainsFunc(facilities, func(facility Facility) bool {
		return !isRounded(facility.Position.Lat()) || !isRounded(facility.Position.Lon())
	})
}
