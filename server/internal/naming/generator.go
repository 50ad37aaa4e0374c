// Package naming generates the missing Amharic or English name of a place.
//
// Each word comes from the first of these that knows it: the glossary, the spellings learned from
// bilingual names, and the transliteration rules.
package naming

import "maps"

// Pair is one name in both languages.
type Pair struct {
	En string
	Am string
}

// Generator translates generic words and transliterates proper words. It is safe for concurrent use.
type Generator struct {
	toAmharic dictionary
	toEnglish dictionary
	variants  variantIndex
}

// NewGenerator returns a Generator that has learned spellings from pairs. Their order has no effect.
func NewGenerator(pairs []Pair) *Generator {
	toAmharic, toEnglish := learnSpellings(pairs)
	maps.Copy(toAmharic, loadGlossary().toAmharic)
	maps.Copy(toEnglish, loadGlossary().toEnglish)
	return &Generator{toAmharic: toAmharic, toEnglish: toEnglish, variants: newVariantIndex(toAmharic)}
}

// translateTokens replaces each phrase that entries knows, and passes every other token to
// translateUnknown, with the tokens translated so far.
func translateTokens(tokens []token, entries dictionary, translateUnknown func(unknown token, previous []token) token) []token {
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
