package api_test

import (
	"net/http"
	"testing"

	"sefer/internal/api"
	"sefer/internal/app/apptest"
	"sefer/internal/model"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const addClipPath = "/clips?titleEn=Saving&titleAm=Saving&durationSec=9"

func listClips(client *apptest.Client) []api.Clip {
	return apptest.Decode[api.ClipList](client.Get("/clips")).Clips
}

func TestNewInstallServesWalkthroughUnderOneMegabyteWithoutAudio(t *testing.T) {
	t.Parallel()
	visitor := apptest.NewServer(t).NewVisitor()
	walkthrough := listClips(visitor)[0]

	for _, key := range []string{walkthrough.MediaKey, *walkthrough.MediaKeyAm} {
		video := visitor.Get("/media/" + key)
		assert.Equal(t, "video/mp4", video.Header.Get("Content-Type"))
		assert.Less(t, len(video.Body), 1_000_000)
		assert.NotContains(t, string(video.Body), "hdlr\x00\x00\x00\x00\x00\x00\x00\x00soun")
	}
}

func TestWalkthroughSupportsRangeRequests(t *testing.T) {
	t.Parallel()
	visitor := apptest.NewServer(t).NewVisitor()
	key := listClips(visitor)[0].MediaKey
	visitor.Header.Set("Range", "bytes=0-1")

	response := visitor.Get("/media/" + key)

	assert.Equal(t, http.StatusPartialContent, response.Status)
	assert.Len(t, response.Body, 2)
}

func TestAddedClipIsServedToVisitors(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)

	added := apptest.Decode[api.Clip](server.NewModerator().PostFile(addClipPath, apptest.MP4Header))

	assert.Equal(t, apptest.MP4Header, server.NewVisitor().Get("/media/"+added.MediaKey).Body)
}

func TestAddClipRefusesOtherContent(t *testing.T) {
	t.Parallel()
	response := apptest.NewServer(t).NewModerator().PostFile(addClipPath, []byte("<html></html>"))

	assert.Equal(t, http.StatusUnsupportedMediaType, response.Status)
}

func TestRetitleClipChangesList(t *testing.T) {
	t.Parallel()
	moderator := apptest.NewServer(t).NewModerator()

	moderator.Put("/clips/add-photo", api.ClipTitles{TitleEn: "Photos", TitleAm: "ፎቶዎች"}).RequireSuccess()

	assert.Equal(t, "ፎቶዎች", listClips(moderator)[0].TitleAm)
}

func TestRemovedClipIsNoLongerServed(t *testing.T) {
	t.Parallel()
	moderator := apptest.NewServer(t).NewModerator()
	added := apptest.Decode[api.Clip](moderator.PostFile(addClipPath, apptest.MP4Header))

	moderator.Delete("/clips/" + added.ID).RequireSuccess()

	assert.Equal(t, http.StatusNotFound, moderator.Get("/media/"+added.MediaKey).Status)
}

func TestRemoveClipIsRecorded(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	moderator := server.NewModerator()

	moderator.Delete("/clips/add-photo").RequireSuccess()

	var actual model.ModerationAction
	require.NoError(t, server.DB.Take(&actual, "moderator_id = ?", moderator.User.ID).Error)
	assert.Equal(t, model.ActionClipRemoved, actual.Kind)
}
