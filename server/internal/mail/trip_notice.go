package mail

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tourmile/server/internal/database"
	"tourmile/server/internal/feature"
	"tourmile/server/internal/model"
)

// TripNotice is a reason to write to a trip's driver.
type TripNotice string

// The values of TripNotice.
const (
	TripAssigned   TripNotice = "trip_assigned"
	TripChanged    TripNotice = "trip_changed"
	TripCancelled  TripNotice = "trip_cancelled"
	TripUnassigned TripNotice = "trip_unassigned"
)

const noticeTimeLayout = "Mon 2 Jan 2006, 15:04"

var noticeSubjects = map[TripNotice]string{
	TripAssigned:   "Trip %s is assigned to you",
	TripChanged:    "Trip %s has changed",
	TripCancelled:  "Trip %s is cancelled",
	TripUnassigned: "Trip %s is no longer assigned to you",
}

// QueueTripNotice queues an e-mail about trip to a driver. It skips a driver who is not active or has no account,
// because an address that nobody has signed in with may be mistyped.
func QueueTripNotice(tx *gorm.DB, deps feature.Dependencies, notice TripNotice, trip model.Trip, driverID uuid.UUID) error {
	driver, err := database.FindByID[model.Member](tx, trip.OrgID, driverID)
	if err != nil || driver.UserID == nil || driver.Status != model.MemberActive {
		return err
	}
	var organization model.Organization
	if err := tx.Take(&organization, "id = ?", trip.OrgID).Error; err != nil {
		return err
	}
	location, err := model.LoadLocation(organization.Timezone)
	if err != nil {
		return err
	}

	subject := fmt.Sprintf(noticeSubjects[notice], trip.Number)
	return queueMessage(tx, deps, trip.OrgID, string(notice), Message{
		Recipient: *driver.Email,
		Subject:   subject,
		Body: fmt.Sprintf("%s.\n\nPickup: %s\nDrop: %s\nStart: %s\nEnd: %s\n\nOpen Tourmile to see your trips.\n\n%s\n",
			subject, trip.Pickup, trip.Drop,
			trip.StartAt.In(location).Format(noticeTimeLayout), trip.EndAt.In(location).Format(noticeTimeLayout),
			organization.Name),
	})
}
