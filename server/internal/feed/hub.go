package feed

import (
	"context"
	"net/http"
	"sync"

	"sefer/internal/apperror"

	"github.com/gorilla/websocket"
	"github.com/redis/go-redis/v9"
)

const (
	// MaxClientCount is the number of sockets that one server instance accepts.
	MaxClientCount = 10_000
	// queueCapacity is the number of unsent events after which a client is disconnected.
	queueCapacity = 64
	bufferBytes   = 256
)

var upgrader = websocket.Upgrader{
	ReadBufferSize:  bufferBytes,
	WriteBufferSize: bufferBytes,
	// The socket is public and takes no credentials, so any origin may open it.
	CheckOrigin: func(*http.Request) bool { return true },
	// Serve returns the failure to its caller, which writes the response.
	Error: func(http.ResponseWriter, *http.Request, int, error) {},
}

// queue holds the events that one client has yet to receive. Closing it disconnects the client.
type queue chan []byte

// Hub forwards the events of all server instances to the WebSocket clients of this one.
type Hub struct {
	subscription   *redis.PubSub
	maxClientCount int
	connections    sync.WaitGroup

	mutex    sync.Mutex
	queues   map[queue]struct{}
	isClosed bool
}

// StartHub subscribes to the events. go-redis resubscribes whenever it reconnects.
func StartHub(client *redis.Client, maxClientCount int) *Hub {
	hub := &Hub{
		subscription:   client.Subscribe(context.Background(), redisChannel),
		maxClientCount: maxClientCount,
		queues:         map[queue]struct{}{},
	}
	go hub.forwardMessages(hub.subscription.ChannelWithSubscriptions())
	return hub
}

// forwardMessages disconnects every client when the subscription is renewed, because events may have been
// lost meanwhile. The app looks for missed posts each time that it connects.
func (h *Hub) forwardMessages(messages <-chan any) {
	wasSubscribed := false
	for message := range messages {
		switch typed := message.(type) {
		case *redis.Message:
			h.broadcastEvent([]byte(typed.Payload))
		case *redis.Subscription:
			if wasSubscribed {
				h.removeAllClients()
			}
			wasSubscribed = true
		}
	}
}

// CountClients returns the number of open sockets.
func (h *Hub) CountClients() int {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	return len(h.queues)
}

// Serve upgrades request to a WebSocket and returns when it closes. An error means that it wrote no response.
func (h *Hub) Serve(writer http.ResponseWriter, request *http.Request) error {
	events, err := h.addClient()
	if err != nil {
		return err
	}
	defer h.connections.Done()
	defer h.removeClient(events)

	socket, err := upgrader.Upgrade(writer, request, nil)
	if err != nil {
		return ErrUpgradeRequired
	}
	go func() {
		runReadLoop(socket)
		h.removeClient(events)
	}()
	runWriteLoop(socket, events)
	return nil
}

// Close unsubscribes, disconnects every client and waits for the sockets to close.
func (h *Hub) Close() error {
	h.mutex.Lock()
	h.isClosed = true
	h.mutex.Unlock()
	h.removeAllClients()
	h.connections.Wait()
	return h.subscription.Close()
}

func (h *Hub) addClient() (queue, error) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.isClosed || len(h.queues) >= h.maxClientCount {
		return nil, apperror.ErrUnavailable
	}
	events := make(queue, queueCapacity)
	h.queues[events] = struct{}{}
	h.connections.Add(1)
	return events, nil
}

func (h *Hub) removeClient(events queue) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.removeClientLocked(events)
}

func (h *Hub) removeAllClients() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for events := range h.queues {
		h.removeClientLocked(events)
	}
}

func (h *Hub) removeClientLocked(events queue) {
	if _, exists := h.queues[events]; exists {
		delete(h.queues, events)
		close(events)
	}
}

// broadcastEvent never waits for a client: it removes one whose queue is full.
func (h *Hub) broadcastEvent(message []byte) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for events := range h.queues {
		select {
		case events <- message:
		default:
			h.removeClientLocked(events)
		}
	}
}
