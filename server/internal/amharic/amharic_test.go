package amharic_test

import (
	"testing"

	"sefer/internal/amharic"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"
)

var textGenerator = rapid.OneOf(rapid.String(), rapid.StringMatching(`[ሀ-፼ዋዉ ]{0,12}`))

func assertSameNormalForm(t *testing.T, spellings map[string]string) {
	t.Helper()
	for first, second := range spellings {
		assert.Equal(t, amharic.Normalize(first), amharic.Normalize(second), first)
	}
}

func TestNormalizeFoldsHomophones(t *testing.T) {
	assertSameNormalForm(t, map[string]string{"ሀዋሳ": "ሐዋሳ", "ሰላም": "ሠላም", "አለም": "ዓለም", "ጸሀይ": "ፀሐይ", "ሃይሌ": "ኃይሌ"})
}

func TestNormalizeFoldsLabializedForms(t *testing.T) {
	assertSameNormalForm(t, map[string]string{"ፍዋ": "ፏ", "ሉዋ": "ሏ", "ጎንደር": "ጐንደር", "ቁልቢ": "ቍልቢ", "ኳስ": "ኩዋስ"})
}

func TestNormalizeKeepsDistinctSounds(t *testing.T) {
	assert.NotEqual(t, amharic.Normalize("ቦሌ"), amharic.Normalize("ባሌ"))
}

func TestNormalizeReplacesPunctuationWithSpaces(t *testing.T) {
	assert.Equal(t, "አዲስ አበባ ሙዚየም", amharic.Normalize("አዲስ፡አበባ፡ሙዚየም።"))
}

func TestNormalizeIsIdempotent(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		expected := amharic.Normalize(textGenerator.Draw(t, "text"))
		require.Equal(t, expected, amharic.Normalize(expected))
	})
}

func TestRomanizeUsesEverydaySpelling(t *testing.T) {
	for text, expected := range map[string]string{"ጎንደር": "gonder", "ቶሞካ ቡና": "tomoka buna", "ሐዋሳ": "hawasa", "ጓደኛ": "gwadegna"} {
		assert.Equal(t, expected, amharic.Romanize(text))
	}
}

func TestRomanizeInsertsVowelOnlyInUnpronounceableClusters(t *testing.T) {
	for text, expected := range map[string]string{"ግርማ": "girma", "ባህር": "bahir", "ወርቅ": "werk", "ፍቅር": "fikir"} {
		assert.Equal(t, expected, amharic.Romanize(text))
	}
}

func TestRomanizeConvertsNumerals(t *testing.T) {
	assert.Equal(t, "1988", amharic.Romanize("፲፱፻፹፰"))
}

func TestRomanizeKeepsOtherScripts(t *testing.T) {
	assert.Equal(t, "Kaldi's buna 2", amharic.Romanize("Kaldi's ቡና 2"))
}

func TestRomanizeLeavesNoEthiopicLetter(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		require.False(t, amharic.HasEthiopic(amharic.Romanize(textGenerator.Draw(t, "text"))))
	})
}

func TestHasEthiopicIgnoresPunctuation(t *testing.T) {
	assert.False(t, amharic.HasEthiopic("Hotel።"))
	assert.True(t, amharic.HasEthiopic("Hotel ሆቴል"))
}
