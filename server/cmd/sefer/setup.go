package main

import (
	"errors"
	"log/slog"
	"os"
	"time"

	"sefer/internal/app"
	"sefer/internal/config"
	"sefer/internal/database"

	"github.com/caarlos0/env/v11"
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
