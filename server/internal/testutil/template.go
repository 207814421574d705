package testutil

import (
	"crypto/sha256"
	"fmt"
	"io/fs"
	"os"
	"testing"

	"github.com/stretchr/testify/require"

	"tourmile/server/internal/database"
	"tourmile/server/migrations"
)

// createMigratedDatabase copies a migrated template, which is several times faster than migrating.
func createMigratedDatabase(t testing.TB) string {
	t.Helper()
	return copyDatabase(t, ensureTemplate(t))
}

// ensureTemplate returns the name of a database with the current migrations applied. It is kept between runs.
func ensureTemplate(t testing.TB) string {
	t.Helper()
	name := getTemplateName(t)
	connection, closeConnection := connectForMaintenance(t)
	defer closeConnection()

	// Packages run as parallel processes. Closing the connection releases the lock.
	_, err := connection.Exec(t.Context(), "SELECT pg_advisory_lock(hashtext($1))", name)
	require.NoError(t, err)
	var exists bool
	err = connection.QueryRow(t.Context(), "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&exists)
	require.NoError(t, err)
	if exists {
		return name
	}

	// An interrupted run must not leave a partly migrated database under the template's name.
	draftName := name + "_draft"
	runMaintenanceStatement(t, "DROP DATABASE IF EXISTS "+draftName)
	runMaintenanceStatement(t, "CREATE DATABASE "+draftName)
	require.NoError(t, database.MigrateUp(buildDatabaseURL(t, draftName)))
	runMaintenanceStatement(t, "ALTER DATABASE "+draftName+" RENAME TO "+name)
	return name
}

// getTemplateName changes with the migrations, and with DATABASE_URL because only a template's owner may copy it.
func getTemplateName(t testing.TB) string {
	t.Helper()
	paths, err := fs.Glob(migrations.Files, "*.up.sql")
	require.NoError(t, err)
	content := []byte(os.Getenv("DATABASE_URL"))
	for _, path := range paths {
		migration, err := migrations.Files.ReadFile(path)
		require.NoError(t, err)
		content = append(content, migration...)
	}
	return fmt.Sprintf("tourmile_template_%.8x", sha256.Sum256(content))
}
