package invoice

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tourmile/server/internal/database"
	"tourmile/server/internal/model"
	"tourmile/server/internal/trip"
)

const (
	// searchExpression matches the index invoices_search_idx.
	searchExpression = "(invoices.number || ' ' || invoices.trip_number || ' ' || invoices.customer_name)"
	summaryColumns   = `invoices.id, invoices.number, issue_date, trip_id, trip_number, invoices.customer_id, customer_name,
		invoices.total, credit_note_number, credit_note_date, credit_note_reason, invoices.created_at`
)

// ListRequest filters the list of invoices.
type ListRequest struct {
	database.PageRequest
	Query  string    `query:"q" maxLength:"100" doc:"Searches the invoice number, trip number and customer name"`
	Status string    `query:"status" enum:"unpaid,credited"`
	TripID uuid.UUID `query:"trip_id" format:"uuid"`
}

var newestFirst = database.Order[invoiceRow]{
	Columns:    []string{"invoices.created_at", "invoices.id"},
	GetKey:     func(row invoiceRow) []any { return []any{row.CreatedAt, row.ID} },
	Descending: true,
}

func (s service) listInvoices(ctx context.Context, actor model.Actor, request ListRequest) (database.Page[InvoiceSummary], error) {
	query := selectInvoices(s.DB.WithContext(ctx), summaryColumns).Where("invoices.org_id = ?", actor.OrgID)
	if searchText := strings.TrimSpace(request.Query); searchText != "" {
		query = query.Where(database.BuildSearchCondition(searchExpression, searchText))
	}
	if request.TripID != uuid.Nil {
		query = query.Where("invoices.trip_id = ?", request.TripID)
	}
	switch request.Status {
	case "unpaid":
		query = query.Where("trips.invoice_id IS NOT NULL AND trips.invoice_id = invoices.id AND " + model.TripDueCondition)
	case "credited":
		query = query.Where("invoices.credit_note_number IS NOT NULL")
	}
	page, err := database.FindPage(query, request.PageRequest, newestFirst)
	return database.MapPage(page, newSummary), err
}

func (s service) previewInvoice(ctx context.Context, actor model.Actor, tripID uuid.UUID, options GSTOptions) (InvoiceContent, error) {
	db := s.DB.WithContext(ctx)
	billedTrip, err := trip.Find(db, actor, tripID)
	if err != nil {
		return InvoiceContent{}, err
	}
	draft, err := buildDraft(db, billedTrip, options)
	return newContent(draft), err
}

func findInvoice(db *gorm.DB, orgID, id uuid.UUID) (Invoice, error) {
	row, err := database.FindByID[invoiceRow](selectInvoices(db, "invoices.*"), orgID, id)
	return Invoice{InvoiceSummary: newSummary(row), InvoiceContent: newContent(row.Invoice)}, err
}

func selectInvoices(db *gorm.DB, invoiceColumns string) *gorm.DB {
	return db.Table("invoices").
		Select(invoiceColumns + ", trips.paid_amount, trips.written_off_amount, trips.balance_due").
		Joins("JOIN trips ON trips.org_id = invoices.org_id AND trips.id = invoices.trip_id")
}
