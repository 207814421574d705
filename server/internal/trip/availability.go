package trip

import (
	"context"

	"github.com/google/uuid"

	"tourmile/server/internal/booking"
	"tourmile/server/internal/model"
)

// Availability lists the active drivers and vehicles for one trip's assignment picker.
type Availability struct {
	Drivers  []DriverOption  `json:"drivers" doc:"By name."`
	Vehicles []VehicleOption `json:"vehicles" doc:"By registration number."`
}

// DriverOption is a driver and whether they can take the trip.
type DriverOption struct {
	booking.Contact
	Suitability
}

// VehicleOption is a vehicle and whether it can take the trip.
type VehicleOption struct {
	TripVehicle
	Suitability
}

// Suitability holds what blocks an assignment and what only warns.
type Suitability struct {
	Conflict *TripConflict       `json:"conflict,omitzero" doc:"The earliest overlapping trip. Absent when free."`
	Warnings []AssignmentWarning `json:"warnings"`
}

// GetAvailability returns every assignable driver and vehicle, with its conflict and warnings for the trip.
func (s Service) GetAvailability(ctx context.Context, actor model.Actor, id uuid.UUID) (Availability, error) {
	db := s.DB.WithContext(ctx)
	trip, err := Find(db, actor, id)
	if err != nil {
		return Availability{}, err
	}
	var overlapping []model.Trip
	if err := selectOverlapping(db, trip).Find(&overlapping).Error; err != nil {
		return Availability{}, err
	}
	var members []model.Member
	if err := db.Where("org_id = ? AND status = 'active'", actor.OrgID).Order("lower(name), id").Find(&members).Error; err != nil {
		return Availability{}, err
	}
	var vehicles []model.Vehicle
	if err := db.Where("org_id = ? AND active", actor.OrgID).Order("reg_key").Find(&vehicles).Error; err != nil {
		return Availability{}, err
	}

	conflicts := indexFirstConflicts(overlapping)
	var availability Availability
	for _, member := range members {
		if member.IsAssignable() {
			suitability := Suitability{conflicts[member.ID], listDriverWarnings(trip, member, actor.Location)}
			availability.Drivers = append(availability.Drivers, DriverOption{newDriverContact(member), suitability})
		}
	}
	for _, vehicle := range vehicles {
		suitability := Suitability{conflicts[vehicle.ID], listVehicleWarnings(trip, vehicle, actor.Location)}
		availability.Vehicles = append(availability.Vehicles, VehicleOption{newTripVehicle(vehicle), suitability})
	}
	return availability, nil
}

// indexFirstConflicts maps each driver and vehicle id to the first of trips that has it.
func indexFirstConflicts(trips []model.Trip) map[uuid.UUID]*TripConflict {
	conflicts := map[uuid.UUID]*TripConflict{}
	for _, other := range trips {
		for _, assigned := range listResources(other) {
			if conflicts[assigned.id] == nil {
				conflicts[assigned.id] = new(newTripConflict(other))
			}
		}
	}
	return conflicts
}
