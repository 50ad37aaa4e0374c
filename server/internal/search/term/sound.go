package term

import (
	"slices"
	"strings"

	"sefer/internal/amharic"
)

// soundReplacer writes each sound with one letter: C is ch, S is sh and N is gn. The first rule that applies wins.
var soundReplacer = strings.NewReplacer(
	"tion", "Sin", "ight", "ait", "dge", "j", "sch", "sk", "tch", "C", "chr", "kr", "ch", "C", "sh", "S", "zh", "j", "dj", "j", "gn", "N",
	"ph", "f", "th", "t", "dh", "d", "kh", "k", "gh", "g", "wh", "w", "ts", "s", "tz", "s",
	"ck", "k", "ce", "se", "cia", "sya", "ci", "si", "cy", "si", "c", "k", "qua", "kwa", "q", "k", "x", "ks",
	"ou", "u", "ie", "e", "ua", "wa", "wo", "we", "iya", "ya", "ia", "ya", "iyo", "yo", "io", "yo",
)

// consonantClasses merges the consonants that the scripts, or Oromo and English spelling, confuse.
var consonantClasses = map[byte]byte{'p': 'b', 'v': 'b', 'z': 's', 'S': 's', 'C': 'k', 'j': 'g', 'N': 'n'}

// getSound returns the pronunciation of word in ASCII, without doubled letters.
func getSound(word string) string {
	if amharic.HasEthiopic(word) {
		word = amharic.Romanize(word)
	}
	spelled := soundReplacer.Replace(word)
	sound := make([]byte, 0, len(spelled))
	for index := range len(spelled) {
		letter := spelled[index]
		if letter == 'y' && (index+1 == len(spelled) || !isVowel(spelled[index+1])) {
			letter = 'i'
		}
		isTriple := index > 1 && spelled[index] == spelled[index-1] && spelled[index] == spelled[index-2]
		if len(sound) == 0 || letter != sound[len(sound)-1] || isDigit(letter) || isTriple {
			sound = append(sound, letter)
		}
	}
	return string(sound)
}

// englishReplacer respells the letters that English reads differently from romanized Amharic. $ ends the word.
var englishReplacer = strings.NewReplacer(
	"ture", "cher", "tune", "chun", "sion", "zhin", "tial", "shal", "cial", "shal", "que$", "k", "gue$", "g", "th", "z", "kn", "n", "wr", "r",
	"ime$", "aim", "ine$", "ain", "ite$", "ait", "ife$", "aif", "ike$", "aik", "ile$", "ail", "ise$", "aiz", "ice$", "ais", "ide$", "aid",
	"ive$", "aiv", "ce$", "s", "ge$", "j", "le$", "l", "ee", "i", "ea", "i", "oo", "u", "oa", "o", "au", "o", "ou", "aw", "ay", "ey", "e$", "", "$", "",
)

// listSounds returns the pronunciation of word as Amharic or its romanization, and then as English, if that differs.
func listSounds(word string) []string {
	if amharic.HasEthiopic(word) || len(word) < minNearSoundLength {
		return []string{getSound(word)}
	}
	return slices.Compact([]string{getSound(word), getSound(englishReplacer.Replace(word + "$"))})
}

// GetVariantKey returns the key that all usual spellings of word share, in both scripts:
// Gondar, Gonder and ጎንደር have one key, and Bole and Bale have two.
func GetVariantKey(word string) string {
	return getVariantKeyOfSound(getSound(word))
}

// getVariantKeyOfSound merges a with e, which both spell the first order, and drops the i of the sixth order.
func getVariantKeyOfSound(sound string) string {
	if strings.HasPrefix(sound, "haw") {
		sound = sound[1:]
	}
	key := make([]byte, 0, len(sound))
	for index := range len(sound) {
		switch letter := sound[index]; {
		case letter == 'a' && index+1 < len(sound), letter == 'i' && index == 0:
			key = append(key, 'e')
		case letter == 'i' && index+1 < len(sound) && !isVowel(sound[index-1]) && !isVowel(sound[index+1]):
		default:
			key = append(key, letter)
		}
	}
	return string(key)
}

// getSkeleton returns the consonant classes of sound. Words with one skeleton are candidates for getSoundDistance.
func getSkeleton(sound string) string {
	skeleton := make([]byte, 0, len(sound))
	for index := range len(sound) {
		class := getConsonantClass(sound[index])
		if !isVowel(class) && !isGlide(class) && (len(skeleton) == 0 || class != skeleton[len(skeleton)-1]) {
			skeleton = append(skeleton, class)
		}
	}
	return string(skeleton)
}

func getConsonantClass(letter byte) byte {
	if class, ok := consonantClasses[letter]; ok {
		return class
	}
	return letter
}

func isVowel(letter byte) bool {
	return letter == 'a' || letter == 'e' || letter == 'i' || letter == 'o' || letter == 'u'
}

func isGlide(letter byte) bool {
	return letter == 'w' || letter == 'y' || letter == 'h'
}

func isDigit(letter byte) bool {
	return letter >= '0' && letter <= '9'
}
