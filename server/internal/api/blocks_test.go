package api_test

import (
	"net/http"
	"testing"

	"sefer/internal/api"
	"sefer/internal/app/apptest"
	"sefer/internal/model"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
)

func getBlockPath(user *model.User) string {
	return "/me/blocks/" + user.ID.String()
}

func listBlockedUsers(client *apptest.Client) []api.Author {
	return apptest.Decode[api.BlockedUserList](client.Get("/me/blocks")).Users
}

func TestBlockUserIsIdempotent(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member, blocked := server.NewMember(), server.CreateUser(model.RoleMember)

	member.Put(getBlockPath(blocked), nil).RequireSuccess()
	member.Put(getBlockPath(blocked), nil).RequireSuccess()

	assert.Equal(t, []api.Author{{ID: blocked.ID, DisplayName: blocked.DisplayName}}, listBlockedUsers(member))
}

func TestBlockHidesPostsFromBlockerOnly(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member, blocked := server.NewMember(), server.CreateUser(model.RoleMember)
	server.CreateQuestion(blocked)

	member.Put(getBlockPath(blocked), nil).RequireSuccess()

	assert.Empty(t, apptest.Decode[api.FeedPage](member.Get("/feed")).Items)
	assert.Len(t, apptest.Decode[api.FeedPage](server.NewMember().Get("/feed")).Items, 1)
}

func TestUnblockUserRemovesOnlyOwnBlock(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member, other, blocked := server.NewMember(), server.NewMember(), server.CreateUser(model.RoleMember)
	member.Put(getBlockPath(blocked), nil).RequireSuccess()
	other.Put(getBlockPath(blocked), nil).RequireSuccess()

	member.Delete(getBlockPath(blocked)).RequireSuccess()

	assert.Empty(t, listBlockedUsers(member))
	assert.Len(t, listBlockedUsers(other), 1)
}

func TestBlockUserRejectsSelf(t *testing.T) {
	t.Parallel()
	member := apptest.NewServer(t).NewMember()

	assert.Equal(t, "self_block", member.Put(getBlockPath(member.User), nil).GetError().Code)
}

func TestBlockUserRejectsUnknownUser(t *testing.T) {
	t.Parallel()
	member := apptest.NewServer(t).NewMember()

	assert.Equal(t, http.StatusNotFound, member.Put(getBlockPath(&model.User{ID: uuid.New()}), nil).Status)
}

func TestBlockHidesOwnerReplyFromBlockerOnly(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	owned, author := server.CreatePlace(), server.NewMember()
	owner := server.NewOwner(owned)
	owner.Put("/reviews/"+author.CreateReview(owned).ID.String()+"/reply", map[string]string{"text": "Thank you."}).RequireSuccess()

	author.Put("/me/blocks/"+owner.User.ID.String(), nil).RequireSuccess()

	path := "/places/" + owned.ID.String()
	blockerView := apptest.Decode[api.PlaceDetail](author.Get(path))
	assert.Nil(t, blockerView.Reviews.Items[0].OwnerReply)
	assert.Nil(t, blockerView.Viewer.Review.OwnerReply)
	assert.NotNil(t, apptest.Decode[api.PlaceDetail](server.NewMember().Get(path)).Reviews.Items[0].OwnerReply)
}
