package query

import (
	"slices"

	"sefer/internal/amharic"
	"sefer/internal/area"
	"sefer/internal/model"
	"sefer/internal/search/lexicon"
	"sefer/internal/search/term"
)

const (
	maxAreaWordCount = 4
	// minMajorPopulation is the size from which a town's name always means the town.
	minMajorPopulation = 50_000
	// neighbourhoodCountFactor makes up for the places around a neighbourhood that belong to the next one.
	neighbourhoodCountFactor = 4
)

// findAreaPhrase returns the longest area name that starts at words[start]. Its area is nil if there is none.
func (p Parser) findAreaPhrase(words []string, start int, filters []*model.Area) phrase {
	for end := min(len(words), start+maxAreaWordCount); end > start; end-- {
		found := phrase{words: words[start:end], hasPreposition: isLocative(words, start-1) || isPostposition(words, end)}
		if isLocative(words, start) || isLocative(words, end-1) {
			continue
		}
		joined := term.Join(found.words)
		found.area = p.findArea(joined, filters)
		// በቀለ is a name, not "in ቀለ".
		if stem, hasPrefix := term.CutPrefix(joined); found.area == nil && hasPrefix {
			if found.area = p.findArea(stem, filters); found.area != nil && (isMajor(found.area) || p.Names.GetFrequency(joined) == 0) {
				found.hasPreposition = found.hasPreposition || term.HasLocativePrefix(joined)
				return found
			}
			continue
		}
		if found.area != nil && (found.hasPreposition || p.isMainlyArea(joined, found.area)) {
			return found
		}
	}
	return phrase{}
}

func isLocative(words []string, index int) bool {
	if index < 0 || index >= len(words) {
		return false
	}
	meaning, _ := lexicon.Get(words[index])
	return meaning.IsLocative
}

// isPostposition is isLocative for a word after the area, where only Amharic has one.
func isPostposition(words []string, index int) bool {
	return isLocative(words, index) && amharic.HasEthiopic(words[index])
}

// findArea returns the area of that name with the most places. A city takes precedence over its own zone and region.
func (p Parser) findArea(joined string, filters []*model.Area) *model.Area {
	candidates := p.Areas.FindByName(joined)
	var best *model.Area
	for _, candidate := range candidates {
		containsCity := slices.ContainsFunc(candidates, func(other *model.Area) bool {
			return other != candidate && other.Level == model.LevelCity && area.Contains(candidate, other)
		})
		contradictsFilter := slices.ContainsFunc(filters, func(filter *model.Area) bool { return !canOverlap(filter, candidate) })
		if !containsCity && !contradictsFilter &&
			(best == nil || p.Areas.GetPlaceCount(candidate.ID) > p.Areas.GetPlaceCount(best.ID)) {
			best = candidate
		}
	}
	return best
}

func canOverlap(filter, other *model.Area) bool {
	return area.Contains(filter, other) || area.Contains(other, filter) ||
		other.Level == model.LevelNeighbourhood && filter.CityID != nil && other.CityID != nil && *filter.CityID == *other.CityID
}

// isMainlyArea tells a town from a village whose name more businesses bear, such as Selam.
func (p Parser) isMainlyArea(joined string, candidate *model.Area) bool {
	if isMajor(candidate) {
		return true
	}
	// ሃዊ is a name, although it is also a way to spell the zone Awi.
	if term.CountLetters(term.GetVariantKey(joined)) < term.MinTypoLetterCount && p.Names.GetFrequency(joined) > 0 && !p.Areas.HasName(joined) {
		return false
	}
	frequency := 0
	for word := range p.Names.MatchVariants(joined) {
		frequency = max(frequency, p.Names.GetFrequency(word))
	}
	placeCount := p.Areas.GetPlaceCount(candidate.ID)
	if candidate.Level == model.LevelNeighbourhood {
		placeCount *= neighbourhoodCountFactor
	}
	return placeCount >= frequency
}

// isMajor reports whether a name always means candidate. Only a well-known neighbourhood, like Merkato, has aliases.
func isMajor(candidate *model.Area) bool {
	return candidate.Level == model.LevelRegion || candidate.Level == model.LevelSubCity ||
		candidate.Level == model.LevelNeighbourhood && len(candidate.Aliases) > 0 || candidate.Population >= minMajorPopulation
}

// chooseArea returns the last area, or the innermost of nested ones, as in "Bole, Addis Ababa".
func chooseArea(phrases []phrase) *model.Area {
	var chosen *model.Area
	for _, current := range phrases {
		if current.area != nil && (chosen == nil || !area.Contains(current.area, chosen)) {
			chosen = current.area
		}
	}
	return chosen
}
