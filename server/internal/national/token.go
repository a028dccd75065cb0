package national

import (
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"time"

	"selasar.id/server/api"
)

const (
	tokenRenewalMargin = time.Minute
	// tokenRetryDelay is the platform's lockout after a failed token request.
	tokenRetryDelay = time.Minute
)

type clientCredentials struct {
	ClientID     string `json:"clientId"`
	ClientSecret string `json:"clientSecret"`
}

// tokenResult is the result of the last token request. It is reused until validUntil, even if it is an error.
type tokenResult struct {
	accessToken string
	err         error
	validUntil  time.Time
}

// getToken returns the cached token, or requests a new one if it has expired or equals rejectedToken.
func (c *client) getToken(ctx context.Context, rejectedToken string) (string, error) {
	c.tokenMutex.Lock()
	defer c.tokenMutex.Unlock()
	isRejected := rejectedToken != "" && c.token.accessToken == rejectedToken
	if c.now().Before(c.token.validUntil) && !isRejected {
		return c.token.accessToken, c.token.err
	}
	accessToken, lifetime, err := c.requestToken(ctx)
	c.token = tokenResult{accessToken: accessToken, err: err, validUntil: c.now().Add(lifetime - tokenRenewalMargin)}
	if err != nil {
		c.token.validUntil = c.now().Add(tokenRetryDelay)
	}
	return accessToken, err
}

func (c *client) requestToken(ctx context.Context) (accessToken string, lifetime time.Duration, err error) {
	form := url.Values{"client_id": {c.credentials.ClientID}, "client_secret": {c.credentials.ClientSecret}}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, c.baseURL+"/oauth2/v1/accesstoken?grant_type=client_credentials", strings.NewReader(form.Encode()))
	if err != nil {
		return "", 0, fmt.Errorf("build token request: %w", err)
	}
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
	result, err := c.sendRequest(request)
	switch {
	case err != nil:
		return "", 0, err
	case result.status == http.StatusBadRequest || result.status == http.StatusForbidden:
		return "", 0, result.buildFailure(api.SyncFailureReasonCredentialsRejected)
	case result.status != http.StatusOK:
		return "", 0, result.classifyFailure()
	}

	var body struct {
		AccessToken string `json:"access_token"`
		// The platform sends numbers as strings. json.Number accepts both forms.
		ExpiresIn json.Number `json:"expires_in"`
	}
	if err := json.Unmarshal(result.body, &body); err != nil || body.AccessToken == "" {
		return "", 0, result.buildFailure(api.SyncFailureReasonUnreachable)
	}
	seconds, err := body.ExpiresIn.Int64()
	if err != nil {
		return "", 0, result.buildFailure(api.SyncFailureReasonUnreachable)
	}
	return body.AccessToken, time.Duration(seconds) * time.Second, nil
}
