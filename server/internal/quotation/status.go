package quotation

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tourmile/server/internal/activity"
	"tourmile/server/internal/booking"
	"tourmile/server/internal/database"
	"tourmile/server/internal/feature"
	"tourmile/server/internal/model"
	"tourmile/server/internal/trip"
)

// requiredStatuses maps each status that a member can set to the status that precedes it.
var requiredStatuses = map[model.QuotationStatus]model.QuotationStatus{
	model.QuotationSent:     model.QuotationDraft,
	model.QuotationAccepted: model.QuotationSent,
	model.QuotationRejected: model.QuotationSent,
}

// QuotationStatusRequest moves a draft to sent, or a sent quotation to accepted or rejected.
type QuotationStatusRequest struct {
	Status string `json:"status" enum:"sent,accepted,rejected"`
}

// ConvertQuotationRequest turns a quotation into a trip.
type ConvertQuotationRequest struct {
	ConfirmUnaccepted bool `json:"confirm_unaccepted,omitzero" doc:"Required to convert a quotation that is only sent."`
	trip.InitialAssignment
}

// ChangeStatus applies a status change. Asking for the current status succeeds, so that a retry does.
func (s Service) ChangeStatus(ctx context.Context, actor model.Actor, id uuid.UUID, request QuotationStatusRequest) (Quotation, error) {
	status := model.QuotationStatus(request.Status)
	return database.TransactValue(ctx, s.DB, func(tx *gorm.DB) (Quotation, error) {
		row, err := s.lock(tx, actor, id)
		if err != nil {
			return Quotation{}, err
		}
		if row.Status != status {
			if row.Status != requiredStatuses[status] {
				return Quotation{}, newStatusProblem(row, "set status "+request.Status)
			}
			if err := storeStatus(tx, actor, &row, status); err != nil {
				return Quotation{}, err
			}
		}
		return s.describe(tx, actor, row)
	})
}

// Convert copies a quotation into a new trip. A quotation that is already converted returns its trip.
func (s Service) Convert(
	ctx context.Context, actor model.Actor, id uuid.UUID, request ConvertQuotationRequest,
) (converted trip.Trip, isCreated bool, err error) {
	trips := trip.Service{Dependencies: s.Dependencies}
	tripID, err := database.TransactValue(ctx, s.DB, func(tx *gorm.DB) (*uuid.UUID, error) {
		row, err := s.lock(tx, actor, id)
		if err != nil || row.Status == model.QuotationConverted {
			return row.TripID, err
		}
		if err := checkConvertible(row, request.ConfirmUnaccepted); err != nil {
			return nil, err
		}
		items, err := loadItems(tx, id)
		if err != nil {
			return nil, err
		}
		created, err := trips.Insert(tx, actor, trip.Draft{
			QuotationID: &id, Assignment: request.InitialAssignment,
			Terms: booking.Terms{Itinerary: row.Itinerary, Price: row.Price, Items: items[id]},
		})
		if err != nil {
			return nil, err
		}
		row.TripID, isCreated = &created.ID, true
		return &created.ID, storeStatus(tx, actor, &row, model.QuotationConverted)
	})
	if err != nil {
		return trip.Trip{}, false, err
	}
	converted, err = trips.Get(ctx, actor, *tripID)
	return converted, isCreated, err
}

func checkConvertible(row model.Quotation, isConfirmed bool) error {
	switch {
	case row.Status == model.QuotationSent && !isConfirmed:
		return errUnaccepted.New("quotation %s is not accepted and confirm_unaccepted is not set", row.Number)
	case row.Status != model.QuotationSent && row.Status != model.QuotationAccepted:
		return newStatusProblem(row, "convert")
	}
	return nil
}

// ExpireOverdue stores the status of the draft and sent quotations whose valid_until has passed, in every
// organization. Concurrent runs expire and log each quotation once.
func ExpireOverdue(ctx context.Context, deps feature.Dependencies) error {
	db := deps.DB.WithContext(ctx)
	// No time zone is more than a day ahead of UTC; the organization's own date decides below.
	latestDate := model.NewDate(deps.Now(), time.UTC).AddDays(1)
	var candidates []struct {
		ID, OrgID uuid.UUID
		Timezone  string
	}
	err := db.Table("quotations").Select("quotations.id, org_id, timezone").
		Joins("JOIN organizations ON organizations.id = org_id").
		Where("status IN ('draft', 'sent') AND valid_until < ?", latestDate).Find(&candidates).Error
	if err != nil {
		return err
	}
	for _, candidate := range candidates {
		location, err := model.LoadLocation(candidate.Timezone)
		if err != nil {
			return err
		}
		if err := expire(ctx, deps.DB, candidate.OrgID, candidate.ID, model.NewDate(deps.Now(), location)); err != nil {
			return err
		}
	}
	return nil
}

func expire(ctx context.Context, db *gorm.DB, orgID, id uuid.UUID, today model.Date) error {
	return database.Transact(ctx, db, func(tx *gorm.DB) error {
		row, err := database.FindOptional[model.Quotation](database.ForUpdate(tx).Where("id = ?", id))
		if err != nil || row == nil || row.StatusOn(today) == row.Status {
			return err
		}
		return storeStatus(tx, model.Actor{OrgID: orgID}, row, model.QuotationExpired)
	})
}

func storeStatus(tx *gorm.DB, actor model.Actor, row *model.Quotation, status model.QuotationStatus) error {
	before := QuotationStatusParams{row.Status}
	row.Status = status
	if err := database.UpdateRow(tx, row); err != nil {
		return err
	}
	return logChange(tx, actor, *row, activity.ActionStatus, before, QuotationStatusParams{status})
}
