package activity

import (
	"database/sql"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tourmile/server/internal/database"
	"tourmile/server/internal/model"
)

// referenceFields hold the id of a member, vehicle or customer. The log stores ids, so it keeps no copy of a person's name.
var referenceFields = []string{"driver_id", "member_id", "cash_member_id", "vehicle_id", "customer_id"}

// addReferenceNames adds a field with the current names, such as driver, beside each reference, such as driver_id.
func addReferenceNames(db *gorm.DB, orgID uuid.UUID, items []Activity) error {
	var ids []any
	for _, item := range items {
		for _, field := range referenceFields {
			if change, hasField := item.Diff[field]; hasField {
				ids = append(ids, change.Before, change.After)
			}
		}
	}
	var records []struct{ ID, Name string }
	err := database.PlanPerCall(db).Raw(`
		SELECT id, `+model.BuildMemberNameSQL("members")+` AS name FROM members WHERE org_id = @org AND id IN @ids
		UNION ALL SELECT id, reg_no FROM vehicles WHERE org_id = @org AND id IN @ids
		UNION ALL SELECT id, name FROM customers WHERE org_id = @org AND id IN @ids`,
		sql.Named("org", orgID), sql.Named("ids", ids)).Scan(&records).Error
	if err != nil {
		return err
	}

	names := map[any]any{}
	for _, record := range records {
		names[record.ID] = record.Name
	}
	for _, item := range items {
		for _, field := range referenceFields {
			if change, hasField := item.Diff[field]; hasField {
				item.Diff[strings.TrimSuffix(field, "_id")] = FieldChange{Before: names[change.Before], After: names[change.After]}
			}
		}
	}
	return nil
}
