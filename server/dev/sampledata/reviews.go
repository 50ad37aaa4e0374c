package sampledata

import (
	"time"

	"sefer/dev/illustration"
	"sefer/internal/locale"
)

const day = 24 * time.Hour

type demoReview struct {
	placeName string
	author    Account
	rating    int
	age       time.Duration
	photos    []illustration.Scene
	text      locale.Text
}

var demoReviews = []demoReview{
	{
		placeName: "Sample Injera House", author: Reviewers[0], rating: 5, age: 2 * time.Hour,
		photos: []illustration.Scene{illustration.DrawInjeraPlatter, illustration.DrawJebena},
		text: locale.Text{
			En: "The fasting beyaynetu feeds two, and they roast the coffee at your table.",
			Am: "የጾም በያይነቱው ለሁለት ሰው ይበቃል፤ ቡናውንም ጠረጴዛዎ አጠገብ ይቆላሉ።",
		},
	},
	{
		placeName: "Sample Buna", author: Reviewers[2], rating: 4, age: 3 * time.Hour,
		text: locale.Text{En: "Strong macchiato, quick even at rush hour.", Am: "ማኪያቶው ጠንካራ ነው፤ ሰው በሚበዛበት ሰዓትም በፍጥነት ይቀርባል።"},
	},
	{
		placeName: "Sample Kitfo House", author: Reviewers[1], rating: 5, age: 5 * time.Hour,
		text: locale.Text{En: "The kitfo is tender, and it comes with fresh kocho and ayib.", Am: "ክትፎው ለስላሳ ነው፤ ከትኩስ ቆጮና አይብ ጋር ይቀርባል።"},
	},
	{
		placeName: "Sample Castle View Hotel", author: Reviewers[3], rating: 5, age: 7 * time.Hour,
		photos: []illustration.Scene{illustration.DrawCastle},
		text: locale.Text{
			En: "You can see the castle from the terrace. The view at sunset is wonderful.",
			Am: "ከሰገነቱ ላይ ቤተ መንግሥቱ ይታያል። ፀሐይ ስትጠልቅ ያለው ዕይታ ድንቅ ነው።",
		},
	},
	{
		placeName: "Sample Bole Pharmacy", author: Reviewers[4], rating: 5, age: 9 * time.Hour,
		text: locale.Text{
			En: "Open at midnight, and the pharmacist explained every dose.",
			Am: "እኩለ ሌሊት ላይ ክፍት ነበር፤ ፋርማሲስቱም እያንዳንዱን አወሳሰድ አስረድቶኛል።",
		},
	},
	{
		placeName: "Sample Injera House", author: Reviewers[1], rating: 5, age: 11 * time.Hour,
		text: locale.Text{En: "The injera is pure teff, and the doro wot tastes homemade.", Am: "እንጀራው የንጹሕ ጤፍ ነው፤ ዶሮ ወጡም የቤት ጣዕም አለው።"},
	},
	{
		placeName: "Sample Lakeside Lodge", author: Reviewers[6], rating: 5, age: 14 * time.Hour,
		photos: []illustration.Scene{illustration.DrawLake, illustration.DrawHotel, illustration.DrawMacchiato},
		text: locale.Text{
			En: "We watched the papyrus boats at sunrise. The rooms are quiet and clean.",
			Am: "ፀሐይ ስትወጣ ታንኳዎቹን ተመለከትን። ክፍሎቹ ጸጥ ያሉና ንጹሕ ናቸው።",
		},
	},
	{
		placeName: "Sample Bole Bank", author: Reviewers[5], rating: 3, age: 17 * time.Hour,
		text: locale.Text{En: "The queue is long in the morning, but the staff are polite.", Am: "ጠዋት ላይ ወረፋው ረጅም ነው፤ ሠራተኞቹ ግን ትሑት ናቸው።"},
	},
	{
		placeName: "Sample Injera House", author: Reviewers[2], rating: 5, age: 20 * time.Hour,
		text: locale.Text{
			En: "The best injera in Bole: soft, pleasantly sour and baked every morning.",
			Am: "በቦሌ ምርጡ እንጀራ ነው፤ ለስላሳ፣ ደስ የሚል ኮምጠጥ ያለ ጣዕም ያለውና በየጠዋቱ የሚጋገር።",
		},
	},
	{
		placeName: "Sample Spice Market", author: Reviewers[7], rating: 4, age: 26 * time.Hour,
		photos: []illustration.Scene{illustration.DrawMarket},
		text: locale.Text{
			En: "Berbere, mitmita and turmeric are all here at a good price. Go early.",
			Am: "በርበሬ፣ ሚጥሚጣና እርድ ሁሉም በጥሩ ዋጋ እዚህ ይገኛሉ። በጠዋት ይሂዱ።",
		},
	},
	{
		placeName: "Sample History Museum", author: Reviewers[8], rating: 4, age: 29 * time.Hour,
		text: locale.Text{En: "Small but well arranged. Allow two hours for the visit.", Am: "ትንሽ ቢሆንም በሚገባ የተደራጀ ነው። ለጉብኝቱ ሁለት ሰዓት ይመድቡ።"},
	},
	{
		placeName: "Sample Injera House", author: Reviewers[3], rating: 4, age: 33 * time.Hour,
		text: locale.Text{En: "The shiro is delicious. It gets very busy at lunchtime.", Am: "ሽሮው በጣም ይጣፍጣል። በምሳ ሰዓት ሰው በጣም ይበዛል።"},
	},
	{
		placeName: "Sample Tibs House", author: Reviewers[10], rating: 5, age: 38 * time.Hour,
		photos: []illustration.Scene{illustration.DrawTibs},
		text: locale.Text{
			En: "The tibs arrives sizzling in a clay dish. Worth the stop in Adama.",
			Am: "ጥብሱ በሸክላ እየተንጨረጨረ ይቀርባል። አዳማ ላይ ጎራ ማለት ያዋጣል።",
		},
	},
	{
		placeName: "Sample Garden Hotel", author: Reviewers[9], rating: 4, age: 44 * time.Hour,
		text: locale.Text{En: "The rooms are spacious, and the airport is very close.", Am: "ክፍሎቹ ሰፋፊ ናቸው፤ አውሮፕላን ማረፊያውም በጣም ቅርብ ነው።"},
	},
	{
		placeName: "Sample Injera House", author: Reviewers[4], rating: 5, age: 2 * day,
		text: locale.Text{
			En: "We came with eight guests and everyone was served within fifteen minutes.",
			Am: "ስምንት እንግዶች ይዘን መጣን፤ ሁሉም በአሥራ አምስት ደቂቃ ውስጥ ተስተናገዱ።",
		},
	},
	{
		placeName: "Sample Piassa Pastry", author: Reviewers[11], rating: 5, age: 54 * time.Hour,
		photos: []illustration.Scene{illustration.DrawMacchiato},
		text:   locale.Text{En: "A macchiato and a slice of cake here make a fine afternoon.", Am: "እዚህ ማኪያቶና አንድ ቁራጭ ኬክ ከሰዓቱን ያሳምሩታል።"},
	},
	{
		placeName: "Sample Fish House", author: Reviewers[0], rating: 4, age: 60 * time.Hour,
		text: locale.Text{En: "Fried tilapia straight from the lake, with plenty of lime.", Am: "ከሐይቁ በቀጥታ የመጣ የተጠበሰ ቆሮሶ ዓሣ፣ ከብዙ ሎሚ ጋር።"},
	},
	{
		placeName: "Sample Injera House", author: Reviewers[5], rating: 5, age: 3 * day,
		text: locale.Text{En: "The service is fast and the waiters are very friendly.", Am: "መስተንግዶው ፈጣን ነው፤ አስተናጋጆቹም በጣም ተግባቢ ናቸው።"},
	},
	{
		placeName: "Sample Garden Hotel", author: Reviewers[2], rating: 5, age: 80 * time.Hour,
		photos: []illustration.Scene{illustration.DrawHotel},
		text:   locale.Text{En: "A calm garden, a warm pool and a generous breakfast.", Am: "ጸጥ ያለ የአትክልት ስፍራ፣ ሞቅ ያለ መዋኛና የተትረፈረፈ ቁርስ አለው።"},
	},
	{
		placeName: "Sample Injera House", author: Reviewers[6], rating: 4, age: 4 * day,
		text: locale.Text{
			En: "Plenty of vegan dishes on Wednesdays and Fridays. Parking is tight.",
			Am: "ረቡዕና ዓርብ ብዙ የጾም ምግቦች አሉ። የመኪና ማቆሚያው ጠባብ ነው።",
		},
	},
	{
		placeName: "Sample Harar Coffee", author: Reviewers[7], rating: 5, age: 105 * time.Hour,
		photos: []illustration.Scene{illustration.DrawJebena},
		text:   locale.Text{En: "The jebena coffee has a wonderful aroma and comes with popcorn.", Am: "የጀበናው ቡና መዓዛው ድንቅ ነው፤ ከፈንዲሻ ጋር ይቀርባል።"},
	},
	{
		placeName: "Sample Injera House", author: Reviewers[7], rating: 5, age: 5 * day,
		text: locale.Text{En: "A good place for a family lunch. The price is fair too.", Am: "ከቤተሰብ ጋር ምሳ ለመብላት ጥሩ ቦታ ነው። ዋጋውም ተመጣጣኝ ነው።"},
	},
	{
		placeName: "Sample Airport Fuel Station", author: Reviewers[4], rating: 2, age: 130 * time.Hour,
		text: locale.Text{En: "I waited forty minutes because only one pump was working.", Am: "አንድ መቅጃ ብቻ ይሠራ ስለነበር አርባ ደቂቃ ጠበቅሁ።"},
	},
	{
		placeName: "Sample Injera House", author: Reviewers[8], rating: 3, age: 6 * day,
		text: locale.Text{En: "Good food, but the music was too loud for a conversation.", Am: "ምግቡ ጥሩ ነው፤ ሙዚቃው ግን ለማውራት እስኪያስቸግር ድረስ ይጮኽ ነበር።"},
	},
	{
		placeName: "Sample Kazanchis Hotel", author: Reviewers[3], rating: 4, age: 7 * day,
		text: locale.Text{En: "The internet is fast and there is always hot water.", Am: "ኢንተርኔቱ ፈጣን ነው፤ ሙቅ ውኃም ሁልጊዜ አለ።"},
	},
	{
		placeName: "Sample Injera House", author: Reviewers[9], rating: 5, age: 8 * day,
		text: locale.Text{En: "The firfir at breakfast is spicy and filling.", Am: "የቁርሱ ፍርፍር የሚያቃጥልና የሚያጠግብ ነው።"},
	},
	{
		placeName: "Sample Buna", author: Reviewers[5], rating: 5, age: 9 * day,
		text: locale.Text{En: "A quiet corner to work in, and the coffee is excellent.", Am: "ለሥራ የሚመች ጸጥ ያለ ጥግ አለው፤ ቡናውም ግሩም ነው።"},
	},
	{
		placeName: "Sample Injera House", author: Reviewers[10], rating: 5, age: 10 * day,
		text: locale.Text{
			En: "My first meal after ten years abroad, and it tasted like home.",
			Am: "ከአሥር ዓመት የውጭ አገር ቆይታ በኋላ የመጀመሪያ ምግቤ ነበር፤ የአገር ቤት ጣዕም ነበረው።",
		},
	},
	{
		placeName: "Sample Injera House", author: Reviewers[11], rating: 4, age: 12 * day,
		text: locale.Text{En: "The place is clean and the portions are large.", Am: "ቤቱ ንጹሕ ነው፤ የሚቀርበው ምግብም መጠኑ ብዙ ነው።"},
	},
}
