// Package uploadpage serves the web page on which an HR admin chooses files. A feature registers a
// Purpose, and receives the files once the admin has finished.
package uploadpage

import (
	"context"
	"os"
	"slices"
	"strings"

	"github.com/google/uuid"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/db"
)

// Purpose describes what one feature accepts.
type Purpose struct {
	// Name is the app's `purpose`, and the purpose to pass to files.Attach.
	Name string
	// Module must be enabled for the page to open. It is empty for a core feature.
	Module api.Module
	// Heading and Hint are shown on the page.
	Heading Text
	Hint    Text
	// MaxBytesByExtension lists the accepted types, such as ".pdf", with the size limit of each.
	MaxBytesByExtension map[string]int64
	// With a MaxFileCount of 1, the first accepted file completes the session.
	MaxFileCount int
	// MaxTotalBytes limits the sum of all files. Zero means no further limit.
	MaxTotalBytes int64
	// CheckFile is optional, and runs before a file is stored. Return a Refusal to tell the admin why not.
	CheckFile func(ctx context.Context, file File, content *os.File) error
	// Complete is optional, and runs in the transaction that completes the session. Return a Refusal
	// to keep the session open. A file that is not attached within 7 days is deleted.
	Complete func(ctx context.Context, queries *db.Queries, upload Upload) error
	// Topics are published to the HR admins after Complete has committed.
	Topics []string
}

// Upload is a completed session.
type Upload struct {
	Admin *access.Principal
	// SubjectID comes from the app unchecked: look it up within Admin.CompanyID.
	SubjectID *uuid.UUID
	Files     []File
}

// File is an uploaded file. In CheckFile it has no ID yet.
type File struct {
	ID        uuid.UUID
	Name      string
	SizeBytes int64
}

// Refusal is an error that the page shows to the admin.
type Refusal interface {
	error
	Translate(locale api.Locale) string
}

// Text is a sentence in each language.
type Text struct {
	English string
	German  string
}

// Translate returns the sentence for locale.
func (t Text) Translate(locale api.Locale) string {
	if locale == api.LocaleDe {
		return t.German
	}
	return t.English
}

type refusalError struct{ Text }

func (r refusalError) Error() string { return "upload refused: " + r.English }

// Refuse returns a Refusal that shows reason.
func Refuse(reason Text) error {
	return refusalError{reason}
}

func (p *Purpose) isAllowedFor(admin *access.Principal) bool {
	return admin.IsHRAdmin() && (p.Module == "" || admin.HasModule(p.Module))
}

func (p *Purpose) listExtensions() []string {
	extensions := make([]string, 0, len(p.MaxBytesByExtension))
	for extension := range p.MaxBytesByExtension {
		extensions = append(extensions, extension)
	}
	slices.Sort(extensions)
	return extensions
}

// checkCapacity refuses one more file of sizeBytes if the session has no room for it.
func (p *Purpose) checkCapacity(session db.UploadSession, sizeBytes int64) error {
	if int(session.FileCount) >= p.MaxFileCount {
		return Refuse(tooManyFilesText.fill(p.MaxFileCount))
	}
	if p.MaxTotalBytes > 0 && session.TotalBytes+sizeBytes > p.MaxTotalBytes {
		return Refuse(totalTooLargeText.fill(formatSize(p.MaxTotalBytes)))
	}
	return nil
}

func formatExtension(extension string) string {
	return strings.ToUpper(strings.TrimPrefix(extension, "."))
}
