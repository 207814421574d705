package model

import (
	"database/sql/driver"
	"fmt"
	"time"

	"github.com/danielgtaylor/huma/v2"
)

// Date is a calendar date as YYYY-MM-DD, so dates compare with < and ==.
type Date string

// NewDate returns the date that instant falls on in location.
func NewDate(instant time.Time, location *time.Location) Date {
	return Date(instant.In(location).Format(time.DateOnly))
}

// StartIn returns the first instant of d in location.
func (d Date) StartIn(location *time.Location) time.Time {
	// A Date comes from NewDate, the database or schema validation, so it always parses.
	start, _ := time.ParseInLocation(time.DateOnly, string(d), location)
	if NewDate(start, location) < d {
		// Daylight saving time skipped midnight, so the date starts at the transition.
		_, start = start.ZoneBounds()
	}
	return start
}

// EndIn returns the first instant after d in location: an exclusive upper bound.
func (d Date) EndIn(location *time.Location) time.Time {
	return d.AddDays(1).StartIn(location)
}

// AddDays returns the date dayCount days after d.
func (d Date) AddDays(dayCount int) Date {
	return NewDate(d.StartIn(time.UTC).AddDate(0, 0, dayCount), time.UTC)
}

// Scan implements sql.Scanner.
func (d *Date) Scan(value any) error {
	instant, ok := value.(time.Time)
	if !ok {
		return fmt.Errorf("scan date: expected time.Time, received %T", value)
	}
	*d = Date(instant.Format(time.DateOnly))
	return nil
}

// Value implements driver.Valuer.
func (d Date) Value() (driver.Value, error) {
	return string(d), nil
}

// Schema implements huma.SchemaProvider.
func (Date) Schema(huma.Registry) *huma.Schema {
	schema := newPatternSchema(`^2[0-9]{3}-[0-9]{2}-[0-9]{2}$`, "a date from 2000-01-01 to 2999-12-31")
	schema.Format = "date"
	return schema
}
