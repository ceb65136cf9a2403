package app

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"pennant/server/internal/openapi"
)

const sideEffectEntry = `{"kind":"nausea","severity":2,"days_ago":1}`

func replaceInBody(original, replacement string) string {
	return strings.Replace(insightBody, original, replacement, 1)
}

func TestInvalidInsightBodyIsRejectedWithoutUsingQuota(t *testing.T) {
	server := startServer(t)
	token := server.registerSubscriber("purchase")
	testCases := map[string]struct{ body, expectedMessage string }{
		"empty":               {"", "JSON"},
		"truncated":           {insightBody[:40], "JSON"},
		"trailing bytes":      {insightBody + " text", "JSON"},
		"deeply nested":       {strings.Repeat("[", 15000) + strings.Repeat("]", 15000), "JSON"},
		"null":                {"null", "body"},
		"missing field":       {replaceInBody(`"topic":"after_dose",`, ""), "topic"},
		"extra field":         {replaceInBody(`{`, `{"note":"text",`), "note"},
		"unknown topic":       {replaceInBody("after_dose", "dosing"), "topic"},
		"unknown medication":  {replaceInBody("zepbound", "my own text"), "medication"},
		"empty medication":    {replaceInBody("zepbound", ""), "medication"},
		"zero dose":           {replaceInBody("7.5", "0"), "last_dose_mg"},
		"dose above 50":       {replaceInBody("7.5", "50.1"), "last_dose_mg"},
		"dose as text":        {replaceInBody("7.5", `"7.5"`), "last_dose_mg"},
		"negative days":       {replaceInBody(`:4,`, `:-1,`), "days_since_dose"},
		"fractional days":     {replaceInBody(`:4,`, `:4.5,`), "days_since_dose"},
		"custom side effect":  {replaceInBody("nausea", "my own text"), "side_effects.0.kind"},
		"side effect note":    {replaceInBody(`"kind"`, `"note":"text","kind"`), "note"},
		"severity above 5":    {replaceInBody(`"severity":2`, `"severity":6`), "side_effects.0.severity"},
		"older than 14 days":  {replaceInBody(`"days_ago":1`, `"days_ago":15`), "side_effects.0.days_ago"},
		"101 side effects":    {replaceInBody(sideEffectEntry, strings.Repeat(sideEffectEntry+",", 100)+sideEffectEntry), "side_effects"},
		"duplicate bad topic": {replaceInBody(`"medication"`, `"topic":"my own text","medication"`), "topic"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			actual := decodeBody[openapi.Error](t, server.callAPI(http.MethodPost, "/insights", token, testCase.body), http.StatusBadRequest)

			assert.Equal(t, openapi.ErrorCodeInvalidRequest, actual.Code)
			assert.Contains(t, actual.Message, testCase.expectedMessage)
			assert.NotContains(t, actual.Message, "openapi3")
		})
	}
	requireRemaining(t, server.postInsight(token), "29")
}

func TestInsightBodyAtEveryLimitIsAccepted(t *testing.T) {
	server := startServer(t)
	entry := `{"kind":"injection_site_reaction","severity":5,"days_ago":14}`
	body := `{"topic":"side_effects","medication":"compounded_semaglutide","last_dose_mg":50,"days_since_dose":36500,` +
		`"side_effects":[` + strings.Repeat(entry+",", 99) + entry + `]}`

	requireRemaining(t, server.callAPI(http.MethodPost, "/insights", server.registerSubscriber("purchase"), body), "29")
}

func TestInvalidEntitlementBodyIsRejected(t *testing.T) {
	server := startServer(t)
	token := server.registerDevice()

	for _, body := range []string{`{"store":"other","receipt":"a"}`, `{"store":"app_store","receipt":""}`, `{"store":"app_store"}`} {
		requireError(t, server.callAPI(http.MethodPut, "/entitlement", token, body), http.StatusBadRequest, openapi.ErrorCodeInvalidRequest)
	}
}

func TestOtherContentTypeIsRejected(t *testing.T) {
	server := startServer(t)
	request := server.newRequest(http.MethodPost, "/insights", server.registerSubscriber("purchase"), insightBody)
	request.Header.Set("Content-Type", "text/plain")

	requireError(t, server.sendRequest(request), http.StatusBadRequest, openapi.ErrorCodeInvalidRequest)
}

func TestOversizedBodyIsRejected(t *testing.T) {
	server := startServer(t)
	token := server.registerSubscriber("purchase")
	body := insightBody + strings.Repeat(" ", 32<<10)

	for name, contentLength := range map[string]int64{"declared length": int64(len(body)), "chunked": -1} {
		t.Run(name, func(t *testing.T) {
			request := server.newRequest(http.MethodPost, "/insights", token, body)
			request.ContentLength = contentLength

			requireError(t, server.sendRequest(request), http.StatusRequestEntityTooLarge, openapi.ErrorCodeBodyTooLarge)
		})
	}
}

func TestRoutingErrorsUseTheErrorFormat(t *testing.T) {
	server := startServer(t)

	requireError(t, server.callAPI(http.MethodGet, "/unknown", "", ""), http.StatusNotFound, openapi.ErrorCodeNotFound)
	requireError(t, server.callAPI(http.MethodGet, "/insights", "", ""), http.StatusMethodNotAllowed, openapi.ErrorCodeMethodNotAllowed)
}
