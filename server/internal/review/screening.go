package review

import (
	"regexp"
	"slices"
	"strings"
	"unicode"

	"sefer/internal/model"

	"golang.org/x/text/unicode/norm"
	"mvdan.cc/xurls/v2"
)

const (
	digitSeparator = `[\s\-–.()]{0,3}`
	separatedDigit = `(?:` + digitSeparator + `\d)`
)

var (
	// The digits of a date or of opening hours can add up to the length of a phone number.
	dateOrTimeRangePattern = regexp.MustCompile(
		`(?:^|[^\d-])(?:\d\d?[-./]\d\d?[-./](?:19|20)\d\d|\d\d?[.:][0-5][05]\s*[-–]\s*\d\d?[.:][0-5][05])(?:[^\d-]|$)`)

	phoneNumberPattern = regexp.MustCompile(`(?:^|\D)(?:` + strings.Join([]string{
		`(?:0|(?:00)?251` + digitSeparator + `0?)` + digitSeparator + `[1-579]` + separatedDigit + `{8}`, // Ethiopian
		`[79]\d{8}|[79]\d\d[ -]\d\d[ -]\d\d[ -]\d\d`,                                                     // Ethiopian mobile without its leading zero
		`\+[1-9]` + separatedDigit + `{9,14}`,                                                            // international
		`(?:\(\d{3}\) ?|\d{3}[-.])\d{3}[-.]\d{4}`,                                                        // North American
	}, "|") + `)(?:\D|$)`)

	// Hundreds of ordinary words are top-level domains ("food.Best", "good.It"), so a bare domain counts only with these.
	bareDomainPattern = regexp.MustCompile(`\.(?:(?i:com|org|biz|xyz)|et|ET|net|NET|info|me|io|co|app|site|online|shop|store)$`)
)

// screenText returns the status of a review with text: pending if it holds a link or a phone number.
func screenText(text string) (model.ContentStatus, model.StatusReason) {
	text = strings.Map(simplifyCharacter, norm.NFKC.String(text))
	switch {
	case slices.ContainsFunc(xurls.Relaxed().FindAllString(text, -1), isLink):
		return model.StatusPending, model.ReasonLink
	case phoneNumberPattern.MatchString(dateOrTimeRangePattern.ReplaceAllString(text, ",")):
		return model.StatusPending, model.ReasonPhoneNumber
	default:
		return model.StatusVisible, ""
	}
}

// simplifyCharacter drops invisible characters, and separates Amharic words from a domain that they touch.
func simplifyCharacter(character rune) rune {
	switch {
	case unicode.Is(unicode.Cf, character):
		return -1
	case unicode.Is(unicode.Ethiopic, character):
		return '"'
	default:
		return character
	}
}

func isLink(candidate string) bool {
	return strings.ContainsAny(candidate, "/@") ||
		strings.HasPrefix(strings.ToLower(candidate), "www.") ||
		bareDomainPattern.MatchString(candidate)
}
