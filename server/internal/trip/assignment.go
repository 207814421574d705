package trip

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tourmile/server/internal/booking"
	"tourmile/server/internal/database"
	"tourmile/server/internal/feature"
	"tourmile/server/internal/model"
)

// AssignmentRequest sets or removes a trip's driver and vehicle.
type AssignmentRequest struct {
	DriverID  *uuid.UUID `json:"driver_id" format:"uuid" nullable:"true"`
	VehicleID *uuid.UUID `json:"vehicle_id" format:"uuid" nullable:"true"`
}

// Assign replaces the driver and vehicle of a trip that has not started.
func (s Service) Assign(ctx context.Context, actor model.Actor, id uuid.UUID, request AssignmentRequest) (Trip, error) {
	return database.TransactValue(ctx, s.DB, func(tx *gorm.DB) (Trip, error) {
		before, err := lockScheduleAndTrip(tx, actor, id)
		if err != nil {
			return Trip{}, err
		}
		if !before.IsBeforeStart() {
			return Trip{}, newStatusProblem(before, "assign")
		}
		after := withAssignment(before, request.DriverID, request.VehicleID)
		if err := checkAssignment(tx, after); err != nil {
			return Trip{}, err
		}
		return s.saveAndDescribe(tx, actor, change{before: before, after: after})
	})
}

// UnassignDriver takes a member off their trips that have not started. The caller holds the schedule lock.
func UnassignDriver(tx *gorm.DB, deps feature.Dependencies, actor model.Actor, memberID uuid.UUID) error {
	return Service{deps}.unassign(tx, actor, resource{resourceDriver, memberID})
}

// UnassignVehicle takes a vehicle off its trips that have not started. The caller holds the schedule lock.
func UnassignVehicle(tx *gorm.DB, deps feature.Dependencies, actor model.Actor, vehicleID uuid.UUID) error {
	return Service{deps}.unassign(tx, actor, resource{resourceVehicle, vehicleID})
}

func (s Service) unassign(tx *gorm.DB, actor model.Actor, removed resource) error {
	var rows []model.Trip
	err := database.ForUpdate(tx).
		Where("org_id = ? AND status IN ('unassigned', 'scheduled')", actor.OrgID).
		Where(removed.kind.getColumn()+" = ?", removed.id).
		Order("start_at").Find(&rows).Error
	if err != nil {
		return err
	}
	for _, before := range rows {
		after := withAssignment(before, before.DriverID, nil)
		if removed.kind == resourceDriver {
			after = withAssignment(before, nil, before.VehicleID)
		}
		if _, err := s.save(tx, actor, change{before: before, after: after}); err != nil {
			return err
		}
	}
	return nil
}

// withAssignment returns trip with this driver and vehicle, and the status that follows from them.
func withAssignment(trip model.Trip, driverID, vehicleID *uuid.UUID) model.Trip {
	trip.DriverID, trip.VehicleID = driverID, vehicleID
	trip.Status = model.TripUnassigned
	if driverID != nil && vehicleID != nil {
		trip.Status = model.TripScheduled
	}
	return trip
}

func checkAssignment(tx *gorm.DB, trip model.Trip) error {
	if trip.DriverID != nil {
		driver, err := booking.FindReference[model.Member](tx, trip.OrgID, *trip.DriverID, "driver_id")
		if err != nil {
			return err
		}
		if !driver.IsAssignable() {
			return errDriverUnavailable.New("member %s is not an active driver", driver.ID).WithField("driver_id")
		}
	}
	if trip.VehicleID != nil {
		vehicle, err := booking.FindReference[model.Vehicle](tx, trip.OrgID, *trip.VehicleID, "vehicle_id")
		if err != nil {
			return err
		}
		if !vehicle.Active {
			return errVehicleInactive.New("vehicle %s is not active", vehicle.RegNo).WithField("vehicle_id")
		}
	}
	return checkConflicts(tx, trip)
}
