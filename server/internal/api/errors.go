package api

import (
	"context"
	"errors"
	"fmt"
	"maps"
	"net/http"
	"runtime/debug"
	"slices"

	"sefer/internal/apperror"
	"sefer/internal/database"
	"sefer/internal/locale"

	"github.com/gin-gonic/gin"
	"gorm.io/gorm"
)

// statusClientClosedRequest is the conventional log status of a request that its client cancelled.
const statusClientClosedRequest = 499

var statusByKind = map[apperror.Kind]int{
	apperror.Invalid:          http.StatusUnprocessableEntity,
	apperror.Unauthorized:     http.StatusUnauthorized,
	apperror.Forbidden:        http.StatusForbidden,
	apperror.NotFound:         http.StatusNotFound,
	apperror.Conflict:         http.StatusConflict,
	apperror.TooLarge:         http.StatusRequestEntityTooLarge,
	apperror.UnsupportedMedia: http.StatusUnsupportedMediaType,
	apperror.RateLimited:      http.StatusTooManyRequests,
	apperror.Unavailable:      http.StatusServiceUnavailable,
	apperror.Internal:         http.StatusInternalServerError,
}

var (
	errMalformedRequest = apperror.New(apperror.Invalid, "malformed_request",
		"We couldn't read this request.", "የተላከውን መረጃ ማንበብ አልቻልንም።")
	errBodyTooLarge = apperror.New(apperror.TooLarge, "too_large",
		"This is too large to send.", "መጠኑ ከተፈቀደው በላይ ነው።")
)

// respondWithError is the only writer of error responses.
func respondWithError(c *gin.Context, err error) {
	_ = c.Error(err)
	if c.Writer.Written() || errors.Is(c.Request.Context().Err(), context.Canceled) {
		c.AbortWithStatus(statusClientClosedRequest)
		return
	}
	language := getLanguage(c)
	if invalid, ok := errors.AsType[validationError](err); ok {
		c.AbortWithStatusJSON(http.StatusUnprocessableEntity, presentValidationError(invalid, language))
		return
	}
	known := classifyError(err)
	body := Error{Code: known.Code, Message: known.Message.In(language), Fields: map[string]string{}}
	if known.Field != "" {
		body.Fields[known.Field] = body.Message
	}
	c.AbortWithStatusJSON(statusByKind[known.Kind], body)
}

func classifyError(err error) *apperror.Error {
	if _, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return errBodyTooLarge
	}
	if known, ok := errors.AsType[*apperror.Error](err); ok {
		return known
	}
	switch {
	case errors.Is(err, gorm.ErrRecordNotFound):
		return apperror.ErrNotFound
	case database.IsUnavailable(err):
		return apperror.ErrUnavailable
	default:
		return apperror.ErrInternal
	}
}

func presentValidationError(invalid validationError, language locale.Language) Error {
	fields := map[string]string{}
	for field, message := range invalid {
		fields[field] = message.In(language)
	}
	firstField := slices.Min(slices.Collect(maps.Keys(fields)))
	return Error{Code: "invalid_fields", Message: fields[firstField], Fields: fields}
}

func respondToMalformedRequest(c *gin.Context, err error) {
	respondWithError(c, errors.Join(errMalformedRequest, err))
}

func respondToPanic(c *gin.Context, recovered any) {
	respondWithError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
}
