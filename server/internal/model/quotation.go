package model

import (
	"time"

	"github.com/danielgtaylor/huma/v2"
	"github.com/google/uuid"
)

// QuotationStatus is the state of a quotation.
type QuotationStatus string

// The values of QuotationStatus.
const (
	QuotationDraft     QuotationStatus = "draft"
	QuotationSent      QuotationStatus = "sent"
	QuotationAccepted  QuotationStatus = "accepted"
	QuotationRejected  QuotationStatus = "rejected"
	QuotationExpired   QuotationStatus = "expired"
	QuotationConverted QuotationStatus = "converted"
)

// Schema implements huma.SchemaProvider.
func (QuotationStatus) Schema(huma.Registry) *huma.Schema {
	return NewEnumSchema(
		QuotationDraft, QuotationSent, QuotationAccepted,
		QuotationRejected, QuotationExpired, QuotationConverted,
	)
}

// Quotation is a priced offer to a customer.
type Quotation struct {
	ID       uuid.UUID
	OrgID    uuid.UUID
	ClientID *uuid.UUID
	Number   string
	Itinerary
	Price
	ValidUntil Date
	// Status is the stored state, which lags behind expiry. Read it through StatusOn.
	Status    QuotationStatus
	TripID    *uuid.UUID
	CreatedAt time.Time
	UpdatedAt time.Time
}

// StatusOn returns the status on the date today, whether or not the expiry job has run.
func (q Quotation) StatusOn(today Date) QuotationStatus {
	if (q.Status == QuotationDraft || q.Status == QuotationSent) && q.ValidUntil < today {
		return QuotationExpired
	}
	return q.Status
}

// QuoteItem is a line item of a quotation.
type QuoteItem struct {
	QuotationID uuid.UUID
	Position    int
	LineItem
}
