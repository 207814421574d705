// Package model holds the database rows, their enums and value types, and the authenticated actor.
package model

import (
	"time"

	"github.com/google/uuid"
)

// Actor is the active member on whose behalf a request runs.
type Actor struct {
	UserID    uuid.UUID
	SessionID uuid.UUID
	OrgID     uuid.UUID
	MemberID  uuid.UUID
	Name      string
	Role      Role
	// Currency and Location are the organization's currency code and time zone.
	Currency string
	Location *time.Location
}

// IsOffice reports whether the actor is an Owner or an Admin.
func (a Actor) IsOffice() bool {
	return a.Role == RoleOwner || a.Role == RoleAdmin
}
