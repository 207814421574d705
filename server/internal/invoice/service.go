// Package invoice issues invoices for trips and reverses them with credit notes.
package invoice

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tourmile/server/internal/activity"
	"tourmile/server/internal/database"
	"tourmile/server/internal/feature"
	"tourmile/server/internal/model"
	"tourmile/server/internal/trip"
)

// InvoiceRequest names the trip to invoice.
type InvoiceRequest struct {
	ClientID *uuid.UUID `json:"client_id,omitempty" format:"uuid"`
	TripID   uuid.UUID  `json:"trip_id" format:"uuid"`
	GSTOptions
}

// CreditNoteRequest gives the reason that the credit note prints.
type CreditNoteRequest struct {
	Reason string `json:"reason" minLength:"1" maxLength:"500"`
}

type service struct {
	feature.Dependencies
}

func (s service) issueInvoice(ctx context.Context, actor model.Actor, request InvoiceRequest) (Invoice, bool, error) {
	invoice, isCreated, err := database.CreateOnce(ctx, s.DB, actor.OrgID, request.ClientID, func(tx *gorm.DB) (model.Invoice, error) {
		return s.insertInvoice(tx, actor, request)
	})
	if err != nil {
		return Invoice{}, false, err
	}
	response, err := findInvoice(s.DB.WithContext(ctx), actor.OrgID, invoice.ID)
	return response, isCreated, err
}

func (s service) insertInvoice(tx *gorm.DB, actor model.Actor, request InvoiceRequest) (model.Invoice, error) {
	if err := lockInvoicing(tx, actor.OrgID); err != nil {
		return model.Invoice{}, err
	}
	billedTrip, err := trip.Lock(tx, actor, request.TripID)
	if err != nil {
		return model.Invoice{}, err
	}
	invoice, err := buildDraft(tx, billedTrip, request.GSTOptions)
	if err != nil {
		return invoice, err
	}
	invoice.ID, invoice.ClientID, invoice.CreatedAt = uuid.New(), request.ClientID, s.Now()
	invoice.IssueDate = model.NewDate(invoice.CreatedAt, actor.Location)
	if invoice.Number, err = allocateNumber(tx, actor.OrgID, invoicePrefix, invoice.IssueDate); err != nil {
		return invoice, err
	}
	if err := tx.Create(&invoice).Error; err != nil {
		return invoice, err
	}
	if err := setLiveInvoice(tx, invoice, &invoice.ID); err != nil {
		return invoice, err
	}
	fields := map[string]any{"customer_name": invoice.CustomerName, "total": invoice.Total}
	return invoice, recordChange(tx, actor, invoice, activity.ActionCreate, fields)
}

// issueCreditNote is idempotent: an invoice that has a credit note keeps it.
func (s service) issueCreditNote(ctx context.Context, actor model.Actor, id uuid.UUID, request CreditNoteRequest) (Invoice, error) {
	return database.TransactValue(ctx, s.DB, func(tx *gorm.DB) (Invoice, error) {
		if err := lockInvoicing(tx, actor.OrgID); err != nil {
			return Invoice{}, err
		}
		invoice, err := database.FindByID[model.Invoice](tx, actor.OrgID, id)
		if err != nil {
			return Invoice{}, err
		}
		if invoice.CreditNoteNumber == nil {
			if err := s.reverseInvoice(tx, actor, invoice, request.Reason); err != nil {
				return Invoice{}, err
			}
		}
		return findInvoice(tx, actor.OrgID, id)
	})
}

func (s service) reverseInvoice(tx *gorm.DB, actor model.Actor, invoice model.Invoice, reason string) error {
	if err := setLiveInvoice(tx, invoice, nil); err != nil {
		return err
	}
	date := model.NewDate(s.Now(), actor.Location)
	number, err := allocateNumber(tx, actor.OrgID, creditNotePrefix, date)
	if err != nil {
		return err
	}
	err = tx.Model(&model.Invoice{}).Where("org_id = ? AND id = ?", actor.OrgID, invoice.ID).
		Updates(map[string]any{"credit_note_number": number, "credit_note_date": date, "credit_note_reason": reason}).Error
	if err != nil {
		return err
	}
	return recordChange(tx, actor, invoice, activity.ActionVoid, map[string]any{"credit_note_number": number, "reason": reason})
}

// lockInvoicing serializes an organization's invoicing, so that a higher number never has an earlier date.
func lockInvoicing(tx *gorm.DB, orgID uuid.UUID) error {
	return database.AcquireLock(tx, "invoicing:"+orgID.String())
}

// setLiveInvoice writes the trip's invoice_id, which blocks repricing and cancellation while it is set.
func setLiveInvoice(tx *gorm.DB, invoice model.Invoice, liveID *uuid.UUID) error {
	return tx.Model(&model.Trip{}).Where("org_id = ? AND id = ?", invoice.OrgID, invoice.TripID).Update("invoice_id", liveID).Error
}

func recordChange(tx *gorm.DB, actor model.Actor, invoice model.Invoice, action activity.Action, fields map[string]any) error {
	return activity.Record(tx, actor, activity.Change{
		Entity:   activity.EntityInvoice,
		EntityID: invoice.ID,
		Label:    invoice.Number,
		TripID:   &invoice.TripID,
		Action:   action,
		After:    fields,
	})
}
