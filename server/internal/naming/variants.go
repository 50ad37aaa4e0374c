package naming

import (
	"maps"
	"slices"
	"strings"

	"github.com/agnivade/levenshtein"
)

const (
	minTypoLength         = 6
	minDoubleTypoLength   = 9
	minVowelVariantLength = 6
	minCompoundPartLength = 4
)

// shortTypos corrects frequent misspellings of words too short for an edit distance to be safe.
var shortTypos = map[string]string{
	"druge": "drug", "durg": "drug", "durge": "drug", "derug": "drug", "drud": "drug", "drag": "drug",
	"dug": "drug", "darug": "drug", "druug": "drug", "drg": "drug", "dru": "drug", "stoe": "store", "stote": "store",
}

var variantReplacer = strings.NewReplacer("q", "k", "ou", "u", "ph", "f", "th", "t", "ai", "ay", "iya", "ia", "ie", "e")

// variantIndex finds the dictionary entry of an English word that is spelled in another way.
type variantIndex struct {
	entriesByVariantKey dictionary
	// genericWords holds the sorted words that a typo is corrected to.
	genericWords []string
}

func newVariantIndex(entries dictionary) variantIndex {
	index := variantIndex{entriesByVariantKey: dictionary{}}
	for _, key := range slices.Sorted(maps.Keys(entries)) {
		if entries[key].kind == kindProper {
			index.entriesByVariantKey[buildVariantKey(key)] = entries[key]
		} else if len(key) > minTypoLength {
			index.genericWords = append(index.genericWords, key)
		}
	}
	index.genericWords = append(index.genericWords, "commercial", "branch", "school")
	return index
}

// correctTypo returns the generic word that key misspells, or false if there is none.
func (v variantIndex) correctTypo(key string) (string, bool) {
	if corrected, ok := shortTypos[key]; ok {
		return corrected, true
	}
	if len(key) < minTypoLength {
		return "", false
	}
	maxDistance := 1
	if len(key) >= minDoubleTypoLength {
		maxDistance = 2
	}
	for _, word := range v.genericWords {
		if word[0] == key[0] && levenshtein.ComputeDistance(word, key) <= maxDistance {
			return word, true
		}
	}
	return "", false
}

// findSpelling returns the Amharic spelling of a variant of key (Mihiret for Mihret), or of two
// known words that key joins (Gebremariam).
func (v variantIndex) findSpelling(key string) (string, bool) {
	if found, ok := v.entriesByVariantKey[buildVariantKey(key)]; ok {
		return found.text, true
	}
	for split := len(key) - minCompoundPartLength; split >= minCompoundPartLength; split-- {
		first, hasFirst := v.entriesByVariantKey[buildVariantKey(key[:split])]
		second, hasSecond := v.entriesByVariantKey[buildVariantKey(key[split:])]
		if hasFirst && hasSecond {
			return first.text + second.text, true
		}
	}
	return "", false
}

// buildVariantKey folds the differences between common romanizations. In a long word it also drops
// each inner i, which writers add or omit for the sixth order.
func buildVariantKey(key string) string {
	key = collapseRepeats(variantReplacer.Replace(key))
	if len(key) < minVowelVariantLength {
		return key
	}
	last := len(key) - 1
	return key[:1] + strings.ReplaceAll(key[1:last], "i", "") + key[last:]
}
