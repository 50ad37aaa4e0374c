// Package naming generates the missing Amharic or English name of a place.
package naming

import (
	"strings"

	"sefer/internal/amharic"

	"golang.org/x/text/cases"
	"golang.org/x/text/language"
)

// Pair is one name in both languages.
type Pair struct {
	En string
	Am string
}

// Generator translates generic words and transliterates proper words. It is safe for concurrent use.
type Generator struct {
	amharicByEnglish map[string]string
}

// NewGenerator returns a Generator that has learned spellings from pairs.
func NewGenerator(pairs []Pair) *Generator {
	generator := &Generator{amharicByEnglish: map[string]string{}}
	for _, pair := range pairs {
		englishWords, amharicWords := strings.Fields(strings.ToLower(pair.En)), strings.Fields(pair.Am)
		if len(englishWords) == len(amharicWords) {
			for index, word := range englishWords {
				generator.amharicByEnglish[word] = amharicWords[index]
			}
		}
	}
	return generator
}

// ToAmharic returns name in Amharic. The result has no Latin letter.
func (g *Generator) ToAmharic(name string) string {
	words := strings.Fields(strings.ToLower(name))
	for index, word := range words {
		if spelling, ok := g.amharicByEnglish[word]; ok {
			words[index] = spelling
		} else {
			words[index] = transliterateWord(word)
		}
	}
	return strings.Join(words, " ")
}

// ToEnglish returns name in English. The result has no Ethiopic character.
func (g *Generator) ToEnglish(name string) string {
	return cases.Title(language.English, cases.NoLower).String(amharic.Romanize(name))
}

func transliterateWord(word string) string {
	const consonants, vowels = "bcdfghjklmnpqrstvwxyz", "euia  o"
	rows := []rune("በከደፈገሀጀከለመነፐቀረሰተቨወጠየዘ")
	var syllables []rune
	for _, letter := range word {
		last := len(syllables) - 1
		if index := strings.IndexRune(consonants, letter); index >= 0 {
			syllables = append(syllables, rows[index]+rune(amharic.OrderBare))
		} else if order := strings.IndexRune(vowels, letter); order < 0 {
			syllables = append(syllables, letter)
		} else if last >= 0 && amharic.IsEthiopicLetter(syllables[last]) && syllables[last]%8 == rune(amharic.OrderBare) {
			syllables[last] += rune(order) - rune(amharic.OrderBare)
		} else {
			syllables = append(syllables, 'አ'+rune(order))
		}
	}
	return string(syllables)
}
