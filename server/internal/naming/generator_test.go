package naming_test

import (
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
		"Bilate": "ቢላቴ",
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

func TestToAmharicTransliteratesSomaliInSomaliRegion(t *testing.T) {
	assertConversions(t, untrained.ForRegion(new("ET05")).ToAmharic, map[string]string{
		"Cafi": "አፊ", "Ceel": "ኤል", "Saacid": "ሳኢድ", "Mustaxil": "ሙስታሂል", "Dhagax": "ደጋህ", "Maandeeq": "ማንዴቅ",
	})
}

func TestToAmharicReadsEnglishWordInSomaliRegionAsEnglish(t *testing.T) {
	assert.Equal(t, "ስፔስ", untrained.ForRegion(new("ET05")).ToAmharic("Space"))
}

func TestToAmharicReadsAfaanOromoOutsideSomaliRegion(t *testing.T) {
	assert.Equal(t, "ጣፎ", untrained.ForRegion(new("ET04")).ToAmharic("Xaafoo"))
}

func TestToAmharicSelectsSenseByKindOfPlace(t *testing.T) {
	assertConversions(t, untrained.ToAmharic, map[string]string{
		"Menelik Palace": "ምኒልክ ቤተ መንግሥት", "Menelik Palace Hotel": "ምኒልክ ፓላስ ሆቴል",
		"Hope Pharmacy": "ሆፕ ፋርማሲ", "Hope Church": "ተስፋ ቤተ ክርስቲያን",
	})
}

func TestToAmharicOmitsOrthodoxOnlyAfterDedication(t *testing.T) {
	assertConversions(t, untrained.ToAmharic, map[string]string{
		"St. Gabriel Orthodox Church": "ቅዱስ ገብርኤል ቤተ ክርስቲያን", "Bole Medhanialem Orthodox Church": "ቦሌ መድኃኔዓለም ቤተ ክርስቲያን",
		"Bole Orthodox Church": "ቦሌ ኦርቶዶክስ ቤተ ክርስቲያን",
	})
}

func TestToAmharicAttachesConjunctionOnlyToTranslatedWord(t *testing.T) {
	assertConversions(t, untrained.ToAmharic, map[string]string{
		"Tana Hotel and Spa": "ጣና ሆቴልና ስፓ", "Abel and Dawit Cafe": "አቤል እና ዳዊት ካፌ",
	})
}

func TestToAmharicKeepsOrderOfBrandWithOf(t *testing.T) {
	assert.Equal(t, "ሰርክል ኦፍ ላይፍ ሆቴል", untrained.ToAmharic("Circle of Life Hotel"))
}

func TestToAmharicKeepsOrderOfAmharicWordsInLatin(t *testing.T) {
	assert.Equal(t, "ገዳም ሰፈር", untrained.ToAmharic("Gedam Sefer"))
}

func TestToAmharicAddsPluralToKnownLoanword(t *testing.T) {
	assert.Equal(t, "ጉድ ታይምስ", untrained.ToAmharic("Good Times"))
}

func TestGlossaryMatchIgnoresSpaces(t *testing.T) {
	assert.Equal(t, "ሰንራይዝ", untrained.ToAmharic("Sun Rise"))
	assert.Equal(t, "Kindergarten", untrained.ToEnglish("አፀደህፃናት"))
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
		"ጴጥሮስ ወ ጳውሎስ":     "Petros and Paulos",
	})
}

func TestToEnglishDoesNotTranslateDedicationOfChurch(t *testing.T) {
	assert.Equal(t, "Debre Selam St. George Church", untrained.ToEnglish("ደብረ ሰላም ቅዱስ ጊዮርጊስ ቤተ ክርስቲያን"))
}

func TestToEnglishOmitsFoundingYear(t *testing.T) {
	assert.Equal(t, "St. Mary Church", untrained.ToEnglish("ቅድስት ማርያም ቤተ ክርስቲያን በ፲፱፻፶ ዓ.ም ተመሠረተ"))
}

func TestToEnglishPutsNoSpaceBeforeComma(t *testing.T) {
	assert.Equal(t, "Tana, Bole", untrained.ToEnglish("ጣና ፣ ቦሌ"))
}

func TestToEnglishReadsAcronymsAndOrdinals(t *testing.T) {
	assertConversions(t, untrained.ToEnglish, map[string]string{
		"ኤምኤን ሆቴል": "MN Hotel", "ኬቲ ካፌ": "Keti Cafe", "2ኛ በር": "2nd Gate", "11ኛ በር": "11th Gate",
	})
}
