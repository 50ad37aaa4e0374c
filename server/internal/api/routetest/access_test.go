package routetest

import (
	"maps"
	"net/http"
	"slices"
	"strings"
	"sync"
	"testing"

	"sefer"
	"sefer/internal/app/apptest"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var loadDocument = sync.OnceValues(func() (*openapi3.T, error) { return openapi3.NewLoader().LoadFromData(sefer.OpenAPI) })

// loadOperations returns the operations of openapi.yaml by route, each with the parameters of its path.
func loadOperations(t *testing.T) map[string]openapi3.Operation {
	document, err := loadDocument()
	require.NoError(t, err)
	operations := map[string]openapi3.Operation{}
	for path, item := range document.Paths.Map() {
		for method, declared := range item.Operations() {
			operation := *declared
			operation.Parameters = slices.Concat(item.Parameters, declared.Parameters)
			operations[method+" "+path] = operation
		}
	}
	return operations
}

func TestEveryRouteHasRow(t *testing.T) {
	t.Parallel()
	actual := map[string]bool{}
	for _, current := range rows {
		actual[current.route] = true
	}

	assert.ElementsMatch(t, slices.Collect(maps.Keys(loadOperations(t))), slices.Collect(maps.Keys(actual)))
}

func TestEveryRouteAnswersEachRole(t *testing.T) {
	t.Parallel()
	for _, current := range rows {
		t.Run(current.route, func(t *testing.T) {
			t.Parallel()
			f := newFixture(t, startServer(t))
			for caller, expected := range current.expected {
				actual := current.buildRequest(f).send(f.clients[caller], current.route)

				assert.Equal(t, expected, actual.Status, "%s: %.200s", roleNames[caller], actual.Body)
			}
		})
	}
}

func TestEveryRouteHasRateLimit(t *testing.T) {
	t.Parallel()
	client := startServer(t, apptest.WithEnvironment(map[string]string{
		"RATE_LIMIT_READS_PER_SECOND": "0", "RATE_LIMIT_WRITES_PER_MINUTE": "0",
	})).NewVisitor()
	for route := range loadOperations(t) {
		actual := request{pathValue: "id"}.send(client, route)

		assert.Equal(t, http.StatusTooManyRequests, actual.Status, route)
	}
}

func TestEveryInputHasLengthLimit(t *testing.T) {
	t.Parallel()
	for route, operation := range loadOperations(t) {
		for _, parameter := range operation.Parameters {
			assert.Empty(t, listUnlimitedInputs(parameter.Value.Name, parameter.Value.Schema.Value), route)
		}
		if schema := findBodySchema(operation); schema != nil {
			assert.Empty(t, listUnlimitedInputs("body", schema), route)
		}
	}
}

func listUnlimitedInputs(name string, schema *openapi3.Schema) []string {
	var names []string
	switch {
	case schema.Type.Is("string"):
		if schema.MaxLength == nil && schema.Enum == nil && schema.Format == "" && !strings.HasSuffix(schema.Pattern, "}$") {
			names = append(names, name)
		}
	case schema.Type.Is("array"):
		if schema.MaxItems == nil {
			names = append(names, name)
		}
		names = append(names, listUnlimitedInputs(name+"[]", schema.Items.Value)...)
	}
	for property, propertySchema := range getProperties(schema) {
		names = append(names, listUnlimitedInputs(name+"."+property, propertySchema)...)
	}
	return names
}

// findBodySchema returns the schema of the JSON body of operation, or nil if it takes none.
func findBodySchema(operation openapi3.Operation) *openapi3.Schema {
	if operation.RequestBody == nil || operation.RequestBody.Value.Content["application/json"] == nil {
		return nil
	}
	return operation.RequestBody.Value.Content["application/json"].Schema.Value
}

// getProperties returns the properties of schema and of its allOf parts.
func getProperties(schema *openapi3.Schema) map[string]*openapi3.Schema {
	properties := map[string]*openapi3.Schema{}
	for name, reference := range schema.Properties {
		properties[name] = reference.Value
	}
	for _, part := range schema.AllOf {
		maps.Copy(properties, getProperties(part.Value))
	}
	return properties
}
