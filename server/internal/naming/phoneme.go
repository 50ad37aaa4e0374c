package naming

import (
	"strings"

	"sefer/internal/amharic"
)

// A phoneme is one character: š (ሸ), č (ቸ), ñ (ኘ), ž (ዠ), q (ቀ), ṭ (ጠ), ċ (ጨ), ṣ (ጸ), ṗ (ጰ), ʔ (አ), and the
// vowels e (ለ), é (ሌ) and ɨ (ል). Other letters have their usual values.

var rowsByPhoneme = map[rune]rune{
	'b': 'በ', 'č': 'ቸ', 'ċ': 'ጨ', 'd': 'ደ', 'f': 'ፈ', 'g': 'ገ', 'h': 'ሀ', 'j': 'ጀ', 'k': 'ከ', 'l': 'ለ',
	'm': 'መ', 'n': 'ነ', 'ñ': 'ኘ', 'p': 'ፐ', 'ṗ': 'ጰ', 'q': 'ቀ', 'r': 'ረ', 's': 'ሰ', 'š': 'ሸ', 'ṣ': 'ጸ',
	't': 'ተ', 'ṭ': 'ጠ', 'v': 'ቨ', 'w': 'ወ', 'y': 'የ', 'z': 'ዘ', 'ž': 'ዠ', 'ʔ': 'አ',
}

var ordersByPhoneme = map[rune]amharic.Order{
	'e': amharic.OrderSchwa, 'u': amharic.OrderU, 'i': amharic.OrderI, 'a': amharic.OrderA,
	'é': amharic.OrderE, 'ɨ': amharic.OrderBare, 'o': amharic.OrderO,
}

var (
	phonemesByRow   = invertMap(rowsByPhoneme)
	phonemesByOrder = invertMap(ordersByPhoneme)

	syllableReplacer = strings.NewReplacer("ኣ", "አ", "ክዋ", "ኳ", "ግዋ", "ጓ", "ቅዋ", "ቋ", "ዉ", "ው")
)

func invertMap[Key, Value comparable](original map[Key]Value) map[Value]Key {
	inverted := map[Value]Key{}
	for key, value := range original {
		inverted[value] = key
	}
	return inverted
}

func isVowel(phoneme rune) bool {
	return strings.ContainsRune("aeiouéɨ", phoneme)
}

// listPhonemes returns the phonemes of an Ethiopic word, without the vowel of the sixth order.
func listPhonemes(word string) []rune {
	var phonemes []rune
	for _, letter := range amharic.Normalize(word) {
		syllable, _ := amharic.ParseSyllable(letter)
		consonant, ok := phonemesByRow[syllable.Row]
		switch {
		case !ok:
		case syllable.Order == amharic.OrderBare:
			phonemes = append(phonemes, consonant)
		case letter == 'ሀ' || letter == 'አ':
			phonemes = append(phonemes, consonant, 'a')
		default:
			phonemes = append(phonemes, consonant, phonemesByOrder[syllable.Order])
		}
	}
	return phonemes
}

// composeSyllables spells phonemes in Ethiopic. It drops any other character.
func composeSyllables(phonemes string) string {
	var syllables []amharic.Syllable
	followsConsonant := false
	for _, phoneme := range phonemes {
		row, isConsonant := rowsByPhoneme[phoneme]
		switch {
		case isConsonant:
			syllables = append(syllables, amharic.Syllable{Row: row, Order: amharic.OrderBare})
		case isVowel(phoneme) && followsConsonant:
			syllables[len(syllables)-1].Order = ordersByPhoneme[phoneme]
		case isVowel(phoneme):
			syllables = append(syllables, amharic.Syllable{Row: 'አ', Order: ordersByPhoneme[phoneme]})
		}
		followsConsonant = isConsonant
	}
	letters := make([]rune, len(syllables))
	for index, syllable := range syllables {
		letters[index] = syllable.Letter()
	}
	return syllableReplacer.Replace(string(letters))
}
