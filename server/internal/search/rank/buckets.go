package rank

import (
	"cmp"
	"slices"
)

// sufficientCount is the number of places after which only certain matches are listed.
const sufficientCount = 10

// bucketLimits are the greatest distances from the lowest penalty in buckets 1, 2 and so on.
var bucketLimits = []float64{0.2, 0.8, 1.6, 3, 5}

// assignBuckets lists every certain match, and the best of the others until there are sufficientCount places.
func assignBuckets(scores []score) []Match {
	slices.SortFunc(scores, func(a, b score) int { return cmp.Compare(a.penalty, b.penalty) })
	hasExactName := slices.ContainsFunc(scores, func(found score) bool { return found.isExact })
	var matches []Match
	var lastPenalty float64
	for _, current := range scores {
		index, _ := slices.BinarySearch(bucketLimits, current.penalty-scores[0].penalty)
		isFull := len(matches) >= sufficientCount && current.penalty > lastPenalty
		isNoise := index == len(bucketLimits) && (hasExactName || current.certainty == speculative)
		switch {
		case current.isExact:
			matches = append(matches, Match{ID: current.id, Bucket: bucketExactName})
		case current.certainty == certain || !isFull && !isNoise:
			matches = append(matches, Match{ID: current.id, Bucket: index + 1, IsApproximate: current.certainty != certain})
		}
		// Places with equal penalties are listed together, so that the rotation, and no other order, chooses among them.
		if !isFull {
			lastPenalty = current.penalty
		}
	}
	return matches
}
