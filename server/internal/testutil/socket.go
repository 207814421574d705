package testutil

import (
	"encoding/json"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"
)

// Prefixes of Engine.IO and Socket.IO packets.
const (
	packetOpen         = "0"
	packetConnect      = "40"
	packetDisconnect   = "41"
	packetEvent        = "42"
	packetConnectError = "44"
)

// Names that ReadEvent gives to the end of a socket, as socket.io-client does.
const (
	EventConnectError = "connect_error"
	EventDisconnect   = "disconnect"
)

// Socket is a minimal Socket.IO client. It reads only when asked, so an unread socket is a stalled one.
type Socket struct {
	t          testing.TB
	connection *websocket.Conn
}

// SocketEvent is one received event.
type SocketEvent struct {
	Name    string
	Payload Object
}

// Connect opens a socket as client and waits for session:ready.
func (p *Process) Connect(client *Client) *Socket {
	p.server.T.Helper()
	return ConnectSocket(p.server.T, p.Address, client.Token)
}

// ConnectSocket opens a socket to address and waits for session:ready.
func ConnectSocket(t testing.TB, address, token string) *Socket {
	t.Helper()
	socket := dialSocket(t, address, nil, Object{"token": token})
	socket.RequireEvent("session:ready")
	return socket
}

// Dial opens a socket with the given upgrade headers and handshake payload.
func (p *Process) Dial(header http.Header, auth Object) *Socket {
	p.server.T.Helper()
	return dialSocket(p.server.T, p.Address, header, auth)
}

func dialSocket(t testing.TB, address string, header http.Header, auth Object) *Socket {
	t.Helper()
	connection, response, err := new(websocket.Dialer).Dial("ws://"+address+"/socket.io/?EIO=4&transport=websocket", header)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { _ = connection.Close() })

	socket := &Socket{t: t, connection: connection}
	require.True(t, strings.HasPrefix(socket.readPacket(), packetOpen))
	payload, err := json.Marshal(auth)
	require.NoError(t, err)
	require.NoError(t, connection.WriteMessage(websocket.TextMessage, append([]byte(packetConnect), payload...)))
	return socket
}

// ReadEvent waits for the next event.
func (s *Socket) ReadEvent() SocketEvent {
	s.t.Helper()
	var event SocketEvent
	for {
		packet := s.readPacket()
		if data, isEvent := strings.CutPrefix(packet, packetEvent); isEvent {
			require.NoError(s.t, json.Unmarshal([]byte(data), &[]any{&event.Name, &event.Payload}))
			return event
		}
		if data, isError := strings.CutPrefix(packet, packetConnectError); isError {
			event.Name = EventConnectError
			require.NoError(s.t, json.Unmarshal([]byte(data), &event.Payload))
			return event
		}
		if packet == packetDisconnect {
			return SocketEvent{Name: EventDisconnect}
		}
	}
}

// RequireEvent stops the test unless the next event is called expectedName, and returns its payload.
func (s *Socket) RequireEvent(expectedName string) Object {
	s.t.Helper()
	event := s.ReadEvent()
	require.Equal(s.t, expectedName, event.Name, "payload: %v", event.Payload)
	return event.Payload
}

// readPacket reports a closed connection as a disconnect packet.
func (s *Socket) readPacket() string {
	s.t.Helper()
	deadline := time.Now().Add(waitTimeout)
	require.NoError(s.t, s.connection.SetReadDeadline(deadline))
	_, data, err := s.connection.ReadMessage()
	if err != nil {
		require.True(s.t, time.Now().Before(deadline), "timed out waiting for a packet")
		return packetDisconnect
	}
	return string(data)
}
