package trip_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tourmile/server/internal/activity"
	"tourmile/server/internal/apierror"
	"tourmile/server/internal/model"
	"tourmile/server/internal/testutil"
	"tourmile/server/internal/trip"
)

// tripChanges maps each rejection code to the office's change of a scheduled trip that causes it.
var tripChanges = map[apierror.Code]func(fixture){
	"trip_cancelled":  func(f fixture) { f.owner.CancelTrip(f.tripID) },
	"trip_reassigned": func(f fixture) { f.reassign() },
	"trip_unassigned": func(f fixture) { f.assign(f.tripID, &f.driver.Member.ID, nil) },
	"trip_closed": func(f fixture) {
		f.owner.StartTrip(f.tripID)
		f.owner.EndTrip(f.tripID)
		f.owner.CloseTrip(f.tripID)
	},
}

func (f fixture) listRejections() []activity.Activity {
	return testutil.ListItems[activity.Activity](f.owner, "/activity?action=reject")
}

// postRejectedPayment sends a payment that the server refuses, and returns the ids that address it.
func (f fixture) postRejectedPayment(amount string) trip.Entry {
	clientID := uuid.New()
	f.driver.PostEntry(f.tripID, testutil.BuildPayment(amount), object{"client_id": clientID})
	return trip.Entry{TripID: f.tripID, ClientID: clientID}
}

func TestRejectedPaymentIsLoggedOnce(t *testing.T) {
	for code, changeTrip := range tripChanges {
		t.Run(string(code), func(t *testing.T) {
			f := newFixture(t, model.TripScheduled)
			changeTrip(f)
			payment := testutil.BuildPayment("3150")

			for range 2 {
				assert.Contains(t, string(f.driver.PostEntry(f.tripID, payment).Body), code)
			}

			rejections := f.listRejections()
			require.Len(t, rejections, 1)
			assert.Equal(t, "3150.00", rejections[0].Diff["amount"].After)
			assert.Equal(t, "0.00", f.getTrip().PaidAmount.String())
		})
	}
}

func TestStartOfACancelledTripIsRejectedAndLogged(t *testing.T) {
	f := newFixture(t, model.TripCancelled)

	f.driver.PostStatus(f.tripID, model.TripInProgress, object{"odometer": 40010}).RequireProblem(http.StatusConflict, "trip_cancelled")

	assert.Len(t, f.listRejections(), 1)
}

func TestRejectionsOfOtherMembersAreNotLogged(t *testing.T) {
	f := newFixture(t, model.TripClosed)

	f.owner.AddMember(model.RoleDriver).PostEntry(f.tripID, testutil.BuildPayment("1")).RequireProblem(http.StatusForbidden, "forbidden")
	f.owner.PostEntry(f.tripID, testutil.BuildPayment("1")).RequireProblem(http.StatusConflict, "trip_closed")

	assert.Empty(t, f.listRejections())
}

func TestVoidThatArrivesAfterTheCloseIsLoggedOnce(t *testing.T) {
	f := newFixture(t, model.TripInProgress)
	expense := f.driver.AddEntry(f.tripID, testutil.BuildExpense("20000"))
	f.owner.EndTrip(f.tripID)
	f.owner.CloseTrip(f.tripID)

	for range 2 {
		f.driver.PostVoid(expense).RequireProblem(http.StatusConflict, "trip_closed")
	}

	rejections := f.listRejections()
	require.Len(t, rejections, 1)
	assert.Equal(t, "20000.00", rejections[0].Diff["amount"].After)
	assert.Equal(t, "Wrong amount", rejections[0].Diff["void_reason"].After)
}

func TestVoidOfARejectedPaymentIsLoggedOnce(t *testing.T) {
	for code, changeTrip := range tripChanges {
		t.Run(string(code), func(t *testing.T) {
			f := newFixture(t, model.TripScheduled)
			changeTrip(f)
			payment := f.postRejectedPayment("31500")

			for range 2 {
				assert.Contains(t, string(f.driver.PostVoid(payment).Body), code)
			}

			rejections := f.listRejections()
			require.Len(t, rejections, 2)
			assert.Equal(t, "31500.00", rejections[0].Diff["amount"].After)
			assert.Equal(t, "Wrong amount", rejections[0].Diff["void_reason"].After)
		})
	}
}

func TestVoidOfAnotherMembersEntryIsNotLogged(t *testing.T) {
	f := newFixture(t, model.TripScheduled)
	prepayment := f.owner.AddEntry(f.tripID, testutil.BuildPayment("1000"))
	f.reassign()

	f.driver.PostVoid(prepayment).RequireProblem(http.StatusForbidden, "trip_reassigned")

	assert.Empty(t, f.listRejections())
}

func TestAnotherMemberCannotVoidARejectedPayment(t *testing.T) {
	f := newFixture(t, model.TripScheduled)
	newDriver := f.reassign()
	payment := f.postRejectedPayment("3150")

	newDriver.PostVoid(payment).RequireProblem(http.StatusNotFound, "not_found")

	assert.Len(t, f.listRejections(), 1)
}

func TestStartOnAReplacedVehicleIsRejectedAndLogged(t *testing.T) {
	f := newFixture(t, model.TripScheduled)
	f.assign(f.tripID, &f.driver.Member.ID, new(f.owner.CreateVehicle().ID)).RequireStatus(http.StatusOK)

	response := f.driver.PostStatus(f.tripID, model.TripInProgress,
		object{"odometer": testutil.StartOdometerKm, "vehicle_id": f.vehicleID})

	response.RequireProblem(http.StatusConflict, "vehicle_changed")
	assert.Len(t, f.listRejections(), 1)
}

func TestRejectedStartSucceedsOnceItsVehicleIsAssignedAgain(t *testing.T) {
	f := newFixture(t, model.TripScheduled)
	start := object{"client_id": uuid.New(), "odometer": testutil.StartOdometerKm, "vehicle_id": f.vehicleID}
	f.assign(f.tripID, &f.driver.Member.ID, new(f.owner.CreateVehicle().ID)).RequireStatus(http.StatusOK)
	f.driver.PostStatus(f.tripID, model.TripInProgress, start).RequireStatus(http.StatusConflict)
	f.assign(f.tripID, &f.driver.Member.ID, &f.vehicleID).RequireStatus(http.StatusOK)

	f.driver.PostStatus(f.tripID, model.TripInProgress, start).RequireStatus(http.StatusOK)

	assert.Equal(t, model.TripInProgress, f.getTrip().Status)
}
