package apptest

import (
	"regexp"
	"strings"
	"time"

	"sefer/dev/fakes"
	"sefer/internal/api"
	"sefer/internal/model"

	"github.com/stretchr/testify/require"
)

const (
	emailTimeout      = 30 * time.Second
	emailPollInterval = 20 * time.Millisecond
)

var signInCodePattern = regexp.MustCompile(`[0-9]{6}`)

// RequestEmail asks for a sign-in code as client and returns the email. It needs StartWorker.
func (s *Server) RequestEmail(client *Client, address string) fakes.Email {
	s.t.Helper()
	listEmails := func() []fakes.Email { return s.Fakes.Mailbox.ListEmails(strings.TrimSpace(address)) }
	previousCount := len(listEmails())
	client.Post("/auth/code", api.CodeRequest{Email: address}).RequireSuccess()
	require.Eventually(s.t, func() bool { return len(listEmails()) > previousCount }, emailTimeout, emailPollInterval)
	return listEmails()[0]
}

// RequestCode returns a new sign-in code of address. It needs StartWorker.
func (s *Server) RequestCode(address string) string {
	s.t.Helper()
	return FindSignInCode(s.RequestEmail(s.NewVisitor(), address))
}

// FindSignInCode returns the code in email.
func FindSignInCode(email fakes.Email) string {
	return signInCodePattern.FindString(email.Subject)
}

// VerifyCode calls POST /auth/verify as a visitor.
func (s *Server) VerifyCode(address, code string) Response {
	return s.NewVisitor().Post("/auth/verify", api.CodeVerification{Email: address, Code: code})
}

// SignInByEmail returns a Client that went through the code flow. It needs StartWorker.
func (s *Server) SignInByEmail(address string) *Client {
	s.t.Helper()
	session := Decode[api.Session](s.VerifyCode(address, s.RequestCode(address)))
	client := s.NewVisitor()
	client.User = &model.User{}
	require.NoError(s.t, s.DB.Take(client.User, "id = ?", session.User.ID).Error)
	client.Header.Set("Authorization", "Bearer "+session.Token)
	return client
}

// Register is SignInByEmail followed by the name and the acceptance of the rules.
func (s *Server) Register(address string) *Client {
	s.t.Helper()
	client := s.SignInByEmail(address)
	client.Patch("/me", api.ProfileChanges{DisplayName: new("Test member"), AcceptsRules: new(true)}).RequireSuccess()
	return client
}
