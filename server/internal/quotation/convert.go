package quotation

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tourmile/server/internal/booking"
	"tourmile/server/internal/database"
	"tourmile/server/internal/model"
	"tourmile/server/internal/trip"
)

// ConvertQuotationRequest turns a quotation into a trip.
type ConvertQuotationRequest struct {
	ConfirmUnaccepted bool `json:"confirm_unaccepted,omitzero" doc:"Required to convert a quotation that is only sent."`
	trip.InitialAssignment
}

// Convert copies a quotation into a new trip. A quotation that is already converted returns its trip.
func (s Service) Convert(
	ctx context.Context, actor model.Actor, id uuid.UUID, request ConvertQuotationRequest,
) (converted trip.Trip, isCreated bool, err error) {
	trips := trip.Service{Dependencies: s.Dependencies}
	tripID, err := database.TransactValue(ctx, s.DB, func(tx *gorm.DB) (*uuid.UUID, error) {
		row, err := s.lock(tx, actor, id)
		if err != nil || row.Status == model.QuotationConverted {
			return row.TripID, err
		}
		if err := checkConvertible(row, request.ConfirmUnaccepted); err != nil {
			return nil, err
		}
		items, err := loadItems(tx, id)
		if err != nil {
			return nil, err
		}
		created, err := trips.Insert(tx, actor, trip.Draft{
			QuotationID: &id, Assignment: request.InitialAssignment,
			Terms: booking.Terms{Itinerary: row.Itinerary, Price: row.Price, Items: items[id]},
		})
		if err != nil {
			return nil, err
		}
		row.TripID, isCreated = &created.ID, true
		return &created.ID, storeStatus(tx, actor, &row, model.QuotationConverted)
	})
	if err != nil {
		return trip.Trip{}, false, err
	}
	converted, err = trips.Get(ctx, actor, *tripID)
	return converted, isCreated, err
}

func checkConvertible(row model.Quotation, isConfirmed bool) error {
	switch {
	case row.Status == model.QuotationSent && !isConfirmed:
		return errUnaccepted.New("quotation %s is not accepted and confirm_unaccepted is not set", row.Number)
	case row.Status != model.QuotationSent && row.Status != model.QuotationAccepted:
		return newStatusProblem(row, "convert")
	}
	return nil
}
