// Package national sends closed visits to SATUSEHAT, the national health data platform, as FHIR R4 resources.
// A visit becomes a FHIR Encounter, and a signed note becomes a ClinicalImpression and a CarePlan.
package national

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"strings"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"
	"golang.org/x/time/rate"

	"selasar.id/server/api"
	"selasar.id/server/internal/credential"
	"selasar.id/server/internal/store"
	"selasar.id/server/internal/syncjob"
)

// Config holds the operator's settings for the platform.
type Config struct {
	// BaseURL is the platform's origin. If it is empty, nothing is sent and every facility is not connected.
	BaseURL string `env:"BASE_URL"`
	// RequestsPerSecond limits the FHIR requests of each facility.
	RequestsPerSecond float64       `env:"REQUESTS_PER_SECOND" envDefault:"5"`
	RequestTimeout    time.Duration `env:"REQUEST_TIMEOUT"     envDefault:"20s"`
}

// Service manages each facility's connection to the platform, and handles its national sync jobs.
type Service struct {
	pool        *pgxpool.Pool
	config      Config
	credentials *credential.Store
	httpClient  *http.Client
	now         func() time.Time

	mutex   sync.Mutex
	clients map[uuid.UUID]*client
}

// NewService returns a Service.
func NewService(pool *pgxpool.Pool, config Config, credentials *credential.Store, now func() time.Time) *Service {
	config.BaseURL = strings.TrimRight(config.BaseURL, "/")
	httpClient := &http.Client{
		Timeout: config.RequestTimeout,
		// Following a redirect would send credentials or patient data to another address.
		CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
	}
	return &Service{pool: pool, config: config, credentials: credentials, httpClient: httpClient, now: now, clients: map[uuid.UUID]*client{}}
}

// getClient returns the facility's client, which keeps its token and rate limit until the credentials change.
func (s *Service) getClient(ctx context.Context, facilityID uuid.UUID) (*client, error) {
	queries := store.New(s.pool)
	organizationID, err := queries.GetNationalOrgID(ctx, facilityID)
	if err != nil {
		return nil, fmt.Errorf("get organization ID of facility %s: %w", facilityID, err)
	}
	var secrets clientCredentials
	err = s.credentials.Load(ctx, queries, facilityID, api.SyncTargetNational, &secrets)
	if errors.Is(err, credential.ErrNotConfigured) || organizationID == nil || s.config.BaseURL == "" {
		return nil, &syncjob.Failure{Reason: api.SyncFailureReasonNotConnected}
	}
	if err != nil {
		return nil, err
	}

	s.mutex.Lock()
	defer s.mutex.Unlock()
	if cached := s.clients[facilityID]; cached != nil && cached.credentials == secrets && cached.organizationID == *organizationID {
		return cached, nil
	}
	s.clients[facilityID] = &client{
		baseURL: s.config.BaseURL, httpClient: s.httpClient, now: s.now, organizationID: *organizationID, credentials: secrets,
		limiter: rate.NewLimiter(rate.Limit(s.config.RequestsPerSecond), 1),
	}
	return s.clients[facilityID], nil
}
