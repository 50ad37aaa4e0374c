package importer_test

import (
	"testing"

	"sefer/internal/app/apptest"
	"sefer/internal/importer"
	"sefer/internal/locale"
	"sefer/internal/model"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestStoreKeepsPlaceThatLeftSourceIfUsersRelyOnIt(t *testing.T) {
	for title, addUserContent := range map[string]func(*apptest.Server, *model.User, *model.Place){
		"review": func(server *apptest.Server, user *model.User, place *model.Place) {
			server.Insert(&model.Review{
				ID: uuid.New(), PlaceID: place.ID, AuthorID: user.ID, AuthorFingerprint: user.EmailFingerprint,
				Rating: 5, Text: "The injera was fresh and warm.", Lang: locale.English, Status: model.StatusVisible,
			})
		},
		"save": func(server *apptest.Server, user *model.User, place *model.Place) {
			server.Insert(&model.SavedPlace{UserID: user.ID, PlaceID: place.ID})
		},
		"question": func(server *apptest.Server, user *model.User, place *model.Place) {
			server.CreateQuestion(user, apptest.AskAbout(place))
		},
		"owner": (*apptest.Server).CreateApprovedClaim,
		"edit": func(server *apptest.Server, _ *model.User, place *model.Place) {
			server.DB.Model(place).Update("edited_fields", model.StringList{model.FieldHours})
		},
	} {
		t.Run(title, func(t *testing.T) {
			t.Parallel()
			server := apptest.NewServer(t)
			place := server.CreatePlace()
			addUserContent(server, server.CreateUser(model.RoleMember), place)
			withoutPlace := importer.Directory{Sources: []model.PlaceSource{place.Source}}

			actual, err := importer.Store(t.Context(), server.DB, withoutPlace, importer.StoreOptions{})

			require.NoError(t, err)
			assert.Equal(t, importer.Changes{RetainedCount: 1}, actual)
			assert.Equal(t, model.PlaceActive, loadPlace(t, server.DB, place.ID).Status)
		})
	}
}
