package httpapi

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"net/http"
	"runtime/debug"
	"time"

	"github.com/gin-gonic/gin"
)

// maxBodyBytes is twice the longest receipt that openapi.yaml allows.
const maxBodyBytes = 32 << 10

// newRequestLogger logs the route template, status and duration. It omits the path, which can
// contain a medication id, and the client address.
func newRequestLogger(logger *slog.Logger) gin.HandlerFunc {
	return func(c *gin.Context) {
		startedAt := time.Now()
		c.Next()

		ctx := c.Request.Context()
		level := getLogLevel(c)
		if !logger.Enabled(ctx, level) {
			return
		}
		attributes := []slog.Attr{
			slog.String("route", c.FullPath()),
			slog.Int("status", c.Writer.Status()),
			slog.Int64("duration_ms", time.Since(startedAt).Milliseconds()),
		}
		if lastError := c.Errors.Last(); lastError != nil {
			attributes = append(attributes, slog.String("error", lastError.Error()))
		}
		logger.LogAttrs(ctx, level, "request", attributes...)
	}
}

// getLogLevel demotes successful GET requests, which are health probes and label downloads.
func getLogLevel(c *gin.Context) slog.Level {
	switch status := c.Writer.Status(); {
	case status >= http.StatusInternalServerError:
		return slog.LevelError
	case status < http.StatusBadRequest && c.Request.Method == http.MethodGet:
		return slog.LevelDebug
	default:
		return slog.LevelInfo
	}
}

// newPanicRecovery logs a panic's type and stack. Gin's own output, which includes request
// headers, is disabled, and the panic's value is omitted because it can hold request data.
func newPanicRecovery() gin.HandlerFunc {
	return gin.CustomRecoveryWithWriter(nil, func(c *gin.Context, recovered any) {
		abortWithError(c, fmt.Errorf("panic of type %T\n%s", recovered, debug.Stack()))
	})
}

// readJSONBody buffers the body before validation, because the validator reports an oversized body
// as an authentication failure and ignores bytes after the first JSON value.
func readJSONBody(c *gin.Context) {
	if c.Request.ContentLength == 0 {
		return
	}
	if c.Request.ContentLength > maxBodyBytes {
		abortWithError(c, errBodyTooLarge)
		return
	}
	body, err := io.ReadAll(http.MaxBytesReader(c.Writer, c.Request.Body, maxBodyBytes))
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		abortWithError(c, errBodyTooLarge)
		return
	}
	if err != nil || !json.Valid(body) {
		abortWithError(c, errMalformedRequest)
		return
	}
	c.Request.Body = io.NopCloser(bytes.NewReader(body))
}
