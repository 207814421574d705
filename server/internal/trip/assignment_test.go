package trip_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tourmile/server/internal/feature"
	"tourmile/server/internal/model"
	"tourmile/server/internal/testutil"
	"tourmile/server/internal/trip"
)

func TestAssignSchedulesOnceDriverAndVehicleAreSet(t *testing.T) {
	f := newFixture(t, model.TripUnassigned)

	actual := decodeTrip(f.assign(f.tripID, &f.driver.Member.ID, &f.vehicleID))

	assert.Equal(t, model.TripScheduled, actual.Status)
	assert.Equal(t, "Ramesh", actual.Driver.Name)
	assert.Empty(t, actual.Warnings)
}

func TestRemovingTheDriverReturnsTheTripToUnassigned(t *testing.T) {
	f := newFixture(t, model.TripScheduled)

	assert.Equal(t, model.TripUnassigned, decodeTrip(f.assign(f.tripID, nil, &f.vehicleID)).Status)
}

func TestAssignNamesTheDriversOverlappingTrip(t *testing.T) {
	f := newFixture(t, model.TripScheduled)
	second := f.owner.CreateTrip(buildInterval(2, 4))

	problem := f.assign(second.ID, &f.driver.Member.ID, nil).RequireProblem(http.StatusConflict, "assignment_conflict")

	assert.Equal(t, object{
		"resource": "driver", "name": "Ramesh", "trip_id": f.tripID.String(), "trip_number": "T-0001",
		"start_at": "2027-03-10T04:00:00.000Z", "end_at": "2027-03-10T12:00:00.000Z",
	}, problem.Params)
}

func TestAssignRejectsAVehicleWhoseTripEndsAtTheStartTime(t *testing.T) {
	f := newFixture(t, model.TripScheduled)
	second := f.owner.CreateTrip(buildInterval(8, 12))

	f.assign(second.ID, nil, &f.vehicleID).RequireProblem(http.StatusConflict, "assignment_conflict")
}

func TestAssignIgnoresCancelledTrips(t *testing.T) {
	f := newFixture(t, model.TripCancelled)
	second := f.owner.CreateTrip()

	f.assign(second.ID, &f.driver.Member.ID, &f.vehicleID).RequireStatus(http.StatusOK)
}

func TestConcurrentAssignmentsOfOneDriverHaveOneWinner(t *testing.T) {
	f := newFixture(t, model.TripCancelled)
	var tripIDs []uuid.UUID
	for range concurrentRequestCount {
		tripIDs = append(tripIDs, f.owner.CreateTrip().ID)
	}

	responses := testutil.SendConcurrently(concurrentRequestCount, func(index int) *testutil.Response {
		return f.assign(tripIDs[index], &f.driver.Member.ID, nil)
	})

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 19}, testutil.CountStatuses(responses))
}

func TestAssignRequiresAnActiveMemberWhoDrives(t *testing.T) {
	f := newFixture(t, model.TripUnassigned)
	for name, customize := range map[string]func(*model.Member){
		"invited":             func(member *model.Member) { member.Status = model.MemberInvited },
		"deactivated":         func(member *model.Member) { member.Status = model.MemberDeactivated },
		"Admin not can_drive": func(member *model.Member) { member.Role = model.RoleAdmin },
	} {
		member := f.owner.AddMember(model.RoleDriver, customize).Member

		problem := testutil.Decode[object](f.assign(f.tripID, &member.ID, nil), http.StatusConflict)

		assert.Equal(t, "driver_unavailable", problem["code"], name)
	}
}

func TestAssignAcceptsAnAdminWhoCanDrive(t *testing.T) {
	f := newFixture(t, model.TripUnassigned)
	admin := f.owner.AddMember(model.RoleAdmin, func(member *model.Member) { member.CanDrive = true })

	assert.Equal(t, model.TripScheduled, decodeTrip(f.assign(f.tripID, &admin.Member.ID, &f.vehicleID)).Status)
}

func TestAssignRejectsAnInactiveVehicle(t *testing.T) {
	f := newFixture(t, model.TripUnassigned)
	vehicle := f.owner.CreateVehicle(object{"active": false})

	f.assign(f.tripID, nil, &vehicle.ID).RequireProblem(http.StatusConflict, "vehicle_inactive")
}

func TestAssignRejectsAnotherOrganizationsRecords(t *testing.T) {
	f := newFixture(t, model.TripUnassigned)
	stranger := f.CreateOwner()

	f.assign(f.tripID, &stranger.AddMember(model.RoleDriver).Member.ID, nil).RequireFieldError("driver_id")
	f.assign(f.tripID, nil, new(stranger.CreateVehicle().ID)).RequireFieldError("vehicle_id")
}

func TestAssignIsRejectedAfterTheStart(t *testing.T) {
	f := newFixture(t, model.TripInProgress)

	f.assign(f.tripID, nil, nil).RequireProblem(http.StatusConflict, "trip_in_progress")
}

func TestAssignWarnsOfALicenceThatExpiresBeforeTheLocalEndDate(t *testing.T) {
	f := newFixture(t, model.TripCancelled)
	driver := f.owner.AddMember(model.RoleDriver, func(member *model.Member) { member.LicenceExpiry = new(model.Date("2027-03-10")) })
	endsBeforeMidnight := f.owner.CreateTrip(buildInterval(0, 8))
	endsAfterMidnight := f.owner.CreateTrip(buildInterval(9, 15))

	assert.Empty(t, decodeTrip(f.assign(endsBeforeMidnight.ID, &driver.Member.ID, nil)).Warnings)
	assert.Equal(t, []trip.AssignmentWarning{{Code: trip.WarningLicenceExpires, ExpiryDate: "2027-03-10"}},
		decodeTrip(f.assign(endsAfterMidnight.ID, &driver.Member.ID, nil)).Warnings)
}

func TestAssignWarnsOfTooFewSeatsAndExpiredDocuments(t *testing.T) {
	f := newFixture(t, model.TripUnassigned)
	vehicle := f.owner.CreateVehicle(object{"seats": 4, "permit_expiry": "2027-03-09", "insurance_expiry": "2027-03-10"})

	actual := decodeTrip(f.assign(f.tripID, nil, &vehicle.ID)).Warnings

	assert.Equal(t, []trip.AssignmentWarning{
		{Code: trip.WarningTooFewSeats}, {Code: trip.WarningPermitExpires, ExpiryDate: "2027-03-09"},
	}, actual)
}

func TestAvailabilityMarksBusyResourcesAndOmitsUnassignableOnes(t *testing.T) {
	f := newFixture(t, model.TripScheduled)
	f.owner.AddMember(model.RoleDriver, func(member *model.Member) { member.Name = "Suresh" })
	f.owner.CreateVehicle(object{"active": false})
	second := f.owner.CreateTrip()

	actual := testutil.Decode[trip.Availability](f.owner.Get("/trips/"+second.ID.String()+"/availability"), http.StatusOK)

	require.Len(t, actual.Drivers, 2)
	assert.Equal(t, "T-0001", actual.Drivers[0].Conflict.TripNumber)
	assert.Nil(t, actual.Drivers[1].Conflict)
	require.Len(t, actual.Vehicles, 1)
	assert.Equal(t, "T-0001", actual.Vehicles[0].Conflict.TripNumber)
}

func TestReassignmentSendsThePreviousDriverOnlyARemoval(t *testing.T) {
	f := newFixture(t, model.TripScheduled)

	other := f.reassign()

	events := f.Events.List()
	require.Len(t, events, 2)
	assert.Equal(t, feature.Event{
		Name: feature.EventTripRemoved, OrgID: f.owner.Organization.ID,
		DriverID: &f.driver.Member.ID, DriverPayload: feature.TripRemoval{TripID: f.tripID},
	}, events[0])
	assert.Equal(t, feature.EventTripStatus, events[1].Name)
	assert.Equal(t, &other.Member.ID, events[1].DriverID)
}

func TestDriversAreMailedOnAssignmentChangeRemovalAndCancellation(t *testing.T) {
	f := newFixture(t, model.TripScheduled)
	f.owner.Patch(f.path, object{"pickup": "Amber Fort"}).RequireStatus(http.StatusOK)
	f.owner.Patch(f.path, object{"discount": "0"}).RequireStatus(http.StatusOK)
	f.reassign()
	f.owner.CancelTrip(f.tripID)

	var subjects []string
	require.NoError(t, f.DB.Table("mail_messages").Pluck("subject", &subjects).Error)

	assert.ElementsMatch(t, []string{
		"Trip T-0001 is assigned to you", "Trip T-0001 has changed", "Trip T-0001 is no longer assigned to you",
		"Trip T-0001 is assigned to you", "Trip T-0001 is cancelled",
	}, subjects)
}
