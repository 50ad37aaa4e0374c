package term

import "slices"

// The costs of getSoundDistance.
const (
	minorEditCost = 1
	vowelEditCost = 2
	otherEditCost = 4
)

var insertionCosts, substitutionCosts = buildCostTables()

func buildCostTables() (insertion [256]uint8, substitution [256][256]uint8) {
	for first := range insertion {
		insertion[first] = getInsertionCost(byte(first))
		for second := range insertion {
			substitution[first][second] = getSubstitutionCost(byte(first), byte(second))
		}
	}
	return insertion, substitution
}

// getSoundDistance returns the edit distance of two sounds, in which the edits that transliteration causes are cheap.
func getSoundDistance(first, second string) int {
	const usualLength = 32 // A constant capacity keeps row on the stack.
	row := make([]int, 1, usualLength)
	for column := range len(second) {
		row = append(row, row[column]+int(insertionCosts[second[column]]))
	}
	for index := range len(first) {
		deletionCost := int(insertionCosts[first[index]])
		diagonal := row[0]
		row[0] += deletionCost
		for column := range len(second) {
			cost := min(
				diagonal+int(substitutionCosts[first[index]][second[column]]),
				row[column+1]+deletionCost,
				row[column]+int(insertionCosts[second[column]]),
			)
			diagonal, row[column+1] = row[column+1], cost
		}
	}
	return row[len(second)]
}

func getInsertionCost(letter byte) uint8 {
	switch {
	case letter == 'i' || letter == 'e' || letter == 'y':
		return minorEditCost
	case isVowel(letter) || isGlide(letter):
		return vowelEditCost
	}
	return otherEditCost
}

func getSubstitutionCost(first, second byte) uint8 {
	if first == second {
		return 0
	}
	switch string([]byte{min(first, second), max(first, second)}) {
	case "ae", "ei", "ou", "iy", "uw", "gj", "sz", "bv", "bp":
		return minorEditCost
	}
	if isVowel(first) && isVowel(second) || getConsonantClass(first) == getConsonantClass(second) {
		return vowelEditCost
	}
	return otherEditCost
}

// IsTypo reports whether one insertion, deletion, substitution or transposition turns typed into word.
func IsTypo(typed, word string) bool {
	if difference := CountLetters(typed) - CountLetters(word); difference > 1 || difference < -1 {
		return false
	}
	longer, shorter := []rune(typed), []rune(word)
	if len(longer) < len(shorter) {
		longer, shorter = shorter, longer
	}
	for len(shorter) > 0 && longer[0] == shorter[0] {
		longer, shorter = longer[1:], shorter[1:]
	}
	switch {
	case len(longer) == len(shorter)+1:
		return slices.Equal(longer[1:], shorter)
	case len(longer) == 0:
		return false
	case slices.Equal(longer[1:], shorter[1:]):
		return true
	}
	return longer[0] == shorter[1] && longer[1] == shorter[0] && slices.Equal(longer[2:], shorter[2:])
}
