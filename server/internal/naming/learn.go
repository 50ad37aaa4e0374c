package naming

import (
	"maps"
	"slices"
	"strings"

	"sefer/internal/amharic"

	"github.com/agnivade/levenshtein"
)

// maxSoundDistance is the largest edit distance, as a fraction of length, between the sounds of two
// spellings of one word. It rejects translations (Lion, አንበሳ) and unrelated words.
const maxSoundDistance = 0.35

// voteCounts counts, for each key, how often each spelling was seen.
type voteCounts map[string]map[string]int

func (v voteCounts) addVote(key, spelling string) {
	if v[key] == nil {
		v[key] = map[string]int{}
	}
	v[key][spelling]++
}

// selectWinners returns the most frequent spelling of each key. The first in sort order wins a tie.
func (v voteCounts) selectWinners() dictionary {
	winners := dictionary{}
	for key, counts := range v {
		winner := ""
		for _, spelling := range slices.Sorted(maps.Keys(counts)) {
			if counts[spelling] > counts[winner] {
				winner = spelling
			}
		}
		winners[key] = entry{text: winner}
	}
	return winners
}

// learnSpellings returns the spellings of the words that sound the same on both sides of a pair.
func learnSpellings(pairs []Pair) (toAmharic, toEnglish dictionary) {
	amharicVotes, englishVotes := voteCounts{}, voteCounts{}
	for _, pair := range pairs {
		amharicWords := listWords(pair.Am, amharic.HasEthiopic)
		for _, englishWord := range listWords(pair.En, hasLatin) {
			if amharicWord, ok := findSameSound(englishWord, amharicWords); ok {
				key := buildWordKey(englishWord)
				amharicVotes.addVote(key, strings.ReplaceAll(amharicWord, "ኣ", "አ")) // ኣ is Tigrinya's spelling.
				englishVotes.addVote(buildWordKey(amharicWord), capitalizeWord(key))
			}
		}
	}
	return amharicVotes.selectWinners(), englishVotes.selectWinners()
}

// listWords returns the words of name for which hasScript is true, without acronyms and function words.
func listWords(name string, hasScript func(string) bool) []string {
	var words []string
	for _, current := range splitName(name) {
		_, isFunctionWord := functionWords[strings.ToLower(current.text)]
		if current.kind == kindProper && hasScript(current.text) && !isFunctionWord && !acronymPattern.MatchString(current.text) {
			words = append(words, current.text)
		}
	}
	return words
}

// findSameSound returns the candidate that sounds most like englishWord, if one is close enough.
func findSameSound(englishWord string, candidates []string) (string, bool) {
	englishSound := amharic.Romanize(transliterateWord(englishWord))
	closest, closestDistance := "", maxSoundDistance
	for _, candidate := range candidates {
		sound := amharic.Romanize(candidate)
		if buildConsonantKey(sound) != buildConsonantKey(englishSound) || hasExtraPrefix(sound, englishSound) {
			continue
		}
		distance := float64(levenshtein.ComputeDistance(sound, englishSound)) / float64(max(len(sound), len(englishSound), 1))
		if distance < closestDistance {
			closest, closestDistance = candidate, distance
		}
	}
	return closest, closest != ""
}

// hasExtraPrefix reports whether only the Amharic word starts with የ ("of") or ወ ("and").
func hasExtraPrefix(amharicSound, englishSound string) bool {
	hasPrefix := strings.HasPrefix(amharicSound, "ye") || strings.HasPrefix(amharicSound, "we")
	return hasPrefix && !strings.HasPrefix(englishSound, amharicSound[:1])
}

var consonantReplacer = strings.NewReplacer("a", "", "e", "", "i", "", "o", "", "u", "", "y", "", "w", "", "z", "s")

func buildConsonantKey(romanized string) string {
	return collapseRepeats(consonantReplacer.Replace(romanized))
}

func capitalizeWord(word string) string {
	letters := []rune(word)
	if len(letters) == 0 {
		return ""
	}
	return strings.ToUpper(string(letters[0])) + string(letters[1:])
}
