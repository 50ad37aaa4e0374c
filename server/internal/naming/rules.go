package naming

import "regexp"

// rule replaces each match of pattern.
type rule struct {
	pattern     *regexp.Regexp
	replacement string
}

const (
	vowel     = `[aeiouéɨ]`
	consonant = `[^aeiouéɨ]`
)

func newRule(pattern, replacement string) rule {
	return rule{regexp.MustCompile(pattern), replacement}
}

func applyRules(word string, rules []rule) string {
	for _, current := range rules {
		word = current.pattern.ReplaceAllString(word, current.replacement)
	}
	return word
}

// ethiopianRules read Amharic and Tigrinya words in everyday and in gazetteer (K'ale) spelling.
var ethiopianRules = []rule{
	newRule(`ch'`, "ċ"), newRule(`ts'?|tz`, "ṣ"), newRule(`k'`, "q"), newRule(`t'`, "ṭ"), newRule(`p'`, "ṗ"),
	newRule(`'`, ""),
	newRule(`^beth`, "bét"), newRule(`sh`, "š"), newRule(`t?ch`, "č"), newRule(`zh`, "ž"), newRule(`dj`, "j"),
	newRule(`gn`, "ñ"), newRule(`([gk])h`, "$1"),
	newRule(`ie`, "é"), newRule(`ou`, "u"),
	// A final e is the fifth order (Bole), except in verbs such as Kebede.
	newRule(`([ae]`+consonant+`+e`+consonant+`+)e$`, "${1}ä"),
	newRule(`e$`, "é"), newRule(`ä`, "e"),
	newRule(`^e([nmšsdtg])`, "ɨ$1"), newRule(`^i(n)`, "ɨ$1"),
	newRule(`he`, "hé"), newRule(`([auo])e`, "${1}é"),
	// A short i in a closed syllable is the sixth order (Girma).
	newRule(`(`+consonant+`)i([lrnmsšfkbgz][^aeiouéɨy])`, "${1}ɨ$2"),
	newRule(`yi`, "yɨ"), newRule(`^wo`, "we"),
}

var oromoRules = []rule{
	newRule(`'`, ""),
	newRule(`sh`, "š"), newRule(`ch`, "č"), newRule(`ny`, "ñ"), newRule(`ph`, "ṗ"), newRule(`ts`, "ṣ"),
	newRule(`dh`, "d"), newRule(`kh`, "k"), newRule(`c`, "ċ"), newRule(`x`, "ṭ"),
	// Long aa and a final a are the fourth order; a short a after a consonant is the first.
	newRule(`aa|a$|^a`, "A"), newRule(`ha`, "hA"), newRule(`a`, "e"), newRule(`A`, "a"),
	newRule(`ee|e$`, "é"), newRule(`ii`, "i"), newRule(`oo`, "o"), newRule(`uu`, "u"),
}

// somaliRules read c as the pharyngeal ዐ, which Amharic pronounces as አ, and x as the pharyngeal ሐ.
var somaliRules = []rule{
	newRule(`sh`, "š"), newRule(`dh`, "d"), newRule(`kh|x`, "h"), newRule(`[c']`, "ʔ"),
	// Long aa, a final a and an a after a guttural are the fourth order; any other a is the first.
	newRule(`aa|a$|^a`, "A"), newRule(`([hʔ])a`, "${1}A"), newRule(`a([hʔ])`, "A$1"), newRule(`a`, "e"), newRule(`A`, "a"),
	newRule(`ee|e$`, "é"), newRule(`([hʔ])e`, "${1}é"),
}

var englishRules = []rule{
	newRule(`'`, ""),
	newRule(`s?[ts]ion`, "šɨn"), newRule(`[ct]ial`, "šal"), newRule(`ture`, "čer"), newRule(`igh`, "ay"),
	newRule(`sch`, "sk"), newRule(`chr`, "kr"), newRule(`sh`, "š"), newRule(`t?ch`, "č"), newRule(`ph`, "f"),
	newRule(`wh`, "w"), newRule(`^kn`, "n"), newRule(`^wr`, "r"), newRule(`gh`, "g"), newRule(`th`, "t"),
	newRule(`qu`, "kw"), newRule(`q|ck`, "k"), newRule(`^x`, "z"), newRule(`x`, "ks"),
	newRule(`(`+vowel+`.*)ice$`, "${1}is"),
	newRule(`c([eiy])`, "s$1"), newRule(`c`, "k"), newRule(`age$`, "éj"), newRule(`d?ge$`, "je"), newRule(`gy$`, "ji"),
	newRule(`ive$`, "iv"), newRule(`ous$`, "es"), newRule(`(`+consonant+`)le$`, "${1}l"),
	// A silent final e lengthens the vowel before it: lake, line.
	newRule(`(`+consonant+`)a(`+consonant+`)e(s?)$`, "${1}é$2$3"),
	newRule(`(`+consonant+`)i(`+consonant+`)e(s?)$`, "${1}ay$2$3"),
	newRule(`ee|ea|ie$|ey$`, "i"), newRule(`oo`, "u"), newRule(`oa|ow$`, "o"), newRule(`ou|ow`, "aw"),
	newRule(`ai`, "é"), newRule(`ew`, "iw"), newRule(`(`+consonant+`)[ui]r(`+consonant+`)`, "${1}er$2"),
	newRule(`(`+vowel+`.*`+consonant+`)e$`, "$1"),
	newRule(`(`+consonant+`)e([^rn])`, "${1}é$2"),
}

// sharedRules run last for every language. They insert the glides that Ethiopic writes between vowels.
var sharedRules = []rule{
	newRule(`(`+consonant+`)y(`+consonant+`|$)`, "${1}i$2"),
	newRule(`^e`, "é"),
	newRule(`i([aeoué])`, "iy$1"), newRule(`([aeoé])i`, "${1}y"), newRule(`([ae])u`, "${1}w"),
	newRule(`([gkq])ua`, "${1}wa"), newRule(`([ou])a`, "${1}wa"),
}
