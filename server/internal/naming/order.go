package naming

import (
	"slices"
	"strings"
	"sync"
)

// genitiveMarker stands for "of" between translation and reordering.
const genitiveMarker = "የ"

const (
	maleSaintTitle   = "ቅዱስ"
	femaleSaintTitle = "ቅድስት"
)

// femaleSaints holds the names that take the feminine title.
var femaleSaints = []string{"ማርያም", "አርሴማ", "ልደታ", "ሥላሴ", "ኪዳነ ምሕረት", "ኪዳነ", "ሐና", "ሃና", "ሀና", "ቴሬዛ", "ድንግል", "በዓታ"}

var loadReligiousNames = sync.OnceValue(func() map[string]bool {
	names := map[string]bool{}
	for _, line := range mustReadGlossary("glossary/proper/religion.txt") {
		names[line.amharic[0]] = true
	}
	return names
})

// applyAmharicGrammar reorders and inflects each part of a translated name, between its punctuation marks.
func applyAmharicGrammar(tokens []token) []token {
	var ordered []token
	for len(tokens) > 0 {
		end := slices.IndexFunc(tokens, func(current token) bool { return current.kind == kindBoundary })
		if end < 0 {
			end = len(tokens)
		}
		ordered = append(ordered, attachConjunctions(reorderPart(omitDenomination(tokens[:end])))...)
		next := min(end+1, len(tokens))
		ordered = append(ordered, tokens[end:next]...)
		tokens = tokens[next:]
	}
	return ordered
}

// omitDenomination drops "Orthodox" from "St. Gabriel Orthodox Church". In Amharic the dedication implies it.
func omitDenomination(part []token) []token {
	for index := 1; index < len(part)-1; index++ {
		if part[index].text == "ኦርቶዶክስ" && part[index+1].text == "ቤተ ክርስቲያን" && slices.ContainsFunc(part[:index], isDedication) {
			return slices.Concat(part[:index], part[index+1:])
		}
	}
	return part
}

func isDedication(current token) bool {
	return current.text == maleSaintTitle || loadReligiousNames()[current.text]
}

// attachConjunctions writes "and" after a translated word as the suffix ና: ባርና ሬስቶራንት.
func attachConjunctions(part []token) []token {
	for index := 1; index < len(part)-1; index++ {
		previous := &part[index-1]
		if part[index].text == "እና" && (previous.kind == kindNoun || previous.kind == kindTerm) && !strings.HasSuffix(previous.text, "ና") {
			previous.separator, part[index].text = "", "ና"
		}
	}
	return part
}

func reorderPart(part []token) []token {
	for index := range len(part) - 1 {
		if part[index].text == maleSaintTitle && slices.Contains(femaleSaints, part[index+1].text) {
			part[index].text = femaleSaintTitle
		}
	}
	for index := 1; index < len(part)-1; index++ {
		if isGenitiveMarker(part[index]) && part[index-1].kind == kindProper && part[index+1].kind == kindProper {
			part[index].text = "ኦፍ" // "Circle of Life" is spelled by sound as a whole.
		}
	}
	if slices.ContainsFunc(part, isGenitiveMarker) {
		return moveGenitivesFirst(part)
	}
	return moveLeadingNounLast(part)
}

// moveGenitivesFirst turns "University of Gondar" into "የጎንደር ዩኒቨርሲቲ". The possessor ends before the
// next noun, so "Lion of Judah Hotel" keeps "Hotel" last.
func moveGenitivesFirst(part []token) []token {
	marker := slices.IndexFunc(part, isGenitiveMarker)
	if marker < 0 {
		return part
	}
	head, rest := part[:marker], moveGenitivesFirst(part[marker+1:])
	if len(head) == 0 || len(rest) == 0 {
		return slices.Concat(head, rest)
	}
	headStart := len(head) - 1
	for headStart > 0 && head[headStart-1].kind == kindTerm {
		headStart--
	}
	possessorEnd := 1
	for possessorEnd < len(rest) && rest[possessorEnd].kind != kindNoun {
		possessorEnd++
	}
	if first := []rune(rest[0].text); len(first) < 4 || string(first[0]) != genitiveMarker {
		rest[0].text = genitiveMarker + rest[0].text
	}
	return slices.Concat(head[:headStart], swapPhrases(head[headStart:], rest[:possessorEnd]), rest[possessorEnd:])
}

// moveLeadingNounLast turns "Hotel Lalibela" into "ላሊበላ ሆቴል" and "Lake Tana Hotel" into "ጣና ሐይቅ ሆቴል".
func moveLeadingNounLast(part []token) []token {
	if len(part) < 2 || part[0].kind != kindNoun {
		return part
	}
	end := 1
	for end < len(part) && part[end].kind == kindProper {
		end++
	}
	if end == 1 {
		return part
	}
	return slices.Concat(swapPhrases(part[:1], part[1:end]), part[end:])
}

// swapPhrases returns second and then first. The separator after both stays at the end.
func swapPhrases(first, second []token) []token {
	swapped := slices.Concat(second, first)
	swapped[len(swapped)-1].separator = second[len(second)-1].separator
	swapped[len(second)-1].separator = " "
	return swapped
}

func isGenitiveMarker(current token) bool {
	return current.text == genitiveMarker
}
