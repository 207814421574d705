package database_test

import (
	"errors"
	"io/fs"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"tourmile/server/internal/database"
	"tourmile/server/internal/model"
	"tourmile/server/internal/testutil"
	"tourmile/server/migrations"
)

func TestMigrationsRevertCompletelyAndApplyAgain(t *testing.T) {
	server := testutil.NewServer(t)
	server.CreateOwner()
	upFiles, err := fs.Glob(migrations.Files, "*.up.sql")
	require.NoError(t, err)

	require.NoError(t, database.MigrateDown(server.Config.Database.URL, len(upFiles)))

	tables, err := server.DB.Migrator().GetTables()
	require.NoError(t, err)
	assert.Equal(t, []string{"schema_migrations"}, tables)
	assert.NoError(t, database.MigrateUp(server.Config.Database.URL))
}

func TestTwoProcessesMigrateAtOnce(t *testing.T) {
	databaseURL := testutil.CreateDatabase(t)
	results := make(chan error)

	for range 2 {
		go func() { results <- database.MigrateUp(databaseURL) }()
	}

	assert.NoError(t, errors.Join(<-results, <-results))
}

func TestAfterCommitSeesCommittedRows(t *testing.T) {
	db := testutil.NewServer(t).DB
	var userCount int64

	err := database.Transact(t.Context(), db, func(tx *gorm.DB) error {
		database.AfterCommit(tx, func() { db.Model(&model.User{}).Count(&userCount) })
		return tx.Create(&model.User{ID: uuid.New(), Email: "a@example.com"}).Error
	})

	require.NoError(t, err)
	assert.EqualValues(t, 1, userCount)
}

func TestAfterCommitIsSkippedOnRollback(t *testing.T) {
	hasRun := false

	err := database.Transact(t.Context(), testutil.NewServer(t).DB, func(tx *gorm.DB) error {
		database.AfterCommit(tx, func() { hasRun = true })
		return assert.AnError
	})

	require.ErrorIs(t, err, assert.AnError)
	assert.False(t, hasRun)
}

func TestFindPageReturnsEachRowOnceInOrder(t *testing.T) {
	db := testutil.NewServer(t).DB
	for _, email := range []string{"c", "B", "a", "D", "e"} {
		require.NoError(t, db.Create(&model.User{ID: uuid.New(), Email: email}).Error)
	}
	order := database.Order[model.User]{
		// Every row has the same created_at, so the second column decides.
		Columns:    []string{"created_at", "email"},
		GetKey:     func(user model.User) []any { return []any{user.CreatedAt, user.Email} },
		Descending: true,
		IgnoreCase: true,
	}

	var pages [][]string
	for cursor := new(string); cursor != nil; {
		page, err := database.FindPage(db, database.PageRequest{Limit: 2, Cursor: *cursor}, order)
		require.NoError(t, err)
		pages = append(pages, database.MapPage(page, func(user model.User) string { return user.Email }).Items)
		cursor = page.NextCursor
	}

	assert.Equal(t, [][]string{{"e", "D"}, {"c", "B"}, {"a"}}, pages)
}

func TestFailedQueryIsLoggedWithoutValues(t *testing.T) {
	server := testutil.NewServer(t)

	require.Error(t, server.DB.Where("unknown_column = ?", "private value").Find(&[]model.User{}).Error)

	assert.Contains(t, server.Log.GetText(), "unknown_column")
	assert.NotContains(t, server.Log.GetText(), "private value")
}
