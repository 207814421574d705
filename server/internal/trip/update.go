package trip

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tourmile/server/internal/apierror"
	"tourmile/server/internal/booking"
	"tourmile/server/internal/database"
	"tourmile/server/internal/httpapi"
	"tourmile/server/internal/model"
)

// UpdateTripRequest edits, reschedules or reprices a trip. A field that repeats its stored value is always accepted.
type UpdateTripRequest struct {
	CustomerID      *uuid.UUID       `json:"customer_id,omitempty" format:"uuid" doc:"Until the start."`
	Pickup          *string          `json:"pickup,omitempty" minLength:"1" maxLength:"200"`
	Drop            *string          `json:"drop,omitempty" minLength:"1" maxLength:"200"`
	StartAt         *time.Time       `json:"start_at,omitempty" doc:"Until the start."`
	EndAt           *time.Time       `json:"end_at,omitempty"`
	VehicleType     *string          `json:"vehicle_type,omitempty" maxLength:"60" doc:"Until the start."`
	Pax             *int             `json:"pax,omitempty" minimum:"1" maximum:"999" doc:"Until the start."`
	Items           []model.LineItem `json:"items,omitempty" minItems:"1" maxItems:"100" doc:"Replaces all lines."`
	Discount        *model.Money     `json:"discount,omitempty"`
	TaxPct          *model.Decimal   `json:"tax_pct,omitempty"`
	CancellationFee *model.Money     `json:"cancellation_fee,omitempty" doc:"The only editable field of a cancelled trip."`
}

func (r UpdateTripRequest) mergeInto(merged booking.Request) booking.Request {
	httpapi.ApplyIfSet(&merged.CustomerID, r.CustomerID)
	httpapi.ApplyIfSet(&merged.Pickup, r.Pickup)
	httpapi.ApplyIfSet(&merged.Drop, r.Drop)
	httpapi.ApplyIfSet(&merged.StartAt, r.StartAt)
	httpapi.ApplyIfSet(&merged.EndAt, r.EndAt)
	httpapi.ApplyIfSet(&merged.VehicleType, r.VehicleType)
	httpapi.ApplyIfSet(&merged.Pax, r.Pax)
	httpapi.ApplyIfSet(&merged.Discount, r.Discount)
	httpapi.ApplyIfSet(&merged.TaxPct, r.TaxPct)
	if r.Items != nil {
		merged.Items = r.Items
	}
	return merged
}

// Update applies request to a trip that is not closed.
func (s Service) Update(ctx context.Context, actor model.Actor, id uuid.UUID, request UpdateTripRequest) (Trip, error) {
	return database.TransactValue(ctx, s.DB, func(tx *gorm.DB) (Trip, error) {
		before, err := lockScheduleAndTrip(tx, actor, id)
		if err != nil {
			return Trip{}, err
		}
		write, err := prepareEdit(tx, before, request)
		if err != nil {
			return Trip{}, err
		}
		if err := checkEdit(write); err != nil {
			return Trip{}, err
		}
		if write.after.Status != model.TripCancelled {
			if err := checkConflicts(tx, write.after); err != nil {
				return Trip{}, err
			}
		}

		if err := replaceItems(tx, id, write.itemsAfter); err != nil {
			return Trip{}, err
		}
		after, err := s.save(tx, actor, write)
		if err != nil {
			return Trip{}, err
		}
		if !after.AgreedAmount.Equal(before.AgreedAmount.Decimal) {
			entry := s.newEntry(actor, after, model.EntryPriceChange, Capture{ClientID: uuid.New()})
			entry.PreviousAmount, entry.Amount = &before.AgreedAmount, &after.AgreedAmount
			if err := s.insertEntry(tx, actor, after, entry); err != nil {
				return Trip{}, err
			}
		}
		return Describe(tx, actor, after)
	})
}

func prepareEdit(tx *gorm.DB, before model.Trip, request UpdateTripRequest) (change, error) {
	items, err := LoadItems(tx, before.ID)
	if err != nil {
		return change{}, err
	}
	stored := booking.NewRequest(booking.Terms{Itinerary: before.Itinerary, Price: before.Price, Items: items})
	terms, err := request.mergeInto(stored).Validate(tx, before.OrgID, before.CustomerID)
	if err != nil {
		return change{}, err
	}
	after := before
	after.Itinerary, after.Price = terms.Itinerary, terms.Price
	httpapi.ApplyIfSet(&after.CancellationFee, request.CancellationFee)
	return change{before: before, after: after, itemsBefore: items, itemsAfter: terms.Items},
		validateCancellationFee(after.CancellationFee)
}

// checkEdit refuses a change to a field that the trip's status or invoice has fixed.
func checkEdit(write change) error {
	before, after := write.before, write.after
	isPlanChanged := after.CustomerID != before.CustomerID || !after.StartAt.Equal(before.StartAt) ||
		after.VehicleType != before.VehicleType || after.Pax != before.Pax
	isPriceChanged := !after.Discount.Equal(before.Discount.Decimal) || !after.TaxPct.Equal(before.TaxPct.Decimal) ||
		!slices.EqualFunc(write.itemsBefore, write.itemsAfter, isSameItem)
	isFeeChanged := !after.CancellationFee.Equal(before.CancellationFee.Decimal)

	switch {
	case before.Status == model.TripClosed:
		return newStatusProblem(before, "edit")
	case before.Status == model.TripCancelled && (isPlanChanged || isPriceChanged || isRouteChanged(before, after)):
		return newStatusProblem(before, "edit any field but cancellation_fee")
	case before.Status != model.TripCancelled && isFeeChanged:
		return apierror.NewFieldProblem("cancellation_fee", "applies only to a cancelled trip")
	case isPlanChanged && !before.IsBeforeStart():
		return newStatusProblem(before, "edit customer_id, start_at, vehicle_type or pax")
	case (isPriceChanged || isFeeChanged) && before.InvoiceID != nil:
		return errInvoiced.New("cannot reprice: trip %s has a live invoice", before.Number)
	}
	return nil
}

// isRouteChanged reports whether the places or times differ.
func isRouteChanged(before, after model.Trip) bool {
	return after.Pickup != before.Pickup || after.Drop != before.Drop ||
		!after.StartAt.Equal(before.StartAt) || !after.EndAt.Equal(before.EndAt)
}

func isSameItem(first, second model.LineItem) bool {
	return first.Description == second.Description &&
		first.Qty.Equal(second.Qty.Decimal) && first.Rate.Equal(second.Rate.Decimal)
}

func validateCancellationFee(fee model.Money) error {
	if !fee.IsZero() && !fee.IsValidAmount() {
		return apierror.NewFieldProblem("cancellation_fee", "must be between 0 and %s", model.MaxAmount)
	}
	return nil
}
