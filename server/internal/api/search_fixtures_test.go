package api_test

import (
	"fmt"
	"net/url"
	"strings"
	"testing"

	"sefer/internal/api"
	"sefer/internal/app/apptest"
	"sefer/internal/model"
)

// searchServer adds the fixtures of the search tests to a server.
type searchServer struct {
	*apptest.Server
}

func newSearchServer(t *testing.T) searchServer {
	return searchServer{apptest.NewServer(t)}
}

// createNamed stores a place in Bole that has name in one script only, as both of its names.
func (s searchServer) createNamed(name string, category model.Category, changes ...func(*model.Place)) *model.Place {
	setName := func(named *model.Place) { named.NameEn, named.NameAm, named.Category = name, name, category }
	return s.CreatePlace(append([]func(*model.Place){setName}, changes...)...)
}

// search sends text as q. parameters is empty or starts with "&".
func (s searchServer) search(text, parameters string) api.SearchPage {
	return apptest.Decode[api.SearchPage](s.NewVisitor().Get("/places?q=" + url.QueryEscape(text) + parameters))
}

func (s searchServer) searchNames(text, parameters string) []string {
	return listPlaceNames(s.search(text, parameters).Results)
}

func listPlaceNames(places []api.PlaceSummary) []string {
	var names []string
	for _, listed := range places {
		names = append(names, listed.NameEn)
	}
	return names
}

// createCity stores a city of the Amhara region and returns its id. Create its places afterwards.
func (s searchServer) createCity(nameEn, nameAm string, aliases ...string) string {
	city := &model.Area{
		ID: strings.ToLower(nameEn), Level: model.LevelCity, NameEn: nameEn, NameAm: nameAm, Aliases: aliases,
		RegionID: new(apptest.AmharaID), Population: 60_000,
	}
	s.Insert(city)
	return city.ID
}

func formatDateParameter(dayOfJanuary int) string {
	return fmt.Sprintf("&date=2027-01-%02d", dayOfJanuary)
}
