package trip

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tourmile/server/internal/activity"
	"tourmile/server/internal/apierror"
	"tourmile/server/internal/database"
	"tourmile/server/internal/feature"
	"tourmile/server/internal/model"
)

// VoidEntryRequest marks an entry as wrong.
type VoidEntryRequest struct {
	Reason string `json:"reason" minLength:"1" maxLength:"500"`
}

// VoidEntry voids the trip's entry with clientID. Voiding it again succeeds and changes nothing.
func (s Service) VoidEntry(ctx context.Context, actor model.Actor, tripID, clientID uuid.UUID, reason string) (Entry, error) {
	entry, err := database.TransactValue(ctx, s.DB, func(tx *gorm.DB) (Entry, error) {
		trip, err := database.FindByID[model.Trip](database.ForUpdate(tx), actor.OrgID, tripID)
		if err != nil {
			return Entry{}, err
		}
		// A photo upload locks only the entry, so the lock on the trip does not exclude it.
		row, err := findEntry(database.ForUpdate(tx).Where("trip_id = ?", tripID), actor.OrgID, clientID)
		if err != nil {
			return Entry{}, err
		}
		if row != nil && row.Voided && (actor.IsOffice() || row.AuthorID == actor.MemberID) {
			return describeEntry(tx, *row)
		}
		if err := checkAccess(tx, actor, trip); err != nil {
			return Entry{}, err
		}
		if row == nil {
			return Entry{}, newMissingEntryProblem(tx, actor, trip, clientID)
		}
		if err := checkVoid(actor, trip, *row); err != nil {
			return Entry{}, err
		}
		return s.storeVoid(tx, actor, trip, *row, reason)
	})
	if err != nil {
		return Entry{}, logRejectedVoid(s.DB.WithContext(ctx), actor, tripID, clientID, reason, err)
	}
	return entry, nil
}

// newMissingEntryProblem gives the void of a rejected entry the trip's status as its reason, like the entry itself.
func newMissingEntryProblem(tx *gorm.DB, actor model.Actor, trip model.Trip, clientID uuid.UUID) error {
	rejected, err := activity.FindRejection[auditedEntry](tx, actor, trip.ID, clientID)
	switch {
	case err != nil:
		return err
	case rejected != nil:
		return newStatusProblem(trip, "void a rejected entry")
	default:
		return apierror.NotFound.New("trip %s has no entry with client_id %s", trip.Number, clientID)
	}
}

func checkVoid(actor model.Actor, trip model.Trip, entry model.TripEntry) error {
	switch {
	case !actor.IsOffice() && entry.AuthorID != actor.MemberID:
		return apierror.Forbidden.New("member %s is not the author of entry %s", actor.MemberID, entry.ID)
	case trip.Status == model.TripClosed, trip.Status == model.TripCancelled && !actor.IsOffice():
		return newStatusProblem(trip, "void an entry")
	case entry.Type == model.EntryStatus, entry.Type == model.EntryPriceChange, entry.Type == model.EntryOdometerCorrection:
		return errNotVoidable.New("an entry of type %s cannot be voided", entry.Type)
	case entry.Type == model.EntryPayment && entry.Amount.Exceeds(trip.PaidAmount):
		return errPaymentRefunded.New(PaidAmountParams{trip.PaidAmount},
			"voiding payment %s would leave refunds above payments: paid_amount is %s", entry.Amount, trip.PaidAmount)
	}
	return nil
}

func (s Service) storeVoid(tx *gorm.DB, actor model.Actor, trip model.Trip, row model.TripEntry, reason string) (Entry, error) {
	row.Voided, row.VoidReason, row.VoidedBy, row.VoidedAt = true, &reason, &actor.MemberID, new(s.Now())
	if err := database.UpdateRow(tx, &row); err != nil {
		return Entry{}, err
	}
	if row.Amount != nil {
		if err := addToSums(tx, trip, row.Type, model.NewMoney(row.Amount.Neg())); err != nil {
			return Entry{}, err
		}
	}
	if err := activity.Record(tx, actor, newEntryChange(trip, row, activity.ActionVoid, reason)); err != nil {
		return Entry{}, err
	}
	entry, err := describeEntry(tx, row)
	s.publish(tx, feature.EventTripVoid, trip, entry)
	return entry, err
}
