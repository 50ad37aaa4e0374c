package hours_test

import (
	"fmt"
	"slices"
	"strings"
	"testing"
	"time"

	"sefer/internal/hours"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"
)

var dayNames = []string{"Mo", "Tu", "We", "Th", "Fr", "Sa", "Su"}

// parseInstant returns an instant such as "Tu 01:00" in Addis Ababa. 1 January 2024 is a Monday.
func parseInstant(t *testing.T, text string) time.Time {
	dayName, clock, _ := strings.Cut(text, " ")
	monday, err := time.ParseInLocation(time.DateTime, "2024-01-01 "+clock+":00", hours.AddisAbaba)
	require.NoError(t, err)
	return monday.AddDate(0, 0, slices.Index(dayNames, dayName))
}

func TestParsedWeekIsOpenAtListedTimes(t *testing.T) {
	const splitDay = "Mo-Sa 09:00-12:30, Mo,Tu 15:00-18:00; Su off"
	for _, testCase := range []struct {
		text, instant string
		expected      bool
	}{
		{"Mo 18:00-02:00", "Tu 01:00", true},
		{"Mo 18:00-02:00", "Mo 01:00", false},
		{"Su 18:00-02:00", "Mo 01:00", true},
		{splitDay, "Mo 10:00", true},
		{splitDay, "Mo 13:30", false},
		{splitDay, "Mo 16:00", true},
		{splitDay, "We 16:00", false},
		{"Mo-Fr 08:00-18:00; We 08:00-12:00", "We 15:00", false},
		{"Mo-Fr 08:00-18:00; We 08:00-12:00", "Th 15:00", true},
		{"Mo-Sa 08:00-20:00; Su,PH off", "Sa 10:00", true},
		{"Mo-Sa 08:00-20:00; Su,PH off", "Su 10:00", false},
		{"Mo-Su 08:00-20:00; Su,PH closed", "Su 10:00", false},
		{"Mo-Su 08:00-20:00; PH off", "Su 10:00", true},
		{"Su-We 08:00-20:00, Th-Sa 08:00-03:00", "Su 02:00", true},
		{"08:00-18:00", "Su 08:00", true},
		{"08:00-18:00", "Su 18:00", false},
		{"monday – Fri: 8:00 - 17:00;", "Fr 09:00", true},
	} {
		t.Run(testCase.text+" at "+testCase.instant, func(t *testing.T) {
			week, err := hours.Parse(testCase.text)
			require.NoError(t, err)
			assert.Equal(t, testCase.expected, week.IsOpenAt(parseInstant(t, testCase.instant)))
		})
	}
}

func TestParseReturnsWholeDaysForAlwaysOpen(t *testing.T) {
	var expected hours.Week
	for day := range dayNames {
		expected = append(expected, hours.Interval{Day: day, Open: 0, Close: 1440})
	}
	for _, text := range []string{"24/7", "Mo-Su 00:00-24:00", "00:00-23:59", "00:00-00:00"} {
		actual, err := hours.Parse(text)
		require.NoError(t, err)
		assert.Equal(t, expected, actual, text)
	}
}

func TestParseMergesOverlappingIntervals(t *testing.T) {
	actual, err := hours.Parse("Mo 12:00-18:00,08:00-13:00")
	require.NoError(t, err)
	assert.Equal(t, hours.Week{{Day: 0, Open: 8 * 60, Close: 18 * 60}}, actual)
}

func TestParseRejectsUnknownHours(t *testing.T) {
	for _, text := range []string{
		"", "sunrise-sunset", "Mo-Fr", "off", "Mo 08:00+", "Mo 25:00-26:00", "Mo 08:60-10:00",
		"Jan-Mar 08:00-12:00", "Mo-Fr 08:00-18:00; by appointment", "07:30AM-8:30PM",
	} {
		actual, err := hours.Parse(text)
		assert.Error(t, err, text)
		assert.Nil(t, actual, text)
	}
}

func TestWeekIsInAddisAbabaTime(t *testing.T) {
	week, err := hours.Parse("08:00-18:00")
	require.NoError(t, err)
	noonInWashington := time.Date(2024, 1, 1, 12, 0, 0, 0, time.FixedZone("EST", -5*60*60))
	assert.False(t, week.IsOpenAt(noonInWashington))
}

func TestParseReadsBackFormattedWeek(t *testing.T) {
	formatMinute := func(minute int) string { return fmt.Sprintf("%02d:%02d", minute/60%24, minute%60) }
	rapid.Check(t, func(t *rapid.T) {
		var expected hours.Week
		var rules []string
		for _, day := range slices.Sorted(slices.Values(rapid.SliceOfNDistinct(rapid.IntRange(0, 6), 1, 7, rapid.ID).Draw(t, "days"))) {
			opening := 5 * rapid.IntRange(0, 287).Draw(t, "opening")
			closing := opening + 5*rapid.IntRange(1, 288).Draw(t, "duration")
			expected = append(expected, hours.Interval{Day: day, Open: opening, Close: closing})
			rules = append(rules, dayNames[day]+" "+formatMinute(opening)+"-"+formatMinute(closing))
		}

		actual, err := hours.Parse(strings.Join(rules, rapid.SampledFrom([]string{";", "; ", ", "}).Draw(t, "separator")))

		require.NoError(t, err)
		assert.Equal(t, expected, actual)
	})
}

func FuzzParseReturnsOnlyValidIntervals(f *testing.F) {
	f.Add("Mo-Sa 09:00-12:30, Mo,Tu 15:00-18:00; Su,PH off")
	f.Add("Fr-Mo 00:00-24:00,22:00-27:00")
	f.Fuzz(func(t *testing.T, text string) {
		week, err := hours.Parse(text)
		assert.Equal(t, err != nil, week == nil)
		for _, actual := range week {
			duration := actual.Close - actual.Open
			assert.True(t, actual.Day >= 0 && actual.Day < 7 && actual.Open >= 0 && actual.Open < 1440 && duration > 0 && duration <= 1440, actual)
		}
	})
}
