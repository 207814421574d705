package customer_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tourmile/server/internal/activity"
	"tourmile/server/internal/customer"
	"tourmile/server/internal/model"
	"tourmile/server/internal/testutil"
)

type object = testutil.Object

func listNames(owner *testutil.Client, parameter, value string) []string {
	names := []string{}
	for _, item := range testutil.ListItems[customer.Customer](owner, "/customers?"+parameter+"="+url.QueryEscape(value)) {
		names = append(names, item.Name)
	}
	return names
}

func TestCustomerNamesItsInvalidField(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner()
	valid := object{"name": "Asha", "phone": "9876543210"}
	for _, test := range []struct{ field, value string }{
		{"name", " "}, {"phone", ""}, {"phone", "call me"}, {"phone", "123"},
		{"email", "asha@"}, {"state_code", "99"}, {"tax_id", "22AAAAA0000A1Z5"},
	} {
		owner.Post("/customers", testutil.Merge(valid, object{test.field: test.value})).RequireFieldError(test.field)
	}
	assert.Empty(t, listNames(owner, "q", ""))
}

func TestCustomerInputIsNormalized(t *testing.T) {
	created := testutil.NewServer(t).CreateOwner().CreateCustomer(object{
		"phone": "\u202a+९१\u00a0९८७६५–४३२१०\u202c", "email": " Asha@Example.com ", "tax_id": "27aapfu 0939f1zv",
	})

	assert.Equal(t, "+91 98765-43210", created.Phone)
	assert.Equal(t, "asha@example.com", *created.Email)
	assert.Equal(t, "27AAPFU0939F1ZV", *created.TaxID)
	assert.Equal(t, "27", created.StateCode)
}

func TestTaxIDIsFreeTextOutsideIndia(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner(func(organization *model.Organization) { organization.Currency = "AED" })

	assert.Equal(t, "100123456700003", *owner.CreateCustomer(object{"tax_id": "100123456700003"}).TaxID)
}

func TestReplayReturnsTheOriginalCustomer(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner()
	body := object{"client_id": uuid.New(), "name": "Asha", "phone": "9876543210"}
	original := owner.CreateCustomer(body)

	assert.Equal(t, original, testutil.Decode[customer.Customer](owner.Post("/customers", body), http.StatusOK))
}

func TestSearchMatchesNameAndPhoneAsTyped(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner()
	owner.CreateCustomer(object{"name": "asha Verma", "phone": "+91 98765 43210"})
	owner.CreateCustomer(object{"name": "Bharat 100%", "phone": "9000011111"})
	owner.CreateCustomer(object{"name": "रमेश", "phone": "0141-2223333"})
	owner.Server.CreateOwner().CreateCustomer(object{"name": "Other Verma", "phone": "9876543210"})

	for text, expected := range map[string][]string{
		"":                {"asha Verma", "Bharat 100%", "रमेश"},
		" VERMA ":         {"asha Verma"},
		"9876543210":      {"asha Verma"},
		"+91 90000 11111": {"Bharat 100%"},
		"२२२३":            {"रमेश"},
		"रमे":             {"रमेश"},
		"VE":              {"asha Verma"},
		"%":               {"Bharat 100%"},
		"_":               {},
	} {
		assert.Equal(t, expected, listNames(owner, "q", text), text)
	}
}

func TestRepeatedPhoneIsAllowedAndFoundHoweverItIsWritten(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner()
	owner.CreateCustomer(object{"name": "Asha", "phone": "+91 98765 43210"})
	owner.CreateCustomer(object{"name": "Bharat", "phone": "9876543210"})

	assert.Equal(t, []string{"Asha", "Bharat"}, listNames(owner, "phone", "098765-43210"))
	assert.Empty(t, listNames(owner, "phone", "98765"))
}

func TestArchivedCustomerMovesToTheArchivedList(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner()

	owner.Patch("/customers/"+owner.CreateCustomer().ID.String(), object{"archived": true}).RequireStatus(http.StatusOK)

	assert.Empty(t, listNames(owner, "q", ""))
	assert.Equal(t, []string{"Lotus Holidays"}, listNames(owner, "archived", "true"))
}

func TestUpdateClearsAndLogsOnlyTheGivenField(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner()
	created := owner.CreateCustomer(object{"email": "desk@example.com", "notes": "Prefers SUVs"})

	owner.Patch("/customers/"+created.ID.String(), object{"email": ""}).RequireStatus(http.StatusOK)

	diffs := owner.Server.ListLoggedDiffs(activity.EntityCustomer, activity.ActionUpdate)
	require.Len(t, diffs, 1)
	assert.JSONEq(t, `{"email": {"before": "desk@example.com", "after": null}}`, diffs[0])
}

func TestDueAmountSumsCompletedTripsAndCancellationFees(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner()
	customerID := owner.CreateCustomer().ID
	booking := object{"customer_id": customerID}
	completed := owner.CreateScheduledTrip(owner.AddMember(model.RoleDriver), booking)
	owner.StartTrip(completed.ID)
	owner.EndTrip(completed.ID)
	owner.AddEntry(completed.ID, testutil.BuildPayment("1000"))
	owner.CancelTrip(owner.CreateTrip(booking).ID, object{"cancellation_fee": "300"})
	owner.CreateTrip(booking)

	actual := testutil.Decode[customer.Customer](owner.Get("/customers/"+customerID.String()), http.StatusOK)

	assert.Equal(t, "2450.00", actual.DueAmount.String())
}
