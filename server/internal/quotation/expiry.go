package quotation

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tourmile/server/internal/database"
	"tourmile/server/internal/feature"
	"tourmile/server/internal/model"
)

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
		if err := expireQuotation(ctx, deps.DB, candidate.OrgID, candidate.ID, model.NewDate(deps.Now(), location)); err != nil {
			return err
		}
	}
	return nil
}

func expireQuotation(ctx context.Context, db *gorm.DB, orgID, id uuid.UUID, today model.Date) error {
	return database.Transact(ctx, db, func(tx *gorm.DB) error {
		row, err := database.FindOptional[model.Quotation](database.ForUpdate(tx).Where("id = ?", id))
		if err != nil || row == nil || row.StatusOn(today) == row.Status {
			return err
		}
		return storeStatus(tx, model.Actor{OrgID: orgID}, row, model.QuotationExpired)
	})
}
