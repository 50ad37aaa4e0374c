package naming

import (
	"regexp"
	"slices"
	"strings"
	"unicode"
)

// functionWords have no word of their own in an Amharic name.
var functionWords = map[string]string{"the": "", "of": genitiveMarker}

// pluralPattern also matches a possessive without its apostrophe. In a shorter word the s is no suffix (Anas).
var pluralPattern = regexp.MustCompile(`^(.{3,}[^s])s$`)

var romanNumerals = map[string]string{"II": "2", "III": "3", "IV": "4"}

// ToAmharic returns name in Amharic. The result has no Latin letter. Ethiopic words are kept.
func (g *Generator) ToAmharic(name string) string {
	tokens := splitName(name)
	for index := range tokens {
		tokens[index].text = g.correctTypo(tokens[index].text)
	}
	entries := dictionaries{loadGlossary().selectSenses(tokens), g.toAmharic}
	if translated := joinTokens(applyAmharicGrammar(translateTokens(tokens, entries, g.transliterateToken))); translated != "" {
		return translated
	}
	return g.transliterateWord(name) // The name consists of function words.
}

// correctTypo returns the generic word that word misspells, or word itself.
func (g *Generator) correctTypo(word string) string {
	key := buildWordKey(word)
	if _, isKnown := g.toAmharic[key]; isKnown {
		return word
	}
	if corrected, ok := g.variants.correctTypo(key); ok {
		return corrected
	}
	return word
}

func (g *Generator) transliterateToken(unknown token, previous []token) token {
	functionWord, isFunctionWord := functionWords[strings.ToLower(unknown.text)]
	digits, isRomanNumeral := romanNumerals[unknown.text]
	switch {
	case unknown.text == ",":
		unknown.text = "፣"
	case !hasLatin(unknown.text):
	case isFunctionWord:
		unknown.text = functionWord
	case isRomanNumeral:
		unknown.text, unknown.kind = digits, kindNumber
	case unknown.kind == kindNumber:
		unknown.text = strings.TrimRightFunc(unknown.text, unicode.IsLetter) + "ኛ"
	default:
		unknown.text = g.spellPossessive(unknown.text, previous)
	}
	return unknown
}

// spellPossessive keeps the s of a brand (Mama's) and drops that of a saint (St. Mary's).
func (g *Generator) spellPossessive(word string, previous []token) string {
	owner, isPossessive := strings.CutSuffix(strings.ToLower(word), "'s")
	if !isPossessive {
		return g.spellWord(word)
	}
	if slices.ContainsFunc(previous, func(current token) bool { return current.text == maleSaintTitle }) {
		return g.spellWord(owner)
	}
	return g.spellWord(owner) + "ስ"
}

func (g *Generator) spellWord(word string) string {
	key := buildWordKey(word)
	if known, ok := g.toAmharic[key]; ok {
		return known.text
	}
	if spelling, ok := spellAcronym(word); ok {
		return spelling
	}
	if parts := pluralPattern.FindStringSubmatch(key); parts != nil {
		if singular, ok := loadGlossary().toAmharic[parts[1]]; ok && singular.kind == kindProper {
			return singular.text + "ስ"
		}
	}
	if spelling, ok := g.variants.findSpelling(key); ok {
		return spelling
	}
	return g.transliterateWord(word)
}
