// Package session issues and checks the bearer tokens of signed-in users.
package session

import (
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"tourmile/server/internal/apierror"
	"tourmile/server/internal/model"
)

// Lifetime is how long a session and its token last after they are created or renewed.
const Lifetime = 90 * 24 * time.Hour

// Manager creates sessions and resolves their tokens.
type Manager struct {
	db     *gorm.DB
	now    func() time.Time
	secret []byte
	parser *jwt.Parser
}

// NewManager returns a manager that signs tokens with secret.
func NewManager(db *gorm.DB, now func() time.Time, secret string) *Manager {
	parser := jwt.NewParser(
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithExpirationRequired(),
		jwt.WithStrictDecoding(),
		jwt.WithTimeFunc(now),
	)
	return &Manager{db: db, now: now, secret: []byte(secret), parser: parser}
}

// claims hold no role or status: those are read on every request, so a change applies at once.
type claims struct {
	jwt.RegisteredClaims
	SessionID uuid.UUID `json:"sid"`
	// MemberID is uuid.Nil until an organization is chosen.
	MemberID uuid.UUID `json:"mid"`
}

// Create stores a new session for the user and returns its id.
func (m *Manager) Create(tx *gorm.DB, userID uuid.UUID) (uuid.UUID, error) {
	session := model.Session{ID: uuid.New(), UserID: userID, ExpiresAt: m.now().Add(Lifetime)}
	return session.ID, tx.Create(&session).Error
}

// IssueToken renews the session and returns a token that acts as memberID, which may be uuid.Nil.
// The session's earlier tokens stay valid, so a lost response signs nobody out.
func (m *Manager) IssueToken(tx *gorm.DB, sessionID, memberID uuid.UUID) (string, error) {
	expiresAt := m.now().Add(Lifetime)
	if err := tx.Model(&model.Session{}).Where("id = ?", sessionID).Update("expires_at", expiresAt).Error; err != nil {
		return "", err
	}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims{
		RegisteredClaims: jwt.RegisteredClaims{ExpiresAt: jwt.NewNumericDate(expiresAt)},
		SessionID:        sessionID,
		MemberID:         memberID,
	}).SignedString(m.secret)
}

func (m *Manager) parseToken(token string) (claims, error) {
	var parsed claims
	if _, err := m.parser.ParseWithClaims(token, &parsed, func(*jwt.Token) (any, error) { return m.secret, nil }); err != nil {
		return claims{}, apierror.Unauthenticated.New("the bearer token is missing, invalid or expired")
	}
	return parsed, nil
}
