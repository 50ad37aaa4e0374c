package search

import (
	"fmt"
	"slices"
	"strings"

	"sefer/internal/area"
	"sefer/internal/hours"
	"sefer/internal/model"
	"sefer/internal/search/lexicon"
	"sefer/internal/search/rank"
	"sefer/internal/search/term"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"gorm.io/gorm"
)

const deleteInactiveEntriesSQL = `
	DELETE FROM search_entries USING places
	WHERE places.id = ANY(@ids) AND places.status <> 'active' AND place_id = places.id`

const upsertEntriesSQL = `
	INSERT INTO search_entries (place_id, lat, lng, avg_rating, review_count, category,
		region_id, zone_id, city_id, sub_city_id, neighbourhood_id, open_minutes, names, terms)
	SELECT id, lat, lng, avg_rating, review_count, category,
		region_id, zone_id, city_id, sub_city_id, neighbourhood_id, open_minutes::int4multirange, names, string_to_array(terms, ' ')
	FROM unnest(@ids::uuid[], @openMinutes::text[], @names::text[], @terms::text[]) AS entry (id, open_minutes, names, terms)
	JOIN places USING (id)
	WHERE status = 'active'
	ORDER BY category, city_id
	ON CONFLICT (place_id) DO UPDATE SET
		lat = excluded.lat, lng = excluded.lng, category = excluded.category,
		region_id = excluded.region_id, zone_id = excluded.zone_id, city_id = excluded.city_id,
		sub_city_id = excluded.sub_city_id, neighbourhood_id = excluded.neighbourhood_id,
		open_minutes = excluded.open_minutes, names = excluded.names, terms = excluded.terms`

// IndexPlaces updates the search entries of places, which tx has already stored, and increments the directory version.
// Call it after a change to a place's names, category, position, areas, hours or status.
func IndexPlaces(tx *gorm.DB, places []model.Place) error {
	if len(places) == 0 {
		return nil
	}
	var ids [][16]byte
	var reviewedIDs []uuid.UUID
	var openMinutes, names, terms []string
	for index := range places {
		place := &places[index]
		placeNames := rank.ListNames(place)
		ids = append(ids, place.ID)
		openMinutes = append(openMinutes, formatOpenMinutes(place.Hours))
		names = append(names, strings.Join(placeNames, rank.NameSeparator))
		terms = append(terms, strings.Join(rank.ListEntryTerms(placeNames), " "))
		if place.ReviewCount > 0 {
			reviewedIDs = append(reviewedIDs, place.ID)
		}
	}
	arguments := pgx.NamedArgs{"ids": ids, "openMinutes": openMinutes, "names": names, "terms": terms}
	for _, statement := range []string{deleteInactiveEntriesSQL, upsertEntriesSQL} {
		if _, err := tx.Statement.ConnPool.ExecContext(tx.Statement.Context, statement, arguments); err != nil {
			return fmt.Errorf("index %d places: %w", len(places), err)
		}
	}
	// A reopened place gets a new entry, which has no topics yet.
	if err := IndexReviews(tx, reviewedIDs...); err != nil {
		return err
	}
	return area.IncrementVersion(tx)
}

// IndexReviews records the topics that the visible reviews of each place mention. Call it after a review changes.
func IndexReviews(tx *gorm.DB, placeIDs ...uuid.UUID) error {
	for _, placeID := range placeIDs {
		var texts []string
		err := tx.Model(&model.Review{}).Where("place_id = ? AND status = ?", placeID, model.StatusVisible).Pluck("text", &texts).Error
		if err != nil {
			return fmt.Errorf("read reviews of place %s: %w", placeID, err)
		}
		var topics []string
		for _, text := range texts {
			topics = append(topics, lexicon.FindTopics(term.Split(text))...)
		}
		err = tx.Exec("UPDATE search_entries SET review_topics = string_to_array(?, ',') WHERE place_id = ?",
			strings.Join(sortUnique(topics), ","), placeID).Error
		if err != nil {
			return fmt.Errorf("index reviews of place %s: %w", placeID, err)
		}
	}
	return nil
}

// formatOpenMinutes returns week as an int4multirange. An interval past Sunday midnight also covers Monday.
func formatOpenMinutes(week hours.Week) string {
	var ranges []string
	for _, interval := range week {
		dayStart := interval.Day * hours.MinutesPerWeek / 7
		start, end := dayStart+interval.Open, dayStart+max(interval.Open, interval.Close)
		ranges = append(ranges, fmt.Sprintf("[%d,%d)", start, end))
		if end > hours.MinutesPerWeek {
			ranges = append(ranges, fmt.Sprintf("[0,%d)", end-hours.MinutesPerWeek))
		}
	}
	return "{" + strings.Join(ranges, ",") + "}"
}

func sortUnique(values []string) []string {
	slices.Sort(values)
	return slices.Compact(values)
}
