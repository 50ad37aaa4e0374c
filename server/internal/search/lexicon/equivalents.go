package lexicon

import (
	"slices"
	"strings"

	"sefer/internal/search/term"
)

// The tables of this file are model-labelled.

// abbreviations are indexed: a name with one phrase of a row is also stored with each of the others.
var abbreviations = splitRows(`
	commercial bank of ethiopia, cbe, የኢትዮጵያ ንግድ ባንክ, commercial bank, ንግድ ባንክ, nigd bank
	bank of abyssinia, boa, abyssinia bank, አቢሲኒያ ባንክ
	cooperative bank of oromia, coop, cbo, የኦሮሚያ ኅብረት ሥራ ባንክ
	development bank of ethiopia, dbe, የኢትዮጵያ ልማት ባንክ
	national bank of ethiopia, nbe, የኢትዮጵያ ብሔራዊ ባንክ
	addis ababa university, aau, አዲስ አበባ ዩኒቨርሲቲ
	national oil company, noc, ኖክ
	ethiopian orthodox tewahedo church, eotc, የኢትዮጵያ ኦርቶዶክስ ተዋሕዶ ቤተ ክርስቲያን`)

// translations are words that one name translates and another transliterates, such as Lion and Anbessa.
var translations = indexRows(splitRows(`
	saint, st, kidus, kidist, ቅዱስ, ቅድስት, ቅ, holy
	doctor, dr, ዶክተር, ዶ/ር
	george, giorgis, ጊዮርጊስ, ጆርጅ
	mary, mariam, ማርያም
	michael, mikael, ሚካኤል
	john, yohannes, ዮሐንስ
	joseph, yosef, ዮሴፍ
	paul, paulos, ጳውሎስ
	peter, petros, ጴጥሮስ
	stephen, estifanos, እስጢፋኖስ
	luke, lukas, ሉቃስ
	jesus, eyesus, ኢየሱስ
	christ, kristos, ክርስቶስ
	god, egziabher, እግዚአብሔር
	trinity, selassie, ሥላሴ
	saviour, savior, medhanealem, መድኃኔዓለም
	gospel, wengel, ወንጌል
	full, mulu, ሙሉ
	believers, አማኞች
	cross, meskel, መስቀል
	zion, tsion, ጽዮን
	mount, debre, ደብረ, ተራራ
	international, ኢንተርናሽናል, ዓለም አቀፍ
	national, ብሔራዊ
	general, ጠቅላላ, አጠቃላይ, ጄኔራል
	primary, elementary, አንደኛ, የመጀመሪያ
	secondary, high, ሁለተኛ
	preparatory, መሰናዶ
	community, public, ማኅበረሰብ, የሕዝብ, ኮሚዩኒቲ
	society, association, ማኅበር
	teachers, መምህራን
	training, ማሰልጠኛ
	education, ትምህርት
	health, ጤና
	center, centre, ማዕከል, ሴንተር
	square, አደባባይ
	airport, አየር ማረፊያ, አውሮፕላን ጣቢያ, ኤርፖርት
	lake, haik, ሐይቅ
	number, no, ቁጥር, ቁ
	united, union, hibret, ሕብረት
	unity, andinet, አንድነት
	friendship, ወዳጅነት
	peace, selam, ሰላም
	hope, tesfa, ተስፋ
	light, birhan, ብርሃን
	life, hiwot, ሕይወት
	victory, dil, ድል
	king, nigus, ንጉሥ
	queen, nigist, ንግሥት
	martyrs, ሰማዕታት
	lion, anbessa, አንበሳ
	camel, ግመል
	nile, abay, ዓባይ
	shoa, shewa, ሸዋ
	french, france, ferensay, ፈረንሳይ
	black, tikur, ጥቁር
	red, ቀይ
	green, አረንጓዴ
	gold, golden, ወርቅ
	sweet, ጣፋጭ
	new, አዲስ
	old, አሮጌ
	north, semen, ሰሜን
	south, debub, ደቡብ
	east, misrak, ምሥራቅ
	west, mirab, ምዕራብ`))

func splitRows(table string) [][][]string {
	var rows [][][]string
	for line := range strings.Lines(strings.TrimSpace(table)) {
		rows = append(rows, splitPhrases(line))
	}
	return rows
}

// indexRows maps the variant key of each phrase to the joined phrases of its row.
func indexRows(rows [][][]string) map[string][]string {
	index := map[string][]string{}
	for _, row := range rows {
		var phrases []string
		for _, phrase := range row {
			phrases = append(phrases, term.Join(phrase))
		}
		for _, phrase := range phrases {
			index[term.GetVariantKey(phrase)] = phrases
		}
	}
	return index
}

// ListTranslations returns the words that mean the same as word in a name.
func ListTranslations(word string) []string {
	if found, ok := translations[term.GetVariantKey(word)]; ok {
		return found
	}
	stem, _ := term.CutPrefix(word)
	return translations[term.GetVariantKey(term.GetSingular(stem))]
}

// ExpandAbbreviations returns name with each equivalent of an abbreviation, or of its full form, that it contains.
func ExpandAbbreviations(name []string) [][]string {
	var names [][]string
	for _, row := range abbreviations {
		start, length := findFirstPhrase(name, row)
		if length == 0 {
			continue
		}
		for _, phrase := range row {
			names = append(names, slices.Concat(name[:start], phrase, name[start+length:]))
		}
	}
	return names
}

// findFirstPhrase returns the position in name of the first of phrases that it contains. length is 0 for none.
func findFirstPhrase(name []string, phrases [][]string) (start, length int) {
	for _, phrase := range phrases {
		for start := 0; start+len(phrase) <= len(name); start++ {
			if slices.Equal(name[start:start+len(phrase)], phrase) {
				return start, len(phrase)
			}
		}
	}
	return 0, 0
}
