package api

import (
	"fmt"
	"net/http"
	"time"

	"sefer/internal/apperror"
	"sefer/internal/config"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"
	"github.com/klauspost/compress/gzhttp"
)

const corsMaxAge = 12 * time.Hour

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// NewRouter returns the HTTP handler of the whole API.
func NewRouter(handler *Handler, settings config.Config) (http.Handler, error) {
	operations, err := loadOperations()
	if err != nil {
		return nil, fmt.Errorf("load openapi.yaml: %w", err)
	}
	engine := gin.New()
	engine.ContextWithFallback = true
	if err := engine.SetTrustedProxies(settings.TrustedProxies); err != nil {
		return nil, fmt.Errorf("TRUSTED_PROXIES: %w", err)
	}
	engine.Use(handler.logRequest, handler.measureRequest, gin.CustomRecoveryWithWriter(nil, respondToPanic))
	if len(settings.CORSOrigins) > 0 {
		engine.Use(varyByOrigin, newCORSMiddleware(settings.CORSOrigins))
	}
	engine.NoRoute(func(c *gin.Context) { respondWithError(c, apperror.ErrNotFound) })

	routes := engine.Group("",
		operations.identify, newTimeoutMiddleware(settings.RequestTimeout),
		handler.newRateLimitMiddleware(settings.RateLimits), handler.authorize, validateRequest, addETag)
	strictHandler := NewStrictHandlerWithOptions(handler, []StrictMiddlewareFunc{detachContext}, StrictGinServerOptions{
		RequestErrorHandlerFunc:  respondToMalformedRequest,
		HandlerErrorFunc:         respondWithError,
		ResponseErrorHandlerFunc: respondWithError,
	})
	RegisterHandlersWithOptions(routes, strictHandler, GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { respondToMalformedRequest(c, err) },
	})

	compress, err := gzhttp.NewWrapper(gzhttp.ContentTypes([]string{"application/json"}))
	if err != nil {
		return nil, err
	}
	return compress(engine), nil
}

// varyByOrigin stops a browser from reusing a response without CORS headers, such as an <img>'s, for a fetch.
func varyByOrigin(c *gin.Context) {
	c.Writer.Header().Add("Vary", "Origin")
}

func newCORSMiddleware(origins []string) gin.HandlerFunc {
	return cors.New(cors.Config{
		AllowOrigins:  origins,
		AllowMethods:  []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete},
		AllowHeaders:  []string{"Authorization", "Content-Type", "Accept-Language", "If-None-Match", "Range"},
		ExposeHeaders: []string{"ETag"},
		MaxAge:        corsMaxAge,
	})
}

// detachContext hands handlers a copy of the Gin context. Gin reuses the original for the next
// request while database/sql can still be reading it.
func detachContext(next StrictHandlerFunc, _ string) StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		return next(c.Copy(), request)
	}
}
