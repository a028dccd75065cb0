// Package mail sends Selasar's emails through SMTP.
package mail

import (
	"context"
	_ "embed"
	"fmt"
	htmltemplate "html/template"
	"log/slog"
	"strings"
	"time"

	gomail "github.com/wneessen/go-mail"

	"selasar.id/server/internal/apperr"
)

// sendTimeout is below the app's request timeout of 15 s, so that the user sees ErrUnavailable.
const sendTimeout = 10 * time.Second

// ErrUnavailable reports that the SMTP server did not accept a message.
var ErrUnavailable = apperr.New(apperr.KindUnavailable, "mailUnavailable", "the SMTP server did not accept the message")

//go:embed message.html
var messageHTML string

var messageTemplate = htmltemplate.Must(htmltemplate.New("message").Parse(messageHTML))

// Config locates the SMTP server and limits its use.
type Config struct {
	Host     string `env:"HOST,notEmpty"`
	Port     int    `env:"PORT"           envDefault:"587"`
	Username string `env:"USERNAME"`
	Password string `env:"PASSWORD"`
	From     string `env:"FROM,notEmpty"`
	// AllowPlaintext disables TLS, for a relay on the same host.
	AllowPlaintext bool   `env:"ALLOW_PLAINTEXT"`
	HourlyLimits   Limits `envPrefix:"HOURLY_LIMIT_"`
}

// Message is an email with a heading, paragraphs and an optional value shown large.
type Message struct {
	To         string
	Subject    string
	Heading    string
	Highlight  string
	Paragraphs []string
}

// Sender delivers messages to one SMTP server.
type Sender struct {
	client *gomail.Client
	from   string
	limits Limits
}

// NewSender validates config and returns a Sender. It opens no connection.
func NewSender(config Config) (*Sender, error) {
	options := []gomail.Option{gomail.WithPort(config.Port), gomail.WithTimeout(sendTimeout)}
	switch {
	case config.AllowPlaintext:
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	case config.Port == gomail.DefaultPortSSL:
		options = append(options, gomail.WithSSL())
	}
	if config.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(config.Username),
			gomail.WithPassword(config.Password))
	}
	client, err := gomail.NewClient(config.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("create SMTP client from SMTP_HOST and SMTP_PORT: %w", err)
	}
	if err := gomail.NewMsg().From(config.From); err != nil {
		return nil, fmt.Errorf("parse SMTP_FROM: %w", err)
	}
	return &Sender{client: client, from: config.From, limits: config.HourlyLimits}, nil
}

// Send delivers message as plain text and HTML. It returns ErrUnavailable if the delivery fails.
// The caller has counted it with CountSignInCode or CountNotification.
func (s *Sender) Send(ctx context.Context, message Message) error {
	email := gomail.NewMsg()
	if err := email.From(s.from); err != nil {
		return fmt.Errorf("set sender address: %w", err)
	}
	if err := email.To(message.To); err != nil {
		return apperr.NewInvalidField("email", "invalidEmail", "must be an email address")
	}
	email.Subject(message.Subject)
	paragraphs := append([]string{strings.TrimSpace(message.Heading + "\n\n" + message.Highlight)}, message.Paragraphs...)
	email.SetBodyString(gomail.TypeTextPlain, strings.Join(paragraphs, "\n\n"))
	if err := email.AddAlternativeHTMLTemplate(messageTemplate, message); err != nil {
		return fmt.Errorf("render message: %w", err)
	}

	ctx, cancel := context.WithTimeout(ctx, sendTimeout)
	defer cancel()
	if err := s.client.DialAndSendWithContext(ctx, email); err != nil {
		slog.ErrorContext(ctx, "SMTP delivery failed", "error", strings.ReplaceAll(err.Error(), message.To, "<recipient>"))
		return ErrUnavailable
	}
	return nil
}
