package organization

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tourmile/server/internal/activity"
	"tourmile/server/internal/database"
	"tourmile/server/internal/httpapi"
	"tourmile/server/internal/model"
)

// Create stores an organization with user as its Owner, and returns its id.
// A known client_id returns the earlier organization, with isCreated false. The caller holds the user's row lock.
func Create(tx *gorm.DB, user model.User, request CreateOrganizationRequest) (orgID uuid.UUID, isCreated bool, err error) {
	var owner model.Member
	err = tx.Take(&owner, "user_id = ? AND client_id = ?", user.ID, request.ClientID).Error
	if !errors.Is(err, gorm.ErrRecordNotFound) {
		return owner.OrgID, false, err
	}

	row := model.Organization{ID: uuid.New(), Name: request.Name}
	if row.Currency, err = normalizeCurrency(request.Currency); err != nil {
		return uuid.Nil, false, err
	}
	if row.Timezone, err = normalizeTimezone(tx, request.Timezone); err != nil {
		return uuid.Nil, false, err
	}
	owner = model.Member{
		ID: uuid.New(), OrgID: row.ID, UserID: &user.ID, ClientID: request.ClientID, Email: &user.Email,
		Name: request.OwnerName, Role: model.RoleOwner, Status: model.MemberActive, LocationSharing: true,
	}
	if err := tx.Create(&row).Error; err != nil {
		return uuid.Nil, false, err
	}
	if err := tx.Create(&owner).Error; err != nil {
		return uuid.Nil, false, err
	}
	return row.ID, true, activity.Record(tx, model.Actor{OrgID: row.ID, MemberID: owner.ID}, activity.Change{
		Entity: activity.EntityOrganization, EntityID: row.ID, Label: row.Name, Action: activity.ActionCreate, After: newSettings(row),
	})
}

// UpdateSettings changes the settings of the actor's organization.
func (s Service) UpdateSettings(ctx context.Context, actor model.Actor, request UpdateOrganizationRequest) (Organization, error) {
	return database.TransactValue(ctx, s.DB, func(tx *gorm.DB) (Organization, error) {
		var row model.Organization
		if err := database.ForUpdate(tx).Take(&row, "id = ?", actor.OrgID).Error; err != nil {
			return Organization{}, err
		}
		organization, err := Load(tx, actor.OrgID)
		if err != nil {
			return Organization{}, err
		}
		if err := applySettings(tx, &row, request); err != nil {
			return Organization{}, err
		}
		if organization.CurrencyLocked && row.Currency != organization.Currency {
			return Organization{}, errCurrencyLocked.New("currency is fixed once a quotation or trip exists").WithField("currency")
		}

		if err := database.UpdateRow(tx, &row); err != nil {
			return Organization{}, err
		}
		before := organization.Settings
		organization.Settings = newSettings(row)
		return organization, activity.Record(tx, actor, activity.Change{
			Entity: activity.EntityOrganization, EntityID: row.ID, Label: row.Name,
			Action: activity.ActionUpdate, Before: before, After: organization.Settings,
		})
	})
}

func applySettings(tx *gorm.DB, row *model.Organization, request UpdateOrganizationRequest) (err error) {
	httpapi.ApplyIfSet(&row.Name, request.Name)
	httpapi.ApplyIfSet(&row.Address, request.Address)
	httpapi.ApplyIfSet(&row.SACCode, request.SACCode)
	httpapi.ApplyIfSet(&row.UPIAddress, request.UPIAddress)
	httpapi.ApplyIfSet(&row.DefaultTaxPct, request.DefaultTaxPct)
	httpapi.ApplyIfSet(&row.Terms, request.Terms)
	if err := applyPhone(&row.Phone, request.Phone); err != nil {
		return err
	}
	if request.Currency != nil {
		if row.Currency, err = normalizeCurrency(*request.Currency); err != nil {
			return err
		}
	}
	if request.Timezone != nil {
		if row.Timezone, err = normalizeTimezone(tx, *request.Timezone); err != nil {
			return err
		}
	}
	if err := checkTaxPct(row.DefaultTaxPct); err != nil {
		return err
	}
	return applyGSTProfile(row, request)
}
