// Package term turns text in either script into comparable words, and finds the words that resemble one.
package term

import (
	"strings"
	"unicode"
	"unicode/utf8"

	"sefer/internal/amharic"

	"golang.org/x/text/unicode/norm"
)

// letterReplacer spells the letters of scholarly romanization as everyday Latin.
var letterReplacer = strings.NewReplacer("ä", "e", "ə", "i", "ǝ", "i", "š", "sh", "č", "ch", "ǧ", "j", "ñ", "gn")

const apostrophes = "'’‘`´ʼʻʾʿ"

type script int

const (
	noScript script = iota
	digitScript
	ethiopicScript
	otherScript
)

// Split returns the normalized words of text: lower case, without accents, apostrophes and homophone letters.
// Initials form one word, so "C.B.E." is "cbe".
func Split(text string) []string {
	var spaced strings.Builder
	previous := noScript
	for _, character := range norm.NFKD.String(letterReplacer.Replace(strings.ToLower(amharic.Normalize(text)))) {
		if unicode.In(character, unicode.M, unicode.Cf) || strings.ContainsRune(apostrophes, character) {
			continue
		}
		current := getScript(character)
		if current != previous {
			spaced.WriteByte(' ')
		}
		if current != noScript {
			spaced.WriteRune(unicode.ToLower(character))
		}
		previous = current
	}
	return joinInitials(strings.Fields(spaced.String()))
}

func getScript(character rune) script {
	switch {
	case unicode.IsNumber(character):
		return digitScript
	case !unicode.IsLetter(character):
		return noScript
	case unicode.Is(unicode.Ethiopic, character):
		return ethiopicScript
	}
	return otherScript
}

func joinInitials(words []string) []string {
	var joined []string
	for index, word := range words {
		if index > 0 && isInitial(word) && isInitial(words[index-1]) {
			joined[len(joined)-1] += word
		} else {
			joined = append(joined, word)
		}
	}
	return joined
}

func isInitial(word string) bool {
	return len(word) == 1 && word[0] >= 'a' && word[0] <= 'z'
}

// Join returns words without spaces, the form in which phrases and whole names are compared.
func Join(words []string) string {
	return strings.Join(words, "")
}

// CountLetters returns the number of code points in word.
func CountLetters(word string) int {
	return utf8.RuneCountInString(word)
}
