package api_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"sefer/internal/api"
	"sefer/internal/app/apptest"
	"sefer/internal/model"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const feedEventTimeout = 30 * time.Second

// listFeedIDs follows nextCursor to the end, in pages of 2.
func listFeedIDs(client *apptest.Client) []uuid.UUID {
	var ids []uuid.UUID
	for query := ""; ; {
		feed := apptest.Decode[api.FeedPage](client.Get("/feed?limit=2" + query))
		for _, item := range feed.Items {
			if item.Review != nil {
				ids = append(ids, item.Review.ID)
			} else {
				ids = append(ids, item.Question.ID)
			}
		}
		if feed.NextCursor == nil {
			return ids
		}
		query = "&cursor=" + *feed.NextCursor
	}
}

func openFeedSocket(t *testing.T, server *apptest.Server) *websocket.Conn {
	t.Helper()
	socket, response, err := websocket.DefaultDialer.Dial(
		strings.Replace(server.URL, "http", "ws", 1)+"/feed/live", http.Header{"Accept-Encoding": {"gzip"}})
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { _ = socket.Close() })
	require.NoError(t, socket.SetReadDeadline(time.Now().Add(feedEventTimeout)))
	return socket
}

func readFeedEvent(t *testing.T, socket *websocket.Conn) api.FeedEvent {
	t.Helper()
	var event api.FeedEvent
	require.NoError(t, socket.ReadJSON(&event))
	return event
}

func TestListFeedPagesReviewsAndQuestionsNewestFirst(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member := server.NewMember()
	var expected []uuid.UUID
	for _, kind := range strings.Fields("review review review question review question question") {
		var id uuid.UUID
		if kind == "review" {
			id = member.CreateReview(server.CreatePlace()).ID
		} else {
			id = server.CreateQuestion(member.User).ID
		}
		expected = append([]uuid.UUID{id}, expected...)
	}

	actual := listFeedIDs(server.NewVisitor())

	assert.Equal(t, expected, actual)
}

func TestListFeedIncludesPlaceAndPhotosOfReview(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member, reviewed := server.NewMember(), server.CreatePlace()
	expected := []string{member.UploadPhoto(), member.UploadPhoto()}
	member.CreateReview(reviewed, apptest.WithPhotos(expected...))

	actual := apptest.Decode[api.FeedPage](server.NewVisitor().Get("/feed")).Items[0].Review

	assert.Equal(t, expected, actual.PhotoKeys)
	assert.Equal(t, reviewed.NameEn, actual.Place.NameEn)
}

func TestListFeedOmitsPendingAndHiddenPosts(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member := server.NewMember()
	member.CreateReview(server.CreatePlace(), apptest.WithReviewText("To order, call 09 11 22 33 44 today"))
	server.CreateQuestion(member.User, hideQuestion)

	assert.Empty(t, listFeedIDs(member))
}

func TestListFeedOmitsBlockedAuthors(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	viewer, blocked := server.NewMember(), server.NewMember()
	blocked.CreateReview(server.CreatePlace())
	server.CreateQuestion(blocked.User)

	server.Insert(&model.Block{UserID: viewer.User.ID, BlockedUserID: blocked.User.ID})

	assert.Empty(t, listFeedIDs(viewer))
}

func TestListFeedOmitsRemovedPlaces(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member, removed := server.NewMember(), server.CreatePlace()
	member.CreateReview(removed)
	server.CreateQuestion(member.User, apptest.AskAbout(removed))

	require.NoError(t, server.DB.Model(removed).Update("status", model.PlaceRemoved).Error)

	assert.Empty(t, listFeedIDs(member))
}

func TestLiveFeedPushesNewReview(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	socket, member := openFeedSocket(t, server), server.NewMember()

	created := member.CreateReview(server.CreatePlace())

	expected := api.FeedEvent{Type: "review.created", ID: created.ID, AuthorID: member.User.ID}
	assert.Equal(t, expected, readFeedEvent(t, socket))
}

func TestLiveFeedSkipsPendingReview(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	socket, member := openFeedSocket(t, server), server.NewMember()

	member.CreateReview(server.CreatePlace(), apptest.WithReviewText("To order, call 09 11 22 33 44 today"))
	expected := member.CreateReview(server.CreatePlace()).ID

	assert.Equal(t, expected, readFeedEvent(t, socket).ID)
}

func TestLiveFeedPushesRetriedQuestionOnce(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	socket, member := openFeedSocket(t, server), server.NewMember()
	retried, next := newQuestionBody(), newQuestionBody()

	for _, body := range []api.NewQuestion{retried, retried, next} {
		member.Post("/questions", body).RequireSuccess()
	}

	actual := []uuid.UUID{readFeedEvent(t, socket).ID, readFeedEvent(t, socket).ID}
	assert.ElementsMatch(t, []uuid.UUID{retried.ID, next.ID}, actual)
}

func TestLiveFeedRejectsPlainRequest(t *testing.T) {
	t.Parallel()

	actual := apptest.NewServer(t).NewVisitor().Get("/feed/live").GetError()

	assert.Equal(t, "websocket_required", actual.Code)
}

func TestCreateQuestionSucceedsWhileRedisIsDown(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	server.Fakes.Redis.Close()

	actual := server.NewMember().Post("/questions", newQuestionBody())

	assert.Equal(t, http.StatusCreated, actual.Status)
}
