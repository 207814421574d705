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
	DueSince   time.Time   `json:"due_since" doc:"Of the oldest trip"`
}

// TripDue is one trip with a balance due.
type TripDue struct {
	TripID       uuid.UUID        `json:"trip_id" format:"uuid"`
	Number       string           `json:"number"`
	Status       model.TripStatus `json:"status"`
	Pickup       string           `json:"pickup"`
	Drop         string           `json:"drop"`
	AgreedAmount model.Money      `json:"agreed_amount"`
	PaidAmount   model.Money      `json:"paid_amount"`
	BalanceDue   model.Money      `json:"balance_due"`
	DueSince     time.Time        `json:"due_since" doc:"When the trip ended or was cancelled"`
}

// DuesQuery filters and pages a list of dues.
type DuesQuery struct {
	Age        DueAge    `query:"age"`
	CustomerID uuid.UUID `query:"customer_id" format:"uuid"`
	database.PageRequest
}

// GetDues returns the amount due, in total and by age.
func (s Service) GetDues(ctx context.Context, actor model.Actor) (Dues, error) {
	var rows []AgeDue
	err := s.selectDueTrips(ctx, actor, DuesQuery{}).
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
	totals := s.selectDueTrips(ctx, actor, query).
		Select("customer_id, sum(balance_due) AS amount, count(*) AS trip_count, min(due_since) AS due_since").
		Group("customer_id")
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

// ListTripDues returns the trips with a balance due, oldest first.
func (s Service) ListTripDues(ctx context.Context, actor model.Actor, query DuesQuery) (database.Page[TripDue], error) {
	return database.FindPage(s.selectDueTrips(ctx, actor, query), query.PageRequest, database.Order[TripDue]{
		Columns: []string{"due_since", "trip_id"},
		GetKey:  func(row TripDue) []any { return []any{row.DueSince, row.TripID} },
	})
}

// selectDueTrips returns a query with the columns of TripDue, customer_id and age.
func (s Service) selectDueTrips(ctx context.Context, actor model.Actor, filter DuesQuery) *gorm.DB {
	const dueSince = "coalesce(cancelled_at, ended_at)"
	today := model.NewDate(s.Now(), actor.Location)
	db := s.DB.WithContext(ctx)

	trips := db.Table("trips").
		Select(`id AS trip_id, number, status, pickup, "drop", customer_id, agreed_amount, paid_amount, balance_due, `+
			dueSince+` AS due_since, CASE WHEN `+
			dueSince+` >= ? THEN ? WHEN `+dueSince+` >= ? THEN ? WHEN `+dueSince+` >= ? THEN ? ELSE ? END AS age`,
			today.AddDays(-30).StartIn(actor.Location), AgeUpTo30Days,
			today.AddDays(-60).StartIn(actor.Location), AgeUpTo60Days,
			today.AddDays(-90).StartIn(actor.Location), AgeUpTo90Days,
			AgeOver90Days).
		Where("org_id = ?", actor.OrgID).
		Where(model.TripDueCondition)

	query := db.Table("(?) AS due_trips", trips)
	if filter.Age != "" {
		query = query.Where("age = ?", filter.Age)
	}
	if filter.CustomerID != uuid.Nil {
		query = query.Where("customer_id = ?", filter.CustomerID)
	}
	return query
}
