// Package mailer sends plain-text email by SMTP.
package mailer

import (
	"errors"
	"fmt"
	"net/textproto"

	"sefer/internal/config"

	"github.com/go-mail/mail"
	"github.com/google/uuid"
)

// minPermanentReplyCode is the first SMTP reply code that forbids a retry.
const minPermanentReplyCode = 500

// ErrRejected means that the server refused a message permanently.
var ErrRejected = errors.New("email rejected")

// Message is one email to one address.
type Message struct {
	To      string
	Subject string
	Text    string
}

// Mailer sends messages through one SMTP server.
type Mailer struct {
	Settings config.SMTP
}

// Send delivers message on a new connection. Its error can quote message, so log it through package redact.
func (m Mailer) Send(message Message) error {
	email := mail.NewMessage(mail.SetEncoding(mail.QuotedPrintable))
	email.SetHeader("From", m.Settings.From)
	email.SetHeader("To", message.To)
	email.SetHeader("Subject", message.Subject)
	email.SetHeader("Message-ID", fmt.Sprintf("<%s@%s>", uuid.New(), m.Settings.Host))
	email.SetHeader("Auto-Submitted", "auto-generated")
	email.SetBody("text/plain", message.Text)

	dialer := mail.NewDialer(m.Settings.Host, m.Settings.Port, m.Settings.Username, m.Settings.Password)
	if m.Settings.RequireTLS {
		dialer.StartTLSPolicy = mail.MandatoryStartTLS
	}
	err := dialer.DialAndSend(email)
	if failure, ok := errors.AsType[*mail.SendError](err); ok {
		err = failure.Cause
		if reply, ok := errors.AsType[*textproto.Error](err); ok && reply.Code >= minPermanentReplyCode {
			err = errors.Join(ErrRejected, err)
		}
	}
	if err != nil {
		return fmt.Errorf("send email: %w", err)
	}
	return nil
}
