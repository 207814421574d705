package report

import (
	"context"
	"time"

	"github.com/google/uuid"

	"tourmile/server/internal/database"
	"tourmile/server/internal/model"
)

// TripEarnings is the money that one trip moved within a period.
type TripEarnings struct {
	TripID       uuid.UUID        `json:"trip_id" format:"uuid"`
	Number       string           `json:"number"`
	Status       model.TripStatus `json:"status"`
	CustomerName string           `json:"customer_name"`
	Pickup       string           `json:"pickup"`
	Drop         string           `json:"drop"`
	LastEntryAt  time.Time        `json:"last_entry_at" doc:"The trip's last payment, refund or expense in the period"`
	EarningsTotals
}

// ListTripEarnings returns the trips that moved money in period. Their totals add up to those of GetEarnings.
func (s Service) ListTripEarnings(ctx context.Context, actor model.Actor, period Period, request database.PageRequest) (database.Page[TripEarnings], error) {
	if err := period.validate(); err != nil {
		return database.Page[TripEarnings]{}, err
	}
	db := s.DB.WithContext(ctx)

	// Each trip is represented by its last entry, so a page reads only its own trips instead of grouping the period.
	totals := db.Table("trip_entries").
		Select(totalsColumns + ", (array_agg(id ORDER BY created_at DESC, id DESC))[1] AS last_entry_id").
		Where("trip_id = entries.trip_id").
		Where(moneyCondition).
		Where(period.buildCondition("created_at", actor.Location))
	query := db.Table("(?) AS entries", selectMoneyEntries(db, actor, period).Select("id, trip_id, created_at")).
		Select(`entries.trip_id, entries.created_at AS last_entry_at, trips.number, trips.status, trips.pickup, trips."drop",
			customers.name AS customer_name, totals.revenue, totals.expenses, totals.net`).
		Joins("JOIN LATERAL (?) AS totals ON totals.last_entry_id = entries.id", totals).
		Joins("JOIN trips ON trips.id = entries.trip_id").
		Joins("JOIN customers ON customers.id = trips.customer_id")

	return database.FindPage(query, request, database.Order[TripEarnings]{
		Columns:    []string{"entries.created_at", "entries.trip_id"},
		GetKey:     func(row TripEarnings) []any { return []any{row.LastEntryAt, row.TripID} },
		Descending: true,
	})
}
