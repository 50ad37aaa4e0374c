package rank

import (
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
	// isExact is true if the query spells a whole displayed name, and isExactAlias for any other whole name.
	isExact, isExactAlias bool
}

func align(parsed *query.Query, name []string) alignment {
	result := alignment{similarities: make([]term.Similarity, len(parsed.Words))}
	isCovered := make([]bool, len(name))
	for wordIndex := range parsed.Words {
		best, bestStart, bestEnd := absent, 0, 0
		for start := range name {
			for end := start + 1; end <= min(start+2, len(name)); end++ {
				similarity, ok := parsed.Words[wordIndex].Matches[term.Join(name[start:end])]
				if ok && similarity < best {
					best, bestStart, bestEnd = similarity, start, end
				}
			}
		}
		result.similarities[wordIndex] = best
		for index := bestStart; index < bestEnd; index++ {
			isCovered[index] = true
		}
	}
	for index := range name {
		if !isCovered[index] && !isCommon(name, index) {
			result.extraWordCount++
		}
	}
	return result
}

// isCommon reports whether name[index] is a word of the lexicon or part of one of its phrases.
func isCommon(name []string, index int) bool {
	return isKnown(name[index]) ||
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
