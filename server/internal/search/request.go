package search

import (
	"cmp"
	"math"
	"slices"
	"time"

	"sefer/internal/area"
	"sefer/internal/hours"
	"sefer/internal/model"
	"sefer/internal/page"

	"github.com/google/uuid"
	"github.com/paulmach/orb"
)

const secondsPerDay = 24 * 60 * 60

// Sort is the order of the results.
type Sort string

// The sorts. The daily hash breaks the ties of each.
const (
	SortRotation Sort = "rotation"
	SortRating   Sort = "rating"
	SortDistance Sort = "distance"
)

// Criteria select places. The zero value selects all.
type Criteria struct {
	Text     string
	Category model.Category
	// Each area is an id or an English name. An unknown one matches no place.
	Region, Zone, City, SubCity string
	OpenNow                     bool
	// SkipCategory and SkipArea make the words of a category or an area match names only.
	SkipCategory, SkipArea bool
}

// Request asks for one page. Every field is optional.
type Request struct {
	Criteria
	Sort Sort
	// Date selects the rotation. The default is the current UTC date.
	Date     time.Time
	Position *orb.Point
	Page     page.Request
}

// Result is one page. Results are shared between requests, so a caller must not modify them.
// Its places have only the fields that a row of a list shows.
type Result struct {
	Places []*model.Place
	// NeedsFirstReview and Nearby are empty after the first page.
	NeedsFirstReview []*model.Place
	Nearby           []*model.Place
	TotalCount       int
	NextCursor       string
	// IsApproximate is true if no name has every word of the text, and the places only resemble it.
	IsApproximate bool
	// Category and Area were read in the text.
	Category model.Category
	Area     *model.Area
	// Areas resolves the area ids of the places.
	Areas *area.Catalog
}

// order is a total order of all places.
type order struct {
	Sort Sort `json:"s"`
	// Day counts the days since 1970 and seeds the hash.
	Day int64 `json:"d"`
	// Origin is set for SortDistance only.
	Origin orb.Point `json:"o,omitzero"`
}

// sortKey is the position of a place in an order.
type sortKey struct {
	Value float64   `json:"v"`
	Hash  int64     `json:"h"`
	ID    uuid.UUID `json:"i"`
}

// cursor carries the order, so that paging continues past midnight and while the user moves.
type cursor struct {
	Order order   `json:"o"`
	After sortKey `json:"a"`
}

// pageKey is everything that a page depends on besides the database.
type pageKey struct {
	Criteria
	cursor
	limit int
	// minuteOfWeek is 0 unless OpenNow is set.
	minuteOfWeek int
}

func (k pageKey) isFirstPage() bool {
	return k.After == sortKey{}
}

func newPageKey(request Request, now time.Time) (pageKey, error) {
	key := pageKey{Criteria: request.Criteria, limit: cmp.Or(request.Page.Limit, page.DefaultLimit)}
	if request.OpenNow {
		key.minuteOfWeek = hours.GetMinuteOfWeek(now)
	}
	if request.Page.Cursor != "" {
		err := page.DecodeCursor(request.Page.Cursor, &key.cursor)
		if err != nil || !key.Order.isValid() || key.isFirstPage() {
			return pageKey{}, page.ErrInvalidCursor
		}
		return key, nil
	}
	key.Order = order{Sort: cmp.Or(request.Sort, SortRotation), Day: cmp.Or(request.Date, now).Unix() / secondsPerDay}
	if key.Order.Sort == SortDistance {
		if request.Position == nil {
			return pageKey{}, ErrPositionRequired
		}
		key.Order.Origin = *request.Position
	}
	return key, nil
}

func (o order) isValid() bool {
	return slices.Contains([]Sort{SortRotation, SortRating, SortDistance}, o.Sort) &&
		math.Abs(o.Origin.Lat()) <= 90 && math.Abs(o.Origin.Lon()) <= 180
}
