package model

import (
	"encoding/json"
	"time"

	"github.com/google/uuid"
)

// ActivityLog is one row of an organization's audit log.
type ActivityLog struct {
	ID    int64
	OrgID uuid.UUID
	// ActorID is nil for a scheduled job.
	ActorID  *uuid.UUID
	Entity   string
	EntityID uuid.UUID
	// EntityLabel is the entity's name or number at the time of the change.
	EntityLabel string
	TripID      *uuid.UUID
	Action      string
	Diff        json.RawMessage `gorm:"type:jsonb"`
	// ClientID is set only on a rejected driver action, and is unique in the organization.
	ClientID *uuid.UUID
	At       time.Time
}
