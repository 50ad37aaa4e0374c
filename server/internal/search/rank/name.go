package rank

import (
	"cmp"
	"math"
	"slices"

	"sefer/internal/search/query"
	"sefer/internal/search/term"

	"github.com/google/uuid"
)

// A name's penalty is the sum, over the query's words, of the word's weight times one of these shares.
const (
	// impliedShare applies to a category or an area that the place has, but its name does not say.
	impliedShare    = 0.1
	otherTopicShare = 0.4
	// otherAreaShare applies to an area that the name says, but in which the place does not lie.
	otherAreaShare = 0.2
)

var similarityShares = [...]float64{
	term.Exact: 0, term.Variant: 0.05, term.Near: 0.12, term.Prefix: 0.25, term.Close: 0.3, term.Distant: 0.55, absent: 1,
}

const (
	// A word's weight falls from maxWeight with the logarithm of its frequency.
	maxWeight = 10
	minWeight = 3
	// extraWordPenalty applies to the first word of a name that the query lacks, and less to each further one.
	extraWordPenalty      = 1.0
	extraFirstWordPenalty = 0.7
	// maxPenaltyShare is the part of the query's weight that an incomplete match may lack.
	maxPenaltyShare = 0.7
	// sufficientCount is the number of places after which no doubtful one is listed.
	sufficientCount = 10
)

// bucketLimits are the greatest distances from the lowest penalty in buckets 1, 2 and so on.
var bucketLimits = []float64{0.2, 0.8, 1.6, 3, 5}

type score struct {
	id uuid.UUID
	// penalty is negative for the exact name.
	penalty float64
	// isDoubtful is true if the match needs a typo or lacks a word.
	isDoubtful bool
}

func assignByName(parsed *query.Query, candidates []Candidate) []Match {
	names, weights := newAligner(parsed), listWeights(parsed)
	var scores []score
	for _, candidate := range candidates {
		best := score{penalty: math.Inf(1)}
		for aligned := range names.alignNames(candidate) {
			if current, ok := scoreName(parsed, weights, candidate, aligned); ok && current.penalty < best.penalty {
				best = current
			}
		}
		if best.id == candidate.ID {
			scores = append(scores, best)
		}
	}
	slices.SortFunc(scores, func(a, b score) int { return cmp.Compare(a.penalty, b.penalty) })
	var matches []Match
	for _, current := range scores {
		match := Match{ID: current.id, Bucket: bucketExactName}
		if current.penalty >= 0 {
			index, _ := slices.BinarySearch(bucketLimits, current.penalty-max(0, scores[0].penalty))
			match.Bucket = index + 1
		}
		if !current.isDoubtful || len(matches) < sufficientCount || current.penalty == scores[sufficientCount-1].penalty {
			matches = append(matches, match)
		}
	}
	return matches
}

func listWeights(parsed *query.Query) []float64 {
	weights := make([]float64, len(parsed.Words))
	for index, word := range parsed.Words {
		switch word.Role {
		case query.RoleFiller:
		case query.RoleCategory, query.RoleTopic:
			weights[index] = minWeight + 1
		default:
			weights[index] = max(minWeight, maxWeight-math.Log1p(float64(word.Frequency)))
		}
	}
	return weights
}

// scoreName accepts a name that lacks words only if it certainly has one, and has a second or lacks little.
func scoreName(parsed *query.Query, weights []float64, candidate Candidate, aligned alignment) (score, bool) {
	if aligned.isExact {
		return score{id: candidate.ID, penalty: -1}, true
	}
	if aligned.isExactAlias {
		return score{id: candidate.ID}, true
	}
	if parsed.IsAreaRequired && !candidate.IsInArea {
		return score{}, false
	}
	// Consonants alone, with no other word to confirm them, would let "qwerty" find Quarit.
	if len(parsed.Words) == 1 && aligned.similarities[0] == term.Distant {
		return score{}, false
	}
	result := score{id: candidate.ID}
	var totalWeight float64
	var absentCount, presentCount, certainCount int
	for index, similarity := range aligned.similarities {
		word := &parsed.Words[index]
		share := getShare(parsed, word, candidate, similarity)
		totalWeight += weights[index]
		result.penalty += weights[index] * share
		if similarity > term.Prefix && (word.Role == query.RoleName || word.Role != query.RoleFiller && share > otherTopicShare) {
			result.isDoubtful = true
		}
		switch {
		case word.Role == query.RoleName && similarity == absent:
			absentCount++
		case isDistinctive(parsed, word) && similarity <= term.Near:
			certainCount++
			presentCount++
		case isDistinctive(parsed, word) && similarity != absent:
			presentCount++
		}
	}
	lacksOneMinorWord := absentCount == 1 && result.penalty <= maxPenaltyShare*totalWeight
	isAccepted := absentCount == 0 || certainCount > 0 && (presentCount > 1 || lacksOneMinorWord)
	result.penalty += extraWordPenalty * math.Sqrt(float64(aligned.extraWordCount))
	if aligned.startsWithExtraWord {
		result.penalty += extraFirstWordPenalty
	}
	return result, isAccepted
}

func getShare(parsed *query.Query, word *query.Word, candidate Candidate, similarity term.Similarity) float64 {
	share := similarityShares[similarity]
	switch {
	case word.Role == query.RoleCategory && candidate.Category == parsed.Category, word.Role == query.RoleArea && candidate.IsInArea:
		return min(share, impliedShare)
	case word.Role == query.RoleTopic && candidate.Category == parsed.Category:
		return min(share, otherTopicShare)
	case word.Role == query.RoleArea:
		return max(share, otherAreaShare)
	}
	return share
}

// isDistinctive reports whether word can identify a name.
func isDistinctive(parsed *query.Query, word *query.Word) bool {
	const minByteCount = 3
	return len(word.Text) >= minByteCount &&
		(word.Role == query.RoleName && !word.IsCommon || word.Role == query.RoleTopic || word.Role == query.RoleArea && !parsed.IsAreaRequired)
}
