package review

import (
	"strings"
	"testing"

	"sefer/internal/model"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"
)

func assertReason(t *testing.T, expected model.StatusReason, texts ...string) {
	t.Helper()
	for _, text := range texts {
		_, actual := screenText(text)
		assert.Equal(t, expected, actual, text)
	}
}

func TestScreenTextAcceptsPricesDatesAndHours(t *testing.T) {
	assertReason(t, "",
		"paid 1,250.00 birr on 12/01/2019", "went on 01-02-2019 10:30", "open 09.00-12.00 14.00-18.00",
		"rooms cost 900 950 980 birr", "100 200 1500 birr", "a solid 4.5/5", "ዋጋው 1500 ብር ነው።")
}

func TestScreenTextAcceptsAbbreviationsAndMissingSpaces(t *testing.T) {
	assertReason(t, "",
		"Dashen Bank S.C. was quick", "Great coffee.The staff were kind", "Nice food.Best in town",
		"It was good.it was cheap", "hotel:good, tel:none", "ጥሩ ነው.በጣም ወደድኩት")
}

func TestScreenTextFindsPhoneNumbers(t *testing.T) {
	assertReason(t, model.ReasonPhoneNumber,
		"call 09 11 22 33 44", "ስልክ፡0911223344", "በ0911-22-33-44ይደውሉ", "+251 (0)911 223 344", "251712323334",
		"011 650 0061", "call 911223344", "09.11.22.33.44", "+1 202 555 0123", "(202) 555-0123",
		"０９１１２２３３４４", "0911\u200b223344")
}

func TestScreenTextFindsLinks(t *testing.T) {
	assertReason(t, model.ReasonLink,
		"order at t.me/somecafe", "https://example.com/menu", "see www.example.coffee", "book on example.com.",
		"EXAMPLE.COM", "example.com.et", "በexample.comላይ", "write to cafe@example.com")
}

func TestScreenTextFindsMobileNumberWithAnyGrouping(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		prefix := rapid.SampledFrom([]string{"0", "251", "+251 "}).Draw(t, "prefix")
		digits := rapid.StringMatching(`[79]( ?\d){8}`).Draw(t, "digits")
		separator := rapid.SampledFrom([]string{" ", "-"}).Draw(t, "separator")

		actual, _ := screenText("ይደውሉ፡" + prefix + strings.ReplaceAll(digits, " ", separator) + "።")

		assert.Equal(t, model.StatusPending, actual)
	})
}
