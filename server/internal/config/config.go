// Package config reads and validates the server's environment variables.
package config

import (
	"errors"
	"fmt"
	"math"
	"net/mail"
	"net/netip"
	"net/url"
	"path"
	"slices"
	"strconv"
	"strings"

	"github.com/caarlos0/env/v11"
)

const minSecretBytes = 32

// Values of SMTP_TLS.
const (
	TLSStartTLS = "starttls"
	TLSImplicit = "tls"
	TLSNone     = "none"
)

// Database is the configuration that `tourmile migrate` needs.
type Database struct {
	URL            string `env:"DATABASE_URL,notEmpty"`
	MaxConnections int    `env:"DATABASE_MAX_CONNECTIONS" envDefault:"20"`
}

// GetName returns the name of the database in URL.
func (d Database) GetName() string {
	address, _, _ := strings.Cut(d.URL, "?")
	return path.Base(address)
}

// SMTP is the outgoing mail server.
type SMTP struct {
	Host     string `env:"SMTP_HOST,notEmpty"`
	Port     int    `env:"SMTP_PORT" envDefault:"587"`
	TLS      string `env:"SMTP_TLS" envDefault:"starttls"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	From     string `env:"MAIL_FROM,notEmpty"`
}

// Config is the configuration of `tourmile serve`.
type Config struct {
	Database               Database
	SMTP                   SMTP
	RedisURL               string   `env:"REDIS_URL,notEmpty"`
	JWTSecret              string   `env:"JWT_SECRET,notEmpty"`
	Host                   string   `env:"HOST" envDefault:"127.0.0.1"`
	Port                   int      `env:"PORT" envDefault:"8080"`
	MediaDirectory         string   `env:"MEDIA_DIRECTORY,notEmpty"`
	AuthRateLimitPerMinute int      `env:"AUTH_RATE_LIMIT_PER_MINUTE" envDefault:"60"`
	LogLevel               string   `env:"LOG_LEVEL" envDefault:"info"`
	CORSOrigins            []string `env:"CORS_ORIGINS"`
	TrustedProxies         []string `env:"TRUSTED_PROXIES"`
}

// Load reads Config from environment. The error names every missing or invalid variable.
func Load(environment map[string]string) (Config, error) {
	config, err := parse[Config](environment)
	if err != nil {
		return config, err
	}
	return config, config.validate()
}

// LoadDatabase reads only the database variables from environment.
func LoadDatabase(environment map[string]string) (Database, error) {
	database, err := parse[Database](environment)
	if err != nil {
		return database, err
	}
	return database, database.validate()
}

func parse[T any](environment map[string]string) (T, error) {
	// env reports a malformed number by its Go field name. OnSet sees the variable's name.
	var numberErrors []error
	value, err := env.ParseAsWithOptions[T](env.Options{
		Environment: environment,
		OnSet: func(name string, value any, _ bool) {
			if slices.Contains(numberVariables, name) {
				numberErrors = append(numberErrors, checkNumber(name, fmt.Sprint(value)))
			}
		},
	})
	return value, errors.Join(append(numberErrors, err)...)
}

var numberVariables = []string{"DATABASE_MAX_CONNECTIONS", "SMTP_PORT", "PORT", "AUTH_RATE_LIMIT_PER_MINUTE"}

func checkNumber(name, text string) error {
	number, err := strconv.Atoi(text)
	return require(err == nil && number > 0, "%s must be a positive integer, not %q", name, text)
}

func (d Database) validate() error {
	return require(hasScheme(d.URL, "postgres", "postgresql"), "DATABASE_URL must be a postgres:// URL")
}

func (c Config) validate() error {
	_, fromErr := mail.ParseAddress(c.SMTP.From)
	problems := []error{
		c.Database.validate(),
		require(hasScheme(c.RedisURL, "redis", "rediss"), "REDIS_URL must be a redis:// or rediss:// URL"),
		require(len(c.JWTSecret) >= minSecretBytes, "JWT_SECRET must have at least %d bytes", minSecretBytes),
		require(c.Port <= math.MaxUint16, "PORT must be at most %d", math.MaxUint16),
		require(c.SMTP.Port <= math.MaxUint16, "SMTP_PORT must be at most %d", math.MaxUint16),
		require(slices.Contains([]string{TLSStartTLS, TLSImplicit, TLSNone}, c.SMTP.TLS),
			"SMTP_TLS must be starttls, tls or none, not %q", c.SMTP.TLS),
		require(slices.Contains([]string{"debug", "info", "warn", "error"}, c.LogLevel),
			"LOG_LEVEL must be debug, info, warn or error, not %q", c.LogLevel),
		require(fromErr == nil, "MAIL_FROM must be an e-mail address, not %q", c.SMTP.From),
	}
	for _, origin := range c.CORSOrigins {
		problems = append(problems, require(isOrigin(origin), "CORS_ORIGINS has %q, which is not scheme://host", origin))
	}
	for _, proxy := range c.TrustedProxies {
		problems = append(problems, require(isAddressOrPrefix(proxy), "TRUSTED_PROXIES has %q, which is not an IP address or CIDR range", proxy))
	}
	return errors.Join(problems...)
}

func require(condition bool, format string, args ...any) error {
	if condition {
		return nil
	}
	return fmt.Errorf(format, args...)
}

func hasScheme(text string, schemes ...string) bool {
	parsed, err := url.Parse(text)
	return err == nil && slices.Contains(schemes, parsed.Scheme)
}

func isOrigin(text string) bool {
	parsed, err := url.Parse(text)
	return err == nil && parsed.Host != "" && text == parsed.Scheme+"://"+parsed.Host
}

func isAddressOrPrefix(text string) bool {
	_, addressErr := netip.ParseAddr(text)
	_, prefixErr := netip.ParsePrefix(text)
	return addressErr == nil || prefixErr == nil
}
