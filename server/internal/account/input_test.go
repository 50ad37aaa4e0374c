package account_test

import (
	"testing"

	"sefer/internal/account"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"
)

func TestParseEmailNormalizesAddress(t *testing.T) {
	for _, test := range []struct{ input, expected string }{
		{" Member@Sefer.Test\n", "member@sefer.test"},
		{"\u200bmember@sefer.test\u00a0", "member@sefer.test"},
		{"o'demo+maps@mail.my-sefer.test", "o'demo+maps@mail.my-sefer.test"},
	} {
		actual, err := account.ParseEmail(test.input)

		require.NoError(t, err, test.input)
		assert.Equal(t, test.expected, actual)
	}
}

func TestParseEmailRejectsAnythingButOneAddress(t *testing.T) {
	for _, input := range []string{
		"", "member", "member@", "member@sefer", "member@sefer..test", "mem ber@sefer.test", "አባል@sefer.test",
		"Demo <member@sefer.test>", "a@sefer.test, b@sefer.test", "a@sefer.test\r\nBcc: b@sefer.test",
	} {
		_, actual := account.ParseEmail(input)

		assert.ErrorIs(t, actual, account.ErrInvalidEmail, input)
	}
}

func TestParseCodeIgnoresSeparators(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		expected := rapid.StringMatching(`[0-9]{6}`).Draw(t, "code")
		index := rapid.IntRange(0, len(expected)).Draw(t, "index")
		separator := rapid.StringMatching("[ \u00a0\u200e\n-]{0,3}").Draw(t, "separator")

		actual, err := account.ParseCode(expected[:index] + separator + expected[index:])

		require.NoError(t, err)
		assert.Equal(t, expected, actual)
	})
}

func TestParseCodeRejectsAnythingButSixDigits(t *testing.T) {
	for _, input := range []string{"", "12345", "1234567", "12345a"} {
		_, actual := account.ParseCode(input)

		assert.ErrorIs(t, actual, account.ErrMalformedCode, input)
	}
}

func TestParseDisplayNameRejectsNameWithoutLetters(t *testing.T) {
	for _, input := range []string{"12345", "...", "\u200b\u200b", "\u3164\u3164"} {
		_, actual := account.ParseDisplayName(input)

		assert.ErrorIs(t, actual, account.ErrInvalidDisplayName, input)
	}
}

func TestParseDisplayNameReturnsOneTrimmedLine(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		actual, err := account.ParseDisplayName(rapid.String().Draw(t, "prefix") + "ሀ" + rapid.String().Draw(t, "suffix"))

		require.NoError(t, err)
		assert.NotRegexp(t, `^\s|\s$|\s\s|[\p{Cc}\p{Cf}]`, actual)
	})
}
