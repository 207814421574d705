package booking

import (
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tourmile/server/internal/counter"
	"tourmile/server/internal/database"
	"tourmile/server/internal/model"
)

// Filter holds the list parameters that quotations and trips share.
type Filter struct {
	Query      string    `query:"q" maxLength:"100" doc:"Part of the number, a place or the customer's name."`
	CustomerID uuid.UUID `query:"customer_id" format:"uuid"`
}

// Apply restricts a query on quotations or trips to the organization's rows that match the filter.
func (f Filter) Apply(db *gorm.DB, orgID uuid.UUID) *gorm.DB {
	query := db.Where("org_id = ?", orgID)
	if f.CustomerID != uuid.Nil {
		query = query.Where("customer_id = ?", f.CustomerID)
	}
	if text := strings.TrimSpace(f.Query); text != "" {
		pattern := database.BuildContainsPattern(text)
		query = query.Where(`(number || ' ' || pickup || ' ' || "drop") ILIKE ?
			OR customer_id IN (SELECT id FROM customers WHERE org_id = ? AND name ILIKE ?)`, pattern, orgID, pattern)
	}
	return query
}

// FindCustomers reads the customers with these ids in one query.
func FindCustomers(db *gorm.DB, orgID uuid.UUID, ids []uuid.UUID) (map[uuid.UUID]model.Customer, error) {
	return database.FindByIDs(db.Select("id", "name", "phone"), orgID, ids,
		func(customer model.Customer) uuid.UUID { return customer.ID })
}

// AllocateNumber returns the organization's next number with prefix, such as Q-0001.
func AllocateNumber(tx *gorm.DB, orgID uuid.UUID, prefix string) (string, error) {
	value, err := counter.Next(tx, orgID, prefix)
	return fmt.Sprintf("%s-%04d", prefix, value), err
}
