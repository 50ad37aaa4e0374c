package search

import (
	"context"
	"encoding/json"
	"fmt"

	"sefer/internal/model"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/paulmach/orb"
	"gorm.io/gorm"
)

// The rating sort adds priorReviewCount reviews of priorRating to each place,
// so one 5-star review does not outrank fifty that average 4.8.
const (
	priorReviewCount = 5
	priorRating      = 3.5
)

var trialRadiiMeters = []float64{1000, 5000, 50_000}

// rowRequest selects a run of rows from a selection.
type rowRequest struct {
	order order
	// after is zero for the first rows.
	after        sortKey
	limit        int
	isUnreviewed bool
	// radiusMeters, if positive, limits the distance from order.Origin.
	radiusMeters float64
}

// row is a place and its position in the requested order.
type row struct {
	place *model.Place
	key   sortKey
	hours []byte
}

func (s *statement) formatSortValue(o order) string {
	switch o.Sort {
	case SortRating:
		return fmt.Sprintf("CASE WHEN review_count = 0 THEN 0 ELSE -(avg_rating * review_count + %g) / (review_count + %d) END",
			priorRating*priorReviewCount, priorReviewCount)
	case SortDistance:
		return s.formatDistance(o.Origin)
	}
	return "bucket"
}

// findRows orders by the sort value, then by a hash of the place id that the day seeds.
func (s *Service) findRows(ctx context.Context, selected selection, request rowRequest) ([]row, error) {
	if selected.isEmpty() {
		return nil, nil
	}
	var built statement
	condition, isAfter := "true", "true"
	if request.isUnreviewed {
		condition = "review_count = 0"
	}
	if request.radiusMeters > 0 {
		condition += " AND " + built.formatIsWithin(request.order.Origin, request.radiusMeters)
	}
	if after := request.after; after != (sortKey{}) {
		isAfter = fmt.Sprintf("(value, hash, id) > (%s, %s, %s)",
			built.bind(after.Value, "float8"), built.bind(after.Hash, "bigint"), built.bind([16]byte(after.ID), "uuid"))
	}
	text := fmt.Sprintf(`
		SELECT value::float8, hash, id, name_en, name_am, category, region_id, zone_id, city_id, sub_city_id,
			lat, lng, avg_rating, review_count, owner_cover_key, review_cover_key, hours, source
		FROM (
			SELECT * FROM (SELECT %s AS value, uuid_hash_extended(place_id, %s) AS hash, place_id AS id FROM %s) AS keyed
			WHERE %s ORDER BY value, hash, id LIMIT %d
		) AS ordered JOIN places USING (id)
		ORDER BY value, hash, id`,
		built.formatSortValue(request.order), built.bind(request.order.Day, "bigint"), built.formatSelection(selected, condition),
		isAfter, request.limit)
	rows, err := queryRows(ctx, s.DB, text, built.arguments, listRowTargets)
	if err != nil {
		return nil, fmt.Errorf("find rows: %w", err)
	}
	for index := range rows {
		found := &rows[index]
		found.key.ID, found.place.Status = found.place.ID, model.PlaceActive
		if found.hours == nil {
			continue
		}
		if err := json.Unmarshal(found.hours, &found.place.Hours); err != nil {
			return nil, fmt.Errorf("decode hours of place %s: %w", found.place.ID, err)
		}
	}
	return rows, nil
}

func listRowTargets(target *row) []any {
	place := &model.Place{}
	target.place = place
	return []any{
		&target.key.Value, &target.key.Hash, (*[16]byte)(&place.ID), &place.NameEn, &place.NameAm, (*string)(&place.Category),
		&place.RegionID, &place.ZoneID, &place.CityID, &place.SubCityID, &place.Lat, &place.Lng,
		&place.AvgRating, &place.ReviewCount, &place.OwnerCoverKey, &place.ReviewCoverKey, &target.hours,
		(*string)(&place.Source),
	}
}

func (s *Service) countPlaces(ctx context.Context, selected selection) (int, error) {
	if selected.listing == nil {
		return len(selected.namedIDs), nil
	}
	var built statement
	text := "SELECT count(*) FROM " + built.formatSelection(selected, "true")
	counts, err := queryRows(ctx, s.DB, text, built.arguments, func(count *int) []any { return []any{count} })
	if err != nil {
		return 0, fmt.Errorf("count places: %w", err)
	}
	return counts[0], nil
}

// findNearby returns the nearest places within NearbyRadiusMeters.
func (s *Service) findNearby(ctx context.Context, selected selection, day int64, position orb.Point) ([]*model.Place, error) {
	rows, err := s.findOrderedRows(ctx, selected, rowRequest{
		order: order{Sort: SortDistance, Day: day, Origin: position}, limit: nearbyLimit, radiusMeters: NearbyRadiusMeters,
	})
	return listPlaces(rows), err
}

// findOrderedRows is findRows, which for a listing by distance first tries each of trialRadiiMeters.
// A radius that holds request.limit rows holds the nearest ones, and spares the sort of a whole category.
func (s *Service) findOrderedRows(ctx context.Context, selected selection, request rowRequest) ([]row, error) {
	if request.order.Sort != SortDistance || selected.listing == nil {
		return s.findRows(ctx, selected, request)
	}
	trial := request
	for _, trial.radiusMeters = range trialRadiiMeters {
		if request.radiusMeters > 0 && trial.radiusMeters >= request.radiusMeters {
			break
		}
		if rows, err := s.findRows(ctx, selected, trial); err != nil || len(rows) == request.limit {
			return rows, err
		}
	}
	return s.findRows(ctx, selected, request)
}

func listPlaces(rows []row) []*model.Place {
	places := make([]*model.Place, len(rows))
	for index := range rows {
		places[index] = rows[index].place
	}
	return places
}

// queryRows runs a query on the pgx connection under db, which binds arrays and reads the binary format.
func queryRows[T any](ctx context.Context, db *gorm.DB, text string, arguments []any, listTargets func(*T) []any) ([]T, error) {
	pool, err := db.DB()
	if err != nil {
		return nil, err
	}
	connection, err := pool.Conn(ctx)
	if err != nil {
		return nil, err
	}
	defer connection.Close()
	var collected []T
	err = connection.Raw(func(driverConnection any) error {
		rows, err := driverConnection.(*stdlib.Conn).Conn().Query(ctx, text, arguments...)
		if err != nil {
			return err
		}
		collected, err = pgx.CollectRows(rows, func(source pgx.CollectableRow) (target T, err error) {
			err = source.Scan(listTargets(&target)...)
			return target, err
		})
		return err
	})
	return collected, err
}
