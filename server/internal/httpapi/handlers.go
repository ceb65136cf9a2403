package httpapi

import (
	"context"
	"net/netip"
	"sync"

	"github.com/gin-gonic/gin"

	"pennant/server/internal/insight"
	"pennant/server/internal/openapi"
	"pennant/server/internal/purchase"
)

// ipv6SubnetBits is the prefix length that one IPv6 subscriber usually controls.
const ipv6SubnetBits = 64

// handlers implements openapi.StrictServerInterface. Returned errors go to abortWithError.
type handlers struct {
	Options

	// encodedLabels maps a medication id to its *encodedLabel.
	encodedLabels sync.Map
}

func (h *handlers) RegisterDevice(ctx context.Context, _ openapi.RegisterDeviceRequestObject) (openapi.RegisterDeviceResponseObject, error) {
	if err := h.RegistrationLimiter.Admit(getClientKey(getGinContext(ctx))); err != nil {
		return nil, err
	}
	token, err := h.Devices.Register(getRequestContext(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.RegisterDevice201JSONResponse{Token: token}, nil
}

func (h *handlers) DeleteDevice(ctx context.Context, _ openapi.DeleteDeviceRequestObject) (openapi.DeleteDeviceResponseObject, error) {
	if err := h.Devices.Delete(getRequestContext(ctx), getDeviceID(ctx)); err != nil {
		return nil, err
	}
	return openapi.DeleteDevice204Response{}, nil
}

func (h *handlers) UpdateEntitlement(ctx context.Context, request openapi.UpdateEntitlementRequestObject) (openapi.UpdateEntitlementResponseObject, error) {
	deviceID := getDeviceID(ctx)
	if err := h.EntitlementLimiter.Admit(deviceID); err != nil {
		return nil, err
	}
	entitlement, err := h.Purchases.UpdateEntitlement(getRequestContext(ctx), deviceID, purchase.Store(request.Body.Store), request.Body.Receipt)
	if err != nil {
		return nil, err
	}
	if !entitlement.Active {
		return openapi.UpdateEntitlement200JSONResponse{Plan: openapi.PlanNone}, nil
	}
	return openapi.UpdateEntitlement200JSONResponse{
		Active:    true,
		Plan:      openapi.Plan(entitlement.Plan),
		ExpiresAt: &entitlement.ExpiresAt,
	}, nil
}

func (h *handlers) CreateInsight(ctx context.Context, request openapi.CreateInsightRequestObject) (openapi.CreateInsightResponseObject, error) {
	created, err := h.Insights.CreateInsight(getRequestContext(ctx), getDeviceID(ctx), convertInsightRequest(request.Body))
	if err != nil {
		return nil, err
	}
	return openapi.CreateInsight200JSONResponse{
		Body:    openapi.Insight{Text: created.Text},
		Headers: openapi.CreateInsight200ResponseHeaders{XRateLimitRemaining: created.RemainingCount},
	}, nil
}

func (h *handlers) GetHealth(ctx context.Context, _ openapi.GetHealthRequestObject) (openapi.GetHealthResponseObject, error) {
	if err := h.CheckHealth(getRequestContext(ctx)); err != nil {
		return nil, err
	}
	return openapi.GetHealth200JSONResponse{Status: "ok"}, nil
}

func convertInsightRequest(body *openapi.InsightRequest) insight.Request {
	sideEffects := make([]insight.SideEffect, len(body.SideEffects))
	for index, entry := range body.SideEffects {
		sideEffects[index] = insight.SideEffect{Kind: string(entry.Kind), Severity: entry.Severity, DaysAgo: entry.DaysAgo}
	}
	return insight.Request{
		Topic:         insight.Topic(body.Topic),
		MedicationID:  body.Medication,
		LastDoseMg:    body.LastDoseMg,
		DaysSinceDose: body.DaysSinceDose,
		SideEffects:   sideEffects,
	}
}

// getGinContext relies on the strict handler, which passes the *gin.Context as ctx.
func getGinContext(ctx context.Context) *gin.Context {
	return ctx.(*gin.Context)
}

// getRequestContext returns a context that is safe to pass on. Gin reuses a *gin.Context after the
// handler returns, while database/sql and net/http can still read their context.
func getRequestContext(ctx context.Context) context.Context {
	return getGinContext(ctx).Request.Context()
}

func getDeviceID(ctx context.Context) string {
	return getGinContext(ctx).GetString(deviceIDKey)
}

// getClientKey returns the client's IPv4 address or IPv6 subnet.
func getClientKey(c *gin.Context) string {
	address, _ := netip.ParseAddr(c.ClientIP())
	address = address.Unmap()
	if address.Is6() {
		return netip.PrefixFrom(address, ipv6SubnetBits).Masked().String()
	}
	return address.String()
}
