package httpserver_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tourmile/server/internal/config"
	"tourmile/server/internal/httpserver"
	"tourmile/server/internal/testutil"
)

func TestHealthChecksNeedNoToken(t *testing.T) {
	client := testutil.NewServer(t).NewAnonymousClient()

	client.Get("/healthz").RequireStatus(http.StatusOK)
	client.Get("/readyz").RequireStatus(http.StatusOK)
}

func TestUnknownRouteIsProblem(t *testing.T) {
	testutil.NewServer(t).CreateOwner().Get("/unknown").RequireProblem(http.StatusNotFound, "not_found")
}

func TestLogCarriesRequestID(t *testing.T) {
	server := testutil.NewServer(t)

	response := server.NewAnonymousClient().Get("/healthz")

	assert.Contains(t, server.Log.GetText(), `"request_id":"`+response.Header.Get("X-Request-Id")+`"`)
}

func TestUnexpectedErrorGoesToLogAndNotToClient(t *testing.T) {
	server := testutil.NewServer(t)
	require.NoError(t, server.DB.Exec("DROP TABLE saved_rates").Error)

	response := server.CreateOwner().Get("/saved-rates")

	response.RequireProblem(http.StatusInternalServerError, "internal")
	assert.NotContains(t, string(response.Body), "saved_rates")
	assert.Regexp(t, `request failed.*saved_rates.*`+response.Header.Get("X-Request-Id"), server.Log.GetText())
}

func TestDocsPageAndSchemaLinksAreNotServed(t *testing.T) {
	client := testutil.NewServer(t).NewAnonymousClient()

	client.Get("/docs").RequireStatus(http.StatusNotFound)
	assert.JSONEq(t, `{"status": "ok"}`, string(client.Get("/healthz").Body))
}

func TestEmptyListIsArray(t *testing.T) {
	server := testutil.NewServer(t)

	assert.JSONEq(t, `{"items": [], "next_cursor": null}`, string(server.CreateOwner().Get("/activity").Body))
	assert.False(t, server.Document.Components.Schemas.Map()["PageActivity"].Properties["items"].Nullable)
}

func TestCORSAllowsOnlyConfiguredOrigins(t *testing.T) {
	const allowedOrigin = "https://office.example.com"
	client := testutil.NewServer(t, func(settings *config.Config) { settings.CORSOrigins = []string{allowedOrigin} }).NewAnonymousClient()

	for origin, expected := range map[string]string{allowedOrigin: allowedOrigin, "https://other.example.com": ""} {
		response := client.SendBytes(http.MethodGet, "/me", http.Header{"Origin": {origin}}, nil)

		assert.Equal(t, expected, response.Header.Get("Access-Control-Allow-Origin"))
	}
}

func TestWrittenDocumentKeepsSchemasThatNoOperationUses(t *testing.T) {
	_, document := httpserver.New(httpserver.Options{})

	text, err := document.YAML()

	require.NoError(t, err)
	for _, name := range []string{"ErrorParams", "LastOwnerParams", "TripLocation", "TripRemoval"} {
		assert.Contains(t, string(text), "\n    "+name+":\n")
	}
}
