package httpserver

import (
	"bytes"
	"context"
	"log/slog"
	"runtime/debug"
	"time"
	"unicode/utf8"

	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/cors"
	"github.com/gofiber/fiber/v3/middleware/limiter"
	recovery "github.com/gofiber/fiber/v3/middleware/recover"
	"github.com/google/uuid"

	"tourmile/server/internal/apierror"
	"tourmile/server/internal/httpapi"
	"tourmile/server/internal/logging"
)

// requestTimeout bounds a handler's queries. Fiber never cancels the context by itself.
const requestTimeout = 15 * time.Second

func useMiddleware(app *fiber.App, options Options) {
	app.Use(trackRequest(options.Log), recovery.New(recovery.Config{
		EnableStackTrace: true,
		StackTraceHandler: func(c fiber.Ctx, cause any) {
			options.Log.ErrorContext(c.Context(), "panic", "cause", cause, "stack", string(debug.Stack()))
		},
	}))
	if origins := options.Config.CORSOrigins; len(origins) > 0 {
		app.Use(cors.New(cors.Config{AllowOrigins: origins, MaxAge: int(time.Hour.Seconds())}))
	}
	app.Use(checkRequest)
	// /auth/refresh is not limited: it needs a token, and many phones share one carrier address.
	app.Use([]string{"/auth/request-code", "/auth/verify"}, limiter.New(limiter.Config{
		Max:        options.Config.AuthRateLimitPerMinute,
		Expiration: time.Minute,
		LimitReached: func(fiber.Ctx) error {
			return apierror.RateLimited.New("more than %d sign-in requests in a minute from this IP address",
				options.Config.AuthRateLimitPerMinute)
		},
	}))
}

// trackRequest gives the request an id and a deadline, and logs its outcome.
// The log has no query string, header or body, since those hold tokens, codes and customers' names.
func trackRequest(log *slog.Logger) fiber.Handler {
	return func(c fiber.Ctx) error {
		startedAt := time.Now()
		requestID := uuid.NewString()
		ctx, cancel := context.WithTimeout(logging.WithRequestID(context.Background(), requestID), requestTimeout)
		defer cancel()
		c.SetContext(ctx)
		c.Set(fiber.HeaderXRequestID, requestID)
		c.Set(fiber.HeaderCacheControl, "no-store")
		c.Set(fiber.HeaderXContentTypeOptions, "nosniff")

		if err := c.Next(); err != nil {
			httpapi.WriteError(c, log, err)
		}
		log.LogAttrs(ctx, slog.LevelInfo, "request",
			slog.String("method", c.Method()),
			slog.String("path", c.Path()),
			slog.Int("status", c.Response().StatusCode()),
			slog.Int64("duration_ms", time.Since(startedAt).Milliseconds()))
		return nil
	}
}

// checkRequest refuses compressed bodies, whose decoded size the body limit does not show,
// and query values that PostgreSQL cannot hold as text.
func checkRequest(c fiber.Ctx) error {
	if c.Get(fiber.HeaderContentEncoding) != "" {
		return apierror.MalformedRequest.New("Content-Encoding is not supported")
	}
	for name, value := range c.RequestCtx().QueryArgs().All() {
		if !utf8.Valid(value) || bytes.IndexByte(value, 0) >= 0 {
			return apierror.NewFieldProblem(string(name), "has invalid UTF-8 or a NUL character")
		}
	}
	return c.Next()
}
