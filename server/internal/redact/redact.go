// Package redact removes users' values from errors before they are logged.
package redact

import (
	"errors"
	"fmt"
	"regexp"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
)

var privateValuePattern = regexp.MustCompile(strings.Join([]string{
	`[^\s<>"(),:;]+@[\w.-]+\.[A-Za-z][\w-]+`, // email address
	`eyJ[\w-]*\.[\w-]+\.[\w-]+`,              // session token
	`\b\d{1,3}\.\d{4,}\b`,                    // coordinate
	`\b\d{6}\b`,                              // sign-in code
}, "|"))

// FormatError returns the text of err without tokens, sign-in codes, email addresses and coordinates.
// The message of a PostgreSQL error can quote any value, so the names that locate the error replace it.
func FormatError(err error) string {
	text := err.Error()
	if cause, ok := errors.AsType[*pgconn.PgError](err); ok {
		text = strings.ReplaceAll(text, cause.Error(), fmt.Sprintf("SQLSTATE %s (routine %q, table %q, column %q, constraint %q)",
			cause.Code, cause.Routine, cause.TableName, cause.ColumnName, cause.ConstraintName))
	}
	return privateValuePattern.ReplaceAllString(text, "[redacted]")
}
