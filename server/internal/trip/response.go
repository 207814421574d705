package trip

import (
	"time"

	"github.com/google/uuid"

	"tourmile/server/internal/booking"
	"tourmile/server/internal/model"
)

// Trip is a trip as the API returns it. Without its details it holds only what the trip's driver may see.
type Trip struct {
	ID     uuid.UUID        `json:"id" format:"uuid"`
	Number string           `json:"number"`
	Status model.TripStatus `json:"status"`
	booking.ItineraryResponse

	DriverID  *uuid.UUID       `json:"driver_id" format:"uuid" nullable:"true"`
	Driver    *booking.Contact `json:"driver,omitzero"`
	VehicleID *uuid.UUID       `json:"vehicle_id" format:"uuid" nullable:"true"`
	Vehicle   *TripVehicle     `json:"vehicle,omitzero"`

	AgreedAmount     model.Money `json:"agreed_amount" doc:"The price's total, or cancellation_fee once cancelled."`
	CancellationFee  model.Money `json:"cancellation_fee"`
	PaidAmount       model.Money `json:"paid_amount" doc:"Payments less refunds."`
	ExpenseAmount    model.Money `json:"expense_amount"`
	WrittenOffAmount model.Money `json:"written_off_amount"`
	BalanceDue       model.Money `json:"balance_due" doc:"Negative when the customer is in credit."`

	StartOdo    *int       `json:"start_odo"`
	EndOdo      *int       `json:"end_odo"`
	DistanceKm  *int       `json:"distance_km"`
	StartedAt   *time.Time `json:"started_at"`
	EndedAt     *time.Time `json:"ended_at"`
	ClosedAt    *time.Time `json:"closed_at"`
	CancelledAt *time.Time `json:"cancelled_at"`

	LocationShared bool       `json:"location_shared"`
	LastLat        *float64   `json:"last_lat"`
	LastLng        *float64   `json:"last_lng"`
	LastLocAt      *time.Time `json:"last_loc_at"`

	CreatedAt time.Time `json:"created_at"`
	UpdatedAt time.Time `json:"updated_at"`

	Details
}

// Details holds the fields that a single trip has, and that lists and events omit.
type Details struct {
	Signature   string              `json:"signature,omitzero" doc:"SVG path data. Single trip only."`
	Price       *TripPrice          `json:"price,omitzero" doc:"Single trip, office only."`
	Warnings    []AssignmentWarning `json:"warnings,omitzero" doc:"Single trip, office only. Empty after the start."`
	QuotationID *uuid.UUID          `json:"quotation_id,omitzero" format:"uuid" doc:"Single trip, office only."`
	InvoiceID   *uuid.UUID          `json:"invoice_id,omitzero" format:"uuid" doc:"The live invoice. Single trip, office only."`
}

// TripVehicle is the vehicle of a trip.
type TripVehicle struct {
	ID         uuid.UUID `json:"id" format:"uuid"`
	RegNo      string    `json:"reg_no"`
	Type       string    `json:"type"`
	Seats      int       `json:"seats"`
	OdometerKm int       `json:"odometer_km"`
}

// TripPrice is a trip's line items and their totals.
type TripPrice struct {
	Items []model.LineItem `json:"items"`
	booking.PriceResponse
}

func newTripVehicle(vehicle model.Vehicle) TripVehicle {
	return TripVehicle{
		ID: vehicle.ID, RegNo: vehicle.RegNo, Type: vehicle.Type, Seats: vehicle.Seats, OdometerKm: vehicle.OdometerKm,
	}
}

func newDriverContact(member model.Member) booking.Contact {
	return booking.Contact{ID: member.ID, Name: member.DisplayName(), Phone: member.Phone}
}

func newTrip(row model.Trip, related relations) Trip {
	trip := Trip{
		ID: row.ID, Number: row.Number, Status: row.Status,
		ItineraryResponse: booking.NewItineraryResponse(row.Itinerary, related.customers[row.CustomerID]),
		DriverID:          row.DriverID, VehicleID: row.VehicleID,

		AgreedAmount: row.AgreedAmount, CancellationFee: row.CancellationFee, PaidAmount: row.PaidAmount,
		ExpenseAmount: row.ExpenseAmount, WrittenOffAmount: row.WrittenOffAmount, BalanceDue: row.BalanceDue,

		StartOdo: row.StartOdo, EndOdo: row.EndOdo, DistanceKm: row.DistanceKm(),
		StartedAt: row.StartedAt, EndedAt: row.EndedAt, ClosedAt: row.ClosedAt, CancelledAt: row.CancelledAt,

		LocationShared: row.LocationShared, LastLat: row.LastLat, LastLng: row.LastLng, LastLocAt: row.LastLocAt,
		CreatedAt: row.CreatedAt, UpdatedAt: row.UpdatedAt,
	}
	if row.DriverID != nil {
		trip.Driver = new(newDriverContact(related.drivers[*row.DriverID]))
	}
	if row.VehicleID != nil {
		trip.Vehicle = new(newTripVehicle(related.vehicles[*row.VehicleID]))
	}
	return trip
}
