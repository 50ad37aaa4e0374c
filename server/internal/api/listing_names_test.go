package api_test

import (
	"testing"

	"sefer/internal/importer"
	"sefer/internal/model"
	"sefer/internal/naming"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestUpdateListingUsesVocabularyOfLatestImport(t *testing.T) {
	t.Parallel()
	f := newListingFixture(t, func(place *model.Place) { place.NameAmOrigin = model.NameGenerated })

	for _, expected := range []string{"ስንቃጣ", "ሲንካታ"} {
		vocabulary := naming.Learn([]naming.Pair{{En: "Sinkata", Am: expected}})
		_, err := importer.Store(t.Context(), f.server.DB, importer.Directory{Vocabulary: &vocabulary}, importer.StoreOptions{})
		require.NoError(t, err)

		f.updateListing(f.owner, listingBody{"nameEn": "Sinkata"}).RequireSuccess()

		assert.Equal(t, expected, f.reloadPlace().NameAm)
	}
}
