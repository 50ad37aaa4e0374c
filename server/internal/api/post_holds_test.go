package api_test

import (
	"net/http"
	"testing"

	"sefer/internal/api"
	"sefer/internal/app/apptest"
	"sefer/internal/model"
	"sefer/internal/posthold"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
)

const hiddenText = "Buy cheap phones at my shop. ርካሽ ስልክ አለ።"

func postQuestionText(author *apptest.Client, text string) apptest.Response {
	return author.Post("/questions", api.NewQuestion{ID: uuid.New(), Text: text})
}

// createHiddenQuestion posts hiddenText as author, has a moderator hide it, and returns its id.
func createHiddenQuestion(server *apptest.Server, author *apptest.Client) uuid.UUID {
	id := apptest.Decode[api.Question](postQuestionText(author, hiddenText)).ID
	server.NewModerator().SetHidden(api.ReportTargetTypeQuestion, id, true).RequireSuccess()
	return id
}

func TestHiddenQuestionCannotBePostedAgainAfterDeletion(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author := server.NewMember()
	author.Delete("/questions/" + createHiddenQuestion(server, author).String()).RequireSuccess()

	assert.Equal(t, posthold.ErrTextHidden.Code, postQuestionText(author, hiddenText).GetError().Code)
}

func TestAnswerHiddenByReportsCannotBePostedAgainAfterDeletion(t *testing.T) {
	t.Parallel()
	f := newReportFixture(t)
	question := f.server.CreateQuestion(f.server.CreateUser(model.RoleMember))
	answer := f.server.CreateAnswer(f.author.User, question)
	f.reportAsNewMembers(api.ReportTargetTypeAnswer, answer.ID, 3)
	f.author.Delete("/answers/" + answer.ID.String()).RequireSuccess()

	actual := f.author.Post("/answers", api.NewAnswer{ID: uuid.New(), QuestionID: question.ID, Text: answer.Text})

	assert.Equal(t, posthold.ErrTextHidden.Code, actual.GetError().Code)
}

func TestHiddenOwnerReplyCannotBePostedAgainAfterDeletion(t *testing.T) {
	t.Parallel()
	f := newReportFixture(t)
	owner := f.server.NewOwner(f.place)
	putOwnerReply(owner, f.review.ID, hiddenText).RequireSuccess()
	f.moderator.SetHidden(api.ReportTargetTypeOwnerReply, f.review.ID, true).RequireSuccess()
	owner.Delete("/reviews/" + f.review.ID.String() + "/reply").RequireSuccess()

	assert.Equal(t, posthold.ErrTextHidden.Code, putOwnerReply(owner, f.review.ID, hiddenText).GetError().Code)
}

func TestPostHoldIgnoresCaseSpacingAndPunctuation(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author := server.NewMember()
	createHiddenQuestion(server, author)

	actual := postQuestionText(author, "BUY cheap  pho\u200bnes, at my shop!!\nርካሽ፡ስልክ፡አለ")

	assert.Equal(t, posthold.ErrTextHidden.Code, actual.GetError().Code)
}

func TestPostHoldSurvivesRegisteringAgain(t *testing.T) {
	t.Parallel()
	server := newSignInServer(t)
	first := server.Register(signInAddress)
	createHiddenQuestion(server, first)
	first.Delete(deleteWithPostsPath).RequireSuccess()

	assert.Equal(t, posthold.ErrTextHidden.Code, postQuestionText(server.Register(signInAddress), hiddenText).GetError().Code)
}

func TestPostHoldAllowsAnotherText(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author := server.NewMember()
	createHiddenQuestion(server, author)

	assert.Equal(t, http.StatusCreated, postQuestionText(author, "Is there parking nearby?").Status)
}

func TestPostHoldAllowsAnotherAuthor(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	createHiddenQuestion(server, server.NewMember())

	assert.Equal(t, http.StatusCreated, postQuestionText(server.NewMember(), hiddenText).Status)
}

func TestRestoringPostEndsItsHold(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	author := server.NewMember()
	id := createHiddenQuestion(server, author)

	server.NewModerator().SetHidden(api.ReportTargetTypeQuestion, id, false).RequireSuccess()

	assert.Equal(t, http.StatusCreated, postQuestionText(author, hiddenText).Status)
}
