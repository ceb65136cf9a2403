package chatmodel_test

import (
	"context"
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pennant/server/internal/chatmodel"
	"pennant/server/internal/config"
	"pennant/server/internal/insight"
)

var query = insight.Query{Request: insight.Request{Topic: insight.TopicFood}}

func startModelServer(t *testing.T, handler http.HandlerFunc) *chatmodel.Client {
	t.Helper()
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	return chatmodel.NewClient(config.Model{URL: server.URL + "/v1/", Name: "example-model", APIKey: "example-key", Concurrency: 1})
}

func respondWith(status int, body string) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) {
		writer.WriteHeader(status)
		_, _ = io.WriteString(writer, body)
	}
}

func TestRequestFollowsTheChatCompletionsFormat(t *testing.T) {
	var actualBody map[string]any
	client := startModelServer(t, func(writer http.ResponseWriter, request *http.Request) {
		assert.Equal(t, "POST /v1/chat/completions", request.Method+" "+request.URL.Path)
		assert.Equal(t, "Bearer example-key", request.Header.Get("Authorization"))
		assert.NoError(t, json.NewDecoder(request.Body).Decode(&actualBody))
		_, _ = io.WriteString(writer, `{"choices":[{}]}`)
	})

	_, err := client.GenerateAnswer(t.Context(), query)

	require.NoError(t, err)
	prompt := insight.BuildPrompt(query)
	assert.Equal(t, map[string]any{
		"model": "example-model", "max_tokens": 700.0, "temperature": 0.3, "stream": false,
		"messages": []any{
			map[string]any{"role": "system", "content": prompt.System},
			map[string]any{"role": "user", "content": prompt.User},
		},
	}, actualBody)
}

func TestAnswerIsExtractedOrEmpty(t *testing.T) {
	testCases := map[string]struct{ choice, expected string }{
		"complete":               {`{"finish_reason":"stop","message":{"content":" Text\n"}}`, "Text"},
		"no finish reason":       {`{"finish_reason":null,"message":{"content":"Text"}}`, "Text"},
		"reasoning field":        {`{"finish_reason":"stop","message":{"content":"Text","reasoning_content":"R"}}`, "Text"},
		"think block":            {`{"finish_reason":"stop","message":{"content":"<think>CANNOT_ANSWER?</think>\nText"}}`, "Text"},
		"closing think tag only": {`{"finish_reason":"stop","message":{"content":"R</think>Text"}}`, "Text"},
		"unclosed think block":   {`{"finish_reason":"stop","message":{"content":"<think>R"}}`, ""},
		"truncated":              {`{"finish_reason":"length","message":{"content":"Te"}}`, ""},
		"aborted":                {`{"finish_reason":"abort","message":{"content":"Te"}}`, ""},
		"content filter":         {`{"finish_reason":"content_filter","message":{"content":"Text"}}`, ""},
		"refusal field":          {`{"finish_reason":"stop","message":{"content":"Text","refusal":"No"}}`, ""},
		"refusal sentinel":       {`{"finish_reason":"stop","message":{"content":"**CANNOT_ANSWER**."}}`, ""},
		"null content":           {`{"finish_reason":"stop","message":{"content":null}}`, ""},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			client := startModelServer(t, respondWith(http.StatusOK, `{"choices":[`+testCase.choice+`]}`))

			actual, err := client.GenerateAnswer(t.Context(), query)

			require.NoError(t, err)
			assert.Equal(t, testCase.expected, actual)
		})
	}
}

func TestUpstreamFailureIsAnErrorWithoutTheResponseBody(t *testing.T) {
	handlers := map[string]http.HandlerFunc{
		"overloaded":    respondWith(http.StatusServiceUnavailable, `{"error":{"message":"private-prompt"}}`),
		"gateway limit": respondWith(http.StatusTooManyRequests, "private-prompt"),
		"not JSON":      respondWith(http.StatusOK, "private-prompt"),
		"no choices":    respondWith(http.StatusOK, `{"error":{"message":"private-prompt"}}`),
	}
	for name, handler := range handlers {
		t.Run(name, func(t *testing.T) {
			_, err := startModelServer(t, handler).GenerateAnswer(t.Context(), query)

			require.Error(t, err)
			assert.NotContains(t, err.Error(), "private-prompt")
		})
	}
}

func TestRedirectIsNotFollowed(t *testing.T) {
	client := startModelServer(t, http.RedirectHandler("/elsewhere", http.StatusTemporaryRedirect).ServeHTTP)

	_, err := client.GenerateAnswer(t.Context(), query)

	assert.ErrorContains(t, err, "status 307")
}

func TestCancellationClosesTheUpstreamRequest(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	defer cancel()
	upstreamClosed := make(chan struct{})
	client := startModelServer(t, func(_ http.ResponseWriter, request *http.Request) {
		_, _ = io.Copy(io.Discard, request.Body)
		cancel()
		<-request.Context().Done()
		close(upstreamClosed)
	})

	_, err := client.GenerateAnswer(ctx, query)

	require.ErrorIs(t, err, context.Canceled)
	<-upstreamClosed
}
