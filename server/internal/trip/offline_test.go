package trip_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tourmile/server/internal/model"
	"tourmile/server/internal/testutil"
	"tourmile/server/internal/trip"
)

func TestConcurrentReplaysOfAnEntryStoreOneRow(t *testing.T) {
	f := newFixture(t, model.TripInProgress)
	payment := testutil.BuildPayment("100")

	responses := testutil.SendConcurrently(concurrentRequestCount, func(int) *testutil.Response {
		return f.driver.PostEntry(f.tripID, payment)
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusOK: 19}, testutil.CountStatuses(responses))
	assert.Equal(t, "100.00", f.getTrip().PaidAmount.String())
	assert.Len(t, f.Events.List(), 1)
}

func TestConcurrentReplaysOfAStartStoreOneEntry(t *testing.T) {
	f := newFixture(t, model.TripScheduled)
	start := object{"client_id": uuid.New(), "odometer": testutil.StartOdometerKm}

	responses := testutil.SendConcurrently(concurrentRequestCount, func(int) *testutil.Response {
		return f.driver.PostStatus(f.tripID, model.TripInProgress, start)
	})

	assert.Equal(t, map[int]int{http.StatusOK: 20}, testutil.CountStatuses(responses))
	assert.Len(t, f.listEntries(), 1)
}

func TestReplaysSucceedAfterTheTripHasClosed(t *testing.T) {
	f := newFixture(t, model.TripInProgress)
	payment, end := testutil.BuildPayment("100"), object{"client_id": uuid.New(), "odometer": testutil.EndOdometerKm}
	original := f.driver.AddEntry(f.tripID, payment)
	expense := f.driver.AddEntry(f.tripID, testutil.BuildExpense("50"))
	f.driver.PostVoid(expense).RequireStatus(http.StatusOK)
	f.driver.EndTrip(f.tripID, end)
	f.owner.CloseTrip(f.tripID)

	assert.Equal(t, original, testutil.Decode[trip.Entry](f.driver.PostEntry(f.tripID, payment), http.StatusOK))
	f.driver.PostVoid(expense).RequireStatus(http.StatusOK)
	f.driver.PostStatus(f.tripID, model.TripCompleted, end).RequireStatus(http.StatusOK)
}

func TestAnotherMembersClientIDRevealsNothing(t *testing.T) {
	f := newFixture(t, model.TripInProgress)
	payment := testutil.BuildPayment("100")
	f.owner.AddEntry(f.tripID, payment)

	f.driver.PostEntry(f.tripID, payment).RequireProblem(http.StatusConflict, "client_id_in_use")
}

func TestClientIDOfAnotherKindOfActionIsNotAReplay(t *testing.T) {
	f := newFixture(t, model.TripScheduled)
	note := f.driver.AddEntry(f.tripID, testutil.BuildNote("Gate 2"))

	f.driver.PostStatus(f.tripID, model.TripInProgress, object{"client_id": note.ClientID, "odometer": 40010}).
		RequireProblem(http.StatusConflict, "client_id_in_use")
}

func TestStartAlreadyMadeByTheOfficeBecomesAnOdometerEntry(t *testing.T) {
	f := newFixture(t, model.TripScheduled)
	f.owner.StartTrip(f.tripID)

	started := f.driver.StartTrip(f.tripID, object{"odometer": 40012})

	assert.Equal(t, testutil.StartOdometerKm, *started.StartOdo)
	assert.Equal(t, model.EntryOdometer, f.getLastEntry().Type)
	assert.Equal(t, 40012, *f.getLastEntry().Odometer)
}

func TestEndAlreadyMadeByTheOfficeKeepsTheGuestsSignature(t *testing.T) {
	f := newFixture(t, model.TripInProgress)
	f.owner.EndTrip(f.tripID)

	ended := f.driver.EndTrip(f.tripID, object{"odometer": 40315, "signature": "M1 1L2 2"})

	assert.Equal(t, testutil.EndOdometerKm, *ended.EndOdo)
	assert.Equal(t, "M1 1L2 2", ended.Signature)
}

func TestDriverCannotStartTheirOwnTripTwice(t *testing.T) {
	f := newFixture(t, model.TripInProgress)

	f.driver.PostStatus(f.tripID, model.TripInProgress, object{"odometer": 40012}).RequireProblem(http.StatusConflict, "trip_in_progress")
}

func TestEntryCapturedBeforeTheEndIsAcceptedWhileCompleted(t *testing.T) {
	f := newFixture(t, model.TripCompleted)

	f.driver.AddEntry(f.tripID, testutil.BuildPayment("100"), object{"created_at": testutil.StartTime.Add(30 * time.Minute)})

	assert.Equal(t, "100.00", f.getTrip().PaidAmount.String())
}

func TestWrongClockLosesNoEntryOfATripThatTheOfficeEnded(t *testing.T) {
	f := newFixture(t, model.TripInProgress)
	f.owner.EndTrip(f.tripID)
	f.Clock.Advance(time.Hour)

	for _, reported := range []time.Time{f.Clock.Now().AddDate(0, 0, 1), testutil.StartTime.AddDate(-1, 0, 0)} {
		f.driver.AddEntry(f.tripID, testutil.BuildPayment("100"), object{"created_at": reported})
	}

	assert.Equal(t, "200.00", f.getTrip().PaidAmount.String())
}

func TestWrongClockAdmitsNoEntryAfterTheDriversOwnEnd(t *testing.T) {
	f := newFixture(t, model.TripCompleted)

	f.driver.PostEntry(f.tripID, testutil.BuildPayment("100"), object{"created_at": f.Clock.Now().AddDate(0, 0, 1)}).
		RequireProblem(http.StatusConflict, "trip_ended")
}

func TestEntryCapturedAfterTheOfficesEndIsRejected(t *testing.T) {
	f := newFixture(t, model.TripInProgress)
	f.owner.EndTrip(f.tripID)
	f.Clock.Advance(time.Hour)

	f.driver.PostEntry(f.tripID, testutil.BuildPayment("100"), object{"created_at": f.Clock.Now().Add(-time.Minute)}).
		RequireProblem(http.StatusConflict, "trip_ended")
}

func TestImplausibleCaptureTimesAreReplaced(t *testing.T) {
	f := newFixture(t, model.TripInProgress)
	startedAt, now := testutil.StartTime, f.Clock.Now()
	for name, test := range map[string]struct {
		author             *testutil.Client
		reported, expected time.Time
	}{
		"plausible":                   {f.driver, startedAt.Add(time.Minute), startedAt.Add(time.Minute)},
		"future":                      {f.driver, now.Add(time.Second), now},
		"over a week before start_at": {f.driver, startedAt.AddDate(0, 0, -8), now},
		"before started_at":           {f.driver, startedAt.Add(-time.Hour), startedAt},
		"backdated by the office":     {f.owner, startedAt.AddDate(0, -1, 0), startedAt.AddDate(0, -1, 0)},
		"office clock at the epoch":   {f.owner, time.Unix(0, 0), now},
	} {
		actual := test.author.AddEntry(f.tripID, testutil.BuildNote(name), object{"created_at": test.reported})

		assert.Equal(t, test.expected, actual.CreatedAt, name)
	}
}

func TestTimelineIsInCaptureOrderThenArrivalOrder(t *testing.T) {
	f := newFixture(t, model.TripInProgress)
	f.driver.AddEntry(f.tripID, testutil.BuildNote("third"))
	f.driver.AddEntry(f.tripID, testutil.BuildNote("first"), object{"created_at": testutil.StartTime})
	f.driver.AddEntry(f.tripID, testutil.BuildNote("second"), object{"created_at": testutil.StartTime})

	var actual []string
	for _, entry := range f.listEntries()[1:] {
		actual = append(actual, *entry.Text)
	}

	assert.Equal(t, []string{"first", "second", "third"}, actual)
}
