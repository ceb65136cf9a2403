package httpapi

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"
	ginmiddleware "github.com/oapi-codegen/gin-middleware"

	"pennant/server/internal/device"
	"pennant/server/internal/openapi"
)

// Keys of values on the Gin context.
const (
	deviceIDKey            = "deviceID"
	authenticationErrorKey = "authenticationError"
)

// labelRoute skips validation: it is public, and its two parameters are unconstrained strings.
const labelRoute = "/labels/:medicationId"

// newRequestValidator enforces the security requirements and schemas of openapi.yaml.
func newRequestValidator(devices *device.Service) (gin.HandlerFunc, error) {
	spec, err := openapi.GetSpec()
	if err != nil {
		return nil, fmt.Errorf("load OpenAPI document: %w", err)
	}
	validate := ginmiddleware.OapiRequestValidatorWithOptions(spec, &ginmiddleware.Options{
		Options: openapi3filter.Options{
			// Only MultiErrorHandler receives structured errors.
			MultiError: true,
			AuthenticationFunc: func(ctx context.Context, _ *openapi3filter.AuthenticationInput) error {
				return authenticateDevice(ginmiddleware.GetGinContext(ctx), devices)
			},
		},
		MultiErrorHandler: describeViolation,
		ErrorHandler:      handleValidationFailure,
	})
	return func(c *gin.Context) {
		if c.FullPath() != labelRoute {
			validate(c)
		}
	}, nil
}

// authenticateDevice stores its error on c, because the validator passes on only a message, from
// which a bad token and a database failure cannot be distinguished.
func authenticateDevice(c *gin.Context, devices *device.Service) error {
	scheme, token, _ := strings.Cut(c.GetHeader("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		token = ""
	}
	deviceID, err := devices.Authenticate(c.Request.Context(), token)
	if err != nil {
		c.Set(authenticationErrorKey, err)
		return err
	}
	c.Set(deviceIDKey, deviceID)
	return nil
}

func describeViolation(violations openapi3.MultiError) error {
	schemaError, ok := errors.AsType[*openapi3.SchemaError](violations)
	if !ok {
		return errors.New("body: value must be JSON, sent as application/json")
	}
	field := strings.Join(schemaError.JSONPointer(), ".")
	if field == "" {
		field = "body"
	}
	return fmt.Errorf("%s: %s", field, schemaError.Reason)
}

func handleValidationFailure(c *gin.Context, description string, _ int) {
	if err, ok := c.Value(authenticationErrorKey).(error); ok {
		abortWithError(c, err)
		return
	}
	abortWithError(c, &schemaViolationError{description: description})
}
