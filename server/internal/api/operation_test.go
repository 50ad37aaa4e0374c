package api_test

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"sefer/internal/app/apptest"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func readMetrics(server *apptest.Server) string {
	recorder := httptest.NewRecorder()
	server.Services.Metrics.NewHandler().ServeHTTP(recorder, httptest.NewRequest(http.MethodGet, "/metrics", nil))
	return recorder.Body.String()
}

// serveRequest returns after all middleware has, which a client's response does not wait for.
func serveRequest(server *apptest.Server, method, path string) {
	server.Router.ServeHTTP(httptest.NewRecorder(), httptest.NewRequest(method, path, nil))
}

func TestMetricsCountRequestsByRoutePattern(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)

	serveRequest(server, http.MethodGet, "/places/"+uuid.NewString())
	serveRequest(server, http.MethodGet, "/places/"+uuid.NewString())

	assert.Contains(t, readMetrics(server), `sefer_http_requests_total{route="GET /places/:id",status="404"} 2`)
}

func TestMetricsCountUnknownRoutesInOneSeries(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)

	serveRequest(server, http.MethodGet, "/first")
	serveRequest(server, "BREW", "/second")

	assert.Contains(t, readMetrics(server), `sefer_http_requests_total{route="unknown",status="404"} 2`)
}

func TestPublicPortServesNoMetrics(t *testing.T) {
	t.Parallel()

	assert.Equal(t, http.StatusNotFound, apptest.NewServer(t).NewVisitor().Get("/metrics").Status)
}

func TestBlockedQueryIsUnavailableAfterRequestTimeout(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t, apptest.WithEnvironment(map[string]string{"REQUEST_TIMEOUT": "100ms"}))
	blocker := server.DB.Begin()
	defer blocker.Rollback()
	require.NoError(t, blocker.Exec("LOCK TABLE places").Error)

	actual := server.NewVisitor().Get("/places/" + uuid.NewString())

	assert.Equal(t, http.StatusServiceUnavailable, actual.Status)
}

func TestValidationRefusesNilUUID(t *testing.T) {
	t.Parallel()
	member := apptest.NewServer(t).NewMember()

	actual := member.Post("/questions", map[string]any{"id": uuid.Nil, "text": "Is there parking?"})

	assert.Contains(t, actual.GetError().Fields, "id")
}
