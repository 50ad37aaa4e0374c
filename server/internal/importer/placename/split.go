package placename

import (
	"regexp"
	"slices"
	"strings"
	"unicode"

	"sefer/internal/amharic"
)

// Names are the names of one place by script. En or Am is empty if the source gives none.
type Names struct {
	En      string
	Am      string
	Aliases []string
}

// maxLength is the length in code points above which a value is a description, not a name.
const maxLength = 120

var (
	// scriptRunPattern matches from a letter up to the next letter of the other script.
	scriptRunPattern = regexp.MustCompile(`[^\pL]*(?:\p{Latin}[^\p{Ethiopic}]*|\p{Ethiopic}[^\p{Latin}]*)`)
	listPattern      = regexp.MustCompile(`;|\s/\s`)
	// tigrinyaWords are generic words of Tigrinya, which Amharic readers do not use.
	tigrinyaWords = NewWordSet("ባንኪ ንግዲ ጨንፈር መደቀሲ መዕረፊ ኣጋይሽ ትምህርቲ ብርኪ ነዳዲ መዐደሊ ዕዳጋ ጥዕና ምግቢ")
)

// Split cleans values, most trusted first, and sorts them by script. A value may hold several names,
// as in "ወዜ ሆቴል / Woze Hotel". The first name of each script is chosen and the others become aliases.
// Text in a third script is dropped, as is a name that isRejected accepts.
func Split(isRejected func(string) bool, values ...string) Names {
	var names Names
	var tigrinyaNames []string
	for _, value := range values {
		for _, name := range listNames(value) {
			switch {
			case isRejected(name):
			case !amharic.HasEthiopic(name):
				names.Add(&names.En, name)
			case tigrinyaWords.OccursIn(name):
				tigrinyaNames = append(tigrinyaNames, name)
			default:
				names.Add(&names.Am, name)
			}
		}
	}
	for _, name := range tigrinyaNames {
		if names.En == "" {
			names.Add(&names.Am, name)
		} else {
			names.AddAlias(name)
		}
	}
	return names
}

// Add sets field, which is En or Am, to name, or adds name as an alias if field is already set.
func (n *Names) Add(field *string, name string) {
	if *field == "" {
		*field = name
	}
	n.AddAlias(name)
}

// AddAlias adds alias unless a name or another alias has the same words.
func (n *Names) AddAlias(alias string) {
	words := ListWords(alias)
	hasSameWords := func(name string) bool { return slices.Equal(ListWords(name), words) }
	if len(words) > 0 && !hasSameWords(n.En) && !hasSameWords(n.Am) && !slices.ContainsFunc(n.Aliases, hasSameWords) {
		n.Aliases = append(n.Aliases, alias)
	}
}

// listNames returns the cleaned names in value.
func listNames(value string) []string {
	var names []string
	for _, item := range listPattern.Split(strings.Map(dropOtherScript, value), -1) {
		if notePattern.MatchString(item) {
			continue
		}
		for _, part := range splitScripts(Clean(item)) {
			name := CorrectSpelling(Clean(part))
			if strings.ContainsFunc(name, unicode.IsLetter) && len([]rune(name)) <= maxLength {
				names = append(names, name)
			}
		}
	}
	return names
}

func dropOtherScript(character rune) rune {
	if unicode.IsLetter(character) && !unicode.In(character, unicode.Latin, unicode.Ethiopic) {
		return -1
	}
	return character
}

// splitScripts separates a name from its translation. It leaves one name in two scripts, such as
// "ABC ሆቴል" or "ሸዋ Mini ገበያ", in one piece.
func splitScripts(text string) []string {
	runs := scriptRunPattern.FindAllString(text, -1)
	if len(runs) != 2 || slices.ContainsFunc(runs, IsGeneric) {
		return []string{text}
	}
	first, second := len(ListWords(runs[0])), len(ListWords(runs[1]))
	// A translation has a similar number of words.
	if max(first, second) > 3*min(first, second) {
		return []string{text}
	}
	return runs
}

// IsMixed reports whether name has letters of both scripts.
func IsMixed(name string) bool {
	return amharic.HasEthiopic(name) && strings.ContainsFunc(name, func(character rune) bool { return unicode.Is(unicode.Latin, character) })
}

// List returns the names that are set, and then the aliases.
func (n Names) List() []string {
	return slices.DeleteFunc(append([]string{n.En, n.Am}, n.Aliases...), func(name string) bool { return name == "" })
}
