package ai

import (
	"errors"
	"net/url"
	"time"
)

// MaxTimeout is below the app's timeout of 70 s for the AI routes, so that the user sees the server's answer.
const MaxTimeout = 65 * time.Second

// Config locates the operator's endpoint. An empty BaseURL means that none is connected.
type Config struct {
	// BaseURL ends in /v1.
	BaseURL string        `env:"BASE_URL"`
	Model   string        `env:"MODEL"`
	APIKey  string        `env:"API_KEY"`
	Timeout time.Duration `env:"TIMEOUT" envDefault:"60s"`
	// ContextTokens is the context size that the endpoint runs the model with.
	ContextTokens int `env:"CONTEXT_TOKENS" envDefault:"4096"`
	// MaxTokens limits the length of an answer.
	MaxTokens int `env:"MAX_TOKENS" envDefault:"1024"`
	// ReasoningEffort is sent only if it is set, because older servers reject the property.
	ReasoningEffort string `env:"REASONING_EFFORT"`
}

func (c Config) validate() error {
	baseURL, err := url.Parse(c.BaseURL)
	switch {
	case c.BaseURL == "":
		return nil
	case err != nil || baseURL.Host == "" || baseURL.Scheme != "http" && baseURL.Scheme != "https":
		return errors.New("AI_BASE_URL must be an http or https URL, such as https://ai.hospital.example/v1")
	case c.Model == "":
		return errors.New("AI_MODEL must be set together with AI_BASE_URL")
	case c.Timeout <= 0 || c.Timeout > MaxTimeout:
		return errors.New("AI_TIMEOUT must be above 0s and at most " + MaxTimeout.String())
	case c.MaxTokens <= 0 || c.MaxTokens >= c.ContextTokens:
		return errors.New("AI_MAX_TOKENS must be above 0 and below AI_CONTEXT_TOKENS")
	default:
		return nil
	}
}
