package events

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgxlisten"
)

const reconnectDelay = time.Second

// listen holds one connection outside the pool, and reconnects until ctx is cancelled.
func (h *Hub) listen(ctx context.Context) {
	listener := &pgxlisten.Listener{
		Connect: func(ctx context.Context) (*pgx.Conn, error) {
			return pgx.ConnectConfig(ctx, h.pool.Config().ConnConfig)
		},
		LogError: func(ctx context.Context, err error) {
			if ctx.Err() == nil {
				h.logger.WarnContext(ctx, "event listener failed", "error", err)
			}
		},
		ReconnectDelay: reconnectDelay,
	}
	listener.Handle(channelName, notificationHandler{hub: h})
	_ = listener.Listen(ctx) // Returns only ctx.Err().
}

// notificationHandler implements pgxlisten.Handler and pgxlisten.BacklogHandler.
type notificationHandler struct {
	hub *Hub
}

func (n notificationHandler) HandleNotification(_ context.Context, received *pgconn.Notification, _ *pgx.Conn) error {
	var message notification
	if err := json.Unmarshal([]byte(received.Payload), &message); err != nil {
		return fmt.Errorf("decode notification: %w", err)
	}
	n.hub.deliverNotification(message)
	return nil
}

// HandleBacklog runs after each LISTEN. Events sent while the listener was disconnected are lost.
func (n notificationHandler) HandleBacklog(context.Context, string, *pgx.Conn) error {
	n.hub.requestFullRefetch()
	n.hub.markListening()
	return nil
}
