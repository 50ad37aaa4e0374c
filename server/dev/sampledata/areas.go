package sampledata

import (
	"sefer/internal/area"
	"sefer/internal/importer"
	"sefer/internal/model"

	"github.com/paulmach/orb"
)

const surroundingZoneID = "ET0420"

// countryOutline is a rough Ethiopia, counterclockwise, as longitude and latitude.
var countryOutline = orb.Ring{
	{36.5, 14.3},
	{36.1, 12.7},
	{35.2, 11.9},
	{34.3, 10.6},
	{34.1, 8.6},
	{33.0, 7.9},
	{34.7, 6.7},
	{35.9, 4.6},
	{38.1, 3.6},
	{39.5, 3.4},
	{40.8, 4.3},
	{41.9, 4.0},
	{43.6, 4.9},
	{45.0, 4.9},
	{48.0, 8.0},
	{44.0, 9.0},
	{42.8, 10.9},
	{41.8, 11.0},
	{42.4, 12.5},
	{40.2, 14.5},
	{37.9, 14.9},
	{36.5, 14.3},
}

var addisAbabaOutline = orb.Ring{
	{38.70, 8.86}, {38.84, 8.84}, {38.91, 8.96}, {38.89, 9.07}, {38.75, 9.10}, {38.65, 9.05}, {38.65, 8.95}, {38.70, 8.86},
}

// zoneCentres and subCityCentres seed the schematic shapes, by P-code.
var zoneCentres = map[string]orb.Point{
	"ET0102": {38.7, 14.1}, "ET0107": {39.5, 13.4}, "ET0201": {41.1, 11.9}, "ET0303": {39.1, 12.0},
	"ET0304": {39.5, 10.9}, "ET0306": {37.8, 10.3}, "ET0311": {37.4, 12.7}, "ET0314": {37.3, 11.5},
	"ET0402": {36.5, 9.2}, "ET0404": {36.8, 7.7}, "ET0407": {39.6, 8.3}, "ET0411": {40.3, 6.7},
	"ET0412": {38.4, 4.6}, "ET0420": {38.7, 9.1}, "ET0502": {43.3, 9.0}, "ET0506": {43.5, 5.9},
	"ET0507": {45.8, 7.2}, "ET0603": {34.8, 10.2}, "ET0802": {37.4, 6.0}, "ET1103": {35.5, 6.5},
	"ET1202": {34.4, 7.9}, "ET1301": {42.1, 9.0}, "ET1501": {41.7, 9.9}, "ET1601": {38.5, 7.0},
	"ET9901": {36.9, 13.9},
}

var subCityCentres = map[string]orb.Point{
	"ET140101": {38.80, 8.90}, "ET140102": {38.73, 8.95}, "ET140103": {38.69, 9.00}, "ET140104": {38.795, 8.99},
	"ET140105": {38.73, 9.01}, "ET140106": {38.76, 9.005}, "ET140107": {38.81, 9.045}, "ET140108": {38.725, 9.035},
	"ET140109": {38.755, 9.035}, "ET140110": {38.735, 9.07}, "ET140111": {38.865, 9.01},
}

var cities = []model.Area{
	{ID: model.AddisAbabaCityID, NameEn: "Addis Ababa", NameAm: "አዲስ አበባ", Lat: 9.03, Lng: 38.75, Population: 3_860_000, Aliases: []string{"Addis", "Finfinne"}},
	{ID: "gondar", NameEn: "Gondar", NameAm: "ጎንደር", Lat: 12.61, Lng: 37.47, Population: 466_000},
	{ID: "adama", NameEn: "Adama", NameAm: "አዳማ", Lat: 8.54, Lng: 39.27, Population: 457_000, Aliases: []string{"Nazret", "ናዝሬት"}},
	{ID: "bahir-dar", NameEn: "Bahir Dar", NameAm: "ባሕር ዳር", Lat: 11.59, Lng: 37.39, Population: 350_000},
	{ID: "mekelle", NameEn: "Mekelle", NameAm: "መቐለ", Lat: 13.50, Lng: 39.48, Population: 458_000},
	{ID: "hawassa", NameEn: "Hawassa", NameAm: "ሐዋሳ", Lat: 7.05, Lng: 38.48, Population: 422_000},
	{ID: "dire-dawa", NameEn: "Dire Dawa", NameAm: "ድሬዳዋ", Lat: 9.60, Lng: 41.86, Population: 343_000},
	{ID: "harar", NameEn: "Harar", NameAm: "ሐረር", Lat: 9.31, Lng: 42.13, Population: 157_000},
	{ID: "jimma", NameEn: "Jimma", NameAm: "ጅማ", Lat: 7.67, Lng: 36.83, Population: 251_000},
	{ID: "dessie", NameEn: "Dessie", NameAm: "ደሴ", Lat: 11.13, Lng: 39.63, Population: 270_000},
	{ID: "arba-minch", NameEn: "Arba Minch", NameAm: "አርባ ምንጭ", Lat: 6.03, Lng: 37.55, Population: 201_000},
	{ID: "lalibela", NameEn: "Lalibela", NameAm: "ላሊበላ", Lat: 12.03, Lng: 39.05, Population: 30_000},
}

// emptyTown has no places, for searches that find nothing.
var emptyTown = model.Area{ID: "gode", NameEn: "Gode", NameAm: "ጎዴ", Lat: 5.95, Lng: 43.55, Population: 68_000}

var neighbourhoods = []model.Area{
	{ID: "piassa", NameEn: "Piassa", NameAm: "ፒያሳ", Lat: 9.034, Lng: 38.752, Aliases: []string{"Piazza"}},
	{ID: "merkato", NameEn: "Merkato", NameAm: "መርካቶ", Lat: 9.031, Lng: 38.737},
	{ID: "kazanchis", NameEn: "Kazanchis", NameAm: "ካዛንቺስ", Lat: 9.016, Lng: 38.768},
	{ID: "bole-medhanialem", NameEn: "Bole Medhanialem", NameAm: "ቦሌ መድኃኔዓለም", Lat: 8.996, Lng: 38.789},
}

// buildAreas returns the sample's areas and their schematic boundaries.
func buildAreas() ([]model.Area, map[string]orb.MultiPolygon) {
	boundaries := map[string]orb.MultiPolygon{model.AddisAbabaZoneID: {{addisAbabaOutline}}}
	addVoronoiCells(boundaries, countryOutline, zoneCentres)
	addVoronoiCells(boundaries, addisAbabaOutline, subCityCentres)
	hole := addisAbabaOutline.Clone()
	hole.Reverse()
	boundaries[surroundingZoneID][0] = append(boundaries[surroundingZoneID][0], hole)

	areas := importer.BuildAdministrativeAreas(boundaries)
	for index := range areas {
		areas[index].IsSchematic = true
	}
	addChildren := func(level model.AreaLevel, children ...model.Area) {
		locator := area.NewLocator(areas, boundaries)
		for _, child := range children {
			child.Level = level
			importer.AssignParents(locator, &child)
			areas = append(areas, child)
		}
	}
	addChildren(model.LevelCity, cities...)
	addChildren(model.LevelCity, emptyTown)
	addChildren(model.LevelNeighbourhood, neighbourhoods...)
	return areas, boundaries
}
