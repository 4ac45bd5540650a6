package config

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func loadWith(name, value string) (Config, error) {
	environment := map[string]string{
		"DATABASE_URL": "postgres://localhost/staffnook", "REDIS_URL": "redis://localhost",
		"PUBLIC_URL": "https://hr.example.com", "TOKEN_SECRET": "0123456789abcdef0123456789abcdef",
		"SMTP_HOST": "mail.example.com", "SMTP_FROM": "hr@example.com",
		"S3_BUCKET": "staffnook", "S3_ACCESS_KEY_ID": "test", "S3_SECRET_ACCESS_KEY": "test",
		"CASE_ENCRYPTION_KEYS": "1:" + strings.Repeat("ab", 32),
	}
	environment[name] = value
	return Load(environment)
}

func TestLoad_NamesInvalidSetting(t *testing.T) {
	for name, value := range map[string]string{
		"DATABASE_URL":         "",
		"S3_BUCKET":            "",
		"TOKEN_SECRET":         "too short",
		"PUBLIC_URL":           "hr.example.com",
		"CASE_ENCRYPTION_KEYS": "1:too-short",
	} {
		_, err := loadWith(name, value)

		assert.ErrorContains(t, err, name)
	}
}

func TestLoad_TrimsTrailingSlashOfPublicURL(t *testing.T) {
	actual, err := loadWith("PUBLIC_URL", "https://hr.example.com/")

	require.NoError(t, err)
	assert.Equal(t, "https://hr.example.com", actual.PublicURL)
}
