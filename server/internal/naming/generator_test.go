package naming_test

import (
	"slices"
	"testing"

	"sefer/internal/naming"

	"github.com/stretchr/testify/assert"
)

var untrained = naming.NewGenerator(nil)

func assertConversions(t *testing.T, convert func(string) string, expectedByName map[string]string) {
	t.Helper()
	for name, expected := range expectedByName {
		assert.Equal(t, expected, convert(name), name)
	}
}

func TestToAmharicTranslatesGenericWords(t *testing.T) {
	assertConversions(t, untrained.ToAmharic, map[string]string{
		"Fana Primary School":   "ፋና የመጀመሪያ ደረጃ ትምህርት ቤት",
		"Selam Drug Store":      "ሰላም መድኃኒት መደብር",
		"ROMA BAR & RESTAURANT": "ሮማ ባርና ሬስቶራንት",
	})
}

func TestToAmharicUsesRealNamesOfBanks(t *testing.T) {
	assertConversions(t, untrained.ToAmharic, map[string]string{
		"CBE (Bole Branch)":                 "የኢትዮጵያ ንግድ ባንክ (ቦሌ ቅርንጫፍ)",
		"United Bank - Debre Markos Branch": "ሕብረት ባንክ - ደብረ ማርቆስ ቅርንጫፍ",
	})
}

func TestToAmharicCorrectsMisspelledGenericWords(t *testing.T) {
	assertConversions(t, untrained.ToAmharic, map[string]string{
		"Desta Pharamacy":  "ደስታ ፋርማሲ",
		"Desta Durg stor":  "ደስታ መድኃኒት መደብር",
		"Desta Restaueant": "ደስታ ሬስቶራንት",
	})
}

func TestToAmharicPutsPossessorFirst(t *testing.T) {
	assertConversions(t, untrained.ToAmharic, map[string]string{
		"University of Gondar":            "የጎንደር ዩኒቨርሲቲ",
		"The National Museum of Ethiopia": "የኢትዮጵያ ብሔራዊ ሙዚየም",
		"Church of St. George":            "የቅዱስ ጊዮርጊስ ቤተ ክርስቲያን",
	})
}

func TestToAmharicPutsNounLast(t *testing.T) {
	assertConversions(t, untrained.ToAmharic, map[string]string{
		"Hotel Lalibela":       "ላሊበላ ሆቴል",
		"Lake Tana Hotel":      "ጣና ሐይቅ ሆቴል",
		"Mana Barumsaa Baatuu": "ባቱ ትምህርት ቤት",
	})
}

func TestToAmharicMatchesTitleToGenderOfSaint(t *testing.T) {
	assertConversions(t, untrained.ToAmharic, map[string]string{
		"St.Michael Church": "ቅዱስ ሚካኤል ቤተ ክርስቲያን",
		"St. Mary's Church": "ቅድስት ማርያም ቤተ ክርስቲያን",
	})
}

func TestToAmharicTransliteratesEthiopianWords(t *testing.T) {
	assertConversions(t, untrained.ToAmharic, map[string]string{
		"Girma": "ግርማ", "Agegnehu": "አገኘሁ", "Gerbi": "ገርቢ", "Abebe": "አበበ", "Shone": "ሾኔ", "K'orar": "ቆራር",
	})
}

func TestToAmharicTransliteratesAfaanOromo(t *testing.T) {
	assertConversions(t, untrained.ToAmharic, map[string]string{
		"Biiftuu": "ቢፍቱ", "Xaafoo": "ጣፎ", "Caffaa": "ጨፋ", "Sanyii": "ሰኚ", "Dhugaa": "ዱጋ", "Qeerroo": "ቄሮ",
	})
}

func TestToAmharicTransliteratesEnglishWords(t *testing.T) {
	assertConversions(t, untrained.ToAmharic, map[string]string{
		"Flight": "ፍላይት", "Action": "አክሽን", "Speed": "ስፒድ", "Space": "ስፔስ",
	})
}

func TestToAmharicSpellsAcronyms(t *testing.T) {
	assertConversions(t, untrained.ToAmharic, map[string]string{
		"KZ Hotel": "ኬዜድ ሆቴል", "M.N. Hotel": "ኤም.ኤን. ሆቴል", "ABEL HOTEL": "አቤል ሆቴል",
	})
}

func TestToAmharicKeepsNumbers(t *testing.T) {
	assertConversions(t, untrained.ToAmharic, map[string]string{
		"Kenema Pharmacy No.5": "ከነማ ፋርማሲ ቁጥር 5", "2nd Gate": "2ኛ በር", "Hotel 2000": "ሆቴል 2000",
	})
}

func TestToAmharicJoinsKnownPartsOfCompoundName(t *testing.T) {
	assert.Equal(t, "ገብረማርያም", untrained.ToAmharic("Gebremariam"))
}

func TestToAmharicKeepsEthiopicWords(t *testing.T) {
	assert.Equal(t, "ሠላም ሆቴል", untrained.ToAmharic("ሠላም Hotel"))
}

func TestToEnglishTranslatesGenericWords(t *testing.T) {
	assertConversions(t, untrained.ToEnglish, map[string]string{
		"ፋና የመጀመሪያ ደረጃ ት/ቤት": "Fana Primary School",
		"ደ/ገነት ቤተክርስቲያን":     "Debre Genet Church",
		"ሰገነት ምግብ ቤት":        "Segenet Restaurant",
		"ቅ/ገብርኤል ቤ/ክ":        "St. Gabriel Church",
		"ንግድ ባንክ ቦሌ ቅርንጫፍ":   "Commercial Bank of Ethiopia Bole Branch",
	})
}

func TestToEnglishSeparatesAffixesOfKnownWords(t *testing.T) {
	assertConversions(t, untrained.ToEnglish, map[string]string{
		"የጎንደር ሆቴልና ሪዞርት": "Gondar Hotel and Resort",
		"የካ ጣና ሆቴል":       "Yeka Tana Hotel",
	})
}

func TestToEnglishOmitsFoundingYear(t *testing.T) {
	assert.Equal(t, "St. Mariam Church", untrained.ToEnglish("ቅድስት ማርያም ቤተ ክርስቲያን በ፲፱፻፶ ዓ.ም ተመሠረተ"))
}

func TestToEnglishReadsAcronymsAndOrdinals(t *testing.T) {
	assertConversions(t, untrained.ToEnglish, map[string]string{
		"ኤምኤን ሆቴል": "MN Hotel", "ኬቲ ካፌ": "Keti Cafe", "2ኛ በር": "2nd Gate", "11ኛ በር": "11th Gate",
	})
}

func TestGeneratorUsesLearnedSpellingInBothDirections(t *testing.T) {
	generator := naming.NewGenerator([]naming.Pair{{En: "Alamatta Hotel", Am: "አላማጣ ሆቴል"}})

	assert.Equal(t, "አላማጣ ፋርማሲ", generator.ToAmharic("Alamatta Pharmacy"))
	assert.Equal(t, "Alamatta Pharmacy", generator.ToEnglish("አላማጣ ፋርማሲ"))
}

func TestGeneratorLearnsNothingFromUnrelatedNames(t *testing.T) {
	generator := naming.NewGenerator([]naming.Pair{{En: "Dimama Hotel", Am: "ሐሙሲት ሆቴል"}})

	assert.Equal(t, untrained.ToAmharic("Dimama"), generator.ToAmharic("Dimama"))
}

func TestGeneratorDoesNotLearnGenitivePrefix(t *testing.T) {
	generator := naming.NewGenerator([]naming.Pair{{En: "Wolkite Hospital", Am: "የወልቂጤ ሆስፒታል"}})

	assert.NotContains(t, generator.ToAmharic("Wolkite"), "የ")
}

func TestGeneratorPrefersMostFrequentSpelling(t *testing.T) {
	generator := naming.NewGenerator([]naming.Pair{{En: "Kobo", Am: "ኮቦ"}, {En: "Kobo Bar", Am: "ቆቦ ባር"}, {En: "Kobo", Am: "ቆቦ"}})

	assert.Equal(t, "ቆቦ", generator.ToAmharic("Kobo"))
}

func TestGeneratorIgnoresOrderOfPairs(t *testing.T) {
	pairs := []naming.Pair{{En: "Kobo", Am: "ኮቦ"}, {En: "Kobo", Am: "ቆቦ"}}
	expected := naming.NewGenerator(pairs).ToAmharic("Kobo")

	slices.Reverse(pairs)

	assert.Equal(t, expected, naming.NewGenerator(pairs).ToAmharic("Kobo"))
}
