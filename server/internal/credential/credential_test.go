package credential_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"selasar.id/server/api"
	"selasar.id/server/internal/apptest"
	"selasar.id/server/internal/credential"
	"selasar.id/server/internal/store"
)

const (
	secret        = "rahasia-fasilitas"
	encryptionKey = "the-first-encryption-key-0123456789"
)

func newStore(t *testing.T, key string) *credential.Store {
	t.Helper()
	created, err := credential.NewStore(key)
	require.NoError(t, err)
	return created
}

func createFacilityWithSecret(t *testing.T) (*apptest.Facility, *store.Queries) {
	t.Helper()
	f := apptest.NewFacility(t)
	queries := store.New(f.Server.Pool)
	require.NoError(t, newStore(t, encryptionKey).Save(t.Context(), queries, f.ID, api.SyncTargetNational, secret))
	return f, queries
}

func TestLoadReturnsSavedCredentials(t *testing.T) {
	t.Parallel()
	f, queries := createFacilityWithSecret(t)

	var loaded string
	require.NoError(t, newStore(t, encryptionKey).Load(t.Context(), queries, f.ID, api.SyncTargetNational, &loaded))
	require.Equal(t, secret, loaded)
}

func TestDatabaseHoldsNoPlaintext(t *testing.T) {
	t.Parallel()
	f, queries := createFacilityWithSecret(t)

	ciphertext, err := queries.GetCredentials(t.Context(), store.GetCredentialsParams{FacilityID: f.ID, Target: "national"})

	require.NoError(t, err)
	require.NotContains(t, string(ciphertext), secret)
}

func TestAnotherKeyReadsAsNotConfigured(t *testing.T) {
	t.Parallel()
	f, queries := createFacilityWithSecret(t)
	otherStore := newStore(t, "another-encryption-key-0123456789")

	require.ErrorIs(t, otherStore.Load(t.Context(), queries, f.ID, api.SyncTargetNational, new(string)), credential.ErrNotConfigured)
}

func TestCiphertextCopiedToAnotherFacilityDoesNotDecrypt(t *testing.T) {
	t.Parallel()
	f, queries := createFacilityWithSecret(t)
	other := f.Server.AddFacility(t)
	_, err := f.Server.Pool.Exec(t.Context(), "UPDATE facility_credentials SET facility_id = $1", other.ID)
	require.NoError(t, err)

	require.ErrorIs(t, newStore(t, encryptionKey).Load(t.Context(), queries, other.ID, api.SyncTargetNational, new(string)), credential.ErrNotConfigured)
}
