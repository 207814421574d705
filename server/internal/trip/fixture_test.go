package trip_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"

	"tourmile/server/internal/model"
	"tourmile/server/internal/testutil"
	"tourmile/server/internal/trip"
)

type object = testutil.Object

const concurrentRequestCount = 20

// fixture is an organization with one trip from 09:30 to 17:30 today, for 3150.00, assigned to driver.
type fixture struct {
	*testutil.Server
	owner, driver *testutil.Client
	tripID        uuid.UUID
	vehicleID     uuid.UUID
	path          string
}

// newFixture returns a fixture whose trip has reached status. Each step takes an hour.
func newFixture(t *testing.T, status model.TripStatus) fixture {
	t.Helper()
	server := testutil.NewServer(t)
	owner := server.CreateOwner()
	driver := owner.AddMember(model.RoleDriver, func(member *model.Member) { member.Name = "Ramesh" })
	created := owner.CreateScheduledTrip(driver)
	f := fixture{server, owner, driver, created.ID, *created.VehicleID, "/trips/" + created.ID.String()}

	switch status {
	case model.TripUnassigned:
		f.assign(f.tripID, &driver.Member.ID, nil).RequireStatus(http.StatusOK)
	case model.TripCancelled:
		owner.CancelTrip(f.tripID)
	case model.TripInProgress, model.TripCompleted, model.TripClosed:
		driver.StartTrip(f.tripID)
		server.Clock.Advance(time.Hour)
	}
	if status == model.TripCompleted || status == model.TripClosed {
		driver.EndTrip(f.tripID)
		server.Clock.Advance(time.Hour)
	}
	if status == model.TripClosed {
		owner.CloseTrip(f.tripID)
	}
	server.Events.Clear()
	return f
}

func (f fixture) assign(tripID uuid.UUID, driverID, vehicleID *uuid.UUID) *testutil.Response {
	return f.owner.Put("/trips/"+tripID.String()+"/assignment", object{"driver_id": driverID, "vehicle_id": vehicleID})
}

// reassign gives the trip to a new driver and returns that driver.
func (f fixture) reassign() *testutil.Client {
	other := f.owner.AddMember(model.RoleDriver)
	f.assign(f.tripID, &other.Member.ID, &f.vehicleID).RequireStatus(http.StatusOK)
	return other
}

func (f fixture) getTrip() trip.Trip { return f.owner.GetTrip(f.tripID) }

func (f fixture) listEntries() []trip.Entry {
	return testutil.ListItems[trip.Entry](f.owner, f.path+"/entries")
}

func (f fixture) getLastEntry() trip.Entry {
	entries := f.listEntries()
	return entries[len(entries)-1]
}

// buildInterval returns start_at and end_at as offsets in hours from the clock's initial time.
func buildInterval(startHours, endHours int) object {
	return object{
		"start_at": testutil.StartTime.Add(time.Duration(startHours) * time.Hour),
		"end_at":   testutil.StartTime.Add(time.Duration(endHours) * time.Hour),
	}
}

func decodeTrip(response *testutil.Response) trip.Trip {
	return testutil.Decode[trip.Trip](response, http.StatusOK)
}
