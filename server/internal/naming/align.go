package naming

import (
	"slices"
	"strings"
)

// Costs of the steps that align a Latin word with phonemes.
const (
	costMinor = 1
	costVowel = 2
	// costConsonant is the cost of a difference that makes two words unrelated.
	costConsonant = 6
)

// phonemesByLetter holds the phonemes that a Latin letter can stand for, other than itself.
var phonemesByLetter = map[byte]string{
	'a': "eé", 'c': "ksčċqš", 'd': "j", 'e': "éi", 'g': "jñž", 'i': "y", 'j': "yž", 'k': "qh", 'n': "ñ", 'o': "e",
	'p': "ṗf", 'q': "k", 's': "šzṣž", 't': "ṭṣšč", 'u': "w", 'v': "b", 'x': "kṭsz", 'y': "i", 'z': "žṣs", '\'': "ʔ",
}

// digraphs are the pairs of consonant letters that can stand for one phoneme.
var digraphs = []string{"ck", "dg", "dj", "gn", "sc", "tc", "ts", "tz"}

// alignment assigns zero or more phonemes to each letter of a word.
type alignment struct {
	// readings has one element per letter.
	readings []string
	cost     int
}

// alignLetters returns the cheapest alignment of word, which is not empty and in lower-case ASCII, with phonemes.
// A phoneme without a letter of its own belongs to the next letter.
func alignLetters(word string, phonemes []rune) alignment {
	// costs[i][j] is the cost of aligning word[i:] with phonemes[j:].
	costs := make([][]int, len(word)+1)
	for i := len(word); i >= 0; i-- {
		costs[i] = make([]int, len(phonemes)+1)
		for j := len(phonemes); j >= 0; j-- {
			if i < len(word) || j < len(phonemes) {
				costs[i][j], _, _ = selectStep(word, phonemes, costs, i, j)
			}
		}
	}
	readings := make([]string, len(word))
	for i, j := 0, 0; j < len(phonemes); {
		_, nextI, nextJ := selectStep(word, phonemes, costs, i, j)
		readings[min(i, len(word)-1)] += string(phonemes[j:nextJ])
		i, j = nextI, nextJ
	}
	return alignment{readings, costs[0][0]}
}

// selectStep returns the total cost and the target of the cheapest step from word[i:] and phonemes[j:].
func selectStep(word string, phonemes []rune, costs [][]int, i, j int) (cost, nextI, nextJ int) {
	cost = -1
	consider := func(stepCost, targetI, targetJ int) {
		if total := stepCost + costs[targetI][targetJ]; cost < 0 || total < cost {
			cost, nextI, nextJ = total, targetI, targetJ
		}
	}
	if i < len(word) && j < len(phonemes) {
		consider(getMatchCost(word[i], phonemes[j]), i+1, j+1)
	}
	if j < len(phonemes) {
		consider(getUnwrittenPhonemeCost(word, phonemes, j), i, j+1)
	}
	if i < len(word) {
		consider(getSilentLetterCost(word, i), i+1, j)
	}
	return cost, nextI, nextJ
}

func getMatchCost(letter byte, phoneme rune) int {
	switch {
	case rune(letter) == phoneme || strings.ContainsRune(phonemesByLetter[letter], phoneme):
		return 0
	case isVowel(rune(letter)) && isVowel(phoneme):
		return costVowel
	}
	return 2 * costConsonant
}

func getSilentLetterCost(word string, index int) int {
	letter := word[index]
	switch {
	case letter == '\'' || index > 0 && word[index-1] == letter:
		return 0
	case index > 0 && (letter == 'h' || slices.Contains(digraphs, word[index-1:index+1])):
		return 0
	case index == len(word)-1 && strings.IndexByte("aou", letter) >= 0:
		return costConsonant
	case letter == 'e' || letter == 'i' || index > 0 && strings.HasPrefix(word[index-1:], "igh"):
		return costMinor
	case isVowel(rune(letter)) || index > 0 && (letter == 'y' || letter == 'w'):
		return costVowel
	}
	return costConsonant
}

func getUnwrittenPhonemeCost(word string, phonemes []rune, index int) int {
	phoneme := phonemes[index]
	switch {
	case phoneme == 'ʔ':
		return 0
	case (phoneme == 'y' || phoneme == 'w') && (index > 0 || word[0] == 'u'):
		return costMinor
	case phoneme == 's' && strings.Contains(word, "x"):
		return costMinor
	case isVowel(phoneme):
		return costVowel
	}
	return costConsonant
}

// isTransliteration reports whether the aligned words are one word in two scripts, and not a
// translation (Lion, አንበሳ) or unrelated.
func (a alignment) isTransliteration() bool {
	return a.cost < costConsonant && a.cost <= (len(a.readings)+1)/2
}
