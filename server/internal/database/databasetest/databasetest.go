// Package databasetest gives each test its own migrated PostgreSQL database.
package databasetest

import (
	"cmp"
	"context"
	"database/sql"
	"os"
	"strconv"
	"testing"

	"sefer/internal/database"
	"sefer/migrations"

	"github.com/jackc/pgx/v5"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
)

const defaultServerURL = "postgres://localhost:5432/postgres"

// New returns a connection to a new, migrated database that is dropped when the test passes.
func New(t testing.TB) *gorm.DB {
	t.Helper()
	db, err := database.Open(NewURL(t))
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close(db)) })
	return db
}

// NewURL returns the address of a new, migrated database on the server at TEST_DATABASE_URL.
func NewURL(t testing.TB) string {
	t.Helper()
	server, err := pgx.ParseConfig(GetServerURL())
	require.NoError(t, err)
	return pgtestdb.Custom(t, pgtestdb.Config{
		DriverName:                "pgx",
		Host:                      server.Host,
		Port:                      strconv.Itoa(int(server.Port)),
		User:                      server.User,
		Password:                  server.Password,
		Database:                  server.Database,
		Options:                   "sslmode=disable&synchronous_commit=off",
		ForceTerminateConnections: true,
	}, migrator{}).URL()
}

// GetServerURL returns the address of the PostgreSQL server on which tests create databases.
func GetServerURL() string {
	return cmp.Or(os.Getenv("TEST_DATABASE_URL"), defaultServerURL)
}

type migrator struct{}

func (migrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (migrator) Migrate(ctx context.Context, pool *sql.DB, _ pgtestdb.Config) error {
	return database.MigratePool(ctx, pool)
}
