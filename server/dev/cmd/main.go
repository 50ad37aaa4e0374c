// Command cmd is the dev server: the real server and worker, with stand-ins for all but PostgreSQL.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"maps"
	"net"
	"os"
	"os/signal"
	"path/filepath"
	"syscall"
	"time"

	"sefer/dev/devdatabase"
	"sefer/dev/fakes"
	"sefer/dev/sampledata"
	"sefer/internal/app"
	"sefer/internal/config"

	"github.com/caarlos0/env/v11"
	"github.com/johannesboyne/gofakes3/backend/s3bolt"
	"golang.org/x/sync/errgroup"
)

// devSettings are the variables that only the dev server reads.
type devSettings struct {
	DatabaseURL string `env:"DATABASE_URL" envDefault:"postgres://localhost:5432/sefer"`
	// ResetDatabase drops the database first. The end-to-end tests set it.
	ResetDatabase bool   `env:"RESET_DATABASE"`
	DataSource    string `env:"DATA_SOURCE"`
	DataDirectory string `env:"DATA_DIR" envDefault:"../../shared/data"`
	// StateDirectory holds the object store and the download cache.
	StateDirectory string `env:"DEV_STATE_DIR" envDefault:".dev"`
}

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := run(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run(ctx context.Context) (err error) {
	dev, err := env.ParseAs[devSettings]()
	if err != nil {
		return err
	}
	databaseName, err := devdatabase.Create(ctx, dev.DatabaseURL, dev.ResetDatabase)
	if err != nil {
		return err
	}
	services, err := startServices(dev, databaseName)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, services.Close()) }()

	environment := services.GetEnvironment()
	environment["DATABASE_URL"] = dev.DatabaseURL
	maps.Copy(environment, env.ToMap(os.Environ()))
	settings, err := config.Parse(environment)
	if err != nil {
		return err
	}
	server, err := app.New(settings, app.Dependencies{
		Now:        time.Now,
		Logger:     slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn})),
		Translator: fakes.Translator{Texts: sampledata.ListPostTexts()},
		GuideModel: fakes.GuideModel{},
	})
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, server.Close()) }()

	if err := app.Migrate(ctx, server.DB); err != nil {
		return err
	}
	if err := seedDatabase(ctx, server, dev); err != nil {
		return err
	}
	return serve(ctx, server, services.Mailbox, settings.Port)
}

func startServices(dev devSettings, databaseName string) (*fakes.Services, error) {
	if err := os.MkdirAll(dev.StateDirectory, 0o750); err != nil {
		return nil, err
	}
	objects, err := s3bolt.NewFile(filepath.Join(dev.StateDirectory, databaseName+"-objects.db"))
	if err != nil {
		return nil, err
	}
	return fakes.StartServices(objects, func(email fakes.Email) {
		fmt.Printf("Email to %s: %s\n%s\n", email.To, email.Subject, email.Text)
	})
}

func serve(ctx context.Context, server *app.App, mailbox *fakes.Mailbox, port int) error {
	listener, err := net.Listen("tcp", fmt.Sprintf(":%d", port))
	if err != nil {
		return err
	}
	fmt.Printf("Server: http://localhost:%d\n", port)
	fmt.Println(sampledata.DescribeAccounts())
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return server.Worker.Run(ctx) })
	group.Go(func() error { return app.Serve(ctx, listener, addDevRoutes(server.Router, mailbox)) })
	return group.Wait()
}
