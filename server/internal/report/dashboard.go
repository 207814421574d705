package report

import (
	"context"

	"gorm.io/gorm"

	"tourmile/server/internal/model"
	"tourmile/server/internal/trip"
)

const recentDayCount = 7

// Dashboard is the office's summary of the day.
type Dashboard struct {
	Date       model.Date       `json:"date" doc:"Today"`
	Today      TripCounts       `json:"today" doc:"Trips that touch today or are in progress"`
	Month      EarningsTotals   `json:"month" doc:"The current calendar month"`
	RecentDays []EarningsBucket `json:"recent_days" doc:"The last 7 days, ending today"`
	Quotations QuotationCounts  `json:"quotations"`
	Attention  Attention        `json:"attention"`
	FirstSteps FirstSteps       `json:"first_steps"`
}

// TripCounts is a number of trips for each status.
type TripCounts struct {
	Unassigned int `json:"unassigned"`
	Scheduled  int `json:"scheduled"`
	InProgress int `json:"in_progress"`
	Completed  int `json:"completed"`
	Closed     int `json:"closed"`
	Cancelled  int `json:"cancelled"`
}

// QuotationCounts counts the quotations that can still become a trip.
type QuotationCounts struct {
	OpenCount     int `json:"open_count" doc:"Draft, sent and accepted"`
	AcceptedCount int `json:"accepted_count"`
	ExpiringCount int `json:"expiring_count" doc:"Draft and sent, valid until today or tomorrow"`
}

// FirstSteps tells which parts of its set-up the organization has done.
type FirstSteps struct {
	HasVehicle  bool `json:"has_vehicle"`
	HasDriver   bool `json:"has_driver" doc:"An invited driver counts"`
	HasCustomer bool `json:"has_customer"`
	HasBooking  bool `json:"has_booking" doc:"A quotation or a trip"`
}

// GetDashboard returns the summary of today.
func (s Service) GetDashboard(ctx context.Context, actor model.Actor) (Dashboard, error) {
	now := s.Now()
	today := model.NewDate(now, actor.Location)
	dashboard := Dashboard{Date: today}

	err := s.readSnapshot(ctx,
		func(tx *gorm.DB) error { return selectTodayCounts(tx, actor, today).Scan(&dashboard.Today).Error },
		func(tx *gorm.DB) error {
			return selectMoneyEntries(tx, actor, getMonth(today)).Select(totalsColumns).Scan(&dashboard.Month).Error
		},
		func(tx *gorm.DB) (err error) {
			dashboard.RecentDays, err = sumByBucket(tx, actor, Period{From: today.AddDays(1 - recentDayCount), To: today})
			return err
		},
		func(tx *gorm.DB) error {
			return selectQuotationCounts(tx, actor, today).Scan(&dashboard.Quotations).Error
		},
		func(tx *gorm.DB) (err error) {
			dashboard.Attention, err = findAttention(tx, actor, now)
			return err
		},
		func(tx *gorm.DB) error { return selectFirstSteps(tx, actor).Scan(&dashboard.FirstSteps).Error },
	)
	return dashboard, err
}

func selectTodayCounts(db *gorm.DB, actor model.Actor, today model.Date) *gorm.DB {
	return trip.SelectToday(db.Table("trips"), actor, today).
		Select(`
			count(*) FILTER (WHERE status = 'unassigned') AS unassigned,
			count(*) FILTER (WHERE status = 'scheduled') AS scheduled,
			count(*) FILTER (WHERE status = 'in_progress') AS in_progress,
			count(*) FILTER (WHERE status = 'completed') AS completed,
			count(*) FILTER (WHERE status = 'closed') AS closed,
			count(*) FILTER (WHERE status = 'cancelled') AS cancelled`).
		Where("org_id = ?", actor.OrgID)
}

func selectQuotationCounts(db *gorm.DB, actor model.Actor, today model.Date) *gorm.DB {
	return db.Table("quotations").
		Select(`
			count(*) AS open_count,
			count(*) FILTER (WHERE status = 'accepted') AS accepted_count,
			count(*) FILTER (WHERE status <> 'accepted' AND valid_until <= ?) AS expiring_count`, today.AddDays(1)).
		Where("org_id = ? AND status IN ('draft', 'sent', 'accepted')", actor.OrgID).
		Where("status = 'accepted' OR valid_until >= ?", today)
}

func selectFirstSteps(db *gorm.DB, actor model.Actor) *gorm.DB {
	return db.Raw(`
		SELECT
			EXISTS (SELECT FROM vehicles WHERE org_id = @org) AS has_vehicle,
			EXISTS (SELECT FROM members WHERE org_id = @org AND (role = 'driver' OR can_drive)) AS has_driver,
			EXISTS (SELECT FROM customers WHERE org_id = @org) AS has_customer,
			EXISTS (SELECT FROM quotations WHERE org_id = @org) OR EXISTS (SELECT FROM trips WHERE org_id = @org) AS has_booking`,
		map[string]any{"org": actor.OrgID})
}
