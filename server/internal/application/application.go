// Package application wires the server's parts together and runs them.
package application

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"os"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/redis/go-redis/v9"
	"golang.org/x/sync/errgroup"

	"tourmile/server/internal/config"
	"tourmile/server/internal/database"
	"tourmile/server/internal/feature"
	"tourmile/server/internal/httpserver"
	"tourmile/server/internal/jobs"
	"tourmile/server/internal/realtime"
	"tourmile/server/internal/session"
)

// shutdownTimeout is how long running requests may take to finish.
const shutdownTimeout = 20 * time.Second

// Run serves the API on listener and runs the jobs until ctx is cancelled. The database must be migrated.
// Redis and SMTP need not be up.
func Run(ctx context.Context, listener net.Listener, settings config.Config, now func() time.Time, log *slog.Logger) (err error) {
	if err := os.MkdirAll(settings.MediaDirectory, 0o750); err != nil {
		return fmt.Errorf("create MEDIA_DIRECTORY: %w", err)
	}
	redisOptions, err := redis.ParseURL(settings.RedisURL)
	if err != nil {
		return fmt.Errorf("parse REDIS_URL: %w", err)
	}
	db, err := database.Open(settings.Database, now, log)
	if err != nil {
		return err
	}
	redisClient := redis.NewClient(redisOptions)
	defer func() { err = errors.Join(err, redisClient.Close(), database.Close(db)) }()

	namespace := GetRedisNamespace(settings)
	sessions := session.NewManager(db, now, settings.JWTSecret)
	hub := realtime.NewHub(sessions.AuthenticateMember, redisClient, namespace, log)
	queue := jobs.NewQueue(redisClient, namespace, log)
	options := httpserver.Options{
		Config:       settings,
		Dependencies: feature.Dependencies{DB: db, Now: now, Events: hub, Jobs: queue},
		Sessions:     sessions,
		Sockets:      hub,
		Log:          log,
	}

	group, ctx := errgroup.WithContext(ctx)
	// The background work stops after the last request, whose events and jobs it still has to carry.
	backgroundCtx, stopBackground := context.WithCancel(context.WithoutCancel(ctx))
	group.Go(func() error {
		defer stopBackground()
		return serveHTTP(ctx, listener, options)
	})
	group.Go(func() error { return queue.Run(backgroundCtx, listHandlers(options)) })
	group.Go(func() error {
		hub.Run(backgroundCtx)
		return nil
	})
	group.Go(func() error {
		jobs.RunSchedule(backgroundCtx, listPeriodicTasks(options, hub), log)
		return nil
	})
	return group.Wait()
}

// GetRedisNamespace returns the name of the job queue and the event channel.
// It includes the database's name, so deployments with different databases can share one Redis.
func GetRedisNamespace(settings config.Config) string {
	return "tourmile:" + settings.Database.GetName()
}

func serveHTTP(ctx context.Context, listener net.Listener, options httpserver.Options) error {
	app, _ := httpserver.New(options)
	served := make(chan error, 1)
	go func() { served <- app.Listener(listener, fiber.ListenConfig{DisableStartupMessage: true}) }()
	options.Log.InfoContext(ctx, "listening", "address", listener.Addr().String())

	select {
	case err := <-served:
		return err
	case <-ctx.Done():
		options.Log.InfoContext(ctx, "shutting down")
		return app.ShutdownWithTimeout(shutdownTimeout)
	}
}
