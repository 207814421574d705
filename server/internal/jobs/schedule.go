package jobs

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"github.com/robfig/cron/v3"
)

const periodicTimeout = 5 * time.Minute

// Periodic is work on a fixed schedule. Every API process runs it, so it must be safe to run twice at once.
type Periodic struct {
	Name     string
	Interval time.Duration
	Run      func(ctx context.Context) error
}

// RunSchedule runs each task at start-up and then at its interval, until ctx is cancelled.
func RunSchedule(ctx context.Context, tasks []Periodic, log *slog.Logger) {
	cronLog := cron.PrintfLogger(slog.NewLogLogger(log.Handler(), slog.LevelError))
	chain := cron.NewChain(cron.SkipIfStillRunning(cronLog), cron.Recover(cronLog))
	scheduler := cron.New(cron.WithLogger(cronLog))
	for _, task := range tasks {
		job := chain.Then(cron.FuncJob(func() { runPeriodic(ctx, task, log) }))
		job.Run()
		scheduler.Schedule(cron.Every(task.Interval), job)
	}
	scheduler.Start()
	<-ctx.Done()
	<-scheduler.Stop().Done()
}

func runPeriodic(ctx context.Context, task Periodic, log *slog.Logger) {
	ctx, cancel := context.WithTimeout(ctx, periodicTimeout)
	defer cancel()
	if err := task.Run(ctx); err != nil && !errors.Is(err, context.Canceled) {
		log.ErrorContext(ctx, "periodic job failed", "job", task.Name, "error", err)
	}
}
