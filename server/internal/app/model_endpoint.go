package app

import (
	"sefer/internal/config"
	"sefer/internal/guide"
	"sefer/internal/llm"
	"sefer/internal/translation"
)

// useModelEndpoint replaces the model-backed dependencies with clients of LLM_BASE_URL, if it is set.
func (d *Dependencies) useModelEndpoint(settings config.LLM) error {
	if settings.BaseURL == "" {
		return nil
	}
	client, err := llm.NewClient(settings)
	if err != nil {
		return err
	}
	d.Translator = translation.ModelTranslator{Client: client}
	d.GuideModel = guide.EndpointModel{Client: client}
	return nil
}
