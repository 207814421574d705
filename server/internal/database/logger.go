package database

import (
	"context"
	"log/slog"
	"time"

	"gorm.io/gorm/logger"
)

const slowQueryThreshold = time.Second

// queryLogger logs failed and slow statements, without their parameters.
type queryLogger struct {
	logger.Interface
}

func newQueryLogger(log *slog.Logger) queryLogger {
	return queryLogger{logger.NewSlogLogger(log, logger.Config{
		LogLevel:                  logger.Warn,
		SlowThreshold:             slowQueryThreshold,
		IgnoreRecordNotFoundError: true,
	})}
}

// Trace returns early for an ordinary statement, which GORM's logger would format only to discard it.
func (l queryLogger) Trace(ctx context.Context, startedAt time.Time, format func() (string, int64), err error) {
	if err != nil || time.Since(startedAt) > slowQueryThreshold {
		l.Interface.Trace(ctx, startedAt, format, err)
	}
}

// ParamsFilter implements gorm.ParamsFilter. Parameters hold personal data and code hashes.
func (queryLogger) ParamsFilter(_ context.Context, statement string, _ ...any) (string, []any) {
	return statement, nil
}
