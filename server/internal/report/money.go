package report

import (
	"time"

	"gorm.io/gorm"

	"tourmile/server/internal/database"
	"tourmile/server/internal/model"
)

const (
	// moneyCondition selects the entries that moved money. It matches the predicate of trip_entries_money_idx.
	moneyCondition = "type IN ('expense', 'payment', 'refund') AND NOT voided"
	// totalsColumns sums such entries into the fields of EarningsTotals.
	totalsColumns = `
		coalesce(sum(CASE type WHEN 'payment' THEN amount WHEN 'refund' THEN -amount END), 0) AS revenue,
		coalesce(sum(amount) FILTER (WHERE type = 'expense'), 0) AS expenses,
		coalesce(sum(CASE type WHEN 'payment' THEN amount ELSE -amount END), 0) AS net`
)

// EarningsTotals are the sums of the entries that are not voided, each on the date of its created_at.
type EarningsTotals struct {
	Revenue  model.Money `json:"revenue" doc:"Payments less refunds"`
	Expenses model.Money `json:"expenses"`
	Net      model.Money `json:"net"`
}

// EarningsBucket holds the totals of one day or month.
type EarningsBucket struct {
	From model.Date `json:"from"`
	To   model.Date `json:"to"`
	EarningsTotals
}

func selectMoneyEntries(db *gorm.DB, actor model.Actor, period Period) *gorm.DB {
	return db.Table("trip_entries").
		Where("org_id = ?", actor.OrgID).
		Where(moneyCondition).
		Where(period.buildCondition("created_at", actor.Location))
}

// sumByBucket returns the totals of each of the period's days or months, including those without entries.
func sumByBucket(db *gorm.DB, actor model.Actor, period Period) ([]EarningsBucket, error) {
	var buckets []EarningsBucket
	var startTimes []time.Time
	for _, bucket := range period.split() {
		buckets = append(buckets, EarningsBucket{From: bucket.From, To: bucket.To})
		startTimes = append(startTimes, bucket.From.StartIn(actor.Location))
	}

	var rows []struct {
		BucketIndex int
		EarningsTotals
	}
	// The bounds come from Go's time zone database, as every other date does; PostgreSQL's copy may differ.
	bounds := database.NewArray(startTimes)
	err := selectMoneyEntries(db, actor, period).
		Select("width_bucket(created_at, ?::timestamptz[]) - 1 AS bucket_index,"+totalsColumns, bounds).
		Group("bucket_index").
		Scan(&rows).Error
	for _, row := range rows {
		buckets[row.BucketIndex].EarningsTotals = row.EarningsTotals
	}
	return buckets, err
}
