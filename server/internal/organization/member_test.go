package organization_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tourmile/server/internal/model"
	"tourmile/server/internal/organization"
	"tourmile/server/internal/testutil"
)

func updateMember(client *testutil.Client, id uuid.UUID, body testutil.Object) organization.Member {
	client.Server.T.Helper()
	return testutil.Decode[organization.Member](client.Patch(getMemberPath(id), body), http.StatusOK)
}

func TestListMembersFiltersAndSortsByName(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner()
	owner.AddMember(model.RoleAdmin, func(member *model.Member) { member.Name, member.CanDrive = "asha", true })
	owner.AddMember(model.RoleDriver, func(member *model.Member) { member.Name, member.Status = "Bhanu", model.MemberDeactivated })
	inviteDriver(owner)

	for query, expected := range map[string][]string{
		"":                              {"asha", "Bhanu", "", "Test owner"},
		"?role=admin":                   {"asha"},
		"?can_drive=true&status=active": {"asha"},
		"?status=deactivated":           {"Bhanu"},
		"?q=BHA":                        {"Bhanu"},
		"?q=%25":                        nil,
	} {
		var actual []string
		for _, member := range testutil.ListItems[organization.Member](owner, "/members"+query) {
			actual = append(actual, member.Name)
		}
		assert.Equal(t, expected, actual, query)
	}
}

func TestRoleChangeAppliesToNextRequestAndClosesSockets(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner()
	admin := owner.AddMember(model.RoleAdmin)

	updateMember(owner, admin.Member.ID, testutil.Object{"role": "driver"})

	admin.Get("/members").RequireProblem(http.StatusForbidden, "forbidden")
	assert.Equal(t, []uuid.UUID{admin.Member.ID}, owner.Server.Events.DisconnectedIDs.List())
}

func TestDeactivationPausesTokenUntilReactivation(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner()
	driver := owner.AddMember(model.RoleDriver)

	updateMember(owner, driver.Member.ID, testutil.Object{"status": "deactivated"})
	driver.Get("/me").RequireProblem(http.StatusUnauthorized, "member_deactivated")

	updateMember(owner, driver.Member.ID, testutil.Object{"status": "active"})
	driver.Get("/me").RequireStatus(http.StatusOK)
}

func TestDeactivationUnassignsOnlyTripsNotStarted(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner()
	driver := owner.AddMember(model.RoleDriver)
	started := driver.StartTrip(owner.CreateScheduledTrip(driver).ID)
	tomorrow := testutil.StartTime.Add(24 * time.Hour)
	scheduled := owner.CreateScheduledTrip(driver, testutil.Object{"start_at": tomorrow, "end_at": tomorrow.Add(time.Hour)})

	updateMember(owner, driver.Member.ID, testutil.Object{"status": "deactivated"})

	assert.Equal(t, model.TripUnassigned, owner.GetTrip(scheduled.ID).Status)
	assert.Equal(t, model.TripInProgress, owner.GetTrip(started.ID).Status)
}

func TestPromotedDriverKeepsTrips(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner()
	driver := owner.AddMember(model.RoleDriver)
	scheduled := owner.CreateScheduledTrip(driver)

	promoted := updateMember(owner, driver.Member.ID, testutil.Object{"role": "admin"})

	assert.True(t, promoted.CanDrive)
	assert.Equal(t, model.TripScheduled, owner.GetTrip(scheduled.ID).Status)
}

func TestClearingCanDriveUnassignsTrips(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner()
	updateMember(owner, owner.Member.ID, testutil.Object{"can_drive": true})
	scheduled := owner.CreateScheduledTrip(owner)

	updateMember(owner, owner.Member.ID, testutil.Object{"can_drive": false})

	assert.Nil(t, owner.GetTrip(scheduled.ID).DriverID)
}

func TestLastActiveOwnerStays(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner()
	createMember(owner, testutil.Object{"email": email, "role": "owner"})

	for _, body := range []testutil.Object{{"role": "admin"}, {"status": "deactivated"}} {
		owner.Patch(getMemberPath(owner.Member.ID), body).RequireProblem(http.StatusConflict, "last_owner")
	}
}

func TestOwnersDemotingEachOtherLeaveOne(t *testing.T) {
	firstOwner := testutil.NewServer(t).CreateOwner()
	owners := []*testutil.Client{firstOwner, firstOwner.AddMember(model.RoleOwner)}

	responses := testutil.SendConcurrently(20, func(index int) *testutil.Response {
		return owners[index%2].Patch(getMemberPath(owners[1-index%2].Member.ID), testutil.Object{"role": "admin"})
	})

	assert.Equal(t, map[int]int{http.StatusOK: 10, http.StatusForbidden: 10}, testutil.CountStatuses(responses))
	assert.Len(t, testutil.ListItems[organization.Member](firstOwner, "/members?role=owner"), 1)
}

func TestAdminSetsAndClearsLicence(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner()
	admin, driverID := owner.AddMember(model.RoleAdmin), addDriverByName(owner).ID
	updateMember(admin, driverID, testutil.Object{"licence_no": " RJ14 2019 ", "licence_expiry": "2029-01-31"})

	actual := updateMember(admin, driverID, testutil.Object{"licence_expiry": nil})

	require.NotNil(t, actual.LicenceNo)
	assert.Equal(t, "RJ14 2019", *actual.LicenceNo)
	assert.Nil(t, actual.LicenceExpiry)
}

func TestAdminChangesNothingButDriversLicence(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner()
	admin, driverID := owner.AddMember(model.RoleAdmin), addDriverByName(owner).ID

	for field, value := range (testutil.Object{
		"role": "owner", "status": "deactivated", "email": email, "name": "Ravi", "phone": "98290 12345", "can_drive": true,
	}) {
		admin.Patch(getMemberPath(driverID), testutil.Object{field: value}).RequireProblem(http.StatusForbidden, "forbidden")
	}
	admin.Patch(getMemberPath(owner.Member.ID), testutil.Object{"licence_no": "X"}).RequireProblem(http.StatusForbidden, "forbidden")
}

func TestAddressIsFixedAfterSignIn(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner()

	response := owner.Patch(getMemberPath(owner.AddMember(model.RoleDriver).Member.ID), testutil.Object{"email": email})

	response.RequireProblem(http.StatusConflict, "member_already_joined")
}

func TestOwnerCannotActivateInvitedMember(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner()

	response := owner.Patch(getMemberPath(inviteDriver(owner).ID), testutil.Object{"status": "active"})

	response.RequireProblem(http.StatusConflict, "member_not_joined")
}

func TestDriverAddedByNameCannotBecomeOwner(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner()

	response := owner.Patch(getMemberPath(addDriverByName(owner).ID), testutil.Object{"role": "owner"})

	response.RequireProblem(http.StatusConflict, "member_not_joined")
}

func TestDriverUpdatesOwnProfile(t *testing.T) {
	driver := testutil.NewServer(t).CreateOwner().AddMember(model.RoleDriver)

	driver.Patch("/me", testutil.Object{"name": "रवि", "location_sharing": false}).RequireStatus(http.StatusOK)

	actual := testutil.Decode[organization.Member](driver.Get("/me"), http.StatusOK)
	assert.Equal(t, "रवि", actual.Name)
	assert.False(t, actual.LocationSharing)
}

func TestProfileCannotChangeRole(t *testing.T) {
	driver := testutil.NewServer(t).CreateOwner().AddMember(model.RoleDriver)

	driver.Patch("/me", testutil.Object{"role": "owner"}).RequireFieldError("role")
}

func TestPhoneIsNormalized(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner()

	actual := createMember(owner, testutil.Object{"name": "Ravi", "role": "driver", "phone": "\u202a+91\u00a0९८२९०–12345"})

	assert.Equal(t, "+91 98290-12345", actual.Phone)
}

func TestInvalidPhoneIsNamed(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner()
	body := testutil.Object{"phone": "ask the office"}

	owner.Patch("/me", body).RequireFieldError("phone")
	owner.Patch(getMemberPath(owner.Member.ID), body).RequireFieldError("phone")
	owner.Post("/members", testutil.Merge(body, testutil.Object{"name": "Ravi", "role": "driver"})).RequireFieldError("phone")
}

func TestDeletedAccountLeavesListAndCannotBeReactivated(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner()
	driver := owner.AddMember(model.RoleDriver)

	driver.Delete("/me").RequireStatus(http.StatusNoContent)

	assert.Empty(t, testutil.ListItems[organization.Member](owner, "/members?role=driver"))
	owner.Patch(getMemberPath(driver.Member.ID), testutil.Object{"status": "active"}).RequireProblem(http.StatusNotFound, "not_found")
}
