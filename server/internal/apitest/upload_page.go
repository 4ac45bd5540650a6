package apitest

import (
	"bytes"
	"net/http"
	"net/url"
	"strings"

	"github.com/stretchr/testify/require"

	"staffnook/server/internal/api"
)

// UploadPage sends the requests that the upload page's script sends.
type UploadPage struct {
	api.UploadSessionLink

	server *Server
}

// OpenUploadPage creates an upload session as admin.
func (s *Server) OpenUploadPage(admin *Employee, session api.NewUploadSession) *UploadPage {
	s.t.Helper()
	link := Decode[api.UploadSessionLink](s.Post(admin, "/upload-sessions", session), http.StatusCreated)
	return &UploadPage{UploadSessionLink: link, server: s}
}

// SendFile uploads one file. The response is 200, 422 with a message, or 410 for a closed link.
func (p *UploadPage) SendFile(name string, content []byte) *Response {
	p.server.t.Helper()
	return p.send("/files", name, content)
}

// Finish completes a session that takes several files.
func (p *UploadPage) Finish() *Response {
	p.server.t.Helper()
	return p.send("/completion", "", nil)
}

func (p *UploadPage) send(suffix, name string, content []byte) *Response {
	p.server.t.Helper()
	path, code, _ := strings.Cut(p.PagePath, "#")
	request, err := http.NewRequestWithContext(p.server.t.Context(), http.MethodPost, p.server.URL+path+suffix, bytes.NewReader(content))
	require.NoError(p.server.t, err)
	request.Header.Set("Authorization", "Bearer "+code)
	request.Header.Set("X-File-Name", url.PathEscape(name))
	return p.server.execute(request)
}
