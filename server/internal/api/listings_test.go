package api_test

import (
	"net/http"
	"testing"

	"sefer/internal/api"
	"sefer/internal/app/apptest"
	"sefer/internal/hours"
	"sefer/internal/model"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// listingFixture is an owned place.
type listingFixture struct {
	server    *apptest.Server
	place     *model.Place
	owner     *apptest.Client
	moderator *apptest.Client
}

type listingBody = map[string]any

func newListingFixture(t *testing.T, changes ...func(*model.Place)) listingFixture {
	server := apptest.NewServer(t)
	place := server.CreatePlace(changes...)
	return listingFixture{server, place, server.NewOwner(place), server.NewModerator()}
}

func (f listingFixture) updateListing(editor *apptest.Client, body listingBody) apptest.Response {
	return editor.Patch("/places/"+f.place.ID.String()+"/listing", body)
}

func (f listingFixture) reloadPlace() model.Place {
	return apptest.Reload[model.Place](f.server, f.place.ID)
}

func (f listingFixture) createCorrection(kind api.CorrectionKind, changes *api.PlaceChanges) uuid.UUID {
	body := api.NewCorrection{ID: uuid.New(), PlaceID: f.place.ID, Kind: kind, Changes: changes}
	f.server.NewMember().Post("/corrections", body).RequireSuccess()
	return body.ID
}

func countSearchResults(server *apptest.Server, query string) int {
	return apptest.Decode[api.SearchPage](server.NewVisitor().Get("/places?" + query)).TotalCount
}

func TestUpdateListingStoresSplitAndOvernightHoursInOrder(t *testing.T) {
	t.Parallel()
	f := newListingFixture(t)
	morning, night := hours.Interval{Day: 0, Open: 480, Close: 720}, hours.Interval{Day: 0, Open: 1080, Close: 1560}

	f.updateListing(f.owner, listingBody{"hours": hours.Week{night, morning}}).RequireSuccess()

	assert.Equal(t, hours.Week{morning, night}, f.reloadPlace().Hours)
}

func TestUpdateListingStoresEmptyHoursAsUnknown(t *testing.T) {
	t.Parallel()
	f := newListingFixture(t, func(place *model.Place) { place.Hours = hours.Week{{Day: 0, Open: 0, Close: 1440}} })

	f.updateListing(f.owner, listingBody{"hours": hours.Week{}}).RequireSuccess()

	assert.Nil(t, f.reloadPlace().Hours)
}

func TestUpdateListingNamesInvalidField(t *testing.T) {
	t.Parallel()
	f := newListingFixture(t)
	for _, testCase := range []struct {
		field string
		value any
	}{
		{"hours", hours.Week{{Day: 0, Open: 600, Close: 540}}},
		{"hours", hours.Week{{Day: 0, Open: 0, Close: 1441}}},
		{"hours", hours.Week{{Day: 0, Open: 480, Close: 720}, {Day: 0, Open: 700, Close: 900}}},
		{"phones", []string{"+254712323334"}},
		{"nameEn", "ቡና ቤት"},
		{"nameAm", "Buna Bet"},
	} {
		actual := f.updateListing(f.owner, listingBody{testCase.field: testCase.value}).GetError().Fields

		assert.Contains(t, actual, testCase.field, "value %v", testCase.value)
	}
}

func TestUpdateListingStoresDistinctPhonesAsE164(t *testing.T) {
	t.Parallel()
	f := newListingFixture(t)

	f.updateListing(f.owner, listingBody{"phones": []string{"0911 22 33 44", "+251911223344", "011 650 0061"}}).RequireSuccess()

	assert.Equal(t, model.StringList{"+251911223344", "+251116500061"}, f.reloadPlace().Phones)
}

func TestUpdateListingProtectsOnlyEditedFieldsFromImports(t *testing.T) {
	t.Parallel()
	f := newListingFixture(t)

	f.updateListing(f.owner, listingBody{"nameEn": "Sample Gojo", "phones": []string{}}).RequireSuccess()

	assert.ElementsMatch(t, []string{model.FieldNameEn, model.FieldPhones}, f.reloadPlace().EditedFields)
}

func TestUpdateListingReachesSearchAtOnce(t *testing.T) {
	t.Parallel()
	f := newListingFixture(t)
	require.Zero(t, countSearchResults(f.server, "q=Gojo"))

	f.updateListing(f.owner, listingBody{"nameEn": "Sample Gojo"}).RequireSuccess()

	assert.Equal(t, 1, countSearchResults(f.server, "q=Gojo"))
}

func TestUpdateListingGeneratesGeneratedNameAgain(t *testing.T) {
	t.Parallel()
	f := newListingFixture(t, func(place *model.Place) { place.NameAmOrigin = model.NameGenerated })

	f.updateListing(f.owner, listingBody{"nameEn": "Gojo"}).RequireSuccess()

	assert.Equal(t, "ጎጆ", f.reloadPlace().NameAm)
}

func TestUpdateListingMakesFirstPhotoTheCover(t *testing.T) {
	t.Parallel()
	f := newListingFixture(t)
	keys := []string{f.owner.UploadPhoto(), f.owner.UploadPhoto()}

	f.updateListing(f.owner, listingBody{"photoKeys": keys}).RequireSuccess()

	assert.Equal(t, &keys[0], f.reloadPlace().OwnerCoverKey)
}

func TestUpdateListingRejectsMember(t *testing.T) {
	t.Parallel()
	f := newListingFixture(t)

	assert.Equal(t, http.StatusForbidden, f.updateListing(f.server.NewMember(), listingBody{"description": "Mine"}).Status)
}

func TestUpdateListingRejectsOwnersChangeOfCategory(t *testing.T) {
	t.Parallel()
	f := newListingFixture(t)

	assert.Equal(t, http.StatusForbidden, f.updateListing(f.owner, listingBody{"category": "bank"}).Status)
}

func TestPlaceClosedByModeratorLeavesSearch(t *testing.T) {
	t.Parallel()
	f := newListingFixture(t)

	f.updateListing(f.moderator, listingBody{"status": "closed"}).RequireSuccess()

	assert.Zero(t, countSearchResults(f.server, "category=restaurant"))
}

func TestCorrectionsNeverHidePlaceAutomatically(t *testing.T) {
	t.Parallel()
	f := newListingFixture(t)

	for range 4 {
		f.createCorrection(api.CorrectionKindPrivateHome, nil)
	}

	assert.Equal(t, model.PlaceActive, f.reloadPlace().Status)
}

func TestApprovedCorrectionChangesPlace(t *testing.T) {
	t.Parallel()
	f := newListingFixture(t)
	id := f.createCorrection(api.CorrectionKindWrong, &api.PlaceChanges{Phones: &[]string{"0911223344"}})

	f.moderator.Decide("corrections", id, apptest.Approval).RequireSuccess()

	assert.Equal(t, model.StringList{"+251911223344"}, f.reloadPlace().Phones)
}

func TestApprovedCorrectionSetsStatusOfItsKind(t *testing.T) {
	t.Parallel()
	for kind, expected := range map[api.CorrectionKind]model.PlaceStatus{
		api.CorrectionKindClosed:      model.PlaceClosed,
		api.CorrectionKindDuplicate:   model.PlaceRemoved,
		api.CorrectionKindPrivateHome: model.PlaceRemoved,
	} {
		f := newListingFixture(t)

		f.moderator.Decide("corrections", f.createCorrection(kind, nil), apptest.Approval).RequireSuccess()

		assert.Equal(t, expected, f.reloadPlace().Status, "kind %s", kind)
	}
}

func TestRejectedCorrectionKeepsPlace(t *testing.T) {
	t.Parallel()
	f := newListingFixture(t)

	f.moderator.Decide("corrections", f.createCorrection(api.CorrectionKindClosed, nil), apptest.Rejection).RequireSuccess()

	assert.Equal(t, model.PlaceActive, f.reloadPlace().Status)
}

func TestCorrectionQueueShowsProposedChanges(t *testing.T) {
	t.Parallel()
	f := newListingFixture(t)
	expected := api.PlaceChanges{NameEn: new("Sample Gojo"), Hours: &api.PlaceHours{{Day: 2, Open: 480, Close: 1080}}}
	f.createCorrection(api.CorrectionKindWrong, &expected)

	actual := apptest.Decode[api.CorrectionPage](f.moderator.Get("/moderation/corrections")).Items[0].Changes

	assert.Equal(t, expected, actual)
}

func TestCorrectionWithoutChangesOrNoteIsRefused(t *testing.T) {
	t.Parallel()
	f := newListingFixture(t)
	body := api.NewCorrection{ID: uuid.New(), PlaceID: f.place.ID, Kind: api.CorrectionKindWrong}

	assert.Equal(t, "empty_correction", f.server.NewMember().Post("/corrections", body).GetError().Code)
}
