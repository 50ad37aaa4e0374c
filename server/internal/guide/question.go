package guide

import (
	"slices"
	"strings"

	"sefer/internal/search/term"
)

const maxPhraseWordCount = 3

// question is what a user asked, reduced to a search text and the constraints that a search text cannot express.
type question struct {
	// words are the normalized words that Search has to read.
	words       []string
	descriptors []string
	// need is a category word that the question implies, such as "pharmacy" for "headache".
	need            string
	isNearMe        bool
	isOpenNow       bool
	isBestRequested bool
}

// phraseEffects maps each phrase of words.go, normalized, to what it does to a question.
var phraseEffects = buildPhraseEffects()

func listPhrases(list string) []string {
	var phrases []string
	for phrase := range strings.SplitSeq(list, ",") {
		phrases = append(phrases, strings.Join(term.Split(phrase), " "))
	}
	return phrases
}

func buildPhraseEffects() map[string]func(*question, string) {
	effects := map[string]func(*question, string){}
	add := func(list string, effect func(*question, string)) {
		for _, phrase := range listPhrases(list) {
			effects[phrase] = effect
		}
	}
	add(fillerPhrases, func(*question, string) {})
	add(descriptorPhrases, func(q *question, phrase string) { q.descriptors = append(q.descriptors, phrase) })
	add(nearMePhrases, func(q *question, _ string) { q.isNearMe = true })
	add(openNowPhrases, func(q *question, _ string) { q.isOpenNow = true })
	add(bestPhrases, func(q *question, _ string) { q.isBestRequested = true })
	for need, list := range needPhrases {
		add(list, func(q *question, _ string) { q.need = need })
	}
	return effects
}

// parseQuestion applies the longest known phrase at each word, from the left, and keeps the other words.
func parseQuestion(text string) question {
	var parsed question
	for words := term.Split(text); len(words) > 0; {
		length := parsed.applyFirstPhrase(words)
		if length == 0 {
			parsed.words, length = append(parsed.words, words[0]), 1
		}
		words = words[length:]
	}
	return parsed
}

// applyFirstPhrase returns the word count of the phrase that it applied, or 0.
func (q *question) applyFirstPhrase(words []string) int {
	for length := min(len(words), maxPhraseWordCount); length > 0; length-- {
		phrase := strings.Join(words[:length], " ")
		if effect, ok := phraseEffects[phrase]; ok {
			effect(q, phrase)
			return length
		}
	}
	return 0
}

// location is the part of a question that says where, but names no known area.
type location struct {
	words []string
	// subjectWords are the other words of the question.
	subjectWords []string
	canBePlace   bool
}

// findUnknownLocation returns the location that one of nameWords, which Search did not understand, is part of.
func (q *question) findUnknownLocation(nameWords []string) (location, bool) {
	isMarker := func(index int, lists ...string) bool {
		return index >= 0 && index < len(q.words) && slices.Contains(listPhrases(strings.Join(lists, ",")), q.words[index])
	}
	for index, word := range q.words {
		if !slices.Contains(nameWords, word) {
			continue
		}
		before := index - 1
		if isMarker(before, "the") {
			before--
		}
		if isMarker(before, containmentMarkersBefore, proximityMarkersBefore) {
			return location{q.words[index:], q.words[:before], isMarker(before, proximityMarkersBefore)}, true
		}
		for after := index + 1; after < len(q.words); after++ {
			if isMarker(after, containmentMarkersAfter, proximityMarkersAfter) {
				return location{q.words[:after], q.words[after+1:], isMarker(after, proximityMarkersAfter)}, true
			}
		}
	}
	return location{}, false
}
