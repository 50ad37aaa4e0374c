package guide

import (
	"context"
	"slices"

	"sefer/internal/model"
	"sefer/internal/search/query"
)

// addNeededPlaces answers both parts of "what should I see, and where is a hotel?": findings holds the places of the
// category that parsed names, and those of the question's need are put between them.
func (s *Service) addNeededPlaces(
	ctx context.Context, viewer *model.User, asked question, parsed query.Query, findings Findings,
) (Findings, error) {
	hasSecondPart := asked.need != "" && parsed.Category != "" && asked.need != string(parsed.Category) && asked.countQuestionWords() > 1
	if !hasSecondPart || len(findings.Places) == 0 {
		return findings, nil
	}
	asked.words = listTexts(parsed, query.RoleArea)
	needed, err := s.findPlaces(ctx, viewer, asked, Findings{Origin: findings.Origin})
	if err != nil {
		return Findings{}, err
	}
	findings.Places = interleavePlaces(needed.Places, findings.Places)
	return findings, nil
}

func (q *question) countQuestionWords() int {
	questionWords := listPhrases(questionWordPhrases)
	return len(slices.DeleteFunc(slices.Clone(q.words), func(word string) bool { return !slices.Contains(questionWords, word) }))
}

// interleavePlaces takes from first and second by turns, up to recordCount places.
func interleavePlaces(first, second []*model.Place) []*model.Place {
	var places []*model.Place
	for index := range max(len(first), len(second)) {
		for _, source := range [][]*model.Place{first, second} {
			if index < len(source) {
				places = append(places, source[index])
			}
		}
	}
	return places[:min(len(places), recordCount)]
}
