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
			return runWithApp(func(server *app.App, settings config.Config) error {
				return runWithMetrics(command.Context(), server, settings.WorkerMetricsAddress, server.Worker.Run)
			})
		},
	}
}
