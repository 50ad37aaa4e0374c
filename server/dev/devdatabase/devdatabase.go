// Package devdatabase creates the databases of the dev server and the benchmarks.
package devdatabase

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"
)

// Create creates the database of url if it is absent, and returns its name. With reset it drops the database first.
func Create(ctx context.Context, url string, reset bool) (name string, err error) {
	settings, err := pgx.ParseConfig(url)
	if err != nil {
		return "", fmt.Errorf("DATABASE_URL: %w", err)
	}
	name, settings.Database = settings.Database, "postgres"
	connection, err := pgx.ConnectConfig(ctx, settings)
	if err != nil {
		return "", fmt.Errorf("cannot connect to PostgreSQL at %s:%d as user %q: start it, or set DATABASE_URL",
			settings.Host, settings.Port, settings.User)
	}
	defer func() { err = errors.Join(err, connection.Close(ctx)) }()

	identifier := pgx.Identifier{name}.Sanitize()
	if reset {
		if _, err := connection.Exec(ctx, "DROP DATABASE IF EXISTS "+identifier+" WITH (FORCE)"); err != nil {
			return "", err
		}
	}
	var exists bool
	err = connection.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&exists)
	if err != nil || exists {
		return name, err
	}
	_, err = connection.Exec(ctx, "CREATE DATABASE "+identifier+" ENCODING 'UTF8' TEMPLATE template0")
	return name, err
}
