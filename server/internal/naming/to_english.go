package naming

import (
	"regexp"
	"strconv"
	"strings"
	"unicode"
	"unicode/utf8"

	"sefer/internal/amharic"
)

// minStemLength is the length in letters below which an affix is taken as part of the word (የሺ, ጣና).
const minStemLength = 3

// foundingPattern matches "founded in the year ...", which many church names end in.
var foundingPattern = regexp.MustCompile(`\sበ?\s?[፩-፼\d]+\s*ዓ\s?[./]\s?ም\.?(\s*የ?ተመ[ሠሰ]ረተ)?`)

// debrePattern matches the abbreviation of ደብረ in the names of churches.
var debrePattern = regexp.MustCompile(`(^|\s)ደ/`)

// prefixWords maps a prefix to its English word. English has none for the genitive የ.
var prefixWords = map[string]string{"የ": "", "ወ": "and"}

// ToEnglish returns name in English. The result has no Ethiopic character. Latin words are kept.
func (g *Generator) ToEnglish(name string) string {
	name = debrePattern.ReplaceAllString(foundingPattern.ReplaceAllString(name, ""), " ደብረ ")
	var tokens []token
	for _, current := range splitName(name) {
		tokens = append(tokens, g.splitAffixes(current)...)
	}
	return joinTokens(translateTokens(tokens, dictionaries{g.toEnglish}, romanizeToken))
}

// splitAffixes separates the prefixes, and the suffix ና ("and"), from a stem that is a known word.
func (g *Generator) splitAffixes(word token) []token {
	switch word.text {
	case "ና", "ወ":
		word.text = "and"
	case genitiveMarker:
		return nil
	}
	if _, isKnown := g.toEnglish[buildWordKey(word.text)]; isKnown {
		return []token{word}
	}
	if stem, ok := strings.CutSuffix(word.text, "ና"); ok && word.separator != "" && g.isKnownStem(stem) {
		return []token{{text: stem, separator: " "}, {text: "and", separator: word.separator}}
	}
	prefix, prefixSize := utf8.DecodeRuneInString(word.text)
	prefixWord, isPrefix := prefixWords[string(prefix)]
	if stem := word.text[prefixSize:]; isPrefix && g.isKnownStem(stem) {
		return []token{{text: prefixWord, separator: " "}, {text: stem, separator: word.separator}}
	}
	return []token{word}
}

func (g *Generator) isKnownStem(stem string) bool {
	known, ok := g.toEnglish[buildWordKey(stem)]
	return ok && (known.kind != kindProper || utf8.RuneCountInString(stem) >= minStemLength)
}

func romanizeToken(unknown token, _ []token) token {
	if !strings.ContainsFunc(unknown.text, func(character rune) bool { return unicode.Is(unicode.Ethiopic, character) }) {
		return unknown
	}
	if digits, isOrdinal := strings.CutSuffix(unknown.text, "ኛ"); isOrdinal && unknown.kind == kindNumber {
		unknown.text = digits + selectOrdinalSuffix(digits)
	} else if acronym, ok := readAcronym(unknown.text); ok {
		unknown.text = acronym
	} else {
		unknown.text = capitalizeWord(amharic.Romanize(unknown.text))
	}
	return unknown
}

func selectOrdinalSuffix(digits string) string {
	lastTwoDigits, _ := strconv.Atoi(digits[max(len(digits)-2, 0):])
	lastDigit := lastTwoDigits % 10
	if lastDigit < 1 || lastDigit > 3 || lastTwoDigits/10 == 1 {
		return "th"
	}
	return []string{"st", "nd", "rd"}[lastDigit-1]
}
