package rank

import (
	"math"
	"slices"

	"sefer/internal/search/lexicon"
	"sefer/internal/search/query"
	"sefer/internal/search/term"
)

// A name's penalty is the sum, over the query's words, of the word's weight times its share.
const (
	// The weight of a name word falls from maxWeight with the logarithm of its frequency.
	maxWeight     = 10
	minWeight     = 4
	typicalWeight = 7
	// maxWeightPerByte keeps an initial from weighing as much as a word.
	maxWeightPerByte = 1.6
	categoryWeight   = 5
	topicWeight      = 6
	qualifierWeight  = 1.5
	// leadingWordFactor applies to the first identifying word, which is usually the proper name.
	leadingWordFactor = 1.3
)

// These shares apply to a word that the name lacks, but that is true of the place.
const (
	impliedCategoryShare = 0.1
	impliedAreaShare     = 0.2
	impliedTopicShare    = 0.4
	// relatedCategoryShare applies to a place of a related category.
	relatedCategoryShare = 0.5
)

// otherAreaShare applies to an area that the name says, but in which the place does not lie.
const otherAreaShare = 0.2

var similarityShares = [...]float64{
	term.Exact: 0, term.Variant: 0.03, term.Near: 0.12, term.Prefix: 0.25, term.Close: 0.3, term.Distant: 0.55, absent: 1,
}

func getNameWeight(word string, frequency int) float64 {
	return min(max(minWeight, maxWeight-math.Log1p(float64(frequency))), maxWeightPerByte*float64(len(word)))
}

func listWeights(parsed *query.Query) []float64 {
	weights := make([]float64, len(parsed.Words))
	for index, word := range parsed.Words {
		switch {
		case word.Role == query.RoleFiller:
		case word.Role == query.RoleCategory:
			weights[index] = categoryWeight
		case word.Role == query.RoleTopic:
			weights[index] = topicWeight
		case word.IsQualifier:
			weights[index] = qualifierWeight
		default:
			weights[index] = getNameWeight(word.Text, word.Frequency)
		}
	}
	if index := slices.IndexFunc(parsed.Words, func(word query.Word) bool { return canIdentify(parsed, &word) }); index >= 0 {
		weights[index] *= leadingWordFactor
	}
	return weights
}

// getShare returns the part of a query word's weight that candidate fails to match.
func getShare(parsed *query.Query, role query.Role, candidate Candidate, similarity term.Similarity) float64 {
	share := similarityShares[similarity]
	switch {
	case role == query.RoleName || role == query.RoleFiller:
		return share
	case role == query.RoleArea && candidate.IsInArea:
		return min(share, impliedAreaShare)
	case role == query.RoleArea:
		return max(share, otherAreaShare)
	case candidate.Category == parsed.Category && role == query.RoleCategory:
		return min(share, impliedCategoryShare)
	case candidate.Category == parsed.Category:
		return min(share, impliedTopicShare)
	case lexicon.AreRelated(candidate.Category, parsed.Category):
		return min(share, relatedCategoryShare)
	}
	return share
}
