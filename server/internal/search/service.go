// Package search indexes places and answers searches. docs/search.md describes the matching and the order.
package search

import (
	"context"
	"slices"
	"sync"
	"time"

	"sefer/internal/area"
	"sefer/internal/model"
	"sefer/internal/page"
	"sefer/internal/search/query"

	"github.com/hashicorp/golang-lru/v2/expirable"
	"gorm.io/gorm"
)

// NearbyRadiusMeters is the greatest distance of a place in Result.Nearby.
const NearbyRadiusMeters = 25_000

const (
	needsFirstReviewLimit = 20
	nearbyLimit           = 10
	cachedPageCount       = 4096
	parserLoadTimeout     = time.Minute
)

// Service answers searches. Its caches are keyed by versions that every request reads from PostgreSQL,
// so all instances give the same, current answer.
type Service struct {
	DB    *gorm.DB
	Areas *area.Service
	Now   func() time.Time

	pages *expirable.LRU[pageKey, *cachedPage]

	mutex         sync.Mutex
	parser        query.Parser
	parserVersion int64
}

// cachedPage is a Result without Nearby and Areas, and the selection from which to find Nearby.
type cachedPage struct {
	versions versions
	result   Result
	selected selection
}

// NewService returns a Service with empty caches.
func NewService(db *gorm.DB, areas *area.Service, now func() time.Time) *Service {
	const noExpiry = 0
	return &Service{DB: db, Areas: areas, Now: now, pages: expirable.NewLRU[pageKey, *cachedPage](cachedPageCount, nil, noExpiry)}
}

// Parse returns what Search would read in text, including the words that it does not understand.
func (s *Service) Parse(ctx context.Context, text string) (query.Query, error) {
	current, err := s.readVersions(ctx)
	if err != nil {
		return query.Query{}, err
	}
	parser, err := s.loadParser(ctx, current.directory)
	if err != nil {
		return query.Query{}, err
	}
	return parser.Parse(text, query.Options{}), nil
}

// Search returns one page of the active places that match request.
func (s *Service) Search(ctx context.Context, request Request) (Result, error) {
	key, err := newPageKey(request, s.Now())
	if err != nil {
		return Result{}, err
	}
	current, err := s.readVersions(ctx)
	if err != nil {
		return Result{}, err
	}
	parser, err := s.loadParser(ctx, current.directory)
	if err != nil {
		return Result{}, err
	}
	cached, ok := s.pages.Get(key)
	if !ok || cached.versions != current {
		if cached, err = s.buildPage(ctx, parser, key); err != nil {
			return Result{}, err
		}
		cached.versions = current
		// The limit bounds the cache's memory. No two users share the origin of a sort by distance.
		if key.limit <= page.DefaultLimit && key.Order.Sort != SortDistance {
			s.pages.Add(key, cached)
		}
	}
	result := cached.result
	result.Areas = parser.Areas
	if request.Position != nil && key.isFirstPage() {
		result.Nearby, err = s.findNearby(ctx, cached.selected, key.Order.Day, *request.Position)
	}
	return result, err
}

func (s *Service) buildPage(ctx context.Context, parser query.Parser, key pageKey) (*cachedPage, error) {
	explicit, ok := newFilter(key, parser.Areas)
	if !ok {
		return &cachedPage{}, nil
	}
	parsed := parser.Parse(key.Text, query.Options{
		SkipCategory: key.SkipCategory, SkipArea: key.SkipArea, Category: explicit.category, Areas: explicit.areas,
	})
	selected, err := s.selectPlaces(ctx, key.Text, &parsed, explicit)
	if err != nil {
		return nil, err
	}
	result, err := s.readPage(ctx, selected, key)
	if err != nil {
		return nil, err
	}
	result.Category, result.IsApproximate = parsed.Category, selected.isApproximate
	if parsed.Area != nil {
		// A copy, so that the cache does not keep an outdated catalog in memory.
		result.Area = new(*parsed.Area)
	}
	return &cachedPage{result: result, selected: selected}, nil
}

func (s *Service) readPage(ctx context.Context, selected selection, key pageKey) (Result, error) {
	rows, err := s.findOrderedRows(ctx, selected, rowRequest{order: key.Order, after: key.After, limit: key.limit + 1})
	if err != nil {
		return Result{}, err
	}
	result := Result{Places: listPlaces(rows[:min(len(rows), key.limit)]), TotalCount: len(rows)}
	hasMore := len(rows) > key.limit
	if hasMore {
		if result.NextCursor, err = page.EncodeCursor(cursor{Order: key.Order, After: rows[key.limit-1].key}); err != nil {
			return Result{}, err
		}
	}
	if hasMore || !key.isFirstPage() {
		if result.TotalCount, err = s.countPlaces(ctx, selected); err != nil {
			return Result{}, err
		}
	}
	if key.isFirstPage() {
		result.NeedsFirstReview, err = s.findUnreviewed(ctx, selected, key.Order, listPlaces(rows), hasMore)
	}
	return result, err
}

// findUnreviewed returns the first unreviewed places in the rotation. firstPlaces, which are in pageOrder, often hold them.
func (s *Service) findUnreviewed(
	ctx context.Context, selected selection, pageOrder order, firstPlaces []*model.Place, hasMore bool,
) ([]*model.Place, error) {
	unreviewed := slices.DeleteFunc(firstPlaces, func(place *model.Place) bool { return place.ReviewCount > 0 })
	if pageOrder.Sort == SortRotation && (!hasMore || len(unreviewed) >= needsFirstReviewLimit) {
		return unreviewed[:min(len(unreviewed), needsFirstReviewLimit)], nil
	}
	rows, err := s.findRows(ctx, selected, rowRequest{
		order: order{Sort: SortRotation, Day: pageOrder.Day}, limit: needsFirstReviewLimit, isUnreviewed: true,
	})
	return listPlaces(rows), err
}
