package api_test

import (
	"fmt"
	"testing"

	"sefer/internal/app/apptest"
	"sefer/internal/model"

	"github.com/stretchr/testify/assert"
)

func TestSearchListsChainWhenNoNameHasTheBranch(t *testing.T) {
	t.Parallel()
	server := newSearchServer(t)
	server.createNamed("Yared Pharmacy", model.CategoryPharmacy)
	expected := server.createNamed("Dashen Bank", model.CategoryBank).NameEn
	// More branches than the first read of candidates takes.
	for index := range 200 {
		server.createNamed(fmt.Sprintf("Dashen Bank Kebele %d Branch", index), model.CategoryBank)
	}

	assert.Equal(t, expected, server.searchNames("Dashen Bank Yared Branch", "")[0])
}

func TestSearchFindsShortNameByItsFullName(t *testing.T) {
	t.Parallel()
	server := newSearchServer(t)
	server.createNamed("Ligaba School", model.CategorySchool)

	assert.Equal(t, []string{"Ligaba School"}, server.searchNames("ሊጋባ በየነ አባ ሰብስብ መታሰቢያ ት/ቤት", ""))
}

func TestSearchListsEveryNameThatLacksOnlyAQualifier(t *testing.T) {
	t.Parallel()
	server := newSearchServer(t)
	for range 11 {
		server.createNamed("St. George Church", model.CategoryLandmark)
	}
	expected := server.createNamed("Giyorgis Church", model.CategoryLandmark).NameEn

	assert.Contains(t, server.searchNames("St. George Church", ""), expected)
}

func TestSearchOmitsUnrelatedNamesBesideExactName(t *testing.T) {
	t.Parallel()
	server := newSearchServer(t)
	server.createNamed("Radisson Blu", model.CategoryHotel)
	server.createNamed("Blue Sky Pharmacy", model.CategoryPharmacy)

	assert.Equal(t, []string{"Radisson Blu"}, server.searchNames("radisson blu", ""))
}

func TestSearchPutsListedLandmarkFirstOnEveryDate(t *testing.T) {
	t.Parallel()
	server := newSearchServer(t)
	server.createNamed("Fasil Drug Store", model.CategoryPharmacy)
	server.createNamed("Fasil Ghebbi", model.CategoryLandmark, func(listed *model.Place) { listed.Source = model.SourceCurated })

	for day := 1; day <= 10; day++ {
		assert.Equal(t, []string{"Fasil Ghebbi", "Fasil Drug Store"}, server.searchNames("fasil", formatDateParameter(day)), "day %d", day)
	}
}

func TestSearchPutsPlaceNamedAsItsAreaFirstOnEveryDate(t *testing.T) {
	t.Parallel()
	server := newSearchServer(t)
	server.createNamed("Taye Hotel", model.CategoryHotel, apptest.MoveToGondar)
	server.createNamed("Gonder", model.CategoryHotel, apptest.MoveToGondar)

	for day := 1; day <= 10; day++ {
		assert.Equal(t, []string{"Gonder", "Taye Hotel"}, server.searchNames("Gondar Hotel", formatDateParameter(day)), "day %d", day)
	}
}

func TestSearchSaysWhenResultsOnlyResembleTheQuery(t *testing.T) {
	t.Parallel()
	server := newSearchServer(t)
	server.createNamed("Sheraton Grand Palace", model.CategoryHotel)

	for text, expected := range map[string]*bool{"sheraron": new(true), "sheraton luxury": new(true), "sheraton": nil, "hotel": nil, "xqzvw": nil} {
		assert.Equal(t, expected, server.search(text, "").IsApproximate, text)
	}
}

func TestSearchDoesNotMatchAreaAlone(t *testing.T) {
	t.Parallel()
	server := newSearchServer(t)
	server.createNamed("Bole Mosque", model.CategoryLandmark)

	assert.Empty(t, server.searchNames("sushi Bole", ""))
}

func TestSearchDoesNotReadShortWordAsPartOfTheNext(t *testing.T) {
	t.Parallel()
	server := newSearchServer(t)
	server.createNamed("ሰላም ሆስፒታል", model.CategoryHospital)

	assert.Empty(t, server.searchNames("eye hospital", ""))
}

func TestSearchFindsTwoLetterNameInArea(t *testing.T) {
	t.Parallel()
	server := newSearchServer(t)
	server.createNamed("BP", model.CategoryFuel)

	assert.Equal(t, []string{"BP"}, server.searchNames("BP Bole", ""))
}

func TestSearchListsBranchesOfNameMadeOfAreaAndQualifier(t *testing.T) {
	t.Parallel()
	server := newSearchServer(t)
	server.createNamed("Gondar International Bank", model.CategoryBank)
	// More branches than the first read of candidates takes.
	for index := range 200 {
		server.createNamed(fmt.Sprintf("Gondar International Bank Kebele %d Branch", index), model.CategoryBank)
	}

	assert.Equal(t, 201, server.search("Gondar International Bank", "").TotalCount)
}

func TestSearchReadsQualifierAsNameBeforeCategoryAndArea(t *testing.T) {
	t.Parallel()
	server := newSearchServer(t)
	server.createNamed("Bole Community School", model.CategorySchool)
	expected := server.createNamed("Sandford International School", model.CategorySchool).NameEn

	assert.Equal(t, expected, server.searchNames("international school bole", "")[0])
}

func TestSearchListsCategoryOfLongerPhrase(t *testing.T) {
	t.Parallel()
	server := newSearchServer(t)
	server.createNamed("Mesob", model.CategoryRestaurant)
	server.createNamed("Medhane Alem", model.CategoryLandmark)

	for text, expected := range map[string]string{"cafe and restaurant Bole": "Mesob", "orthodox church in Bole": "Medhane Alem"} {
		assert.Equal(t, []string{expected}, server.searchNames(text, ""), text)
	}
}
