// Package rate manages the line items that an organization saves for reuse.
package rate

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tourmile/server/internal/activity"
	"tourmile/server/internal/apierror"
	"tourmile/server/internal/database"
	"tourmile/server/internal/feature"
	"tourmile/server/internal/model"
)

// SavedRate is a saved rate as the API returns it.
type SavedRate struct {
	ID          uuid.UUID   `json:"id" format:"uuid"`
	Description string      `json:"description"`
	Rate        model.Money `json:"rate"`
	VehicleType *string     `json:"vehicle_type" doc:"Null if the rate applies to any vehicle."`
}

func newSavedRate(row model.SavedRate) SavedRate {
	return SavedRate{ID: row.ID, Description: row.Description, Rate: row.Rate, VehicleType: row.VehicleType}
}

// UpdateSavedRateRequest replaces a saved rate.
type UpdateSavedRateRequest struct {
	Description string      `json:"description" minLength:"1" maxLength:"200"`
	Rate        model.Money `json:"rate"`
	VehicleType string      `json:"vehicle_type,omitempty" maxLength:"60" nullable:"true"`
}

func (r UpdateSavedRateRequest) applyTo(row *model.SavedRate) error {
	if !r.Rate.IsValidAmount() {
		return apierror.NewFieldProblem("rate", "must be above 0 and at most %s", model.MaxAmount)
	}
	row.Description, row.Rate, row.VehicleType = r.Description, r.Rate, model.NilIfZero(r.VehicleType)
	return nil
}

// CreateSavedRateRequest adds a saved rate.
type CreateSavedRateRequest struct {
	ClientID *uuid.UUID `json:"client_id,omitempty" format:"uuid"`
	UpdateSavedRateRequest
}

// Service holds the saved rate rules.
type Service struct {
	feature.Dependencies
}

// List returns a page of saved rates by description.
func (s Service) List(ctx context.Context, actor model.Actor, request database.PageRequest) (database.Page[SavedRate], error) {
	page, err := database.FindPage(s.DB.WithContext(ctx).Where("org_id = ?", actor.OrgID), request, database.Order[model.SavedRate]{
		Columns:    []string{"description", "id"},
		GetKey:     func(row model.SavedRate) []any { return []any{row.Description, row.ID} },
		IgnoreCase: true,
	})
	return database.MapPage(page, newSavedRate), err
}

// Create adds a saved rate, or returns the one that request.ClientID created before.
func (s Service) Create(ctx context.Context, actor model.Actor, request CreateSavedRateRequest) (SavedRate, bool, error) {
	row, isCreated, err := database.CreateOnce(ctx, s.DB, actor.OrgID, request.ClientID, func(tx *gorm.DB) (model.SavedRate, error) {
		row := model.SavedRate{ID: uuid.New(), OrgID: actor.OrgID, ClientID: request.ClientID}
		if err := request.applyTo(&row); err != nil {
			return row, err
		}
		if err := tx.Create(&row).Error; err != nil {
			return row, err
		}
		return row, logChange(tx, actor, row, activity.ActionCreate, nil, newSavedRate(row))
	})
	return newSavedRate(row), isCreated, err
}

// Update replaces a saved rate. Quotations and trips keep the lines that they copied from it.
func (s Service) Update(ctx context.Context, actor model.Actor, id uuid.UUID, request UpdateSavedRateRequest) (SavedRate, error) {
	return database.TransactValue(ctx, s.DB, func(tx *gorm.DB) (SavedRate, error) {
		row, err := database.FindByID[model.SavedRate](database.ForUpdate(tx), actor.OrgID, id)
		if err != nil {
			return SavedRate{}, err
		}
		before := newSavedRate(row)
		if err := request.applyTo(&row); err != nil {
			return SavedRate{}, err
		}
		if err := database.UpdateRow(tx, &row); err != nil {
			return SavedRate{}, err
		}
		return newSavedRate(row), logChange(tx, actor, row, activity.ActionUpdate, before, newSavedRate(row))
	})
}

// Delete removes a saved rate.
func (s Service) Delete(ctx context.Context, actor model.Actor, id uuid.UUID) error {
	return database.Transact(ctx, s.DB, func(tx *gorm.DB) error {
		row, err := database.FindByID[model.SavedRate](database.ForUpdate(tx), actor.OrgID, id)
		if err != nil {
			return err
		}
		if err := tx.Delete(&row).Error; err != nil {
			return err
		}
		return logChange(tx, actor, row, activity.ActionDelete, newSavedRate(row), nil)
	})
}

func logChange(tx *gorm.DB, actor model.Actor, row model.SavedRate, action activity.Action, before, after any) error {
	return activity.Record(tx, actor, activity.Change{
		Entity: activity.EntityRate, EntityID: row.ID, Label: row.Description, Action: action, Before: before, After: after,
	})
}
