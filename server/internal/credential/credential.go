// Package credential stores each facility's secrets for outside systems, encrypted with AES-256-GCM.
package credential

import (
	"context"
	"crypto/aes"
	"crypto/cipher"
	"crypto/hkdf"
	"crypto/sha256"
	"encoding/json"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"selasar.id/server/api"
	"selasar.id/server/internal/store"
)

const keyByteCount = 32

// ErrNotConfigured means that the facility has no usable credentials for the target.
var ErrNotConfigured = errors.New("credentials are not configured")

// Store encrypts and decrypts credentials.
type Store struct {
	aead cipher.AEAD
}

// NewStore returns a Store whose key is derived from encryptionKey.
func NewStore(encryptionKey string) (*Store, error) {
	key, err := hkdf.Key(sha256.New, []byte(encryptionKey), nil, "facility credentials", keyByteCount)
	if err != nil {
		return nil, fmt.Errorf("derive credential key: %w", err)
	}
	block, err := aes.NewCipher(key)
	if err != nil {
		return nil, fmt.Errorf("create credential cipher: %w", err)
	}
	aead, err := cipher.NewGCMWithRandomNonce(block)
	return &Store{aead: aead}, err
}

// Save replaces the facility's credentials for target with the JSON encoding of credentials.
func (s *Store) Save(ctx context.Context, queries *store.Queries, facilityID uuid.UUID, target api.SyncTarget, credentials any) error {
	plaintext, err := json.Marshal(credentials)
	if err != nil {
		return fmt.Errorf("encode %s credentials: %w", target, err)
	}
	ciphertext := s.aead.Seal(nil, nil, plaintext, buildAssociatedData(facilityID, target))
	if err := queries.UpsertCredentials(ctx, store.UpsertCredentialsParams{FacilityID: facilityID, Target: string(target), Ciphertext: ciphertext}); err != nil {
		return fmt.Errorf("store %s credentials of facility %s: %w", target, facilityID, err)
	}
	return nil
}

// Load decodes the facility's credentials for target into the pointer credentials. The error wraps ErrNotConfigured
// if there are none, or if they were encrypted with another key, so that the admin is asked to enter them again.
func (s *Store) Load(ctx context.Context, queries *store.Queries, facilityID uuid.UUID, target api.SyncTarget, credentials any) error {
	ciphertext, err := queries.GetCredentials(ctx, store.GetCredentialsParams{FacilityID: facilityID, Target: string(target)})
	if errors.Is(err, pgx.ErrNoRows) {
		return ErrNotConfigured
	}
	if err != nil {
		return fmt.Errorf("get %s credentials of facility %s: %w", target, facilityID, err)
	}
	plaintext, err := s.aead.Open(nil, nil, ciphertext, buildAssociatedData(facilityID, target))
	if err != nil {
		return fmt.Errorf("%w: ENCRYPTION_KEY does not decrypt the %s credentials of facility %s", ErrNotConfigured, target, facilityID)
	}
	return json.Unmarshal(plaintext, credentials)
}

// buildAssociatedData binds a ciphertext to its row, so that a copy in another row does not decrypt.
func buildAssociatedData(facilityID uuid.UUID, target api.SyncTarget) []byte {
	return append(facilityID[:], target...)
}
