package trip

import (
	"slices"

	"gorm.io/gorm"

	"tourmile/server/internal/mail"
	"tourmile/server/internal/model"
)

// notifyDrivers queues an e-mail to each driver whose upcoming or current work differs between before and after.
func (s Service) notifyDrivers(tx *gorm.DB, before, after model.Trip) error {
	if before.DriverID != nil && !after.HasDriver(*before.DriverID) {
		if err := mail.QueueTripNotice(tx, s.Dependencies, mail.TripUnassigned, before, *before.DriverID); err != nil {
			return err
		}
	}
	if after.DriverID == nil || before.EndedAt != nil {
		return nil
	}
	switch {
	case !before.HasDriver(*after.DriverID):
		return mail.QueueTripNotice(tx, s.Dependencies, mail.TripAssigned, after, *after.DriverID)
	case after.Status == model.TripCancelled && before.Status != model.TripCancelled:
		return mail.QueueTripNotice(tx, s.Dependencies, mail.TripCancelled, after, *after.DriverID)
	case isRouteChanged(before, after) || !slices.Equal(listResources(before), listResources(after)):
		return mail.QueueTripNotice(tx, s.Dependencies, mail.TripChanged, after, *after.DriverID)
	}
	return nil
}
