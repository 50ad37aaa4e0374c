package api

import (
	"context"

	"sefer/internal/locale"
	"sefer/internal/model"
	"sefer/internal/page"
	"sefer/internal/ratelimit"

	"github.com/gin-gonic/gin"
)

const viewerKey = "viewer"

// getGinContext returns the Gin context behind a handler's ctx. Its Writer is not usable.
func getGinContext(ctx context.Context) *gin.Context {
	return ctx.Value(gin.ContextKey).(*gin.Context)
}

// getViewer returns the signed-in user, or nil for a visitor.
func getViewer(ctx context.Context) *model.User {
	viewer, _ := ctx.Value(viewerKey).(*model.User)
	return viewer
}

func getLanguage(ctx context.Context) locale.Language {
	return locale.ParseAcceptLanguage(getGinContext(ctx).GetHeader("Accept-Language"))
}

func getClientKey(ctx context.Context) string {
	return ratelimit.GetClientKey(getGinContext(ctx).ClientIP())
}

func newPageRequest(cursor *Cursor, limit *Limit) page.Request {
	return page.Request{Cursor: getOrZero(cursor), Limit: getOrDefault(limit, page.DefaultLimit)}
}

func getOrDefault[T any](optional *T, defaultValue T) T {
	if optional == nil {
		return defaultValue
	}
	return *optional
}

func getOrZero[T any](optional *T) T {
	var zero T
	return getOrDefault(optional, zero)
}
