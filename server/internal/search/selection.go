package search

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"sefer/internal/area"
	"sefer/internal/model"
	"sefer/internal/search/query"
	"sefer/internal/search/rank"
	"sefer/internal/search/term"
)

// selection is the set of places that match a request, with the bucket of each.
type selection struct {
	// namedIDs are the places that match by name. namedBuckets is parallel to it.
	namedIDs     [][16]byte
	namedBuckets []int32
	// listing selects further places without regard to their names. It is nil for a name query.
	listing *filter
	// topics lift the listed places whose reviews mention one.
	topics []string
	// isApproximate is true if there are places, and each matches approximately.
	isApproximate bool
}

func (s selection) isEmpty() bool {
	return len(s.namedIDs) == 0 && s.listing == nil
}

// newFilter returns the explicit filters of key. It reports false if they name an unknown area.
func newFilter(key pageKey, areas *area.Catalog) (filter, bool) {
	explicit := filter{category: key.Category}
	if key.OpenNow {
		explicit.openMinute = &key.minuteOfWeek
	}
	levels := []model.AreaLevel{model.LevelRegion, model.LevelZone, model.LevelCity, model.LevelSubCity}
	for index, reference := range []string{key.Region, key.Zone, key.City, key.SubCity} {
		if reference == "" {
			continue
		}
		found := areas.Resolve(levels[index], reference)
		if found == nil {
			return filter{}, false
		}
		explicit.areas = append(explicit.areas, found)
	}
	return explicit, true
}

// selectPlaces returns the places that pass explicit and answer parsed, which is the reading of text.
func (s *Service) selectPlaces(ctx context.Context, text string, parsed *query.Query, explicit filter) (selection, error) {
	// Punctuation alone, such as "%", is a query that no name contains.
	if strings.TrimSpace(text) != "" && len(term.Split(text)) == 0 {
		return selection{}, nil
	}
	matches, err := rank.Find(parsed, func(terms []string) ([]rank.Candidate, error) {
		return s.findCandidates(ctx, terms, parsed.Area, explicit)
	})
	if err != nil {
		return selection{}, fmt.Errorf("find candidates: %w", err)
	}
	selected := selection{topics: parsed.Topics, isApproximate: len(matches) > 0}
	for _, match := range matches {
		selected.isApproximate = selected.isApproximate && match.IsApproximate
		selected.namedIDs = append(selected.namedIDs, match.ID)
		selected.namedBuckets = append(selected.namedBuckets, int32(match.Bucket))
	}
	if parsed.IsListing() {
		selected.listing = &explicit
		if parsed.Category != "" {
			selected.listing.category = parsed.Category
		}
		if parsed.Area != nil {
			selected.listing.areas = append(slices.Clip(explicit.areas), parsed.Area)
		}
	}
	return selected, nil
}

func (s *Service) findCandidates(ctx context.Context, terms []string, named *model.Area, explicit filter) ([]rank.Candidate, error) {
	if len(terms) == 0 {
		return nil, nil
	}
	var built statement
	// IS TRUE keeps the planner from preferring the index of a filter to that of the terms.
	text := fmt.Sprintf(`
		SELECT place_id, names, category, is_notable, (%s) IS TRUE FROM search_entries WHERE terms && %s AND (%s) IS TRUE`,
		built.formatIsInArea(named), built.bind(terms, "text[]"), built.formatFilter(explicit))
	return queryRows(ctx, s.DB, text, built.arguments, func(row *rank.Candidate) []any {
		return []any{(*[16]byte)(&row.ID), &row.Names, (*string)(&row.Category), &row.IsNotable, &row.IsInArea}
	})
}

// formatSelection returns a subquery of the places of selected, which is not empty, that pass condition.
func (s *statement) formatSelection(selected selection, condition string) string {
	const columns = "lat, lng, avg_rating, review_count"
	var parts []string
	isNotNamed := "true"
	if len(selected.namedIDs) > 0 {
		ids := s.bind(selected.namedIDs, "uuid[]")
		isNotNamed = "place_id NOT IN (SELECT unnest(" + ids + "))"
		// PostgreSQL skips a left join whose columns are unused.
		parts = append(parts, fmt.Sprintf(`
			SELECT named.place_id, bucket, %s FROM unnest(%s, %s) AS named (place_id, bucket)
			LEFT JOIN search_entries USING (place_id) WHERE %s`,
			columns, ids, s.bind(selected.namedBuckets, "integer[]"), condition))
	}
	if selected.listing != nil {
		bucket := fmt.Sprint(rank.BucketListed)
		if len(selected.topics) > 0 {
			bucket = fmt.Sprintf("CASE WHEN review_topics && %s THEN %d ELSE %s END",
				s.bind(selected.topics, "text[]"), rank.BucketReviewed, bucket)
		}
		parts = append(parts, fmt.Sprintf("SELECT place_id, %s AS bucket, %s FROM search_entries WHERE %s AND %s AND %s",
			bucket, columns, s.formatFilter(*selected.listing), isNotNamed, condition))
	}
	return "(" + strings.Join(parts, " UNION ALL ") + ") AS selected"
}
