package trip

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tourmile/server/internal/apierror"
	"tourmile/server/internal/database"
	"tourmile/server/internal/model"
)

// OdometerCorrectionRequest replaces one or both of a trip's readings. It takes both at once because the distance
// rule would refuse either alone when they share a mistake, such as an extra digit.
type OdometerCorrectionRequest struct {
	ClientID uuid.UUID `json:"client_id" format:"uuid"`
	StartOdo *int      `json:"start_odo,omitempty" minimum:"0" maximum:"9999999"`
	EndOdo   *int      `json:"end_odo,omitempty" minimum:"0" maximum:"9999999" doc:"Only once the trip has ended."`
	Reason   string    `json:"reason" minLength:"1" maxLength:"500"`
}

// CorrectOdometer replaces readings of a trip that is not closed, with one timeline entry for each.
// The end reading of a vehicle's latest trip also becomes the vehicle's odometer.
func (s Service) CorrectOdometer(
	ctx context.Context, actor model.Actor, id uuid.UUID, request OdometerCorrectionRequest,
) (Trip, error) {
	if request.StartOdo == nil && request.EndOdo == nil {
		return Trip{}, apierror.NewFieldProblem("end_odo", "is required unless start_odo is set")
	}
	return s.applyOnce(ctx, actor, id, request.ClientID, func(tx *gorm.DB, before model.Trip) (model.Trip, error) {
		after, err := request.applyTo(before)
		if err != nil {
			return before, err
		}
		if request.EndOdo != nil {
			if err := updateVehicleOdometerIfLatest(tx, actor, after); err != nil {
				return before, err
			}
		}
		for _, entry := range s.buildCorrectionEntries(actor, before, request) {
			if err := s.insertEntry(tx, actor, after, entry); err != nil {
				return before, err
			}
		}
		return s.save(tx, actor, change{before: before, after: after, reason: request.Reason})
	})
}

// applyTo returns trip with the corrected readings.
func (r OdometerCorrectionRequest) applyTo(trip model.Trip) (model.Trip, error) {
	if trip.Status == model.TripClosed || trip.StartOdo == nil || (r.EndOdo != nil && trip.EndOdo == nil) {
		return trip, newStatusProblem(trip, "correct the odometer")
	}
	field := "start_odo"
	if r.StartOdo != nil {
		trip.StartOdo = r.StartOdo
	}
	if r.EndOdo != nil {
		trip.EndOdo, field = r.EndOdo, "end_odo"
	}
	if trip.EndOdo == nil {
		return trip, nil
	}
	return trip, checkDistance(*trip.StartOdo, *trip.EndOdo, field)
}

func (s Service) buildCorrectionEntries(actor model.Actor, before model.Trip, request OdometerCorrectionRequest) []model.TripEntry {
	var entries []model.TripEntry
	appendEntry := func(reading model.OdometerReading, previous, corrected *int) {
		if corrected != nil {
			entry := s.newEntry(actor, before, model.EntryOdometerCorrection, Capture{ClientID: uuid.New()})
			entry.Reading, entry.PreviousOdometer, entry.Odometer, entry.Text = &reading, previous, corrected, &request.Reason
			entries = append(entries, entry)
		}
	}
	appendEntry(model.ReadingStart, before.StartOdo, request.StartOdo)
	appendEntry(model.ReadingEnd, before.EndOdo, request.EndOdo)
	// One entry with the request's client_id is enough to recognize a replay.
	entries[0].ClientID = request.ClientID
	return entries
}

func updateVehicleOdometerIfLatest(tx *gorm.DB, actor model.Actor, trip model.Trip) error {
	laterTrip, err := database.FindOptional[model.Trip](tx.Where(
		"vehicle_id = ? AND id <> ? AND (started_at, start_odo) > (?, ?)", trip.VehicleID, trip.ID, trip.StartedAt, trip.StartOdo))
	if err != nil || laterTrip != nil {
		return err
	}
	return updateVehicleOdometer(tx, actor, trip)
}
