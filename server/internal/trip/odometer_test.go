package trip_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tourmile/server/internal/model"
	"tourmile/server/internal/testutil"
)

func (f fixture) correctOdometer(readings object) *testutil.Response {
	return f.owner.Post(f.path+"/odometer-corrections",
		testutil.Merge(object{"client_id": uuid.New(), "reason": "Typing error"}, readings))
}

func TestStartRejectsOdometerBelowVehicle(t *testing.T) {
	f := newFixture(t, model.TripScheduled)

	problem := f.driver.PostStatus(f.tripID, model.TripInProgress, object{"odometer": 39990}).
		RequireProblem(http.StatusConflict, "odometer_below_vehicle")

	assert.Equal(t, object{"limit_km": 40000.0}, problem.Params)
	assert.Empty(t, f.listEntries())
	assert.Empty(t, f.Events.List())
}

func TestStartAcceptsOdometerEqualToVehicle(t *testing.T) {
	f := newFixture(t, model.TripScheduled)

	assert.Equal(t, model.TripInProgress, f.driver.StartTrip(f.tripID, object{"odometer": 40000}).Status)
}

func TestStartRequiresOdometer(t *testing.T) {
	f := newFixture(t, model.TripScheduled)

	f.driver.PostStatus(f.tripID, model.TripInProgress).RequireFieldError("odometer")
}

func TestEndRejectsOdometerBelowStart(t *testing.T) {
	f := newFixture(t, model.TripInProgress)

	f.driver.PostStatus(f.tripID, model.TripCompleted, object{"odometer": 40009}).RequireProblem(http.StatusConflict, "odometer_below_start")
}

func TestEndAllowsAtMost3000Km(t *testing.T) {
	f := newFixture(t, model.TripInProgress)

	f.driver.PostStatus(f.tripID, model.TripCompleted, object{"odometer": 43011}).RequireProblem(http.StatusConflict, "odometer_too_high")
	f.driver.PostStatus(f.tripID, model.TripCompleted, object{"odometer": 43010}).RequireStatus(http.StatusOK)
}

func TestEndSetsTheDistanceAndTheVehiclesOdometer(t *testing.T) {
	f := newFixture(t, model.TripInProgress)

	ended := f.driver.EndTrip(f.tripID)

	assert.Equal(t, 300, *ended.DistanceKm)
	assert.Equal(t, 40310, ended.Vehicle.OdometerKm)
}

func TestCorrectingTheEndLetsTheNextTripStart(t *testing.T) {
	f := newFixture(t, model.TripInProgress)
	f.driver.EndTrip(f.tripID, object{"odometer": 41310})
	next := f.owner.CreateScheduledTrip(f.driver, buildInterval(9, 12), object{"vehicle_id": f.vehicleID})

	corrected := decodeTrip(f.correctOdometer(object{"end_odo": 40310}))

	assert.Equal(t, 300, *corrected.DistanceKm)
	assert.Equal(t, model.TripInProgress, f.driver.StartTrip(next.ID, object{"odometer": 40315}).Status)
}

func TestBothReadingsWithAnExtraDigitAreCorrectedTogether(t *testing.T) {
	f := newFixture(t, model.TripScheduled)
	f.driver.StartTrip(f.tripID, object{"odometer": 400100})
	f.driver.EndTrip(f.tripID, object{"odometer": 400400})

	corrected := decodeTrip(f.correctOdometer(object{"start_odo": 40010, "end_odo": 40310}))

	assert.Equal(t, []int{40010, 40310, 40310}, []int{*corrected.StartOdo, *corrected.EndOdo, corrected.Vehicle.OdometerKm})
}

func TestReplayedCorrectionStoresOneEntryForEachReading(t *testing.T) {
	f := newFixture(t, model.TripCompleted)
	correction := object{"client_id": uuid.New(), "start_odo": 40020, "end_odo": 40320}

	for range 2 {
		f.correctOdometer(correction).RequireStatus(http.StatusOK)
	}

	var actual []model.OdometerReading
	for _, entry := range f.listEntries()[2:] {
		actual = append(actual, *entry.Reading)
	}
	assert.Equal(t, []model.OdometerReading{model.ReadingStart, model.ReadingEnd}, actual)
}

func TestCorrectionWithoutAReadingIsRejected(t *testing.T) {
	newFixture(t, model.TripCompleted).correctOdometer(nil).RequireFieldError("end_odo")
}

func TestCorrectingAnEarlierTripKeepsTheVehiclesOdometer(t *testing.T) {
	f := newFixture(t, model.TripCompleted)
	next := f.owner.CreateScheduledTrip(f.driver, buildInterval(9, 12), object{"vehicle_id": f.vehicleID})
	f.driver.StartTrip(next.ID, object{"odometer": 40315})
	f.driver.EndTrip(next.ID, object{"odometer": 40500})

	assert.Equal(t, 40500, decodeTrip(f.correctOdometer(object{"end_odo": 40300})).Vehicle.OdometerKm)
}

func TestCorrectionAppearsOnTheTimeline(t *testing.T) {
	f := newFixture(t, model.TripInProgress)

	f.correctOdometer(object{"start_odo": 40001}).RequireStatus(http.StatusOK)

	entry := f.getLastEntry()
	assert.Equal(t, model.ReadingStart, *entry.Reading)
	assert.Equal(t, []int{40010, 40001}, []int{*entry.PreviousOdometer, *entry.Odometer})
	assert.Equal(t, "Typing error", *entry.Text)
}

func TestCorrectionKeepsTheStartAtOrBelowTheEnd(t *testing.T) {
	f := newFixture(t, model.TripCompleted)

	f.correctOdometer(object{"start_odo": 40311}).RequireProblem(http.StatusConflict, "odometer_below_start")
}

func TestCorrectionNeedsAnExistingReading(t *testing.T) {
	f := newFixture(t, model.TripInProgress)

	f.correctOdometer(object{"end_odo": 40310}).RequireProblem(http.StatusConflict, "trip_in_progress")
}
