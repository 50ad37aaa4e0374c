package api

import (
	"context"
	"time"

	"github.com/gin-gonic/gin"
)

// newTimeoutMiddleware cancels the queries of a request after timeout, so that requests do not pile up
// behind a database that has stopped answering.
func newTimeoutMiddleware(timeout time.Duration) gin.HandlerFunc {
	return func(c *gin.Context) {
		if getOperation(c).isStreaming {
			return
		}
		original := c.Request
		ctx, cancel := context.WithTimeout(original.Context(), timeout)
		defer cancel()
		// The outer middleware would read the cancelled context as a client that went away.
		defer func() { c.Request = original }()
		c.Request = original.WithContext(ctx)
		c.Next()
	}
}
