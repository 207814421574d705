package testutil

import (
	"crypto/rand"
	"log/slog"
	"net/http"
	"strings"
	"testing"

	"github.com/danielgtaylor/huma/v2"
	"github.com/gofiber/fiber/v3"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"tourmile/server/internal/auth"
	"tourmile/server/internal/config"
	"tourmile/server/internal/database"
	"tourmile/server/internal/feature"
	"tourmile/server/internal/httpserver"
	"tourmile/server/internal/logging"
	"tourmile/server/internal/session"
)

// Several test packages run at once and share PostgreSQL's 100 connections.
const maxConnections = 8

// Server is the API on a migrated database of its own.
type Server struct {
	T        testing.TB
	DB       *gorm.DB
	Clock    *Clock
	Events   *EventRecorder
	Jobs     *JobRecorder
	Log      *LogRecorder
	Inbox    *Inbox
	Deps     feature.Dependencies
	Config   config.Config
	Sessions *session.Manager
	Auth     auth.Service
	Document *huma.OpenAPI

	send func(*http.Request) (*http.Response, error)
}

// NewServer returns a server that lasts until the test ends. configure may change its settings.
func NewServer(t testing.TB, configure ...func(*config.Config)) *Server {
	t.Helper()
	server := &Server{T: t, Clock: &Clock{}, Events: &EventRecorder{}, Jobs: &JobRecorder{}, Log: &LogRecorder{}}
	server.Config = config.Config{
		Database:               config.Database{URL: createMigratedDatabase(t), MaxConnections: maxConnections},
		RedisURL:               getRedisURL(),
		JWTSecret:              rand.Text() + rand.Text(),
		MediaDirectory:         t.TempDir(),
		AuthRateLimitPerMinute: 60,
	}
	server.Inbox, server.Config.SMTP = startInbox(t)
	for _, apply := range configure {
		apply(&server.Config)
	}

	log := server.Log.NewLogger(t)
	db, err := database.Open(server.Config.Database, server.Clock.Now, log)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close(db)) })

	server.DB = db
	server.Deps = feature.Dependencies{DB: db, Now: server.Clock.Now, Events: server.Events, Jobs: server.Jobs}
	server.Sessions = session.NewManager(db, server.Clock.Now, server.Config.JWTSecret)
	options := httpserver.Options{Config: server.Config, Dependencies: server.Deps, Sessions: server.Sessions, Log: log}
	server.Auth = options.NewAuthService()
	app, document := httpserver.New(options)
	server.Document = document
	server.send = func(request *http.Request) (*http.Response, error) { return app.Test(request, fiber.TestConfig{}) }
	return server
}

// LogRecorder holds the lines that a server has logged.
type LogRecorder struct {
	Recording[string]
}

// Write implements io.Writer.
func (r *LogRecorder) Write(line []byte) (int, error) {
	r.Add(string(line))
	return len(line), nil
}

// GetText returns the whole log.
func (r *LogRecorder) GetText() string { return strings.Join(r.List(), "") }

// NewLogger returns a logger that writes to r. If the test fails, its error lines are printed.
func (r *LogRecorder) NewLogger(t testing.TB) *slog.Logger {
	t.Cleanup(func() {
		for _, line := range r.List() {
			if t.Failed() && strings.Contains(line, `"level":"ERROR"`) {
				t.Log(line)
			}
		}
	})
	return logging.New(r, slog.LevelDebug)
}
