package apitest

import (
	"bytes"
	"testing"

	"codeberg.org/go-pdf/fpdf"
	"github.com/stretchr/testify/require"
)

// BuildPDF returns an A4 PDF with one page for each text. An empty text gives a page like a scan.
func BuildPDF(t testing.TB, pageTexts ...string) []byte {
	t.Helper()
	return writePDF(t, fpdf.New("P", "mm", "A4", ""), pageTexts)
}

// BuildProtectedPDF returns a PDF that opens only with a password.
func BuildProtectedPDF(t testing.TB) []byte {
	t.Helper()
	document := fpdf.New("P", "mm", "A4", "")
	document.SetProtection(0, "user-password", "owner-password")
	return writePDF(t, document, []string{"Protected"})
}

// BuildSlowPDF returns a small PDF whose first page takes minutes to render.
func BuildSlowPDF(t testing.TB) []byte {
	t.Helper()
	document := fpdf.New("P", "mm", "A4", "")
	document.AddPage()
	document.SetAlpha(0.5, "Multiply")
	for range 20_000 {
		document.Circle(105, 148, 150, "F")
	}
	return writePDF(t, document, nil)
}

func writePDF(t testing.TB, document *fpdf.Fpdf, pageTexts []string) []byte {
	t.Helper()
	encodeText := document.UnicodeTranslatorFromDescriptor("")
	document.SetFont("Helvetica", "", 12)
	for _, text := range pageTexts {
		document.AddPage()
		document.MultiCell(0, 8, encodeText(text), "", "L", false)
	}
	var content bytes.Buffer
	require.NoError(t, document.Output(&content))
	return content.Bytes()
}
