package main

import (
	"context"
	"net"
	"strconv"

	"sefer/internal/app"
	"sefer/internal/config"

	"github.com/spf13/cobra"
)

func newServeCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Serve the HTTP API on LISTEN_HOST and PORT",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			app.LimitMemory()
			return runWithApp(func(server *app.App, settings config.Config) error {
				listener, err := net.Listen("tcp", net.JoinHostPort(settings.ListenHost, strconv.Itoa(settings.Port)))
				if err != nil {
					return err
				}
				server.Services.Logger.Info("listening", "address", listener.Addr().String())
				return runWithMetrics(command.Context(), server, settings.MetricsAddress, func(ctx context.Context) error {
					return app.Serve(ctx, listener, server.Router)
				})
			})
		},
	}
}
