package api_test

import (
	"net/http"
	"testing"

	"sefer/internal/api"
	"sefer/internal/app/apptest"
	"sefer/internal/model"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// replyFixture is an owned place with one review.
type replyFixture struct {
	server   *apptest.Server
	place    *model.Place
	owner    *apptest.Client
	reviewer *apptest.Client
	review   api.Review
}

func newReplyFixture(t *testing.T) replyFixture {
	server := apptest.NewServer(t)
	place, reviewer := server.CreatePlace(), server.NewMember()
	return replyFixture{server, place, server.NewOwner(place), reviewer, reviewer.CreateReview(place)}
}

func (f replyFixture) getPublicReply() *string {
	return apptest.Decode[api.ReviewPage](f.server.NewVisitor().Get("/places/" + f.place.ID.String() + "/reviews")).Items[0].OwnerReply
}

func (f replyFixture) listOwnerReviews(query string) []api.OwnerReview {
	return apptest.Decode[api.OwnerReviewPage](f.owner.Get("/me/places/" + f.place.ID.String() + "/reviews?" + query)).Items
}

func putOwnerReply(owner *apptest.Client, reviewID uuid.UUID, text string) apptest.Response {
	return owner.Put("/reviews/"+reviewID.String()+"/reply", api.OwnerReply{Text: text})
}

func TestEditedReplyReplacesText(t *testing.T) {
	t.Parallel()
	f := newReplyFixture(t)
	putOwnerReply(f.owner, f.review.ID, "Thanks.").RequireSuccess()

	putOwnerReply(f.owner, f.review.ID, "Thank you.").RequireSuccess()

	assert.Equal(t, new("Thank you."), f.getPublicReply())
}

func TestOnlyFirstReplyNotifiesReviewer(t *testing.T) {
	t.Parallel()
	f := newReplyFixture(t)

	putOwnerReply(f.owner, f.review.ID, "Thanks.").RequireSuccess()
	putOwnerReply(f.owner, f.review.ID, "Thank you.").RequireSuccess()

	assert.Equal(t, []model.NotificationKind{model.NotificationOwnerReply}, f.server.ListNotificationKinds(f.reviewer.User))
}

func TestDeletedReplyDisappears(t *testing.T) {
	t.Parallel()
	f := newReplyFixture(t)
	putOwnerReply(f.owner, f.review.ID, "Thanks.").RequireSuccess()

	f.owner.Delete("/reviews/" + f.review.ID.String() + "/reply").RequireSuccess()

	assert.Nil(t, f.getPublicReply())
}

func TestReplyRejectsOwnerOfAnotherPlace(t *testing.T) {
	t.Parallel()
	f := newReplyFixture(t)

	actual := putOwnerReply(f.server.NewOwner(f.server.CreatePlace()), f.review.ID, "Thanks.").Status

	assert.Equal(t, http.StatusForbidden, actual)
}

func TestHiddenReplyStaysHiddenWhenEdited(t *testing.T) {
	t.Parallel()
	f := newReplyFixture(t)
	putOwnerReply(f.owner, f.review.ID, "Thanks.").RequireSuccess()
	f.server.NewModerator().SetHidden(api.ReportTargetTypeOwnerReply, f.review.ID, true).RequireSuccess()

	putOwnerReply(f.owner, f.review.ID, "Thank you.").RequireSuccess()

	assert.Nil(t, f.getPublicReply())
}

func TestOwnerSeesOwnHiddenReply(t *testing.T) {
	t.Parallel()
	f := newReplyFixture(t)
	putOwnerReply(f.owner, f.review.ID, "Thanks.").RequireSuccess()
	f.server.NewModerator().SetHidden(api.ReportTargetTypeOwnerReply, f.review.ID, true).RequireSuccess()

	actual := f.listOwnerReviews("answered=true")[0]

	assert.True(t, actual.IsReplyHidden)
	assert.Equal(t, new("Thanks."), actual.OwnerReply)
}

func TestUnansweredReviewsExcludeAnsweredOnes(t *testing.T) {
	t.Parallel()
	f := newReplyFixture(t)
	putOwnerReply(f.owner, f.server.NewMember().CreateReview(f.place).ID, "Thanks.").RequireSuccess()

	actual := f.listOwnerReviews("answered=false")

	require.Len(t, actual, 1)
	assert.Equal(t, f.review.ID, actual[0].ID)
}

func TestOwnedPlacesCountUnansweredReviews(t *testing.T) {
	t.Parallel()
	f := newReplyFixture(t)
	second := f.server.CreatePlace()
	f.server.CreateApprovedClaim(f.owner.User, second)

	actual := map[uuid.UUID]int{}
	for _, owned := range apptest.Decode[api.OwnedPlaceList](f.owner.Get("/me/places")).Places {
		actual[owned.Place.ID] = owned.UnansweredCount
	}

	assert.Equal(t, map[uuid.UUID]int{f.place.ID: 1, second.ID: 0}, actual)
}
