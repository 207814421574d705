package quotation_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tourmile/server/internal/activity"
	"tourmile/server/internal/model"
	"tourmile/server/internal/quotation"
	"tourmile/server/internal/testutil"
	"tourmile/server/internal/trip"
)

// localMidnight ends 10 March in Asia/Kolkata, the last valid day of createQuotation's quotations.
var localMidnight = time.Date(2027, time.March, 10, 18, 30, 0, 0, time.UTC)

func TestDraftCannotBeAccepted(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner()

	problem := owner.Post(createQuotation(owner)+"/status", object{"status": "accepted"}).
		RequireProblem(http.StatusConflict, "invalid_quotation_status")

	assert.Equal(t, object{"status": "draft"}, problem.Params)
}

func TestRepeatedStatusChangeIsLoggedOnce(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner()

	createQuotation(owner, model.QuotationSent, model.QuotationSent)

	assert.Len(t, owner.Server.ListLoggedDiffs(activity.EntityQuotation, activity.ActionStatus), 1)
}

func TestConversionCopiesTheQuotationIntoAnUnassignedTrip(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner()
	path := createQuotation(owner, model.QuotationSent, model.QuotationAccepted)

	created := testutil.Decode[trip.Trip](owner.Post(path+"/convert", object{}), http.StatusCreated)

	converted := getQuotation(owner, path)
	assert.Equal(t, model.TripUnassigned, created.Status)
	assert.Equal(t, "3150.00", created.AgreedAmount.String())
	assert.Equal(t, converted.ItineraryResponse, created.ItineraryResponse)
	assert.Equal(t, converted.Items, created.Price.Items)
	assert.Equal(t, model.QuotationConverted, converted.Status)
	assert.Equal(t, &created.ID, converted.TripID)
}

func TestConversionWithDriverAndVehicleSchedulesTheTrip(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner()
	path := createQuotation(owner, model.QuotationSent, model.QuotationAccepted)
	body := object{"driver_id": owner.AddMember(model.RoleDriver).Member.ID, "vehicle_id": owner.CreateVehicle().ID}

	assert.Equal(t, model.TripScheduled, testutil.Decode[trip.Trip](owner.Post(path+"/convert", body), http.StatusCreated).Status)
}

func TestConflictingConversionLeavesTheQuotationAccepted(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner()
	busy := owner.CreateScheduledTrip(owner.AddMember(model.RoleDriver))
	path := createQuotation(owner, model.QuotationSent, model.QuotationAccepted)

	owner.Post(path+"/convert", object{"driver_id": busy.DriverID}).RequireProblem(http.StatusConflict, "assignment_conflict")

	assert.Equal(t, model.QuotationAccepted, getQuotation(owner, path).Status)
}

func TestSentQuotationConvertsOnlyWithConfirmation(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner()
	path := createQuotation(owner, model.QuotationSent)

	owner.Post(path+"/convert", object{}).RequireProblem(http.StatusConflict, "quotation_unaccepted")
	owner.Post(path+"/convert", object{"confirm_unaccepted": true}).RequireStatus(http.StatusCreated)
}

func TestDraftRejectedAndExpiredQuotationsCannotBeConverted(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner()
	draft := "/quotations/" + owner.CreateQuotation().ID.String()
	rejected := createQuotation(owner, model.QuotationSent, model.QuotationRejected)
	expired := createQuotation(owner, model.QuotationSent)
	owner.Server.Clock.Set(localMidnight)

	for _, path := range []string{draft, rejected, expired} {
		owner.Post(path+"/convert", object{"confirm_unaccepted": true}).RequireProblem(http.StatusConflict, "invalid_quotation_status")
	}
}

func TestConcurrentConversionsYieldOneTrip(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner()
	path := createQuotation(owner, model.QuotationSent, model.QuotationAccepted)

	responses := testutil.SendConcurrently(concurrentRequestCount, func(int) *testutil.Response {
		return owner.Post(path+"/convert", object{})
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusOK: 19}, testutil.CountStatuses(responses))
	assert.Len(t, testutil.ListItems[trip.Trip](owner, "/trips"), 1)
}

func TestQuotationReadsAsExpiredFromLocalMidnight(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner()
	path := createQuotation(owner, model.QuotationSent)

	owner.Server.Clock.Set(localMidnight.Add(-time.Second))
	assert.Equal(t, model.QuotationSent, getQuotation(owner, path).Status)

	owner.Server.Clock.Set(localMidnight)
	assert.Equal(t, model.QuotationExpired, getQuotation(owner, path).Status)
}

func TestStatusFilterAppliesExpiryBeforeTheJobRuns(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner()
	createQuotation(owner, model.QuotationSent)
	createQuotation(owner, model.QuotationSent, model.QuotationAccepted)
	createQuotation(owner.Server.CreateOwner())
	owner.Server.Clock.Set(localMidnight)

	assert.Equal(t, []string{"Q-0001"}, listNumbers(owner, "status=expired"))
	assert.Equal(t, []string{"Q-0002"}, listNumbers(owner, "status=draft,sent,accepted"))
}

func TestConcurrentExpiryJobsExpireOnlyLapsedQuotationsOnce(t *testing.T) {
	server := testutil.NewServer(t)
	owner := server.CreateOwner()
	createQuotation(owner)
	createQuotation(owner, model.QuotationSent, model.QuotationAccepted)
	createQuotation(server.CreateOwner(func(organization *model.Organization) { organization.Timezone = "Europe/London" }))
	server.Clock.Set(localMidnight)

	var group sync.WaitGroup
	for range 2 {
		group.Go(func() { assert.NoError(t, quotation.ExpireOverdue(t.Context(), server.Deps)) })
	}
	group.Wait()

	var statuses []string
	require.NoError(t, server.DB.Table("quotations").Order("id").Pluck("status", &statuses).Error)
	assert.Equal(t, []string{"expired", "accepted", "draft"}, statuses)
	assert.Len(t, server.ListLoggedDiffs(activity.EntityQuotation, activity.ActionStatus), 3)
}
