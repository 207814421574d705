package cash

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tourmile/server/internal/activity"
	"tourmile/server/internal/apierror"
	"tourmile/server/internal/database"
	"tourmile/server/internal/model"
)

// CreateCashTransferRequest is the body of POST /cash/transfers.
type CreateCashTransferRequest struct {
	ClientID uuid.UUID              `json:"client_id" format:"uuid"`
	MemberID uuid.UUID              `json:"member_id" format:"uuid"`
	Type     model.CashTransferType `json:"type"`
	Amount   model.Money            `json:"amount" doc:"Positive, except that an adjustment is signed"`
	Note     string                 `json:"note,omitempty" maxLength:"500" doc:"Required for an adjustment, as its reason"`
}

// VoidCashTransferRequest is the body of POST /cash/transfers/{id}/void.
type VoidCashTransferRequest struct {
	Reason string `json:"reason" minLength:"1" maxLength:"500"`
}

// CashTransfer is a cash transfer as the API returns it.
type CashTransfer struct {
	ID         uuid.UUID              `json:"id" format:"uuid"`
	MemberID   uuid.UUID              `json:"member_id" format:"uuid"`
	Type       model.CashTransferType `json:"type"`
	Amount     model.Money            `json:"amount"`
	Note       string                 `json:"note"`
	CreatedAt  time.Time              `json:"created_at"`
	Voided     bool                   `json:"voided"`
	VoidReason *string                `json:"void_reason"`
}

func newCashTransfer(row model.CashTransfer) CashTransfer {
	return CashTransfer{
		ID: row.ID, MemberID: row.CashMemberID, Type: row.Type, Amount: row.Amount, Note: row.Note,
		CreatedAt: row.CreatedAt, Voided: row.Voided, VoidReason: row.VoidReason,
	}
}

func (r CreateCashTransferRequest) validate() error {
	magnitude := r.Amount
	if r.Type == model.TransferAdjustment {
		if r.Note == "" {
			return apierror.NewFieldProblem("note", "an adjustment needs a reason")
		}
		magnitude = model.NewMoney(r.Amount.Abs())
	}
	if !magnitude.IsValidAmount() {
		return apierror.NewFieldProblem("amount", "%s is not above 0 and at most %s", magnitude.String(), model.MaxAmount.String())
	}
	return nil
}

// CreateTransfer records a transfer, or returns the one with the same client_id.
// A handover may exceed the balance, because the driver's phone may hold payments that have not synced.
func (s Service) CreateTransfer(ctx context.Context, actor model.Actor, request CreateCashTransferRequest) (transfer CashTransfer, isCreated bool, err error) {
	if err := request.validate(); err != nil {
		return CashTransfer{}, false, err
	}
	row, isCreated, err := database.CreateOnce(ctx, s.DB, actor.OrgID, &request.ClientID, func(tx *gorm.DB) (model.CashTransfer, error) {
		row := model.CashTransfer{
			ID: uuid.New(), OrgID: actor.OrgID, ClientID: request.ClientID, CashMemberID: request.MemberID, AuthorID: actor.MemberID,
			Type: request.Type, Amount: request.Amount, Note: request.Note,
		}
		if _, err := database.FindByID[model.Member](tx, actor.OrgID, request.MemberID); err != nil {
			return row, err
		}
		if err := tx.Create(&row).Error; err != nil {
			return row, err
		}
		return row, recordChange(tx, actor, activity.ActionCreate, row)
	})
	return newCashTransfer(row), isCreated, err
}

// VoidTransfer takes a transfer out of the balance. A voided transfer keeps its first reason.
func (s Service) VoidTransfer(ctx context.Context, actor model.Actor, id uuid.UUID, reason string) (CashTransfer, error) {
	row, err := database.TransactValue(ctx, s.DB, func(tx *gorm.DB) (model.CashTransfer, error) {
		row, err := database.FindByID[model.CashTransfer](database.ForUpdate(tx), actor.OrgID, id)
		if err != nil || row.Voided {
			return row, err
		}
		row.Voided, row.VoidReason = true, &reason
		if err := database.UpdateRow(tx, &row); err != nil {
			return row, err
		}
		return row, recordChange(tx, actor, activity.ActionVoid, row)
	})
	return newCashTransfer(row), err
}

// recordChange logs the member's id and no label, so that deleting the account leaves no copy of the name.
func recordChange(tx *gorm.DB, actor model.Actor, action activity.Action, row model.CashTransfer) error {
	return activity.Record(tx, actor, activity.Change{
		Entity: activity.EntityCashTransfer, EntityID: row.ID, Action: action,
		After: map[string]any{
			"member_id": row.CashMemberID, "type": row.Type, "amount": row.Amount, "note": row.Note, "reason": row.VoidReason,
		},
	})
}
