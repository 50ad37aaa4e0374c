package naming

import (
	"math"
	"regexp"
	"slices"
	"strings"
	"unicode/utf8"
)

// A reading that is a word of n Amharic names gains knownWordBonus + countWeight * ln(n) in log probability.
const (
	knownWordBonus = 2.0
	countWeight    = 0.3
	// minKnownWordLength is the length in letters below which a reading is a known word by chance.
	minKnownWordLength = 3
)

var (
	// These accents mark the fifth order in gazetteer, French and Italian spellings.
	accentReplacer = strings.NewReplacer("ē", "ie", "é", "ie", "è", "ie", "ê", "ie", "ä", "e", "ø", "o", "ß", "s", "ı", "i")
	// glideReplacer spells the vowels of Sofia as Amharic does, where the model leaves them apart.
	glideReplacer    = strings.NewReplacer("iʔa", "iya", "iʔo", "iyo")
	nonLetterPattern = regexp.MustCompile(`[^a-z']`)
)

// foldLatinWord returns word in lower-case ASCII letters and apostrophes.
func foldLatinWord(word string) string {
	return nonLetterPattern.ReplaceAllString(removeDiacritics(accentReplacer.Replace(strings.ToLower(word))), "")
}

// transliterateWord spells a Latin word in Ethiopic. Among the likely readings, it prefers a word
// that occurs in Amharic names.
func (g *Generator) transliterateWord(word string) string {
	word = foldLatinWord(word)
	if word == "" {
		return ""
	}
	language := detectOrthography(word)
	if g.readsSomali && isSomaliSpelling(word) {
		language = somaliOrthography
	}
	best, bestScore := language.transliterate(word), math.Inf(-1)
	if language.isPhonemic {
		return best
	}
	for _, current := range g.loadLetterModel().listCandidates(word) {
		spelling, score := composeSyllables(glideReplacer.Replace(current.phonemes)), current.logProbability
		if known, ok := g.amharicWords[buildWordKey(spelling)]; ok && utf8.RuneCountInString(spelling) >= minKnownWordLength {
			spelling, score = known.text, score+knownWordBonus+countWeight*math.Log(float64(known.count))
		}
		if score > bestScore && spelling != "" {
			best, bestScore = spelling, score
		}
	}
	return best
}

// collapseRepeats removes doubled characters, because Ethiopic marks neither gemination nor vowel length.
func collapseRepeats(text string) string {
	return string(slices.Compact([]rune(text)))
}
