package payslipbatch

import (
	"archive/zip"
	"errors"
	"io"
	"math"
	"path"
	"slices"
	"strings"
	"unicode/utf8"

	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/unicode/norm"

	"staffnook/server/internal/apperror"
	"staffnook/server/internal/pdf"
)

const (
	// archive/zip loads the whole directory. This is enough for maxFileCount entries with macOS's extra ones.
	maxDirectoryBytes = 16_000_000
	maxNameLength     = 500
	encryptedFlag     = 0x1
)

var (
	errZipCorrupt           = apperror.Invalid("zip_corrupt", "file is not a readable ZIP")
	errZipTooLarge          = apperror.TooLarge("zip_too_large", "unpacked ZIP exceeds the batch's file count or size limit")
	errZipPasswordProtected = apperror.Invalid("zip_password_protected", "ZIP requires a password")
	errUnsupportedFile      = apperror.Invalid("unsupported_file", "ZIP entry is neither a PDF nor a table")

	systemFileNames = []string{"thumbs.db", "desktop.ini"}
)

type archiveEntry struct {
	name string
	file *zip.File
}

// listEntries returns the files of a ZIP, without directories and the files that macOS and Windows add.
func listEntries(content io.ReaderAt, sizeBytes int64) ([]archiveEntry, error) {
	limited := &limitedReaderAt{source: content, remainingBytes: maxDirectoryBytes}
	archive, err := zip.NewReader(limited, sizeBytes)
	if errors.Is(err, errZipTooLarge) {
		return nil, errZipTooLarge
	}
	if err != nil {
		return nil, errZipCorrupt
	}
	limited.remainingBytes = math.MaxInt64

	var entries []archiveEntry
	for _, file := range archive.File {
		if file.Flags&encryptedFlag != 0 {
			return nil, errZipPasswordProtected
		}
		if name := decodeName(file.Name); !isSystemEntry(name) {
			entries = append(entries, archiveEntry{name: name, file: file})
		}
	}
	if len(entries) == 0 {
		return nil, errZipCorrupt
	}
	return entries, nil
}

// checkCapacity uses the declared sizes, which archive/zip enforces while reading.
func checkCapacity(entries []archiveEntry, freeCount, freeBytes int64) error {
	for _, entry := range entries {
		freeBytes -= int64(min(entry.file.UncompressedSize64, maxTotalBytes+1))
	}
	if int64(len(entries)) > freeCount || freeBytes < 0 {
		return errZipTooLarge
	}
	return nil
}

func (e archiveEntry) readContent() ([]byte, error) {
	if getExtension(e.name) != ".pdf" && !isTable(e.name) {
		return nil, errUnsupportedFile
	}
	if e.file.UncompressedSize64 > pdf.MaxBytes {
		if isTable(e.name) {
			return nil, errTableUnreadable
		}
		return nil, pdf.ErrTooLarge
	}
	reader, err := e.file.Open()
	if err != nil {
		return nil, errZipCorrupt
	}
	defer reader.Close()
	content, err := io.ReadAll(reader)
	if err != nil {
		return nil, errZipCorrupt
	}
	return content, nil
}

// decodeName reads a name as Windows writes it (code page 850, backslashes) or macOS does (decomposed UTF-8).
func decodeName(name string) string {
	if !utf8.ValidString(name) {
		// Every byte is a character of this code page.
		name, _ = charmap.CodePage850.NewDecoder().String(name)
	}
	characters := []rune(norm.NFC.String(strings.NewReplacer(`\`, "/", "\x00", "").Replace(name)))
	return string(characters[max(0, len(characters)-maxNameLength):])
}

func isSystemEntry(name string) bool {
	baseName := strings.ToLower(path.Base(name))
	return strings.HasSuffix(name, "/") || strings.Contains(name, "__MACOSX/") ||
		strings.HasPrefix(baseName, ".") || slices.Contains(systemFileNames, baseName)
}

type limitedReaderAt struct {
	source         io.ReaderAt
	remainingBytes int64
}

func (r *limitedReaderAt) ReadAt(buffer []byte, offset int64) (int, error) {
	if r.remainingBytes -= int64(len(buffer)); r.remainingBytes < 0 {
		return 0, errZipTooLarge
	}
	return r.source.ReadAt(buffer, offset)
}
