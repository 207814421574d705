package auth_test

import (
	"fmt"
	"net/http"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tourmile/server/internal/model"
	"tourmile/server/internal/organization"
	"tourmile/server/internal/testutil"
)

func previewOutcome(client *testutil.Client) string {
	preview := testutil.Decode[organization.DeletionPreview](client.Get("/me/deletion"), http.StatusOK)
	require.Len(client.Server.T, preview.Organizations, 1)
	return preview.Organizations[0].Outcome
}

// listTablesContaining returns the tables in which any column of any row contains text.
func listTablesContaining(t *testing.T, server *testutil.Server, text string) []string {
	tables, err := server.DB.Migrator().GetTables()
	require.NoError(t, err)
	var matches []string
	for _, table := range tables {
		var rowCount int64
		require.NoError(t, server.DB.Table(table).Where(table+"::text LIKE ?", "%"+text+"%").Count(&rowCount).Error)
		if rowCount > 0 {
			matches = append(matches, table)
		}
	}
	return matches
}

func TestDeletingAccountRevokesEverySession(t *testing.T) {
	server := testutil.NewServer(t)
	driver := server.CreateOwner().AddMember(model.RoleDriver)
	secondPhone := server.NewClient(server.SignIn(driver.User.Email).Token)

	driver.Delete("/me").RequireStatus(http.StatusNoContent)

	secondPhone.Get("/me").RequireProblem(http.StatusUnauthorized, "unauthenticated")
	assert.Contains(t, server.Events.DisconnectedIDs.List(), driver.User.ID)
}

func TestDeletingAccountErasesPersonalData(t *testing.T) {
	server := testutil.NewServer(t)
	owner := server.CreateOwner()
	owner.Post("/members", testutil.Object{
		"email": email, "role": "driver", "name": "Meera Nair", "phone": "+91 90000 11111", "licence_no": "KL07-4455",
	}).RequireStatus(http.StatusCreated)
	session := server.SignIn(email)
	driver := server.NewClient(session.Token)
	driver.Member.ID = session.Member.ID
	tripID := driver.StartTrip(owner.CreateScheduledTrip(driver).ID).ID
	driver.AddEntry(tripID, testutil.BuildPayment("1000"), testutil.Object{"lat": 26.912345, "lng": 75.8})
	driver.PostPings(tripID, testutil.BuildPing(26.912345, time.Minute)).RequireStatus(http.StatusOK)
	owner.Post("/cash/transfers", testutil.Object{
		"client_id": tripID, "member_id": driver.Member.ID, "type": "handover", "amount": "1000",
	}).RequireStatus(http.StatusCreated)

	driver.Delete("/me").RequireStatus(http.StatusNoContent)

	for _, personalData := range []string{email, "Meera Nair", "90000 11111", "KL07-4455", "26.912345"} {
		assert.Empty(t, listTablesContaining(t, server, personalData), personalData)
	}
}

func TestDeletingAccountKeepsFinancialRows(t *testing.T) {
	journey := testutil.NewServer(t).StartJourney()
	journey.Driver.AddEntry(journey.Trip.ID, testutil.BuildPayment("1000"))
	assert.Equal(t, "leave", previewOutcome(journey.Driver))

	journey.Driver.Delete("/me").RequireStatus(http.StatusNoContent)

	actual := journey.Owner.GetTrip(journey.Trip.ID)
	assert.Equal(t, "1000.00", actual.PaidAmount.String())
	assert.Equal(t, "Deleted user", actual.Driver.Name)
}

func TestSoleOwnerMustHandOverFirst(t *testing.T) {
	owner := testutil.NewServer(t).CreateOwner()
	admin := owner.AddMember(model.RoleAdmin)

	assert.Equal(t, "blocked", previewOutcome(owner))
	owner.Delete("/me").RequireProblem(http.StatusConflict, "last_owner")

	owner.Patch(fmt.Sprintf("/members/%s", admin.Member.ID), testutil.Object{"role": "owner"}).RequireStatus(http.StatusOK)
	owner.Delete("/me").RequireStatus(http.StatusNoContent)
}

func TestOnlyActiveMemberDeletesOrganizationWithAccount(t *testing.T) {
	server := testutil.NewServer(t)
	journey, otherJourney := server.StartJourney(), server.StartJourney()
	owner := journey.Owner
	owner.CreateQuotation()
	journey.Driver.AddPhoto(journey.Driver.AddEntry(journey.Trip.ID, testutil.BuildPayment("3150")))
	journey.Driver.EndTrip(journey.Trip.ID)
	owner.Post("/invoices", testutil.Object{"client_id": journey.Trip.ID, "trip_id": journey.Trip.ID}).RequireStatus(http.StatusCreated)
	owner.Patch(fmt.Sprintf("/members/%s", journey.Driver.Member.ID), testutil.Object{"status": "deactivated"}).RequireStatus(http.StatusOK)
	assert.Equal(t, "delete", previewOutcome(owner))

	owner.Delete("/me").RequireStatus(http.StatusNoContent)

	assert.Empty(t, listTablesContaining(t, server, owner.Organization.ID.String()))
	photoDirectories, err := os.ReadDir(server.Config.MediaDirectory)
	require.NoError(t, err)
	assert.Empty(t, photoDirectories)
	assert.Equal(t, model.TripInProgress, otherJourney.Owner.GetTrip(otherJourney.Trip.ID).Status)
}
