// Package jobs runs background tasks and periodic jobs on asynq.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/url"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const (
	redisTimeout = 2 * time.Second
	workerCount  = 10
	// Tasks are a few hundred bytes, and the default buffers would take 64 KiB a connection.
	redisBufferBytes = 2048

	urgentQueue  = "urgent"
	defaultQueue = "default"
)

// Task is one unit of background work. It runs at most once, so work that must not be lost
// keeps its state in PostgreSQL and is enqueued again by a periodic job.
type Task struct {
	Type    string
	Payload []byte
	Timeout time.Duration
	// IsUrgent puts the task ahead of every task that is not urgent.
	IsUrgent bool
}

// Runner enqueues and runs tasks. Register every handler and job before running it.
type Runner struct {
	redis        *redis.Client
	client       *asynq.Client
	mux          *asynq.ServeMux
	periodicJobs map[string]*periodicJob
	logger       *slog.Logger
}

// NewRunner returns a Runner for the Redis server at redisURL. It connects on first use.
func NewRunner(redisURL string, logger *slog.Logger) (*Runner, error) {
	options, err := redis.ParseURL(redisURL)
	if urlErr, ok := errors.AsType[*url.Error](err); ok {
		// A url.Error quotes the whole URL, including its password.
		err = urlErr.Err
	}
	if err != nil {
		return nil, fmt.Errorf("parse REDIS_URL: %w", err)
	}
	options.ContextTimeoutEnabled = true
	options.DialTimeout = redisTimeout
	options.ReadTimeout = redisTimeout
	options.ReadBufferSize, options.WriteBufferSize = redisBufferBytes, redisBufferBytes
	redisClient := redis.NewClient(options)

	return &Runner{
		redis:        redisClient,
		client:       asynq.NewClientFromRedisClient(redisClient),
		mux:          asynq.NewServeMux(),
		periodicJobs: map[string]*periodicJob{},
		logger:       logger,
	}, nil
}

// Handle registers the handler for tasks of taskType.
func (r *Runner) Handle(taskType string, handler func(ctx context.Context, payload []byte) error) {
	r.mux.HandleFunc(taskType, func(ctx context.Context, task *asynq.Task) error {
		return handler(ctx, task.Payload())
	})
}

// Enqueue hands task to the workers of all instances.
func (r *Runner) Enqueue(ctx context.Context, task Task) error {
	return r.enqueue(ctx, task, asynq.MaxRetry(0))
}

func (r *Runner) enqueue(ctx context.Context, task Task, options ...asynq.Option) error {
	ctx, cancel := context.WithTimeout(ctx, redisTimeout)
	defer cancel()

	queue := defaultQueue
	if task.IsUrgent {
		queue = urgentQueue
	}
	options = append(options, asynq.Queue(queue), asynq.Timeout(task.Timeout))
	if _, err := r.client.EnqueueContext(ctx, asynq.NewTask(task.Type, task.Payload), options...); err != nil {
		return fmt.Errorf("enqueue task %q: %w", task.Type, err)
	}
	return nil
}

// RunWorkers processes tasks until ctx is done, then waits for the running ones.
// It keeps retrying while Redis is unreachable.
func (r *Runner) RunWorkers(ctx context.Context) error {
	server := asynq.NewServerFromRedisClient(r.redis, asynq.Config{
		Concurrency:       workerCount,
		Queues:            map[string]int{urgentQueue: 2, defaultQueue: 1},
		StrictPriority:    true,
		TaskCheckInterval: 100 * time.Millisecond,
		Logger:            slogAdapter{r.logger},
		LogLevel:          asynq.ErrorLevel,
		ErrorHandler: asynq.ErrorHandlerFunc(func(ctx context.Context, task *asynq.Task, err error) {
			r.logger.ErrorContext(ctx, "task failed", "type", task.Type(), "error", err)
		}),
	})
	if err := server.Start(r.mux); err != nil {
		return fmt.Errorf("start task server: %w", err)
	}
	<-ctx.Done()
	server.Shutdown()
	return nil
}

// Ping reports whether Redis answers within its deadline.
func (r *Runner) Ping(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, redisTimeout)
	defer cancel()
	if err := r.redis.Ping(ctx).Err(); err != nil {
		return fmt.Errorf("ping Redis: %w", err)
	}
	return nil
}

// Close releases the Redis connections. Call it after RunWorkers and RunScheduler have returned.
func (r *Runner) Close() {
	if err := r.redis.Close(); err != nil {
		r.logger.Warn("Redis connections not closed", "error", err)
	}
}

// slogAdapter implements asynq.Logger.
type slogAdapter struct{ logger *slog.Logger }

func (a slogAdapter) Debug(args ...any) { a.logger.Debug(fmt.Sprint(args...)) }
func (a slogAdapter) Info(args ...any)  { a.logger.Info(fmt.Sprint(args...)) }
func (a slogAdapter) Warn(args ...any)  { a.logger.Warn(fmt.Sprint(args...)) }
func (a slogAdapter) Error(args ...any) { a.logger.Error(fmt.Sprint(args...)) }
func (a slogAdapter) Fatal(args ...any) { a.logger.Error(fmt.Sprint(args...)) }
