package api

import (
	"context"

	"sefer/internal/decision"
	"sefer/internal/model"
	"sefer/internal/moderation"
)

// GetQueueCounts implements GET /moderation/counts.
func (h *Handler) GetQueueCounts(ctx context.Context, _ GetQueueCountsRequestObject) (GetQueueCountsResponseObject, error) {
	counts, err := h.Moderation.CountQueues(ctx)
	if err != nil {
		return nil, err
	}
	return GetQueueCounts200JSONResponse{
		Claims: int(counts.Claims), Reviews: int(counts.Reviews), Reports: int(counts.Reports),
		Suggestions: int(counts.Suggestions), Corrections: int(counts.Corrections),
	}, nil
}

// ListPendingReviews implements GET /moderation/reviews.
func (h *Handler) ListPendingReviews(ctx context.Context, request ListPendingReviewsRequestObject) (ListPendingReviewsResponseObject, error) {
	reviews, err := h.Moderation.ListPendingReviews(ctx, newPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	p, err := h.newPresenter(ctx)
	if err != nil {
		return nil, err
	}
	return ListPendingReviews200JSONResponse(p.presentReviewPage(reviews)), nil
}

// DecidePendingReview implements POST /moderation/reviews/{id}/decision.
func (h *Handler) DecidePendingReview(ctx context.Context, request DecidePendingReviewRequestObject) (DecidePendingReviewResponseObject, error) {
	verdict := newDecision(ctx, request.Body.Decision)
	return DecidePendingReview204Response{}, h.Moderation.DecideReview(ctx, request.ID, getOrZero(request.Body.EditedAt), verdict)
}

// ListSuspendedUsers implements GET /moderation/suspensions.
func (h *Handler) ListSuspendedUsers(ctx context.Context, request ListSuspendedUsersRequestObject) (ListSuspendedUsersResponseObject, error) {
	users, err := h.Moderation.ListSuspendedUsers(ctx, newPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return ListSuspendedUsers200JSONResponse{Items: presentAll(users.Items, presentSuspendedUser), NextCursor: omitZero(users.NextCursor)}, nil
}

// SuspendUser implements PUT /moderation/suspensions/{id}.
func (h *Handler) SuspendUser(ctx context.Context, request SuspendUserRequestObject) (SuspendUserResponseObject, error) {
	return SuspendUser204Response{}, h.Moderation.Suspend(ctx, getViewer(ctx), request.ID, newReason(*request.Body))
}

// ReinstateUser implements DELETE /moderation/suspensions/{id}.
func (h *Handler) ReinstateUser(ctx context.Context, request ReinstateUserRequestObject) (ReinstateUserResponseObject, error) {
	return ReinstateUser204Response{}, h.Moderation.Reinstate(ctx, getViewer(ctx), request.ID)
}

// ListModerationActions implements GET /moderation/actions.
func (h *Handler) ListModerationActions(ctx context.Context, request ListModerationActionsRequestObject) (ListModerationActionsResponseObject, error) {
	actions, err := h.ActionLog.List(ctx, newPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	p, err := h.newPresenter(ctx)
	if err != nil {
		return nil, err
	}
	return ListModerationActions200JSONResponse{Items: presentAll(actions.Items, p.presentAction), NextCursor: omitZero(actions.NextCursor)}, nil
}

func newReason(body Justification) model.Reason {
	return model.Reason{Code: model.ReasonCode(getOrZero(body.ReasonCode)), Note: getOrZero(body.Reason)}
}

func newDecision(ctx context.Context, body Decision) decision.Decision {
	return decision.Decision{Moderator: getViewer(ctx), IsApproved: body.Outcome == DecisionOutcomeApprove, Reason: newReason(body.Justification)}
}

func (p presenter) presentReason(reason model.Reason) *string {
	return omitZero(decision.FormatReason(reason, p.language))
}

func presentSuspendedUser(user *moderation.SuspendedUser) SuspendedUser {
	return SuspendedUser{ID: user.ID, DisplayName: user.DisplayName, SuspendedAt: user.SuspendedAt}
}

func (p presenter) presentAction(action *model.ModerationAction) ModerationAction {
	return ModerationAction{
		ID:        action.ID,
		Kind:      ModerationActionKind(action.Kind),
		Moderator: presentAuthor(action.Moderator),
		TargetID:  action.TargetID,
		Label:     omitZero(action.Label),
		Place:     presentOptional(action.Place, p.presentPlace),
		User:      presentAuthor(action.User),
		Reason:    p.presentReason(action.Reason),
		CreatedAt: action.CreatedAt,
	}
}
