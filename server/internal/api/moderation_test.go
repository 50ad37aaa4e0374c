package api_test

import (
	"net/http"
	"testing"
	"time"

	"sefer"
	"sefer/internal/api"
	"sefer/internal/app/apptest"
	"sefer/internal/decision"
	"sefer/internal/locale"
	"sefer/internal/model"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func newPendingReviewFixture(t *testing.T) reportFixture {
	return newReportFixture(t, apptest.WithReviewText("Good food, call 09 11 22 33 44 to book."))
}

func getSuspensionPath(user *model.User) string {
	return "/moderation/suspensions/" + user.ID.String()
}

func TestApprovedPendingReviewCountsInRating(t *testing.T) {
	t.Parallel()
	f := newPendingReviewFixture(t)

	f.moderator.Decide("reviews", f.review.ID, apptest.Approval).RequireSuccess()

	assert.Equal(t, 1, f.getReviewCount())
}

func TestApprovedPendingReviewIsAnnounced(t *testing.T) {
	t.Parallel()
	f := newPendingReviewFixture(t)
	owner := f.server.NewOwner(f.place)

	f.moderator.Decide("reviews", f.review.ID, apptest.Approval).RequireSuccess()

	assert.Equal(t, []model.NotificationKind{model.NotificationNewReview}, f.server.ListNotificationKinds(owner.User))
}

func TestRejectedPendingReviewIsHidden(t *testing.T) {
	t.Parallel()
	f := newPendingReviewFixture(t)

	f.moderator.Decide("reviews", f.review.ID, apptest.Rejection).RequireSuccess()

	assert.Equal(t, model.StatusHidden, f.getReviewStatus())
}

func TestApprovalRequiresLatestEditOfPendingReview(t *testing.T) {
	t.Parallel()
	f := newPendingReviewFixture(t)
	f.author.Put("/reviews/"+f.review.ID.String(), api.ReviewContent{Rating: 5, Text: "Cheap phones, order at t.me/somecafe"}).RequireSuccess()
	latest := apptest.Decode[api.ReviewPage](f.moderator.Get("/moderation/reviews")).Items[0]

	staleStatus := f.moderator.Decide("reviews", f.review.ID, apptest.Approval).Status
	latestStatus := f.moderator.Decide("reviews", f.review.ID, api.ReviewDecision{Decision: apptest.Approval, EditedAt: latest.EditedAt}).Status

	assert.Equal(t, []int{http.StatusConflict, http.StatusNoContent}, []int{staleStatus, latestStatus})
}

func TestQueueCountsCountEachQueue(t *testing.T) {
	t.Parallel()
	f := newPendingReviewFixture(t)
	f.author.CreateClaim(f.place)
	f.server.NewMember().CreateClaim(f.place)
	f.reportAsNewMembers(api.ReportTargetTypeQuestion, f.server.CreateQuestion(f.author.User).ID, 2)
	f.author.Post("/corrections", api.NewCorrection{ID: uuid.New(), PlaceID: f.place.ID, Kind: api.CorrectionKindClosed}).RequireSuccess()

	actual := apptest.Decode[api.QueueCounts](f.moderator.Get("/moderation/counts"))

	assert.Equal(t, api.QueueCounts{Claims: 2, Reviews: 1, Reports: 1, Corrections: 1}, actual)
}

func TestSuspendedUserCannotPostUntilReinstated(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member, moderator, body := server.NewMember(), server.NewModerator(), apptest.NewReviewBody(server.CreatePlace())

	moderator.Put(getSuspensionPath(member.User), apptest.Rejection.Justification).RequireSuccess()
	suspendedStatus := member.Post("/reviews", body).Status
	moderator.Delete(getSuspensionPath(member.User)).RequireSuccess()

	assert.Equal(t, []int{http.StatusForbidden, http.StatusCreated}, []int{suspendedStatus, member.Post("/reviews", body).Status})
}

func TestSuspendedUserIsListed(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member, moderator := server.CreateUser(model.RoleMember), server.NewModerator()
	moderator.Put(getSuspensionPath(member), apptest.Rejection.Justification).RequireSuccess()

	actual := apptest.Decode[api.SuspendedUserPage](moderator.Get("/moderation/suspensions")).Items

	require.Len(t, actual, 1)
	assert.Equal(t, member.ID, actual[0].ID)
}

func TestModeratorCannotBeSuspended(t *testing.T) {
	t.Parallel()
	moderator := apptest.NewServer(t).NewModerator()

	actual := moderator.Put(getSuspensionPath(moderator.User), apptest.Rejection.Justification).GetError().Code

	assert.Equal(t, "cannot_suspend_moderator", actual)
}

func TestActionLogRecordsEachActionNewestFirst(t *testing.T) {
	t.Parallel()
	f := newPendingReviewFixture(t)
	f.moderator.Decide("reviews", f.review.ID, apptest.Approval).RequireSuccess()
	f.setReviewHidden(true)
	f.moderator.Decide("claims", f.author.CreateClaim(f.place).ID, apptest.Rejection).RequireSuccess()
	f.moderator.Patch("/places/"+f.place.ID.String()+"/listing", listingBody{"status": "closed"}).RequireSuccess()
	f.moderator.Put(getSuspensionPath(f.author.User), apptest.Rejection.Justification).RequireSuccess()

	var actual []api.ModerationActionKind
	for _, action := range apptest.Decode[api.ModerationActionPage](f.moderator.Get("/moderation/actions")).Items {
		actual = append(actual, action.Kind)
	}

	assert.Equal(t, []api.ModerationActionKind{"user_suspended", "place_closed", "claim_rejected", "content_hidden", "review_approved"}, actual)
}

func TestActionLogRecordsWhoAndWhen(t *testing.T) {
	t.Parallel()
	f := newReportFixture(t)
	f.server.AdvanceClock(time.Hour)
	f.setReviewHidden(true)

	actual := apptest.Decode[api.ModerationActionPage](f.moderator.Get("/moderation/actions")).Items[0]

	assert.Equal(t, f.moderator.User.ID, actual.Moderator.ID)
	assert.WithinDuration(t, apptest.StartTime.Add(time.Hour), actual.CreatedAt, time.Second)
}

func TestEveryReasonCodeHasTextInBothLanguages(t *testing.T) {
	t.Parallel()
	document, err := openapi3.NewLoader().LoadFromData(sefer.OpenAPI)
	require.NoError(t, err)

	for _, code := range document.Components.Schemas["ReasonCode"].Value.Enum {
		reason := model.Reason{Code: model.ReasonCode(code.(string))}
		assert.NotEmpty(t, decision.FormatReason(reason, locale.English), code)
		assert.NotEmpty(t, decision.FormatReason(reason, locale.Amharic), code)
	}
}
