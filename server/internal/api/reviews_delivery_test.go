package api_test

import (
	"context"
	"sync"
	"sync/atomic"
	"testing"

	"sefer/internal/api"
	"sefer/internal/app/apptest"
	"sefer/internal/model"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// countingPublisher counts the reviews that are pushed to the live feed.
type countingPublisher struct{ atomic.Int32 }

func (p *countingPublisher) PublishReview(context.Context, *model.Review) { p.Add(1) }

func (f reviewFixture) countFeedEvents() *countingPublisher {
	publisher := &countingPublisher{}
	f.Services.Reviews.Publisher = publisher
	return publisher
}

func TestConcurrentRetriesCreateOneReviewAndOneFeedEvent(t *testing.T) {
	t.Parallel()
	f := newReviewFixture(t)
	events := f.countFeedEvents()
	body := apptest.NewReviewBody(f.place, apptest.WithPhotos(f.author.UploadPhoto()))

	var retries sync.WaitGroup
	for range 8 {
		retries.Go(func() { assert.Equal(t, body.ID, apptest.Decode[api.Review](f.author.Post("/reviews", body)).ID) })
	}
	retries.Wait()

	assert.Len(t, f.listReviews("").Items, 1)
	assert.EqualValues(t, 1, events.Load())
}

func TestConcurrentReviewWritesKeepRatingConsistent(t *testing.T) {
	t.Parallel()
	f := newReviewFixture(t)

	var writers sync.WaitGroup
	for index := range 10 {
		member := f.NewMember()
		writers.Go(func() {
			created := member.CreateReview(f.place, apptest.WithRating(index%5+1))
			if created.Rating == 1 {
				member.Delete("/reviews/" + created.ID.String()).RequireSuccess()
			}
		})
	}
	writers.Wait()

	actual := f.reloadPlace()
	assert.Equal(t, 8, actual.ReviewCount)
	assert.InDelta(t, 3.5, actual.AvgRating, 1e-9)
}

func TestReviewIsPublishedOnlyWhenFirstVisible(t *testing.T) {
	t.Parallel()
	f := newReviewFixture(t)
	events := f.countFeedEvents()

	created := f.author.CreateReview(f.place, apptest.WithReviewText(reviewTextWithPhone))
	assert.Zero(t, events.Load())

	f.editReview(created.ID).RequireSuccess()
	f.editReview(created.ID, apptest.WithReviewText(reviewTextWithPhone)).RequireSuccess()
	f.editReview(created.ID).RequireSuccess()
	assert.EqualValues(t, 1, events.Load())
}

func TestAnnouncePublishesApprovedReviewOnce(t *testing.T) {
	t.Parallel()
	f := newReviewFixture(t)
	events := f.countFeedEvents()
	created := f.author.CreateReview(f.place, apptest.WithReviewText(reviewTextWithPhone))
	f.setStatus(created.ID, model.StatusVisible, "")

	for range 2 {
		require.NoError(t, f.Services.Reviews.Announce(t.Context(), created.ID))
	}

	assert.EqualValues(t, 1, events.Load())
}

func TestCreateReviewNotifiesOwner(t *testing.T) {
	t.Parallel()
	f := newReviewFixture(t)
	owner := f.NewOwner(f.place)

	created := f.author.CreateReview(f.place)

	var actual []model.Notification
	require.NoError(t, f.DB.Find(&actual, "user_id = ?", owner.User.ID).Error)
	require.Len(t, actual, 1)
	assert.Equal(t, created.ID, *actual[0].ReviewID)
}
