package trip

import (
	"github.com/danielgtaylor/huma/v2"
	"github.com/google/uuid"

	"tourmile/server/internal/apierror"
	"tourmile/server/internal/model"
)

// memberEntryType is an entry type that members add themselves. The server writes the others.
type memberEntryType model.EntryType

// Schema implements huma.SchemaProvider.
func (memberEntryType) Schema(huma.Registry) *huma.Schema {
	return model.NewEnumSchema(model.EntryOdometer, model.EntryCheckpoint, model.EntryExpense,
		model.EntryPayment, model.EntryRefund, model.EntryNote, model.EntryPhoto)
}

// CreateEntryRequest adds an entry to a trip's timeline.
type CreateEntryRequest struct {
	Capture
	Type         memberEntryType           `json:"type"`
	Amount       *model.Money              `json:"amount,omitempty" doc:"Expense, payment and refund only, and required there."`
	Category     *model.ExpenseCategory    `json:"category,omitempty" doc:"Expense only, and required there."`
	Method       *model.PaymentMethod      `json:"method,omitempty" doc:"Payment and refund only, and required there."`
	CashMemberID model.Nullable[uuid.UUID] `json:"cash_member_id,omitzero" format:"uuid" doc:"The driver whose cash moved, or null for the office. Defaults to the author if they drive the trip, for an expense or a cash payment."`
	Odometer     *int                      `json:"odometer,omitempty" minimum:"0" maximum:"9999999" doc:"Required on an odometer entry."`
	Place        string                    `json:"place,omitempty" maxLength:"200" doc:"Required on a checkpoint."`
	Text         string                    `json:"text,omitempty" maxLength:"2000" doc:"Required on a note."`
}

// fieldRule says whether a request field is present, and whether the request's kind requires or allows it.
type fieldRule struct {
	name                             string
	isPresent, isRequired, isAllowed bool
}

func validateFields(kind string, rules []fieldRule) error {
	for _, rule := range rules {
		if rule.isRequired && !rule.isPresent {
			return apierror.NewFieldProblem(rule.name, "is required for %s", kind)
		}
		if rule.isPresent && !rule.isRequired && !rule.isAllowed {
			return apierror.NewFieldProblem(rule.name, "is not allowed for %s", kind)
		}
	}
	return nil
}

func (r CreateEntryRequest) validate(actor model.Actor) error {
	entryType := model.EntryType(r.Type)
	if entryType == model.EntryRefund && !actor.IsOffice() {
		return apierror.Forbidden.New("role %s cannot record a refund", actor.Role)
	}
	if r.Amount != nil && !r.Amount.IsValidAmount() {
		return apierror.NewFieldProblem("amount", "must be above 0 and at most %s", model.MaxAmount)
	}
	if !actor.IsOffice() && r.CashMemberID.Value != nil && *r.CashMemberID.Value != actor.MemberID {
		return apierror.NewFieldProblem("cash_member_id", "must be null or the driver's own id")
	}

	isExpense := entryType == model.EntryExpense
	hasMethod := entryType == model.EntryPayment || entryType == model.EntryRefund
	return validateFields("type "+string(entryType), []fieldRule{
		{name: "amount", isPresent: r.Amount != nil, isRequired: isExpense || hasMethod},
		{name: "category", isPresent: r.Category != nil, isRequired: isExpense},
		{name: "method", isPresent: r.Method != nil, isRequired: hasMethod},
		{name: "cash_member_id", isPresent: r.CashMemberID.Value != nil, isAllowed: isExpense || hasMethod},
		{name: "odometer", isPresent: r.Odometer != nil, isRequired: entryType == model.EntryOdometer, isAllowed: true},
		{name: "place", isPresent: r.Place != "", isRequired: entryType == model.EntryCheckpoint, isAllowed: true},
		{name: "text", isPresent: r.Text != "", isRequired: entryType == model.EntryNote, isAllowed: true},
	})
}

// resolveCashMember returns the driver whose cash the entry moved, or nil for the office.
// A Driver chooses only for an expense: a cash payment that they record is always theirs to hand over.
func (r CreateEntryRequest) resolveCashMember(actor model.Actor, trip model.Trip) *uuid.UUID {
	isExpense := model.EntryType(r.Type) == model.EntryExpense
	if r.CashMemberID.Present && (actor.IsOffice() || isExpense) {
		return r.CashMemberID.Value
	}
	isCashPayment := model.EntryType(r.Type) == model.EntryPayment && *r.Method == model.MethodCash
	isDriver := !actor.IsOffice() || trip.HasDriver(actor.MemberID)
	if isDriver && (isExpense || isCashPayment) {
		return &actor.MemberID
	}
	return nil
}
