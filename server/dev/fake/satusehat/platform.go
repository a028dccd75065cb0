// Package satusehat is a stand-in for the national health data platform. It keeps its resources in memory.
//
// Every organization ID has the credentials that BuildCredentials returns. Every national ID belongs to one person,
// except those that end in UnknownSuffix or AmbiguousSuffix.
package satusehat

import (
	"net/http"
	"net/http/httptest"
	"slices"
	"sync"
	"time"
)

// Suffixes of the national IDs that match no person, and two.
const (
	UnknownSuffix   = "0000"
	AmbiguousSuffix = "2222"
)

// Fault is a failure mode of the FHIR API.
type Fault string

// The failure modes. The zero value is normal operation.
const (
	// FaultUnavailable answers 503 in plain text.
	FaultUnavailable Fault = "unavailable"
	// FaultRateLimited answers 429.
	FaultRateLimited Fault = "rateLimited"
	// FaultForbidden answers 403 in HTML.
	FaultForbidden Fault = "forbidden"
	// FaultConsentRequired refuses every write for lack of the patient's consent.
	FaultConsentRequired Fault = "consentRequired"
	// FaultResponseLost stores a write, and closes the connection without a response.
	FaultResponseLost Fault = "responseLost"
	// FaultResponseDelayed stores a write, and withholds the response until the client disconnects.
	FaultResponseDelayed Fault = "responseDelayed"
)

// Faults lists every failure mode.
var Faults = []Fault{FaultUnavailable, FaultRateLimited, FaultForbidden, FaultConsentRequired, FaultResponseLost, FaultResponseDelayed}

// Options changes how the platform treats one organization.
type Options struct {
	Fault Fault
	// FaultResourceType limits Fault to the requests for one resource type.
	FaultResourceType string
	// AddsSuppressedEntries adds to each search result an entry that stands for a resource withheld by privacy rules.
	AddsSuppressedEntries bool

	// The real platform's behaviour in the following respects is unconfirmed.

	// AcceptsDuplicates stores a repeated identifier again, for every type but Location.
	AcceptsDuplicates bool
	// SearchDelay is the time after which a created resource appears in searches.
	SearchDelay time.Duration
	// PageSize, if not 0, splits search results into pages linked by the relation next.
	PageSize int
}

// Resource is a FHIR resource as decoded from JSON.
type Resource = map[string]any

// Usage counts an organization's requests.
type Usage struct {
	TokenRequestCount int
	// RequestTimes holds the system time of each FHIR request.
	RequestTimes []time.Time
}

type organization struct {
	id          string
	options     Options
	usage       Usage
	lockedUntil time.Time
	resources   []*storedResource
	// byReference holds every valid reference target, such as "Patient/P01". A person's value is nil.
	byReference map[string]*storedResource
}

type storedResource struct {
	content   Resource
	createdAt time.Time
}

// Platform is the running stand-in.
type Platform struct {
	*httptest.Server

	mutex         sync.Mutex
	now           func() time.Time
	organizations map[string]*organization
	tokens        map[string]token
}

// Start starts a Platform on loopback.
func Start() *Platform {
	p := &Platform{now: time.Now, organizations: map[string]*organization{}, tokens: map[string]token{}}
	router := http.NewServeMux()
	router.HandleFunc("POST /oauth2/v1/accesstoken", p.issueToken)
	router.Handle("GET /fhir-r4/v1/Organization/{id}", p.serveFHIR(readOrganization))
	router.Handle("GET /fhir-r4/v1/{type}", p.serveFHIR(p.searchResources))
	router.Handle("POST /fhir-r4/v1/{type}", p.serveFHIR(p.createResource))
	router.Handle("PUT /fhir-r4/v1/{type}/{id}", p.serveFHIR(p.updateResource))
	p.Server = httptest.NewServer(router)
	return p
}

// SetClock replaces the clock of token expiry, lockout, search delay and the check for future times.
func (p *Platform) SetClock(now func() time.Time) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.now = now
}

// SetOptions replaces the options of organizationID.
func (p *Platform) SetOptions(organizationID string, options Options) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.getOrganization(organizationID).options = options
}

// GetUsage returns the request counts of organizationID.
func (p *Platform) GetUsage(organizationID string) Usage {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	usage := p.getOrganization(organizationID).usage
	usage.RequestTimes = slices.Clone(usage.RequestTimes)
	return usage
}

// ListResources returns the resources of organizationID in the order of their creation. The caller must not change them.
func (p *Platform) ListResources(organizationID string) []Resource {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	resources := []Resource{}
	for _, stored := range p.getOrganization(organizationID).resources {
		resources = append(resources, stored.content)
	}
	return resources
}

// RestoreResource makes an ID from an earlier run of the stand-in valid again, without its content.
func (p *Platform) RestoreResource(organizationID, resourceType, id string) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	caller := p.getOrganization(organizationID)
	if _, exists := caller.byReference[resourceType+"/"+id]; !exists {
		caller.byReference[resourceType+"/"+id] = &storedResource{}
	}
}

func (p *Platform) getOrganization(id string) *organization {
	if p.organizations[id] == nil {
		p.organizations[id] = &organization{id: id, byReference: map[string]*storedResource{"Organization/" + id: nil}}
	}
	return p.organizations[id]
}
