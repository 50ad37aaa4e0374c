package apptest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"testing"

	"sefer/internal/api"
	"sefer/internal/model"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// Client calls a Server as one user. Every response is validated against openapi.yaml.
type Client struct {
	// User is nil for a visitor.
	User    *model.User
	Header  http.Header
	baseURL string
	t       testing.TB
}

// Response is a response that has been read completely.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	t      testing.TB
}

// NewClient returns a signed-out Client of the server at baseURL.
func NewClient(t testing.TB, baseURL string) *Client {
	return &Client{Header: http.Header{}, baseURL: baseURL, t: t}
}

// NewVisitor returns a signed-out Client.
func (s *Server) NewVisitor() *Client {
	return NewClient(s.t, s.URL)
}

// NewMember returns a Client that is signed in to a new member account.
func (s *Server) NewMember() *Client {
	return s.SignIn(s.CreateUser(model.RoleMember))
}

// NewModerator returns a Client that is signed in to a new moderator account.
func (s *Server) NewModerator() *Client {
	return s.SignIn(s.CreateUser(model.RoleModerator))
}

// NewOwner returns a Client that is signed in to a new account that owns owned.
func (s *Server) NewOwner(owned *model.Place) *Client {
	owner := s.CreateUser(model.RoleOwner)
	s.CreateApprovedClaim(owner, owned)
	return s.SignIn(owner)
}

// SignIn returns a Client with a new session of user.
func (s *Server) SignIn(user *model.User) *Client {
	token, err := s.Services.Sessions.Create(s.t.Context(), user.ID)
	require.NoError(s.t, err)
	client := s.NewVisitor()
	client.User = user
	client.Header.Set("Authorization", "Bearer "+token)
	return client
}

// Get sends a GET request.
func (c *Client) Get(path string) Response { return c.SendJSON(http.MethodGet, path, nil) }

// Post sends body as JSON.
func (c *Client) Post(path string, body any) Response { return c.SendJSON(http.MethodPost, path, body) }

// Put sends body as JSON.
func (c *Client) Put(path string, body any) Response { return c.SendJSON(http.MethodPut, path, body) }

// Patch sends body as JSON.
func (c *Client) Patch(path string, body any) Response {
	return c.SendJSON(http.MethodPatch, path, body)
}

// Delete sends a DELETE request.
func (c *Client) Delete(path string) Response { return c.SendJSON(http.MethodDelete, path, nil) }

// SendJSON sends body as JSON, or no body if it is nil.
func (c *Client) SendJSON(method, path string, body any) Response {
	c.t.Helper()
	if body == nil {
		return c.Send(method, path, "", nil)
	}
	encoded, err := json.Marshal(body)
	require.NoError(c.t, err)
	return c.Send(method, path, "application/json", encoded)
}

// Send sends body as it is.
func (c *Client) Send(method, path, contentType string, body []byte) Response {
	c.t.Helper()
	request, err := http.NewRequestWithContext(c.t.Context(), method, c.baseURL+path, bytes.NewReader(body))
	require.NoError(c.t, err)
	request.Header = c.Header.Clone()
	if contentType != "" {
		request.Header.Set("Content-Type", contentType)
	}
	received, err := http.DefaultClient.Do(request)
	require.NoError(c.t, err)
	content, err := io.ReadAll(received.Body)
	require.NoError(c.t, err)
	require.NoError(c.t, received.Body.Close())

	response := Response{Status: received.StatusCode, Header: received.Header, Body: content, t: c.t}
	assert.NoError(c.t, validateResponse(request, response), "%s %s breaks openapi.yaml", method, path)
	return response
}

// RequireSuccess stops the test unless the status is 2xx.
func (r Response) RequireSuccess() {
	r.t.Helper()
	require.Less(r.t, r.Status, http.StatusMultipleChoices, "body: %s", r.Body)
}

// GetError returns the body of an error response.
func (r Response) GetError() api.Error {
	r.t.Helper()
	require.GreaterOrEqual(r.t, r.Status, http.StatusBadRequest, "body: %s", r.Body)
	var body api.Error
	require.NoError(r.t, json.Unmarshal(r.Body, &body))
	return body
}

// Decode returns the body of a successful response.
func Decode[T any](response Response) T {
	response.t.Helper()
	response.RequireSuccess()
	var body T
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}
