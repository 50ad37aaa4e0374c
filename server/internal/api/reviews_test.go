package api_test

import (
	"net/http"
	"strings"
	"testing"

	"sefer/internal/api"
	"sefer/internal/app/apptest"
	"sefer/internal/model"
	"sefer/internal/review"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
)

const reviewTextWithPhone = "Good food, and they deliver: call 09 11 22 33 44"

// reviewFixture is a server with one place and one member.
type reviewFixture struct {
	*apptest.Server
	place  *model.Place
	author *apptest.Client
	t      *testing.T
}

func newReviewFixture(t *testing.T) reviewFixture {
	server := apptest.NewServer(t)
	return reviewFixture{Server: server, place: server.CreatePlace(), author: server.NewMember(), t: t}
}

func (f reviewFixture) reloadPlace() model.Place {
	var stored model.Place
	require.NoError(f.t, f.DB.Take(&stored, "id = ?", f.place.ID).Error)
	return stored
}

func (f reviewFixture) listReviews(query string) api.ReviewPage {
	return apptest.Decode[api.ReviewPage](f.NewVisitor().Get("/places/" + f.place.ID.String() + "/reviews" + query))
}

func (f reviewFixture) editReview(id uuid.UUID, changes ...func(*api.NewReview)) apptest.Response {
	return f.author.Put("/reviews/"+id.String(), apptest.NewReviewBody(f.place, changes...).ReviewContent)
}

func (f reviewFixture) setStatus(id uuid.UUID, status model.ContentStatus, reason model.StatusReason) {
	require.NoError(f.t, f.DB.Transaction(func(tx *gorm.DB) error { return review.SetStatus(tx, id, status, reason) }))
}

func TestCreateReviewRoundsAverageToOneDecimal(t *testing.T) {
	t.Parallel()
	f := newReviewFixture(t)

	for _, rating := range []int{5, 5, 4} {
		f.NewMember().CreateReview(f.place, apptest.WithRating(rating))
	}

	actual := f.reloadPlace()
	assert.Equal(t, 3, actual.ReviewCount)
	assert.InDelta(t, 4.7, actual.AvgRating, 1e-9)
}

func TestCreateReviewDerivesLanguageFromScript(t *testing.T) {
	t.Parallel()
	f := newReviewFixture(t)

	actual := f.author.CreateReview(f.place, apptest.WithReviewText("ምግቡ በጣም ጥሩ ነው፤ አስተናጋጆቹም ትሁት ናቸው።"))

	assert.EqualValues(t, "am", actual.Lang)
}

func TestCreateReviewCountsTextInCodePoints(t *testing.T) {
	t.Parallel()
	f := newReviewFixture(t)

	for _, text := range []string{"ምግቡ በጣም ጥሩ ነው", strings.Repeat("ሀ", 2001)} {
		actual := f.author.Post("/reviews", apptest.NewReviewBody(f.place, apptest.WithReviewText(text)))

		assert.Contains(t, actual.GetError().Fields, "text")
	}
	f.author.CreateReview(f.place, apptest.WithReviewText(strings.Repeat("ሀ", 2000)))
}

func TestCreateReviewRejectsSecondReviewOfPlace(t *testing.T) {
	t.Parallel()
	f := newReviewFixture(t)
	f.author.CreateReview(f.place)

	actual := f.author.Post("/reviews", apptest.NewReviewBody(f.place))

	assert.Equal(t, "already_reviewed", actual.GetError().Code)
}

func TestCreateReviewRejectsOwnerOfPlace(t *testing.T) {
	t.Parallel()
	f := newReviewFixture(t)

	actual := f.NewOwner(f.place).Post("/reviews", apptest.NewReviewBody(f.place))

	assert.Equal(t, "own_place", actual.GetError().Code)
}

func TestCreateReviewRejectsClosedPlace(t *testing.T) {
	t.Parallel()
	f := newReviewFixture(t)
	closed := f.CreatePlace(func(created *model.Place) { created.Status = model.PlaceClosed })

	actual := f.author.Post("/reviews", apptest.NewReviewBody(closed))

	assert.Equal(t, "place_closed", actual.GetError().Code)
}

func TestCreateReviewRejectsIDOfAnotherUser(t *testing.T) {
	t.Parallel()
	f := newReviewFixture(t)
	body := apptest.NewReviewBody(f.place)
	f.author.Post("/reviews", body).RequireSuccess()

	actual := f.NewMember().Post("/reviews", body)

	assert.Equal(t, http.StatusConflict, actual.Status)
}

func TestCreateReviewReplacesReviewOfDeletedAccountWithSameAddress(t *testing.T) {
	t.Parallel()
	f := newReviewFixture(t)
	f.author.CreateReview(f.place, apptest.WithRating(1))
	registeredAgain := f.NewMember()
	require.NoError(t, f.DB.Model(registeredAgain.User).Update("email_fingerprint", f.author.User.EmailFingerprint).Error)

	registeredAgain.CreateReview(f.place, apptest.WithRating(4))

	actual := f.reloadPlace()
	assert.Equal(t, 1, actual.ReviewCount)
	assert.InDelta(t, 4, actual.AvgRating, 1e-9)
}

func TestCreateReviewWithPhoneNumberIsPending(t *testing.T) {
	t.Parallel()
	f := newReviewFixture(t)

	actual := f.author.CreateReview(f.place, apptest.WithReviewText(reviewTextWithPhone))

	assert.EqualValues(t, model.StatusPending, actual.Status)
	assert.EqualValues(t, model.ReasonPhoneNumber, *actual.StatusReason)
}

func TestPendingReviewIsNeitherListedNorCounted(t *testing.T) {
	t.Parallel()
	f := newReviewFixture(t)

	f.author.CreateReview(f.place, apptest.WithReviewText(reviewTextWithPhone))

	assert.Empty(t, f.listReviews("").Items)
	assert.Zero(t, f.reloadPlace().ReviewCount)
}

func TestUpdateReviewChangesAverage(t *testing.T) {
	t.Parallel()
	f := newReviewFixture(t)
	created := f.author.CreateReview(f.place)

	actual := apptest.Decode[api.Review](f.editReview(created.ID, apptest.WithRating(2)))

	assert.NotNil(t, actual.EditedAt)
	assert.InDelta(t, 2, f.reloadPlace().AvgRating, 1e-9)
}

func TestUpdateReviewWithLinkMakesItPending(t *testing.T) {
	t.Parallel()
	f := newReviewFixture(t)
	created := f.author.CreateReview(f.place)

	actual := apptest.Decode[api.Review](f.editReview(created.ID, apptest.WithReviewText("You can order at t.me/somecafe")))

	assert.EqualValues(t, model.ReasonLink, *actual.StatusReason)
	assert.Zero(t, f.reloadPlace().ReviewCount)
}

func TestUpdateReviewKeepsHiddenReviewHidden(t *testing.T) {
	t.Parallel()
	f := newReviewFixture(t)
	created := f.author.CreateReview(f.place)
	f.setStatus(created.ID, model.StatusHidden, model.ReasonReported)

	for _, text := range []string{reviewTextWithPhone, "Now a polite text with nothing to hold back."} {
		actual := apptest.Decode[api.Review](f.editReview(created.ID, apptest.WithReviewText(text)))

		assert.EqualValues(t, model.StatusHidden, actual.Status)
	}
}

func TestUpdateReviewKeepsApprovalOfUnchangedText(t *testing.T) {
	t.Parallel()
	f := newReviewFixture(t)
	created := f.author.CreateReview(f.place, apptest.WithReviewText(reviewTextWithPhone))
	f.setStatus(created.ID, model.StatusVisible, "")

	actual := apptest.Decode[api.Review](f.editReview(created.ID, apptest.WithReviewText(reviewTextWithPhone), apptest.WithRating(3)))

	assert.EqualValues(t, model.StatusVisible, actual.Status)
}

func TestReviewOfAnotherUserCannotBeChanged(t *testing.T) {
	t.Parallel()
	f := newReviewFixture(t)
	created := f.NewMember().CreateReview(f.place)

	assert.Equal(t, http.StatusForbidden, f.editReview(created.ID).Status)
	assert.Equal(t, http.StatusForbidden, f.author.Delete("/reviews/"+created.ID.String()).Status)
}

func TestDeleteReviewResetsRatingAndCover(t *testing.T) {
	t.Parallel()
	f := newReviewFixture(t)
	created := f.author.CreateReview(f.place, apptest.WithPhotos(f.author.UploadPhoto()))

	f.author.Delete("/reviews/" + created.ID.String()).RequireSuccess()

	actual := f.reloadPlace()
	assert.Zero(t, actual.ReviewCount)
	assert.Zero(t, actual.AvgRating)
	assert.Nil(t, actual.ReviewCoverKey)
}

func TestListPlaceReviewsPagesNewestFirst(t *testing.T) {
	t.Parallel()
	f := newReviewFixture(t)
	older, newer := f.author.CreateReview(f.place), f.NewMember().CreateReview(f.place)

	firstPage := f.listReviews("?limit=1")
	lastPage := f.listReviews("?limit=1&cursor=" + *firstPage.NextCursor)

	assert.Equal(t, newer.ID, firstPage.Items[0].ID)
	assert.Equal(t, older.ID, lastPage.Items[0].ID)
	assert.Nil(t, lastPage.NextCursor)
}

func TestCountRatingsCountsVisibleReviewsByStars(t *testing.T) {
	t.Parallel()
	f := newReviewFixture(t)
	f.author.CreateReview(f.place, apptest.WithRating(1), apptest.WithReviewText(reviewTextWithPhone))
	for _, rating := range []int{5, 5, 2} {
		f.NewMember().CreateReview(f.place, apptest.WithRating(rating))
	}

	actual, err := f.Services.Reviews.CountRatings(t.Context(), f.place.ID)

	require.NoError(t, err)
	assert.Equal(t, []int{0, 1, 0, 0, 2}, actual)
}
