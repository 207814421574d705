package trip

import (
	"gorm.io/gorm"

	"tourmile/server/internal/activity"
	"tourmile/server/internal/database"
	"tourmile/server/internal/model"
)

const maxDistanceKm = 3000

func checkStartReading(startKm int, vehicle model.Vehicle) error {
	if startKm < vehicle.OdometerKm {
		return errOdometerBelowVehicle.New(OdometerParams{vehicle.OdometerKm},
			"start reading %d is below the vehicle's odometer_km %d", startKm, vehicle.OdometerKm).WithField("odometer")
	}
	return nil
}

// checkDistance reports a violation on the request field called field.
func checkDistance(startKm, endKm int, field string) error {
	if endKm < startKm {
		return errOdometerBelowStart.New(OdometerParams{startKm},
			"end reading %d is below start reading %d", endKm, startKm).WithField(field)
	}
	if endKm > startKm+maxDistanceKm {
		return errOdometerTooHigh.New(OdometerParams{startKm + maxDistanceKm},
			"end reading %d is more than %d km above start reading %d", endKm, maxDistanceKm, startKm).WithField(field)
	}
	return nil
}

// updateVehicleOdometer sets the vehicle's odometer to the trip's end reading.
func updateVehicleOdometer(tx *gorm.DB, actor model.Actor, trip model.Trip) error {
	vehicle, err := database.FindByID[model.Vehicle](database.ForUpdate(tx), trip.OrgID, *trip.VehicleID)
	if err != nil {
		return err
	}
	if err := tx.Model(&model.Vehicle{ID: vehicle.ID}).Update("odometer_km", *trip.EndOdo).Error; err != nil {
		return err
	}
	return activity.Record(tx, actor, activity.Change{
		Entity: activity.EntityVehicle, EntityID: vehicle.ID, Label: vehicle.RegNo, TripID: &trip.ID,
		Action: activity.ActionUpdate,
		Before: map[string]int{"odometer_km": vehicle.OdometerKm}, After: map[string]int{"odometer_km": *trip.EndOdo},
	})
}
