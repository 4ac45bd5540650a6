// Package config reads the server's settings from the environment.
package config

import (
	"fmt"
	"log/slog"
	"net/netip"
	"net/url"
	"strings"
	"time"

	"github.com/caarlos0/env/v11"

	"staffnook/server/internal/encryption"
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

	// MetricsAddress is empty on an instance that serves no metrics.
	MetricsAddress string `env:"METRICS_ADDRESS"`
	// DrainDelay is the time that a load balancer gets to notice a stopping instance.
	DrainDelay time.Duration `env:"DRAIN_DELAY" envDefault:"5s"`

	RedisURL string `env:"REDIS_URL,notEmpty"`
	// WorkersEnabled is false on an instance that leaves background tasks to the others.
	WorkersEnabled bool `env:"WORKERS_ENABLED" envDefault:"true"`
	SMTP           SMTP `envPrefix:"SMTP_"`
	BcryptCost     int  `env:"BCRYPT_COST" envDefault:"12"`
	// TrustedProxies are the networks whose X-Forwarded-For header is believed.
	TrustedProxies []netip.Prefix `env:"TRUSTED_PROXIES"`
	AppLinks       AppLinks

	CaseEncryptionKeys string `env:"CASE_ENCRYPTION_KEYS,notEmpty"`
	// CaseKeyring is CaseEncryptionKeys, parsed by Load.
	CaseKeyring *encryption.Keyring

	// CompanySetupOpen lets anyone set up a further company. The first needs no permission.
	CompanySetupOpen bool `env:"COMPANY_SETUP_OPEN"`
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

// SMTP locates the mail server.
type SMTP struct {
	Host string `env:"HOST,notEmpty"`
	Port int    `env:"PORT" envDefault:"587"`
	// TLS is starttls, implicit or none.
	TLS      string `env:"TLS" envDefault:"starttls"`
	Username string `env:"USERNAME"`
	Password string `env:"PASSWORD"`
	From     string `env:"FROM,notEmpty"`
}

// AppLinks identifies the apps that may open PUBLIC_URL's links.
type AppLinks struct {
	IOSTeamID               string   `env:"IOS_TEAM_ID"`
	IOSBundleID             string   `env:"IOS_BUNDLE_ID" envDefault:"com.staffnook.app"`
	AndroidPackage          string   `env:"ANDROID_PACKAGE" envDefault:"com.staffnook.app"`
	AndroidCertFingerprints []string `env:"ANDROID_CERT_FINGERPRINTS"`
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
	if settings.CaseKeyring, err = encryption.ParseKeyring(settings.CaseEncryptionKeys); err != nil {
		return Config{}, fmt.Errorf("parse CASE_ENCRYPTION_KEYS: %w", err)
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
