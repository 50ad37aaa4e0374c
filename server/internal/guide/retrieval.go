package guide

import (
	"cmp"
	"context"
	"slices"
	"strings"

	"sefer/internal/model"
	"sefer/internal/page"
	"sefer/internal/search"
	"sefer/internal/search/query"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
)

const (
	// recordCount is the number of places that the model sees.
	recordCount = 15
	// candidateCount is the number of places whose reviews are searched for a question's keywords.
	candidateCount = 100
)

// Findings are the places that answer a question, best first, and how they were chosen.
type Findings struct {
	Places []*model.Place
	Area   *model.Area
	// Keywords select the review excerpts.
	Keywords []string
	// Origin is set when Places are ordered by their distance from it.
	Origin *orb.Point
	// LacksPosition is true for "near me" from a user who shared no position.
	LacksPosition bool
	// LacksHours is true for "open now" when no match is known to be open.
	LacksHours bool
}

// Retrieve turns text into a directory search. viewer is nil for a visitor, and position if the user shared none.
func (s *Service) Retrieve(ctx context.Context, viewer *model.User, text string, position *orb.Point) (Findings, error) {
	asked := parseQuestion(text)
	parsed, err := s.Search.Parse(ctx, strings.Join(asked.words, " "))
	if err != nil {
		return Findings{}, err
	}
	var findings Findings
	if unknown, ok := asked.findUnknownLocation(listTexts(parsed, query.RoleName)); ok && parsed.Area == nil {
		// Places elsewhere do not answer a question about a town that the directory lacks.
		if findings.Origin, err = s.locatePlace(ctx, unknown); findings.Origin == nil {
			return Findings{}, err
		}
		asked.words = unknown.subjectWords
	} else if asked.isNearMe && parsed.Area == nil {
		findings.Origin, findings.LacksPosition = position, position == nil
	}
	if findings, err = s.findPlaces(ctx, viewer, asked, findings); err != nil {
		return Findings{}, err
	}
	return s.addNeededPlaces(ctx, viewer, asked, parsed, findings)
}

// locatePlace returns the position of the place that unknown names, or nil.
func (s *Service) locatePlace(ctx context.Context, unknown location) (*orb.Point, error) {
	if !unknown.canBePlace {
		return nil, nil
	}
	result, err := s.Search.Search(ctx, search.Request{Criteria: search.Criteria{Text: strings.Join(unknown.words, " ")}})
	if err != nil || len(result.Places) == 0 {
		return nil, err
	}
	return &orb.Point{result.Places[0].Lng, result.Places[0].Lat}, nil
}

func (s *Service) findPlaces(ctx context.Context, viewer *model.User, asked question, findings Findings) (Findings, error) {
	parsed, err := s.parseWithNeed(ctx, &asked)
	if err != nil {
		return Findings{}, err
	}
	// A greeting, or a question with no request in it, is not a listing of the whole directory.
	nameWords := listTexts(parsed, query.RoleName)
	isUnderstood := parsed.Category != "" || parsed.Area != nil
	if !isUnderstood && len(nameWords) == 0 && findings.Origin == nil {
		return Findings{}, nil
	}
	findings.Area = parsed.Area
	findings.Keywords = slices.Concat(asked.descriptors, listTexts(parsed, query.RoleTopic))

	request := newSearchRequest(asked, parsed, findings.Origin)
	if findings.Places, findings.LacksHours, err = s.searchPlaces(ctx, request); err != nil {
		return Findings{}, err
	}
	isReviewSearch := len(findings.Places) == 0 && len(nameWords) > 0
	if isReviewSearch {
		// No name has these words, so look for them in the reviews of the places that the other words select.
		findings.Keywords = append(findings.Keywords, nameWords...)
		request.Text = strings.Join(listTexts(parsed, query.RoleCategory, query.RoleTopic, query.RoleArea), " ")
		if findings.Origin == nil {
			request.Sort = search.SortRating
		}
		if findings.Places, findings.LacksHours, err = s.searchPlaces(ctx, request); err != nil {
			return Findings{}, err
		}
	}

	if findings.Origin == nil && len(nameWords) == 0 && len(parsed.Topics) == 0 && !asked.isBestRequested {
		promoteCurated(findings.Places)
	}
	mentioned, others, err := s.splitByMention(ctx, viewer, findings.Places, findings.Keywords)
	if err != nil {
		return Findings{}, err
	}
	if findings.Origin == nil && len(parsed.Topics) > 0 {
		slices.SortStableFunc(mentioned, func(a, b *model.Place) int { return cmp.Compare(countStars(b), countStars(a)) })
	}
	switch isLocated := parsed.Area != nil || findings.Origin != nil; {
	case isReviewSearch && (!isLocated || parsed.Category == ""):
		// The unknown word can be a town, as in "Atlantis hotels".
		findings.Places = mentioned
	case isReviewSearch || len(nameWords) == 0:
		findings.Places = slices.Concat(mentioned, others)
	}
	findings.Places = findings.Places[:min(len(findings.Places), recordCount)]
	return findings, nil
}

// promoteCurated moves the places of the landmark list to the front, since few landmarks have reviews to rank them by.
func promoteCurated(places []*model.Place) {
	getRank := func(place *model.Place) int {
		if place.Source == model.SourceCurated {
			return 0
		}
		return 1
	}
	slices.SortStableFunc(places, func(a, b *model.Place) int { return cmp.Compare(getRank(a), getRank(b)) })
}

// countStars returns the stars above or below neutral, so that many good reviews outweigh one.
func countStars(place *model.Place) float64 {
	const neutralRating = 3
	return (place.AvgRating - neutralRating) * float64(place.ReviewCount)
}

// parseWithNeed reads asked, after adding the word of its need if it names no category.
func (s *Service) parseWithNeed(ctx context.Context, asked *question) (query.Query, error) {
	parsed, err := s.Search.Parse(ctx, strings.Join(asked.words, " "))
	if err != nil || parsed.Category != "" || asked.need == "" {
		return parsed, err
	}
	asked.words = slices.Concat([]string{asked.need}, asked.words)
	return s.Search.Parse(ctx, strings.Join(asked.words, " "))
}

func newSearchRequest(asked question, parsed query.Query, origin *orb.Point) search.Request {
	request := search.Request{
		Criteria: search.Criteria{Text: strings.Join(asked.words, " "), OpenNow: asked.isOpenNow},
		Position: origin,
		Page:     page.Request{Limit: candidateCount},
	}
	switch {
	case origin != nil:
		request.Sort = search.SortDistance
	// The default order is the only one that puts the places of a topic before the rest of their category.
	case len(parsed.Topics) == 0 && (asked.isBestRequested || parsed.IsListing()):
		request.Sort = search.SortRating
	}
	return request
}

// searchPlaces runs request. Few places list hours, so when none is open it returns those with unknown hours.
func (s *Service) searchPlaces(ctx context.Context, request search.Request) (places []*model.Place, lacksHours bool, err error) {
	if places, err = s.searchWithinReach(ctx, request); err != nil || len(places) > 0 || !request.OpenNow {
		return places, false, err
	}
	request.OpenNow = false
	places, err = s.searchWithinReach(ctx, request)
	return slices.DeleteFunc(places, func(place *model.Place) bool { return place.Hours != nil }), true, err
}

func (s *Service) searchWithinReach(ctx context.Context, request search.Request) ([]*model.Place, error) {
	result, err := s.Search.Search(ctx, request)
	return slices.DeleteFunc(slices.Clone(result.Places), func(place *model.Place) bool {
		isOutOfReach := request.Position != nil && geo.Distance(*request.Position, orb.Point{place.Lng, place.Lat}) > search.NearbyRadiusMeters
		return isOutOfReach || isChanceMatch(result, place)
	}), err
}

// isChanceMatch reports whether place, of another category, only resembles the other words of a question
// that asks for a category or an area.
func isChanceMatch(result search.Result, place *model.Place) bool {
	return result.IsApproximate && (result.Category != "" || result.Area != nil) && place.Category != result.Category
}

func listTexts(parsed query.Query, roles ...query.Role) []string {
	var texts []string
	for _, word := range parsed.Words {
		if slices.Contains(roles, word.Role) {
			texts = append(texts, word.Text)
		}
	}
	return texts
}
