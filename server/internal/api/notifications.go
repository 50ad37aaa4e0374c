package api

import (
	"context"

	"sefer/internal/model"
)

// ListNotifications implements GET /me/notifications.
func (h *Handler) ListNotifications(ctx context.Context, request ListNotificationsRequestObject) (ListNotificationsResponseObject, error) {
	found, err := h.Notifications.List(ctx, getViewer(ctx).ID, newPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	p, err := h.newPresenter(ctx)
	if err != nil {
		return nil, err
	}
	return ListNotifications200JSONResponse{
		Items:      presentAll(found.Items, p.presentNotification),
		NextCursor: omitZero(found.NextCursor),
	}, nil
}

// MarkNotificationsRead implements POST /me/notifications/read.
func (h *Handler) MarkNotificationsRead(
	ctx context.Context, request MarkNotificationsReadRequestObject,
) (MarkNotificationsReadResponseObject, error) {
	return MarkNotificationsRead204Response{}, h.Notifications.MarkRead(ctx, getViewer(ctx).ID, request.Body.NewestID)
}

func (p presenter) presentNotification(notification *model.Notification) Notification {
	return Notification{
		ID:           notification.ID,
		Kind:         NotificationKind(notification.Kind),
		Place:        presentOptional(notification.Place, p.presentPlace),
		ReviewID:     notification.ReviewID,
		QuestionID:   notification.QuestionID,
		QuestionText: presentOptional(notification.Question, getQuestionText),
		IsRead:       notification.ReadAt != nil,
		CreatedAt:    notification.CreatedAt,
	}
}
