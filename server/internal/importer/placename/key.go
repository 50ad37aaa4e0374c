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
	// Words are the consonants of each word that is not generic.
	Words []string
	// Numbers tell branches apart, as in "Kenema Pharmacy No. 2".
	Numbers []string
}

var (
	numberPattern  = regexp.MustCompile(`\d+`)
	soundReplacer  = strings.NewReplacer("ph", "f", "ch", "C", "sh", "S", "ts", "s", "th", "t", "dh", "d", "gn", "n", "q", "k", "c", "k", "x", "ks", "v", "b")
	nonConsonants  = regexp.MustCompile(`[^bdfgjklmnprstwzCSh]`)
	saintWords     = NewWordSet("st saint kidus kidist qidus ቅዱስ ቅድስት")
	combiningMarks = regexp.MustCompile(`\pM`)
)

// The consonant counts from which a key may differ by one edit, and may be the start of another key.
const (
	minFuzzyLength  = 6
	minPrefixLength = 2
)

// NewKey returns the Key of name.
func NewKey(name string) Key {
	key := Key{Numbers: numberPattern.FindAllString(name, -1)}
	for _, word := range ListWords(numberPattern.ReplaceAllString(name, " ")) {
		if genericWords.contains(word) || saintWords[word] {
			continue
		}
		latin := combiningMarks.ReplaceAllString(norm.NFD.String(amharic.Romanize(word)), "")
		consonants := nonConsonants.ReplaceAllString(soundReplacer.Replace(latin), "")
		key.Words = append(key.Words, string(slices.Compact([]byte(consonants))))
	}
	return key
}

// Matches reports whether both keys are spellings of one name.
func (k Key) Matches(other Key) bool {
	joined, otherJoined := k.join(), other.join()
	if joined == "" || !slices.Equal(k.Numbers, other.Numbers) {
		return false
	}
	return joined == otherJoined ||
		min(len(joined), len(otherJoined)) >= minFuzzyLength && levenshtein.ComputeDistance(joined, otherJoined) == 1
}

// Extends reports whether k starts with all words of other, as "Dashen Bank Saris Branch" does with "Dashen Bank".
func (k Key) Extends(other Key) bool {
	return len(other.join()) >= minPrefixLength && len(k.Words) > len(other.Words) &&
		slices.Equal(k.Words[:len(other.Words)], other.Words) && slices.Equal(k.Numbers, other.Numbers)
}

func (k Key) join() string {
	return string(slices.Compact([]byte(strings.Join(k.Words, ""))))
}
