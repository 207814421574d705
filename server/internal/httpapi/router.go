// Package httpapi registers operations: it validates their input, checks the caller's role,
// maps their errors and describes them in the OpenAPI document.
package httpapi

import (
	"context"
	"log/slog"

	"github.com/danielgtaylor/huma/v2"
	"github.com/danielgtaylor/huma/v2/adapters/humafiber"
	"github.com/gofiber/fiber/v3"

	"tourmile/server/internal/apijson"
	"tourmile/server/internal/model"
)

const bearerScheme = "bearer"

// huma has these settings only as package variables.
func init() {
	// Without strict casing, {"seats":1,"SEATS":-5} is validated by one key and decoded by the other.
	huma.ValidateStrictCasing = true
	huma.DefaultArrayNullable = false
	huma.NewError = newHumaError
}

// Authenticator resolves bearer tokens.
type Authenticator interface {
	// AuthenticateMember requires a live session and an active member.
	AuthenticateMember(ctx context.Context, token string) (model.Actor, error)
	// AuthenticateUser requires only a live session. Without an active member, the actor's MemberID is uuid.Nil.
	AuthenticateUser(ctx context.Context, token string) (model.Actor, error)
}

// Router is where feature packages register their operations.
type Router struct {
	app           *fiber.App
	api           huma.API
	authenticator Authenticator
	log           *slog.Logger
}

// NewRouter returns a router that adds its routes to app. It serves neither the document nor a docs page.
func NewRouter(app *fiber.App, authenticator Authenticator, log *slog.Logger) *Router {
	format := huma.Format{Marshal: apijson.Write, Unmarshal: apijson.Unmarshal}
	api := humafiber.New(app, huma.Config{
		OpenAPI: &huma.OpenAPI{
			OpenAPI:    "3.1.0",
			Info:       &huma.Info{Title: "Tourmile API", Version: "1.0.0"},
			Extensions: map[string]any{},
			Components: &huma.Components{
				Schemas: huma.NewMapRegistry(schemaPrefix, huma.DefaultSchemaNamer),
				SecuritySchemes: map[string]*huma.SecurityScheme{
					bearerScheme: {Type: "http", Scheme: "bearer", BearerFormat: "JWT"},
				},
			},
		},
		Formats:       map[string]huma.Format{fiber.MIMEApplicationJSON: format, "json": format},
		DefaultFormat: fiber.MIMEApplicationJSON,
	})
	describeErrors(api.OpenAPI())
	return &Router{app: app, api: api, authenticator: authenticator, log: log}
}

// GetDocument returns the OpenAPI document of the operations registered so far.
func (r *Router) GetDocument() *huma.OpenAPI { return r.api.OpenAPI() }
