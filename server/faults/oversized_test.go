//go:build faults

package faults

import (
	"archive/zip"
	"bytes"
	"encoding/binary"
	"fmt"
	"io"
	"net/http"
	"strings"
	"testing"

	"codeberg.org/go-pdf/fpdf"
	"github.com/stretchr/testify/require"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
)

// zeroReader is an endless input that takes no memory.
type zeroReader struct{}

func (zeroReader) Read(buffer []byte) (int, error) {
	clear(buffer)
	return len(buffer), nil
}

// buildZIP returns an archive of entryCount entries, each of entryBytes zeros.
func buildZIP(t *testing.T, nameFormat string, entryCount int, entryBytes int64) []byte {
	t.Helper()
	var content bytes.Buffer
	archive := zip.NewWriter(&content)
	for index := range entryCount {
		entry, err := archive.Create(fmt.Sprintf(nameFormat, index+1))
		require.NoError(t, err)
		_, err = io.CopyN(entry, zeroReader{}, entryBytes)
		require.NoError(t, err)
	}
	require.NoError(t, archive.Close())
	return content.Bytes()
}

// buildJPEGHeader returns a small JPEG whose header declares width and height.
func buildJPEGHeader(t *testing.T, width, height uint16) []byte {
	t.Helper()
	content := apitest.BuildJPEG(t, 8, 8)
	_, frameHeader, _ := bytes.Cut(content, []byte{0xFF, 0xC0})
	binary.BigEndian.PutUint16(frameHeader[3:], height)
	binary.BigEndian.PutUint16(frameHeader[5:], width)
	return content
}

func buildSquarePDF(t *testing.T, edgePoints float64) []byte {
	t.Helper()
	document := fpdf.NewCustom(&fpdf.InitType{UnitStr: "pt", Size: fpdf.SizeType{Wd: edgePoints, Ht: edgePoints}})
	document.AddPage()
	var content bytes.Buffer
	require.NoError(t, document.Output(&content))
	return content.Bytes()
}

// An uploadPage sends what the page's script sends.
type uploadPage struct {
	client
	t         *testing.T
	sessionID string
}

func openUploadPage(t *testing.T, admin client, purpose string) uploadPage {
	t.Helper()
	link := decodeBody[api.UploadSessionLink](requireSuccess(t, admin.send(http.MethodPost, "/upload-sessions", object{"purpose": purpose})))
	path, code, _ := strings.Cut(link.PagePath, "#")
	return uploadPage{client: client{url: admin.url + path, accessToken: code}, t: t, sessionID: link.ID.String()}
}

func (p uploadPage) sendFile(name string, content []byte) response {
	return p.sendStream(name, bytes.NewReader(content), int64(len(content)))
}

func (p uploadPage) sendStream(name string, content io.Reader, sizeBytes int64) response {
	request, err := http.NewRequestWithContext(p.t.Context(), http.MethodPost, p.url+"/files", io.LimitReader(content, sizeBytes))
	require.NoError(p.t, err)
	request.ContentLength = sizeBytes
	request.Header.Set("Authorization", "Bearer "+p.accessToken)
	request.Header.Set("X-File-Name", name)
	// The server refuses by Content-Length and closes the connection, which would fail a write in progress.
	request.Header.Set("Expect", "100-continue")
	return executeRequest(request)
}
