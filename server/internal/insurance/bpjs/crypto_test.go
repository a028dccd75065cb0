package bpjs_test

import (
	_ "embed"
	"encoding/base64"
	"encoding/json"
	"math/rand/v2"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"selasar.id/server/dev/fake"
	"selasar.id/server/internal/insurance/bpjs"
)

// responsesJSON holds invented responses, encrypted with Node.js crypto and lz-string 1.5.0.
//
//go:embed testdata/responses.json
var responsesJSON []byte

var vectorCredentials = bpjs.Credentials{
	ConsumerID: "99001", Secret: "fakeSecret01", UserKey: "00000000000000000000000000fa4e01", Username: "klinik.contoh", Password: "Fake-Pass-1",
}

type responseVector struct{ Name, Timestamp, Signature, Ciphertext, Plaintext, WrongTimestamp string }

func runForEachVector(t *testing.T, test func(*testing.T, responseVector)) {
	var vectors []responseVector
	require.NoError(t, json.Unmarshal(responsesJSON, &vectors))
	require.Len(t, vectors, 3)
	for _, vector := range vectors {
		t.Run(vector.Name, func(t *testing.T) { test(t, vector) })
	}
}

func TestHeaderMatchesTheSignatureVector(t *testing.T) {
	header := vectorCredentials.BuildHeader(bpjs.ServicePCare, "1772416801")

	require.Equal(t, "Tz9/AbDNZ+ToL49WD8PaISd+PN8tOOFgpYdmmzUAdHY=", header.Get("X-signature"))
	require.Equal(t, "Basic a2xpbmlrLmNvbnRvaDpGYWtlLVBhc3MtMTowOTU=", header.Get("X-authorization"))
}

func TestSignatureMatchesTheResponseVectors(t *testing.T) {
	runForEachVector(t, func(t *testing.T, vector responseVector) {
		require.Equal(t, vector.Signature, vectorCredentials.BuildHeader(bpjs.ServiceVClaim, vector.Timestamp).Get("X-signature"))
	})
}

func TestDecryptionMatchesTheVectors(t *testing.T) {
	runForEachVector(t, func(t *testing.T, vector responseVector) {
		plaintext, err := vectorCredentials.DecryptResponse(vector.Ciphertext, vector.Timestamp)
		require.NoError(t, err)
		require.Equal(t, vector.Plaintext, plaintext)
	})
}

func TestDecryptionFailsWithAnotherTimestamp(t *testing.T) {
	runForEachVector(t, func(t *testing.T, vector responseVector) {
		_, err := vectorCredentials.DecryptResponse(vector.Ciphertext, vector.WrongTimestamp)
		require.Error(t, err)
	})
}

func TestFakeEncryptionMatchesTheVectors(t *testing.T) {
	runForEachVector(t, func(t *testing.T, vector responseVector) {
		require.Equal(t, vector.Ciphertext, fake.EncryptBPJSResponse(vectorCredentials, vector.Timestamp, vector.Plaintext))
	})
}

func TestRandomTextSurvivesARoundTrip(t *testing.T) {
	random, alphabet := rand.New(rand.NewPCG(1, 2)), []rune("aab{\"É陈𠮷")
	for range 300 {
		text := make([]rune, random.IntN(200))
		for index := range text {
			text[index] = alphabet[random.IntN(len(alphabet))]
		}
		plaintext, err := vectorCredentials.DecryptResponse(fake.EncryptBPJSResponse(vectorCredentials, "1", string(text)), "1")
		require.NoError(t, err)
		require.Equal(t, string(text), plaintext)
	}
}

func TestRandomCiphertextIsRejected(t *testing.T) {
	random := rand.NewChaCha8([32]byte{})
	for index := range 3000 {
		content := make([]byte, index%5*8)
		_, _ = random.Read(content)
		plaintext, err := vectorCredentials.DecryptResponse(base64.StdEncoding.EncodeToString(content), "1")
		require.True(t, err != nil || !json.Valid([]byte(plaintext)))
	}
}

func TestDecompressedSizeIsLimited(t *testing.T) {
	ciphertext := fake.EncryptBPJSResponse(vectorCredentials, "1", strings.Repeat("abcdefghijklmnopqrstuvwxyz", 41000))

	_, err := vectorCredentials.DecryptResponse(ciphertext, "1")

	require.ErrorContains(t, err, "exceeds")
}
