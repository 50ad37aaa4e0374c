package api_test

import (
	"testing"

	"sefer/internal/account"
	"sefer/internal/api"
	"sefer/internal/app/apptest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func getProfile(client *apptest.Client) api.Profile {
	return apptest.Decode[api.Profile](client.Get("/me"))
}

func TestUpdateProfileChangesOnlyGivenFields(t *testing.T) {
	t.Parallel()
	member := apptest.NewServer(t).NewMember()
	expected := getProfile(member).User
	expected.Locale = "am"

	member.Patch("/me", map[string]any{"locale": "am", "role": "moderator", "acceptsRules": false}).RequireSuccess()

	assert.Equal(t, expected, getProfile(member).User)
}

func TestUpdateProfileStoresNameOnOneLine(t *testing.T) {
	t.Parallel()
	member := apptest.NewServer(t).NewMember()

	member.Patch("/me", api.ProfileChanges{DisplayName: new(" ናሙና \n አባል ")}).RequireSuccess()

	assert.Equal(t, "ናሙና አባል", getProfile(member).User.DisplayName)
}

func TestAcceptingRulesRequiresDisplayName(t *testing.T) {
	t.Parallel()
	client := newSignInServer(t).SignInByEmail(signInAddress)

	actual := client.Patch("/me", api.ProfileChanges{AcceptsRules: new(true)}).GetError()

	assert.Contains(t, actual.Fields, "displayName")
}

func TestNameAndAcceptanceCompleteProfile(t *testing.T) {
	t.Parallel()
	client := newSignInServer(t).Register(signInAddress)

	assert.True(t, getProfile(client).User.HasAcceptedRules)
}

func TestGrantModeratorChangesRoleOfExistingSession(t *testing.T) {
	t.Parallel()
	server := newSignInServer(t)
	client := server.Register(signInAddress)

	require.NoError(t, account.GrantModerator(t.Context(), server.DB, "Visitor@Sefer.test"))

	assert.EqualValues(t, "moderator", getProfile(client).User.Role)
}

func TestGrantModeratorRejectsUnknownAddress(t *testing.T) {
	t.Parallel()

	actual := account.GrantModerator(t.Context(), apptest.NewServer(t).DB, signInAddress)

	assert.ErrorContains(t, actual, "no account has this address")
}
