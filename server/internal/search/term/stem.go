package term

import (
	"strings"

	"sefer/internal/amharic"
)

const (
	genitivePrefix       = "የ"
	minEthiopicStemCount = 2
	minLatinStemCount    = 3
)

// locativePrefixes mean "in", "from" and "to".
var locativePrefixes = []string{"በ", "ከ", "ወደ"}

var prefixes = append([]string{genitivePrefix, "ለ"}, locativePrefixes...)

// CutPrefix returns word without an Amharic preposition, and whether it had one. የካ keeps its first letter.
func CutPrefix(word string) (string, bool) {
	return cutAnyPrefix(word, prefixes...)
}

// HasLocativePrefix reports whether word starts with a preposition of place, as በቦሌ does.
func HasLocativePrefix(word string) bool {
	_, found := cutAnyPrefix(word, locativePrefixes...)
	return found
}

func cutAnyPrefix(word string, candidates ...string) (string, bool) {
	for _, prefix := range candidates {
		if stem, found := strings.CutPrefix(word, prefix); found && CountLetters(stem) >= minEthiopicStemCount {
			return stem, true
		}
	}
	return word, false
}

// CutConjunction returns word without the Amharic suffix for "and", as in ካፌና, and whether it had one.
func CutConjunction(word string) (string, bool) {
	if stem, found := strings.CutSuffix(word, "ና"); found && CountLetters(stem) >= minEthiopicStemCount {
		return stem, true
	}
	return word, false
}

// GetSingular returns word without a plural ending or a possessive s.
func GetSingular(word string) string {
	if amharic.HasEthiopic(word) {
		return getAmharicSingular(word)
	}
	switch {
	case len(word) <= minLatinStemCount || strings.HasSuffix(word, "ss"):
		return word
	case strings.HasSuffix(word, "ies"):
		return strings.TrimSuffix(word, "ies") + "y"
	case strings.HasSuffix(word, "ches"):
		return strings.TrimSuffix(word, "es")
	}
	return strings.TrimSuffix(word, "s")
}

// getAmharicSingular removes -och, which merges with a final consonant (ሆቴሎች), or -woch (ካፌዎች).
func getAmharicSingular(word string) string {
	stem, found := strings.CutSuffix(word, "ች")
	letters := []rune(stem)
	if !found || len(letters) < minEthiopicStemCount {
		return word
	}
	head := string(letters[:len(letters)-1])
	last, ok := amharic.ParseSyllable(letters[len(letters)-1])
	switch {
	case !ok || last.Order != amharic.OrderO:
		return word
	case last.Row == 'ወ' && len(letters) > minEthiopicStemCount:
		return head
	}
	return head + string(amharic.Syllable{Row: last.Row, Order: amharic.OrderBare}.Letter())
}

// GetIndefinite returns an Amharic word without its article and object marker: እንጀራውን is እንጀራ, በርገሩ is በርገር.
func GetIndefinite(word string) string {
	letters := []rune(strings.TrimSuffix(word, "ን"))
	if len(letters) <= minEthiopicStemCount {
		return word
	}
	head := string(letters[:len(letters)-1])
	last, ok := amharic.ParseSyllable(letters[len(letters)-1])
	switch {
	case ok && last == amharic.Syllable{Row: 'ወ', Order: amharic.OrderBare}:
		return head
	case ok && last.Order == amharic.OrderU:
		return head + string(amharic.Syllable{Row: last.Row, Order: amharic.OrderBare}.Letter())
	}
	return word
}
