// Package config reads and validates the server's settings.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/mail"
	"net/netip"
	"net/url"
	"reflect"
	"slices"
	"strings"
	"time"

	"github.com/caarlos0/env/v11"
)

const minSecretBytes = 32

// Config holds every setting. docs/server.md describes them.
type Config struct {
	DatabaseURL     string        `env:"DATABASE_URL"`
	RedisURL        string        `env:"REDIS_URL"`
	RedisNamespace  string        `env:"REDIS_NAMESPACE" envDefault:"daybinder"`
	JWTSecret       string        `env:"JWT_SECRET"`
	SMTPURL         string        `env:"SMTP_URL"`
	MailFrom        string        `env:"MAIL_FROM"`
	MediaBucketURL  string        `env:"MEDIA_BUCKET_URL" envDefault:"file://./media"`
	MediaQuotaBytes int64         `env:"MEDIA_QUOTA_BYTES" envDefault:"10737418240"`
	ListenAddr      string        `env:"LISTEN_ADDR" envDefault:":8080"`
	AllowedOrigins  []string      `env:"ALLOWED_ORIGINS"`
	TrustedProxies  []Network     `env:"TRUSTED_PROXIES"`
	SignInIPLimit   int           `env:"SIGN_IN_IP_LIMIT" envDefault:"100"`
	ShutdownDelay   time.Duration `env:"SHUTDOWN_DELAY" envDefault:"0s"`
	LogLevel        slog.Level    `env:"LOG_LEVEL" envDefault:"info"`
}

// Network is an IP range, written in CIDR notation or as a single address.
type Network struct{ Prefix netip.Prefix }

// UnmarshalText implements encoding.TextUnmarshaler.
func (n *Network) UnmarshalText(text []byte) (err error) {
	value := strings.TrimSpace(string(text))
	if address, parseErr := netip.ParseAddr(value); parseErr == nil {
		value = fmt.Sprintf("%s/%d", address, address.BitLen())
	}
	n.Prefix, err = netip.ParsePrefix(value)
	return err
}

// Load parses and validates the environment variables.
func Load(environment map[string]string) (Config, error) {
	settings, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	// env names the struct field, but the operator knows the variable.
	if failure, ok := errors.AsType[env.ParseError](err); ok {
		field, _ := reflect.TypeFor[Config]().FieldByName(failure.Name)
		return Config{}, fmt.Errorf("%s is invalid: %w", field.Tag.Get("env"), failure.Err)
	}
	if err != nil {
		return Config{}, err
	}
	return settings, settings.validate()
}

func (c Config) validate() error {
	failures := []error{
		validateURL("DATABASE_URL", c.DatabaseURL, "postgres", "postgresql"),
		validateURL("REDIS_URL", c.RedisURL, "redis", "rediss"),
		validateURL("SMTP_URL", c.SMTPURL, "smtp", "smtps"),
		validateURL("MEDIA_BUCKET_URL", c.MediaBucketURL, "file", "s3"),
	}
	addFailure := func(format string, args ...any) {
		failures = append(failures, fmt.Errorf(format, args...))
	}
	if len(c.JWTSecret) < minSecretBytes {
		addFailure("JWT_SECRET must have at least %d bytes, got %d", minSecretBytes, len(c.JWTSecret))
	}
	if _, err := mail.ParseAddress(c.MailFrom); err != nil {
		addFailure("MAIL_FROM must be an email address, got %q", c.MailFrom)
	}
	if _, _, err := net.SplitHostPort(c.ListenAddr); err != nil {
		addFailure("LISTEN_ADDR must be host:port or :port, got %q", c.ListenAddr)
	}
	if c.MediaQuotaBytes < 1 {
		addFailure("MEDIA_QUOTA_BYTES must be positive, got %d", c.MediaQuotaBytes)
	}
	if c.SignInIPLimit < 1 {
		addFailure("SIGN_IN_IP_LIMIT must be positive, got %d", c.SignInIPLimit)
	}
	for _, origin := range c.AllowedOrigins {
		isWildcard := origin == "*" && len(c.AllowedOrigins) == 1
		if !isWildcard && !isOrigin(strings.TrimSpace(origin)) {
			addFailure("ALLOWED_ORIGINS must be * or a list of http(s)://host[:port], got %q", origin)
		}
	}
	return errors.Join(failures...)
}

// validateURL omits the value from its error, because a URL can hold a password.
func validateURL(name, value string, schemes ...string) error {
	if value == "" {
		return fmt.Errorf("%s is required", name)
	}
	if parsed, err := url.Parse(value); err != nil || !slices.Contains(schemes, parsed.Scheme) {
		return fmt.Errorf("%s must be a URL with the scheme %s", name, strings.Join(schemes, " or "))
	}
	return nil
}

func isOrigin(value string) bool {
	parsed, err := url.Parse(value)
	if err != nil || parsed.Host == "" || strings.Contains(value, "*") {
		return false
	}
	return value == "http://"+parsed.Host || value == "https://"+parsed.Host
}
