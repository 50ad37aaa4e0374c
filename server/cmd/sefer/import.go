package main

import (
	"fmt"
	"time"

	"sefer/internal/importer"

	"github.com/spf13/cobra"
	"gorm.io/gorm"
)

func newImportCommand() *cobra.Command {
	var options importer.StoreOptions
	command := &cobra.Command{
		Use:   "import DATA_DIRECTORY",
		Short: "Import places and areas from the files that download fetches",
		Args:  cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, arguments []string) error {
			return runWithDatabase(func(db *gorm.DB) error {
				options.Now = time.Now()
				report, err := importer.Import(command.Context(), db, arguments[0], options)
				if err != nil {
					return err
				}
				_, err = fmt.Fprint(command.OutOrStdout(), report)
				return err
			})
		},
	}
	command.Flags().BoolVar(&options.AllowMassRemoval, "allow-mass-removal", false,
		"accept a source that lacks more than a fifth of the places that it listed before")
	return command
}
