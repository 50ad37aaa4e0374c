package api_test

import (
	"testing"

	"sefer/internal/api"
	"sefer/internal/app/apptest"
	"sefer/internal/model"
	"sefer/internal/saved"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
)

func listSavedPlaceIDs(client *apptest.Client) []uuid.UUID {
	var ids []uuid.UUID
	for _, save := range apptest.Decode[api.SavedPlaceList](client.Get("/me/saved")).SavedPlaces {
		ids = append(ids, save.Place.ID)
	}
	return ids
}

func TestSavedPlacesReachSecondDeviceNewestFirst(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member, older, newer := server.NewMember(), server.CreatePlace(), server.CreatePlace()
	member.Put("/me/saved/"+older.ID.String(), nil).RequireSuccess()
	member.Put("/me/saved/"+newer.ID.String(), nil).RequireSuccess()

	assert.Equal(t, []uuid.UUID{newer.ID, older.ID}, listSavedPlaceIDs(server.SignIn(member.User)))
}

func TestSavePlaceTwiceKeepsOneSave(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member, created := server.NewMember(), server.CreatePlace()
	member.Put("/me/saved/"+created.ID.String(), nil).RequireSuccess()
	member.Put("/me/saved/"+created.ID.String(), nil).RequireSuccess()

	assert.Len(t, listSavedPlaceIDs(member), 1)
}

func TestUnsavePlaceLeavesOtherUsersSave(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member, other, path := server.NewMember(), server.NewMember(), "/me/saved/"+server.CreatePlace().ID.String()
	member.Put(path, nil).RequireSuccess()
	other.Put(path, nil).RequireSuccess()

	member.Delete(path).RequireSuccess()

	assert.Empty(t, listSavedPlaceIDs(member))
	assert.Len(t, listSavedPlaceIDs(other), 1)
}

func TestSavePlaceRefusesFullList(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	member, template := server.NewMember(), server.CreatePlace()
	places, saves := make([]model.Place, saved.MaxPlaceCount), make([]model.SavedPlace, saved.MaxPlaceCount)
	for index := range places {
		places[index] = *template
		places[index].ID = uuid.New()
		places[index].SourceID = places[index].ID.String()
		saves[index] = model.SavedPlace{UserID: member.User.ID, PlaceID: places[index].ID}
	}
	server.Insert(places)
	server.Insert(saves)

	assert.Equal(t, "saved_list_full", member.Put("/me/saved/"+template.ID.String(), nil).GetError().Code)
}
