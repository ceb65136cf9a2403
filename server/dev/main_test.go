package main

import (
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pennant/server/internal/chatmodel"
	"pennant/server/internal/config"
	"pennant/server/internal/insight"
	"pennant/server/internal/label"
	"pennant/server/internal/postgres/postgrestest"
	"pennant/server/internal/purchase"
)

const fakeReceipt = `{"purchase_id":"id","plan":"trial","expires_at":"2027-03-08T00:00:00.000Z"}`

func TestUnreachableDatabasePrintsOneLineAndSucceeds(t *testing.T) {
	var output strings.Builder

	err := runServer(t.Context(), map[string]string{"DATABASE_URL": "postgres:///pennant?host=" + t.TempDir()}, &output)

	require.NoError(t, err)
	assert.Regexp(t, `^PostgreSQL is unreachable[^\n]*\n$`, output.String())
}

func TestMissingDatabaseIsCreated(t *testing.T) {
	database := postgrestest.NewDatabase(t)
	require.NoError(t, database.Drop(t.Context()))

	require.NoError(t, ensureDatabase(t.Context(), database.URL))

	assert.NoError(t, database.Connect(t).Ping(t.Context()))
}

func TestModelURLSelectsTheRealModel(t *testing.T) {
	dependencies := buildDependencies(config.Config{Model: config.Model{URL: "http://model.invalid/v1"}}, io.Discard)

	assert.IsType(t, &chatmodel.Client{}, dependencies.Model)
}

func sendFromOrigin(t *testing.T, method, origin string) http.Header {
	t.Helper()
	recorder := httptest.NewRecorder()
	_, engine := gin.CreateTestContext(recorder)
	engine.Use(newPreviewCORS())
	request := httptest.NewRequestWithContext(t.Context(), method, "/insights", nil)
	request.Header.Set("Origin", origin)
	engine.ServeHTTP(recorder, request)
	return recorder.Header()
}

func TestCORSAdmitsOnlyLoopbackOrigins(t *testing.T) {
	for _, origin := range []string{"http://localhost", "http://localhost:8081", "http://127.0.0.1:19006"} {
		assert.Equal(t, origin, sendFromOrigin(t, http.MethodOptions, origin).Get("Access-Control-Allow-Origin"))
	}
	assert.Empty(t, sendFromOrigin(t, http.MethodOptions, "http://localhost.example.test").Get("Access-Control-Allow-Origin"))
}

func TestCORSExposesTheQuotaHeaders(t *testing.T) {
	exposed := sendFromOrigin(t, http.MethodPost, "http://localhost:8081").Get("Access-Control-Expose-Headers")

	assert.Subset(t, strings.Split(strings.ToLower(exposed), ","), []string{"retry-after", "x-ratelimit-remaining"})
}

func TestFakeVerifierReadsAFakeBillingReceipt(t *testing.T) {
	now := time.Date(2027, time.March, 1, 0, 0, 0, 0, time.UTC)

	actual, err := fakeVerifier{now: func() time.Time { return now }}.Verify(t.Context(), fakeReceipt)

	require.NoError(t, err)
	assert.Equal(t, purchase.Purchase{ID: "id", Plan: purchase.PlanTrial, ExpiresAt: now.AddDate(0, 0, 7), SignedAt: now}, actual)
}

func TestFakeVerifierRejectsAMalformedReceipt(t *testing.T) {
	for _, receipt := range []string{"text", "{}", strings.Replace(fakeReceipt, "trial", "none", 1)} {
		_, err := fakeVerifier{now: time.Now}.Verify(t.Context(), receipt)

		assert.ErrorIs(t, err, purchase.ErrInvalidReceipt, receipt)
	}
}

func TestFakeAnswerFollowsTheRequestAndIsMarkedAsASample(t *testing.T) {
	actual, err := fakeModel{}.GenerateAnswer(t.Context(), insight.Query{
		Label: &label.Label{Name: "Example", Facts: []string{"Unrelated.", "The level peaks on day 1."}},
		Request: insight.Request{
			Topic: insight.TopicAfterDose, MedicationID: new("example"), LastDoseMg: new(0.25), DaysSinceDose: new(4),
			SideEffects: []insight.SideEffect{{Kind: "nausea", Severity: 2, DaysAgo: 1}},
		},
	})

	require.NoError(t, err)
	assert.Contains(t, actual, "You took 0.25 mg of Example 4 days ago. The level peaks on day 1.")
	assert.Contains(t, actual, "### About your nausea\n\nYou logged it yesterday, at 2 of 5.")
	assert.Contains(t, actual, sampleNotice)
}

func TestFakeAnswerIsGeneralWithoutAMedication(t *testing.T) {
	actual, err := fakeModel{}.GenerateAnswer(t.Context(), insight.Query{Request: insight.Request{Topic: insight.TopicFood}})

	require.NoError(t, err)
	assert.Contains(t, actual, "You have not started a medication yet")
	assert.Contains(t, actual, "### What may help")
}
