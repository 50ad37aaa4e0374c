package database

import (
	"context"
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
)

// operatorInterventionClass holds the SQLSTATE codes of a server that is starting or shutting down.
const operatorInterventionClass = "57"

// IsUnavailable reports whether err means that a server could not be reached, so a retry can succeed.
func IsUnavailable(err error) bool {
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return strings.HasPrefix(postgresError.Code, operatorInterventionClass)
	}
	_, isNetworkError := errors.AsType[net.Error](err)
	return isNetworkError || errors.Is(err, driver.ErrBadConn) || errors.Is(err, io.ErrUnexpectedEOF) ||
		errors.Is(err, context.DeadlineExceeded)
}
