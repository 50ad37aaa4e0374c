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
	"gorm.io/gorm"
)

// claimFixture is a place with one submitted claim.
type claimFixture struct {
	server    *apptest.Server
	place     *model.Place
	claimant  *apptest.Client
	moderator *apptest.Client
	claim     api.Claim
}

func newClaimFixture(t *testing.T) claimFixture {
	server := apptest.NewServer(t)
	place, claimant := server.CreatePlace(), server.NewMember()
	return claimFixture{server, place, claimant, server.NewModerator(), claimant.CreateClaim(place)}
}

func (f claimFixture) approveClaim() {
	f.moderator.Decide("claims", f.claim.ID, apptest.Approval).RequireSuccess()
}

func (f claimFixture) revokeOwnership() apptest.Response {
	return f.moderator.Post("/moderation/places/"+f.place.ID.String()+"/revocation", api.Justification{Reason: new("Sold.")})
}

func (f claimFixture) getClaimantRole() model.Role {
	return apptest.Reload[model.User](f.server, f.claimant.User.ID).Role
}

func getNewestClaim(client *apptest.Client) api.Claim {
	return apptest.Decode[api.ClaimPage](client.Get("/me/claims")).Items[0]
}

func TestCreateClaimStoresTypedPhoneAsE164(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member := server.NewMember()
	for typed, expected := range map[string]string{"0712323334": "+251712323334", "251712323334": "+251712323334", "011 650 0061": "+251116500061"} {
		body := member.NewClaimBody(server.CreatePlace())
		body.Phone = typed

		actual := apptest.Decode[api.Claim](member.Post("/claims", body)).PhoneE164

		assert.Equal(t, expected, actual)
	}
}

func TestCreateClaimRejectsInvalidPhone(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member := server.NewMember()
	body := member.NewClaimBody(server.CreatePlace())
	for _, body.Phone = range []string{"091122334", "+254712323334"} {
		assert.Contains(t, member.Post("/claims", body).GetError().Fields, "phone")
	}
}

func TestCreateClaimRejectsAnotherUsersUpload(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	body := server.NewMember().NewClaimBody(server.CreatePlace())

	assert.Equal(t, http.StatusUnprocessableEntity, server.NewMember().Post("/claims", body).Status)
}

func TestCreateClaimRetryReturnsSameClaim(t *testing.T) {
	t.Parallel()
	f := newClaimFixture(t)
	body := api.NewClaim{PlaceID: f.place.ID, Role: f.claim.Role, Phone: f.claim.PhoneE164, DocKey: *f.claim.DocKey}

	actual := apptest.Decode[api.Claim](f.claimant.Post("/claims", body))

	assert.Equal(t, f.claim, actual)
}

func TestCreateClaimRejectsSecondOpenClaim(t *testing.T) {
	t.Parallel()
	f := newClaimFixture(t)

	actual := f.claimant.Post("/claims", f.claimant.NewClaimBody(f.place)).GetError().Code

	assert.Equal(t, "claim_already_submitted", actual)
}

func TestClaimOnOwnedPlaceIsRejectedWithReason(t *testing.T) {
	t.Parallel()
	f := newClaimFixture(t)
	f.approveClaim()

	actual := f.server.NewMember().CreateClaim(f.place)

	assert.Equal(t, api.SubmissionStatusRejected, actual.Status)
	assert.Equal(t, new("This place already has a verified owner."), actual.Reason)
}

func TestClaimDocumentIsVisibleOnlyToClaimantAndModerators(t *testing.T) {
	t.Parallel()
	f := newClaimFixture(t)
	path := "/media/" + *f.claim.DocKey

	expected := []int{http.StatusOK, http.StatusOK, http.StatusNotFound, http.StatusNotFound}
	actual := []int{
		f.claimant.Get(path).Status, f.moderator.Get(path).Status, f.server.NewMember().Get(path).Status, f.server.NewVisitor().Get(path).Status,
	}

	assert.Equal(t, expected, actual)
}

func TestApprovedClaimMakesMemberOwner(t *testing.T) {
	t.Parallel()
	f := newClaimFixture(t)

	f.approveClaim()

	assert.Equal(t, model.RoleOwner, f.getClaimantRole())
	assert.Equal(t, &f.claimant.User.ID, apptest.Reload[model.Place](f.server, f.place.ID).OwnerID)
}

func TestApprovedClaimKeepsModeratorRole(t *testing.T) {
	t.Parallel()
	f := newClaimFixture(t)
	claim := f.moderator.CreateClaim(f.place)

	f.moderator.Decide("claims", claim.ID, apptest.Approval).RequireSuccess()

	assert.Equal(t, model.RoleModerator, apptest.Reload[model.User](f.server, f.moderator.User.ID).Role)
}

func TestApprovedClaimNotifiesClaimant(t *testing.T) {
	t.Parallel()
	f := newClaimFixture(t)

	f.approveClaim()

	assert.Equal(t, []model.NotificationKind{model.NotificationClaimApproved}, f.server.ListNotificationKinds(f.claimant.User))
}

func TestApprovedClaimRejectsCompetingClaims(t *testing.T) {
	t.Parallel()
	f := newClaimFixture(t)
	competitor := f.server.NewMember()
	competitor.CreateClaim(f.place)

	f.approveClaim()

	assert.Equal(t, api.SubmissionStatusRejected, getNewestClaim(competitor).Status)
}

func TestApprovedClaimRemovesOwnersReviewFromRating(t *testing.T) {
	t.Parallel()
	f := newClaimFixture(t)
	f.claimant.CreateReview(f.place, apptest.WithRating(5))
	f.server.NewMember().CreateReview(f.place, apptest.WithRating(2))

	f.approveClaim()

	assert.Equal(t, 2.0, apptest.Reload[model.Place](f.server, f.place.ID).AvgRating)
}

func TestRestoreDoesNotPublishOwnersReview(t *testing.T) {
	t.Parallel()
	f := newClaimFixture(t)
	review := f.claimant.CreateReview(f.place)
	f.approveClaim()

	f.moderator.SetHidden(api.ReportTargetTypeReview, review.ID, true).RequireSuccess()
	f.moderator.SetHidden(api.ReportTargetTypeReview, review.ID, false).RequireSuccess()

	assert.Equal(t, model.ReasonOwnPlace, apptest.Reload[model.Review](f.server, review.ID).StatusReason)
}

func TestConcurrentApprovalsYieldOneOwner(t *testing.T) {
	t.Parallel()
	f := newClaimFixture(t)
	claimIDs := []uuid.UUID{f.claim.ID, f.server.NewMember().CreateClaim(f.place).ID}
	actual := make([]int, len(claimIDs))

	var group sync.WaitGroup
	for index, id := range claimIDs {
		group.Go(func() { actual[index] = f.moderator.Decide("claims", id, apptest.Approval).Status })
	}
	group.Wait()

	assert.ElementsMatch(t, []int{http.StatusNoContent, http.StatusConflict}, actual)
}

func TestDatabaseRefusesSecondApprovedClaim(t *testing.T) {
	t.Parallel()
	f := newClaimFixture(t)
	f.server.NewOwner(f.place)

	err := f.server.DB.Model(&model.Claim{ID: f.claim.ID}).Update("status", model.ClaimApproved).Error

	assert.ErrorIs(t, err, gorm.ErrDuplicatedKey)
}

func TestRejectClaimRequiresReason(t *testing.T) {
	t.Parallel()
	f := newClaimFixture(t)

	actual := f.moderator.Decide("claims", f.claim.ID, api.Decision{Outcome: api.DecisionOutcomeReject}).GetError().Code

	assert.Equal(t, "reason_required", actual)
}

func TestRejectionReasonIsInClaimantsLanguage(t *testing.T) {
	t.Parallel()
	f := newClaimFixture(t)
	f.moderator.Decide("claims", f.claim.ID, apptest.Rejection).RequireSuccess()
	f.claimant.Header.Set("Accept-Language", "am")

	assert.Equal(t, new("መረጃውን ማረጋገጥ አልተቻለም።"), getNewestClaim(f.claimant).Reason)
}

func TestRevocationMakesOwnerMemberAgain(t *testing.T) {
	t.Parallel()
	f := newClaimFixture(t)
	f.approveClaim()

	f.revokeOwnership().RequireSuccess()

	assert.Equal(t, model.RoleMember, f.getClaimantRole())
	assert.Nil(t, apptest.Reload[model.Place](f.server, f.place.ID).OwnerID)
}

func TestRevocationKeepsRoleOfOwnerOfAnotherPlace(t *testing.T) {
	t.Parallel()
	f := newClaimFixture(t)
	f.approveClaim()
	f.server.CreateApprovedClaim(f.claimant.User, f.server.CreatePlace())

	f.revokeOwnership().RequireSuccess()

	assert.Equal(t, model.RoleOwner, f.getClaimantRole())
}

func TestRevocationRemovesReplies(t *testing.T) {
	t.Parallel()
	f := newClaimFixture(t)
	f.approveClaim()
	review := f.server.NewMember().CreateReview(f.place)
	putOwnerReply(f.claimant, review.ID, "Thank you.").RequireSuccess()

	f.revokeOwnership().RequireSuccess()

	assert.Nil(t, apptest.Reload[model.Review](f.server, review.ID).OwnerReply)
}

func TestRevocationOfUnownedPlaceIsRefused(t *testing.T) {
	t.Parallel()
	assert.Equal(t, "no_owner", newClaimFixture(t).revokeOwnership().GetError().Code)
}
