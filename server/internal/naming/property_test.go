package naming_test

import (
	"strings"
	"testing"
	"unicode"
	"unicode/utf8"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"
)

var nameGenerator = rapid.OneOf(
	rapid.String(),
	rapid.StringMatching(`(([A-Za-z'é]{1,9}|[ሀ-፼]{1,5}|of|the|St|Hotel|ቤት|[0-9]{1,2}(st|ኛ)?)[ ./(),&-]{0,2}){1,7}`),
)

func containsScript(text string, script *unicode.RangeTable) bool {
	return strings.ContainsFunc(text, func(character rune) bool { return unicode.Is(script, character) })
}

func requireSingleScript(t require.TestingT, name string) {
	amharicName, englishName := untrained.ToAmharic(name), untrained.ToEnglish(name)
	require.False(t, containsScript(amharicName, unicode.Latin), "ToAmharic(%q) = %q", name, amharicName)
	require.False(t, containsScript(englishName, unicode.Ethiopic), "ToEnglish(%q) = %q", name, englishName)
	require.True(t, utf8.ValidString(amharicName) && utf8.ValidString(englishName), "invalid UTF-8 for %q", name)
}

func TestGeneratedNameHasNoLetterOfOtherScript(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		requireSingleScript(t, nameGenerator.Draw(t, "name"))
	})
}

func TestToAmharicReturnsTextForEveryLatinWord(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		require.NotEmpty(t, untrained.ToAmharic(rapid.StringMatching(`[A-Za-z]{1,12}`).Draw(t, "word")))
	})
}

func TestToAmharicReturnsTextForNameOfFunctionWords(t *testing.T) {
	require.NotEmpty(t, untrained.ToAmharic("The"))
}

func FuzzGenerator(f *testing.F) {
	for _, name := range []string{"", "Bank of", "of of of", "St. Mary's (No.1)", "የ ና ወ", "፲፱፻ኛ", "K’Inet’Al", "\xff\x00", "ǅ Ⅳ ª"} {
		f.Add(name)
	}
	f.Fuzz(func(t *testing.T, name string) {
		requireSingleScript(t, name)
	})
}
