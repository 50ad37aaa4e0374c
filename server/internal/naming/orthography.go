package naming

import "regexp"

// orthography is one way of spelling words in Latin letters.
type orthography struct {
	name string
	// rules rewrite a lower-case word into phonemes, in order.
	rules []rule
	// isPhonemic is true if the spelling determines the sounds, so that the rules need no correction.
	isPhonemic bool
}

var (
	ethiopianOrthography = &orthography{name: "ethiopian", rules: ethiopianRules}
	englishOrthography   = &orthography{name: "english", rules: englishRules}
	gazetteerOrthography = &orthography{name: "gazetteer", rules: ethiopianRules, isPhonemic: true}
	oromoOrthography     = &orthography{name: "oromo", rules: oromoRules, isPhonemic: true}
	somaliOrthography    = &orthography{name: "somali", rules: somaliRules, isPhonemic: true}
)

var (
	// Gazetteers mark each ejective with an apostrophe (K'ale).
	gazetteerPattern = regexp.MustCompile(`(k|t|p|ch|ts)'([^s]|s.|$)`)
	// Afaan Oromo doubles its long vowels, and uses dh and x. "Medhane" is Amharic: d, then h.
	oromoPattern = regexp.MustCompile(`aa|ii|uu|..(ee|oo)$|^dh|[aiou]dh|^x[aeiou]|^ny|q.*(ee|oo)`)
	// Somali doubles its long vowels, and uses dh, x and a c that is never part of ch.
	somaliPattern = regexp.MustCompile(`aa|ee|ii|oo|uu|dh|x|c([^h]|$)`)
	// Somali has no p, v or z, and none of these groups of letters.
	nonSomaliPattern = regexp.MustCompile(`[pvz]|c[hklrt]|th|^[^aeiou][lrt]|(ce|tion|ing)s?$`)
	// These spellings occur in English words and not in romanized Ethiopian ones.
	englishPattern = regexp.MustCompile(
		`^th|th$|ph|ght|wh|chr|str|ee|oo|ea[cdfklmnprtv]|x|c([^h]|$)|^s[ptkl]|ou[nrst]|ow(n|er|$)|tion|[^t]sion|ture|(ing|ment|ness|ive|ous|ism|land|ers)$|[^aeiou]y$`)
)

func isSomaliSpelling(word string) bool {
	return somaliPattern.MatchString(word) && !nonSomaliPattern.MatchString(word)
}

// detectOrthography never returns Somali, which only the region tells from Afaan Oromo.
func detectOrthography(word string) *orthography {
	switch {
	case oromoPattern.MatchString(word):
		return oromoOrthography
	case gazetteerPattern.MatchString(word):
		return gazetteerOrthography
	case englishPattern.MatchString(word):
		return englishOrthography
	}
	return ethiopianOrthography
}

// transliterate spells word, which is in lower-case ASCII, in Ethiopic.
func (o *orthography) transliterate(word string) string {
	return composeSyllables(applyRules(collapseRepeats(applyRules(word, o.rules)), sharedRules))
}
