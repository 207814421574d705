package model

import (
	"time"

	"github.com/google/uuid"
)

// Organization is a tenant with its business profile. An empty profile field is unset.
type Organization struct {
	ID       uuid.UUID
	Name     string
	Currency string
	Timezone string
	Address  string
	Phone    string
	GSTIN    string `gorm:"column:gstin"`
	// StateCode is the two-digit GST state code.
	StateCode     string
	SACCode       string `gorm:"column:sac_code"`
	UPIAddress    string `gorm:"column:upi_address"`
	DefaultTaxPct Decimal
	Terms         string
	CreatedAt     time.Time
}
