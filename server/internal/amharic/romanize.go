package amharic

import (
	"strconv"
	"strings"
	"unicode"
)

// consonantSpellings holds the everyday Latin spelling of each row that Normalize leaves.
var consonantSpellings = map[rune]string{
	'ሀ': "h", 'ለ': "l", 'መ': "m", 'ረ': "r", 'ሰ': "s", 'ሸ': "sh", 'ቀ': "k", 'በ': "b", 'ቨ': "v", 'ተ': "t",
	'ቸ': "ch", 'ነ': "n", 'ኘ': "gn", 'አ': "", 'ከ': "k", 'ወ': "w", 'ዘ': "z", 'ዠ': "zh", 'የ': "y", 'ደ': "d",
	'ዸ': "dh", 'ጀ': "j", 'ገ': "g", 'ጘ': "ng", 'ጠ': "t", 'ጨ': "ch", 'ጰ': "p", 'ጸ': "ts", 'ፈ': "f", 'ፐ': "p",
}

var vowelSpellings = map[Order]string{
	OrderSchwa: "e", OrderU: "u", OrderI: "i", OrderA: "a", OrderE: "e", OrderO: "o",
}

// Romanize returns normalized text with each Ethiopic word in lower-case ASCII, as Ethiopians
// commonly spell it (ጎንደር is "gonder"). Ethiopic numerals become digits. Other scripts are unchanged.
func Romanize(text string) string {
	var romanized strings.Builder
	for letters := []rune(Normalize(text)); len(letters) > 0; {
		word := readWord(letters)
		number, numeralCount := readNumber(letters)
		switch {
		case len(word) > 0:
			romanized.WriteString(romanizeWord(word))
			letters = letters[len(word):]
		case numeralCount > 0:
			romanized.WriteString(strconv.Itoa(number))
			letters = letters[numeralCount:]
		default:
			if !unicode.Is(unicode.Ethiopic, letters[0]) {
				romanized.WriteRune(letters[0])
			}
			letters = letters[1:]
		}
	}
	return romanized.String()
}

// readWord returns the syllables at the start of letters.
func readWord(letters []rune) []Syllable {
	var word []Syllable
	for _, letter := range letters {
		syllable, ok := ParseSyllable(letter)
		if !ok {
			break
		}
		word = append(word, syllable)
	}
	return word
}

// readNumber returns the value and length of the Ethiopic numeral below 10,000 at the start of letters.
func readNumber(letters []rune) (number, numeralCount int) {
	for _, letter := range letters {
		switch {
		case letter >= '፩' && letter <= '፱':
			number += int(letter-'፩') + 1
		case letter >= '፲' && letter <= '፺':
			number += (int(letter-'፲') + 1) * 10
		case letter == '፻' && number < 100:
			number = max(number, 1) * 100
		default:
			return number, numeralCount
		}
		numeralCount++
	}
	return number, numeralCount
}

func romanizeWord(word []Syllable) string {
	var romanized strings.Builder
	followsVowel := false
	for index, syllable := range word {
		vowel := spellVowel(word, index, followsVowel)
		romanized.WriteString(consonantSpellings[syllable.Row] + vowel)
		followsVowel = vowel != ""
	}
	return romanized.String()
}

func spellVowel(word []Syllable, index int, followsVowel bool) string {
	syllable := word[index]
	switch {
	case syllable.Order == OrderSchwa && (syllable.Row == 'ሀ' || syllable.Row == 'አ'):
		return "a"
	case syllable.Order != OrderBare:
		return vowelSpellings[syllable.Order]
	case syllable.Row == 'አ' && index == 0:
		return "e"
	case syllable.Row == 'አ' || needsEpenthesis(word, index, followsVowel):
		return "i"
	}
	return ""
}

// needsEpenthesis reports whether the sixth-order syllable at index is pronounced with a vowel.
// Amharic allows no cluster at the start of a word, two consonants inside it, and few pairs at its end.
func needsEpenthesis(word []Syllable, index int, followsVowel bool) bool {
	remaining := word[index+1:]
	switch {
	case len(remaining) == 0:
		return false
	case remaining[0] == Syllable{'ወ', OrderA}:
		return false
	case !followsVowel:
		return true
	case len(remaining) == 1 && remaining[0].Order == OrderBare:
		return !isFinalCluster(word[index].Row, remaining[0].Row)
	}
	return false
}

// isFinalCluster reports whether a word can end in the two consonants, as in ወርቅ but not ባህር.
func isFinalCluster(first, second rune) bool {
	if strings.ContainsRune("ለመረነወየሀ", second) {
		return strings.ContainsRune("ወየ", first)
	}
	return strings.ContainsRune("ለመረነወየሰሸፈከበ", first)
}
