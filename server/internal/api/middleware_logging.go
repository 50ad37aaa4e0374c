package api

import (
	"log/slog"
	"net/http"
	"time"

	"sefer/internal/redact"

	"github.com/gin-gonic/gin"
)

// logRequest logs the route pattern and never the URL, which holds queries, positions and media keys.
func (h *Handler) logRequest(c *gin.Context) {
	start := time.Now()
	c.Next()
	level := slog.LevelInfo
	attributes := []slog.Attr{
		slog.String("method", c.Request.Method),
		slog.String("route", c.FullPath()),
		slog.Int("status", c.Writer.Status()),
		slog.Duration("duration", time.Since(start)),
	}
	if c.Writer.Status() >= http.StatusInternalServerError && len(c.Errors) > 0 {
		level = slog.LevelError
		attributes = append(attributes, slog.String("error", redact.FormatError(c.Errors.Last().Err)))
	}
	h.Logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
}

// measureRequest gives all unknown routes one label, so that a client cannot add series.
func (h *Handler) measureRequest(c *gin.Context) {
	start := time.Now()
	c.Next()
	route := "unknown"
	if c.FullPath() != "" {
		route = c.Request.Method + " " + c.FullPath()
	}
	h.Metrics.ObserveRequest(route, c.Writer.Status(), time.Since(start))
}
