package placename

import (
	"slices"
	"strings"
	"unicode/utf8"

	"sefer/internal/amharic"
)

// WordSet is a set of words in the form that ListWords returns.
type WordSet map[string]bool

// NewWordSet returns the set of the words in text.
func NewWordSet(text string) WordSet {
	set := WordSet{}
	for _, word := range ListWords(text) {
		set[word] = true
	}
	return set
}

// OccursIn reports whether name has a word of the set.
func (s WordSet) OccursIn(name string) bool {
	return slices.ContainsFunc(ListWords(name), s.contains)
}

// contains also accepts a word with the Amharic genitive prefix.
func (s WordSet) contains(word string) bool {
	return s[word] || s[strings.TrimPrefix(word, "የ")]
}

// ListWords returns the words of name in lower case, with Ethiopic homophones folded.
func ListWords(name string) []string {
	folded := amharic.FoldHomophones(strings.ToLower(strings.ReplaceAll(name, "'", "")))
	return strings.FieldsFunc(folded, func(character rune) bool { return !isAlphanumeric(character) })
}

// fillerWords identify nothing, with any category.
var fillerWords = NewWordSet("a and of the local small no number unknown unnamed name place area site entrance እና ና ስሙ ያልታወቀ ቁጥር")

// landmarkKindWords are generic on their own, but "Park Hotel" and "Coffee Museum" are names.
var landmarkKindWords = NewWordSet(`
	museum park monument waterfall waterfalls falls cave ruins view viewpoint point attraction palace volcano square
	ሙዚየም ፓርክ ሐውልት ፏፏቴ ዋሻ`)

// businessKindWords say what kind of business or institution a name belongs to, and not which one.
var businessKindWords = NewWordSet(`
	restaurant restaurants food fast cafe café cafeteria coffee tea juice bar house shop store bet bakery pastry
	hotel motel pension guest guesthouse hostel lodge resort room rooms
	hospital general primary referral specialized comprehensive teaching health center centre clinic
	pharmacy drug drugstore rural vendor medanit medhanit medebir geter
	bank branch atm school schools elementary secondary high preparatory pre kindergarten kg college university campus timhirt
	market marketplace supermarket super mini minimarket mall open outdoor gebeya gulit
	fuel gas petrol station filling
	church orthodox protestant catholic mosque masjid mesjid mesgid masjiid masgiida masaajid mesged mesjed
	bete kristiyan monastery
	hoteela mana barumsaa nyaataa
	ቤት ቤተ ቤ ቅርንጫፍ ምግብ ሬስቶራንት ካፌ ካፍቴሪያ ቡና ሻይ ባር ጁስ ዳቦ ኬክ
	ሆቴል ሞቴል ፔንሲዮን ፔንስዮን እንግዳ ማረፊያ መኝታ አልጋ ሎጅ ሪዞርት ሆስፒታል አጠቃላይ ጠቅላላ ሪፈራል ስፔሻላይዝድ ጤና ጣቢያ
	ፋርማሲ መድኃኒት መደብር ባንክ ትምህርት ት መጀመሪያ አንደኛ ሁለተኛ ደረጃ መሰናዶ ኮሌጅ ዩኒቨርሲቲ
	ገበያ ሱፐርማርኬት ሱፐር ማርኬት ሱቅ ጉሊት ነዳጅ ማደያ
	ክርስቲያን ክርስትያን ቤተክርስቲያን ቤተክርስትያን ቤተከርስቲያን ኦርቶዶክስ ተዋህዶ መስጊድ መስጂድ መስጅድ ገዳም`)

func isGenericWord(word string) bool {
	return fillerWords.contains(word) || landmarkKindWords.contains(word) || businessKindWords.contains(word)
}

// IsGeneric reports whether name is only a category, such as "Primary School" or "ባንክ", or a single character.
func IsGeneric(name string) bool {
	words := slices.DeleteFunc(ListWords(name), fillerWords.contains)
	isOnly := func(set WordSet) bool {
		return !slices.ContainsFunc(words, func(word string) bool { return !set.contains(word) })
	}
	return utf8.RuneCountInString(strings.Join(words, "")) <= 1 || isOnly(landmarkKindWords) || isOnly(businessKindWords)
}
