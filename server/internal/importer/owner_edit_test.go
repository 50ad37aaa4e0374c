package importer_test

import (
	"testing"

	"sefer/internal/api"
	"sefer/internal/app/apptest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestOwnerEditSurvivesNextImport(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	runImport(t, server.DB, cafeSources)
	owner, path := server.NewOwner(new(loadPlace(t, server.DB, cafeID))), "/places/"+cafeID.String()
	owner.Patch(path+"/listing", map[string]any{
		"nameEn": "Abay Cafe", "nameAm": "ዓባይ ካፌ", "description": "Since 1990", "phones": []string{"011 650 0061"},
		"hours": []map[string]int{{"day": 0, "open": 480, "close": 1080}}, "photoKeys": []string{owner.UploadPhoto()},
	}).RequireSuccess()
	expected := apptest.Decode[api.PlaceDetail](owner.Get(path))

	runImport(t, server.DB, renamedCafeSources)

	assert.Equal(t, expected, apptest.Decode[api.PlaceDetail](owner.Get(path)))
	found := apptest.Decode[api.SearchPage](owner.Get("/places?q=abay")).Results
	require.Len(t, found, 1)
	assert.Equal(t, cafeID, found[0].ID)
}
