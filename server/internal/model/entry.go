package model

import (
	"time"

	"github.com/danielgtaylor/huma/v2"
	"github.com/google/uuid"
)

// EntryType is the kind of a timeline entry.
type EntryType string

// The values of EntryType.
const (
	EntryStatus             EntryType = "status"
	EntryOdometer           EntryType = "odometer"
	EntryCheckpoint         EntryType = "checkpoint"
	EntryExpense            EntryType = "expense"
	EntryPayment            EntryType = "payment"
	EntryRefund             EntryType = "refund"
	EntryNote               EntryType = "note"
	EntryPhoto              EntryType = "photo"
	EntryPriceChange        EntryType = "price_change"
	EntryOdometerCorrection EntryType = "odometer_correction"
)

// Schema implements huma.SchemaProvider.
func (EntryType) Schema(huma.Registry) *huma.Schema {
	return NewEnumSchema(
		EntryStatus, EntryOdometer, EntryCheckpoint, EntryExpense, EntryPayment,
		EntryRefund, EntryNote, EntryPhoto, EntryPriceChange, EntryOdometerCorrection,
	)
}

// ExpenseCategory is what an expense paid for.
type ExpenseCategory string

// The values of ExpenseCategory.
const (
	CategoryFuel            ExpenseCategory = "fuel"
	CategoryToll            ExpenseCategory = "toll"
	CategoryParking         ExpenseCategory = "parking"
	CategoryFood            ExpenseCategory = "food"
	CategoryDriverAllowance ExpenseCategory = "driver_allowance"
	CategoryRepair          ExpenseCategory = "repair"
	CategoryOther           ExpenseCategory = "other"
)

// Schema implements huma.SchemaProvider.
func (ExpenseCategory) Schema(huma.Registry) *huma.Schema {
	return NewEnumSchema(
		CategoryFuel, CategoryToll, CategoryParking, CategoryFood,
		CategoryDriverAllowance, CategoryRepair, CategoryOther,
	)
}

// PaymentMethod is how a payment or refund was made.
type PaymentMethod string

// The values of PaymentMethod.
const (
	MethodCash  PaymentMethod = "cash"
	MethodUPI   PaymentMethod = "upi"
	MethodCard  PaymentMethod = "card"
	MethodBank  PaymentMethod = "bank"
	MethodOther PaymentMethod = "other"
)

// Schema implements huma.SchemaProvider.
func (PaymentMethod) Schema(huma.Registry) *huma.Schema {
	return NewEnumSchema(MethodCash, MethodUPI, MethodCard, MethodBank, MethodOther)
}

// OdometerReading names one of a trip's two readings.
type OdometerReading string

// The values of OdometerReading.
const (
	ReadingStart OdometerReading = "start"
	ReadingEnd   OdometerReading = "end"
)

// Schema implements huma.SchemaProvider.
func (OdometerReading) Schema(huma.Registry) *huma.Schema {
	return NewEnumSchema(ReadingStart, ReadingEnd)
}

// TripEntry is one row of a trip's timeline. Entries are voided, never deleted.
type TripEntry struct {
	ID       uuid.UUID
	OrgID    uuid.UUID
	TripID   uuid.UUID
	AuthorID uuid.UUID
	ClientID uuid.UUID
	Type     EntryType
	// Status is the status that a status entry moved the trip to.
	Status *TripStatus
	// Amount is money that moved only on an expense, payment or refund. On a price change it is the new total,
	// on a cancellation the fee, and on a closure the amount written off.
	Amount         *Money
	PreviousAmount *Money
	Category       *ExpenseCategory
	Method         *PaymentMethod
	// CashMemberID is the driver whose cash the amount entered or left, or nil for the office.
	CashMemberID     *uuid.UUID
	Odometer         *int
	PreviousOdometer *int
	Reading          *OdometerReading
	Place            *string
	Text             *string
	PhotoKey         *string
	Lat              *float64
	Lng              *float64
	// CreatedAt is the capture time on the device. ReceivedAt is when the server stored the entry.
	CreatedAt  time.Time
	ReceivedAt time.Time
	Voided     bool
	VoidReason *string
	VoidedBy   *uuid.UUID
	VoidedAt   *time.Time
}
