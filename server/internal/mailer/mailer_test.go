package mailer_test

import (
	"testing"

	"sefer/dev/fakes"
	"sefer/internal/config"
	"sefer/internal/mailer"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var message = mailer.Message{To: "member@sefer.test", Subject: "123456 የሰፈር መግቢያ ኮድዎ ነው", Text: "ኮድ = 123456"}

func startMailer(t *testing.T) (mailer.Mailer, *fakes.Mailbox) {
	t.Helper()
	mailbox, err := fakes.StartMailbox(func(fakes.Email) {})
	require.NoError(t, err)
	t.Cleanup(func() { _ = mailbox.Close() })
	return mailer.Mailer{Settings: config.SMTP{Host: "127.0.0.1", Port: mailbox.Port, From: "Sefer <sefer@sefer.test>"}}, mailbox
}

func TestSendPreservesEthiopicText(t *testing.T) {
	sender, mailbox := startMailer(t)

	require.NoError(t, sender.Send(message))

	expected := []fakes.Email{{To: message.To, Subject: message.Subject, Text: message.Text}}
	assert.Equal(t, expected, mailbox.ListEmails(message.To))
}

func TestSendRefusesPlaintextWhenTLSIsRequired(t *testing.T) {
	sender, mailbox := startMailer(t)
	sender.Settings.RequireTLS = true

	require.ErrorContains(t, sender.Send(message), "STARTTLS")
	assert.Empty(t, mailbox.ListEmails(message.To))
}
