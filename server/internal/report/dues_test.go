package report_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"

	"tourmile/server/internal/report"
	"tourmile/server/internal/testutil"
)

func listCustomerDues(owner *testutil.Client, query string) []string {
	return mapItems(testutil.ListAllPages[report.CustomerDue](owner, "/dues/customers?"+query), func(due report.CustomerDue) string {
		return fmt.Sprintf("%s %s %d", due.Name, due.Amount.String(), due.TripCount)
	})
}

func TestDuesAreTheBalancesOfCompletedAndCancelledTrips(t *testing.T) {
	owner := newOwner(t)
	owner.AddEntry(createCompletedTrip(owner, 0).ID, testutil.BuildPayment("1000"))
	owner.CancelTrip(owner.CreateTrip().ID, object{"cancellation_fee": "300"})
	owner.CancelTrip(owner.CreateTrip().ID)
	owner.StartTrip(createScheduledTrip(owner).ID)
	owner.CreateTrip()

	actual := getDues(owner)

	assert.Equal(t, "2450.00", actual.Amount.String())
	assert.Equal(t, 2, actual.TripCount)
}

func TestDuesDropABalanceThatWasWrittenOff(t *testing.T) {
	owner := newOwner(t)
	owner.CloseTrip(createCompletedTrip(owner, 0).ID)

	assert.Equal(t, "0.00", getDues(owner).Amount.String())
}

func TestDuesAreNotReducedByAnotherTripsCredit(t *testing.T) {
	owner := newOwner(t)
	unpaid := createCompletedTrip(owner, 0)
	overpaid := createCompletedTrip(owner, 0, object{"customer_id": unpaid.CustomerID})
	owner.AddEntry(overpaid.ID, testutil.BuildPayment("4000"))

	assert.Equal(t, []string{"Lotus Holidays 3150.00 1"}, listCustomerDues(owner, ""))
}

func TestDuesAgeInCalendarDaysSinceTheTripEnded(t *testing.T) {
	owner := newOwner(t)
	for _, dayCount := range []int{0, 29, 30, 31, 60, 61, 90, 91} {
		createCompletedTrip(owner, dayCount)
	}

	actual := mapItems(getDues(owner).Ages, func(due report.AgeDue) string {
		return fmt.Sprintf("%s %s %d", due.Age, due.Amount.String(), due.TripCount)
	})

	assert.Equal(t, []string{"days_0_30 9450.00 3", "days_31_60 6300.00 2", "days_61_90 6300.00 2", "days_over_90 3150.00 1"}, actual)
}

func TestCustomerDuesPageFromTheLargestAmount(t *testing.T) {
	owner := newOwner(t)
	for name, paidAmount := range map[string]string{"Asha": "0.02", "Bala": "3000", "Chetan": "0.01"} {
		completed := createCompletedTrip(owner, 0, object{"customer_id": owner.CreateCustomer(object{"name": name}).ID})
		owner.AddEntry(completed.ID, testutil.BuildPayment(paidAmount))
	}

	assert.Equal(t, []string{"Chetan 3149.99 1", "Asha 3149.98 1", "Bala 150.00 1"}, listCustomerDues(owner, "limit=1"))
}

func TestCustomerDuesOfOneAgeSumOnlyThoseTrips(t *testing.T) {
	owner := newOwner(t)
	recent := createCompletedTrip(owner, 1)
	createCompletedTrip(owner, 45, object{"customer_id": recent.CustomerID})

	assert.Equal(t, []string{"Lotus Holidays 6300.00 2"}, listCustomerDues(owner, ""))
	assert.Equal(t, []string{"Lotus Holidays 3150.00 1"}, listCustomerDues(owner, "age=days_31_60"))
	assert.Empty(t, listCustomerDues(owner, "age=days_over_90"))
}

func TestDuesExcludeOtherOrganizations(t *testing.T) {
	other := newOwner(t)
	createCompletedTrip(other, 0)
	owner := other.Server.CreateOwner()

	assert.Zero(t, getDues(owner).TripCount)
	assert.Empty(t, listCustomerDues(owner, ""))
}
