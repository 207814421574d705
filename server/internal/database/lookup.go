package database

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// FindOptional reads one row of query, or returns nil if there is none.
func FindOptional[Row any](query *gorm.DB) (*Row, error) {
	var row Row
	result := query.Limit(1).Find(&row)
	if result.RowsAffected == 0 {
		return nil, result.Error
	}
	return &row, result.Error
}

// CreateOnce runs create in a transaction, unless an earlier request with clientID has created the row, in which case
// it returns that row. Concurrent replays wait for each other. A nil clientID always creates.
func CreateOnce[Row any](
	ctx context.Context, db *gorm.DB, orgID uuid.UUID, clientID *uuid.UUID, create func(tx *gorm.DB) (Row, error),
) (row Row, isCreated bool, err error) {
	row, err = TransactValue(ctx, db, func(tx *gorm.DB) (Row, error) {
		if clientID != nil {
			if err := AcquireLock(tx, "client_id:"+orgID.String()+clientID.String()); err != nil {
				return row, err
			}
			result := tx.Where("org_id = ? AND client_id = ?", orgID, clientID).Limit(1).Find(&row)
			if result.Error != nil || result.RowsAffected > 0 {
				return row, result.Error
			}
		}
		isCreated = true
		return create(tx)
	})
	return row, isCreated, err
}

// FindByIDs reads the organization's rows with these ids in one query, keyed by getID.
func FindByIDs[Row any](
	db *gorm.DB, orgID uuid.UUID, ids []uuid.UUID, getID func(Row) uuid.UUID,
) (map[uuid.UUID]Row, error) {
	rowsByID := map[uuid.UUID]Row{}
	if len(ids) == 0 {
		return rowsByID, nil
	}
	var rows []Row
	if err := PlanPerCall(db).Where("org_id = ? AND id = ANY(?)", orgID, NewArray(ids)).Find(&rows).Error; err != nil {
		return nil, err
	}
	for _, row := range rows {
		rowsByID[getID(row)] = row
	}
	return rowsByID, nil
}

// UpdateRow writes every column of row, which the transaction has locked, and reads the stored values back.
func UpdateRow(tx *gorm.DB, row any) error {
	return tx.Model(row).Clauses(clause.Returning{}).Select("*").Omit("id", "org_id").Updates(row).Error
}
