package api_test

import (
	"net/http"
	"strings"
	"testing"

	"sefer/internal/api"
	"sefer/internal/app/apptest"
	"sefer/internal/model"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func newQuestionBody() api.NewQuestion {
	return api.NewQuestion{ID: uuid.New(), Text: "Where can I find good kitfo?"}
}

func getThreadPath(question *model.Question) string {
	return "/questions/" + question.ID.String()
}

func hideQuestion(question *model.Question) { question.Status = model.StatusHidden }

func TestCreateQuestionDetectsLanguage(t *testing.T) {
	t.Parallel()
	member := apptest.NewServer(t).NewMember()

	actual := apptest.Decode[api.Question](member.Post("/questions", api.NewQuestion{ID: uuid.New(), Text: "ጥሩ ክትፎ የት ይገኛል?"}))

	assert.Equal(t, api.Language("am"), actual.Lang)
}

func TestCreateQuestionRequiresSignIn(t *testing.T) {
	t.Parallel()

	actual := apptest.NewServer(t).NewVisitor().Post("/questions", newQuestionBody())

	assert.Equal(t, http.StatusUnauthorized, actual.Status)
}

func TestCreateQuestionRejectsRemovedPlace(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	body := newQuestionBody()
	body.PlaceID = &server.CreatePlace(func(removed *model.Place) { removed.Status = model.PlaceRemoved }).ID

	actual := server.NewMember().Post("/questions", body)

	assert.Equal(t, http.StatusNotFound, actual.Status)
}

func TestCreateQuestionRetryReturnsSameQuestion(t *testing.T) {
	t.Parallel()
	member, body := apptest.NewServer(t).NewMember(), newQuestionBody()
	expected := apptest.Decode[api.Question](member.Post("/questions", body))

	actual := apptest.Decode[api.Question](member.Post("/questions", body))

	assert.Equal(t, expected, actual)
}

func TestCreateQuestionRejectsIDOfAnotherUser(t *testing.T) {
	t.Parallel()
	server, body := apptest.NewServer(t), newQuestionBody()
	server.NewMember().Post("/questions", body).RequireSuccess()

	actual := server.NewMember().Post("/questions", body)

	assert.Equal(t, http.StatusConflict, actual.Status)
}

func TestListPlaceQuestionsReturnsVisibleQuestionsOfPlace(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author, subject := server.CreateUser(model.RoleMember), server.CreatePlace()
	expected := server.CreateQuestion(author, apptest.AskAbout(subject))
	server.CreateQuestion(author, apptest.AskAbout(subject), hideQuestion)
	server.CreateQuestion(author)

	actual := apptest.Decode[api.QuestionPage](server.NewVisitor().Get("/places/" + subject.ID.String() + "/questions")).Items

	require.Len(t, actual, 1)
	assert.Equal(t, expected.ID, actual[0].ID)
}

func TestGetThreadOfHiddenQuestionIsNotFound(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	question := server.CreateQuestion(server.CreateUser(model.RoleMember), hideQuestion)

	actual := server.NewVisitor().Get(getThreadPath(question))

	assert.Equal(t, http.StatusNotFound, actual.Status)
}

func TestGetThreadPagesAnswersOldestFirst(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member := server.NewMember()
	question := server.CreateQuestion(member.User)
	expected := []uuid.UUID{server.CreateAnswer(member.User, question).ID, server.CreateAnswer(member.User, question).ID}

	first := apptest.Decode[api.QuestionThread](member.Get(getThreadPath(question) + "?limit=1"))
	second := apptest.Decode[api.QuestionThread](member.Get(getThreadPath(question) + "?limit=1&cursor=" + *first.NextCursor))

	assert.Equal(t, expected, []uuid.UUID{first.Items[0].ID, second.Items[0].ID})
}

func TestGetThreadOmitsHiddenAndBlockedAnswers(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	viewer, blocked := server.NewMember(), server.CreateUser(model.RoleMember)
	server.Insert(&model.Block{UserID: viewer.User.ID, BlockedUserID: blocked.ID})
	question := server.CreateQuestion(viewer.User)
	server.CreateAnswer(viewer.User, question)
	server.CreateAnswer(blocked, question)
	server.CreateAnswer(viewer.User, question, func(answer *model.Answer) { answer.Status = model.StatusHidden })

	actual := apptest.Decode[api.QuestionThread](viewer.Get(getThreadPath(question)))

	assert.Len(t, actual.Items, 1)
	assert.Equal(t, 1, actual.Question.AnswerCount)
}

func TestGetThreadMarksOnlyAnswerOfOwner(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	subject, member := server.CreatePlace(), server.NewMember()
	question := server.CreateQuestion(member.User, apptest.AskAbout(subject))
	server.CreateAnswer(server.NewOwner(subject).User, question)
	server.CreateAnswer(server.NewOwner(server.CreatePlace()).User, question)

	actual := apptest.Decode[api.QuestionThread](member.Get(getThreadPath(question))).Items

	assert.Equal(t, []bool{true, false}, []bool{actual[0].IsFromOwner, actual[1].IsFromOwner})
}

func TestDeleteQuestionRemovesThread(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author := server.NewMember()
	question := server.CreateQuestion(author.User)
	server.CreateAnswer(server.CreateUser(model.RoleMember), question)

	author.Delete(getThreadPath(question)).RequireSuccess()

	assert.Equal(t, http.StatusNotFound, author.Get(getThreadPath(question)).Status)
}

func TestDeleteQuestionRejectsAnotherUser(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	question := server.CreateQuestion(server.CreateUser(model.RoleMember))

	actual := server.NewMember().Delete(getThreadPath(question))

	assert.Equal(t, http.StatusNotFound, actual.Status)
}

func newAnswerBody(question *model.Question) api.NewAnswer {
	return api.NewAnswer{ID: uuid.New(), QuestionID: question.ID, Text: "Try the one by the stadium."}
}

func countAnswerNotifications(t *testing.T, server *apptest.Server, user *model.User) int64 {
	t.Helper()
	var count int64
	require.NoError(t, server.DB.Model(&model.Notification{}).
		Where("user_id = ? AND kind = ?", user.ID, model.NotificationAnswer).Count(&count).Error)
	return count
}

func TestCreateAnswerAccepts5To1000CodePoints(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member := server.NewMember()
	question := server.CreateQuestion(member.User)
	for length, expected := range map[int]int{4: 422, 5: 201, 1000: 201, 1001: 422} {
		body := newAnswerBody(question)
		body.Text = strings.Repeat("ሀ", length)

		actual := member.Post("/answers", body).Status

		assert.Equal(t, expected, actual, "length %d", length)
	}
}

func TestCreateAnswerRejectsHiddenQuestion(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	question := server.CreateQuestion(server.CreateUser(model.RoleMember), hideQuestion)

	actual := server.NewMember().Post("/answers", newAnswerBody(question))

	assert.Equal(t, http.StatusNotFound, actual.Status)
}

func TestCreateAnswerNotifiesAskerOnceDespiteRetry(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	asker, member := server.CreateUser(model.RoleMember), server.NewMember()
	body := newAnswerBody(server.CreateQuestion(asker))

	member.Post("/answers", body).RequireSuccess()
	member.Post("/answers", body).RequireSuccess()

	assert.EqualValues(t, 1, countAnswerNotifications(t, server, asker))
}

func TestCreateAnswerDoesNotNotifyOwnAuthor(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	asker := server.NewMember()

	asker.Post("/answers", newAnswerBody(server.CreateQuestion(asker.User))).RequireSuccess()

	assert.Zero(t, countAnswerNotifications(t, server, asker.User))
}

func TestCreateAnswerDoesNotNotifyAskerWhoBlockedAuthor(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	asker, blocked := server.CreateUser(model.RoleMember), server.NewMember()
	server.Insert(&model.Block{UserID: asker.ID, BlockedUserID: blocked.User.ID})

	blocked.Post("/answers", newAnswerBody(server.CreateQuestion(asker))).RequireSuccess()

	assert.Zero(t, countAnswerNotifications(t, server, asker))
}

func TestDeleteAnswerIsAllowedOnlyToItsAuthor(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	asker, author := server.NewMember(), server.NewMember()
	path := "/answers/" + server.CreateAnswer(author.User, server.CreateQuestion(asker.User)).ID.String()

	actual := []int{asker.Delete(path).Status, author.Delete(path).Status}

	assert.Equal(t, []int{http.StatusNotFound, http.StatusNoContent}, actual)
}
