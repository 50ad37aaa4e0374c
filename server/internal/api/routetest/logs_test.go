package routetest

import (
	"errors"
	"io"
	"log/slog"
	"net"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"sefer/internal/app"
	"sefer/internal/app/apptest"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// privateValuePattern matches a token, a sign-in code, an email address, and the position that the rows send.
const privateValuePattern = `eyJ|\b\d{6}\b|@sefer\.test|\b8\.99|\b38\.79`

// captureLog returns an option that logs every level without times and durations, and a reader of that log.
func captureLog(t *testing.T) (apptest.Option, func() string) {
	file, err := os.Create(filepath.Join(t.TempDir(), "server.log"))
	require.NoError(t, err)
	t.Cleanup(func() { _ = file.Close() })
	dropTimes := func(_ []string, attribute slog.Attr) slog.Attr {
		if kind := attribute.Value.Kind(); kind == slog.KindTime || kind == slog.KindDuration {
			return slog.Attr{}
		}
		return attribute
	}
	logger := slog.New(slog.NewTextHandler(file, &slog.HandlerOptions{Level: slog.LevelDebug, ReplaceAttr: dropTimes}))
	return func(_ map[string]string, dependencies *app.Dependencies) { dependencies.Logger = logger }, func() string {
		content, err := os.ReadFile(file.Name())
		require.NoError(t, err)
		return string(content)
	}
}

func TestLogOfEveryRouteHoldsNoPrivateValue(t *testing.T) {
	t.Parallel()
	useLog, readLog := captureLog(t)
	server := startServer(t, useLog)

	for _, current := range rows {
		f := newFixture(t, server)
		current.buildRequest(f).send(f.clients[current.findCaller()], current.route)
	}

	require.Contains(t, readLog(), "route=/auth/verify")
	assert.NotRegexp(t, privateValuePattern, readLog())
}

func TestLogHoldsNoRowThatPostgresQuotes(t *testing.T) {
	t.Parallel()
	useLog, readLog := captureLog(t)
	f := newFixture(t, startServer(t, useLog))
	require.NoError(t, f.DB.Exec(`
		CREATE FUNCTION refuse_row() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN RAISE 'refused %', NEW; END $$;
		CREATE TRIGGER refuse BEFORE INSERT ON users FOR EACH ROW EXECUTE FUNCTION refuse_row();
		CREATE TRIGGER refuse BEFORE INSERT ON suggestions FOR EACH ROW EXECUTE FUNCTION refuse_row()`).Error)

	require.Equal(t, http.StatusInternalServerError, f.clients[visitor].Post("/auth/verify", f.newVerificationBody()).Status)
	require.Equal(t, http.StatusInternalServerError, f.clients[member].Post("/suggestions", newSuggestionBody()).Status)

	require.Contains(t, readLog(), "SQLSTATE P0001")
	assert.NotRegexp(t, privateValuePattern, readLog())
}

// quotingSession refuses a message, and quotes its recipient and its text.
type quotingSession struct {
	recipient string
}

func (s *quotingSession) Mail(string, *smtp.MailOptions) error { return nil }
func (s *quotingSession) Reset()                               {}
func (s *quotingSession) Logout() error                        { return nil }

func (s *quotingSession) Rcpt(to string, _ *smtp.RcptOptions) error {
	s.recipient = to
	return nil
}

func (s *quotingSession) Data(reader io.Reader) error {
	message, err := io.ReadAll(reader)
	_, text, _ := strings.Cut(string(message), "\r\n\r\n")
	return errors.Join(err, errors.New("spam to <"+s.recipient+">: "+strings.Join(strings.Fields(text), " ")))
}

func TestLogHoldsNoEmailThatSMTPServerQuotes(t *testing.T) {
	t.Parallel()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	mailServer := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &quotingSession{}, nil }))
	go func() { _ = mailServer.Serve(listener) }()
	t.Cleanup(func() { _ = mailServer.Close() })
	_, port, err := net.SplitHostPort(listener.Addr().String())
	require.NoError(t, err)
	useLog, readLog := captureLog(t)
	server := startServer(t, useLog, apptest.WithEnvironment(map[string]string{"SMTP_PORT": port}))
	server.StartWorker()

	server.NewVisitor().Post("/auth/code", object{"email": "member@sefer.test"}).RequireSuccess()

	require.Eventually(t, func() bool { return strings.Contains(readLog(), "email rejected") }, 30*time.Second, 20*time.Millisecond)
	assert.NotRegexp(t, privateValuePattern, readLog())
}
