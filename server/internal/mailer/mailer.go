// Package mailer sends plain-text email by SMTP.
package mailer

import (
	"fmt"
	"strings"

	"sefer/internal/config"

	"github.com/go-mail/mail"
	"github.com/google/uuid"
)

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

// Send delivers message on a new connection. Its error never holds the recipient's address.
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
	if err := dialer.DialAndSend(email); err != nil {
		// SMTP servers quote the address in their refusals, and the caller logs this error.
		return fmt.Errorf("send email: %s", strings.ReplaceAll(err.Error(), message.To, "[recipient]"))
	}
	return nil
}
