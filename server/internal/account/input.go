package account

import (
	"net/mail"
	"regexp"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

var (
	codePattern   = regexp.MustCompile(`^[0-9]{6}$`)
	domainPattern = regexp.MustCompile(`@([a-z0-9-]+\.)+[a-z][a-z0-9-]+$`)
)

// ParseEmail returns the address in text in lower case, without surrounding spaces.
func ParseEmail(text string) (string, error) {
	address := strings.ToLower(strings.TrimFunc(text, isInvisible))
	parsed, err := mail.ParseAddress(address)
	if err != nil || parsed.Address != address || !domainPattern.MatchString(address) || strings.ContainsFunc(address, isNonASCII) {
		return "", ErrInvalidEmail
	}
	return address, nil
}

// ParseCode returns the six digits in text, which may hold spaces and hyphens too.
func ParseCode(text string) (string, error) {
	code := strings.Join(strings.FieldsFunc(text, func(character rune) bool { return isInvisible(character) || character == '-' }), "")
	if !codePattern.MatchString(code) {
		return "", ErrMalformedCode
	}
	return code, nil
}

// ParseDisplayName returns text on one line, with single spaces and no invisible characters.
func ParseDisplayName(text string) (string, error) {
	name := norm.NFC.String(strings.Join(strings.FieldsFunc(text, isInvisible), " "))
	if !strings.ContainsFunc(name, unicode.IsLetter) {
		return "", ErrInvalidDisplayName
	}
	return name, nil
}

// isInvisible matches spaces, and the control and format characters that come with pasted text.
func isInvisible(character rune) bool {
	return unicode.IsSpace(character) || unicode.In(character, unicode.Cc, unicode.Cf, unicode.Other_Default_Ignorable_Code_Point)
}

func isNonASCII(character rune) bool {
	return character > unicode.MaxASCII
}
