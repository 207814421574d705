package model

import (
	"time"

	"github.com/google/uuid"
)

// Customer is a person or company that books trips.
type Customer struct {
	ID       uuid.UUID
	OrgID    uuid.UUID
	ClientID *uuid.UUID
	Name     string
	Phone    string
	Email    *string
	TaxID    *string
	Address  string
	// StateCode is the two-digit GST state code, or empty.
	StateCode string
	Notes     string
	Archived  bool
	CreatedBy uuid.UUID
	CreatedAt time.Time
	UpdatedAt time.Time
}
