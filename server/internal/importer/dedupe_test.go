package importer_test

import (
	"slices"
	"testing"

	"sefer/internal/model"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// newBankPair returns "Selam Bank" and a bank named otherName, metres north of it.
func newBankPair(otherName string, metres float64) sources {
	return sources{objects: []osmObject{
		{id: 1, tags: "amenity=bank|name=Selam Bank", position: bolePosition},
		{id: 2, tags: "amenity=bank|name=" + otherName, position: moveNorth(bolePosition, metres)},
	}}
}

func TestBuildMergesHospitalThatBothSourcesSpellDifferently(t *testing.T) {
	actual := buildPlace(t, sources{
		objects:      []osmObject{{id: 1, tags: "amenity=hospital|name=Felege Howot Hospital|name:am=ፈለገ ሕይወት ሆስፒታል", position: bolePosition}},
		registryRows: []string{formatRegistryRow(1, "Felege Hiwot General Hospital", "Hospital", moveNorth(bolePosition, 900))},
	})
	expected := []any{"Felege Hiwot General Hospital", "ፈለገ ሕይወት ሆስፒታል", model.StringList{"Felege Howot Hospital"}, bolePosition.Lat()}
	assert.Equal(t, expected, []any{actual.NameEn, actual.NameAm, actual.Aliases, actual.Lat})
}

func TestBuildMergesNamesInDifferentScripts(t *testing.T) {
	actual := buildPlace(t, newBankPair("ሰላም ባንክ", 20))
	assert.Equal(t, []model.NameOrigin{model.NameFromSource, model.NameFromSource}, []model.NameOrigin{actual.NameEnOrigin, actual.NameAmOrigin})
}

func TestBuildKeepsBranchNameOfMergedBank(t *testing.T) {
	assert.Equal(t, "Selam Bank Saris Branch", buildPlace(t, newBankPair("Selam Bank Saris Branch", 20)).NameEn)
}

func TestBuildKeepsDistantBranchesApart(t *testing.T) {
	assert.Len(t, buildPlaces(t, newBankPair("Selam Bank", 400)), 2)
}

func TestBuildKeepsSimilarRegistryNeighboursApart(t *testing.T) {
	assert.Len(t, buildPlaces(t, sources{registryRows: []string{
		formatRegistryRow(1, "Amen Pharmacy", "Pharmacy", bolePosition),
		formatRegistryRow(2, "Amin Pharmacy", "Pharmacy", moveNorth(bolePosition, 30)),
	}}), 2)
}

func TestBuildMergesOneRegistryRowIntoMappedPlace(t *testing.T) {
	assert.Len(t, buildPlaces(t, sources{
		objects: []osmObject{{id: 1, tags: "amenity=pharmacy|name=Blue Pharmacy", position: bolePosition}},
		registryRows: []string{
			formatRegistryRow(1, "Blue Pharmacy", "Pharmacy", bolePosition),
			formatRegistryRow(2, "Blue Sky Pharmacy", "Pharmacy", moveNorth(bolePosition, 20)),
		},
	}), 2)
}

func TestBuildMergesRegistryRowOfIdenticalNameBeyondMatchRadius(t *testing.T) {
	assert.Len(t, buildPlaces(t, sources{
		objects:      []osmObject{{id: 1, tags: "amenity=pharmacy|name=Selam Pharmacy", position: bolePosition}},
		registryRows: []string{formatRegistryRow(1, "Selam Pharmacy", "Pharmacy", moveNorth(bolePosition, 400))},
	}), 1)
}

func TestBuildKeepsMappedHospitalsOfOneTownApart(t *testing.T) {
	assert.Len(t, buildPlaces(t, sources{objects: []osmObject{
		{id: 1, tags: "amenity=hospital|name=Selam General Hospital", position: bolePosition},
		{id: 2, tags: "amenity=hospital|name=Selam Referral Hospital", position: moveNorth(bolePosition, 1500)},
	}}), 2)
}

func TestBuildKeepsPopularNameOfRegisteredHospitalAsAlias(t *testing.T) {
	actual := buildPlace(t, sources{
		objects:      []osmObject{{id: 1, tags: "amenity=hospital|name=Korea Hospital", position: bolePosition}},
		registryRows: []string{formatRegistryRow(1, "MCM General Hospital", "Hospital", moveNorth(bolePosition, 40))},
	})
	assert.Equal(t, []any{"MCM General Hospital", model.StringList{"Korea Hospital"}}, []any{actual.NameEn, actual.Aliases})
}

func TestBuildPairsHospitalsByNameBeforePosition(t *testing.T) {
	actual := buildPlaces(t, sources{
		objects: []osmObject{{id: 1, tags: "amenity=hospital|name=Selam Hospital", position: bolePosition}},
		registryRows: []string{
			formatRegistryRow(1, "Tana General Hospital", "Hospital", moveNorth(bolePosition, 40)),
			formatRegistryRow(2, "Selam General Hospital", "Hospital", moveNorth(bolePosition, 90)),
		},
	})
	require.Len(t, actual, 2)
	assert.Equal(t, []any{model.SourceOSM, "Selam General Hospital"}, []any{actual[0].Source, actual[0].NameEn})
}

func TestBuildListsHotelThatIsAlsoMappedAsRestaurantOnce(t *testing.T) {
	actual := buildPlace(t, sources{objects: []osmObject{
		{id: 1, tags: "amenity=restaurant|name=Selam Hotel", position: bolePosition},
		{id: 2, tags: "tourism=hotel|name=Selam Hotel", position: moveNorth(bolePosition, 20)},
	}})
	assert.Equal(t, model.CategoryHotel, actual.Category)
}

func TestBuildKeepsCafeApartFromHotelOfSimilarName(t *testing.T) {
	assert.Len(t, buildPlaces(t, sources{objects: []osmObject{
		{id: 1, tags: "amenity=cafe|name=Selam Cafe", position: bolePosition},
		{id: 2, tags: "tourism=hotel|name=Selam Hotel", position: moveNorth(bolePosition, 20)},
	}}), 2)
}

func TestBuildDoesNotDependOnOrderOfRecords(t *testing.T) {
	content := newBankPair("Sellam Bank", 20)
	expected := buildPlaces(t, content)
	slices.Reverse(content.objects)
	assert.Equal(t, expected, buildPlaces(t, content))
}

func TestBuildListsFamousLandmarkOnce(t *testing.T) {
	mapped := osmObject{id: 1, tags: "tourism=museum|name=Fasil Ghebi", position: orb.Point{37.468, 12.607}}
	for expected, content := range map[model.PlaceSource]sources{model.SourceCurated: {}, model.SourceOSM: {objects: []osmObject{mapped}}} {
		directory, _ := buildDirectory(t, content)
		actual := slices.DeleteFunc(directory.Places, func(place model.Place) bool { return place.NameEn != "Fasil Ghebbi" })
		require.Len(t, actual, 1)
		assert.Equal(t, expected, actual[0].Source)
	}
}
