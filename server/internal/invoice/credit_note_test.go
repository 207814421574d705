package invoice_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tourmile/server/internal/activity"
	"tourmile/server/internal/invoice"
	"tourmile/server/internal/model"
	"tourmile/server/internal/testutil"
)

func TestCreditNoteHasItsOwnSeries(t *testing.T) {
	owner := newRegisteredOwner(t)
	issued := issueInvoice(owner, completeTrip(owner))

	actual := issueCreditNote(owner, issued.ID)

	assert.Equal(t, &invoice.CreditNote{Number: "CN/26-27/00001", Date: "2027-03-10", Reason: "Wrong address"}, actual.CreditNote)
}

func TestCreditedTripIsRepricedAndInvoicedAgain(t *testing.T) {
	owner := newRegisteredOwner(t)
	original := issueInvoice(owner, completeTrip(owner))
	issueCreditNote(owner, original.ID)

	owner.Patch("/trips/"+original.TripID.String(), buildPrice("4000", "5")).RequireStatus(http.StatusOK)
	corrected := issueInvoice(owner, original.TripID)

	assert.Equal(t, "INV/26-27/00002", corrected.Number)
	assert.Equal(t, "4200.00", corrected.Total.String())
	assert.Equal(t, "3150.00", getInvoice(owner, original.ID).Total.String())
}

func TestInvoicedTripCannotBeCancelled(t *testing.T) {
	owner := newRegisteredOwner(t)
	issued := issueInvoice(owner, completeTrip(owner))

	response := owner.PostStatus(issued.TripID, model.TripCancelled, testutil.Object{"text": "Booked twice"})

	response.RequireProblem(http.StatusConflict, "trip_invoiced")
}

func TestCreditedTripCanBeCancelled(t *testing.T) {
	owner := newRegisteredOwner(t)
	credited := issueCreditNote(owner, issueInvoice(owner, completeTrip(owner)).ID)

	assert.Equal(t, model.TripCancelled, owner.CancelTrip(credited.TripID).Status)
}

func TestRepeatedCreditNoteLeavesNewerInvoiceLive(t *testing.T) {
	owner := newRegisteredOwner(t)
	original := issueInvoice(owner, completeTrip(owner))
	issueCreditNote(owner, original.ID)
	corrected := issueInvoice(owner, original.TripID)

	issueCreditNote(owner, original.ID)

	assert.Equal(t, &corrected.ID, owner.GetTrip(original.TripID).InvoiceID)
}

func TestConcurrentCreditNotesUseOneNumber(t *testing.T) {
	owner := newRegisteredOwner(t)
	issued := issueInvoice(owner, completeTrip(owner))

	responses := testutil.SendConcurrently(concurrentRequestCount, func(int) *testutil.Response {
		return postCreditNote(owner, issued.ID, "Wrong address")
	})

	assert.Equal(t, map[int]int{http.StatusOK: concurrentRequestCount}, testutil.CountStatuses(responses))
	assert.Equal(t, "CN/26-27/00002", issueCreditNote(owner, issueInvoice(owner, issued.TripID).ID).CreditNote.Number)
}

func TestCreditNoteNeedsReason(t *testing.T) {
	owner := newRegisteredOwner(t)

	postCreditNote(owner, issueInvoice(owner, completeTrip(owner)).ID, "  ").RequireFieldError("reason")
}

func TestCreditNoteIsLogged(t *testing.T) {
	owner := newRegisteredOwner(t)

	issueCreditNote(owner, issueInvoice(owner, completeTrip(owner)).ID)

	diffs := owner.Server.ListLoggedDiffs(activity.EntityInvoice, activity.ActionVoid)
	require.Len(t, diffs, 1)
	assert.Contains(t, diffs[0], "Wrong address")
}
