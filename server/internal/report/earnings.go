package report

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tourmile/server/internal/model"
)

// Earnings is the report of one period.
type Earnings struct {
	EarningsTotals
	Payments         model.Money       `json:"payments"`
	Refunds          model.Money       `json:"refunds"`
	CancellationFees model.Money       `json:"cancellation_fees" doc:"Charged on the trips cancelled in the period; revenue only once paid"`
	TripCount        int               `json:"trip_count" doc:"Trips with a payment, refund or expense in the period"`
	Granularity      Granularity       `json:"granularity" doc:"day for a period of up to 31 days"`
	Buckets          []EarningsBucket  `json:"buckets" gorm:"-"`
	Categories       []CategoryExpense `json:"categories" gorm:"-" doc:"Largest amount first"`
	Vehicles         []VehicleDistance `json:"vehicles" gorm:"-" doc:"Longest distance first"`
}

// CategoryExpense is the sum of one category's expenses.
type CategoryExpense struct {
	Category model.ExpenseCategory `json:"category"`
	Amount   model.Money           `json:"amount"`
}

// VehicleDistance is the distance of one vehicle's trips that ended in the period.
type VehicleDistance struct {
	VehicleID  uuid.UUID `json:"vehicle_id" format:"uuid"`
	RegNo      string    `json:"reg_no"`
	DistanceKm int       `json:"distance_km"`
}

// GetEarnings returns the report of period.
func (s Service) GetEarnings(ctx context.Context, actor model.Actor, period Period) (Earnings, error) {
	if err := period.validate(); err != nil {
		return Earnings{}, err
	}
	var earnings Earnings
	err := s.readSnapshot(ctx,
		func(tx *gorm.DB) error { return selectEarningsTotals(tx, actor, period).Scan(&earnings).Error },
		func(tx *gorm.DB) error {
			return selectCategoryExpenses(tx, actor, period).Scan(&earnings.Categories).Error
		},
		func(tx *gorm.DB) error {
			return selectVehicleDistances(tx, actor, period).Scan(&earnings.Vehicles).Error
		},
		func(tx *gorm.DB) (err error) {
			earnings.Buckets, err = sumByBucket(tx, actor, period)
			return err
		},
	)
	earnings.Granularity = period.getGranularity()
	return earnings, err
}

func selectEarningsTotals(db *gorm.DB, actor model.Actor, period Period) *gorm.DB {
	cancellationFees := db.Table("trips").
		Select("coalesce(sum(cancellation_fee), 0)").
		Where("org_id = ? AND cancellation_fee > 0", actor.OrgID).
		Where(period.buildCondition("cancelled_at", actor.Location))

	return selectMoneyEntries(db, actor, period).Select(totalsColumns+`,
		coalesce(sum(amount) FILTER (WHERE type = 'payment'), 0) AS payments,
		coalesce(sum(amount) FILTER (WHERE type = 'refund'), 0) AS refunds,
		count(DISTINCT trip_id) AS trip_count,
		(?) AS cancellation_fees`, cancellationFees)
}

func selectCategoryExpenses(db *gorm.DB, actor model.Actor, period Period) *gorm.DB {
	return selectMoneyEntries(db, actor, period).
		Select("category, sum(amount) AS amount").
		Where("type = 'expense'").
		Group("category").
		Order("sum(amount) DESC, category")
}

func selectVehicleDistances(db *gorm.DB, actor model.Actor, period Period) *gorm.DB {
	distances := db.Table("trips").
		Select("vehicle_id, sum(end_odo - start_odo) AS distance_km").
		Where("org_id = ?", actor.OrgID).
		Where(period.buildCondition("ended_at", actor.Location)).
		Group("vehicle_id")
	return db.Table("(?) AS distances", distances).
		Select("vehicle_id, distance_km, (SELECT reg_no FROM vehicles WHERE id = vehicle_id)").
		Order("distance_km DESC, reg_no")
}
