package realtime_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"tourmile/server/internal/model"
	"tourmile/server/internal/testutil"
)

// startJourney returns a trip in progress whose clients send their requests to the process.
func startJourney(t *testing.T) (*testutil.Process, testutil.Journey) {
	server := testutil.NewServer(t)
	process, journey := server.StartProcess(), server.StartJourney()
	journey.Owner, journey.Driver = process.Use(journey.Owner), process.Use(journey.Driver)
	return process, journey
}

func TestHandshakeAcceptsAuthorizationHeaderFromAnyOrigin(t *testing.T) {
	process, journey := startJourney(t)

	socket := process.Dial(http.Header{"Authorization": {"Bearer " + journey.Driver.Token}, "Origin": {"https://app.example.com"}}, testutil.Object{})

	socket.RequireEvent("session:ready")
}

func TestHandshakeRefusesAnyoneButActiveMember(t *testing.T) {
	process, journey := startJourney(t)
	deactivated := journey.Owner.AddMember(model.RoleAdmin, func(member *model.Member) { member.Status = model.MemberDeactivated })

	for token, expected := range map[any]string{
		nil:                                     "unauthenticated",
		42:                                      "unauthenticated",
		"token":                                 "unauthenticated",
		journey.Owner.Server.CreateUser().Token: "no_organization",
		deactivated.Token:                       "member_deactivated",
	} {
		assert.Equal(t, expected, process.Dial(nil, testutil.Object{"token": token}).RequireEvent(testutil.EventConnectError)["message"])
	}
}

func TestOfficeAndDriverReceiveEachEventWithItsRow(t *testing.T) {
	process, journey := startJourney(t)
	sockets := []*testutil.Socket{process.Connect(journey.Owner), process.Connect(journey.Driver)}

	entry := journey.Driver.AddEntry(journey.Trip.ID, testutil.BuildExpense("2000"))
	journey.Driver.PostVoid(entry).RequireStatus(http.StatusOK)
	journey.Driver.PostPings(journey.Trip.ID, testutil.BuildPing(26.9, time.Minute)).RequireStatus(http.StatusOK)
	journey.Owner.Patch("/trips/"+journey.Trip.ID.String(), testutil.Object{"drop": "Ajmer"}).RequireStatus(http.StatusOK)

	for _, socket := range sockets {
		assert.Equal(t, "2000.00", socket.RequireEvent("trip:entry")["amount"])
		assert.Equal(t, true, socket.RequireEvent("trip:void")["voided"])
		assert.Equal(t, 26.9, socket.RequireEvent("trip:location")["lat"])
		assert.Equal(t, "Ajmer", socket.RequireEvent("trip:status")["drop"])
	}
}

// A socket receives events in order, so a later event that arrives first proves that the earlier ones were not sent.
func TestOtherDriverAndOtherOrganizationReceiveNothing(t *testing.T) {
	process, journey := startJourney(t)
	otherDriver, otherOwner := journey.Owner.AddMember(model.RoleDriver), journey.Owner.Server.CreateOwner()
	driverSocket, ownerSocket := process.Connect(otherDriver), process.Connect(otherOwner)

	journey.Driver.PostVoid(journey.Driver.AddEntry(journey.Trip.ID, testutil.BuildExpense("2000")))
	journey.Driver.PostPings(journey.Trip.ID, testutil.BuildPing(26.9, time.Minute))
	journey.Driver.EndTrip(journey.Trip.ID)
	driverTrip, ownerTrip := journey.Owner.CreateScheduledTrip(otherDriver), otherOwner.CreateTrip()

	assert.Equal(t, driverTrip.ID.String(), driverSocket.RequireEvent("trip:status")["id"])
	assert.Equal(t, ownerTrip.ID.String(), ownerSocket.RequireEvent("trip:status")["id"])
}

func TestReassignmentMovesTripBetweenOpenSockets(t *testing.T) {
	process, journey := startJourney(t)
	formerDriver, newDriver := journey.Owner.AddMember(model.RoleDriver), journey.Owner.AddMember(model.RoleDriver)
	scheduled := journey.Owner.CreateScheduledTrip(formerDriver)
	formerSocket, newSocket := process.Connect(formerDriver), process.Connect(newDriver)

	journey.Owner.Put(fmt.Sprintf("/trips/%s/assignment", scheduled.ID),
		testutil.Object{"driver_id": newDriver.Member.ID, "vehicle_id": scheduled.VehicleID}).RequireStatus(http.StatusOK)
	journey.Owner.AddEntry(scheduled.ID, testutil.BuildNote("Gate 2"))
	formerDriver.Post("/auth/sign-out", nil)

	assert.Equal(t, scheduled.ID.String(), newSocket.RequireEvent("trip:status")["id"])
	assert.Equal(t, testutil.Object{"trip_id": scheduled.ID.String()}, formerSocket.RequireEvent("trip:removed"))
	formerSocket.RequireEvent(testutil.EventDisconnect)
}

func TestRevocationClosesSocket(t *testing.T) {
	process, journey := startJourney(t)
	update := func(body testutil.Object) func(*testutil.Client) {
		return func(admin *testutil.Client) { journey.Owner.Patch("/members/"+admin.Member.ID.String(), body) }
	}

	for name, revoke := range map[string]func(*testutil.Client){
		"sign-out":         func(admin *testutil.Client) { admin.Post("/auth/sign-out", nil) },
		"account deletion": func(admin *testutil.Client) { admin.Delete("/me") },
		"deactivation":     update(testutil.Object{"status": "deactivated"}),
		"role change":      update(testutil.Object{"role": "driver"}),
	} {
		admin := journey.Owner.AddMember(model.RoleAdmin)
		socket := process.Connect(admin)

		revoke(admin)

		assert.Equal(t, testutil.EventDisconnect, socket.ReadEvent().Name, name)
	}
}
