package query_test

import (
	"testing"

	"sefer/internal/area"
	"sefer/internal/model"
	"sefer/internal/search/query"
	"sefer/internal/search/term"

	"github.com/stretchr/testify/assert"
)

func newParser() query.Parser {
	areas := []model.Area{
		{ID: "jimma-zone", Level: model.LevelZone, NameEn: "Jimma", NameAm: "ጅማ"},
		{ID: "jimma", Level: model.LevelCity, NameEn: "Jimma", NameAm: "ጅማ", ZoneID: new("jimma-zone"), Population: 250_000},
		{ID: "bole", Level: model.LevelSubCity, NameEn: "Bole", NameAm: "ቦሌ"},
		{ID: "bale", Level: model.LevelZone, NameEn: "Bale", NameAm: "ባሌ"},
		{ID: "yeka", Level: model.LevelSubCity, NameEn: "Yeka", NameAm: "የካ"},
		{ID: "selam", Level: model.LevelCity, NameEn: "Selam", NameAm: "ሰላም"},
		{ID: "merkato", Level: model.LevelNeighbourhood, NameEn: "Merkato", NameAm: "መርካቶ", Aliases: model.StringList{"Mercato"}},
		{ID: "kele", Level: model.LevelCity, NameEn: "Kele", NameAm: "ቀለ"},
	}
	return query.Parser{
		Areas: area.NewCatalog(areas, map[string]int{"jimma-zone": 300, "jimma": 200, "bole": 900, "selam": 2, "kele": 5}),
		Names: term.NewVocabulary(map[string]int{"selam": 80, "merkato": 40, "በቀለ": 9, "hotel": 900, "market": 50, "marked": 30}),
	}
}

func TestParseReadsSightseeingAsListingOfLandmarks(t *testing.T) {
	for _, text := range []string{"things to see in jimma", "things to do in jimma", "places to visit in jimma", "በጅማ የሚጎበኙ ቦታዎች"} {
		actual := newParser().Parse(text, query.Options{})

		assert.Equal(t, model.CategoryLandmark, actual.Category, text)
		assert.True(t, actual.IsListing(), text)
	}
}

func TestParseReadsArea(t *testing.T) {
	parser := newParser()
	for name, test := range map[string]struct{ text, expected string }{
		"a city before its zone":             {"jima hotel", "jimma"},
		"Bole":                               {"bole", "bole"},
		"Bale":                               {"bale", "bale"},
		"a well-known neighbourhood":         {"merkato cafe", "merkato"},
		"after a prefix":                     {"በየካ", "yeka"},
		"that starts like a prefix":          {"የካ", "yeka"},
		"no village with a common name":      {"selam hotel", ""},
		"such a village after a preposition": {"hotel in selam", "selam"},
		"no village inside a name like በቀለ":  {"በቀለ", ""},
	} {
		t.Run(name, func(t *testing.T) {
			actual := ""
			if found := parser.Parse(test.text, query.Options{}).Area; found != nil {
				actual = found.ID
			}
			assert.Equal(t, test.expected, actual)
		})
	}
}

func TestParseReadsCategory(t *testing.T) {
	parser := newParser()
	for text, expected := range map[string]model.Category{
		"buna bank":      model.CategoryBank,
		"pizza cafe":     model.CategoryCafe,
		"churches":       model.CategoryLandmark,
		"restaurnat":     model.CategoryRestaurant,
		"ምግብ ቤቶች":        model.CategoryRestaurant,
		"marked":         "",
		"small":          "",
		"meet me at six": "",
	} {
		assert.Equal(t, expected, parser.Parse(text, query.Options{}).Category, text)
	}
}

func FuzzParseKeepsEveryWord(f *testing.F) {
	for _, text := range []string{"", "good injera in Bole", "በቦሌ ሆቴሎች።", "a & !b:*", "\x00\xff", "የ ች ና", "in in bole ውስጥ", "፲፱፻ ቈ"} {
		f.Add(text, false, false)
	}
	parser := newParser()
	f.Fuzz(func(t *testing.T, text string, skipCategory, skipArea bool) {
		parsed := parser.Parse(text, query.Options{SkipCategory: skipCategory, SkipArea: skipArea})

		actual := ""
		for _, word := range parsed.Words {
			actual += word.Text
		}
		assert.Equal(t, term.Join(term.Split(text)), actual)
	})
}
