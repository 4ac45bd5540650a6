package apitest

import (
	"log/slog"
	"net/http"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"staffnook/server/internal/api"
	"staffnook/server/internal/events"
)

const (
	eventTimeout = 30 * time.Second
	markerPrefix = "marker:"
)

// Subscription is an open /events websocket.
type Subscription struct {
	server   *Server
	employee *Employee
	socket   *websocket.Conn
	marker   string
}

// NewPublisher returns a publisher on the server's database.
func (s *Server) NewPublisher() *events.Publisher {
	return events.NewPublisher(s.Pool, slog.New(slog.NewTextHandler(s.t.Output(), nil)))
}

// OpenEventSocket connects as employee without waiting for the server's answer.
// Its Origin differs from Host, as that of a phone behind a proxy does.
func (s *Server) OpenEventSocket(employee *Employee) *Subscription {
	s.t.Helper()
	url := "ws" + strings.TrimPrefix(s.URL, "http") + "/events"
	socket, response, err := websocket.DefaultDialer.DialContext(s.t.Context(), url, http.Header{"Origin": {s.Settings.PublicURL}})
	require.NoError(s.t, err)
	require.NoError(s.t, response.Body.Close())
	s.t.Cleanup(func() { _ = socket.Close() })
	require.NoError(s.t, socket.SetReadDeadline(time.Now().Add(eventTimeout)))
	require.NoError(s.t, socket.WriteJSON(api.EventSubscription{AccessToken: s.SignAccessToken(employee)}))
	return &Subscription{server: s, employee: employee, socket: socket, marker: markerPrefix + uuid.NewString()}
}

// Subscribe connects as employee, and discards any event of an earlier write that is still in transit.
func (s *Server) Subscribe(employee *Employee) *Subscription {
	s.t.Helper()
	subscription := s.OpenEventSocket(employee)
	require.Equal(s.t, "ready", subscription.ReadEvent().Topic)
	subscription.ReadTopics()
	return subscription
}

// ReadEvent waits for the next event.
func (s *Subscription) ReadEvent() api.Event {
	s.server.t.Helper()
	for {
		var event api.Event
		require.NoError(s.server.t, s.socket.ReadJSON(&event))
		// The markers of the employee's other subscriptions arrive here too.
		if event.Topic == s.marker || !strings.HasPrefix(event.Topic, markerPrefix) {
			return event
		}
	}
}

// ReadTopics returns the topics published to the employee since the last read. It publishes a marker
// and reads up to it, so it can show that nothing was published without waiting for a timeout.
func (s *Subscription) ReadTopics() []string {
	s.server.t.Helper()
	audience := events.Audience{EmployeeIDs: []uuid.UUID{s.employee.ID}}
	s.server.NewPublisher().Publish(s.server.t.Context(), s.employee.CompanyID, audience, s.marker)

	var topics []string
	for topic := s.ReadEvent().Topic; topic != s.marker; topic = s.ReadEvent().Topic {
		topics = append(topics, topic)
	}
	return topics
}

// ReadCloseCode waits for the server to close the websocket, and skips the events before that.
func (s *Subscription) ReadCloseCode() int {
	s.server.t.Helper()
	var err error
	for err == nil {
		_, _, err = s.socket.ReadMessage()
	}
	var closeError *websocket.CloseError
	require.ErrorAs(s.server.t, err, &closeError)
	return closeError.Code
}
