// Package ai is the client of a self-hosted, OpenAI-compatible chat completion endpoint.
// Its logs and errors hold no prompt, answer or upstream error text.
package ai

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"net/http"
	"regexp"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"

	"selasar.id/server/api"
	"selasar.id/server/internal/apperr"
)

const (
	maxResponseBytes = 1 << 20
	// bytesPerToken underestimates a token, so that the estimated token count errs high.
	bytesPerToken = 2
)

var reasoningBlockPattern = regexp.MustCompile(`(?s)^\s*<think>.*?</think>`)

// Task is one kind of request.
type Task struct {
	// Name identifies Schema to the endpoint, and the task in logs.
	Name string
	// Instructions must describe the fields of Schema, because some servers do not show the schema to the model.
	Instructions string
	Schema       *openapi3.Schema
}

// Client calls one endpoint. It never retries.
type Client struct {
	config     Config
	httpClient *http.Client
}

// NewClient validates config and returns a Client. It opens no connection.
func NewClient(config Config) (*Client, error) {
	httpClient := &http.Client{
		Timeout: config.Timeout,
		// A redirect would send clinical text to an address that the operator did not configure.
		CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
	}
	return &Client{config: config, httpClient: httpClient}, config.validate()
}

// NewUnavailableError returns the refusal that every failure yields.
func NewUnavailableError(reason api.AiFailureReason) error {
	return apperr.New(apperr.KindUnavailable, "aiUnavailable", "AI unavailable, write manually").WithDetails(map[string]any{"reason": reason})
}

// GetMaxInputBytes returns the size of the longest input that fits the model's context together with task.
func (c *Client) GetMaxInputBytes(task Task) int {
	return (c.config.ContextTokens-c.config.MaxTokens)*bytesPerToken - len(task.Instructions)
}

// CheckInput returns the error that Complete would return for input without sending it, or nil.
// A long input is refused, not truncated, because some servers drop the excess and report success.
func (c *Client) CheckInput(task Task, input string) error {
	switch {
	case c.config.BaseURL == "":
		return NewUnavailableError(api.AiFailureReasonNotConnected)
	case len(input) > c.GetMaxInputBytes(task):
		return NewUnavailableError(api.AiFailureReasonInputTooLong)
	default:
		return nil
	}
}

// Complete sends input and decodes the answer, which must match task.Schema, into result.
// Cancelling ctx cancels the upstream request.
func (c *Client) Complete(ctx context.Context, task Task, input string, result any) error {
	if err := c.CheckInput(task, input); err != nil {
		return err
	}
	startedAt := time.Now()
	response, err := c.sendRequest(ctx, task, input)
	if err == nil {
		err = decodeAnswer(response, task.Schema, result)
	}
	logger := slog.With("task", task.Name, "status", response.status, "duration", time.Since(startedAt),
		"prompt_tokens", response.Usage.PromptTokens, "completion_tokens", response.Usage.CompletionTokens)
	if err != nil {
		logger.WarnContext(ctx, "AI request failed", "error", err)
		return NewUnavailableError(api.AiFailureReasonFailed)
	}
	logger.InfoContext(ctx, "AI request")
	return nil
}

type completionResponse struct {
	status  int
	Choices []struct {
		FinishReason string `json:"finish_reason"`
		Message      struct {
			Content string `json:"content"`
		} `json:"message"`
	} `json:"choices"`
	Usage struct {
		PromptTokens     int `json:"prompt_tokens"`
		CompletionTokens int `json:"completion_tokens"`
	} `json:"usage"`
}

func (c *Client) buildRequest(ctx context.Context, task Task, input string) (*http.Request, error) {
	body := map[string]any{
		"model": c.config.Model, "stream": false, "temperature": 0, "max_tokens": c.config.MaxTokens,
		"messages": []map[string]string{{"role": "system", "content": task.Instructions}, {"role": "user", "content": input}},
		"response_format": map[string]any{
			"type":        "json_schema",
			"json_schema": map[string]any{"name": task.Name, "strict": true, "schema": task.Schema},
		},
	}
	if c.config.ReasoningEffort != "" {
		body["reasoning_effort"] = c.config.ReasoningEffort
	}
	content, err := json.Marshal(body)
	if err != nil {
		return nil, fmt.Errorf("encode request: %w", err)
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, strings.TrimSuffix(c.config.BaseURL, "/")+"/chat/completions", bytes.NewReader(content))
	if err != nil {
		return nil, fmt.Errorf("create request: %w", err)
	}
	request.Header.Set("Content-Type", "application/json")
	if c.config.APIKey != "" {
		request.Header.Set("Authorization", "Bearer "+c.config.APIKey)
	}
	return request, nil
}

func (c *Client) sendRequest(ctx context.Context, task Task, input string) (completionResponse, error) {
	request, err := c.buildRequest(ctx, task, input)
	if err != nil {
		return completionResponse{}, err
	}
	httpResponse, err := c.httpClient.Do(request)
	if err != nil {
		return completionResponse{}, err
	}
	defer httpResponse.Body.Close()

	response := completionResponse{status: httpResponse.StatusCode}
	if response.status != http.StatusOK {
		return response, errors.New("the status is not 200")
	}
	if json.NewDecoder(io.LimitReader(httpResponse.Body, maxResponseBytes)).Decode(&response) != nil {
		return response, errors.New("the body is not a chat completion of at most 1 MB")
	}
	return response, nil
}

// decodeAnswer returns fixed messages, because the errors of the decoder and the validator quote the answer.
func decodeAnswer(response completionResponse, schema *openapi3.Schema, result any) error {
	if len(response.Choices) == 0 {
		return errors.New("choices is empty")
	}
	choice := response.Choices[0]
	if choice.FinishReason != "stop" {
		return errors.New("finish_reason is not stop; AI_MAX_TOKENS may be too low")
	}
	content := []byte(reasoningBlockPattern.ReplaceAllString(choice.Message.Content, ""))
	var document any
	if json.Unmarshal(content, &document) != nil || schema.VisitJSON(document) != nil || json.Unmarshal(content, result) != nil {
		return errors.New("content does not match the schema")
	}
	return nil
}
