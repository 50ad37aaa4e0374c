// Package phone parses Ethiopian phone numbers.
package phone

import (
	"errors"
	"regexp"
	"slices"
	"strings"

	"github.com/nyaruka/phonenumbers"
)

const (
	regionCode         = "ET"
	nationalDigitCount = 9
	countryCode        = 251
)

// The reasons for which Parse rejects a number.
var (
	ErrTooShort     = errors.New("phone number is too short")
	ErrNotEthiopian = errors.New("phone number is not Ethiopian")
	ErrInvalid      = errors.New("phone number is invalid")
)

var (
	// numberPattern excludes letters, which libphonenumber would read as keypad digits or an extension.
	numberPattern = regexp.MustCompile(`^[\d+().\pZ\s\p{Pd}\p{Cf}]+$`)
	// fixedLinePattern lists the area codes. libphonenumber lacks newer exchanges, such as 011 8xx in Addis Ababa.
	fixedLinePattern = regexp.MustCompile(`^(11|22|25|33|34|46|47|57|58)[1-9]\d{6}$`)
	separatorPattern = regexp.MustCompile(`(?i)[;,/፣፤\n]| or `)
	// lastDigitsPattern matches the "94" of "011 618 7793/94", which replaces the end of the number before it.
	lastDigitsPattern = regexp.MustCompile(`^\d{2}$`)
)

// Parse returns the E.164 form of one Ethiopian number in national or international notation.
func Parse(text string) (string, error) {
	if !numberPattern.MatchString(text) {
		return "", ErrInvalid
	}
	number, err := phonenumbers.Parse(strings.Map(keepDialCharacter, text), regionCode)
	if err != nil {
		return "", ErrInvalid
	}
	nationalDigits := phonenumbers.GetNationalSignificantNumber(number)
	switch {
	case number.GetCountryCode() != countryCode:
		return "", ErrNotEthiopian
	case phonenumbers.IsValidNumber(number), fixedLinePattern.MatchString(nationalDigits):
		return phonenumbers.Format(number, phonenumbers.E164), nil
	case len(strings.TrimPrefix(nationalDigits, "0")) < nationalDigitCount:
		return "", ErrTooShort
	default:
		return "", ErrInvalid
	}
}

func keepDialCharacter(character rune) rune {
	if character == '+' || ('0' <= character && character <= '9') {
		return character
	}
	return -1
}

// ParseList returns the distinct valid numbers of a list that semicolons, commas or slashes separate.
func ParseList(text string) []string {
	var numbers []string
	for _, item := range separatorPattern.Split(text, -1) {
		if item = strings.TrimSpace(item); lastDigitsPattern.MatchString(item) && len(numbers) > 0 {
			previous := numbers[len(numbers)-1]
			item = previous[:len(previous)-len(item)] + item
		}
		if number, err := Parse(item); err == nil && !slices.Contains(numbers, number) {
			numbers = append(numbers, number)
		}
	}
	return numbers
}
