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
)

func TestPaymentsAndExpensesUpdateTheBalance(t *testing.T) {
	f := newFixture(t, model.TripInProgress)

	f.driver.AddEntry(f.tripID, testutil.BuildPayment("1000.50"))
	f.driver.AddEntry(f.tripID, testutil.BuildExpense("2000"))

	actual := f.driver.GetTrip(f.tripID)
	assert.Equal(t, "1000.50", actual.PaidAmount.String())
	assert.Equal(t, "2000.00", actual.ExpenseAmount.String())
	assert.Equal(t, "2149.50", actual.BalanceDue.String())
}

func TestOverpaymentShowsAsCredit(t *testing.T) {
	f := newFixture(t, model.TripUnassigned)

	f.owner.AddEntry(f.tripID, testutil.BuildPayment("3200"))

	assert.Equal(t, "-50.00", f.getTrip().BalanceDue.String())
}

func TestEntryIsPublishedToTheOfficeAndTheDriver(t *testing.T) {
	f := newFixture(t, model.TripInProgress)

	f.driver.AddEntry(f.tripID, testutil.BuildExpense("2000"))

	events := f.Events.ListNamed(feature.EventTripEntry)
	require.Len(t, events, 1)
	assert.Equal(t, &f.driver.Member.ID, events[0].DriverID)
	assert.Equal(t, events[0].OfficePayload, events[0].DriverPayload)
}

func TestEntryNamesItsInvalidField(t *testing.T) {
	f := newFixture(t, model.TripInProgress)
	for _, test := range []struct {
		field string
		body  object
	}{
		{"amount", object{"type": "payment", "method": "cash"}},
		{"amount", testutil.BuildPayment("0")},
		{"amount", testutil.BuildPayment("-5")},
		{"amount", testutil.BuildPayment("1.005")},
		{"amount", testutil.BuildPayment("1e999999")},
		{"amount", testutil.BuildPayment("1000000000")},
		{"amount", object{"type": "note", "text": "Tea", "amount": "20"}},
		{"method", object{"type": "payment", "amount": "5"}},
		{"category", object{"type": "expense", "amount": "5"}},
		{"place", object{"type": "checkpoint"}},
		{"odometer", object{"type": "odometer"}},
		{"text", testutil.BuildNote(" ")},
		{"type", object{"type": "status"}},
		{"lat", object{"type": "photo", "lat": 91, "lng": 0}},
		{"cash_member_id", testutil.Merge(testutil.BuildExpense("5"), object{"cash_member_id": f.owner.Member.ID})},
	} {
		f.driver.PostEntry(f.tripID, test.body, object{"client_id": uuid.New()}).RequireFieldError(test.field)
	}
	assert.Len(t, f.listEntries(), 1)
}

func TestDriverAddsOnlyNotesOutsideTheTrip(t *testing.T) {
	for _, status := range []model.TripStatus{model.TripScheduled, model.TripCompleted} {
		t.Run(string(status), func(t *testing.T) {
			f := newFixture(t, status)

			f.driver.PostEntry(f.tripID, testutil.BuildNote("Gate 2")).RequireStatus(http.StatusCreated)
			f.driver.PostEntry(f.tripID, testutil.BuildExpense("100")).RequireStatus(http.StatusConflict)
		})
	}
}

func TestCashMemberFollowsWhoRecordedWhat(t *testing.T) {
	f := newFixture(t, model.TripInProgress)
	driverID := &f.driver.Member.ID
	for name, test := range map[string]struct {
		author   *testutil.Client
		body     object
		override object
		expected *uuid.UUID
	}{
		"driver's cash payment":           {f.driver, testutil.BuildPayment("100"), nil, driverID},
		"driver cannot disown a payment":  {f.driver, testutil.BuildPayment("100"), object{"cash_member_id": nil}, driverID},
		"driver's UPI payment":            {f.driver, testutil.BuildPayment("100"), object{"method": "upi"}, nil},
		"driver's expense":                {f.driver, testutil.BuildExpense("100"), nil, driverID},
		"expense paid by the company":     {f.driver, testutil.BuildExpense("100"), object{"cash_member_id": nil}, nil},
		"office payment":                  {f.owner, testutil.BuildPayment("100"), nil, nil},
		"office payment held by a driver": {f.owner, testutil.BuildPayment("100"), object{"cash_member_id": driverID}, driverID},
	} {
		assert.Equal(t, test.expected, test.author.AddEntry(f.tripID, test.body, test.override).CashMemberID, name)
	}
}

func TestCashMemberMustBelongToTheOrganization(t *testing.T) {
	f := newFixture(t, model.TripInProgress)

	f.owner.PostEntry(f.tripID, testutil.BuildPayment("100"), object{"cash_member_id": f.CreateOwner().Member.ID}).
		RequireFieldError("cash_member_id")
}

func TestRefundSettlesACancellationWithAFee(t *testing.T) {
	f := newFixture(t, model.TripScheduled)
	f.owner.AddEntry(f.tripID, testutil.BuildPayment("1000"))
	f.owner.CancelTrip(f.tripID, object{"cancellation_fee": "300"})

	f.owner.AddEntry(f.tripID, testutil.BuildRefund("700"))

	actual := f.getTrip()
	assert.Equal(t, "300.00", actual.AgreedAmount.String())
	assert.Equal(t, "300.00", actual.PaidAmount.String())
	assert.Equal(t, "0.00", actual.BalanceDue.String())
}

func TestRefundCannotExceedThePaidAmount(t *testing.T) {
	f := newFixture(t, model.TripScheduled)
	f.owner.AddEntry(f.tripID, testutil.BuildPayment("1000"))

	problem := f.owner.PostEntry(f.tripID, testutil.BuildRefund("1000.01")).RequireProblem(http.StatusConflict, "refund_exceeds_paid")

	assert.Equal(t, object{"paid_amount": "1000.00"}, problem.Params)
}

func TestConcurrentRefundsStayWithinThePaidAmount(t *testing.T) {
	f := newFixture(t, model.TripScheduled)
	f.owner.AddEntry(f.tripID, testutil.BuildPayment("1000"))

	responses := testutil.SendConcurrently(concurrentRequestCount, func(int) *testutil.Response {
		return f.owner.PostEntry(f.tripID, testutil.BuildRefund("300"))
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 3, http.StatusConflict: 17}, testutil.CountStatuses(responses))
}

func TestDriverCannotRefund(t *testing.T) {
	f := newFixture(t, model.TripInProgress)
	f.driver.AddEntry(f.tripID, testutil.BuildPayment("1000"))

	f.driver.PostEntry(f.tripID, testutil.BuildRefund("100")).RequireProblem(http.StatusForbidden, "forbidden")
}
