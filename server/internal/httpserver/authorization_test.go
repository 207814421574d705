package httpserver_test

import (
	"fmt"
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/danielgtaylor/huma/v2"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tourmile/server/internal/config"
	"tourmile/server/internal/model"
	"tourmile/server/internal/testutil"
)

// callers are the columns of the matrix.
var callers = [...]struct {
	name      string
	getClient func(f fixture) *testutil.Client
}{
	{"no token", func(f fixture) *testutil.Client { return f.Owner.Server.NewAnonymousClient() }},
	{"no membership", func(f fixture) *testutil.Client { return f.Owner.Server.CreateUser() }},
	{"deactivated Owner", func(f fixture) *testutil.Client {
		return f.Owner.AddMember(model.RoleOwner, func(member *model.Member) { member.Status = model.MemberDeactivated })
	}},
	{"assigned Driver", func(f fixture) *testutil.Client { return f.Driver }},
	{"other Driver", func(f fixture) *testutil.Client { return f.Owner.AddMember(model.RoleDriver) }},
	{"Admin", func(f fixture) *testutil.Client { return f.Owner.AddMember(model.RoleAdmin) }},
	{"Owner", func(f fixture) *testutil.Client { return f.Owner }},
	{"other organization's Owner", func(f fixture) *testutil.Client { return f.Owner.Server.CreateOwner() }},
}

// outcomes are the expected statuses, in the order of callers.
type outcomes [len(callers)]int

// ok stands for any 2xx.
const ok = http.StatusOK

// The Record outcomes are for a request that names a record, which another organization must not find.
// A Reference names it in a field of the body.
var (
	anyone             = outcomes{ok, ok, ok, ok, ok, ok, ok, ok}
	anyUser            = outcomes{401, ok, ok, ok, ok, ok, ok, ok}
	anyMember          = outcomes{401, 403, 401, ok, ok, ok, ok, ok}
	office             = outcomes{401, 403, 401, 403, 403, ok, ok, ok}
	ownerOnly          = outcomes{401, 403, 401, 403, 403, 403, ok, ok}
	driverRecord       = outcomes{401, 403, 401, ok, 403, ok, ok, 404}
	officeRecord       = outcomes{401, 403, 401, 403, 403, ok, ok, 404}
	officeReference    = outcomes{401, 403, 401, 403, 403, ok, ok, 422}
	ownerRecord        = outcomes{401, 403, 401, 403, 403, 403, ok, 404}
	assignedDriverOnly = outcomes{401, 403, 401, ok, 403, 403, 403, 404}
)

// newServer returns a server that admits the many sign-in requests that a pass over all operations makes.
func newServer(t *testing.T) *testutil.Server {
	return testutil.NewServer(t, func(settings *config.Config) { settings.AuthRateLimitPerMinute = 10_000 })
}

// digestRecords returns a hash of the rows that hold an organization's data. Every write also adds an activity row.
func digestRecords(t *testing.T, server *testutil.Server, orgID uuid.UUID) string {
	var selects []string
	for _, table := range []string{"activity_logs", "members", "trips", "trip_entries", "quotations", "mail_messages"} {
		selects = append(selects, fmt.Sprintf("SELECT %s::text AS content FROM %[1]s WHERE org_id = @org", table))
	}
	var digest string
	query := "SELECT md5(string_agg(content, '' ORDER BY content)) FROM (" + strings.Join(selects, " UNION ALL ") + ") AS records"
	require.NoError(t, server.DB.Raw(query, map[string]any{"org": orgID}).Scan(&digest).Error)
	return digest
}

func TestEveryOperationHasMatrixRow(t *testing.T) {
	var operationIDs []string
	for _, operation := range testutil.ListOperations(newServer(t).Document) {
		operationIDs = append(operationIDs, operation.OperationID)
	}

	assert.ElementsMatch(t, operationIDs, slices.Collect(maps.Keys(rows)))
}

func TestAuthorizationMatrix(t *testing.T) {
	server := newServer(t)
	for _, operation := range testutil.ListOperations(server.Document) {
		require.Contains(t, rows, operation.OperationID)
		matrixRow := rows[operation.OperationID]
		f := fixture{server.StartJourney()}
		validRequest := matrixRow.build(f)

		for index, caller := range callers {
			label := operation.OperationID + " by " + caller.name
			client := caller.getClient(f)
			digest := digestRecords(t, server, f.Owner.Organization.ID)

			response := validRequest.send(client, operation.Method)

			if expected := matrixRow.outcomes[index]; expected != ok {
				assert.Equal(t, expected, response.Status, "%s: %s", label, response.Body)
				assert.Equal(t, digest, digestRecords(t, server, f.Owner.Organization.ID), "%s changed records", label)
				continue
			}
			assert.Less(t, response.Status, http.StatusMultipleChoices, "%s: %s", label, response.Body)
			if operation.Method != http.MethodGet {
				f = fixture{server.StartJourney()}
				validRequest = matrixRow.build(f)
			}
		}
	}
}

// addEveryKindOfRecord gives each list and report something to show.
func (f fixture) addEveryKindOfRecord() {
	f.addEntry()
	f.Driver.AddEntry(f.Trip.ID, testutil.BuildExpense("2000"))
	f.inviteMember()
	f.createRate()
	f.sendQuotation()
	f.bookTrip()
	f.createTransfer()
	f.issueInvoice()
	f.Owner.CreateTrip()
}

// listReadPaths returns every GET that names no record in its path, alone and with each id filter set to one of f's ids.
func listReadPaths(f fixture) []string {
	paths := []string{"/exports/trips" + period, "/exports/invoices" + period}
	for _, operation := range testutil.ListOperations(f.Owner.Server.Document) {
		matrixRow := rows[operation.OperationID]
		if operation.Method != http.MethodGet || matrixRow.outcomes[len(callers)-1] != ok {
			continue
		}
		path := matrixRow.build(f).path
		paths = append(paths, path)
		for _, parameter := range operation.Parameters {
			if parameter.Schema.Format == "uuid" {
				paths = append(paths, setQueryParameter(path, parameter.Name, f.getReference(parameter.Name).String()))
			}
		}
	}
	return paths
}

// getReference returns the fixture's id for a field or parameter such as driver_id.
func (f fixture) getReference(name string) uuid.UUID {
	id, isKnown := map[string]uuid.UUID{
		"org_id": f.Owner.Organization.ID, "trip_id": f.Trip.ID, "customer_id": f.getCustomerID(), "vehicle_id": f.getVehicleID(),
		"driver_id": f.getDriverID(), "member_id": f.getDriverID(), "cash_member_id": f.getDriverID(),
	}[name]
	require.True(f.Owner.Server.T, isKnown, "getReference has no id for %s", name)
	return id
}

func TestReadsShowNothingOfAnotherOrganizationOrDriver(t *testing.T) {
	server := newServer(t)
	f := fixture{server.StartJourney()}
	outsiders := []*testutil.Client{server.CreateOwner(), f.Owner.AddMember(model.RoleDriver)}
	paths := listReadPaths(f)
	readAll := func() map[string]string {
		bodies := map[string]string{}
		for _, outsider := range outsiders {
			for _, path := range paths {
				bodies[outsider.Member.Name+" "+path] = string(outsider.Get(path).Body)
			}
		}
		return bodies
	}
	expected := readAll()

	f.addEveryKindOfRecord()

	actual := readAll()
	assert.Equal(t, expected, actual)
	for label, body := range actual {
		for _, name := range []string{"trip_id", "customer_id", "vehicle_id", "driver_id"} {
			assert.NotContains(t, body, f.getReference(name).String(), label)
		}
	}
}

// getBodySchema returns the schema of the operation's JSON body, or an empty schema.
func getBodySchema(document *huma.OpenAPI, operation *huma.Operation) *huma.Schema {
	if operation.RequestBody == nil || operation.RequestBody.Content["application/json"] == nil {
		return &huma.Schema{}
	}
	return document.Components.Schemas.SchemaFromRef(operation.RequestBody.Content["application/json"].Schema.Ref)
}

func TestBodiesCannotReferToAnotherOrganization(t *testing.T) {
	server := newServer(t)
	other := fixture{server.StartJourney()}
	other.endTrip()

	for _, operation := range testutil.ListOperations(server.Document) {
		for name, property := range getBodySchema(server.Document, operation).Properties {
			if property.Format != "uuid" || name == "client_id" {
				continue
			}
			f := fixture{server.StartJourney()}
			foreignRequest := rows[operation.OperationID].build(f)
			foreignRequest.body = testutil.Merge(foreignRequest.body, object{name: other.getReference(name)})
			digest := digestRecords(t, server, f.Owner.Organization.ID)

			response := foreignRequest.send(f.Owner, operation.Method)

			assert.Contains(t, []int{http.StatusNotFound, http.StatusUnprocessableEntity}, response.Status,
				"%s with %s: %s", operation.OperationID, name, response.Body)
			assert.Equal(t, digest, digestRecords(t, server, f.Owner.Organization.ID))
		}
	}
}

func TestClientIDOfAnotherMemberReturnsNoRow(t *testing.T) {
	f := fixture{newServer(t).StartJourney()}
	entry := f.addEntry()
	otherDriver := f.Owner.AddMember(model.RoleDriver)
	otherTrip := otherDriver.StartTrip(f.Owner.CreateScheduledTrip(otherDriver).ID)
	replayed := object{"client_id": entry.ClientID}

	for _, response := range []*testutil.Response{
		otherDriver.PostEntry(f.Trip.ID, testutil.BuildPayment("100"), replayed),
		otherDriver.PostEntry(otherTrip.ID, testutil.BuildPayment("100"), replayed),
		otherDriver.PostStatus(otherTrip.ID, model.TripCompleted, object{"odometer": testutil.EndOdometerKm}, replayed),
		otherDriver.Post(fmt.Sprintf("/trips/%s/entries/%s/void", otherTrip.ID, entry.ClientID), reasonBody),
	} {
		assert.Contains(t, []int{http.StatusForbidden, http.StatusNotFound, http.StatusConflict}, response.Status, "%s", response.Body)
		assert.NotContains(t, string(response.Body), entry.ID.String())
	}
}

func TestClientIDOfAnotherOrganizationCreatesNewRow(t *testing.T) {
	server := newServer(t)
	for _, operation := range testutil.ListOperations(server.Document) {
		if getBodySchema(server.Document, operation).Properties["client_id"] == nil || operation.Responses["201"] == nil {
			continue
		}
		shared := object{"client_id": uuid.New()}
		for range 2 {
			f := fixture{server.StartJourney()}
			creation := rows[operation.OperationID].build(f)
			creation.body = testutil.Merge(creation.body, shared)

			assert.Equal(t, http.StatusCreated, creation.send(f.Owner, operation.Method).Status, operation.OperationID)
		}
	}
}
