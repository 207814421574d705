package invoice_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"tourmile/server/internal/invoice"
	"tourmile/server/internal/model"
	"tourmile/server/internal/testutil"
)

func formatAmounts(amounts model.InvoiceAmounts) string {
	return fmt.Sprintf("taxable %s, CGST %s, SGST %s, IGST %s, round-off %s, total %s",
		amounts.TaxableValue.String(), amounts.CGST.String(), amounts.SGST.String(), amounts.IGST.String(),
		amounts.RoundOff.String(), amounts.Total.String())
}

func TestInvoiceAmounts(t *testing.T) {
	owner := newRegisteredOwner(t)
	for name, testCase := range map[string]struct {
		price         testutil.Object
		placeOfSupply string
		expected      string
	}{
		"supplier's state":    {nil, "27", "taxable 3000.00, CGST 75.00, SGST 75.00, IGST 0.00, round-off 0.00, total 3150.00"},
		"another state":       {nil, "29", "taxable 3000.00, CGST 0.00, SGST 0.00, IGST 150.00, round-off 0.00, total 3150.00"},
		"halves rounded up":   {buildPrice("1001", "5"), "27", "taxable 1001.00, CGST 25.03, SGST 25.03, IGST 0.00, round-off -0.01, total 1051.05"},
		"halves rounded down": {buildPrice("1003.30", "5"), "27", "taxable 1003.30, CGST 25.08, SGST 25.08, IGST 0.00, round-off 0.01, total 1053.47"},
		"no tax":              {buildPrice("800", "0"), "27", "taxable 800.00, CGST 0.00, SGST 0.00, IGST 0.00, round-off 0.00, total 800.00"},
	} {
		actual := issueInvoice(owner, completeTrip(owner, testCase.price), testutil.Object{"place_of_supply": testCase.placeOfSupply})

		assert.Equal(t, testCase.expected, formatAmounts(actual.Amounts), name)
	}
}

func TestCancellationFeeIncludesItsTax(t *testing.T) {
	owner := newRegisteredOwner(t)
	tripID := owner.CreateTrip().ID
	owner.CancelTrip(tripID, testutil.Object{"cancellation_fee": "300"})

	actual := issueInvoice(owner, tripID)

	assert.Equal(t, "taxable 285.71, CGST 7.14, SGST 7.14, IGST 0.00, round-off 0.01, total 300.00", formatAmounts(actual.Amounts))
	assert.True(t, actual.Journey.Cancelled)
	assert.Empty(t, actual.Items)
}

func TestPlaceOfSupplyDefault(t *testing.T) {
	owner := newRegisteredOwner(t)
	for name, testCase := range map[string]struct {
		customer       testutil.Object
		expectedState  string
		expectedScheme model.TaxScheme
	}{
		"customer's state":     {testutil.Object{"state_code": "08"}, "08", model.TaxIGST},
		"customer's GSTIN":     {testutil.Object{"tax_id": karnatakaGSTIN}, "29", model.TaxIGST},
		"customer has neither": {nil, "27", model.TaxCGSTSGST},
	} {
		customerID := owner.CreateCustomer(testCase.customer).ID

		actual := issueInvoice(owner, completeTrip(owner, testutil.Object{"customer_id": customerID}))

		assert.Equal(t, testCase.expectedState, actual.PlaceOfSupply, name)
		assert.Equal(t, testCase.expectedScheme, actual.TaxScheme, name)
	}
}

func TestUnknownPlaceOfSupplyIsRefused(t *testing.T) {
	owner := newRegisteredOwner(t)

	postInvoice(owner, completeTrip(owner), testutil.Object{"place_of_supply": "55"}).RequireFieldError("place_of_supply")
}

func TestSupplierWithoutGSTINIssuesPlainInvoice(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner()

	actual := issueInvoice(owner, completeTrip(owner), testutil.Object{"place_of_supply": "29"})

	assert.Equal(t, model.TaxPlain, actual.TaxScheme)
	assert.Equal(t, "150.00", actual.Amounts.TaxAmount.String())
	assert.Empty(t, actual.PlaceOfSupply)
	assert.Empty(t, actual.SAC)
}

func TestSACDefaultsToVehicleRental(t *testing.T) {
	owner := newRegisteredOwner(t)

	assert.Equal(t, "996601", issueInvoice(owner, completeTrip(owner)).SAC)
}

func TestSACComesFromBusinessProfile(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner(func(organization *model.Organization) {
		organization.GSTIN, organization.SACCode = maharashtraGSTIN, "996412"
	})

	assert.Equal(t, "996412", issueInvoice(owner, completeTrip(owner)).SAC)
}

func TestReverseChargeIsStoredForUntaxedTrip(t *testing.T) {
	owner := newRegisteredOwner(t)

	actual := issueInvoice(owner, completeTrip(owner, buildPrice("800", "0")), testutil.Object{"reverse_charge": true})

	assert.True(t, actual.ReverseCharge)
}

func TestReverseChargeIsRefusedWhenPriceIncludesTax(t *testing.T) {
	owner := newRegisteredOwner(t)

	postInvoice(owner, completeTrip(owner), testutil.Object{"reverse_charge": true}).RequireFieldError("reverse_charge")
}

func TestPreviewEqualsIssuedInvoice(t *testing.T) {
	owner := newRegisteredOwner(t)
	tripID := completeTrip(owner)

	preview := testutil.Decode[invoice.InvoiceContent](
		owner.Get("/trips/"+tripID.String()+"/invoice-preview?place_of_supply=29"), http.StatusOK)

	assert.Equal(t, preview, issueInvoice(owner, tripID, testutil.Object{"place_of_supply": "29"}).InvoiceContent)
}
