package testserver

import (
	"cmp"
	"context"
	"os"
	"testing"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// RunJob enqueues a scheduled job now and waits until a worker has completed it.
func (d *Deployment) RunJob(taskType string) {
	d.t.Helper()
	client, queue := connectRedis(d.t), d.settings.RedisNamespace
	task, err := asynq.NewClientFromRedisClient(client).
		Enqueue(asynq.NewTask(taskType, nil), asynq.Queue(queue), asynq.Retention(time.Minute))
	require.NoError(d.t, err)
	WaitUntil(d.t, func() bool {
		info, err := asynq.NewInspectorFromRedisClient(client).GetTaskInfo(queue, task.ID)
		return err == nil && info.State == asynq.TaskStateCompleted
	})
}

// WaitForSubscribedInstances waits until instanceCount instances are subscribed to the events channel.
func (d *Deployment) WaitForSubscribedInstances(instanceCount int64) {
	d.t.Helper()
	client, channel := connectRedis(d.t), d.settings.RedisNamespace+":events"
	WaitUntil(d.t, func() bool { return client.PubSubNumSub(d.t.Context(), channel).Val()[channel] == instanceCount })
}

func getRedisURL() string { return cmp.Or(os.Getenv("REDIS_URL"), "redis://127.0.0.1:6379") }

func connectRedis(t testing.TB) *redis.Client {
	options, err := redis.ParseURL(getRedisURL())
	require.NoError(t, err)
	client := redis.NewClient(options)
	t.Cleanup(func() { assert.NoError(t, client.Close()) })
	require.NoError(t, client.Ping(t.Context()).Err(), "Redis is unreachable: start it or set REDIS_URL")
	return client
}

// createRedisNamespace returns a new namespace whose job queue the test's cleanup deletes.
func createRedisNamespace(t testing.TB) string {
	client, namespace := connectRedis(t), generateName()
	t.Cleanup(func() {
		ctx := context.Background()
		for _, key := range client.Keys(ctx, "asynq:{"+namespace+"}:*").Val() {
			assert.NoError(t, client.Del(ctx, key).Err())
		}
		assert.NoError(t, client.SRem(ctx, "asynq:queues", namespace).Err())
	})
	return namespace
}
