// Package amharic normalizes and romanizes text in the Ethiopic script. Its functions are pure.
package amharic

import (
	"strings"
	"unicode"
)

// Order is the column of a syllable in the Ethiopic table. It determines the vowel.
type Order rune

// The orders, with the ለ row as the example.
const (
	OrderSchwa      Order = iota // ለ
	OrderU                       // ሉ
	OrderI                       // ሊ
	OrderA                       // ላ
	OrderE                       // ሌ
	OrderBare                    // ል: no vowel, or a short epenthetic one
	OrderO                       // ሎ
	OrderLabialized              // ሏ
)

const (
	firstSyllable = 'ሀ'
	lastSyllable  = 'ፗ'
	rowLength     = 8
)

// Syllable is one Ethiopic letter. Row is the first-order letter of its consonant.
type Syllable struct {
	Row   rune
	Order Order
}

// ParseSyllable splits letter into row and order. It returns false for any other character.
func ParseSyllable(letter rune) (Syllable, bool) {
	if letter < firstSyllable || letter > lastSyllable || !unicode.IsLetter(letter) {
		return Syllable{}, false
	}
	order := (letter - firstSyllable) % rowLength
	return Syllable{Row: letter - order, Order: Order(order)}, true
}

// Letter returns the character that spells s.
func (s Syllable) Letter() rune {
	return s.Row + rune(s.Order)
}

// IsEthiopicLetter reports whether character is a letter of the Ethiopic script.
func IsEthiopicLetter(character rune) bool {
	return unicode.Is(unicode.Ethiopic, character) && unicode.IsLetter(character)
}

// HasEthiopic reports whether text contains an Ethiopic letter.
func HasEthiopic(text string) bool {
	return strings.ContainsFunc(text, IsEthiopicLetter)
}
