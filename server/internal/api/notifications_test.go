package api_test

import (
	"testing"

	"sefer/internal/api"
	"sefer/internal/app/apptest"
	"sefer/internal/model"
	"sefer/internal/notification"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func createNotification(t *testing.T, server *apptest.Server, recipient *apptest.Client, kind model.NotificationKind) {
	t.Helper()
	require.NoError(t, notification.Create(server.DB, model.Notification{
		UserID: recipient.User.ID, Kind: kind, PlaceID: &server.CreatePlace().ID, CreatedAt: server.Now(),
	}))
}

func listOwnNotifications(client *apptest.Client) []api.Notification {
	return apptest.Decode[api.NotificationPage](client.Get("/me/notifications")).Items
}

func TestListNotificationsReturnsOwnNewestFirst(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member := server.NewMember()
	createNotification(t, server, member, model.NotificationClaimApproved)
	createNotification(t, server, member, model.NotificationNewReview)
	createNotification(t, server, server.NewMember(), model.NotificationAnswer)

	var actual []string
	for _, item := range listOwnNotifications(member) {
		actual = append(actual, string(item.Kind)+": "+item.Place.NameEn)
	}

	assert.Equal(t, []string{"new_review: Sample Mesob", "claim_approved: Sample Mesob"}, actual)
}

func TestMarkReadLeavesNewerNotificationsUnread(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member := server.NewMember()
	createNotification(t, server, member, model.NotificationClaimApproved)
	createNotification(t, server, member, model.NotificationNewReview)
	newest := listOwnNotifications(member)[0]
	createNotification(t, server, member, model.NotificationNewReview)

	member.Post("/me/notifications/read", api.ReadMarker{NewestID: newest.ID}).RequireSuccess()

	assert.Equal(t, 1, getProfile(member).UnreadCount)
}

func TestMarkReadIgnoresNotificationOfAnotherUser(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member, other := server.NewMember(), server.NewMember()
	createNotification(t, server, member, model.NotificationNewReview)
	createNotification(t, server, other, model.NotificationNewReview)

	member.Post("/me/notifications/read", api.ReadMarker{NewestID: listOwnNotifications(other)[0].ID}).RequireSuccess()

	assert.Equal(t, []int{1, 1}, []int{getProfile(member).UnreadCount, getProfile(other).UnreadCount})
}

func TestAnswerNotificationQuotesQuestion(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	asker := server.NewMember()
	asked := server.CreateQuestion(asker.User)
	server.NewMember().Post("/answers", api.NewAnswer{ID: uuid.New(), QuestionID: asked.ID, Text: "Yes, behind the bank."}).RequireSuccess()

	actual := listOwnNotifications(asker)

	require.Len(t, actual, 1)
	assert.Equal(t, &asked.Text, actual[0].QuestionText)
}

// createNotifiedAnswer returns an asker, the author of an answer to that asker's question, and the answer.
func createNotifiedAnswer(t *testing.T, server *apptest.Server) (asker, author *apptest.Client, answer api.Answer) {
	asker, author = server.NewMember(), server.NewMember()
	body := api.NewAnswer{ID: uuid.New(), QuestionID: server.CreateQuestion(asker.User).ID, Text: "Yes, behind the building."}
	answer = apptest.Decode[api.Answer](author.Post("/answers", body))
	require.Len(t, listOwnNotifications(asker), 1)
	return asker, author, answer
}

func TestDeletedAnswerLeavesNoNotification(t *testing.T) {
	t.Parallel()
	asker, author, answer := createNotifiedAnswer(t, apptest.NewServer(t))

	author.Delete("/answers/" + answer.ID.String()).RequireSuccess()

	assert.Empty(t, listOwnNotifications(asker))
}

func TestHiddenAnswerIsNotCountedAsUnread(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	asker, _, answer := createNotifiedAnswer(t, server)

	server.NewModerator().SetHidden(api.ReportTargetTypeAnswer, answer.ID, true).RequireSuccess()

	assert.Zero(t, apptest.Decode[api.Profile](asker.Get("/me")).UnreadCount)
}

func TestReviewOfBlockedAuthorDoesNotNotifyOwner(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	owned, author := server.CreatePlace(), server.NewMember()
	owner := server.NewOwner(owned)
	owner.Put("/me/blocks/"+author.User.ID.String(), nil).RequireSuccess()

	author.CreateReview(owned)

	assert.Empty(t, listOwnNotifications(owner))
}

func TestRemovedPlaceLeavesNoNotification(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member := server.NewMember()
	createNotification(t, server, member, model.NotificationPlaceApproved)

	require.NoError(t, server.DB.Exec("UPDATE places SET status = ?", model.PlaceRemoved).Error)

	assert.Empty(t, listOwnNotifications(member))
}
