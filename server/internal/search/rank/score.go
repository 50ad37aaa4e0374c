package rank

import (
	"math"

	"sefer/internal/search/query"
	"sefer/internal/search/term"

	"github.com/google/uuid"
)

const (
	// extraWordPenalty applies to the first word of a name that the query lacks, and less to each further one.
	extraWordPenalty      = 1.3
	extraFirstWordPenalty = 1.2
	// conflictShare applies where each side has words that the other lacks, as two branches of one bank do.
	conflictShare        = 0.2
	otherCategoryPenalty = 0.5
	// ordinaryPlacePenalty applies to each place that is not notable.
	ordinaryPlacePenalty = 0.3
)

// A name that lacks a word of the query must match at least minMatchedWeight. Its penalty may be at most
// maxPenaltyShare of the query's weight, unless the two start alike or the name is a short form of the query.
const (
	minMatchedWeight = 4.2
	maxPenaltyShare  = 0.7
)

type certainty int

const (
	// certain matches have every word of the query.
	certain certainty = iota
	// partial matches have an identifying word, but lack another word or need a typo in it.
	partial
	// speculative matches need a typo or a different sound in every identifying word.
	speculative
)

type score struct {
	id        uuid.UUID
	penalty   float64
	isExact   bool
	certainty certainty
}

// comparison sums up the words of a query against one name.
type comparison struct {
	penalty, totalWeight float64
	// matchedWeight is the weight of the identifying words and topics that the name has.
	matchedWeight float64
	// absentWeight is the weight of the name words and areas that the place lacks.
	absentWeight float64
	// lacksName and hasName tell whether the name lacks, and has, any name word of the query.
	lacksName, hasName bool
	isComplete         bool
	// closest is the best similarity of an identifying word, or 0 if the query has none.
	closest term.Similarity
	// leading is the similarity of the first identifying word.
	leading term.Similarity
}

// listScores returns the score of the best name of each candidate that answers parsed.
func listScores(parsed *query.Query, names aligner, candidates []Candidate) []score {
	weights := listWeights(parsed)
	var scores []score
	for _, candidate := range candidates {
		best := score{penalty: math.Inf(1), certainty: speculative}
		for aligned := range names.alignNames(candidate) {
			current, ok := scoreName(parsed, weights, candidate, aligned)
			if !ok {
				continue
			}
			highestCertainty := min(best.certainty, current.certainty)
			if current.isExact || current.penalty < best.penalty {
				best = current
			}
			best.certainty = highestCertainty
		}
		if best.id == candidate.ID {
			scores = append(scores, best)
		}
	}
	return scores
}

// scoreName reports false if the name does not answer parsed.
func scoreName(parsed *query.Query, weights []float64, candidate Candidate, aligned alignment) (score, bool) {
	result := score{id: candidate.ID, isExact: aligned.isExact}
	if aligned.isExact || aligned.isExactAlias {
		return result, true
	}
	compared := compareWords(parsed, weights, candidate, aligned)
	if !isAccepted(parsed, candidate, aligned, compared) {
		return score{}, false
	}
	switch {
	case compared.isComplete:
	case compared.closest > term.Near:
		result.certainty = speculative
	default:
		result.certainty = partial
	}
	result.penalty = compared.penalty + conflictShare*min(compared.absentWeight, typicalWeight*float64(aligned.extraWordCount))
	if !candidate.IsNotable {
		result.penalty += ordinaryPlacePenalty + extraWordPenalty*math.Sqrt(float64(aligned.extraWordCount))
	}
	if aligned.startsWithExtraWord {
		result.penalty += extraFirstWordPenalty
	}
	if parsed.Category != "" && parsed.Category != candidate.Category {
		result.penalty += otherCategoryPenalty
	}
	return result, true
}

func compareWords(parsed *query.Query, weights []float64, candidate Candidate, aligned alignment) comparison {
	compared := comparison{isComplete: true}
	for index, similarity := range aligned.similarities {
		word, weight := &parsed.Words[index], weights[index]
		share := getShare(parsed, word.Role, candidate, similarity)
		compared.totalWeight += weight
		compared.penalty += weight * share
		if word.Role == query.RoleFiller || word.IsQualifier {
			continue
		}
		isName, isIdentifying := word.Role == query.RoleName, canIdentify(parsed, word)
		if similarity > term.Prefix && (isName || share > impliedTopicShare) {
			compared.isComplete = false
		}
		compared.hasName = compared.hasName || isName && similarity != absent
		if share == 1 && (isName || word.Role == query.RoleArea) {
			compared.absentWeight += weight
			compared.lacksName = compared.lacksName || isName
		}
		if isIdentifying || word.Role == query.RoleTopic {
			compared.matchedWeight += weight * (1 - similarityShares[similarity])
		}
		if isIdentifying && compared.leading == 0 {
			compared.leading = similarity
		}
		if isIdentifying && (compared.closest == 0 || similarity < compared.closest) {
			compared.closest = similarity
		}
	}
	return compared
}

func isAccepted(parsed *query.Query, candidate Candidate, aligned alignment, compared comparison) bool {
	switch {
	case parsed.IsAreaRequired && !candidate.IsInArea:
		return false
	// Consonants alone, with no category to confirm them, would let "qwerty" find Quarit.
	case compared.closest == term.Distant && candidate.Category != parsed.Category:
		return false
	case !compared.lacksName:
		return true
	case compared.closest == 0 || compared.closest == absent || compared.matchedWeight < minMatchedWeight:
		return false
	// An area alone would let "sushi Bole" find Bole Mosque.
	case !compared.hasName && candidate.Category != parsed.Category:
		return false
	}
	startsAlike := compared.leading <= term.Near && !aligned.startsWithExtraWord
	isShortForm := aligned.extraWordCount == 0 && candidate.Category == parsed.Category
	return startsAlike || isShortForm || compared.penalty <= maxPenaltyShare*compared.totalWeight
}

// canIdentify reports whether word can identify a name.
func canIdentify(parsed *query.Query, word *query.Word) bool {
	const minByteCount = 3
	return len(word.Text) >= minByteCount && !word.IsQualifier &&
		(word.Role == query.RoleName || word.Role == query.RoleArea && !parsed.IsAreaRequired)
}
