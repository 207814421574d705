package model

import (
	"time"

	"github.com/google/uuid"
)

// Itinerary is the journey that a quotation offers and a trip carries out.
type Itinerary struct {
	CustomerID  uuid.UUID
	Pickup      string
	Drop        string
	StartAt     time.Time
	EndAt       time.Time
	VehicleType string
	Pax         int
}

// Price holds the discount and tax of a quotation or trip, and the totals of its line items.
type Price struct {
	Discount Money
	TaxPct   Decimal
	// Subtotal is rounded for display. Total comes from the exact line items.
	Subtotal Money
	Total    Money
}

// LineItem is one priced line of a quotation or trip.
type LineItem struct {
	Description string  `json:"description" minLength:"1" maxLength:"200"`
	Qty         Decimal `json:"qty"`
	Rate        Money   `json:"rate"`
}

// SavedRate is a line that an organization adds to prices often.
type SavedRate struct {
	ID          uuid.UUID
	OrgID       uuid.UUID
	ClientID    *uuid.UUID
	Description string
	Rate        Money
	VehicleType *string
}
