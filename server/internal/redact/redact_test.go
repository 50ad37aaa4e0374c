package redact_test

import (
	"errors"
	"fmt"
	"testing"

	"sefer/internal/redact"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/assert"
)

func TestFormatErrorReplacesPrivateValues(t *testing.T) {
	expectedByText := map[string]string{
		"550 <O'Neil+x@mail.sefer.test>: unknown":      "550 <[redacted]>: unknown",
		`554 subject "042917 is your Sefer code"`:      `554 subject "[redacted] is your Sefer code"`,
		"unable to encode orb.Point{38.7891, 9.01234}": "unable to encode orb.Point{[redacted], [redacted]}",
		"bad token eyJhbGc.eyJqdGk.c2ln-_A":            "bad token [redacted]",
	}
	for text, expected := range expectedByText {
		assert.Equal(t, expected, redact.FormatError(errors.New(text)))
	}
}

func TestFormatErrorKeepsServerAddressesAndStackFrames(t *testing.T) {
	expected := "dial tcp 10.100.0.12:5432: refused\n\tgithub.com/gin-gonic/gin@v1.12.0/context.go:192 +0x5f"

	assert.Equal(t, expected, redact.FormatError(errors.New(expected)))
}

func TestFormatErrorReplacesMessageOfPostgresError(t *testing.T) {
	cause := &pgconn.PgError{Severity: "ERROR", Code: "22P02", Routine: "string_to_uuid", Message: `invalid uuid: "a user's text"`}

	actual := redact.FormatError(fmt.Errorf("load place: %w", cause))

	assert.Equal(t, `load place: SQLSTATE 22P02 (routine "string_to_uuid", table "", column "", constraint "")`, actual)
}
