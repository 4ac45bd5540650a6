package events

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"sync"
	"time"

	"github.com/gorilla/websocket"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/apperror"
)

// CloseUnauthenticated is the close code that asks the app for a fresh access token.
const CloseUnauthenticated = 4401

const (
	subscribeTimeout = 10 * time.Second
	maxMessageBytes  = 2048
	// Events are a few dozen bytes, and the default buffers would take 8 KiB a connection.
	bufferBytes = 256
)

var upgrader = websocket.Upgrader{
	HandshakeTimeout: writeTimeout,
	ReadBufferSize:   bufferBytes,
	WriteBufferSize:  bufferBytes,
	WriteBufferPool:  &sync.Pool{},
	// No cookie is involved, so another site gains nothing by connecting. React Native derives
	// Origin from the URL, which need not match Host behind a proxy.
	CheckOrigin: func(*http.Request) bool { return true },
}

// ServeHTTP upgrades the request, and subscribes the employee whose access token is in the first message.
// It returns while the connection is open, which frees net/http's buffers and this goroutine's grown stack.
func (h *Hub) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	socket, err := upgrader.Upgrade(w, r, nil)
	if err != nil {
		return // Upgrade has sent the error response.
	}
	principal, err := h.authenticateSocket(r.Context(), socket)
	switch {
	case errors.Is(err, apperror.ErrUnauthenticated):
		closeSocket(socket, CloseUnauthenticated)
	case err != nil:
		closeSocket(socket, websocket.CloseTryAgainLater)
	default:
		h.addConnection(&connection{socket: socket, principal: principal})
	}
}

func (h *Hub) authenticateSocket(ctx context.Context, socket *websocket.Conn) (*access.Principal, error) {
	deadline := time.Now().Add(subscribeTimeout)
	ctx, cancel := context.WithDeadline(ctx, deadline)
	defer cancel()

	socket.SetReadLimit(maxMessageBytes)
	if err := socket.SetReadDeadline(deadline); err != nil {
		return nil, fmt.Errorf("set read deadline: %w", err)
	}
	var subscription api.EventSubscription
	if err := socket.ReadJSON(&subscription); err != nil {
		return nil, apperror.ErrUnauthenticated
	}
	// "ready" promises that later changes arrive, which is not so before the first LISTEN.
	select {
	case <-h.listening:
	case <-ctx.Done():
		return nil, fmt.Errorf("wait for LISTEN: %w", ctx.Err())
	}
	return h.authenticator.Authenticate(ctx, subscription.AccessToken)
}
