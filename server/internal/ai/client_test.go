package ai_test

import (
	"bytes"
	"context"
	"fmt"
	"io"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"

	"selasar.id/server/internal/ai"
)

var task = ai.Task{Name: "task", Instructions: "Answer.", Schema: openapi3.NewObjectSchema().WithProperty("count", openapi3.NewIntegerSchema())}

func buildConfig(baseURL string) ai.Config {
	return ai.Config{BaseURL: baseURL, Model: "model", Timeout: time.Minute, ContextTokens: 4096, MaxTokens: 1024}
}

func startClient(t *testing.T, handler http.HandlerFunc, configure ...func(*ai.Config)) *ai.Client {
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	config := buildConfig(server.URL + "/v1/")
	for _, apply := range configure {
		apply(&config)
	}
	client, err := ai.NewClient(config)
	require.NoError(t, err)
	return client
}

func writeCompletion(writer http.ResponseWriter, content string) {
	fmt.Fprintf(writer, `{"choices":[{"finish_reason":"stop","message":{"content":%q}}]}`, content)
}

func TestOptionalSettingsAreSentOnlyIfConfigured(t *testing.T) {
	t.Parallel()
	var authorization, body string
	handler := func(writer http.ResponseWriter, request *http.Request) {
		content, _ := io.ReadAll(request.Body)
		authorization, body = request.Header.Get("Authorization"), string(content)
		writeCompletion(writer, "{}")
	}

	require.NoError(t, startClient(t, handler).Complete(t.Context(), task, "input", new(any)))
	require.Empty(t, authorization)
	require.NotContains(t, body, "reasoning_effort")

	configured := startClient(t, handler, func(config *ai.Config) { config.APIKey, config.ReasoningEffort = "key", "none" })
	require.NoError(t, configured.Complete(t.Context(), task, "input", new(any)))
	require.Equal(t, "Bearer key", authorization)
	require.Contains(t, body, `"reasoning_effort":"none"`)
}

func TestRedirectIsNotFollowed(t *testing.T) {
	t.Parallel()
	var paths []string
	client := startClient(t, func(writer http.ResponseWriter, request *http.Request) {
		paths = append(paths, request.URL.Path)
		http.Redirect(writer, request, "/elsewhere", http.StatusTemporaryRedirect)
	})

	require.ErrorContains(t, client.Complete(t.Context(), task, "input", new(any)), "aiUnavailable")
	require.Equal(t, []string{"/v1/chat/completions"}, paths)
}

func TestOversizedResponseIsRefused(t *testing.T) {
	t.Parallel()
	client := startClient(t, func(writer http.ResponseWriter, _ *http.Request) {
		writeCompletion(writer, "{}"+strings.Repeat(" ", 1<<20))
	})
	require.ErrorContains(t, client.Complete(t.Context(), task, "input", new(any)), "aiUnavailable")
}

func TestCancellationReachesTheEndpoint(t *testing.T) {
	t.Parallel()
	ctx, cancel := context.WithCancel(t.Context())
	upstreamErrors := make(chan error, 1)
	client := startClient(t, func(_ http.ResponseWriter, request *http.Request) {
		_, _ = io.Copy(io.Discard, request.Body)
		cancel()
		<-request.Context().Done()
		upstreamErrors <- request.Context().Err()
	})

	require.Error(t, client.Complete(ctx, task, "input", new(any)))
	require.ErrorIs(t, <-upstreamErrors, context.Canceled)
}

// This test is not parallel, because it replaces the default logger.
func TestLogsHoldNoContent(t *testing.T) {
	var log bytes.Buffer
	defer slog.SetDefault(slog.Default())
	slog.SetDefault(slog.New(slog.NewTextHandler(&log, nil)))

	for _, handler := range []http.HandlerFunc{
		func(writer http.ResponseWriter, _ *http.Request) { writeCompletion(writer, `{"note":"confidential"}`) },
		func(writer http.ResponseWriter, _ *http.Request) { writeCompletion(writer, `{"count":"confidential"}`) },
		func(writer http.ResponseWriter, _ *http.Request) { fmt.Fprint(writer, "confidential") },
		func(writer http.ResponseWriter, _ *http.Request) {
			http.Error(writer, "confidential", http.StatusBadRequest)
		},
	} {
		_ = startClient(t, handler).Complete(t.Context(), task, "confidential", new(any))
	}

	require.Equal(t, 4, strings.Count(log.String(), "AI request"))
	require.NotContains(t, log.String(), "confidential")
}

func TestInvalidConfigurationNamesTheVariable(t *testing.T) {
	t.Parallel()
	for variable, configure := range map[string]func(*ai.Config){
		"AI_BASE_URL":   func(config *ai.Config) { config.BaseURL = "ai.example/v1" },
		"AI_MODEL":      func(config *ai.Config) { config.Model = "" },
		"AI_TIMEOUT":    func(config *ai.Config) { config.Timeout = 2 * time.Minute },
		"AI_MAX_TOKENS": func(config *ai.Config) { config.MaxTokens = config.ContextTokens },
	} {
		config := buildConfig("https://ai.example/v1")
		configure(&config)
		_, err := ai.NewClient(config)
		require.ErrorContains(t, err, variable)
	}
}
