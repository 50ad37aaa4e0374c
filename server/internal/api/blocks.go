package api

import (
	"context"

	"sefer/internal/model"
)

// ListBlockedUsers implements GET /me/blocks.
func (h *Handler) ListBlockedUsers(ctx context.Context, _ ListBlockedUsersRequestObject) (ListBlockedUsersResponseObject, error) {
	users, err := h.Blocks.List(ctx, getViewer(ctx).ID)
	present := func(user *model.User) Author { return Author{ID: user.ID, DisplayName: user.DisplayName} }
	return ListBlockedUsers200JSONResponse{Users: presentAll(users, present)}, err
}

// BlockUser implements PUT /me/blocks/{id}.
func (h *Handler) BlockUser(ctx context.Context, request BlockUserRequestObject) (BlockUserResponseObject, error) {
	return BlockUser204Response{}, h.Blocks.Add(ctx, getViewer(ctx).ID, request.ID)
}

// UnblockUser implements DELETE /me/blocks/{id}.
func (h *Handler) UnblockUser(ctx context.Context, request UnblockUserRequestObject) (UnblockUserResponseObject, error) {
	return UnblockUser204Response{}, h.Blocks.Remove(ctx, getViewer(ctx).ID, request.ID)
}
