package model

import (
	"time"

	"github.com/google/uuid"
)

// Vehicle is one vehicle of the fleet. A document is valid through its expiry date.
type Vehicle struct {
	ID       uuid.UUID
	OrgID    uuid.UUID
	ClientID *uuid.UUID
	RegNo    string
	// RegKey is RegNo in upper case without separators.
	RegKey          string
	Type            string
	Seats           int
	OdometerKm      int
	Active          bool
	InsuranceExpiry *Date
	PermitExpiry    *Date
	FitnessExpiry   *Date
	PollutionExpiry *Date
	CreatedAt       time.Time
}
