package importer

import (
	"slices"

	"sefer/internal/model"

	"github.com/paulmach/osm"
)

// tagRule assigns category to an object whose tag key has one of values.
type tagRule struct {
	key      string
	values   []string
	category model.Category
	// check returns the reason to reject an object with that tag and name, if there is one.
	check func(name string, tags osm.Tags) Rejection
}

// tagRules are in order of precedence: a hotel with a restaurant is a hotel.
var tagRules = []tagRule{
	{"tourism", []string{"hotel", "motel", "resort"}, model.CategoryHotel, checkHotel},
	{"amenity", []string{"restaurant", "fast_food", "food_court"}, model.CategoryRestaurant, checkBusiness},
	{"amenity", []string{"cafe", "ice_cream"}, model.CategoryCafe, checkBusiness},
	{"amenity", []string{"hospital"}, model.CategoryHospital, checkHospital},
	{"amenity", []string{"pharmacy"}, model.CategoryPharmacy, checkBusiness},
	{"amenity", []string{"bank"}, model.CategoryBank, checkBank},
	{"amenity", []string{"school", "kindergarten", "college", "university"}, model.CategorySchool, checkSchool},
	{"amenity", []string{"marketplace"}, model.CategoryMarket, checkBusiness},
	{"amenity", []string{"fuel"}, model.CategoryFuel, checkBusiness},
	{"amenity", []string{"place_of_worship", "monastery"}, model.CategoryLandmark, checkBusiness},
	{"healthcare", []string{"hospital"}, model.CategoryHospital, checkHospital},
	{"healthcare", []string{"pharmacy"}, model.CategoryPharmacy, checkBusiness},
	{"shop", []string{"supermarket", "mall", "department_store", "greengrocer"}, model.CategoryMarket, checkBusiness},
	{"shop", []string{"bakery", "pastry", "coffee"}, model.CategoryCafe, checkBusiness},
	{"tourism", []string{"guest_house", "hostel"}, model.CategoryHotel, checkGuestHouse},
	{"tourism", []string{"museum", "zoo"}, model.CategoryLandmark, checkBusiness},
	{"historic", []string{"castle"}, model.CategoryLandmark, checkCastle},
	{"historic", []string{"monument", "memorial", "archaeological_site", "ruins"}, model.CategoryLandmark, checkBusiness},
	{"waterway", []string{"waterfall"}, model.CategoryLandmark, checkBusiness},
	{"tourism", []string{"attraction", "viewpoint", "gallery", "theme_park"}, model.CategoryLandmark, checkAttraction},
	{"leisure", []string{"park", "stadium"}, model.CategoryLandmark, checkAttraction},
}

// findTagRule returns the first rule that tags meet, or nil.
func findTagRule(tags osm.Tags) *tagRule {
	for index := range tagRules {
		if rule := &tagRules[index]; slices.Contains(rule.values, tags.Find(rule.key)) {
			return rule
		}
	}
	return nil
}
