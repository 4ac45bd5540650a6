package app

import (
	"errors"
	"log/slog"
	"strings"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
)

func TestDeferredLog_LogsFailuresAsOneCountAfterADay(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		var output strings.Builder
		failures := newDeferredLog(slog.New(slog.NewTextHandler(&output, nil)))
		go func() { _ = failures.run(t.Context()) }()
		failures.addFailure("POST /whistle/cases", errors.New("disk full"))
		failures.addFailure("POST /whistle/cases", errors.New("disk full"))

		time.Sleep(deferredLogInterval)
		synctest.Wait()

		assert.Contains(t, output.String(), `route="POST /whistle/cases" error="disk full" count=2`)
	})
}
