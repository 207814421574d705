// Package trip implements bookings from assignment to closure, and their timelines.
package trip

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"tourmile/server/internal/apierror"
	"tourmile/server/internal/database"
	"tourmile/server/internal/feature"
	"tourmile/server/internal/model"
)

// Service holds the trip rules.
type Service struct {
	feature.Dependencies
}

// Find reads a trip that actor may see: 404 for another organization's, 403 for another driver's.
func Find(db *gorm.DB, actor model.Actor, id uuid.UUID) (model.Trip, error) {
	trip, err := database.FindByID[model.Trip](db, actor.OrgID, id)
	if err != nil {
		return trip, err
	}
	return trip, checkAccess(db, actor, trip)
}

// FindIncludingFormer is Find that also admits a driver who was taken off the trip. Show that driver nothing of it.
func FindIncludingFormer(db *gorm.DB, actor model.Actor, id uuid.UUID) (model.Trip, error) {
	trip, err := Find(db, actor, id)
	if errReassigned.Matches(err) {
		return trip, nil
	}
	return trip, err
}

// Lock is Find with a row lock that lasts until tx ends.
func Lock(tx *gorm.DB, actor model.Actor, id uuid.UUID) (model.Trip, error) {
	trip, err := database.FindByID[model.Trip](database.ForUpdate(tx), actor.OrgID, id)
	if err != nil {
		return trip, err
	}
	return trip, checkAccess(tx, actor, trip)
}

// LockSchedule serializes the organization's changes to assignments, trip times and trip statuses, which would
// otherwise deadlock on the exclusion constraints. Call it before locking a trip, member or vehicle row.
func LockSchedule(tx *gorm.DB, orgID uuid.UUID) error {
	return database.AcquireLock(tx, "schedule:"+orgID.String())
}

func lockScheduleAndTrip(tx *gorm.DB, actor model.Actor, id uuid.UUID) (model.Trip, error) {
	if err := LockSchedule(tx, actor.OrgID); err != nil {
		return model.Trip{}, err
	}
	return Lock(tx, actor, id)
}

func checkAccess(db *gorm.DB, actor model.Actor, trip model.Trip) error {
	if actor.IsOffice() || trip.HasDriver(actor.MemberID) {
		return nil
	}
	formerDriver, err := database.FindOptional[model.TripFormerDriver](
		db.Where("trip_id = ? AND member_id = ?", trip.ID, actor.MemberID))
	switch {
	case err != nil:
		return err
	case formerDriver != nil:
		return errReassigned.New("member %s is no longer the driver of trip %s", actor.MemberID, trip.ID)
	default:
		return apierror.Forbidden.New("member %s is not the driver of trip %s", actor.MemberID, trip.ID)
	}
}
