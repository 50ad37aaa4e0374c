package api_test

import (
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"sefer/internal/app/apptest"
	"sefer/internal/model"

	"github.com/stretchr/testify/assert"
)

func TestSearchFindsName(t *testing.T) {
	t.Parallel()
	server := newSearchServer(t)
	tests := []struct{ kind, text, expected string }{
		{"homophone ሐ", "ሀዋሳ", "ሐዋሳ ሆቴል"},
		{"homophone ሀ", "ሐረግ", "ሀረግ ካፌ"},
		{"homophone ሠ", "ሰላም", "ሠላም ሆቴል"},
		{"homophone ሰ", "ሠናይ", "ሰናይ ሆቴል"},
		{"homophone ዓ", "አለም", "ዓለም ሆቴል"},
		{"homophone አ", "ዓባይ", "አባይ ሆቴል"},
		{"labialized letter", "ፍዋፍዋቴ", "ፏፏቴ ሆቴል"},
		{"labialized query", "ሟች", "ምዋች ሆቴል"},
		{"Ethiopic full stop", "ድንቅነሽ።", "ድንቅነሽ ሆቴል"},
		{"two colons", "ድንቅነሽ::", "ድንቅነሽ ሆቴል"},
		{"Ethiopic word space", "ዋልያ", "ቀይ፡ዋልያ፡ሙዚየም"},
		{"genitive prefix in the name", "ጎንደር", "የጎንደር ምግብ ቤት"},
		{"prefix in the query", "በድንቅነሽ", "ድንቅነሽ ሆቴል"},
		{"የ that is no prefix", "የካ", "የካ ሆቴል"},
		{"ለ that is no prefix", "ለገሃር", "ለገሃር ሆቴል"},
		{"a for e", "Gondar", "Gonder Lodge"},
		{"apostrophe and doubled letter", "Mekelle", "Mek’ele Lodge"},
		{"initial h", "Hawassa", "Awassa Lodge"},
		{"diacritics in the name", "Debre", "Däbrä Lodge"},
		{"diacritics in the query", "Däsäta", "Deseta Lodge"},
		{"Latin query", "tomoca", "ቶሞካ ቡና"},
		{"Ethiopic query", "ካልዲስ", "Kaldi's Coffee"},
		{"no apostrophe", "kaldis", "Kaldi's Coffee"},
		{"curly apostrophe", "kaldi’s", "Kaldi's Coffee"},
		{"no possessive", "kaldi", "Kaldi's Coffee"},
		{"missing space", "ባህርዳር", "Bahir Dar Lodge"},
		{"extra space", "wolde mariam", "ወልደማርያም ሆቴል"},
		{"abbreviation", "CBE", "Commercial Bank of Ethiopia"},
		{"abbreviation with periods", "C.B.E.", "Commercial Bank of Ethiopia"},
		{"translation", "ንግድ ባንክ", "Commercial Bank of Ethiopia"},
		{"Latin prefix", "shera", "Sheraton Grand Palace"},
		{"Ethiopic prefix without its last vowel", "ቶሞክ", "ቶሞካ ቡና"},
		{"substituted letter", "sheraron", "Sheraton Grand Palace"},
		{"missing letter", "sheaton", "Sheraton Grand Palace"},
		{"swapped letters", "hseraton", "Sheraton Grand Palace"},
		{"Ethiopic typo", "ድንቅመሽ", "ድንቅነሽ ሆቴል"},
		{"words in another order", "grand sheraton", "Sheraton Grand Palace"},
		{"category in the other language", "habesha restaurant", "ሐበሻ ምግብ ቤት"},
		{"one word that the name lacks", "sheraton luxury", "Sheraton Grand Palace"},
		{"first word of a long query", "sheraton xqzvw jjkpt", "Sheraton Grand Palace"},
		{"English pronunciation", "ፎርቹን", "Fortune Lodge"},
		{"suffix that the name lacks", "developmental", "Development Lodge"},
		{"translated phrase", "Covenant of Mercy", "ኪዳነ ምሕረት"},
		{"word of the glossary", "butchery", "ሥጋ ቤት አምባ"},
		{"Ethiopic abbreviation", "Goro Secondary", "ጎሮ 2ኛ ደረጃ"},
		{"name of category words", "The Bank Cafe", "The Bank Cafe"},
		{"name of another area", "Gondar Hotel", "Gondar Hotel"},
	}
	isCreated := map[string]bool{}
	for _, test := range tests {
		if !isCreated[test.expected] {
			server.createNamed(test.expected, model.CategoryLandmark)
		}
		isCreated[test.expected] = true
	}

	for _, test := range tests {
		t.Run(test.kind, func(t *testing.T) {
			assert.Contains(t, server.searchNames(test.text, ""), test.expected)
		})
	}
}

func TestSearchDoesNotFindDifferentName(t *testing.T) {
	t.Parallel()
	server := newSearchServer(t)
	server.createCity("Adama", "አዳማ")
	server.createCity("Adaba", "አዳባ")
	for _, name := range []string{"ቶሞካ ቡና", "Bale Lodge", "Adaba Lodge", "Lucy Lodge", "Quarit Lodge"} {
		server.createNamed(name, model.CategoryHotel, apptest.MoveToGondar)
	}

	for kind, text := range map[string]string{
		"short Ethiopic word":       "ቡታ",
		"typo in four letters":      "lury",
		"area one vowel away":       "Bole",
		"area one typo away":        "Adama",
		"consonants of a name":      "qwerty",
		"nonsense":                  "xqzvw",
		"nonsense with a category":  "xqzvw hotel",
		"one word among nonsense":   "xqzvw jjkpt lucy",
		"category in unknown place": "hotel in Atlantis",
	} {
		t.Run(kind, func(t *testing.T) {
			assert.Empty(t, server.searchNames(text, ""))
			assert.Empty(t, server.searchNames(text, "&readArea=false"))
		})
	}
}

func TestSearchPutsExactNameFirstOnEveryDate(t *testing.T) {
	t.Parallel()
	server := newSearchServer(t)
	expected := server.createNamed("Blue Nile Hotel", model.CategoryHotel).NameEn
	for index := range 10 {
		for _, format := range []string{"Blue Nile Hotel %d", "Nile View %d", "Blue Hotel %d"} {
			server.createNamed(fmt.Sprintf(format, index), model.CategoryHotel)
		}
	}

	for day := 1; day <= 28; day++ {
		assert.Equal(t, expected, server.searchNames("blue nile hotel", formatDateParameter(day))[0], "day %d", day)
	}
}

func TestSearchOrdersByRelevanceOnEveryDate(t *testing.T) {
	t.Parallel()
	for kind, test := range map[string]struct {
		text     string
		expected []string
		isArea   bool
	}{
		"word before prefix":                  {text: "Goba", expected: []string{"Goba Hotel", "Gobana Hotel"}},
		"word before prefix, of a known town": {text: "Goba", expected: []string{"Goba Hotel", "Gobana Hotel"}, isArea: true},
		"homophone before variant":            {text: "ሰላም", expected: []string{"ሠላም ሆቴል", "ሳላም ሆቴል"}},
		"first word before later word":        {text: "Hilton", expected: []string{"Hilton Grand Garden", "Oilibya Hilton"}},
		"variant before typo":                 {text: "Sheraton", expected: []string{"Shereton Hotel", "Sheratok Hotel"}},
		"whole name before longer name":       {text: "Lucy", expected: []string{"Lucy Hotel", "Lucy Garden Hotel"}},
	} {
		t.Run(kind, func(t *testing.T) {
			t.Parallel()
			server := newSearchServer(t)
			cityID := model.AddisAbabaCityID
			if test.isArea {
				cityID = server.createCity("Goba", "ጎባ")
			}
			for _, name := range test.expected {
				server.createNamed(name, model.CategoryHotel, func(moved *model.Place) { moved.CityID = cityID })
			}

			for day := 1; day <= 10; day++ {
				assert.Equal(t, test.expected, server.searchNames(test.text, formatDateParameter(day)), "day %d", day)
			}
		})
	}
}

func TestSearchPutsBranchesOfNamedAreaFirst(t *testing.T) {
	t.Parallel()
	server := newSearchServer(t)
	for _, subCityID := range []string{apptest.KirkosID, apptest.BoleID, apptest.KirkosID, apptest.BoleID} {
		server.createNamed("Kaldi's Coffee", model.CategoryCafe, func(moved *model.Place) { moved.SubCityID = &subCityID })
	}

	for day := 1; day <= 10; day++ {
		var actual []string
		for _, branch := range server.search("Kaldis Bole", formatDateParameter(day)).Results {
			actual = append(actual, *branch.SubCity)
		}
		assert.Equal(t, []string{"Bole", "Bole", "Kirkos", "Kirkos"}, actual, "day %d", day)
	}
}

func TestSearchFindsAlias(t *testing.T) {
	t.Parallel()
	server := newSearchServer(t)
	expected := server.createNamed("Itegue Hotel", model.CategoryHotel, func(named *model.Place) {
		named.Aliases = model.StringList{"Taitu"}
	})

	assert.Equal(t, []string{expected.NameEn}, server.searchNames("taitu", ""))
}

func TestSearchTreatsQuerySyntaxAsText(t *testing.T) {
	t.Parallel()
	server := newSearchServer(t)
	server.createNamed("Lucy", model.CategoryHotel)

	for _, text := range []string{"%", "_", "'", `\`, "a & !b:*", `{"x",NULL}`, "=", "$1; --", strings.Repeat("ab ", 66)} {
		assert.Empty(t, server.searchNames(text, ""), text)
	}
}

func TestSearchRefusesNULAndOverlongText(t *testing.T) {
	t.Parallel()
	visitor := apptest.NewServer(t).NewVisitor()

	for _, text := range []string{"a\x00b", strings.Repeat("a", 5000)} {
		assert.Equal(t, http.StatusUnprocessableEntity, visitor.Get("/places?q="+url.QueryEscape(text)).Status)
	}
}
