// Makes TestMain's certificate the only trusted root, on every operating system.
//go:debug x509usefallbackroots=1

package mail

import (
	"crypto/tls"
	"crypto/x509"
	"io"
	"net"
	"net/http/httptest"
	"net/url"
	"testing"
	"time"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	gomail "github.com/wneessen/go-mail"
)

const (
	password = "p@ss/word"
	userInfo = "sender:p%40ss%2Fword@"
)

// serverTLSConfig has a trusted certificate that names 127.0.0.1 but not localhost.
var serverTLSConfig *tls.Config

func TestMain(m *testing.M) {
	certificateSource := httptest.NewTLSServer(nil)
	certificateSource.Close()
	serverTLSConfig = &tls.Config{Certificates: certificateSource.TLS.Certificates}
	roots := x509.NewCertPool()
	roots.AddCert(certificateSource.Certificate())
	x509.SetFallbackRoots(roots)
	m.Run()
}

// delivery describes the session in which a message arrived.
type delivery struct {
	username    string
	isEncrypted bool
}

type smtpSession struct {
	conn       *smtp.Conn
	username   string
	deliveries chan<- delivery
}

func (s *smtpSession) Reset()                               {}
func (s *smtpSession) Logout() error                        { return nil }
func (s *smtpSession) Mail(string, *smtp.MailOptions) error { return nil }
func (s *smtpSession) Rcpt(string, *smtp.RcptOptions) error { return nil }
func (s *smtpSession) AuthMechanisms() []string             { return []string{sasl.Plain} }

func (s *smtpSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, sentPassword string) error {
		if sentPassword != password {
			return smtp.ErrAuthFailed
		}
		s.username = username
		return nil
	}), nil
}

func (s *smtpSession) Data(io.Reader) error {
	_, isEncrypted := s.conn.TLSConnectionState()
	s.deliveries <- delivery{username: s.username, isEncrypted: isEncrypted}
	return nil
}

type tlsMode int

const (
	noTLS tlsMode = iota
	startTLS
	implicitTLS
)

func startSMTPServer(t *testing.T, mode tlsMode) (port string, deliveries chan delivery) {
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	deliveries = make(chan delivery, 1)
	server := smtp.NewServer(smtp.BackendFunc(func(conn *smtp.Conn) (smtp.Session, error) {
		return &smtpSession{conn: conn, deliveries: deliveries}, nil
	}))
	switch mode {
	case noTLS:
		server.AllowInsecureAuth = true
	case startTLS:
		server.TLSConfig = serverTLSConfig
	case implicitTLS:
		listener = tls.NewListener(listener, serverTLSConfig)
	}
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })
	_, port, err = net.SplitHostPort(listener.Addr().String())
	require.NoError(t, err)
	return port, deliveries
}

func sendCode(t *testing.T, smtpURL string) error {
	sender, err := NewSender(smtpURL, "sign-in@example.com")
	require.NoError(t, err)
	return sender.SendCode(t.Context(), "owner@example.com", "123456", time.Minute)
}

// sendCodeWithRemotePolicy connects to loopback with the options that any other host would get.
func sendCodeWithRemotePolicy(t *testing.T, port string) error {
	location, err := url.Parse("smtp://" + userInfo + "mail.example:" + port)
	require.NoError(t, err)
	options, err := buildClientOptions(location)
	require.NoError(t, err)
	client, err := gomail.NewClient("127.0.0.1", options...)
	require.NoError(t, err)
	sender := Sender{client: client, from: "sign-in@example.com"}
	return sender.SendCode(t.Context(), "owner@example.com", "123456", time.Minute)
}

func TestSenderLogsInOverImplicitTLS(t *testing.T) {
	port, deliveries := startSMTPServer(t, implicitTLS)

	require.NoError(t, sendCode(t, "smtps://"+userInfo+"127.0.0.1:"+port))

	assert.Equal(t, delivery{username: "sender", isEncrypted: true}, <-deliveries)
}

func TestSenderLogsInAfterSTARTTLS(t *testing.T) {
	port, deliveries := startSMTPServer(t, startTLS)

	require.NoError(t, sendCodeWithRemotePolicy(t, port))

	assert.Equal(t, delivery{username: "sender", isEncrypted: true}, <-deliveries)
}

func TestSenderLogsInWithoutTLSOnLoopback(t *testing.T) {
	port, deliveries := startSMTPServer(t, noTLS)

	require.NoError(t, sendCode(t, "smtp://"+userInfo+"127.0.0.1:"+port))

	assert.Equal(t, delivery{username: "sender"}, <-deliveries)
}

func TestSenderRefusesARemoteServerWithoutSTARTTLS(t *testing.T) {
	port, _ := startSMTPServer(t, noTLS)

	assert.ErrorContains(t, sendCodeWithRemotePolicy(t, port), "does not support STARTTLS")
}

func TestSenderRefusesACertificateForAnotherHost(t *testing.T) {
	port, _ := startSMTPServer(t, implicitTLS)

	assert.ErrorAs(t, sendCode(t, "smtps://localhost:"+port), new(x509.HostnameError))
}

func TestLoginErrorOmitsThePassword(t *testing.T) {
	port, _ := startSMTPServer(t, implicitTLS)

	err := sendCode(t, "smtps://sender:incorrect@127.0.0.1:"+port)

	require.ErrorContains(t, err, "535")
	assert.NotContains(t, err.Error(), "incorrect")
}
