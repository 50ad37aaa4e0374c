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
	"github.com/pressly/goose/v3"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
)

const defaultServerURL = "postgres://localhost:5432/postgres"

// New returns a connection to a new, migrated database that is dropped when the test passes.
func New(t testing.TB) *gorm.DB {
	t.Helper()
	return openDatabase(t, NewURL(t))
}

// NewAtVersion is New with only the migrations up to version.
func NewAtVersion(t testing.TB, version int64) *gorm.DB {
	t.Helper()
	db := openDatabase(t, createDatabase(t, pgtestdb.NoopMigrator{}))
	pool, err := db.DB()
	require.NoError(t, err)
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files)
	require.NoError(t, err)
	_, err = provider.UpTo(t.Context(), version)
	require.NoError(t, err)
	return db
}

func openDatabase(t testing.TB, url string) *gorm.DB {
	t.Helper()
	db, err := database.Open(url)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close(db)) })
	return db
}

// NewURL returns the address of a new, migrated database on the server at TEST_DATABASE_URL.
func NewURL(t testing.TB) string {
	t.Helper()
	return createDatabase(t, migrator{})
}

func createDatabase(t testing.TB, schema pgtestdb.Migrator) string {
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
	}, schema).URL()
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
