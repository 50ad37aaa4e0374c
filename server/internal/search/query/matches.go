package query

import (
	"cmp"
	"maps"
	"slices"

	"sefer/internal/model"
	"sefer/internal/search/lexicon"
	"sefer/internal/search/term"
)

// listWords returns the words of current with their variants, and with their synonyms if it was understood.
func (p Parser) listWords(current phrase, role Role) []Word {
	if role == RoleCategory || role == RoleTopic {
		word := Word{Text: term.Join(current.words), Role: role}
		word.Matches = p.Names.MatchVariants(word.Text)
		for _, synonym := range lexicon.ListPhrases(current.meaning) {
			word.Matches.Add(synonym, term.Variant)
		}
		return []Word{word}
	}
	var words []Word
	for _, text := range current.words {
		isQualifier := role == RoleName && (current.isKnown || lexicon.IsQualifier(text))
		words = append(words, Word{Text: text, Role: role, IsQualifier: isQualifier, Matches: p.Names.MatchVariants(text)})
	}
	return words
}

// matchNames adds the matches that are less certain than variants.
func (p Parser) matchNames(parsed *Query) {
	// The area is the name in "St. Kirkos Church", and is not in "international school Bole".
	isAreaName := !parsed.IsAreaRequired && !parsed.endsWithAreaAfterCategory()
	hasOtherName := slices.ContainsFunc(parsed.Words, func(word Word) bool {
		return word.Role == RoleArea && isAreaName || word.Role == RoleName && !word.IsQualifier
	})
	for index := range parsed.Words {
		word := &parsed.Words[index]
		if word.Role == RoleName || word.Role == RoleArea {
			word.IsQualifier = word.IsQualifier && hasOtherName
			p.addTranslations(word.Matches, word.Text)
			if word.Role == RoleName {
				p.Names.AddTypos(word.Matches, word.Text)
				p.Names.AddStems(word.Matches, word.Text)
			}
			p.Names.AddSoundAlikes(word.Matches, word.Text)
			p.removeOtherAreas(word)
			if index+1 == len(parsed.Words) {
				p.Names.AddCompletions(word.Matches, word.Text)
			}
		}
		if index > 0 {
			p.matchJoined(&parsed.Words[index-1], word)
		}
	}
	for index := range parsed.Words {
		word := &parsed.Words[index]
		var frequencies [term.Distant + 1]int
		for match, similarity := range word.Matches {
			frequency := p.Names.GetFrequency(match)
			frequencies[max(similarity, term.Near)] += frequency
			word.MatchCount += frequency
		}
		word.Frequency = cmp.Or(frequencies[:]...)
	}
}

func (p Parser) addTranslations(matches term.Matches, text string) {
	for _, translation := range lexicon.ListTranslations(text) {
		for match := range p.Names.MatchVariants(translation) {
			matches.Add(match, term.Near)
		}
	}
}

// matchJoined lets two typed words match one word of a name: "Wolde Mariam" matches ወልደማርያም.
func (p Parser) matchJoined(first, second *Word) {
	if first.Role != RoleName && first.Role != RoleArea {
		return
	}
	matches := p.Names.MatchVariants(first.Text + second.Text)
	p.addTranslations(matches, first.Text+second.Text)
	p.Names.AddSoundAlikes(matches, first.Text+second.Text)
	for match, similarity := range matches {
		// "Selam A" sounds like Selam, which does not contain the A.
		if similarity > term.Close || first.Matches.Contains(match, similarity) || second.Matches.Contains(match, similarity) {
			continue
		}
		first.Matches.Add(match, similarity)
		second.Matches.Add(match, similarity)
	}
}

// removeOtherAreas keeps a word that names an area from being read as another area: Adama is no typo of Adaba.
func (p Parser) removeOtherAreas(word *Word) {
	named := p.Areas.FindByName(word.Text)
	if len(named) == 0 {
		return
	}
	maps.DeleteFunc(word.Matches, func(match string, similarity term.Similarity) bool {
		if similarity <= term.Variant {
			return false
		}
		others := p.Areas.FindByName(match)
		return len(others) > 0 && !slices.ContainsFunc(others, func(other *model.Area) bool { return slices.Contains(named, other) })
	})
}
