package main

import (
	"sefer/internal/app"

	"github.com/spf13/cobra"
	"gorm.io/gorm"
)

func newMigrateCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "migrate",
		Short: "Apply the pending database migrations and update the search index",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			return runWithDatabase(func(db *gorm.DB) error { return app.Migrate(command.Context(), db) })
		},
	}
}
