package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"os"
	"time"

	"sefer/internal/app"
	"sefer/internal/config"
	"sefer/internal/database"

	"github.com/caarlos0/env/v11"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"
)

// runWithDatabase calls run with a connection to DATABASE_URL.
func runWithDatabase(run func(*gorm.DB) error) error {
	settings, err := env.ParseAs[config.Database]()
	if err != nil {
		return err
	}
	db, err := database.Open(settings.DatabaseURL)
	if err != nil {
		return err
	}
	return errors.Join(run(db), database.Close(db))
}

// runWithApp calls run with the server that the environment configures.
func runWithApp(run func(*app.App, config.Config) error) error {
	settings, err := config.Parse(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	server, err := app.New(settings, app.Dependencies{
		Now:    time.Now,
		Logger: slog.New(slog.NewJSONHandler(os.Stdout, nil)),
	})
	if err != nil {
		return err
	}
	return errors.Join(run(server, settings), server.Close())
}

// runWithMetrics calls run while it serves the metrics of server on address.
func runWithMetrics(ctx context.Context, server *app.App, address string, run func(context.Context) error) error {
	listener, err := net.Listen("tcp", address)
	if err != nil {
		return fmt.Errorf("listen for metrics: %w", err)
	}
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return app.Serve(ctx, listener, server.Services.Metrics.NewHandler()) })
	group.Go(func() error { return run(ctx) })
	return group.Wait()
}
