package api_test

import (
	"net/http"
	"testing"

	"sefer/internal/api"
	"sefer/internal/app/apptest"
	"sefer/internal/model"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// hiddenReviewFixture holds one visible review that a test then hides.
type hiddenReviewFixture struct {
	*apptest.Server
	place             *model.Place
	author, moderator *apptest.Client
	review            api.Review
}

func newHiddenReviewFixture(t *testing.T, changes ...func(*api.NewReview)) hiddenReviewFixture {
	t.Parallel()
	server := apptest.NewServer(t)
	f := hiddenReviewFixture{Server: server, place: server.CreatePlace(), author: server.NewMember(), moderator: server.NewModerator()}
	f.review = f.author.CreateReview(f.place, changes...)
	return f
}

func (f hiddenReviewFixture) setHidden(isHidden bool) {
	f.moderator.SetHidden(api.ReportTargetTypeReview, f.review.ID, isHidden).RequireSuccess()
}

func (f hiddenReviewFixture) replaceReview() api.Review {
	f.author.Delete("/reviews/" + f.review.ID.String()).RequireSuccess()
	return f.author.CreateReview(f.place)
}

func (f hiddenReviewFixture) editReview(edited api.Review) api.Review {
	content := api.ReviewContent{Rating: 4, Text: "A second visit, and the tibs was excellent."}
	return apptest.Decode[api.Review](f.author.Put("/reviews/"+edited.ID.String(), content))
}

func (f hiddenReviewFixture) getOwnReview() *api.Review {
	return apptest.Decode[api.PlaceDetail](f.author.Get("/places/" + f.place.ID.String())).Viewer.Review
}

func assertReplacesHidden(t *testing.T, actual api.Review) {
	t.Helper()
	require.Equal(t, api.ContentStatusPending, actual.Status)
	assert.EqualValues(t, model.ReasonReplacesHidden, *actual.StatusReason)
}

func TestReplacementOfReviewThatModeratorHidIsPending(t *testing.T) {
	f := newHiddenReviewFixture(t)
	f.setHidden(true)

	assertReplacesHidden(t, f.replaceReview())
}

func TestReplacementOfReviewThatReportsHidIsPending(t *testing.T) {
	f := newHiddenReviewFixture(t)
	for range 3 {
		f.NewMember().Report(api.ReportTargetTypeReview, f.review.ID).RequireSuccess()
	}

	assertReplacesHidden(t, f.replaceReview())
}

func TestReplacementOfHiddenReviewStaysPendingAfterEdit(t *testing.T) {
	f := newHiddenReviewFixture(t)
	f.setHidden(true)

	assertReplacesHidden(t, f.editReview(f.replaceReview()))
}

func TestReplacementOfHiddenReviewIsPendingAfterRegisteringAgain(t *testing.T) {
	f := newHiddenReviewFixture(t)
	f.setHidden(true)
	f.author.Delete("/me?deletePosts=true").RequireSuccess()
	registered := f.NewMember()
	require.NoError(t, f.DB.Model(registered.User).Update("email_fingerprint", f.author.User.EmailFingerprint).Error)

	assertReplacesHidden(t, registered.CreateReview(f.place))
}

func TestReplacementOfRestoredReviewIsVisible(t *testing.T) {
	f := newHiddenReviewFixture(t)
	f.setHidden(true)
	f.setHidden(false)

	assert.Equal(t, api.ContentStatusVisible, f.replaceReview().Status)
}

func TestApprovedReplacementStaysVisibleAfterEdit(t *testing.T) {
	f := newHiddenReviewFixture(t)
	f.setHidden(true)
	replacement := f.replaceReview()
	f.moderator.Decide("reviews", replacement.ID, apptest.Approval).RequireSuccess()

	assert.Equal(t, api.ContentStatusVisible, f.editReview(replacement).Status)
}

func TestHiddenReviewDoesNotHoldReviewOfAnotherPlace(t *testing.T) {
	f := newHiddenReviewFixture(t)
	f.setHidden(true)

	assert.Equal(t, api.ContentStatusVisible, f.author.CreateReview(f.CreatePlace()).Status)
}

func TestAuthorOfRejectedReviewSeesModeratorReason(t *testing.T) {
	f := newHiddenReviewFixture(t, apptest.WithReviewText("Order on 0911223344 for a discount."))
	f.moderator.Decide("reviews", f.review.ID, api.Decision{
		Outcome:       api.DecisionOutcomeReject,
		Justification: api.Justification{ReasonCode: new(api.ReasonCodeAdvertising), Reason: new("It offers a discount.")},
	}).RequireSuccess()

	assert.Equal(t, new("Ads are not accepted. It offers a discount."), f.getOwnReview().ModeratorReason)
}

func TestRestoredReviewHasNoModeratorReason(t *testing.T) {
	f := newHiddenReviewFixture(t)
	f.setHidden(true)
	f.setHidden(false)

	assert.Nil(t, f.getOwnReview().ModeratorReason)
}

func TestEditPublishesReviewOfFormerOwner(t *testing.T) {
	f := newHiddenReviewFixture(t)
	f.moderator.Decide("claims", f.author.CreateClaim(f.place).ID, apptest.Approval).RequireSuccess()
	f.moderator.Post("/moderation/places/"+f.place.ID.String()+"/revocation", apptest.Rejection.Justification).RequireSuccess()

	assert.Equal(t, api.ContentStatusVisible, f.editReview(f.review).Status)
}

func TestReviewPhotoOfRemovedPlaceIsNotPublic(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	removed, author := server.CreatePlace(), server.NewMember()
	key := author.UploadPhoto()
	author.CreateReview(removed, apptest.WithPhotos(key))
	require.NoError(t, server.DB.Model(removed).Update("status", model.PlaceRemoved).Error)

	assert.Equal(t, http.StatusNotFound, server.NewVisitor().Get("/media/"+key).Status)
}
