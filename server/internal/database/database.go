// Package database opens and migrates PostgreSQL, and holds the query helpers that all features share.
package database

import (
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"

	"tourmile/server/internal/config"
)

const connectTimeout = 2 * time.Second

// Open returns a connection pool without connecting. GORM fills CreatedAt and UpdatedAt from now.
func Open(settings config.Database, now func() time.Time, log *slog.Logger) (*gorm.DB, error) {
	connectionConfig, err := pgx.ParseConfig(settings.URL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	connectionConfig.ConnectTimeout = connectTimeout
	connectionConfig.RuntimeParams["timezone"] = "UTC"
	// Compiling a plan or starting workers takes longer than this server's queries run.
	connectionConfig.RuntimeParams["jit"] = "off"
	connectionConfig.RuntimeParams["max_parallel_workers_per_gather"] = "0"

	pool := stdlib.OpenDB(*connectionConfig, stdlib.OptionAfterConnect(registerUUIDEncoding))
	pool.SetMaxOpenConns(settings.MaxConnections)
	// With the default of 2 idle connections, most requests under load would open a new one.
	pool.SetMaxIdleConns(settings.MaxConnections)

	return gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		NowFunc:                now,
		SkipDefaultTransaction: true,
		DisableAutomaticPing:   true,
		Logger:                 newQueryLogger(log),
	})
}

// Close closes the pool behind db.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	return pool.Close()
}
