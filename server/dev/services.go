package main

import (
	"context"
	"fmt"
	"net"
	"net/http"
	"net/http/httptest"
	"net/url"
	"os"
	"path/filepath"
	"strconv"
	"time"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3afero"

	"staffnook/server/internal/fakes"
)

type fakeServices struct {
	redis *fakes.Redis
	smtp  *fakes.SMTP
	s3    *httptest.Server
}

func startFakeServices(ctx context.Context, opts options, databaseName string) (*fakeServices, error) {
	// A directory for each database keeps rows and files in step.
	directory := filepath.Join(opts.dataDirectory, "s3", "db-"+url.PathEscape(databaseName))
	if opts.shouldReset {
		if err := os.RemoveAll(directory); err != nil {
			return nil, fmt.Errorf("delete fake S3 files: %w", err)
		}
	}
	s3, err := startS3(ctx, opts.Host, directory)
	if err != nil {
		return nil, fmt.Errorf("start fake S3 in %s: %w", directory, err)
	}
	redis, err := fakes.StartRedis()
	if err != nil {
		return nil, err
	}
	smtp, err := fakes.StartSMTP(ctx)
	if err != nil {
		return nil, err
	}
	return &fakeServices{redis: redis, smtp: smtp, s3: s3}, nil
}

// startS3 listens on the API's host, because a phone fetches presigned links directly.
func startS3(ctx context.Context, host, directory string) (*httptest.Server, error) {
	fileSystem, err := s3afero.FsPath(directory, s3afero.FsPathCreateAll)
	if err != nil {
		return nil, err
	}
	backend, err := s3afero.MultiBucket(fileSystem)
	if err != nil {
		return nil, err
	}
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", net.JoinHostPort(host, "0"))
	if err != nil {
		return nil, err
	}
	handler := gofakes3.New(backend, gofakes3.WithAutoBucket(true)).Server()
	server := &httptest.Server{Listener: listener, Config: &http.Server{Handler: handler, ReadHeaderTimeout: time.Minute}}
	server.Start()
	return server, nil
}

// getEnvironment returns the production settings that point at the fakes.
func (s *fakeServices) getEnvironment() map[string]string {
	return map[string]string{
		"REDIS_URL":            s.redis.URL,
		"SMTP_HOST":            s.smtp.Host,
		"SMTP_PORT":            strconv.Itoa(s.smtp.Port),
		"SMTP_TLS":             "none",
		"SMTP_FROM":            "no-reply@staffnook.example",
		"S3_ENDPOINT":          s.s3.URL,
		"S3_BUCKET":            "staffnook",
		"S3_ACCESS_KEY_ID":     "development",
		"S3_SECRET_ACCESS_KEY": "development",
	}
}

func (s *fakeServices) close() {
	s.s3.Close()
	s.redis.Close()
	_ = s.smtp.Close()
}
