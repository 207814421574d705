// Package organization manages an organization's settings and members.
package organization

import (
	"database/sql"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tourmile/server/internal/feature"
	"tourmile/server/internal/model"
)

// Service holds the rules of organizations and members.
type Service struct {
	feature.Dependencies
}

// Settings are the fields of an organization that its Owner edits. An empty profile field is unset.
type Settings struct {
	Name          string        `json:"name"`
	Currency      string        `json:"currency"`
	Timezone      string        `json:"timezone"`
	Address       string        `json:"address"`
	Phone         string        `json:"phone"`
	GSTIN         string        `json:"gstin"`
	StateCode     string        `json:"state_code" doc:"Two-digit GST state code"`
	SACCode       string        `json:"sac_code"`
	UPIAddress    string        `json:"upi_address"`
	DefaultTaxPct model.Decimal `json:"default_tax_pct"`
	Terms         string        `json:"terms"`
}

// Organization is an organization as every member sees it. Drivers need its profile for trip sheets and UPI codes.
type Organization struct {
	ID uuid.UUID `json:"id" format:"uuid"`
	Settings
	CurrencyLocked bool      `json:"currency_locked" doc:"True once the organization has a quotation or trip"`
	CreatedAt      time.Time `json:"created_at"`
}

// CreateOrganizationRequest is the body of POST /organizations.
type CreateOrganizationRequest struct {
	ClientID  *uuid.UUID `json:"client_id,omitempty" format:"uuid"`
	Name      string     `json:"name" minLength:"1" maxLength:"120"`
	Currency  string     `json:"currency" minLength:"3" maxLength:"3" doc:"ISO 4217 code"`
	Timezone  string     `json:"timezone" minLength:"1" maxLength:"64" doc:"IANA time zone"`
	OwnerName string     `json:"owner_name,omitempty" maxLength:"120"`
}

// UpdateOrganizationRequest is the body of PATCH /organization. An empty string clears a profile field.
type UpdateOrganizationRequest struct {
	Name          *string        `json:"name,omitempty" minLength:"1" maxLength:"120"`
	Currency      *string        `json:"currency,omitempty" minLength:"3" maxLength:"3"`
	Timezone      *string        `json:"timezone,omitempty" minLength:"1" maxLength:"64"`
	Address       *string        `json:"address,omitempty" maxLength:"500"`
	Phone         *string        `json:"phone,omitempty" maxLength:"30"`
	GSTIN         *string        `json:"gstin,omitempty" maxLength:"30"`
	StateCode     *string        `json:"state_code,omitempty" maxLength:"2" doc:"Taken from gstin when that is set"`
	SACCode       *string        `json:"sac_code,omitempty" maxLength:"8" pattern:"^([0-9]{4,8})?$" patternDescription:"4 to 8 digits"`
	UPIAddress    *string        `json:"upi_address,omitempty" maxLength:"100" pattern:"^([A-Za-z0-9._-]+@[A-Za-z][A-Za-z0-9.-]*)?$" patternDescription:"a UPI address, such as name@bank"`
	DefaultTaxPct *model.Decimal `json:"default_tax_pct,omitempty"`
	Terms         *string        `json:"terms,omitempty" maxLength:"2000"`
}

func newSettings(row model.Organization) Settings {
	return Settings{
		Name: row.Name, Currency: row.Currency, Timezone: row.Timezone,
		Address: row.Address, Phone: row.Phone, GSTIN: row.GSTIN, StateCode: row.StateCode, SACCode: row.SACCode,
		UPIAddress: row.UPIAddress, DefaultTaxPct: row.DefaultTaxPct, Terms: row.Terms,
	}
}

// Load reads an organization in one query.
func Load(db *gorm.DB, orgID uuid.UUID) (Organization, error) {
	var row struct {
		model.Organization
		CurrencyLocked bool
	}
	err := db.Table("organizations").
		Select(`*, EXISTS (SELECT FROM quotations WHERE org_id = @id) OR EXISTS (SELECT FROM trips WHERE org_id = @id) AS currency_locked`,
			sql.Named("id", orgID)).
		Where("id = ?", orgID).Take(&row).Error
	return Organization{ID: row.ID, Settings: newSettings(row.Organization), CurrencyLocked: row.CurrencyLocked, CreatedAt: row.CreatedAt}, err
}
