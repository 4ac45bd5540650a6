package jobs

import (
	"context"
	"errors"
	"fmt"
	"sync"
	"time"

	"github.com/hibiken/asynq"
)

const (
	day                = 24 * time.Hour
	maxTickInterval    = time.Minute
	periodicJobTimeout = 10 * time.Minute
	dailyJobRetryCount = 5
)

// Job is the body of a periodic job. It must be safe to repeat, because Redis can lose the
// record of a period that has already run.
type Job func(ctx context.Context) error

type periodicJob struct {
	name       string
	run        Job
	interval   time.Duration
	offset     time.Duration
	retryCount int
	triggers   chan struct{}
}

// RunEvery registers a job that one instance runs once in every interval.
func (r *Runner) RunEvery(name string, interval time.Duration, job Job) {
	r.registerJob(&periodicJob{name: name, run: job, interval: interval})
}

// RunDaily registers a job that one instance runs once a day at hourUTC, or as soon afterwards
// as an instance and Redis are up. A failed run is retried.
func (r *Runner) RunDaily(name string, hourUTC int, job Job) {
	r.registerJob(&periodicJob{
		name:       name,
		run:        job,
		interval:   day,
		offset:     time.Duration(hourUTC) * time.Hour,
		retryCount: dailyJobRetryCount,
	})
}

func (r *Runner) registerJob(job *periodicJob) {
	job.triggers = make(chan struct{}, 1)
	r.periodicJobs[job.name] = job
	r.Handle(job.name, func(ctx context.Context, _ []byte) error { return job.run(ctx) })
}

// Trigger requests an extra run of a registered job. It never blocks, so a request handler can
// call it while Redis is down.
func (r *Runner) Trigger(name string) {
	select {
	case r.periodicJobs[name].triggers <- struct{}{}:
	default:
	}
}

// RunNow runs a registered job in the calling goroutine, outside its schedule.
func (r *Runner) RunNow(ctx context.Context, name string) error {
	job, ok := r.periodicJobs[name]
	if !ok {
		return fmt.Errorf("job %q is not registered", name)
	}
	return job.run(ctx)
}

// RunScheduler enqueues the periodic jobs until ctx is done. Every instance may run it.
func (r *Runner) RunScheduler(ctx context.Context) error {
	var schedulers sync.WaitGroup
	for _, job := range r.periodicJobs {
		schedulers.Go(func() { r.scheduleJob(ctx, job) })
	}
	schedulers.Wait()
	return nil
}

// scheduleJob offers the job's current period to Redis on every tick. asynq's Scheduler is not
// used because it fires on every instance and skips a period that starts during an outage.
func (r *Runner) scheduleJob(ctx context.Context, job *periodicJob) {
	ticker := time.NewTicker(min(job.interval, maxTickInterval))
	defer ticker.Stop()

	err := r.enqueuePeriod(ctx, job, time.Now())
	for {
		if err != nil && ctx.Err() == nil {
			r.logger.WarnContext(ctx, "job not scheduled", "job", job.name, "error", err)
		}
		select {
		case <-ctx.Done():
			return
		case now := <-ticker.C:
			err = r.enqueuePeriod(ctx, job, now)
		case <-job.triggers:
			err = r.Enqueue(ctx, job.buildTask())
		}
	}
}

// enqueuePeriod enqueues the period that contains now, unless any instance already has.
func (r *Runner) enqueuePeriod(ctx context.Context, job *periodicJob, now time.Time) error {
	periodStart := now.UTC().Add(-job.offset).Truncate(job.interval)
	err := r.enqueue(ctx, job.buildTask(),
		asynq.TaskID(job.name+"@"+periodStart.Format(time.RFC3339Nano)),
		asynq.Retention(job.interval),
		asynq.MaxRetry(job.retryCount),
	)
	if errors.Is(err, asynq.ErrTaskIDConflict) {
		return nil
	}
	return err
}

func (j *periodicJob) buildTask() Task {
	return Task{Type: j.name, Timeout: periodicJobTimeout, IsUrgent: true}
}
