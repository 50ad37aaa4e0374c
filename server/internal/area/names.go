package area

import (
	"cmp"
	"slices"
	"strings"

	"sefer/internal/model"
	"sefer/internal/search/term"
)

// minVariantPrefixCount is the length from which the start of a name also matches other spellings.
const minVariantPrefixCount = 4

// name is one name or alias of an area.
type name struct {
	area  *model.Area
	words []string
	// joined is words without spaces, and variantKey is its term.GetVariantKey.
	joined     string
	variantKey string
}

type levelAndName struct {
	level model.AreaLevel
	name  string
}

func (c *Catalog) indexNames() {
	c.names = make([][]name, len(c.Areas))
	c.byNameKey, c.byNameEn = map[string][]name{}, map[levelAndName]*model.Area{}
	for index := range c.Areas {
		named := &c.Areas[index]
		for _, text := range append([]string{named.NameEn, named.NameAm}, named.Aliases...) {
			words := term.Split(text)
			joined := term.Join(words)
			indexed := name{area: named, words: words, joined: joined, variantKey: term.GetVariantKey(joined)}
			c.names[index] = append(c.names[index], indexed)
			c.byNameKey[indexed.variantKey] = append(c.byNameKey[indexed.variantKey], indexed)
		}
		key := levelAndName{named.Level, c.names[index][0].joined}
		c.byNameEn[key] = cmp.Or(c.byNameEn[key], named)
	}
}

// Resolve returns the area of level that reference names, or nil. reference is an id, or an English
// name, which means the most populous area of that name.
func (c *Catalog) Resolve(level model.AreaLevel, reference string) *model.Area {
	if found := c.byID[reference]; found != nil && found.Level == level {
		return found
	}
	joined := term.Join(term.Split(reference))
	if found := c.byNameEn[levelAndName{level, joined}]; found != nil {
		return found
	}
	for _, found := range c.FindByName(joined) {
		if found.Level == level {
			return found
		}
	}
	return nil
}

// FindByName returns the areas that have the joined name, or else a usual spelling of it, most populous first.
func (c *Catalog) FindByName(joined string) []*model.Area {
	var exact, variants []*model.Area
	for _, candidate := range c.byNameKey[term.GetVariantKey(joined)] {
		variants = append(variants, candidate.area)
		if candidate.joined == joined {
			exact = append(exact, candidate.area)
		}
	}
	if len(exact) > 0 {
		return slices.Compact(exact)
	}
	return slices.Compact(variants)
}

// HasName reports whether an area has the joined name in exactly this spelling.
func (c *Catalog) HasName(joined string) bool {
	return slices.ContainsFunc(c.byNameKey[term.GetVariantKey(joined)], func(candidate name) bool { return candidate.joined == joined })
}

// Contains reports whether inner is outer or lies in it.
func Contains(outer, inner *model.Area) bool {
	isOuter := func(id *string) bool { return id != nil && *id == outer.ID }
	return inner.ID == outer.ID || isOuter(inner.RegionID) || isOuter(inner.ZoneID) || isOuter(inner.CityID)
}

// ListFilter selects the areas of List.
type ListFilter struct {
	Level model.AreaLevel
	// Region is an id or an English name. Empty means every region.
	Region string
	// Text is the start of a name, or of a word in it, in either script.
	Text  string
	Limit int
}

// List returns the areas that have places, most places first.
func (c *Catalog) List(filter ListFilter) []model.Area {
	region := c.Resolve(model.LevelRegion, filter.Region)
	if filter.Region != "" && region == nil {
		return nil
	}
	prefix := term.Join(term.Split(filter.Text))
	variantPrefix := term.GetVariantKey(prefix)
	isMatch := func(candidate name) bool {
		return strings.HasPrefix(candidate.joined, prefix) ||
			term.CountLetters(variantPrefix) >= minVariantPrefixCount && strings.HasPrefix(candidate.variantKey, variantPrefix) ||
			slices.ContainsFunc(candidate.words, func(word string) bool { return strings.HasPrefix(word, prefix) })
	}
	var listed []model.Area
	for index := range c.Areas {
		candidate := &c.Areas[index]
		if candidate.Level == filter.Level && c.placeCounts[candidate.ID] > 0 &&
			(filter.Region == "" || Contains(region, candidate)) && slices.ContainsFunc(c.names[index], isMatch) {
			listed = append(listed, *candidate)
		}
	}
	slices.SortStableFunc(listed, func(a, b model.Area) int { return c.placeCounts[b.ID] - c.placeCounts[a.ID] })
	return listed[:min(len(listed), filter.Limit)]
}
