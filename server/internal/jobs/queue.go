// Package jobs runs deferred work on asynq and periodic work on cron.
package jobs

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"

	"tourmile/server/internal/feature"
)

const (
	// bufferLength bounds the jobs that wait for Redis. Further ones are left to the periodic sweep.
	bufferLength = 1024
	// workerCount is small because a mail job holds a database connection while it sends.
	workerCount   = 3
	jobTimeout    = 30 * time.Second
	maxRetryDelay = time.Minute
	// maxRetryCount outlasts the rows: a job ends when its row is finished or purged.
	maxRetryCount = 10_000
)

// Handler processes one row. asynq delivers at least once, so it must be safe to run twice.
type Handler func(ctx context.Context, rowID uuid.UUID) error

// Queue is an asynq queue. It implements feature.Enqueuer. A task's payload is only a row id.
type Queue struct {
	redis  *redis.Client
	name   string
	buffer chan *asynq.Task
	log    *slog.Logger
}

// NewQueue returns the queue called name.
func NewQueue(client *redis.Client, name string, log *slog.Logger) *Queue {
	return &Queue{redis: client, name: name, buffer: make(chan *asynq.Task, bufferLength), log: log}
}

// Enqueue implements feature.Enqueuer. A row that already has a task gets no second one.
func (q *Queue) Enqueue(jobType feature.JobType, rowID uuid.UUID) {
	task := asynq.NewTask(string(jobType), []byte(rowID.String()),
		asynq.Queue(q.name), asynq.TaskID(rowID.String()), asynq.MaxRetry(maxRetryCount), asynq.Timeout(jobTimeout))
	select {
	case q.buffer <- task:
	default:
	}
}

// Run forwards enqueued tasks to Redis and processes the queue until ctx is cancelled.
func (q *Queue) Run(ctx context.Context, handlers map[feature.JobType]Handler) error {
	worker := asynq.NewServerFromRedisClient(q.redis, asynq.Config{
		Concurrency:              workerCount,
		Queues:                   map[string]int{q.name: 1},
		RetryDelayFunc:           calculateRetryDelay,
		DelayedTaskCheckInterval: time.Second,
		Logger:                   asynqLogger{q.log},
		LogLevel:                 asynq.WarnLevel,
		ErrorHandler: asynq.ErrorHandlerFunc(func(ctx context.Context, task *asynq.Task, err error) {
			q.log.WarnContext(ctx, "job failed", "type", task.Type(), "row_id", string(task.Payload()), "error", err)
		}),
	})
	if err := worker.Start(buildMux(handlers)); err != nil {
		return err
	}
	defer worker.Shutdown()

	client := asynq.NewClientFromRedisClient(q.redis)
	for {
		select {
		case <-ctx.Done():
			return nil
		case task := <-q.buffer:
			if _, err := client.EnqueueContext(ctx, task); err != nil && !errors.Is(err, asynq.ErrTaskIDConflict) {
				q.log.WarnContext(ctx, "job not enqueued; the sweep will retry", "type", task.Type(), "error", err)
			}
		}
	}
}

func buildMux(handlers map[feature.JobType]Handler) *asynq.ServeMux {
	mux := asynq.NewServeMux()
	for jobType, handle := range handlers {
		mux.HandleFunc(string(jobType), func(ctx context.Context, task *asynq.Task) error {
			rowID, err := uuid.ParseBytes(task.Payload())
			if err != nil {
				return errors.Join(asynq.SkipRetry, err)
			}
			return handle(ctx, rowID)
		})
	}
	return mux
}

// calculateRetryDelay grows slowly, because someone may be waiting for a sign-in code.
func calculateRetryDelay(retryCount int, _ error, _ *asynq.Task) time.Duration {
	return min(time.Duration(retryCount+1)*2*time.Second, maxRetryDelay)
}
