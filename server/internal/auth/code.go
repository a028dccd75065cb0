package auth

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"time"

	"github.com/jackc/pgx/v5"

	"selasar.id/server/api"
	"selasar.id/server/internal/apperr"
	"selasar.id/server/internal/mail"
	"selasar.id/server/internal/normalize"
	"selasar.id/server/internal/store"
)

const (
	codeLifetime    = 10 * time.Minute
	maxCodeAttempts = 5
	// These limits count the unused codes of one email, and so bound the guesses at its codes.
	maxCodesPer15Minutes = 5
	maxCodesPerDay       = 20
)

var (
	errTooManyCodes = apperr.New(apperr.KindRateLimited, "tooManyCodes", "too many sign-in codes were requested for this email")
	errInvalidCode  = apperr.New(apperr.KindUnauthenticated, "invalidCode", "the sign-in code is wrong, used or expired")
)

// RequestCode emails a new code, which replaces every earlier code of that address.
func (s *Service) RequestCode(ctx context.Context, clientIP string, input api.SignInCodeInput) error {
	email, err := normalize.Email("email", input.Email)
	if err != nil {
		return err
	}
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return fmt.Errorf("generate sign-in code: %w", err)
	}
	code := fmt.Sprintf("%06d", number)

	codeID, err := store.RunInTx(ctx, s.pool, func(tx pgx.Tx) (int64, error) {
		return s.insertCode(ctx, store.New(tx), clientIP, email, code)
	})
	if err != nil {
		return err
	}
	if err := s.mail.Send(ctx, buildCodeMessage(email, code, input.Language)); err != nil {
		// An undelivered code must neither count as unused nor replace a delivered one.
		// One that was attempted stays, because an SMTP outage would otherwise allow unlimited guesses.
		return errors.Join(err, store.New(s.pool).DeleteUnattemptedSignInCode(ctx, codeID))
	}
	return nil
}

func (s *Service) insertCode(ctx context.Context, queries *store.Queries, clientIP, email, code string) (int64, error) {
	if err := queries.LockSignInEmail(ctx, email); err != nil {
		return 0, fmt.Errorf("lock sign-in email: %w", err)
	}
	counts, err := queries.CountUnusedSignInCodes(ctx, store.CountUnusedSignInCodesParams{Email: email, Now: s.now()})
	if err != nil {
		return 0, fmt.Errorf("count sign-in codes: %w", err)
	}
	if counts.Last15Minutes >= maxCodesPer15Minutes || counts.LastDay >= maxCodesPerDay {
		return 0, errTooManyCodes
	}
	if err := s.mail.CountSignInCode(ctx, queries, clientIP, email, s.now()); err != nil {
		return 0, err
	}
	return queries.InsertSignInCode(ctx, store.InsertSignInCodeParams{Email: email, CodeHash: s.hashCode(email, code), CreatedAt: s.now()})
}

// VerifyCode consumes the latest code of input.Email and starts a session.
func (s *Service) VerifyCode(ctx context.Context, input api.VerificationInput) (api.Session, error) {
	email, err := normalize.Email("email", input.Email)
	if err != nil {
		return api.Session{}, err
	}
	code, _ := normalize.Digits(input.Code)
	// This runs outside a transaction, so that a failed attempt is committed too.
	accepted, err := store.New(s.pool).AttemptSignInCode(ctx, store.AttemptSignInCodeParams{
		Email:        email,
		CodeHash:     s.hashCode(email, code),
		MaxAttempts:  maxCodeAttempts,
		CreatedAfter: s.now().Add(-codeLifetime),
		Now:          s.now(),
	})
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return api.Session{}, fmt.Errorf("attempt sign-in code: %w", err)
	}
	if !accepted {
		return api.Session{}, errInvalidCode
	}
	return s.StartSession(ctx, email)
}

func (s *Service) hashCode(email, code string) []byte {
	return computeHMAC(s.codeKey, email+"\n"+code)
}

func buildCodeMessage(email, code string, language *api.Language) mail.Message {
	if language != nil && *language == api.LanguageID {
		return mail.Message{
			To: email, Subject: "Kode masuk Selasar Anda", Heading: "Kode masuk Anda", Highlight: code,
			Paragraphs: []string{"Kode ini berlaku satu kali, selama 10 menit.", "Jika Anda tidak memintanya, abaikan email ini."},
		}
	}
	return mail.Message{
		To: email, Subject: "Your Selasar sign-in code", Heading: "Your sign-in code", Highlight: code,
		Paragraphs: []string{"It works once, for 10 minutes.", "If you did not ask for it, you can ignore this email."},
	}
}
