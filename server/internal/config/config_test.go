package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tourmile/server/internal/config"
)

func buildRequiredVariables() map[string]string {
	return map[string]string{
		"DATABASE_URL":    "postgres://127.0.0.1/tourmile?sslmode=disable",
		"REDIS_URL":       "redis://127.0.0.1",
		"JWT_SECRET":      strings.Repeat("x", 32),
		"MEDIA_DIRECTORY": "media",
		"SMTP_HOST":       "127.0.0.1",
		"MAIL_FROM":       "Tourmile <mail@example.com>",
	}
}

func TestDefaultsAreRestrictive(t *testing.T) {
	settings, err := config.Load(buildRequiredVariables())

	require.NoError(t, err)
	assert.Equal(t, "127.0.0.1", settings.Host)
	assert.Equal(t, config.TLSStartTLS, settings.SMTP.TLS)
	assert.Equal(t, 60, settings.AuthRateLimitPerMinute)
	assert.Empty(t, settings.CORSOrigins)
	assert.Empty(t, settings.TrustedProxies)
}

func TestMissingVariableIsNamed(t *testing.T) {
	for name := range buildRequiredVariables() {
		environment := buildRequiredVariables()
		delete(environment, name)

		_, err := config.Load(environment)

		assert.ErrorContains(t, err, name)
	}
}

func TestInvalidVariableIsNamed(t *testing.T) {
	for name, value := range map[string]string{
		"DATABASE_URL":               "mysql://127.0.0.1/tourmile",
		"DATABASE_MAX_CONNECTIONS":   "0",
		"REDIS_URL":                  "127.0.0.1:6379",
		"JWT_SECRET":                 strings.Repeat("x", 31),
		"PORT":                       "70000",
		"SMTP_PORT":                  "smtp",
		"SMTP_TLS":                   "optional",
		"MAIL_FROM":                  "Tourmile",
		"AUTH_RATE_LIMIT_PER_MINUTE": "-1",
		"LOG_LEVEL":                  "verbose",
		"CORS_ORIGINS":               "*",
		"TRUSTED_PROXIES":            "proxy",
	} {
		environment := buildRequiredVariables()
		environment[name] = value

		_, err := config.Load(environment)

		assert.ErrorContains(t, err, name)
	}
}

func TestDatabaseNameOmitsQuery(t *testing.T) {
	settings, err := config.LoadDatabase(buildRequiredVariables())

	require.NoError(t, err)
	assert.Equal(t, "tourmile", settings.GetName())
}
