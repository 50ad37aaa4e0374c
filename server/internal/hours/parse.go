package hours

import (
	"cmp"
	"fmt"
	"regexp"
	"slices"
	"strconv"
	"strings"
)

const daysPerWeek = 7

// The grammar is the weekly subset of OpenStreetMap's opening_hours, in lower case.
const (
	dayExpression      = `(?:mo(?:n(?:day)?)?|tu(?:e(?:sday)?)?|we(?:d(?:nesday)?)?|th(?:u(?:rsday)?)?|fr(?:i(?:day)?)?|sa(?:t(?:urday)?)?|su(?:n(?:day)?)?)`
	selectorExpression = `(?:` + dayExpression + `(?: ?- ?` + dayExpression + `)?|ph)`
	spanExpression     = `(\d{1,2}):(\d\d) ?- ?(\d{1,2}):(\d\d)`
)

var (
	rulePattern = regexp.MustCompile(
		`^(?P<days>` + selectorExpression + `(?: ?, ?` + selectorExpression + `)*)?:? ?` +
			`(?P<times>off|closed|24/7|` + spanExpression + `(?: ?, ?` + spanExpression + `)*)(?: open)?` +
			` ?(?P<separator>[;,]|$) ?`)
	spanPattern      = regexp.MustCompile(spanExpression)
	dashReplacer     = strings.NewReplacer("–", "-", "—", "-")
	dayAbbreviations = []string{"mo", "tu", "we", "th", "fr", "sa", "su"}
)

// Parse returns the schedule that an OpenStreetMap opening_hours value describes. It ignores rules
// for public holidays. Any other syntax outside a weekly schedule is an error, as is a week without
// an opening: such hours are unknown, not closed.
func Parse(text string) (Week, error) {
	var intervalsByDay [daysPerWeek][]Interval
	remaining := strings.Join(strings.Fields(dashReplacer.Replace(strings.ToLower(text))), " ")
	// A rule after a semicolon replaces the hours of its days. A rule after a comma adds to them.
	isAdditional := false
	for remaining != "" {
		match := rulePattern.FindStringSubmatch(remaining)
		if match == nil {
			return nil, fmt.Errorf("opening hours %q: unsupported syntax at %q", text, remaining)
		}
		spans, err := parseSpans(match[rulePattern.SubexpIndex("times")])
		if err != nil {
			return nil, fmt.Errorf("opening hours %q: %w", text, err)
		}
		for _, day := range parseDays(match[rulePattern.SubexpIndex("days")]) {
			if !isAdditional || len(spans) == 0 {
				intervalsByDay[day] = nil
			}
			for _, span := range spans {
				intervalsByDay[day] = append(intervalsByDay[day], Interval{Day: day, Open: span.Open, Close: span.Close})
			}
		}
		isAdditional = match[rulePattern.SubexpIndex("separator")] == ","
		remaining = remaining[len(match[0]):]
	}

	var week Week
	for _, intervals := range intervalsByDay {
		week = append(week, mergeOverlaps(intervals)...)
	}
	if len(week) == 0 {
		return nil, fmt.Errorf("opening hours %q: no opening on any weekday", text)
	}
	return week, nil
}

// parseDays returns the day indexes of a list such as "mo-we,fr". An empty list selects every day.
func parseDays(list string) []int {
	var days []int
	for selector := range strings.SplitSeq(cmp.Or(strings.ReplaceAll(list, " ", ""), "mo-su"), ",") {
		if selector == "ph" {
			continue
		}
		firstName, lastName, _ := strings.Cut(selector, "-")
		first := slices.Index(dayAbbreviations, firstName[:2])
		last := slices.Index(dayAbbreviations, cmp.Or(lastName, firstName)[:2])
		for offset := range (last-first+daysPerWeek)%daysPerWeek + 1 {
			days = append(days, (first+offset)%daysPerWeek)
		}
	}
	return days
}

// parseSpans returns the time ranges of one rule as intervals without a day. "off" has none.
func parseSpans(list string) ([]Interval, error) {
	if list == "24/7" {
		return []Interval{{Close: minutesPerDay}}, nil
	}
	var spans []Interval
	for _, match := range spanPattern.FindAllStringSubmatch(list, -1) {
		opening, isOpeningValid := parseMinute(match[1], match[2])
		closing, isClosingValid := parseMinute(match[3], match[4])
		if closing == minutesPerDay-1 {
			closing = minutesPerDay
		}
		if closing <= opening {
			closing += minutesPerDay
		}
		if !isOpeningValid || !isClosingValid || opening >= minutesPerDay || closing-opening > minutesPerDay {
			return nil, fmt.Errorf("invalid time range %q", match[0])
		}
		spans = append(spans, Interval{Open: opening, Close: closing})
	}
	return spans, nil
}

func parseMinute(hourDigits, minuteDigits string) (minuteOfDay int, isValid bool) {
	hour, hourErr := strconv.Atoi(hourDigits)
	minute, minuteErr := strconv.Atoi(minuteDigits)
	return hour*60 + minute, hourErr == nil && minuteErr == nil && minute < 60
}

// mergeOverlaps sorts the intervals of one day and joins those that overlap or touch.
func mergeOverlaps(intervals []Interval) []Interval {
	slices.SortFunc(intervals, func(a, b Interval) int { return a.Open - b.Open })
	var merged []Interval
	for _, interval := range intervals {
		if last := len(merged) - 1; last >= 0 && interval.Open <= merged[last].Close {
			merged[last].Close = min(max(merged[last].Close, interval.Close), merged[last].Open+minutesPerDay)
			continue
		}
		merged = append(merged, interval)
	}
	return merged
}
