package invoice_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"tourmile/server/internal/invoice"
	"tourmile/server/internal/model"
	"tourmile/server/internal/testutil"
)

const (
	maharashtraGSTIN = "27AAPFU0939F1ZV"
	karnatakaGSTIN   = "29AAGCB7383J1Z4"
)

// newRegisteredOwner returns the Owner of an organization with a GSTIN in Maharashtra.
func newRegisteredOwner(t *testing.T) *testutil.Client {
	return testutil.NewServer(t).CreateOwner(func(organization *model.Organization) {
		organization.GSTIN, organization.StateCode = maharashtraGSTIN, "27"
	})
}

// completeTrip returns the id of a completed trip, which totals 3150.00 by default.
func completeTrip(owner *testutil.Client, overrides ...testutil.Object) uuid.UUID {
	tripID := owner.CreateScheduledTrip(owner.AddMember(model.RoleDriver), overrides...).ID
	owner.StartTrip(tripID)
	owner.EndTrip(tripID)
	return tripID
}

func buildPrice(rate, taxPct string) testutil.Object {
	items := []testutil.Object{{"description": "Fare", "qty": "1", "rate": rate}}
	return testutil.Object{"items": items, "discount": "0", "tax_pct": taxPct}
}

func postInvoice(owner *testutil.Client, tripID uuid.UUID, overrides ...testutil.Object) *testutil.Response {
	return owner.Post("/invoices", testutil.Merge(testutil.Object{"trip_id": tripID}, overrides...))
}

func issueInvoice(owner *testutil.Client, tripID uuid.UUID, overrides ...testutil.Object) invoice.Invoice {
	return testutil.Decode[invoice.Invoice](postInvoice(owner, tripID, overrides...), http.StatusCreated)
}

func getInvoice(owner *testutil.Client, id uuid.UUID) invoice.Invoice {
	return testutil.Decode[invoice.Invoice](owner.Get("/invoices/"+id.String()), http.StatusOK)
}

func postCreditNote(owner *testutil.Client, id uuid.UUID, reason string) *testutil.Response {
	return owner.Post("/invoices/"+id.String()+"/credit-note", testutil.Object{"reason": reason})
}

func issueCreditNote(owner *testutil.Client, id uuid.UUID) invoice.Invoice {
	return testutil.Decode[invoice.Invoice](postCreditNote(owner, id, "Wrong address"), http.StatusOK)
}

func listNumbers(owner *testutil.Client, query string) []string {
	var numbers []string
	for _, summary := range testutil.ListItems[invoice.InvoiceSummary](owner, "/invoices"+query) {
		numbers = append(numbers, summary.Number)
	}
	return numbers
}
