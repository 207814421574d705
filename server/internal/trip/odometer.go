package trip

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tourmile/server/internal/activity"
	"tourmile/server/internal/database"
	"tourmile/server/internal/model"
)

const maxDistanceKm = 3000

// OdometerCorrectionRequest replaces one of a trip's readings.
type OdometerCorrectionRequest struct {
	ClientID uuid.UUID             `json:"client_id" format:"uuid"`
	Reading  model.OdometerReading `json:"reading"`
	Odometer int                   `json:"odometer" minimum:"0" maximum:"9999999"`
	Reason   string                `json:"reason" minLength:"1" maxLength:"500"`
}

// CorrectOdometer replaces a reading of a trip that is not closed. The end reading of a vehicle's latest trip
// also becomes the vehicle's odometer.
func (s Service) CorrectOdometer(
	ctx context.Context, actor model.Actor, id uuid.UUID, request OdometerCorrectionRequest,
) (Trip, error) {
	return s.applyOnce(ctx, actor, id, request.ClientID, func(tx *gorm.DB, before model.Trip) (model.Trip, error) {
		entry := s.newEntry(actor, before, model.EntryOdometerCorrection, Capture{ClientID: request.ClientID})
		entry.Reading, entry.Odometer, entry.Text = &request.Reading, &request.Odometer, &request.Reason
		after := before
		if request.Reading == model.ReadingStart {
			entry.PreviousOdometer, after.StartOdo = before.StartOdo, &request.Odometer
		} else {
			entry.PreviousOdometer, after.EndOdo = before.EndOdo, &request.Odometer
		}
		if entry.PreviousOdometer == nil || before.Status == model.TripClosed {
			return before, newStatusProblem(before, "correct the "+string(request.Reading)+" reading")
		}
		if after.EndOdo != nil {
			if err := checkDistance(*after.StartOdo, *after.EndOdo); err != nil {
				return before, err
			}
		}

		if request.Reading == model.ReadingEnd {
			if err := updateVehicleOdometerIfLatest(tx, actor, after); err != nil {
				return before, err
			}
		}
		if err := s.insertEntry(tx, actor, after, entry); err != nil {
			return before, err
		}
		return s.save(tx, actor, change{before: before, after: after, reason: request.Reason})
	})
}

func checkStartReading(startKm int, vehicle model.Vehicle) error {
	if startKm < vehicle.OdometerKm {
		return errOdometerBelowVehicle.New(OdometerParams{vehicle.OdometerKm},
			"start reading %d is below the vehicle's odometer_km %d", startKm, vehicle.OdometerKm).WithField("odometer")
	}
	return nil
}

func checkDistance(startKm, endKm int) error {
	if endKm < startKm {
		return errOdometerBelowStart.New(OdometerParams{startKm},
			"end reading %d is below start reading %d", endKm, startKm).WithField("odometer")
	}
	if endKm > startKm+maxDistanceKm {
		return errOdometerTooHigh.New(OdometerParams{startKm + maxDistanceKm},
			"end reading %d is more than %d km above start reading %d", endKm, maxDistanceKm, startKm).WithField("odometer")
	}
	return nil
}

func updateVehicleOdometerIfLatest(tx *gorm.DB, actor model.Actor, trip model.Trip) error {
	laterTrip, err := database.FindOptional[model.Trip](tx.Where(
		"vehicle_id = ? AND id <> ? AND (started_at, start_odo) > (?, ?)", trip.VehicleID, trip.ID, trip.StartedAt, trip.StartOdo))
	if err != nil || laterTrip != nil {
		return err
	}
	return updateVehicleOdometer(tx, actor, trip)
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
