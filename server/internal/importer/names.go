package importer

import (
	"sefer/internal/importer/placename"
	"sefer/internal/model"
	"sefer/internal/naming"
)

// bilingualName is a name in both languages, or in neither.
type bilingualName struct {
	en, am             string
	enOrigin, amOrigin model.NameOrigin
}

// newNameGenerator returns a generator that has learned from every name that has both languages.
func newNameGenerator(records []*record, settlements []*settlement) *naming.Generator {
	var pairs []naming.Pair
	addPair := func(names placename.Names) {
		if names.En != "" && names.Am != "" && !placename.IsMixed(names.Am) {
			pairs = append(pairs, naming.Pair{En: names.En, Am: names.Am})
		}
	}
	for _, row := range mustReadTable("area-names.csv") {
		addPair(placename.Names{En: row[2], Am: row[3]})
	}
	for _, current := range settlements {
		addPair(current.names)
	}
	for _, current := range records {
		addPair(current.names)
		addPair(current.street)
	}
	return naming.NewGenerator(pairs)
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
