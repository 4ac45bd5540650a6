package jobs

import (
	"context"
	"log/slog"
	"net"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"
)

const testJobName = "test:job"

func newTestRunner(t *testing.T, redisAddress string) *Runner {
	t.Helper()
	runner, err := NewRunner("redis://"+redisAddress, slog.New(slog.DiscardHandler))
	require.NoError(t, err)
	t.Cleanup(runner.Close)
	return runner
}

// enqueueDailyJob lets a separate instance offer a 07:00 job at each RFC 3339 time, and returns
// the number of tasks in Redis.
func enqueueDailyJob(t *testing.T, times ...string) int {
	t.Helper()
	redisAddress := miniredis.RunT(t).Addr()
	for _, value := range times {
		now, err := time.Parse(time.RFC3339, value)
		require.NoError(t, err)
		runner := newTestRunner(t, redisAddress)
		runner.RunDaily(testJobName, 7, func(context.Context) error { return nil })
		require.NoError(t, runner.enqueuePeriod(t.Context(), runner.periodicJobs[testJobName], now))
	}
	tasks, err := asynq.NewInspectorFromRedisClient(newTestRunner(t, redisAddress).redis).ListPendingTasks(urgentQueue)
	require.NoError(t, err)
	return len(tasks)
}

func TestRunDaily_EnqueuesOneTaskForSeveralInstances(t *testing.T) {
	assert.Equal(t, 1, enqueueDailyJob(t, "2027-03-01T07:00:00Z", "2027-03-01T23:00:00Z", "2027-03-02T06:59:00Z"))
}

func TestRunDaily_StartsNextPeriodAtHour(t *testing.T) {
	assert.Equal(t, 2, enqueueDailyJob(t, "2027-03-01T06:59:00Z", "2027-03-01T07:00:00Z"))
}

func TestTrigger_RunsJobAgainWithinPeriod(t *testing.T) {
	runner := newTestRunner(t, miniredis.RunT(t).Addr())
	runs := make(chan struct{}, 2)
	runner.RunDaily(testJobName, 0, func(context.Context) error {
		runs <- struct{}{}
		return nil
	})
	var group errgroup.Group
	group.Go(func() error { return runner.RunWorkers(t.Context()) })
	group.Go(func() error { return runner.RunScheduler(t.Context()) })
	t.Cleanup(func() { assert.NoError(t, group.Wait()) })

	runner.Trigger(testJobName)

	assert.Eventually(t, func() bool { return len(runs) == 2 }, 30*time.Second, 10*time.Millisecond)
}

func TestEnqueue_FailsWhenRedisIsFrozen(t *testing.T) {
	frozenRedis, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, frozenRedis.Close()) })

	err = newTestRunner(t, frozenRedis.Addr().String()).Enqueue(t.Context(), Task{Type: testJobName})

	assert.ErrorContains(t, err, `enqueue task "test:job"`)
}

func TestNewRunner_OmitsPasswordFromError(t *testing.T) {
	_, err := NewRunner("redis://user:secret@localhost:port", slog.New(slog.DiscardHandler))

	require.ErrorContains(t, err, "REDIS_URL")
	assert.NotContains(t, err.Error(), "secret")
}
