package app

import (
	"context"

	"sefer/internal/database"
	"sefer/internal/search"

	"gorm.io/gorm"
)

// Migrate brings the schema and the search index of db up to this release.
func Migrate(ctx context.Context, db *gorm.DB) error {
	if err := database.Migrate(ctx, db); err != nil {
		return err
	}
	return search.IndexAllPlaces(db.WithContext(ctx))
}
