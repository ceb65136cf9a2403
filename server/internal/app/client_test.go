package app

import (
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pennant/server/internal/openapi"
	"pennant/server/internal/purchase"
)

const (
	insightBody = `{"topic":"after_dose","medication":"zepbound","last_dose_mg":7.5,"days_since_dose":4,` +
		`"side_effects":[{"kind":"nausea","severity":2,"days_ago":1}]}`
	subscriptionPeriod = 30 * 24 * time.Hour
)

// httpClient leaves no unused connection open, which would delay a graceful shutdown.
var httpClient = &http.Client{Transport: &http.Transport{DisableKeepAlives: true}}

var getContractRouter = sync.OnceValues(func() (routers.Router, error) {
	spec, err := openapi.GetSpec()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(spec)
})

type response struct {
	status int
	header http.Header
	body   string
}

func (i *instance) newRequest(method, path, token, body string) *http.Request {
	request, err := http.NewRequestWithContext(i.t.Context(), method, i.baseURL+path, strings.NewReader(body))
	require.NoError(i.t, err)
	request.Header.Set("Content-Type", "application/json")
	if token != "" {
		request.Header.Set("Authorization", "Bearer "+token)
	}
	return request
}

// sendRequest also checks the response against openapi.yaml. It is safe to call from any goroutine.
func (i *instance) sendRequest(request *http.Request) response {
	received, err := fetchResponse(request)
	if assert.NoError(i.t, err) {
		assert.NoError(i.t, validateResponse(i.t.Context(), request, received))
	}
	return received
}

func fetchResponse(request *http.Request) (response, error) {
	received, err := httpClient.Do(request)
	if err != nil {
		return response{}, err
	}
	defer received.Body.Close()
	body, err := io.ReadAll(received.Body)
	return response{status: received.StatusCode, header: received.Header, body: string(body)}, err
}

func validateResponse(ctx context.Context, request *http.Request, received response) error {
	router, err := getContractRouter()
	if err != nil {
		return err
	}
	route, _, err := router.FindRoute(request)
	if err != nil {
		return nil //nolint:nilerr // The contract does not describe unknown routes.
	}
	return openapi3filter.ValidateResponse(ctx, &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 received.status,
		Header:                 received.header,
		Body:                   io.NopCloser(strings.NewReader(received.body)),
	})
}

func (i *instance) callAPI(method, path, token, body string) response {
	return i.sendRequest(i.newRequest(method, path, token, body))
}

func (i *instance) registerDevice() string {
	return decodeBody[openapi.DeviceRegistration](i.t, i.callAPI(http.MethodPost, "/devices", "", ""), http.StatusCreated).Token
}

func (i *instance) putReceipt(token, receipt string) response {
	return i.callAPI(http.MethodPut, "/entitlement", token, fmt.Sprintf(`{"store":"app_store","receipt":%q}`, receipt))
}

// registerSubscriber returns the token of a new device that is linked to the purchase purchaseID.
// Its receipt is "receipt-" + purchaseID.
func (i *instance) registerSubscriber(purchaseID string) string {
	token := i.registerDevice()
	i.addReceipt("receipt-"+purchaseID, purchase.Purchase{
		ID: purchaseID, Plan: purchase.PlanMonthly, ExpiresAt: startTime.Add(subscriptionPeriod), SignedAt: startTime,
	})
	require.Equal(i.t, http.StatusOK, i.putReceipt(token, "receipt-"+purchaseID).status)
	return token
}

func (i *instance) postInsight(token string) response {
	return i.callAPI(http.MethodPost, "/insights", token, insightBody)
}

func (i *instance) postInsightAsync(token string) <-chan response {
	responses := make(chan response, 1)
	request := i.newRequest(http.MethodPost, "/insights", token, insightBody)
	go func() { responses <- i.sendRequest(request) }()
	return responses
}

// useQuota sends requestCount insight requests, all of which must succeed.
func (i *instance) useQuota(token string, requestCount int) {
	for range requestCount {
		require.Equal(i.t, http.StatusOK, i.postInsight(token).status)
	}
}

func decodeBody[T any](t *testing.T, received response, expectedStatus int) T {
	t.Helper()
	require.Equal(t, expectedStatus, received.status, received.body)
	var body T
	require.NoError(t, json.Unmarshal([]byte(received.body), &body))
	return body
}

func requireError(t *testing.T, received response, expectedStatus int, expectedCode openapi.ErrorCode) {
	t.Helper()
	require.Equal(t, expectedCode, decodeBody[openapi.Error](t, received, expectedStatus).Code)
}

func requireRemaining(t *testing.T, received response, expectedCount string) {
	t.Helper()
	require.Equal(t, http.StatusOK, received.status, received.body)
	require.Equal(t, expectedCount, received.header.Get("X-RateLimit-Remaining"))
}
