// Package rank puts the places whose names resemble a query into relevance buckets. Bucket 0 comes first.
package rank

import (
	"slices"
	"strings"

	"sefer/internal/model"
	"sefer/internal/search/query"
	"sefer/internal/search/term"

	"github.com/google/uuid"
)

// NameSeparator separates the names of a Candidate.
const NameSeparator = "|"

// The buckets of a listing, which is a query that names only a category, a topic or an area.
const (
	bucketExactName = iota
	bucketSameName
	bucketNamed
	// BucketReviewed holds the places whose reviews mention the topic.
	BucketReviewed
	bucketNamedInOtherCategory
	// BucketListed holds the rest of the category and area.
	BucketListed
	bucketNamedInOtherArea
	bucketPrefix
)

// The bucket of a name query is one more than the sum of its penalties.
const (
	extraWordPenalty     = 2
	otherTopicPenalty    = 1
	otherCategoryPenalty = 5
	otherAreaPenalty     = 4
	// sufficientCount is the number of places after which no doubtful one is listed.
	sufficientCount = 10
)

var similarityPenalties = [...]int{term.Exact: 0, term.Variant: 1, term.Prefix: 4, term.Close: 4, term.Distant: 6, absent: 8}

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
	// isDoubtful is true if the match needs a typo or contradicts a word.
	isDoubtful bool
}

// Sort returns the candidates that answer parsed, by ascending bucket. For a listing it omits those of BucketListed.
func Sort(parsed *query.Query, candidates []Candidate) []Match {
	getMatch := matchName
	if parsed.IsListing() {
		getMatch = matchListing
	}
	wholeName := parsed.GetWholeName()
	var matches []Match
	for _, candidate := range candidates {
		best, isFound := Match{}, false
		for name := range strings.SplitSeq(candidate.Names, NameSeparator) {
			words := strings.Fields(name)
			match, ok := Match{Bucket: bucketExactName}, true
			if term.Join(words) != wholeName {
				match, ok = getMatch(parsed, candidate, align(parsed, words))
			} else if parsed.Area != nil && !parsed.IsListing() && !candidate.IsInArea {
				match.Bucket = bucketSameName
			}
			if ok && (!isFound || match.Bucket < best.Bucket) {
				best, isFound = match, true
			}
		}
		if best.ID = candidate.ID; isFound {
			matches = append(matches, best)
		}
	}
	slices.SortFunc(matches, func(a, b Match) int { return a.Bucket - b.Bucket })
	return removeDoubtful(matches)
}

// removeDoubtful drops the doubtful matches that have sufficientCount places in earlier buckets.
func removeDoubtful(matches []Match) []Match {
	if len(matches) <= sufficientCount {
		return matches
	}
	lastBucket := matches[sufficientCount-1].Bucket
	return slices.DeleteFunc(matches, func(match Match) bool { return match.isDoubtful && match.Bucket > lastBucket })
}

func matchListing(parsed *query.Query, candidate Candidate, aligned alignment) (Match, bool) {
	category, topic, area := aligned.getWorst(parsed, query.RoleCategory), aligned.getWorst(parsed, query.RoleTopic),
		aligned.getWorst(parsed, query.RoleArea)
	isInCategory := parsed.Category == "" || parsed.Category == candidate.Category
	isListed := isInCategory && candidate.IsInArea
	switch {
	case topic == absent, category == absent && !isInCategory, !candidate.IsInArea && (area == absent || parsed.IsAreaRequired):
		return Match{}, false
	case max(category, topic, area) <= term.Variant && !aligned.hasExtraWord && len(parsed.Words) > 1 && !parsed.IsAreaRequired:
		return Match{Bucket: bucketSameName}, true
	case isListed:
		return Match{Bucket: bucketNamed}, topic != 0 || parsed.Category == "" && area <= term.Variant
	case candidate.IsInArea:
		return Match{Bucket: bucketNamedInOtherCategory}, topic != 0
	case area == term.Prefix:
		return Match{Bucket: bucketPrefix}, true
	}
	return Match{Bucket: bucketNamedInOtherArea}, true
}

func matchName(parsed *query.Query, candidate Candidate, aligned alignment) (Match, bool) {
	match := Match{Bucket: bucketSameName}
	absentCount, hasCertainWord := 0, false
	for index, similarity := range aligned.similarities {
		word := &parsed.Words[index]
		if word.Role == query.RoleName {
			match.Bucket += similarityPenalties[similarity]
			match.isDoubtful = match.isDoubtful || similarity > term.Prefix
			if similarity == absent {
				absentCount++
			}
		}
		hasCertainWord = hasCertainWord || similarity <= term.Variant && isDistinctive(parsed, word)
	}
	if aligned.hasExtraWord {
		match.Bucket += extraWordPenalty
	}
	kind := max(aligned.getWorst(parsed, query.RoleCategory), aligned.getWorst(parsed, query.RoleTopic))
	switch {
	case kind == absent && candidate.Category == parsed.Category:
		match.Bucket += otherTopicPenalty
	case kind == absent:
		match.Bucket, match.isDoubtful = match.Bucket+otherCategoryPenalty, true
	}
	if !candidate.IsInArea {
		if parsed.IsAreaRequired {
			return Match{}, false
		}
		if match.Bucket++; aligned.getWorst(parsed, query.RoleArea) == absent {
			match.Bucket += otherAreaPenalty
		}
	}
	return match, absentCount == 0 || absentCount == 1 && hasCertainWord
}

// isDistinctive reports whether word alone can identify a name.
func isDistinctive(parsed *query.Query, word *query.Word) bool {
	const minByteCount = 3
	return len(word.Text) >= minByteCount &&
		(word.Role == query.RoleName || word.Role == query.RoleTopic || word.Role == query.RoleArea && !parsed.IsAreaRequired)
}
