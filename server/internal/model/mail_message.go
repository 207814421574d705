package model

import (
	"time"

	"github.com/google/uuid"
)

// MailMessage is a queued e-mail. Sign-in codes are never queued here, since the body is stored in clear.
type MailMessage struct {
	ID         uuid.UUID
	OrgID      uuid.UUID
	Kind       string
	Recipient  string
	Subject    string
	Body       string
	CreatedAt  time.Time
	FinishedAt *time.Time
}
