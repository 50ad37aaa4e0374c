package search

import (
	"context"
	"fmt"

	"sefer/internal/search/query"
	"sefer/internal/search/rank"
	"sefer/internal/search/term"
)

// versions identify the state of everything that a search reads.
type versions struct {
	// directory changes with names and areas, and places also with ratings, covers and reviews.
	directory, places int64
}

func (s *Service) readVersions(ctx context.Context) (versions, error) {
	rows, err := queryRows(ctx, s.DB, "SELECT (SELECT version FROM directory_state), (SELECT version FROM search_state)", nil,
		func(row *versions) []any { return []any{&row.directory, &row.places} })
	if err != nil {
		return versions{}, fmt.Errorf("read search versions: %w", err)
	}
	return rows[0], nil
}

// loadParser returns the parser of directoryVersion or a later one, which it builds once.
func (s *Service) loadParser(ctx context.Context, directoryVersion int64) (query.Parser, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.parserVersion >= directoryVersion {
		return s.parser, nil
	}
	// Other requests wait for this parser, and a client that is typing cancels most of its requests.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), parserLoadTimeout)
	defer cancel()
	areas, err := s.Areas.LoadCatalogAt(ctx, directoryVersion)
	if err != nil {
		return query.Parser{}, err
	}
	names, err := s.loadVocabulary(ctx)
	if err != nil {
		return query.Parser{}, fmt.Errorf("load vocabulary: %w", err)
	}
	s.parser, s.parserVersion = query.Parser{Areas: areas, Names: names}, directoryVersion
	return s.parser, nil
}

func (s *Service) loadVocabulary(ctx context.Context) (*term.Vocabulary, error) {
	type wordCount struct {
		word  string
		count int
	}
	rows, err := queryRows(ctx, s.DB, `
		SELECT word, count(*) FROM (SELECT unnest(terms) AS word FROM search_entries) AS words
		WHERE NOT starts_with(word, $1) GROUP BY word`,
		[]any{rank.WholeNameMarker}, func(row *wordCount) []any { return []any{&row.word, &row.count} })
	if err != nil {
		return nil, err
	}
	frequencies := make(map[string]int, len(rows))
	for _, row := range rows {
		frequencies[row.word] = row.count
	}
	return term.NewVocabulary(frequencies), nil
}
