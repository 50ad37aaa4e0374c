package main

import (
	"fmt"
	"net"

	"sefer/internal/app"
	"sefer/internal/config"

	"github.com/spf13/cobra"
)

func newServeCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Serve the HTTP API on PORT",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			return runWithApp(func(server *app.App, settings config.Config) error {
				listener, err := net.Listen("tcp", fmt.Sprintf(":%d", settings.Port))
				if err != nil {
					return err
				}
				server.Services.Logger.Info("listening", "port", settings.Port)
				return app.Serve(command.Context(), listener, server.Router)
			})
		},
	}
}
