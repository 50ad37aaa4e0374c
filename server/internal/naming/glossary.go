package naming

import (
	"embed"
	"io/fs"
	"slices"
	"strings"
	"sync"
	"unicode"

	"sefer/internal/amharic"

	"golang.org/x/text/unicode/norm"
)

// Each line of a file has the form "English, variant, ... = Amharic, variant, ...", and the first form of
// each side is the output.
//
//go:embed glossary
var glossaryFiles embed.FS

// glossarySources lists the files in order of precedence.
var glossarySources = []struct {
	pattern string
	kind    tokenKind
}{
	{"glossary/organizations.txt", kindProper},
	{"glossary/nouns.txt", kindNoun},
	{"glossary/terms.txt", kindTerm},
	{"glossary/proper/*.txt", kindProper},
	{"glossary/loanwords/*.txt", kindProper},
}

// senseSources lists the files that take precedence in a name with one of the trigger words, first match first.
var senseSources = []struct {
	pattern  string
	kind     tokenKind
	triggers []string
}{
	{"glossary/senses/church.txt", kindTerm, strings.Fields("church cathedral monastery chapel mosque synagogue")},
	{"glossary/senses/business.txt", kindProper, strings.Fields(`
		academy apartment bakery bar burger cafe coffee drug grocery guest guesthouse hotel lodge lounge mall motel
		pastry pension pharmacy pizza resort restaurant supermarket`)},
}

const maxPhraseWordCount = 6

var keyReplacer = strings.NewReplacer("'", "", " ", "")

// entry is the translation of a word or phrase.
type entry struct {
	text string
	kind tokenKind
}

// dictionary maps the key of a word or phrase to its translation.
type dictionary map[string]entry

// dictionaries are in order of precedence.
type dictionaries []dictionary

// glossary holds the embedded files. It is read-only.
type glossary struct {
	toAmharic dictionary
	toEnglish dictionary
	// senses is parallel to senseSources.
	senses     []dictionary
	vocabulary Vocabulary
}

// glossaryLine holds the forms of one line.
type glossaryLine struct {
	english, amharic []string
}

var loadGlossary = sync.OnceValue(func() glossary {
	loaded := glossary{toAmharic: dictionary{}, toEnglish: dictionary{}}
	var pairs []Pair
	addLine := func(toAmharic dictionary, line glossaryLine, kind tokenKind) {
		toAmharic.addForms(line.english, entry{line.amharic[0], kind})
		for _, form := range line.english {
			pairs = append(pairs, Pair{En: form, Am: line.amharic[0]})
		}
	}
	for _, source := range glossarySources {
		for _, line := range mustReadGlossary(source.pattern) {
			addLine(loaded.toAmharic, line, source.kind)
			loaded.toEnglish.addForms(line.amharic, entry{line.english[0], source.kind})
		}
	}
	for index, source := range senseSources {
		loaded.senses = append(loaded.senses, dictionary{})
		for _, line := range mustReadGlossary(source.pattern) {
			addLine(loaded.senses[index], line, source.kind)
			if source.kind == kindProper { // A translated sense is one-way: ደብረ ሰላም is Debre Selam, not Mount Peace.
				loaded.toEnglish.addForms(line.amharic, entry{line.english[0], source.kind})
			}
		}
	}
	loaded.vocabulary = Learn(pairs)
	return loaded
})

// mustReadGlossary returns the lines of the embedded files that match pattern, without comments.
func mustReadGlossary(pattern string) []glossaryLine {
	paths, err := fs.Glob(glossaryFiles, pattern)
	if err != nil {
		panic(err)
	}
	var lines []glossaryLine
	for _, path := range paths {
		content, err := glossaryFiles.ReadFile(path)
		if err != nil {
			panic(err)
		}
		for line := range strings.Lines(string(content)) {
			if !strings.HasPrefix(line, "#") {
				englishSide, amharicSide, _ := strings.Cut(strings.TrimSpace(line), " = ")
				lines = append(lines, glossaryLine{strings.Split(englishSide, ", "), strings.Split(amharicSide, ", ")})
			}
		}
	}
	return lines
}

// selectSenses returns the translations that depend on the kind of place that tokens name, or nil.
func (g glossary) selectSenses(tokens []token) dictionary {
	for index, source := range senseSources {
		if slices.ContainsFunc(tokens, func(current token) bool { return slices.Contains(source.triggers, strings.ToLower(current.text)) }) {
			return g.senses[index]
		}
	}
	return nil
}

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
func (d dictionaries) matchPhrase(tokens []token) (token, int) {
	for tokenCount := min(maxPhraseWordCount, len(tokens)); tokenCount > 0; tokenCount-- {
		if translation, ok := d.findEntry(buildPhraseKey(tokens[:tokenCount])); ok {
			separator := tokens[tokenCount-1].separator
			if strings.Contains(separator, ".") || strings.HasSuffix(translation.text, ".") || precedesNumber(tokens[tokenCount:], separator) {
				separator = " " // An abbreviation was joined to the next word: "St.George", "ቅ/ገብርኤል", "No1".
			}
			return token{translation.text, translation.kind, separator}, tokenCount
		}
	}
	return token{}, 0
}

func (d dictionaries) findEntry(key string) (entry, bool) {
	for _, entries := range d {
		if found, ok := entries[key]; ok {
			return found, true
		}
	}
	return entry{}, false
}

func precedesNumber(following []token, separator string) bool {
	return separator == "" && len(following) > 0 && following[0].kind == kindNumber
}

// buildPhraseKey ignores spaces, which writers add and omit freely (ቤተክርስቲያን, Sun Rise).
func buildPhraseKey(tokens []token) string {
	var key strings.Builder
	for _, current := range tokens {
		key.WriteString(current.text)
	}
	return buildWordKey(key.String())
}

// buildWordKey folds case, diacritics, apostrophes, spaces and Ethiopic homophones.
func buildWordKey(word string) string {
	return amharic.Normalize(keyReplacer.Replace(removeDiacritics(strings.ToLower(word))))
}

func removeDiacritics(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsMark(character) {
			return -1
		}
		return character
	}, norm.NFD.String(text))
}
