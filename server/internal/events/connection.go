package events

import (
	"encoding/json"
	"slices"
	"sync"
	"time"

	"github.com/gorilla/websocket"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
)

const (
	writeTimeout = 5 * time.Second
	// Below the 60 s after which common proxies close an idle connection.
	pingInterval = 30 * time.Second
	pongTimeout  = 2*pingInterval + writeTimeout
)

// frame is an event that is encoded once for all of its recipients.
type frame struct {
	topic   string
	content []byte
}

func encodeFrame(topic string, spreadMs *int) frame {
	content, _ := json.Marshal(api.Event{Topic: topic, SpreadMs: spreadMs}) // A string and a number always encode.
	return frame{topic: topic, content: content}
}

// connection is one authenticated websocket. To save memory, its only permanent goroutine is the reader:
// a writer runs only while events are queued.
type connection struct {
	socket    *websocket.Conn
	principal *access.Principal

	mutex     sync.Mutex
	queue     []frame
	isWriting bool
}

// enqueue never blocks. A topic is queued once, so a slow reader cannot grow the queue.
func (c *connection) enqueue(event frame) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if !slices.ContainsFunc(c.queue, func(queued frame) bool { return queued.topic == event.topic }) {
		c.queue = append(c.queue, event)
	}
	if !c.isWriting {
		c.isWriting = true
		go c.writeQueue()
	}
}

func (c *connection) writeQueue() {
	for events := c.takeQueue(); len(events) > 0; events = c.takeQueue() {
		_ = c.socket.SetWriteDeadline(time.Now().Add(writeTimeout)) // Always returns nil.
		for _, event := range events {
			if err := c.socket.WriteMessage(websocket.TextMessage, event.content); err != nil {
				_ = c.socket.Close() // Ends readUntilClosed.
			}
		}
	}
}

func (c *connection) takeQueue() []frame {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	events := c.queue
	c.queue = nil
	c.isWriting = len(events) > 0
	return events
}

// sendPing ignores a failure, which the missing pong reports.
func (c *connection) sendPing() {
	_ = c.socket.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout))
}

// readUntilClosed discards messages. gorilla/websocket handles pong and close frames only during a read.
func (c *connection) readUntilClosed() {
	defer c.socket.Close()
	extendDeadline := func(string) error { return c.socket.SetReadDeadline(time.Now().Add(pongTimeout)) }
	c.socket.SetPongHandler(extendDeadline)
	for err := extendDeadline(""); err == nil; {
		_, _, err = c.socket.NextReader()
	}
}

// closeSocket sends code if the peer is still reading, and closes the socket either way.
func closeSocket(socket *websocket.Conn, code int) {
	_ = socket.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(code, ""), time.Now().Add(writeTimeout))
	_ = socket.Close()
}
