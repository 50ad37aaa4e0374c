package rank

import (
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

// listQueryTerms returns the terms whose places are the candidates of parsed.
func listQueryTerms(parsed *query.Query, maxCandidateCount int) []string {
	var terms []string
	if wholeName := parsed.GetWholeName(); wholeName != "" {
		terms = append(terms, WholeNameMarker+wholeName)
	}
	// Only a category, or another word, confirms a distant match of a name.
	acceptsDistant := len(parsed.Words) > 1 && !parsed.IsListing()
	for _, word := range listSelectiveWords(parsed, maxCandidateCount) {
		for match, similarity := range word.Matches {
			if similarity < term.Distant || acceptsDistant {
				terms = append(terms, match)
			}
		}
	}
	return terms
}

// listSelectiveWords returns the rarest name word that any name has. Because a name may lack that word, it adds
// further rare words, up to maxCandidateCount places. Without a name word, it returns every topic and area.
func listSelectiveWords(parsed *query.Query, maxCandidateCount int) []query.Word {
	words := slices.Concat(parsed.ListWords(query.RoleName), parsed.ListWords(query.RoleTopic))
	if !parsed.IsAreaRequired {
		words = append(words, parsed.ListWords(query.RoleArea)...)
	}
	words = slices.DeleteFunc(words, func(word query.Word) bool { return word.IsQualifier })
	hasNameWord := slices.ContainsFunc(words, func(word query.Word) bool { return word.Role == query.RoleName })
	slices.SortStableFunc(words, func(a, b query.Word) int { return a.MatchCount - b.MatchCount })
	if parsed.IsListing() {
		// A name that a listing lifts has all of its topics, or all of its area words.
		return selectRarestOfEachRole(words)
	}
	var selective []query.Word
	candidateCount, hasKnownName := 0, false
	for _, word := range words {
		candidateCount += word.MatchCount
		if candidateCount <= maxCandidateCount || !hasNameWord || word.Role == query.RoleName && !hasKnownName {
			selective = append(selective, word)
			hasKnownName = hasKnownName || word.Role == query.RoleName && word.HasMatch(term.Prefix)
		}
	}
	return selective
}

func selectRarestOfEachRole(sorted []query.Word) []query.Word {
	var rarest []query.Word
	for _, role := range []query.Role{query.RoleTopic, query.RoleArea} {
		if index := slices.IndexFunc(sorted, func(word query.Word) bool { return word.Role == role }); index >= 0 {
			rarest = append(rarest, sorted[index])
		}
	}
	return rarest
}

func isKnown(word string) bool {
	_, ok := lexicon.Get(word)
	return ok
}
