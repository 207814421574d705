// Package fleet manages an organization's vehicles. Drivers are members, which package organization manages.
package fleet

import (
	"strings"
	"unicode"

	"github.com/google/uuid"

	"tourmile/server/internal/httpapi"
	"tourmile/server/internal/model"
)

// Vehicle is a vehicle as the API returns it. A document is valid through its expiry date.
type Vehicle struct {
	ID              uuid.UUID   `json:"id" format:"uuid"`
	RegNo           string      `json:"reg_no"`
	Type            string      `json:"type"`
	Seats           int         `json:"seats"`
	OdometerKm      int         `json:"odometer_km"`
	Active          bool        `json:"active"`
	InsuranceExpiry *model.Date `json:"insurance_expiry" nullable:"true"`
	PermitExpiry    *model.Date `json:"permit_expiry" nullable:"true"`
	FitnessExpiry   *model.Date `json:"fitness_expiry" nullable:"true"`
	PollutionExpiry *model.Date `json:"pollution_expiry" nullable:"true"`
}

func newVehicle(row model.Vehicle) Vehicle {
	return Vehicle{
		ID: row.ID, RegNo: row.RegNo, Type: row.Type, Seats: row.Seats, OdometerKm: row.OdometerKm, Active: row.Active,
		InsuranceExpiry: row.InsuranceExpiry, PermitExpiry: row.PermitExpiry,
		FitnessExpiry: row.FitnessExpiry, PollutionExpiry: row.PollutionExpiry,
	}
}

// OptionalFields holds the fields that may be left out of both requests. Null clears a date.
type OptionalFields struct {
	Active          *bool                      `json:"active,omitempty" doc:"Deactivating takes the vehicle off its trips that have not started."`
	InsuranceExpiry model.Nullable[model.Date] `json:"insurance_expiry,omitzero"`
	PermitExpiry    model.Nullable[model.Date] `json:"permit_expiry,omitzero"`
	FitnessExpiry   model.Nullable[model.Date] `json:"fitness_expiry,omitzero"`
	PollutionExpiry model.Nullable[model.Date] `json:"pollution_expiry,omitzero"`
}

func (f OptionalFields) applyTo(row *model.Vehicle) {
	httpapi.ApplyIfSet(&row.Active, f.Active)
	f.InsuranceExpiry.ApplyTo(&row.InsuranceExpiry)
	f.PermitExpiry.ApplyTo(&row.PermitExpiry)
	f.FitnessExpiry.ApplyTo(&row.FitnessExpiry)
	f.PollutionExpiry.ApplyTo(&row.PollutionExpiry)
}

// CreateVehicleRequest adds a vehicle, which is active unless the request says otherwise.
type CreateVehicleRequest struct {
	ClientID   *uuid.UUID `json:"client_id,omitempty" format:"uuid"`
	RegNo      string     `json:"reg_no" minLength:"1" maxLength:"20"`
	Type       string     `json:"type" minLength:"1" maxLength:"60"`
	Seats      int        `json:"seats" minimum:"1" maximum:"200"`
	OdometerKm int        `json:"odometer_km" minimum:"0" maximum:"9999999"`
	OptionalFields
}

// UpdateVehicleRequest edits, deactivates or reactivates a vehicle.
type UpdateVehicleRequest struct {
	RegNo      *string `json:"reg_no,omitempty" minLength:"1" maxLength:"20"`
	Type       *string `json:"type,omitempty" minLength:"1" maxLength:"60"`
	Seats      *int    `json:"seats,omitempty" minimum:"1" maximum:"200"`
	OdometerKm *int    `json:"odometer_km,omitempty" minimum:"0" maximum:"9999999"`
	OptionalFields
}

// buildRegKey keeps only the letters and digits of a registration number, in upper case.
func buildRegKey(regNo string) string {
	return strings.Map(func(character rune) rune {
		if unicode.In(character, unicode.Letter, unicode.Mark, unicode.Digit) {
			return unicode.ToUpper(character)
		}
		return -1
	}, regNo)
}
