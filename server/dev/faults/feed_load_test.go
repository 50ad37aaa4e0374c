//go:build faults

package faults

import (
	"errors"
	"fmt"
	"slices"
	"strings"
	"testing"
	"time"

	"sefer/internal/api"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const (
	readingClientCount = 1800
	stalledClientCount = 200
	postedReviewCount  = 5
	// socketTimeout exceeds the 65 s after which the server disconnects a client that answers no ping.
	socketTimeout = 150 * time.Second
)

func (i *instance) openFeedSocket() *websocket.Conn {
	socket, response, err := new(websocket.Dialer).Dial(strings.Replace(i.url, "http", "ws", 1)+"/feed/live", nil)
	require.NoError(i.t, err)
	require.NoError(i.t, response.Body.Close())
	i.t.Cleanup(func() { _ = socket.Close() })
	require.NoError(i.t, socket.SetReadDeadline(time.Now().Add(socketTimeout)))
	return socket
}

func isDisconnection(err error) bool {
	_, ok := errors.AsType[*websocket.CloseError](err)
	return ok
}

type delivery struct {
	reviewID   uuid.UUID
	receivedAt time.Time
	err        error
}

// forwardEvents also answers the server's pings. Its last delivery holds the error that ended socket.
func forwardEvents(socket *websocket.Conn, deliveries chan<- delivery) {
	for err := error(nil); err == nil; {
		var event api.FeedEvent
		err = socket.ReadJSON(&event)
		deliveries <- delivery{reviewID: event.ID, receivedAt: time.Now(), err: err}
	}
}

func TestFeedReachesReadingClientsAndDisconnectsStalledOnes(t *testing.T) {
	d := startDeployment(t, nil)
	member := d.newMember()
	for range stalledClientCount {
		d.second.openFeedSocket()
	}
	deliveries := make(chan delivery, readingClientCount*(postedReviewCount+1))
	for range readingClientCount {
		go forwardEvents(d.second.openFeedSocket(), deliveries)
	}
	countClients := func() int { return d.second.readCount("sefer_feed_clients") }
	require.Equal(t, readingClientCount+stalledClientCount, countClients())

	var latencies []time.Duration
	for _, reviewed := range d.places[:postedReviewCount] {
		postedAt := time.Now()
		expected := member.CreateReview(reviewed).ID
		for range readingClientCount {
			actual := <-deliveries
			require.NoError(t, actual.err)
			require.Equal(t, expected, actual.reviewID)
			latencies = append(latencies, actual.receivedAt.Sub(postedAt))
		}
	}
	t.Log("latency from the start of POST /reviews to delivery:", formatLatencies(latencies))

	assert.Eventually(t, func() bool { return countClients() <= readingClientCount }, socketTimeout, time.Second)
	assert.Equal(t, readingClientCount, countClients())
	assert.Empty(t, deliveries, "a reading client was disconnected")
}

func formatLatencies(latencies []time.Duration) string {
	slices.Sort(latencies)
	getPercentile := func(percent int) time.Duration {
		return latencies[(len(latencies)-1)*percent/100].Round(time.Millisecond)
	}
	return fmt.Sprintf("median %s, p99 %s, maximum %s", getPercentile(50), getPercentile(99), getPercentile(100))
}
