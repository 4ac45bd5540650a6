// Package pdf checks, reads and renders PDFs with PDFium. Each document gets its own WebAssembly
// instance, which has no file system and limited memory and time.
package pdf

import (
	"context"
	"fmt"
	"io"
	"log/slog"
	"os"
	"path/filepath"
	"sync"
	"time"

	"github.com/klippa-app/go-pdfium"
	"github.com/klippa-app/go-pdfium/webassembly"
	"github.com/tetratelabs/wazero"
	wasm "github.com/tetratelabs/wazero/api"
	"github.com/tetratelabs/wazero/experimental"
)

const (
	maxInstanceCount = 4
	// A WebAssembly page is 64 KiB, so an instance can use 256 MiB.
	maxMemoryPageCount = 4096
)

// Engine runs PDFium. It is safe for concurrent use, and must be closed.
type Engine struct {
	logger  *slog.Logger
	timeout time.Duration
	mutex   sync.Mutex
	pool    pdfium.Pool
}

// NewEngine returns an Engine that starts PDFium on first use.
func NewEngine(logger *slog.Logger) *Engine {
	return &Engine{logger: logger, timeout: documentTimeout}
}

// Close stops PDFium. Call it after every other call has returned.
func (e *Engine) Close() {
	e.mutex.Lock()
	defer e.mutex.Unlock()
	if e.pool == nil {
		return
	}
	if err := e.pool.Close(); err != nil {
		e.logger.Warn("PDFium not stopped", "error", err)
	}
}

// acquireInstance waits until fewer than maxInstanceCount instances are in use.
func (e *Engine) acquireInstance(ctx context.Context) (pdfium.Pdfium, error) {
	pool, err := e.startPool()
	if err != nil {
		return nil, fmt.Errorf("start PDFium: %w", err)
	}
	instance, err := pool.GetInstanceWithContext(ctx)
	if err != nil {
		return nil, fmt.Errorf("acquire PDFium instance: %w", err)
	}
	return instance, nil
}

func (e *Engine) startPool() (pdfium.Pool, error) {
	e.mutex.Lock()
	defer e.mutex.Unlock()
	if e.pool != nil {
		return e.pool, nil
	}
	runtimeConfig := wazero.NewRuntimeConfig().
		WithCoreFeatures(wasm.CoreFeaturesV2 | experimental.CoreFeaturesExceptionHandling).
		WithMemoryLimitPages(maxMemoryPageCount).
		// Without this, Kill cannot interrupt a running call.
		WithCloseOnContextDone(true)
	if cache, err := openCompilationCache(); err != nil {
		e.logger.Warn("PDFium is compiled without a cache", "error", err)
	} else {
		runtimeConfig = runtimeConfig.WithCompilationCache(cache)
	}
	var err error
	e.pool, err = webassembly.Init(webassembly.Config{
		MaxTotal:      maxInstanceCount,
		RuntimeConfig: runtimeConfig,
		// The default mounts the host's root directory.
		FSConfig: wazero.NewFSConfig(),
		Stdout:   io.Discard,
		Stderr:   io.Discard,
	})
	return e.pool, err
}

// openCompilationCache opens the cache that this user's servers and tests share. Compiling takes
// seconds and about 300 MiB; loading the result takes a tenth of a second.
var openCompilationCache = sync.OnceValues(func() (wazero.CompilationCache, error) {
	directory, err := os.UserCacheDir()
	if err != nil {
		return nil, err
	}
	return wazero.NewCompilationCacheWithDir(filepath.Join(directory, "staffnook", "pdfium"))
})
