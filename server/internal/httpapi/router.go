// Package httpapi implements openapi.yaml on Gin.
package httpapi

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"

	"github.com/gin-gonic/gin"

	"pennant/server/internal/device"
	"pennant/server/internal/insight"
	"pennant/server/internal/label"
	"pennant/server/internal/openapi"
	"pennant/server/internal/purchase"
	"pennant/server/internal/ratelimit"
)

// Options holds the dependencies of the router.
type Options struct {
	Devices   *device.Service
	Purchases *purchase.Service
	Insights  *insight.Service
	Labels    *label.Catalog
	// CheckHealth returns an error while the server cannot serve insights.
	CheckHealth func(ctx context.Context) error

	// RegistrationLimiter is keyed by client address, EntitlementLimiter by device id.
	RegistrationLimiter *ratelimit.Limiter
	EntitlementLimiter  *ratelimit.Limiter

	// TrustedProxies lists the addresses and CIDR ranges whose X-Forwarded-For is used.
	TrustedProxies []string
	// Middleware runs before routing errors and validation.
	Middleware []gin.HandlerFunc
	Logger     *slog.Logger
}

// NewRouter returns the handler of the whole API.
func NewRouter(options Options) (http.Handler, error) {
	engine := gin.New()
	engine.ContextWithFallback = true
	engine.HandleMethodNotAllowed = true
	engine.RedirectTrailingSlash = false
	engine.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := engine.SetTrustedProxies(options.TrustedProxies); err != nil {
		return nil, fmt.Errorf("set trusted proxies: %w", err)
	}
	validateRequest, err := newRequestValidator(options.Devices)
	if err != nil {
		return nil, err
	}

	engine.Use(newRequestLogger(options.Logger), newPanicRecovery())
	engine.Use(options.Middleware...)
	engine.NoRoute(func(c *gin.Context) { abortWithError(c, errRouteNotFound) })
	engine.NoMethod(func(c *gin.Context) { abortWithError(c, errMethodNotAllowed) })

	// The generated default handlers echo err.Error(), so all four are replaced.
	strictHandler := openapi.NewStrictHandlerWithOptions(&handlers{Options: options}, nil, openapi.StrictGinServerOptions{
		RequestErrorHandlerFunc: func(c *gin.Context, _ error) { abortWithError(c, errMalformedRequest) },
		HandlerErrorFunc:        abortWithError,
		// A write error names the client's address, so it is not logged.
		ResponseErrorHandlerFunc: func(c *gin.Context, _ error) { abortWithError(c, errResponseFailed) },
	})
	openapi.RegisterHandlersWithOptions(engine.Group("", readJSONBody, validateRequest), strictHandler, openapi.GinServerOptions{
		ErrorHandler: func(c *gin.Context, _ error, _ int) { abortWithError(c, errMalformedRequest) },
	})
	return engine, nil
}
