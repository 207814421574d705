package model

import (
	"time"

	"github.com/danielgtaylor/huma/v2"
	"github.com/google/uuid"
)

// TripStatus is the state of a trip.
type TripStatus string

// The values of TripStatus.
const (
	TripUnassigned TripStatus = "unassigned"
	TripScheduled  TripStatus = "scheduled"
	TripInProgress TripStatus = "in_progress"
	TripCompleted  TripStatus = "completed"
	TripClosed     TripStatus = "closed"
	TripCancelled  TripStatus = "cancelled"
)

// Schema implements huma.SchemaProvider.
func (TripStatus) Schema(huma.Registry) *huma.Schema {
	return NewEnumSchema(TripUnassigned, TripScheduled, TripInProgress, TripCompleted, TripClosed, TripCancelled)
}

// SQL conditions on trips that lists and reports share.
const (
	// TripDueCondition selects the trips whose balance the customer owes now. It is the predicate of trips_due_idx.
	TripDueCondition = "trips.status IN ('completed', 'cancelled') AND trips.balance_due > 0"
	// TripOverdueCondition selects the trips in progress past end_at. Its parameter is the current time.
	TripOverdueCondition = "trips.status = 'in_progress' AND trips.end_at < ?"
)

// Trip is a booking, from creation to closure.
type Trip struct {
	ID          uuid.UUID
	OrgID       uuid.UUID
	ClientID    *uuid.UUID
	Number      string
	QuotationID *uuid.UUID
	Itinerary
	DriverID  *uuid.UUID
	VehicleID *uuid.UUID
	Status    TripStatus

	Price
	CancellationFee Money
	// AgreedAmount is Total, or CancellationFee once cancelled. PostgreSQL generates it.
	AgreedAmount Money `gorm:"->"`
	// PaidAmount is payments less refunds.
	PaidAmount       Money
	ExpenseAmount    Money
	WrittenOffAmount Money
	// BalanceDue is AgreedAmount less PaidAmount and WrittenOffAmount; negative is credit. PostgreSQL generates it.
	BalanceDue Money `gorm:"->"`
	// InvoiceID is set while the trip has an invoice that no credit note has reversed.
	InvoiceID *uuid.UUID

	StartOdo    *int
	EndOdo      *int
	StartedAt   *time.Time
	EndedAt     *time.Time
	ClosedAt    *time.Time
	CancelledAt *time.Time

	// LocationShared is false after the driver's app reported that sharing is off or not permitted.
	LocationShared bool
	LastLat        *float64
	LastLng        *float64
	LastLocAt      *time.Time

	CreatedAt time.Time
	UpdatedAt time.Time
}

// HasDriver reports whether memberID is the trip's current driver.
func (t Trip) HasDriver(memberID uuid.UUID) bool {
	return t.DriverID != nil && *t.DriverID == memberID
}

// IsBeforeStart reports whether the trip is unassigned or scheduled.
func (t Trip) IsBeforeStart() bool {
	return t.Status == TripUnassigned || t.Status == TripScheduled
}

// DistanceKm returns the distance between the readings, or nil until the trip has ended.
func (t Trip) DistanceKm() *int {
	if t.StartOdo == nil || t.EndOdo == nil {
		return nil
	}
	return new(*t.EndOdo - *t.StartOdo)
}

// TripItem is a line item of a trip.
type TripItem struct {
	TripID   uuid.UUID
	Position int
	LineItem
}

// TripSignature is the guest's signature as SVG path data.
type TripSignature struct {
	TripID uuid.UUID
	Path   string
}

// TripFormerDriver records that a member was taken off a trip.
type TripFormerDriver struct {
	TripID   uuid.UUID
	MemberID uuid.UUID
}

// LocationPing is one position of a trip's trail.
type LocationPing struct {
	ID         int64 `gorm:"->"`
	TripID     uuid.UUID
	DriverID   uuid.UUID
	Lat        float64
	Lng        float64
	SpeedKmh   *float64
	RecordedAt time.Time
}
