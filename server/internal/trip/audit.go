package trip

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tourmile/server/internal/activity"
	"tourmile/server/internal/booking"
	"tourmile/server/internal/model"
)

// auditedTrip holds the fields of a trip that the activity log compares.
type auditedTrip struct {
	Status model.TripStatus `json:"status"`
	booking.Request
	DriverID         *uuid.UUID  `json:"driver_id"`
	VehicleID        *uuid.UUID  `json:"vehicle_id"`
	AgreedAmount     model.Money `json:"agreed_amount"`
	WrittenOffAmount model.Money `json:"written_off_amount,omitzero"`
	StartOdo         *int        `json:"start_odo"`
	EndOdo           *int        `json:"end_odo"`
	Reason           string      `json:"reason"`
}

func newAuditedTrip(row model.Trip, items []model.LineItem, reason string) auditedTrip {
	return auditedTrip{
		Status:   row.Status,
		Request:  booking.NewRequest(booking.Terms{Itinerary: row.Itinerary, Price: row.Price, Items: items}),
		DriverID: row.DriverID, VehicleID: row.VehicleID,
		AgreedAmount: row.AgreedAmount, WrittenOffAmount: row.WrittenOffAmount,
		StartOdo: row.StartOdo, EndOdo: row.EndOdo, Reason: reason,
	}
}

func logTrip(tx *gorm.DB, actor model.Actor, trip model.Trip, action activity.Action, before, after any) error {
	return activity.Record(tx, actor, activity.Change{
		Entity: activity.EntityTrip, EntityID: trip.ID, Label: trip.Number, TripID: &trip.ID,
		Action: action, Before: before, After: after,
	})
}

// auditedEntry holds the content of an entry for the activity log.
type auditedEntry struct {
	Type         model.EntryType        `json:"type"`
	Status       *model.TripStatus      `json:"status,omitzero"`
	Amount       *model.Money           `json:"amount,omitzero"`
	Category     *model.ExpenseCategory `json:"category,omitzero"`
	Method       *model.PaymentMethod   `json:"method,omitzero"`
	CashMemberID *uuid.UUID             `json:"cash_member_id,omitzero"`
	Odometer     *int                   `json:"odometer,omitzero"`
	Place        *string                `json:"place,omitzero"`
	Text         *string                `json:"text,omitzero"`
	CreatedAt    time.Time              `json:"created_at"`
	// Reason is the member's words on a void, and the error code on a rejection.
	Reason string `json:"reason,omitzero"`
	// VoidReason is the member's words on a rejected void.
	VoidReason string `json:"void_reason,omitzero"`
}

func newAuditedEntry(entry model.TripEntry, reason string) auditedEntry {
	return auditedEntry{
		Type: entry.Type, Status: entry.Status, Amount: entry.Amount, Category: entry.Category, Method: entry.Method,
		CashMemberID: entry.CashMemberID, Odometer: entry.Odometer, Place: entry.Place, Text: entry.Text,
		CreatedAt: entry.CreatedAt, Reason: reason,
	}
}

func newEntryChange(trip model.Trip, entry model.TripEntry, action activity.Action, reason string) activity.Change {
	return activity.Change{
		Entity: activity.EntityEntry, EntityID: entry.ID, Label: trip.Number, TripID: &trip.ID, Action: action,
		After: newAuditedEntry(entry, reason),
	}
}
