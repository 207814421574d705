package booking

import (
	"time"

	"github.com/google/uuid"

	"tourmile/server/internal/model"
)

// Contact is the name and phone number of a customer or driver.
type Contact struct {
	ID    uuid.UUID `json:"id" format:"uuid"`
	Name  string    `json:"name"`
	Phone string    `json:"phone"`
}

// ItineraryResponse is the itinerary part of a quotation or trip response.
type ItineraryResponse struct {
	CustomerID  uuid.UUID `json:"customer_id" format:"uuid"`
	Customer    Contact   `json:"customer"`
	Pickup      string    `json:"pickup"`
	Drop        string    `json:"drop"`
	StartAt     time.Time `json:"start_at"`
	EndAt       time.Time `json:"end_at"`
	VehicleType string    `json:"vehicle_type" doc:"The requested type; empty for any."`
	Pax         int       `json:"pax"`
}

// NewItineraryResponse converts an itinerary and its customer to their API form.
func NewItineraryResponse(itinerary model.Itinerary, customer model.Customer) ItineraryResponse {
	return ItineraryResponse{
		CustomerID: itinerary.CustomerID,
		Customer:   Contact{ID: customer.ID, Name: customer.Name, Phone: customer.Phone},
		Pickup:     itinerary.Pickup, Drop: itinerary.Drop, StartAt: itinerary.StartAt, EndAt: itinerary.EndAt,
		VehicleType: itinerary.VehicleType, Pax: itinerary.Pax,
	}
}

// PriceResponse is the API form of model.Price, which converts to it directly.
type PriceResponse struct {
	Discount model.Money   `json:"discount"`
	TaxPct   model.Decimal `json:"tax_pct"`
	Subtotal model.Money   `json:"subtotal"`
	Total    model.Money   `json:"total"`
}
