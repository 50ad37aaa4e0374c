package database

import (
	"context"
	"database/sql"
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"slices"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
)

// operatorInterventionClass holds the SQLSTATE codes of a server that is starting or shutting down.
const operatorInterventionClass = "57"

// connectionErrors are the forms that a lost connection takes, depending on the step that meets it.
// database/sql returns ErrTxDone after it has rolled back a transaction whose context timed out.
var connectionErrors = []error{
	driver.ErrBadConn, pgconn.ErrConnClosed, io.ErrUnexpectedEOF, context.DeadlineExceeded, sql.ErrTxDone,
}

// IsUnavailable reports whether err means that a server could not be reached, so a retry can succeed.
func IsUnavailable(err error) bool {
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return strings.HasPrefix(postgresError.Code, operatorInterventionClass)
	}
	_, isNetworkError := errors.AsType[net.Error](err)
	return isNetworkError || slices.ContainsFunc(connectionErrors, func(target error) bool { return errors.Is(err, target) })
}
