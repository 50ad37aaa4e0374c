package feed

import (
	"time"

	"github.com/gorilla/websocket"
)

const (
	// Clients send no messages, so the limit only has to admit control frames.
	readLimitBytes = 128
	writeTimeout   = 5 * time.Second
	pingInterval   = 30 * time.Second
	pongTimeout    = 2*pingInterval + writeTimeout
)

// runReadLoop handles pongs and discards messages until socket fails, closes or misses pongTimeout.
func runReadLoop(socket *websocket.Conn) {
	extendDeadline := func(string) error { return socket.SetReadDeadline(time.Now().Add(pongTimeout)) }
	socket.SetReadLimit(readLimitBytes)
	socket.SetPongHandler(extendDeadline)
	err := extendDeadline("")
	for err == nil {
		_, _, err = socket.ReadMessage()
	}
}

// runWriteLoop sends events and pings until events is closed or a write fails. It then closes socket.
func runWriteLoop(socket *websocket.Conn, events queue) {
	defer socket.Close()
	pings := time.NewTicker(pingInterval)
	defer pings.Stop()
	var err error
	for err == nil {
		select {
		case <-pings.C:
			err = writeMessage(socket, websocket.PingMessage, nil)
		case message, isOpen := <-events:
			if !isOpen {
				_ = writeMessage(socket, websocket.CloseMessage, websocket.FormatCloseMessage(websocket.CloseGoingAway, ""))
				return
			}
			err = writeMessage(socket, websocket.TextMessage, message)
		}
	}
}

func writeMessage(socket *websocket.Conn, messageType int, message []byte) error {
	if err := socket.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return socket.WriteMessage(messageType, message)
}
