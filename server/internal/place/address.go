package place

import (
	"cmp"
	"slices"
	"strings"

	"sefer/internal/area"
	"sefer/internal/locale"
	"sefer/internal/model"
)

// FormatAddress returns the street or nearest landmark, the neighbourhood, the sub-city and the city.
func FormatAddress(located *model.Place, areas *area.Catalog) locale.Text {
	var nearLandmark locale.Text
	if located.LandmarkEn != "" {
		nearLandmark = locale.Text{En: "Near " + located.LandmarkEn, Am: located.LandmarkAm + " አጠገብ"}
	}
	english := []string{cmp.Or(located.StreetEn, nearLandmark.En)}
	amharic := []string{cmp.Or(located.StreetAm, nearLandmark.Am)}
	for _, id := range []*string{located.NeighbourhoodID, located.SubCityID, &located.CityID} {
		if part := areas.GetOptional(id); part != nil {
			english, amharic = append(english, part.NameEn), append(amharic, part.NameAm)
		}
	}
	return locale.Text{En: joinParts(english, ", "), Am: joinParts(amharic, "፣ ")}
}

// joinParts leaves out empty parts, and a neighbourhood that has its sub-city's name.
func joinParts(parts []string, separator string) string {
	parts = slices.DeleteFunc(parts, func(part string) bool { return part == "" })
	return strings.Join(slices.Compact(parts), separator)
}
