package national

import (
	"bytes"
	"context"
	"crypto/sha256"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"slices"
	"strings"

	"github.com/jackc/pgx/v5"

	"selasar.id/server/api"
	"selasar.id/server/internal/store"
)

// resourceKey identifies a resource by its FHIR type and by a value that is derived from a local row.
type resourceKey struct {
	resourceType string
	localKey     string
}

// mapping is what the database records about a resource on the platform.
type mapping struct {
	// isAttempted is set once a POST may have reached the platform.
	isAttempted bool
	remoteID    string
	contentHash []byte
}

// upsertResource makes the platform hold exactly one resource with key and content, and returns its ID.
// It sends no request if the same content has been sent before.
func (s *submission) upsertResource(ctx context.Context, key resourceKey, content object) (string, error) {
	content["resourceType"], content["identifier"] = key.resourceType, []identifier{s.buildIdentifier(key)}
	encoded, err := json.Marshal(content)
	if err != nil {
		return "", fmt.Errorf("encode %s: %w", key.resourceType, err)
	}
	contentHash := sha256.Sum256(encoded)

	known, err := s.resolveMapping(ctx, key)
	if err != nil {
		return "", err
	}
	switch {
	case known.remoteID == "":
		known.remoteID, err = s.createResource(ctx, key, content)
	case bytes.Equal(known.contentHash, contentHash[:]):
		return known.remoteID, nil
	default:
		err = s.updateResource(ctx, key, known.remoteID, content)
	}
	if err != nil {
		return "", err
	}
	return known.remoteID, s.saveMapping(ctx, key, &known.remoteID, contentHash[:])
}

// resolveMapping returns the mapping of key. If the result of an earlier POST is unknown, it searches the platform.
func (s *submission) resolveMapping(ctx context.Context, key resourceKey) (mapping, error) {
	known, err := s.getMapping(ctx, key)
	if err != nil || !known.isAttempted || known.remoteID != "" {
		return known, err
	}
	known.remoteID, err = s.findResource(ctx, key)
	return known, err
}

func (s *submission) createResource(ctx context.Context, key resourceKey, content object) (string, error) {
	if err := s.saveMapping(ctx, key, nil, nil); err != nil {
		return "", err
	}
	remoteID, createErr := s.client.exchangeResource(ctx, http.MethodPost, key.resourceType, "", content)
	if !hasReason(createErr, api.SyncFailureReasonConfirmationPending) {
		return remoteID, createErr
	}
	// The platform reports a duplicate without its ID, and its search can lag behind its writes.
	remoteID, err := s.findResource(ctx, key)
	switch {
	case err != nil:
		return "", err
	case remoteID == "":
		return "", createErr
	default:
		return remoteID, s.updateResource(ctx, key, remoteID, content)
	}
}

// updateResource clears the hash first, because the platform's content is unknown if the response is lost.
func (s *submission) updateResource(ctx context.Context, key resourceKey, remoteID string, content object) error {
	if err := s.saveMapping(ctx, key, &remoteID, nil); err != nil {
		return err
	}
	content["id"] = remoteID
	_, err := s.client.exchangeResource(ctx, http.MethodPut, key.resourceType, remoteID, content)
	return err
}

// findResource returns the platform's ID of key, or "" if the search has no match.
// Only Encounter and Location can be searched by identifier.
func (s *submission) findResource(ctx context.Context, key resourceKey) (string, error) {
	expected := s.buildIdentifier(key)
	query := url.Values{"encounter": {s.encounterID}}
	if key.resourceType == "Encounter" || key.resourceType == "Location" {
		query = url.Values{"identifier": {expected.System + "|" + expected.Value}}
	}
	matches, err := s.client.searchResources(ctx, key.resourceType, query)
	if err != nil {
		return "", err
	}
	for _, match := range matches {
		if slices.Contains(match.Identifier, expected) {
			return match.ID, nil
		}
	}
	return "", nil
}

func (s *submission) buildIdentifier(key resourceKey) identifier {
	return identifier{System: "http://sys-ids.kemkes.go.id/" + strings.ToLower(key.resourceType) + "/" + s.client.organizationID, Value: key.localKey}
}

func (s *submission) getMapping(ctx context.Context, key resourceKey) (mapping, error) {
	row, err := s.queries.GetNationalResource(ctx, store.GetNationalResourceParams{
		FacilityID: s.visit.FacilityID, OrganizationID: s.client.organizationID, ResourceType: key.resourceType, LocalKey: key.localKey,
	})
	switch {
	case errors.Is(err, pgx.ErrNoRows):
		return mapping{}, nil
	case err != nil:
		return mapping{}, fmt.Errorf("get %s mapping: %w", key.resourceType, err)
	case row.RemoteID == nil:
		return mapping{isAttempted: true}, nil
	default:
		return mapping{isAttempted: true, remoteID: *row.RemoteID, contentHash: row.ContentHash}, nil
	}
}

func (s *submission) saveMapping(ctx context.Context, key resourceKey, remoteID *string, contentHash []byte) error {
	err := s.queries.UpsertNationalResource(ctx, store.UpsertNationalResourceParams{
		FacilityID: s.visit.FacilityID, OrganizationID: s.client.organizationID, ResourceType: key.resourceType, LocalKey: key.localKey,
		RemoteID: remoteID, ContentHash: contentHash,
	})
	if err != nil {
		return fmt.Errorf("save %s mapping: %w", key.resourceType, err)
	}
	return nil
}
