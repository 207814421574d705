// Package realtime delivers events to Socket.IO clients, on this process and, through Redis, on the others.
package realtime

import (
	"context"
	"encoding/json"
	"log/slog"
	"math"
	"net/http"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
	"github.com/zishang520/socket.io/servers/socket/v3"
	"github.com/zishang520/socket.io/v3/pkg/types"

	"tourmile/server/internal/apijson"
	"tourmile/server/internal/feature"
	"tourmile/server/internal/model"
)

// maxClientMessageBytes is small because a client sends only the handshake.
const maxClientMessageBytes = 4 << 10

// Authenticate returns the active member that a token acts as.
type Authenticate func(ctx context.Context, token string) (model.Actor, error)

// Hub is the Socket.IO server. It implements feature.Publisher.
type Hub struct {
	server       *socket.Server
	handler      http.Handler
	relay        *relay
	authenticate Authenticate
	log          *slog.Logger
}

// delivery is an instruction for the sockets in one room: emit an event or, without Event, disconnect.
type delivery struct {
	Room    socket.Room       `json:"room"`
	Event   feature.EventName `json:"event,omitempty"`
	Payload json.RawMessage   `json:"payload,omitempty"`
}

// NewHub returns a hub that exchanges events with the other processes on the Redis channel called channel.
func NewHub(authenticate Authenticate, client *redis.Client, channel string, log *slog.Logger) *Hub {
	options := socket.DefaultServerOptions()
	options.SetServeClient(false)
	options.SetTransports(types.NewSet(socket.WebSocket))
	options.SetMaxHttpBufferSize(maxClientMessageBytes)
	// Without this option the library builds a prepared frame, with its own buffers, for each recipient of an event.
	// Nothing is compressed: ServeHTTP never negotiates the extension.
	options.SetPerMessageDeflate(&types.PerMessageDeflate{Threshold: math.MaxInt})
	// A socket is authenticated by a token and never by a cookie, so another origin gains nothing by opening one.
	options.SetCors(&types.Cors{Origin: "*"})

	hub := &Hub{server: socket.NewServer(nil, options), authenticate: authenticate, log: log}
	hub.relay = newRelay(client, channel, hub.deliverLocally, log)
	hub.server.Use(hub.checkHandshake)
	// On fails only for a nil listener.
	_ = hub.server.On("connection", func(args ...any) { hub.joinRooms(args[0].(*socket.Socket)) })
	hub.handler = hub.server.ServeHandler(nil)
	return hub
}

// ServeHTTP upgrades a request to a socket.
func (h *Hub) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	// A compressed message could inflate far past maxClientMessageBytes.
	request.Header.Del("Sec-WebSocket-Extensions")
	// The socket outlives the request, whose context fasthttp returns to a pool.
	h.handler.ServeHTTP(writer, request.WithContext(context.Background()))
}

// Run relays events through Redis until ctx is cancelled, then closes every socket.
func (h *Hub) Run(ctx context.Context) {
	h.relay.run(ctx)
	h.server.Close(nil)
}

// Publish implements feature.Publisher.
func (h *Hub) Publish(event feature.Event) {
	if event.OfficePayload != nil {
		h.emit(getOfficeRoom(event.OrgID), event.Name, event.OfficePayload)
	}
	if event.DriverID != nil && event.DriverPayload != nil {
		h.emit(getDriverRoom(*event.DriverID), event.Name, event.DriverPayload)
	}
}

// Disconnect implements feature.Publisher.
func (h *Hub) Disconnect(id uuid.UUID) {
	h.deliver(delivery{Room: getIdentityRoom(id)})
}

func (h *Hub) emit(room socket.Room, name feature.EventName, payload any) {
	encoded, err := apijson.Marshal(payload)
	if err != nil {
		h.log.Error("encode event", "event", name, "error", err)
		return
	}
	h.deliver(delivery{Room: room, Event: name, Payload: encoded})
}

func (h *Hub) deliver(message delivery) {
	h.deliverLocally(message)
	h.relay.send(message)
}

func (h *Hub) deliverLocally(message delivery) {
	if message.Event == "" {
		h.server.In(message.Room).DisconnectSockets(true)
		return
	}
	if err := h.server.To(message.Room).Emit(string(message.Event), message.Payload); err != nil {
		h.log.Error("emit event", "event", message.Event, "error", err)
	}
}

func getOfficeRoom(orgID uuid.UUID) socket.Room { return socket.Room("org:" + orgID.String()) }

func getDriverRoom(memberID uuid.UUID) socket.Room { return socket.Room("member:" + memberID.String()) }

// getIdentityRoom holds the sockets of one session, member or user, so that they can be closed together.
func getIdentityRoom(id uuid.UUID) socket.Room { return socket.Room("identity:" + id.String()) }
