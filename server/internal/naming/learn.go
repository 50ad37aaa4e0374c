package naming

import (
	"maps"
	"slices"
	"strings"
	"unicode/utf8"

	"sefer/internal/amharic"
)

// Vocabulary is what the names of a directory teach about words. Its size grows with the count
// of distinct words, not of names. It can be stored as JSON.
type Vocabulary struct {
	// Spellings counts, for each Latin word, the Ethiopic words of the same sound in its bilingual names.
	Spellings map[string]map[string]int `json:"spellings"`
	// WordCounts counts the occurrences of each Ethiopic word.
	WordCounts map[string]int `json:"wordCounts"`
}

// Learn returns the vocabulary of names. A name with only Am adds to WordCounts. A repeated pair counts once.
func Learn(names []Pair) Vocabulary {
	spellings, wordCounts := voteCounts{}, map[string]int{}
	isSeen := map[Pair]bool{}
	for _, name := range names {
		if name.Am == "" || isSeen[name] {
			continue
		}
		isSeen[name] = true
		amharicWords := listAmharicWords(name.Am)
		for _, word := range amharicWords {
			wordCounts[word]++
		}
		for _, latinWord := range listLatinWords(name.En) {
			if amharicWord, ok := findSameSound(latinWord, amharicWords); ok {
				spellings.addVotes(latinWord, amharicWord, 1)
			}
		}
	}
	return Vocabulary{Spellings: spellings, WordCounts: wordCounts}
}

// listLatinWords returns the folded words of name, without acronyms and function words.
func listLatinWords(name string) []string {
	var words []string
	for _, current := range splitName(name) {
		word := foldLatinWord(current.text)
		_, isFunctionWord := functionWords[word]
		if current.kind == kindProper && word != "" && !isFunctionWord && !acronymPattern.MatchString(current.text) {
			words = append(words, word)
		}
	}
	return words
}

func listAmharicWords(name string) []string {
	var words []string
	for _, current := range splitName(name) {
		if current.kind == kindProper && amharic.HasEthiopic(current.text) {
			words = append(words, strings.ReplaceAll(current.text, "ኣ", "አ")) // ኣ is Tigrinya's spelling.
		}
	}
	return words
}

// findSameSound returns the Ethiopic spelling of latinWord among amharicWords, if there is one. It can
// lack a word's prefix የ or suffix ና, and can be two words (Debrezeit, ደብረ ዘይት).
func findSameSound(latinWord string, amharicWords []string) (string, bool) {
	closest, closestCost := "", costConsonant
	for index, word := range amharicWords {
		forms := []string{word, strings.TrimPrefix(word, genitiveMarker), strings.TrimSuffix(word, "ና")}
		if index > 0 {
			forms = append(forms, amharicWords[index-1]+" "+word)
		}
		for _, form := range slices.Compact(forms) {
			if aligned := alignLetters(latinWord, listPhonemes(form)); aligned.isTransliteration() && aligned.cost < closestCost {
				closest, closestCost = form, aligned.cost
			}
		}
	}
	return closest, utf8.RuneCountInString(closest) > 1
}

// listSpellings returns each pair of a Latin and an Ethiopic word once, sorted.
func (v Vocabulary) listSpellings() []Pair {
	var spellings []Pair
	for _, latinWord := range slices.Sorted(maps.Keys(v.Spellings)) {
		for _, amharicWord := range slices.Sorted(maps.Keys(v.Spellings[latinWord])) {
			spellings = append(spellings, Pair{En: latinWord, Am: amharicWord})
		}
	}
	return spellings
}

// buildDictionaries returns the most frequent spelling of each word, in each direction.
func (v Vocabulary) buildDictionaries() (toAmharic, toEnglish dictionary) {
	amharicVotes, englishVotes := voteCounts{}, voteCounts{}
	for latinWord, counts := range v.Spellings {
		for amharicWord, count := range counts {
			key := buildWordKey(latinWord)
			amharicVotes.addVotes(key, amharicWord, count)
			englishVotes.addVotes(buildWordKey(amharicWord), capitalizeWord(key), count)
		}
	}
	return amharicVotes.buildDictionary(), englishVotes.buildDictionary()
}

// voteCounts counts, for each key, how often each spelling was seen.
type voteCounts map[string]map[string]int

// winner is the most frequent spelling of a key. count is the sum over all its spellings.
type winner struct {
	text  string
	count int
}

func (v voteCounts) addVotes(key, spelling string, count int) {
	if v[key] == nil {
		v[key] = map[string]int{}
	}
	v[key][spelling] += count
}

// selectWinners returns the winner of each key. The first in sort order wins a tie.
func (v voteCounts) selectWinners() map[string]winner {
	winners := map[string]winner{}
	for key, counts := range v {
		var best winner
		for _, spelling := range slices.Sorted(maps.Keys(counts)) {
			best.count += counts[spelling]
			if counts[spelling] > counts[best.text] {
				best.text = spelling
			}
		}
		winners[key] = best
	}
	return winners
}

func (v voteCounts) buildDictionary() dictionary {
	entries := dictionary{}
	for key, best := range v.selectWinners() {
		entries[key] = entry{text: best.text}
	}
	return entries
}

func capitalizeWord(word string) string {
	letters := []rune(word)
	if len(letters) == 0 {
		return ""
	}
	return strings.ToUpper(string(letters[0])) + string(letters[1:])
}
