package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tourmile/server/internal/auth"
	"tourmile/server/internal/model"
	"tourmile/server/internal/session"
	"tourmile/server/internal/testutil"
)

func invite(owner *testutil.Client, address string, role model.Role) {
	owner.Post("/members", testutil.Object{"email": address, "role": role}).RequireStatus(http.StatusCreated)
}

func refresh(client *testutil.Client, body testutil.Object) auth.Session {
	return testutil.Decode[auth.Session](client.Post("/auth/refresh", body), http.StatusOK)
}

func buildOrganizationBody() testutil.Object {
	return testutil.Object{"name": "Thar Cabs", "currency": "INR", "timezone": "Asia/Kolkata"}
}

func TestCreateOrganizationMakesUserOwner(t *testing.T) {
	server := testutil.NewServer(t)
	body := buildOrganizationBody()
	body["owner_name"] = "Meera"

	created := testutil.Decode[auth.Session](server.CreateUser().Post("/organizations", body), http.StatusCreated)

	assert.Equal(t, model.RoleOwner, created.Member.Role)
	assert.Equal(t, "Meera", created.Member.Name)
	assert.Equal(t, "Thar Cabs", created.Organization.Name)
	server.NewClient(created.Token).Get("/members").RequireStatus(http.StatusOK)
}

func TestCreateOrganizationReplayCreatesOne(t *testing.T) {
	user := testutil.NewServer(t).CreateUser()
	body := buildOrganizationBody()
	body["client_id"] = uuid.New()

	responses := testutil.SendConcurrently(20, func(int) *testutil.Response { return user.Post("/organizations", body) })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusOK: 19}, testutil.CountStatuses(responses))
	assert.Len(t, refresh(user, testutil.Object{}).Memberships, 1)
}

func TestCreateOrganizationNamesInvalidField(t *testing.T) {
	user := testutil.NewServer(t).CreateUser()

	for _, invalid := range [][2]string{{"name", "  "}, {"currency", "RUP"}, {"timezone", "Asia/Jaipur"}, {"timezone", "Local"}} {
		body := buildOrganizationBody()
		body[invalid[0]] = invalid[1]
		user.Post("/organizations", body).RequireFieldError(invalid[0])
	}
}

func TestCreateOrganizationAcceptsZoneNameFromAndroid(t *testing.T) {
	body := buildOrganizationBody()
	body["timezone"] = "Asia/Calcutta"

	created := testutil.Decode[auth.Session](testutil.NewServer(t).CreateUser().Post("/organizations", body), http.StatusCreated)

	assert.Equal(t, "Asia/Kolkata", created.Organization.Timezone)
}

func TestInvitedAddressJoinsAtSignIn(t *testing.T) {
	server := testutil.NewServer(t)
	owner := server.CreateOwner()
	invite(owner, "Meera@Example.com", model.RoleAdmin)

	signedIn := server.SignIn(email)

	assert.Equal(t, owner.Organization.ID, signedIn.Organization.ID)
	assert.Equal(t, model.RoleAdmin, signedIn.Member.Role)
	assert.Equal(t, model.MemberActive, signedIn.Member.Status)
}

func TestRefreshAcceptsInvitation(t *testing.T) {
	server := testutil.NewServer(t)
	owner, user := server.CreateOwner(), server.CreateUser()
	invite(owner, user.User.Email, model.RoleDriver)

	assert.Equal(t, owner.Organization.ID, refresh(user, testutil.Object{}).Organization.ID)
}

func TestSeveralMembershipsOpenNoOrganization(t *testing.T) {
	server := testutil.NewServer(t)
	invite(server.CreateOwner(), email, model.RoleDriver)
	invite(server.CreateOwner(), email, model.RoleAdmin)

	signedIn := server.SignIn(email)

	assert.Len(t, signedIn.Memberships, 2)
	assert.Nil(t, signedIn.Member)
}

func TestRefreshKeepsCurrentOrganization(t *testing.T) {
	server := testutil.NewServer(t)
	owner := server.CreateOwner()
	invite(server.CreateOwner(), owner.User.Email, model.RoleDriver)

	refreshed := refresh(owner, testutil.Object{})

	assert.Len(t, refreshed.Memberships, 2)
	assert.Equal(t, owner.Member.ID, refreshed.Member.ID)
}

func TestRefreshSwitchesOrganization(t *testing.T) {
	server := testutil.NewServer(t)
	owner, otherOwner := server.CreateOwner(), server.CreateOwner()
	invite(otherOwner, owner.User.Email, model.RoleDriver)

	switched := server.NewClient(refresh(owner, testutil.Object{"org_id": otherOwner.Organization.ID}).Token).GetActor()

	assert.Equal(t, otherOwner.Organization.ID, switched.OrgID)
	assert.Equal(t, model.RoleDriver, switched.Role)
}

func TestRefreshRefusesOrganizationWithoutMembership(t *testing.T) {
	server := testutil.NewServer(t)

	response := server.CreateOwner().Post("/auth/refresh", testutil.Object{"org_id": server.CreateOwner().Organization.ID})

	response.RequireProblem(http.StatusNotFound, "not_found")
}

func TestRefreshOfDeactivatedMemberHasNoOrganization(t *testing.T) {
	driver := testutil.NewServer(t).CreateOwner().AddMember(model.RoleDriver, func(member *model.Member) { member.Status = model.MemberDeactivated })

	refreshed := refresh(driver, testutil.Object{})

	assert.Nil(t, refreshed.Organization)
	assert.Empty(t, refreshed.Memberships)
}

func TestRefreshExtendsSession(t *testing.T) {
	server := testutil.NewServer(t)
	owner := server.CreateOwner()
	server.Clock.Advance(session.Lifetime - time.Hour)
	renewed := server.NewClient(refresh(owner, testutil.Object{}).Token)

	server.Clock.Advance(2 * time.Hour)
	require.NoError(t, server.Auth.PurgeExpired(t.Context()))

	renewed.Get("/me").RequireStatus(http.StatusOK)
}

func TestRefreshKeepsEarlierTokenValid(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner()
	owner.Server.Clock.Advance(time.Hour)

	refresh(owner, testutil.Object{})

	owner.Get("/me").RequireStatus(http.StatusOK)
}

func TestSignOutRevokesOnlyItsSession(t *testing.T) {
	server := testutil.NewServer(t)
	firstPhone := server.CreateOwner()
	secondPhone := server.NewClient(server.SignIn(firstPhone.User.Email).Token)

	firstPhone.Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)

	firstPhone.Get("/me").RequireProblem(http.StatusUnauthorized, "unauthenticated")
	secondPhone.Get("/me").RequireStatus(http.StatusOK)
}
