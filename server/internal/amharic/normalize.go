package amharic

import (
	"strings"
	"unicode"
)

// homophoneRows maps a row to the row that Amharic pronounces the same. ቐ is Tigrinya's form of ቀ.
var homophoneRows = map[rune]rune{'ሐ': 'ሀ', 'ኀ': 'ሀ', 'ኸ': 'ሀ', 'ሠ': 'ሰ', 'ዐ': 'አ', 'ፀ': 'ጸ', 'ቐ': 'ቀ'}

// labializedRows maps each row of labialized velars to its plain row.
var labializedRows = map[rune]rune{'ቈ': 'ቀ', 'ቘ': 'ቀ', 'ኈ': 'ሀ', 'ዀ': 'ሀ', 'ኰ': 'ከ', 'ጐ': 'ገ'}

// homophoneLetters maps single letters that writers interchange within a row.
var homophoneLetters = map[rune]rune{'ሃ': 'ሀ', 'ኣ': 'አ', 'ኧ': 'አ', 'ዉ': 'ው'}

// Normalize returns one spelling for all that sound the same, for comparison and never for display.
// It folds homophones (ሐ to ሀ), expands labialized forms (ፏ and ፉዋ to ፍዋ), replaces Ethiopic
// punctuation with a space and collapses white space. Other scripts are unchanged.
func Normalize(text string) string {
	letters := []rune(FoldHomophones(strings.Map(replacePunctuation, text)))
	var normalized strings.Builder
	for index, letter := range letters {
		syllable, ok := ParseSyllable(letter)
		if !ok {
			normalized.WriteRune(letter)
			continue
		}
		precedesWa := index+1 < len(letters) && letters[index+1] == 'ዋ'
		for _, expanded := range expandLabialized(syllable, precedesWa) {
			normalized.WriteRune(foldHomophone(expanded.Letter()))
		}
	}
	return strings.Join(strings.Fields(normalized.String()), " ")
}

// FoldHomophones replaces each letter with the canonical letter of the same sound, and changes nothing else.
func FoldHomophones(text string) string {
	return strings.Map(foldHomophone, text)
}

func foldHomophone(letter rune) rune {
	if syllable, ok := ParseSyllable(letter); ok {
		if row, isHomophone := homophoneRows[syllable.Row]; isHomophone {
			letter = Syllable{row, syllable.Order}.Letter()
		}
	}
	if folded, ok := homophoneLetters[letter]; ok {
		return folded
	}
	return letter
}

// replacePunctuation maps Ethiopic punctuation to a space and drops gemination marks.
func replacePunctuation(character rune) rune {
	switch {
	case !unicode.Is(unicode.Ethiopic, character):
		return character
	case unicode.IsPunct(character):
		return ' '
	case unicode.IsMark(character):
		return -1
	}
	return character
}

// expandLabialized spells syllable without a labialized letter.
func expandLabialized(syllable Syllable, precedesWa bool) []Syllable {
	if row, ok := labializedRows[syllable.Row]; ok {
		switch syllable.Order {
		case OrderSchwa:
			syllable = Syllable{row, OrderO}
		case OrderBare:
			syllable = Syllable{row, OrderU}
		default:
			return []Syllable{{row, OrderBare}, {'ወ', syllable.Order}}
		}
	}
	switch {
	case syllable.Order == OrderLabialized:
		return []Syllable{{syllable.Row, OrderBare}, {'ወ', OrderA}}
	case syllable.Order == OrderU && precedesWa:
		return []Syllable{{syllable.Row, OrderBare}}
	}
	return []Syllable{syllable}
}
