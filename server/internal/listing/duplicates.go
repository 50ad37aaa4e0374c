package listing

import (
	"context"
	"slices"

	"sefer/internal/model"
	"sefer/internal/search/lexicon"
	"sefer/internal/search/term"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

const (
	// similarNameRadius and sameCategoryRadius are in metres.
	similarNameRadius  = 500
	sameCategoryRadius = 40
	maxDuplicateCount  = 5
)

// FindLikelyDuplicates returns the listed places that suggested may repeat, nearest first: nearby places
// that share a distinctive word with its name, in either script, and adjacent places of its category.
func (s *Service) FindLikelyDuplicates(ctx context.Context, suggested model.Suggestion) ([]model.Place, error) {
	position := orb.Point{suggested.Lng, suggested.Lat}
	bound := geo.NewBoundAroundPoint(position, similarNameRadius)
	var nearby []model.Place
	err := s.DB.WithContext(ctx).
		Where("status = ?", model.PlaceActive).
		Where("point(lng, lat) <@ box(point(?, ?), point(?, ?))", bound.Left(), bound.Bottom(), bound.Right(), bound.Top()).
		Order(clause.OrderBy{Expression: gorm.Expr("point(lng, lat) <-> point(?, ?)", suggested.Lng, suggested.Lat)}).
		Find(&nearby).Error
	if err != nil {
		return nil, err
	}
	suggestedKeys := listDistinctiveKeys(suggested.Name)
	duplicates := slices.DeleteFunc(nearby, func(listed model.Place) bool {
		isAdjacent := listed.Category == suggested.Category && geo.Distance(position, orb.Point{listed.Lng, listed.Lat}) <= sameCategoryRadius
		hasSimilarName := slices.ContainsFunc(listDistinctiveKeys(listed.NameEn+" "+listed.NameAm), func(key string) bool {
			return slices.Contains(suggestedKeys, key)
		})
		return !isAdjacent && !hasSimilarName
	})
	return duplicates[:min(len(duplicates), maxDuplicateCount)], nil
}

// listDistinctiveKeys returns the spelling-independent keys of the words of name, except generic words such as "hotel".
func listDistinctiveKeys(name string) []string {
	var keys []string
	for _, word := range term.Split(name) {
		if _, isGeneric := lexicon.Find(word); !isGeneric {
			keys = append(keys, term.GetVariantKey(term.GetSingular(word)))
		}
	}
	return keys
}
