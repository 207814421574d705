package invoice_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tourmile/server/internal/activity"
	"tourmile/server/internal/invoice"
	"tourmile/server/internal/model"
	"tourmile/server/internal/testutil"
)

func TestInvoiceDescribesPartiesAndJourney(t *testing.T) {
	owner := newRegisteredOwner(t)

	actual := issueInvoice(owner, completeTrip(owner))

	assert.Equal(t, model.InvoiceParty{Name: "Aravalli Tours", TaxID: maharashtraGSTIN, StateCode: "27"}, actual.Supplier)
	assert.Equal(t, "Lotus Holidays", actual.Customer.Name)
	assert.Equal(t, new(300), actual.Journey.DistanceKm)
	assert.Len(t, actual.Items, 2)
}

func TestClosedTripCanBeInvoiced(t *testing.T) {
	owner := newRegisteredOwner(t)
	closedTrip := owner.CloseTrip(completeTrip(owner))

	assert.Equal(t, closedTrip.AgreedAmount, issueInvoice(owner, closedTrip.ID).Total)
}

func TestTripThatIsNotBillableIsRefused(t *testing.T) {
	owner := newRegisteredOwner(t)
	unassigned := owner.CreateTrip()
	scheduled := owner.CreateScheduledTrip(owner.AddMember(model.RoleDriver))
	inProgress := owner.StartTrip(owner.CreateScheduledTrip(owner.AddMember(model.RoleDriver)).ID)
	cancelledWithoutFee := owner.CancelTrip(owner.CreateTrip().ID)

	for _, tripID := range []uuid.UUID{unassigned.ID, scheduled.ID, inProgress.ID, cancelledWithoutFee.ID} {
		postInvoice(owner, tripID).RequireProblem(http.StatusConflict, "trip_not_billable")
	}
}

func TestTripOfAnotherOrganizationIsNotFound(t *testing.T) {
	owner := newRegisteredOwner(t)

	postInvoice(owner.Server.CreateOwner(), completeTrip(owner)).RequireProblem(http.StatusNotFound, "not_found")
}

func TestSecondLiveInvoiceIsRefused(t *testing.T) {
	owner := newRegisteredOwner(t)
	tripID := completeTrip(owner)
	issueInvoice(owner, tripID)

	postInvoice(owner, tripID).RequireProblem(http.StatusConflict, "invoice_exists")
}

func TestReplayReturnsOriginalInvoice(t *testing.T) {
	owner := newRegisteredOwner(t)
	tripID, identity := completeTrip(owner), testutil.Object{"client_id": uuid.New()}
	expected := issueInvoice(owner, tripID, identity)

	actual := testutil.Decode[invoice.Invoice](postInvoice(owner, tripID, identity), http.StatusOK)

	assert.Equal(t, expected, actual)
}

func TestTripNamesItsLiveInvoice(t *testing.T) {
	owner := newRegisteredOwner(t)
	issued := issueInvoice(owner, completeTrip(owner))

	assert.Equal(t, &issued.ID, owner.GetTrip(issued.TripID).InvoiceID)
}

func TestInvoicedTripCannotBeRepriced(t *testing.T) {
	owner := newRegisteredOwner(t)
	issued := issueInvoice(owner, completeTrip(owner))

	owner.Patch("/trips/"+issued.TripID.String(), buildPrice("5000", "5")).RequireProblem(http.StatusConflict, "trip_invoiced")
}

func TestInvoiceTotalEqualsAgreedAmountWhenRacingWithRepricing(t *testing.T) {
	owner := newRegisteredOwner(t)
	for range 10 {
		tripID := completeTrip(owner)

		responses := testutil.SendConcurrently(2, func(index int) *testutil.Response {
			if index == 0 {
				return postInvoice(owner, tripID)
			}
			return owner.Patch("/trips/"+tripID.String(), buildPrice("5000", "5"))
		})

		assert.Equal(t, owner.GetTrip(tripID).AgreedAmount, testutil.Decode[invoice.Invoice](responses[0], http.StatusCreated).Total)
	}
}

func TestInvoiceKeepsItsContentWhenRecordsChange(t *testing.T) {
	owner := newRegisteredOwner(t)
	expected := issueInvoice(owner, completeTrip(owner))

	owner.Patch("/customers/"+expected.CustomerID.String(), testutil.Object{"name": "Renamed"}).RequireStatus(http.StatusOK)
	owner.Patch("/trips/"+expected.TripID.String(), testutil.Object{"drop": "Elsewhere"}).RequireStatus(http.StatusOK)
	require.NoError(t, owner.Server.DB.Model(&owner.Organization).Update("name", "Renamed").Error)

	assert.Equal(t, expected, getInvoice(owner, expected.ID))
}

func TestInvoiceReportsCurrentBalance(t *testing.T) {
	owner := newRegisteredOwner(t)
	issued := issueInvoice(owner, completeTrip(owner))

	owner.AddEntry(issued.TripID, testutil.BuildPayment("1000"))

	assert.Equal(t, "2150.00", getInvoice(owner, issued.ID).BalanceDue.String())
}

func TestDatabaseRefusesToChangeInvoice(t *testing.T) {
	owner := newRegisteredOwner(t)
	issueInvoice(owner, completeTrip(owner))

	err := owner.Server.DB.Exec("UPDATE invoices SET customer_name = 'Someone else'").Error

	assert.ErrorContains(t, err, "is immutable")
}

func TestOrganizationWithInvoicesCanBeDeleted(t *testing.T) {
	owner := newRegisteredOwner(t)
	issueInvoice(owner, completeTrip(owner))

	assert.NoError(t, owner.Server.DB.Delete(&owner.Organization).Error)
}

func TestIssuingIsLogged(t *testing.T) {
	owner := newRegisteredOwner(t)

	issueInvoice(owner, completeTrip(owner))

	diffs := owner.Server.ListLoggedDiffs(activity.EntityInvoice, activity.ActionCreate)
	require.Len(t, diffs, 1)
	assert.Contains(t, diffs[0], "3150.00")
}
