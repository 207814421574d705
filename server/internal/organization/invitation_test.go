package organization_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tourmile/server/internal/model"
	"tourmile/server/internal/organization"
	"tourmile/server/internal/testutil"
)

const email = "ravi@example.com"

func createMember(owner *testutil.Client, body testutil.Object) organization.Member {
	owner.Server.T.Helper()
	return testutil.Decode[organization.Member](owner.Post("/members", body), http.StatusCreated)
}

func inviteDriver(owner *testutil.Client) organization.Member {
	return createMember(owner, testutil.Object{"email": email, "role": "driver"})
}

func addDriverByName(owner *testutil.Client) organization.Member {
	return createMember(owner, testutil.Object{"name": "Ravi Kumar", "role": "driver"})
}

func getMemberPath(id uuid.UUID) string { return "/members/" + id.String() }

func TestInvitationQueuesOneMail(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner()

	member := inviteDriver(owner)

	assert.Equal(t, model.MemberInvited, member.Status)
	assert.Len(t, owner.Server.Jobs.List(), 1)
}

func TestInvitationReplayCreatesOneMember(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner()
	body := testutil.Object{"client_id": uuid.New(), "email": email, "role": "admin"}

	responses := testutil.SendConcurrently(20, func(int) *testutil.Response { return owner.Post("/members", body) })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusOK: 19}, testutil.CountStatuses(responses))
	assert.Len(t, owner.Server.Jobs.List(), 1)
}

func TestAddressIsUniqueInOrganization(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner()
	inviteDriver(owner)

	response := owner.Post("/members", testutil.Object{"email": "RAVI@example.com", "role": "admin"})

	response.RequireProblem(http.StatusConflict, "duplicate_member_email")
}

func TestDriverAddedByNameIsAssignableAtOnce(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner()

	driver := addDriverByName(owner)

	assert.Equal(t, &driver.ID, owner.CreateTrip(testutil.Object{"driver_id": driver.ID}).DriverID)
}

func TestMemberWithoutAddressMustBeNamedDriver(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner()

	owner.Post("/members", testutil.Object{"name": "Asha", "role": "admin"}).RequireFieldError("email")
	owner.Post("/members", testutil.Object{"role": "driver"}).RequireFieldError("name")
}

func TestAttachedAddressSignsInAsSameDriver(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner()
	driver := addDriverByName(owner)

	updateMember(owner, driver.ID, testutil.Object{"email": email})

	assert.Len(t, owner.Server.Jobs.List(), 1)
	assert.Equal(t, driver.ID, owner.Server.SignIn(email).Member.ID)
}

func TestDeactivatedDriverDoesNotJoin(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner()

	updateMember(owner, addDriverByName(owner).ID, testutil.Object{"email": email, "status": "deactivated"})

	assert.Empty(t, owner.Server.SignIn(email).Memberships)
}

func TestResendIsLimitedToFiveMailsADay(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner()
	path := getMemberPath(inviteDriver(owner).ID) + "/invitation"
	for range 4 {
		owner.Post(path, nil).RequireStatus(http.StatusNoContent)
	}

	owner.Post(path, nil).RequireProblem(http.StatusTooManyRequests, "rate_limited")

	assert.Len(t, owner.Server.Jobs.List(), 5)
	owner.Server.Clock.Advance(24 * time.Hour)
	owner.Post(path, nil).RequireStatus(http.StatusNoContent)
}

func TestRevokedInvitationNoLongerJoins(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner()
	path := getMemberPath(inviteDriver(owner).ID)

	owner.Delete(path + "/invitation").RequireStatus(http.StatusNoContent)

	owner.Get(path).RequireStatus(http.StatusNotFound)
	assert.Empty(t, owner.Server.SignIn(email).Memberships)
}

func TestRevokeKeepsDriverAddedByName(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner()
	driver := addDriverByName(owner)
	updateMember(owner, driver.ID, testutil.Object{"email": email})

	owner.Delete(getMemberPath(driver.ID) + "/invitation").RequireStatus(http.StatusNoContent)

	assert.Equal(t, driver, testutil.Decode[organization.Member](owner.Get(getMemberPath(driver.ID)), http.StatusOK))
}

func TestRevokeKeepsInvitedMemberWhoHoldsCash(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner()
	invited := inviteDriver(owner)
	owner.AddEntry(owner.CreateTrip().ID, testutil.BuildPayment("500"), testutil.Object{"cash_member_id": invited.ID})

	owner.Delete(getMemberPath(invited.ID) + "/invitation").RequireStatus(http.StatusNoContent)

	actual := testutil.Decode[organization.Member](owner.Get(getMemberPath(invited.ID)), http.StatusOK)
	assert.Equal(t, model.MemberDeactivated, actual.Status)
	assert.Empty(t, owner.Server.SignIn(email).Memberships)
}

func TestJoinedMemberHasNoInvitation(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner()
	path := getMemberPath(owner.AddMember(model.RoleDriver).Member.ID) + "/invitation"

	owner.Post(path, nil).RequireProblem(http.StatusConflict, "no_pending_invitation")
	owner.Delete(path).RequireProblem(http.StatusConflict, "no_pending_invitation")
}
