package importer

import (
	"regexp"

	"sefer/internal/importer/placename"

	"github.com/paulmach/osm"
)

var (
	lodgingWords = placename.NewWordSet(`
		hotel hotels hoteela motel pension pention penssion guest gust guesthouse gesthouse hostel lodge resort inn suites
		backpackers bnb breakfast ሆቴል ሞቴል ፔንሲዮን ፔንስዮን ፔንሲዬን ፔንሽን ፔንስዮንና እንግዳ ማረፊያ መኝታ አልጋ ገስት ሆስቴል ሎጅ ሪዞርት መደቀሲ መዕረፊ`)
	residenceWords = placename.NewWordSet(`
		home homes resid residence residency residential condo condominium መኖሪያ ቤቴ ኮንዶሚኒየም`)
	// businessWords show that a name with a residence word, such as "Home Cafe", is a business.
	businessWords = placename.NewWordSet(`
		restaurant kitchen cafe coffee burger pizza bakery food hotel guest pension pharmacy bank school academy market
		supermarket museum church mosque ምግብ ካፌ ሆቴል ባንክ ትምህርት ሙዚየም መስጊድ`)
	// landmarkWords must name an attraction, because mappers use that tag for homes and private notes.
	landmarkWords = placename.NewWordSet(`
		museum gallery palace castle fort monument memorial statue stele steles stelae obelisk tomb tombs ruins temple baths
		archaeological archeological inscription paintings church cathedral monastery gedam mosque shrine square stadium zoo
		park garden gardens forest sanctuary reserve lake falls waterfall waterfalls cave caves springs crater lava volcano
		mount mountain mountains gorge canyon island gate rocks crocodile cannon
		ሙዚየም ሙዝየም መንግስት ቤተመንግስት ሐውልት መታሰቢያ ክርስቲያን ክርስትያን ቤተክርስቲያን ካቴድራል ገዳም መስጊድ አደባባይ ኣደባባይ ስታዲየም
		ፓርክ መናፈሻ ደን ሐይቅ ፏፏቴ ዋሻ ተራራ አምባ ደሴት`)
	// workplaceWords mark an industrial park, or a park's office.
	workplaceWords = placename.NewWordSet("industrial industry technology office offices road ኢንዱስትሪ ኢንዳስትሪያል")
	hospitalWords  = placename.NewWordSet("hospital hospitaala hoospitaala hospitala isbitaalka cusbitaalka ሆስፒታል ሆሰፒታል")
	clinicWords    = placename.NewWordSet("clinic unit ward department veterinary animal ክሊኒክ")
	terminalWords  = placename.NewWordSet("atm pos ኤቲኤም")
	bankWords      = placename.NewWordSet("bank cbe ባንክ")
	schoolWords    = placename.NewWordSet("school academy college institute kindergarten campus ትምህርት ኮሌጅ")
	// campusPartWords name a building or a room, which mappers tag like the school that it belongs to.
	campusPartWords = placename.NewWordSet(`
		auditorium block building classroom classrooms dormitory hall lab library office room rooms stadium`)

	closedPattern = regexp.MustCompile(`(?i)\b(closed|abandoned|demolished|under ?constr[au]ction)\b`)
)

// checkOperating rejects a place that is tagged or named as closed or unfinished.
func checkOperating(name string, tags osm.Tags) Rejection {
	if closedPattern.MatchString(name) || tags.Find("disused") == "yes" || tags.Find("abandoned") == "yes" {
		return RejectedClosed
	}
	return accepted
}

func checkBusiness(name string, _ osm.Tags) Rejection {
	if residenceWords.OccursIn(name) && !businessWords.OccursIn(name) {
		return RejectedPrivateHome
	}
	return accepted
}

func checkHotel(name string, tags osm.Tags) Rejection {
	switch {
	case terminalWords.OccursIn(name), bankWords.OccursIn(name) && !lodgingWords.OccursIn(name):
		return RejectedTerminal
	case lodgingWords.OccursIn(name):
		return accepted
	}
	return checkBusiness(name, tags)
}

func checkGuestHouse(name string, tags osm.Tags) Rejection {
	if !lodgingWords.OccursIn(name) {
		return RejectedPrivateHome
	}
	return checkHotel(name, tags)
}

func checkBank(name string, tags osm.Tags) Rejection {
	if terminalWords.OccursIn(name) {
		return RejectedTerminal
	}
	return checkBusiness(name, tags)
}

func checkSchool(name string, tags osm.Tags) Rejection {
	if campusPartWords.OccursIn(name) && !schoolWords.OccursIn(name) {
		return RejectedCampusPart
	}
	return checkBusiness(name, tags)
}

func checkHospital(name string, tags osm.Tags) Rejection {
	if isDocumented(tags) || hospitalWords.OccursIn(name) && !clinicWords.OccursIn(name) {
		return accepted
	}
	return RejectedNotHospital
}

func checkCastle(_ string, tags osm.Tags) Rejection {
	if isDocumented(tags) {
		return accepted
	}
	return RejectedPrivateHome
}

func checkAttraction(name string, tags osm.Tags) Rejection {
	switch {
	case isDocumented(tags):
		return accepted
	case residenceWords.OccursIn(name):
		return RejectedPrivateHome
	case !landmarkWords.OccursIn(name) || workplaceWords.OccursIn(name):
		return RejectedNotLandmark
	}
	return accepted
}

// isDocumented reports whether an encyclopedia or a heritage register lists the object.
func isDocumented(tags osm.Tags) bool {
	return tags.HasTag("wikidata") || tags.HasTag("wikipedia") || tags.HasTag("heritage")
}
