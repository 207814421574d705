package trip_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tourmile/server/internal/activity"
	"tourmile/server/internal/feature"
	"tourmile/server/internal/model"
	"tourmile/server/internal/testutil"
)

func TestVoidKeepsTheEntryAndRemovesItsAmountOnce(t *testing.T) {
	f := newFixture(t, model.TripInProgress)
	f.driver.AddEntry(f.tripID, testutil.BuildPayment("500"))
	payment := f.driver.AddEntry(f.tripID, testutil.BuildPayment("200"))

	f.driver.PostVoid(payment).RequireStatus(http.StatusOK)
	f.driver.PostVoid(payment).RequireStatus(http.StatusOK)

	assert.True(t, f.getLastEntry().Voided)
	assert.Equal(t, "500.00", f.getTrip().PaidAmount.String())
	assert.Len(t, f.Events.ListNamed(feature.EventTripVoid), 1)
}

func TestVoidIsLoggedWithTheAmountAndReason(t *testing.T) {
	f := newFixture(t, model.TripInProgress)

	f.owner.PostVoid(f.driver.AddEntry(f.tripID, testutil.BuildExpense("1200"))).RequireStatus(http.StatusOK)

	diffs := f.ListLoggedDiffs(activity.EntityEntry, activity.ActionVoid)
	require.Len(t, diffs, 1)
	assert.Contains(t, diffs[0], "1200.00")
	assert.Contains(t, diffs[0], "Wrong amount")
}

func TestVoidingARefundRestoresThePaidAmount(t *testing.T) {
	f := newFixture(t, model.TripScheduled)
	f.owner.AddEntry(f.tripID, testutil.BuildPayment("1000"))

	f.owner.PostVoid(f.owner.AddEntry(f.tripID, testutil.BuildRefund("700"))).RequireStatus(http.StatusOK)

	assert.Equal(t, "1000.00", f.getTrip().PaidAmount.String())
}

func TestVoidCannotLeaveRefundsAbovePayments(t *testing.T) {
	f := newFixture(t, model.TripScheduled)
	payment := f.owner.AddEntry(f.tripID, testutil.BuildPayment("1000"))
	f.owner.AddEntry(f.tripID, testutil.BuildRefund("1"))

	f.owner.PostVoid(payment).RequireProblem(http.StatusConflict, "payment_refunded")
}

func TestDriverCannotVoidAnotherMembersEntry(t *testing.T) {
	f := newFixture(t, model.TripInProgress)

	f.driver.PostVoid(f.owner.AddEntry(f.tripID, testutil.BuildPayment("1000"))).RequireProblem(http.StatusForbidden, "forbidden")
}

func TestStatusEntryCannotBeVoided(t *testing.T) {
	f := newFixture(t, model.TripInProgress)

	f.owner.PostVoid(f.getLastEntry()).RequireProblem(http.StatusConflict, "entry_not_voidable")
}

func TestVoidAddressesOnlyTheTripsOwnEntries(t *testing.T) {
	f := newFixture(t, model.TripInProgress)
	payment := f.owner.AddEntry(f.tripID, testutil.BuildPayment("1000"))
	payment.TripID = f.owner.CreateTrip().ID

	f.owner.PostVoid(payment).RequireProblem(http.StatusNotFound, "not_found")
}

func TestVoidKeepsAPhotoThatArrivesWhileItRuns(t *testing.T) {
	f := newFixture(t, model.TripInProgress)
	expense := f.driver.AddEntry(f.tripID, testutil.BuildExpense("100"))
	upload := f.DB.Begin()
	defer upload.Rollback()
	require.NoError(t, upload.Model(&model.TripEntry{ID: expense.ID}).Update("photo_key", "receipt").Error)

	voided := make(chan *testutil.Response)
	go func() { voided <- f.driver.PostVoid(expense) }()
	testutil.WaitUntil(t, "the void waits for the upload", func() bool {
		var waitingCount int64
		require.NoError(t, f.DB.Table("pg_stat_activity").
			Where("datname = current_database() AND wait_event_type = 'Lock'").Count(&waitingCount).Error)
		return waitingCount > 0
	})
	require.NoError(t, upload.Commit().Error)

	(<-voided).RequireStatus(http.StatusOK)
	assert.Equal(t, new("receipt"), f.getLastEntry().PhotoKey)
}
