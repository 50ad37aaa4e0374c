package api

import (
	"errors"
	"fmt"
	"strings"

	"sefer/internal/account"
	"sefer/internal/apperror"
	"sefer/internal/model"

	"github.com/gin-gonic/gin"
)

func (h *Handler) authorize(c *gin.Context) {
	required := getOperation(c).access
	if required == accessPublic {
		return
	}
	viewer, err := h.Sessions.Authenticate(c.Request.Context(), getBearerToken(c))
	if required == accessOptional && errors.Is(err, apperror.ErrSignInRequired) {
		return
	}
	if err == nil {
		err = checkAccess(viewer, required)
	}
	if err != nil {
		respondWithError(c, err)
		return
	}
	c.Set(viewerKey, viewer)
}

func getBearerToken(c *gin.Context) string {
	return strings.TrimPrefix(c.GetHeader("Authorization"), "Bearer ")
}

func checkAccess(viewer *model.User, required access) error {
	switch required {
	case accessOptional, accessAccount:
		return nil
	case accessPoster:
		if viewer.SuspendedAt != nil {
			return account.ErrSuspended
		}
		if viewer.RulesAcceptedAt == nil {
			return account.ErrProfileIncomplete
		}
		return nil
	case accessModerator:
		if !viewer.IsModerator() || viewer.SuspendedAt != nil {
			return apperror.ErrForbidden
		}
		return nil
	default:
		return fmt.Errorf("unknown x-access value %q", required)
	}
}
