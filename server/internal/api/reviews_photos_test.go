package api_test

import (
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

func TestCreateReviewNamesIndexOfMissingPhoto(t *testing.T) {
	t.Parallel()
	f := newReviewFixture(t)
	body := apptest.NewReviewBody(f.place, apptest.WithPhotos(f.author.UploadPhoto(), "EXPIRED"))

	actual := f.author.Post("/reviews", body).GetError()

	assert.Equal(t, "photo_missing", actual.Code)
	assert.Contains(t, actual.Fields, "photoKeys.1")
	assert.Empty(t, f.listReviews("").Items)
}

func TestCreateReviewRejectsUploadOfAnotherUser(t *testing.T) {
	t.Parallel()
	f := newReviewFixture(t)

	actual := f.author.Post("/reviews", apptest.NewReviewBody(f.place, apptest.WithPhotos(f.NewMember().UploadPhoto())))

	assert.Equal(t, "photo_missing", actual.GetError().Code)
}

func TestUpdateReviewReordersAndDetachesPhotos(t *testing.T) {
	t.Parallel()
	f := newReviewFixture(t)
	kept, dropped, added := f.author.UploadPhoto(), f.author.UploadPhoto(), f.author.UploadPhoto()
	created := f.author.CreateReview(f.place, apptest.WithPhotos(kept, dropped))

	actual := apptest.Decode[api.Review](f.editReview(created.ID, apptest.WithPhotos(added, kept)))

	assert.Equal(t, []string{added, kept}, actual.PhotoKeys)
	assert.Equal(t, http.StatusNotFound, f.NewVisitor().Get("/media/"+dropped).Status)
}

func TestPlaceCoverIsNewestVisibleReviewPhoto(t *testing.T) {
	t.Parallel()
	f := newReviewFixture(t)
	other := f.NewMember()
	older := f.author.CreateReview(f.place, apptest.WithPhotos(f.author.UploadPhoto()))
	newer := other.CreateReview(f.place, apptest.WithPhotos(other.UploadPhoto()))
	assert.Equal(t, newer.PhotoKeys[0], *f.reloadPlace().ReviewCoverKey)

	f.setStatus(newer.ID, model.StatusHidden, model.ReasonModerator)

	assert.Equal(t, older.PhotoKeys[0], *f.reloadPlace().ReviewCoverKey)
}

func TestPhotoOfVisibleReviewIsPublicAndImmutable(t *testing.T) {
	t.Parallel()
	f := newReviewFixture(t)
	created := f.author.CreateReview(f.place, apptest.WithPhotos(f.author.UploadPhoto()))

	actual := f.NewVisitor().Get("/media/" + created.PhotoKeys[0])

	assert.Equal(t, "image/jpeg", actual.Header.Get("Content-Type"))
	assert.Equal(t, "public, max-age=86400, immutable", actual.Header.Get("Cache-Control"))
}

func TestPhotoOfHiddenReviewIsPrivateToAuthorAndModerators(t *testing.T) {
	t.Parallel()
	f := newReviewFixture(t)
	created := f.author.CreateReview(f.place, apptest.WithPhotos(f.author.UploadPhoto()))
	path := "/media/" + created.PhotoKeys[0]

	f.setStatus(created.ID, model.StatusHidden, model.ReasonModerator)

	for _, client := range []*apptest.Client{f.NewVisitor(), f.NewMember()} {
		assert.Equal(t, http.StatusNotFound, client.Get(path).Status)
	}
	for _, client := range []*apptest.Client{f.author, f.NewModerator()} {
		assert.Equal(t, "private, no-store", client.Get(path).Header.Get("Cache-Control"))
	}
}

func TestPhotoOfDeletedReviewIsNotPublic(t *testing.T) {
	t.Parallel()
	f := newReviewFixture(t)
	created := f.author.CreateReview(f.place, apptest.WithPhotos(f.author.UploadPhoto()))

	f.author.Delete("/reviews/" + created.ID.String()).RequireSuccess()

	assert.Equal(t, http.StatusNotFound, f.NewVisitor().Get("/media/"+created.PhotoKeys[0]).Status)
}

func TestCleanupRemovesOnlyOldUnattachedPhotos(t *testing.T) {
	t.Parallel()
	f := newReviewFixture(t)
	attached, abandoned := f.author.UploadPhoto(), f.author.UploadPhoto()
	f.author.CreateReview(f.place, apptest.WithPhotos(attached))
	abandonedFile, err := f.Services.Media.FindFile(t.Context(), f.author.User, abandoned, media.SizeThumbnail)
	require.NoError(t, err)
	f.AdvanceClock(25 * time.Hour)
	recent := f.author.UploadPhoto()

	require.NoError(t, f.Services.Media.RemoveUnattached(t.Context()))

	var actual []string
	require.NoError(t, f.DB.Model(&model.Media{}).Pluck("key", &actual).Error)
	assert.ElementsMatch(t, []string{attached, recent}, actual)
	_, err = f.Services.Media.Store.Get(t.Context(), abandonedFile.ObjectKey, "")
	assert.ErrorIs(t, err, apperror.ErrNotFound)
}
