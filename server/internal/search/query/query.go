// Package query reads a search text: its category, its area, and the words that must be part of a name.
package query

import (
	"sefer/internal/model"
	"sefer/internal/search/term"
)

// Role is the part that a word plays in a Query.
type Role int

// The roles.
const (
	// RoleName is a word that was not understood, so it can only be part of a name.
	RoleName Role = iota
	RoleFiller
	RoleCategory
	RoleTopic
	RoleArea
)

// Word is one word of a Query. A phrase of the lexicon, such as "drug store", is one Word.
type Word struct {
	Text string
	Role Role
	// IsQualifier marks a name word that people add or omit freely, such as "Saint" or "International".
	IsQualifier bool
	// Matches are the words of place names that count as this one.
	Matches term.Matches
	// MatchCount is the sum of the place counts of Matches, and Frequency is that of the closest ones.
	MatchCount int
	Frequency  int
}

// Query is a parsed search text.
type Query struct {
	Words []Word
	// Category is empty if the text names neither a category nor a topic.
	Category model.Category
	// Topics are ids of the lexicon, such as "injera".
	Topics []string
	Area   *model.Area
	// IsAreaRequired is true if the area cannot be part of a name, as in "hotel in Gondar".
	IsAreaRequired bool
}

// ListWords returns the words that have role.
func (q *Query) ListWords(role Role) []Word {
	var words []Word
	for _, word := range q.Words {
		if word.Role == role {
			words = append(words, word)
		}
	}
	return words
}

// IsListing reports whether every word was understood, so the query means all places of its category and area.
func (q *Query) IsListing() bool {
	return len(q.ListWords(RoleName)) == 0
}

// GetWholeName returns the name that the query spells, without spaces.
// It is empty for one category word, which favours no name.
func (q *Query) GetWholeName() string {
	if len(q.Words) == 1 && q.Words[0].Role == RoleCategory {
		return ""
	}
	var name string
	for _, word := range q.Words {
		name += word.Text
	}
	return name
}

// HasMatch reports whether a place name contains the word with similarity or a closer one.
func (w *Word) HasMatch(similarity term.Similarity) bool {
	for _, actual := range w.Matches {
		if actual <= similarity {
			return true
		}
	}
	return false
}
