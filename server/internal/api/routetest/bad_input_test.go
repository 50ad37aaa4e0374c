package routetest

import (
	"bytes"
	"encoding/json"
	"fmt"
	"maps"
	"math/rand/v2"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"

	"sefer/internal/app/apptest"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const (
	seed          = 2027
	formType      = "multipart/form-data; boundary=b"
	fileHeader    = "--b\r\nContent-Disposition: form-data; name=\"file\"; filename=\"f\"\r\n\r\n"
	bodyByteLimit = 64 << 10
)

// malformedBodies are pairs of a content type and a body.
var malformedBodies = [][2]string{
	{"application/json", ""},
	{"application/json", "null"},
	{"application/json", "[]"},
	{"application/json", "{}"},
	{"application/json", `{"text":NaN}`},
	{"application/json", `{"text":"unterminated`},
	{"application/json", strings.Repeat("[", 20_000)},
	{"application/json", `"` + strings.Repeat("a", bodyByteLimit) + `"`},
	{"text/plain", "\xff\x00"},
	{"multipart/form-data", "no boundary"},
	{formType, "--b--\r\n"},
	{formType, "--b\r\nmalformed header\r\n\r\n"},
	{formType, fileHeader + "truncated"},
	{formType, fileHeader + "\r\n--b--\r\n"},
	{formType, fileHeader + "\xff\xd8\xff\xe0 not a photo\r\n--b--\r\n"},
	{formType, strings.Replace(fileHeader, "\r\n\r\n", "\r\nContent-Transfer-Encoding: quoted-printable\r\n\r\n", 1) + "\x00=\r\n--b--\r\n"},
}

var badHeaders = [][2]string{
	{"Accept-Language", "\xff;q=NaN,,"},
	{"If-None-Match", `W/"`},
	{"Range", "bytes=9-1"},
	{"Range", "bytes=99999999999999999999-"},
	{"Range", "bytes=0-1,3-4"},
	{"Range", "\xff"},
	{"Authorization", "Bearer \xff.e30."},
}

// attempt sends a corrupted form of a valid request.
type attempt struct {
	description string
	// breaksSchema is false for a value that the server may accept.
	breaksSchema bool
	send         func(client *apptest.Client, valid request) apptest.Response
}

// findCaller returns the role with the most privileges that may call the route of r.
func (r row) findCaller() role {
	caller := moderator
	for r.expected[caller] != slices.Min(r.expected[:]) {
		caller--
	}
	return caller
}

func TestEveryRouteAnswersBadInputWithoutServerError(t *testing.T) {
	t.Parallel()
	for route, operation := range loadOperations(t) {
		t.Run(route, func(t *testing.T) {
			t.Parallel()
			current := rows[slices.IndexFunc(rows, func(candidate row) bool { return candidate.route == route })]
			f := newFixture(t, startServer(t))
			values := generator{random: rand.New(rand.NewPCG(seed, 0)), foreignIDs: []any{
				f.createUser(), createPlace(f), f.createReview(), createQuestion(f), f.createSuggestion(), f.createGuideAnswer(),
			}}
			valid := current.buildRequest(f)
			for _, bad := range listAttempts(t, values, route, operation) {
				client := f.clients[current.findCaller()]
				actual := bad.send(client, valid)

				assert.Less(t, actual.Status, http.StatusInternalServerError, "%.200s", bad.description)
				if bad.breaksSchema {
					assert.GreaterOrEqual(t, actual.Status, http.StatusBadRequest, "%.200s", bad.description)
				}
				// A successful write consumes its target, so the next attempt needs a new one.
				if actual.Status < http.StatusMultipleChoices && !strings.HasPrefix(route, http.MethodGet) {
					if client.User != nil && client.Get("/me").Status == http.StatusUnauthorized {
						f = newFixture(t, f.Server)
					}
					valid = current.buildRequest(f)
				}
			}
		})
	}
}

func TestEveryRouteRefusesOversizedBody(t *testing.T) {
	t.Parallel()
	client := startServer(t).NewModerator()
	for route, operation := range loadOperations(t) {
		byteLimit := bodyByteLimit
		if declared, ok := operation.Extensions["x-max-body-bytes"].(float64); ok {
			byteLimit = int(declared)
		}
		method, target := request{pathValue: "id"}.getTarget(route)
		// The client waits for the server's answer, and so never writes to a connection that it has closed.
		client.Header.Set("Expect", "100-continue")

		actual := client.Send(method, target, "application/json", bytes.Repeat([]byte(" "), byteLimit+1))

		assert.Equal(t, http.StatusRequestEntityTooLarge, actual.Status, route)
	}
}

func listAttempts(t *testing.T, values generator, route string, operation openapi3.Operation) []attempt {
	var attempts []attempt
	addAttempt := func(name string, value any, breaksSchema bool, send func(*apptest.Client, request) apptest.Response) {
		attempts = append(attempts, attempt{fmt.Sprintf("%s = %+q", name, formatValue(value)), breaksSchema, send})
	}
	for _, reference := range operation.Parameters {
		parameter := reference.Value
		for _, value := range values.generateValues(parameter.Name, parameter.Schema.Value) {
			text := formatValue(value)
			if parameter.In == openapi3.ParameterInPath && text == "" {
				continue
			}
			addAttempt(parameter.Name, text, !isValidParameter(parameter.Schema.Value, text), func(client *apptest.Client, valid request) apptest.Response {
				return replaceParameter(valid, parameter, text).send(client, route)
			})
		}
	}
	if schema := findBodySchema(operation); schema != nil {
		for _, bad := range values.generateChanges(schema) {
			property := getProperties(schema)[bad.name]
			addAttempt(bad.name, bad.value, property != nil && !isValidValue(property, bad.value), func(client *apptest.Client, valid request) apptest.Response {
				valid.body = bad.applyTo(convertToObject(t, valid.body))
				return valid.send(client, route)
			})
		}
	}
	if operation.RequestBody != nil {
		for _, malformed := range malformedBodies {
			addAttempt("body", malformed, malformed[1] != "{}", func(client *apptest.Client, valid request) apptest.Response {
				method, target := valid.getTarget(route)
				return client.Send(method, target, malformed[0], []byte(malformed[1]))
			})
		}
	}
	for _, header := range badHeaders {
		addAttempt(header[0], header[1], false, func(client *apptest.Client, valid request) apptest.Response {
			changed := *client
			changed.Header = client.Header.Clone()
			changed.Header.Set(header[0], header[1])
			return valid.send(&changed, route)
		})
	}
	return attempts
}

func isValidParameter(schema *openapi3.Schema, text string) bool {
	switch {
	case schema.Type.Is("string"):
		return isValidValue(schema, text)
	case schema.Type.Is("boolean"):
		return text == "true" || text == "false"
	default:
		return isValidValue(schema, json.RawMessage(text))
	}
}

func isValidValue(schema *openapi3.Schema, value any) bool {
	encoded, err := json.Marshal(value)
	var decoded any
	return err == nil && json.Unmarshal(encoded, &decoded) == nil && schema.VisitJSON(decoded) == nil
}

func replaceParameter(valid request, parameter *openapi3.Parameter, value string) request {
	if parameter.In == openapi3.ParameterInPath {
		valid.pathValue = value
		return valid
	}
	query := url.Values{}
	maps.Copy(query, valid.query)
	query.Set(parameter.Name, value)
	valid.query = query
	return valid
}

func formatValue(value any) string {
	if raw, ok := value.(json.RawMessage); ok {
		return string(raw)
	}
	return fmt.Sprint(value)
}

func convertToObject(t *testing.T, body any) object {
	encoded, err := json.Marshal(body)
	require.NoError(t, err)
	var converted object
	require.NoError(t, json.Unmarshal(encoded, &converted))
	return converted
}
