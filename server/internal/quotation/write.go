package quotation

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tourmile/server/internal/activity"
	"tourmile/server/internal/booking"
	"tourmile/server/internal/database"
	"tourmile/server/internal/model"
)

// UpdateQuotationRequest replaces the content of a draft or sent quotation.
type UpdateQuotationRequest struct {
	booking.Request
	ValidUntil model.Date `json:"valid_until" doc:"The last valid day, in the organization's time zone."`
}

// CreateQuotationRequest adds a draft quotation.
type CreateQuotationRequest struct {
	ClientID *uuid.UUID `json:"client_id,omitempty" format:"uuid"`
	UpdateQuotationRequest
}

// Create adds a draft, or returns the quotation that request.ClientID created before.
func (s Service) Create(ctx context.Context, actor model.Actor, request CreateQuotationRequest) (Quotation, bool, error) {
	row, isCreated, err := database.CreateOnce(ctx, s.DB, actor.OrgID, request.ClientID, func(tx *gorm.DB) (model.Quotation, error) {
		terms, err := request.Validate(tx, actor.OrgID, uuid.Nil)
		if err != nil {
			return model.Quotation{}, err
		}
		row := model.Quotation{
			ID: uuid.Must(uuid.NewV7()), OrgID: actor.OrgID, ClientID: request.ClientID, Status: model.QuotationDraft,
			Itinerary: terms.Itinerary, Price: terms.Price, ValidUntil: request.ValidUntil,
		}
		if row.Number, err = booking.AllocateNumber(tx, actor.OrgID, "Q"); err != nil {
			return row, err
		}
		if err := tx.Create(&row).Error; err != nil {
			return row, err
		}
		if err := replaceItems(tx, row.ID, terms.Items); err != nil {
			return row, err
		}
		return row, logChange(tx, actor, row, activity.ActionCreate, nil, newAuditedQuotation(row, terms.Items))
	})
	if err != nil {
		return Quotation{}, false, err
	}
	quotation, err := s.describe(s.DB.WithContext(ctx), actor, row)
	return quotation, isCreated, err
}

// Update replaces the content of a draft or sent quotation.
func (s Service) Update(ctx context.Context, actor model.Actor, id uuid.UUID, request UpdateQuotationRequest) (Quotation, error) {
	return database.TransactValue(ctx, s.DB, func(tx *gorm.DB) (Quotation, error) {
		row, err := s.lock(tx, actor, id)
		if err != nil {
			return Quotation{}, err
		}
		if row.Status != model.QuotationDraft && row.Status != model.QuotationSent {
			return Quotation{}, newStatusProblem(row, "edit")
		}
		terms, err := request.Validate(tx, actor.OrgID, row.CustomerID)
		if err != nil {
			return Quotation{}, err
		}
		items, err := loadItems(tx, id)
		if err != nil {
			return Quotation{}, err
		}

		before := newAuditedQuotation(row, items[id])
		row.Itinerary, row.Price, row.ValidUntil = terms.Itinerary, terms.Price, request.ValidUntil
		if err := database.UpdateRow(tx, &row); err != nil {
			return Quotation{}, err
		}
		if err := replaceItems(tx, id, terms.Items); err != nil {
			return Quotation{}, err
		}
		if err := logChange(tx, actor, row, activity.ActionUpdate, before, newAuditedQuotation(row, terms.Items)); err != nil {
			return Quotation{}, err
		}
		return s.describe(tx, actor, row)
	})
}

// lock reads and locks a quotation, with the status that it has today.
func (s Service) lock(tx *gorm.DB, actor model.Actor, id uuid.UUID) (model.Quotation, error) {
	row, err := database.FindByID[model.Quotation](database.ForUpdate(tx), actor.OrgID, id)
	row.Status = row.StatusOn(s.getToday(actor))
	return row, err
}

func replaceItems(tx *gorm.DB, quotationID uuid.UUID, items []model.LineItem) error {
	if err := tx.Where("quotation_id = ?", quotationID).Delete(&model.QuoteItem{}).Error; err != nil {
		return err
	}
	rows := make([]model.QuoteItem, len(items))
	for index, item := range items {
		rows[index] = model.QuoteItem{QuotationID: quotationID, Position: index, LineItem: item}
	}
	return tx.Create(&rows).Error
}

// auditedQuotation holds the fields of a quotation that the activity log compares.
type auditedQuotation struct {
	booking.Request
	Total      model.Money `json:"total"`
	ValidUntil model.Date  `json:"valid_until"`
}

func newAuditedQuotation(row model.Quotation, items []model.LineItem) auditedQuotation {
	return auditedQuotation{
		Request: booking.NewRequest(booking.Terms{Itinerary: row.Itinerary, Price: row.Price, Items: items}),
		Total:   row.Total, ValidUntil: row.ValidUntil,
	}
}

func logChange(tx *gorm.DB, actor model.Actor, row model.Quotation, action activity.Action, before, after any) error {
	return activity.Record(tx, actor, activity.Change{
		Entity: activity.EntityQuotation, EntityID: row.ID, Label: row.Number, TripID: row.TripID,
		Action: action, Before: before, After: after,
	})
}
