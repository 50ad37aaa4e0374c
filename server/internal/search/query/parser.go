package query

import (
	"cmp"
	"slices"
	"strings"

	"sefer/internal/area"
	"sefer/internal/model"
	"sefer/internal/search/lexicon"
	"sefer/internal/search/term"
)

const (
	// minCompletionLetterCount is the length from which "pharm" is read as "pharmacy".
	minCompletionLetterCount = 4
	// misspellingRatio is how much rarer than "restaurant" a word of the names must be to count as its misspelling.
	misspellingRatio = 20
)

// Parser reads queries against one version of the directory.
type Parser struct {
	Areas *area.Catalog
	Names *term.Vocabulary
}

// Options limit what Parse reads. A word that is not read becomes part of a name.
type Options struct {
	SkipCategory bool
	SkipArea     bool
	// Category and Areas are the filters of the request. Parse reads nothing that contradicts them.
	Category model.Category
	Areas    []*model.Area
}

// phrase is a run of words with one meaning. It has none if it is neither known nor an area.
type phrase struct {
	words   []string
	isKnown bool
	meaning lexicon.Meaning
	area    *model.Area
	// hasPreposition is true for "in Bole", በቦሌ and ቦሌ ውስጥ.
	hasPreposition bool
}

// Parse reads text. Of several categories or areas it reads one.
func (p Parser) Parse(text string, options Options) Query {
	phrases := p.segment(term.Split(text), options)
	parsed := Query{Category: chooseCategory(phrases, options), Area: chooseArea(phrases)}
	hasMeaning := slices.ContainsFunc(phrases, func(candidate phrase) bool {
		return !candidate.isKnown || candidate.meaning.Category != ""
	})
	for _, current := range phrases {
		role := parsed.getRole(current)
		if !hasMeaning {
			role = RoleName
		}
		if role == RoleTopic {
			parsed.Topics = append(parsed.Topics, current.meaning.Topic)
		}
		parsed.Words = append(parsed.Words, p.listWords(current, role)...)
	}
	// "Sheraton Hotel Addis" is a name with a hint, and "hotel Addis" is a listing.
	parsed.IsAreaRequired = parsed.IsListing() && parsed.endsWithAreaAfterCategory() ||
		slices.ContainsFunc(phrases, func(candidate phrase) bool { return candidate.area != nil && candidate.hasPreposition })
	p.matchNames(&parsed)
	return parsed
}

// endsWithAreaAfterCategory is true for "hotel Gondar", and false for "Gondar Hotel" and "Park Dale Burger".
func (q *Query) endsWithAreaAfterCategory() bool {
	words := slices.DeleteFunc(slices.Clone(q.Words), func(word Word) bool { return word.Role == RoleFiller })
	return q.Category != "" && words[len(words)-1].Role == RoleArea
}

func (q *Query) getRole(current phrase) Role {
	switch {
	case current.area != nil && area.Contains(current.area, q.Area):
		return RoleArea
	case !current.isKnown:
		return RoleName
	case current.meaning.Category == "":
		return RoleFiller
	case current.meaning.Topic != "" && q.Category != "":
		return RoleTopic
	case current.meaning.Category == q.Category || lexicon.AreRelated(current.meaning.Category, q.Category):
		return RoleCategory
	}
	return RoleName
}

// segment cuts words into the longest phrases, from the left.
func (p Parser) segment(words []string, options Options) []phrase {
	var phrases []phrase
	for start := 0; start < len(words); start += len(phrases[len(phrases)-1].words) {
		current := findKnownPhrase(words[start:])
		if !options.SkipArea {
			if found := p.findAreaPhrase(words, start, options.Areas); found.area != nil &&
				(!current.isKnown || len(found.words) > len(current.words)) {
				current = found
			}
		}
		if !current.isKnown && current.area == nil {
			current.meaning, current.isKnown = p.guessMeaning(words[start], len(words) > 1 && start+1 == len(words))
		}
		phrases = append(phrases, current)
	}
	return phrases
}

// findKnownPhrase returns the longest phrase of the lexicon at the start of words, or else the first word.
func findKnownPhrase(words []string) phrase {
	for length := min(len(words), lexicon.MaxPhraseWordCount); length > 0; length-- {
		// "me at" is not "meat".
		if length > 1 && isFiller(words[0]) && isFiller(words[1]) {
			continue
		}
		if meaning, ok := lexicon.Find(term.Join(words[:length])); ok {
			return phrase{words: words[:length], isKnown: true, meaning: meaning}
		}
	}
	return phrase{words: words[:1]}
}

func isFiller(word string) bool {
	meaning, isKnown := lexicon.Get(word)
	return isKnown && meaning.Category == ""
}

// guessMeaning reads a misspelled or incomplete category or topic, unless the word is a name in its own right.
func (p Parser) guessMeaning(word string, endsLongerQuery bool) (lexicon.Meaning, bool) {
	letterCount := term.CountLetters(word)
	if letterCount < minCompletionLetterCount && !endsLongerQuery {
		return lexicon.Meaning{}, false
	}
	matches := term.Matches{}
	if letterCount >= minCompletionLetterCount-1 {
		lexicon.Phrases.AddCompletions(matches, word)
	}
	if letterCount >= term.MinTypoLetterCount {
		lexicon.Phrases.AddTypos(matches, word)
		for variant := range lexicon.Phrases.MatchVariants(word) {
			matches.Add(variant, term.Variant)
		}
	}
	frequency := p.Names.GetFrequency(word)
	var best string
	for candidate := range matches {
		candidateFrequency := p.Names.GetFrequency(candidate)
		isLikely := frequency == 0 || frequency*misspellingRatio < candidateFrequency
		// "Small" is no typo of "mall".
		isLikely = isLikely && (term.CountLetters(candidate) >= term.MinTypoLetterCount || !strings.HasSuffix(word, candidate))
		if isLikely && (best == "" || cmp.Or(p.Names.GetFrequency(best)-candidateFrequency, cmp.Compare(candidate, best)) < 0) {
			best = candidate
		}
	}
	return lexicon.Get(best)
}

// chooseCategory returns the last category, which is the head noun in both languages, or else that of the last topic.
func chooseCategory(phrases []phrase, options Options) model.Category {
	if options.SkipCategory {
		return ""
	}
	var category, topicCategory model.Category
	for _, current := range phrases {
		switch meaning := current.meaning; {
		case meaning.Topic != "":
			topicCategory = cmp.Or(options.Category, meaning.Category)
		case meaning.Category != "" && (options.Category == "" || options.Category == meaning.Category):
			category = meaning.Category
		}
	}
	return cmp.Or(category, topicCategory)
}
