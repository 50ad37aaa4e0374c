package main

import (
	"sefer/internal/account"

	"github.com/spf13/cobra"
	"gorm.io/gorm"
)

func newGrantModeratorCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "grant-moderator EMAIL",
		Short: "Make the account of EMAIL a moderator",
		Args:  cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, arguments []string) error {
			err := runWithDatabase(func(db *gorm.DB) error { return account.GrantModerator(command.Context(), db, arguments[0]) })
			if err == nil {
				command.Printf("%s is now a moderator.\n", arguments[0])
			}
			return err
		},
	}
}
