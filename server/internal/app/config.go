package app

import (
	"errors"
	"fmt"
	"math"
	"net/url"
	"time"

	"github.com/caarlos0/env/v11"

	"selasar.id/server/internal/ai"
	"selasar.id/server/internal/insurance"
	"selasar.id/server/internal/mail"
	"selasar.id/server/internal/national"
	"selasar.id/server/internal/syncjob"
)

const (
	minSecretKeyLength  = 32
	minDatabasePoolSize = 4
	// appRequestTimeout is the time after which the phone app abandons a request.
	appRequestTimeout = 15 * time.Second
)

// Config holds the operator's settings. docs/operations.md describes each variable.
type Config struct {
	DatabaseURL         string   `env:"DATABASE_URL,notEmpty"`
	DatabasePoolSize    int32    `env:"DATABASE_POOL_SIZE" envDefault:"16"`
	Host                string   `env:"LISTEN_HOST"`
	Port                int      `env:"PORT" envDefault:"8080"`
	TrustedProxies      []string `env:"TRUSTED_PROXIES"`
	SecretKey           string   `env:"SECRET_KEY,notEmpty"`
	EncryptionKey       string   `env:"ENCRYPTION_KEY,notEmpty"`
	AttachmentDirectory string   `env:"ATTACHMENT_DIRECTORY,notEmpty"`

	SMTP     mail.Config      `envPrefix:"SMTP_"`
	BPJS     insurance.Config `envPrefix:"BPJS_"`
	National national.Config  `envPrefix:"SATUSEHAT_"`
	AI       ai.Config        `envPrefix:"AI_"`
	SyncJobs syncjob.Config
}

// LoadConfig reads and checks the configuration in the environment.
func LoadConfig() (Config, error) {
	config, err := env.ParseAs[Config]()
	if err != nil {
		return Config{}, fmt.Errorf("read configuration: %w", err)
	}
	return config, config.validate()
}

// validate reports every invalid value at once.
func (c Config) validate() error {
	var problems []error
	require := func(isValid bool, message string) {
		if !isValid {
			problems = append(problems, errors.New(message))
		}
	}
	require(len(c.SecretKey) >= minSecretKeyLength, "SECRET_KEY must have at least 32 characters")
	require(len(c.EncryptionKey) >= minSecretKeyLength, "ENCRYPTION_KEY must have at least 32 characters")
	require(c.SMTP.HourlyLimits.PerClient > 0, "SMTP_HOURLY_LIMIT_PER_CLIENT must be greater than 0")
	require(c.SMTP.HourlyLimits.PerUser > 0, "SMTP_HOURLY_LIMIT_PER_USER must be greater than 0")
	require(c.SMTP.HourlyLimits.PerRecipient > 0, "SMTP_HOURLY_LIMIT_PER_RECIPIENT must be greater than 0")
	require(isEmptyOrHTTPURL(c.BPJS.VClaimURL), "BPJS_VCLAIM_URL must be an http or https URL")
	require(isEmptyOrHTTPURL(c.BPJS.PCareURL), "BPJS_PCARE_URL must be an http or https URL")
	require(c.BPJS.Timeout > 0 && c.BPJS.Timeout < appRequestTimeout, "BPJS_TIMEOUT must be above 0s and below 15s")
	require(isEmptyOrHTTPURL(c.National.BaseURL), "SATUSEHAT_BASE_URL must be an http or https URL")
	require(c.National.RequestsPerSecond > 0, "SATUSEHAT_REQUESTS_PER_SECOND must be greater than 0")
	require(c.National.RequestTimeout > 0, "SATUSEHAT_REQUEST_TIMEOUT must be greater than 0")
	require(c.DatabasePoolSize >= minDatabasePoolSize, "DATABASE_POOL_SIZE must be at least 4")
	require(c.Port >= 1 && c.Port <= math.MaxUint16, "PORT must be from 1 to 65535")
	return errors.Join(problems...)
}

func isEmptyOrHTTPURL(text string) bool {
	parsed, err := url.Parse(text)
	return text == "" || err == nil && parsed.Host != "" && (parsed.Scheme == "http" || parsed.Scheme == "https")
}
