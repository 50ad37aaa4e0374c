package naming

import (
	"regexp"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// tokenKind tells how the word order rules treat a token.
type tokenKind int

const (
	kindProper tokenKind = iota
	kindNoun             // a kind of place: hotel, school
	kindTerm             // any other translated word
	kindNumber
	kindBoundary // punctuation that ends a part of the name
)

// token is one word, phrase or punctuation mark of a name.
type token struct {
	text string
	kind tokenKind
	// separator is the text between this token and the next.
	separator string
}

var (
	// A word stays in one script. Apostrophes mark ejectives (K'ale) and possessives.
	tokenPattern = regexp.MustCompile(`\d+(?i:st|nd|rd|th)\b|\d+ኛ?|[\p{Latin}][\p{Latin}\pM']*|\p{Ethiopic}+|\s[-/]\s?|[-/]\s|[^\s./'-]`)

	punctuationReplacer = strings.NewReplacer(
		"’", "'", "‘", "'", "`", "'", "´", "'", "ʼ", "'", "ʻ", "'", "ʽ", "'", "_", " ",
		"፡", " ", "።", " ", "፣", ",", "፤", ",", "፥", ",", "፦", ",", "፧", "?", "፨", " ", "፠", " ", "&", " and ",
	)
	spacingReplacer = strings.NewReplacer(" ,", ",", " ፣", "፣")
)

// splitName returns the tokens of name, with their separators.
func splitName(name string) []token {
	name = norm.NFC.String(strings.ToValidUTF8(name, ""))
	name = strings.Join(strings.Fields(punctuationReplacer.Replace(name)), " ")
	spans := tokenPattern.FindAllStringIndex(name, -1)
	tokens := make([]token, len(spans))
	for index, span := range spans {
		separatorEnd := len(name)
		if index+1 < len(spans) {
			separatorEnd = spans[index+1][0]
		}
		text := name[span[0]:span[1]]
		separator := strings.ReplaceAll(name[span[1]:separatorEnd], "'", "")
		tokens[index] = token{text: text, kind: classifyText(text), separator: separator}
	}
	return tokens
}

func classifyText(text string) tokenKind {
	switch {
	case strings.ContainsFunc(text, unicode.IsDigit):
		return kindNumber
	case strings.ContainsFunc(text, unicode.IsLetter), strings.ContainsFunc(text, unicode.IsNumber):
		return kindProper
	}
	return kindBoundary
}

// joinTokens is the inverse of splitName. It skips tokens with no text.
func joinTokens(tokens []token) string {
	var name strings.Builder
	for _, current := range tokens {
		if current.text != "" {
			name.WriteString(current.text + current.separator)
		}
	}
	return spacingReplacer.Replace(strings.Join(strings.Fields(name.String()), " "))
}

func isLatinLetter(character rune) bool {
	return unicode.Is(unicode.Latin, character)
}

func hasLatin(text string) bool {
	return strings.ContainsFunc(text, isLatinLetter)
}
