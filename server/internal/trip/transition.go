package trip

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tourmile/server/internal/activity"
	"tourmile/server/internal/database"
	"tourmile/server/internal/model"
)

// minDuration keeps end_at after start_at when a trip ended before its planned start.
const minDuration = time.Minute

func startTrip(tx *gorm.DB, trip model.Trip, entry model.TripEntry, readVehicleID *uuid.UUID) (model.Trip, error) {
	if trip.Status != model.TripScheduled {
		return trip, newStatusProblem(trip, "start")
	}
	// The office may have changed the vehicle while the driver was offline.
	if readVehicleID != nil && *readVehicleID != *trip.VehicleID {
		return trip, errVehicleChanged.New("vehicle_id %s is not the vehicle of trip %s", readVehicleID, trip.Number)
	}
	if err := checkNoOtherTripInProgress(tx, trip); err != nil {
		return trip, err
	}
	related, err := loadRelations(tx, trip.OrgID, trip)
	if err != nil {
		return trip, err
	}
	if err := checkStartReading(*entry.Odometer, related.vehicles[*trip.VehicleID]); err != nil {
		return trip, err
	}
	trip.Status, trip.StartOdo, trip.StartedAt = model.TripInProgress, entry.Odometer, &entry.CreatedAt
	trip.LocationShared = related.drivers[*trip.DriverID].LocationSharing
	return trip, nil
}

func endTrip(tx *gorm.DB, actor model.Actor, trip model.Trip, entry model.TripEntry) (model.Trip, error) {
	if trip.Status != model.TripInProgress {
		return trip, newStatusProblem(trip, "end")
	}
	if err := checkDistance(*trip.StartOdo, *entry.Odometer, "odometer"); err != nil {
		return trip, err
	}
	trip.Status, trip.EndOdo, trip.EndedAt = model.TripCompleted, entry.Odometer, &entry.CreatedAt
	return trip, updateVehicleOdometer(tx, actor, trip)
}

func closeTrip(trip model.Trip, closedAt time.Time, request TripStatusRequest) (model.Trip, error) {
	if trip.Status != model.TripCompleted {
		return trip, newStatusProblem(trip, "close")
	}
	if trip.BalanceDue.IsPositive() {
		if !request.ConfirmWriteOff {
			return trip, errWriteOffUnconfirmed.New(WriteOffParams{trip.BalanceDue},
				"trip %s has balance_due %s and confirm_write_off is not set", trip.Number, trip.BalanceDue)
		}
		trip.WrittenOffAmount = trip.BalanceDue
	}
	if releasedAt := clampToEarliest(trip.StartAt.Add(minDuration), trip.EndedAt); request.ShortenEndAt && releasedAt.Before(trip.EndAt) {
		trip.EndAt = releasedAt
	}
	trip.Status, trip.ClosedAt = model.TripClosed, &closedAt
	return trip, nil
}

func cancelTrip(trip model.Trip, cancelledAt time.Time, fee model.Money) (model.Trip, error) {
	if !trip.IsBeforeStart() && trip.Status != model.TripCompleted {
		return trip, newStatusProblem(trip, "cancel")
	}
	if trip.InvoiceID != nil {
		return trip, errInvoiced.New("cannot cancel: trip %s has a live invoice", trip.Number)
	}
	trip.Status, trip.CancelledAt, trip.CancellationFee = model.TripCancelled, &cancelledAt, fee
	return trip, nil
}

// isMadeOnBehalf reports whether actor drives the trip and another member has already moved it to status.
func isMadeOnBehalf(tx *gorm.DB, actor model.Actor, trip model.Trip, status model.TripStatus) (bool, error) {
	if !trip.HasDriver(actor.MemberID) || (trip.Status != model.TripInProgress && trip.Status != model.TripCompleted) {
		return false, nil
	}
	entry, err := database.FindOptional[model.TripEntry](
		tx.Where("trip_id = ? AND status = ? AND author_id <> ?", trip.ID, status, actor.MemberID))
	return entry != nil, err
}

// storeLateReading keeps the reading of a start or end that the office has already made, as an odometer entry.
func (s Service) storeLateReading(tx *gorm.DB, actor model.Actor, trip model.Trip, entry model.TripEntry) error {
	entry.Type, entry.Status = model.EntryOdometer, nil
	if err := s.insertEntry(tx, actor, trip, entry); err != nil {
		return err
	}
	return activity.Record(tx, actor, newEntryChange(trip, entry, activity.ActionCreate, ""))
}

// storeSignature keeps the first signature that a trip receives.
func storeSignature(tx *gorm.DB, tripID uuid.UUID, path string) error {
	if path == "" {
		return nil
	}
	return tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&model.TripSignature{TripID: tripID, Path: path}).Error
}
