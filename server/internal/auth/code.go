package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"math"
	"math/big"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tourmile/server/internal/database"
	"tourmile/server/internal/feature"
	"tourmile/server/internal/mail"
	"tourmile/server/internal/model"
)

const (
	codeLifetime = 10 * time.Minute
	day          = 24 * time.Hour
)

// requestLimits bound the codes that one address can request. They are counted in PostgreSQL, so all processes share them.
var requestLimits = []struct {
	window   time.Duration
	maxCount int
}{{day, 20}, {15 * time.Minute, 5}}

// RequestCode replaces the address's sign-in code and mails the new one. It never reads whether an account exists.
func (s Service) RequestCode(ctx context.Context, address string) error {
	email, err := mail.NormalizeAddress(address)
	if err != nil {
		return err
	}
	row := model.SignInCode{ID: uuid.New(), Email: email, IsActive: true, ExpiresAt: s.Now().Add(codeLifetime)}
	code, err := generateCode()
	if err != nil {
		return err
	}
	row.CodeHash = s.hashCode(row.ID, code)
	if err := database.Transact(ctx, s.DB, func(tx *gorm.DB) error { return s.replaceCode(tx, row) }); err != nil {
		return err
	}

	err = s.Sender.Send(ctx, composeCodeMessage(email, code))
	switch {
	case errors.Is(err, mail.ErrRecipientRefused):
		if err := s.DB.WithContext(ctx).Model(&row).Update("is_active", false).Error; err != nil {
			return err
		}
		return errUndeliverable.New("the mail server refuses this address").WithField("email")
	case err != nil:
		s.Log.WarnContext(ctx, "sign-in code not sent; a job will retry", "code_id", row.ID, "error", err)
		s.Jobs.Enqueue(feature.JobSendCode, row.ID)
		return nil
	default:
		return s.DB.WithContext(ctx).Model(&row).Update("sent_at", s.Now()).Error
	}
}

func (s Service) replaceCode(tx *gorm.DB, row model.SignInCode) error {
	if err := database.AcquireLock(tx, "sign-in:"+row.Email); err != nil {
		return err
	}
	if err := s.checkRequestLimits(tx, row.Email); err != nil {
		return err
	}
	if err := tx.Model(&model.SignInCode{}).Where("email = ? AND is_active", row.Email).Update("is_active", false).Error; err != nil {
		return err
	}
	return tx.Create(&row).Error
}

func (s Service) checkRequestLimits(tx *gorm.DB, email string) error {
	now := s.Now()
	var requestTimes []time.Time
	err := tx.Model(&model.SignInCode{}).Where("email = ? AND created_at > ?", email, now.Add(-day)).
		Order("created_at DESC").Pluck("created_at", &requestTimes).Error
	if err != nil {
		return err
	}
	for _, limit := range requestLimits {
		if len(requestTimes) < limit.maxCount {
			continue
		}
		if delay := requestTimes[limit.maxCount-1].Add(limit.window).Sub(now); delay > 0 {
			return errCodeLimit.New(CodeLimitParams{RetryAfterSeconds: int(math.Ceil(delay.Seconds()))},
				"an address may request %d codes in %s", limit.maxCount, limit.window)
		}
	}
	return nil
}

func generateCode() (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	return fmt.Sprintf("%06d", number), err
}

// hashCode is keyed, because a plain hash of six digits is reversed by trying them all.
func (s Service) hashCode(codeID uuid.UUID, code string) []byte {
	hash := hmac.New(sha256.New, []byte(s.Secret))
	hash.Write([]byte("sign-in code:" + codeID.String() + ":" + code))
	return hash.Sum(nil)
}

func composeCodeMessage(email, code string) mail.Message {
	return mail.Message{
		Recipient: email,
		Subject:   "Your Tourmile sign-in code",
		Body: fmt.Sprintf("Your Tourmile sign-in code is %s\n\nIt works once, for %.0f minutes.\nIf you did not ask for it, ignore this message.\n",
			code, codeLifetime.Minutes()),
	}
}
