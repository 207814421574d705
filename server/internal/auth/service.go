// Package auth signs users in with e-mailed codes, and manages their sessions and accounts.
package auth

import (
	"log/slog"
	"net/http"

	"tourmile/server/internal/apierror"
	"tourmile/server/internal/feature"
	"tourmile/server/internal/mail"
	"tourmile/server/internal/media"
	"tourmile/server/internal/session"
)

// Service holds the rules of sign-in and accounts.
type Service struct {
	feature.Dependencies
	Sessions *session.Manager
	Sender   mail.Sender
	Photos   media.Store
	// Secret keys the hashes of sign-in codes.
	Secret string
	Log    *slog.Logger
}

// CodeLimitParams says when the address may request a code again.
type CodeLimitParams struct {
	RetryAfterSeconds int `json:"retry_after_seconds"`
}

var (
	errCodeWrong     = apierror.Define(http.StatusUnauthorized, "code_wrong")
	errCodeExpired   = apierror.Define(http.StatusUnauthorized, "code_expired")
	errCodeLimit     = apierror.DefineWithParams[CodeLimitParams](http.StatusTooManyRequests, "code_limit_reached")
	errUndeliverable = apierror.Define(http.StatusUnprocessableEntity, "email_undeliverable")
)
