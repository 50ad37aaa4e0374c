package importer

import (
	"context"
	"database/sql"
	"encoding/json"
	"path/filepath"
	"slices"

	"sefer/internal/amharic"
	"sefer/internal/importer/placename"
	"sefer/internal/importer/source"
	"sefer/internal/model"
	"sefer/internal/naming"

	"github.com/paulmach/osm"
	"gorm.io/gorm"
)

// bilingualName is a name in both languages, or in neither.
type bilingualName struct {
	en, am             string
	enOrigin, amOrigin model.NameOrigin
}

// featureKeys are the tags of points of interest, whose names are written like those of places.
var featureKeys = []string{"aeroway", "amenity", "craft", "healthcare", "historic", "leisure", "office", "shop", "tourism"}

// isAmharicFeature reports whether an object is a point of interest with an Ethiopic name.
func isAmharicFeature(tags osm.Tags) bool {
	return slices.ContainsFunc(featureKeys, tags.HasTag) && slices.ContainsFunc(findValues(tags, nameKeys...), amharic.HasEthiopic)
}

// ReadContextNames returns the names in dataDirectory that the generator learns from and that are no place's name.
func ReadContextNames(ctx context.Context, dataDirectory string) ([]naming.Pair, error) {
	objects, err := source.ReadOSM(ctx, filepath.Join(dataDirectory, source.OSMFileName), isRelevantObject)
	return listContextNames(objects, listSettlements(objects)), err
}

// listContextNames returns the names of areas, streets, and features outside the categories, such as clinics and bars.
func listContextNames(objects []source.OSMObject, settlements []*settlement) []naming.Pair {
	var pairs []naming.Pair
	for _, row := range mustReadTable("area-names.csv") {
		pairs = append(pairs, naming.Pair{En: row[2], Am: row[3]})
	}
	for _, current := range settlements {
		pairs = append(pairs, convertToPair(current.names))
	}
	for _, object := range objects {
		pairs = append(pairs, convertToPair(findStreet(object.Tags)))
		if findTagRule(object.Tags) == nil && isAmharicFeature(object.Tags) {
			names, _ := splitPlaceNames(findValues(object.Tags, nameKeys...)...)
			pairs = append(pairs, convertToPair(names))
		}
	}
	return pairs
}

// learnVocabulary learns from the names of records and from contextNames.
func learnVocabulary(records []*record, contextNames []naming.Pair) naming.Vocabulary {
	pairs := slices.Clone(contextNames)
	for _, current := range records {
		pairs = append(pairs, convertToPair(current.names))
	}
	return naming.Learn(pairs)
}

func convertToPair(names placename.Names) naming.Pair {
	return naming.Pair{En: names.En, Am: names.Am}
}

// setPlaceNames gives place the name, street and landmark of named in both languages.
func setPlaceNames(place *model.Place, named *record, generator *naming.Generator) {
	names := completeNames(generator, named.names)
	street, landmark := completeNames(generator, named.street), completeNames(generator, named.landmark)
	place.NameEn, place.NameAm, place.NameEnOrigin, place.NameAmOrigin = names.en, names.am, names.enOrigin, names.amOrigin
	place.StreetEn, place.StreetAm, place.LandmarkEn, place.LandmarkAm = street.en, street.am, landmark.en, landmark.am
}

// storeVocabulary replaces the stored vocabulary, and increments its version, if it differs.
func storeVocabulary(tx *gorm.DB, vocabulary *naming.Vocabulary) error {
	if vocabulary == nil {
		return nil
	}
	content, err := json.Marshal(vocabulary)
	if err != nil {
		return err
	}
	return tx.Exec("UPDATE name_vocabulary SET content = @content, version = version + 1 WHERE content <> @content",
		sql.Named("content", string(content))).Error
}

// completeNames generates the language that names lacks. A name in two scripts is converted to each.
func completeNames(generator *naming.Generator, names placename.Names) bilingualName {
	completed := bilingualName{names.En, names.Am, model.NameFromSource, model.NameFromSource}
	if names.En == "" && names.Am != "" {
		completed.en, completed.enOrigin = generator.ToEnglish(names.Am), model.NameGenerated
	}
	if placename.IsMixed(names.Am) {
		completed.am, completed.amOrigin = generator.ToAmharic(names.Am), model.NameGenerated
	} else if names.Am == "" && names.En != "" {
		completed.am, completed.amOrigin = generator.ToAmharic(names.En), model.NameGenerated
	}
	return completed
}
