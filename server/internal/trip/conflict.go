package trip

import (
	"time"

	"github.com/danielgtaylor/huma/v2"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"tourmile/server/internal/database"
	"tourmile/server/internal/model"
)

// resourceKind is one of the two resources that a trip occupies.
type resourceKind string

const (
	resourceDriver  resourceKind = "driver"
	resourceVehicle resourceKind = "vehicle"
)

// Schema implements huma.SchemaProvider.
func (resourceKind) Schema(huma.Registry) *huma.Schema {
	return model.NewEnumSchema(resourceDriver, resourceVehicle)
}

// getColumn returns the column of trips, and the request field, that holds the resource's id.
func (kind resourceKind) getColumn() string {
	return string(kind) + "_id"
}

// resource is a driver or vehicle that is assigned to a trip.
type resource struct {
	kind resourceKind
	id   uuid.UUID
}

func listResources(trip model.Trip) []resource {
	var resources []resource
	if trip.DriverID != nil {
		resources = append(resources, resource{resourceDriver, *trip.DriverID})
	}
	if trip.VehicleID != nil {
		resources = append(resources, resource{resourceVehicle, *trip.VehicleID})
	}
	return resources
}

// TripConflict is another trip whose interval overlaps.
type TripConflict struct {
	TripID     uuid.UUID `json:"trip_id" format:"uuid"`
	TripNumber string    `json:"trip_number"`
	StartAt    time.Time `json:"start_at"`
	EndAt      time.Time `json:"end_at"`
}

func newTripConflict(other model.Trip) TripConflict {
	return TripConflict{TripID: other.ID, TripNumber: other.Number, StartAt: other.StartAt, EndAt: other.EndAt}
}

// selectOverlapping selects the other trips that are not cancelled and share an instant with trip, earliest first.
// Intervals are closed, as in the exclusion constraints.
func selectOverlapping(db *gorm.DB, trip model.Trip) *gorm.DB {
	return db.Select("id", "number", "start_at", "end_at", "driver_id", "vehicle_id").
		Where("org_id = ? AND id <> ? AND status <> 'cancelled'", trip.OrgID, trip.ID).
		Where("end_at >= ? AND start_at BETWEEN ? AND ?", trip.StartAt, buildEarliestStart(trip.OrgID, trip.StartAt), trip.EndAt).
		Order("start_at")
}

// checkConflicts refuses a trip whose driver or vehicle has an overlapping trip. The caller holds the schedule lock.
func checkConflicts(tx *gorm.DB, trip model.Trip) error {
	for _, assigned := range listResources(trip) {
		column := assigned.kind.getColumn()
		other, err := database.FindOptional[model.Trip](selectOverlapping(tx, trip).Where(column+" = ?", assigned.id))
		if err != nil {
			return err
		}
		if other != nil {
			return newConflictProblem(tx, trip, assigned, *other)
		}
	}
	return nil
}

func newConflictProblem(tx *gorm.DB, trip model.Trip, assigned resource, other model.Trip) error {
	related, err := loadRelations(tx, trip.OrgID, trip)
	if err != nil {
		return err
	}
	name := related.vehicles[assigned.id].RegNo
	if assigned.kind == resourceDriver {
		name = related.drivers[assigned.id].DisplayName()
	}
	return errAssignmentConflict.New(
		AssignmentConflictParams{Resource: assigned.kind, Name: name, TripConflict: newTripConflict(other)},
		"%s %s has trip %s from %s to %s", assigned.kind, name, other.Number,
		other.StartAt.UTC().Format(time.RFC3339), other.EndAt.UTC().Format(time.RFC3339))
}

// checkNoOtherTripInProgress refuses a start while the driver or vehicle is on another trip.
func checkNoOtherTripInProgress(tx *gorm.DB, trip model.Trip) error {
	for _, assigned := range listResources(trip) {
		other, err := database.FindOptional[model.Trip](
			tx.Where("org_id = ? AND status = 'in_progress'", trip.OrgID).Where(assigned.kind.getColumn()+" = ?", assigned.id))
		if err != nil {
			return err
		}
		if other != nil {
			return errOtherTripActive.New(OtherTripParams{Resource: assigned.kind, TripNumber: other.Number},
				"%s %s has trip %s in progress", assigned.kind, assigned.id, other.Number)
		}
	}
	return nil
}
