package api_test

import (
	"net/url"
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
