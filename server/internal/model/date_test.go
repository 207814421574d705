package model_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tourmile/server/internal/model"
)

func loadLocation(t *testing.T, name string) *time.Location {
	t.Helper()
	location, err := time.LoadLocation(name)
	require.NoError(t, err)
	return location
}

func TestNewDateUsesTheGivenTimeZone(t *testing.T) {
	instant := time.Date(2027, 1, 31, 18, 30, 0, 0, time.UTC)

	assert.Equal(t, model.Date("2027-02-01"), model.NewDate(instant, loadLocation(t, "Asia/Kolkata")))
}

func TestDateSpansTwentyThreeHoursWhenClocksGoForward(t *testing.T) {
	date, location := model.Date("2027-03-14"), loadLocation(t, "America/New_York")

	assert.Equal(t, 23*time.Hour, date.EndIn(location).Sub(date.StartIn(location)))
}

func TestDateStartsAtTheTransitionWhenMidnightIsSkipped(t *testing.T) {
	actual := model.Date("2024-09-08").StartIn(loadLocation(t, "America/Santiago"))

	assert.Equal(t, "2024-09-08T01:00:00-03:00", actual.Format(time.RFC3339))
}
