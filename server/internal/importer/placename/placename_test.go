package placename_test

import (
	"testing"

	"sefer/internal/amharic"
	"sefer/internal/importer/placename"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"
)

func TestCleanRemovesNoiseAndFixesCase(t *testing.T) {
	for name, expected := range map[string]string{
		"?Amen drug store":            "Amen Drug Store",
		")19 Tincha  Hotel\t":         "19 Tincha Hotel",
		"YERER HOSPITAL":              "Yerer Hospital",
		"bank Of abyssinia":           "Bank of Abyssinia",
		"Dashen Bank( Saris Branch )": "Dashen Bank (Saris Branch)",
		"cbe Bole":                    "CBE Bole",
		"TZNA Hospital":               "TZNA Hospital",
		"Kaldi’s Coffee ☕":            "Kaldi's Coffee",
		"St.Paul No.2":                "St. Paul No. 2",
		"Dashen Bank S.C.":            "Dashen Bank S.C.",
		"K'Idist Bēte Maryam":         "K'idist Bete Maryam",
		"Café Choché":                 "Café Choché",
		"አዲስ፡አበባ፡ሙዚየም።":               "አዲስ አበባ ሙዚየም",
		"Selam\x00Hotel":              "Selam Hotel",
	} {
		assert.Equal(t, expected, placename.Clean(name))
	}
}

func TestCorrectSpellingFixesGenericWords(t *testing.T) {
	for name, expected := range map[string]string{
		"Selo Derug Setore":       "Selo Drug Store",
		"Mulu Durg Stor":          "Mulu Drug Store",
		"Vision Acadamy":          "Vision Academy",
		"Biya Drugstor":           "Biya Drug Store",
		"Tadese Drug Shope":       "Tadese Drug Shop",
		"Bitena Primery Hpspital": "Bitena Primary Hospital",
	} {
		assert.Equal(t, expected, placename.CorrectSpelling(name))
	}
}

func TestCorrectSpellingKeepsSimilarProperWords(t *testing.T) {
	for _, expected := range []string{"Z Pharma", "Holy Communion Church", "Dire Store", "Twin Restaurants", "Mineral Spa"} {
		assert.Equal(t, expected, placename.CorrectSpelling(expected))
	}
}

func TestTrimRemarkKeepsOnlyName(t *testing.T) {
	for value, expected := range map[string]string{
		"Selam Pension (180-275 Birr)":             "Selam Pension",
		"Selam Restaurant very good not expensive": "Selam Restaurant",
		"Selam Hotel 0911223344 / ሰላም ሆቴል":         "Selam Hotel;ሰላም ሆቴል",
		"tourist hotel with slow WiFi":             "",
		"Cheap and good":                           "",
		"Nice Drug Store":                          "Nice Drug Store",
		"Nib Bank & ATM":                           "Nib Bank",
		"Selam Hospital near the bus station":      "Selam Hospital",
		"ልደታ ቤተ ክርስቲያን በ፲፱፻፲፯ ዓ.ም ተመሠረተ": "ልደታ ቤተ ክርስቲያን",
	} {
		assert.Equal(t, expected, placename.TrimRemark(value))
	}
}

func TestIsGenericAcceptsOnlyCategoryNames(t *testing.T) {
	for name, expected := range map[string]bool{
		"Hotel": true, "ባንክ": true, "Local Restaurant": true, "የእንግዳ ማረፊያ": true, "መድሃኒት ቤት": true, "B": true,
		"Park Hotel": false, "Commercial Bank": false, "ሰላም ሆቴል": false, "BP": false,
	} {
		assert.Equal(t, expected, placename.IsGeneric(name), name)
	}
}

func TestSplitSortsNamesByScript(t *testing.T) {
	for title, testCase := range map[string]struct {
		values   []string
		expected placename.Names
	}{
		"slash":                 {[]string{"ወዜ ሆቴል / Woze Hotel"}, placename.Names{En: "Woze Hotel", Am: "ወዜ ሆቴል"}},
		"no separator":          {[]string{"Robel Hotel ሮቤል ሆቴል"}, placename.Names{En: "Robel Hotel", Am: "ሮቤል ሆቴል"}},
		"brackets":              {[]string{"ሰላም ካፌ (Selam Cafe)"}, placename.Names{En: "Selam Cafe", Am: "ሰላም ካፌ"}},
		"abbreviation slash":    {[]string{"ጮራ ት/ቤት"}, placename.Names{Am: "ጮራ ት/ቤት"}},
		"one name, two scripts": {[]string{"ABC ሆቴል"}, placename.Names{Am: "ABC ሆቴል"}},
		"third script":          {[]string{"مسجد"}, placename.Names{}},
		"traveller's note":      {[]string{"Clean room, 600 birr"}, placename.Names{}},
		"repeated":              {[]string{"Selam Hotel", "selam hotel"}, placename.Names{En: "Selam Hotel"}},
		"Afaan Oromo": {
			[]string{"Rift Valley University", "Yuunivarsiitii Rifti Vaalii"},
			placename.Names{En: "Rift Valley University", Aliases: []string{"Yuunivarsiitii Rifti Vaalii"}},
		},
		"Tigrinya": {[]string{"ወጋገን ባንኪ Wegagen Bank"}, placename.Names{En: "Wegagen Bank", Aliases: []string{"ወጋገን ባንኪ"}}},
	} {
		t.Run(title, func(t *testing.T) {
			assert.Equal(t, testCase.expected, placename.Split(placename.IsGeneric, testCase.values...))
		})
	}
}

func TestKeyMatchesOnlySpellingsOfOneName(t *testing.T) {
	for _, testCase := range []struct {
		name, otherName string
		expected        bool
	}{
		{"Felege Howot Referral Hospital", "Felege-Hiwot Comprehensive Specialized Hospital", true},
		{"Hotel Enkutatash", "እንቁጣጣሽ ሆቴል", true},
		{"Alemtena Pharmacy", "Alem Tena Drug Store", true},
		{"St. Paul Hospital", "St. Paul's Hospital", true},
		{"Ayu Hotel", "AYU International Hotel", true},
		{"Bake Primary School", "Bake Kindergarten", false},
		{"Terera Hotel", "Tiru Hotel", false},
		{"Kenema Pharmacy No. 1", "Kenema Pharmacy No. 2", false},
		{"Bake Primary School", "Bake Secondary School", false},
		{"Nib International Bank Saris", "Bunna International Bank Saris", false},
	} {
		actual := placename.NewKey(testCase.name).Matches(placename.NewKey(testCase.otherName))
		assert.Equal(t, testCase.expected, actual, "%s, %s", testCase.name, testCase.otherName)
	}
}

func TestCleanIsIdempotent(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		expected := placename.Clean(rapid.StringMatching(`[ ?.]{0,2}(([A-Z]?[a-z]{2,6}|[A-Z]{2,6}|[ሀ-ሗ]{1,4}|\d)[ ,.-]{1,2}){1,5}`).Draw(t, "name"))
		assert.Equal(t, expected, placename.Clean(expected))
	})
}

func FuzzSplitKeepsEthiopicOutOfEnglishName(f *testing.F) {
	f.Add("ወዜ ሆቴል / Woze Hotel")
	f.Add("((a)ሀ;\x00'É")
	f.Fuzz(func(t *testing.T, value string) {
		actual := placename.Split(placename.IsGeneric, value)
		assert.False(t, amharic.HasEthiopic(actual.En))
		assert.NotContains(t, actual.En+actual.Am, "\x00")
	})
}
