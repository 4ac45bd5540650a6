package uploadpage

import (
	"cmp"
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"os"
	"path"
	"strings"
	"time"
	"unicode"
	"unicode/utf8"

	"github.com/google/uuid"
	"golang.org/x/text/unicode/norm"

	"staffnook/server/internal/api"
	"staffnook/server/internal/db"
	"staffnook/server/internal/events"
	"staffnook/server/internal/files"
	"staffnook/server/internal/postgres"
)

const (
	// A header, because file names identify people and proxies log URLs.
	fileNameHeader      = "X-File-Name"
	maxFileNameLength   = 255
	maxTransferDuration = 2 * time.Hour
	readIdleTimeout     = 30 * time.Second
	completionTimeout   = time.Minute
)

var contentTypesByExtension = map[string]string{".pdf": "application/pdf"}

// receiveFile stores the request body as one file. It passes through a temporary file, because S3
// needs a seekable body and CheckFile needs random access.
func (h *Handler) receiveFile(w http.ResponseWriter, r *http.Request, link *link) error {
	ctx, cancel := context.WithTimeout(r.Context(), maxTransferDuration)
	defer cancel()

	file, err := checkRequest(r, link)
	if err != nil {
		return err
	}
	content, err := os.CreateTemp("", "staffnook-upload-")
	if err != nil {
		return fmt.Errorf("create temporary file: %w", err)
	}
	defer func() { _, _ = content.Close(), os.Remove(content.Name()) }()

	hash := sha256.New()
	controller := http.NewResponseController(w)
	if _, err := io.Copy(io.MultiWriter(content, hash), &idleTimeoutReader{ctx: ctx, body: r.Body, controller: controller}); err != nil {
		// The cause of a network error is dropped because it names the client's IP address.
		if _, isDiskError := errors.AsType[*os.PathError](err); !isDiskError {
			return errors.New("read request body: connection lost or idle")
		}
		return fmt.Errorf("write temporary file: %w", err)
	}
	// A deadline left in place would cancel the request while the file is checked and stored.
	_ = controller.SetReadDeadline(time.Time{})

	if file.ID, err = h.checkAndSave(ctx, link, file, content); err != nil {
		return err
	}
	return h.updateSession(ctx, link, func(ctx context.Context, queries *db.Queries) error {
		if err := h.addFile(ctx, queries, link, file, hash.Sum(nil)); err != nil {
			return err
		}
		if link.purpose.MaxFileCount > 1 {
			return nil
		}
		return completeSession(ctx, queries, link)
	})
}

func (h *Handler) receiveCompletion(_ http.ResponseWriter, r *http.Request, link *link) error {
	return h.updateSession(r.Context(), link, func(ctx context.Context, queries *db.Queries) error {
		return completeSession(ctx, queries, link)
	})
}

// checkRequest applies the limits before any of the body is read. net/http ends the body at Content-Length.
func checkRequest(r *http.Request, link *link) (File, error) {
	name, err := url.PathUnescape(r.Header.Get(fileNameHeader))
	if err != nil || !utf8.ValidString(name) || utf8.RuneCountInString(name) > maxFileNameLength || strings.ContainsFunc(name, unicode.IsControl) {
		return File{}, Refuse(invalidNameText)
	}
	// macOS decomposes the umlauts in file names.
	file := File{Name: norm.NFC.String(name), SizeBytes: r.ContentLength}
	maxBytes, isAccepted := link.purpose.MaxBytesByExtension[file.Extension()]
	switch {
	case !isAccepted:
		return File{}, Refuse(describeWrongType(link.purpose))
	case file.SizeBytes <= 0:
		return File{}, Refuse(emptyFileText)
	case file.SizeBytes > maxBytes:
		return File{}, Refuse(fileTooLargeText.fill(formatSize(maxBytes)))
	}
	return file, link.purpose.checkCapacity(link.session, file.SizeBytes)
}

// Extension returns the file's extension in lower case, with its dot.
func (f File) Extension() string {
	return strings.ToLower(path.Ext(f.Name))
}

// updateSession runs update with the session row locked, and publishes the result.
func (h *Handler) updateSession(ctx context.Context, link *link, update func(context.Context, *db.Queries) error) error {
	ctx, cancel := context.WithTimeout(ctx, completionTimeout)
	defer cancel()
	err := postgres.RunInTransaction(ctx, h.deps.Pool, func(queries *db.Queries) (err error) {
		if link.session, err = queries.LockOpenUploadSession(ctx, link.session.ID); err != nil {
			return fmt.Errorf("lock upload session: %w", err)
		}
		return update(ctx, queries)
	})
	if err == nil && link.status == api.UploadSessionStatusComplete {
		topics := append([]string{eventTopic}, link.purpose.Topics...)
		h.deps.Publisher.Publish(ctx, link.admin.CompanyID, events.Audience{HRAdmins: true}, topics...)
	}
	return err
}

func (h *Handler) addFile(ctx context.Context, queries *db.Queries, link *link, file File, contentHash []byte) error {
	rowCount, err := queries.CreateUploadSessionFile(ctx, db.CreateUploadSessionFileParams{
		FileID: file.ID, SessionID: link.session.ID, Name: file.Name, ContentHash: contentHash,
	})
	if err != nil {
		return fmt.Errorf("add file to upload session: %w", err)
	}
	if isDuplicate := rowCount == 0; isDuplicate {
		return files.Release(ctx, queries, link.admin.CompanyID, file.ID)
	}
	// Checked again under the lock, because the page sends several files at once.
	if err := link.purpose.checkCapacity(link.session, file.SizeBytes); err != nil {
		return err
	}
	link.session.FileCount++
	return queries.CountUploadSessionFile(ctx, db.CountUploadSessionFileParams{
		ID: link.session.ID, SizeBytes: file.SizeBytes, ExpiresAt: h.deps.Now().Add(linkLifetime),
	})
}

func completeSession(ctx context.Context, queries *db.Queries, link *link) error {
	if link.session.FileCount == 0 {
		return Refuse(noFilesText)
	}
	if link.purpose.Complete != nil {
		rows, err := queries.ListUploadSessionFiles(ctx, db.ListUploadSessionFilesParams{SessionID: link.session.ID, RowLimit: link.session.FileCount})
		if err != nil {
			return fmt.Errorf("list uploaded files: %w", err)
		}
		upload := Upload{Admin: link.admin, SubjectID: link.session.SubjectID}
		for _, row := range rows {
			upload.Files = append(upload.Files, File(row))
		}
		if err := link.purpose.Complete(ctx, queries, upload); err != nil {
			return err
		}
	}
	link.status = api.UploadSessionStatusComplete
	return queries.CompleteUploadSession(ctx, link.session.ID)
}

func (h *Handler) checkAndSave(ctx context.Context, link *link, file File, content *os.File) (uuid.UUID, error) {
	if link.purpose.CheckFile != nil {
		if _, err := content.Seek(0, io.SeekStart); err != nil {
			return uuid.Nil, fmt.Errorf("rewind temporary file: %w", err)
		}
		if err := link.purpose.CheckFile(ctx, file, content); err != nil {
			return uuid.Nil, err
		}
	}
	return h.deps.Files.Save(ctx, link.admin, link.purpose.Name, files.Content{
		Type:      cmp.Or(contentTypesByExtension[file.Extension()], "application/octet-stream"),
		Reader:    io.NewSectionReader(content, 0, file.SizeBytes),
		SizeBytes: file.SizeBytes,
	})
}

// idleTimeoutReader fails when the client sends nothing for readIdleTimeout, or ctx ends.
type idleTimeoutReader struct {
	ctx        context.Context
	body       io.Reader
	controller *http.ResponseController
}

func (r *idleTimeoutReader) Read(buffer []byte) (int, error) {
	if err := errors.Join(r.ctx.Err(), r.controller.SetReadDeadline(time.Now().Add(readIdleTimeout))); err != nil {
		return 0, err
	}
	return r.body.Read(buffer)
}
