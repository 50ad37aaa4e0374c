package main

import (
	"sefer/internal/database"

	"github.com/spf13/cobra"
	"gorm.io/gorm"
)

func newMigrateCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "migrate",
		Short: "Apply the pending database migrations",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			return runWithDatabase(func(db *gorm.DB) error { return database.Migrate(command.Context(), db) })
		},
	}
}
