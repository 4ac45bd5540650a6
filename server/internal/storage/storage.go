// Package storage reads and writes objects in the S3 bucket. Features use it through package files.
package storage

import (
	"bytes"
	"cmp"
	"context"
	"fmt"
	"io"
	"mime"
	"time"

	"github.com/aws/aws-sdk-go-v2/credentials"
	"github.com/aws/aws-sdk-go-v2/service/s3"

	"staffnook/server/internal/apperror"
	"staffnook/server/internal/config"
)

// LinkLifetime is how long a signed link is valid.
const LinkLifetime = 5 * time.Minute

const (
	callTimeout = 5 * time.Second
	getTimeout  = 30 * time.Second
	// A transfer's timeout grows with the object's size at this rate.
	minBytesPerSecond = 1_000_000
)

// Bucket is one S3 bucket. A failed call returns a 503 error.
type Bucket struct {
	name      string
	client    *s3.Client
	presigner *s3.PresignClient
}

// NewBucket returns the bucket that settings describe. It connects on first use.
func NewBucket(settings config.S3) *Bucket {
	return &Bucket{
		name:   settings.Bucket,
		client: newClient(settings, settings.Endpoint),
		// The signature covers the host, so a link cannot be rewritten afterwards.
		presigner: s3.NewPresignClient(newClient(settings, cmp.Or(settings.PublicEndpoint, settings.Endpoint))),
	}
}

func newClient(settings config.S3, endpoint string) *s3.Client {
	options := s3.Options{
		Region:      settings.Region,
		Credentials: credentials.NewStaticCredentialsProvider(settings.AccessKeyID, settings.SecretAccessKey, ""),
	}
	if endpoint != "" {
		options.BaseEndpoint = &endpoint
		options.UsePathStyle = true
	}
	return s3.New(options)
}

// Put stores sizeBytes of content under key.
func (b *Bucket) Put(ctx context.Context, key, contentType string, content io.ReadSeeker, sizeBytes int64) error {
	ctx, cancel := context.WithTimeout(ctx, callTimeout+time.Duration(sizeBytes/minBytesPerSecond)*time.Second)
	defer cancel()
	_, err := b.client.PutObject(ctx, &s3.PutObjectInput{
		Bucket:        &b.name,
		Key:           &key,
		Body:          content,
		ContentLength: &sizeBytes,
		ContentType:   &contentType,
	})
	return wrapError("put object", err)
}

// Get reads the whole object under key into memory.
func (b *Bucket) Get(ctx context.Context, key string) ([]byte, error) {
	var content bytes.Buffer
	err := b.Copy(ctx, key, 0, &content)
	return content.Bytes(), err
}

// Copy streams the object under key to destination. sizeBytes only extends the timeout.
func (b *Bucket) Copy(ctx context.Context, key string, sizeBytes int64, destination io.Writer) error {
	ctx, cancel := context.WithTimeout(ctx, getTimeout+time.Duration(sizeBytes/minBytesPerSecond)*time.Second)
	defer cancel()
	object, err := b.client.GetObject(ctx, &s3.GetObjectInput{Bucket: &b.name, Key: &key})
	if err != nil {
		return wrapError("get object", err)
	}
	defer object.Body.Close()
	_, err = io.Copy(destination, object.Body)
	return wrapError("read object", err)
}

// Delete removes the object under key. A missing object is not an error.
func (b *Bucket) Delete(ctx context.Context, key string) error {
	ctx, cancel := context.WithTimeout(ctx, callTimeout)
	defer cancel()
	_, err := b.client.DeleteObject(ctx, &s3.DeleteObjectInput{Bucket: &b.name, Key: &key})
	return wrapError("delete object", err)
}

// Presign returns a URL that reads key for LinkLifetime. It makes no network call.
// With a downloadName, a browser saves the object under that name instead of showing it.
func (b *Bucket) Presign(ctx context.Context, key, downloadName string) (string, error) {
	input := &s3.GetObjectInput{Bucket: &b.name, Key: &key, ResponseCacheControl: new("no-store")}
	if downloadName != "" {
		input.ResponseContentDisposition = new(mime.FormatMediaType("attachment", map[string]string{"filename": downloadName}))
	}
	request, err := b.presigner.PresignGetObject(ctx, input, s3.WithPresignExpires(LinkLifetime))
	if err != nil {
		return "", fmt.Errorf("presign object: %w", err)
	}
	return request.URL, nil
}

// Ping reports whether the bucket exists and accepts the credentials.
func (b *Bucket) Ping(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, callTimeout)
	defer cancel()
	_, err := b.client.HeadBucket(ctx, &s3.HeadBucketInput{Bucket: &b.name})
	return wrapError("check bucket", err)
}

func wrapError(action string, err error) error {
	if err == nil {
		return nil
	}
	return apperror.Unavailable(fmt.Errorf("%s in S3: %w", action, err))
}
