package term_test

import (
	"slices"
	"strings"
	"testing"

	"sefer/internal/search/term"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"
)

func TestSplit(t *testing.T) {
	for text, expected := range map[string][]string{
		"ሆቴል።":            {"ሆቴል"},
		"ሆቴል::":           {"ሆቴል"},
		"አዲስ፡አበባ፡ሙዚየም":    {"አዲስ", "አበባ", "ሙዚየም"},
		"Kaldi’s  COFFEE": {"kaldis", "coffee"},
		"Hôtel Däbrä":     {"hotel", "debre"},
		"C.B.E. No.2":     {"cbe", "no", "2"},
		"የCBE":            {"የ", "cbe"},
		"%_ & |":          nil,
	} {
		assert.Equal(t, expected, term.Split(text), text)
	}
}

func TestSplitGivesEquivalentLettersOneSpelling(t *testing.T) {
	for first, second := range map[string]string{"ሀዋሳ": "ሐዋሳ", "ሰላም": "ሠላም", "አለም": "ዓለም", "ፍዋ": "ፏ"} {
		assert.Equal(t, term.Split(first), term.Split(second))
	}
}

func TestVariantKeyJoinsSpellingsOfOneName(t *testing.T) {
	for first, second := range map[string]string{
		"gondar": "ጎንደር", "gonder": "gondar", "mekelle": "mekele", "hawassa": "awassa", "bahirdar": "bahrdar", "tomoca": "ቶሞካ",
	} {
		assert.Equal(t, term.GetVariantKey(first), term.GetVariantKey(second), "%s and %s", first, second)
	}
}

func TestVariantKeySeparatesDifferentNames(t *testing.T) {
	for first, second := range map[string]string{"bole": "bale", "adama": "adaba", "ቡታ": "ቡና", "11": "1", "zzzz": "z"} {
		assert.NotEqual(t, term.GetVariantKey(first), term.GetVariantKey(second), "%s and %s", first, second)
	}
}

func TestVocabularyFindsEveryTypoOfLongWord(t *testing.T) {
	letter := rapid.SampledFrom([]rune("abcሀለመ"))
	rapid.Check(t, func(t *rapid.T) {
		letters := rapid.SliceOfN(letter, term.MinTypoLetterCount, 9).Draw(t, "word")
		expected, index := string(letters), rapid.IntRange(0, len(letters)-1).Draw(t, "index")
		switch rapid.IntRange(0, 3).Draw(t, "edit") {
		case 0:
			letters = slices.Insert(letters, index, letter.Draw(t, "inserted"))
		case 1:
			letters = slices.Delete(letters, index, index+1)
		case 2:
			letters[index] = letter.Draw(t, "substituted")
		default:
			slices.Reverse(letters[max(index-1, 0) : index+1])
		}
		vocabulary := term.NewVocabulary(map[string]int{expected: 1})

		actual := vocabulary.MatchVariants(string(letters))
		vocabulary.AddTypos(actual, string(letters))

		assert.Contains(t, actual, expected)
	})
}

func TestSplitYieldsNoSeparatorOfTheIndex(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		for _, word := range term.Split(rapid.String().Draw(t, "text")) {
			assert.False(t, word == "" || strings.ContainsAny(word, " |~=\x00"), "word %q", word)
		}
	})
}
