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

// searchExpression is the indexed expression of trips_search_idx and quotations_search_idx.
const searchExpression = `(number || ' ' || pickup || ' ' || "drop")`

// Filter holds the list parameters that quotations and trips share.
type Filter struct {
	Query      string    `query:"q" maxLength:"100" doc:"Part of the number, a place or the customer's name."`
	CustomerID uuid.UUID `query:"customer_id" format:"uuid"`
}

// Apply restricts a query on quotations or trips to the organization's rows that match the filter.
func (f Filter) Apply(db *gorm.DB, orgID uuid.UUID) (*gorm.DB, error) {
	query := db.Where("org_id = ?", orgID)
	if f.CustomerID != uuid.Nil {
		query = query.Where("customer_id = ?", f.CustomerID)
	}
	text := strings.TrimSpace(f.Query)
	if text == "" {
		return query, nil
	}
	// PostgreSQL can combine the search index with a list of ids, but not with a subquery.
	var customerIDs []uuid.UUID
	err := database.PlanPerCall(db).Table("customers").
		Where("org_id = ?", orgID).Where(database.BuildSearchCondition("name", text)).Pluck("id", &customerIDs).Error
	return query.Where("(? OR customer_id = ANY(?))",
		database.BuildSearchCondition(searchExpression, text), database.NewArray(customerIDs)), err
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
