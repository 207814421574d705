package activity

import (
	"context"
	"net/http"

	"tourmile/server/internal/database"
	"tourmile/server/internal/feature"
	"tourmile/server/internal/httpapi"
	"tourmile/server/internal/model"
)

// RegisterRoutes adds GET /activity.
func RegisterRoutes(router *httpapi.Router, deps feature.Dependencies) {
	httpapi.Register(router, httpapi.Operation{
		ID: "listActivity", Method: http.MethodGet, Path: "/activity", Access: httpapi.Office,
		Summary: "List the audit log, newest first",
	}, func(ctx context.Context, actor model.Actor, input *ListActivityInput) (*httpapi.Response[database.Page[Activity]], error) {
		return httpapi.Respond(List(ctx, deps.DB, actor, *input))
	})
}
