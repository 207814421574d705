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
	return copyDatabase(t, "template1")
}

func copyDatabase(t testing.TB, templateName string) string {
	t.Helper()
	name := "tourmile_test_" + strings.ReplaceAll(uuid.NewString(), "-", "")
	runMaintenanceStatement(t, "CREATE DATABASE "+name+" TEMPLATE "+templateName)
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

// connectForMaintenance returns a connection from which databases can be created, and the function that closes it.
func connectForMaintenance(t testing.TB) (*pgx.Conn, func()) {
	t.Helper()
	connection, err := pgx.Connect(context.Background(), buildDatabaseURL(t, "postgres"))
	require.NoError(t, err, "the tests need PostgreSQL: start it, or set DATABASE_URL")
	return connection, func() { require.NoError(t, connection.Close(context.Background())) }
}

func runMaintenanceStatement(t testing.TB, statement string) {
	t.Helper()
	connection, closeConnection := connectForMaintenance(t)
	defer closeConnection()
	// t.Context is already cancelled when clean-up functions run.
	_, err := connection.Exec(context.Background(), statement)
	require.NoError(t, err)
}
