package trip

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tourmile/server/internal/activity"
	"tourmile/server/internal/booking"
	"tourmile/server/internal/database"
	"tourmile/server/internal/model"
)

// InitialAssignment is the optional driver and vehicle of a new trip.
type InitialAssignment struct {
	DriverID  *uuid.UUID `json:"driver_id,omitempty" format:"uuid" nullable:"true"`
	VehicleID *uuid.UUID `json:"vehicle_id,omitempty" format:"uuid" nullable:"true"`
}

// CreateTripRequest books a trip without a quotation.
type CreateTripRequest struct {
	ClientID *uuid.UUID `json:"client_id,omitempty" format:"uuid"`
	booking.Request
	InitialAssignment
}

// Draft is a validated trip that is not stored yet.
type Draft struct {
	ClientID    *uuid.UUID
	QuotationID *uuid.UUID
	Terms       booking.Terms
	Assignment  InitialAssignment
}

// Create books a trip, or returns the trip that request.ClientID created before.
func (s Service) Create(ctx context.Context, actor model.Actor, request CreateTripRequest) (Trip, bool, error) {
	row, isCreated, err := database.CreateOnce(ctx, s.DB, actor.OrgID, request.ClientID, func(tx *gorm.DB) (model.Trip, error) {
		terms, err := request.Validate(tx, actor.OrgID, uuid.Nil)
		if err != nil {
			return model.Trip{}, err
		}
		return s.Insert(tx, actor, Draft{ClientID: request.ClientID, Terms: terms, Assignment: request.InitialAssignment})
	})
	if err != nil {
		return Trip{}, false, err
	}
	trip, err := Describe(s.DB.WithContext(ctx), actor, row)
	return trip, isCreated, err
}

// Insert numbers and stores draft in the caller's transaction.
func (s Service) Insert(tx *gorm.DB, actor model.Actor, draft Draft) (model.Trip, error) {
	if err := LockSchedule(tx, actor.OrgID); err != nil {
		return model.Trip{}, err
	}
	row := model.Trip{
		ID: uuid.New(), OrgID: actor.OrgID, ClientID: draft.ClientID, QuotationID: draft.QuotationID,
		Itinerary: draft.Terms.Itinerary, Price: draft.Terms.Price, LocationShared: true,
	}
	row = withAssignment(row, draft.Assignment.DriverID, draft.Assignment.VehicleID)
	err := checkAssignment(tx, row)
	if err != nil {
		return model.Trip{}, err
	}
	if row.Number, err = booking.AllocateNumber(tx, actor.OrgID, "T"); err != nil {
		return model.Trip{}, err
	}

	if err := tx.Clauses(clause.Returning{}).Create(&row).Error; err != nil {
		return model.Trip{}, err
	}
	if err := replaceItems(tx, row.ID, draft.Terms.Items); err != nil {
		return model.Trip{}, err
	}
	if err := logTrip(tx, actor, row, activity.ActionCreate, nil, newAuditedTrip(row, draft.Terms.Items, "")); err != nil {
		return model.Trip{}, err
	}
	if err := s.notifyDrivers(tx, model.Trip{}, row); err != nil {
		return model.Trip{}, err
	}
	return row, s.publishTrip(tx, row)
}
