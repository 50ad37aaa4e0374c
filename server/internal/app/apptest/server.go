// Package apptest runs the whole server for a test: real PostgreSQL, and stand-ins for the rest.
package apptest

import (
	"context"
	"log/slog"
	"maps"
	"net/http/httptest"
	"sync/atomic"
	"testing"
	"time"

	"sefer/dev/fakes"
	"sefer/internal/app"
	"sefer/internal/config"
	"sefer/internal/database/databasetest"

	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/require"
)

// StartTime is the clock of a new Server: Sunday, noon in Addis Ababa.
var StartTime = time.Date(2027, time.January, 10, 9, 0, 0, 0, time.UTC)

// Server is one server with its own database, which holds the areas of fixtures.go and no places.
type Server struct {
	*app.App
	Fakes *fakes.Services
	URL   string
	t     testing.TB
	// elapsedNanoseconds is the distance of the clock from StartTime.
	elapsedNanoseconds atomic.Int64
}

// Option changes a Server's environment or dependencies before it starts.
type Option func(environment map[string]string, dependencies *app.Dependencies)

// WithEnvironment overrides settings.
func WithEnvironment(overrides map[string]string) Option {
	return func(environment map[string]string, _ *app.Dependencies) { maps.Copy(environment, overrides) }
}

// NewServer starts a Server that stops when the test ends.
func NewServer(t testing.TB, options ...Option) *Server {
	t.Helper()
	services, err := fakes.StartServices(s3mem.New(), func(fakes.Email) {})
	require.NoError(t, err)
	t.Cleanup(func() { _ = services.Close() })

	server := &Server{Fakes: services, t: t}
	environment := services.GetEnvironment()
	environment["DATABASE_URL"] = databasetest.NewURL(t)
	dependencies := app.Dependencies{
		Now:    server.Now,
		Logger: slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelError})),
	}
	for _, option := range options {
		option(environment, &dependencies)
	}
	settings, err := config.Parse(environment)
	require.NoError(t, err)
	server.App, err = app.New(settings, dependencies)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, server.Close()) })

	listener := httptest.NewServer(server.Router)
	t.Cleanup(listener.Close)
	server.URL = listener.URL
	server.createAreas()
	return server
}

// Now returns the server's clock. Each call advances it by a microsecond, so rows have distinct times.
func (s *Server) Now() time.Time {
	return StartTime.Add(time.Duration(s.elapsedNanoseconds.Add(int64(time.Microsecond))))
}

// AdvanceClock moves the server's clock and Redis's expiry times forward.
func (s *Server) AdvanceClock(duration time.Duration) {
	s.elapsedNanoseconds.Add(int64(duration))
	s.Fakes.Redis.FastForward(duration)
}

// StartWorker runs the background jobs until the test ends.
func (s *Server) StartWorker() {
	ctx, cancel := context.WithCancel(context.Background())
	result := make(chan error, 1)
	go func() { result <- s.Worker.Run(ctx) }()
	s.t.Cleanup(func() {
		cancel()
		require.NoError(s.t, <-result)
	})
}
