package guide

// The tables of this file are model-labelled. They hold what a spoken question has and a typed search lacks.
// Commas separate phrases.

const (
	nearMePhrases = "near me, nearby, near by, nearest, closest, close to me, close by, around me, around here, near here, " +
		"next to me, አቅራቢያ, በአቅራቢያ, በአቅራቢያዬ, አቅራቢያዬ, አጠገቤ, በአጠገቤ, ቅርብ, በቅርብ, ቅርቡ, የሚቀርበኝ, እዚህ አካባቢ, በዚህ አካባቢ"
	openNowPhrases      = "open now, open right now, still open, open, ክፍት, አሁን ክፍት, የተከፈተ"
	questionWordPhrases = "what, where, which, ምን, የት, የትኛው"
	bestPhrases         = "best, top, top rated, best rated, highest rated, ምርጥ, ምርጡ, የተሻለ, የተሻለው"
)

// fillerPhrases carry no request. Search ignores "i" and "a" too, but would read the two together as initials.
const fillerPhrases = "i, a, hi, hello, selam, thanks, thank you, im, id, am, was, be, it, its, this, that, these, here, has, have, " +
	"does, should, could, would, will, like, love, how, who, when, about, tell, know, give, list, suggest, help, " +
	"wheres, whats, something, somewhere, anywhere, anything, go, going, try, take, serve, serves, serving, sell, sells, " +
	"from, our, us, your, very, really, most, more, one, two, three, few, day, days, night, nights, tonight, tomorrow, " +
	"weekend, morning, evening, right, while, during, trip, visiting, staying, located, spot, spots, options, places, " +
	"ethiopia, ethiopian, local, popular, famous, decent, delicious, tasty, recommended, drink, order, book, up, out, " +
	"ሰላም, እባክህ, እባክሽ, እባካችሁ, አመሰግናለሁ, ንገረኝ, ንገሩኝ, ጠቁመኝ, ጠቁሙኝ, አሳየኝ, አሳዩኝ, ይጠቁሙኝ, ይንገሩኝ, የቱ, የትኞቹ, የትኛዎቹ, ምንድን, ምንድነው, " +
	"ምን ምን, እንዴት, ስለ, ወደ, ላይ, ጋር, ግን, እኔ, እኛ, ዛሬ, ነገ, ማታ, ሌሊት, በጣም, አንድ, ሁለት, ቀን, ቀናት, ይገኛሉ, የሚገኝ, የሚገኙ, የሚገኘው, ያለው, ያላቸው, " +
	"ያለበት, የሆነ, የሆኑ, እንችላለን, ይቻላል, ልግዛ, መግዛት, እገዛለሁ, ላግኝ, እናገኛለን, እንፈልጋለን, ፈልጌ, ነበር, ያስፈልገኛል, የሚሸጥ, የሚሸጥበት, የሚሰራ, " +
	"ልጠጣ, መጠጣት, እጠጣለሁ, ልሂድ, መሄድ, ልቅዳ, መቅዳት, ቦታዎች, ታዋቂ, ጣፋጭ, ኢትዮጵያ, በኢትዮጵያ, ወይ, እንዴ"

// descriptorPhrases are qualities that only review text can confirm.
const descriptorPhrases = "quiet, clean, friendly, romantic, cozy, cosy, affordable, budget, luxury, family, kids, children, " +
	"view, views, garden, parking, music, live music, halal, spicy, fresh, fast, safe, late, " +
	"ጸጥ ያለ, ንጹሕ, ተመጣጣኝ, ቤተሰብ, ለቤተሰብ, ለልጆች, እይታ, ሙዚቃ, ሐላል, ትኩስ, ፈጣን, መኪና ማቆሚያ"

// needPhrases state a need. Each key is the search word that meets it, unless the question names a category itself.
var needPhrases = map[string]string{
	"landmark": "see, visit, to do, things, explore, tour, plan, planning, itinerary, history, historic, historical, historical sites, sites, " +
		"ማየት, የሚታይ, የሚታዩ, ልይ, መጎብኘት, ልጎብኝ, የሚጎበኝ, የሚጎበኙ, ጉብኝት, የጉዞ ዕቅድ, ታሪካዊ",
	"restaurant": "hungry, meal, ርቦኛል, ራበኝ, ልብላ, መብላት, እበላለሁ, የምበላበት",
	"hotel":      "room, rooms, bed, ልደር, ማደር, ማደሪያ, ልረፍ, ማረፍ, አድራለሁ",
	"pharmacy":   "headache, painkiller, painkillers, prescription, pills, ራስ ምታት, ኪኒን",
	"hospital":   "sick, injured, urgent care, አሞኛል, ታምሜያለሁ, መታከም, ልታከም, ድንገተኛ",
	"bank":       "money, withdraw, exchange, dollars, birr, ገንዘብ, ማውጣት, ላውጣ, ምንዛሬ, መመንዘር, ዶላር",
	"fuel":       "refuel, fill, my car, ለመኪናዬ",
	"market":     "souvenir, souvenirs, spices, vegetables, gifts, ቅመም, አትክልት, ስጦታ",
}

// A location follows an English marker and precedes an Amharic one. A proximity marker can also
// introduce a place ("near the National Museum"); a containment marker introduces only an area.
const (
	containmentMarkersBefore = "in"
	proximityMarkersBefore   = "near, around, at"
	containmentMarkersAfter  = "ውስጥ, ከተማ"
	proximityMarkersAfter    = "አካባቢ, አጠገብ"
)
