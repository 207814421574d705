// Package httpserver assembles the Fiber app: its middleware and the routes of every feature.
package httpserver

import (
	"log/slog"
	"net/http"
	"time"

	"github.com/danielgtaylor/huma/v2"
	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/adaptor"

	"tourmile/server/internal/auth"
	"tourmile/server/internal/config"
	"tourmile/server/internal/feature"
	"tourmile/server/internal/httpapi"
	"tourmile/server/internal/mail"
	"tourmile/server/internal/media"
	"tourmile/server/internal/session"
)

const (
	// maxBodyBytes admits one photo with its form fields. JSON bodies have a lower limit.
	maxBodyBytes = 2 << 20
	// readTimeout lets a 1 MB photo arrive at about 70 kbit/s.
	readTimeout = 2 * time.Minute
	idleTimeout = 2 * time.Minute
)

// Options are the parts that the server is built from.
type Options struct {
	Config       config.Config
	Dependencies feature.Dependencies
	Sessions     *session.Manager
	// Sockets serves /socket.io/. It may be nil.
	Sockets http.Handler
	Log     *slog.Logger
}

// NewAuthService returns the sign-in service, which both the routes and the jobs use.
func (o Options) NewAuthService() auth.Service {
	return auth.Service{
		Dependencies: o.Dependencies, Sessions: o.Sessions, Secret: o.Config.JWTSecret, Log: o.Log,
		Sender: mail.Sender{Settings: o.Config.SMTP}, Photos: media.Store{Directory: o.Config.MediaDirectory},
	}
}

// New returns the app and its OpenAPI document. It touches none of the options' resources until a request arrives.
func New(options Options) (*fiber.App, *huma.OpenAPI) {
	app := fiber.New(fiber.Config{
		// By default, request strings are overwritten after the handler returns.
		Immutable:                    true,
		CaseSensitive:                true,
		BodyLimit:                    maxBodyBytes,
		DisablePreParseMultipartForm: true,
		ReadTimeout:                  readTimeout,
		WriteTimeout:                 httpapi.DownloadTimeout,
		IdleTimeout:                  idleTimeout,
		TrustProxy:                   true,
		TrustProxyConfig:             fiber.TrustProxyConfig{Proxies: options.Config.TrustedProxies},
		ProxyHeader:                  fiber.HeaderXForwardedFor,
		EnableIPValidation:           true,
		ErrorHandler: func(c fiber.Ctx, err error) error {
			httpapi.WriteError(c, options.Log, err)
			return nil
		},
	})
	useMiddleware(app, options)
	if options.Sockets != nil {
		app.Get("/socket.io/", adaptor.HTTPHandler(options.Sockets))
	}

	router := httpapi.NewRouter(app, options.Sessions, options.Log)
	registerRoutes(router, options)
	return app, router.GetDocument()
}
