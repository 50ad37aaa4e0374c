package importer

import (
	"cmp"
	"regexp"
	"slices"
	"strings"

	"sefer/internal/amharic"
	"sefer/internal/hours"
	"sefer/internal/importer/placename"
	"sefer/internal/importer/source"
	"sefer/internal/model"
	"sefer/internal/phone"

	"github.com/paulmach/osm"
)

var (
	nameKeys  = []string{"name:en", "name:am", "name"}
	aliasKeys = []string{"alt_name", "alt_name:en", "alt_name:am", "old_name", "short_name", "official_name", "name:om", "name:ti", "name:so"}
	phoneKeys = []string{"phone", "contact:phone", "phone:mobile", "contact:mobile", "mobile"}
	// streetCodePattern matches the city's survey codes, such as "GL 09 1971 St", which no resident uses.
	streetCodePattern = regexp.MustCompile(`(?i)^[a-z]{1,3} ?\d+ \d+`)
	branchWords       = placename.NewWordSet("branch ቅርንጫፍ")
)

func isRelevantObject(tags osm.Tags) bool {
	return len(tags) > 0 && (findTagRule(tags) != nil || isSettlement(tags) || isAmharicFeature(tags))
}

func convertOSMObjects(objects []source.OSMObject, report *Report) []*record {
	var records []*record
	for _, object := range objects {
		rule := findTagRule(object.Tags)
		if rule == nil {
			continue
		}
		converted, rejection := convertOSMObject(object, rule)
		if rejection != accepted {
			report.RejectionCounts[rejection]++
			continue
		}
		records = append(records, converted)
	}
	return records
}

func convertOSMObject(object source.OSMObject, rule *tagRule) (*record, Rejection) {
	tags := object.Tags
	names, rejection := splitPlaceNames(findValues(tags, nameKeys...)...)
	if rejection != accepted && tags.HasTag("brand") {
		names, rejection = splitPlaceNames(tags.Find("brand"))
	}
	fullName := strings.Join(names.List(), " ")
	if rejection = cmp.Or(rejection, checkOperating(fullName, tags), rule.check(fullName, tags)); rejection != accepted {
		return nil, rejection
	}
	category := correctCategory(rule.category, cmp.Or(names.En, names.Am))
	appendBranch(&names, tags.Find("branch"))
	aliases := placename.Split(placename.IsGeneric, findValues(tags, aliasKeys...)...)
	for _, alias := range aliases.List() {
		names.AddAlias(alias)
	}
	return &record{
		source: model.SourceOSM, sourceID: object.ID, category: category, position: object.Position, names: names,
		street:   findStreet(tags),
		landmark: placename.Split(isUnusableAddress, findValues(tags, "addr:description:am", "addr:description")...),
		phones:   phone.ParseList(strings.Join(findValues(tags, phoneKeys...), ";")),
		hours:    parseHours(tags.Find("opening_hours")),
	}, accepted
}

// parseHours returns nil, which means unknown, for hours that are unparsable or ambiguous. An opening
// between 01:00 and 04:00 was probably written on the Ethiopian clock, where 2:00 is 08:00.
func parseHours(value string) hours.Week {
	week, err := hours.Parse(value)
	if err != nil || slices.ContainsFunc(week, func(interval hours.Interval) bool { return 60 <= interval.Open && interval.Open <= 4*60 }) {
		return nil
	}
	return week
}

// appendBranch turns "Tsehay Bank" with branch=Lafto into "Tsehay Bank Lafto Branch".
func appendBranch(names *placename.Names, value string) {
	branch := placename.Clean(value)
	if branch == "" || names.En == "" || amharic.HasEthiopic(branch) || branchWords.OccursIn(names.En) || strings.Contains(names.En, branch) {
		return
	}
	names.En += " " + strings.TrimSuffix(branch, " Branch") + " Branch"
}

func findStreet(tags osm.Tags) placename.Names {
	return placename.Split(isUnusableAddress, findValues(tags, "addr:street:en", "addr:street:am", "addr:street")...)
}

func isUnusableAddress(text string) bool {
	return placename.IsGeneric(text) || streetCodePattern.MatchString(text)
}

func findValues(tags osm.Tags, keys ...string) []string {
	var values []string
	for _, key := range keys {
		if value := tags.Find(key); value != "" {
			values = append(values, value)
		}
	}
	return values
}
