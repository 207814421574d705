package database

import (
	"github.com/jackc/pgx/v5"
	"gorm.io/gorm"
)

// PlanPerCall makes PostgreSQL plan the query for its actual parameters. A prepared statement may switch to one plan
// for the average organization and search text, which scans a large organization's whole history.
// The result is good for one statement, and must not be used as a subquery.
func PlanPerCall(db *gorm.DB) *gorm.DB {
	query := db.Clauses()
	// GORM's PostgreSQL driver passes a leading mode on to pgx and numbers the parameters after it.
	query.Statement.Vars = []any{pgx.QueryExecModeCacheDescribe}
	return query
}
