package trip

import (
	"net/http"

	"tourmile/server/internal/apierror"
	"tourmile/server/internal/model"
)

// The trip's state rules out the action.
var (
	errReassigned    = apierror.Define(http.StatusForbidden, "trip_reassigned")
	errClosed        = apierror.Define(http.StatusConflict, "trip_closed")
	errCancelled     = apierror.Define(http.StatusConflict, "trip_cancelled")
	errUnassigned    = apierror.Define(http.StatusConflict, "trip_unassigned")
	errNotStarted    = apierror.Define(http.StatusConflict, "trip_not_started")
	errInProgress    = apierror.Define(http.StatusConflict, "trip_in_progress")
	errEnded         = apierror.Define(http.StatusConflict, "trip_ended")
	errInvoiced      = apierror.Define(http.StatusConflict, "trip_invoiced")
	errClientIDInUse = apierror.Define(http.StatusConflict, "client_id_in_use")
	errNotVoidable   = apierror.Define(http.StatusConflict, "entry_not_voidable")
)

// The driver or vehicle cannot take the trip.
var (
	errDriverUnavailable  = apierror.Define(http.StatusConflict, "driver_unavailable")
	errVehicleInactive    = apierror.Define(http.StatusConflict, "vehicle_inactive")
	errVehicleChanged     = apierror.Define(http.StatusConflict, "vehicle_changed")
	errAssignmentConflict = apierror.DefineWithParams[AssignmentConflictParams](http.StatusConflict, "assignment_conflict")
	errOtherTripActive    = apierror.DefineWithParams[OtherTripParams](http.StatusConflict, "other_trip_in_progress")
)

// A reading breaks an odometer rule.
var (
	errOdometerBelowVehicle = apierror.DefineWithParams[OdometerParams](http.StatusConflict, "odometer_below_vehicle")
	errOdometerBelowStart   = apierror.DefineWithParams[OdometerParams](http.StatusConflict, "odometer_below_start")
	errOdometerTooHigh      = apierror.DefineWithParams[OdometerParams](http.StatusConflict, "odometer_too_high")
)

// An amount conflicts with the trip's balance.
var (
	errWriteOffUnconfirmed = apierror.DefineWithParams[WriteOffParams](http.StatusConflict, "write_off_unconfirmed")
	errRefundExceedsPaid   = apierror.DefineWithParams[PaidAmountParams](http.StatusConflict, "refund_exceeds_paid")
	errPaymentRefunded     = apierror.DefineWithParams[PaidAmountParams](http.StatusConflict, "payment_refunded")
)

// AssignmentConflictParams names the driver or vehicle and the trip that already has it.
type AssignmentConflictParams struct {
	Resource resourceKind `json:"resource"`
	Name     string       `json:"name" doc:"The driver's name or the vehicle's registration number."`
	TripConflict
}

// OtherTripParams names the trip that the driver or vehicle has not finished.
type OtherTripParams struct {
	Resource   resourceKind `json:"resource"`
	TripNumber string       `json:"trip_number"`
}

// OdometerParams holds the reading that was not reached, or was exceeded.
type OdometerParams struct {
	LimitKm int `json:"limit_km"`
}

// WriteOffParams holds the amount that closing the trip would write off.
type WriteOffParams struct {
	BalanceDue model.Money `json:"balance_due"`
}

// PaidAmountParams holds the trip's payments less refunds.
type PaidAmountParams struct {
	PaidAmount model.Money `json:"paid_amount"`
}

// newStatusProblem returns the problem for an action that the trip's current status does not allow.
func newStatusProblem(trip model.Trip, action string) *apierror.Problem {
	kinds := map[model.TripStatus]apierror.Kind{
		model.TripUnassigned: errUnassigned,
		model.TripScheduled:  errNotStarted,
		model.TripInProgress: errInProgress,
		model.TripCompleted:  errEnded,
		model.TripClosed:     errClosed,
		model.TripCancelled:  errCancelled,
	}
	return kinds[trip.Status].New("cannot %s: trip %s has status %s", action, trip.Number, trip.Status)
}
