package decision

import (
	"strings"

	"sefer/internal/locale"
	"sefer/internal/model"
)

var reasonTexts = map[model.ReasonCode]locale.Text{
	model.ReasonAlreadyOwned: {En: "This place already has a verified owner.", Am: "ይህ ቦታ አስቀድሞ የተረጋገጠ ባለቤት አለው።"},
	model.ReasonRevoked:      {En: "A moderator ended this ownership.", Am: "ባለቤትነቱ በአወያይ ተሰርዟል።"},

	"document_unreadable": {En: "The document could not be read.", Am: "ሰነዱን ማንበብ አልተቻለም።"},
	"document_mismatch":   {En: "The document does not match this place.", Am: "ሰነዱ ከዚህ ቦታ ጋር አይዛመድም።"},
	"phone_unconfirmed":   {En: "The phone number could not be confirmed.", Am: "ስልክ ቁጥሩን ማረጋገጥ አልተቻለም።"},
	"duplicate":           {En: "This is already in the directory.", Am: "ይህ አስቀድሞ በማውጫው ውስጥ አለ።"},
	"private_home":        {En: "Private homes are not listed.", Am: "የግል መኖሪያ ቤቶች አይመዘገቡም።"},
	"unverified":          {En: "The details could not be confirmed.", Am: "መረጃውን ማረጋገጥ አልተቻለም።"},
	"advertising":         {En: "Ads are not accepted.", Am: "ማስታወቂያ ተቀባይነት የለውም።"},
	"personal_data":       {En: "Other people's personal data is not accepted.", Am: "የሌሎች ሰዎች የግል መረጃ ተቀባይነት የለውም።"},
	"hate_speech":         {En: "Hate speech is not accepted.", Am: "የጥላቻ ንግግር ተቀባይነት የለውም።"},
}

// FormatReason returns the text of reason.Code in language, followed by reason.Note.
func FormatReason(reason model.Reason, language locale.Language) string {
	return strings.TrimSpace(reasonTexts[reason.Code].In(language) + " " + reason.Note)
}
