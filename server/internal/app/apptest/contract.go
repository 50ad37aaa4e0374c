package apptest

import (
	"bytes"
	"io"
	"net/http"
	"strings"
	"sync"

	"sefer"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
)

var loadRouter = sync.OnceValues(func() (routers.Router, error) {
	document, err := openapi3.NewLoader().LoadFromData(sefer.OpenAPI)
	if err != nil {
		return nil, err
	}
	return legacy.NewRouter(document)
})

// validateResponse checks a JSON response against the operation of request in openapi.yaml.
func validateResponse(request *http.Request, response Response) error {
	router, err := loadRouter()
	if err != nil {
		return err
	}
	if !strings.HasPrefix(response.Header.Get("Content-Type"), "application/json") {
		return nil
	}
	route, _, err := router.FindRoute(request)
	if err != nil {
		if response.Status == http.StatusNotFound {
			return nil
		}
		return err
	}
	return openapi3filter.ValidateResponse(request.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Body:                   io.NopCloser(bytes.NewReader(response.Body)),
	})
}
