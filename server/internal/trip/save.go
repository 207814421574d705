package trip

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tourmile/server/internal/activity"
	"tourmile/server/internal/database"
	"tourmile/server/internal/feature"
	"tourmile/server/internal/model"
)

// change is one write to a locked trip.
type change struct {
	before, after model.Trip
	// itemsBefore and itemsAfter are set when the write may have changed the line items.
	itemsBefore, itemsAfter []model.LineItem
	reason                  string
}

// save stores a change, logs it, and tells the office and the affected drivers. It returns the stored row.
func (s Service) save(tx *gorm.DB, actor model.Actor, write change) (model.Trip, error) {
	before, after := write.before, write.after
	if err := database.UpdateRow(tx, &after); err != nil {
		return after, err
	}
	action := activity.ActionUpdate
	if after.Status != before.Status {
		action = activity.ActionStatus
	}
	err := logTrip(tx, actor, after, action,
		newAuditedTrip(before, write.itemsBefore, ""), newAuditedTrip(after, write.itemsAfter, write.reason))
	if err != nil {
		return after, err
	}
	if before.DriverID != nil && !after.HasDriver(*before.DriverID) {
		if err := s.releaseDriver(tx, before); err != nil {
			return after, err
		}
	}
	if err := s.notifyDrivers(tx, before, after); err != nil {
		return after, err
	}
	return after, s.publishTrip(tx, after)
}

// saveAndDescribe is save for a request that returns the trip.
func (s Service) saveAndDescribe(tx *gorm.DB, actor model.Actor, write change) (Trip, error) {
	row, err := s.save(tx, actor, write)
	if err != nil {
		return Trip{}, err
	}
	return Describe(tx, actor, row)
}

// releaseDriver records that trip's driver has lost it, and removes it from their phone.
func (s Service) releaseDriver(tx *gorm.DB, trip model.Trip) error {
	s.PublishAfterCommit(tx, feature.Event{
		Name: feature.EventTripRemoved, OrgID: trip.OrgID,
		DriverID: trip.DriverID, DriverPayload: feature.TripRemoval{TripID: trip.ID},
	})
	formerDriver := model.TripFormerDriver{TripID: trip.ID, MemberID: *trip.DriverID}
	return tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&formerDriver).Error
}

func replaceItems(tx *gorm.DB, tripID uuid.UUID, items []model.LineItem) error {
	if err := tx.Where("trip_id = ?", tripID).Delete(&model.TripItem{}).Error; err != nil {
		return err
	}
	rows := make([]model.TripItem, len(items))
	for index, item := range items {
		rows[index] = model.TripItem{TripID: tripID, Position: index, LineItem: item}
	}
	return tx.Create(&rows).Error
}
