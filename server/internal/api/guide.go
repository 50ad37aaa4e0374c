package api

import (
	"context"

	"sefer/internal/guide"
	"sefer/internal/model"

	"github.com/paulmach/orb"
)

// AskGuide implements POST /guide.
func (h *Handler) AskGuide(ctx context.Context, request AskGuideRequestObject) (AskGuideResponseObject, error) {
	body := request.Body
	asked := guide.Request{Asker: newAsker(ctx, body.DeviceID), Text: body.Question, Language: getLanguage(ctx)}
	if body.Lat != nil && body.Lng != nil {
		asked.Position = &orb.Point{*body.Lng, *body.Lat}
	}
	message, remainingCount, err := h.Guide.Ask(ctx, asked)
	if err != nil {
		return nil, err
	}
	p, err := h.newPresenter(ctx)
	if err != nil {
		return nil, err
	}
	return AskGuide200JSONResponse{GuideMessage: p.presentGuideMessage(message), RemainingCount: remainingCount}, nil
}

// GetGuideHistory implements GET /guide.
func (h *Handler) GetGuideHistory(
	ctx context.Context, request GetGuideHistoryRequestObject,
) (GetGuideHistoryResponseObject, error) {
	asker := newAsker(ctx, request.Params.DeviceID)
	messages, err := h.Guide.ListHistory(ctx, asker)
	if err != nil {
		return nil, err
	}
	remainingCount, err := h.Guide.CountRemaining(ctx, asker)
	if err != nil {
		return nil, err
	}
	p, err := h.newPresenter(ctx)
	if err != nil {
		return nil, err
	}
	return GetGuideHistory200JSONResponse{
		Messages: presentAll(messages, p.presentGuideMessage), RemainingCount: remainingCount,
	}, nil
}

func newAsker(ctx context.Context, deviceID string) guide.Asker {
	return guide.Asker{User: getViewer(ctx), DeviceID: deviceID, ClientKey: getClientKey(ctx)}
}

func (p presenter) presentGuideMessage(message *model.GuideMessage) GuideMessage {
	return GuideMessage{
		ID: message.ID, Question: message.Question, Answer: message.Answer, Places: presentAll(message.Places, p.presentPlace),
	}
}
