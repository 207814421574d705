// Package application wires the server's parts together and runs them.
package application

import (
	"context"
	"errors"
	"log/slog"
	"net"
	"time"

	"github.com/gofiber/fiber/v3"

	"tourmile/server/internal/config"
	"tourmile/server/internal/database"
	"tourmile/server/internal/feature"
	"tourmile/server/internal/httpserver"
	"tourmile/server/internal/session"
)

// Run serves on listener until ctx is cancelled.
func Run(ctx context.Context, listener net.Listener, settings config.Config, now func() time.Time, log *slog.Logger) (err error) {
	db, err := database.Open(settings.Database, now, log)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, database.Close(db)) }()
	app, _ := httpserver.New(httpserver.Options{
		Config:       settings,
		Dependencies: feature.Dependencies{DB: db, Now: now},
		Sessions:     session.NewManager(db, now, settings.JWTSecret),
		Log:          log,
	})
	return app.Listener(listener, fiber.ListenConfig{DisableStartupMessage: true, GracefulContext: ctx})
}
