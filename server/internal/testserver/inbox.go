package testserver

import (
	"errors"
	"io"
	"regexp"
	"sync/atomic"
	"testing"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"
	gomail "github.com/wneessen/go-mail"
)

// messageTimeout exceeds Timeout because each delivery attempt computes a bcrypt hash, which is slow
// under the race detector.
const messageTimeout = 2 * time.Minute

var codePattern = regexp.MustCompile(`\d{6}`)

// Message is a received email.
type Message struct {
	Recipient string
	Subject   string
	// Code is the six-digit number in the subject.
	Code string
	// Bodies maps each part's content type to its decoded text.
	Bodies map[string]string
}

// Inbox is an SMTP server that keeps what it receives.
type Inbox struct {
	// RefuseNext makes the next delivery fail.
	RefuseNext atomic.Bool

	t        testing.TB
	address  string
	messages chan Message
}

func startInbox(t testing.TB) *Inbox {
	listener := listenOnLoopback(t)
	inbox := &Inbox{t: t, address: listener.Addr().String(), messages: make(chan Message, 100)}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &smtpSession{inbox: inbox}, nil
	}))
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })
	return inbox
}

// ReceiveMessage waits for the next message.
func (i *Inbox) ReceiveMessage() Message {
	i.t.Helper()
	select {
	case message := <-i.messages:
		return message
	case <-time.After(messageTimeout):
		require.FailNow(i.t, "no message arrived within "+messageTimeout.String())
		return Message{}
	}
}

type smtpSession struct {
	inbox     *Inbox
	recipient string
}

func (s *smtpSession) Reset()                               {}
func (s *smtpSession) Logout() error                        { return nil }
func (s *smtpSession) Mail(string, *smtp.MailOptions) error { return nil }

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if s.inbox.RefuseNext.Swap(false) {
		return errors.New("temporary failure")
	}
	s.recipient = recipient
	return nil
}

func (s *smtpSession) Data(reader io.Reader) error {
	parsed, err := gomail.EMLToMsgFromReader(reader)
	if err != nil {
		return err
	}
	subject := parsed.GetGenHeader(gomail.HeaderSubject)[0]
	message := Message{Recipient: s.recipient, Subject: subject, Code: codePattern.FindString(subject), Bodies: map[string]string{}}
	for _, part := range parsed.GetParts() {
		content, err := part.GetContent()
		if err != nil {
			return err
		}
		message.Bodies[part.GetContentType().String()] = string(content)
	}
	s.inbox.messages <- message
	return nil
}
