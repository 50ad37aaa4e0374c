package guide

import (
	"fmt"
	"strings"

	"sefer/internal/locale"
	"sefer/internal/model"
)

// summaryPlaceCount is the number of cards under an answer that no model wrote.
const summaryPlaceCount = 4

// NoResultsText is the answer to a question that no place matches.
var NoResultsText = locale.Text{En: "I couldn't find matching places", Am: "ከጥያቄዎ ጋር የሚስማማ ቦታ አላገኘሁም"}

var (
	lacksPositionText = locale.Text{
		En: "I don't know where you are, so turn on location or name an area for closer results.",
		Am: "የት እንዳሉ አላውቅም። በአቅራቢያዎ ያሉትን እንዳሳይዎ ያሉበት ቦታ እንዲታወቅ ይፍቀዱ ወይም የሰፈሩን ስም ይጥቀሱ።",
	}
	lacksHoursText = locale.Text{
		En: "These places list no hours, so I can't tell whether they are open now.",
		Am: "የእነዚህ ቦታዎች የሥራ ሰዓት ስላልተመዘገበ አሁን ክፍት መሆን አለመሆናቸውን ማወቅ አልቻልኩም።",
	}
	nearestFormat   = locale.Text{En: "The nearest match is %s.", Am: "ከሁሉም የሚቀርበው %s ነው።"}
	firstFormat     = locale.Text{En: "You could start with %s.", Am: "አንዱ አማራጭ %s ነው።"}
	firstAreaFormat = locale.Text{En: "In %s, you could start with %s.", Am: "በ%s ካሉት አንዱ አማራጭ %s ነው።"}
	oneReviewFormat = locale.Text{En: "Its one review gives it %d out of 5.", Am: "በተሰጠው አንድ አስተያየት ከአምስት %d ኮከብ አግኝቷል።"}
	ratingFormat    = locale.Text{En: "Its %d reviews average %s out of 5.", Am: "በተሰጡት %d አስተያየቶች በአማካይ ከአምስት %s ኮከብ አግኝቷል።"}
	secondFormat    = locale.Text{En: "%s is another option.", Am: "ሌላው አማራጭ %s ነው።"}
)

func getPlaceName(place *model.Place, language locale.Language) string {
	return locale.Text{En: place.NameEn, Am: place.NameAm}.In(language)
}

// summarizeFindings words an answer from findings alone, and returns the places that it cites.
func summarizeFindings(findings Findings, language locale.Language) (string, []*model.Place) {
	first := findings.Places[0]
	var sentences []string
	add := func(format locale.Text, values ...any) {
		sentences = append(sentences, fmt.Sprintf(format.In(language), values...))
	}
	switch {
	case findings.Origin != nil:
		add(nearestFormat, getPlaceName(first, language))
	case findings.Area != nil && isInArea(first, findings.Area.ID):
		areaName := locale.Text{En: findings.Area.NameEn, Am: findings.Area.NameAm}.In(language)
		add(firstAreaFormat, areaName, getPlaceName(first, language))
	default:
		add(firstFormat, getPlaceName(first, language))
	}
	switch {
	case first.ReviewCount == 1:
		add(oneReviewFormat, int(first.AvgRating))
	case first.ReviewCount > 1:
		add(ratingFormat, first.ReviewCount, fmt.Sprintf("%.1f", first.AvgRating))
	}
	if len(findings.Places) > 1 && findings.Places[1].NameEn != first.NameEn {
		add(secondFormat, getPlaceName(findings.Places[1], language))
	}
	return strings.Join(sentences, " "), findings.Places[:min(len(findings.Places), summaryPlaceCount)]
}

// addCaveats appends what the search could not establish, whoever worded answer.
func addCaveats(answer string, findings Findings, language locale.Language) string {
	if findings.LacksPosition {
		answer += " " + lacksPositionText.In(language)
	}
	if findings.LacksHours {
		answer += " " + lacksHoursText.In(language)
	}
	return answer
}

// isInArea is false for a place that only has the area in its name.
func isInArea(place *model.Place, areaID string) bool {
	for _, id := range []*string{place.RegionID, &place.ZoneID, &place.CityID, place.SubCityID} {
		if id != nil && *id == areaID {
			return true
		}
	}
	return false
}
