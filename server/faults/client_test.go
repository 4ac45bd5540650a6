//go:build faults

package faults

import (
	"bytes"
	"context"
	"encoding/json"
	"io"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"staffnook/server/internal/apitest"
)

// The app gives up after the same time.
var httpClient = &http.Client{Timeout: 15 * time.Second}

// object is a JSON request body.
type object = map[string]any

// A client sends requests as one employee, or as nobody.
type client struct {
	url         string
	accessToken string
}

// A response with status 0 is a connection error or a timeout.
type response struct {
	status      int
	contentType string
	body        []byte
}

// send takes an object, an apitest.RawBody or nil as body.
func (c client) send(method, path string, body any) response {
	raw, isRaw := body.(apitest.RawBody)
	if !isRaw && body != nil {
		raw.ContentType = "application/json"
		raw.Content, _ = json.Marshal(body) // Fails only for a channel or a function.
	}
	request, err := http.NewRequestWithContext(context.Background(), method, c.url+path, bytes.NewReader(raw.Content))
	if err != nil {
		return response{}
	}
	request.Header.Set("Content-Type", raw.ContentType)
	if c.accessToken != "" {
		request.Header.Set("Authorization", "Bearer "+c.accessToken)
	}
	return executeRequest(request)
}

func executeRequest(request *http.Request) response {
	result, err := httpClient.Do(request)
	if err != nil {
		return response{}
	}
	defer result.Body.Close()
	content, err := io.ReadAll(result.Body)
	if err != nil {
		return response{}
	}
	return response{status: result.StatusCode, contentType: result.Header.Get("Content-Type"), body: content}
}

func (r response) isSuccess() bool {
	return r.status >= http.StatusOK && r.status < http.StatusMultipleChoices
}

func (r response) isRetryable() bool {
	return r.status == 0 || r.status >= http.StatusInternalServerError
}

// decodeBody returns the zero value for a body of another shape.
func decodeBody[T any](r response) T {
	var value T
	_ = json.Unmarshal(r.body, &value)
	return value
}

func requireSuccess(t *testing.T, r response) response {
	t.Helper()
	require.True(t, r.isSuccess(), "status %d: %s", r.status, r.body)
	return r
}

func readStatus(url string) int {
	return client{url: url}.send(http.MethodGet, "", nil).status
}
