package naming

import (
	"cmp"
	"maps"
	"math"
	"slices"
	"strings"
)

const (
	beamWidth = 24
	// minProbability is the probability below which a reading of a letter is not considered.
	minProbability = 0.005
	// ruleShare is the probability that goes to the rules' reading of a letter. The classifier divides the rest.
	ruleShare      = 0.3
	contextPadding = "###"
)

// contextWindows are the counts of letters before and after a letter that form one feature each.
var contextWindows = [][2]int{{0, 0}, {1, 0}, {0, 1}, {1, 1}, {2, 0}, {0, 2}, {2, 1}, {1, 2}, {2, 2}, {3, 0}, {0, 3}}

// letterModel has one classifier per Latin letter. It predicts the letter's reading, which is zero or
// more phonemes, from the neighbouring letters and from the reading that the rules give it.
type letterModel map[byte]*classifier

// letterContext describes one letter of a word.
type letterContext struct {
	features    []string
	ruleReading string
}

// candidate is one reading of a word.
type candidate struct {
	phonemes       string
	logProbability float64
}

// trainLetterModel learns from spellings, which pair a folded Latin word with its transliteration.
func trainLetterModel(spellings []Pair) letterModel {
	examples := map[byte][]example{}
	for _, spelling := range spellings {
		readings := alignLetters(spelling.En, listPhonemes(spelling.Am)).readings
		hasSilentEnd := strings.HasSuffix(spelling.En, "e") && readings[len(readings)-1] == ""
		if hasSilentEnd && detectOrthography(spelling.En) == ethiopianOrthography {
			continue // An English word that looks Ethiopian (lime) would silence the last letter of Bilate.
		}
		for index, context := range listLetterContexts(spelling.En) {
			letter := spelling.En[index]
			examples[letter] = append(examples[letter], example{context.features, readings[index]})
		}
	}
	model := letterModel{}
	for letter := range examples {
		model[letter] = trainClassifier(examples[letter])
	}
	return model
}

func listLetterContexts(word string) []letterContext {
	language := detectOrthography(word)
	ruleReadings := alignLetters(word, listPhonemes(language.transliterate(word))).readings
	padded := contextPadding + word + contextPadding
	shape := strings.Map(getLetterClass, padded)
	contexts := make([]letterContext, len(word))
	for index := range word {
		center := index + len(contextPadding)
		features := []string{
			"rule " + ruleReadings[index],
			language.name + " rule " + ruleReadings[index],
			language.name + " shape " + shape[center-2:center+3],
			language.name + " shape " + shape[center-3:center+4],
			language.name + " before " + padded[center-1:center] + shape[center+1:center+4],
			language.name + " after " + shape[center-3:center] + padded[center+1:center+2],
			"vowels " + strings.Map(keepVowel, word[:index]) + "_" + strings.Map(keepVowel, word[index+1:]),
		}
		for _, window := range contextWindows {
			features = append(features, padded[center-window[0]:center]+"_"+padded[center+1:center+1+window[1]])
		}
		contexts[index] = letterContext{features, ruleReadings[index]}
	}
	return contexts
}

func getLetterClass(letter rune) rune {
	switch {
	case letter == '#':
		return letter
	case isVowel(letter):
		return 'V'
	}
	return 'C'
}

func keepVowel(letter rune) rune {
	if isVowel(letter) {
		return letter
	}
	return -1
}

// listCandidates returns the most probable readings of word, best first.
func (m letterModel) listCandidates(word string) []candidate {
	beam := []candidate{{}}
	for index, context := range listLetterContexts(word) {
		if index > 0 && word[index] == word[index-1] && context.ruleReading == "" {
			continue // Ethiopic does not mark gemination.
		}
		probabilities := m.predictReadings(word[index], context)
		var extended []candidate
		for _, reading := range slices.Sorted(maps.Keys(probabilities)) {
			for _, prefix := range beam {
				extended = append(extended, candidate{prefix.phonemes + reading, prefix.logProbability + math.Log(probabilities[reading])})
			}
		}
		slices.SortStableFunc(extended, func(a, b candidate) int { return cmp.Compare(b.logProbability, a.logProbability) })
		beam = extended[:min(len(extended), beamWidth)]
	}
	return beam
}

// predictReadings returns the probability of each likely reading of letter.
func (m letterModel) predictReadings(letter byte, context letterContext) map[string]float64 {
	probabilities := map[string]float64{context.ruleReading: ruleShare}
	if trained := m[letter]; trained != nil {
		for class, probability := range trained.predict(context.features) {
			if probability >= minProbability {
				probabilities[trained.classes[class]] += (1 - ruleShare) * probability
			}
		}
	}
	return probabilities
}
