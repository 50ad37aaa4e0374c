// Package hours represents and parses weekly opening hours, in Addis Ababa time.
package hours

import "time"

const minutesPerDay = 24 * 60

// MinutesPerWeek is the end of Sunday in the unit of GetMinuteOfWeek.
const MinutesPerWeek = 7 * minutesPerDay

// AddisAbaba is Ethiopia's time zone, which has no daylight saving time.
var AddisAbaba = time.FixedZone("EAT", 3*60*60)

// Interval is one opening of a place. Day 0 is Monday. Open and Close are minutes after that
// day's midnight, so Close exceeds 1440 for an interval that ends on the next day.
type Interval struct {
	Day   int `json:"day"`
	Open  int `json:"open"`
	Close int `json:"close"`
}

// Week is a weekly schedule. Nil means unknown.
type Week []Interval

// GetMinuteOfWeek returns the minutes from Monday 00:00 in Addis Ababa to instant.
func GetMinuteOfWeek(instant time.Time) int {
	local := instant.In(AddisAbaba)
	dayIndex := (int(local.Weekday()) + 6) % 7
	return dayIndex*minutesPerDay + local.Hour()*60 + local.Minute()
}

// IsOpenAt reports whether an interval contains instant.
func (w Week) IsOpenAt(instant time.Time) bool {
	minute := GetMinuteOfWeek(instant)
	for _, interval := range w {
		start := interval.Day*minutesPerDay + interval.Open
		elapsed := (minute - start + MinutesPerWeek) % MinutesPerWeek
		if elapsed < interval.Close-interval.Open {
			return true
		}
	}
	return false
}
