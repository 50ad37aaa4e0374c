package naming

import (
	"strings"
	"testing"

	"sefer/internal/amharic"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestGlossaryLinesHaveEnglishLeftAndAmharicRight(t *testing.T) {
	for _, source := range glossarySources {
		content, err := glossaryFiles.ReadFile(source.path)
		require.NoError(t, err)
		for line := range strings.Lines(string(content)) {
			if strings.HasPrefix(line, "#") {
				continue
			}
			englishSide, amharicSide, _ := strings.Cut(line, " = ")
			isValid := !amharic.HasEthiopic(englishSide) && amharic.HasEthiopic(amharicSide) && !hasLatin(amharicSide)
			assert.True(t, isValid, "%s: %q", source.path, line)
		}
	}
}

func TestGlossaryPhrasesAreShortEnoughToMatch(t *testing.T) {
	for _, entries := range []dictionary{loadGlossary().toAmharic, loadGlossary().toEnglish} {
		for key := range entries {
			assert.LessOrEqual(t, len(strings.Fields(key)), maxPhraseWordCount, key)
		}
	}
}
