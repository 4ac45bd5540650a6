package pdf_test

import (
	"bytes"
	"context"
	"image/jpeg"
	"log/slog"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"staffnook/server/internal/apitest"
	"staffnook/server/internal/apperror"
	"staffnook/server/internal/pdf"
)

func createEngine(t *testing.T) *pdf.Engine {
	t.Helper()
	engine := pdf.NewEngine(slog.New(slog.NewTextHandler(t.Output(), nil)))
	t.Cleanup(engine.Close)
	return engine
}

func TestInspect_ExtractsTextOfEachPage(t *testing.T) {
	document, err := createEngine(t).Inspect(t.Context(), apitest.BuildPDF(t, "Jürgen Müller\nNet £2,615.40", "Page two"))

	require.NoError(t, err)
	assert.Equal(t, "Jürgen Müller\nNet £2,615.40\nPage two", document.JoinText())
}

func TestInspect_ReturnsEmptyTextForScan(t *testing.T) {
	document, err := createEngine(t).Inspect(t.Context(), apitest.BuildPDF(t, "", ""))

	require.NoError(t, err)
	assert.Empty(t, document.JoinText())
}

func TestInspect_NamesFaultOfFile(t *testing.T) {
	engine := createEngine(t)
	valid := apitest.BuildPDF(t, "Text")
	testCases := map[string]struct {
		content  []byte
		expected error
	}{
		"empty":          {nil, pdf.ErrCorrupt},
		"truncated":      {valid[:len(valid)-20], pdf.ErrCorrupt},
		"not a PDF":      {[]byte("text that ends with %%EOF"), pdf.ErrCorrupt},
		"password":       {apitest.BuildProtectedPDF(t), pdf.ErrPasswordProtected},
		"too many pages": {apitest.BuildPDF(t, make([]string, pdf.MaxPageCount+1)...), pdf.ErrTooManyPages},
		"too large":      {make([]byte, pdf.MaxBytes+1), pdf.ErrTooLarge},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			_, err := engine.Inspect(t.Context(), testCase.content)

			assert.ErrorIs(t, err, testCase.expected)
		})
	}
}

func TestInspect_DoesNotBlameFileWhenContextIsCancelled(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, err := createEngine(t).Inspect(ctx, apitest.BuildPDF(t, "Text"))

	var actual *apperror.Error
	require.ErrorAs(t, err, &actual)
	assert.Equal(t, apperror.KindUnavailable, actual.Kind)
}

func TestRenderPage_FitsPageInto2000Pixels(t *testing.T) {
	encoded, err := createEngine(t).RenderPage(t.Context(), apitest.BuildPDF(t, "Text"), 0)

	require.NoError(t, err)
	size, err := jpeg.DecodeConfig(bytes.NewReader(encoded))
	require.NoError(t, err)
	assert.Equal(t, 2000, max(size.Width, size.Height))
}

func TestRenderPage_ReturnsNotFoundAfterLastPage(t *testing.T) {
	_, err := createEngine(t).RenderPage(t.Context(), apitest.BuildPDF(t, "Text"), 1)

	assert.ErrorIs(t, err, apperror.ErrNotFound)
}

func TestRenderPage_InterruptsPageAfterTimeout(t *testing.T) {
	engine := createEngine(t)
	engine.SetTimeout(500 * time.Millisecond)

	_, err := engine.RenderPage(t.Context(), apitest.BuildSlowPDF(t), 0)

	assert.ErrorIs(t, err, pdf.ErrTooComplex)
}

func TestRenderPage_ReleasesInstanceAfterTimeout(t *testing.T) {
	engine, slowPDF := createEngine(t), apitest.BuildSlowPDF(t)
	engine.SetTimeout(time.Millisecond)
	for range pdf.MaxInstanceCount {
		_, err := engine.RenderPage(t.Context(), slowPDF, 0)
		require.ErrorIs(t, err, pdf.ErrTooComplex)
	}
	engine.SetTimeout(time.Minute)

	_, err := engine.RenderPage(t.Context(), apitest.BuildPDF(t, "Text"), 0)

	assert.NoError(t, err)
}
