package apitest

import (
	"bytes"
	"encoding/binary"
	"image"
	"image/jpeg"
	"mime/multipart"
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
)

// BuildJPEG returns a black JPEG with no metadata.
func BuildJPEG(t testing.TB, width, height int) []byte {
	t.Helper()
	var content bytes.Buffer
	require.NoError(t, jpeg.Encode(&content, image.NewGray(image.Rect(0, 0, width, height)), nil))
	return content.Bytes()
}

// AddEXIF returns a JPEG with an EXIF segment that holds orientation, followed by the bytes of text.
func AddEXIF(content []byte, orientation byte, text string) []byte {
	const tiffHeader = "Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08"
	// One entry (tag 0x0112, type SHORT, count 1), then the offset of the next directory.
	directory := []byte{0, 1, 0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0, 0, 0, 0, 0}
	segment := slices.Concat([]byte(tiffHeader), directory, []byte(text))
	header := binary.BigEndian.AppendUint16([]byte{0xFF, 0xE1}, uint16(len(segment)+2))
	return slices.Concat(content[:2], header, segment, content[2:])
}

// BuildMultipart returns a form with text fields, and files under fileFieldName.
func BuildMultipart(t testing.TB, fields map[string]string, fileFieldName string, files ...[]byte) RawBody {
	t.Helper()
	var content bytes.Buffer
	writer := multipart.NewWriter(&content)
	for name, value := range fields {
		require.NoError(t, writer.WriteField(name, value))
	}
	for _, file := range files {
		part, err := writer.CreateFormFile(fileFieldName, "photo.jpg")
		require.NoError(t, err)
		_, err = part.Write(file)
		require.NoError(t, err)
	}
	require.NoError(t, writer.Close())
	return RawBody{ContentType: writer.FormDataContentType(), Content: content.Bytes()}
}

// UploadImage uploads a small image as employee and returns its file id.
func (s *Server) UploadImage(employee *Employee, purpose api.UploadPurpose) uuid.UUID {
	s.t.Helper()
	body := BuildMultipart(s.t, nil, "file", BuildJPEG(s.t, 40, 30))
	return Decode[api.Upload](s.Post(employee, "/uploads?purpose="+string(purpose), body), http.StatusCreated).ID
}

// BuildPrincipal returns the identity of employee, for tests that call a package below the HTTP layer.
func (e *Employee) BuildPrincipal() *access.Principal {
	return &access.Principal{EmployeeID: e.ID, CompanyID: e.CompanyID, Role: e.Role}
}
