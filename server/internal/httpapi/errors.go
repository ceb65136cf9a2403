package httpapi

import (
	"errors"
	"math"
	"net/http"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"

	"pennant/server/internal/device"
	"pennant/server/internal/insight"
	"pennant/server/internal/label"
	"pennant/server/internal/openapi"
	"pennant/server/internal/postgres"
	"pennant/server/internal/purchase"
	"pennant/server/internal/ratelimit"
)

// statusClientClosedRequest is nginx's status for a client that disconnected. It appears only in the log.
const statusClientClosedRequest = 499

var (
	errRouteNotFound    = errors.New("route not found")
	errMethodNotAllowed = errors.New("method not allowed")
	errBodyTooLarge     = errors.New("body too large")
	errMalformedRequest = errors.New("malformed request")
	errResponseFailed   = errors.New("write response failed")
)

type errorResponse struct {
	status     int
	code       openapi.ErrorCode
	message    string
	retryAfter time.Duration
}

// errorMappings is searched in order. An error that matches no entry is a 500.
var errorMappings = []struct {
	target  error
	status  int
	code    openapi.ErrorCode
	message string
}{
	{errMalformedRequest, http.StatusBadRequest, openapi.ErrorCodeInvalidRequest, "The body is not valid JSON, or a value has the wrong type."},
	{insight.ErrUnknownMedication, http.StatusBadRequest, openapi.ErrorCodeInvalidRequest, `medication: value must be a label id, "other" or null`},
	{device.ErrUnauthorized, http.StatusUnauthorized, openapi.ErrorCodeUnauthorized, "The device token is missing or not valid."},
	{insight.ErrSubscriptionRequired, http.StatusForbidden, openapi.ErrorCodeSubscriptionRequired, "The device has no active subscription."},
	{errRouteNotFound, http.StatusNotFound, openapi.ErrorCodeNotFound, "No operation has this path."},
	{label.ErrNotFound, http.StatusNotFound, openapi.ErrorCodeNotFound, "No label has this medication id."},
	{errMethodNotAllowed, http.StatusMethodNotAllowed, openapi.ErrorCodeMethodNotAllowed, "The path does not support this method."},
	{errBodyTooLarge, http.StatusRequestEntityTooLarge, openapi.ErrorCodeBodyTooLarge, "The request body exceeds " + strconv.Itoa(maxBodyBytes) + " bytes."},
	{purchase.ErrInvalidReceipt, http.StatusUnprocessableEntity, openapi.ErrorCodeInvalidReceipt, "The receipt is not valid for this app."},
	{insight.ErrModelUnavailable, http.StatusBadGateway, openapi.ErrorCodeModelUnavailable, "The language model failed."},
	{insight.ErrModelTimeout, http.StatusGatewayTimeout, openapi.ErrorCodeModelTimeout, "The language model did not answer in time."},
	{purchase.ErrStoreUnavailable, http.StatusServiceUnavailable, openapi.ErrorCodeStoreUnavailable, "Receipts of this store cannot be checked now."},
	{postgres.ErrUnavailable, http.StatusServiceUnavailable, openapi.ErrorCodeServiceUnavailable, "The service is temporarily unavailable."},
}

// schemaViolationError names the request field that violates openapi.yaml. Its text can quote the
// request, so it goes to the client and never to the log.
type schemaViolationError struct {
	description string
}

func (*schemaViolationError) Error() string { return "request violates the schema" }

func mapError(err error) errorResponse {
	if violation, ok := errors.AsType[*schemaViolationError](err); ok {
		return errorResponse{status: http.StatusBadRequest, code: openapi.ErrorCodeInvalidRequest, message: violation.description}
	}
	if limit, ok := errors.AsType[*insight.DailyLimitError](err); ok {
		return errorResponse{http.StatusTooManyRequests, openapi.ErrorCodeDailyLimitReached, "The daily insight limit is reached.", limit.RetryAfter}
	}
	if limit, ok := errors.AsType[*ratelimit.ExceededError](err); ok {
		return errorResponse{http.StatusTooManyRequests, openapi.ErrorCodeRateLimited, "Too many requests.", limit.RetryAfter}
	}
	for _, mapping := range errorMappings {
		if errors.Is(err, mapping.target) {
			return errorResponse{status: mapping.status, code: mapping.code, message: mapping.message}
		}
	}
	return errorResponse{status: http.StatusInternalServerError, code: openapi.ErrorCodeInternalError, message: "An internal error occurred."}
}

// abortWithError records err for the request log and writes its response.
func abortWithError(c *gin.Context, err error) {
	_ = c.Error(err)
	if c.Writer.Written() {
		c.Abort()
		return
	}
	if c.Request.Context().Err() != nil {
		c.AbortWithStatus(statusClientClosedRequest)
		return
	}

	response := mapError(err)
	if response.retryAfter > 0 {
		c.Header("Retry-After", strconv.Itoa(int(math.Ceil(response.retryAfter.Seconds()))))
	}
	if response.status == http.StatusUnauthorized {
		c.Header("WWW-Authenticate", "Bearer")
	}
	c.AbortWithStatusJSON(response.status, openapi.Error{Code: response.code, Message: response.message})
}
