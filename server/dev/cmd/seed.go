package main

import (
	"context"

	"sefer/internal/app"
)

// seedDatabase fills an empty database.
func seedDatabase(_ context.Context, _ *app.App, _ devSettings) error {
	// Directory

	// Demo accounts

	// Demo reviews and questions

	// Demo claims and reports

	return nil
}
