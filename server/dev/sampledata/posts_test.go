package sampledata_test

import (
	"testing"

	"sefer/dev/fakes"
	"sefer/dev/sampledata"
	"sefer/internal/locale"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestFakeTranslatorTranslatesEveryDemoPostBothWays(t *testing.T) {
	translator := fakes.Translator{Texts: sampledata.ListPostTexts()}
	for _, text := range translator.Texts {
		for source, expected := range map[string]locale.Language{text.En: locale.Amharic, text.Am: locale.English} {
			translated, err := translator.Translate(t.Context(), source, expected)

			require.NoError(t, err)
			assert.Equal(t, expected, locale.DetectLanguage(translated), source)
		}
	}
}

func TestFakeTranslatorFailsForOtherText(t *testing.T) {
	translator := fakes.Translator{Texts: sampledata.ListPostTexts()}

	_, actual := translator.Translate(t.Context(), "A text that is not a demo post.", locale.Amharic)

	assert.Error(t, actual)
}
