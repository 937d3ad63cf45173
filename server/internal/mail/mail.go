// Package mail sends sign-in codes by SMTP.
package mail

import (
	"context"
	"embed"
	"errors"
	"fmt"
	htmltemplate "html/template"
	"net"
	"net/url"
	"strconv"
	texttemplate "text/template"
	"time"

	gomail "github.com/wneessen/go-mail"
)

//go:embed templates
var templateFiles embed.FS

var (
	textTemplate = texttemplate.Must(texttemplate.ParseFS(templateFiles, "templates/code.txt"))
	htmlTemplate = htmltemplate.Must(htmltemplate.ParseFS(templateFiles, "templates/code.html"))
)

// Sender opens one SMTP connection for each message.
type Sender struct {
	client *gomail.Client
	from   string
}

// NewSender returns a Sender for smtpURL. The scheme smtps means implicit TLS. The scheme smtp means
// mandatory STARTTLS, or no TLS if the host is loopback.
func NewSender(smtpURL, from string) (*Sender, error) {
	server, err := url.Parse(smtpURL)
	if err != nil {
		return nil, errors.New("SMTP_URL must be a URL")
	}
	options, err := buildClientOptions(server)
	if err != nil {
		return nil, err
	}
	client, err := gomail.NewClient(server.Hostname(), options...)
	if err != nil {
		return nil, fmt.Errorf("SMTP_URL is invalid: %w", err)
	}
	return &Sender{client: client, from: from}, nil
}

func buildClientOptions(server *url.URL) ([]gomail.Option, error) {
	port := gomail.DefaultPortTLS
	transport := gomail.WithTLSPolicy(gomail.TLSMandatory)
	mechanism := gomail.SMTPAuthAutoDiscover
	switch host := server.Hostname(); {
	case server.Scheme == "smtps":
		port, transport = gomail.DefaultPortSSL, gomail.WithSSL()
	case host == "localhost" || net.ParseIP(host).IsLoopback():
		// Without TLS, discovery would exclude PLAIN.
		transport, mechanism = gomail.WithTLSPolicy(gomail.NoTLS), gomail.SMTPAuthPlainNoEnc
	}
	if server.Port() != "" {
		var err error
		if port, err = strconv.Atoi(server.Port()); err != nil {
			return nil, fmt.Errorf("SMTP_URL must have a valid port, got %q", server.Port())
		}
	}

	options := []gomail.Option{transport, gomail.WithPort(port)}
	if server.User != nil {
		password, _ := server.User.Password()
		options = append(options,
			gomail.WithSMTPAuth(mechanism), gomail.WithUsername(server.User.Username()), gomail.WithPassword(password))
	}
	return options, nil
}

// SendCode emails a sign-in code that is valid for lifetime.
func (s *Sender) SendCode(ctx context.Context, email, code string, lifetime time.Duration) error {
	content := map[string]any{"Code": code, "Email": email, "Minutes": int(lifetime.Minutes())}
	message := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	message.Subject(code + " is your Daybinder code")
	message.SetGenHeader("Auto-Submitted", "auto-generated")
	err := errors.Join(
		message.From(s.from),
		message.To(email),
		message.SetBodyTextTemplate(textTemplate, content),
		message.AddAlternativeHTMLTemplate(htmlTemplate, content),
	)
	if err != nil {
		return fmt.Errorf("build sign-in message: %w", err)
	}
	if err := s.client.DialAndSendWithContext(ctx, message); err != nil {
		return fmt.Errorf("send sign-in message: %w", err)
	}
	return nil
}
