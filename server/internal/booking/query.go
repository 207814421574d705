package booking

import (
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tourmile/server/internal/counter"
	"tourmile/server/internal/database"
	"tourmile/server/internal/model"
)

const (
	// searchExpression is the indexed expression of trips_search_idx and quotations_search_idx.
	searchExpression   = `(number || ' ' || pickup || ' ' || "drop")`
	maxListedCustomers = 100
)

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
	customerCondition, err := buildCustomerCondition(db, orgID, text)
	return query.Where("(? OR ?)", database.BuildSearchCondition(searchExpression, text), customerCondition), err
}

// buildCustomerCondition matches the rows whose customer's name contains text. PostgreSQL can combine an index with
// a list of ids but not with a subquery. When many customers match, so do many rows, and the page fills without one.
func buildCustomerCondition(db *gorm.DB, orgID uuid.UUID, text string) (clause.Expr, error) {
	selectMatches := func() *gorm.DB {
		return db.Table("customers").Select("id").Where("org_id = ?", orgID).Where(database.BuildSearchCondition("name", text))
	}
	var ids []uuid.UUID
	err := database.PlanPerCall(selectMatches()).Limit(maxListedCustomers + 1).Find(&ids).Error
	if len(ids) > maxListedCustomers {
		return gorm.Expr("customer_id IN (?)", selectMatches()), err
	}
	return gorm.Expr("customer_id = ANY(?)", database.NewArray(ids)), err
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
