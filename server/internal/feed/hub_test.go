package feed

import (
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"sefer/internal/model"

	"github.com/alicebob/miniredis/v2"
	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const testTimeout = 30 * time.Second

type hubFixture struct {
	*Hub
	t         *testing.T
	redis     *miniredis.Miniredis
	publisher *Publisher
	url       string
}

// startHubFixture gives the hub and the publisher separate Redis clients, as two server instances have.
func startHubFixture(t *testing.T, maxClientCount int) *hubFixture {
	t.Parallel()
	fixture := &hubFixture{t: t, redis: miniredis.RunT(t)}
	newRedisClient := func() *redis.Client {
		client := redis.NewClient(&redis.Options{Addr: fixture.redis.Addr()})
		t.Cleanup(func() { _ = client.Close() })
		return client
	}
	fixture.Hub = StartHub(newRedisClient(), maxClientCount)
	fixture.publisher = &Publisher{Redis: newRedisClient(), Logger: slog.New(slog.DiscardHandler)}
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if fixture.Serve(writer, request) != nil {
			writer.WriteHeader(http.StatusServiceUnavailable)
		}
	}))
	t.Cleanup(server.Close)
	t.Cleanup(func() { _ = fixture.Close() })
	fixture.url = strings.Replace(server.URL, "http", "ws", 1)
	fixture.waitForSubscription()
	return fixture
}

func (f *hubFixture) waitForSubscription() {
	require.Eventually(f.t, func() bool { return f.redis.PubSubNumSub(redisChannel)[redisChannel] == 1 }, testTimeout, time.Millisecond)
}

func (f *hubFixture) dialSocket() (*websocket.Conn, error) {
	socket, response, err := websocket.DefaultDialer.Dial(f.url, nil)
	require.NotNil(f.t, response)
	require.NoError(f.t, response.Body.Close())
	if err != nil {
		return nil, err
	}
	f.t.Cleanup(func() { _ = socket.Close() })
	return socket, socket.SetReadDeadline(time.Now().Add(testTimeout))
}

func (f *hubFixture) openSocket() *websocket.Conn {
	socket, err := f.dialSocket()
	require.NoError(f.t, err)
	return socket
}

func (f *hubFixture) publishQuestion() event {
	question := &model.Question{ID: uuid.New(), AuthorID: uuid.New()}
	f.publisher.PublishQuestion(f.t.Context(), question)
	return event{Type: "question.created", ID: question.ID, AuthorID: question.AuthorID}
}

func readEvent(t *testing.T, socket *websocket.Conn) event {
	t.Helper()
	var received event
	require.NoError(t, socket.ReadJSON(&received))
	return received
}

func TestHubDeliversEventOfAnotherInstanceTo2000Clients(t *testing.T) {
	fixture := startHubFixture(t, MaxClientCount)
	sockets := make([]*websocket.Conn, 2000)
	for index := range sockets {
		sockets[index] = fixture.openSocket()
	}

	expected := fixture.publishQuestion()

	for _, socket := range sockets {
		require.Equal(t, expected, readEvent(t, socket))
	}
}

// restartRedis returns the error that ends a socket that was open before the restart.
func (f *hubFixture) restartRedis() error {
	socket := f.openSocket()
	require.Equal(f.t, f.publishQuestion(), readEvent(f.t, socket))
	f.redis.Close()
	require.Eventually(f.t, func() bool { return f.redis.PubSubNumSub(redisChannel)[redisChannel] == 0 }, testTimeout, time.Millisecond)
	require.NoError(f.t, f.redis.Restart())
	_, _, err := socket.ReadMessage()
	return err
}

func TestHubDisconnectsClientsAfterRedisRestart(t *testing.T) {
	actual := startHubFixture(t, MaxClientCount).restartRedis()

	assert.True(t, websocket.IsCloseError(actual, websocket.CloseGoingAway), "error: %v", actual)
}

func TestHubResubscribesAfterRedisRestart(t *testing.T) {
	fixture := startHubFixture(t, MaxClientCount)
	require.Error(t, fixture.restartRedis())
	socket := fixture.openSocket()

	expected := fixture.publishQuestion()

	assert.Equal(t, expected, readEvent(t, socket))
}

func TestHubRemovesSlowClientAndServesOthers(t *testing.T) {
	fixture := startHubFixture(t, MaxClientCount)
	unreadEvents, err := fixture.addClient()
	require.NoError(t, err)
	defer fixture.connections.Done()
	socket := fixture.openSocket()

	for range queueCapacity + 1 {
		require.Equal(t, fixture.publishQuestion(), readEvent(t, socket))
	}

	fixture.mutex.Lock()
	defer fixture.mutex.Unlock()
	assert.NotContains(t, fixture.queues, unreadEvents)
}

func TestHubRefusesClientBeyondLimit(t *testing.T) {
	fixture := startHubFixture(t, 1)
	fixture.openSocket()

	_, actual := fixture.dialSocket()

	assert.ErrorIs(t, actual, websocket.ErrBadHandshake)
}

func TestHubAcceptsClientAfterAnotherDisconnects(t *testing.T) {
	fixture := startHubFixture(t, 1)

	require.NoError(t, fixture.openSocket().Close())

	assert.Eventually(t, func() bool {
		_, err := fixture.dialSocket()
		return err == nil
	}, testTimeout, time.Millisecond)
}

func TestHubDisconnectsClientThatExceedsReadLimit(t *testing.T) {
	socket := startHubFixture(t, MaxClientCount).openSocket()

	require.NoError(t, socket.WriteMessage(websocket.TextMessage, make([]byte, readLimitBytes+1)))

	_, _, actual := socket.ReadMessage()
	assert.True(t, websocket.IsCloseError(actual, websocket.CloseMessageTooBig), "error: %v", actual)
}

func TestCloseSendsGoingAwayToClients(t *testing.T) {
	fixture := startHubFixture(t, MaxClientCount)
	socket := fixture.openSocket()

	require.NoError(t, fixture.Close())

	_, _, actual := socket.ReadMessage()
	assert.True(t, websocket.IsCloseError(actual, websocket.CloseGoingAway), "error: %v", actual)
}
