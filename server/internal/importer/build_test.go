package importer_test

import (
	"testing"

	"sefer/internal/hours"
	"sefer/internal/importer"
	"sefer/internal/model"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
)

func TestBuildClassifiesByTag(t *testing.T) {
	for tags, expected := range map[string]model.Category{
		"amenity=fast_food|name=Selam Burger":           model.CategoryRestaurant,
		"amenity=cafe|name=Home Coffee":                 model.CategoryCafe,
		"tourism=hotel|amenity=restaurant|name=Selam":   model.CategoryHotel,
		"tourism=guest_house|name=ሰላም እንግዳ ማረፊያ":        model.CategoryHotel,
		"amenity=hospital|name=Selam Hosiptal":          model.CategoryHospital,
		"healthcare=pharmacy|name=Selam":                model.CategoryPharmacy,
		"amenity=bank|name=Nib Bank & ATM":              model.CategoryBank,
		"amenity=university|name=Selam University":      model.CategorySchool,
		"shop=supermarket|name=Selam":                   model.CategoryMarket,
		"amenity=fuel|brand=NOC":                        model.CategoryFuel,
		"tourism=attraction|name=Selam Falls":           model.CategoryLandmark,
		"historic=castle|wikidata=Q1|name=Selam Castle": model.CategoryLandmark,
	} {
		t.Run(tags, func(t *testing.T) { assert.Equal(t, expected, buildPlace(t, newNodeSources(tags)).Category) })
	}
}

func TestBuildCorrectsTagThatNameContradicts(t *testing.T) {
	for tags, expected := range map[string]model.Category{
		"amenity=bank|name=Selam Hotel":                   model.CategoryHotel,
		"amenity=place_of_worship|name=Selam Timhirt Bet": model.CategorySchool,
		"amenity=school|name=ሰላም ሆስፒታል":                   model.CategoryHospital,
	} {
		t.Run(tags, func(t *testing.T) { assert.Equal(t, expected, buildPlace(t, newNodeSources(tags)).Category) })
	}
}

func TestBuildKeepsTagThatNameAllows(t *testing.T) {
	for tags, expected := range map[string]model.Category{
		"amenity=restaurant|name=Selam Hotel":       model.CategoryRestaurant,
		"amenity=bank|name=Selam Bank Ghion Hotel":  model.CategoryBank,
		"amenity=school|name=Selam Hotel Institute": model.CategorySchool,
	} {
		t.Run(tags, func(t *testing.T) { assert.Equal(t, expected, buildPlace(t, newNodeSources(tags)).Category) })
	}
}

func TestBuildRejectsOSMObjectWithReason(t *testing.T) {
	for tags, expected := range map[string]importer.Rejection{
		"tourism=guest_house|name=Sample Person":     importer.RejectedPrivateHome,
		"tourism=attraction|name=My home":            importer.RejectedPrivateHome,
		"tourism=hotel|name=የሳምፕል መኖሪያ ቤት":           importer.RejectedPrivateHome,
		"historic=castle|name=Sample Castle":         importer.RejectedPrivateHome,
		"tourism=attraction|name=Sample Person":      importer.RejectedNotLandmark,
		"tourism=hotel|name=DB POS (Selam Hotel)":    importer.RejectedTerminal,
		"amenity=hospital|name=Selam Health Center":  importer.RejectedNotHospital,
		"amenity=university|name=President Office":   importer.RejectedCampusPart,
		"tourism=hotel|name=Hotel":                   importer.RejectedGenericName,
		"amenity=bank|name=ባንክ":                      importer.RejectedGenericName,
		"amenity=cafe":                               importer.RejectedUnnamed,
		"tourism=hotel|name=Selam Hotel (closed)":    importer.RejectedClosed,
		"tourism=hotel|name=Selam Hotel|disused=yes": importer.RejectedClosed,
	} {
		t.Run(tags, func(t *testing.T) {
			_, actual := buildDirectory(t, newNodeSources(tags))
			assert.Equal(t, 1, actual.RejectionCounts[expected])
		})
	}
}

func TestBuildListsOnlyApprovedHospitalsAndPharmacies(t *testing.T) {
	actual := buildPlace(t, sources{registryRows: []string{
		formatRegistryRow(1, "?Amen Drug stor", "Pharmacy", bolePosition),
		formatRegistryRow(2, "Selam Health Post", "Health Post", moveNorth(bolePosition, 100)),
		"3,Tana Pharmacy,8.97,38.79,Pharmacy,Pending",
	}})
	assert.Equal(t, "Amen Drug Store", actual.NameEn)
}

func TestBuildRejectsPositionSharedByThreeFacilities(t *testing.T) {
	assert.Empty(t, buildPlaces(t, sources{registryRows: []string{
		formatRegistryRow(1, "Selam Pharmacy", "Pharmacy", bolePosition),
		formatRegistryRow(2, "Tana Pharmacy", "Pharmacy", moveNorth(bolePosition, 1)),
		formatRegistryRow(3, "Abay Clinic", "Clinic", bolePosition),
	}}))
}

func TestBuildRejectsPositionOutsideEthiopia(t *testing.T) {
	assert.Empty(t, buildPlaces(t, sources{registryRows: []string{"1,Selam Pharmacy,,,Pharmacy,Approved"}}))
}

func TestBuildDerivesStableIDFromSourceID(t *testing.T) {
	assert.Equal(t, "c2a56157-eb9b-517f-95bc-a18fcb742465", buildPlace(t, newNodeSources("amenity=cafe|name=Selam")).ID.String())
}

func TestBuildAssignsAreasFromPosition(t *testing.T) {
	actual := buildPlace(t, newNodeSources("amenity=cafe|name=Selam"))
	expected := []string{"ET14", "ET1401", model.AddisAbabaCityID, "ET140104"}
	assert.Equal(t, expected, []string{*actual.RegionID, actual.ZoneID, actual.CityID, *actual.SubCityID})
}

func TestBuildPositionsWayAndRelationAtCentre(t *testing.T) {
	nodes := []osmObject{{id: 1, position: orb.Point{38.78, 8.96}}, {id: 2, position: orb.Point{38.8, 8.9800005}}}
	const tags = "amenity=school|name=Selam School"
	for expectedID, objects := range map[string][]osmObject{
		"way/5":      {{id: 5, tags: tags, nodeIDs: []int64{1, 2, 1}}},
		"relation/7": {{id: 5, nodeIDs: []int64{1, 2, 1}}, {id: 7, tags: tags, wayIDs: []int64{5}}},
	} {
		actual := buildPlace(t, sources{objects: append(nodes, objects...)})
		assert.Equal(t, []any{expectedID, 8.97, 38.79}, []any{actual.SourceID, actual.Lat, actual.Lng})
	}
}

func TestBuildGeneratesMissingAmharicName(t *testing.T) {
	actual := buildPlace(t, newNodeSources("tourism=hotel|name=Selam Hotel"))
	expected := []any{"ሰላም ሆቴል", model.NameGenerated, model.NameFromSource}
	assert.Equal(t, expected, []any{actual.NameAm, actual.NameAmOrigin, actual.NameEnOrigin})
}

func TestBuildGeneratesMissingEnglishName(t *testing.T) {
	actual := buildPlace(t, newNodeSources("tourism=hotel|name=ሰላም ሆቴል"))
	expected := []any{"Selam Hotel", model.NameGenerated, model.NameFromSource}
	assert.Equal(t, expected, []any{actual.NameEn, actual.NameEnOrigin, actual.NameAmOrigin})
}

func TestBuildConvertsMixedScriptNameToEachScript(t *testing.T) {
	actual := buildPlace(t, newNodeSources("tourism=hotel|name=Selam ሆቴል"))
	assert.Equal(t, []string{"Selam Hotel", "ሰላም ሆቴል"}, []string{actual.NameEn, actual.NameAm})
}

func TestBuildCompletesAddressInBothLanguages(t *testing.T) {
	actual := buildPlace(t, newNodeSources("amenity=cafe|name=Tana|addr:street=Selam Street|addr:description:am=ሰላም ሆቴል"))
	assert.Equal(t, []string{"ሰላም መንገድ", "Selam Hotel"}, []string{actual.StreetAm, actual.LandmarkEn})
}

func TestBuildAppendsBranchToName(t *testing.T) {
	actual := buildPlace(t, newNodeSources("amenity=bank|name=Selam Bank|branch=Lafto"))
	assert.Equal(t, "Selam Bank Lafto Branch", actual.NameEn)
}

func TestBuildParsesPhones(t *testing.T) {
	actual := buildPlace(t, newNodeSources("amenity=cafe|name=Selam|phone=0911223344;123|contact:phone=011 650 0061"))
	assert.Equal(t, model.StringList{"+251911223344", "+251116500061"}, actual.Phones)
}

func TestBuildKeepsOnlyUnambiguousHours(t *testing.T) {
	for value, expected := range map[string]hours.Week{
		"Mo 08:00-17:00": {{Day: 0, Open: 480, Close: 1020}},
		"Mo 02:00-11:00": nil,
		"sunrise-sunset": nil,
	} {
		assert.Equal(t, expected, buildPlace(t, newNodeSources("amenity=cafe|name=Selam|opening_hours="+value)).Hours, value)
	}
}

func TestReportListsCountsByCategoryAndReason(t *testing.T) {
	_, actual := buildDirectory(t, newNodeSources("amenity=cafe|name=Selam"))
	assert.Regexp(t, `(?s)cafe +1\n.*facility of another type +1\n`, actual.String())
}
