// Package locale defines the two languages of the product.
package locale

import (
	"unicode"

	"golang.org/x/text/language"
)

// Language is a supported language code.
type Language string

// The supported languages.
const (
	English Language = "en"
	Amharic Language = "am"
)

var languageMatcher = language.NewMatcher([]language.Tag{language.English, language.Amharic})

// Text is one user-facing text in both languages.
type Text struct {
	En string
	Am string
}

// In returns the text in lang.
func (t Text) In(lang Language) string {
	if lang == Amharic {
		return t.Am
	}
	return t.En
}

// ParseAcceptLanguage returns the best language for an Accept-Language header. The default is English.
func ParseAcceptLanguage(header string) Language {
	if _, index := language.MatchStrings(languageMatcher, header); index == 1 {
		return Amharic
	}
	return English
}

// DetectLanguage returns the language of the script that carries most of text.
// An Ethiopic syllable counts as two Latin letters.
func DetectLanguage(text string) Language {
	ethiopicCount, latinCount := 0, 0
	for _, character := range text {
		switch {
		case unicode.Is(unicode.Ethiopic, character) && unicode.IsLetter(character):
			ethiopicCount++
		case unicode.Is(unicode.Latin, character):
			latinCount++
		}
	}
	if 2*ethiopicCount > latinCount {
		return Amharic
	}
	return English
}
