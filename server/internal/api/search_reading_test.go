package api_test

import (
	"testing"

	"sefer/internal/api"
	"sefer/internal/app/apptest"
	"sefer/internal/model"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// newReadingServer holds one hotel in each of Bole, Kazanchis, Adama and Bahir Dar, and one place of some other categories.
func newReadingServer(t *testing.T) searchServer {
	server := newSearchServer(t)
	server.Insert(&model.Area{
		ID: "kazanchis", Level: model.LevelNeighbourhood, NameEn: "Kazanchis", NameAm: "ካዛንቺስ",
		CityID: new(model.AddisAbabaCityID), Lat: 9.02, Lng: 38.77,
	})
	moveToCity := func(cityID string) func(*model.Place) {
		return func(moved *model.Place) { apptest.MoveToGondar(moved); moved.CityID = cityID }
	}
	moveToKazanchis := func(moved *model.Place) { moved.SubCityID, moved.Lat, moved.Lng = new(apptest.KirkosID), 9.022, 38.77 }
	server.createNamed("Lucy", model.CategoryHotel)
	server.createNamed("Walia", model.CategoryHotel, moveToKazanchis)
	server.createNamed("Rift", model.CategoryHotel, moveToCity(server.createCity("Adama", "አዳማ", "Nazret")))
	server.createNamed("Tana", model.CategoryHotel, moveToCity(server.createCity("Bahir Dar", "ባሕር ዳር")))
	server.createNamed("Kenema", model.CategoryPharmacy, moveToKazanchis)
	server.createNamed("Hotel Corner", model.CategoryCafe)
	server.createNamed("Yetebaberut", model.CategoryFuel, apptest.MoveToGondar)
	return server
}

func TestSearchUnderstandsCategoryAndArea(t *testing.T) {
	t.Parallel()
	server := newReadingServer(t)
	hotels := []string{"Lucy", "Walia", "Rift", "Tana"}

	for text, expected := range map[string][]string{
		"hotel": hotels, "Hotels": hotels, "ሆቴል።": hotels, "ሆቴሎች": hotels, "pension": hotels, "hotle": hotels,
		"buna": {"Hotel Corner"}, "ቡና": {"Hotel Corner"}, "coffee": {"Hotel Corner"},
		"gas": {"Yetebaberut"}, "ማደያ": {"Yetebaberut"},
		"drug store": {"Kenema"}, "pharm": {"Kenema"}, "pharmacies near me": {"Kenema"},
		"pharmacy in Kazanchis": {"Kenema"},
		"በቦሌ":                   {"Lucy", "Hotel Corner"},
		"ቦሌ ውስጥ ጥሩ ሆቴል የት አለ?": {"Lucy"},
		"hotel nazret":                       {"Rift"},
		"ባህርዳር":                              {"Tana"},
		"best hotels in Kirkos, Addis Ababa": {"Walia"},
		"Gonder":                             {"Yetebaberut"},
		"hotel in Gondar":                    nil,
	} {
		t.Run(text, func(t *testing.T) {
			assert.ElementsMatch(t, expected, server.searchNames(text, ""))
		})
	}
}

func TestSearchReportsReading(t *testing.T) {
	t.Parallel()
	actual := newReadingServer(t).search("ቦሌ ሆቴል", "").Reading

	assert.Equal(t, new(api.Category("hotel")), actual.Category)
	require.NotNil(t, actual.Area)
	assert.Equal(t, apptest.BoleID, actual.Area.ID)
}

func TestSearchWithoutCategoryReadingMatchesNames(t *testing.T) {
	t.Parallel()
	actual := newReadingServer(t).search("hotel", "&readCategory=false")

	assert.Nil(t, actual.Reading.Category)
	assert.Equal(t, []string{"Hotel Corner"}, listPlaceNames(actual.Results))
}

func TestSearchWithoutAreaReadingMatchesNames(t *testing.T) {
	t.Parallel()
	server := newReadingServer(t)
	server.createNamed("Gondar Kitchen", model.CategoryRestaurant)

	actual := server.search("gondar", "&readArea=false")

	assert.Nil(t, actual.Reading.Area)
	assert.Equal(t, []string{"Gondar Kitchen"}, listPlaceNames(actual.Results))
}

func TestSearchReadsNothingThatContradictsFilter(t *testing.T) {
	t.Parallel()
	server := newReadingServer(t)
	server.createNamed("Gondar Hotel Cafe", model.CategoryCafe)

	actual := server.search("gondar hotel", "&category=cafe&subCity=Bole")

	assert.Equal(t, api.QueryReading{}, actual.Reading)
	assert.Equal(t, "Gondar Hotel Cafe", actual.Results[0].NameEn)
}

func TestSearchPutsTopicInNameThenInReviewFirst(t *testing.T) {
	t.Parallel()
	server := newSearchServer(t)
	server.createNamed("Other", model.CategoryRestaurant)
	server.createNamed("እንጀራ ቤት", model.CategoryRestaurant)
	server.NewMember().CreateReview(server.createNamed("Reviewed", model.CategoryRestaurant),
		apptest.WithReviewText("እንጀራው ትኩስ ነው፤ አስተናጋጆቹም ደጎች ናቸው።"))
	expected := []string{"እንጀራ ቤት", "Reviewed", "Other"}

	for day := 1; day <= 10; day++ {
		assert.Equal(t, expected, server.searchNames("good injera in Bole", formatDateParameter(day)), "day %d", day)
	}
}

func TestSearchFollowsReviewInNextRequest(t *testing.T) {
	t.Parallel()
	server := newSearchServer(t)
	places := map[string]*model.Place{}
	for _, name := range []string{"Lucy", "Walia"} {
		places[name] = server.createNamed(name, model.CategoryRestaurant)
	}
	original := server.searchNames("injera", "")
	member := server.NewMember()

	review := member.CreateReview(places[original[1]], apptest.WithReviewText("The best Injera of the whole city."))
	assert.Equal(t, []string{original[1], original[0]}, server.searchNames("injera", ""), "after the review")

	member.Delete("/reviews/" + review.ID.String()).RequireSuccess()
	assert.Equal(t, original, server.searchNames("injera", ""), "after its deletion")
}

func TestSearchIgnoresPendingReview(t *testing.T) {
	t.Parallel()
	server := newSearchServer(t)
	places := map[string]*model.Place{}
	for _, name := range []string{"Lucy", "Walia"} {
		places[name] = server.createNamed(name, model.CategoryRestaurant)
	}
	expected := server.searchNames("injera", "")

	server.NewMember().CreateReview(places[expected[1]], apptest.WithReviewText("Order injera at t.me/somecafe today"))

	assert.Equal(t, expected, server.searchNames("injera", ""))
}

func TestSearchMovesReviewedPlaceOutOfNeedsFirstReview(t *testing.T) {
	t.Parallel()
	server := newSearchServer(t)
	reviewed := server.createNamed("Lucy", model.CategoryHotel)
	require.Len(t, server.search("hotel", "").NeedsFirstReview, 1)

	server.NewMember().CreateReview(reviewed, apptest.WithRating(4))
	actual := server.search("hotel", "")

	assert.Empty(t, actual.NeedsFirstReview)
	assert.InDelta(t, 4, actual.Results[0].AvgRating, 0)
}
