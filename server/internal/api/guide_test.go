package api_test

import (
	"testing"

	"sefer/internal/api"
	"sefer/internal/app/apptest"
	"sefer/internal/hours"
	"sefer/internal/model"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
)

func askGuide(client *apptest.Client, question string) api.GuideAnswer {
	return apptest.Decode[api.GuideAnswer](client.Post("/guide", api.GuideRequest{Question: question, DeviceID: "device-1"}))
}

func listCitedNames(answer api.GuideAnswer) []string {
	names := []string{}
	for _, cited := range answer.Places {
		names = append(names, cited.NameEn)
	}
	return names
}

func createGuidePlace(server *apptest.Server, nameEn string, category model.Category, changes ...func(*model.Place)) *model.Place {
	return server.CreatePlace(append(changes, func(p *model.Place) { p.NameEn, p.Category = nameEn, category })...)
}

func TestGuideWithoutModelCitesDishInArea(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	createGuidePlace(server, "Sample Pasta Corner", model.CategoryRestaurant)
	createGuidePlace(server, "Sample Injera House", model.CategoryRestaurant)
	createGuidePlace(server, "Gondar Injera", model.CategoryRestaurant, apptest.MoveToGondar)

	actual := askGuide(server.NewVisitor(), "Where can I get good injera in Bole?")

	assert.Equal(t, []string{"Sample Injera House", "Sample Pasta Corner"}, listCitedNames(actual))
	assert.Contains(t, actual.Answer, "In Bole, you could start with Sample Injera House.")
}

func TestGuideFindsNothingForUnknownTownOrEmptyRequest(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	createGuidePlace(server, "Sample Garden Hotel", model.CategoryHotel)
	createGuidePlace(server, "Atlantis Hotel", model.CategoryHotel)
	member := server.NewMember()

	for _, question := range []string{"hotels in Atlantis", "hotels in Gondar", "Narnia hotels", "ናርኒያ ውስጥ ሆቴል", "hello", "???"} {
		assert.Empty(t, askGuide(member, question).Places, question)
	}
}

func TestGuideAnswersNoResultsWithFixedMessage(t *testing.T) {
	t.Parallel()
	actual := askGuide(apptest.NewServer(t).NewVisitor(), "hotels in Atlantis")

	assert.Equal(t, "I couldn't find matching places", actual.Answer)
}

func TestGuideAnswersAmharicQuestionInAmharic(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	server.CreatePlace()

	assert.Equal(t, "በቦሌ ካሉት አንዱ አማራጭ ሳምፕል መሶብ ነው።", askGuide(server.NewVisitor(), "በቦሌ ጥሩ ምግብ ቤት የት አለ?").Answer)
}

func TestGuideFindsWordThatOnlyReviewContains(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	createGuidePlace(server, "Sample Buna", model.CategoryCafe)
	reviewed := createGuidePlace(server, "Sample Corner", model.CategoryCafe)
	server.NewMember().CreateReview(reviewed, apptest.WithReviewText("They keep chessboards on every table."))

	assert.Equal(t, []string{"Sample Corner"}, listCitedNames(askGuide(server.NewVisitor(), "a cafe with chessboards")))
}

func TestGuideDoesNotReadOneLetterWordsAsInitials(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	createGuidePlace(server, "I.A. Hotel", model.CategoryHotel)
	createGuidePlace(server, "Sample Pharmacy", model.CategoryPharmacy)

	assert.Equal(t, []string{"Sample Pharmacy"}, listCitedNames(askGuide(server.NewVisitor(), "I have a headache")))
}

func TestGuideIgnoresSimilarNameOfAnotherCategory(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	createGuidePlace(server, "Drivers Bakery", model.CategoryCafe)
	createGuidePlace(server, "Sample Fuel", model.CategoryFuel)

	assert.Equal(t, []string{"Sample Fuel"}, listCitedNames(askGuide(server.NewVisitor(), "drivers passing Bole need diesel")))
}

func TestGuideAnswersTripPlanWithLandmarks(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	createGuidePlace(server, "Sample Fort", model.CategoryLandmark, apptest.MoveToGondar)
	createGuidePlace(server, "Sample North", model.CategoryPharmacy, apptest.MoveToGondar)

	assert.Equal(t, []string{"Sample Fort"}, listCitedNames(askGuide(server.NewVisitor(), "Plan two days in Gondar")))
}

func TestGuideAnswersBothPartsOfQuestion(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	createGuidePlace(server, "Sample Fort", model.CategoryLandmark, apptest.MoveToGondar)
	createGuidePlace(server, "Sample Inn", model.CategoryHotel, apptest.MoveToGondar)
	createGuidePlace(server, "Sample Statue", model.CategoryLandmark)

	actual := askGuide(server.NewVisitor(), "Two days in Gondar: what should I see and where can I sleep?")

	assert.Equal(t, []string{"Sample Fort", "Sample Inn"}, listCitedNames(actual))
}

func TestGuideIgnoresNeedOfQuestionWithOnePart(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	createGuidePlace(server, "Sample Fort", model.CategoryLandmark)
	createGuidePlace(server, "Sample Care", model.CategoryHospital)

	assert.Equal(t, []string{"Sample Care"}, listCitedNames(askGuide(server.NewVisitor(), "Where can I see a doctor?")))
}

func TestGuidePutsCuratedLandmarkFirst(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	server.NewMember().CreateReview(createGuidePlace(server, "Sample Statue", model.CategoryLandmark))
	createGuidePlace(server, "Sample Fort", model.CategoryLandmark, func(p *model.Place) { p.Source = model.SourceCurated })

	assert.Equal(t, []string{"Sample Fort", "Sample Statue"}, listCitedNames(askGuide(server.NewVisitor(), "What to see in Bole")))
}

func TestGuidePutsBestRatedFirst(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	server.NewMember().CreateReview(createGuidePlace(server, "Sample Low", model.CategoryHotel), apptest.WithRating(2))
	server.NewMember().CreateReview(createGuidePlace(server, "Sample High", model.CategoryHotel), apptest.WithRating(5))

	assert.Equal(t, []string{"Sample High", "Sample Low"}, listCitedNames(askGuide(server.NewVisitor(), "the best hotel")))
}

func TestGuideNearMeListsOnlyReachablePlacesNearestFirst(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	createGuidePlace(server, "Sample Far", model.CategoryPharmacy, func(p *model.Place) { p.Lat += 0.05 })
	createGuidePlace(server, "Sample Close", model.CategoryPharmacy)
	createGuidePlace(server, "Sample North", model.CategoryPharmacy, apptest.MoveToGondar)

	actual := apptest.Decode[api.GuideAnswer](server.NewVisitor().Post("/guide", api.GuideRequest{
		Question: "pharmacy near me", DeviceID: "device-1", Lat: new(8.99), Lng: new(38.79),
	}))

	assert.Equal(t, []string{"Sample Close", "Sample Far"}, listCitedNames(actual))
}

func TestGuideNearMeWithoutPositionSaysSo(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	createGuidePlace(server, "Sample Close", model.CategoryPharmacy)

	assert.Contains(t, askGuide(server.NewVisitor(), "pharmacy near me").Answer, "I don't know where you are")
}

func TestGuideOpenNowNeverCitesClosedPlace(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	createGuidePlace(server, "Sample Mondays", model.CategoryPharmacy, func(p *model.Place) { p.Hours = hours.Week{{Open: 480, Close: 1020}} })
	createGuidePlace(server, "Sample Unknown", model.CategoryPharmacy)

	actual := askGuide(server.NewVisitor(), "a pharmacy that is open now")

	assert.Equal(t, []string{"Sample Unknown"}, listCitedNames(actual))
	assert.Contains(t, actual.Answer, "list no hours")
}

func TestGuideHistoryOfAccountIsHiddenFromVisitorOnSameDevice(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	server.CreatePlace()
	member := server.NewMember()
	expected := askGuide(member, "restaurant in Bole").GuideMessage

	assert.Equal(t, []api.GuideMessage{expected}, apptest.Decode[api.GuideHistory](member.Get("/guide?deviceId=device-2")).Messages)
	assert.Empty(t, apptest.Decode[api.GuideHistory](server.NewVisitor().Get("/guide?deviceId=device-1")).Messages)
}

func TestGuideAnswerCanBeReported(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member := server.NewMember()
	answer := askGuide(member, "restaurant in Bole")

	member.Post("/reports", map[string]any{"targetType": "guide_answer", "targetId": answer.ID, "reason": "other"}).RequireSuccess()

	var actual []uuid.UUID
	assert.NoError(t, server.DB.Model(&model.ReportCase{}).Pluck("target_id", &actual).Error)
	assert.Equal(t, []uuid.UUID{answer.ID}, actual)
}
