package report

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tourmile/server/internal/model"
)

const documentWarningDays = 30

// Attention is what the office should act on.
type Attention struct {
	Unassigned        TripGroup          `json:"unassigned" doc:"Unassigned, and starting before the end of tomorrow"`
	Overdue           TripGroup          `json:"overdue" doc:"In progress past end_at"`
	Unclosed          TripGroup          `json:"unclosed" doc:"Completed and not closed"`
	DueAmount         model.Money        `json:"due_amount" doc:"The amount of GET /dues"`
	RejectedCount     int                `json:"rejected_count" doc:"Driver entries and status changes rejected in the last 7 days"`
	ExpiringDocuments []ExpiringDocument `json:"expiring_documents" doc:"Expired or expiring within 30 days, earliest first"`
}

// TripGroup is a number of trips, with the one that starts first.
type TripGroup struct {
	TripCount int           `json:"trip_count"`
	First     *TripHeadline `json:"first,omitempty"`
}

// TripHeadline identifies a trip in one line.
type TripHeadline struct {
	ID        uuid.UUID `json:"id" format:"uuid"`
	Number    string    `json:"number"`
	Pickup    string    `json:"pickup"`
	Drop      string    `json:"drop"`
	StartAt   time.Time `json:"start_at"`
	EndAt     time.Time `json:"end_at"`
	HasDriver bool      `json:"has_driver"`
}

// ExpiringDocument is an active driver's licence or an active vehicle's document.
type ExpiringDocument struct {
	Kind       string     `json:"kind" enum:"licence,insurance,permit,fitness,pollution"`
	HolderID   uuid.UUID  `json:"holder_id" format:"uuid" doc:"A member for a licence, otherwise a vehicle"`
	HolderName string     `json:"holder_name"`
	ExpiryDate model.Date `json:"expiry_date"`
}

func findAttention(db *gorm.DB, actor model.Actor, now time.Time) (attention Attention, err error) {
	today := model.NewDate(now, actor.Location)
	trips := db.Table("trips").Where("org_id = ?", actor.OrgID).Session(&gorm.Session{})

	attention.Unassigned, err = findTripGroup(trips.Where("status = 'unassigned' AND start_at < ?", today.AddDays(1).EndIn(actor.Location)))
	if err != nil {
		return attention, err
	}
	if attention.Overdue, err = findTripGroup(trips.Where(model.TripOverdueCondition, now)); err != nil {
		return attention, err
	}
	if attention.Unclosed, err = findTripGroup(trips.Where("status = 'completed'")); err != nil {
		return attention, err
	}

	// Only the log row of a rejected action has a client_id.
	rejections := db.Table("activity_logs").
		Select("count(*)").
		Where("org_id = ? AND client_id IS NOT NULL AND at >= ?", actor.OrgID, today.AddDays(1-recentDayCount).StartIn(actor.Location))
	err = trips.Select("coalesce(sum(balance_due), 0), (?)", rejections).
		Where(model.TripDueCondition).
		Row().Scan(&attention.DueAmount, &attention.RejectedCount)
	if err != nil {
		return attention, err
	}

	err = selectExpiringDocuments(db, actor, today.AddDays(documentWarningDays)).Scan(&attention.ExpiringDocuments).Error
	return attention, err
}

func findTripGroup(trips *gorm.DB) (TripGroup, error) {
	trips = trips.Session(&gorm.Session{})
	var rows []struct {
		TripHeadline
		TripCount int
	}
	err := trips.
		Select(`id, number, pickup, "drop", start_at, end_at, driver_id IS NOT NULL AS has_driver, (?) AS trip_count`, trips.Select("count(*)")).
		Order("start_at, id").
		Limit(1).
		Scan(&rows).Error
	if len(rows) == 0 {
		return TripGroup{}, err
	}
	return TripGroup{TripCount: rows[0].TripCount, First: &rows[0].TripHeadline}, err
}

func selectExpiringDocuments(db *gorm.DB, actor model.Actor, lastDate model.Date) *gorm.DB {
	return db.Raw(`
		SELECT 'licence' AS kind, id AS holder_id, `+model.BuildMemberNameSQL("members")+` AS holder_name, licence_expiry AS expiry_date
		FROM members
		WHERE org_id = @org AND status = 'active' AND (role = 'driver' OR can_drive) AND licence_expiry <= @last_date
		UNION ALL
		SELECT kind, id, reg_no, expiry_date
		FROM vehicles, LATERAL (
			VALUES ('insurance', insurance_expiry), ('permit', permit_expiry), ('fitness', fitness_expiry), ('pollution', pollution_expiry)
		) AS documents (kind, expiry_date)
		WHERE org_id = @org AND active AND expiry_date <= @last_date
		ORDER BY expiry_date, holder_name, kind`,
		map[string]any{"org": actor.OrgID, "last_date": lastDate})
}
