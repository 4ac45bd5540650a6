package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/spec"
)

// Response is a complete response that conforms to openapi.yaml.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

// RawBody is a request body that is sent as it is, not encoded as JSON.
type RawBody struct {
	ContentType string
	Content     []byte
}

// SignAccessToken returns a token for employee that is valid at the clock's current time.
func (s *Server) SignAccessToken(employee *Employee) string {
	s.t.Helper()
	token, err := access.NewTokens(s.Settings.TokenSecret, s.Clock.Now).Sign(employee.ID, uuid.New())
	require.NoError(s.t, err)
	return token
}

// Get sends a GET request as caller, who is nil for no token.
func (s *Server) Get(caller *Employee, path string) *Response {
	s.t.Helper()
	return s.Send(caller, http.MethodGet, path, nil)
}

// Post sends a POST request as caller, who is nil for no token.
func (s *Server) Post(caller *Employee, path string, body any) *Response {
	s.t.Helper()
	return s.Send(caller, http.MethodPost, path, body)
}

// Send sends a request as caller, who is nil for no token. body is nil, a RawBody or a value to encode as JSON.
func (s *Server) Send(caller *Employee, method, path string, body any) *Response {
	s.t.Helper()
	if caller == nil {
		return s.SendWithToken("", method, path, body)
	}
	return s.SendWithToken(s.SignAccessToken(caller), method, path, body)
}

// SendWithToken is Send with an explicit bearer token.
func (s *Server) SendWithToken(accessToken, method, path string, body any) *Response {
	s.t.Helper()
	rawBody, isRaw := body.(RawBody)
	if !isRaw && body != nil {
		content, err := json.Marshal(body)
		require.NoError(s.t, err)
		rawBody = RawBody{ContentType: "application/json", Content: content}
	}
	request, err := http.NewRequestWithContext(s.t.Context(), method, s.URL+path, bytes.NewReader(rawBody.Content))
	require.NoError(s.t, err)
	if rawBody.ContentType != "" {
		request.Header.Set("Content-Type", rawBody.ContentType)
	}
	if accessToken != "" {
		request.Header.Set("Authorization", "Bearer "+accessToken)
	}
	response := s.execute(request)
	s.validateResponse(request, response)
	return response
}

// Download fetches an absolute URL with no token, as a browser opens a signed link.
func (s *Server) Download(url string) *Response {
	s.t.Helper()
	request, err := http.NewRequestWithContext(s.t.Context(), http.MethodGet, strings.Replace(url, s.Settings.PublicURL, s.URL, 1), nil)
	require.NoError(s.t, err)
	return s.execute(request)
}

// RequireStatus stops the test unless the response has expectedStatus.
func (r *Response) RequireStatus(expectedStatus int) {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "response body: %s", r.Body)
}

// RequireError stops the test unless the response is the expected error, and returns it.
func (r *Response) RequireError(expectedStatus int, expectedCode string) api.Error {
	r.t.Helper()
	actual := Decode[api.Error](r, expectedStatus)
	require.Equal(r.t, expectedCode, actual.Code, "response body: %s", r.Body)
	return actual
}

// Decode requires expectedStatus and returns the JSON body.
func Decode[T any](response *Response, expectedStatus int) T {
	response.t.Helper()
	response.RequireStatus(expectedStatus)
	var body T
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}

func (s *Server) execute(request *http.Request) *Response {
	s.t.Helper()
	response, err := s.client.Do(request)
	require.NoError(s.t, err)
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	require.NoError(s.t, err)
	return &Response{Status: response.StatusCode, Header: response.Header, Body: body, t: s.t}
}

// loadOperationFinder returns a function that matches a request as the server does, or returns nil.
var loadOperationFinder = sync.OnceValues(func() (func(*http.Request) *spec.Operation, error) {
	operations, err := spec.Load()
	mux := http.NewServeMux()
	for pattern := range operations {
		mux.Handle(pattern, http.NotFoundHandler())
	}
	return func(request *http.Request) *spec.Operation {
		_, pattern := mux.Handler(request)
		return operations[pattern]
	}, err
})

func (s *Server) validateResponse(request *http.Request, response *Response) {
	s.t.Helper()
	findOperation, err := loadOperationFinder()
	require.NoError(s.t, err)
	operation := findOperation(request)
	if operation == nil {
		return
	}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{
			Request: request,
			Route:   &routers.Route{Spec: operation.Document, Operation: operation.Operation},
		},
		Status: response.Status,
		Header: response.Header,
		Options: &openapi3filter.Options{
			IncludeResponseStatus: true,
			ExcludeResponseBody:   !strings.HasPrefix(response.Header.Get("Content-Type"), "application/json"),
		},
	}
	err = openapi3filter.ValidateResponse(s.t.Context(), input.SetBodyBytes(response.Body))
	require.NoError(s.t, err, "response %d of %s violates openapi.yaml", response.Status, operation.OperationID)
}
