package importer

import (
	"cmp"
	"regexp"
	"slices"
	"strconv"
	"strings"

	"sefer/internal/amharic"
	"sefer/internal/importer/placename"
	"sefer/internal/importer/source"
	"sefer/internal/model"

	"github.com/agnivade/levenshtein"
	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
	"github.com/paulmach/osm"
)

// settlement is a city, town, village or neighbourhood before it has both names and its parents.
type settlement struct {
	namedPosition
	level      model.AreaLevel
	population int
}

// settlementKinds maps the values of the place tag to a level, and to the population that is
// assumed if the object states none.
var settlementKinds = map[string]settlement{
	"city":          {level: model.LevelCity, population: 50_000},
	"town":          {level: model.LevelCity, population: 5_000},
	"village":       {level: model.LevelCity, population: 500},
	"suburb":        {level: model.LevelNeighbourhood},
	"quarter":       {level: model.LevelNeighbourhood},
	"neighbourhood": {level: model.LevelNeighbourhood},
}

// sameSettlementRadii are the distances in metres within which a repeated name is one settlement.
var sameSettlementRadii = map[model.AreaLevel]float64{model.LevelCity: 10_000, model.LevelNeighbourhood: 3_000}

// maxTablePositionError is in metres. A source's position that is farther from a table's is taken to be
// a gazetteer's, which is rounded to arc minutes or marks a district.
const maxTablePositionError = 5_000

var (
	// settlementSuffixPattern matches qualifiers. O and S mark the Oromia and Somali halves of a border town.
	settlementSuffixPattern = regexp.MustCompile(` (\(.*\)|Area|Neighborhood|Town|[OS]|አካባቢ)$`)
	placeholderWords        = placename.NewWordSet("unknown unnamed")
	digitGroupReplacer      = strings.NewReplacer(",", "", " ", "")
)

func isSettlement(tags osm.Tags) bool {
	_, ok := settlementKinds[tags.Find("place")]
	return ok
}

// listSettlements returns the settlements among objects, completed from the project's tables.
func listSettlements(objects []source.OSMObject) []*settlement {
	var settlements []*settlement
	for _, object := range objects {
		if converted := convertSettlement(object); converted != nil {
			settlements = append(settlements, converted)
		}
	}
	slices.SortFunc(settlements, func(a, b *settlement) int { return cmp.Or(b.population-a.population, strings.Compare(a.id, b.id)) })
	settlements = dropRepeatedSettlements(settlements)
	dropAmbiguousAliases(settlements)
	settlements = applyKnownSettlements(settlements, "cities.csv", settlementKinds["town"])
	return applyKnownSettlements(settlements, "neighbourhoods.csv", settlementKinds["neighbourhood"])
}

func convertSettlement(object source.OSMObject) *settlement {
	converted, ok := settlementKinds[object.Tags.Find("place")]
	names := splitSettlementNames(findValues(object.Tags, nameKeys...))
	if !ok || len(names.List()) == 0 {
		return nil
	}
	for _, formerName := range splitSettlementNames(findValues(object.Tags, "old_name")).List() {
		names.AddAlias(formerName)
	}
	for _, alias := range splitSettlementNames(findValues(object.Tags, "alt_name")).List() {
		if amharic.HasEthiopic(alias) || isSpellingVariant(alias, names.En) {
			names.AddAlias(alias)
		}
	}
	if population, err := strconv.ParseInt(digitGroupReplacer.Replace(object.Tags.Find("population")), 10, 32); err == nil && population > 0 {
		converted.population = int(population)
	}
	converted.namedPosition = namedPosition{strings.ReplaceAll(object.ID, "/", "-"), names, object.Position}
	return &converted
}

func splitSettlementNames(values []string) placename.Names {
	var cleaned []string
	for name := range strings.SplitSeq(strings.Join(values, ";"), ";") {
		cleaned = append(cleaned, settlementSuffixPattern.ReplaceAllString(placename.LowerInnerCapitals(placename.Clean(name)), ""))
	}
	return placename.Split(func(name string) bool { return placename.IsGeneric(name) || placeholderWords.OccursIn(name) }, cleaned...)
}

// isSpellingVariant accepts "Gonder" for "Gondar". It rejects the names in foreign languages that
// gazetteers list, such as "Gondero" and "Nkontair", which search would read as the settlement.
func isSpellingVariant(alias, name string) bool {
	joinedAlias, joinedName := strings.Join(placename.ListWords(alias), ""), strings.Join(placename.ListWords(name), "")
	return placename.NewKey(alias).Matches(placename.NewKey(name)) && levenshtein.ComputeDistance(joinedAlias, joinedName) <= 1
}

// dropRepeatedSettlements keeps the first of nearby settlements of one name, such as a town's node and its outline.
func dropRepeatedSettlements(settlements []*settlement) []*settlement {
	keptByName := map[string][]*settlement{}
	return slices.DeleteFunc(settlements, func(current *settlement) bool {
		name := strings.ToLower(current.names.List()[0])
		if slices.ContainsFunc(keptByName[name], func(kept *settlement) bool { return kept.isNear(current.level, current.position) }) {
			return true
		}
		keptByName[name] = append(keptByName[name], current)
		return false
	})
}

// dropAmbiguousAliases removes each alias that is the name of another settlement.
func dropAmbiguousAliases(settlements []*settlement) {
	isName := map[string]bool{}
	for _, current := range settlements {
		isName[current.names.En], isName[current.names.Am] = true, true
	}
	for _, current := range settlements {
		current.names.Aliases = slices.DeleteFunc(current.names.Aliases, func(alias string) bool { return isName[alias] })
	}
}

// applyKnownSettlements gives the id and names of each row of a table to the nearby settlement
// that has one of these names. A row without such a settlement is added as one of kind.
func applyKnownSettlements(settlements []*settlement, fileName string, kind settlement) []*settlement {
	for _, known := range mustReadNamedPositions(fileName) {
		isKnown := func(candidate *settlement) bool {
			return candidate.isNear(kind.level, known.position) && slices.ContainsFunc(known.names.List(), func(name string) bool {
				return strings.EqualFold(name, candidate.names.En) || name == candidate.names.Am
			})
		}
		merged := kind
		merged.namedPosition = known
		if index := slices.IndexFunc(settlements, isKnown); index >= 0 {
			merged.population = settlements[index].population
			if geo.Distance(settlements[index].position, known.position) <= maxTablePositionError {
				merged.position = settlements[index].position
			}
			for _, alias := range settlements[index].names.List() {
				merged.names.AddAlias(alias)
			}
		}
		settlements = append(slices.DeleteFunc(settlements, isKnown), &merged)
	}
	return settlements
}

func (s *settlement) isNear(level model.AreaLevel, position orb.Point) bool {
	return s.level == level && geo.Distance(s.position, position) <= sameSettlementRadii[level]
}
