package term

import "sefer/internal/amharic"

// minNearSoundLength is the length below which one vowel makes another word.
const minNearSoundLength = 4

// AddSoundAlikes adds the words that sound like typed. A short word, and the English reading of a word,
// match only in the other script.
func (v *Vocabulary) AddSoundAlikes(matches Matches, typed string) {
	isEthiopic := amharic.HasEthiopic(typed)
	for index, sound := range listSounds(typed) {
		for _, entry := range v.bySkeleton[getSkeleton(sound)] {
			if (len(sound) < MinTypoLetterCount || index > 0 || entry.isEnglish) && amharic.HasEthiopic(entry.word) == isEthiopic {
				continue
			}
			switch distance := getSoundDistance(sound, entry.sound); {
			case distance <= minorEditCost && len(sound) >= minNearSoundLength:
				matches.Add(entry.word, Near)
			case distance <= (len(sound)+1)*2/5:
				matches.Add(entry.word, Close)
			case distance <= min(len(sound), len(entry.sound))*2/3:
				matches.Add(entry.word, Distant)
			}
		}
	}
}
