package naming

import (
	"regexp"
	"strings"
)

// letterNames holds the Amharic names of the letters A to Z.
var letterNames = strings.Fields("ኤ ቢ ሲ ዲ ኢ ኤፍ ጂ ኤች አይ ጄ ኬ ኤል ኤም ኤን ኦ ፒ ኪው አር ኤስ ቲ ዩ ቪ ደብሊው ኤክስ ዋይ ዜድ")

var (
	// An acronym is one letter, has no vowel, or is in capitals and either short or unpronounceable.
	acronymPattern = regexp.MustCompile(
		`^([A-Za-z]|(?i:[b-df-hj-np-tv-xz]{2,5})|[A-Z]{2}|[A-Z][^AEIOUa-z][A-Z]|[A-Z]?[B-DF-GJ-NP-TV-XZ]{3}[A-Z]?|AA[A-Z]{1,3})$`)
	// Other letter names also occur in words: ኬቲ is Keti, and not KT.
	distinctLetterNamePattern = regexp.MustCompile(`ኤ[ፍችምንስ]|ኤክስ|ዜድ`)
)

// spellAcronym returns the names of the letters of word, or false if word is not an acronym.
func spellAcronym(word string) (string, bool) {
	if !acronymPattern.MatchString(word) {
		return "", false
	}
	var spelling strings.Builder
	for _, letter := range strings.ToUpper(word) {
		if letter >= 'A' && letter <= 'Z' {
			spelling.WriteString(letterNames[letter-'A'])
		}
	}
	return spelling.String(), true
}

// readAcronym returns the Latin letters that word names, or false if word is not an acronym.
func readAcronym(word string) (string, bool) {
	var acronym []rune
	for remaining := word; remaining != ""; {
		letter, name := matchLetterName(remaining)
		if name == "" {
			return "", false
		}
		acronym = append(acronym, letter)
		remaining = remaining[len(name):]
	}
	return string(acronym), len(acronym) == 1 || distinctLetterNamePattern.MatchString(word)
}

// matchLetterName returns the longest letter name at the start of text, or "" if there is none.
func matchLetterName(text string) (letter rune, name string) {
	for index, candidate := range letterNames {
		if strings.HasPrefix(text, candidate) && len(candidate) > len(name) {
			letter, name = 'A'+rune(index), candidate
		}
	}
	return letter, name
}
