package importer_test

import (
	"slices"
	"testing"

	"sefer/internal/model"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
)

func newSettlementSources(tags string, position orb.Point) sources {
	return sources{objects: []osmObject{{id: 1, tags: tags, position: position}}}
}

func TestBuildGivesEveryAreaBothNames(t *testing.T) {
	directory, _ := buildDirectory(t, sources{})
	for _, actual := range directory.Areas {
		assert.Regexp(t, `^[^\p{Ethiopic}]+$`, actual.NameEn, actual.ID)
		assert.Regexp(t, `^[^\p{Latin}]+$`, actual.NameAm, actual.ID)
	}
}

func TestBuildNamesDisputedZoneByDistrictWithoutRegion(t *testing.T) {
	actual := buildArea(t, sources{}, "ET9901")
	assert.Equal(t, []any{"Humera–Welkait", (*string)(nil)}, []any{actual.NameEn, actual.RegionID})
}

func TestBuildTakesNameOfNewZoneFromSource(t *testing.T) {
	assert.Equal(t, "Selam", buildArea(t, sources{}, "ET0499").NameEn)
}

func TestBuildAddsKnownNeighbourhoodThatSourceLacks(t *testing.T) {
	assert.Equal(t, new(model.AddisAbabaCityID), buildArea(t, sources{}, "piassa").CityID)
}

func TestBuildAddsFormerNameToMappedCity(t *testing.T) {
	actual := buildArea(t, newSettlementSources("place=city|name=Adama|population=456,900", orb.Point{39.27, 8.55}), "adama")
	assert.Equal(t, []any{456_900, "Nazret"}, []any{actual.Population, actual.Aliases[0]})
}

func TestBuildKeepsTablePositionOfCityThatSourceMisplaces(t *testing.T) {
	assert.Equal(t, 8.54, buildArea(t, newSettlementSources("place=city|name=Adama", orb.Point{39.27, 8.61}), "adama").Lat)
}

func TestBuildDropsSettlementWithPlaceholderName(t *testing.T) {
	directory, _ := buildDirectory(t, newSettlementSources("place=village|name=Unkown Village", orb.Point{38.2, 9.4}))
	assert.False(t, slices.ContainsFunc(directory.Areas, func(built model.Area) bool { return built.ID == "node-1" }))
}

func TestBuildKeepsDistantVillageApartFromCityOfSameName(t *testing.T) {
	assert.Equal(t, "Adama", buildArea(t, newSettlementSources("place=village|name=Adama", orb.Point{38.2, 9.4}), "node-1").NameEn)
}

func TestBuildDropsForeignAndAmbiguousSettlementAliases(t *testing.T) {
	content := newSettlementSources("place=town|name=Selamber|alt_name=Salamber;Selamberas;Nkontair;Sample Village", orb.Point{38.2, 9.4})
	assert.Equal(t, model.StringList{"Salamber"}, buildArea(t, content, "node-1").Aliases)
}

func TestBuildFixesGazetteerCapitals(t *testing.T) {
	assert.Equal(t, "Chercher", buildArea(t, newSettlementSources("place=town|name=ChErchEr", orb.Point{38.2, 9.4}), "node-1").NameEn)
}
