package api_test

import (
	"net/http"
	"sync"
	"testing"

	"sefer/internal/api"
	"sefer/internal/app/apptest"
	"sefer/internal/model"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// reportFixture is a place with one review.
type reportFixture struct {
	server    *apptest.Server
	place     *model.Place
	author    *apptest.Client
	moderator *apptest.Client
	review    api.Review
}

func newReportFixture(t *testing.T, changes ...func(*api.NewReview)) reportFixture {
	server := apptest.NewServer(t)
	place, author := server.CreatePlace(), server.NewMember()
	return reportFixture{server, place, author, server.NewModerator(), author.CreateReview(place, changes...)}
}

// reportAsNewMembers reports one item from reporterCount new accounts and returns them.
func (f reportFixture) reportAsNewMembers(targetType api.ReportTargetType, id uuid.UUID, reporterCount int) []*apptest.Client {
	reporters := make([]*apptest.Client, reporterCount)
	for index := range reporters {
		reporters[index] = f.server.NewMember()
		reporters[index].Report(targetType, id).RequireSuccess()
	}
	return reporters
}

func (f reportFixture) reportReview(reporterCount int) []*apptest.Client {
	return f.reportAsNewMembers(api.ReportTargetTypeReview, f.review.ID, reporterCount)
}

func (f reportFixture) setReviewHidden(isHidden bool) {
	f.moderator.SetHidden(api.ReportTargetTypeReview, f.review.ID, isHidden).RequireSuccess()
}

func (f reportFixture) getReviewStatus() model.ContentStatus {
	return apptest.Reload[model.Review](f.server, f.review.ID).Status
}

func (f reportFixture) getReviewCount() int {
	return apptest.Reload[model.Place](f.server, f.place.ID).ReviewCount
}

func (f reportFixture) listCases(path string) []api.ReportCase {
	return apptest.Decode[api.ReportCasePage](f.moderator.Get(path)).Items
}

func TestTwoReportsKeepContentVisible(t *testing.T) {
	t.Parallel()
	f := newReportFixture(t)

	f.reportReview(2)

	assert.Equal(t, model.StatusVisible, f.getReviewStatus())
}

func TestThreeReportsHideEachTypeOfContent(t *testing.T) {
	t.Parallel()
	f := newReportFixture(t)
	putOwnerReply(f.server.NewOwner(f.place), f.review.ID, "Thanks.").RequireSuccess()
	question := f.server.CreateQuestion(f.author.User)
	answer := f.server.CreateAnswer(f.author.User, question)

	f.reportAsNewMembers(api.ReportTargetTypeAnswer, answer.ID, 3)
	f.reportAsNewMembers(api.ReportTargetTypeQuestion, question.ID, 3)
	f.reportAsNewMembers(api.ReportTargetTypeOwnerReply, f.review.ID, 3)
	f.reportReview(3)

	assert.Equal(t, model.StatusHidden, apptest.Reload[model.Answer](f.server, answer.ID).Status)
	assert.Equal(t, model.StatusHidden, apptest.Reload[model.Question](f.server, question.ID).Status)
	assert.Equal(t, model.StatusHidden, apptest.Reload[model.Review](f.server, f.review.ID).OwnerReplyStatus)
	assert.Equal(t, model.StatusHidden, f.getReviewStatus())
}

func TestConcurrentReportsHideContent(t *testing.T) {
	t.Parallel()
	f := newReportFixture(t)

	var group sync.WaitGroup
	for range 3 {
		reporter := f.server.NewMember()
		group.Go(func() { reporter.Report(api.ReportTargetTypeReview, f.review.ID) })
	}
	group.Wait()

	assert.Equal(t, model.StatusHidden, f.getReviewStatus())
}

func TestRepeatedReportsOfOneAccountCountOnce(t *testing.T) {
	t.Parallel()
	f := newReportFixture(t)
	reporter := f.server.NewMember()

	for range 3 {
		reporter.Report(api.ReportTargetTypeReview, f.review.ID).RequireSuccess()
	}

	assert.Len(t, f.listCases("/moderation/reports")[0].Reports, 1)
}

func TestReportOfOwnContentIsRefused(t *testing.T) {
	t.Parallel()
	f := newReportFixture(t)

	assert.Equal(t, "own_content", f.author.Report(api.ReportTargetTypeReview, f.review.ID).GetError().Code)
}

func TestReportOfMissingContentIsNotFound(t *testing.T) {
	t.Parallel()
	f := newReportFixture(t)

	assert.Equal(t, http.StatusNotFound, f.author.Report(api.ReportTargetTypeOwnerReply, f.review.ID).Status)
}

func TestRatingFollowsHidingAndRestoring(t *testing.T) {
	t.Parallel()
	f := newReportFixture(t)

	f.reportReview(3)
	countWhileHidden := f.getReviewCount()
	f.setReviewHidden(false)

	assert.Equal(t, []int{0, 1}, []int{countWhileHidden, f.getReviewCount()})
}

func TestSameReportersDoNotHideRestoredContent(t *testing.T) {
	t.Parallel()
	f := newReportFixture(t)
	reporters := f.reportReview(3)
	f.setReviewHidden(false)

	for _, reporter := range reporters {
		reporter.Report(api.ReportTargetTypeReview, f.review.ID).RequireSuccess()
	}
	f.reportReview(1)

	assert.Equal(t, model.StatusVisible, f.getReviewStatus())
}

func TestThreeNewReportersHideRestoredContent(t *testing.T) {
	t.Parallel()
	f := newReportFixture(t)
	f.reportReview(3)
	f.setReviewHidden(false)

	f.reportReview(3)

	assert.Equal(t, model.StatusHidden, f.getReviewStatus())
}

func TestReportQueueShowsContentOldestFirst(t *testing.T) {
	t.Parallel()
	f := newReportFixture(t)
	question := f.server.CreateQuestion(f.author.User)
	f.reportAsNewMembers(api.ReportTargetTypeQuestion, question.ID, 1)
	f.reportReview(1)

	actual := f.listCases("/moderation/reports")

	require.Len(t, actual, 2)
	assert.Equal(t, []string{question.Text, f.review.Text}, []string{actual[0].Text, actual[1].Text})
}

func TestReportCaseNamesAuthorPlaceAndPhotos(t *testing.T) {
	t.Parallel()
	f := newReportFixture(t)
	author := f.server.NewMember()
	review := author.CreateReview(f.place, apptest.WithPhotos(author.UploadPhoto()))
	f.reportAsNewMembers(api.ReportTargetTypeReview, review.ID, 1)

	actual := f.listCases("/moderation/reports")[0]

	assert.Equal(t, review.Author, actual.Author)
	assert.Equal(t, f.place.ID, actual.Place.ID)
	assert.Equal(t, review.PhotoKeys, actual.PhotoKeys)
}

func TestHidingMovesCaseFromQueueToHiddenList(t *testing.T) {
	t.Parallel()
	f := newReportFixture(t)
	f.reportReview(1)

	f.setReviewHidden(true)

	assert.Empty(t, f.listCases("/moderation/reports"))
	assert.Len(t, f.listCases("/moderation/hidden"), 1)
}

func TestDeletedContentLeavesReportQueue(t *testing.T) {
	t.Parallel()
	f := newReportFixture(t)
	f.reportReview(1)

	f.author.Delete("/reviews/" + f.review.ID.String()).RequireSuccess()

	assert.Empty(t, f.listCases("/moderation/reports"))
}
