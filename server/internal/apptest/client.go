package apptest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"selasar.id/server/api"
	"selasar.id/server/dev/fixture"
)

// Client sends requests to the router as one user.
type Client struct {
	fixture.Member
	// ForwardedFor is sent as X-Forwarded-For unless it is empty.
	ForwardedFor string

	handler http.Handler
}

// RawBody is a request body that is sent as it is, instead of being encoded as JSON.
type RawBody struct {
	ContentType string
	Content     []byte
}

// Response is a response that has been checked against openapi.yaml.
type Response struct {
	// OperationID names the operation that the request matched.
	OperationID string
	Status      int
	Header      http.Header
	Body        []byte
	// Error is the decoded body of a response with status 400 or above.
	Error api.Error
}

var loadDocumentRouter = sync.OnceValues(func() (routers.Router, error) {
	document, err := openapi3.NewLoader().LoadFromData(api.Document)
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(document)
})

// Send sends one request. body is nil, a RawBody, or a value to encode as JSON. It may be called from any goroutine.
func (c *Client) Send(t *testing.T, method, path string, body any) Response {
	t.Helper()
	rawBody, isRaw := body.(RawBody)
	if !isRaw && body != nil {
		content, err := json.Marshal(body)
		assert.NoError(t, err)
		rawBody = RawBody{ContentType: "application/json", Content: content}
	}
	request := httptest.NewRequestWithContext(t.Context(), method, path, bytes.NewReader(rawBody.Content))
	request.Header.Set("Content-Type", rawBody.ContentType)
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	if c.ForwardedFor != "" {
		request.Header.Set("X-Forwarded-For", c.ForwardedFor)
	}
	recorder := httptest.NewRecorder()
	c.handler.ServeHTTP(recorder, request)

	response := Response{Status: recorder.Code, Header: recorder.Header(), Body: recorder.Body.Bytes()}
	if response.Status >= http.StatusBadRequest && isJSON(response) {
		assert.NoError(t, json.Unmarshal(response.Body, &response.Error))
	}
	operationID, err := validateResponse(request, response)
	assert.NoError(t, err, "response of %s %s does not match openapi.yaml", method, path)
	response.OperationID = operationID
	return response
}

func isJSON(response Response) bool {
	return strings.HasPrefix(response.Header.Get("Content-Type"), "application/json")
}

func validateResponse(request *http.Request, response Response) (operationID string, err error) {
	router, err := loadDocumentRouter()
	if err != nil {
		return "", err
	}
	route, pathParams, err := router.FindRoute(request)
	if err != nil {
		return "", err
	}
	return route.Operation.OperationID, openapi3filter.ValidateResponse(request.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParams, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Body:                   io.NopCloser(bytes.NewReader(response.Body)),
		Options:                &openapi3filter.Options{ExcludeResponseBody: !isJSON(response)},
	})
}

// RequireSuccess fails the test unless the status is 2xx.
func (r Response) RequireSuccess(t *testing.T) {
	t.Helper()
	require.Less(t, r.Status, http.StatusMultipleChoices, "%s: %s", r.OperationID, r.Body)
}

// RequireError fails the test unless the response has status and the error code.
func (r Response) RequireError(t *testing.T, status int, code string) {
	t.Helper()
	require.Equal(t, status, r.Status, "%s: %s", r.OperationID, r.Body)
	require.Equal(t, code, r.Error.Code, "%s: %s", r.OperationID, r.Body)
}

// RequireFieldError fails the test unless the response is a validation error whose first field is field with code.
func (r Response) RequireFieldError(t *testing.T, field, code string) {
	t.Helper()
	r.RequireError(t, http.StatusBadRequest, "invalidInput")
	require.NotNil(t, r.Error.Fields, "%s", r.Body)
	first := (*r.Error.Fields)[0]
	require.Equal(t, []string{field, code}, []string{first.Field, first.Code})
}

// Decode requires a 2xx response and returns its body.
func Decode[Body any](t *testing.T, response Response) Body {
	t.Helper()
	response.RequireSuccess(t)
	var body Body
	require.NoError(t, json.Unmarshal(response.Body, &body))
	return body
}

// Get sends a GET request that must succeed, and returns the decoded response.
func Get[Body any](t *testing.T, client *Client, path string) Body {
	t.Helper()
	return Decode[Body](t, client.Send(t, http.MethodGet, path, nil))
}

// Post sends a POST request that must succeed, and returns the decoded response.
func Post[Body any](t *testing.T, client *Client, path string, body any) Body {
	t.Helper()
	return Decode[Body](t, client.Send(t, http.MethodPost, path, body))
}

// Put sends a PUT request that must succeed, and returns the decoded response.
func Put[Body any](t *testing.T, client *Client, path string, body any) Body {
	t.Helper()
	return Decode[Body](t, client.Send(t, http.MethodPut, path, body))
}

// CountStatuses returns the number of responses with each status.
func CountStatuses(responses []Response) map[int]int {
	counts := map[int]int{}
	for _, response := range responses {
		counts[response.Status]++
	}
	return counts
}
