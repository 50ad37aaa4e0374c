package importer_test

import (
	"testing"

	"sefer/internal/naming"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
)

// bilingualBarSources has a bar, which is in no category, and a hotel with the same word in its name.
var bilingualBarSources = sources{objects: []osmObject{
	{id: 1, tags: "amenity=bar|name=Sinkata Bar|name:am=ስንቃጣ ባር", position: bolePosition},
	{id: 2, tags: "tourism=hotel|name=Sinkata Hotel", position: ruralPosition},
}}

type storedVocabulary struct {
	Version int64
	Content naming.Vocabulary `gorm:"serializer:json"`
}

func loadVocabulary(t *testing.T, db *gorm.DB) (stored storedVocabulary) {
	require.NoError(t, db.Table("name_vocabulary").Take(&stored).Error)
	return stored
}

func TestBuildLearnsSpellingFromFeatureOutsideCategories(t *testing.T) {
	assert.Equal(t, "ስንቃጣ ሆቴል", buildPlace(t, bilingualBarSources).NameAm)
}

func TestBuildReadsSomaliNameInSomaliRegion(t *testing.T) {
	hotel := osmObject{id: 1, tags: "tourism=hotel|name=Ceel Hotel", position: orb.Point{42.5, 9.5}}
	town := osmObject{id: 2, tags: "place=town|name=Baxay", position: orb.Point{42.5, 9.5}}
	content := sources{objects: []osmObject{hotel, town}}

	assert.Equal(t, "ኤል ሆቴል", buildPlace(t, content).NameAm)
	assert.Equal(t, "ባሃይ", buildArea(t, content, "node-2").NameAm)
}

func TestImportStoresVocabulary(t *testing.T) {
	db := newImportedDatabase(t, bilingualBarSources)

	assert.Equal(t, map[string]int{"ስንቃጣ": 1}, loadVocabulary(t, db).Content.Spellings["sinkata"])
}

func TestRepeatedImportKeepsVocabularyVersion(t *testing.T) {
	db := newImportedDatabase(t, bilingualBarSources)
	expected := loadVocabulary(t, db).Version

	runImport(t, db, bilingualBarSources)

	assert.Equal(t, expected, loadVocabulary(t, db).Version)
}
