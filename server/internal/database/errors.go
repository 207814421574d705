package database

import (
	"context"
	"database/sql/driver"
	"errors"
	"io"
	"net"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"
)

// GetConstraintName returns the name of the constraint or unique index that err violates, or "".
func GetConstraintName(err error) string {
	if postgresErr, isPostgresErr := errors.AsType[*pgconn.PgError](err); isPostgresErr {
		return postgresErr.ConstraintName
	}
	return ""
}

// IsUnavailable reports whether err means that PostgreSQL cannot be reached or is overloaded, so a retry may succeed.
func IsUnavailable(err error) bool {
	if _, isConnectErr := errors.AsType[*pgconn.ConnectError](err); isConnectErr {
		return true
	}
	if postgresErr, isPostgresErr := errors.AsType[*pgconn.PgError](err); isPostgresErr {
		return pgerrcode.IsConnectionException(postgresErr.Code) ||
			pgerrcode.IsOperatorIntervention(postgresErr.Code) ||
			pgerrcode.IsInsufficientResources(postgresErr.Code)
	}
	_, isNetworkErr := errors.AsType[*net.OpError](err)
	return isNetworkErr ||
		errors.Is(err, context.DeadlineExceeded) ||
		errors.Is(err, driver.ErrBadConn) ||
		errors.Is(err, pgconn.ErrConnClosed) ||
		errors.Is(err, io.ErrUnexpectedEOF)
}
