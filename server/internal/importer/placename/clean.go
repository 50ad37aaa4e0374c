// Package placename cleans, splits and compares the names that the sources give to places.
package placename

import (
	"regexp"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

var (
	punctuationReplacer = strings.NewReplacer(
		"’", "'", "‘", "'", "`", "'", "“", "", "”", "", `"`, "", "_", " ", "፡", " ", "?", " ", "|", " ", "=", " ",
		"(", " (", ")", ") ", "[", " (", "]", ") ")
	spacingReplacer  = strings.NewReplacer("( ", "(", " )", ")", " ,", ",", " :", ":")
	bracketsPattern  = regexp.MustCompile(`\([^()]*[\pL\d][^()]*\)|[()]`)
	latinWordPattern = regexp.MustCompile(`[\p{Latin}\d]+(?:'\p{Latin}*)*`)
	// unspacedPattern matches "St.Paul" and "No.2".
	unspacedPattern = regexp.MustCompile(`(?i)\b(st|dr|no|int)\.([\pL\d])`)
	// ejectivePattern matches the capital after an apostrophe in "K'Idist", but not in "L'Amour".
	ejectivePattern = regexp.MustCompile(`[\p{Ll}KPT]'\p{Lu}`)
	initialsPattern = regexp.MustCompile(`\b\p{Lu}\.$`)
)

// minorWords stay in lower case inside a name.
var minorWords = NewWordSet("a an and at by de del di du fi for from in of on the to")

// acronyms stay in upper case. So does a word without a vowel.
var acronyms = NewWordSet("aau atm au cbe eca eecmy eotc ii iii iv mch noc sos taf tvet uk un usa ymca")

// Clean returns name without stray punctuation or spacing, in title case where it was in one case.
func Clean(name string) string {
	name = punctuationReplacer.Replace(norm.NFC.String(strings.Map(dropNoise, norm.NFKD.String(name))))
	name = spacingReplacer.Replace(collapseSpaces(unspacedPattern.ReplaceAllString(name, "$1. $2")))
	name = collapseSpaces(bracketsPattern.ReplaceAllStringFunc(name, dropUnpairedBracket))
	if strings.HasPrefix(name, "(") {
		name = strings.Replace(name[1:], ")", "", 1)
	}
	name = strings.TrimLeftFunc(name, func(character rune) bool { return !isAlphanumeric(character) })
	if !initialsPattern.MatchString(name) {
		name = strings.TrimRightFunc(name, func(character rune) bool { return !isAlphanumeric(character) && !strings.ContainsRune(")+", character) })
	}
	return ejectivePattern.ReplaceAllStringFunc(fixCase(name), lowerLastLetter)
}

func lowerLastLetter(text string) string {
	letters := []rune(text)
	letters[len(letters)-1] = unicode.ToLower(letters[len(letters)-1])
	return string(letters)
}

// combiningMacron is a gazetteer's notation, as in "Bēte Kristīyan".
const combiningMacron = '\u0304'

func dropNoise(character rune) rune {
	switch {
	case unicode.IsControl(character):
		return ' '
	case unicode.Is(unicode.Cf, character), unicode.Is(unicode.So, character), character == combiningMacron:
		return -1
	}
	return character
}

func dropUnpairedBracket(match string) string {
	if len(match) == 1 {
		return " "
	}
	return match
}

func collapseSpaces(text string) string {
	return strings.Join(strings.Fields(text), " ")
}

func isAlphanumeric(character rune) bool {
	return unicode.IsLetter(character) || unicode.IsNumber(character)
}

// maxAcronymLength is the length up to which an upper-case word may be an abbreviation.
const maxAcronymLength = 4

func fixCase(name string) string {
	isUpperCase := name == strings.ToUpper(name) && len(strings.Join(latinWordPattern.FindAllString(name, -1), "")) > maxAcronymLength
	isFirst := true
	return latinWordPattern.ReplaceAllStringFunc(name, func(word string) string {
		lower, startsName := strings.ToLower(word), isFirst
		isFirst = false
		switch {
		case acronyms[lower]:
			return strings.ToUpper(word)
		case minorWords[lower] && !startsName && word != "A":
			return lower
		case word == lower:
			return capitalize(word)
		case word != strings.ToUpper(word) || !strings.ContainsAny(lower, "aeiouy"):
			return word
		case isUpperCase || len(word) > maxAcronymLength || isGenericWord(lower):
			return capitalize(lower)
		}
		return word
	})
}

func capitalize(word string) string {
	letters := []rune(word)
	letters[0] = unicode.ToUpper(letters[0])
	return string(letters)
}

var innerCapitalPattern = regexp.MustCompile(`\p{Ll}'?\p{Lu}+|\p{Lu}{2,}\p{Ll}`)

// LowerInnerCapitals turns "ChErchEr", a gazetteer's notation for Ethiopic vowels, into "Chercher".
func LowerInnerCapitals(name string) string {
	return latinWordPattern.ReplaceAllStringFunc(name, func(word string) string {
		if innerCapitalPattern.MatchString(word) {
			return capitalize(strings.ToLower(word))
		}
		return word
	})
}
