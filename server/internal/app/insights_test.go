package app

import (
	"context"
	"errors"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pennant/server/internal/insight"
	"pennant/server/internal/openapi"
)

func (f *fixture) recordQueries() <-chan insight.Query {
	queries := make(chan insight.Query, 1)
	f.setModel(func(_ context.Context, query insight.Query) (string, error) {
		queries <- query
		return modelAnswer, nil
	})
	return queries
}

func TestModelReceivesTheRequestAndItsLabel(t *testing.T) {
	server := startServer(t)
	queries := server.recordQueries()

	answer := decodeBody[openapi.Insight](t, server.postInsight(server.registerSubscriber("purchase")), http.StatusOK)

	query := receiveValue(t, queries)
	assert.Equal(t, modelAnswer, answer.Text)
	assert.Equal(t, "Zepbound", query.Label.Name)
	assert.Equal(t, insight.Request{
		Topic:         insight.TopicAfterDose,
		MedicationID:  new("zepbound"),
		LastDoseMg:    new(7.5),
		DaysSinceDose: new(4),
		SideEffects:   []insight.SideEffect{{Kind: "nausea", Severity: 2, DaysAgo: 1}},
	}, query.Request)
}

func TestRequestWithoutALabelOrADoseIsAnswered(t *testing.T) {
	server := startServer(t)
	token := server.registerSubscriber("purchase")
	queries := server.recordQueries()

	for _, medication := range []string{`null`, `"other"`} {
		body := `{"topic":"food","medication":` + medication + `,"last_dose_mg":null,"days_since_dose":null,"side_effects":[]}`
		require.Equal(t, http.StatusOK, server.callAPI(http.MethodPost, "/insights", token, body).status)
		query := receiveValue(t, queries)
		assert.Nil(t, query.Label)
		assert.Nil(t, query.LastDoseMg)
	}
}

func TestEmptyAnswerIsASuccessThatUsesQuota(t *testing.T) {
	server := startServer(t)
	server.setModel(func(context.Context, insight.Query) (string, error) { return "", nil })

	received := server.postInsight(server.registerSubscriber("purchase"))

	requireRemaining(t, received, "29")
	assert.JSONEq(t, `{"text":""}`, received.body)
}

func TestModelFailureIsNotEchoed(t *testing.T) {
	server := startServer(t)
	server.setModel(func(context.Context, insight.Query) (string, error) { return "", errors.New("internal detail") })

	received := server.postInsight(server.registerSubscriber("purchase"))

	requireError(t, received, http.StatusBadGateway, openapi.ErrorCodeModelUnavailable)
	assert.NotContains(t, received.body, "internal detail")
}

func TestSlowModelTimesOutAndUsesNoQuota(t *testing.T) {
	server := startServer(t)
	token := server.registerSubscriber("purchase")
	model := server.blockModel()

	received := server.startInstance(map[string]string{"MODEL_TIMEOUT": "2s"}).postInsight(token)

	requireError(t, received, http.StatusGatewayTimeout, openapi.ErrorCodeModelTimeout)
	receiveValue(t, model.cancelled)
	server.setModel(returnAnswer)
	requireRemaining(t, server.postInsight(token), "29")
}

func TestClientDisconnectCancelsTheModelAndUsesQuota(t *testing.T) {
	server := startServer(t)
	token := server.registerSubscriber("purchase")
	model := server.blockModel()
	ctx, disconnect := context.WithCancel(t.Context())
	defer disconnect()
	go func() {
		<-model.started
		disconnect()
	}()

	_, err := fetchResponse(server.newRequest(http.MethodPost, "/insights", token, insightBody).WithContext(ctx))

	require.ErrorIs(t, err, context.Canceled)
	receiveValue(t, model.cancelled)
	require.Eventually(t, func() bool { return strings.Contains(server.readLog(), `"status":499`) }, waitTimeout, pollInterval)
	server.setModel(returnAnswer)
	requireRemaining(t, server.postInsight(token), "28")
}

func TestWaitingRequestsHoldNoDatabaseConnection(t *testing.T) {
	server := newFixture(t).startInstance(map[string]string{"DATABASE_POOL_SIZE": "1"})
	token := server.registerSubscriber("purchase")
	model := server.blockModel()
	pending := make([]<-chan response, 5)
	for index := range pending {
		pending[index] = server.postInsightAsync(token)
		receiveValue(t, model.started)
	}

	assert.Equal(t, http.StatusOK, server.callAPI(http.MethodGet, "/healthz", "", "").status)

	close(model.release)
	for _, responses := range pending {
		assert.Equal(t, http.StatusOK, receiveValue(t, responses).status)
	}
}
