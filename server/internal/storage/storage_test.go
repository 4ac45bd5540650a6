package storage_test

import (
	"net"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"staffnook/server/internal/apperror"
	"staffnook/server/internal/config"
	"staffnook/server/internal/storage"
)

func newBucket(endpoint, publicEndpoint string) *storage.Bucket {
	return storage.NewBucket(config.S3{
		Endpoint: endpoint, PublicEndpoint: publicEndpoint,
		Region: "us-east-1", Bucket: "bucket", AccessKeyID: "test", SecretAccessKey: "test",
	})
}

func presignURL(t *testing.T, downloadName string) *url.URL {
	t.Helper()
	link, err := newBucket("http://s3.internal.test", "https://files.example.com").Presign(t.Context(), "key", downloadName)
	require.NoError(t, err)
	parsed, err := url.Parse(link)
	require.NoError(t, err)
	return parsed
}

func TestPresign_UsesPublicEndpoint(t *testing.T) {
	assert.Equal(t, "files.example.com", presignURL(t, "").Host)
}

func TestPresign_ExpiresAfterFiveMinutes(t *testing.T) {
	assert.Equal(t, "300", presignURL(t, "").Query().Get("X-Amz-Expires"))
}

func TestPresign_EncodesDownloadName(t *testing.T) {
	assert.Equal(t, "attachment; filename*=utf-8''M%C3%A4rz.csv", presignURL(t, "März.csv").Query().Get("response-content-disposition"))
}

func TestPut_ReturnsUnavailableWhenS3IsFrozen(t *testing.T) {
	t.Parallel()
	frozenS3, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer frozenS3.Close()

	err = newBucket("http://"+frozenS3.Addr().String(), "").Put(t.Context(), "key", "text/plain", strings.NewReader("a"), 1)

	var actual *apperror.Error
	require.ErrorAs(t, err, &actual)
	assert.Equal(t, apperror.KindUnavailable, actual.Kind)
}
