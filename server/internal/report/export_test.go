package report_test

import (
	"bytes"
	"encoding/csv"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tourmile/server/internal/invoice"
	"tourmile/server/internal/model"
	"tourmile/server/internal/testutil"
)

// exportColumns downloads March's file and returns, for each row, the cells under headers.
func exportColumns(owner *testutil.Client, kind string, headers ...string) [][]string {
	body := owner.Get("/exports/" + kind + "?" + march).RequireStatus(http.StatusOK).Body
	rows, err := csv.NewReader(bytes.NewReader(bytes.TrimPrefix(body, []byte("\uFEFF")))).ReadAll()
	require.NoError(owner.Server.T, err)
	return mapItems(rows[1:], func(row []string) []string {
		return mapItems(headers, func(header string) string { return row[slices.Index(rows[0], header)] })
	})
}

func TestExportIsANamedUTF8FileThatExcelRecognizes(t *testing.T) {
	response := newOwner(t).Get("/exports/trips?" + march).RequireStatus(http.StatusOK)

	assert.Equal(t, "text/csv; charset=utf-8", response.Header.Get("Content-Type"))
	assert.Equal(t, "attachment; filename=trips_2027-03-01_2027-03-31.csv", response.Header.Get("Content-Disposition"))
	assert.Regexp(t, "^\uFEFFTrip,Status,.*\r\n$", string(response.Body))
}

func TestTripExportListsTripsThatStartInThePeriodInLocalTime(t *testing.T) {
	owner := newOwner(t)
	owner.CreateTrip(buildInterval("2027-02-28T23:59", "2027-03-02T10:00"))
	owner.AddEntry(createCompletedTrip(owner, 0).ID, testutil.BuildPayment("4000"))
	owner.CreateTrip(buildInterval("2027-03-01T00:00", "2027-03-02T10:00"))

	actual := exportColumns(owner, "trips", "Trip", "Status", "Start", "Driver", "Distance (km)", "Agreed amount", "Balance due")

	assert.Equal(t, [][]string{
		{"T-0003", "Unassigned", "2027-03-01 00:00", "", "", "3150.00", "3150.00"},
		{"T-0002", "Completed", "2027-03-10 08:30", "Test driver", "300", "3150.00", "-850.00"},
	}, actual)
}

func TestEntryExportListsTheMoneyBehindEarnings(t *testing.T) {
	owner := newOwner(t)
	driver := owner.AddMember(model.RoleDriver)
	created := owner.CreateScheduledTrip(driver)
	owner.AddEntry(created.ID, testutil.BuildPayment("1000"), buildCaptureTime("2027-03-01T10:00"), object{"method": "upi"})
	owner.AddEntry(created.ID, testutil.BuildRefund("700"), buildCaptureTime("2027-03-02T10:00"))
	owner.PostVoid(owner.AddEntry(created.ID, testutil.BuildExpense("999"))).RequireStatus(http.StatusOK)
	driver.StartTrip(created.ID)
	driver.AddEntry(created.ID, testutil.BuildExpense("250.50"), object{"category": "driver_allowance"})

	actual := exportColumns(owner, "entries", "Type", "Method", "Category", "Revenue", "Expense", "Driver cash")

	assert.Equal(t, [][]string{
		{"Payment", "UPI", "", "1000.00", "", ""},
		{"Refund", "Cash", "", "-700.00", "", ""},
		{"Expense", "", "Driver allowance", "", "250.50", "Test driver"},
	}, actual)
}

func TestInvoiceExportListsACreditNoteAsANegativeRowOnItsOwnDate(t *testing.T) {
	owner := newOwner(t)
	body := object{"client_id": uuid.New(), "trip_id": createCompletedTrip(owner, 0).ID}
	issued := testutil.Decode[invoice.Invoice](owner.Post("/invoices", body), http.StatusCreated)
	owner.Server.Clock.Advance(48 * time.Hour)
	owner.Post("/invoices/"+issued.ID.String()+"/credit-note", object{"reason": "Wrong name"}).RequireStatus(http.StatusOK)

	actual := exportColumns(owner, "invoices", "Date", "Type", "Against invoice", "Taxable value", "Total tax", "Total")

	assert.Equal(t, [][]string{
		{"2027-03-10", "Invoice", "", "3000.00", "150.00", "3150.00"},
		{"2027-03-12", "Credit note", issued.Number, "-3000.00", "-150.00", "-3150.00"},
	}, actual)
}

func TestExportKeepsTextAsTyped(t *testing.T) {
	owner := newOwner(t)
	expected := "राम \"R&D\", தமிழ் - 2"
	owner.CreateTrip(object{"customer_id": owner.CreateCustomer(object{"name": expected}).ID})

	assert.Equal(t, [][]string{{expected}}, exportColumns(owner, "trips", "Customer"))
}

func TestExportRunsNoTextAsAFormula(t *testing.T) {
	owner := newOwner(t)
	var expected [][]string
	for pickup, cell := range map[string]string{
		"=1+1": "'=1+1", "+1+1": "'+1+1", "-1+1": "'-1+1", "@SUM(A1)": "'@SUM(A1)", "＝1+1": "'＝1+1", "Gate;=1+1": "Gate;'=1+1",
	} {
		owner.CreateTrip(object{"pickup": pickup})
		expected = append(expected, []string{cell})
	}

	assert.ElementsMatch(t, expected, exportColumns(owner, "trips", "Pickup"))
}

func TestExportExcludesOtherOrganizations(t *testing.T) {
	other := newOwner(t)
	completed := createCompletedTrip(other, 0)
	other.AddEntry(completed.ID, testutil.BuildPayment("100"))
	other.Post("/invoices", object{"client_id": uuid.New(), "trip_id": completed.ID}).RequireStatus(http.StatusCreated)
	owner := other.Server.CreateOwner()

	for _, kind := range []string{"trips", "entries", "invoices"} {
		assert.Empty(t, exportColumns(owner, kind), kind)
	}
}

func TestExportRejectsAnUnknownKind(t *testing.T) {
	newOwner(t).Get("/exports/members?" + march).RequireFieldError("kind")
}
