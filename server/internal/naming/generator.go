// Package naming generates the missing Amharic or English name of a place.
//
// Each word comes from the first of these that knows it: the glossary, the spellings learned from
// bilingual names, and transliteration, in which a model learned from those spellings corrects the rules.
package naming

import (
	"maps"
	"slices"
	"sync"
)

const somaliRegionID = "ET05"

// Pair is one name in both languages. As an input to Learn, it may have only one.
type Pair struct {
	En string
	Am string
}

// Generator translates generic words and transliterates proper words. It is safe for concurrent use.
type Generator struct {
	toAmharic dictionary
	toEnglish dictionary
	variants  variantIndex
	// loadLetterModel trains the model on its first call. Many names need none.
	loadLetterModel func() letterModel
	// amharicWords holds the usual spelling of each word that occurs in an Amharic name.
	amharicWords map[string]winner
	readsSomali  bool
}

// NewGenerator returns a Generator that has learned from names. Their order has no effect.
func NewGenerator(names []Pair) *Generator {
	return Learn(names).BuildGenerator()
}

// BuildGenerator returns a Generator that knows the glossary and v.
func (v Vocabulary) BuildGenerator() *Generator {
	glossary := loadGlossary()
	toAmharic, toEnglish := v.buildDictionaries()
	maps.Copy(toAmharic, glossary.toAmharic)
	maps.Copy(toEnglish, glossary.toEnglish)
	amharicVotes := voteCounts{}
	for _, counts := range []map[string]int{v.WordCounts, glossary.vocabulary.WordCounts} {
		for word, count := range counts {
			amharicVotes.addVotes(buildWordKey(word), word, count)
		}
	}
	spellings := slices.Concat(glossary.vocabulary.listSpellings(), v.listSpellings())
	return &Generator{
		toAmharic: toAmharic, toEnglish: toEnglish, variants: newVariantIndex(toAmharic),
		loadLetterModel: sync.OnceValue(func() letterModel { return trainLetterModel(spellings) }),
		amharicWords:    amharicVotes.selectWinners(),
	}
}

// ForRegion returns the Generator for names in the region with regionID, which can be nil.
// Somali and Afaan Oromo words look alike, so the region decides which rules read them.
func (g *Generator) ForRegion(regionID *string) *Generator {
	regional := *g
	regional.readsSomali = regionID != nil && *regionID == somaliRegionID
	return &regional
}

// translateTokens replaces each phrase that entries know, and passes every other token to
// translateUnknown, with the tokens translated so far.
func translateTokens(tokens []token, entries dictionaries, translateUnknown func(unknown token, previous []token) token) []token {
	var translated []token
	for len(tokens) > 0 {
		translation, tokenCount := entries.matchPhrase(tokens)
		if tokenCount == 0 {
			translation, tokenCount = translateUnknown(tokens[0], translated), 1
		}
		if translation.text != "" {
			translated = append(translated, translation)
		}
		tokens = tokens[tokenCount:]
	}
	return translated
}
