package api_test

import (
	"net/http"
	"strings"
	"testing"

	"sefer/internal/api"
	"sefer/internal/app/apptest"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
)

func TestUnknownRouteAnswersInErrorFormat(t *testing.T) {
	t.Parallel()
	response := apptest.NewServer(t).NewVisitor().Get("/unknown")

	assert.Equal(t, "not_found", response.GetError().Code)
}

func TestErrorMessageFollowsAcceptLanguage(t *testing.T) {
	t.Parallel()
	visitor := apptest.NewServer(t).NewVisitor()
	visitor.Header.Set("Accept-Language", "am-ET")

	assert.Equal(t, "ለመቀጠል እባክዎ ይግቡ።", visitor.Get("/me/saved").GetError().Message)
}

func TestValidationNamesFieldAndLimitAfterTrimming(t *testing.T) {
	t.Parallel()
	member := apptest.NewServer(t).NewMember()

	response := member.Post("/reviews", map[string]any{
		"id": uuid.New(), "placeId": uuid.New(), "rating": 5, "text": "Too short" + strings.Repeat(" ", 30),
	})

	assert.Equal(t, map[string]string{"text": "Write at least 20 characters."}, response.GetError().Fields)
}

func TestValidationRefusesNULInQueryParameter(t *testing.T) {
	t.Parallel()
	response := apptest.NewServer(t).NewVisitor().Get("/places?q=a%00b")

	assert.Equal(t, http.StatusUnprocessableEntity, response.Status)
}

func TestValidationRefusesOversizedBody(t *testing.T) {
	t.Parallel()
	response := apptest.NewServer(t).NewVisitor().Post("/auth/code", map[string]any{"email": strings.Repeat("a", 70_000)})

	assert.Equal(t, http.StatusRequestEntityTooLarge, response.Status)
}

func TestMatchingETagAnswersNotModified(t *testing.T) {
	t.Parallel()
	visitor := apptest.NewServer(t).NewVisitor()
	visitor.Header.Set("If-None-Match", visitor.Get("/healthz").Header.Get("ETag"))

	assert.Equal(t, http.StatusNotModified, visitor.Get("/healthz").Status)
}

func TestWriteRateLimitIgnoresForwardedForFromUntrustedPeer(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t, apptest.WithEnvironment(map[string]string{"RATE_LIMIT_WRITES_PER_MINUTE": "1"}))
	visitor := server.NewVisitor()
	visitor.Post("/auth/code", nil)
	visitor.Header.Set("X-Forwarded-For", "203.0.113.7")

	assert.Equal(t, http.StatusTooManyRequests, visitor.Post("/auth/code", nil).Status)
}

func TestReadinessIsDegradedWithoutRedis(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	server.Fakes.Redis.Close()

	actual := apptest.Decode[api.Health](server.NewVisitor().Get("/readyz"))

	assert.Equal(t, api.Health{Status: api.HealthStatusDegraded, Unavailable: &[]string{"redis"}}, actual)
}
