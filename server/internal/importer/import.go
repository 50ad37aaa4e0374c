package importer

import (
	"context"
	"fmt"
	"path/filepath"
	"slices"

	"sefer/internal/area"
	"sefer/internal/importer/source"
	"sefer/internal/model"
	"sefer/internal/naming"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Import reads the publishers' files in dataDirectory and stores the directory that they describe.
// It stores all of it or nothing.
func Import(ctx context.Context, db *gorm.DB, dataDirectory string, options StoreOptions) (*Report, error) {
	directory, report, err := Build(ctx, dataDirectory)
	if err == nil {
		report.Changes, err = Store(ctx, db, directory, options)
	}
	if err != nil {
		return nil, fmt.Errorf("nothing was imported: %w", err)
	}
	// Until the next autovacuum, search would otherwise plan its queries with the statistics of the old content.
	if err := db.WithContext(ctx).Exec("VACUUM ANALYZE areas, places, search_entries").Error; err != nil {
		return nil, fmt.Errorf("the import is stored, but VACUUM ANALYZE failed: %w", err)
	}
	return report, nil
}

// Build returns the directory that the publishers' files in dataDirectory describe.
func Build(ctx context.Context, dataDirectory string) (Directory, *Report, error) {
	facilities, err := source.ReadRegistry(filepath.Join(dataDirectory, source.RegistryFileName))
	if err != nil {
		return Directory{}, nil, err
	}
	zones, err := source.ReadZones(filepath.Join(dataDirectory, source.ZonesFileName))
	if err != nil {
		return Directory{}, nil, err
	}
	subCities, err := source.ReadSubCities(filepath.Join(dataDirectory, source.WoredasFileName))
	if err != nil {
		return Directory{}, nil, err
	}
	objects, err := source.ReadOSM(ctx, filepath.Join(dataDirectory, source.OSMFileName), isRelevantObject)
	if err != nil {
		return Directory{}, nil, err
	}

	report := newReport()
	records := slices.Concat(convertOSMObjects(objects, report), convertFacilities(facilities, report), listCuratedLandmarks())
	settlements := listSettlements(objects)
	// The generator learns before the merge, which can pair names that are not translations of each other.
	vocabulary := learnVocabulary(records, listContextNames(objects, settlements))
	generator := vocabulary.BuildGenerator()
	directory, err := buildAreas(slices.Concat(zones, subCities), settlements, generator)
	if err != nil {
		return Directory{}, nil, err
	}
	directory.Vocabulary = &vocabulary
	addPlaces(&directory, mergeDuplicates(records, report), generator, report)
	return directory, report, nil
}

func addPlaces(directory *Directory, records []*record, generator *naming.Generator, report *Report) {
	directory.Sources, directory.DuplicateIDs = sourceOrder, map[uuid.UUID][]uuid.UUID{}
	locator := area.NewLocator(directory.Areas, directory.Boundaries)
	for _, current := range records {
		position := roundPosition(current.position)
		place := model.Place{
			ID: current.deriveID(), Source: current.source, SourceID: current.sourceID, Category: current.category,
			Lat: position.Lat(), Lng: position.Lon(), Phones: current.phones, Hours: current.hours, Aliases: current.names.Aliases,
		}
		if !locator.Assign(&place) {
			report.RejectionCounts[RejectedOutsideEthiopia]++
			continue
		}
		setPlaceNames(&place, current, generator.ForRegion(place.RegionID))
		directory.Places = append(directory.Places, place)
		directory.DuplicateIDs[place.ID] = current.duplicateIDs
		report.CategoryCounts[place.Category]++
	}
}
