package trip

import (
	"context"

	"github.com/danielgtaylor/huma/v2"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"tourmile/server/internal/apierror"
	"tourmile/server/internal/database"
	"tourmile/server/internal/model"
)

// targetStatus is a status that a member can ask for. The other two follow from the assignment.
type targetStatus model.TripStatus

// Schema implements huma.SchemaProvider.
func (targetStatus) Schema(huma.Registry) *huma.Schema {
	return model.NewEnumSchema(model.TripInProgress, model.TripCompleted, model.TripClosed, model.TripCancelled)
}

// TripStatusRequest starts, ends, closes or cancels a trip.
type TripStatusRequest struct {
	Capture
	Status          targetStatus `json:"status"`
	Odometer        *int         `json:"odometer,omitempty" minimum:"0" maximum:"9999999" doc:"Required to start and to end."`
	VehicleID       *uuid.UUID   `json:"vehicle_id,omitempty" format:"uuid" doc:"On starting: the vehicle that the reading is from."`
	Text            string       `json:"text,omitempty" maxLength:"2000" doc:"Required to cancel: the reason."`
	Signature       string       `json:"signature,omitempty" maxLength:"16000" pattern:"^[ML0-9 ]*$" doc:"On ending: the guest's signature as SVG path data."`
	ConfirmWriteOff bool         `json:"confirm_write_off,omitzero" doc:"Required to close with a balance due, which is written off."`
	ShortenEndAt    bool         `json:"shorten_end_at,omitzero" doc:"On closing a trip that ended early: moves end_at back to ended_at."`
	CancellationFee model.Money  `json:"cancellation_fee,omitzero" doc:"On cancelling: the fee, including tax."`
}

func (r TripStatusRequest) validate(actor model.Actor) error {
	status := model.TripStatus(r.Status)
	isCancel, isClose := status == model.TripCancelled, status == model.TripClosed
	if (isCancel || isClose) && !actor.IsOffice() {
		return apierror.Forbidden.New("role %s cannot set status %s", actor.Role, status)
	}
	if err := validateCancellationFee(r.CancellationFee); err != nil {
		return err
	}
	return validateFields("status "+string(status), []fieldRule{
		{name: "odometer", isPresent: r.Odometer != nil, isRequired: !isCancel && !isClose},
		{name: "vehicle_id", isPresent: r.VehicleID != nil, isAllowed: status == model.TripInProgress},
		{name: "text", isPresent: r.Text != "", isRequired: isCancel, isAllowed: true},
		{name: "signature", isPresent: r.Signature != "", isAllowed: status == model.TripCompleted},
		{name: "confirm_write_off", isPresent: r.ConfirmWriteOff, isAllowed: isClose},
		{name: "shorten_end_at", isPresent: r.ShortenEndAt, isAllowed: isClose},
		{name: "cancellation_fee", isPresent: !r.CancellationFee.IsZero(), isAllowed: isCancel},
	})
}

// ChangeStatus applies a status change and adds it to the timeline. A replay returns the trip unchanged.
func (s Service) ChangeStatus(ctx context.Context, actor model.Actor, id uuid.UUID, request TripStatusRequest) (Trip, error) {
	if err := request.validate(actor); err != nil {
		return Trip{}, err
	}
	buildEntry := func(trip model.Trip) model.TripEntry {
		entry := s.newEntry(actor, trip, model.EntryStatus, request.Capture)
		entry.Status, entry.Odometer = new(model.TripStatus(request.Status)), request.Odometer
		entry.Text = model.NilIfZero(request.Text)
		return entry
	}

	trip, err := s.applyOnce(ctx, actor, id, request.ClientID, func(tx *gorm.DB, before model.Trip) (model.Trip, error) {
		return s.applyStatus(tx, actor, before, buildEntry(before), request)
	})
	// Only a start or an end, which have a reading, comes from a driver's outbox.
	if err != nil && request.Odometer != nil {
		return Trip{}, logRejection(s.DB.WithContext(ctx), actor, id, buildEntry, err)
	}
	return trip, err
}

// applyOnce runs apply on the locked trip unless clientID was applied before, and returns the resulting trip.
func (s Service) applyOnce(
	ctx context.Context, actor model.Actor, id, clientID uuid.UUID, apply func(*gorm.DB, model.Trip) (model.Trip, error),
) (Trip, error) {
	return database.TransactValue(ctx, s.DB, func(tx *gorm.DB) (Trip, error) {
		if err := LockSchedule(tx, actor.OrgID); err != nil {
			return Trip{}, err
		}
		row, original, err := lockForAction(tx, actor, id, clientID)
		if err != nil {
			return Trip{}, err
		}
		switch {
		case original == nil:
			row, err = apply(tx, row)
		case original.Odometer == nil && original.Status == nil:
			// Every action that passes through here stores a reading or a status.
			err = newClientIDProblem(clientID)
		default:
			err = checkAccess(tx, actor, row)
		}
		if err != nil {
			return Trip{}, err
		}
		return Describe(tx, actor, row)
	})
}

func (s Service) applyStatus(
	tx *gorm.DB, actor model.Actor, before model.Trip, entry model.TripEntry, request TripStatusRequest,
) (model.Trip, error) {
	isMade, err := isMadeOnBehalf(tx, actor, before, *entry.Status)
	if err != nil {
		return before, err
	}
	if err := storeSignature(tx, before.ID, request.Signature); err != nil {
		return before, err
	}
	if isMade {
		return before, s.storeLateReading(tx, actor, before, entry)
	}

	var after model.Trip
	switch *entry.Status {
	case model.TripInProgress:
		after, err = startTrip(tx, before, entry, request.VehicleID)
	case model.TripCompleted:
		entry.CreatedAt = clampToEarliest(entry.CreatedAt, before.StartedAt)
		after, err = endTrip(tx, actor, before, entry)
	case model.TripClosed:
		entry.CreatedAt = clampToEarliest(entry.CreatedAt, before.EndedAt)
		after, err = closeTrip(before, entry.CreatedAt, request)
		entry.Amount = getIfPositive(after.WrittenOffAmount)
	default:
		after, err = cancelTrip(before, entry.CreatedAt, request.CancellationFee)
		entry.Amount = getIfPositive(after.CancellationFee)
	}
	if err != nil {
		return before, err
	}
	if err := s.insertEntry(tx, actor, after, entry); err != nil {
		return before, err
	}
	return s.save(tx, actor, change{before: before, after: after, reason: request.Text})
}

func getIfPositive(amount model.Money) *model.Money {
	if !amount.IsPositive() {
		return nil
	}
	return &amount
}
