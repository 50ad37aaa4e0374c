package importer

import (
	"cmp"
	"fmt"
	"slices"
	"strings"

	"sefer/internal/area"
	"sefer/internal/importer/placename"
	"sefer/internal/importer/source"
	"sefer/internal/model"
	"sefer/internal/naming"

	"github.com/paulmach/orb"
)

// buildAreas returns a Directory with every area and boundary, and no places.
func buildAreas(boundaries []source.Boundary, settlements []*settlement, generator *naming.Generator) (Directory, error) {
	directory := Directory{Boundaries: map[string]orb.MultiPolygon{}}
	sourceNames := map[string]string{}
	for _, boundary := range boundaries {
		directory.Boundaries[boundary.PCode] = orb.Round(boundary.Shape, coordinateFactor).(orb.MultiPolygon)
		sourceNames[boundary.PCode] = strings.TrimSuffix(boundary.Name, " Sub City")
		sourceNames[boundary.PCode[:regionPCodeLength]] = boundary.RegionName
	}
	if directory.Boundaries[model.AddisAbabaZoneID] == nil {
		return Directory{}, fmt.Errorf("%s: zone %s (Addis Ababa) is missing", source.ZonesFileName, model.AddisAbabaZoneID)
	}
	directory.Areas = BuildAdministrativeAreas(directory.Boundaries)
	for index := range directory.Areas {
		// An area that is newer than the name table takes its name from the source.
		if built := &directory.Areas[index]; built.NameEn == "" {
			built.NameEn = cmp.Or(placename.Clean(sourceNames[built.ID]), built.ID)
			built.NameAm = generator.ToAmharic(built.NameEn)
		}
	}
	// A neighbourhood's parent is a city, so cities come first.
	addSettlements(&directory, settlements, model.LevelCity, generator)
	addSettlements(&directory, settlements, model.LevelNeighbourhood, generator)
	return directory, nil
}

func addSettlements(directory *Directory, settlements []*settlement, level model.AreaLevel, generator *naming.Generator) {
	locator := area.NewLocator(directory.Areas, directory.Boundaries)
	var subCityKeys []placename.Key
	for _, existing := range directory.Areas {
		if existing.Level == model.LevelSubCity {
			subCityKeys = append(subCityKeys, placename.NewKey(existing.NameEn))
		}
	}
	for _, current := range settlements {
		if current.level != level {
			continue
		}
		position := roundPosition(current.position)
		built := model.Area{
			ID: current.id, Level: level, Aliases: current.names.Aliases,
			Lat: position.Lat(), Lng: position.Lon(), Population: current.population,
		}
		if !AssignParents(locator, &built) {
			continue
		}
		names := completeNames(generator.ForRegion(built.RegionID), current.names)
		built.NameEn, built.NameAm = names.en, names.am
		// Addis Ababa contains no other city, and a neighbourhood named after a sub-city would repeat it in addresses.
		isRedundant := *built.ZoneID == model.AddisAbabaZoneID && built.ID != model.AddisAbabaCityID &&
			(level == model.LevelCity || slices.ContainsFunc(subCityKeys, placename.NewKey(built.NameEn).Matches))
		if !isRedundant {
			directory.Areas = append(directory.Areas, built)
		}
	}
}
