package trip

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tourmile/server/internal/activity"
	"tourmile/server/internal/booking"
	"tourmile/server/internal/database"
	"tourmile/server/internal/model"
)

// AddEntry stores an entry, or returns the one that request.ClientID stored before.
func (s Service) AddEntry(
	ctx context.Context, actor model.Actor, tripID uuid.UUID, request CreateEntryRequest,
) (entry Entry, isCreated bool, err error) {
	if err := request.validate(actor); err != nil {
		return Entry{}, false, err
	}
	buildEntry := func(trip model.Trip) model.TripEntry {
		row := s.newEntry(actor, trip, model.EntryType(request.Type), request.Capture)
		row.Amount, row.Category, row.Method = request.Amount, request.Category, request.Method
		row.CashMemberID, row.Odometer = request.resolveCashMember(actor, trip), request.Odometer
		row.Place, row.Text = model.NilIfZero(request.Place), model.NilIfZero(request.Text)
		return row
	}

	row, err := database.TransactValue(ctx, s.DB, func(tx *gorm.DB) (model.TripEntry, error) {
		trip, original, err := lockForAction(tx, actor, tripID, request.ClientID)
		if err != nil {
			return model.TripEntry{}, err
		}
		if original != nil {
			return *original, nil
		}
		isCreated = true
		row := buildEntry(trip)
		if err := checkEntryAllowed(tx, actor, trip, row, request.Capture); err != nil {
			return row, err
		}
		return row, s.storeEntry(tx, actor, trip, row)
	})
	if err != nil {
		return Entry{}, false, logRejection(s.DB.WithContext(ctx), actor, tripID, buildEntry, err)
	}
	return newEntryResponse(row, actor.Name), isCreated, nil
}

func (s Service) storeEntry(tx *gorm.DB, actor model.Actor, trip model.Trip, entry model.TripEntry) error {
	if entry.Type == model.EntryRefund && entry.Amount.Exceeds(trip.PaidAmount) {
		return errRefundExceedsPaid.New(PaidAmountParams{trip.PaidAmount},
			"refund %s exceeds paid_amount %s", entry.Amount, trip.PaidAmount).WithField("amount")
	}
	if entry.CashMemberID != nil && *entry.CashMemberID != actor.MemberID {
		if _, err := booking.FindReference[model.Member](tx, actor.OrgID, *entry.CashMemberID, "cash_member_id"); err != nil {
			return err
		}
	}

	if err := s.insertEntry(tx, actor, trip, entry); err != nil {
		return err
	}
	if entry.Amount != nil {
		if err := addToSums(tx, trip, entry.Type, *entry.Amount); err != nil {
			return err
		}
	}
	return activity.Record(tx, actor, newEntryChange(trip, entry, activity.ActionCreate, ""))
}

func checkEntryAllowed(tx *gorm.DB, actor model.Actor, trip model.Trip, entry model.TripEntry, capture Capture) error {
	if canAddEntry(actor, trip, entry) {
		return nil
	}
	// A wrong clock cannot show that the entry preceded the end. It may have, unless the driver's own end came first.
	if capture.CreatedAt != nil && !isPlausibleTime(actor, trip, *capture.CreatedAt, entry.ReceivedAt) {
		if isEndedByOffice, err := isMadeOnBehalf(tx, actor, trip, model.TripCompleted); err != nil || isEndedByOffice {
			return err
		}
	}
	return newStatusProblem(trip, "add an entry of type "+string(entry.Type))
}

func canAddEntry(actor model.Actor, trip model.Trip, entry model.TripEntry) bool {
	if actor.IsOffice() {
		return trip.Status != model.TripClosed
	}
	switch trip.Status {
	case model.TripInProgress:
		return true
	case model.TripScheduled:
		return entry.Type == model.EntryNote
	case model.TripCompleted:
		// An entry that was captured during the trip may arrive after the office has ended it.
		return entry.Type == model.EntryNote || !entry.CreatedAt.After(*trip.EndedAt)
	default:
		return false
	}
}

// addToSums updates the locked trip's running sums for a payment, refund or expense. A void passes a negative amount.
func addToSums(tx *gorm.DB, trip model.Trip, entryType model.EntryType, amount model.Money) error {
	column, sum := "paid_amount", trip.PaidAmount.Plus(amount)
	switch entryType {
	case model.EntryRefund:
		sum = trip.PaidAmount.Minus(amount)
	case model.EntryExpense:
		column, sum = "expense_amount", trip.ExpenseAmount.Plus(amount)
	}
	return tx.Model(&model.Trip{ID: trip.ID}).Update(column, sum).Error
}
