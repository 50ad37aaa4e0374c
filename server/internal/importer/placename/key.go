package placename

import (
	"regexp"
	"slices"
	"strings"

	"sefer/internal/amharic"

	"github.com/agnivade/levenshtein"
	"golang.org/x/text/unicode/norm"
)

// Key is a name reduced to what two spellings of it, in either script, have in common.
type Key struct {
	// words are the words that are not generic, in Latin letters with one spelling for each sound.
	words []string
	// numbers tell branches apart, as in "Kenema Pharmacy No. 2".
	numbers []string
	// kinds are indexes of exclusiveKinds.
	kinds []int
}

// The consonant counts from which vowels are ignored, and from which one consonant may differ.
const (
	minConsonantMatchLength = 4
	minFuzzyMatchLength     = 6
)

var (
	numberPattern    = regexp.MustCompile(`\d+`)
	nonLetterPattern = regexp.MustCompile(`[^a-zCS]`)
	vowelPattern     = regexp.MustCompile(`[aeiouy]`)
	soundReplacer    = strings.NewReplacer(
		"ph", "f", "ch", "C", "sh", "S", "ts", "s", "th", "t", "dh", "d", "gn", "n", "q", "k", "c", "k", "x", "ks", "v", "b")
	// optionalWords are often left out of a name.
	optionalWords = NewWordSet("st saint kidus kidist qidus international int intl government ቅዱስ ቅድስት ኢንተርናሽናል")
	// exclusiveKinds keep "Bake Primary School" apart from "Bake Secondary School".
	exclusiveKinds = []WordSet{
		NewWordSet("kindergarten kg ሕፃናት"),
		NewWordSet("primary elementary መጀመሪያ አንደኛ"),
		NewWordSet("secondary high ሁለተኛ"),
		NewWordSet("preparatory መሰናዶ"),
		NewWordSet("university college ዩኒቨርሲቲ ኮሌጅ"),
		NewWordSet("church monastery kristiyan ክርስቲያን ቤተክርስቲያን"),
		NewWordSet("mosque masjid mesjid መስጊድ"),
		NewWordSet("museum ሙዚየም"),
	}
)

// NewKey returns the Key of name.
func NewKey(name string) Key {
	key := Key{numbers: numberPattern.FindAllString(name, -1)}
	for index, kind := range exclusiveKinds {
		if kind.OccursIn(name) {
			key.kinds = append(key.kinds, index)
		}
	}
	words := ListWords(numberPattern.ReplaceAllString(name, " "))
	properWords := slices.DeleteFunc(slices.Clone(words), func(word string) bool { return isGenericWord(word) || optionalWords[word] })
	if len(properWords) > 0 {
		words = properWords
	}
	for _, word := range words {
		letters := nonLetterPattern.ReplaceAllString(soundReplacer.Replace(norm.NFD.String(amharic.Romanize(word))), "")
		key.words = append(key.words, string(slices.Compact([]byte(letters))))
	}
	return key
}

// Matches reports whether both keys are spellings of one name.
func (k Key) Matches(other Key) bool {
	return k.isCompatible(other) && isPhoneticMatch(strings.Join(k.words, ""), strings.Join(other.words, ""))
}

// Extends reports whether k starts with the words of other, as "Dashen Bank Saris Branch" does with "Dashen Bank".
func (k Key) Extends(other Key) bool {
	return len(k.words) > len(other.words) && k.isCompatible(other) &&
		isPhoneticMatch(strings.Join(k.words[:len(other.words)], ""), strings.Join(other.words, ""))
}

// Overlaps reports whether more than half of the words of the shorter key occur in the other.
func (k Key) Overlaps(other Key) bool {
	sharedCount := 0
	for _, word := range k.words {
		if slices.ContainsFunc(other.words, func(otherWord string) bool { return isPhoneticMatch(word, otherWord) }) {
			sharedCount++
		}
	}
	return 2*sharedCount > min(len(k.words), len(other.words))
}

func (k Key) isCompatible(other Key) bool {
	hasCommonKind := slices.ContainsFunc(k.kinds, func(kind int) bool { return slices.Contains(other.kinds, kind) })
	return slices.Equal(k.numbers, other.numbers) && (hasCommonKind || len(k.kinds) == 0 || len(other.kinds) == 0)
}

// isPhoneticMatch tolerates more the longer the texts are. Romanizations of Amharic disagree mostly in their vowels.
func isPhoneticMatch(text, otherText string) bool {
	consonants, otherConsonants := vowelPattern.ReplaceAllString(text, ""), vowelPattern.ReplaceAllString(otherText, "")
	length := min(len(consonants), len(otherConsonants))
	switch {
	case length == 0:
		return text != "" && text == otherText
	case text+"s" == otherText, text == otherText+"s":
		return true
	case consonants != otherConsonants:
		return length >= minFuzzyMatchLength && consonants[:2] == otherConsonants[:2] &&
			levenshtein.ComputeDistance(consonants, otherConsonants) == 1
	case length < minConsonantMatchLength:
		return levenshtein.ComputeDistance(text, otherText) <= max(length-1, 1)
	}
	return true
}
