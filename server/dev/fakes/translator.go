package fakes

import (
	"context"
	"errors"

	"sefer/internal/locale"
)

// Translator translates between the two sides of each known text and fails for any other text.
type Translator struct {
	Texts []locale.Text
}

// Translate implements translation.Translator.
func (t Translator) Translate(_ context.Context, text string, target locale.Language) (string, error) {
	for _, known := range t.Texts {
		if text == known.En || text == known.Am {
			return known.In(target), nil
		}
	}
	return "", errors.New("text is not in the fake translator's Texts")
}
