package main

import (
	"sefer/internal/app"
	"sefer/internal/config"

	"github.com/spf13/cobra"
)

func newWorkerCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "worker",
		Short: "Run the background jobs",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			return runWithApp(func(server *app.App, _ config.Config) error {
				return server.Worker.Run(command.Context())
			})
		},
	}
}
