package api

import (
	"context"

	"sefer/internal/account"
	"sefer/internal/locale"
	"sefer/internal/model"
)

// GetProfile implements GET /me.
func (h *Handler) GetProfile(ctx context.Context, _ GetProfileRequestObject) (GetProfileResponseObject, error) {
	viewer := getViewer(ctx)
	unreadCount, err := h.Notifications.CountUnread(ctx, viewer.ID)
	if err != nil {
		return nil, err
	}
	counts, err := h.Profiles.CountActivity(ctx, viewer.ID)
	return GetProfile200JSONResponse{
		User:            presentUser(viewer),
		UnreadCount:     unreadCount,
		ReviewCount:     counts.ReviewCount,
		QuestionCount:   counts.QuestionCount,
		AnswerCount:     counts.AnswerCount,
		ClaimCount:      counts.ClaimCount,
		OwnedPlaceCount: counts.OwnedPlaceCount,
	}, err
}

// UpdateProfile implements PATCH /me.
func (h *Handler) UpdateProfile(ctx context.Context, request UpdateProfileRequestObject) (UpdateProfileResponseObject, error) {
	user, err := h.Profiles.Update(ctx, getViewer(ctx).ID, account.ProfileChanges{
		DisplayName:  request.Body.DisplayName,
		Locale:       (*locale.Language)(request.Body.Locale),
		AcceptsRules: getOrZero(request.Body.AcceptsRules),
	})
	if err != nil {
		return nil, err
	}
	return UpdateProfile200JSONResponse(presentUser(user)), nil
}

// DeleteAccount implements DELETE /me.
func (h *Handler) DeleteAccount(ctx context.Context, request DeleteAccountRequestObject) (DeleteAccountResponseObject, error) {
	return DeleteAccount204Response{}, h.AccountDeletion.Delete(ctx, getViewer(ctx).ID, getOrZero(request.Params.DeletePosts))
}

func presentUser(user *model.User) User {
	return User{
		ID:               user.ID,
		Email:            getOrZero(user.Email),
		DisplayName:      user.DisplayName,
		Locale:           Language(user.Locale),
		Role:             UserRole(user.Role),
		HasAcceptedRules: user.RulesAcceptedAt != nil,
		IsSuspended:      user.SuspendedAt != nil,
		CreatedAt:        user.CreatedAt,
	}
}
