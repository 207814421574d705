// Package testutil runs the API in process for tests, on a real PostgreSQL database of the test's own.
package testutil

import (
	"cmp"
	"context"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
)

const defaultDatabaseURL = "postgres://postgres@127.0.0.1:5432/postgres"

// CreateDatabase creates an empty database on the server named by DATABASE_URL and returns its URL.
// The database is dropped when the test ends.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	name := "tourmile_test_" + strings.ReplaceAll(uuid.NewString(), "-", "")
	runMaintenanceStatement(t, "CREATE DATABASE "+name)
	t.Cleanup(func() { runMaintenanceStatement(t, "DROP DATABASE "+name+" WITH (FORCE)") })
	return buildDatabaseURL(t, name)
}

func buildDatabaseURL(t testing.TB, name string) string {
	t.Helper()
	databaseURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), defaultDatabaseURL))
	require.NoError(t, err)
	databaseURL.Path = name
	return databaseURL.String()
}

func runMaintenanceStatement(t testing.TB, statement string) {
	t.Helper()
	// t.Context is already cancelled when clean-up functions run.
	ctx := context.Background()
	connection, err := pgx.Connect(ctx, buildDatabaseURL(t, "postgres"))
	require.NoError(t, err, "the tests need PostgreSQL: start it, or set DATABASE_URL")
	defer func() { require.NoError(t, connection.Close(ctx)) }()
	_, err = connection.Exec(ctx, statement)
	require.NoError(t, err)
}
