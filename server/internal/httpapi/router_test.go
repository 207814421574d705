package httpapi_test

import (
	"context"
	"io"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/danielgtaylor/huma/v2"
	"github.com/gofiber/fiber/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tourmile/server/internal/httpapi"
	"tourmile/server/internal/model"
)

// ownerAuthenticator resolves every token to an Owner.
type ownerAuthenticator struct{}

func (ownerAuthenticator) AuthenticateMember(context.Context, string) (model.Actor, error) {
	return model.Actor{Role: model.RoleOwner}, nil
}

func (a ownerAuthenticator) AuthenticateUser(ctx context.Context, token string) (model.Actor, error) {
	return a.AuthenticateMember(ctx, token)
}

// download registers a download with this access and calls it.
func download(t *testing.T, access httpapi.Access, write func(context.Context, io.Writer) error) (status int, err error) {
	app := fiber.New()
	httpapi.Register(httpapi.NewRouter(app, ownerAuthenticator{}, slog.New(slog.DiscardHandler)),
		httpapi.Operation{ID: "download", Method: http.MethodGet, Path: "/file", Access: access, ContentType: "text/csv"},
		func(context.Context, model.Actor, *httpapi.NoInput) (*huma.StreamResponse, error) {
			return httpapi.RespondDownload("text/csv", "file.csv", write), nil
		})
	response, err := app.Test(httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/file", nil), fiber.TestConfig{})
	if err != nil {
		return 0, err
	}
	defer response.Body.Close()
	_, err = io.ReadAll(response.Body)
	return response.StatusCode, err
}

func TestOperationWithoutAccessAdmitsNobody(t *testing.T) {
	status, err := download(t, httpapi.Access{}, nil)

	require.NoError(t, err)
	assert.Equal(t, http.StatusForbidden, status)
}

func TestFailedDownloadDoesNotLookComplete(t *testing.T) {
	_, err := download(t, httpapi.Office, func(_ context.Context, writer io.Writer) error {
		_, _ = io.WriteString(writer, "first,row\n")
		return assert.AnError
	})

	assert.Error(t, err)
}

func TestPanicInDownloadFailsOnlyThatRequest(t *testing.T) {
	_, err := download(t, httpapi.Office, func(context.Context, io.Writer) error { panic("index out of range") })

	assert.Error(t, err)
}
