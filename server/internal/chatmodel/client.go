// Package chatmodel calls an OpenAI-compatible chat completions endpoint.
package chatmodel

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"strings"
	"time"

	"pennant/server/internal/config"
	"pennant/server/internal/insight"
)

const (
	maxTokens        = 700
	temperature      = 0.3
	maxResponseBytes = 1 << 20
	// idleConnTimeout is below the 5 s keep-alive of llama.cpp and vLLM, so a call never reuses a
	// connection that the model server is closing.
	idleConnTimeout = 4 * time.Second
	// connectionBufferBytes fits the headers. Each call holds two buffers for as long as the model runs.
	connectionBufferBytes = 512
)

// Client implements insight.Model.
type Client struct {
	settings   config.Model
	httpClient *http.Client
}

type message struct {
	Role    string `json:"role"`
	Content string `json:"content"`
	Refusal string `json:"refusal,omitempty"`
}

type completionRequest struct {
	Model       string    `json:"model,omitempty"`
	Messages    []message `json:"messages"`
	MaxTokens   int       `json:"max_tokens"`
	Temperature float64   `json:"temperature"`
	Stream      bool      `json:"stream"`
}

type choice struct {
	Message      message `json:"message"`
	FinishReason string  `json:"finish_reason"`
}

// NewClient returns a Client for settings.URL. It uses no proxy and follows no redirect, so a
// prompt reaches only the configured host.
func NewClient(settings config.Model) *Client {
	return &Client{settings: settings, httpClient: &http.Client{
		Transport: &http.Transport{
			MaxIdleConnsPerHost: settings.Concurrency,
			IdleConnTimeout:     idleConnTimeout,
			ReadBufferSize:      connectionBufferBytes,
			WriteBufferSize:     connectionBufferBytes,
		},
		CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
	}}
}

// GenerateAnswer returns the model's answer, or "" if it is refused, truncated or empty.
func (c *Client) GenerateAnswer(ctx context.Context, query insight.Query) (string, error) {
	request, err := c.buildRequest(ctx, insight.BuildPrompt(query))
	if err != nil {
		return "", fmt.Errorf("build completion request: %w", err)
	}
	response, err := c.httpClient.Do(request)
	if err != nil {
		return "", fmt.Errorf("send completion request: %w", err)
	}
	defer response.Body.Close()

	// The response body can quote the prompt, so no error includes it.
	if response.StatusCode != http.StatusOK {
		return "", fmt.Errorf("completion request returned status %d", response.StatusCode)
	}
	var completion struct {
		Choices []choice `json:"choices"`
	}
	err = json.NewDecoder(io.LimitReader(response.Body, maxResponseBytes)).Decode(&completion)
	if err != nil || len(completion.Choices) == 0 {
		return "", errors.New("completion response is not JSON with at least one choice")
	}
	return extractAnswer(completion.Choices[0]), nil
}

func (c *Client) buildRequest(ctx context.Context, prompt insight.Prompt) (*http.Request, error) {
	body, err := json.Marshal(completionRequest{
		Model:       c.settings.Name,
		Messages:    []message{{Role: "system", Content: prompt.System}, {Role: "user", Content: prompt.User}},
		MaxTokens:   maxTokens,
		Temperature: temperature,
	})
	if err != nil {
		return nil, err
	}
	endpoint := strings.TrimSuffix(c.settings.URL, "/") + "/chat/completions"
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, endpoint, bytes.NewReader(body))
	if err != nil {
		return nil, err
	}
	request.Header.Set("Content-Type", "application/json")
	if c.settings.APIKey != "" {
		request.Header.Set("Authorization", "Bearer "+c.settings.APIKey)
	}
	return request, nil
}

func extractAnswer(result choice) string {
	// Ollama can leave finish_reason unset on a complete answer.
	isComplete := result.FinishReason == "stop" || result.FinishReason == ""
	if !isComplete || result.Message.Refusal != "" {
		return ""
	}
	// A reasoning model can put its reasoning before the answer, with or without the opening tag.
	answer := result.Message.Content
	if _, afterReasoning, found := strings.Cut(answer, "</think>"); found {
		answer = afterReasoning
	}
	if strings.Contains(answer, "<think>") || strings.Contains(answer, insight.RefusalSentinel) {
		return ""
	}
	return strings.TrimSpace(answer)
}
