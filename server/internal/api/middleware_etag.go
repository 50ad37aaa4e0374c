package api

import (
	"crypto/sha256"
	"fmt"
	"net/http"

	"github.com/gin-gonic/gin"
)

// addETag lets a client revalidate any JSON response that it holds.
func addETag(c *gin.Context) {
	c.Header("X-Content-Type-Options", "nosniff")
	if c.Request.Method == http.MethodGet {
		c.Writer = &etagWriter{ResponseWriter: c.Writer, clientETag: c.GetHeader("If-None-Match")}
	}
}

// etagWriter relies on the generated responses, which write a JSON body in one call.
type etagWriter struct {
	gin.ResponseWriter
	clientETag string
}

func (w *etagWriter) Write(body []byte) (int, error) {
	if w.Written() || w.Status() != http.StatusOK || w.Header().Get("Content-Type") != "application/json" {
		return w.ResponseWriter.Write(body)
	}
	digest := sha256.Sum256(body)
	etag := fmt.Sprintf(`W/"%x"`, digest[:12])
	w.Header().Set("ETag", etag)
	w.Header().Set("Cache-Control", "private, no-cache")
	if etag == w.clientETag {
		w.WriteHeader(http.StatusNotModified)
		return len(body), nil
	}
	return w.ResponseWriter.Write(body)
}

// Unwrap lets http.ResponseController reach the connection.
func (w *etagWriter) Unwrap() http.ResponseWriter {
	return w.ResponseWriter
}
