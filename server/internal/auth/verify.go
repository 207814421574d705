package auth

import (
	"context"
	"crypto/hmac"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tourmile/server/internal/database"
	"tourmile/server/internal/mail"
	"tourmile/server/internal/model"
	"tourmile/server/internal/organization"
)

const maxAttemptCount = 5

// VerifyRequest is the body of POST /auth/verify.
type VerifyRequest struct {
	Email string `json:"email" maxLength:"254"`
	Code  string `json:"code" minLength:"1" maxLength:"20"`
}

// Verify exchanges a code for a session. The first sign-in creates the account.
func (s Service) Verify(ctx context.Context, request VerifyRequest) (Session, error) {
	email, err := mail.NormalizeAddress(request.Email)
	if err != nil {
		return Session{}, err
	}
	codeID, err := s.checkCode(ctx, email, strings.Join(strings.Fields(request.Code), ""))
	if err != nil {
		return Session{}, err
	}

	return database.TransactValue(ctx, s.DB, func(tx *gorm.DB) (Session, error) {
		if err := consumeCode(tx, codeID); err != nil {
			return Session{}, err
		}
		user := model.User{ID: uuid.New(), Email: email}
		// The no-op update makes RETURNING give the existing row, and locks it.
		err := tx.Clauses(clause.Returning{}, clause.OnConflict{
			Columns: []clause.Column{{Name: "email"}}, DoUpdates: clause.AssignmentColumns([]string{"email"}),
		}).Create(&user).Error
		if err != nil {
			return Session{}, err
		}
		sessionID, err := s.Sessions.Create(tx, user.ID)
		if err != nil {
			return Session{}, err
		}
		if err := organization.AcceptInvitations(tx, user); err != nil {
			return Session{}, err
		}
		return s.issueSession(tx, user, sessionID, uuid.Nil)
	})
}

// checkCode counts the attempt before it compares, in a statement that commits on its own.
// Concurrent guesses therefore cannot exceed maxAttemptCount.
func (s Service) checkCode(ctx context.Context, email, code string) (uuid.UUID, error) {
	var row model.SignInCode
	result := s.DB.WithContext(ctx).Model(&row).Clauses(clause.Returning{}).
		Where("email = ? AND is_active AND attempt_count < ? AND expires_at > ?", email, maxAttemptCount, s.Now()).
		Update("attempt_count", gorm.Expr("attempt_count + 1"))
	switch {
	case result.Error != nil:
		return uuid.Nil, result.Error
	case result.RowsAffected == 0:
		return uuid.Nil, errCodeExpired.New("the address has no usable code; request a new one")
	case !hmac.Equal(row.CodeHash, s.hashCode(row.ID, code)):
		return uuid.Nil, errCodeWrong.New("the code does not match").WithField("code")
	}
	return row.ID, nil
}

func consumeCode(tx *gorm.DB, codeID uuid.UUID) error {
	result := tx.Model(&model.SignInCode{}).Where("id = ? AND is_active", codeID).Update("is_active", false)
	if result.Error == nil && result.RowsAffected == 0 {
		return errCodeExpired.New("the code has been used or replaced; request a new one")
	}
	return result.Error
}
