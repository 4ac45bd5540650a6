package main

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"staffnook/server/internal/storage"
)

const objectKey = "receipts/1"

func startBucket(t *testing.T, opts options) *storage.Bucket {
	t.Helper()
	opts.DatabaseURL, opts.Host = "postgres://localhost/unused", loopbackHost
	services, err := startFakeServices(t.Context(), opts, "staffnook")
	require.NoError(t, err)
	t.Cleanup(services.close)
	settings, err := loadSettings(opts, services)
	require.NoError(t, err)
	return storage.NewBucket(settings.S3)
}

func createDirectoryWithObject(t *testing.T, content string) string {
	t.Helper()
	directory := t.TempDir()
	bucket := startBucket(t, options{dataDirectory: directory})
	require.NoError(t, bucket.Put(t.Context(), objectKey, "image/jpeg", strings.NewReader(content), int64(len(content))))
	return directory
}

func TestStartFakeServices_HasBucketOnFirstStart(t *testing.T) {
	assert.NoError(t, startBucket(t, options{dataDirectory: t.TempDir()}).Ping(t.Context()))
}

func TestStartFakeServices_KeepsFilesAcrossRestart(t *testing.T) {
	directory := createDirectoryWithObject(t, "photo")

	actual, err := startBucket(t, options{dataDirectory: directory}).Get(t.Context(), objectKey)

	require.NoError(t, err)
	assert.Equal(t, "photo", string(actual))
}

func TestStartFakeServices_DeletesFilesOnReset(t *testing.T) {
	directory := createDirectoryWithObject(t, "photo")

	_, err := startBucket(t, options{dataDirectory: directory, shouldReset: true}).Get(t.Context(), objectKey)

	assert.Error(t, err)
}
