package naming

import (
	"embed"
	"strings"
	"sync"
	"unicode"

	"sefer/internal/amharic"

	"golang.org/x/text/unicode/norm"
)

//go:embed glossary/*.txt
var glossaryFiles embed.FS

// glossarySources lists the files in order of precedence. Each line has the form
// "English, variant, ... = Amharic, variant, ...", and the first form of each side is the output.
var glossarySources = []struct {
	path string
	kind tokenKind
}{
	{"glossary/organizations.txt", kindProper},
	{"glossary/nouns.txt", kindNoun},
	{"glossary/terms.txt", kindTerm},
	{"glossary/names.txt", kindProper},
	{"glossary/words.txt", kindProper},
	{"glossary/loanwords.txt", kindProper},
}

const maxPhraseWordCount = 5

// entry is the translation of a word or phrase.
type entry struct {
	text string
	kind tokenKind
}

// dictionary maps the key of a word or phrase to its translation.
type dictionary map[string]entry

// glossary holds both directions of the embedded files. It is read-only.
type glossary struct {
	toAmharic dictionary
	toEnglish dictionary
}

var loadGlossary = sync.OnceValue(func() glossary {
	loaded := glossary{toAmharic: dictionary{}, toEnglish: dictionary{}}
	for _, source := range glossarySources {
		content, err := glossaryFiles.ReadFile(source.path)
		if err != nil {
			panic(err)
		}
		for line := range strings.Lines(string(content)) {
			englishSide, amharicSide, isEntry := strings.Cut(strings.TrimSpace(line), " = ")
			if !isEntry {
				continue
			}
			englishForms, amharicForms := strings.Split(englishSide, ", "), strings.Split(amharicSide, ", ")
			loaded.toAmharic.addForms(englishForms, entry{amharicForms[0], source.kind})
			loaded.toEnglish.addForms(amharicForms, entry{englishForms[0], source.kind})
		}
	}
	return loaded
})

// addForms maps each form to translation, unless the form already has one.
func (d dictionary) addForms(forms []string, translation entry) {
	for _, form := range forms {
		key := buildPhraseKey(splitName(form))
		if _, exists := d[key]; !exists {
			d[key] = translation
		}
	}
}

// matchPhrase returns the translation of the longest known phrase at the start of tokens,
// and the count of tokens that it covers, which is 0 if there is none.
func (d dictionary) matchPhrase(tokens []token) (token, int) {
	for tokenCount := min(maxPhraseWordCount, len(tokens)); tokenCount > 0; tokenCount-- {
		if translation, ok := d[buildPhraseKey(tokens[:tokenCount])]; ok {
			separator := tokens[tokenCount-1].separator
			if strings.Contains(separator, ".") || strings.HasSuffix(translation.text, ".") || precedesNumber(tokens[tokenCount:], separator) {
				separator = " " // An abbreviation was joined to the next word: "St.George", "ቅ/ገብርኤል", "No1".
			}
			return token{translation.text, translation.kind, separator}, tokenCount
		}
	}
	return token{}, 0
}

func precedesNumber(following []token, separator string) bool {
	return separator == "" && len(following) > 0 && following[0].kind == kindNumber
}

func buildPhraseKey(tokens []token) string {
	keys := make([]string, len(tokens))
	for index, current := range tokens {
		keys[index] = buildWordKey(current.text)
	}
	return strings.Join(keys, " ")
}

// buildWordKey folds case, diacritics, apostrophes and Ethiopic homophones.
func buildWordKey(word string) string {
	return amharic.Normalize(strings.ReplaceAll(removeDiacritics(strings.ToLower(word)), "'", ""))
}

func removeDiacritics(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsMark(character) {
			return -1
		}
		return character
	}, norm.NFD.String(text))
}
