// Command tourmile is the Tourmile API server.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"strconv"
	"strings"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"

	"tourmile/server/internal/application"
	"tourmile/server/internal/config"
	"tourmile/server/internal/database"
	"tourmile/server/internal/httpserver"
	"tourmile/server/internal/logging"
)

const usage = `usage: tourmile <command>

  serve          apply pending migrations, then serve the API and run the jobs
  migrate        apply pending migrations
  migrate down   revert the last migration
  openapi        print the OpenAPI document`

func main() {
	if err := runCommand(os.Args[1:]); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runCommand(args []string) error {
	switch strings.Join(args, " ") {
	case "serve":
		return serve()
	case "migrate":
		return migrate(database.MigrateUp)
	case "migrate down":
		return migrate(func(databaseURL string) error { return database.MigrateDown(databaseURL, 1) })
	case "openapi":
		return printOpenAPI()
	default:
		return errors.New(usage)
	}
}

func serve() error {
	settings, err := config.Load(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	var level slog.Level
	if err := level.UnmarshalText([]byte(settings.LogLevel)); err != nil {
		return err
	}
	log := logging.New(os.Stdout, level)
	// Libraries that write to the standard logger then produce JSON lines too.
	slog.SetDefault(log)

	if err := database.MigrateUp(settings.Database.URL); err != nil {
		return err
	}
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", net.JoinHostPort(settings.Host, strconv.Itoa(settings.Port)))
	if err != nil {
		return fmt.Errorf("listen on HOST and PORT: %w", err)
	}
	return application.Run(ctx, listener, settings, time.Now, log)
}

func migrate(run func(databaseURL string) error) error {
	settings, err := config.LoadDatabase(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	return run(settings.URL)
}

func printOpenAPI() error {
	_, document := httpserver.New(httpserver.Options{})
	text, err := document.YAML()
	if err != nil {
		return err
	}
	_, err = os.Stdout.Write(text)
	return err
}
