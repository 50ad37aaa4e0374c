package naming_test

import (
	"encoding/json"
	"slices"
	"testing"

	"sefer/internal/naming"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestGeneratorUsesLearnedSpellingInBothDirections(t *testing.T) {
	generator := naming.NewGenerator([]naming.Pair{{En: "Sinkatta Hotel", Am: "ስንቃጣ ሆቴል"}})

	assert.Equal(t, "ስንቃጣ ፋርማሲ", generator.ToAmharic("Sinkatta Pharmacy"))
	assert.Equal(t, "Sinkatta Pharmacy", generator.ToEnglish("ስንቃጣ ፋርማሲ"))
}

func TestLearnFindsNoSpellingInUnrelatedNames(t *testing.T) {
	assert.Empty(t, naming.Learn([]naming.Pair{{En: "Dimama", Am: "ሐሙሲት"}, {En: "Lion", Am: "አንበሳ"}}).Spellings)
}

func TestLearnRemovesAffixesOfAmharicWord(t *testing.T) {
	actual := naming.Learn([]naming.Pair{{En: "Sinkata and Doka", Am: "የስንቃጣ ዶቃና"}}).Spellings

	assert.Equal(t, map[string]map[string]int{"sinkata": {"ስንቃጣ": 1}, "doka": {"ዶቃ": 1}}, actual)
}

func TestLearnMatchesOneLatinWordWithTwoAmharicWords(t *testing.T) {
	actual := naming.Learn([]naming.Pair{{En: "Maikeyih", Am: "ማይ ቀይሕ"}}).Spellings

	assert.Equal(t, map[string]map[string]int{"maikeyih": {"ማይ ቀይሕ": 1}}, actual)
}

func TestLearnCountsRepeatedNameOnce(t *testing.T) {
	assert.Equal(t, map[string]int{"ዶቃ": 1}, naming.Learn([]naming.Pair{{Am: "ዶቃ"}, {Am: "ዶቃ"}}).WordCounts)
}

func TestGeneratorPrefersMostFrequentSpelling(t *testing.T) {
	generator := naming.NewGenerator([]naming.Pair{{En: "Doka", Am: "ዶቃ"}, {En: "Doka Bar", Am: "ዶካ ባር"}, {En: "Doka Cafe", Am: "ዶካ ካፌ"}})

	assert.Equal(t, "ዶካ", generator.ToAmharic("Doka"))
}

func TestGeneratorIgnoresOrderOfPairs(t *testing.T) {
	pairs := []naming.Pair{{En: "Doka", Am: "ዶካ"}, {En: "Doka", Am: "ዶቃ"}}
	expected := naming.NewGenerator(pairs).ToAmharic("Doka Sinkata")

	slices.Reverse(pairs)

	assert.Equal(t, expected, naming.NewGenerator(pairs).ToAmharic("Doka Sinkata"))
}

func TestGeneratorPrefersReadingThatOccursInAmharicName(t *testing.T) {
	for _, expected := range []string{"ቦቃላ", "ቦካላ"} {
		assert.Equal(t, expected, naming.NewGenerator([]naming.Pair{{Am: expected + " ሆቴል"}}).ToAmharic("Bokala"))
	}
}

func TestGeneratorAppliesLearnedLettersToNewWord(t *testing.T) {
	require.Equal(t, "ዙምቦታ", untrained.ToAmharic("Zumbota"))
	var pairs []naming.Pair
	for latin, ethiopic := range map[string]string{"Ga": "ጋ", "La": "ላ", "Ma": "ማ", "Da": "ዳ", "Sa": "ሳ", "Ra": "ራ", "Fa": "ፋ", "Ba": "ባ"} {
		pairs = append(pairs, naming.Pair{En: latin + "mbota", Am: ethiopic + "ምቦጣ"}, naming.Pair{En: latin + "lbota", Am: ethiopic + "ልቦጣ"})
	}

	assert.Equal(t, "ዙምቦጣ", naming.NewGenerator(pairs).ToAmharic("Zumbota"))
}

func TestVocabularyKeepsSpellingsInJSON(t *testing.T) {
	encoded, err := json.Marshal(naming.Learn([]naming.Pair{{En: "Sinkata", Am: "ስንቃጣ"}}))
	require.NoError(t, err)
	var decoded naming.Vocabulary
	require.NoError(t, json.Unmarshal(encoded, &decoded))

	assert.Equal(t, "ስንቃጣ", decoded.BuildGenerator().ToAmharic("Sinkata"))
}
