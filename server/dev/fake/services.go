// Package fake runs stand-ins for outside systems on loopback, so that dev and tests use the production clients.
package fake

import (
	"selasar.id/server/internal/app"
	"selasar.id/server/internal/mail"
)

// Services holds one running stand-in for each outside system.
type Services struct {
	Mailbox *Mailbox
}

// StartServices starts every stand-in. onEmail is called for each email received.
func StartServices(onEmail func(Email)) (*Services, error) {
	mailbox, err := StartMailbox(onEmail)
	if err != nil {
		return nil, err
	}
	services := &Services{Mailbox: mailbox}
	return services, nil
}

// Close stops every stand-in.
func (s *Services) Close() {
	s.Mailbox.Close()
}

// BuildConfig returns a configuration that points the production clients at the stand-ins.
func (s *Services) BuildConfig() app.Config {
	return app.Config{
		SecretKey: "development-only-secret-key-0123456789",
		SMTP:      mail.Config{Host: "127.0.0.1", Port: s.Mailbox.Port, From: "Selasar <no-reply@selasar.example>", AllowPlaintext: true},

		EncryptionKey: "development-only-encryption-key-0123456789",
	}
}
