package guide

import (
	"context"
	"slices"
	"strings"

	"sefer/internal/account"
	"sefer/internal/model"
	"sefer/internal/search/term"

	"github.com/google/uuid"
)

const (
	// recentReviewCount is the number of reviews of each place that the guide reads.
	recentReviewCount = 10
	excerptsPerPlace  = 2
	maxExcerptLength  = 200
)

// loadReviewTexts returns the texts of the newest visible reviews of each of places, without those of
// authors that viewer blocked.
func (s *Service) loadReviewTexts(ctx context.Context, viewer *model.User, places []*model.Place) (map[uuid.UUID][]string, error) {
	var ids []uuid.UUID
	for _, place := range places {
		if place.ReviewCount > 0 {
			ids = append(ids, place.ID)
		}
	}
	texts := map[uuid.UUID][]string{}
	if len(ids) == 0 {
		return texts, nil
	}
	db := s.DB.WithContext(ctx)
	// The literal status lets a reused plan stop after the newest reviews.
	recent := db.Model(&model.Review{}).Select("place_id", "text").Scopes(account.ExcludeBlockedAuthors(viewer)).
		Where("place_id = places.id AND status = 'visible'").Order("created_at DESC").Limit(recentReviewCount)
	var reviews []model.Review
	err := db.Raw("SELECT place_id, text FROM places CROSS JOIN LATERAL (?) AS recent WHERE places.id IN ?", recent, ids).Scan(&reviews).Error
	for _, review := range reviews {
		texts[review.PlaceID] = append(texts[review.PlaceID], review.Text)
	}
	return texts, err
}

// splitByMention separates the places whose name or recent reviews contain one of keywords. It keeps their order.
func (s *Service) splitByMention(
	ctx context.Context, viewer *model.User, places []*model.Place, keywords []string,
) (mentioned, others []*model.Place, err error) {
	if len(keywords) == 0 {
		return nil, places, nil
	}
	reviewTexts, err := s.loadReviewTexts(ctx, viewer, places)
	for _, place := range places {
		texts := slices.Concat([]string{place.NameEn, place.NameAm}, reviewTexts[place.ID])
		if slices.ContainsFunc(texts, func(text string) bool { return containsKeyword(text, keywords) }) {
			mentioned = append(mentioned, place)
		} else {
			others = append(others, place)
		}
	}
	return mentioned, others, err
}

// containsKeyword reports whether a word of text starts with one of keywords.
func containsKeyword(text string, keywords []string) bool {
	normalized := " " + strings.Join(term.Split(text), " ")
	return slices.ContainsFunc(keywords, func(keyword string) bool { return strings.Contains(normalized, " "+keyword) })
}

// selectExcerpts returns the start of a few of texts, those with one of keywords first.
func selectExcerpts(texts, keywords []string) []string {
	var matching, others []string
	for _, text := range texts {
		characters := []rune(text)
		excerpt := string(characters[:min(len(characters), maxExcerptLength)])
		if containsKeyword(text, keywords) {
			matching = append(matching, excerpt)
		} else {
			others = append(others, excerpt)
		}
	}
	return slices.Concat(matching, others)[:min(len(texts), excerptsPerPlace)]
}
