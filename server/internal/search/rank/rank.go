// Package rank puts the places whose names resemble a query into relevance buckets. Bucket 0 comes first.
package rank

import (
	"sefer/internal/model"
	"sefer/internal/search/query"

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
