package rank

import (
	"sefer/internal/search/query"
	"sefer/internal/search/term"
)

// The buckets of a listing, which is a query that names only a category, a topic or an area.
const (
	bucketSameName = bucketExactName + 1 + iota
	bucketNamed
	// BucketReviewed holds the places whose reviews mention the topic.
	BucketReviewed
	bucketNamedInOtherCategory
	// BucketListed holds the rest of the category and area.
	BucketListed
	bucketNamedInOtherArea
	bucketPrefix
	noBucket
)

func assignInListing(parsed *query.Query, names aligner, candidates []Candidate) []Match {
	var matches []Match
	for _, candidate := range candidates {
		bucket := noBucket
		for aligned := range names.alignNames(candidate) {
			bucket = min(bucket, getListingBucket(parsed, candidate, aligned))
		}
		if bucket != noBucket {
			matches = append(matches, Match{ID: candidate.ID, Bucket: bucket})
		}
	}
	return matches
}

// getListingBucket returns the bucket that one name earns, or noBucket if the name makes no difference.
func getListingBucket(parsed *query.Query, candidate Candidate, aligned alignment) int {
	category := aligned.getWorst(parsed, query.RoleCategory)
	topic := aligned.getWorst(parsed, query.RoleTopic)
	area := aligned.getWorst(parsed, query.RoleArea)
	hasTopic := len(parsed.Topics) > 0
	isInCategory := parsed.Category == "" || parsed.Category == candidate.Category
	switch {
	case aligned.isExact:
		return bucketExactName
	case aligned.isExactAlias:
		return bucketSameName
	case topic == absent, category == absent && !isInCategory, !candidate.IsInArea && (area > term.Close || parsed.IsAreaRequired):
		return noBucket
	case !parsed.IsAreaRequired && isSameName(parsed, candidate, aligned):
		return bucketSameName
	case !candidate.IsInArea && area >= term.Prefix:
		return bucketPrefix
	case !candidate.IsInArea:
		return bucketNamedInOtherArea
	case hasTopic && !isInCategory:
		return bucketNamedInOtherCategory
	case hasTopic, parsed.Category == "" && area <= term.Variant:
		return bucketNamed
	}
	return noBucket
}

// isSameName reports whether a listing is also the name of candidate: "Meskel Flower Hotel" is that of the hotel Meskel Flower.
func isSameName(parsed *query.Query, candidate Candidate, aligned alignment) bool {
	area := aligned.getWorst(parsed, query.RoleArea)
	switch {
	case len(parsed.Words) == 1:
		return parsed.Area != nil && candidate.IsInArea && area <= term.Variant && (aligned.extraWordCount == 0 || candidate.IsNotable)
	case aligned.extraWordCount > 0, aligned.getWorst(parsed, query.RoleTopic) > term.Variant:
		return false
	case parsed.Area == nil:
		return aligned.getWorst(parsed, query.RoleCategory) <= term.Variant
	}
	// The position confirms a less usual spelling of the area.
	return area <= term.Variant || area <= term.Close && candidate.IsInArea
}
