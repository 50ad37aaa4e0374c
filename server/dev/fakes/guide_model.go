package fakes

import (
	"context"
	"fmt"

	"sefer/internal/guide"
	"sefer/internal/locale"
)

const maxCitedCount = 3

var (
	recommendationFormat = locale.Text{En: "I would try %s.", Am: "%sን እንዲሞክሩ እመክራለሁ።"}
	quotationFormat      = locale.Text{En: " One reviewer writes: “%s”", Am: " አንድ አስተያየት ሰጪ እንዲህ ብለዋል፦ «%s»"}
)

// GuideModel stands in for a language model: it recommends the first record and quotes one of its reviews.
type GuideModel struct{}

// Answer implements guide.Model.
func (GuideModel) Answer(_ context.Context, prompt guide.Prompt) (guide.Reply, error) {
	first := prompt.Records[0]
	reply := guide.Reply{Text: fmt.Sprintf(recommendationFormat.In(prompt.Language), first.Name)}
	for _, excerpt := range first.Excerpts {
		if locale.DetectLanguage(excerpt) == prompt.Language {
			reply.Text += fmt.Sprintf(quotationFormat.In(prompt.Language), excerpt)
			break
		}
	}
	for _, record := range prompt.Records[:min(len(prompt.Records), maxCitedCount)] {
		reply.PlaceIDs = append(reply.PlaceIDs, record.ID)
	}
	return reply, nil
}
