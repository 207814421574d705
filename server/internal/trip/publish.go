package trip

import (
	"gorm.io/gorm"

	"tourmile/server/internal/feature"
	"tourmile/server/internal/model"
)

// PublishTrip sends row as a trip:status event once tx has committed, after a change made outside this package.
func PublishTrip(tx *gorm.DB, deps feature.Dependencies, row model.Trip) error {
	return Service{deps}.publishTrip(tx, row)
}

func (s Service) publishTrip(tx *gorm.DB, row model.Trip) error {
	trips, err := Summarize(tx, row.OrgID, row)
	if err != nil {
		return err
	}
	s.publish(tx, feature.EventTripStatus, row, trips[0])
	return nil
}

// publish sends payload to the office and to the trip's driver once tx has committed.
func (s Service) publish(tx *gorm.DB, name feature.EventName, trip model.Trip, payload any) {
	s.PublishAfterCommit(tx, feature.Event{
		Name: name, OrgID: trip.OrgID, OfficePayload: payload, DriverID: trip.DriverID, DriverPayload: payload,
	})
}
