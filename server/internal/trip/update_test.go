package trip_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tourmile/server/internal/activity"
	"tourmile/server/internal/model"
	"tourmile/server/internal/testutil"
	"tourmile/server/internal/trip"
)

func TestDirectBookingIsUnassignedAtItsTotal(t *testing.T) {
	created := testutil.NewServer(t).CreateOwner().CreateTrip()

	assert.Equal(t, "T-0001", created.Number)
	assert.Equal(t, model.TripUnassigned, created.Status)
	assert.Equal(t, "3150.00", created.AgreedAmount.String())
	assert.Len(t, created.Price.Items, 2)
}

func TestConcurrentBookingsGetConsecutiveNumbersDespiteRejections(t *testing.T) {
	f := newFixture(t, model.TripScheduled)
	valid := f.owner.BuildBooking()
	conflicting := testutil.Merge(valid, object{"driver_id": f.driver.Member.ID})

	testutil.SendConcurrently(concurrentRequestCount, func(index int) *testutil.Response {
		return f.owner.Post("/trips", []object{valid, conflicting}[index%2])
	})

	var expected []string
	for number := range 1 + concurrentRequestCount/2 {
		expected = append(expected, fmt.Sprintf("T-%04d", number+1))
	}
	assert.ElementsMatch(t, expected, listNumbers(f.owner, ""))
}

func TestConcurrentReplaysOfABookingCreateOneTrip(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner()
	body := owner.BuildBooking(object{"client_id": uuid.New()})

	responses := testutil.SendConcurrently(concurrentRequestCount, func(int) *testutil.Response { return owner.Post("/trips", body) })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusOK: 19}, testutil.CountStatuses(responses))
}

func TestReschedulingRechecksConflicts(t *testing.T) {
	f := newFixture(t, model.TripScheduled)
	f.owner.CreateScheduledTrip(f.driver, buildInterval(10, 12))

	f.owner.Patch(f.path, buildInterval(1, 9)).RequireStatus(http.StatusOK)
	f.owner.Patch(f.path, buildInterval(2, 10)).RequireProblem(http.StatusConflict, "assignment_conflict")
}

func TestEditLogsOnlyTheChangedFields(t *testing.T) {
	f := newFixture(t, model.TripScheduled)

	f.owner.Patch(f.path, object{"pickup": "Amber Fort", "pax": 5, "tax_pct": "5.00"}).RequireStatus(http.StatusOK)

	diffs := f.ListLoggedDiffs(activity.EntityTrip, activity.ActionUpdate)
	require.Len(t, diffs, 1)
	assert.JSONEq(t, `{"pickup": {"before": "Jaipur Airport", "after": "Amber Fort"}}`, diffs[0])
}

func TestRouteAndEndAtStayEditableAfterTheStart(t *testing.T) {
	f := newFixture(t, model.TripInProgress)

	actual := decodeTrip(f.owner.Patch(f.path, testutil.Merge(buildInterval(0, 12), object{"drop": "Delhi"})))

	assert.Equal(t, "Delhi", actual.Drop)
	assert.Equal(t, 12.0, actual.EndAt.Sub(actual.StartAt).Hours())
}

func TestStartAtIsFixedAfterTheStart(t *testing.T) {
	f := newFixture(t, model.TripInProgress)

	f.owner.Patch(f.path, buildInterval(1, 8)).RequireProblem(http.StatusConflict, "trip_in_progress")
}

func TestEditKeepsACustomerWhoWasArchivedSince(t *testing.T) {
	f := newFixture(t, model.TripScheduled)
	f.owner.Patch("/customers/"+f.getTrip().CustomerID.String(), object{"archived": true}).RequireStatus(http.StatusOK)

	f.owner.Patch(f.path, object{"pax": 2}).RequireStatus(http.StatusOK)
}

func TestRepricingChangesTheAgreedAmountAndTheTimeline(t *testing.T) {
	f := newFixture(t, model.TripCompleted)
	extraKm := model.LineItem{Description: "Extra km", Qty: model.MustParseDecimal("50"), Rate: model.MustParseMoney("12")}

	actual := decodeTrip(f.owner.Patch(f.path, object{"items": append(f.getTrip().Price.Items, extraKm)}))

	assert.Equal(t, "3780.00", actual.AgreedAmount.String())
	assert.Equal(t, "3780.00", actual.BalanceDue.String())
	entry := f.getLastEntry()
	assert.Equal(t, model.EntryPriceChange, entry.Type)
	assert.Equal(t, []string{"3150.00", "3780.00"}, []string{entry.PreviousAmount.String(), entry.Amount.String()})
}

func TestCancelledTripAllowsOnlyANewFee(t *testing.T) {
	f := newFixture(t, model.TripCancelled)

	f.owner.Patch(f.path, object{"drop": "Delhi"}).RequireProblem(http.StatusConflict, "trip_cancelled")
	actual := testutil.Decode[trip.Trip](f.owner.Patch(f.path, object{"cancellation_fee": "250"}), http.StatusOK)

	assert.Equal(t, "250.00", actual.BalanceDue.String())
}

func TestFeeNeedsACancelledTrip(t *testing.T) {
	f := newFixture(t, model.TripScheduled)

	f.owner.Patch(f.path, object{"cancellation_fee": "250"}).RequireFieldError("cancellation_fee")
}
