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
	regionCode  = "ET"
	countryCode = 251
)

// The reasons for which Parse rejects a number.
var (
	ErrTooShort     = errors.New("phone number is too short")
	ErrNotEthiopian = errors.New("phone number is not Ethiopian")
	ErrInvalid      = errors.New("phone number is invalid")
)

var (
	// numberPattern excludes letters, which libphonenumber would read as keypad digits or an extension.
	numberPattern    = regexp.MustCompile(`^[\d+().\pZ\s\p{Pd}\p{Cf}]+$`)
	separatorPattern = regexp.MustCompile(`(?i)[;,/፣፤\n]| or `)
)

// Parse returns the E.164 form of one Ethiopian number in national or international notation.
func Parse(text string) (string, error) {
	if !numberPattern.MatchString(text) {
		return "", ErrInvalid
	}
	number, err := phonenumbers.Parse(strings.Map(keepDialCharacter, text), regionCode)
	switch {
	case err != nil:
		return "", ErrInvalid
	case number.GetCountryCode() != countryCode:
		return "", ErrNotEthiopian
	case phonenumbers.IsValidNumber(number):
		return phonenumbers.Format(number, phonenumbers.E164), nil
	case len(phonenumbers.GetNationalSignificantNumber(number)) < nationalDigitCount:
		return "", ErrTooShort
	default:
		return "", ErrInvalid
	}
}

const nationalDigitCount = 9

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
		if number, err := Parse(item); err == nil && !slices.Contains(numbers, number) {
			numbers = append(numbers, number)
		}
	}
	return numbers
}
