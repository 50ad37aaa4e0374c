package api_test

import (
	"net/http"
	"testing"
	"time"

	"sefer/internal/api"
	"sefer/internal/app/apptest"
	"sefer/internal/model"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
)

func (f listingFixture) restorePlace(removalID uuid.UUID) apptest.Response {
	return f.moderator.Delete("/moderation/removals/" + removalID.String())
}

func (f listingFixture) listRemovalIDs() []uuid.UUID {
	var ids []uuid.UUID
	for _, removal := range apptest.Decode[api.CorrectionPage](f.moderator.Get("/moderation/removals")).Items {
		ids = append(ids, removal.ID)
	}
	return ids
}

func TestListRemovalsOmitsCorrectionsThatRemovedNothing(t *testing.T) {
	t.Parallel()
	f := newListingFixture(t)
	f.createCorrection(api.CorrectionKindDuplicate, nil)
	f.moderator.Decide("corrections", f.createCorrection(api.CorrectionKindPrivateHome, nil), apptest.Rejection).RequireSuccess()
	f.moderator.Decide("corrections", f.createCorrection(api.CorrectionKindClosed, nil), apptest.Approval).RequireSuccess()

	expected := []uuid.UUID{f.moderator.RemovePlace(f.place)}

	assert.Equal(t, expected, f.listRemovalIDs())
}

func TestListRemovalsHasOneItemForPlaceRemovedAgain(t *testing.T) {
	t.Parallel()
	f := newListingFixture(t)
	f.restorePlace(f.moderator.RemovePlace(f.place)).RequireSuccess()

	expected := []uuid.UUID{f.moderator.RemovePlace(f.place)}

	assert.Equal(t, expected, f.listRemovalIDs())
}

func TestRestoredPlaceReturnsToSearch(t *testing.T) {
	t.Parallel()
	f := newListingFixture(t)
	removalID := f.moderator.RemovePlace(f.place)
	assert.Zero(t, countSearchResults(f.server, "category=restaurant"))

	f.restorePlace(removalID).RequireSuccess()

	assert.Equal(t, 1, countSearchResults(f.server, "category=restaurant"))
}

func TestRestoredPlaceHasItsReviews(t *testing.T) {
	t.Parallel()
	f := newListingFixture(t)
	f.server.NewMember().CreateReview(f.place)

	f.restorePlace(f.moderator.RemovePlace(f.place)).RequireSuccess()

	reviews := apptest.Decode[api.ReviewPage](f.server.NewVisitor().Get("/places/" + f.place.ID.String() + "/reviews"))
	assert.Len(t, reviews.Items, 1)
}

func TestRestoredPlaceStaysClosedIfItWasClosed(t *testing.T) {
	t.Parallel()
	f := newListingFixture(t, func(place *model.Place) { place.Status = model.PlaceClosed })

	f.restorePlace(f.moderator.RemovePlace(f.place)).RequireSuccess()

	assert.Equal(t, model.PlaceClosed, f.reloadPlace().Status)
}

func TestRestorePlaceIsLogged(t *testing.T) {
	t.Parallel()
	f := newListingFixture(t)
	removalID := f.moderator.RemovePlace(f.place)
	f.server.AdvanceClock(time.Minute)

	f.restorePlace(removalID).RequireSuccess()

	actual := apptest.Decode[api.ModerationActionPage](f.moderator.Get("/moderation/actions")).Items[0]
	assert.Equal(t, api.ModerationActionKindPlaceRestored, actual.Kind)
}

func TestRestorePlaceRejectsRemovalThatWasReversed(t *testing.T) {
	t.Parallel()
	f := newListingFixture(t)
	reversedID := f.moderator.RemovePlace(f.place)
	f.restorePlace(reversedID).RequireSuccess()
	f.moderator.RemovePlace(f.place)

	assert.Equal(t, http.StatusNotFound, f.restorePlace(reversedID).Status)
}
