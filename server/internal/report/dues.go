package report

import (
	"context"
	"slices"
	"time"

	"github.com/danielgtaylor/huma/v2"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"tourmile/server/internal/database"
	"tourmile/server/internal/model"
)

// DueAge is a range of days since a trip ended or was cancelled.
type DueAge string

// The values of DueAge.
const (
	AgeUpTo30Days DueAge = "days_0_30"
	AgeUpTo60Days DueAge = "days_31_60"
	AgeUpTo90Days DueAge = "days_61_90"
	AgeOver90Days DueAge = "days_over_90"
)

var dueAges = []DueAge{AgeUpTo30Days, AgeUpTo60Days, AgeUpTo90Days, AgeOver90Days}

// Schema implements huma.SchemaProvider.
func (DueAge) Schema(huma.Registry) *huma.Schema {
	return model.NewEnumSchema(dueAges...)
}

// Dues is what customers owe on completed and cancelled trips.
type Dues struct {
	Amount    model.Money `json:"amount"`
	TripCount int         `json:"trip_count"`
	Ages      []AgeDue    `json:"ages" doc:"Every age, newest first"`
}

// AgeDue is the amount due that has one age.
type AgeDue struct {
	Age       DueAge      `json:"age"`
	Amount    model.Money `json:"amount"`
	TripCount int         `json:"trip_count"`
}

// CustomerDue is what one customer owes.
type CustomerDue struct {
	CustomerID uuid.UUID   `json:"customer_id" format:"uuid"`
	Name       string      `json:"name"`
	Phone      string      `json:"phone"`
	Amount     model.Money `json:"amount"`
	TripCount  int         `json:"trip_count"`
	DueSince   time.Time   `json:"due_since" doc:"When the oldest trip ended or was cancelled"`
}

// DuesQuery filters and pages the customers who owe money.
type DuesQuery struct {
	Age DueAge `query:"age"`
	database.PageRequest
}

// GetDues returns the amount due, in total and by age.
func (s Service) GetDues(ctx context.Context, actor model.Actor) (Dues, error) {
	var rows []AgeDue
	err := s.selectDueTrips(ctx, actor).
		Select("age, sum(balance_due) AS amount, count(*) AS trip_count").
		Group("age").
		Scan(&rows).Error

	var dues Dues
	for _, age := range dueAges {
		dues.Ages = append(dues.Ages, AgeDue{Age: age})
	}
	for _, row := range rows {
		dues.Ages[slices.Index(dueAges, row.Age)] = row
		dues.Amount = dues.Amount.Plus(row.Amount)
		dues.TripCount += row.TripCount
	}
	return dues, err
}

// ListCustomerDues returns the customers who owe money, largest amount first.
func (s Service) ListCustomerDues(ctx context.Context, actor model.Actor, query DuesQuery) (database.Page[CustomerDue], error) {
	totals := s.selectDueTrips(ctx, actor).
		Select("customer_id, sum(balance_due) AS amount, count(*) AS trip_count, min(due_since) AS due_since").
		Group("customer_id")
	if query.Age != "" {
		totals = totals.Where("age = ?", query.Age)
	}
	// A subquery runs only for the rows of the page, which a join would not.
	customers := s.DB.WithContext(ctx).Table("(?) AS totals", totals).Select(`totals.*,
		(SELECT name FROM customers WHERE id = customer_id), (SELECT phone FROM customers WHERE id = customer_id)`)

	return database.FindPage(customers, query.PageRequest, database.Order[CustomerDue]{
		// The key is in hundredths because a cursor is client input, and only an integer is cheap to validate.
		Columns:    []string{"(amount * 100)::bigint", "customer_id"},
		GetKey:     func(row CustomerDue) []any { return []any{row.Amount.Shift(2).IntPart(), row.CustomerID} },
		Descending: true,
	})
}

// selectDueTrips returns a query with the columns customer_id, balance_due, due_since and age.
func (s Service) selectDueTrips(ctx context.Context, actor model.Actor) *gorm.DB {
	today := model.NewDate(s.Now(), actor.Location)
	db := s.DB.WithContext(ctx)

	trips := db.Table("trips, coalesce(cancelled_at, ended_at) AS due_since").
		Select(`customer_id, balance_due, due_since,
			CASE WHEN due_since >= ? THEN ? WHEN due_since >= ? THEN ? WHEN due_since >= ? THEN ? ELSE ? END AS age`,
			today.AddDays(-30).StartIn(actor.Location), AgeUpTo30Days,
			today.AddDays(-60).StartIn(actor.Location), AgeUpTo60Days,
			today.AddDays(-90).StartIn(actor.Location), AgeUpTo90Days,
			AgeOver90Days).
		Where("org_id = ?", actor.OrgID).
		Where(model.TripDueCondition)
	return db.Table("(?) AS due_trips", trips)
}
