package phone_test

import (
	"strings"
	"testing"

	"sefer/internal/phone"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"
)

func TestParseReturnsE164(t *testing.T) {
	for text, expected := range map[string]string{
		"0712323334":                   "+251712323334",
		"251712323334":                 "+251712323334",
		"011 650 0061":                 "+251116500061",
		"911223344":                    "+251911223344",
		"00251 91 122 3344":            "+251911223344",
		"+251 (0) 91-122-3344":         "+251911223344",
		"\u202a0911\u00a0223344\u202c": "+251911223344",
		"011 867 5424":                 "+251118675424",
	} {
		t.Run(text, func(t *testing.T) {
			actual, err := phone.Parse(text)
			require.NoError(t, err)
			assert.Equal(t, expected, actual)
		})
	}
}

func TestParseNamesReasonForRejection(t *testing.T) {
	for text, expected := range map[string]error{
		"091122334":      phone.ErrTooShort,
		"+254712323334":  phone.ErrNotEthiopian,
		"09112233445":    phone.ErrInvalid,
		"0611223344":     phone.ErrInvalid,
		"0911CALLME":     phone.ErrInvalid,
		"0911223344 x12": phone.ErrInvalid,
		"":               phone.ErrInvalid,
	} {
		t.Run(text, func(t *testing.T) {
			_, actual := phone.Parse(text)
			assert.ErrorIs(t, actual, expected)
		})
	}
}

func TestParseListReturnsDistinctValidNumbers(t *testing.T) {
	for text, expected := range map[string][]string{
		"0911223344;011 650 0061":    {"+251911223344", "+251116500061"},
		"0911223344, +251116500061":  {"+251911223344", "+251116500061"},
		"+251116187793/94":           {"+251116187793", "+251116187794"},
		"8901;0911223344":            {"+251911223344"},
		"0911223344 or 251911223344": {"+251911223344"},
		"":                           nil,
	} {
		t.Run(text, func(t *testing.T) { assert.Equal(t, expected, phone.ParseList(text)) })
	}
}

func TestParseIgnoresPrefixAndSeparators(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		digits := rapid.StringMatching(`91\d{7}`).Draw(t, "digits")
		prefix := rapid.SampledFrom([]string{"", "0", "251", "+251", "00251"}).Draw(t, "prefix")
		separator := rapid.SampledFrom([]string{"", " ", "-", "."}).Draw(t, "separator")

		actual, err := phone.Parse(strings.Join([]string{prefix, digits[:2], digits[2:5], digits[5:]}, separator))

		require.NoError(t, err)
		assert.Equal(t, "+251"+digits, actual)
	})
}

func FuzzParseListReturnsOnlyE164(f *testing.F) {
	f.Add("0911223344; +251 11 618 7793/94")
	f.Add("+254712323334,/12")
	f.Fuzz(func(t *testing.T, text string) {
		for _, actual := range phone.ParseList(text) {
			assert.Regexp(t, `^\+251\d{9}$`, actual)
		}
	})
}
