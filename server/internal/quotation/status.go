package quotation

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tourmile/server/internal/activity"
	"tourmile/server/internal/database"
	"tourmile/server/internal/model"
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

func storeStatus(tx *gorm.DB, actor model.Actor, row *model.Quotation, status model.QuotationStatus) error {
	before := QuotationStatusParams{row.Status}
	row.Status = status
	if err := database.UpdateRow(tx, row); err != nil {
		return err
	}
	return logChange(tx, actor, *row, activity.ActionStatus, before, QuotationStatusParams{status})
}
