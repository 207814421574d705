package trip_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"tourmile/server/internal/database"
	"tourmile/server/internal/feature"
	"tourmile/server/internal/model"
	"tourmile/server/internal/testutil"
	"tourmile/server/internal/trip"
)

func listNumbers(client *testutil.Client, query string) []string {
	numbers := []string{}
	for _, item := range testutil.ListItems[trip.Trip](client, "/trips?"+query) {
		numbers = append(numbers, item.Number)
	}
	return numbers
}

func TestDriverListsOnlyTheirOwnTrips(t *testing.T) {
	f := newFixture(t, model.TripScheduled)
	other := f.owner.AddMember(model.RoleDriver)
	f.owner.CreateScheduledTrip(other)

	assert.Equal(t, []string{"T-0001"}, listNumbers(f.driver, ""))
	assert.Equal(t, []string{"T-0001"}, listNumbers(f.driver, "q=lotus"))
	assert.Empty(t, listNumbers(f.driver, "driver_id="+other.Member.ID.String()))
}

func TestFormerDriverCannotReadTheTrip(t *testing.T) {
	f := newFixture(t, model.TripScheduled)

	f.reassign()

	f.driver.Get(f.path).RequireProblem(http.StatusForbidden, "trip_reassigned")
	f.driver.Get(f.path+"/entries").RequireProblem(http.StatusForbidden, "trip_reassigned")
}

func TestDriverSeesTheCustomerAndBalanceButNotThePriceLines(t *testing.T) {
	f := newFixture(t, model.TripScheduled)

	actual := f.driver.GetTrip(f.tripID)

	assert.Equal(t, "+91 98290 12345", actual.Customer.Phone)
	assert.Equal(t, "3150.00", actual.BalanceDue.String())
	assert.Zero(t, actual.Details)
}

func TestTripEventHasNoOfficeDetails(t *testing.T) {
	f := newFixture(t, model.TripScheduled)

	f.owner.Patch(f.path, object{"discount": "0"}).RequireStatus(http.StatusOK)

	assert.Zero(t, f.Events.ListNamed(feature.EventTripStatus)[0].DriverPayload.(trip.Trip).Details)
}

func TestListFilters(t *testing.T) {
	f := newFixture(t, model.TripScheduled)
	second := f.owner.CreateTrip(buildInterval(24, 30),
		object{"pickup": "100% Café", "customer_id": f.owner.CreateCustomer(object{"name": "Hotel Amber"}).ID})
	f.CreateOwner().CreateTrip()

	for query, expected := range map[string][]string{
		"":                        {"T-0002", "T-0001"},
		"order=asc":               {"T-0001", "T-0002"},
		"status=scheduled,closed": {"T-0001"},
		"driver_id=" + f.driver.Member.ID.String():  {"T-0001"},
		"vehicle_id=" + f.vehicleID.String():        {"T-0001"},
		"customer_id=" + second.CustomerID.String(): {"T-0002"},
		"from=2027-03-11&to=2027-03-11":             {"T-0002"},
		"to=2027-03-10":                             {"T-0001"},
		"q=t-0002":                                  {"T-0002"},
		"q=AMBER":                                   {"T-0002"},
		"q=airport":                                 {"T-0001"},
		"q=lotus":                                   {"T-0001"},
		"q=%25":                                     {"T-0002"},
		"q=_":                                       {},
	} {
		assert.Equal(t, expected, listNumbers(f.owner, query), query)
	}
}

func TestListNamesItsInvalidParameter(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner()

	owner.Get("/trips?from=2027-03-11&to=2027-03-10").RequireFieldError("to")
	owner.Get("/trips?from=2027-02-30").RequireFieldError("from")
	owner.Get("/trips?status=lost").RequireStatus(http.StatusUnprocessableEntity)
}

func TestViewsSplitAtLocalMidnight(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner()
	// Local midnights are 9.5 hours before and 14.5 hours after the clock's time.
	for _, hours := range [][2]int{{-20, -10}, {-20, -9}, {14, 20}, {15, 20}} {
		owner.CreateTrip(buildInterval(hours[0], hours[1]))
	}

	assert.Equal(t, []string{"T-0001"}, listNumbers(owner, "view=past"))
	assert.Equal(t, []string{"T-0003", "T-0002"}, listNumbers(owner, "view=today"))
	assert.Equal(t, []string{"T-0004"}, listNumbers(owner, "view=upcoming"))
	assert.Equal(t, []string{"T-0002", "T-0003", "T-0004"}, listNumbers(owner, "view=current&order=asc"))
}

func TestTripInProgressPastItsEndIsOverdueAndStillTodays(t *testing.T) {
	f := newFixture(t, model.TripInProgress)
	assert.Empty(t, listNumbers(f.owner, "view=overdue"))

	f.Clock.Advance(72 * time.Hour)

	assert.Equal(t, []string{"T-0001"}, listNumbers(f.owner, "view=overdue"))
	assert.Equal(t, []string{"T-0001"}, listNumbers(f.owner, "view=today"))
	assert.Equal(t, []string{"T-0001"}, listNumbers(f.owner, "view=current"))
	assert.Empty(t, listNumbers(f.owner, "view=past"))
}

func TestCompletedTripIsDueUntilPaid(t *testing.T) {
	f := newFixture(t, model.TripCompleted)
	f.owner.CreateTrip()
	assert.Equal(t, []string{"T-0001"}, listNumbers(f.owner, "view=due"))

	f.owner.AddEntry(f.tripID, testutil.BuildPayment("3150"))

	assert.Empty(t, listNumbers(f.owner, "view=due"))
}

func TestPagingVisitsTripsWithEqualStartTimesOnce(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner()
	for range 3 {
		owner.CreateTrip()
	}

	first := testutil.Decode[database.Page[trip.Trip]](owner.Get("/trips?limit=2"), http.StatusOK)
	actual := append(listNumbers(owner, "limit=2&cursor="+*first.NextCursor), first.Items[0].Number, first.Items[1].Number)

	assert.ElementsMatch(t, []string{"T-0001", "T-0002", "T-0003"}, actual)
}

func TestDateFilterFindsALongTripThatStartedMonthsEarlier(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner()
	owner.CreateTrip(buildInterval(-3000, 1))

	assert.Equal(t, []string{"T-0001"}, listNumbers(owner, "from=2027-03-10&to=2027-03-10"))
	assert.Equal(t, []string{"T-0001"}, listNumbers(owner, "view=today"))
}
