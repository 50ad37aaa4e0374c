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
	"gorm.io/gorm/clause"
)

const deleteInactiveEntriesSQL = `
	DELETE FROM search_entries USING places
	WHERE places.id = ANY(@ids) AND places.status <> 'active' AND place_id = places.id`

const upsertEntriesSQL = `
	INSERT INTO search_entries AS stored (place_id, lat, lng, avg_rating, review_count, category,
		region_id, zone_id, city_id, sub_city_id, neighbourhood_id, open_minutes, names, terms, is_notable)
	SELECT id, lat, lng, avg_rating, review_count, category,
		region_id, zone_id, city_id, sub_city_id, neighbourhood_id, open_minutes::int4multirange, names, string_to_array(terms, ' '),
		source = 'curated'
	FROM unnest(@ids::uuid[], @openMinutes::text[], @names::text[], @terms::text[]) AS entry (id, open_minutes, names, terms)
	JOIN places USING (id)
	WHERE status = 'active'
	ORDER BY category, city_id
	ON CONFLICT (place_id) DO UPDATE SET
		lat = excluded.lat, lng = excluded.lng, category = excluded.category,
		region_id = excluded.region_id, zone_id = excluded.zone_id, city_id = excluded.city_id,
		sub_city_id = excluded.sub_city_id, neighbourhood_id = excluded.neighbourhood_id,
		open_minutes = excluded.open_minutes, names = excluded.names, terms = excluded.terms, is_notable = excluded.is_notable
	WHERE (stored.lat, stored.lng, stored.category, stored.names, stored.terms, stored.is_notable,
			stored.region_id, stored.zone_id, stored.city_id, stored.sub_city_id, stored.neighbourhood_id)
		IS DISTINCT FROM (excluded.lat, excluded.lng, excluded.category, excluded.names, excluded.terms, excluded.is_notable,
			excluded.region_id, excluded.zone_id, excluded.city_id, excluded.sub_city_id, excluded.neighbourhood_id)`

const updateOpenMinutesSQL = `
	UPDATE search_entries SET open_minutes = minutes::int4multirange
	FROM unnest(@ids::uuid[], @openMinutes::text[]) AS entry (id, minutes)
	WHERE place_id = id AND open_minutes <> minutes::int4multirange`

// topicReviewCount bounds the cost of a write to a place that has thousands of reviews.
const topicReviewCount = 100

// IndexPlaces updates the search entries of places, which tx has already stored.
// Call it after a change to a place's names, category, position, areas, hours or status.
// It increments the directory version, which reloads caches, only if more than the hours changed.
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
	if _, err := executeStatements(tx, arguments, updateOpenMinutesSQL); err != nil {
		return fmt.Errorf("index hours of %d places: %w", len(places), err)
	}
	changedCount, err := executeStatements(tx, arguments, deleteInactiveEntriesSQL, upsertEntriesSQL)
	if err != nil {
		return fmt.Errorf("index %d places: %w", len(places), err)
	}
	if changedCount == 0 {
		return nil
	}
	// A reopened place gets a new entry, which has no topics yet.
	if err := IndexReviews(tx, reviewedIDs...); err != nil {
		return err
	}
	return area.IncrementVersion(tx)
}

// IndexAllPlaces brings every entry up to date with the word lists of this release. It writes only those that differ.
func IndexAllPlaces(db *gorm.DB) error {
	const batchSize = 5000
	var places []model.Place
	return db.Transaction(func(tx *gorm.DB) error {
		// The lock keeps an owner's rename from being indexed under the former name.
		return tx.Clauses(clause.Locking{Strength: clause.LockingStrengthShare}).
			FindInBatches(&places, batchSize, func(*gorm.DB, int) error { return IndexPlaces(tx, places) }).Error
	})
}

// executeStatements returns the number of rows that statements changed.
func executeStatements(tx *gorm.DB, arguments pgx.NamedArgs, statements ...string) (int64, error) {
	var total int64
	for _, statement := range statements {
		result, err := tx.Statement.ConnPool.ExecContext(tx.Statement.Context, statement, arguments)
		if err != nil {
			return 0, err
		}
		rowCount, err := result.RowsAffected()
		if err != nil {
			return 0, err
		}
		total += rowCount
	}
	return total, nil
}

// IndexReviews records the topics that the newest topicReviewCount visible reviews of each place mention.
// Call it after a review changes.
func IndexReviews(tx *gorm.DB, placeIDs ...uuid.UUID) error {
	for _, placeID := range placeIDs {
		var texts []string
		err := tx.Model(&model.Review{}).Where("place_id = ? AND status = ?", placeID, model.StatusVisible).
			Order("created_at DESC, id DESC").Limit(topicReviewCount).Pluck("text", &texts).Error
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
