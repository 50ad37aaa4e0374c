package api

import (
	"context"
	"net/http"

	"sefer/internal/feed"
)

// ListFeed implements GET /feed.
func (h *Handler) ListFeed(ctx context.Context, request ListFeedRequestObject) (ListFeedResponseObject, error) {
	items, err := h.Feed.List(ctx, getViewer(ctx), newPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	p, err := h.newPresenter(ctx)
	if err != nil {
		return nil, err
	}
	return ListFeed200JSONResponse{
		Items: presentAll(items.Items, p.presentFeedItem), NextCursor: omitZero(items.NextCursor),
	}, nil
}

// SubscribeToFeed implements GET /feed/live.
func (h *Handler) SubscribeToFeed(ctx context.Context, _ SubscribeToFeedRequestObject) (SubscribeToFeedResponseObject, error) {
	return feedSocketResponse{hub: h.FeedHub, request: getGinContext(ctx).Request}, nil
}

// feedSocketResponse upgrades the connection, which needs the response writer.
type feedSocketResponse struct {
	hub     *feed.Hub
	request *http.Request
}

func (r feedSocketResponse) VisitSubscribeToFeedResponse(writer http.ResponseWriter) error {
	return r.hub.Serve(writer, r.request)
}

func (p presenter) presentFeedItem(item *feed.Item) FeedItem {
	return FeedItem{
		Review:   presentOptional(item.Review, p.presentReview),
		Question: presentOptional(item.Question, p.presentQuestion),
	}
}
