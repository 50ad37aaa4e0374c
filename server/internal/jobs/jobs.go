// Package jobs queues and runs background work through asynq.
package jobs

import (
	"context"
	"encoding/json"
	"log/slog"
	"time"

	"sefer/internal/redact"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const (
	concurrency       = 8
	taskCheckInterval = 200 * time.Millisecond
	retryDelay        = 10 * time.Second
)

// Queue adds jobs.
type Queue struct {
	client *asynq.Client
}

// NewQueue returns a Queue on redisClient.
func NewQueue(redisClient *redis.Client) *Queue {
	return &Queue{client: asynq.NewClientFromRedisClient(redisClient)}
}

// Enqueue adds a job of jobType with payload as JSON. Delivery is at least once.
func (q *Queue) Enqueue(ctx context.Context, jobType string, payload any, options ...asynq.Option) error {
	encoded, err := json.Marshal(payload)
	if err != nil {
		return err
	}
	_, err = q.client.EnqueueContext(ctx, asynq.NewTask(jobType, encoded), options...)
	return err
}

// Worker runs jobs.
type Worker struct {
	server    *asynq.Server
	scheduler *asynq.Scheduler
	mux       *asynq.ServeMux
	intervals map[string]time.Duration
}

// NewWorker returns a Worker with no handlers.
func NewWorker(redisClient *redis.Client, logger *slog.Logger) *Worker {
	logFailure := func(ctx context.Context, task *asynq.Task, err error) {
		logger.ErrorContext(ctx, "job failed", "type", task.Type(), "error", redact.FormatError(err))
	}
	return &Worker{
		server: asynq.NewServerFromRedisClient(redisClient, asynq.Config{
			Concurrency:       concurrency,
			TaskCheckInterval: taskCheckInterval,
			RetryDelayFunc: func(retryCount int, _ error, _ *asynq.Task) time.Duration {
				return time.Duration(retryCount+1) * retryDelay
			},
			ErrorHandler: asynq.ErrorHandlerFunc(logFailure),
			LogLevel:     asynq.FatalLevel,
		}),
		scheduler: asynq.NewSchedulerFromRedisClient(redisClient, &asynq.SchedulerOpts{LogLevel: asynq.FatalLevel}),
		mux:       asynq.NewServeMux(),
		intervals: map[string]time.Duration{},
	}
}

// Observe calls observer with the result of every attempt of a job.
func (w *Worker) Observe(observer func(jobType string, err error)) {
	w.mux.Use(func(next asynq.Handler) asynq.Handler {
		return asynq.HandlerFunc(func(ctx context.Context, task *asynq.Task) error {
			err := next.ProcessTask(ctx, task)
			observer(task.Type(), err)
			return err
		})
	})
}

// Handle registers handler for the jobs of jobType.
func Handle[Payload any](worker *Worker, jobType string, handler func(context.Context, Payload) error) {
	worker.mux.HandleFunc(jobType, func(ctx context.Context, task *asynq.Task) error {
		var payload Payload
		if err := json.Unmarshal(task.Payload(), &payload); err != nil {
			return err
		}
		return handler(ctx, payload)
	})
}

// Repeat registers handler to run every interval. It must be idempotent: each worker schedules it.
func (w *Worker) Repeat(jobType string, interval time.Duration, handler func(context.Context) error) {
	w.mux.HandleFunc(jobType, func(ctx context.Context, _ *asynq.Task) error { return handler(ctx) })
	w.intervals[jobType] = interval
}

// Run processes jobs until ctx ends.
func (w *Worker) Run(ctx context.Context) error {
	for jobType, interval := range w.intervals {
		if _, err := w.scheduler.Register("@every "+interval.String(), asynq.NewTask(jobType, nil), asynq.MaxRetry(0)); err != nil {
			return err
		}
	}
	if err := w.scheduler.Start(); err != nil {
		return err
	}
	defer w.scheduler.Shutdown()
	if err := w.server.Start(w.mux); err != nil {
		return err
	}
	defer w.server.Shutdown()
	<-ctx.Done()
	return nil
}
