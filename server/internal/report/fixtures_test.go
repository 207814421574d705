package report_test

import (
	"net/http"
	"testing"
	"time"

	"tourmile/server/internal/model"
	"tourmile/server/internal/report"
	"tourmile/server/internal/testutil"
	"tourmile/server/internal/trip"
)

type object = testutil.Object

// The test clock reads 09:30 on 10 March 2027 in Asia/Kolkata.
const march = "from=2027-03-01&to=2027-03-31"

func newOwner(t *testing.T) *testutil.Client {
	t.Helper()
	return testutil.NewServer(t).CreateOwner()
}

// formatIndianTime returns the RFC 3339 form of a wall-clock time such as "2027-03-01T00:00".
func formatIndianTime(wallClock string) string { return wallClock + ":00+05:30" }

func buildCaptureTime(wallClock string) object {
	return object{"created_at": formatIndianTime(wallClock)}
}

func buildInterval(startWallClock, endWallClock string) object {
	return object{"start_at": formatIndianTime(startWallClock), "end_at": formatIndianTime(endWallClock)}
}

// createScheduledTrip books a trip of 3150.00 with a driver and vehicle of its own.
func createScheduledTrip(owner *testutil.Client, overrides ...object) trip.Trip {
	return owner.CreateScheduledTrip(owner.AddMember(model.RoleDriver), overrides...)
}

// createCompletedTrip returns an unpaid trip of 3150.00 and 300 km that ended dayCount days ago.
func createCompletedTrip(owner *testutil.Client, dayCount int, overrides ...object) trip.Trip {
	endAt := owner.Server.Clock.Now().AddDate(0, 0, -dayCount)
	startAt := endAt.Add(-time.Hour)
	created := createScheduledTrip(owner, testutil.Merge(object{"start_at": startAt, "end_at": endAt}, overrides...))
	owner.StartTrip(created.ID, object{"created_at": startAt})
	return owner.EndTrip(created.ID, object{"created_at": endAt})
}

func getDashboard(owner *testutil.Client) report.Dashboard {
	return testutil.Decode[report.Dashboard](owner.Get("/dashboard"), http.StatusOK)
}

func getEarnings(owner *testutil.Client, period string) report.Earnings {
	return testutil.Decode[report.Earnings](owner.Get("/earnings?"+period), http.StatusOK)
}

func getDues(owner *testutil.Client) report.Dues {
	return testutil.Decode[report.Dues](owner.Get("/dues"), http.StatusOK)
}

// formatTotals returns revenue, expenses and net.
func formatTotals(totals report.EarningsTotals) []string {
	return []string{totals.Revenue.String(), totals.Expenses.String(), totals.Net.String()}
}

func mapItems[Item, Value any](items []Item, convert func(Item) Value) []Value {
	values := make([]Value, len(items))
	for index, item := range items {
		values[index] = convert(item)
	}
	return values
}
