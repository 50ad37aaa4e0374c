package api

import (
	"regexp"
	"slices"
	"sync"

	"sefer"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gin-gonic/gin"
)

const (
	operationKey        = "operation"
	defaultMaxBodyBytes = 64 << 10
)

// access is the requirement that an operation puts on its caller.
type access string

const (
	// accessPublic ignores the Authorization header.
	accessPublic access = "public"
	// accessOptional treats a caller without a valid session as a visitor.
	accessOptional  access = "optional"
	accessAccount   access = "account"
	accessPoster    access = "poster"
	accessModerator access = "moderator"
)

// operation holds the rules that openapi.yaml declares for one route.
type operation struct {
	access       access
	parameters   openapi3.Parameters
	bodySchema   *openapi3.Schema
	maxBodyBytes int64
	// isStreaming marks a file transfer or a WebSocket, which REQUEST_TIMEOUT does not limit.
	isStreaming bool
}

// operationIndex maps a method and a Gin route pattern, such as "GET /places/:id", to its operation.
type operationIndex map[string]*operation

var pathParameterPattern = regexp.MustCompile(`\{(\w+)\}`)

var loadOperations = sync.OnceValues(func() (operationIndex, error) {
	document, err := openapi3.NewLoader().LoadFromData(sefer.OpenAPI)
	if err != nil {
		return nil, err
	}
	index := operationIndex{}
	for path, item := range document.Paths.Map() {
		for method, declared := range item.Operations() {
			index[method+" "+pathParameterPattern.ReplaceAllString(path, ":$1")] = newOperation(item, declared)
		}
	}
	return index, nil
})

func newOperation(item *openapi3.PathItem, declared *openapi3.Operation) *operation {
	result := &operation{
		access:       getAccess(declared),
		parameters:   slices.Concat(item.Parameters, declared.Parameters),
		maxBodyBytes: defaultMaxBodyBytes,
		isStreaming:  declared.Extensions["x-streaming"] == true,
	}
	if limit, ok := declared.Extensions["x-max-body-bytes"].(float64); ok {
		result.maxBodyBytes = int64(limit)
	}
	if declared.RequestBody != nil {
		if content := declared.RequestBody.Value.Content["application/json"]; content != nil {
			result.bodySchema = content.Schema.Value
		}
	}
	return result
}

func getAccess(declared *openapi3.Operation) access {
	if name, ok := declared.Extensions["x-access"].(string); ok {
		return access(name)
	}
	switch {
	case declared.Security == nil:
		return accessAccount
	case len(*declared.Security) == 0:
		return accessPublic
	default:
		return accessOptional
	}
}

func (index operationIndex) identify(c *gin.Context) {
	c.Set(operationKey, index[c.Request.Method+" "+c.FullPath()])
}

func getOperation(c *gin.Context) *operation {
	return c.MustGet(operationKey).(*operation)
}
