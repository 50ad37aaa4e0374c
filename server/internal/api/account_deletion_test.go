package api_test

import (
	"errors"
	"net/http"
	"testing"
	"time"

	"sefer/internal/api"
	"sefer/internal/app/apptest"
	"sefer/internal/apperror"
	"sefer/internal/media"
	"sefer/internal/model"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const deleteWithPostsPath = "/me?deletePosts=true"

func countTableRows(t *testing.T, server *apptest.Server, tables ...string) map[string]int64 {
	t.Helper()
	counts := map[string]int64{}
	for _, table := range tables {
		var count int64
		require.NoError(t, server.DB.Table(table).Count(&count).Error)
		counts[table] = count
	}
	return counts
}

func TestDeleteAccountRevokesEverySession(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	phone := server.NewMember()
	tablet := server.SignIn(phone.User)

	phone.Delete("/me").RequireSuccess()

	assert.Equal(t, http.StatusUnauthorized, tablet.Get("/me").Status)
}

func TestDeleteAccountErasesNameAndAddress(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member := server.NewMember()

	member.Delete("/me").RequireSuccess()

	var actual model.User
	require.NoError(t, server.DB.Take(&actual).Error)
	assert.Nil(t, actual.Email)
	assert.Empty(t, actual.DisplayName)
}

func TestDeleteAccountRemovesOnlyOwnPersonalRows(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	createOwnerWithRows := func() *apptest.Client {
		owned := server.CreatePlace()
		owner := server.NewOwner(owned)
		server.Insert(&model.SavedPlace{UserID: owner.User.ID, PlaceID: owned.ID, SavedAt: server.Now()})
		owner.Put(getBlockPath(server.CreateUser(model.RoleMember)), nil).RequireSuccess()
		createNotification(t, server, owner, model.NotificationClaimApproved)
		return owner
	}
	tables := []string{"sessions", "saved_places", "blocks", "notifications", "claims"}
	createOwnerWithRows()
	expected := countTableRows(t, server, tables...)

	createOwnerWithRows().Delete("/me").RequireSuccess()

	assert.Equal(t, expected, countTableRows(t, server, tables...))
}

func TestDeleteAccountReleasesOwnedPlace(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	owned := server.CreatePlace()

	server.NewOwner(owned).Delete("/me").RequireSuccess()

	var actual model.Place
	require.NoError(t, server.DB.Take(&actual, "id = ?", owned.ID).Error)
	assert.Nil(t, actual.OwnerID)
}

func TestDeleteAccountRemovesOwnerReplies(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	owned := server.CreatePlace()
	owner := server.NewOwner(owned)
	replied := &model.Review{ID: server.NewMember().CreateReview(owned).ID}
	require.NoError(t, server.DB.Model(replied).Update("owner_reply", "Thank you").Error)

	owner.Delete("/me").RequireSuccess()

	var actual model.Review
	require.NoError(t, server.DB.Take(&actual).Error)
	assert.Nil(t, actual.OwnerReply)
}

func TestDeleteAccountQueuesRemovalOfClaimDocument(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	server.StartWorker()
	claimant := server.NewMember()
	key := *claimant.CreateClaim(server.CreatePlace()).DocKey
	document, err := server.Services.Media.FindFile(t.Context(), claimant.User, key, media.SizeFull)
	require.NoError(t, err)

	claimant.Delete("/me").RequireSuccess()

	isDeleted := func() bool {
		object, err := server.Services.Media.Store.Get(t.Context(), document.ObjectKey, "")
		if err == nil {
			assert.NoError(t, object.Body.Close())
		}
		return errors.Is(err, apperror.ErrNotFound)
	}
	assert.Eventually(t, isDeleted, 20*time.Second, 50*time.Millisecond)
}

func TestScheduledCleanupRemovesClaimDocumentOfAccountDeletedWithoutRedis(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	claimant := server.NewMember()
	claimant.CreateClaim(server.CreatePlace())
	server.Fakes.Redis.Close()
	claimant.Delete("/me").RequireSuccess()

	require.NoError(t, server.Services.Media.RemoveUnattached(t.Context()))

	assert.Equal(t, map[string]int64{"media": 0}, countTableRows(t, server, "media"))
}

func TestDeleteAccountKeepsPhotoOfRemainingReview(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member := server.NewMember()
	key := member.UploadPhoto()
	member.CreateReview(server.CreatePlace(), apptest.WithPhotos(key))
	member.Delete("/me").RequireSuccess()

	require.NoError(t, server.Services.Media.RemoveUnattached(t.Context()))

	assert.Equal(t, http.StatusOK, server.NewVisitor().Get("/media/"+key).Status)
}

func TestDeleteAccountKeepsReviewWithoutAuthor(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member, reviewed := server.NewMember(), server.CreatePlace()
	member.CreateReview(reviewed)

	member.Delete("/me").RequireSuccess()

	actual := apptest.Decode[api.ReviewPage](server.NewVisitor().Get("/places/" + reviewed.ID.String() + "/reviews")).Items
	require.Len(t, actual, 1)
	assert.Nil(t, actual[0].Author)
}

func TestDeleteAccountWithPostsRemovesThem(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member := server.NewMember()
	member.CreateReview(server.CreatePlace())
	server.CreateQuestion(member.User)
	server.CreateAnswer(member.User, server.CreateQuestion(server.CreateUser(model.RoleMember)))

	member.Delete(deleteWithPostsPath).RequireSuccess()

	expected := map[string]int64{"reviews": 0, "questions": 1, "answers": 0}
	assert.Equal(t, expected, countTableRows(t, server, "reviews", "questions", "answers"))
}

func TestDeleteAccountWithPostsRefreshesPlace(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member, reviewed := server.NewMember(), server.CreatePlace()
	server.NewMember().CreateReview(reviewed, apptest.WithRating(4))
	member.CreateReview(reviewed, apptest.WithRating(1), apptest.WithPhotos(member.UploadPhoto()))

	member.Delete(deleteWithPostsPath).RequireSuccess()

	var actual model.Place
	require.NoError(t, server.DB.Select("review_count", "avg_rating", "review_cover_key").Take(&actual).Error)
	assert.Equal(t, model.Place{ReviewCount: 1, AvgRating: 4}, actual)
}

func TestDeleteAccountWithPostsRemovesListingPhotos(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	owned := server.CreatePlace()
	owner := server.NewOwner(owned)
	key := owner.UploadPhoto()
	require.NoError(t, media.AttachToPlace(server.DB, owner.User.ID, owned.ID, []string{key}))
	require.NoError(t, server.DB.Model(owned).Update("owner_cover_key", key).Error)

	owner.Delete(deleteWithPostsPath).RequireSuccess()

	actual := apptest.Decode[api.PlaceDetail](server.NewVisitor().Get("/places/" + owned.ID.String()))
	assert.Nil(t, actual.CoverKey)
	assert.Empty(t, actual.PhotoKeys)
}

func TestRegisteringAgainDoesNotAllowSecondRating(t *testing.T) {
	t.Parallel()
	server := newSignInServer(t)
	first, reviewed := server.Register(signInAddress), server.CreatePlace()
	first.CreateReview(reviewed)
	first.Delete("/me").RequireSuccess()

	server.Register(signInAddress).CreateReview(reviewed)

	var actual model.Place
	require.NoError(t, server.DB.Take(&actual).Error)
	assert.Equal(t, 1, actual.ReviewCount)
}

func TestSuspensionSurvivesRegisteringAgain(t *testing.T) {
	t.Parallel()
	server := newSignInServer(t)
	first := server.Register(signInAddress)
	require.NoError(t, server.DB.Model(first.User).Update("suspended_at", server.Now()).Error)
	first.Delete("/me").RequireSuccess()

	actual := getProfile(server.Register(signInAddress)).User

	assert.NotEqual(t, first.User.ID, actual.ID)
	assert.True(t, actual.IsSuspended)
}
