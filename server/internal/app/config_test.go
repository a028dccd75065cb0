package app_test

import (
	"maps"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"selasar.id/server/internal/app"
)

var requiredVariables = map[string]string{
	"ATTACHMENT_DIRECTORY": "/var/lib/selasar",
	"DATABASE_URL":         "postgres://selasar@localhost/selasar",
	"ENCRYPTION_KEY":       strings.Repeat("e", 32),
	"SECRET_KEY":           strings.Repeat("s", 32),
	"SMTP_FROM":            "no-reply@selasar.example",
	"SMTP_HOST":            "smtp.selasar.example",
}

func loadConfig(t *testing.T, overrides map[string]string) (app.Config, error) {
	variables := maps.Clone(requiredVariables)
	maps.Copy(variables, overrides)
	for name, value := range variables {
		t.Setenv(name, value)
	}
	return app.LoadConfig()
}

func TestRequiredVariablesSuffice(t *testing.T) {
	config, err := loadConfig(t, nil)

	require.NoError(t, err)
	require.False(t, config.SMTP.AllowPlaintext)
	require.Empty(t, config.TrustedProxies)
}

func TestMissingVariableIsNamed(t *testing.T) {
	for name := range requiredVariables {
		t.Run(name, func(t *testing.T) {
			_, err := loadConfig(t, map[string]string{name: ""})
			require.ErrorContains(t, err, name)
		})
	}
}

func TestEveryInvalidVariableIsNamed(t *testing.T) {
	invalidVariables := map[string]string{
		"SECRET_KEY": "short-secret", "ENCRYPTION_KEY": "short-secret", "PORT": "70000", "DATABASE_POOL_SIZE": "1",
		"BPJS_TIMEOUT": "30s", "BPJS_VCLAIM_URL": "vclaim.example", "BPJS_PCARE_URL": "ftp://pcare.example", "SATUSEHAT_BASE_URL": "https://",
		"SMTP_HOURLY_LIMIT_PER_CLIENT": "0", "SMTP_HOURLY_LIMIT_PER_USER": "0", "SMTP_HOURLY_LIMIT_PER_RECIPIENT": "-1",
	}

	_, err := loadConfig(t, invalidVariables)

	for name := range invalidVariables {
		require.ErrorContains(t, err, name)
	}
	require.NotContains(t, err.Error(), "short-secret")
}
