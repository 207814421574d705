package session_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"tourmile/server/internal/session"
	"tourmile/server/internal/testutil"
)

func readClaims(t *testing.T, token string) jwt.MapClaims {
	claims := jwt.MapClaims{}
	_, _, err := jwt.NewParser().ParseUnverified(token, claims)
	require.NoError(t, err)
	return claims
}

func sign(t *testing.T, method jwt.SigningMethod, claims jwt.MapClaims, key any) string {
	token, err := jwt.NewWithClaims(method, claims).SignedString(key)
	require.NoError(t, err)
	return token
}

func TestInvalidTokensAreRefused(t *testing.T) {
	server := testutil.NewServer(t)
	token, secret := server.CreateOwner().Token, []byte(server.Config.JWTSecret)
	parts, otherParts := strings.Split(token, "."), strings.Split(server.CreateOwner().Token, ".")
	withoutExpiry := readClaims(t, token)
	delete(withoutExpiry, "exp")

	for name, invalidToken := range map[string]string{
		"malformed":        "token",
		"replaced payload": parts[0] + "." + otherParts[1] + "." + parts[2],
		"no signature":     parts[0] + "." + parts[1] + ".",
		"alg none":         sign(t, jwt.SigningMethodNone, readClaims(t, token), jwt.UnsafeAllowNoneSignatureType),
		"other algorithm":  sign(t, jwt.SigningMethodHS512, readClaims(t, token), secret),
		"other secret":     sign(t, jwt.SigningMethodHS256, readClaims(t, token), []byte(strings.Repeat("x", 32))),
		"no expiry":        sign(t, jwt.SigningMethodHS256, withoutExpiry, secret),
	} {
		t.Log(name)
		server.NewClient(invalidToken).Get("/me").RequireProblem(http.StatusUnauthorized, "unauthenticated")
	}
}

func TestTokenExpiresAfterLifetime(t *testing.T) {
	server := testutil.NewServer(t)
	owner := server.CreateOwner()

	server.Clock.Advance(session.Lifetime)

	owner.Get("/me").RequireProblem(http.StatusUnauthorized, "unauthenticated")
}

func TestTokenCannotActAsAnotherUsersMember(t *testing.T) {
	server := testutil.NewServer(t)
	token, err := server.Sessions.IssueToken(server.DB, server.CreateUser().GetActor().SessionID, server.CreateOwner().Member.ID)
	require.NoError(t, err)

	server.NewClient(token).Get("/me").RequireStatus(http.StatusUnauthorized)
}
