package naming

import "slices"

// ListEquivalents returns the forms of each line of the glossary, in both languages.
func ListEquivalents() [][]string {
	var patterns []string
	for _, source := range glossarySources {
		patterns = append(patterns, source.pattern)
	}
	for _, source := range senseSources {
		patterns = append(patterns, source.pattern)
	}
	var rows [][]string
	for _, pattern := range patterns {
		for _, line := range mustReadGlossary(pattern) {
			rows = append(rows, slices.Concat(line.english, line.amharic))
		}
	}
	return rows
}
