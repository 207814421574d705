package cash

import (
	"context"

	"github.com/google/uuid"

	"tourmile/server/internal/model"
)

// CashSummary is the cash that an organization's drivers hold.
type CashSummary struct {
	HeldAmount model.Money   `json:"held_amount" doc:"The sum of the positive balances"`
	OwedAmount model.Money   `json:"owed_amount" doc:"What the office owes to drivers with a negative balance"`
	Members    []CashBalance `json:"members" doc:"Assignable members and everyone who has held cash, largest balance first"`
}

// CashBalance is the cash that one member holds.
type CashBalance struct {
	MemberID uuid.UUID          `json:"member_id" format:"uuid"`
	Name     string             `json:"name"`
	Phone    string             `json:"phone"`
	Status   model.MemberStatus `json:"status"`
	Balance  model.Money        `json:"balance" doc:"Negative when the member has spent their own money"`
}

// GetSummary returns every driver's balance.
func (s Service) GetSummary(ctx context.Context, actor model.Actor) (CashSummary, error) {
	var rows []struct {
		model.Member
		Balance *model.Money
	}
	err := s.DB.WithContext(ctx).Table("members").
		Select("id, name, email, phone, role, status, can_drive, balance").
		Joins("LEFT JOIN cash_balances ON cash_balances.member_id = members.id").
		Where("members.org_id = ?", actor.OrgID).
		Order("coalesce(cash_balances.balance, 0) DESC, lower(members.name), members.id").
		Scan(&rows).Error

	var summary CashSummary
	for _, row := range rows {
		if row.Balance == nil && !row.IsAssignable() {
			continue
		}
		member := CashBalance{MemberID: row.ID, Name: row.DisplayName(), Phone: row.Phone, Status: row.Status}
		if row.Balance != nil {
			member.Balance = *row.Balance
		}
		if member.Balance.IsNegative() {
			summary.OwedAmount = summary.OwedAmount.Minus(member.Balance)
		} else {
			summary.HeldAmount = summary.HeldAmount.Plus(member.Balance)
		}
		summary.Members = append(summary.Members, member)
	}
	return summary, err
}
