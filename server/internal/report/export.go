package report

import (
	"context"
	"io"

	"github.com/danielgtaylor/huma/v2"
	"gorm.io/gorm"

	"tourmile/server/internal/apierror"
	"tourmile/server/internal/model"
)

// maxConcurrentExports bounds the database connections that slow downloads can hold.
const maxConcurrentExports = 3

// ExportKind names a CSV file.
type ExportKind string

// The values of ExportKind.
const (
	ExportTrips    ExportKind = "trips"
	ExportEntries  ExportKind = "entries"
	ExportInvoices ExportKind = "invoices"
)

// Schema implements huma.SchemaProvider.
func (ExportKind) Schema(huma.Registry) *huma.Schema {
	return model.NewEnumSchema(ExportTrips, ExportEntries, ExportInvoices)
}

var exportBuilders = map[ExportKind]func(*gorm.DB, model.Actor, Period) (*gorm.DB, []column){
	ExportTrips:    buildTripExport,
	ExportEntries:  buildEntryExport,
	ExportInvoices: buildInvoiceExport,
}

// StartExport returns the function that writes the file. The caller must call it exactly once.
func (s Service) StartExport(actor model.Actor, kind ExportKind, period Period) (func(context.Context, io.Writer) error, error) {
	if err := period.validate(); err != nil {
		return nil, err
	}
	select {
	case s.exportSemaphore <- struct{}{}:
	default:
		return nil, apierror.RateLimited.New("%d exports are already running", maxConcurrentExports)
	}

	return func(ctx context.Context, output io.Writer) error {
		defer func() { <-s.exportSemaphore }()
		query, columns := exportBuilders[kind](s.DB.WithContext(ctx), actor, period)
		return writeCSV(output, query, columns, actor.Location)
	}, nil
}

// buildTripExport lists the trips that start in the period, so that consecutive periods repeat none.
func buildTripExport(db *gorm.DB, actor model.Actor, period Period) (*gorm.DB, []column) {
	query := db.Table("trips").
		Joins("JOIN customers ON customers.id = trips.customer_id").
		Joins("LEFT JOIN members drivers ON drivers.id = trips.driver_id").
		Joins("LEFT JOIN vehicles ON vehicles.id = trips.vehicle_id").
		Where("trips.org_id = ?", actor.OrgID).
		Where(period.buildCondition("trips.start_at", actor.Location)).
		Order("trips.start_at, trips.id")

	return query, []column{
		{"Trip", "trips.number", formatText},
		{"Status", "trips.status", formatEnum},
		{"Start", "trips.start_at", formatTime},
		{"End", "trips.end_at", formatTime},
		{"Customer", "customers.name", formatText},
		{"Phone", "customers.phone", formatText},
		{"Pickup", "trips.pickup", formatText},
		{"Drop", `trips."drop"`, formatText},
		{"Passengers", "trips.pax", formatPlain},
		{"Driver", model.BuildMemberNameSQL("drivers"), formatText},
		{"Vehicle", "vehicles.reg_no", formatText},
		{"Start odometer", "trips.start_odo", formatPlain},
		{"End odometer", "trips.end_odo", formatPlain},
		{"Distance (km)", "trips.end_odo - trips.start_odo", formatPlain},
		{"Agreed amount", "trips.agreed_amount", formatPlain},
		{"Paid", "trips.paid_amount", formatPlain},
		{"Written off", "trips.written_off_amount", formatPlain},
		{"Balance due", "trips.balance_due", formatPlain},
		{"Expenses", "trips.expense_amount", formatPlain},
	}
}

// buildEntryExport lists payments, refunds and expenses. Its two amount columns add up to the period's Earnings.
func buildEntryExport(db *gorm.DB, actor model.Actor, period Period) (*gorm.DB, []column) {
	query := db.Table("(?) AS entries", selectMoneyEntries(db, actor, period)).
		Joins("JOIN trips ON trips.id = entries.trip_id").
		Joins("JOIN customers ON customers.id = trips.customer_id").
		Joins("JOIN members authors ON authors.id = entries.author_id").
		Joins("LEFT JOIN members cash_members ON cash_members.id = entries.cash_member_id").
		Joins("LEFT JOIN vehicles ON vehicles.id = trips.vehicle_id").
		Order("entries.created_at, entries.id")

	return query, []column{
		{"Date", "entries.created_at", formatTime},
		{"Trip", "trips.number", formatText},
		{"Customer", "customers.name", formatText},
		{"Vehicle", "vehicles.reg_no", formatText},
		{"Type", "entries.type", formatEnum},
		{"Method", "entries.method", formatEnum},
		{"Category", "entries.category", formatEnum},
		{"Revenue", "CASE entries.type WHEN 'payment' THEN entries.amount WHEN 'refund' THEN -entries.amount END", formatPlain},
		{"Expense", "CASE entries.type WHEN 'expense' THEN entries.amount END", formatPlain},
		{"Driver cash", model.BuildMemberNameSQL("cash_members"), formatText},
		{"Recorded by", model.BuildMemberNameSQL("authors"), formatText},
		{"Note", "entries.text", formatText},
	}
}

// buildInvoiceExport lists invoices and credit notes, each on its own date. A credit note's amounts are negative.
func buildInvoiceExport(db *gorm.DB, actor model.Actor, period Period) (*gorm.DB, []column) {
	query := db.Table("invoices").
		Joins(`CROSS JOIN LATERAL (VALUES
			('invoice', invoices.number, invoices.issue_date, 1, NULL),
			('credit_note', invoices.credit_note_number, invoices.credit_note_date, -1, invoices.number)
		) AS documents (type, number, date, sign, reversed_number)`).
		Where("invoices.org_id = ? AND documents.date BETWEEN ? AND ?", actor.OrgID, period.From, period.To).
		Order("documents.date, documents.sign DESC, documents.number")

	return query, []column{
		{"Date", "to_char(documents.date, 'YYYY-MM-DD')", formatPlain},
		{"Type", "documents.type", formatEnum},
		{"Number", "documents.number", formatText},
		{"Against invoice", "documents.reversed_number", formatText},
		{"Trip", "invoices.trip_number", formatText},
		{"Customer", "invoices.customer_name", formatText},
		{"Customer tax ID", "invoices.customer_tax_id", formatText},
		{"Place of supply", "invoices.place_of_supply", formatText},
		{"SAC", "invoices.sac", formatText},
		{"Reverse charge", "CASE WHEN invoices.reverse_charge THEN 'Yes' ELSE 'No' END", formatPlain},
		{"Taxable value", "documents.sign * invoices.taxable_value", formatPlain},
		{"Tax %", "invoices.tax_pct", formatPlain},
		{"CGST", "documents.sign * invoices.cgst", formatPlain},
		{"SGST", "documents.sign * invoices.sgst", formatPlain},
		{"IGST", "documents.sign * invoices.igst", formatPlain},
		{"Total tax", "documents.sign * invoices.tax_amount", formatPlain},
		{"Round-off", "documents.sign * invoices.round_off", formatPlain},
		{"Total", "documents.sign * invoices.total", formatPlain},
	}
}
