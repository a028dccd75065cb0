package national

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"sync"
	"time"

	"golang.org/x/time/rate"

	"selasar.id/server/api"
	"selasar.id/server/internal/syncjob"
)

const maxResponseBytes = 16 << 20

// errUnreachable replaces a transport error, whose text holds the URL and so can hold a national ID.
var errUnreachable = &syncjob.Failure{Reason: api.SyncFailureReasonUnreachable}

// client calls the FHIR API as one organization. Every error that the platform causes is a *syncjob.Failure.
type client struct {
	baseURL        string
	organizationID string
	credentials    clientCredentials
	httpClient     *http.Client
	limiter        *rate.Limiter
	now            func() time.Time

	tokenMutex sync.Mutex
	token      tokenResult
}

// storedResource holds the fields that are read from a resource of the platform.
type storedResource struct {
	ResourceType string
	ID           string
	Identifier   []identifier
}

type identifier struct {
	System string `json:"system"`
	Value  string `json:"value"`
}

type searchBundle struct {
	ResourceType string
	Entry        []struct{ Resource storedResource }
	Link         []struct{ Relation, URL string }
}

// exchangeResource sends content, or no body if it is nil, and returns the ID of the resource in the response.
func (c *client) exchangeResource(ctx context.Context, method, resourceType, id string, content object) (string, error) {
	path := resourceType
	if id != "" {
		path += "/" + url.PathEscape(id)
	}
	var stored storedResource
	if err := c.callAPI(ctx, method, path, content, &stored); err != nil {
		return "", err
	}
	if stored.ResourceType != resourceType || stored.ID == "" {
		return "", &syncjob.Failure{Reason: api.SyncFailureReasonConfirmationPending}
	}
	return stored.ID, nil
}

// searchResources returns the matches on every page, without the entries that stand for suppressed resources.
func (c *client) searchResources(ctx context.Context, resourceType string, query url.Values) ([]storedResource, error) {
	var matches []storedResource
	for pageQuery := query.Encode(); pageQuery != ""; {
		var bundle searchBundle
		if err := c.callAPI(ctx, http.MethodGet, resourceType+"?"+pageQuery, nil, &bundle); err != nil {
			return nil, err
		}
		if bundle.ResourceType != "Bundle" {
			return nil, errUnreachable
		}
		for _, entry := range bundle.Entry {
			if entry.Resource.ResourceType == resourceType {
				matches = append(matches, entry.Resource)
			}
		}
		pageQuery = bundle.getNextPageQuery()
	}
	return matches, nil
}

// getNextPageQuery uses only the link's query, because the platform's links can name an internal host.
func (b searchBundle) getNextPageQuery() string {
	for _, link := range b.Link {
		if address, err := url.Parse(link.URL); err == nil && link.Relation == "next" && len(b.Entry) > 0 {
			return address.RawQuery
		}
	}
	return ""
}

// callAPI sends one FHIR request and decodes a successful response into result. After a 401 it renews the token once.
func (c *client) callAPI(ctx context.Context, method, path string, content object, result any) error {
	token, err := c.getToken(ctx, "")
	if err != nil {
		return err
	}
	answer, err := c.sendAuthorized(ctx, method, path, content, token)
	if err == nil && answer.status == http.StatusUnauthorized && !answer.containsText("noapiproductmatchfound") {
		if token, err = c.getToken(ctx, token); err == nil {
			answer, err = c.sendAuthorized(ctx, method, path, content, token)
		}
	}
	if err != nil {
		return err
	}
	if answer.status >= http.StatusMultipleChoices || json.Unmarshal(answer.body, result) != nil {
		return answer.classifyFailure()
	}
	return nil
}

func (c *client) sendAuthorized(ctx context.Context, method, path string, content object, token string) (response, error) {
	var body bytes.Buffer
	if content != nil {
		if err := json.NewEncoder(&body).Encode(content); err != nil {
			return response{}, fmt.Errorf("encode resource: %w", err)
		}
	}
	request, err := http.NewRequestWithContext(ctx, method, c.baseURL+"/fhir-r4/v1/"+path, &body)
	if err != nil {
		return response{}, errUnreachable
	}
	request.Header.Set("Authorization", "Bearer "+token)
	request.Header.Set("Content-Type", "application/json")
	if err := c.limiter.Wait(ctx); err != nil {
		return response{}, &syncjob.Failure{Reason: api.SyncFailureReasonRateLimited}
	}
	return c.sendRequest(request)
}

func (c *client) sendRequest(request *http.Request) (response, error) {
	answer, err := c.httpClient.Do(request)
	if err != nil {
		return response{}, errUnreachable
	}
	defer answer.Body.Close()
	body, err := io.ReadAll(io.LimitReader(answer.Body, maxResponseBytes))
	if err != nil {
		return response{}, errUnreachable
	}
	return response{status: answer.StatusCode, body: body}, nil
}
