package trip

import (
	"time"

	"github.com/danielgtaylor/huma/v2"

	"tourmile/server/internal/model"
)

// WarningCode names a reason to reconsider an assignment that is nevertheless allowed.
type WarningCode string

// The values of WarningCode.
const (
	WarningLicenceExpires   WarningCode = "licence_expires"
	WarningTooFewSeats      WarningCode = "too_few_seats"
	WarningInsuranceExpires WarningCode = "insurance_expires"
	WarningPermitExpires    WarningCode = "permit_expires"
	WarningFitnessExpires   WarningCode = "fitness_expires"
	WarningPollutionExpires WarningCode = "pollution_expires"
)

// Schema implements huma.SchemaProvider.
func (WarningCode) Schema(huma.Registry) *huma.Schema {
	return model.NewEnumSchema(
		WarningLicenceExpires, WarningTooFewSeats,
		WarningInsuranceExpires, WarningPermitExpires, WarningFitnessExpires, WarningPollutionExpires,
	)
}

// AssignmentWarning is a concern about a driver or vehicle for one trip.
type AssignmentWarning struct {
	Code       WarningCode `json:"code"`
	ExpiryDate model.Date  `json:"expiry_date,omitempty" doc:"Set for every code except too_few_seats."`
}

func listDriverWarnings(trip model.Trip, driver model.Member, location *time.Location) []AssignmentWarning {
	endDate := model.NewDate(trip.EndAt, location)
	return appendExpiryWarning([]AssignmentWarning{}, WarningLicenceExpires, driver.LicenceExpiry, endDate)
}

func listVehicleWarnings(trip model.Trip, vehicle model.Vehicle, location *time.Location) []AssignmentWarning {
	warnings := []AssignmentWarning{}
	if vehicle.Seats < trip.Pax {
		warnings = append(warnings, AssignmentWarning{Code: WarningTooFewSeats})
	}
	endDate := model.NewDate(trip.EndAt, location)
	warnings = appendExpiryWarning(warnings, WarningInsuranceExpires, vehicle.InsuranceExpiry, endDate)
	warnings = appendExpiryWarning(warnings, WarningPermitExpires, vehicle.PermitExpiry, endDate)
	warnings = appendExpiryWarning(warnings, WarningFitnessExpires, vehicle.FitnessExpiry, endDate)
	return appendExpiryWarning(warnings, WarningPollutionExpires, vehicle.PollutionExpiry, endDate)
}

// appendExpiryWarning treats a document as valid through its expiry date.
func appendExpiryWarning(
	warnings []AssignmentWarning, code WarningCode, expiryDate *model.Date, endDate model.Date,
) []AssignmentWarning {
	if expiryDate == nil || *expiryDate >= endDate {
		return warnings
	}
	return append(warnings, AssignmentWarning{Code: code, ExpiryDate: *expiryDate})
}
