package satusehat

import (
	"crypto/rand"
	"net/http"
	"strconv"
	"strings"
	"time"

	"selasar.id/server/api"
)

const (
	// TokenLifetime is the lifetime that the production platform has been seen to give.
	TokenLifetime   = 14399 * time.Second
	lockoutDuration = time.Minute
	clientIDPrefix  = "client-"
)

type token struct {
	organizationID string
	expiresAt      time.Time
}

// BuildCredentials returns the only credentials that are valid for organizationID.
func BuildCredentials(organizationID string) api.NationalCredentialsInput {
	return api.NationalCredentialsInput{OrganizationID: organizationID, ClientID: clientIDPrefix + organizationID, ClientSecret: "secret-" + organizationID}
}

// ExpireTokens invalidates every token before its announced expiry.
func (p *Platform) ExpireTokens() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	clear(p.tokens)
}

func (p *Platform) issueToken(writer http.ResponseWriter, request *http.Request) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	clientID := request.PostFormValue("client_id")
	caller := p.getOrganization(strings.TrimPrefix(clientID, clientIDPrefix))
	caller.usage.TokenRequestCount++
	expected := BuildCredentials(caller.id)

	switch {
	case p.now().Before(caller.lockedUntil):
		reply{http.StatusTooManyRequests, "limited to 1 request per minute after a failed attempt"}.write(writer)
	case request.URL.Query().Get("grant_type") != "client_credentials":
		reply{http.StatusBadRequest, Resource{"ErrorCode": "invalid_request", "Error": "Required param : grant_type"}}.write(writer)
	case clientID != expected.ClientID || request.PostFormValue("client_secret") != expected.ClientSecret:
		caller.lockedUntil = p.now().Add(lockoutDuration)
		reply{http.StatusUnauthorized, Resource{"ErrorCode": "invalid_client", "Error": "Client credentials are invalid"}}.write(writer)
	default:
		accessToken := rand.Text()
		p.tokens[accessToken] = token{organizationID: caller.id, expiresAt: p.now().Add(TokenLifetime)}
		reply{http.StatusOK, Resource{
			"access_token": accessToken, "token_type": "BearerToken", "status": "approved",
			"expires_in": strconv.Itoa(int(TokenLifetime.Seconds())), "issued_at": strconv.FormatInt(p.now().UnixMilli(), 10),
		}}.write(writer)
	}
}

// authenticate returns the organization of the request's token, or nil.
func (p *Platform) authenticate(request *http.Request) *organization {
	accessToken, isBearer := strings.CutPrefix(request.Header.Get("Authorization"), "Bearer ")
	if issued := p.tokens[accessToken]; isBearer && p.now().Before(issued.expiresAt) {
		return p.getOrganization(issued.organizationID)
	}
	return nil
}
