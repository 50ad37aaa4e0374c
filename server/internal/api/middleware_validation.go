package api

import (
	"encoding/json"
	"errors"
	"io"
	"net/http"
	"strings"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
)

func init() {
	openapi3.DefineStringFormatValidator("uuid", openapi3.NewCallbackValidator(validateID))
}

// validateID refuses the nil UUID too, which GORM reads as the absence of a key.
func validateID(text string) error {
	id, err := uuid.Parse(text)
	if err == nil && id == uuid.Nil {
		return errors.New("id is the nil UUID")
	}
	return err
}

// validateRequest checks the parameters and the JSON body against openapi.yaml.
func validateRequest(c *gin.Context) {
	declared := getOperation(c)
	if c.Request.ContentLength > declared.maxBodyBytes {
		respondWithError(c, errBodyTooLarge)
		return
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, declared.maxBodyBytes)
	if err := validateParameters(c, declared.parameters); err != nil {
		respondWithError(c, err)
		return
	}
	if declared.bodySchema == nil {
		return
	}
	var body any
	if err := json.NewDecoder(c.Request.Body).Decode(&body); err != nil {
		respondToMalformedRequest(c, err)
		return
	}
	body = cleanStrings(body)
	if err := declared.bodySchema.VisitJSON(body, openapi3.MultiErrors()); err != nil {
		respondWithError(c, newValidationError("body", err))
		return
	}
	c.Request.Body = validatedBody{ReadCloser: http.NoBody, value: body}
}

func validateParameters(c *gin.Context, parameters openapi3.Parameters) error {
	input := &openapi3filter.RequestValidationInput{Request: c.Request, PathParams: map[string]string{}}
	for _, parameter := range c.Params {
		input.PathParams[parameter.Key] = parameter.Value
	}
	for _, reference := range parameters {
		parameter := reference.Value
		value := input.PathParams[parameter.Name]
		if parameter.In == openapi3.ParameterInQuery {
			if !parameter.Required && !input.GetQueryParams().Has(parameter.Name) {
				continue
			}
			value = input.GetQueryParams().Get(parameter.Name)
		}
		// PostgreSQL accepts neither a NUL byte nor invalid UTF-8 in text.
		if !utf8.ValidString(value) || strings.ContainsRune(value, 0) {
			return validationError{parameter.Name: invalidValueMessage}
		}
		if err := openapi3filter.ValidateParameter(c.Request.Context(), input, parameter); err != nil {
			return newValidationError(parameter.Name, err)
		}
	}
	return nil
}

// cleanStrings removes NUL bytes and surrounding white space from every string of a decoded JSON value.
func cleanStrings(value any) any {
	switch typed := value.(type) {
	case string:
		return strings.TrimSpace(strings.ReplaceAll(typed, "\x00", ""))
	case []any:
		for index, item := range typed {
			typed[index] = cleanStrings(item)
		}
	case map[string]any:
		for key, item := range typed {
			typed[key] = cleanStrings(item)
		}
	}
	return value
}

// validatedBody makes the generated code bind exactly the value that was validated.
type validatedBody struct {
	io.ReadCloser
	value any
}

func (b validatedBody) ValidatedValue() any {
	return b.value
}
