// Package rank puts the places whose names resemble a query into relevance buckets. Bucket 0 comes first.
package rank

import (
	"slices"

	"sefer/internal/model"
	"sefer/internal/search/query"

	"github.com/google/uuid"
)

// NameSeparator separates the names of a Candidate.
const NameSeparator = "|"

const bucketExactName = 0

// A name may lack the rarest word of the query, so the places of further words are read, up to these counts.
// The second applies only if the first read finds no certain match.
const (
	narrowCandidateCount = 200
	wideCandidateCount   = 2000
)

// Candidate is a place that has one of the terms of a query.
type Candidate struct {
	ID       uuid.UUID
	Names    string
	Category model.Category
	// IsInArea is true if the place lies in the query's area, or the query has none.
	IsInArea bool
	// IsNotable marks a place of the landmark list, which a part of its name is enough to mean.
	IsNotable bool
}

// Match is a Candidate that answers the query.
type Match struct {
	ID     uuid.UUID
	Bucket int
	// IsApproximate is true if the name lacks a word of the query, or needs a typo in one.
	IsApproximate bool
}

// CandidateReader returns the places that have at least one of terms.
type CandidateReader func(terms []string) ([]Candidate, error)

// Find returns the places that answer parsed, with their buckets. For a listing it omits those of BucketListed.
func Find(parsed *query.Query, readCandidates CandidateReader) ([]Match, error) {
	names := newAligner(parsed)
	terms := listQueryTerms(parsed, narrowCandidateCount)
	candidates, err := readCandidates(terms)
	if err != nil {
		return nil, err
	}
	if parsed.IsListing() {
		return assignInListing(parsed, names, candidates), nil
	}
	scores := listScores(parsed, names, candidates)
	if slices.ContainsFunc(scores, func(found score) bool { return found.certainty == certain }) {
		return assignBuckets(scores), nil
	}
	if widerTerms := listQueryTerms(parsed, wideCandidateCount); len(widerTerms) > len(terms) {
		if candidates, err = readCandidates(widerTerms); err != nil {
			return nil, err
		}
		scores = listScores(parsed, names, candidates)
	}
	return assignBuckets(scores), nil
}
