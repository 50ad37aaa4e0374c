package api_test

import (
	"testing"

	"sefer/internal/api"
	"sefer/internal/app/apptest"
	"sefer/internal/model"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestListOwnReviewsIncludesPendingReviewWithReason(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member, reviewed := server.NewMember(), server.CreatePlace()
	member.CreateReview(reviewed, apptest.WithReviewText("Order ahead at t.me/somecafe to skip the line"))
	server.NewMember().CreateReview(reviewed)

	actual := apptest.Decode[api.ReviewPage](member.Get("/me/reviews")).Items

	require.Len(t, actual, 1)
	assert.EqualValues(t, "pending", actual[0].Status)
	assert.EqualValues(t, "link", *actual[0].StatusReason)
}

func TestListOwnQuestionsIncludesHiddenQuestion(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member := server.NewMember()
	require.NoError(t, server.DB.Model(server.CreateQuestion(member.User)).Update("status", model.StatusHidden).Error)
	server.CreateQuestion(server.CreateUser(model.RoleMember))

	actual := apptest.Decode[api.QuestionPage](member.Get("/me/questions")).Items

	require.Len(t, actual, 1)
	assert.EqualValues(t, "hidden", actual[0].Status)
}

func TestListOwnAnswersOmitsTextOfHiddenQuestion(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member, asker := server.NewMember(), server.CreateUser(model.RoleMember)
	hidden, visible := server.CreateQuestion(asker), server.CreateQuestion(asker)
	server.CreateAnswer(member.User, hidden)
	server.CreateAnswer(member.User, visible)
	require.NoError(t, server.DB.Model(hidden).Update("status", model.StatusHidden).Error)

	var actual []*string
	for _, answer := range apptest.Decode[api.OwnAnswerPage](member.Get("/me/answers")).Items {
		actual = append(actual, answer.QuestionText)
	}

	assert.Equal(t, []*string{&visible.Text, nil}, actual)
}

func TestGetProfileCountsOwnActivity(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	owner := server.NewOwner(server.CreatePlace())
	owner.CreateReview(server.CreatePlace())
	server.CreateQuestion(owner.User)
	server.CreateAnswer(server.CreateUser(model.RoleMember), server.CreateQuestion(owner.User))

	actual := getProfile(owner)

	assert.Equal(t, api.Profile{User: actual.User, ReviewCount: 1, QuestionCount: 2, ClaimCount: 1, OwnedPlaceCount: 1}, actual)
}
