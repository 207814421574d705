package model

import (
	"time"

	"github.com/google/uuid"
)

// User is an account: one verified e-mail address, which may be a member of several organizations.
type User struct {
	ID        uuid.UUID
	Email     string
	CreatedAt time.Time
}

// Session is one signed-in device. Deleting the row revokes every token issued for it.
type Session struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	CreatedAt time.Time
	ExpiresAt time.Time
}

// SignInCode is one requested sign-in code.
type SignInCode struct {
	ID           uuid.UUID
	Email        string
	CodeHash     []byte
	AttemptCount int
	// IsActive becomes false when the code is used or a newer one replaces it.
	IsActive  bool
	SentAt    *time.Time
	CreatedAt time.Time
	ExpiresAt time.Time
}
