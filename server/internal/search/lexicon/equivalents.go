package lexicon

import (
	"slices"
	"strings"
)

// abbreviations are indexed: a name with one phrase of a row is also stored with each of the others.
// The table is model-labelled.
var abbreviations = splitRows(`
	commercial bank of ethiopia, cbe, የኢትዮጵያ ንግድ ባንክ, commercial bank, ንግድ ባንክ, nigd bank
	bank of abyssinia, boa, abyssinia bank, አቢሲኒያ ባንክ
	cooperative bank of oromia, coop, cbo, የኦሮሚያ ኅብረት ሥራ ባንክ
	development bank of ethiopia, dbe, የኢትዮጵያ ልማት ባንክ
	national bank of ethiopia, nbe, የኢትዮጵያ ብሔራዊ ባንክ
	addis ababa, አ/አ
	primary, 1ኛ ደረጃ
	secondary, 2ኛ ደረጃ
	addis ababa university, aau, አዲስ አበባ ዩኒቨርሲቲ
	national oil company, noc, ኖክ
	ethiopian orthodox tewahedo church, eotc, የኢትዮጵያ ኦርቶዶክስ ተዋሕዶ ቤተ ክርስቲያን`)

func splitRows(table string) [][][]string {
	var rows [][][]string
	for line := range strings.Lines(strings.TrimSpace(table)) {
		rows = append(rows, splitPhrases(line))
	}
	return rows
}

// ExpandAbbreviations returns name with each equivalent of an abbreviation, or of its full form, that it contains.
func ExpandAbbreviations(name []string) [][]string {
	var names [][]string
	for _, row := range abbreviations {
		start, length := findFirstPhrase(name, row)
		if length == 0 {
			continue
		}
		for _, phrase := range row {
			names = append(names, slices.Concat(name[:start], phrase, name[start+length:]))
		}
	}
	return names
}

// findFirstPhrase returns the position in name of the first of phrases that it contains. length is 0 for none.
func findFirstPhrase(name []string, phrases [][]string) (start, length int) {
	for _, phrase := range phrases {
		for start := 0; start+len(phrase) <= len(name); start++ {
			if slices.Equal(name[start:start+len(phrase)], phrase) {
				return start, len(phrase)
			}
		}
	}
	return 0, 0
}
