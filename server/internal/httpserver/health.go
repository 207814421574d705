package httpserver

import (
	"context"
	"net/http"
	"time"

	"gorm.io/gorm"

	"tourmile/server/internal/httpapi"
	"tourmile/server/internal/model"
)

const readinessTimeout = 2 * time.Second

// Health is the body of a passing health check.
type Health struct {
	Status string `json:"status" enum:"ok"`
}

func registerHealthRoutes(router *httpapi.Router, db *gorm.DB) {
	httpapi.Register(router, httpapi.Operation{
		ID: "checkLiveness", Method: http.MethodGet, Path: "/healthz", Access: httpapi.Public,
		Summary: "Check that the process is running",
	}, func(context.Context, model.Actor, *httpapi.NoInput) (*httpapi.Response[Health], error) {
		return httpapi.Respond(Health{Status: "ok"}, nil)
	})

	httpapi.Register(router, httpapi.Operation{
		ID: "checkReadiness", Method: http.MethodGet, Path: "/readyz", Access: httpapi.Public,
		Summary: "Check that PostgreSQL answers",
	}, func(ctx context.Context, _ model.Actor, _ *httpapi.NoInput) (*httpapi.Response[Health], error) {
		ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
		defer cancel()
		return httpapi.Respond(Health{Status: "ok"}, db.WithContext(ctx).Exec("SELECT 1").Error)
	})
}
