// Package auth signs users in with emailed codes and authenticates their tokens.
package auth

import (
	"crypto/hmac"
	"crypto/sha256"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"selasar.id/server/internal/mail"
)

// Service issues and checks sign-in codes and session tokens.
type Service struct {
	pool     *pgxpool.Pool
	mail     *mail.Sender
	now      func() time.Time
	codeKey  []byte
	tokenKey []byte
}

// NewService returns a Service whose code and token keys are derived from secretKey.
func NewService(pool *pgxpool.Pool, sender *mail.Sender, secretKey string, now func() time.Time) *Service {
	return &Service{
		pool:     pool,
		mail:     sender,
		now:      now,
		codeKey:  computeHMAC([]byte(secretKey), "sign-in code"),
		tokenKey: computeHMAC([]byte(secretKey), "session token"),
	}
}

func computeHMAC(key []byte, message string) []byte {
	hash := hmac.New(sha256.New, key)
	hash.Write([]byte(message))
	return hash.Sum(nil)
}
