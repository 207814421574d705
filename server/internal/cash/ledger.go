package cash

import (
	"context"
	"time"

	"github.com/google/uuid"

	"tourmile/server/internal/apierror"
	"tourmile/server/internal/database"
	"tourmile/server/internal/model"
)

// CashMovement is one row of a member's ledger: a trip entry or a cash transfer.
type CashMovement struct {
	ID         uuid.UUID              `json:"id" format:"uuid" doc:"Of the entry or the transfer"`
	ClientID   uuid.UUID              `json:"client_id" format:"uuid"`
	Type       string                 `json:"type" enum:"payment,expense,refund,driver_advance,handover,adjustment"`
	Change     model.Money            `json:"change" doc:"Signed; counted in balance unless voided"`
	Balance    model.Money            `json:"balance" doc:"The cash held after this movement. That of the newest one is the current balance"`
	Category   *model.ExpenseCategory `json:"category,omitempty"`
	TripID     *uuid.UUID             `json:"trip_id,omitempty" format:"uuid"`
	TripNumber *string                `json:"trip_number,omitempty"`
	Note       string                 `json:"note" doc:"Empty for a trip entry"`
	CreatedAt  time.Time              `json:"created_at"`
	Voided     bool                   `json:"voided"`
	VoidReason *string                `json:"void_reason,omitempty"`
}

// runningBalances reads only the two ledger indexes; the details are joined for the rows of one page.
const runningBalances = `
	SELECT *, sum(CASE WHEN voided THEN 0 ELSE change END) OVER (ORDER BY created_at, id) AS balance
	FROM (
		SELECT id, created_at, type::text, voided, calculate_cash_change(type::text, amount) AS change
		FROM trip_entries WHERE cash_member_id = @member
		UNION ALL
		SELECT id, created_at, type::text, voided, calculate_cash_change(type::text, amount)
		FROM cash_transfers WHERE cash_member_id = @member
	) AS changes
	ORDER BY created_at DESC, id DESC`

// ListMovements returns the ledger of the member memberID, newest first.
func (s Service) ListMovements(ctx context.Context, actor model.Actor, memberID uuid.UUID, request database.PageRequest) (database.Page[CashMovement], error) {
	db := s.DB.WithContext(ctx)
	if _, err := database.FindByID[model.Member](db, actor.OrgID, memberID); err != nil {
		return database.Page[CashMovement]{}, err
	}
	if !actor.IsOffice() && memberID != actor.MemberID {
		return database.Page[CashMovement]{}, apierror.Forbidden.New("the ledger of member %s is not the caller's", memberID)
	}

	query := db.Table("(?) AS movements", db.Raw(runningBalances, map[string]any{"member": memberID})).
		Select(`movements.*, entries.category, entries.trip_id, trips.number AS trip_number,
			coalesce(entries.client_id, transfers.client_id) AS client_id,
			coalesce(entries.void_reason, transfers.void_reason) AS void_reason,
			coalesce(transfers.note, '') AS note`).
		Joins("LEFT JOIN trip_entries entries ON entries.id = movements.id").
		Joins("LEFT JOIN trips ON trips.id = entries.trip_id").
		Joins("LEFT JOIN cash_transfers transfers ON transfers.id = movements.id")

	return database.FindPage(query, request, database.Order[CashMovement]{
		Columns:    []string{"movements.created_at", "movements.id"},
		GetKey:     func(row CashMovement) []any { return []any{row.CreatedAt, row.ID} },
		Descending: true,
	})
}
