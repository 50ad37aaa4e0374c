package api_test

import (
	"net/url"
	"testing"

	"sefer/internal/api"
	"sefer/internal/app/apptest"
	"sefer/internal/model"

	"github.com/stretchr/testify/assert"
)

func listAreaCounts(server *apptest.Server, parameters string) (ids []string, placeCounts []int) {
	for _, listed := range apptest.Decode[api.AreaList](server.NewVisitor().Get("/areas?" + parameters)).Areas {
		ids, placeCounts = append(ids, listed.ID), append(placeCounts, *listed.PlaceCount)
	}
	return ids, placeCounts
}

func TestListAreasOrdersByPlaceCount(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	server.CreatePlace()
	server.CreatePlace(apptest.MoveToGondar)
	server.CreatePlace(apptest.MoveToGondar)

	actualIDs, actualCounts := listAreaCounts(server, "level=city")

	assert.Equal(t, []string{apptest.GondarID, model.AddisAbabaCityID}, actualIDs)
	assert.Equal(t, []int{2, 1}, actualCounts)
}

func TestListAreasReturnsCenterOfCity(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	server.CreatePlace(apptest.MoveToGondar)

	actual := apptest.Decode[api.AreaList](server.NewVisitor().Get("/areas?level=city")).Areas[0]

	assert.InDeltaSlice(t, []float64{12.6, 37.47}, []float64{*actual.Lat, *actual.Lng}, 0.05)
}

func TestListAreasFilters(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	server.CreatePlace()
	server.CreatePlace(apptest.MoveToGondar)
	gondar, addisAbaba := []string{apptest.GondarID}, []string{model.AddisAbabaCityID}

	for name, test := range map[string]struct {
		parameters string
		expected   []string
	}{
		"omits an area without places": {"level=sub_city", []string{apptest.BoleID}},
		"by region id":                 {"level=city&region=" + apptest.AmharaID, gondar},
		"by region name":               {"level=city&region=amhara", gondar},
		"by unknown region":            {"level=city&region=Atlantis", nil},
		"by Latin prefix":              {"level=city&q=Gon", gondar},
		"by Ethiopic prefix":           {"level=city&q=" + url.QueryEscape("ጎን"), gondar},
		"by another spelling":          {"level=city&q=gonder", gondar},
		"by a later word":              {"level=city&q=ababa", addisAbaba},
		"by limit":                     {"level=city&limit=1", addisAbaba},
	} {
		t.Run(name, func(t *testing.T) {
			actual, _ := listAreaCounts(server, test.parameters)
			assert.Equal(t, test.expected, actual)
		})
	}
}
