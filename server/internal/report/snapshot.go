package report

import (
	"context"
	"database/sql"

	"gorm.io/gorm"
)

// readSnapshot runs the queries in order on one snapshot of the database, so that a report's figures agree with each other.
func (s Service) readSnapshot(ctx context.Context, queries ...func(tx *gorm.DB) error) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		for _, query := range queries {
			if err := query(tx); err != nil {
				return err
			}
		}
		return nil
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
}
