package events

import (
	"context"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/jackc/pgx/v5/pgxpool"

	"staffnook/server/internal/access"
)

const (
	topicReady = "ready"
	topicAll   = "all"

	expiryCheckInterval = time.Second
	// An event for everyone makes each instance's apps refetch at about 500 a second.
	spreadMsPerConnection = 2
	minSpreadMs           = 250
)

// Hub holds this instance's websockets and delivers the events of all instances to them.
type Hub struct {
	pool          *pgxpool.Pool
	authenticator *access.Authenticator
	logger        *slog.Logger
	now           func() time.Time
	// listening is closed by markListening, after the first LISTEN.
	listening     chan struct{}
	markListening func()

	mutex                sync.Mutex
	connectionsByCompany map[uuid.UUID]map[*connection]struct{}
	isStopped            bool
}

// NewHub returns a Hub, which accepts subscriptions while Run is running.
func NewHub(pool *pgxpool.Pool, authenticator *access.Authenticator, logger *slog.Logger, now func() time.Time) *Hub {
	listening := make(chan struct{})
	return &Hub{
		pool:                 pool,
		authenticator:        authenticator,
		logger:               logger,
		now:                  now,
		listening:            listening,
		markListening:        sync.OnceFunc(func() { close(listening) }),
		connectionsByCompany: map[uuid.UUID]map[*connection]struct{}{},
	}
}

// Run listens for events until ctx is cancelled. It then closes the websockets, which http.Server.Shutdown does not.
func (h *Hub) Run(ctx context.Context) error {
	var group sync.WaitGroup
	defer group.Wait()
	group.Go(func() { h.listen(ctx) })

	expiryTicker, pingTicker := time.NewTicker(expiryCheckInterval), time.NewTicker(pingInterval)
	for {
		select {
		case <-expiryTicker.C:
			h.closeExpiredConnections()
		case <-pingTicker.C:
			for _, client := range h.listConnections() {
				go client.sendPing()
			}
		case <-ctx.Done():
			h.mutex.Lock()
			h.isStopped = true
			h.mutex.Unlock()
			for _, client := range h.listConnections() {
				group.Go(func() { closeSocket(client.socket, websocket.CloseGoingAway) })
			}
			return nil
		}
	}
}

// CountConnections returns the number of open websockets.
func (h *Hub) CountConnections() int {
	return len(h.listConnections())
}

func (h *Hub) addConnection(client *connection) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.isStopped {
		go closeSocket(client.socket, websocket.CloseGoingAway)
		return
	}
	companyID := client.principal.CompanyID
	if h.connectionsByCompany[companyID] == nil {
		h.connectionsByCompany[companyID] = map[*connection]struct{}{}
	}
	h.connectionsByCompany[companyID][client] = struct{}{}
	client.enqueue(encodeFrame(topicReady, nil))

	go func() {
		client.readUntilClosed()
		h.mutex.Lock()
		defer h.mutex.Unlock()
		delete(h.connectionsByCompany[companyID], client)
	}()
}

func (h *Hub) listConnections() []*connection {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	var clients []*connection
	for _, companyClients := range h.connectionsByCompany {
		for client := range companyClients {
			clients = append(clients, client)
		}
	}
	return clients
}

func (h *Hub) closeExpiredConnections() {
	now := h.now()
	for _, client := range h.listConnections() {
		if !now.Before(client.principal.TokenExpiresAt) {
			go closeSocket(client.socket, CloseUnauthenticated)
		}
	}
}

func (h *Hub) deliverNotification(message notification) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	clients := h.connectionsByCompany[message.CompanyID]
	var spreadMs *int
	if message.Audience.Everyone {
		spreadMs = calculateSpreadMs(len(clients))
	}
	frames := make([]frame, len(message.Topics))
	for index, topic := range message.Topics {
		frames[index] = encodeFrame(topic, spreadMs)
	}
	for client := range clients {
		if !message.Audience.includes(client.principal) {
			continue
		}
		if message.Disconnect {
			delete(clients, client)
			go closeSocket(client.socket, CloseUnauthenticated)
		}
		for _, event := range frames {
			client.enqueue(event)
		}
	}
}

func (h *Hub) requestFullRefetch() {
	clients := h.listConnections()
	event := encodeFrame(topicAll, calculateSpreadMs(len(clients)))
	for _, client := range clients {
		client.enqueue(event)
	}
}

func calculateSpreadMs(connectionCount int) *int {
	return new(max(minSpreadMs, connectionCount*spreadMsPerConnection))
}
