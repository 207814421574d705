// Package feature declares what the server hands to every feature package.
package feature

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tourmile/server/internal/database"
)

// Dependencies are the resources that feature services use.
type Dependencies struct {
	DB *gorm.DB
	// Now is the clock. Services never call time.Now or SQL's now(), so that tests control the time.
	Now    func() time.Time
	Events Publisher
	Jobs   Enqueuer
}

// PublishAfterCommit sends event once tx has committed.
func (d Dependencies) PublishAfterCommit(tx *gorm.DB, event Event) {
	database.AfterCommit(tx, func() { d.Events.Publish(event) })
}

// EventName is the name of a Socket.IO event.
type EventName string

// The events, with the payload of each.
const (
	// EventTripStatus carries the trip, after its creation and after any change to it.
	EventTripStatus EventName = "trip:status"
	// EventTripEntry carries an entry that was added, or that received its photo.
	EventTripEntry EventName = "trip:entry"
	// EventTripVoid carries the voided entry.
	EventTripVoid EventName = "trip:void"
	// EventTripLocation carries the trip's new last position.
	EventTripLocation EventName = "trip:location"
	// EventTripRemoved carries TripRemoval, to the driver who lost the trip.
	EventTripRemoved EventName = "trip:removed"
)

// TripRemoval is the payload of EventTripRemoved.
type TripRemoval struct {
	TripID uuid.UUID `json:"trip_id" format:"uuid"`
}

// Event is a realtime message. The office and the driver have separate payloads, because a Driver may see less.
type Event struct {
	Name  EventName
	OrgID uuid.UUID
	// OfficePayload goes to the organization's Owners and Admins, unless it is nil.
	OfficePayload any
	DriverID      *uuid.UUID
	// DriverPayload goes to the Driver named by DriverID, unless either is nil.
	DriverPayload any
}

// Publisher reaches the sockets of every API process. Its methods neither block nor fail.
type Publisher interface {
	Publish(event Event)
	// Disconnect closes the sockets of the session, member or user with this id.
	Disconnect(id uuid.UUID)
}

// JobType names a background job.
type JobType string

// The background jobs. Each processes one row.
const (
	JobSendCode JobType = "mail:code"
	JobSendMail JobType = "mail:message"
)

// Enqueuer starts background jobs. Enqueue neither blocks nor fails: the row is the record of the work,
// and a periodic sweep enqueues the rows whose job was lost.
type Enqueuer interface {
	Enqueue(jobType JobType, rowID uuid.UUID)
}
