package rank

import (
	"iter"
	"slices"
	"strings"

	"sefer/internal/search/lexicon"
	"sefer/internal/search/query"
	"sefer/internal/search/term"
)

// absent is the similarity of a query word that a name lacks.
const absent = term.Distant + 1

// alignment compares a query with one name.
type alignment struct {
	// similarities is parallel to the words of the query.
	similarities []term.Similarity
	// extraWordCount counts the distinctive words of the name that the query lacks.
	extraWordCount int
	// startsWithExtraWord is true for "Oilibya Hilton" and false for "Hilton Addis", if the query is "Hilton".
	startsWithExtraWord bool
	// isExact is true if the query spells a whole displayed name, and isExactAlias for any other whole name.
	isExact, isExactAlias bool
}

// aligner compares one query with many names.
type aligner struct {
	wholeName string
	wordCount int
	// hits maps a word of a name to the query words that it matches.
	hits map[string][]hit
}

type hit struct {
	wordIndex  int
	similarity term.Similarity
}

func newAligner(parsed *query.Query) aligner {
	built := aligner{wholeName: parsed.GetWholeName(), wordCount: len(parsed.Words), hits: map[string][]hit{}}
	for wordIndex, word := range parsed.Words {
		for match, similarity := range word.Matches {
			built.hits[match] = append(built.hits[match], hit{wordIndex, similarity})
		}
	}
	return built
}

// alignNames compares the query with each name of candidate that has one of its words.
func (a aligner) alignNames(candidate Candidate) iter.Seq[alignment] {
	return func(yield func(alignment) bool) {
		for name := range strings.SplitSeq(candidate.Names, NameSeparator) {
			name, isAlias := strings.CutPrefix(name, aliasMarker)
			words := strings.Split(name, " ")
			isWholeName := strings.HasPrefix(a.wholeName, words[0]) && term.Join(words) == a.wholeName
			aligned, hasMatch := a.align(words)
			aligned.isExact, aligned.isExactAlias = isWholeName && !isAlias, isWholeName && isAlias
			if (hasMatch || isWholeName) && !yield(aligned) {
				return
			}
		}
	}
}

// align matches each query word with its most similar word, or pair of words, of name.
func (a aligner) align(name []string) (result alignment, hasMatch bool) {
	type span struct{ start, end int }
	result.similarities = slices.Repeat([]term.Similarity{absent}, a.wordCount)
	spans := make([]span, a.wordCount)
	record := func(hits []hit, matched span) {
		for _, current := range hits {
			if current.similarity < result.similarities[current.wordIndex] {
				result.similarities[current.wordIndex], spans[current.wordIndex] = current.similarity, matched
			}
		}
	}
	for index, word := range name {
		record(a.hits[word], span{index, index + 1})
		if index+1 < len(name) {
			record(a.hits[word+name[index+1]], span{index, index + 2})
		}
	}
	if !slices.ContainsFunc(result.similarities, func(similarity term.Similarity) bool { return similarity != absent }) {
		return result, false
	}
	for index := range name {
		isMatched := slices.ContainsFunc(spans, func(matched span) bool { return matched.start <= index && index < matched.end })
		if !isMatched && !isCommon(name, index) {
			result.extraWordCount++
			result.startsWithExtraWord = result.startsWithExtraWord || index == 0
		}
	}
	return result, true
}

// isCommon reports whether name[index] is a word of the lexicon or part of one of its phrases.
func isCommon(name []string, index int) bool {
	return isKnown(name[index]) || lexicon.IsQualifier(name[index]) ||
		index > 0 && isKnown(name[index-1]+name[index]) ||
		index+1 < len(name) && isKnown(name[index]+name[index+1])
}

// getWorst returns the similarity of the least similar word with role, or 0 if the query has no such word.
func (a alignment) getWorst(parsed *query.Query, role query.Role) term.Similarity {
	var worst term.Similarity
	for index, similarity := range a.similarities {
		if parsed.Words[index].Role == role {
			worst = max(worst, similarity)
		}
	}
	return worst
}
