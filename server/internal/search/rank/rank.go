// Package rank puts the places whose names resemble a query into relevance buckets. Bucket 0 comes first.
package rank

import (
	"strings"

	"sefer/internal/model"
	"sefer/internal/search/query"
	"sefer/internal/search/term"

	"github.com/google/uuid"
)

// NameSeparator separates the names of a Candidate.
const NameSeparator = "|"

const bucketExactName = 0

// Candidate is a place that has one of the terms of ListQueryTerms.
type Candidate struct {
	ID       uuid.UUID
	Names    string
	Category model.Category
	// IsInArea is true if the place lies in the query's area, or the query has none.
	IsInArea bool
}

// Match is a Candidate that answers the query.
type Match struct {
	ID     uuid.UUID
	Bucket int
}

// Assign returns the candidates that answer parsed, with their buckets. For a listing it omits those of BucketListed.
func Assign(parsed *query.Query, candidates []Candidate) []Match {
	if parsed.IsListing() {
		return assignInListing(parsed, candidates)
	}
	return assignByName(parsed, candidates)
}

// alignNames compares parsed with each name of candidate.
func alignNames(parsed *query.Query, wholeName string, candidate Candidate) []alignment {
	var alignments []alignment
	for name := range strings.SplitSeq(candidate.Names, NameSeparator) {
		name, isAlias := strings.CutPrefix(name, aliasMarker)
		words := strings.Fields(name)
		aligned := align(parsed, words)
		if wholeName != "" && term.Join(words) == wholeName {
			aligned.isExact, aligned.isExactAlias = !isAlias, isAlias
		}
		alignments = append(alignments, aligned)
	}
	return alignments
}
