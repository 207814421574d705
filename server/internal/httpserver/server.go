// Package httpserver assembles the Fiber app: its middleware and the routes of every feature.
package httpserver

import (
	"log/slog"
	"time"

	"github.com/danielgtaylor/huma/v2"
	"github.com/gofiber/fiber/v3"

	"tourmile/server/internal/config"
	"tourmile/server/internal/feature"
	"tourmile/server/internal/httpapi"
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
	Log          *slog.Logger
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

	router := httpapi.NewRouter(app, options.Sessions, options.Log)
	registerRoutes(router, options)
	return app, router.GetDocument()
}
