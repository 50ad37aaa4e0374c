// Package llmtest runs a chat endpoint on loopback for tests.
package llmtest

import (
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"slices"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
)

// Request is the part of a chat completion request that tests check.
type Request struct {
	Header         http.Header `json:"-"`
	Model          string
	Messages       []struct{ Role, Content string }
	ResponseFormat map[string]any `json:"response_format"`
}

// Endpoint records each request and answers it with one handler.
type Endpoint struct {
	BaseURL  string
	mutex    sync.Mutex
	requests []Request
}

// StartEndpoint starts an Endpoint that stops when the test ends.
func StartEndpoint(t testing.TB, respond http.HandlerFunc) *Endpoint {
	endpoint := &Endpoint{}
	mux := http.NewServeMux()
	mux.HandleFunc("POST /v1/chat/completions", func(writer http.ResponseWriter, request *http.Request) {
		received := Request{Header: request.Header}
		assert.NoError(t, json.NewDecoder(request.Body).Decode(&received))
		endpoint.mutex.Lock()
		endpoint.requests = append(endpoint.requests, received)
		endpoint.mutex.Unlock()
		respond(writer, request)
	})
	server := httptest.NewServer(mux)
	t.Cleanup(server.Close)
	endpoint.BaseURL = server.URL + "/v1"
	return endpoint
}

// GetEnvironment returns the settings that point a server at the Endpoint.
func (e *Endpoint) GetEnvironment() map[string]string {
	return map[string]string{"LLM_BASE_URL": e.BaseURL, "LLM_MODEL": "test-model"}
}

// ListRequests returns the requests so far, oldest first.
func (e *Endpoint) ListRequests() []Request {
	e.mutex.Lock()
	defer e.mutex.Unlock()
	return slices.Clone(e.requests)
}

// RespondWithContent returns a handler whose completion has content as its message.
func RespondWithContent(content string) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) {
		writer.Header().Set("Content-Type", "application/json")
		_ = json.NewEncoder(writer).Encode(map[string]any{
			"choices": []any{map[string]any{"message": map[string]string{"role": "assistant", "content": content}}},
		})
	}
}

// RespondWithStatus returns a handler that answers with status and an error body.
func RespondWithStatus(status int) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) {
		http.Error(writer, `{"error":{"message":"refused by the test endpoint"}}`, status)
	}
}

// WaitForCancellation is a handler that never answers.
func WaitForCancellation(_ http.ResponseWriter, request *http.Request) {
	<-request.Context().Done()
}
