package mail

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tourmile/server/internal/database"
	"tourmile/server/internal/feature"
	"tourmile/server/internal/model"
)

// Retention is how long a queued message is retried and kept.
const Retention = 48 * time.Hour

func queueMessage(tx *gorm.DB, deps feature.Dependencies, orgID uuid.UUID, kind string, message Message) error {
	row := model.MailMessage{
		ID: uuid.New(), OrgID: orgID, Kind: kind,
		Recipient: message.Recipient, Subject: message.Subject, Body: message.Body,
	}
	database.AfterCommit(tx, func() { deps.Jobs.Enqueue(feature.JobSendMail, row.ID) })
	return tx.Create(&row).Error
}

// Queue delivers the queued messages.
type Queue struct {
	feature.Dependencies
	Sender Sender
	Log    *slog.Logger
}

// Deliver sends the message unless it is finished, deleted, or being sent by another process.
func (q Queue) Deliver(ctx context.Context, messageID uuid.UUID) error {
	return database.Transact(ctx, q.DB, func(tx *gorm.DB) error {
		var row model.MailMessage
		err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate, Options: clause.LockingOptionsSkipLocked}).
			Take(&row, "id = ? AND finished_at IS NULL", messageID).Error
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return nil
		}
		if err != nil {
			return err
		}

		err = q.Sender.Send(ctx, Message{Recipient: row.Recipient, Subject: row.Subject, Body: row.Body})
		if errors.Is(err, ErrRecipientRefused) {
			q.Log.WarnContext(ctx, "mail refused", "message_id", row.ID, "error", err)
		} else if err != nil {
			return err
		}
		return tx.Model(&row).Update("finished_at", q.Now()).Error
	})
}

// EnqueuePending enqueues every unfinished message, in case Redis lost or never received its job.
func (q Queue) EnqueuePending(ctx context.Context) error {
	var ids []uuid.UUID
	err := q.DB.WithContext(ctx).Model(&model.MailMessage{}).Where("finished_at IS NULL").Order("created_at").Pluck("id", &ids).Error
	for _, id := range ids {
		q.Jobs.Enqueue(feature.JobSendMail, id)
	}
	return err
}

// Purge deletes the messages older than Retention.
func (q Queue) Purge(ctx context.Context) error {
	return q.DB.WithContext(ctx).Delete(&model.MailMessage{}, "created_at < ?", q.Now().Add(-Retention)).Error
}
