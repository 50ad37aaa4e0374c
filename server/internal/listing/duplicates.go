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

// FindLikelyDuplicates returns the listed places that suggested may repeat, nearest first.
func (s *Service) FindLikelyDuplicates(ctx context.Context, suggested model.Suggestion) ([]model.Place, error) {
	bound := geo.NewBoundAroundPoint(orb.Point{suggested.Lng, suggested.Lat}, similarNameRadius)
	var nearby []model.Place
	err := s.DB.WithContext(ctx).
		Where("status = ?", model.PlaceActive).
		Where("point(lng, lat) <@ box(point(?, ?), point(?, ?))", bound.Left(), bound.Bottom(), bound.Right(), bound.Top()).
		Order(clause.OrderBy{Expression: gorm.Expr("point(lng, lat) <-> point(?, ?)", suggested.Lng, suggested.Lat)}).
		Find(&nearby).Error
	if err != nil {
		return nil, err
	}
	duplicates := slices.DeleteFunc(nearby, func(listed model.Place) bool { return !isLikelyDuplicate(suggested, listed) })
	return duplicates[:min(len(duplicates), maxDuplicateCount)], nil
}

// isLikelyDuplicate compares names in either script. In the same category, one distinctive word in common
// or an adjacent position is enough. In another category, all distinctive words must be the same.
func isLikelyDuplicate(suggested model.Suggestion, listed model.Place) bool {
	keys := listDistinctiveKeys(suggested.Name)
	englishKeys, amharicKeys := listDistinctiveKeys(listed.NameEn), listDistinctiveKeys(listed.NameAm)
	if listed.Category != suggested.Category {
		return len(keys) > 0 && (slices.Equal(keys, englishKeys) || slices.Equal(keys, amharicKeys))
	}
	hasCommonWord := slices.ContainsFunc(slices.Concat(englishKeys, amharicKeys), func(key string) bool { return slices.Contains(keys, key) })
	return hasCommonWord || geo.Distance(orb.Point{suggested.Lng, suggested.Lat}, orb.Point{listed.Lng, listed.Lat}) <= sameCategoryRadius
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
