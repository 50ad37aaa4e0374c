package rank

import (
	"maps"
	"slices"
	"strings"

	"sefer/internal/search/lexicon"
	"sefer/internal/search/query"
	"sefer/internal/search/term"
)

const (
	// WholeNameMarker starts a term that is a whole name without spaces.
	WholeNameMarker = "="
	// maxPartialFrequency is the place count above which one word is too common to stand for a longer query.
	maxPartialFrequency = 200
)

// ListEntryTerms returns the terms under which a place with names is indexed: each word, each whole name,
// and the pairs of words that people also write as one.
func ListEntryTerms(names []string) []string {
	var terms []string
	for _, name := range names {
		words := strings.Fields(name)
		terms = append(append(terms, words...), WholeNameMarker+term.Join(words))
		for index := range len(words) - 1 {
			pair := words[index] + words[index+1]
			if isKnown(pair) || !isKnown(words[index]) && !isKnown(words[index+1]) {
				terms = append(terms, pair)
			}
		}
	}
	slices.Sort(terms)
	return slices.Compact(terms)
}

// ListQueryTerms returns terms of which every place that Sort can accept has at least one.
func ListQueryTerms(parsed *query.Query) []string {
	var terms []string
	if wholeName := parsed.GetWholeName(); wholeName != "" {
		terms = append(terms, WholeNameMarker+wholeName)
	}
	for _, word := range listSelectiveWords(parsed) {
		terms = slices.AppendSeq(terms, maps.Keys(word.Matches))
	}
	return terms
}

// listSelectiveWords returns the rarest word, and the next one, because a name may lack one word.
func listSelectiveWords(parsed *query.Query) []query.Word {
	nameWords := sortByFrequency(parsed.ListWords(query.RoleName))
	hints := parsed.ListWords(query.RoleTopic)
	if areaWords := sortByFrequency(parsed.ListWords(query.RoleArea)); len(areaWords) > 0 && !parsed.IsAreaRequired {
		hints = append(hints, areaWords[0])
	}
	switch {
	case len(nameWords) == 0:
		return hints
	case len(nameWords) == 1 && !nameWords[0].HasMatch(term.Prefix):
		return append(nameWords, hints...)
	case len(nameWords) > 1 && (nameWords[1].Frequency <= maxPartialFrequency || !nameWords[0].HasMatch(term.Prefix)):
		return nameWords[:2]
	}
	return nameWords[:1]
}

func sortByFrequency(words []query.Word) []query.Word {
	slices.SortStableFunc(words, func(a, b query.Word) int { return a.Frequency - b.Frequency })
	return words
}

func isKnown(word string) bool {
	_, ok := lexicon.Get(word)
	return ok
}
