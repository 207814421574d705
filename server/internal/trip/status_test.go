package trip_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tourmile/server/internal/activity"
	"tourmile/server/internal/feature"
	"tourmile/server/internal/model"
	"tourmile/server/internal/testutil"
)

func TestUnspecifiedTransitionsAreRejected(t *testing.T) {
	bodies := map[model.TripStatus]object{
		model.TripInProgress: {"odometer": testutil.EndOdometerKm},
		model.TripCompleted:  {"odometer": testutil.EndOdometerKm},
		model.TripClosed:     {"confirm_write_off": true},
		model.TripCancelled:  {"text": "No show"},
	}
	for from, rejected := range map[model.TripStatus][]model.TripStatus{
		model.TripUnassigned: {model.TripInProgress, model.TripCompleted, model.TripClosed},
		model.TripScheduled:  {model.TripCompleted, model.TripClosed},
		model.TripInProgress: {model.TripInProgress, model.TripClosed, model.TripCancelled},
		model.TripCompleted:  {model.TripInProgress, model.TripCompleted},
		model.TripClosed:     {model.TripInProgress, model.TripCompleted, model.TripClosed, model.TripCancelled},
		model.TripCancelled:  {model.TripInProgress, model.TripCompleted, model.TripClosed, model.TripCancelled},
	} {
		t.Run(string(from), func(t *testing.T) {
			f := newFixture(t, from)
			for _, to := range rejected {
				assert.Equal(t, http.StatusConflict, f.owner.PostStatus(f.tripID, to, bodies[to]).Status, "to %s", to)
			}
			assert.Equal(t, from, f.getTrip().Status)
		})
	}
}

func TestStartedAtIsTheStatusEntrysCaptureTime(t *testing.T) {
	f := newFixture(t, model.TripScheduled)
	f.Clock.Advance(5 * time.Hour)
	capturedAt := testutil.StartTime.Add(time.Minute)

	started := f.driver.StartTrip(f.tripID, object{"created_at": capturedAt})

	assert.Equal(t, capturedAt, *started.StartedAt)
	assert.Equal(t, capturedAt, f.getLastEntry().CreatedAt)
	assert.Equal(t, f.Clock.Now(), f.getLastEntry().ReceivedAt)
}

func TestStartCopiesTheDriversSharingSetting(t *testing.T) {
	f := newFixture(t, model.TripScheduled)
	require.NoError(t, f.DB.Model(&f.driver.Member).Update("location_sharing", false).Error)

	assert.False(t, f.driver.StartTrip(f.tripID).LocationShared)
}

func TestStartPublishesTheEntryAndTheTrip(t *testing.T) {
	f := newFixture(t, model.TripScheduled)

	f.driver.StartTrip(f.tripID)

	assert.Len(t, f.Events.ListNamed(feature.EventTripEntry), 1)
	assert.Len(t, f.Events.ListNamed(feature.EventTripStatus), 1)
}

func TestStartIsLoggedWithItsReading(t *testing.T) {
	f := newFixture(t, model.TripInProgress)

	diffs := f.ListLoggedDiffs(activity.EntityTrip, activity.ActionStatus)

	require.Len(t, diffs, 1)
	assert.JSONEq(t, `{"status": {"before": "scheduled", "after": "in_progress"}, "start_odo": {"before": null, "after": 40010}}`, diffs[0])
}

func TestDriverOrVehicleHasOneTripInProgress(t *testing.T) {
	f := newFixture(t, model.TripInProgress)
	otherDriver := f.owner.AddMember(model.RoleDriver)
	sameDriver := f.owner.CreateScheduledTrip(f.driver, buildInterval(9, 12))
	sameVehicle := f.owner.CreateScheduledTrip(otherDriver, buildInterval(9, 12), object{"vehicle_id": f.vehicleID})

	for resource, tripID := range map[string]uuid.UUID{"driver": sameDriver.ID, "vehicle": sameVehicle.ID} {
		problem := f.owner.PostStatus(tripID, model.TripInProgress, object{"odometer": 50000}).
			RequireProblem(http.StatusConflict, "other_trip_in_progress")
		assert.Equal(t, object{"resource": resource, "trip_number": "T-0001"}, problem.Params)
	}
}

func TestTimelineNamesTheAdminWhoStartedOnTheDriversBehalf(t *testing.T) {
	f := newFixture(t, model.TripScheduled)

	f.owner.StartTrip(f.tripID)

	assert.Equal(t, f.owner.Member.Name, f.getLastEntry().AuthorName)
}

func TestEndIsNoEarlierThanTheStart(t *testing.T) {
	f := newFixture(t, model.TripInProgress)

	ended := f.owner.EndTrip(f.tripID, object{"created_at": testutil.StartTime.Add(-time.Hour)})

	assert.Equal(t, ended.StartedAt, ended.EndedAt)
}

func TestSignatureIsReturnedOnTheSingleTripOnly(t *testing.T) {
	f := newFixture(t, model.TripInProgress)

	f.driver.EndTrip(f.tripID, object{"signature": "M10 10L90 40"})

	assert.Equal(t, "M10 10L90 40", f.getTrip().Signature)
	assert.NotContains(t, string(f.owner.Get("/trips").Body), "signature")
}

func TestSignatureMustBePathData(t *testing.T) {
	f := newFixture(t, model.TripInProgress)

	f.driver.PostStatus(f.tripID, model.TripCompleted, object{"odometer": 40310, "signature": `"/><b>`}).RequireFieldError("signature")
}

func TestDriverCannotCloseOrCancel(t *testing.T) {
	f := newFixture(t, model.TripCompleted)

	f.driver.PostStatus(f.tripID, model.TripClosed, object{"confirm_write_off": true}).RequireProblem(http.StatusForbidden, "forbidden")
	f.driver.PostStatus(f.tripID, model.TripCancelled, object{"text": "No show"}).RequireProblem(http.StatusForbidden, "forbidden")
}

func TestClosingAPaidTripNeedsNoConfirmation(t *testing.T) {
	f := newFixture(t, model.TripCompleted)
	f.owner.AddEntry(f.tripID, testutil.BuildPayment("3150"))

	closed := decodeTrip(f.owner.PostStatus(f.tripID, model.TripClosed))

	assert.Equal(t, model.TripClosed, closed.Status)
	assert.Equal(t, "0.00", closed.WrittenOffAmount.String())
}

func TestClosingWithABalanceNeedsConfirmation(t *testing.T) {
	f := newFixture(t, model.TripCompleted)

	problem := f.owner.PostStatus(f.tripID, model.TripClosed).RequireProblem(http.StatusConflict, "write_off_unconfirmed")

	assert.Equal(t, object{"balance_due": "3150.00"}, problem.Params)
}

func TestConfirmedCloseWritesTheBalanceOff(t *testing.T) {
	f := newFixture(t, model.TripCompleted)
	f.owner.AddEntry(f.tripID, testutil.BuildPayment("3000"))

	closed := f.owner.CloseTrip(f.tripID)

	assert.Equal(t, "150.00", closed.WrittenOffAmount.String())
	assert.Equal(t, "0.00", closed.BalanceDue.String())
}

func TestShorteningEndAtOnCloseFreesTheDriverAndVehicle(t *testing.T) {
	f := newFixture(t, model.TripCompleted)
	next := f.owner.CreateTrip(buildInterval(3, 5))

	closed := f.owner.CloseTrip(f.tripID, object{"shorten_end_at": true})

	assert.Equal(t, *closed.EndedAt, closed.EndAt)
	f.assign(next.ID, &f.driver.Member.ID, &f.vehicleID).RequireStatus(http.StatusOK)
}

func TestShorteningNeverExtendsATripThatEndedLate(t *testing.T) {
	f := newFixture(t, model.TripInProgress)
	f.Clock.Advance(10 * time.Hour)
	ended := f.driver.EndTrip(f.tripID)

	assert.Equal(t, ended.EndAt, f.owner.CloseTrip(f.tripID, object{"shorten_end_at": true}).EndAt)
}

func TestShorteningKeepsEndAtAfterStartAt(t *testing.T) {
	f := newFixture(t, model.TripCancelled)
	early := f.owner.CreateScheduledTrip(f.driver, buildInterval(5, 9))
	f.driver.StartTrip(early.ID)
	f.driver.EndTrip(early.ID)

	assert.Equal(t, early.StartAt.Add(time.Minute), f.owner.CloseTrip(early.ID, object{"shorten_end_at": true}).EndAt)
}

func TestClosedTripIsReadOnly(t *testing.T) {
	f := newFixture(t, model.TripCompleted)
	note := f.owner.AddEntry(f.tripID, testutil.BuildNote("Paid later"))
	f.owner.CloseTrip(f.tripID)

	for _, response := range []*testutil.Response{
		f.owner.Patch(f.path, object{"pickup": "Amber Fort"}),
		f.owner.PostEntry(f.tripID, testutil.BuildNote("Late")),
		f.owner.PostVoid(note),
		f.assign(f.tripID, nil, nil),
		f.correctOdometer(object{"end_odo": 40300}),
	} {
		response.RequireProblem(http.StatusConflict, "trip_closed")
	}
}

func TestCancelRequiresAReason(t *testing.T) {
	f := newFixture(t, model.TripScheduled)

	f.owner.PostStatus(f.tripID, model.TripCancelled, object{"text": "  "}).RequireFieldError("text")
}

func TestCancelledTripIsWorthNothingByDefault(t *testing.T) {
	f := newFixture(t, model.TripCompleted)

	assert.Equal(t, "0.00", f.owner.CancelTrip(f.tripID).AgreedAmount.String())
}

func TestCancelRejectsANegativeFee(t *testing.T) {
	f := newFixture(t, model.TripScheduled)

	f.owner.PostStatus(f.tripID, model.TripCancelled, object{"text": "No show", "cancellation_fee": "-1"}).
		RequireFieldError("cancellation_fee")
}

func TestEntriesRacingACloseAreCountedOrRejected(t *testing.T) {
	f := newFixture(t, model.TripCompleted)

	responses := testutil.SendConcurrently(concurrentRequestCount, func(index int) *testutil.Response {
		if index == concurrentRequestCount/2 {
			return f.owner.PostStatus(f.tripID, model.TripClosed, object{"confirm_write_off": true})
		}
		return f.owner.PostEntry(f.tripID, testutil.BuildPayment("100"))
	})

	counts := testutil.CountStatuses(responses)
	closed := f.getTrip()
	assert.Equal(t, 1, counts[http.StatusOK])
	assert.Equal(t, concurrentRequestCount-1, counts[http.StatusCreated]+counts[http.StatusConflict])
	assert.EqualValues(t, 100*counts[http.StatusCreated], closed.PaidAmount.IntPart())
	assert.Equal(t, "0.00", closed.BalanceDue.String())
}
