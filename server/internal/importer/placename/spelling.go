package placename

import (
	"regexp"
	"strings"

	"github.com/agnivade/levenshtein"
)

// commonlyMisspelled are long generic words, which no proper word resembles by accident.
var commonlyMisspelled = strings.Fields(`
	commercial community comprehensive cooperative elementary general hospital international kindergarten pension pharmacy
	preparatory primary referral restaurant secondary specialized supermarket university`)

// correctWords resemble a commonly misspelled word.
var correctWords = NewWordSet("commodity communion elemental hospitaala hoospitaala pharma pharmako refera restaurante universita")

// shortCorrections are misspellings of words too short for an edit distance.
var shortCorrections = map[string]string{
	"beranch": "Branch", "brach": "Branch", "branche": "Branch", "shool": "School", "scool": "School", "schol": "School",
	"farmacy": "Pharmacy", "hotell": "Hotel", "hottel": "Hotel", "chruch": "Church", "curch": "Church", "docter": "Doctor",
	"etiopia": "Ethiopia", "vender": "Vendor", "caffe": "Cafe", "collage": "College", "acadamy": "Academy",
	"bnak": "Bank", "babk": "Bank", "bsnk": "Bank", "sequare": "Square", "stadum": "Stadium",
	"cherch": "Church", "churh": "Church", "monastry": "Monastery", "mosqe": "Mosque", "mosqu": "Mosque", "mousque": "Mosque",
	"durg": "Drug", "durge": "Drug", "durag": "Drug", "derug": "Drug", "stor": "Store", "setory": "Store", "unkown": "Unknown",
}

var (
	letterRunPattern = regexp.MustCompile(`\p{Latin}{4,}`)
	// drugStorePattern finds candidates for "Drug Store", such as "Derug Setore" and "drugstor".
	drugStorePattern = regexp.MustCompile(`(?i)\bd[a-z]{2,5} ?s[a-z]{2,6}\b`)
	drugStoreNames   = []string{"Drug Store", "Drug Shop"}
)

// CorrectSpelling fixes typing errors in the generic words of a cleaned English name.
func CorrectSpelling(name string) string {
	return drugStorePattern.ReplaceAllStringFunc(letterRunPattern.ReplaceAllStringFunc(name, correctWord), correctDrugStore)
}

func correctDrugStore(phrase string) string {
	const maxEditCount = 2
	best, bestEditCount := phrase, maxEditCount+1
	for _, candidate := range drugStoreNames {
		if editCount := levenshtein.ComputeDistance(joinLower(phrase), joinLower(candidate)); editCount < bestEditCount {
			best, bestEditCount = candidate, editCount
		}
	}
	return best
}

func joinLower(phrase string) string {
	return strings.ToLower(strings.ReplaceAll(phrase, " ", ""))
}

func correctWord(word string) string {
	lower := strings.ToLower(word)
	if correction, ok := shortCorrections[lower]; ok {
		return correction
	}
	for _, candidate := range commonlyMisspelled {
		if lower[0] != candidate[0] || lower == candidate+"s" || correctWords[lower] {
			continue
		}
		// One edit is allowed in a word of 7 letters, and two from 8 letters on.
		if levenshtein.ComputeDistance(lower, candidate) <= min(len(candidate)/4, 2) {
			return capitalize(candidate)
		}
	}
	return word
}
