package realtime_test

import (
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tourmile/server/internal/feature"
	"tourmile/server/internal/model"
	"tourmile/server/internal/realtime"
	"tourmile/server/internal/session"
	"tourmile/server/internal/testutil"
)

// startHub returns a hub that no request notifies, as when Redis is down, and a function that connects to it.
func startHub(t *testing.T, server *testutil.Server) (*realtime.Hub, func(*testutil.Client) *testutil.Socket) {
	redisClient, namespace := server.OpenRedis()
	hub := realtime.NewHub(server.Sessions.AuthenticateMember, redisClient, namespace, server.Log.NewLogger(t))
	listener := httptest.NewServer(hub)
	t.Cleanup(listener.Close)
	return hub, func(client *testutil.Client) *testutil.Socket {
		return testutil.ConnectSocket(t, listener.Listener.Addr().String(), client.Token)
	}
}

func TestRecheckClosesOnlySocketsThatLostAccess(t *testing.T) {
	server := testutil.NewServer(t)
	hub, connect := startHub(t, server)
	owner := server.CreateOwner()
	admin := owner.AddMember(model.RoleAdmin)
	ownerSocket, adminSocket := connect(owner), connect(admin)
	owner.Patch("/members/"+admin.Member.ID.String(), testutil.Object{"role": "driver"})

	require.NoError(t, hub.RecheckSessions(t.Context()))

	hub.Publish(feature.Event{Name: feature.EventTripStatus, OrgID: owner.Organization.ID, OfficePayload: testutil.Object{}})
	ownerSocket.RequireEvent("trip:status")
	adminSocket.RequireEvent(testutil.EventDisconnect)
}

func TestRecheckClosesSocketOfExpiredToken(t *testing.T) {
	server := testutil.NewServer(t)
	hub, connect := startHub(t, server)
	socket := connect(server.CreateOwner())
	server.Clock.Advance(session.Lifetime)

	require.NoError(t, hub.RecheckSessions(t.Context()))

	socket.RequireEvent(testutil.EventDisconnect)
}

func TestStalledSocketDoesNotBlockOthers(t *testing.T) {
	server := testutil.NewServer(t)
	hub, connect := startHub(t, server)
	owner := server.CreateOwner()
	connect(owner) // This socket is never read.
	socket := connect(owner)
	// 32 MB in all, which is more than the kernel buffers for the stalled socket.
	padding := strings.Repeat("x", 256<<10)

	for index := range 128 {
		hub.Publish(feature.Event{
			Name: feature.EventTripEntry, OrgID: owner.Organization.ID, OfficePayload: testutil.Object{"index": index, "padding": padding},
		})

		assert.EqualValues(t, index, socket.RequireEvent("trip:entry")["index"])
	}
}
