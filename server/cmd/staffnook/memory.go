package main

import (
	"runtime"
	"runtime/debug"

	"staffnook/server/internal/config"
)

// defaultGCPercent keeps about 8 MiB less under load than Go's 100, for 5 to 10% fewer requests a second.
const defaultGCPercent = 50

// reduceMemoryUse applies the server's defaults to the Go runtime. GOGC overrides defaultGCPercent.
func reduceMemoryUse(settings config.Config, environment map[string]string) {
	if environment["GOGC"] == "" {
		debug.SetGCPercent(defaultGCPercent)
	}
	if settings.MetricsAddress == "" {
		// Only the metrics listener serves the heap profile.
		runtime.MemProfileRate = 0
	}
}
