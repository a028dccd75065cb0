package bpjs

import (
	"bytes"
	"crypto/aes"
	"crypto/cipher"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/base64"
	"errors"
	"fmt"
	"net/http"
)

const pcareApplicationCode = "095"

// Credentials are what BPJS issues to one facility. Username and Password apply to PCare only.
type Credentials struct {
	ConsumerID string `json:"consumerId"`
	Secret     string `json:"secret"`
	UserKey    string `json:"userKey"`
	Username   string `json:"username"`
	Password   string `json:"password"`
}

// BuildHeader returns the authentication headers of a request to service. timestamp is Unix time in seconds.
func (c Credentials) BuildHeader(service Service, timestamp string) http.Header {
	signature := hmac.New(sha256.New, []byte(c.Secret))
	signature.Write([]byte(c.ConsumerID + "&" + timestamp))
	header := http.Header{}
	header.Set("X-cons-id", c.ConsumerID)
	header.Set("X-timestamp", timestamp)
	header.Set("X-signature", base64.StdEncoding.EncodeToString(signature.Sum(nil)))
	header.Set("user_key", c.UserKey)
	if service == ServicePCare {
		login := c.Username + ":" + c.Password + ":" + pcareApplicationCode
		header.Set("X-authorization", "Basic "+base64.StdEncoding.EncodeToString([]byte(login)))
	}
	return header
}

// DecryptResponse returns the JSON text in an envelope's response field. timestamp is the request's X-timestamp.
func (c Credentials) DecryptResponse(encoded, timestamp string) (string, error) {
	content, err := base64.StdEncoding.DecodeString(encoded)
	if err != nil {
		return "", fmt.Errorf("decode ciphertext: %w", err)
	}
	if len(content) == 0 || len(content)%aes.BlockSize != 0 {
		return "", fmt.Errorf("ciphertext length %d is not a positive multiple of %d", len(content), aes.BlockSize)
	}
	key := sha256.Sum256([]byte(c.ConsumerID + c.Secret + timestamp))
	block, err := aes.NewCipher(key[:])
	if err != nil {
		return "", fmt.Errorf("create cipher: %w", err)
	}
	cipher.NewCBCDecrypter(block, key[:aes.BlockSize]).CryptBlocks(content, content)

	paddingByte := content[len(content)-1]
	compressed, hasPadding := bytes.CutSuffix(content, bytes.Repeat([]byte{paddingByte}, int(paddingByte)))
	if !hasPadding || paddingByte == 0 || paddingByte > aes.BlockSize {
		return "", errors.New("plaintext has invalid PKCS#7 padding")
	}
	return decompress(string(compressed))
}
