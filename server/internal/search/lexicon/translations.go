package lexicon

import (
	"slices"
	"sync"

	"sefer/internal/naming"
	"sefer/internal/search/term"
)

// translationIndex maps a phrase to the joined phrases that mean the same in a name.
type translationIndex struct {
	// byVariantKey holds synonyms. The glossary lists its own spellings, and its short words have one key too often.
	byVariantKey map[string][]string
	byPhrase     map[string][]string
}

var loadTranslations = sync.OnceValue(func() translationIndex {
	index := translationIndex{byVariantKey: map[string][]string{}, byPhrase: map[string][]string{}}
	for _, row := range splitRows(synonyms) {
		var phrases []string
		for _, phrase := range row {
			phrases = append(phrases, term.Join(phrase))
		}
		for _, phrase := range phrases {
			key := term.GetVariantKey(phrase)
			index.byVariantKey[key] = slices.Concat(index.byVariantKey[key], phrases)
		}
	}
	for _, row := range naming.ListEquivalents() {
		var phrases []string
		for _, form := range row {
			phrases = append(phrases, term.Join(term.Split(form)))
		}
		for _, phrase := range phrases {
			index.byPhrase[phrase] = slices.Concat(index.byPhrase[phrase], phrases)
		}
	}
	return index
})

// ListTranslations returns the words that mean the same as word, or else as its stem, in a name.
func ListTranslations(word string) []string {
	index := loadTranslations()
	stem, _ := term.CutPrefix(word)
	for _, form := range []string{word, term.GetSingular(stem)} {
		if found := slices.Concat(index.byVariantKey[term.GetVariantKey(form)], index.byPhrase[form]); len(found) > 0 {
			slices.Sort(found)
			return slices.Compact(found)
		}
	}
	return nil
}
