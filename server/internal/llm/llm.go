// Package llm calls the operator's OpenAI-compatible chat endpoint and decodes its structured output.
package llm

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"maps"
	"net/url"
	"slices"
	"time"

	"sefer/internal/config"

	"github.com/openai/openai-go/v3"
	"github.com/openai/openai-go/v3/option"
)

// Client calls one model at one endpoint.
type Client struct {
	completions openai.ChatCompletionService
	model       string
	timeout     time.Duration
}

// Request is one task for the model.
type Request struct {
	// Instructions is the system message. It must hold no text that a user wrote.
	Instructions string
	// Input is sent as JSON in the user message, so users' text stays inside string values.
	Input any
	// OutputName names the output schema, in letters, digits and underscores.
	OutputName string
	// OutputProperties maps each property of the output object to its JSON Schema. All are required.
	OutputProperties map[string]any
}

// NewClient returns a Client of settings.BaseURL. There is no default endpoint.
func NewClient(settings config.LLM) (*Client, error) {
	endpoint, err := url.Parse(settings.BaseURL)
	if err != nil || endpoint.Host == "" || (endpoint.Scheme != "http" && endpoint.Scheme != "https") {
		return nil, errors.New("LLM_BASE_URL must be an absolute http or https URL")
	}
	if settings.Model == "" {
		return nil, errors.New("LLM_MODEL is required when LLM_BASE_URL is set")
	}
	// Unlike openai.NewClient, the service constructor reads no OPENAI_* variable.
	completions := openai.NewChatCompletionService(
		option.WithBaseURL(settings.BaseURL), option.WithAPIKey(settings.APIKey), option.WithMaxRetries(0))
	return &Client{completions: completions, model: settings.Model, timeout: settings.Timeout}, nil
}

// GenerateJSON runs request once and decodes the model's reply into output.
// Its errors hold no part of the request or the reply, so they can be logged.
func (c *Client) GenerateJSON(ctx context.Context, request Request, output any) error {
	input, err := json.Marshal(request.Input)
	if err != nil {
		return fmt.Errorf("encode model input: %w", err)
	}
	ctx, cancel := context.WithTimeout(ctx, c.timeout)
	defer cancel()
	completion, err := c.completions.New(ctx, openai.ChatCompletionNewParams{
		Model: c.model,
		Messages: []openai.ChatCompletionMessageParamUnion{
			openai.SystemMessage(request.Instructions), openai.UserMessage(string(input)),
		},
		ResponseFormat: newResponseFormat(request),
	})
	if refusal, ok := errors.AsType[*openai.Error](err); ok {
		return fmt.Errorf("model endpoint returned status %d", refusal.StatusCode)
	}
	if err != nil {
		return fmt.Errorf("call model endpoint: %w", err)
	}
	if len(completion.Choices) == 0 {
		return errors.New("model reply has no choices")
	}
	if json.Unmarshal([]byte(completion.Choices[0].Message.Content), output) != nil {
		return fmt.Errorf("model reply is not JSON of schema %s", request.OutputName)
	}
	return nil
}

func newResponseFormat(request Request) openai.ChatCompletionNewParamsResponseFormatUnion {
	return openai.ChatCompletionNewParamsResponseFormatUnion{
		OfJSONSchema: &openai.ResponseFormatJSONSchemaParam{
			JSONSchema: openai.ResponseFormatJSONSchemaJSONSchemaParam{
				Name:   request.OutputName,
				Strict: openai.Bool(true),
				Schema: map[string]any{
					"type":                 "object",
					"properties":           request.OutputProperties,
					"required":             slices.Sorted(maps.Keys(request.OutputProperties)),
					"additionalProperties": false,
				},
			},
		},
	}
}
