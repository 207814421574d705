package auth

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tourmile/server/internal/database"
	"tourmile/server/internal/feature"
	"tourmile/server/internal/mail"
	"tourmile/server/internal/model"
)

// firstSendWindow is longer than a request can last, so the sweep leaves a first attempt alone.
const firstSendWindow = 20 * time.Second

func (s Service) selectUnsentCodes(db *gorm.DB) *gorm.DB {
	return db.Model(&model.SignInCode{}).Where("is_active AND sent_at IS NULL AND expires_at > ?", s.Now())
}

// RetryCode mails a code whose first send failed. Only the hash was stored, so it generates a new code.
// It skips a row that is sent, used, expired or replaced.
func (s Service) RetryCode(ctx context.Context, codeID uuid.UUID) error {
	return database.Transact(ctx, s.DB, func(tx *gorm.DB) error {
		var row model.SignInCode
		err := s.selectUnsentCodes(database.ForUpdate(tx)).Take(&row, "id = ?", codeID).Error
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return nil
		}
		if err != nil {
			return err
		}
		code, err := generateCode()
		if err != nil {
			return err
		}

		err = s.Sender.Send(ctx, composeCodeMessage(row.Email, code))
		if errors.Is(err, mail.ErrRecipientRefused) {
			return tx.Model(&row).Update("is_active", false).Error
		}
		if err != nil {
			return err
		}
		return tx.Model(&row).Updates(map[string]any{
			"code_hash": s.hashCode(row.ID, code), "sent_at": s.Now(), "expires_at": s.Now().Add(codeLifetime),
		}).Error
	})
}

// EnqueueUnsentCodes enqueues every code that awaits a retry, in case Redis lost or never received its job.
func (s Service) EnqueueUnsentCodes(ctx context.Context) error {
	var ids []uuid.UUID
	err := s.selectUnsentCodes(s.DB.WithContext(ctx)).Where("created_at < ?", s.Now().Add(-firstSendWindow)).Pluck("id", &ids).Error
	for _, id := range ids {
		s.Jobs.Enqueue(feature.JobSendCode, id)
	}
	return err
}

// PurgeExpired deletes expired sessions, and the codes that no longer count towards a request limit.
func (s Service) PurgeExpired(ctx context.Context) error {
	db := s.DB.WithContext(ctx)
	return errors.Join(
		db.Delete(&model.Session{}, "expires_at < ?", s.Now()).Error,
		db.Delete(&model.SignInCode{}, "expires_at < ?", s.Now().Add(-day)).Error,
	)
}
