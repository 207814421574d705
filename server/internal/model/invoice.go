package model

import (
	"time"

	"github.com/danielgtaylor/huma/v2"
	"github.com/google/uuid"
)

// TaxScheme is how an invoice presents its tax.
type TaxScheme string

// The values of TaxScheme.
const (
	// TaxPlain is one tax line without GST wording, for a supplier without a GSTIN.
	TaxPlain TaxScheme = "plain"
	// TaxCGSTSGST is two equal halves, for a place of supply in the supplier's state.
	TaxCGSTSGST TaxScheme = "cgst_sgst"
	// TaxIGST is integrated GST, for a place of supply in another state.
	TaxIGST TaxScheme = "igst"
)

// Schema implements huma.SchemaProvider.
func (TaxScheme) Schema(huma.Registry) *huma.Schema {
	return NewEnumSchema(TaxPlain, TaxCGSTSGST, TaxIGST)
}

// InvoiceAmounts is an invoice's total, broken down: Total = TaxableValue + TaxAmount + RoundOff.
type InvoiceAmounts struct {
	Subtotal     Money   `json:"subtotal"`
	Discount     Money   `json:"discount"`
	TaxableValue Money   `json:"taxable_value"`
	TaxPct       Decimal `json:"tax_pct"`
	CGST         Money   `json:"cgst" gorm:"column:cgst"`
	SGST         Money   `json:"sgst" gorm:"column:sgst"`
	IGST         Money   `json:"igst" gorm:"column:igst"`
	TaxAmount    Money   `json:"tax_amount"`
	RoundOff     Money   `json:"round_off"`
	Total        Money   `json:"total"`
}

// InvoiceParty is the supplier or the customer of an invoice. An empty field was unset.
type InvoiceParty struct {
	Name      string `json:"name"`
	Address   string `json:"address"`
	Phone     string `json:"phone"`
	TaxID     string `json:"tax_id"`
	StateCode string `json:"state_code"`
}

// InvoiceJourney is the trip that an invoice bills.
type InvoiceJourney struct {
	Pickup  string    `json:"pickup"`
	Drop    string    `json:"drop"`
	StartAt time.Time `json:"start_at"`
	EndAt   time.Time `json:"end_at"`
	// Cancelled marks an invoice for a cancellation fee, which has no line items.
	Cancelled    bool   `json:"cancelled"`
	VehicleRegNo string `json:"vehicle_reg_no"`
	DistanceKm   *int   `json:"distance_km"`
}

// InvoiceSnapshot is the printed content of an invoice that no query filters or sums.
type InvoiceSnapshot struct {
	Supplier InvoiceParty   `json:"supplier"`
	Customer InvoiceParty   `json:"customer"`
	Journey  InvoiceJourney `json:"journey"`
	Items    []LineItem     `json:"items"`
	Terms    string         `json:"terms"`
}

// Invoice is the immutable bill for one trip. A credit note reverses it in full.
type Invoice struct {
	ID            uuid.UUID
	OrgID         uuid.UUID
	ClientID      *uuid.UUID
	TripID        uuid.UUID
	CustomerID    uuid.UUID
	Number        string
	IssueDate     Date
	CustomerName  string
	CustomerTaxID string
	TripNumber    string
	TaxScheme     TaxScheme
	// PlaceOfSupply is a two-digit GST state code. It and SAC are empty under TaxPlain.
	PlaceOfSupply string
	SAC           string `gorm:"column:sac"`
	ReverseCharge bool
	InvoiceAmounts
	Snapshot         InvoiceSnapshot `gorm:"serializer:json"`
	CreditNoteNumber *string
	CreditNoteDate   *Date
	CreditNoteReason *string
	CreatedAt        time.Time
}
