package testutil

import (
	"fmt"
	"maps"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tourmile/server/internal/activity"
	"tourmile/server/internal/customer"
	"tourmile/server/internal/database"
	"tourmile/server/internal/fleet"
	"tourmile/server/internal/model"
	"tourmile/server/internal/quotation"
	"tourmile/server/internal/trip"
)

// The builders in this file go through the API. Each merges its overrides into a valid request body.

// The odometer of a new vehicle, and the readings that StartTrip and EndTrip send.
const (
	VehicleOdometerKm = 40000
	StartOdometerKm   = 40010
	EndOdometerKm     = 40310
)

// Merge returns body with the fields of overrides added, later ones winning.
func Merge(body Object, overrides ...Object) Object {
	merged := maps.Clone(body)
	for _, override := range overrides {
		maps.Copy(merged, override)
	}
	return merged
}

// CreateCustomer adds a customer.
func (c *Client) CreateCustomer(overrides ...Object) customer.Customer {
	c.Server.T.Helper()
	body := Merge(Object{"name": "Lotus Holidays", "phone": "+91 98290 12345"}, overrides...)
	return Decode[customer.Customer](c.Post("/customers", body), http.StatusCreated)
}

// CreateVehicle adds a 7-seat vehicle with a unique registration number.
func (c *Client) CreateVehicle(overrides ...Object) fleet.Vehicle {
	c.Server.T.Helper()
	body := Object{"reg_no": "RJ " + uuid.NewString()[:8], "type": "SUV", "seats": 7, "odometer_km": VehicleOdometerKm}
	return Decode[fleet.Vehicle](c.Post("/vehicles", Merge(body, overrides...)), http.StatusCreated)
}

// BuildBooking returns the body of a trip that lasts 8 hours from now and totals 3150.00.
// It adds a customer unless overrides name one.
func (c *Client) BuildBooking(overrides ...Object) Object {
	c.Server.T.Helper()
	now := c.Server.Clock.Now()
	body := Merge(Object{
		"pickup": "Jaipur Airport", "drop": "Taj East Gate, Agra", "start_at": now, "end_at": now.Add(8 * time.Hour),
		"vehicle_type": "SUV", "pax": 5, "discount": "500", "tax_pct": "5",
		"items": []Object{
			{"description": "SUV with driver, per day", "qty": "2", "rate": "1500"},
			{"description": "Driver allowance", "qty": "1", "rate": "500"},
		},
	}, overrides...)
	if body["customer_id"] == nil {
		body["customer_id"] = c.CreateCustomer().ID
	}
	return body
}

// BuildQuotation is BuildBooking with a week's validity.
func (c *Client) BuildQuotation(overrides ...Object) Object {
	c.Server.T.Helper()
	validUntil := model.NewDate(c.Server.Clock.Now(), time.UTC).AddDays(7)
	return c.BuildBooking(Merge(Object{"valid_until": validUntil}, overrides...))
}

// CreateQuotation adds a draft quotation.
func (c *Client) CreateQuotation(overrides ...Object) quotation.Quotation {
	c.Server.T.Helper()
	return Decode[quotation.Quotation](c.Post("/quotations", c.BuildQuotation(overrides...)), http.StatusCreated)
}

// CreateTrip books an unassigned trip.
func (c *Client) CreateTrip(overrides ...Object) trip.Trip {
	c.Server.T.Helper()
	return Decode[trip.Trip](c.Post("/trips", c.BuildBooking(overrides...)), http.StatusCreated)
}

// CreateScheduledTrip books a trip for driver. It adds a vehicle unless overrides name one.
func (c *Client) CreateScheduledTrip(driver *Client, overrides ...Object) trip.Trip {
	c.Server.T.Helper()
	body := Merge(Object{"driver_id": driver.Member.ID}, overrides...)
	if body["vehicle_id"] == nil {
		body["vehicle_id"] = c.CreateVehicle().ID
	}
	return c.CreateTrip(body)
}

// GetTrip reads a trip.
func (c *Client) GetTrip(tripID uuid.UUID) trip.Trip {
	c.Server.T.Helper()
	return Decode[trip.Trip](c.Get("/trips/"+tripID.String()), http.StatusOK)
}

// PostStatus sends a status change with a new client_id.
func (c *Client) PostStatus(tripID uuid.UUID, status model.TripStatus, overrides ...Object) *Response {
	return c.Post(fmt.Sprintf("/trips/%s/status", tripID), Merge(Object{"client_id": uuid.New(), "status": status}, overrides...))
}

func (c *Client) changeStatus(tripID uuid.UUID, status model.TripStatus, body Object, overrides []Object) trip.Trip {
	c.Server.T.Helper()
	return Decode[trip.Trip](c.PostStatus(tripID, status, Merge(body, overrides...)), http.StatusOK)
}

// StartTrip starts a trip at StartOdometerKm.
func (c *Client) StartTrip(tripID uuid.UUID, overrides ...Object) trip.Trip {
	c.Server.T.Helper()
	return c.changeStatus(tripID, model.TripInProgress, Object{"odometer": StartOdometerKm}, overrides)
}

// EndTrip ends a trip at EndOdometerKm.
func (c *Client) EndTrip(tripID uuid.UUID, overrides ...Object) trip.Trip {
	c.Server.T.Helper()
	return c.changeStatus(tripID, model.TripCompleted, Object{"odometer": EndOdometerKm}, overrides)
}

// CloseTrip closes a trip and writes off any balance.
func (c *Client) CloseTrip(tripID uuid.UUID, overrides ...Object) trip.Trip {
	c.Server.T.Helper()
	return c.changeStatus(tripID, model.TripClosed, Object{"confirm_write_off": true}, overrides)
}

// CancelTrip cancels a trip without a fee.
func (c *Client) CancelTrip(tripID uuid.UUID, overrides ...Object) trip.Trip {
	c.Server.T.Helper()
	return c.changeStatus(tripID, model.TripCancelled, Object{"text": "Flight cancelled"}, overrides)
}

// BuildPayment returns the body of a cash payment.
func BuildPayment(amount string) Object {
	return Object{"client_id": uuid.New(), "type": "payment", "method": "cash", "amount": amount}
}

// BuildRefund returns the body of a cash refund.
func BuildRefund(amount string) Object {
	return Merge(BuildPayment(amount), Object{"type": "refund"})
}

// BuildExpense returns the body of a fuel expense.
func BuildExpense(amount string) Object {
	return Object{"client_id": uuid.New(), "type": "expense", "category": "fuel", "amount": amount}
}

// BuildNote returns the body of a note.
func BuildNote(text string) Object {
	return Object{"client_id": uuid.New(), "type": "note", "text": text}
}

// PostEntry sends an entry.
func (c *Client) PostEntry(tripID uuid.UUID, body Object, overrides ...Object) *Response {
	return c.Post(fmt.Sprintf("/trips/%s/entries", tripID), Merge(body, overrides...))
}

// AddEntry adds an entry.
func (c *Client) AddEntry(tripID uuid.UUID, body Object, overrides ...Object) trip.Entry {
	c.Server.T.Helper()
	return Decode[trip.Entry](c.PostEntry(tripID, body, overrides...), http.StatusCreated)
}

// PostVoid sends a void of entry.
func (c *Client) PostVoid(entry trip.Entry) *Response {
	return c.Post(fmt.Sprintf("/trips/%s/entries/%s/void", entry.TripID, entry.ClientID), Object{"reason": "Wrong amount"})
}

// ListItems returns the items on the first page of a list.
func ListItems[Item any](client *Client, path string) []Item {
	client.Server.T.Helper()
	return Decode[database.Page[Item]](client.Get(path), http.StatusOK).Items
}

// ListLoggedDiffs returns the diffs that the activity log holds for an entity and action, oldest first.
func (s *Server) ListLoggedDiffs(entity activity.Entity, action activity.Action) []string {
	s.T.Helper()
	var diffs []string
	require.NoError(s.T, s.DB.Model(&model.ActivityLog{}).
		Where("entity = ? AND action = ?", entity, action).Order("id").Pluck("diff", &diffs).Error)
	return diffs
}
