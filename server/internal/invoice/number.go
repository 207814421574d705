package invoice

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tourmile/server/internal/counter"
	"tourmile/server/internal/model"
)

const (
	invoicePrefix    = "INV"
	creditNotePrefix = "CN"
)

// allocateNumber returns the next number with prefix in the financial year of date, such as INV/26-27/00001.
func allocateNumber(tx *gorm.DB, orgID uuid.UUID, prefix string, date model.Date) (string, error) {
	series := prefix + "/" + formatFinancialYear(date)
	value, err := counter.Next(tx, orgID, series)
	return fmt.Sprintf("%s/%05d", series, value), err
}

// formatFinancialYear returns the April to March year that contains date, such as 26-27.
func formatFinancialYear(date model.Date) string {
	year, month, _ := date.StartIn(time.UTC).Date()
	if month < time.April {
		year--
	}
	return fmt.Sprintf("%02d-%02d", year%100, (year+1)%100)
}
