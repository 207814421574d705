package invoice_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tourmile/server/internal/database"
	"tourmile/server/internal/invoice"
	"tourmile/server/internal/testutil"
)

func TestListPagesNewestFirst(t *testing.T) {
	owner := newRegisteredOwner(t)
	for range 3 {
		issueInvoice(owner, completeTrip(owner))
		owner.Server.Clock.Advance(time.Minute)
	}

	firstPage := testutil.Decode[database.Page[invoice.InvoiceSummary]](owner.Get("/invoices?limit=1"), http.StatusOK)

	require.NotNil(t, firstPage.NextCursor)
	assert.Equal(t, []string{"INV/26-27/00002", "INV/26-27/00001"}, listNumbers(owner, "?cursor="+*firstPage.NextCursor))
}

func TestListRowEqualsSummaryOfInvoice(t *testing.T) {
	owner := newRegisteredOwner(t)
	credited := issueCreditNote(owner, issueInvoice(owner, completeTrip(owner)).ID)

	actual := testutil.ListItems[invoice.InvoiceSummary](owner, "/invoices")

	assert.Equal(t, []invoice.InvoiceSummary{credited.InvoiceSummary}, actual)
}

func TestListFilters(t *testing.T) {
	owner := newRegisteredOwner(t)
	customerID := owner.CreateCustomer(testutil.Object{"name": "100% Travel"}).ID
	unpaid := issueInvoice(owner, completeTrip(owner, testutil.Object{"customer_id": customerID}))
	paid := issueInvoice(owner, completeTrip(owner))
	owner.AddEntry(paid.TripID, testutil.BuildPayment("3150"))
	credited := issueCreditNote(owner, issueInvoice(owner, completeTrip(owner)).ID)

	for query, expected := range map[string]string{
		"?status=unpaid":                   unpaid.Number,
		"?status=credited":                 credited.Number,
		"?trip_id=" + paid.TripID.String(): paid.Number,
		"?q=inv/26-27/00002":               paid.Number,
		"?q=" + credited.TripNumber:        credited.Number,
		"?q=%25":                           unpaid.Number,
	} {
		assert.Equal(t, []string{expected}, listNumbers(owner, query), query)
	}
}

func TestListOmitsOtherOrganizations(t *testing.T) {
	owner := newRegisteredOwner(t)
	issueInvoice(owner, completeTrip(owner))

	assert.Empty(t, listNumbers(owner.Server.CreateOwner(), ""))
}
