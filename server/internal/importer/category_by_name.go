package importer

import (
	"regexp"
	"slices"

	"sefer/internal/importer/placename"
	"sefer/internal/model"
)

// nameSuffixPatterns match the end of a name, where both languages say what kind of place it is.
// A bank has none, because "Alem Bank" is a neighbourhood.
var nameSuffixPatterns = map[model.Category]*regexp.Regexp{
	model.CategoryRestaurant: regexp.MustCompile(`(?i) (restaurant|ሬስቶራንት|ምግብ ቤት)$`),
	model.CategoryCafe:       regexp.MustCompile(`(?i) (caf[eé]|ካፌ)$`),
	model.CategoryHotel:      regexp.MustCompile(`(?i) (hotel|motel|pension|guest ?house|ሆቴል)$`),
	model.CategoryHospital:   regexp.MustCompile(`(?i) (hospital|ሆስፒታል)$`),
	model.CategoryPharmacy:   regexp.MustCompile(`(?i) (pharmacy|drug store|ፋርማሲ)$`),
	model.CategorySchool:     regexp.MustCompile(`(?i) (school|timhirt bet|ትምህርት ቤት|ት/ቤት)$`),
	model.CategoryMarket:     regexp.MustCompile(`(?i) (supermarket|ሱፐርማርኬት)$`),
	model.CategoryLandmark:   regexp.MustCompile(`(?i) (church|mosque|monastery|ክርስቲያን|መስጊድ)$`),
}

// hostedWords show that the end of a name is an address, as in "Dashen Bank Ghion Hotel".
var hostedWords = placename.NewWordSet("at bank cbe cafe coffee pharmacy station ባንክ ካፌ ቡና ፋርማሲ ማደያ")

// hospitalityCategories overlap: many restaurants are called hotels, and a hotel is often mapped again as a restaurant.
var hospitalityCategories = []model.Category{model.CategoryHotel, model.CategoryRestaurant, model.CategoryCafe}

func isHospitality(category model.Category) bool {
	return slices.Contains(hospitalityCategories, category)
}

// correctCategory returns the category that the end of name states, if it contradicts tagged, and tagged otherwise.
func correctCategory(tagged model.Category, name string) model.Category {
	for named, pattern := range nameSuffixPatterns {
		isCompatible := isHospitality(tagged) && isHospitality(named)
		if !isCompatible && pattern.MatchString(name) && !hostedWords.OccursIn(pattern.ReplaceAllString(name, "")) {
			return named
		}
	}
	return tagged
}
