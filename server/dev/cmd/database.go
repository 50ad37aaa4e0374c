package main

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"
)

// createDatabase creates the database of dev.DatabaseURL if it is absent, and returns its name.
func createDatabase(ctx context.Context, dev devSettings) (name string, err error) {
	settings, err := pgx.ParseConfig(dev.DatabaseURL)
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
	if dev.ResetDatabase {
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
