// Package fake runs stand-ins for outside systems on loopback, so that dev and tests use the production clients.
package fake

import (
	"math"
	"time"

	"selasar.id/server/dev/fake/satusehat"

	"selasar.id/server/internal/app"
	"selasar.id/server/internal/insurance"
	"selasar.id/server/internal/mail"
	"selasar.id/server/internal/national"
)

// Services holds one running stand-in for each outside system.
type Services struct {
	AI       *AI
	BPJS     *BPJS
	National *satusehat.Platform
	Mailbox  *Mailbox
}

// StartServices starts every stand-in. onEmail is called for each email received.
func StartServices(onEmail func(Email)) (*Services, error) {
	mailbox, err := StartMailbox(onEmail)
	if err != nil {
		return nil, err
	}
	services := &Services{AI: StartAI(), BPJS: StartBPJS(), National: satusehat.Start(), Mailbox: mailbox}
	return services, nil
}

// Close stops every stand-in.
func (s *Services) Close() {
	s.AI.Close()
	s.National.Close()
	s.BPJS.Close()
	s.Mailbox.Close()
}

// BuildConfig returns a configuration that points the production clients at the stand-ins.
func (s *Services) BuildConfig() app.Config {
	return app.Config{
		SecretKey:     "development-only-secret-key-0123456789",
		EncryptionKey: "development-only-encryption-key-0123456789",
		AI:            s.AI.BuildConfig(),
		BPJS:          insurance.Config{VClaimURL: s.BPJS.VClaimURL, PCareURL: s.BPJS.PCareURL, Timeout: 8 * time.Second},
		National:      national.Config{BaseURL: s.National.URL, RequestsPerSecond: 1000, RequestTimeout: 20 * time.Second},
		SMTP: mail.Config{
			Host: "127.0.0.1", Port: s.Mailbox.Port, From: "Selasar <no-reply@selasar.example>", AllowPlaintext: true,
			// The benchmark sends every email from one address and one user.
			HourlyLimits: mail.Limits{PerClient: math.MaxInt32, PerUser: math.MaxInt32, PerRecipient: math.MaxInt32},
		},
	}
}
