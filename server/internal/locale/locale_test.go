package locale_test

import (
	"testing"

	"sefer/internal/locale"

	"github.com/stretchr/testify/assert"
)

func TestParseAcceptLanguageHonoursQualityValues(t *testing.T) {
	assert.Equal(t, locale.Amharic, locale.ParseAcceptLanguage("en;q=0.5, am-ET"))
}

func TestParseAcceptLanguageDefaultsToEnglish(t *testing.T) {
	assert.Equal(t, locale.English, locale.ParseAcceptLanguage("fr"))
}

func TestDetectLanguageReadsAmharicWithLatinNameAsAmharic(t *testing.T) {
	assert.Equal(t, locale.Amharic, locale.DetectLanguage("Tomoca ቡናው በጣም ጥሩ ነው"))
}

func TestDetectLanguageReadsEnglishWithEthiopicWordAsEnglish(t *testing.T) {
	assert.Equal(t, locale.English, locale.DetectLanguage("The ሽሮ was excellent"))
}
