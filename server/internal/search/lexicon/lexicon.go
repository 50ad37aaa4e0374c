// Package lexicon knows the everyday words of a search in both languages: categories, topics and fillers.
package lexicon

import (
	"strings"

	"sefer/internal/model"
	"sefer/internal/search/term"
)

// MaxPhraseWordCount is the length of the longest phrase.
const MaxPhraseWordCount = 2

// Meaning is what a phrase says. The zero value is that of a filler.
type Meaning struct {
	Category model.Category
	// Topic is the id of a part of Category, such as "injera" or "church".
	Topic string
	// IsLocative marks a preposition of place.
	IsLocative bool
}

var (
	// meanings is keyed by term.Join of a phrase.
	meanings = buildMeanings()
	// Phrases holds the phrases of categories and topics, for matching incomplete and mistyped words.
	Phrases          = buildPhrases()
	phrasesByMeaning = groupPhrases()
	qualifiers       = buildQualifiers()
)

func splitPhrases(list string) [][]string {
	var phrases [][]string
	for phrase := range strings.SplitSeq(list, ",") {
		phrases = append(phrases, term.Split(phrase))
	}
	return phrases
}

func buildMeanings() map[string]Meaning {
	built := map[string]Meaning{}
	add := func(list string, meaning Meaning) {
		for _, phrase := range splitPhrases(list) {
			built[term.Join(phrase)] = meaning
		}
	}
	add(fillerPhrases, Meaning{})
	add(locativePhrases, Meaning{IsLocative: true})
	for _, category := range model.Categories {
		add(categoryPhrases[category], Meaning{Category: category})
		for _, list := range topicPhrases[category] {
			topic, _, _ := strings.Cut(list, ",")
			add(list, Meaning{Category: category, Topic: topic})
		}
	}
	return built
}

func buildPhrases() *term.Vocabulary {
	frequencies := map[string]int{}
	for phrase, meaning := range meanings {
		if meaning.Category != "" {
			frequencies[phrase] = 1
		}
	}
	return term.NewVocabulary(frequencies)
}

func buildQualifiers() map[string]bool {
	built := map[string]bool{}
	for _, word := range term.Split(qualifierWords) {
		built[word] = true
	}
	return built
}

// IsQualifier reports whether word is a part of a name that people add or omit freely, such as "Saint".
func IsQualifier(word string) bool {
	return qualifiers[word]
}

// Get returns the meaning of a joined phrase in exactly this form.
func Get(phrase string) (Meaning, bool) {
	meaning, ok := meanings[phrase]
	return meaning, ok
}

// Find is Get that also accepts a category or a topic in the plural or with a preposition.
func Find(phrase string) (Meaning, bool) {
	if meaning, ok := meanings[phrase]; ok {
		return meaning, true
	}
	stem, _ := term.CutPrefix(phrase)
	conjunct, _ := term.CutConjunction(phrase)
	for _, form := range []string{term.GetSingular(phrase), stem, term.GetSingular(stem), conjunct} {
		if meaning := meanings[form]; meaning.Category != "" {
			return meaning, true
		}
	}
	return Meaning{}, false
}

// AreRelated is true for cafes and restaurants, which people and signs do not tell apart.
func AreRelated(first, second model.Category) bool {
	servesFood := func(category model.Category) bool {
		return category == model.CategoryRestaurant || category == model.CategoryCafe
	}
	return servesFood(first) && servesFood(second)
}

// ListPhrases returns the joined phrases that have meaning.
func ListPhrases(meaning Meaning) []string {
	return phrasesByMeaning[meaning]
}

func groupPhrases() map[Meaning][]string {
	built := map[Meaning][]string{}
	for phrase, meaning := range meanings {
		built[meaning] = append(built[meaning], phrase)
	}
	return built
}

// FindTopics returns the topics that the words of a review mention, with repeats.
func FindTopics(words []string) []string {
	var topics []string
	for start := range words {
		for end := start + 1; end <= min(start+MaxPhraseWordCount, len(words)); end++ {
			phrase := term.Join(words[start:end])
			meaning, ok := Find(phrase)
			if !ok {
				meaning, _ = Find(term.GetIndefinite(phrase))
			}
			if meaning.Topic != "" {
				topics = append(topics, meaning.Topic)
			}
		}
	}
	return topics
}
