// Package bpjs is a client of BPJS Kesehatan's VClaim 2.0 (hospitals) and PCare (primary clinics).
//
// Its errors never hold a URL or a response body, because both contain patient identifiers.
package bpjs

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"regexp"
	"strconv"
	"strings"
	"time"
)

const maxResponseBytes = 1 << 20

// Service is one of BPJS's APIs.
type Service string

// The supported services.
const (
	ServiceVClaim Service = "vclaim"
	ServicePCare  Service = "pcare"
)

// Errors that callers distinguish. A refusal of one request is a RejectionError.
var (
	ErrUnavailable  = errors.New("BPJS is unavailable")
	ErrUnauthorized = errors.New("BPJS refused the credentials or the base URL is wrong")
)

// RejectionError is a business refusal. Message is BPJS's Indonesian text for staff, and may name a patient.
type RejectionError struct {
	Code    string
	Message string
}

func (e *RejectionError) Error() string { return "BPJS rejected the request with code " + e.Code }

var (
	authenticationPattern = regexp.MustCompile(`(?i)signature|unauthori[sz]ed|consumer|user_?key|authenticat`)
	notFoundPattern       = regexp.MustCompile(`(?i)tidak (ditemukan|terdaftar|ada)`)
)

// httpClient does not follow redirects, which would forward the credential headers.
var httpClient = &http.Client{CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse }}

// Client calls one service with one facility's credentials.
type Client struct {
	Service     Service
	BaseURL     string
	Credentials Credentials
	// Timeout limits each call. There are no retries.
	Timeout time.Duration
}

// envelope matches both spellings of metaData, because encoding/json ignores the case of keys.
type envelope struct {
	MetaData struct {
		// Code is a string in VClaim and a number in PCare.
		Code    json.Number `json:"code"`
		Message string      `json:"message"`
	} `json:"metaData"`
	Response json.RawMessage `json:"response"`
}

// callAPI sends body, if it is not nil, as JSON, and decodes the decrypted response into result, if it is not nil.
func (c Client) callAPI(ctx context.Context, method, path string, body, result any) error {
	timestamp := strconv.FormatInt(time.Now().Unix(), 10)
	status, content, err := c.sendRequest(ctx, method, path, timestamp, body)
	if err != nil {
		return fmt.Errorf("%w: %w", ErrUnavailable, err)
	}
	response, err := c.parseEnvelope(status, content)
	if err != nil || result == nil {
		return err
	}
	var ciphertext string
	if json.Unmarshal(response, &ciphertext) != nil {
		return fmt.Errorf("%w: the response field is not a string", ErrUnavailable)
	}
	plaintext, err := c.Credentials.DecryptResponse(ciphertext, timestamp)
	if err != nil {
		return fmt.Errorf("%w: %w", ErrUnavailable, err)
	}
	if json.Unmarshal([]byte(plaintext), result) != nil {
		return fmt.Errorf("%w: the decrypted response is not the expected JSON", ErrUnavailable)
	}
	return nil
}

func (c Client) sendRequest(ctx context.Context, method, path, timestamp string, body any) (status int, content []byte, err error) {
	ctx, cancel := context.WithTimeout(ctx, c.Timeout)
	defer cancel()

	header := c.Credentials.BuildHeader(c.Service, timestamp)
	if body != nil {
		if content, err = json.Marshal(body); err != nil {
			return 0, nil, fmt.Errorf("encode request: %w", err)
		}
		// VClaim answers a JSON body that is labelled application/json with an HTML error page.
		header.Set("Content-Type", "application/x-www-form-urlencoded")
	}
	request, err := http.NewRequestWithContext(ctx, method, strings.TrimSuffix(c.BaseURL, "/")+path, bytes.NewReader(content))
	if err != nil {
		return 0, nil, removeURL(err)
	}
	request.Header = header
	response, err := httpClient.Do(request)
	if err != nil {
		return 0, nil, removeURL(err)
	}
	defer response.Body.Close()
	content, err = io.ReadAll(io.LimitReader(response.Body, maxResponseBytes))
	return response.StatusCode, content, err
}

func removeURL(err error) error {
	if urlError, ok := errors.AsType[*url.Error](err); ok {
		return urlError.Err
	}
	return err
}

// parseEnvelope returns the response field of a successful reply. The HTTP status alone never signals success.
func (c Client) parseEnvelope(status int, content []byte) (json.RawMessage, error) {
	var reply envelope
	switch {
	case status == http.StatusUnauthorized || status == http.StatusForbidden || status == http.StatusNotFound:
		return nil, fmt.Errorf("%w: HTTP status %d", ErrUnauthorized, status)
	case status == http.StatusNoContent && c.Service == ServicePCare:
		return nil, &RejectionError{Code: "204"}
	case isTransientCode(strconv.Itoa(status)) || json.Unmarshal(content, &reply) != nil:
		return nil, fmt.Errorf("%w: HTTP status %d without a usable envelope", ErrUnavailable, status)
	}
	code, message := reply.MetaData.Code.String(), reply.MetaData.Message
	switch {
	case code == "200":
		return reply.Response, nil
	case code == "401" || code == "403" || authenticationPattern.MatchString(message):
		return nil, fmt.Errorf("%w: envelope code %s", ErrUnauthorized, code)
	case isTransientCode(code):
		return nil, fmt.Errorf("%w: envelope code %q", ErrUnavailable, code)
	default:
		return nil, &RejectionError{Code: code, Message: message}
	}
}

func isTransientCode(code string) bool {
	return code == "" || code == "0" || code == "408" || code == "429" || strings.HasPrefix(code, "5")
}

// IsNotFound reports whether err is BPJS's answer that the participant or SEP does not exist.
func IsNotFound(err error) bool {
	rejection, ok := errors.AsType[*RejectionError](err)
	return ok && (rejection.Code == "204" || notFoundPattern.MatchString(rejection.Message))
}
