package config_test

import (
	"strings"
	"testing"

	"sefer/internal/config"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func newEnvironment() map[string]string {
	return map[string]string{
		"DATABASE_URL": "postgres://localhost/sefer", "REDIS_URL": "redis://localhost",
		"JWT_SECRET": "4f1c9a07be3d52869c0e7a1b5d2f8346", "FINGERPRINT_SECRET": "b7e2d90c41a6f3581e0c9d4a7b2f6385",
		"SMTP_HOST": "localhost", "SMTP_FROM": "sefer@sefer.test",
		"S3_ENDPOINT": "http://localhost:9000", "S3_BUCKET": "sefer", "S3_ACCESS_KEY": "key", "S3_SECRET_KEY": "secret",
	}
}

func TestParseRequiresTLSForSMTPByDefault(t *testing.T) {
	actual, err := config.Parse(newEnvironment())

	require.NoError(t, err)
	assert.True(t, actual.SMTP.RequireTLS)
}

func TestParseRejectsWeakSecret(t *testing.T) {
	for _, name := range []string{"JWT_SECRET", "FINGERPRINT_SECRET"} {
		for _, secret := range []string{"", "4f1c9a07be3d5286", strings.Repeat("changeme", 6)} {
			environment := newEnvironment()
			environment[name] = secret

			_, actual := config.Parse(environment)

			assert.ErrorContains(t, actual, name, "secret %q", secret)
		}
	}
}
