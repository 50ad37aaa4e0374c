package api

import (
	"net/http"
	"time"

	"sefer/internal/apperror"
	"sefer/internal/config"
	"sefer/internal/ratelimit"

	"github.com/gin-gonic/gin"
)

// newRateLimitMiddleware counts reads in this process and writes in Redis.
// While Redis is down it counts writes in this process too.
func (h *Handler) newRateLimitMiddleware(limits config.RateLimits) gin.HandlerFunc {
	reads := ratelimit.NewLocal(limits.ReadsPerSecond, time.Second)
	localWrites := ratelimit.NewLocal(limits.WritesPerMinute, time.Minute)
	writeRule := ratelimit.Rule{Name: "write", Count: limits.WritesPerMinute, Window: time.Minute}

	isAllowed := func(c *gin.Context) bool {
		client := getClientKey(c)
		if c.Request.Method == http.MethodGet {
			return reads.Allow(client)
		}
		allowed, err := h.Limiter.Allow(c.Request.Context(), writeRule, client)
		if err != nil {
			return localWrites.Allow(client)
		}
		return allowed
	}
	return func(c *gin.Context) {
		if !isAllowed(c) {
			respondWithError(c, apperror.ErrRateLimited)
		}
	}
}
