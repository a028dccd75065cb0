// Package apiclient builds and sends the requests of the benchmark and the soak test.
package apiclient

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"time"
)

// requestTimeout is the app's own timeout.
const requestTimeout = 15 * time.Second

var httpClient = &http.Client{Timeout: requestTimeout, Transport: &http.Transport{MaxIdleConnsPerHost: 256}}

// Request is one API call.
type Request struct {
	Method, Path string
	// Body is nil, a RawBody, or a value to encode as JSON.
	Body  any
	Token string
	// AcceptGzip leaves the response body compressed, so that the client spends no time on it.
	AcceptGzip bool
}

// RawBody is a request body that is sent as it is, instead of being encoded as JSON.
type RawBody struct {
	ContentType string
	Content     []byte
}

// StatusError is a response whose status is not 2xx.
type StatusError struct {
	Method, Path string
	Status       int
	Body         []byte
}

func (e *StatusError) Error() string {
	return fmt.Sprintf("%s %s: status %d: %s", e.Method, e.Path, e.Status, e.Body)
}

// Build returns r as an HTTP request to baseURL.
func (r Request) Build(ctx context.Context, baseURL string) (*http.Request, error) {
	rawBody, isRaw := r.Body.(RawBody)
	if !isRaw && r.Body != nil {
		content, err := json.Marshal(r.Body)
		if err != nil {
			return nil, fmt.Errorf("encode the body of %s %s: %w", r.Method, r.Path, err)
		}
		rawBody = RawBody{ContentType: "application/json", Content: content}
	}
	request, err := http.NewRequestWithContext(ctx, r.Method, baseURL+r.Path, bytes.NewReader(rawBody.Content))
	if err != nil {
		return nil, fmt.Errorf("build %s %s: %w", r.Method, r.Path, err)
	}
	request.Header.Set("Content-Type", rawBody.ContentType)
	request.Header.Set("Authorization", "Bearer "+r.Token)
	if r.AcceptGzip {
		request.Header.Set("Accept-Encoding", "gzip")
	}
	return request, nil
}

// Send sends r to baseURL and returns the response body. A status other than 2xx is a *StatusError.
func (r Request) Send(ctx context.Context, baseURL string) ([]byte, error) {
	request, err := r.Build(ctx, baseURL)
	if err != nil {
		return nil, err
	}
	response, err := httpClient.Do(request)
	if err != nil {
		return nil, err
	}
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	if err == nil && response.StatusCode >= http.StatusMultipleChoices {
		err = &StatusError{Method: r.Method, Path: r.Path, Status: response.StatusCode, Body: body}
	}
	return body, err
}
