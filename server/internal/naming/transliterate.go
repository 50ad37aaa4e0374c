package naming

import (
	"slices"
	"strings"

	"sefer/internal/amharic"
)

var rowsByPhoneme = map[rune]rune{
	'b': 'በ', 'č': 'ቸ', 'ċ': 'ጨ', 'd': 'ደ', 'f': 'ፈ', 'g': 'ገ', 'h': 'ሀ', 'j': 'ጀ', 'k': 'ከ', 'l': 'ለ',
	'm': 'መ', 'n': 'ነ', 'ñ': 'ኘ', 'p': 'ፐ', 'ṗ': 'ጰ', 'q': 'ቀ', 'r': 'ረ', 's': 'ሰ', 'š': 'ሸ', 'ṣ': 'ጸ',
	't': 'ተ', 'ṭ': 'ጠ', 'v': 'ቨ', 'w': 'ወ', 'y': 'የ', 'z': 'ዘ', 'ž': 'ዠ',
}

var ordersByPhoneme = map[rune]amharic.Order{
	'e': amharic.OrderSchwa, 'u': amharic.OrderU, 'i': amharic.OrderI, 'a': amharic.OrderA,
	'é': amharic.OrderE, 'ɨ': amharic.OrderBare, 'o': amharic.OrderO,
}

var (
	// These accents mark the fifth order in gazetteer, French and Italian spellings.
	accentReplacer = strings.NewReplacer("ē", "ie", "é", "ie", "è", "ie", "ê", "ie", "ä", "e", "ø", "o", "ß", "s", "ı", "i")

	syllableReplacer = strings.NewReplacer("ኣ", "አ", "ክዋ", "ኳ", "ግዋ", "ጓ", "ቅዋ", "ቋ", "ዉ", "ው")
)

// transliterateWord spells a Latin word in Ethiopic by rule. It drops letters that have no phoneme.
func transliterateWord(word string) string {
	word = removeDiacritics(accentReplacer.Replace(strings.ToLower(word)))
	phonemes := applyRules(word, selectRules(word))
	return composeSyllables(applyRules(collapseRepeats(phonemes), sharedRules))
}

func selectRules(word string) []rule {
	switch {
	case oromoPattern.MatchString(word):
		return oromoRules
	case englishPattern.MatchString(word):
		return englishRules
	}
	return ethiopianRules
}

// collapseRepeats removes doubled characters, because Ethiopic marks neither gemination nor vowel length.
func collapseRepeats(text string) string {
	return string(slices.Compact([]rune(text)))
}

func composeSyllables(phonemes string) string {
	var syllables []amharic.Syllable
	followsConsonant := false
	for _, phoneme := range phonemes {
		row, isConsonant := rowsByPhoneme[phoneme]
		order, isVowel := ordersByPhoneme[phoneme]
		switch {
		case isConsonant:
			syllables = append(syllables, amharic.Syllable{Row: row, Order: amharic.OrderBare})
		case isVowel && followsConsonant:
			syllables[len(syllables)-1].Order = order
		case isVowel:
			syllables = append(syllables, amharic.Syllable{Row: 'አ', Order: order})
		}
		followsConsonant = isConsonant
	}
	letters := make([]rune, len(syllables))
	for index, syllable := range syllables {
		letters[index] = syllable.Letter()
	}
	return syllableReplacer.Replace(string(letters))
}
