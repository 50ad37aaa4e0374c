package api_test

import (
	"net/http"
	"testing"
	"time"

	"sefer/internal/app/apptest"
	"sefer/internal/model"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const expiredSessionAge = 181 * 24 * time.Hour

func TestSignOutRevokesOnlyItsOwnSession(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	phone := server.NewMember()
	tablet := server.SignIn(phone.User)

	phone.Delete("/auth/session").RequireSuccess()

	assert.Equal(t, http.StatusUnauthorized, phone.Get("/me").Status)
	assert.Equal(t, http.StatusOK, tablet.Get("/me").Status)
}

func TestExpiredSessionRequiresSignIn(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member := server.NewMember()
	server.AdvanceClock(expiredSessionAge)

	assert.Equal(t, "sign_in_required", member.Get("/me").GetError().Code)
}

func TestDeleteExpiredSessionsKeepsValidSessions(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	server.NewMember()
	server.AdvanceClock(expiredSessionAge)
	expected := []uuid.UUID{server.NewMember().User.ID}

	require.NoError(t, server.Services.Sessions.DeleteExpired(t.Context()))

	var actual []uuid.UUID
	require.NoError(t, server.DB.Model(&model.Session{}).Pluck("user_id", &actual).Error)
	assert.Equal(t, expected, actual)
}
