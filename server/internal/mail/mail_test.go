package mail

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	gomail "github.com/wneessen/go-mail"
)

func TestSTARTTLSIsMandatoryUnlessTheHostIsLoopback(t *testing.T) {
	for smtpURL, expected := range map[string]gomail.TLSPolicy{
		"smtp://mail.example":      gomail.TLSMandatory,
		"smtp://localhost.example": gomail.TLSMandatory,
		"smtp://192.0.2.1:25":      gomail.TLSMandatory,
		"smtp://localhost:1025":    gomail.NoTLS,
		"smtp://127.0.0.1:1025":    gomail.NoTLS,
	} {
		sender, err := NewSender(smtpURL, "sign-in@example.com")

		require.NoError(t, err)
		assert.Equal(t, expected.String(), sender.client.TLSPolicy(), smtpURL)
	}
}

func TestSchemeSelectsTheDefaultPort(t *testing.T) {
	for smtpURL, expected := range map[string]string{
		"smtp://mail.example":       "mail.example:587",
		"smtps://mail.example":      "mail.example:465",
		"smtps://mail.example:2465": "mail.example:2465",
	} {
		sender, err := NewSender(smtpURL, "sign-in@example.com")

		require.NoError(t, err)
		assert.Equal(t, expected, sender.client.ServerAddr())
	}
}
