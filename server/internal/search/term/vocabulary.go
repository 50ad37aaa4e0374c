package term

import (
	"iter"
	"slices"
	"strings"

	"sefer/internal/amharic"
)

// MinTypoLetterCount is the length from which a word may contain one typo.
const MinTypoLetterCount = 5

// Similarity tells how a word of the Vocabulary resembles a typed word. A lower value is closer.
type Similarity int

// The similarities.
const (
	Exact Similarity = iota + 1
	// Variant is another usual spelling, the other script, or another inflection.
	Variant
	// Near differs from a variant by one vowel that writers confuse.
	Near
	Prefix
	// Close is one typo, or nearly the same sound.
	Close
	// Distant has the same consonants.
	Distant
)

// Matches maps words of the Vocabulary to their similarity to one typed word.
type Matches map[string]Similarity

// Add records word, unless it is already recorded as closer.
func (m Matches) Add(word string, similarity Similarity) {
	if !m.Contains(word, similarity) {
		m[word] = similarity
	}
}

// Contains reports whether word is recorded with similarity or a closer one.
func (m Matches) Contains(word string, similarity Similarity) bool {
	recorded, ok := m[word]
	return ok && recorded <= similarity
}

type soundEntry struct {
	word, sound string
	isEnglish   bool
}

// Vocabulary is an immutable set of words that can be searched by spelling and by sound.
type Vocabulary struct {
	frequencies    map[string]int
	sorted         []string
	sortedReversed []string
	byVariantKey   map[string][]string
	bySkeleton     map[string][]soundEntry
}

// NewVocabulary indexes the keys of frequencies, which counts the places of each word.
func NewVocabulary(frequencies map[string]int) *Vocabulary {
	v := &Vocabulary{frequencies: frequencies, byVariantKey: map[string][]string{}, bySkeleton: map[string][]soundEntry{}}
	for word := range frequencies {
		v.sorted = append(v.sorted, word)
		v.sortedReversed = append(v.sortedReversed, reverse(word))
		withoutGenitive, _ := cutAnyPrefix(word, genitivePrefix)
		for _, form := range slices.Compact([]string{word, withoutGenitive, GetSingular(withoutGenitive)}) {
			sounds := listSounds(form)
			key := getVariantKeyOfSound(sounds[0])
			v.byVariantKey[key] = append(v.byVariantKey[key], word)
			for index, sound := range sounds {
				skeleton := getSkeleton(sound)
				v.bySkeleton[skeleton] = append(v.bySkeleton[skeleton], soundEntry{word, sound, index > 0})
			}
		}
	}
	slices.Sort(v.sorted)
	slices.Sort(v.sortedReversed)
	return v
}

// GetFrequency returns the number of places whose names contain word.
func (v *Vocabulary) GetFrequency(word string) int {
	return v.frequencies[word]
}

// MatchVariants returns typed itself and its other spellings and inflections.
func (v *Vocabulary) MatchVariants(typed string) Matches {
	matches := Matches{}
	forms := []string{typed, GetSingular(typed)}
	if v.frequencies[typed] > 0 {
		matches[typed] = Exact
	}
	// በቀለ is a name, not "in ቀለ".
	if stem, found := CutPrefix(typed); found && (len(matches) == 0 || strings.HasPrefix(typed, genitivePrefix)) {
		forms = append(forms, stem, GetSingular(stem))
	}
	if stem, found := CutConjunction(typed); found && CountLetters(stem) > minEthiopicStemCount {
		forms = append(forms, stem)
	}
	for _, form := range slices.Compact(forms) {
		for _, word := range v.byVariantKey[GetVariantKey(form)] {
			matches.Add(word, Variant)
		}
	}
	return matches
}

// AddCompletions adds the words that start with typed.
func (v *Vocabulary) AddCompletions(matches Matches, typed string) {
	for _, prefix := range expandLastSyllable(typed) {
		for word := range findByPrefix(v.sorted, prefix) {
			matches.Add(word, Prefix)
		}
	}
}

// expandLastSyllable returns typed with each vowel that its last letter can still get:
// a phonetic keyboard shows ቶሞክ before ቶሞካ.
func expandLastSyllable(typed string) []string {
	letters := []rune(typed)
	last, ok := amharic.ParseSyllable(letters[len(letters)-1])
	if !ok || last.Order != amharic.OrderBare {
		return []string{typed}
	}
	var prefixes []string
	for last.Order = amharic.OrderSchwa; last.Order <= amharic.OrderO; last.Order++ {
		letters[len(letters)-1] = last.Letter()
		prefixes = append(prefixes, string(letters))
	}
	return prefixes
}

// AddTypos adds the words that are one typo from typed. One typo leaves the start or the end of a word intact.
func (v *Vocabulary) AddTypos(matches Matches, typed string) {
	letters := []rune(typed)
	if len(letters) < MinTypoLetterCount-1 || isDigit(typed[0]) {
		return
	}
	add := func(word string) {
		if max(len(letters), CountLetters(word)) >= MinTypoLetterCount {
			matches.Add(word, Close)
		}
	}
	middle := len(letters) / 2
	for word := range findByPrefix(v.sorted, string(letters[:middle])) {
		if IsTypo(typed, word) {
			add(word)
		}
	}
	reversedTyped := reverse(typed)
	for reversed := range findByPrefix(v.sortedReversed, reverse(string(letters[middle+1:]))) {
		if IsTypo(reversedTyped, reversed) {
			add(reverse(reversed))
		}
	}
}

// AddStems adds the words that typed extends by a suffix: "developmental" matches Development, and በርገርን matches በርገር.
func (v *Vocabulary) AddStems(matches Matches, typed string) {
	letters := []rune(typed)
	minLength, maxSuffixLength := MinTypoLetterCount, 3
	if amharic.HasEthiopic(typed) {
		// An Ethiopic letter is a whole syllable.
		minLength, maxSuffixLength = 3, 2
	}
	for length := max(minLength, len(letters)-maxSuffixLength); length < len(letters); length++ {
		if stem := string(letters[:length]); v.frequencies[stem] > 0 {
			matches.Add(stem, Close)
		}
	}
}

func findByPrefix(sorted []string, prefix string) iter.Seq[string] {
	return func(yield func(string) bool) {
		start, _ := slices.BinarySearch(sorted, prefix)
		for _, word := range sorted[start:] {
			if !strings.HasPrefix(word, prefix) || !yield(word) {
				return
			}
		}
	}
}

func reverse(word string) string {
	letters := []rune(word)
	slices.Reverse(letters)
	return string(letters)
}
