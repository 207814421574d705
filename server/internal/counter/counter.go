// Package counter allocates gapless document numbers per organization.
package counter

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Next increments the counter called name and returns its value, starting at 1.
// The counter stays locked until tx ends, and a rollback returns the value.
func Next(tx *gorm.DB, orgID uuid.UUID, name string) (int64, error) {
	var value int64
	err := tx.Raw(`
		INSERT INTO counters (org_id, name, value) VALUES (?, ?, 1)
		ON CONFLICT (org_id, name) DO UPDATE SET value = counters.value + 1
		RETURNING value`, orgID, name).Scan(&value).Error
	if err != nil {
		return 0, fmt.Errorf("increment counter %q: %w", name, err)
	}
	return value, nil
}
