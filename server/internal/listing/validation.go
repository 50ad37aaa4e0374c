package listing

import (
	"cmp"
	"slices"
	"strings"

	"sefer/internal/amharic"
	"sefer/internal/hours"
	"sefer/internal/model"
	"sefer/internal/phone"
)

const maxIntervalMinutes = 24 * 60

// normalizeChanges returns changes in their stored form, or the refusal of the first invalid field.
func normalizeChanges(changes model.PlaceChanges) (model.PlaceChanges, error) {
	if changes.NameEn != nil {
		if amharic.HasEthiopic(*changes.NameEn) {
			return changes, ErrEnglishNameScript
		}
		changes.NameEn = new(collapseSpaces(*changes.NameEn))
	}
	if changes.NameAm != nil {
		if !amharic.HasEthiopic(*changes.NameAm) {
			return changes, ErrAmharicNameScript
		}
		changes.NameAm = new(collapseSpaces(*changes.NameAm))
	}
	if changes.Phones != nil {
		phones, err := normalizePhones(*changes.Phones)
		if err != nil {
			return changes, err
		}
		changes.Phones = &phones
	}
	if changes.Hours != nil {
		week, err := normalizeHours(*changes.Hours)
		if err != nil {
			return changes, err
		}
		changes.Hours = &week
	}
	return changes, nil
}

func collapseSpaces(text string) string {
	return strings.Join(strings.Fields(text), " ")
}

// normalizePhones returns the distinct numbers of typed in E.164.
func normalizePhones(typed []string) ([]string, error) {
	phones := []string{}
	for _, text := range typed {
		number, err := phone.Parse(text)
		if err != nil {
			return nil, ErrInvalidPhones
		}
		if !slices.Contains(phones, number) {
			phones = append(phones, number)
		}
	}
	return phones, nil
}

// normalizeHours returns week in chronological order.
func normalizeHours(week hours.Week) (hours.Week, error) {
	sorted := append(hours.Week{}, week...)
	slices.SortFunc(sorted, func(a, b hours.Interval) int { return cmp.Or(a.Day-b.Day, a.Open-b.Open) })
	for index, interval := range sorted {
		if duration := interval.Close - interval.Open; duration <= 0 || duration > maxIntervalMinutes {
			return nil, ErrInvalidInterval
		}
		if index > 0 && sorted[index-1].Day == interval.Day && sorted[index-1].Close > interval.Open {
			return nil, ErrOverlappingHours
		}
	}
	return sorted, nil
}
