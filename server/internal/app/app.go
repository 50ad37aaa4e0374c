// Package app builds the server from a Config and Dependencies. Both entry points call it.
package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"sefer/internal/api"
	"sefer/internal/area"
	"sefer/internal/clip"
	"sefer/internal/config"
	"sefer/internal/database"
	"sefer/internal/feed"
	"sefer/internal/guide"
	"sefer/internal/jobs"
	"sefer/internal/media"
	"sefer/internal/metrics"
	"sefer/internal/objectstore"
	"sefer/internal/placepage"
	"sefer/internal/question"
	"sefer/internal/ratelimit"
	"sefer/internal/review"
	"sefer/internal/saved"
	"sefer/internal/search"
	"sefer/internal/translation"
	"sefer/internal/zone"

	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"
)

const redisTimeout = time.Second

// Dependencies are the parts that an entry point chooses.
type Dependencies struct {
	Now    func() time.Time
	Logger *slog.Logger
	// Translator is used unless LLM_BASE_URL is set. With neither, translation is unavailable.
	Translator translation.Translator
	// GuideModel is used unless LLM_BASE_URL is set. With neither, the guide words its own answers.
	GuideModel guide.Model
}

// App is the assembled server.
type App struct {
	DB       *gorm.DB
	Redis    *redis.Client
	Services *api.Handler
	Router   http.Handler
	Worker   *jobs.Worker
}

// New connects to PostgreSQL and assembles the server. Close releases it.
func New(settings config.Config, dependencies Dependencies) (*App, error) {
	if err := dependencies.useModelEndpoint(settings.LLM); err != nil {
		return nil, err
	}
	redisClient, err := newRedisClient(settings.RedisURL)
	if err != nil {
		return nil, err
	}
	db, err := database.Open(settings.DatabaseURL)
	if err != nil {
		return nil, errors.Join(err, redisClient.Close())
	}
	pool, err := db.DB()
	if err != nil {
		return nil, errors.Join(err, redisClient.Close())
	}
	app := &App{DB: db, Redis: redisClient, Worker: jobs.NewWorker(redisClient, dependencies.Logger)}
	app.Services = app.newServices(settings, dependencies)
	app.Services.Metrics = metrics.New(pool)
	app.Services.Metrics.ObserveFeedClients(app.Services.FeedHub.CountClients)
	app.Worker.Observe(app.Services.Metrics.ObserveJob)
	if app.Router, err = api.NewRouter(app.Services, settings); err != nil {
		return nil, errors.Join(err, app.Close())
	}
	return app, nil
}

// Close closes the connections.
func (a *App) Close() error {
	return errors.Join(a.Services.FeedHub.Close(), a.Redis.Close(), database.Close(a.DB))
}

func newRedisClient(url string) (*redis.Client, error) {
	options, err := redis.ParseURL(url)
	if err != nil {
		return nil, fmt.Errorf("REDIS_URL: %w", err)
	}
	options.DialTimeout, options.ReadTimeout, options.WriteTimeout = redisTimeout, redisTimeout, redisTimeout
	options.DialerRetries, options.MaxRetries = 1, 1
	return redis.NewClient(options), nil
}

func (a *App) newServices(settings config.Config, dependencies Dependencies) *api.Handler {
	db, now := a.DB, dependencies.Now
	services := &api.Handler{
		DB:            db,
		Now:           now,
		Logger:        dependencies.Logger,
		Limiter:       ratelimit.Shared{Redis: a.Redis, Now: now},
		FeedPublisher: &feed.Publisher{Redis: a.Redis, Logger: dependencies.Logger},
		HealthChecks: map[string]api.HealthCheck{
			"redis": func(ctx context.Context) error { return a.Redis.Ping(ctx).Err() },
		},
	}

	services.Areas = &area.Service{DB: db}
	services.Search = search.NewService(db, services.Areas, now)
	services.Zones = &zone.Service{DB: db}

	a.addAccountServices(services, settings)

	services.Media = media.NewService(db, objectstore.New(settings.S3), now)
	services.HealthChecks["objectStore"] = services.Media.Store.Ping
	a.Worker.Repeat(media.CleanupJobType, media.CleanupInterval, services.Media.RemoveUnattached)
	services.Reviews = &review.Service{DB: db, Now: now, Publisher: services.FeedPublisher}

	services.Feed = &feed.Service{DB: db}
	services.FeedHub = feed.StartHub(a.Redis, feed.MaxClientCount)
	services.Questions = &question.Service{DB: db, Now: now, Publisher: services.FeedPublisher}

	services.PlacePages = &placepage.Service{DB: db, Reviews: services.Reviews, Questions: services.Questions}
	services.SavedPlaces = &saved.Service{DB: db, Now: now}

	services.Translations = &translation.Service{
		DB: db, Now: now, Limiter: services.Limiter, Questions: services.Questions, Translator: dependencies.Translator,
	}

	addModerationServices(services)

	services.Guide = &guide.Service{
		DB: db, Now: now, Logger: dependencies.Logger, Areas: services.Areas, Search: services.Search,
		Model: dependencies.GuideModel, Secret: []byte(settings.FingerprintSecret),
		ClientDailyLimit: settings.RateLimits.VisitorGuideAnswersDaily,
	}
	a.Worker.Repeat(guide.CleanupJobType, guide.CleanupInterval, services.Guide.RemoveExpired)
	services.Clips = &clip.Service{DB: db, Now: now, Store: services.Media.Store, Log: services.ActionLog}
	services.Media.Finders = append(services.Media.Finders, services.Clips.FindFile)

	return services
}
