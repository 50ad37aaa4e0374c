package api

import "context"

// RequestSignInCode implements POST /auth/code.
func (h *Handler) RequestSignInCode(ctx context.Context, request RequestSignInCodeRequestObject) (RequestSignInCodeResponseObject, error) {
	err := h.SignIn.RequestCode(ctx, request.Body.Email, getClientKey(ctx), getLanguage(ctx))
	return RequestSignInCode204Response{}, err
}

// VerifySignInCode implements POST /auth/verify.
func (h *Handler) VerifySignInCode(ctx context.Context, request VerifySignInCodeRequestObject) (VerifySignInCodeResponseObject, error) {
	user, err := h.SignIn.VerifyCode(ctx, request.Body.Email, request.Body.Code, getLanguage(ctx))
	if err != nil {
		return nil, err
	}
	token, err := h.Sessions.Create(ctx, user.ID)
	return VerifySignInCode200JSONResponse{Token: token, User: presentUser(user)}, err
}

// SignOut implements DELETE /auth/session.
func (h *Handler) SignOut(ctx context.Context, _ SignOutRequestObject) (SignOutResponseObject, error) {
	return SignOut204Response{}, h.Sessions.Revoke(ctx, getBearerToken(getGinContext(ctx)))
}
