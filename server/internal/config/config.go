// Package config reads the server's settings from the environment.
package config

import (
	"fmt"
	"log/slog"
	"net/url"
	"strings"

	"github.com/caarlos0/env/v11"
)

const minSecretLength = 32

// Config holds every setting. docs/configuration.md describes each.
type Config struct {
	Database
	Port        int        `env:"PORT" envDefault:"8080"`
	PublicURL   string     `env:"PUBLIC_URL,notEmpty"`
	TokenSecret string     `env:"TOKEN_SECRET,notEmpty"`
	LogLevel    slog.Level `env:"LOG_LEVEL" envDefault:"info"`
	S3          S3         `envPrefix:"S3_"`
}

// Database is the only setting that the operator's commands need.
type Database struct {
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
}

// S3 locates the bucket that holds uploaded and generated files.
type S3 struct {
	// Endpoint is empty for AWS.
	Endpoint string `env:"ENDPOINT"`
	// PublicEndpoint replaces Endpoint in signed links, where phones reach the store by another address.
	PublicEndpoint  string `env:"PUBLIC_ENDPOINT"`
	Region          string `env:"REGION" envDefault:"us-east-1"`
	Bucket          string `env:"BUCKET,notEmpty"`
	AccessKeyID     string `env:"ACCESS_KEY_ID,notEmpty"`
	SecretAccessKey string `env:"SECRET_ACCESS_KEY,notEmpty"`
}

// Load parses and validates the settings in environment, a map of variable names to values.
func Load(environment map[string]string) (Config, error) {
	settings, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, fmt.Errorf("read settings: %w", err)
	}
	if len(settings.TokenSecret) < minSecretLength {
		return Config{}, fmt.Errorf("TOKEN_SECRET has %d bytes, expected at least %d", len(settings.TokenSecret), minSecretLength)
	}
	publicURL, err := url.Parse(settings.PublicURL)
	if err != nil || publicURL.Host == "" || (publicURL.Scheme != "http" && publicURL.Scheme != "https") {
		return Config{}, fmt.Errorf("PUBLIC_URL %q is not an absolute http or https URL", settings.PublicURL)
	}
	settings.PublicURL = strings.TrimRight(settings.PublicURL, "/")
	return settings, nil
}

// LoadDatabase parses DATABASE_URL alone.
func LoadDatabase(environment map[string]string) (Database, error) {
	settings, err := env.ParseAsWithOptions[Database](env.Options{Environment: environment})
	if err != nil {
		return Database{}, fmt.Errorf("read settings: %w", err)
	}
	return settings, nil
}
