package httpserver_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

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
