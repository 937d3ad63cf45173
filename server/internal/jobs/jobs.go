// Package jobs runs queued and scheduled work on asynq. Redis retains payloads, so they hold ids
// only. Every instance runs the scheduler, so scheduled jobs are idempotent.
package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

// The task types.
const (
	TypeDeliverCode = "auth:deliver-code"
	TypePruneAuth   = "auth:prune"
	TypeExpireTrash = "trash:expire"
	TypeDeleteMedia = "media:delete"
)

const (
	// With a delay that doubles from 1 s, 8 retries end within a code's lifetime.
	maxDeliveryRetries = 8
	deliveryTimeout    = time.Minute
	enqueueTimeout     = 5 * time.Second
	// pollInterval bounds the time that a sign-in message waits in an idle queue.
	pollInterval = 200 * time.Millisecond
	workerCount  = 8
)

// Handlers holds the function of each task type.
type Handlers struct {
	DeliverCode func(ctx context.Context, requestID string) error
	PruneAuth   func(ctx context.Context) error
	ExpireTrash func(ctx context.Context) error
	DeleteMedia func(ctx context.Context) error
}

// Queue is the asynq queue that the instances of one deployment share.
type Queue struct {
	name      string
	client    *asynq.Client
	server    *asynq.Server
	scheduler *asynq.Scheduler
}

// NewQueue returns a Queue that processes nothing until Start is called.
func NewQueue(redisOptions *redis.Options, name string, logger *slog.Logger) *Queue {
	connection := asynq.RedisClientOpt{
		Addr:      redisOptions.Addr,
		Username:  redisOptions.Username,
		Password:  redisOptions.Password,
		DB:        redisOptions.DB,
		TLSConfig: redisOptions.TLSConfig,
	}
	return &Queue{
		name:   name,
		client: asynq.NewClient(connection),
		server: asynq.NewServer(connection, asynq.Config{
			Queues:                   map[string]int{name: 1},
			Concurrency:              workerCount,
			TaskCheckInterval:        pollInterval,
			DelayedTaskCheckInterval: time.Second,
			RetryDelayFunc: func(retryCount int, _ error, _ *asynq.Task) time.Duration {
				return time.Second << retryCount
			},
			ErrorHandler: asynq.ErrorHandlerFunc(func(ctx context.Context, task *asynq.Task, err error) {
				logger.ErrorContext(ctx, "job failed", "type", task.Type(), "error", err)
			}),
			Logger:   asynqLogger{logger},
			LogLevel: asynq.WarnLevel,
		}),
		scheduler: asynq.NewScheduler(connection, &asynq.SchedulerOpts{Logger: asynqLogger{logger}, LogLevel: asynq.WarnLevel}),
	}
}

// EnqueueCodeDelivery queues a call of Handlers.DeliverCode.
func (q *Queue) EnqueueCodeDelivery(ctx context.Context, requestID string) error {
	ctx, cancel := context.WithTimeout(ctx, enqueueTimeout)
	defer cancel()
	_, err := q.client.EnqueueContext(ctx, asynq.NewTask(TypeDeliverCode, []byte(requestID)),
		asynq.Queue(q.name), asynq.MaxRetry(maxDeliveryRetries), asynq.Timeout(deliveryTimeout))
	return err
}

// Start starts the workers and the scheduler. It succeeds while Redis is down.
func (q *Queue) Start(handlers Handlers) error {
	mux := asynq.NewServeMux()
	mux.HandleFunc(TypeDeliverCode, func(ctx context.Context, task *asynq.Task) error {
		return handlers.DeliverCode(ctx, string(task.Payload()))
	})
	scheduledJobs := []struct {
		taskType string
		cronSpec string
		// timeout is below the interval, so that slow runs never occupy the workers that send codes.
		timeout time.Duration
		run     func(ctx context.Context) error
	}{
		{TypePruneAuth, "@hourly", 30 * time.Minute, handlers.PruneAuth},
		{TypeExpireTrash, "@hourly", 30 * time.Minute, handlers.ExpireTrash},
		{TypeDeleteMedia, "* * * * *", 50 * time.Second, handlers.DeleteMedia},
	}
	for _, job := range scheduledJobs {
		mux.HandleFunc(job.taskType, func(ctx context.Context, _ *asynq.Task) error { return job.run(ctx) })
		// The next scheduled run is the retry.
		task := asynq.NewTask(job.taskType, nil, asynq.Queue(q.name), asynq.MaxRetry(0), asynq.Timeout(job.timeout))
		if _, err := q.scheduler.Register(job.cronSpec, task); err != nil {
			return fmt.Errorf("schedule %s: %w", job.taskType, err)
		}
	}
	if err := q.server.Start(mux); err != nil {
		return err
	}
	return q.scheduler.Start()
}

// Close waits briefly for running jobs, and returns the unfinished ones to the queue.
func (q *Queue) Close() error {
	q.scheduler.Shutdown()
	q.server.Shutdown()
	return q.client.Close()
}
