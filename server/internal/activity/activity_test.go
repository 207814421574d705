package activity_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tourmile/server/internal/activity"
	"tourmile/server/internal/model"
	"tourmile/server/internal/testutil"
)

func listActivity(client *testutil.Client, query string) []activity.Activity {
	return testutil.ListItems[activity.Activity](client, "/activity"+query)
}

func buildChange(action activity.Action, before, after any) activity.Change {
	return activity.Change{Entity: activity.EntityCustomer, EntityID: uuid.New(), Action: action, Before: before, After: after}
}

func TestRecordStoresOnlyFieldsThatDiffer(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner()
	before := testutil.Object{"name": "Lotus", "phone": "1", "notes": "VIP", "email": nil, "updated_at": 1}
	after := testutil.Object{"name": "Lotus", "phone": "2", "notes": "", "email": "", "updated_at": 2, "reason": "Moved"}

	require.NoError(t, activity.Record(owner.Server.DB, owner.GetActor(), buildChange(activity.ActionUpdate, before, after)))

	assert.Equal(t, map[string]activity.FieldChange{
		"phone": {Before: "1", After: "2"}, "notes": {Before: "VIP"}, "reason": {After: "Moved"},
	}, listActivity(owner, "")[0].Diff)
}

func TestUpdateWithoutDifferenceWritesNothing(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner()
	state := testutil.Object{"name": "Lotus"}

	require.NoError(t, activity.Record(owner.Server.DB, owner.GetActor(), buildChange(activity.ActionUpdate, state, state)))

	assert.Empty(t, listActivity(owner, ""))
}

func TestChangeWithClientIDIsRecordedOnce(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner()
	change := buildChange(activity.ActionReject, nil, testutil.Object{"amount": "500.00"})
	change.ClientID = new(uuid.New())

	require.NoError(t, activity.Record(owner.Server.DB, owner.GetActor(), change))
	require.NoError(t, activity.Record(owner.Server.DB, owner.GetActor(), change))

	assert.Len(t, listActivity(owner, ""), 1)
}

func TestScheduledJobHasNoActor(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner()

	require.NoError(t, activity.Record(owner.Server.DB, model.Actor{OrgID: owner.Organization.ID}, buildChange(activity.ActionStatus, nil, nil)))

	assert.Nil(t, listActivity(owner, "")[0].ActorName)
}

func TestNewestRowNamesActorTripAndReferences(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner()
	driver := owner.AddMember(model.RoleDriver)
	scheduled := owner.CreateScheduledTrip(driver)
	vehicle := owner.CreateVehicle(testutil.Object{"reg_no": "RJ 14 PA 1001"})

	owner.Put(fmt.Sprintf("/trips/%s/assignment", scheduled.ID), testutil.Object{"driver_id": nil, "vehicle_id": vehicle.ID}).
		RequireStatus(http.StatusOK)

	actual := listActivity(owner, "")[0]
	assert.Equal(t, new("Test owner"), actual.ActorName)
	assert.Equal(t, new("T-0001"), actual.TripNumber)
	assert.Equal(t, activity.FieldChange{Before: "Test driver"}, actual.Diff["driver"])
	assert.Equal(t, activity.FieldChange{Before: scheduled.Vehicle.RegNo, After: "RJ 14 PA 1001"}, actual.Diff["vehicle"])
}

func TestReferenceToOtherOrganizationHasNoName(t *testing.T) {
	server := testutil.NewServer(t)
	owner := server.CreateOwner()
	after := testutil.Object{"cash_member_id": server.CreateOwner().Member.ID}

	require.NoError(t, activity.Record(server.DB, owner.GetActor(), buildChange(activity.ActionReject, nil, after)))

	assert.Equal(t, activity.FieldChange{}, listActivity(owner, "")[0].Diff["cash_member"])
}

func TestListFilters(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner()
	driver := owner.AddMember(model.RoleDriver)
	cancelled := owner.CancelTrip(owner.CreateScheduledTrip(driver).ID)
	driver.PostEntry(cancelled.ID, testutil.BuildPayment("500")).RequireStatus(http.StatusConflict)
	otherTrip := owner.CreateTrip()

	for query, expected := range map[string][]activity.Action{
		"?trip_id=" + otherTrip.ID.String():       {activity.ActionCreate},
		"?member_id=" + driver.Member.ID.String(): {activity.ActionReject},
		"?action=reject":                          {activity.ActionReject},
	} {
		var actual []activity.Action
		for _, row := range listActivity(owner, query) {
			actual = append(actual, row.Action)
		}
		assert.Equal(t, expected, actual, query)
	}
}
