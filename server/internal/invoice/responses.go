package invoice

import (
	"github.com/google/uuid"

	"tourmile/server/internal/model"
)

// CreditNote reverses an invoice in full.
type CreditNote struct {
	Number string     `json:"number"`
	Date   model.Date `json:"date"`
	Reason string     `json:"reason"`
}

// InvoiceSummary is an invoice in a list.
type InvoiceSummary struct {
	ID           uuid.UUID   `json:"id" format:"uuid"`
	Number       string      `json:"number"`
	IssueDate    model.Date  `json:"issue_date"`
	TripID       uuid.UUID   `json:"trip_id" format:"uuid"`
	TripNumber   string      `json:"trip_number"`
	CustomerID   uuid.UUID   `json:"customer_id" format:"uuid"`
	CustomerName string      `json:"customer_name"`
	Total        model.Money `json:"total"`
	CreditNote   *CreditNote `json:"credit_note,omitempty"`
	TripBalance
}

// TripBalance is the current state of the invoiced trip's payments. It is the only part of an invoice that changes.
type TripBalance struct {
	PaidAmount       model.Money `json:"paid_amount"`
	WrittenOffAmount model.Money `json:"written_off_amount"`
	BalanceDue       model.Money `json:"balance_due"`
}

// InvoiceContent is what an invoice states, apart from its number and date.
type InvoiceContent struct {
	model.InvoiceSnapshot
	TaxScheme     model.TaxScheme      `json:"tax_scheme"`
	PlaceOfSupply string               `json:"place_of_supply"`
	SAC           string               `json:"sac"`
	ReverseCharge bool                 `json:"reverse_charge"`
	Amounts       model.InvoiceAmounts `json:"amounts"`
}

// Invoice is an issued invoice.
type Invoice struct {
	InvoiceSummary
	InvoiceContent
}

type invoiceRow struct {
	model.Invoice
	TripBalance
}

func newSummary(row invoiceRow) InvoiceSummary {
	summary := InvoiceSummary{
		ID:           row.ID,
		Number:       row.Number,
		IssueDate:    row.IssueDate,
		TripID:       row.TripID,
		TripNumber:   row.TripNumber,
		CustomerID:   row.CustomerID,
		CustomerName: row.CustomerName,
		Total:        row.Total,
		TripBalance:  row.TripBalance,
	}
	if row.CreditNoteNumber != nil {
		summary.CreditNote = &CreditNote{Number: *row.CreditNoteNumber, Date: *row.CreditNoteDate, Reason: *row.CreditNoteReason}
	}
	return summary
}

func newContent(invoice model.Invoice) InvoiceContent {
	return InvoiceContent{
		InvoiceSnapshot: invoice.Snapshot,
		TaxScheme:       invoice.TaxScheme,
		PlaceOfSupply:   invoice.PlaceOfSupply,
		SAC:             invoice.SAC,
		ReverseCharge:   invoice.ReverseCharge,
		Amounts:         invoice.InvoiceAmounts,
	}
}
