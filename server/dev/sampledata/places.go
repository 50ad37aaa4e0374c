package sampledata

import (
	"fmt"
	"maps"
	"math/rand/v2"
	"slices"

	"sefer/internal/hours"
	"sefer/internal/model"

	"github.com/paulmach/orb"
)

type samplePlace struct {
	nameEn, nameAm string
	category       model.Category
	lat, lng       float64
	openingHours   string
}

const (
	daytimeHours = "Mo-Su 07:00-22:00"
	officeHours  = "Mo-Fr 08:00-17:00; Sa 08:00-12:00"
	splitHours   = "Mo-Sa 09:00-12:30,14:00-18:00"
	lateHours    = "Su-Th 11:00-23:00; Fr,Sa 11:00-02:00"
	alwaysOpen   = "24/7"
)

// featuredPlaces exist with every data source, so that demo reviews and tests can rely on them.
var featuredPlaces = []samplePlace{
	{"Injera House", "እንጀራ ቤት", model.CategoryRestaurant, 8.9952, 38.7885, daytimeHours},
	{"Mesob", "መሶብ", model.CategoryRestaurant, 8.9921, 38.7912, lateHours},
	{"Buna", "ቡና", model.CategoryCafe, 8.9968, 38.7871, "Mo-Su 06:30-20:30"},
	{"Garden Hotel", "ጋርደን ሆቴል", model.CategoryHotel, 8.9935, 38.7948, alwaysOpen},
	{"Garden Cafe", "ጋርደን ካፌ", model.CategoryCafe, 8.9935, 38.7948, daytimeHours},
	{"Bole Pharmacy", "ቦሌ ፋርማሲ", model.CategoryPharmacy, 8.9981, 38.7902, alwaysOpen},
	{"Bole Bank", "ቦሌ ባንክ", model.CategoryBank, 8.9974, 38.7931, officeHours},
	{"Airport Fuel Station", "ኤርፖርት ነዳጅ ማደያ", model.CategoryFuel, 8.9889, 38.7926, alwaysOpen},
	{"Kitfo House", "ክትፎ ቤት", model.CategoryRestaurant, 9.0142, 38.7671, lateHours},
	{"Kazanchis Hotel", "ካዛንቺስ ሆቴል", model.CategoryHotel, 9.0158, 38.7662, alwaysOpen},
	{"General Hospital", "አጠቃላይ ሆስፒታል", model.CategoryHospital, 9.0105, 38.7338, alwaysOpen},
	{"Piassa Pastry", "ፒያሳ ኬክ ቤት", model.CategoryCafe, 9.0338, 38.7531, daytimeHours},
	{"Shiro House", "ሽሮ ቤት", model.CategoryRestaurant, 9.0352, 38.7548, ""},
	{"History Museum", "የታሪክ ሙዚየም", model.CategoryLandmark, 9.0381, 38.7605, splitHours},
	{"Spice Market", "የቅመም ገበያ", model.CategoryMarket, 9.0312, 38.7365, "Mo-Sa 08:00-19:00"},
	{"Yeka Academy", "የካ አካዳሚ", model.CategorySchool, 9.0402, 38.8105, "Mo-Fr 08:00-15:30"},
	{"Castle View Hotel", "ካስል ቪው ሆቴል", model.CategoryHotel, 12.6105, 37.4681, alwaysOpen},
	{"Tej House", "ጠጅ ቤት", model.CategoryRestaurant, 12.6078, 37.4712, lateHours},
	{"Adama Resort", "አዳማ ሪዞርት", model.CategoryHotel, 8.5432, 39.2685, alwaysOpen},
	{"Tibs House", "ጥብስ ቤት", model.CategoryRestaurant, 8.5398, 39.2721, daytimeHours},
	{"Lakeside Lodge", "ሐይቅ ዳር ሎጅ", model.CategoryHotel, 11.5962, 37.3871, alwaysOpen},
	{"Fish House", "ዓሣ ቤት", model.CategoryRestaurant, 7.0512, 38.4738, daytimeHours},
	{"Harar Coffee", "ሐረር ቡና", model.CategoryCafe, 9.3112, 42.1302, daytimeHours},
	{"Highland Viewpoint", "የደጋ መመልከቻ", model.CategoryLandmark, 12.0335, 39.0462, ""},
}

var properNames = [][2]string{
	{"Abay", "ዓባይ"},
	{"Selam", "ሰላም"},
	{"Tana", "ጣና"},
	{"Walia", "ዋልያ"},
	{"Adey", "አደይ"},
	{"Tsehay", "ፀሐይ"},
	{"Kokeb", "ኮከብ"},
	{"Fikir", "ፍቅር"},
	{"Tesfa", "ተስፋ"},
	{"Birhan", "ብርሃን"},
	{"Desta", "ደስታ"},
	{"Warka", "ዋርካ"},
	{"Zemen", "ዘመን"},
	{"Hiwot", "ሕይወት"},
	{"Andinet", "አንድነት"},
	{"Edget", "ዕድገት"},
	{"Meskerem", "መስከረም"},
	{"Nigat", "ንጋት"},
	{"Chora", "ጮራ"},
	{"Gojo", "ጎጆ"},
	{"Kirar", "ክራር"},
	{"Lomi", "ሎሚ"},
	{"Weyra", "ወይራ"},
	{"Zigba", "ዝግባ"},
	{"Sheger", "ሸገር"},
	{"Almaz", "አልማዝ"},
	{"Enku", "ዕንቁ"},
	{"Bereket", "በረከት"},
	{"Tizita", "ትዝታ"},
	{"Senay", "ሠናይ"},
}

// kinds are combined with the first count of properNames.
var kinds = []struct {
	nameEn, nameAm string
	category       model.Category
	count          int
	openingHours   string
}{
	{"Restaurant", "ምግብ ቤት", model.CategoryRestaurant, 30, lateHours},
	{"Kitchen", "ኩሽና", model.CategoryRestaurant, 16, daytimeHours},
	{"Cafe", "ካፌ", model.CategoryCafe, 30, daytimeHours},
	{"Hotel", "ሆቴል", model.CategoryHotel, 30, alwaysOpen},
	{"Grand Hotel", "ግራንድ ሆቴል", model.CategoryHotel, 18, alwaysOpen},
	{"Guest House", "የእንግዳ ማረፊያ", model.CategoryHotel, 12, alwaysOpen},
	{"Hospital", "ሆስፒታል", model.CategoryHospital, 23, alwaysOpen},
	{"Pharmacy", "ፋርማሲ", model.CategoryPharmacy, 30, splitHours},
	{"Bank", "ባንክ", model.CategoryBank, 28, officeHours},
	{"Primary School", "የመጀመሪያ ደረጃ ትምህርት ቤት", model.CategorySchool, 25, officeHours},
	{"Market", "ገበያ", model.CategoryMarket, 23, daytimeHours},
	{"Fuel Station", "ነዳጅ ማደያ", model.CategoryFuel, 23, alwaysOpen},
	{"Park", "ፓርክ", model.CategoryLandmark, 10, daytimeHours},
}

// maxOffsetDegrees keeps a generated place inside the sub-city or city of its centre.
const maxOffsetDegrees = 0.007

// generatePlaces spreads the same places on every call over the sub-cities and the other cities.
func generatePlaces() []samplePlace {
	var centres []orb.Point
	for index, pCode := range slices.Sorted(maps.Keys(subCityCentres)) {
		city := cities[1+index%(len(cities)-1)]
		centres = append(centres, subCityCentres[pCode], orb.Point{city.Lng, city.Lat})
	}
	// Bole is listed again, so that it has several places of each common category.
	centres = append(centres, slices.Repeat([]orb.Point{subCityCentres["ET140104"]}, 3)...)

	random := rand.New(rand.NewPCG(1, 1))
	drawOffset := func() float64 { return float64(random.IntN(201)-100) / 100 * maxOffsetDegrees }
	var places []samplePlace
	for _, kind := range kinds {
		for index, name := range properNames[:kind.count] {
			centre := centres[len(places)%len(centres)]
			generated := samplePlace{
				nameEn: name[0] + " " + kind.nameEn, nameAm: name[1] + " " + kind.nameAm, category: kind.category,
				lat: centre.Lat() + drawOffset(), lng: centre.Lon() + drawOffset(),
			}
			if index%3 != 0 {
				generated.openingHours = kind.openingHours
			}
			places = append(places, generated)
		}
	}
	return places
}

// toModel returns the place without its areas. A place that has hours also has a phone.
func (p samplePlace) toModel(index int) (place model.Place, err error) {
	nameEn := "Sample " + p.nameEn
	place = model.Place{
		ID: GetPlaceID(nameEn), Source: model.SourceSample, SourceID: nameEn, Category: p.category, Lat: p.lat, Lng: p.lng,
		NameEn: nameEn, NameAm: "ሳምፕል " + p.nameAm, NameEnOrigin: model.NameFromSource, NameAmOrigin: model.NameFromSource,
		StreetEn: "Sample Street", StreetAm: "ሳምፕል መንገድ",
	}
	if p.openingHours != "" {
		place.Phones = model.StringList{fmt.Sprintf("+251111110%03d", index)}
		place.Hours, err = hours.Parse(p.openingHours)
	}
	return place, err
}
