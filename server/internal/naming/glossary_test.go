package naming

import (
	"strings"
	"testing"

	"sefer/internal/amharic"

	"github.com/stretchr/testify/assert"
)

func listGlossaryLines() []glossaryLine {
	return append(mustReadGlossary("glossary/*.txt"), mustReadGlossary("glossary/*/*.txt")...)
}

func TestGlossaryLinesHaveEnglishLeftAndAmharicRight(t *testing.T) {
	for _, line := range listGlossaryLines() {
		englishSide, amharicSide := strings.Join(line.english, ", "), strings.Join(line.amharic, ", ")
		isValid := !amharic.HasEthiopic(englishSide) && amharic.HasEthiopic(amharicSide) && !hasLatin(amharicSide)
		assert.True(t, isValid, "%s = %s", englishSide, amharicSide)
	}
}

func TestGlossaryPhrasesAreShortEnoughToMatch(t *testing.T) {
	for _, line := range listGlossaryLines() {
		for _, form := range append(line.english, line.amharic...) {
			assert.LessOrEqual(t, len(splitName(form)), maxPhraseWordCount, form)
		}
	}
}
