package application

import (
	"context"
	"time"

	"tourmile/server/internal/feature"
	"tourmile/server/internal/httpserver"
	"tourmile/server/internal/jobs"
	"tourmile/server/internal/mail"
	"tourmile/server/internal/quotation"
	"tourmile/server/internal/realtime"
)

const sweepInterval = 15 * time.Second

func newMailQueue(options httpserver.Options) mail.Queue {
	return mail.Queue{Dependencies: options.Dependencies, Sender: mail.Sender{Settings: options.Config.SMTP}, Log: options.Log}
}

func listHandlers(options httpserver.Options) map[feature.JobType]jobs.Handler {
	return map[feature.JobType]jobs.Handler{
		feature.JobSendCode: options.NewAuthService().RetryCode,
		feature.JobSendMail: newMailQueue(options).Deliver,
	}
}

func listPeriodicTasks(options httpserver.Options, hub *realtime.Hub) []jobs.Periodic {
	authService, mailQueue := options.NewAuthService(), newMailQueue(options)
	return []jobs.Periodic{
		{Name: "enqueue unsent codes", Interval: sweepInterval, Run: authService.EnqueueUnsentCodes},
		{Name: "enqueue pending mail", Interval: sweepInterval, Run: mailQueue.EnqueuePending},
		{Name: "recheck sockets", Interval: time.Minute, Run: hub.RecheckSessions},
		{Name: "expire quotations", Interval: 15 * time.Minute, Run: func(ctx context.Context) error {
			return quotation.ExpireOverdue(ctx, options.Dependencies)
		}},
		{Name: "purge codes and sessions", Interval: time.Hour, Run: authService.PurgeExpired},
		{Name: "purge mail", Interval: time.Hour, Run: mailQueue.Purge},
	}
}
