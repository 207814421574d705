package trip

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tourmile/server/internal/booking"
	"tourmile/server/internal/database"
	"tourmile/server/internal/model"
)

// Get returns one trip with its details.
func (s Service) Get(ctx context.Context, actor model.Actor, id uuid.UUID) (Trip, error) {
	db := s.DB.WithContext(ctx)
	row, err := Find(db, actor, id)
	if err != nil {
		return Trip{}, err
	}
	return Describe(db, actor, row)
}

// Describe converts a row to its API form, with the details that actor may see.
func Describe(db *gorm.DB, actor model.Actor, row model.Trip) (Trip, error) {
	related, err := loadRelations(db, row.OrgID, row)
	if err != nil {
		return Trip{}, err
	}
	trip := newTrip(row, related)
	if row.EndedAt != nil {
		err := db.Model(&model.TripSignature{}).Select("path").Where("trip_id = ?", row.ID).Scan(&trip.Signature).Error
		if err != nil {
			return Trip{}, err
		}
	}
	if !actor.IsOffice() {
		return trip, nil
	}

	items, err := LoadItems(db, row.ID)
	if err != nil {
		return Trip{}, err
	}
	trip.Price = &TripPrice{Items: items, PriceResponse: booking.PriceResponse(row.Price)}
	trip.QuotationID, trip.InvoiceID = row.QuotationID, row.InvoiceID
	trip.Warnings = []AssignmentWarning{}
	if row.IsBeforeStart() && row.DriverID != nil {
		trip.Warnings = listDriverWarnings(row, related.drivers[*row.DriverID], actor.Location)
	}
	if row.IsBeforeStart() && row.VehicleID != nil {
		trip.Warnings = append(trip.Warnings, listVehicleWarnings(row, related.vehicles[*row.VehicleID], actor.Location)...)
	}
	return trip, nil
}

// Summarize converts rows to their API form without details, in at most three queries.
func Summarize(db *gorm.DB, orgID uuid.UUID, rows ...model.Trip) ([]Trip, error) {
	related, err := loadRelations(db, orgID, rows...)
	if err != nil {
		return nil, err
	}
	trips := make([]Trip, len(rows))
	for index, row := range rows {
		trips[index] = newTrip(row, related)
	}
	return trips, nil
}

// LoadItems reads a trip's line items in order.
func LoadItems(db *gorm.DB, tripID uuid.UUID) ([]model.LineItem, error) {
	var items []model.LineItem
	err := db.Model(&model.TripItem{}).Where("trip_id = ?", tripID).Order("position").Find(&items).Error
	return items, err
}

// relations holds the rows that a set of trips refers to.
type relations struct {
	customers map[uuid.UUID]model.Customer
	drivers   map[uuid.UUID]model.Member
	vehicles  map[uuid.UUID]model.Vehicle
}

func loadRelations(db *gorm.DB, orgID uuid.UUID, rows ...model.Trip) (related relations, err error) {
	var customerIDs, driverIDs, vehicleIDs []uuid.UUID
	for _, row := range rows {
		customerIDs = append(customerIDs, row.CustomerID)
		if row.DriverID != nil {
			driverIDs = append(driverIDs, *row.DriverID)
		}
		if row.VehicleID != nil {
			vehicleIDs = append(vehicleIDs, *row.VehicleID)
		}
	}
	if related.customers, err = booking.FindCustomers(db, orgID, customerIDs); err != nil {
		return related, err
	}
	if related.drivers, err = findMembers(db, orgID, driverIDs); err != nil {
		return related, err
	}
	related.vehicles, err = database.FindByIDs(db, orgID, vehicleIDs,
		func(vehicle model.Vehicle) uuid.UUID { return vehicle.ID })
	return related, err
}

func findMembers(db *gorm.DB, orgID uuid.UUID, ids []uuid.UUID) (map[uuid.UUID]model.Member, error) {
	return database.FindByIDs(db, orgID, ids, func(member model.Member) uuid.UUID { return member.ID })
}
