package fakes

import (
	"bytes"
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	"net/mail"
	"slices"
	"strings"
	"sync"

	"github.com/emersion/go-smtp"
)

// Email is one received message.
type Email struct {
	To      string `json:"-"`
	Subject string `json:"subject"`
	Text    string `json:"text"`
}

// Mailbox is an SMTP server on loopback that keeps the plain-text messages that it receives.
type Mailbox struct {
	Port      int
	server    *smtp.Server
	onReceive func(Email)
	mutex     sync.Mutex
	emails    []Email
}

// StartMailbox starts a Mailbox that calls onReceive with each message.
func StartMailbox(onReceive func(Email)) (*Mailbox, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return nil, err
	}
	mailbox := &Mailbox{Port: listener.Addr().(*net.TCPAddr).Port, onReceive: onReceive}
	mailbox.server = smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &mailSession{mailbox: mailbox}, nil
	}))
	go func() { _ = mailbox.server.Serve(listener) }()
	return mailbox, nil
}

// ListEmails returns the messages to address, newest first.
func (m *Mailbox) ListEmails(address string) []Email {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	matches := []Email{}
	for _, email := range slices.Backward(m.emails) {
		if strings.EqualFold(email.To, address) {
			matches = append(matches, email)
		}
	}
	return matches
}

// Close stops the server.
func (m *Mailbox) Close() error {
	return m.server.Close()
}

type mailSession struct {
	mailbox   *Mailbox
	recipient string
}

func (s *mailSession) Mail(string, *smtp.MailOptions) error { return nil }
func (s *mailSession) Reset()                               {}
func (s *mailSession) Logout() error                        { return nil }

func (s *mailSession) Rcpt(to string, _ *smtp.RcptOptions) error {
	s.recipient = to
	return nil
}

func (s *mailSession) Data(reader io.Reader) error {
	message, err := mail.ReadMessage(reader)
	if err != nil {
		return err
	}
	subject, err := new(mime.WordDecoder).DecodeHeader(message.Header.Get("Subject"))
	if err != nil {
		return err
	}
	text, err := io.ReadAll(quotedprintable.NewReader(message.Body))
	if err != nil {
		return err
	}
	email := Email{To: s.recipient, Subject: subject, Text: string(bytes.TrimSpace(text))}
	s.mailbox.mutex.Lock()
	s.mailbox.emails = append(s.mailbox.emails, email)
	s.mailbox.mutex.Unlock()
	s.mailbox.onReceive(email)
	return nil
}
