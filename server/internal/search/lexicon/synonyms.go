package lexicon

// synonyms are words that one name translates and another transliterates, such as Lion and Anbessa.
// They add to the glossary of generated names. The table is model-labelled.
const synonyms = `
	saint, st, sent, kidus, kidist, ቅዱስ, ቅድስት, ቅ, holy
	abune, abuna, abba, father, አቡነ, አባ, አብ
	george, giorgis, ጊዮርጊስ, ጆርጅ
	mary, merry, mariam, lady, ማርያም, ለማርያም, ሜሪ
	michael, mikael, ሚካኤል, ማይክል
	uriel, urael, ዑራኤል
	john, jhon, yohannes, ዮሐንስ, ጆን
	joseph, yosef, ዮሴፍ, ጆሴፍ
	jacob, james, yakob, ያዕቆብ
	isaac, yishak, ይስሐቅ, አይዛክ
	david, dawit, ዳዊት
	moses, muse, ሙሴ
	philip, filipos, ፊሊጶስ
	matthew, matewos, ማቴዎስ
	jesus, eyesus, yesus, ኢየሱስ, የሱስ
	christ, kristos, ክርስቶስ
	god, egziabher, እግዚአብሔር
	jehovah, ይሖዋ
	witnesses, ምስክሮች
	saviour, savior, redeemer, medhanealem, መድኃኔዓለም
	covenant, kidane, ኪዳነ, ኪዳን
	mercy, mihret, ምሕረት
	virgin, dingil, ድንግል
	nativity, lideta, ልደታ
	assumption, filseta, ፍልሰታ
	spirit, menfes, መንፈስ
	baptist, መጥምቅ, መጥምቁ, ባፕቲስት
	bible, መጽሐፍ ቅዱስ
	apostolic, ሐዋርያዊት, ሐዋርያት
	evangelical, protestant, pente, ወንጌላዊት, ጴንጤ
	gospel, wengel, ወንጌል
	word, kale, ቃለ
	grace, tsega, ጸጋ
	full, mulu, ሙሉ
	cross, meskel, መስቀል
	temple, ቤተ መቅደስ, መቅደስ
	islamic, muslim, እስላማዊ, ሙስሊም, እስላም
	paradise, genet, ገነት
	sheba, saba, ሳባ
	mount, mountain, mt, debre, ደብረ, ተራራ, ደ
	world, alem, ዓለም
	special, liyu, ልዩ, ስፔሻል
	primary, elementary, first, አንደኛ, የመጀመሪያ
	secondary, high, second, ሁለተኛ
	technical, technic, tvet, ቴክኒክ
	community, public, ማኅበረሰብ, የሕዝብ, ኮሚዩኒቲ
	commercial, commerce, trade, business, ንግድ
	credit, ብድር
	saving, ቁጠባ
	agriculture, agricultural, ግብርና, እርሻ
	forest, forestry, ደን
	animal, veterinary, livestock, እንስሳት
	medical, medicine, ሕክምና, ሜዲካል
	health, tena, ጤና
	children, child, kids, ሕፃናት, ልጆች
	mothers, maternal, እናቶች
	mother, mama, enat, እናት, እማዬ
	sisters, እህትማማቾች
	brothers, ወንድማማቾች
	family, ቤተሰብ
	students, ተማሪዎች
	campus, compound, gibi, ግቢ, ካምፓስ
	building, tower, ሕንፃ, ታወር
	office, bureau, ቢሮ, ጽ/ቤት, መሥሪያ ቤት
	head, main, ዋና, ዋናው
	hall, adarash, አዳራሽ
	gate, ber, በር
	center, centre, central, ማዕከል, ማዕከላዊ, ሴንተር
	square, roundabout, adebabay, አደባባይ
	street, road, avenue, godana, መንገድ, ጎዳና
	airport, አየር ማረፊያ, አውሮፕላን ጣቢያ, ኤርፖርት
	factory, fabrika, ፋብሪካ
	village, sefer, ሰፈር, መንደር
	garden, ጋርደን, መናፈሻ, አትክልት
	lake, haik, ሐይቅ
	valley, ሸለቆ
	cave, washa, ዋሻ
	tomb, grave, cemetery, መቃብር
	1, one, ፩
	2, two, hulet, ሁለት
	3, three, sost, ሦስት
	4, four, arat, አራት, አራቱ
	5, five, amist, አምስት
	6, six, sidist, ስድስት
	7, seven, sebat, ሰባት
	united, union, hibret, yetebaberut, ሕብረት, የተባበሩት
	unity, andinet, አንድነት
	friendship, ወዳጅነት
	freedom, liberty, netsanet, ነጻነት
	renaissance, hidase, ሕዳሴ
	peace, selam, ሰላም
	love, fikir, ፍቅር
	hope, tesfa, ተስፋ
	vision, ራዕይ
	wisdom, tibeb, ጥበብ
	light, birhan, ብርሃን
	sun, tsehay, ፀሐይ
	star, kokeb, ኮከብ
	life, hiwot, ሕይወት
	victory, dil, ድል
	king, nigus, ንጉሥ
	queen, nigist, ንግሥት
	patriots, አርበኞች
	lion, anbessa, አንበሳ
	camel, ግመል
	flower, abeba, አበባ
	honey, ማር
	milk, wetet, ወተት
	water, wuha, ውኃ
	vegetable, atikilt, አትክልት
	fast, ፈጣን
	nile, abay, ዓባይ
	oilibya, oil libya, ola, ኦይል ሊቢያ, ኦላ
	french, france, ferensay, ፈረንሳይ
	italian, italy, ጣሊያን
	english, british, እንግሊዝ
	indian, india, ሕንድ
	chinese, china, ቻይና
	turkish, turkey, ቱርክ
	greek, ግሪክ
	black, tikur, ጥቁር
	white, nech, ነጭ
	red, ቀይ, ቀይሕ
	green, አረንጓዴ
	blue, ሰማያዊ
	gold, golden, ወርቅ
	sweet, ጣፋጭ
	new, አዲስ, አዲሱ
	north, semen, ሰሜን
	south, debub, ደቡብ
	east, misrak, ምሥራቅ
	west, mirab, ምዕራብ
	saturday, kidame, ቅዳሜ
	sunday, ehud, እሁድ`
