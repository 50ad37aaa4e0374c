package feed

import (
	"bytes"
	"cmp"
	"context"
	"slices"
	"time"

	"sefer/internal/account"
	"sefer/internal/model"
	"sefer/internal/page"
	"sefer/internal/place"
	"sefer/internal/question"
	"sefer/internal/review"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Item holds either a review or a question.
type Item struct {
	Review   *model.Review
	Question *model.Question
}

// GetPageKey implements page.Keyed.
func (i Item) GetPageKey() (time.Time, uuid.UUID) {
	if i.Review != nil {
		return i.Review.GetPageKey()
	}
	return i.Question.GetPageKey()
}

// Service reads the feed.
type Service struct {
	DB *gorm.DB
}

// List returns the reviews and questions that viewer may read, newest first. A nil viewer is a visitor.
func (s *Service) List(ctx context.Context, viewer *model.User, request page.Request) (page.Page[Item], error) {
	db := s.DB.WithContext(ctx)
	// One extra row of each kind tells page.Cut whether another page follows.
	extended := page.Request{Cursor: request.Cursor, Limit: request.Limit + 1}
	reviewQuery := db.Where("reviews.status = ?", model.StatusVisible).
		Scopes(account.ExcludeBlockedAuthors(viewer), place.ExcludeRemoved, review.PreloadDetails, review.MarkBlockedReplies(viewer))
	reviews, err := page.Find[model.Review](reviewQuery, page.NewestFirst, extended)
	if err != nil {
		return page.Page[Item]{}, err
	}
	questions, err := page.Find[model.Question](question.QueryVisible(db, viewer).Preload("Place"), page.NewestFirst, extended)
	if err != nil {
		return page.Page[Item]{}, err
	}

	var items []Item
	for index := range reviews.Items {
		items = append(items, Item{Review: &reviews.Items[index]})
	}
	for index := range questions.Items {
		items = append(items, Item{Question: &questions.Items[index]})
	}
	slices.SortFunc(items, compareNewestFirst)
	return page.Cut(items, request.Limit)
}

// compareNewestFirst orders as PostgreSQL does for page.NewestFirst.
func compareNewestFirst(left, right Item) int {
	leftTime, leftID := left.GetPageKey()
	rightTime, rightID := right.GetPageKey()
	return cmp.Or(rightTime.Compare(leftTime), bytes.Compare(rightID[:], leftID[:]))
}
