package quotation_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tourmile/server/internal/activity"
	"tourmile/server/internal/model"
	"tourmile/server/internal/quotation"
	"tourmile/server/internal/testutil"
)

type object = testutil.Object

const concurrentRequestCount = 20

// createQuotation adds a quotation, moves it through statuses and returns its path.
func createQuotation(owner *testutil.Client, statuses ...model.QuotationStatus) string {
	path := "/quotations/" + owner.CreateQuotation(object{"valid_until": "2027-03-10"}).ID.String()
	for _, status := range statuses {
		owner.Post(path+"/status", object{"status": status}).RequireStatus(http.StatusOK)
	}
	return path
}

func getQuotation(owner *testutil.Client, path string) quotation.Quotation {
	return testutil.Decode[quotation.Quotation](owner.Get(path), http.StatusOK)
}

func listNumbers(owner *testutil.Client, query string) []string {
	numbers := []string{}
	for _, item := range testutil.ListItems[quotation.Quotation](owner, "/quotations?"+query) {
		numbers = append(numbers, item.Number)
	}
	return numbers
}

func TestNewQuotationIsADraftWithItsTotals(t *testing.T) {
	created := testutil.NewServer(t).CreateOwner().CreateQuotation()

	assert.Equal(t, model.QuotationDraft, created.Status)
	assert.Equal(t, "3500.00", created.Subtotal.String())
	assert.Equal(t, "3150.00", created.Total.String())
	assert.Equal(t, "Driver allowance", created.Items[1].Description)
}

func TestQuotationNamesItsInvalidField(t *testing.T) {
	server := testutil.NewServer(t)
	owner := server.CreateOwner()
	for _, test := range []struct {
		field    string
		override object
	}{
		{"discount", object{"discount": "3500.01"}},
		{"tax_pct", object{"tax_pct": "101"}},
		{"items", object{"items": []object{}}},
		{"items[0].qty", object{"items": []object{{"description": "Day", "qty": "0", "rate": "1"}}}},
		{"pickup", object{"pickup": " "}},
		{"start_at", object{"start_at": "0001-01-01T00:00:00Z"}},
		{"end_at", object{"end_at": testutil.StartTime}},
		{"end_at", object{"end_at": testutil.StartTime.AddDate(2, 0, 0)}},
		{"valid_until", object{"valid_until": "2027-02-30"}},
		{"customer_id", object{"customer_id": server.CreateOwner().CreateCustomer().ID}},
	} {
		owner.Post("/quotations", owner.BuildQuotation(test.override)).RequireFieldError(test.field)
	}
	assert.Empty(t, listNumbers(owner, ""))
}

func TestArchivedCustomerGetsNoNewQuotation(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner()
	customerID := owner.CreateCustomer().ID
	owner.Patch("/customers/"+customerID.String(), object{"archived": true}).RequireStatus(http.StatusOK)

	owner.Post("/quotations", owner.BuildQuotation(object{"customer_id": customerID})).
		RequireProblem(http.StatusConflict, "customer_archived")
}

func TestConcurrentQuotationsGetConsecutiveNumbers(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner()
	body := owner.BuildQuotation()

	testutil.SendConcurrently(concurrentRequestCount, func(int) *testutil.Response { return owner.Post("/quotations", body) })

	var expected []string
	for number := range concurrentRequestCount {
		expected = append(expected, fmt.Sprintf("Q-%04d", number+1))
	}
	assert.ElementsMatch(t, expected, listNumbers(owner, ""))
}

func TestEachOrganizationNumbersFromOne(t *testing.T) {
	server := testutil.NewServer(t)
	server.CreateOwner().CreateQuotation()

	assert.Equal(t, "Q-0001", server.CreateOwner().CreateQuotation().Number)
}

func TestReplayReturnsTheOriginalQuotation(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner()
	body := owner.BuildQuotation(object{"client_id": uuid.New()})
	original := owner.CreateQuotation(body)

	assert.Equal(t, original, testutil.Decode[quotation.Quotation](owner.Post("/quotations", body), http.StatusOK))
}

func TestEditingASentQuotationReplacesItsLinesAndIsLogged(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner()
	path := createQuotation(owner, model.QuotationSent)
	body := owner.BuildQuotation(object{"discount": "0", "items": []object{{"description": "Day", "qty": "1", "rate": "1003.30"}}})

	owner.Put(path, body).RequireStatus(http.StatusOK)

	actual := getQuotation(owner, path)
	assert.Len(t, actual.Items, 1)
	assert.Equal(t, "1053.47", actual.Total.String())
	diffs := owner.Server.ListLoggedDiffs(activity.EntityQuotation, activity.ActionUpdate)
	require.Len(t, diffs, 1)
	assert.Contains(t, diffs[0], `"total": {"after": "1053.47", "before": "3150.00"}`)
}

func TestAcceptedQuotationCannotBeEdited(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner()
	path := createQuotation(owner, model.QuotationSent, model.QuotationAccepted)

	owner.Put(path, owner.BuildQuotation()).RequireProblem(http.StatusConflict, "invalid_quotation_status")
}

func TestListFilters(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner()
	createQuotation(owner, model.QuotationSent)
	second := owner.CreateQuotation(object{"drop": "Udaipur"})

	for query, expected := range map[string][]string{
		"":                     {"Q-0002", "Q-0001"},
		"status=sent,accepted": {"Q-0001"},
		"q=udai":               {"Q-0002"},
		"customer_id=" + second.CustomerID.String(): {"Q-0002"},
	} {
		assert.Equal(t, expected, listNumbers(owner, query), query)
	}
}

func getDefaults(owner *testutil.Client) quotation.BookingDefaults {
	return testutil.Decode[quotation.BookingDefaults](owner.Get("/booking-defaults"), http.StatusOK)
}

func TestDefaultsComeFromTheLatestBookingsAndTheActiveFleet(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner()
	owner.CreateVehicle(object{"type": "SUV"})
	owner.CreateVehicle(object{"type": "Coach", "active": false})
	owner.CreateQuotation(object{"pickup": "Jaipur", "drop": "Agra"})
	owner.Server.Clock.Advance(time.Minute)
	owner.CreateTrip(object{"pickup": "AGRA", "drop": "Delhi", "tax_pct": "12"})

	actual := getDefaults(owner)

	assert.Equal(t, "12", actual.TaxPct.String())
	assert.Equal(t, []string{"AGRA", "Delhi", "Jaipur"}, actual.RecentPlaces)
	assert.Equal(t, []string{"SUV"}, actual.VehicleTypes)
}

func TestOrganizationsDefaultTaxRateOverridesTheLastUsed(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner(func(organization *model.Organization) {
		organization.DefaultTaxPct = model.MustParseDecimal("18")
	})
	owner.CreateQuotation()

	assert.Equal(t, "18", getDefaults(owner).TaxPct.String())
}
