package fleet_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tourmile/server/internal/activity"
	"tourmile/server/internal/fleet"
	"tourmile/server/internal/model"
	"tourmile/server/internal/testutil"
)

type object = testutil.Object

func patchVehicle(owner *testutil.Client, vehicle fleet.Vehicle, body object) *testutil.Response {
	return owner.Patch("/vehicles/"+vehicle.ID.String(), body)
}

func TestSpellingsOfARegistrationNumberAreOneVehicle(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner()
	owner.CreateVehicle(object{"reg_no": "MH 12 AB 1234"})

	owner.Post("/vehicles", object{"reg_no": "mh-12-ab-1234", "type": "Sedan", "seats": 4, "odometer_km": 0}).
		RequireProblem(http.StatusConflict, "duplicate_reg_no")
	patchVehicle(owner, owner.CreateVehicle(), object{"reg_no": "MH12AB1234"}).RequireProblem(http.StatusConflict, "duplicate_reg_no")
}

func TestRegistrationNumberIsUniquePerOrganization(t *testing.T) {
	server := testutil.NewServer(t)
	server.CreateOwner().CreateVehicle(object{"reg_no": "MH 12 AB 1234"})

	assert.Equal(t, "MH 12 AB 1234", server.CreateOwner().CreateVehicle(object{"reg_no": "mh 12  ab 1234"}).RegNo)
}

func TestRegistrationNumberNeedsALetterOrDigit(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner()

	patchVehicle(owner, owner.CreateVehicle(), object{"reg_no": "--"}).RequireFieldError("reg_no")
}

func TestListFilters(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner()
	owner.CreateVehicle(object{"reg_no": "RJ 14 TA 4821", "active": false})
	owner.CreateVehicle(object{"reg_no": "MH 12 AB 1234", "type": "Coach"})

	for query, expected := range map[string][]string{
		"":            {"MH 12 AB 1234", "RJ 14 TA 4821"},
		"active=true": {"MH 12 AB 1234"},
		"q=ta-48":     {"RJ 14 TA 4821"},
		"q=coach":     {"MH 12 AB 1234"},
		"q=%25":       nil,
	} {
		var actual []string
		for _, vehicle := range testutil.ListItems[fleet.Vehicle](owner, "/vehicles?"+query) {
			actual = append(actual, vehicle.RegNo)
		}
		assert.Equal(t, expected, actual, query)
	}
}

func TestNullClearsOneExpiryDateAndIsLogged(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner()
	vehicle := owner.CreateVehicle(object{"permit_expiry": "2027-06-01", "fitness_expiry": "2028-01-31"})

	actual := testutil.Decode[fleet.Vehicle](patchVehicle(owner, vehicle, object{"permit_expiry": nil}), http.StatusOK)

	assert.Nil(t, actual.PermitExpiry)
	diffs := owner.Server.ListLoggedDiffs(activity.EntityVehicle, activity.ActionUpdate)
	require.Len(t, diffs, 1)
	assert.JSONEq(t, `{"permit_expiry": {"before": "2027-06-01", "after": null}}`, diffs[0])
}

func TestDeactivationUnassignsOnlyTripsThatHaveNotStarted(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner()
	driver, vehicle := owner.AddMember(model.RoleDriver), owner.CreateVehicle()
	started := owner.CreateScheduledTrip(driver, object{"vehicle_id": vehicle.ID})
	driver.StartTrip(started.ID)
	scheduled := owner.CreateScheduledTrip(driver, object{
		"vehicle_id": vehicle.ID, "start_at": "2027-04-01T04:00:00Z", "end_at": "2027-04-01T09:00:00Z",
	})

	patchVehicle(owner, vehicle, object{"active": false}).RequireStatus(http.StatusOK)

	actual := owner.GetTrip(scheduled.ID)
	assert.Equal(t, model.TripUnassigned, actual.Status)
	assert.Nil(t, actual.VehicleID)
	assert.Equal(t, &driver.Member.ID, actual.DriverID)
	assert.Equal(t, &vehicle.ID, owner.GetTrip(started.ID).VehicleID)
}
