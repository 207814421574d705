package report_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tourmile/server/internal/model"
	"tourmile/server/internal/report"
	"tourmile/server/internal/testutil"
)

func TestDashboardOfNewOrganizationIsZeroBesideABusyOne(t *testing.T) {
	other := newOwner(t)
	other.AddEntry(createCompletedTrip(other, 0).ID, testutil.BuildPayment("100"))
	other.CreateQuotation()
	other.CreateTrip()
	other.CreateVehicle(object{"permit_expiry": "2027-03-11"})

	actual := getDashboard(other.Server.CreateOwner())

	assert.Zero(t, actual.Today)
	assert.Zero(t, actual.Quotations)
	assert.Zero(t, actual.FirstSteps)
	assert.Equal(t, []string{"0.00", "0.00", "0.00"}, formatTotals(actual.Month))
	assert.Zero(t, actual.Attention.Unassigned)
	assert.Zero(t, actual.Attention.Unclosed)
	assert.Equal(t, "0.00", actual.Attention.DueAmount.String())
	assert.Empty(t, actual.Attention.ExpiringDocuments)
}

func TestDashboardCountsTodaysTripsByStatus(t *testing.T) {
	owner := newOwner(t)
	owner.CreateTrip()
	owner.CreateTrip()
	createScheduledTrip(owner)
	owner.StartTrip(createScheduledTrip(owner).ID)
	createCompletedTrip(owner, 0)
	owner.CloseTrip(createCompletedTrip(owner, 0).ID)
	owner.CancelTrip(owner.CreateTrip().ID)

	expected := report.TripCounts{Unassigned: 2, Scheduled: 1, InProgress: 1, Completed: 1, Closed: 1, Cancelled: 1}
	assert.Equal(t, expected, getDashboard(owner).Today)
}

func TestDashboardCountsTripsThatTouchTodayInTheOrganizationsTimeZone(t *testing.T) {
	owner := newOwner(t)
	owner.CreateTrip(buildInterval("2027-03-09T20:00", "2027-03-09T23:59"))
	owner.CreateTrip(buildInterval("2027-03-09T20:00", "2027-03-10T00:00"))
	owner.CreateTrip(buildInterval("2027-03-10T23:59", "2027-03-11T04:00"))
	owner.CreateTrip(buildInterval("2027-03-11T00:00", "2027-03-11T04:00"))

	assert.Equal(t, report.TripCounts{Unassigned: 2}, getDashboard(owner).Today)
}

func TestDashboardCountsATripInProgressAsTodaysAndOverduePastItsEnd(t *testing.T) {
	owner := newOwner(t)
	started := owner.StartTrip(createScheduledTrip(owner).ID)
	require.Zero(t, getDashboard(owner).Attention.Overdue)
	owner.Server.Clock.Advance(48 * time.Hour)

	actual := getDashboard(owner)

	assert.Equal(t, report.TripCounts{InProgress: 1}, actual.Today)
	assert.Equal(t, started.Number, actual.Attention.Overdue.First.Number)
}

func TestDashboardSumsTheMonthWhileRecentDaysReachIntoTheLast(t *testing.T) {
	owner := newOwner(t)
	created := owner.CreateTrip()
	owner.AddEntry(created.ID, testutil.BuildPayment("500"), buildCaptureTime("2027-02-28T23:59"))
	owner.AddEntry(created.ID, testutil.BuildPayment("1000"), buildCaptureTime("2027-03-01T00:00"))
	owner.AddEntry(created.ID, testutil.BuildRefund("700"), buildCaptureTime("2027-03-02T09:00"))
	owner.AddEntry(created.ID, testutil.BuildExpense("50"), buildCaptureTime("2027-03-02T09:00"))
	owner.Server.Clock.Advance(-8 * 24 * time.Hour)

	actual := getDashboard(owner.AddMember(model.RoleAdmin))

	assert.Equal(t, []string{"300.00", "50.00", "250.00"}, formatTotals(actual.Month))
	assert.Equal(t, []string{"0.00", "0.00", "0.00", "0.00", "500.00", "1000.00", "-700.00"},
		mapItems(actual.RecentDays, func(day report.EarningsBucket) string { return day.Revenue.String() }))
}

func TestDashboardCountsOpenQuotationsBeforeTheExpiryJobHasRun(t *testing.T) {
	owner := newOwner(t)
	createQuotation := func(validUntil string, statuses ...string) {
		created := owner.CreateQuotation(object{"valid_until": validUntil})
		for _, status := range statuses {
			owner.Post(fmt.Sprintf("/quotations/%s/status", created.ID), object{"status": status}).RequireStatus(http.StatusOK)
		}
	}
	createQuotation("2027-03-10")
	createQuotation("2027-03-10", "sent", "accepted")
	createQuotation("2027-03-11", "sent")
	createQuotation("2027-03-12")
	createQuotation("2027-03-13")
	createQuotation("2027-03-20", "sent", "rejected")
	owner.Server.Clock.Advance(24 * time.Hour)

	assert.Equal(t, report.QuotationCounts{OpenCount: 4, AcceptedCount: 1, ExpiringCount: 2}, getDashboard(owner).Quotations)
}

func TestDashboardFlagsUnassignedTripsThatStartByTomorrow(t *testing.T) {
	owner := newOwner(t)
	owner.CreateTrip(buildInterval("2027-03-11T23:59", "2027-03-12T04:00"))
	owner.CreateTrip(buildInterval("2027-03-12T00:00", "2027-03-12T04:00"))
	first := owner.CreateTrip(object{"driver_id": owner.AddMember(model.RoleDriver).Member.ID})

	actual := getDashboard(owner).Attention.Unassigned

	assert.Equal(t, 2, actual.TripCount)
	assert.Equal(t, first.ID, actual.First.ID)
	assert.True(t, actual.First.HasDriver)
}

func TestDashboardFlagsCompletedTripsAndTheirDues(t *testing.T) {
	owner := newOwner(t)
	owner.AddEntry(createCompletedTrip(owner, 40).ID, testutil.BuildPayment("150"))
	owner.CloseTrip(createCompletedTrip(owner, 1).ID)

	actual := getDashboard(owner).Attention

	assert.Equal(t, 1, actual.Unclosed.TripCount)
	assert.Equal(t, "3000.00", actual.DueAmount.String())
}

func TestDashboardFlagsARejectedDriverEntryForSevenDays(t *testing.T) {
	owner := newOwner(t)
	driver := owner.AddMember(model.RoleDriver)
	cancelled := owner.CancelTrip(owner.CreateScheduledTrip(driver).ID)
	driver.PostEntry(cancelled.ID, testutil.BuildPayment("100")).RequireStatus(http.StatusConflict)

	owner.Server.Clock.Advance(6 * 24 * time.Hour)
	assert.Equal(t, 1, getDashboard(owner).Attention.RejectedCount)
	owner.Server.Clock.Advance(24 * time.Hour)
	assert.Zero(t, getDashboard(owner).Attention.RejectedCount)
}

func TestDashboardListsDocumentsOfActiveHoldersThatExpireWithinThirtyDays(t *testing.T) {
	owner := newOwner(t)
	owner.CreateVehicle(object{
		"reg_no": "RJ 1", "insurance_expiry": "2027-04-09", "permit_expiry": "2027-04-10", "pollution_expiry": "2027-01-01",
	})
	owner.CreateVehicle(object{"active": false, "fitness_expiry": "2027-03-11"})
	for _, status := range []model.MemberStatus{model.MemberActive, model.MemberDeactivated} {
		owner.AddMember(model.RoleDriver, func(member *model.Member) {
			member.Name, member.Status, member.LicenceExpiry = "Ramesh", status, new(model.Date("2027-03-20"))
		})
	}

	actual := mapItems(getDashboard(owner).Attention.ExpiringDocuments, func(document report.ExpiringDocument) string {
		return fmt.Sprintf("%s %s %s", document.ExpiryDate, document.Kind, document.HolderName)
	})

	assert.Equal(t, []string{"2027-01-01 pollution RJ 1", "2027-03-20 licence Ramesh", "2027-04-09 insurance RJ 1"}, actual)
}

func TestDashboardTracksTheFirstSteps(t *testing.T) {
	owner := newOwner(t)

	owner.CreateVehicle()
	owner.CreateCustomer()
	assert.Equal(t, report.FirstSteps{HasVehicle: true, HasCustomer: true}, getDashboard(owner).FirstSteps)

	createScheduledTrip(owner)
	assert.Equal(t, report.FirstSteps{HasVehicle: true, HasCustomer: true, HasDriver: true, HasBooking: true}, getDashboard(owner).FirstSteps)
}
