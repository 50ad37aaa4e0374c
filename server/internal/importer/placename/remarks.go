package placename

import (
	"regexp"
	"strings"
)

var (
	// remarkPattern matches a trailing remark, such as "& ATM", "near the bus station" or a church's year of foundation.
	remarkPattern = regexp.MustCompile(
		`(?i) ((&|and|with) ATM|(near|next to) .*|\. petrol only|\(check\)|established \d{4}.*|\S+ ዓ\.ም\.? \S*ተመ[ሠሰ]ረተ)$`)
	// notePattern matches what a traveller adds to the name tag: a price, a phone number, a facility or an opinion.
	notePattern = regexp.MustCompile(
		`(?i)\d ?(birr?\b|\$)|\d{9}|! |\b(wi-?fi|for rent|cheap|expensive|very good|clean and|the best)\b|(\band|[,.]) nice\b`)
	// businessNamePattern matches a capitalized name before a note, up to the last word that can end a name.
	businessNamePattern = regexp.MustCompile(`^\p{Lu}.* (?i:hotel|pension|guest ?house|lodge|restaurant|cafe)\b`)
)

// TrimRemark removes a trailing remark or a traveller's note from each name in value, and drops a name that is only a note.
func TrimRemark(value string) string {
	names := listPattern.Split(value, -1)
	for index, name := range names {
		if note := notePattern.FindStringIndex(name); note != nil {
			name = businessNamePattern.FindString(name[:note[0]])
		}
		names[index] = remarkPattern.ReplaceAllString(name, "")
	}
	return strings.Join(names, ";")
}
