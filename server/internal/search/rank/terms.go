package rank

import (
	"maps"
	"slices"
	"strings"

	"sefer/internal/model"
	"sefer/internal/search/lexicon"
	"sefer/internal/search/query"
	"sefer/internal/search/term"
)

const (
	// WholeNameMarker starts a term that is a whole name without spaces.
	WholeNameMarker = "="
	// aliasMarker starts a name that is not displayed.
	aliasMarker = "~"
	// maxExtraCandidateCount bounds the places that are read in case a name lacks the rarest word.
	maxExtraCandidateCount = 200
)

// ListNames returns every normalized name under which place is found.
func ListNames(place *model.Place) []string {
	var names []string
	for index, name := range append([]string{place.NameEn, place.NameAm}, place.Aliases...) {
		words := term.Split(name)
		for expansion, spelled := range append([][]string{words}, lexicon.ExpandAbbreviations(words)...) {
			joined := strings.Join(spelled, " ")
			if joined == "" || slices.Contains(names, joined) {
				continue
			}
			if isDisplayed := index < 2 && expansion == 0; !isDisplayed {
				joined = aliasMarker + joined
			}
			names = append(names, joined)
		}
	}
	slices.Sort(names)
	return slices.Compact(names)
}

// ListEntryTerms returns the terms under which a place with names is indexed: each word, each whole name,
// and the pairs of words that people also write as one.
func ListEntryTerms(names []string) []string {
	var terms []string
	for _, name := range names {
		words := strings.Fields(strings.TrimPrefix(name, aliasMarker))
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

// ListQueryTerms returns terms of which every place that Assign can accept has at least one.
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

// listSelectiveWords returns the rarest word that any name has, and further rare ones, because a name may lack words.
func listSelectiveWords(parsed *query.Query) []query.Word {
	nameWords := sortByMatchCount(parsed.ListWords(query.RoleName))
	hints := parsed.ListWords(query.RoleTopic)
	if areaWords := sortByMatchCount(parsed.ListWords(query.RoleArea)); len(areaWords) > 0 && !parsed.IsAreaRequired {
		hints = append(hints, areaWords[0])
	}
	var selective []query.Word
	candidateCount, hasKnownWord := 0, false
	for _, word := range slices.Concat(nameWords, sortByMatchCount(hints)) {
		if candidateCount += word.MatchCount; hasKnownWord && candidateCount > maxExtraCandidateCount {
			break
		}
		selective = append(selective, word)
		hasKnownWord = hasKnownWord || word.Role == query.RoleName && word.HasMatch(term.Prefix)
	}
	return selective
}

func sortByMatchCount(words []query.Word) []query.Word {
	slices.SortStableFunc(words, func(a, b query.Word) int { return a.MatchCount - b.MatchCount })
	return words
}

func isKnown(word string) bool {
	_, ok := lexicon.Get(word)
	return ok
}
