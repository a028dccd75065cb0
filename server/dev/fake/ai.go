package fake

import (
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"slices"
	"strings"
	"sync"
	"time"

	"selasar.id/server/internal/ai"
)

const (
	aiModel  = "fake-model"
	aiAPIKey = "fake-ai-key"
)

// AIMode selects how the AI endpoint answers a valid request.
type AIMode string

// The modes that yield a usable answer.
const (
	AIModeNormal         AIMode = "normal"
	AIModeThinkPrefix    AIMode = "thinkPrefix"
	AIModeInventedNumber AIMode = "inventedNumber"
)

// The modes that yield no usable answer, besides those of aiErrorResponses.
const (
	AIModeNoResponse       AIMode = "noResponse"
	AIModeLength           AIMode = "length"
	AIModeNullFinishReason AIMode = "nullFinishReason"
	AIModeReasoningOnly    AIMode = "reasoningOnly"
	AIModeMissingField     AIMode = "missingField"
	AIModeBlankAnswer      AIMode = "blankAnswer"
	AIModeEmptyChoices     AIMode = "emptyChoices"
	// AIModeUnknownVisit affects summaries only.
	AIModeUnknownVisit AIMode = "unknownVisit"
)

var aiErrorResponses = map[AIMode]struct {
	status int
	body   string
}{
	"loading":            {503, `{"error":{"code":503,"message":"Loading model","type":"unavailable_error"}}`},
	"unauthorizedObject": {401, `{"error":{"code":401,"message":"Invalid API Key","type":"authentication_error"}}`},
	"unauthorizedString": {401, `{"error":"Unauthorized"}`},
	"unknownModel":       {404, `{"error":{"message":"model not found","type":"not_found_error","param":null,"code":null}}`},
	"contextOverflow":    {400, `{"error":{"code":400,"message":"context size exceeded","type":"exceed_context_size_error"}}`},
	"serverError":        {500, `{"error":{"code":500,"message":"generation failed","type":"server_error"}}`},
	"htmlBadGateway":     {502, `<html><body><h1>502 Bad Gateway</h1></body></html>`},
}

// ListAIFailureModes returns the modes in which every request fails.
func ListAIFailureModes() []AIMode {
	modes := []AIMode{
		AIModeNoResponse, AIModeLength, AIModeNullFinishReason, AIModeReasoningOnly, AIModeMissingField, AIModeBlankAnswer, AIModeEmptyChoices,
	}
	for mode := range aiErrorResponses {
		modes = append(modes, mode)
	}
	return modes
}

// AI is an OpenAI-compatible endpoint on loopback. It rearranges its input by fixed rules and runs no model.
type AI struct {
	server *httptest.Server

	mutex       sync.Mutex
	mode        AIMode
	lastRequest string
}

// StartAI starts an AI in AIModeNormal on a free port.
func StartAI() *AI {
	endpoint := &AI{mode: AIModeNormal}
	mux := http.NewServeMux()
	mux.HandleFunc("POST /v1/chat/completions", endpoint.handleCompletion)
	endpoint.server = httptest.NewServer(mux)
	return endpoint
}

// Close stops the endpoint.
func (a *AI) Close() {
	a.server.CloseClientConnections()
	a.server.Close()
}

// BuildConfig returns the configuration of a client of this endpoint.
func (a *AI) BuildConfig() ai.Config {
	return ai.Config{BaseURL: a.server.URL + "/v1", Model: aiModel, APIKey: aiAPIKey, Timeout: time.Minute, ContextTokens: 4096, MaxTokens: 1024}
}

// SetMode selects the mode of the following requests.
func (a *AI) SetMode(mode AIMode) error {
	modes := append(ListAIFailureModes(), AIModeNormal, AIModeThinkPrefix, AIModeInventedNumber, AIModeUnknownVisit)
	if !slices.Contains(modes, mode) {
		return fmt.Errorf("mode %q is not one of %v", mode, modes)
	}
	a.mutex.Lock()
	defer a.mutex.Unlock()
	a.mode = mode
	return nil
}

// GetLastRequest returns the body of the latest request, or "" if there was none.
func (a *AI) GetLastRequest() string {
	a.mutex.Lock()
	defer a.mutex.Unlock()
	return a.lastRequest
}

type completionRequest struct {
	Model    string `json:"model"`
	Stream   *bool  `json:"stream"`
	Messages []struct {
		Role    string `json:"role"`
		Content string `json:"content"`
	} `json:"messages"`
	ResponseFormat struct {
		Type       string `json:"type"`
		JSONSchema struct {
			Name   string         `json:"name"`
			Schema map[string]any `json:"schema"`
		} `json:"json_schema"`
	} `json:"response_format"`
}

func (r completionRequest) isValid() bool {
	format := r.ResponseFormat
	return r.Stream != nil && !*r.Stream && len(r.Messages) == 2 && r.Messages[0].Role == "system" && r.Messages[1].Role == "user" &&
		format.Type == "json_schema" && format.JSONSchema.Name != "" && format.JSONSchema.Schema["type"] == "object"
}

func (a *AI) handleCompletion(writer http.ResponseWriter, httpRequest *http.Request) {
	body, err := io.ReadAll(httpRequest.Body)
	var request completionRequest
	if err != nil || json.Unmarshal(body, &request) != nil || !request.isValid() {
		http.Error(writer, `{"error":{"code":400,"message":"invalid request","type":"BadRequestError"}}`, http.StatusBadRequest)
		return
	}
	a.mutex.Lock()
	mode := a.mode
	a.lastRequest = string(body)
	a.mutex.Unlock()

	switch {
	case httpRequest.Header.Get("Authorization") != "Bearer "+aiAPIKey:
		mode = "unauthorizedObject"
	case request.Model != aiModel:
		mode = "unknownModel"
	case mode == AIModeNoResponse:
		<-httpRequest.Context().Done()
		return
	}
	if response, isError := aiErrorResponses[mode]; isError {
		http.Error(writer, response.body, response.status)
		return
	}
	writer.Header().Set("Content-Type", "application/json")
	_ = json.NewEncoder(writer).Encode(map[string]any{
		"choices": buildChoices(request, mode),
		"usage":   map[string]int{"prompt_tokens": len(body) / 4, "completion_tokens": 100},
	})
}

func buildChoices(request completionRequest, mode AIMode) []any {
	input := request.Messages[1].Content
	answer := buildSoapAnswer(input, mode)
	if request.ResponseFormat.JSONSchema.Name == "history_summary" {
		answer = buildSummaryAnswer(input, mode)
	}
	if mode == AIModeMissingField {
		delete(answer, "plan")
		delete(answer, "points")
	}
	encoded, _ := json.Marshal(answer) // answer holds strings and integers only.
	content := string(encoded)

	message := map[string]any{"role": "assistant", "content": content}
	choice := map[string]any{"index": 0, "finish_reason": "stop", "message": message}
	switch mode {
	case AIModeEmptyChoices:
		return []any{}
	case AIModeThinkPrefix:
		message["content"] = "<think>\nThe input has " + fmt.Sprint(strings.Count(input, "\n")) + " lines.\n</think>\n" + content
	case AIModeLength:
		message["content"], choice["finish_reason"] = content[:len(content)/2], "length"
	case AIModeNullFinishReason:
		choice["finish_reason"] = nil
	case AIModeReasoningOnly:
		message["content"], message["reasoning"] = nil, content
	}
	return []any{choice}
}
