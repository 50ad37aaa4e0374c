package api

import (
	"context"

	"sefer/internal/locale"
	"sefer/internal/translation"
)

// TranslatePost implements POST /translate.
func (h *Handler) TranslatePost(ctx context.Context, request TranslatePostRequestObject) (TranslatePostResponseObject, error) {
	body := request.Body
	text, err := h.Translations.Translate(ctx, getViewer(ctx),
		translation.SourceType(body.SourceType), body.SourceID, locale.Language(body.TargetLang))
	return TranslatePost200JSONResponse{Text: text}, err
}
