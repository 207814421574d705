package organization_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tourmile/server/internal/activity"
	"tourmile/server/internal/organization"
	"tourmile/server/internal/testutil"
)

const maharashtraGSTIN = "27AAPFU0939F1ZV"

func updateSettings(owner *testutil.Client, body testutil.Object) organization.Organization {
	owner.Server.T.Helper()
	return testutil.Decode[organization.Organization](owner.Patch("/organization", body), http.StatusOK)
}

func TestUpdateSettingsKeepsAbsentFields(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner()
	updateSettings(owner, testutil.Object{"address": "MI Road, Jaipur", "default_tax_pct": "5", "upi_address": "aravalli@upi"})

	updateSettings(owner, testutil.Object{"name": "Thar Cabs", "upi_address": ""})

	actual := testutil.Decode[organization.Organization](owner.Get("/organization"), http.StatusOK)
	assert.Equal(t, "Thar Cabs", actual.Name)
	assert.Equal(t, "MI Road, Jaipur", actual.Address)
	assert.Equal(t, "5", actual.DefaultTaxPct.String())
	assert.Empty(t, actual.UPIAddress)
}

func TestUpdateSettingsLogsChangedFields(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner()

	updateSettings(owner, testutil.Object{"name": "Thar Cabs", "currency": "INR"})

	diffs := owner.Server.ListLoggedDiffs(activity.EntityOrganization, activity.ActionUpdate)
	require.Len(t, diffs, 1)
	assert.JSONEq(t, `{"name": {"before": "Aravalli Tours", "after": "Thar Cabs"}}`, diffs[0])
}

func TestUpdateSettingsNamesInvalidField(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner()

	for field, value := range map[string]string{
		"name": " ", "phone": "call us", "currency": "RUP", "timezone": "IST+5", "gstin": "22AAAAA0000A1Z5", "state_code": "40",
		"sac_code": "99A", "upi_address": "aravalli", "default_tax_pct": "100.01",
	} {
		owner.Patch("/organization", testutil.Object{field: value}).RequireFieldError(field)
	}
}

func TestGSTINIsNormalizedAndSetsState(t *testing.T) {
	actual := updateSettings(testutil.NewServer(t).CreateOwner(), testutil.Object{"gstin": "27 aapfu0939f 1zv"})

	assert.Equal(t, maharashtraGSTIN, actual.GSTIN)
	assert.Equal(t, "27", actual.StateCode)
}

func TestStateMustMatchGSTIN(t *testing.T) {
	response := testutil.NewServer(t).CreateOwner().Patch("/organization", testutil.Object{"gstin": maharashtraGSTIN, "state_code": "08"})

	response.RequireProblem(http.StatusUnprocessableEntity, "gstin_state_mismatch")
}

func TestOtherCurrencyHasNoGSTOrUPI(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner()
	updateSettings(owner, testutil.Object{"gstin": maharashtraGSTIN, "upi_address": "aravalli@upi"})

	actual := updateSettings(owner, testutil.Object{"currency": "usd"})

	assert.Equal(t, "USD", actual.Currency)
	assert.Empty(t, actual.GSTIN)
	assert.Empty(t, actual.UPIAddress)
}

func TestCurrencyIsFixedByQuotationOrTrip(t *testing.T) {
	server := testutil.NewServer(t)
	ownerWithQuotation, ownerWithTrip := server.CreateOwner(), server.CreateOwner()
	ownerWithQuotation.CreateQuotation()
	ownerWithTrip.CreateTrip()

	for _, owner := range []*testutil.Client{ownerWithQuotation, ownerWithTrip} {
		owner.Patch("/organization", testutil.Object{"currency": "USD"}).RequireProblem(http.StatusConflict, "currency_locked")
		assert.True(t, updateSettings(owner, testutil.Object{"currency": "INR"}).CurrencyLocked)
	}
}

func TestTimezoneChangeAppliesToNextRequest(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner()

	updateSettings(owner, testutil.Object{"timezone": "Asia/Dubai"})

	assert.Equal(t, "Asia/Dubai", owner.GetActor().Location.String())
}
