package lexicon

import "sefer/internal/model"

// The tables of this file are model-labelled. Commas separate phrases. Plurals and prepositions need no entry.

// categoryPhrases name a whole category, in English, Amharic, Afaan Oromo and Tigrinya.
var categoryPhrases = map[model.Category]string{
	model.CategoryRestaurant: "restaurant, food, eat, eatery, dining, lunch, dinner, migib bet, megeb bet, mana nyaataa, " +
		"ምግብ ቤት, ምግብ, ሬስቶራንት, ሪስቶራንት, ረስቶራንት, ምሳ, እራት, ቤት ብልዒ",
	model.CategoryCafe: "cafe, caffe, cafeteria, coffee, coffee shop, coffee house, buna, bunna, buna bet, tea, shai, " +
		"ካፌ, ካፍቴሪያ, ካፊቴሪያ, ኮፊ, ቡና, ቡና ቤት, ሻይ, ሻይ ቤት",
	model.CategoryHotel: "hotel, lodging, accommodation, bedroom, stay, sleep, hoteela, ሆቴል, ማረፊያ, መኝታ, አልጋ, አልቤርጎ",
	model.CategoryHospital: "hospital, doctor, emergency, clinic, hakim bet, hospitaala, " +
		"ሆስፒታል, ሐኪም, ሐኪም ቤት, ሕክምና, ክሊኒክ",
	model.CategoryPharmacy: "pharmacy, drug, drug store, drug shop, drug vendor, chemist, medicine, medhanit bet, " +
		"mana qorichaa, ፋርማሲ, መድኃኒት, መድኃኒት ቤት, መድኃኒት መደብር, መድሀኒት መሸጫ",
	model.CategoryBank:   "bank, atm, cash, baankii, ባንክ, ኤቲኤም",
	model.CategorySchool: "school, timhirt bet, mana barumsaa, ትምህርት ቤት, ት/ቤት, ስኩል, ቤት ትምህርቲ",
	model.CategoryMarket: "market, marketplace, shop, shopping, gebeya, gabaa, suk, ገበያ, ማርኬት, ሱቅ",
	model.CategoryFuel: "fuel, fuel station, gas, gas station, petrol, petrol station, filling station, petroleum, diesel, benzene, " +
		"madeya, nedaj, ማደያ, ነዳጅ, ነዳጅ ማደያ, ቤንዚን, ናፍጣ",
	model.CategoryLandmark: "landmark, attraction, tourist attraction, sight, sightseeing, things to, to see, to visit, " +
		"የሚጎበኙ, መስህብ, የቱሪስት መስህብ, ታሪካዊ ቦታ, ቅርስ",
}

// topicPhrases name a part of a category. The first phrase of a row is the topic's id.
var topicPhrases = map[model.Category][]string{
	model.CategoryRestaurant: {
		"injera, enjera, እንጀራ", "kitfo, ክትፎ", "tibs, ጥብስ", "shiro, ሽሮ", "doro wat, doro wot, doro wet, ዶሮ ወጥ",
		"beyaynetu, በያይነቱ", "firfir, ፍርፍር", "pizza, pizzeria, ፒዛ, ፒሳ", "burger, በርገር", "fish, ዓሣ",
		"pasta, spaghetti, ፓስታ", "chicken, ዶሮ", "meat, siga bet, ሥጋ, ሥጋ ቤት", "breakfast, ቁርስ, ቁርሲ", "tej, ጠጅ, ጠጅ ቤት",
		"vegan, vegetarian, fasting, ጾም", "traditional, cultural, ባህላዊ, የባህል", "bar, ባር",
	},
	model.CategoryCafe: {
		"macchiato, makiato, ማኪያቶ", "juice, ጁስ, ጭማቂ", "cake, pastry, ኬክ, ኬክ ቤት", "bakery, bread, ዳቦ, ዳቦ ቤት",
		"ice cream, gelato, አይስ ክሬም", "wifi, ዋይፋይ",
	},
	model.CategoryHotel: {
		"pension, ፔንሲዮን, ፔንስዮን, ፔንሽን", "guest house, እንግዳ ማረፊያ, የእንግዳ ማረፊያ, ገስት ሀውስ", "lodge, ሎጅ", "resort, ሪዞርት",
		"hostel, ሆስቴል", "motel, ሞቴል", "pool, swimming pool, መዋኛ", "spa, ስፓ",
	},
	model.CategorySchool: {
		"university, ዩኒቨርሲቲ, ዩኒቨርስቲ", "college, ኮሌጅ", "kindergarten, መዋለ ሕፃናት, አጸደ ሕፃናት", "academy, አካዳሚ",
	},
	model.CategoryMarket: {"supermarket, grocery, ሱፐር ማርኬት, ግሮሰሪ", "mall, shopping center, shopping centre, ሞል, የገበያ ማዕከል"},
	model.CategoryLandmark: {
		"church, cathedral, orthodox church, bete kristiyan, ኦርቶዶክስ ቤተክርስቲያን, " +
			"ቤተ ክርስቲያን, ቤተ ክርስትያን, ቤ/ክ, ቤ/ክርስቲያን, ቤ/ክርስትያን, ቸርች, ካቴድራል",
		"mosque, masjid, mesjid, mesgid, መስጊድ, መስጂድ, መስጅድ",
		"monastery, gedam, ገዳም", "museum, ሙዚየም, ሙዝየም, ቤተ መዘክር", "park, ፓርክ, መናፈሻ", "monument, statue, ሐውልት",
		"palace, castle, ቤተ መንግሥት", "waterfall, falls, ፏፏቴ",
	},
}

// locativePhrases introduce an area.
const locativePhrases = "in, near, around, at, ውስጥ, አካባቢ, አጠገብ"

// fillerPhrases say nothing about which place is meant.
const fillerPhrases = "a, an, the, and, or, of, for, to, with, on, is, are, there, any, some, i, me, my, we, you, can, do, " +
	"where, what, which, find, get, buy, show, want, need, looking, recommend, please, place, places, see, good, best, nice, great, " +
	"top, cheap, nearby, nearest, closest, open, now, today, town, city, sub city, area, region, zone, house, bet, " +
	"branch, plc, sc, እና, ና, ወይም, የት, የትኛው, ምን, አለ, አሉ, ነው, ናቸው, ይገኛል, አገኛለሁ, እፈልጋለሁ, ማግኘት, እችላለሁ, እባክዎ, ጥሩ, ምርጥ, " +
	"ርካሽ, ቅርብ, በአቅራቢያ, ያለ, ያሉ, ክፍት, አሁን, ቦታ, ቦታዎች, ከተማ, ክፍለ ከተማ, ክልል, ዞን, ቤት, ቅርንጫፍ, ቅ/ፍ, ኤንድ, እንዳ, ሀውስ"

// qualifierWords are parts of a name that people add or omit freely.
const qualifierWords = "saint, saints, st, holy, kidus, kidist, qidus, qidist, ቅዱስ, ቅድስት, ቅ, orthodox, ኦርቶዶክስ, tewahedo, ተዋሕዶ, " +
	"bete, ቤተ, enda, ethiopian, international, ኢንተርናሽናል, general, አጠቃላይ, ጠቅላላ, comprehensive, specialized, ስፔሻላይዝድ, " +
	"referral, ሪፈራል, number, no, ቁጥር, ቁ, main, ዋና, ltd"
