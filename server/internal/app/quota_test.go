package app

import (
	"context"
	"errors"
	"net/http"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pennant/server/internal/insight"
	"pennant/server/internal/openapi"
)

const timeUntilMidnight = 6 * time.Hour

// postConcurrently sends requestCount requests at once, spread over two instances and all tokens.
func postConcurrently(t *testing.T, first *instance, tokens []string, requestCount int) []response {
	t.Helper()
	instances := []*instance{first, first.startInstance(nil)}
	pending := make([]<-chan response, requestCount)
	for index := range pending {
		pending[index] = instances[index%len(instances)].postInsightAsync(tokens[index%len(tokens)])
	}
	responses := make([]response, requestCount)
	for index := range responses {
		responses[index] = receiveValue(t, pending[index])
	}
	return responses
}

func countStatuses(responses []response) map[int]int {
	counts := map[int]int{}
	for _, received := range responses {
		counts[received.status]++
	}
	return counts
}

func TestConcurrentRequestsOnTwoInstancesGetExactly30Answers(t *testing.T) {
	server := startServer(t)

	responses := postConcurrently(t, server, []string{server.registerSubscriber("purchase")}, 100)

	assert.Equal(t, map[int]int{http.StatusOK: 30, http.StatusTooManyRequests: 70}, countStatuses(responses))
}

func TestConcurrentDevicesOfOnePurchaseGetExactly90Answers(t *testing.T) {
	server := startServer(t)
	tokens := make([]string, 5)
	for index := range tokens {
		tokens[index] = server.registerSubscriber("shared")
	}

	responses := postConcurrently(t, server, tokens, 150)

	assert.Equal(t, map[int]int{http.StatusOK: 90, http.StatusTooManyRequests: 60}, countStatuses(responses))
}

func TestConcurrentFailuresAreAllRefunded(t *testing.T) {
	server := startServer(t)
	token := server.registerSubscriber("purchase")
	server.setModel(func(context.Context, insight.Query) (string, error) { return "", errors.New("failure") })

	responses := postConcurrently(t, server, []string{token}, 30)

	assert.Equal(t, map[int]int{http.StatusBadGateway: 30}, countStatuses(responses))
	server.setModel(returnAnswer)
	requireRemaining(t, server.postInsight(token), "29")
}

func TestRemainingCountDecreasesToZero(t *testing.T) {
	server := startServer(t)
	token := server.registerSubscriber("purchase")

	for expectedCount := 29; expectedCount >= 0; expectedCount-- {
		requireRemaining(t, server.postInsight(token), strconv.Itoa(expectedCount))
	}
}

func TestDailyLimitLastsUntilMidnightUTC(t *testing.T) {
	server := startServer(t)
	token := server.registerSubscriber("purchase")
	server.useQuota(token, 30)

	limited := server.postInsight(token)
	requireError(t, limited, http.StatusTooManyRequests, openapi.ErrorCodeDailyLimitReached)
	assert.Equal(t, "21600", limited.header.Get("Retry-After"))

	server.advanceTime(timeUntilMidnight - time.Millisecond)
	assert.Equal(t, "1", server.postInsight(token).header.Get("Retry-After"))

	server.advanceTime(time.Millisecond)
	requireRemaining(t, server.postInsight(token), "29")
}

func TestRegisteringAgainDoesNotResetThePurchaseLimit(t *testing.T) {
	server := startServer(t)
	for _, requestCount := range []int{30, 30, 29} {
		token := server.registerSubscriber("shared")
		server.useQuota(token, requestCount)
		require.Equal(t, http.StatusNoContent, server.callAPI(http.MethodDelete, "/devices/me", token, "").status)
	}
	token := server.registerSubscriber("shared")

	requireRemaining(t, server.postInsight(token), "0")
	requireError(t, server.postInsight(token), http.StatusTooManyRequests, openapi.ErrorCodeDailyLimitReached)
}

func TestRefusedRequestsDoNotUseThePurchaseQuota(t *testing.T) {
	server := startServer(t)
	exhaustedToken := server.registerSubscriber("shared")
	server.useQuota(exhaustedToken, 30)
	for range 40 {
		require.Equal(t, http.StatusTooManyRequests, server.postInsight(exhaustedToken).status)
	}

	requireRemaining(t, server.postInsight(server.registerSubscriber("shared")), "29")
}

func TestLaggingClockDoesNotResetTheCount(t *testing.T) {
	server := startServer(t)
	token := server.registerSubscriber("purchase")
	server.advanceTime(timeUntilMidnight)
	server.useQuota(token, 1)

	server.advanceTime(-time.Second)
	requireRemaining(t, server.postInsight(token), "28")
	server.advanceTime(time.Second)
	requireRemaining(t, server.postInsight(token), "27")
}

func TestRefundAfterMidnightLeavesTheNewDayUnchanged(t *testing.T) {
	server := startServer(t)
	token := server.registerSubscriber("purchase")
	server.setModel(func(context.Context, insight.Query) (string, error) {
		server.advanceTime(timeUntilMidnight)
		server.setModel(returnAnswer)
		assert.Equal(t, http.StatusOK, server.postInsight(token).status)
		return "", errors.New("failure")
	})

	require.Equal(t, http.StatusBadGateway, server.postInsight(token).status)

	requireRemaining(t, server.postInsight(token), "28")
}
