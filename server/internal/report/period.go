package report

import (
	"time"

	"github.com/danielgtaylor/huma/v2"
	"gorm.io/gorm/clause"

	"tourmile/server/internal/apierror"
	"tourmile/server/internal/model"
)

const (
	// maxPeriodDays admits any five years.
	maxPeriodDays = 5 * 366
	// maxDailyPeriodDays is the longest period that is split by day.
	maxDailyPeriodDays = 31
)

// Period is a range of dates that includes both ends.
type Period struct {
	From model.Date `query:"from" required:"true"`
	To   model.Date `query:"to" required:"true" doc:"Inclusive, and less than 1830 days after from"`
}

// Granularity is the length of the buckets that a period is split into.
type Granularity string

// The values of Granularity.
const (
	GranularityDay   Granularity = "day"
	GranularityMonth Granularity = "month"
)

// Schema implements huma.SchemaProvider.
func (Granularity) Schema(huma.Registry) *huma.Schema {
	return model.NewEnumSchema(GranularityDay, GranularityMonth)
}

// getMonth returns the calendar month that contains date.
func getMonth(date model.Date) Period {
	instant := date.StartIn(time.UTC)
	first := instant.AddDate(0, 0, 1-instant.Day())
	return Period{From: model.NewDate(first, time.UTC), To: model.NewDate(first.AddDate(0, 1, -1), time.UTC)}
}

func (p Period) validate() error {
	if p.To < p.From {
		return apierror.NewFieldProblem("to", "%s is before from %s", p.To, p.From)
	}
	if p.To >= p.From.AddDays(maxPeriodDays) {
		return apierror.NewFieldProblem("to", "the period from %s to %s exceeds %d days", p.From, p.To, maxPeriodDays)
	}
	return nil
}

// buildCondition returns the SQL condition that the timestamp column falls in the period.
func (p Period) buildCondition(column string, location *time.Location) clause.Expr {
	return clause.Expr{SQL: column + " >= ? AND " + column + " < ?", Vars: []any{p.From.StartIn(location), p.To.EndIn(location)}}
}

func (p Period) getGranularity() Granularity {
	if p.To < p.From.AddDays(maxDailyPeriodDays) {
		return GranularityDay
	}
	return GranularityMonth
}

// split returns the period's days or months in order. The first and last month may be partial.
func (p Period) split() []Period {
	granularity := p.getGranularity()
	var buckets []Period
	for from := p.From; from <= p.To; {
		to := from
		if granularity == GranularityMonth {
			to = min(getMonth(from).To, p.To)
		}
		buckets = append(buckets, Period{From: from, To: to})
		from = to.AddDays(1)
	}
	return buckets
}
