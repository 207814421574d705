package report_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"tourmile/server/internal/model"
	"tourmile/server/internal/report"
	"tourmile/server/internal/testutil"
)

func formatBucketRevenues(earnings report.Earnings) []string {
	return mapItems(earnings.Buckets, func(bucket report.EarningsBucket) string {
		return fmt.Sprintf("%s %s %s", bucket.From, bucket.To, bucket.Revenue.String())
	})
}

func TestEarningsNetIsPaymentsLessExpenses(t *testing.T) {
	owner := newOwner(t)
	completed := createCompletedTrip(owner, 0)
	owner.AddEntry(completed.ID, testutil.BuildExpense("2000"))
	owner.AddEntry(completed.ID, testutil.BuildPayment("3150"))

	actual := getEarnings(owner, march)

	assert.Equal(t, []string{"3150.00", "2000.00", "1150.00"}, formatTotals(actual.EarningsTotals))
	assert.Equal(t, 1, actual.TripCount)
}

func TestEarningsIgnoreVoidedEntriesAndAmountsThatMovedNoMoney(t *testing.T) {
	owner := newOwner(t)
	completed := createCompletedTrip(owner, 0)
	owner.PostVoid(owner.AddEntry(completed.ID, testutil.BuildPayment("100"))).RequireStatus(http.StatusOK)
	owner.Patch("/trips/"+completed.ID.String(), object{"discount": "0"}).RequireStatus(http.StatusOK)
	owner.CloseTrip(completed.ID)

	actual := getEarnings(owner, march)

	assert.Equal(t, []string{"0.00", "0.00", "0.00"}, formatTotals(actual.EarningsTotals))
	assert.Zero(t, actual.TripCount)
}

func TestEarningsKeepACancellationFeeOutOfARefundedPrepayment(t *testing.T) {
	owner := newOwner(t)
	created := owner.CreateTrip()
	owner.AddEntry(created.ID, testutil.BuildPayment("1000"))
	owner.CancelTrip(created.ID, object{"cancellation_fee": "300"})
	owner.AddEntry(created.ID, testutil.BuildRefund("700"))

	actual := getEarnings(owner, march)

	assert.Equal(t, "300.00", actual.Revenue.String())
	assert.Equal(t, "1000.00", actual.Payments.String())
	assert.Equal(t, "700.00", actual.Refunds.String())
	assert.Equal(t, "300.00", actual.CancellationFees.String())
}

func TestEarningsCountARefundOnItsOwnDate(t *testing.T) {
	owner := newOwner(t)
	created := owner.CreateTrip()
	owner.AddEntry(created.ID, testutil.BuildPayment("1000"), buildCaptureTime("2027-02-20T10:00"))
	owner.AddEntry(created.ID, testutil.BuildRefund("700"))

	assert.Equal(t, "1000.00", getEarnings(owner, "from=2027-02-01&to=2027-02-28").Revenue.String())
	assert.Equal(t, "-700.00", getEarnings(owner, march).Revenue.String())
}

func TestEarningsSplitDaysAtTheOrganizationsMidnight(t *testing.T) {
	owner := newOwner(t)
	created := owner.CreateTrip()
	for wallClock, amount := range map[string]string{
		"2027-02-28T23:59": "1", "2027-03-01T00:00": "10", "2027-03-01T23:59": "20", "2027-03-03T23:59": "40", "2027-03-04T00:00": "2",
	} {
		owner.AddEntry(created.ID, testutil.BuildPayment(amount), buildCaptureTime(wallClock))
	}

	actual := getEarnings(owner, "from=2027-03-01&to=2027-03-03")

	assert.Equal(t, []string{"2027-03-01 2027-03-01 30.00", "2027-03-02 2027-03-02 0.00", "2027-03-03 2027-03-03 40.00"}, formatBucketRevenues(actual))
	assert.Equal(t, "70.00", actual.Revenue.String())
}

func TestEarningsSplitDaysAcrossAClockChange(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner(func(organization *model.Organization) { organization.Timezone = "America/New_York" })
	owner.Server.Clock.Advance(10 * 24 * time.Hour)
	created := owner.CreateTrip()
	owner.AddEntry(created.ID, testutil.BuildPayment("10"), object{"created_at": "2027-03-14T23:59:00-04:00"})
	owner.AddEntry(created.ID, testutil.BuildPayment("20"), object{"created_at": "2027-03-15T00:00:00-04:00"})

	actual := getEarnings(owner, "from=2027-03-14&to=2027-03-15")

	assert.Equal(t, []string{"2027-03-14 2027-03-14 10.00", "2027-03-15 2027-03-15 20.00"}, formatBucketRevenues(actual))
}

func TestEarningsSplitAPeriodOverThirtyOneDaysByMonth(t *testing.T) {
	owner := newOwner(t)
	owner.AddEntry(owner.CreateTrip().ID, testutil.BuildPayment("10"), buildCaptureTime("2027-03-01T00:00"))

	actual := getEarnings(owner, "from=2027-01-31&to=2027-03-03")

	assert.Equal(t, report.GranularityMonth, actual.Granularity)
	assert.Equal(t, []string{"2027-01-31 2027-01-31 0.00", "2027-02-01 2027-02-28 0.00", "2027-03-01 2027-03-03 10.00"}, formatBucketRevenues(actual))
	assert.Equal(t, report.GranularityDay, getEarnings(owner, march).Granularity)
}

func TestEarningsRankExpenseCategories(t *testing.T) {
	owner := newOwner(t)
	created := owner.CreateTrip()
	owner.AddEntry(created.ID, testutil.BuildExpense("500"))
	owner.AddEntry(created.ID, testutil.BuildExpense("300"), object{"category": "toll"})
	owner.AddEntry(created.ID, testutil.BuildExpense("300.50"), object{"category": "toll"})

	actual := mapItems(getEarnings(owner, march).Categories, func(expense report.CategoryExpense) string {
		return fmt.Sprintf("%s %s", expense.Category, expense.Amount.String())
	})

	assert.Equal(t, []string{"toll 600.50", "fuel 500.00"}, actual)
}

func TestEarningsCountTheDistanceOfTripsThatEndedInThePeriod(t *testing.T) {
	owner := newOwner(t)
	completed := createCompletedTrip(owner, 2)
	createCompletedTrip(owner, 10)
	second := createScheduledTrip(owner, object{"vehicle_id": completed.VehicleID})
	owner.StartTrip(second.ID, object{"odometer": testutil.EndOdometerKm})
	owner.EndTrip(second.ID, object{"odometer": testutil.EndOdometerKm + 45})
	owner.StartTrip(createScheduledTrip(owner).ID)

	expected := []report.VehicleDistance{{VehicleID: *completed.VehicleID, RegNo: completed.Vehicle.RegNo, DistanceKm: 345}}
	assert.Equal(t, expected, getEarnings(owner, march).Vehicles)
}

func TestEarningsKeepTheDistanceOfATripCancelledAfterItsEnd(t *testing.T) {
	owner := newOwner(t)
	completed := createCompletedTrip(owner, 2)

	owner.CancelTrip(completed.ID)

	expected := []report.VehicleDistance{{VehicleID: *completed.VehicleID, RegNo: completed.Vehicle.RegNo, DistanceKm: 300}}
	assert.Equal(t, expected, getEarnings(owner, march).Vehicles)
}

func TestEarningsExcludeOtherOrganizations(t *testing.T) {
	other := newOwner(t)
	other.AddEntry(createCompletedTrip(other, 0).ID, testutil.BuildExpense("100"))
	other.CancelTrip(other.CreateTrip().ID, object{"cancellation_fee": "300"})
	owner := other.Server.CreateOwner()

	actual := getEarnings(owner, march)

	assert.Equal(t, "0.00", actual.Net.String())
	assert.Equal(t, "0.00", actual.CancellationFees.String())
	assert.Empty(t, actual.Categories)
	assert.Empty(t, actual.Vehicles)
	assert.Empty(t, testutil.ListItems[report.TripEarnings](owner, "/earnings/trips?"+march))
}

func TestTripEarningsListEachTripOnceWithOnlyThePeriodsMoney(t *testing.T) {
	owner := newOwner(t)
	first, second, third := owner.CreateTrip(), owner.CreateTrip(), owner.CreateTrip()
	owner.AddEntry(first.ID, testutil.BuildPayment("999"), buildCaptureTime("2027-02-28T10:00"))
	owner.AddEntry(first.ID, testutil.BuildPayment("100"), buildCaptureTime("2027-03-01T10:00"))
	owner.AddEntry(second.ID, testutil.BuildPayment("200"), buildCaptureTime("2027-03-02T10:00"))
	owner.AddEntry(second.ID, testutil.BuildExpense("50"), buildCaptureTime("2027-03-02T10:00"))
	owner.AddEntry(first.ID, testutil.BuildExpense("30"), buildCaptureTime("2027-03-03T10:00"))
	owner.AddEntry(third.ID, testutil.BuildPayment("999"), buildCaptureTime("2027-02-28T10:00"))

	actual := mapItems(testutil.ListAllPages[report.TripEarnings](owner, "/earnings/trips?limit=1&"+march), func(row report.TripEarnings) []string {
		return append(formatTotals(row.EarningsTotals), row.Number)
	})

	assert.Equal(t, [][]string{{"100.00", "30.00", "70.00", first.Number}, {"200.00", "50.00", "150.00", second.Number}}, actual)
}

func TestReportsRejectAnInvalidPeriod(t *testing.T) {
	owner := newOwner(t)
	fieldsByPeriod := map[string]string{
		"to=2027-03-01":                 "from",
		"from=2027-02-30&to=2027-03-01": "from",
		"from=2027-03-02&to=2027-03-01": "to",
		"from=2022-01-01&to=2027-01-05": "to",
	}
	for _, path := range []string{"/earnings", "/earnings/trips", "/exports/trips"} {
		for period, expectedField := range fieldsByPeriod {
			owner.Get(path + "?" + period).RequireFieldError(expectedField)
		}
		owner.Get(path + "?from=2022-01-01&to=2027-01-04").RequireStatus(http.StatusOK)
	}
}
