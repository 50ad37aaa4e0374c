package sampledata

import (
	"time"

	"sefer/internal/locale"
)

type demoQuestion struct {
	// placeName is empty for a general question.
	placeName string
	author    Account
	age       time.Duration
	text      locale.Text
	answers   []demoAnswer
}

type demoAnswer struct {
	author Account
	age    time.Duration
	text   locale.Text
}

var demoQuestions = []demoQuestion{
	{
		placeName: "Sample Injera House", author: Reviewers[4], age: 4 * time.Hour,
		text: locale.Text{En: "Do they serve fasting food every day?", Am: "የጾም ምግብ በየቀኑ ያቀርባሉ?"},
		answers: []demoAnswer{
			{
				author: Reviewers[1], age: 3 * time.Hour,
				text: locale.Text{
					En: "Yes, there is beyaynetu every day. On Wednesdays and Fridays the choice is wider.",
					Am: "አዎ፣ በያይነቱ በየቀኑ አለ። ረቡዕና ዓርብ ደግሞ ምርጫው ይሰፋል።",
				},
			},
			{
				author: Reviewers[6], age: 90 * time.Minute,
				text: locale.Text{En: "Ask for the shiro without butter if you are vegan.", Am: "የእንስሳት ተዋጽኦ የማይመገቡ ከሆነ ሽሮውን ያለ ቅቤ ይዘዙ።"},
			},
		},
	},
	{
		author: Reviewers[5], age: 10 * time.Hour,
		text: locale.Text{En: "Where in Addis can I buy good roasted coffee as a gift?", Am: "አዲስ አበባ ውስጥ ለስጦታ የሚሆን ጥሩ የተቆላ ቡና የት መግዛት እችላለሁ?"},
		answers: []demoAnswer{
			{
				author: Reviewers[2], age: 8 * time.Hour,
				text: locale.Text{En: "Sample Buna roasts every morning and seals the bags for travel.", Am: "ሳምፕል ቡና በየጠዋቱ ይቆላል፤ ከረጢቶቹንም ለጉዞ ያሽጋል።"},
			},
		},
	},
	{
		placeName: "Sample Garden Hotel", author: Reviewers[8], age: 23 * time.Hour,
		text: locale.Text{En: "Is there a shuttle from the airport at night?", Am: "ማታ ከአውሮፕላን ማረፊያው የሚያመላልስ መኪና አለ?"},
		answers: []demoAnswer{
			{
				author: Owner, age: 22 * time.Hour,
				text: locale.Text{En: "Yes, it runs all night and is free for our guests.", Am: "አዎ፣ ሌሊቱን ሙሉ ይሠራል፤ ለእንግዶቻችንም ነፃ ነው።"},
			},
			{
				author: Reviewers[9], age: 19 * time.Hour,
				text: locale.Text{En: "I used it last week. It took only ten minutes.", Am: "ባለፈው ሳምንት ተጠቅሜበታለሁ። አሥር ደቂቃ ብቻ ነው የፈጀው።"},
			},
		},
	},
	{
		author: Member, age: 41 * time.Hour,
		text: locale.Text{En: "What is the best area of Gondar to stay in for Timket?", Am: "ለጥምቀት ጎንደር ውስጥ ለማረፍ የተሻለው አካባቢ የትኛው ነው?"},
		answers: []demoAnswer{
			{
				author: Reviewers[3], age: 36 * time.Hour,
				text: locale.Text{
					En: "Stay near Piassa, so you can walk everywhere. Book early.",
					Am: "ሁሉም ቦታ በእግር መሄድ እንዲችሉ ፒያሳ አካባቢ ይረፉ። ቀደም ብለው ቦታ ይያዙ።",
				},
			},
		},
	},
	{
		placeName: "Sample Injera House", author: Reviewers[7], age: 70 * time.Hour,
		text: locale.Text{En: "Can someone who uses a wheelchair get in easily?", Am: "ተሽከርካሪ ወንበር የሚጠቀም ሰው በቀላሉ መግባት ይችላል?"},
	},
}
