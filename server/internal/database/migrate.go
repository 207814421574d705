package database

import (
	"database/sql"
	"errors"
	"fmt"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"

	"tourmile/server/migrations"
)

// MigrateUp applies the pending migrations. Concurrent callers wait for each other on an advisory lock.
func MigrateUp(databaseURL string) error {
	return runMigrator(databaseURL, (*migrate.Migrate).Up)
}

// MigrateDown reverts the last stepCount migrations.
func MigrateDown(databaseURL string, stepCount int) error {
	return runMigrator(databaseURL, func(migrator *migrate.Migrate) error { return migrator.Steps(-stepCount) })
}

func runMigrator(databaseURL string, run func(*migrate.Migrate) error) (err error) {
	source, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return fmt.Errorf("read migrations: %w", err)
	}
	pool, err := sql.Open("pgx/v5", databaseURL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	driver, err := migratepgx.WithInstance(pool, &migratepgx.Config{})
	if err != nil {
		return errors.Join(fmt.Errorf("connect to DATABASE_URL: %w", err), pool.Close())
	}
	defer func() { err = errors.Join(err, driver.Close()) }()

	migrator, err := migrate.NewWithInstance("iofs", source, "pgx5", driver)
	if err != nil {
		return fmt.Errorf("create migrator: %w", err)
	}
	if err := run(migrator); err != nil && !errors.Is(err, migrate.ErrNoChange) {
		return fmt.Errorf("migrate: %w", err)
	}
	return nil
}
