package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daybinder/server/internal/config"
)

func buildEnvironment() map[string]string {
	return map[string]string{
		"DATABASE_URL": "postgres://db.example/daybinder",
		"REDIS_URL":    "redis://redis.example",
		"JWT_SECRET":   strings.Repeat("s", 32),
		"SMTP_URL":     "smtp://mail.example",
		"MAIL_FROM":    "Daybinder <sign-in@example.com>",
	}
}

func TestDefaultsTrustNoProxyAndAllowNoOrigin(t *testing.T) {
	settings, err := config.Load(buildEnvironment())

	require.NoError(t, err)
	assert.Empty(t, settings.TrustedProxies)
	assert.Empty(t, settings.AllowedOrigins)
}

func TestEveryMissingSettingIsReportedAtOnce(t *testing.T) {
	_, err := config.Load(map[string]string{"UNRELATED": "1"})

	for name := range buildEnvironment() {
		assert.ErrorContains(t, err, name)
	}
}

func TestInvalidSettingIsNamed(t *testing.T) {
	for name, value := range map[string]string{
		"DATABASE_URL":      "mysql://db.example",
		"REDIS_URL":         "redis.example:6379",
		"JWT_SECRET":        "short",
		"SMTP_URL":          "http://mail.example",
		"MAIL_FROM":         "Daybinder",
		"MEDIA_BUCKET_URL":  "/var/media",
		"MEDIA_QUOTA_BYTES": "0",
		"LISTEN_ADDR":       "8080",
		"ALLOWED_ORIGINS":   "https://preview.example/path",
		"TRUSTED_PROXIES":   "proxy.example",
		"SIGN_IN_IP_LIMIT":  "many",
		"SHUTDOWN_DELAY":    "5",
		"LOG_LEVEL":         "verbose",
	} {
		t.Run(name, func(t *testing.T) {
			environment := buildEnvironment()
			environment[name] = value

			_, err := config.Load(environment)

			assert.ErrorContains(t, err, name)
		})
	}
}

func TestErrorOmitsThePasswordOfAURL(t *testing.T) {
	environment := buildEnvironment()
	environment["DATABASE_URL"] = "postgres://user:confidential@db.example:port"

	_, err := config.Load(environment)

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "confidential")
}
