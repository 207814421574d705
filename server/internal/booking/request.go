// Package booking holds what quotations and trips share: the itinerary and price, as input and as output.
package booking

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tourmile/server/internal/apierror"
	"tourmile/server/internal/database"
	"tourmile/server/internal/model"
	"tourmile/server/internal/pricing"
)

// MinTime and maxTime bound the stored times to the range of model.Date.
var (
	MinTime = time.Date(2000, time.January, 2, 0, 0, 0, 0, time.UTC)
	maxTime = time.Date(2999, time.December, 30, 0, 0, 0, 0, time.UTC)
)

// maxDurationDays catches a mistyped year, which would block a driver and a vehicle for all of it.
const maxDurationDays = 366

// Request holds the fields that create a quotation or a trip.
type Request struct {
	CustomerID  uuid.UUID        `json:"customer_id" format:"uuid"`
	Pickup      string           `json:"pickup" minLength:"1" maxLength:"200"`
	Drop        string           `json:"drop" minLength:"1" maxLength:"200"`
	StartAt     time.Time        `json:"start_at"`
	EndAt       time.Time        `json:"end_at" doc:"After start_at, by at most 366 days."`
	VehicleType string           `json:"vehicle_type,omitempty" maxLength:"60"`
	Pax         int              `json:"pax" minimum:"1" maximum:"999"`
	Items       []model.LineItem `json:"items" minItems:"1" maxItems:"100"`
	Discount    model.Money      `json:"discount,omitzero"`
	TaxPct      model.Decimal    `json:"tax_pct,omitzero"`
}

// Terms is what a customer is offered or has booked.
type Terms struct {
	Itinerary model.Itinerary
	Price     model.Price
	Items     []model.LineItem
}

// NewRequest returns the request that would reproduce terms, as the base for a partial update.
func NewRequest(terms Terms) Request {
	itinerary := terms.Itinerary
	return Request{
		CustomerID: itinerary.CustomerID, Pickup: itinerary.Pickup, Drop: itinerary.Drop,
		StartAt: itinerary.StartAt, EndAt: itinerary.EndAt, VehicleType: itinerary.VehicleType, Pax: itinerary.Pax,
		Items: terms.Items, Discount: terms.Price.Discount, TaxPct: terms.Price.TaxPct,
	}
}

// Validate checks the request and calculates its price. currentCustomerID is the customer of the record that is
// being edited, which may be archived, or uuid.Nil for a new record.
func (r Request) Validate(tx *gorm.DB, orgID, currentCustomerID uuid.UUID) (Terms, error) {
	// Responses have millisecond precision, so a time that a client sends back compares equal to the stored one.
	itinerary := model.Itinerary{
		CustomerID: r.CustomerID, Pickup: r.Pickup, Drop: r.Drop, VehicleType: r.VehicleType, Pax: r.Pax,
		StartAt: r.StartAt.Truncate(time.Millisecond), EndAt: r.EndAt.Truncate(time.Millisecond),
	}
	if err := validateInterval(itinerary.StartAt, itinerary.EndAt); err != nil {
		return Terms{}, err
	}
	price, rangeError := pricing.CalculatePrice(r.Items, r.Discount, r.TaxPct)
	if rangeError != nil {
		return Terms{}, apierror.NewFieldProblem(rangeError.Field, "must be %s", rangeError.Range)
	}

	customer, err := FindReference[model.Customer](tx, orgID, r.CustomerID, "customer_id")
	if err != nil {
		return Terms{}, err
	}
	if customer.Archived && customer.ID != currentCustomerID {
		return Terms{}, errCustomerArchived.New("customer %s is archived", customer.ID).WithField("customer_id")
	}
	return Terms{Itinerary: itinerary, Price: price, Items: r.Items}, nil
}

func validateInterval(startAt, endAt time.Time) error {
	switch {
	case startAt.Before(MinTime) || startAt.After(maxTime):
		return apierror.NewFieldProblem("start_at", "must be in the years %d to %d", MinTime.Year(), maxTime.Year())
	case !endAt.After(startAt):
		return apierror.NewFieldProblem("end_at", "must be after start_at")
	case endAt.After(startAt.AddDate(0, 0, maxDurationDays)):
		return apierror.NewFieldProblem("end_at", "must be at most %d days after start_at", maxDurationDays)
	}
	return nil
}

// FindReference reads the row that the request field refers to. An id outside the organization gives a 422.
func FindReference[Row any](tx *gorm.DB, orgID, id uuid.UUID, field string) (Row, error) {
	row, err := database.FindByID[Row](tx, orgID, id)
	if apierror.NotFound.Matches(err) {
		return row, apierror.NewFieldProblem(field, "the organization has no record with id %s", id)
	}
	return row, err
}
