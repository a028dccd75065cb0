package app

import (
	"errors"
	"fmt"

	"github.com/caarlos0/env/v11"

	"selasar.id/server/internal/mail"
	"selasar.id/server/internal/syncjob"
)

const minSecretKeyLength = 32

// Config holds the operator's settings. docs/operations.md describes each variable.
type Config struct {
	DatabaseURL    string      `env:"DATABASE_URL,notEmpty"`
	Port           int         `env:"PORT"                  envDefault:"8080"`
	SecretKey      string      `env:"SECRET_KEY,notEmpty"`
	TrustedProxies []string    `env:"TRUSTED_PROXIES"`
	SMTP           mail.Config `envPrefix:"SMTP_"`

	AttachmentDirectory string `env:"ATTACHMENT_DIRECTORY,notEmpty"`

	EncryptionKey string `env:"ENCRYPTION_KEY,notEmpty"`
	SyncJobs      syncjob.Config
}

// LoadConfig reads and checks the configuration in the environment.
func LoadConfig() (Config, error) {
	config, err := env.ParseAs[Config]()
	if err != nil {
		return Config{}, fmt.Errorf("read configuration: %w", err)
	}
	if len(config.SecretKey) < minSecretKeyLength {
		return Config{}, errors.New("SECRET_KEY must have at least 32 characters")
	}
	if len(config.EncryptionKey) < minSecretKeyLength {
		return Config{}, errors.New("ENCRYPTION_KEY must have at least 32 characters")
	}
	return config, nil
}
